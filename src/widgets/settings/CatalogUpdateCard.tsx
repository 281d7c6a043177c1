import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Database from 'lucide-react-native/icons/database';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isUpdateRunning, selectCatalog } from '../../features/catalog/catalogSlice';
import { updateCatalog } from '../../features/catalog/catalogThunks';
import { useFormatters } from '../../features/localisation/formatters';
import { useAppDispatch, useAppSelector } from '../../features/store/hooks';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { IconTile } from '../../shared/ui/IconTile';
import { MediaRow } from '../../shared/ui/MediaRow';
import { Notice } from '../../shared/ui/Notice';
import { ProgressBar } from '../../shared/ui/ProgressBar';
import { useAnnouncement } from '../../shared/ui/useAnnouncement';

export const CatalogUpdateCard = () => {
  const { t } = useTranslation('catalog');
  const { formatDate } = useFormatters();
  const dispatch = useAppDispatch();
  const { installed, update } = useAppSelector(selectCatalog);
  const isRunning = isUpdateRunning(update);
  // The success of a background check is no answer to the user.
  const [isRequested, setIsRequested] = useState(false);

  const requestUpdate = () => {
    setIsRequested(true);
    dispatch(updateCatalog());
  };

  const describeResult = () => {
    switch (update.status) {
      case 'upToDate':
      case 'updated':
        return isRequested ? t(update.status) : undefined;
      case 'failed': {
        const cause = t(`failure.${update.failure}`);
        return installed ? `${t('refreshFailed')} ${cause}` : cause;
      }
      default:
        return undefined;
    }
  };
  const result = describeResult();
  useAnnouncement(result);

  return (
    <Card>
      <MediaRow leading={<IconTile icon={Database} />}>
        <AppText role="heading" variant="label">
          {t('name')}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {installed
            ? t('version', {
                version: installed.version,
                date: formatDate(installed.publishedAt),
              })
            : t('notInstalled')}
        </AppText>
      </MediaRow>
      <Button
        variant="secondary"
        icon={RefreshCw}
        label={t(isRunning ? 'updating' : 'updateNow')}
        isBusy={isRunning}
        onPress={requestUpdate}
      />
      {update.status === 'downloading' && (
        <>
          <ProgressBar percent={update.percent} accessibilityLabel={t('name')} />
          <AppText variant="small" color="textSecondary" isCentered>
            {t('downloadingShort', { percent: update.percent })}
          </AppText>
        </>
      )}
      {result !== undefined && (
        <Notice
          icon={update.status === 'failed' ? CloudOff : CircleCheck}
          tone={update.status === 'failed' ? 'warning' : 'neutral'}
          message={result}
        />
      )}
    </Card>
  );
};
