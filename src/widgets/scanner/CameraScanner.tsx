import Flashlight from 'lucide-react-native/icons/flashlight';
import Keyboard from 'lucide-react-native/icons/keyboard';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppNavigation } from '../../features/navigation/useAppNavigation';
import { useOpenRoute } from '../../features/navigation/useOpenRoute';
import { useSplitLayout } from '../../features/navigation/useSplitLayout';
import { useScanner } from '../../features/scanner/useScanner';
import type { Database } from '../../shared/services/AppServices';
import { useServices } from '../../shared/services/ServicesContext';
import { metrics } from '../../shared/theme/metrics';
import { useTheme } from '../../shared/theme/ThemeContext';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { IconButton } from '../../shared/ui/IconButton';
import { LightStatusBar } from '../layout/LightStatusBar';
import { ScanFailureSheet } from './ScanFailureSheet';
import { Viewfinder } from './Viewfinder';

type Props = { database: Database; isPermissionGranted: boolean; onUnavailable(): void };

export const CameraScanner = ({ database, isPermissionGranted, onUnavailable }: Props) => {
  const { t } = useTranslation(['scanner', 'common']);
  const { colors } = useTheme();
  const { CameraView } = useServices().camera;
  const navigation = useAppNavigation();
  const openRoute = useOpenRoute();
  const { isSplit } = useSplitLayout();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { cameraProps, hasTorch, isTorchOn, toggleTorch, failure, clearFailure } =
    useScanner(database);
  const placement = isSplit
    ? [styles.inPane, { marginTop: top + 8 }]
    : { paddingTop: top, paddingLeft: left, paddingRight: right };

  return (
    <View style={[styles.scanner, placement, { backgroundColor: colors.cameraBackground }]}>
      <LightStatusBar />
      {isPermissionGranted && <CameraView {...cameraProps} onUnavailable={onUnavailable} />}
      <View style={styles.header}>
        <IconButton
          icon={X}
          color="onHeader"
          background="overlayControl"
          accessibilityLabel={t('common:close')}
          onPress={navigation.goBack}
        />
        <AppText
          role="heading"
          variant="heading"
          color="onHeader"
          isCentered
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {t('title')}
        </AppText>
        <View style={styles.torchSlot}>
          {hasTorch && (
            <IconButton
              icon={Flashlight}
              color={isTorchOn ? 'cameraBackground' : 'onHeader'}
              background={isTorchOn ? 'onHeader' : 'overlayControl'}
              accessibilityLabel={t(isTorchOn ? 'turnTorchOff' : 'turnTorchOn')}
              onPress={toggleTorch}
            />
          )}
        </View>
      </View>
      <Viewfinder />
      <Button
        variant="overlay"
        icon={Keyboard}
        label={t('typeCode')}
        onPress={() => openRoute({ name: 'CodeEntry' })}
        style={[styles.typeButton, { marginBottom: bottom + metrics.cardPadding }]}
      />
      {failure && <ScanFailureSheet failure={failure} onClose={clearFailure} />}
    </View>
  );
};

const styles = StyleSheet.create({
  scanner: { flex: 1, overflow: 'hidden' },
  inPane: { margin: metrics.pageMargin, borderRadius: metrics.cardRadius },
  header: {
    // The viewfinder's mask extends under the header.
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: metrics.pageMargin,
    paddingVertical: 8,
  },
  title: { flex: 1 },
  torchSlot: { width: metrics.touchTarget },
  typeButton: { minWidth: 230, alignSelf: 'center', marginHorizontal: metrics.pageMargin },
});
