import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';

import { useOpenMedication } from '../../features/navigation/useOpenMedication';
import { useSelectedCis } from '../../features/navigation/useSelectedCis';
import { MAX_RESULT_COUNT, type SearchResult } from '../../features/search/searchMedications';
import { AppText } from '../../shared/ui/AppText';
import { GroupHeading } from '../../shared/ui/GroupHeading';
import { ListCell } from '../../shared/ui/ListCell';
import { usePageContentStyle } from '../../shared/ui/usePageContentStyle';
import { MedicationRow } from '../medication/MedicationRow';

type Props = { result: SearchResult; query: string };

export const SearchResultList = ({ result, query }: Props) => {
  const { t } = useTranslation('search');
  const contentStyle = usePageContentStyle();
  const openMedication = useOpenMedication();
  const selectedCis = useSelectedCis();
  const { nameMatches, substanceMatches, isTruncated } = result;
  const isNameListTruncated = isTruncated && nameMatches.length === MAX_RESULT_COUNT;
  const sections = [
    {
      key: 'name',
      title: t(isNameListTruncated ? 'firstResults' : 'resultCount', { count: nameMatches.length }),
      data: nameMatches,
    },
    { key: 'substance', title: t('substanceGroup'), data: substanceMatches },
  ].filter(section => section.data.length > 0);

  return (
    <SectionList
      sections={sections}
      keyExtractor={medication => medication.cis}
      contentContainerStyle={contentStyle}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      windowSize={5}
      renderSectionHeader={({ section }) => (
        <GroupHeading aria-live="polite" style={section === sections[0] && styles.firstHeading}>
          {section.title}
        </GroupHeading>
      )}
      renderItem={({ item, index, section }) => (
        <ListCell index={index} cellCount={section.data.length}>
          <MedicationRow
            medication={item}
            showsHolder
            query={query}
            isSelected={item.cis === selectedCis}
            onPress={openMedication}
          />
        </ListCell>
      )}
      ListFooterComponent={
        isTruncated ? (
          <AppText variant="small" color="textSecondary" isCentered style={styles.footer}>
            {t('truncated', { count: MAX_RESULT_COUNT })}
          </AppText>
        ) : null
      }
    />
  );
};

const styles = StyleSheet.create({
  firstHeading: { paddingTop: 4 },
  footer: { paddingHorizontal: 20, paddingTop: 16 },
});
