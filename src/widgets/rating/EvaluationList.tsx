import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EvaluationRow } from '../../../server/contract/catalogRows';
import { useFormatters } from '../../features/localisation/formatters';
import { formatLabel } from '../../features/medication/formatSourceText';
import { AppText } from '../../shared/ui/AppText';
import { DividedList } from '../../shared/ui/DividedList';
import { GradeBadge } from '../../shared/ui/GradeBadge';
import { FoldedOfficialText } from '../sources/FoldedOfficialText';
import { OfficialText } from '../sources/OfficialText';
import { OriginalLink } from '../sources/OriginalLink';

type Props = {
  evaluations: EvaluationRow[];
  /** The card's own link. Only an evaluation with another source needs a link. */
  footerUrl: string | undefined;
};

export const EvaluationList = ({ evaluations, footerUrl }: Props) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <DividedList>
      {evaluations.map(({ grade, smr_value, date, text, source_url }, index) => (
        <View key={index} style={styles.evaluation}>
          <View style={styles.header}>
            {grade && <GradeBadge range={{ best: grade, worst: grade }} size="small" />}
            <AppText variant="label" isFrench={grade === null}>
              {grade ? t(`gradeLabel.${grade}`) : smr_value}
              <AppText variant="small" color="textSecondary">
                {` · ${formatDate(date)}`}
              </AppText>
            </AppText>
          </View>
          {/* A low rating can concern one use only, so its text is never folded. */}
          {evaluations.length > 1 && (grade === 'A' || grade === 'B') ? (
            <FoldedOfficialText text={formatLabel(text)} />
          ) : (
            <OfficialText text={formatLabel(text)} />
          )}
          {source_url !== footerUrl && (
            <View style={styles.link}>
              <OriginalLink
                sourceName={t('evaluatedOn', { date: formatDate(date) })}
                url={source_url}
              />
            </View>
          )}
        </View>
      ))}
    </DividedList>
  );
};

const styles = StyleSheet.create({
  evaluation: { gap: 6 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  link: { alignItems: 'flex-start', marginVertical: -10 },
});
