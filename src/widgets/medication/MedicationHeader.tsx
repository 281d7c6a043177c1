import Archive from 'lucide-react-native/icons/archive';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Copy from 'lucide-react-native/icons/copy';
import PackageX from 'lucide-react-native/icons/package-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { bindUnits } from '../../features/medication/bindUnits';
import { formatRoutes } from '../../features/medication/formatSourceText';
import type { MedicationDetail } from '../../features/medication/medicationDetail';
import { joinParts } from '../../shared/joinParts';
import type { TextVariant } from '../../shared/theme/typography';
import { AppText } from '../../shared/ui/AppText';
import { Chip } from '../../shared/ui/Chip';
import { ChipGroup } from '../../shared/ui/ChipGroup';

/** More ingredients than this appear only in the substances card. */
const MAX_HEADER_INGREDIENT_COUNT = 2;

// A name is never cut, so a longer one gets a smaller size.
const getTitleVariant = (title: string): TextVariant => {
  if (title.length > 80) {
    return 'heading';
  }
  return title.length > 30 ? 'title' : 'display';
};

type Props = { detail: MedicationDetail; action?: ReactNode };

export const MedicationHeader = ({ detail, action }: Props) => {
  const { t } = useTranslation('medication');
  const { summary, facts, ingredientNames } = detail;
  const status = facts.authorisation_status;
  const subtitleParts = [
    summary.formDescription,
    formatRoutes(facts.routes),
    ingredientNames.length <= MAX_HEADER_INGREDIENT_COUNT && ingredientNames.join(', '),
  ];

  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant={getTitleVariant(summary.title)}
            maxFontSizeMultiplier={1.5}
            isFrench
          >
            {bindUnits(summary.title)}
          </AppText>
          <AppText color="textSecondary" isFrench>
            {bindUnits(joinParts(subtitleParts))}
          </AppText>
        </View>
        {action}
      </View>
      <ChipGroup>
        {/* A withdrawal or suspension has its own banner directly below. */}
        {status === 'active' && (
          <Chip tone="surface" icon={BadgeCheck} label={t('status.active')} />
        )}
        {(status === 'repealed' || status === 'archived') && (
          <Chip tone="surface" icon={Archive} label={t(`status.${status}`)} />
        )}
        {facts.is_prescription_only === 1 && (
          <Chip tone="surface" icon={ClipboardList} label={t('prescriptionOnly')} />
        )}
        {facts.is_marketed === 0 && <Chip tone="surface" icon={PackageX} label={t('notSold')} />}
        {facts.is_generic === 1 && <Chip tone="surface" icon={Copy} label={t('generic')} />}
      </ChipGroup>
    </View>
  );
};

const styles = StyleSheet.create({
  header: { gap: 6, paddingLeft: 8 },
  titleRow: { flexDirection: 'row', gap: 8 },
  titles: { flex: 1, gap: 2 },
});
