import History from 'lucide-react-native/icons/history';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';

import { groupByDay } from '../../features/history/groupByDay';
import { selectHistory } from '../../features/history/historySlice';
import { useSelectedCis } from '../../features/navigation/useSelectedCis';
import { useAppSelector } from '../../features/store/hooks';
import { EmptyState } from '../../shared/ui/EmptyState';
import { GroupHeading } from '../../shared/ui/GroupHeading';
import { ListCell } from '../../shared/ui/ListCell';
import { Screen } from '../../shared/ui/Screen';
import { ScreenHeader } from '../../shared/ui/ScreenHeader';
import { usePageContentStyle } from '../../shared/ui/usePageContentStyle';
import { ScanBoxButton } from '../../widgets/catalog/ScanBoxButton';
import { ClearHistoryButton } from '../../widgets/history/ClearHistoryButton';
import { HistoryRow } from '../../widgets/history/HistoryRow';
import { useDayLabels } from '../../widgets/history/useDayLabels';
import { StorageNotices } from '../../widgets/storage/StorageNotices';

export const HistoryScreen = () => {
  const { t } = useTranslation('history');
  const { formatDayHeading } = useDayLabels();
  const contentStyle = usePageContentStyle();
  const selectedCis = useSelectedCis();
  const entries = useAppSelector(selectHistory);
  const selectedEntry = entries.find(({ cis }) => cis === selectedCis);
  const sections = useMemo(
    () => groupByDay(entries).map(day => ({ key: day.date, data: day.entries })),
    [entries],
  );

  return (
    <Screen>
      <ScreenHeader title={t('title')} isLarge>
        <ClearHistoryButton isVisible={entries.length > 0} />
      </ScreenHeader>
      <SectionList
        sections={sections}
        contentContainerStyle={contentStyle}
        stickySectionHeadersEnabled={false}
        initialNumToRender={16}
        windowSize={7}
        ListHeaderComponent={<StorageNotices />}
        ListEmptyComponent={
          <EmptyState icon={History} title={t('empty.title')} message={t('empty.message')}>
            <ScanBoxButton />
          </EmptyState>
        }
        renderSectionHeader={({ section }) => (
          <GroupHeading>{formatDayHeading(section.key)}</GroupHeading>
        )}
        renderItem={({ item, index, section }) => (
          <ListCell index={index} cellCount={section.data.length}>
            <HistoryRow entry={item} isSelected={item === selectedEntry} />
          </ListCell>
        )}
      />
    </Screen>
  );
};
