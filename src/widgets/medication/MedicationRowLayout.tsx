import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { useTheme } from '../../shared/theme/ThemeContext';
import { Icon } from '../../shared/ui/Icon';
import { MediaRow } from '../../shared/ui/MediaRow';
import { Touchable } from '../../shared/ui/Touchable';

export type RowInteractionProps = Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
> & {
  /** The detail pane shows this medication. */
  isSelected?: boolean;
};

type Props = RowInteractionProps & {
  accessibilityLabel: string;
  badge: ReactNode;
  onPress(): void;
  children: ReactNode;
};

export const MedicationRowLayout = ({
  accessibilityLabel,
  badge,
  isSelected,
  children,
  ...touchableProps
}: Props) => {
  const { colors } = useTheme();
  return (
    <View style={{ backgroundColor: isSelected ? colors.accentTint : colors.surface }}>
      <Touchable
        aria-label={accessibilityLabel}
        accessibilityState={{ selected: isSelected }}
        style={styles.row}
        {...touchableProps}
      >
        <MediaRow
          leading={badge}
          trailing={<Icon glyph={ChevronRight} color="textSecondary" size={20} />}
        >
          {children}
        </MediaRow>
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { paddingLeft: 16, paddingRight: 14, paddingVertical: 14 },
});
