import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import type { MedicationSummary } from '../../features/medication/medicationSummary';
import { AppText } from '../../shared/ui/AppText';
import { Chip } from '../../shared/ui/Chip';
import { ChipGroup } from '../../shared/ui/ChipGroup';
import { GradeBadge, useGradePhrase } from '../../shared/ui/GradeBadge';
import { HighlightedText } from './HighlightedText';
import { MedicationRowLayout, type RowInteractionProps } from './MedicationRowLayout';

type Props = RowInteractionProps & {
  medication: MedicationSummary;
  /** Follows the form in the subtitle, such as the time of a visit. */
  note?: string;
  showsHolder?: boolean;
  /** The search query to highlight. */
  query?: string;
  onPress(cis: string): void;
};

/** The row of every medication list. Put it in a `ListCell`. */
export const MedicationRow = ({
  medication,
  note,
  showsHolder,
  query,
  onPress,
  ...interactionProps
}: Props) => {
  const { t } = useTranslation();
  const { cis, name, title, formDescription, gradeRange, previousGrade, alerts } = medication;
  const alertLabels = alerts.map(alert => t(`alert.${alert}`));
  const previousGradeLabel = previousGrade && t('previousGrade', { grade: previousGrade });
  const holder = showsHolder ? medication.holder : '';
  const gradePhrase = useGradePhrase(gradeRange);
  const phrases = [
    title,
    formDescription,
    ...alertLabels,
    gradePhrase,
    previousGradeLabel,
    holder,
    note,
  ];

  return (
    <MedicationRowLayout
      accessibilityLabel={phrases.filter(Boolean).join(', ')}
      badge={<GradeBadge range={gradeRange} />}
      onPress={() => onPress(cis)}
      {...interactionProps}
    >
      <AppText variant="label">
        <HighlightedText text={title} name={name} query={query} />
      </AppText>
      <AppText variant="small" color="textSecondary">
        <HighlightedText text={formDescription} name={name} query={query} />
        {note ? `\u00a0· ${note}` : ''}
      </AppText>
      {holder !== '' && (
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {holder}
        </AppText>
      )}
      {(alertLabels.length > 0 || previousGradeLabel) && (
        <ChipGroup>
          {alertLabels.map(label => (
            <Chip key={label} label={label} icon={TriangleAlert} tone="danger" />
          ))}
          {previousGradeLabel && <Chip label={previousGradeLabel} />}
        </ChipGroup>
      )}
    </MedicationRowLayout>
  );
};
