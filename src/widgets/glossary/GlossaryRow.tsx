import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GlossaryTerm } from '../../features/glossary/glossaryTerms';
import { useLanguage } from '../../features/settings/useLanguage';
import { AppText } from '../../shared/ui/AppText';
import { RowChevron } from '../../shared/ui/RowChevron';
import { Touchable } from '../../shared/ui/Touchable';

type Props = { term: GlossaryTerm; onOpen(termId: string): void };

export const GlossaryRow = memo(({ term: { id, name, definition }, onOpen }: Props) => {
  const language = useLanguage();
  return (
    <Touchable aria-label={name[language]} onPress={() => onOpen(id)} style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="label">
          {name[language]}
          {name[language] !== name.fr && (
            <AppText variant="label" font="regular" color="textSecondary" isFrench>
              {` · ${name.fr}`}
            </AppText>
          )}
        </AppText>
        <AppText variant="small" color="textSecondary" numberOfLines={2}>
          {definition[language]}
        </AppText>
      </View>
      <RowChevron />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 20,
    paddingRight: 14,
    paddingVertical: 14,
  },
  texts: { flex: 1, gap: 2 },
});
