import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { AppText } from './AppText';
import type { IconGlyph } from './Icon';
import { IconTile } from './IconTile';

type Props = {
  icon: IconGlyph;
  tone?: Tone;
  title: string;
  message?: string;
  /** The next step: buttons, or a progress bar. */
  children?: ReactNode;
};

/** An empty, waiting or failed state. It centres itself in the free height of its parent. */
export const EmptyState = ({ icon, tone, title, message, children }: Props) => (
  <View style={styles.container}>
    <IconTile icon={icon} tone={tone} size="large" />
    <AppText role="heading" variant="heading" isCentered style={styles.title}>
      {title}
    </AppText>
    {message !== undefined && (
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
    )}
    {children ? <View style={styles.actions}>{children}</View> : null}
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 8,
    paddingVertical: 24,
  },
  title: { marginTop: 12 },
  actions: { alignSelf: 'stretch', gap: 8, marginTop: 12 },
});
