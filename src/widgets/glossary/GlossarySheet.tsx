import Undo2 from 'lucide-react-native/icons/undo-2';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useCatalogDatabase } from '../../features/catalog/useCatalogDatabase';
import { findGlossaryTerms, type GlossaryTerm } from '../../features/glossary/glossaryTerms';
import { selectSettings } from '../../features/settings/settingsSlice';
import { useLanguage } from '../../features/settings/useLanguage';
import { useAppSelector } from '../../features/store/hooks';
import { AppText } from '../../shared/ui/AppText';
import { ChipGroup } from '../../shared/ui/ChipGroup';
import { Sheet } from '../../shared/ui/Sheet';
import { TextButton } from '../../shared/ui/TextButton';
import { getReadingFontSize, getRoleStyle } from '../leaflet/readingStyles';
import { TermButton } from './TermButton';

type Props = { termId: string | null; onClose(): void };

const OpenGlossarySheet = ({ termId, onClose }: Props & { termId: string }) => {
  const { t } = useTranslation('glossary');
  const language = useLanguage();
  const database = useCatalogDatabase();
  const textScale = useAppSelector(state => selectSettings(state).leafletTextScale);
  const [visitedIds, setVisitedIds] = useState([termId]);

  const { term, previousTerm, relatedTerms } = useMemo(() => {
    const findTerms = (ids: string[]) => (database ? findGlossaryTerms(database, ids) : []);
    const [currentTerm] = findTerms(visitedIds.slice(-1));
    return {
      term: currentTerm,
      previousTerm: findTerms(visitedIds.slice(-2, -1))[0],
      relatedTerms: findTerms(currentTerm?.seeAlsoIds ?? []),
    };
  }, [database, visitedIds]);

  if (term === undefined) {
    return (
      <Sheet isOpen onClose={onClose} title={t('title')}>
        <AppText>{t('unknownTerm')}</AppText>
      </Sheet>
    );
  }

  const showTerm = ({ name, definition }: GlossaryTerm, nextVisitedIds: string[]) => {
    setVisitedIds(nextVisitedIds);
    AccessibilityInfo.announceForAccessibility(`${name[language]}. ${definition[language]}`);
  };

  return (
    <Sheet isOpen onClose={onClose} caption={t('title')} title={term.name[language]}>
      {term.name[language] !== term.name.fr && (
        <AppText color="textSecondary">
          {t('frenchName')}
          <AppText isFrench font="semiBold" color="textSecondary">
            {term.name.fr}
          </AppText>
        </AppText>
      )}
      <AppText style={getRoleStyle('paragraph', getReadingFontSize(textScale))}>
        {term.definition[language]}
      </AppText>
      {relatedTerms.length > 0 && (
        <View style={styles.related}>
          <AppText role="heading" variant="small" font="semiBold" color="textSecondary">
            {t('seeAlso')}
          </AppText>
          <ChipGroup>
            {relatedTerms.map(relatedTerm => (
              <TermButton
                key={relatedTerm.id}
                label={relatedTerm.name[language]}
                onPress={() => showTerm(relatedTerm, [...visitedIds, relatedTerm.id])}
              />
            ))}
          </ChipGroup>
        </View>
      )}
      {previousTerm && (
        <TextButton
          label={t('backTo', { term: previousTerm.name[language] })}
          trailingIcon={Undo2}
          onPress={() => showTerm(previousTerm, visitedIds.slice(0, -1))}
        />
      )}
    </Sheet>
  );
};

/** The definition of `termId`. Its see-also links open in the same sheet. */
export const GlossarySheet = ({ termId, onClose }: Props) =>
  termId === null ? null : <OpenGlossarySheet key={termId} termId={termId} onClose={onClose} />;

const styles = StyleSheet.create({
  related: { gap: 4, marginTop: 4 },
});
