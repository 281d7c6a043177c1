import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalogDatabase } from '../../features/catalog/useCatalogDatabase';
import { useOpenRoute } from '../../features/navigation/useOpenRoute';
import { useCameraPermission } from '../../features/scanner/useCameraPermission';
import { useServices } from '../../shared/services/ServicesContext';
import { Button } from '../../shared/ui/Button';
import { EmptyState } from '../../shared/ui/EmptyState';
import { CatalogInstallCard } from '../../widgets/catalog/CatalogInstallCard';
import { MessageScreen } from '../../widgets/layout/MessageScreen';
import { CameraScanner } from '../../widgets/scanner/CameraScanner';

export const ScannerScreen = () => {
  const { t } = useTranslation(['scanner', 'common']);
  const { camera } = useServices();
  const openRoute = useOpenRoute();
  const database = useCatalogDatabase();
  const permission = useCameraPermission();
  const [isUnavailable, setIsUnavailable] = useState(false);

  if (database === null) {
    return (
      <MessageScreen title={t('title')}>
        <CatalogInstallCard />
      </MessageScreen>
    );
  }

  if (permission === 'denied' || isUnavailable) {
    const cause = permission === 'denied' ? 'denied' : 'unavailable';
    return (
      <MessageScreen title={t('title')}>
        <EmptyState icon={CameraOff} title={t(`${cause}.title`)} message={t(`${cause}.message`)}>
          {cause === 'denied' ? (
            <Button label={t('openSettings')} onPress={camera.openSystemSettings} />
          ) : (
            <Button label={t('common:retry')} onPress={() => setIsUnavailable(false)} />
          )}
          <Button
            variant="secondary"
            label={t('typeCode')}
            onPress={() => openRoute({ name: 'CodeEntry' })}
          />
          <Button
            variant="text"
            label={t('searchInstead')}
            onPress={() => openRoute({ name: 'Search' })}
          />
        </EmptyState>
      </MessageScreen>
    );
  }

  return (
    <CameraScanner
      database={database}
      isPermissionGranted={permission === 'granted'}
      onUnavailable={() => setIsUnavailable(true)}
    />
  );
};
