import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCatalogDatabase } from '../../features/catalog/useCatalogDatabase';
import { useAppNavigation } from '../../features/navigation/useAppNavigation';
import { useOpenRoute } from '../../features/navigation/useOpenRoute';
import { Button } from '../../shared/ui/Button';

/** The next step of an empty list. Without a catalog, that step is the download on Home. */
export const ScanBoxButton = () => {
  const { t } = useTranslation('catalog');
  const navigation = useAppNavigation();
  const openRoute = useOpenRoute();

  return useCatalogDatabase() ? (
    <Button
      variant="secondary"
      icon={ScanBarcode}
      label={t('scanBox')}
      onPress={() => openRoute({ name: 'Scanner' })}
      style={styles.button}
    />
  ) : (
    <Button
      variant="secondary"
      label={t('goHome')}
      onPress={() => navigation.navigate('HomeTab')}
      style={styles.button}
    />
  );
};

const styles = StyleSheet.create({
  button: { alignSelf: 'center' },
});
