import { useDeferredValue, useEffect, useMemo, useReducer, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Leaflet } from '../../features/api/leafletApi';
import { useGlossaryTerms } from '../../features/glossary/useGlossaryTerms';
import { parseLeaflet } from '../../features/leaflet/parseLeaflet';
import { createReaderState, reduceReaderState } from '../../features/leaflet/readerState';
import { suggestTerms } from '../../features/leaflet/suggestTerms';
import { selectSettings } from '../../features/settings/settingsSlice';
import { useAppSelector } from '../../features/store/hooks';
import { metrics } from '../../shared/theme/metrics';
import { KeyboardAvoidingArea } from '../../shared/ui/KeyboardAvoidingArea';
import { PageScrollView } from '../../shared/ui/PageScrollView';
import { GlossarySheet } from '../glossary/GlossarySheet';
import { AdviceFootnote } from '../sources/AdviceFootnote';
import { FrenchTextNotice } from '../sources/FrenchTextNotice';
import { SourceFooter } from '../sources/SourceFooter';
import { selectHitProps } from './blockProps';
import { LeafletSearchBar } from './LeafletSearchBar';
import { LeafletSection } from './LeafletSection';
import { NoHitNotice } from './NoHitNotice';
import { ReaderContext } from './ReaderContext';
import { getReadingFontSize } from './readingStyles';
import { useReaderScroll } from './useReaderScroll';

type Props = {
  /** Parsed when the reader mounts. Change the reader's `key` to show another leaflet. */
  leaflet: Leaflet;
  /** Shown above the sections. */
  children: ReactNode;
};

export const LeafletReader = ({ leaflet, children }: Props) => {
  const glossaryTerms = useGlossaryTerms();
  const [state, dispatch] = useReducer(reduceReaderState, leaflet, initialLeaflet =>
    createReaderState(parseLeaflet(initialLeaflet, glossaryTerms)),
  );
  // The search field updates first, and a later keystroke can interrupt the sections' render.
  const { document, query, hits, currentHit, openKeys } = useDeferredValue(state);
  const [termId, setTermId] = useState<string | null>(null);
  const [contentWidth, setContentWidth] = useState(
    useWindowDimensions().width - 2 * metrics.pageMargin,
  );
  const textScale = useAppSelector(rootState => selectSettings(rootState).leafletTextScale);
  const { scrollViewRef, contentRef, scrollViewProps, scrollToOffset, revealSection, revealHit } =
    useReaderScroll({
      textScale,
      // The keyboard has opened, and may cover the hit.
      onViewportShrink: () => dispatch({ type: 'revealHit' }),
    });

  const readerContext = useMemo(
    () => ({ fontSize: getReadingFontSize(textScale), openTerm: setTermId, revealHit }),
    [textScale, revealHit],
  );

  const hasNoHit = hits?.length === 0;
  const suggestions = useMemo(
    () => (hasNoHit ? suggestTerms(document, glossaryTerms, query) : []),
    [hasNoHit, document, glossaryTerms, query],
  );
  useEffect(() => {
    if (hasNoHit) {
      scrollToOffset(0);
    }
  }, [hasNoHit, scrollToOffset]);

  return (
    <KeyboardAvoidingArea>
      <LeafletSearchBar state={state} dispatch={dispatch} />
      <PageScrollView ref={scrollViewRef} testID="leaflet-scroll-view" {...scrollViewProps}>
        <View
          ref={contentRef}
          onLayout={event => setContentWidth(event.nativeEvent.layout.width)}
          style={styles.content}
        >
          {hasNoHit && (
            <NoHitNotice
              suggestions={suggestions}
              onSelectSuggestion={text => dispatch({ type: 'changeQuery', query: text })}
            />
          )}
          {children}
          <FrenchTextNotice />
          <ReaderContext value={readerContext}>
            {document.sections.map(section => (
              <LeafletSection
                key={section.key}
                section={section}
                width={contentWidth}
                isOpen={openKeys.includes(section.key)}
                onToggle={() => dispatch({ type: 'toggleSection', key: section.key })}
                revealSection={revealSection}
                {...selectHitProps(section, { hits: hits ?? [], currentHit })}
              />
            ))}
          </ReaderContext>
        </View>
        <View style={styles.footer}>
          <SourceFooter
            publisher="ansm"
            date={leaflet.updatedAt}
            url={leaflet.sourceUrl}
            hasDivider={false}
          />
        </View>
        <AdviceFootnote />
      </PageScrollView>
      <GlossarySheet termId={termId} onClose={() => setTermId(null)} />
    </KeyboardAvoidingArea>
  );
};

const styles = StyleSheet.create({
  content: { gap: 8 },
  footer: { paddingHorizontal: 12 },
});
