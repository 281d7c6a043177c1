import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../shared/ui/AppText';
import { TextButton } from '../../shared/ui/TextButton';
import { formatOfficialText, OfficialText } from './OfficialText';

/** A longer text exceeds `FOLDED_LINE_COUNT` lines even in the widest column. */
const MAX_UNFOLDED_LENGTH = 600;
const FOLDED_LINE_COUNT = 6;

type Props = { text: string };

/** Shows the start of a long official text, so that the blocks under it stay within reach. */
export const FoldedOfficialText = ({ text }: Props) => {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);

  if (isExpanded || text.length <= MAX_UNFOLDED_LENGTH) {
    return <OfficialText text={text} />;
  }
  return (
    <View style={styles.container}>
      <AppText isFrench numberOfLines={FOLDED_LINE_COUNT}>
        {formatOfficialText(text)}
      </AppText>
      <TextButton
        label={t('readMore')}
        trailingIcon={ChevronDown}
        onPress={() => setIsExpanded(true)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  // The button's touch target is taller than its text and overlaps the gap under it.
  container: { marginBottom: -10 },
});
