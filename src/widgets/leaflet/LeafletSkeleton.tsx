import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { metrics } from '../../shared/theme/metrics';
import { Card } from '../../shared/ui/Card';
import { PageScrollView } from '../../shared/ui/PageScrollView';
import { Skeleton } from '../../shared/ui/Skeleton';
import { SECTION_HEADER_HEIGHT } from './SectionHeader';

const TITLE_WIDTHS = [112, 120, 100, 84, 156, 108, 104];

export const LeafletSkeleton = () => {
  const { t } = useTranslation();
  return (
    <PageScrollView scrollEnabled={false}>
      <View accessible role="progressbar" aria-label={t('loading')} style={styles.list}>
        <Skeleton height={metrics.controlHeight} radius={metrics.cardRadius} style={styles.field} />
        {TITLE_WIDTHS.map(width => (
          <Card key={width} style={styles.section}>
            <Skeleton width={40} height={40} radius={13} />
            <Skeleton width={width} height={16} />
          </Card>
        ))}
      </View>
    </PageScrollView>
  );
};

const styles = StyleSheet.create({
  list: { gap: 8 },
  field: { marginBottom: 2 },
  section: {
    height: SECTION_HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 16,
    paddingVertical: 0,
  },
});
