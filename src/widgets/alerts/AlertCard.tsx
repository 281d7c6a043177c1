import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { Icon, type IconGlyph } from '../../shared/ui/Icon';

type Props = { icon: IconGlyph; title: string; subtitle?: string; children: ReactNode };

export const AlertCard = ({ icon, title, subtitle, children }: Props) => (
  <Card background="dangerTint" style={styles.card}>
    <View style={styles.header}>
      <Icon glyph={icon} color="danger" size={28} />
      <View style={styles.titles}>
        <AppText role="heading" variant="heading" color="danger">
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="small" color="danger">
            {subtitle}
          </AppText>
        )}
      </View>
    </View>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 16 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  titles: { flex: 1 },
});
