import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { selectCatalog } from '../../features/catalog/catalogSlice';
import { updateCatalog } from '../../features/catalog/catalogThunks';
import { useAppDispatch, useAppSelector } from '../../features/store/hooks';
import { metrics } from '../../shared/theme/metrics';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { EmptyState } from '../../shared/ui/EmptyState';
import { ProgressBar } from '../../shared/ui/ProgressBar';
import { Skeleton } from '../../shared/ui/Skeleton';
import { useAnnouncement } from '../../shared/ui/useAnnouncement';

/** Shown while no catalog is open. */
export const CatalogInstallCard = () => {
  const { t } = useTranslation(['catalog', 'common']);
  const dispatch = useAppDispatch();
  const { installed, update } = useAppSelector(selectCatalog);
  useAnnouncement(update.status === 'failed' ? t(`failure.${update.failure}`) : undefined);

  if (installed) {
    return (
      <Card accessible role="progressbar" aria-label={t('common:loading')} style={styles.skeleton}>
        <Skeleton width={72} height={72} radius={metrics.innerRadius} />
        <View style={styles.skeletonLines}>
          <Skeleton width="50%" height={20} />
          <Skeleton width="80%" height={14} />
        </View>
      </Card>
    );
  }

  if (update.status === 'failed') {
    const { failure } = update;
    // Connecting does not mend these two failures.
    const isLocalFailure = failure === 'storage' || failure === 'newerFormat';
    return (
      <Card>
        <EmptyState
          icon={failure === 'offline' ? WifiOff : CloudAlert}
          title={t(isLocalFailure ? 'install.failed' : 'install.connect')}
          message={t(failure === 'offline' ? 'install.worksOffline' : `failure.${failure}`)}
        >
          <Button label={t('common:retry')} onPress={() => dispatch(updateCatalog())} />
        </EmptyState>
      </Card>
    );
  }

  const percent = update.status === 'downloading' ? update.percent : 0;
  return (
    <Card>
      <EmptyState
        icon={CloudDownload}
        title={t('downloading', { percent })}
        message={t('install.worksOffline')}
      >
        <ProgressBar percent={percent} accessibilityLabel={t('name')} />
      </EmptyState>
    </Card>
  );
};

const styles = StyleSheet.create({
  skeleton: { flexDirection: 'row', alignItems: 'center', gap: 16, padding: 16 },
  skeletonLines: { flex: 1, gap: 10 },
});
