import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { bindUnits } from '../../features/medication/bindUnits';
import type { MedicationSummary } from '../../features/medication/medicationSummary';
import { useOpenMedication } from '../../features/navigation/useOpenMedication';
import { metrics } from '../../shared/theme/metrics';
import { useTheme } from '../../shared/theme/ThemeContext';
import { AppText } from '../../shared/ui/AppText';
import { RowChevron } from '../../shared/ui/RowChevron';
import { Touchable } from '../../shared/ui/Touchable';

type Props = { references: MedicationSummary[] };

/** Names a generic's reference medications without their grades, which are not the generic's. */
export const ReferenceLinks = ({ references }: Props) => {
  const { t } = useTranslation('medication');
  const { colors } = useTheme();
  const openMedication = useOpenMedication();
  return references.map(({ cis, title, formDescription }) => (
    <Touchable
      key={cis}
      onPress={() => openMedication(cis)}
      style={[styles.link, { backgroundColor: colors.surfaceMuted }]}
    >
      <View style={styles.labels}>
        <AppText variant="small" color="textSecondary">
          {t('genericOf')}
        </AppText>
        <AppText variant="label" isFrench>
          {bindUnits(title)}
        </AppText>
        <AppText variant="small" color="textSecondary" isFrench>
          {formDescription}
        </AppText>
      </View>
      <RowChevron />
    </Touchable>
  ));
};

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: metrics.innerRadius,
  },
  labels: { flex: 1 },
});
