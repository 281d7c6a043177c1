import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../shared/ui/AppText';
import { ChipGroup } from '../../shared/ui/ChipGroup';
import { Notice } from '../../shared/ui/Notice';
import { TermButton } from '../glossary/TermButton';

type Props = { suggestions: string[]; onSelectSuggestion(query: string): void };

export const NoHitNotice = ({ suggestions, onSelectSuggestion }: Props) => {
  const { t } = useTranslation('leaflet');
  return (
    <Notice
      icon={SearchX}
      tone="warning"
      title={t('search.noHitTitle')}
      message={t('search.noHitMessage')}
    >
      {suggestions.length > 0 && (
        <>
          <AppText variant="small" font="semiBold" style={styles.label}>
            {t('search.suggestions')}
          </AppText>
          <ChipGroup>
            {suggestions.map(suggestion => (
              <TermButton
                key={suggestion}
                label={suggestion}
                background="surface"
                isFrench
                onPress={() => onSelectSuggestion(suggestion)}
              />
            ))}
          </ChipGroup>
        </>
      )}
    </Notice>
  );
};

const styles = StyleSheet.create({
  label: { marginTop: 10 },
});
