import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createRequiredContext } from '../createRequiredContext';
import { metrics } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { TextButton } from './TextButton';

const TOAST_DURATION_MS = 4000;
/** Long enough to reach the action with a screen reader. */
const ACTION_TOAST_DURATION_MS = 10_000;
/** The height of the tab bar or of an action bar, with a gap. */
const BAR_CLEARANCE = 76;

type Toast = { message: string; action?: { label: string; onPress(): void } };

const [ToastContext, useToastContext] =
  createRequiredContext<(toast: Toast) => void>('ToastContext');

/** Returns `showToast`. A new toast replaces the visible one. */
export const useToast = useToastContext;

type Props = {
  /** The number of bars that can be stacked at the bottom of the window, under a toast. */
  bottomBarCount: number;
  children: ReactNode;
};

export const ToastProvider = ({ bottomBarCount, children }: Props) => {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (toast === null) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const duration = toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timeoutId = setTimeout(() => setToast(null), duration);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  const runAction = () => {
    setToast(null);
    toast?.action?.onPress();
  };

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View
          style={[
            styles.container,
            { bottom: Math.max(bottom, metrics.pageMargin) + bottomBarCount * BAR_CLEARANCE },
          ]}
        >
          <Animated.View
            entering={FadeInDown.duration(metrics.animationDuration)}
            style={[
              styles.toast,
              { backgroundColor: colors.toast },
              toast.action ? styles.withAction : styles.withoutAction,
            ]}
          >
            <AppText variant="small" font="medium" color="onToast" style={styles.message}>
              {toast.message}
            </AppText>
            {toast.action && (
              <TextButton label={toast.action.label} color="toastAction" onPress={runAction} />
            )}
          </Animated.View>
        </View>
      )}
    </ToastContext>
  );
};

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: metrics.pageMargin,
    right: metrics.pageMargin,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    minHeight: metrics.controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: metrics.cardPadding,
    borderRadius: metrics.cardRadius,
  },
  withAction: { width: '100%', maxWidth: 480 },
  withoutAction: { maxWidth: '100%', pointerEvents: 'none' },
  message: { flexGrow: 1, paddingVertical: 10 },
});
