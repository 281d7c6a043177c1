import BellRing from 'lucide-react-native/icons/bell-ring';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  acknowledgeAlerts,
  type AlertSeverity,
  findNewAlerts,
} from '../../features/cabinet/favouriteAlerts';
import { useCatalogDatabase } from '../../features/catalog/useCatalogDatabase';
import { useFavourites } from '../../features/favourites/useFavourites';
import { bindUnits } from '../../features/medication/bindUnits';
import { useOpenMedication } from '../../features/navigation/useOpenMedication';
import { useAppDispatch } from '../../features/store/hooks';
import type { Tone } from '../../shared/theme/colors';
import { Notice } from '../../shared/ui/Notice';
import { NoticeActions } from '../../shared/ui/NoticeActions';
import { TextButton } from '../../shared/ui/TextButton';

const TONES: Record<AlertSeverity, Tone> = {
  serious: 'danger',
  supply: 'warning',
  information: 'accent',
};

/** Shows each alert that an update added to a favourite, until the user opens or closes it. */
export const NewAlertNotices = () => {
  const { t } = useTranslation(['favourites', 'common']);
  const dispatch = useAppDispatch();
  const openMedication = useOpenMedication();
  const database = useCatalogDatabase();
  const favourites = useFavourites();
  const newAlerts = useMemo(
    () => (database ? findNewAlerts(database, favourites) : []),
    [database, favourites],
  );
  if (database === null) {
    return null;
  }

  return newAlerts.map(({ favourite: { cis, name }, kinds, severity }) => {
    const isSerious = severity === 'serious';
    const summary = kinds.map(kind => t(`newAlert.kind.${kind}`)).join(' ');
    const closeNotice = () => dispatch(acknowledgeAlerts(database, cis));
    return (
      <Notice
        key={cis}
        icon={BellRing}
        tone={TONES[severity]}
        title={t(isSerious ? 'newAlert.title' : 'newAlert.quietTitle', {
          name: bindUnits(name),
        })}
        message={isSerious ? `${summary} ${t('common:doNotStopAlone')}` : summary}
      >
        <NoticeActions>
          <TextButton
            label={t('newAlert.open')}
            accessibilityLabel={t('newAlert.openLabel', { name })}
            onPress={() => {
              openMedication(cis);
              closeNotice();
            }}
          />
          <TextButton
            label={t('common:close')}
            accessibilityLabel={t('newAlert.closeLabel', { name })}
            onPress={closeNotice}
          />
        </NoticeActions>
      </Notice>
    );
  });
};
