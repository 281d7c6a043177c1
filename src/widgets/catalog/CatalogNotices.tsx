import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import {
  dismissUpdateResult,
  isUpdateRunning,
  selectCatalog,
} from '../../features/catalog/catalogSlice';
import { updateCatalog } from '../../features/catalog/catalogThunks';
import { isOutdated } from '../../features/catalog/installedCatalog';
import { useFormatters } from '../../features/localisation/formatters';
import { useAppDispatch, useAppSelector } from '../../features/store/hooks';
import { Notice } from '../../shared/ui/Notice';
import { NoticeActions } from '../../shared/ui/NoticeActions';
import { TextButton } from '../../shared/ui/TextButton';
import { StorageNotices } from '../storage/StorageNotices';

const RefreshNotice = () => {
  const { t } = useTranslation(['catalog', 'common']);
  const { formatDate } = useFormatters();
  const dispatch = useAppDispatch();
  const { installed, update } = useAppSelector(selectCatalog);
  if (installed === null) {
    return null;
  }

  const cause = update.status === 'failed' ? t(`failure.${update.failure}`) : undefined;
  const retryButton = (
    <TextButton
      label={t(isUpdateRunning(update) ? 'updating' : 'common:retry')}
      onPress={() => dispatch(updateCatalog())}
    />
  );

  if (isOutdated(installed)) {
    const lastCheck = t('outdated.message', { date: formatDate(installed.checkedAt) });
    return (
      <Notice
        icon={CalendarClock}
        tone="warning"
        title={t('outdated.title')}
        message={cause ? `${lastCheck} ${cause}` : lastCheck}
      >
        <NoticeActions>{retryButton}</NoticeActions>
      </Notice>
    );
  }
  return cause ? (
    <Notice icon={CloudOff} tone="neutral" message={`${t('refreshFailed')} ${cause}`}>
      <NoticeActions>
        {retryButton}
        <TextButton label={t('common:close')} onPress={() => dispatch(dismissUpdateResult())} />
      </NoticeActions>
    </Notice>
  ) : null;
};

/** Renders nothing unless a refresh failed, the catalog is outdated or storage failed. */
export const CatalogNotices = () => (
  <>
    <StorageNotices />
    <RefreshNotice />
  </>
);
