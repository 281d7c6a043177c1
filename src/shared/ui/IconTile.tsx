import { StyleSheet, View } from 'react-native';

import { type Tone, tones } from '../theme/colors';
import { useTheme } from '../theme/ThemeContext';
import { Icon, type IconGlyph } from './Icon';

const SIZES = {
  small: { side: 40, iconSize: 20 },
  /** The size of a grade badge in a list row. */
  row: { side: 44, iconSize: 22 },
  large: { side: 104, iconSize: 46 },
};

type Props = { icon: IconGlyph; tone?: Tone; size?: keyof typeof SIZES };

export const IconTile = ({ icon, tone = 'accent', size = 'small' }: Props) => {
  const { colors } = useTheme();
  const { side, iconSize } = SIZES[size];
  const { foreground, background } = tones[tone];
  return (
    <View
      style={[
        styles.tile,
        { width: side, height: side, borderRadius: side / 3, backgroundColor: colors[background] },
      ]}
    >
      <Icon glyph={icon} color={foreground} size={iconSize} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
