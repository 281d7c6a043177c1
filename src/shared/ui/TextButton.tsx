import { StyleSheet } from 'react-native';

import type { ColorName } from '../theme/colors';
import { metrics } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress(): void;
  /** Replaces `label` for screen readers when several buttons share that label. */
  accessibilityLabel?: string;
  role?: 'button' | 'link';
  trailingIcon?: IconGlyph;
  color?: ColorName;
  isExpanded?: boolean;
};

/** A compact action that looks like a link and keeps a full-size touch target. */
export const TextButton = ({
  label,
  onPress,
  accessibilityLabel,
  role = 'button',
  trailingIcon,
  color = 'accent',
  isExpanded,
}: Props) => (
  <Touchable
    role={role}
    aria-label={accessibilityLabel}
    aria-expanded={isExpanded}
    onPress={() => onPress()}
    style={styles.button}
  >
    <AppText variant="small" font="semiBold" color={color}>
      {label}
    </AppText>
    {trailingIcon && <Icon glyph={trailingIcon} color={color} size={16} />}
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    minWidth: metrics.touchTarget,
    minHeight: metrics.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
  },
});
