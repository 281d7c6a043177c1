import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { AppText } from './AppText';
import type { IconGlyph } from './Icon';
import { IconTile } from './IconTile';

type Props = { icon: IconGlyph; title: string; tone?: Tone };

export const CardHeader = ({ icon, title, tone }: Props) => (
  <View style={styles.header}>
    <IconTile icon={icon} tone={tone} />
    <AppText role="heading" variant="heading">
      {title}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
