import { Fragment } from 'react';
import { StyleSheet, Text } from 'react-native';

import type { LinkTarget, TextBlock } from '../../features/leaflet/leafletDocument';
import { splitTextBlock, type TextSegment } from '../../features/leaflet/splitTextBlock';
import { useTheme } from '../../shared/theme/ThemeContext';
import { AppText } from '../../shared/ui/AppText';
import { useOpenUrl } from '../../shared/ui/useOpenUrl';
import type { HitProps } from './blockProps';
import { useReaderContext } from './ReaderContext';
import { getFontFamily, getRoleStyle } from './readingStyles';

type Props = HitProps & { block: TextBlock };

/** The formatted text of a heading or paragraph, with its links and search hits. */
export const BlockText = ({ block, hits, currentHit }: Props) => {
  const { colors } = useTheme();
  const { fontSize, openTerm } = useReaderContext();
  const openUrl = useOpenUrl();

  const openLink = (target: LinkTarget) =>
    target.kind === 'term' ? openTerm(target.termId) : openUrl(target.url);

  const renderSegment = ({ start, text, format, hit }: TextSegment) => (
    <Text
      key={start}
      testID={start === currentHit?.start ? 'current-search-hit' : undefined}
      style={[
        { fontFamily: getFontFamily(block.role, format) },
        format.isUnderlined && styles.underlined,
        format.isStruck && styles.struck,
        hit && {
          color: colors.onSearchHit,
          backgroundColor:
            hit.start === currentHit?.start ? colors.currentSearchHit : colors.searchHit,
        },
      ]}
    >
      {text}
    </Text>
  );

  return (
    <AppText
      isFrench
      role={block.role === 'paragraph' ? undefined : 'heading'}
      // HitLocator needs greedy line breaks, which do not depend on the text that follows.
      textBreakStrategy="simple"
      style={getRoleStyle(block.role, fontSize)}
    >
      {splitTextBlock(block, hits).map(({ start, target, segments }) =>
        target ? (
          <Text
            key={start}
            role="link"
            onPress={() => openLink(target)}
            style={[styles.underlined, { color: colors.accent }]}
          >
            {segments.map(renderSegment)}
          </Text>
        ) : (
          <Fragment key={start}>{segments.map(renderSegment)}</Fragment>
        ),
      )}
    </AppText>
  );
};

const styles = StyleSheet.create({
  underlined: { textDecorationLine: 'underline' },
  struck: { textDecorationLine: 'line-through' },
});
