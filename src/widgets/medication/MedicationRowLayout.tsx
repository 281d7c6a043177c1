import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { useTheme } from '../../shared/theme/ThemeContext';
import { MediaRow } from '../../shared/ui/MediaRow';
import { RowChevron } from '../../shared/ui/RowChevron';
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
        <MediaRow leading={badge} trailing={<RowChevron />}>
          {children}
        </MediaRow>
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { paddingLeft: 16, paddingRight: 14, paddingVertical: 14 },
});
