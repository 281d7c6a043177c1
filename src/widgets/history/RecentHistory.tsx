import Package from 'lucide-react-native/icons/package';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { selectRecentEntries } from '../../features/history/historySlice';
import { useAppNavigation } from '../../features/navigation/useAppNavigation';
import { useOpenMedication } from '../../features/navigation/useOpenMedication';
import { useSelectedCis } from '../../features/navigation/useSelectedCis';
import { useAppSelector } from '../../features/store/hooks';
import { metrics } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { EmptyState } from '../../shared/ui/EmptyState';
import { ListCell } from '../../shared/ui/ListCell';
import { TextButton } from '../../shared/ui/TextButton';
import { StoredMedicationRow } from '../medication/StoredMedicationRow';
import { useDayLabels } from './useDayLabels';

export const RecentHistory = () => {
  const { t } = useTranslation('history');
  const { formatRecentVisit } = useDayLabels();
  const navigation = useAppNavigation();
  const openMedication = useOpenMedication();
  const selectedCis = useSelectedCis();
  const entries = useAppSelector(selectRecentEntries);

  if (entries.length === 0) {
    return (
      <Card>
        <EmptyState icon={Package} title={t('firstUse.title')} message={t('firstUse.message')} />
      </Card>
    );
  }
  return (
    <View>
      <View style={styles.header}>
        <AppText role="heading" variant="heading">
          {t('recent.title')}
        </AppText>
        <TextButton label={t('recent.seeAll')} onPress={() => navigation.navigate('HistoryTab')} />
      </View>
      {entries.map((entry, index) => (
        <ListCell key={entry.cis} index={index} cellCount={entries.length}>
          <StoredMedicationRow
            medication={entry}
            note={formatRecentVisit(entry.at)}
            isSelected={entry.cis === selectedCis}
            onPress={() => openMedication(entry.cis, { via: entry.via })}
          />
        </ListCell>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: metrics.cardGap,
    paddingHorizontal: 8,
  },
});
