import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { LeafletBlock, ListBlock } from '../../features/leaflet/leafletDocument';
import { AppText } from '../../shared/ui/AppText';
import { useReaderContext } from './ReaderContext';
import { getRoleStyle } from './readingStyles';

// No dash: before a number it would read as a minus sign.
const BULLETS = ['•', '◦', '▪'];
const MAXIMUM_BULLET_WIDTH = 26;

type Props = {
  list: ListBlock;
  width: number;
  renderBlocks(blocks: LeafletBlock[], width: number): ReactNode;
};

export const LeafletList = ({
  list: { firstNumber, depth, items },
  width,
  renderBlocks,
}: Props) => {
  const { fontSize } = useReaderContext();
  const scaledFontSize = fontSize * useWindowDimensions().fontScale;
  const markerWidth =
    firstNumber === null
      ? Math.min(scaledFontSize * 1.15, MAXIMUM_BULLET_WIDTH)
      : scaledFontSize * (0.8 + 0.7 * String(firstNumber + items.length - 1).length);

  return (
    <View role="list" style={styles.list}>
      {items.map((blocks, index) => (
        <View key={index} role="listitem" style={styles.item}>
          <AppText
            aria-hidden={firstNumber === null}
            color="accent"
            font="semiBold"
            style={[getRoleStyle('paragraph', fontSize), { width: markerWidth }]}
          >
            {firstNumber === null ? BULLETS[depth % BULLETS.length] : `${firstNumber + index}.`}
          </AppText>
          <View style={styles.content}>{renderBlocks(blocks, width - markerWidth)}</View>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: 8 },
  item: { flexDirection: 'row' },
  content: { flex: 1 },
});
