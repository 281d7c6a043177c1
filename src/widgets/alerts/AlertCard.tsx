import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { Icon, type IconGlyph } from '../../shared/ui/Icon';
import { MediaRow } from '../../shared/ui/MediaRow';

type Props = { icon: IconGlyph; title: string; subtitle?: string; children: ReactNode };

export const AlertCard = ({ icon, title, subtitle, children }: Props) => (
  <Card background="dangerTint" style={styles.card}>
    <MediaRow leading={<Icon glyph={icon} color="danger" size={28} />}>
      <AppText role="heading" variant="heading" color="danger">
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText variant="small" color="danger">
          {subtitle}
        </AppText>
      )}
    </MediaRow>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 16 },
});
