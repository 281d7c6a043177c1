import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { tones } from '../../shared/theme/colors';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { Icon, type IconGlyph } from '../../shared/ui/Icon';
import { MediaRow } from '../../shared/ui/MediaRow';

type Props = {
  icon: IconGlyph;
  title: string;
  subtitle?: string;
  tone?: 'danger' | 'warning';
  children: ReactNode;
};

export const AlertCard = ({ icon, title, subtitle, tone = 'danger', children }: Props) => (
  <Card background={tones[tone].background} style={styles.card}>
    <MediaRow leading={<Icon glyph={icon} color={tone} size={28} />}>
      <AppText role="heading" variant="heading" color={tone}>
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText variant="small" color={tone}>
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
