import BookOpen from 'lucide-react-native/icons/book-open';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { createGlossaryIndex, searchGlossary } from '../../features/glossary/glossaryIndex';
import type { GlossaryTerm } from '../../features/glossary/glossaryTerms';
import { useGlossaryTerms } from '../../features/glossary/useGlossaryTerms';
import { useBackAction } from '../../features/navigation/useBackAction';
import { useLanguage } from '../../features/settings/useLanguage';
import { pageColumn } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { EmptyState } from '../../shared/ui/EmptyState';
import { GroupHeading } from '../../shared/ui/GroupHeading';
import { KeyboardAvoidingArea } from '../../shared/ui/KeyboardAvoidingArea';
import { ListCell } from '../../shared/ui/ListCell';
import { Screen } from '../../shared/ui/Screen';
import { ScreenHeader } from '../../shared/ui/ScreenHeader';
import { SearchField } from '../../shared/ui/SearchField';
import { usePageContentStyle } from '../../shared/ui/usePageContentStyle';
import { GlossaryRow } from '../../widgets/glossary/GlossaryRow';
import { GlossarySheet } from '../../widgets/glossary/GlossarySheet';

type GlossarySection = { key: string; data: GlossaryTerm[] };

export const GlossaryScreen = () => {
  const { t } = useTranslation('glossary');
  const language = useLanguage();
  const terms = useGlossaryTerms();
  const pageContentStyle = usePageContentStyle();
  const listRef = useRef<SectionList<GlossaryTerm, GlossarySection>>(null);
  const [query, setQuery] = useState('');
  const [termId, setTermId] = useState<string | null>(null);

  const glossaryIndex = useMemo(() => createGlossaryIndex(terms, language), [terms, language]);
  const sections = useMemo(
    () =>
      searchGlossary(glossaryIndex, query).map(group => ({
        key: group.letter ?? t('definitionMatches'),
        data: group.terms,
      })),
    [glossaryIndex, query, t],
  );
  const emptyCause = terms.length === 0 ? 'noCatalog' : 'noMatch';

  const changeQuery = (text: string) => {
    setQuery(text);
    listRef.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  };

  return (
    <Screen>
      <ScreenHeader title={t('title')} onBack={useBackAction()} />
      <KeyboardAvoidingArea>
        {terms.length > 0 && (
          <View style={styles.search}>
            <SearchField label={t('searchLabel')} value={query} onChangeText={changeQuery} />
          </View>
        )}
        <SectionList
          ref={listRef}
          sections={sections}
          stickySectionHeadersEnabled={false}
          initialNumToRender={16}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={pageContentStyle}
          renderSectionHeader={({ section }) => <GroupHeading>{section.key}</GroupHeading>}
          renderItem={({ item, index, section }) => (
            <ListCell index={index} cellCount={section.data.length}>
              <GlossaryRow term={item} onOpen={setTermId} />
            </ListCell>
          )}
          ListHeaderComponent={
            sections.length > 0 ? (
              <AppText variant="caption" color="textSecondary" style={styles.provenance}>
                {t('provenance')}
              </AppText>
            ) : undefined
          }
          ListEmptyComponent={
            <EmptyState
              icon={emptyCause === 'noCatalog' ? BookOpen : SearchX}
              title={t(`${emptyCause}.title`)}
              message={t(`${emptyCause}.message`)}
            />
          }
        />
      </KeyboardAvoidingArea>
      <GlossarySheet termId={termId} onClose={() => setTermId(null)} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  search: { ...pageColumn, paddingBottom: 10 },
  provenance: { paddingHorizontal: 8 },
});
