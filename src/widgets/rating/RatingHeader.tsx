import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MEDICAL_BENEFIT_TERM_ID } from '../../../server/contract/catalogRows';
import { useRatingLabel } from '../../features/rating/useRatingLabel';
import { metrics } from '../../shared/theme/metrics';
import { textVariants } from '../../shared/theme/typography';
import { AppText } from '../../shared/ui/AppText';
import { GradeBadge, type GradeRange } from '../../shared/ui/GradeBadge';
import { MediaRow } from '../../shared/ui/MediaRow';
import { Touchable } from '../../shared/ui/Touchable';
import { GlossarySheet } from '../glossary/GlossarySheet';

const TERM_PADDING = (metrics.touchTarget - textVariants.small.lineHeight) / 2;

type Props = { range: GradeRange | null };

export const RatingHeader = ({ range }: Props) => {
  const { t } = useTranslation('medication');
  const [termId, setTermId] = useState<string | null>(null);
  const label = useRatingLabel(range);

  return (
    <MediaRow leading={<GradeBadge range={range} size="large" />} style={styles.header}>
      <View style={styles.labels}>
        <Touchable
          accessibilityHint={t('rating.termHint')}
          onPress={() => setTermId(MEDICAL_BENEFIT_TERM_ID)}
          style={styles.term}
        >
          <AppText variant="small" color="accent" style={styles.termText}>
            {t('rating.term')}
          </AppText>
        </Touchable>
        <AppText role="heading" variant="title" style={styles.label}>
          {label}
        </AppText>
      </View>
      <GlossarySheet termId={termId} onClose={() => setTermId(null)} />
    </MediaRow>
  );
};

const styles = StyleSheet.create({
  header: { gap: 16 },
  // The term's touch target is taller than its text, so the column overlaps the card's padding.
  labels: { marginTop: -TERM_PADDING },
  term: { paddingVertical: TERM_PADDING },
  termText: { textDecorationLine: 'underline' },
  label: { marginTop: 2 - TERM_PADDING, pointerEvents: 'none' },
});
