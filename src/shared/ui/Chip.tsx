import { StyleSheet, View } from 'react-native';

import { type Tone, tones } from '../theme/colors';
import { useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';

type Props = { label: string; icon?: IconGlyph; tone?: Tone };

export const Chip = ({ label, icon, tone = 'neutral' }: Props) => {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[background] }]}>
      {icon && <Icon glyph={icon} color={foreground} size={15} />}
      <AppText
        variant="caption"
        font={tone === 'surface' ? 'medium' : 'semiBold'}
        color={foreground}
      >
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 16,
  },
});
