import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, tones } from '../theme/colors';
import { metrics } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';
import { MediaRow } from './MediaRow';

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
    <MediaRow
      isTopAligned
      leading={<Icon glyph={icon} color={foreground} />}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <View style={styles.content}>
        {title !== undefined && (
          <AppText
            role="heading"
            variant="label"
            color={foreground === 'textSecondary' ? 'text' : foreground}
          >
            {title}
          </AppText>
        )}
        {message !== undefined && <AppText variant="small">{message}</AppText>}
        {children}
      </View>
    </MediaRow>
  );
};

const styles = StyleSheet.create({
  notice: { padding: 16, borderRadius: metrics.innerRadius },
  content: { gap: 2 },
});
