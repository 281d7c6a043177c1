import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TextBlock, TextRange } from '../../features/leaflet/leafletDocument';
import { truncateTextBlock } from '../../features/leaflet/splitTextBlock';
import { BlockText } from './BlockText';
import { useReaderContext } from './ReaderContext';

type Props = { block: TextBlock; hit: TextRange };

/**
 * Scrolls to `hit` once, when mounted. Nested `Text` cannot be measured on a phone, so this lays
 * an invisible copy of the block, cut after the hit, over the block: its last line is the hit's.
 */
export const HitLocator = ({ block, hit }: Props) => {
  const { revealHit } = useReaderContext();
  const viewRef = useRef<View>(null);
  const [isMeasured, setIsMeasured] = useState(false);

  const handleLayout = async () => {
    if (viewRef.current) {
      await revealHit(viewRef.current);
      setIsMeasured(true);
    }
  };

  return isMeasured ? null : (
    <View
      ref={viewRef}
      testID="search-hit-locator"
      aria-hidden
      onLayout={handleLayout}
      style={styles.locator}
    >
      <BlockText block={truncateTextBlock(block, hit.end)} hits={[]} currentHit={null} />
    </View>
  );
};

const styles = StyleSheet.create({
  locator: { position: 'absolute', top: 0, left: 0, right: 0, opacity: 0, pointerEvents: 'none' },
});
