import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { Tone } from '../theme/colors';
import { metrics } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { useWindowInsets } from './CoveredEdges';
import { AppText } from './AppText';
import type { IconGlyph } from './Icon';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';

const MAX_SHEET_WIDTH = 560;

type Props = {
  isOpen: boolean;
  onClose(): void;
  title: string;
  /** A short line above the title. */
  caption?: string;
  icon?: IconGlyph;
  tone?: Tone;
  children: ReactNode;
};

// The library's default backdrop, background and handle are focusable and labelled in English.
const SheetBackdrop = (props: BottomSheetBackdropProps) => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    opacity={0.55}
    accessible={false}
    accessibilityRole={null}
    accessibilityLabel={null}
    accessibilityHint={null}
  />
);

const SheetBackground = ({ style }: BottomSheetBackgroundProps) => {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.surface }]} />;
};

const SheetHandle = () => {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.border }]} />;
};

/**
 * The app's only bottom sheet. The native modal around it takes and returns the screen reader's
 * focus, and handles Android's back button.
 */
export const Sheet = ({ isOpen, onClose, title, caption, icon, tone, children }: Props) => {
  const { t } = useTranslation();
  const insets = useWindowInsets();
  const { width } = useWindowDimensions();
  const heading = (
    <View>
      {caption !== undefined && (
        <AppText variant="small" color="textSecondary">
          {caption}
        </AppText>
      )}
      <AppText role="heading" variant={icon ? 'heading' : 'title'}>
        {title}
      </AppText>
    </View>
  );
  return (
    <Modal
      visible={isOpen}
      onRequestClose={onClose}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
    >
      <GestureHandlerRootView style={styles.root} onAccessibilityEscape={onClose}>
        <BottomSheet
          onClose={onClose}
          enablePanDownToClose
          enableOverDrag={false}
          overDragResistanceFactor={0}
          topInset={insets.top + 24}
          animationConfigs={{ duration: metrics.animationDuration }}
          backdropComponent={SheetBackdrop}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          style={{ marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }}
        >
          <BottomSheetScrollView>
            <View style={[styles.content, { paddingBottom: insets.bottom + metrics.cardPadding }]}>
              <View style={styles.header}>
                <View style={styles.titles}>
                  {icon ? <IconTile icon={icon} tone={tone} size="row" /> : heading}
                </View>
                <IconButton
                  icon={X}
                  background="surfaceMuted"
                  accessibilityLabel={t('close')}
                  onPress={onClose}
                />
              </View>
              {icon && heading}
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1 },
  background: {
    borderTopLeftRadius: metrics.cardRadius,
    borderTopRightRadius: metrics.cardRadius,
  },
  handle: { width: 36, height: 4, alignSelf: 'center', marginVertical: 10, borderRadius: 2 },
  content: { gap: 12, paddingHorizontal: metrics.cardPadding, paddingTop: 4 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  titles: { flex: 1 },
});
