import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeContext';

export type IconGlyph = LucideIcon;

type Props = { glyph: IconGlyph; color?: ColorName; fill?: ColorName; size?: number };

/** A decorative icon. The control or text beside it carries the meaning. */
export const Icon = ({ glyph: Glyph, color = 'text', fill, size = 22 }: Props) => {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colors[color]}
        fill={fill ? colors[fill] : 'none'}
        strokeWidth={size > 30 ? 1.5 : 1.9}
      />
    </View>
  );
};
