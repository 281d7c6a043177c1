import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, tones } from '../theme/colors';
import { metrics } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';

type Props = {
  icon: IconGlyph;
  tone?: Tone;
  title?: string;
  message?: string;
  /** Links or buttons, under the message. */
  children?: ReactNode;
};

export const Notice = ({ icon, tone = 'accent', title, message, children }: Props) => {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon glyph={icon} color={foreground} />
      <View style={styles.content}>
        {title !== undefined && (
          <AppText role="heading" variant="label" color={foreground}>
            {title}
          </AppText>
        )}
        {message !== undefined && <AppText variant="small">{message}</AppText>}
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 12, padding: 16, borderRadius: metrics.innerRadius },
  content: { flex: 1, gap: 2 },
});
