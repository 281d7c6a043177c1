import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useBackAction } from '../../features/navigation/useBackAction';
import { MAX_QUERY_LENGTH } from '../../features/search/searchQuery';
import { KeyboardAvoidingArea } from '../../shared/ui/KeyboardAvoidingArea';
import { Screen } from '../../shared/ui/Screen';
import { ScreenHeader } from '../../shared/ui/ScreenHeader';
import { SearchField } from '../../shared/ui/SearchField';
import { SearchResults } from '../../widgets/search/SearchResults';

export const SearchScreen = () => {
  const { t } = useTranslation('search');
  const [query, setQuery] = useState('');
  // The field shows a keystroke at once, and the next keystroke can interrupt the list's render.
  const deferredQuery = useDeferredValue(query);

  return (
    <Screen>
      <ScreenHeader onBack={useBackAction()}>
        <SearchField
          label={t('placeholder')}
          value={query}
          onChangeText={setQuery}
          maxLength={MAX_QUERY_LENGTH}
          // The field shares its row with Back, and must still show a whole name.
          maxFontSizeMultiplier={1.5}
          autoFocus
          style={styles.field}
        />
      </ScreenHeader>
      <KeyboardAvoidingArea>
        <SearchResults query={deferredQuery} onAcceptSuggestion={setQuery} />
      </KeyboardAvoidingArea>
    </Screen>
  );
};

const styles = StyleSheet.create({
  field: { flex: 1 },
});
