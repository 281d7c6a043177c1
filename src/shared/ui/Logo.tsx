import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeContext';

type Props = { size: number; color: ColorName };

/** The same drawing as assets/logo.svg. */
export const Logo = ({ size, color }: Props) => {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox="0 0 48 48"
        fill="none"
        stroke={colors[color]}
        strokeWidth={3.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d="M6 16v-4a6 6 0 0 1 6-6h4M32 6h4a6 6 0 0 1 6 6v4M42 32v4a6 6 0 0 1-6 6h-4M16 42h-4a6 6 0 0 1-6-6v-4" />
        <Path d="M15.6 25.33l9.73-9.73a5 5 0 0 1 7.07 7.07l-9.73 9.73a5 5 0 0 1-7.07-7.07z" />
        <Path
          fill={colors[color]}
          d="M15.6 25.33l4.86-4.87 7.08 7.08-4.87 4.86a5 5 0 0 1-7.07-7.07z"
        />
      </Svg>
    </View>
  );
};
