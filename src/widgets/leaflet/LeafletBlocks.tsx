import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LeafletBlock } from '../../features/leaflet/leafletDocument';
import { areBlockPropsEqual, selectHitProps, type BlockProps, type HitProps } from './blockProps';
import { BlockText } from './BlockText';
import { HitLocator } from './HitLocator';
import { IllustrationLink } from './IllustrationLink';
import { LeafletList } from './LeafletList';
import { LeafletTable } from './LeafletTable';

type Props = HitProps & { blocks: LeafletBlock[]; width: number; isCompact?: boolean };

const BlockView = memo(({ block, width, ...hitProps }: BlockProps<LeafletBlock>) => {
  // Lists and tables receive this function so that the modules do not import each other.
  const renderBlocks = (blocks: LeafletBlock[], blocksWidth: number) => (
    <LeafletBlocks blocks={blocks} width={blocksWidth} isCompact {...hitProps} />
  );
  const { currentHit } = hitProps;

  switch (block.kind) {
    case 'text':
      return (
        <View>
          <BlockText block={block} {...hitProps} />
          {currentHit && <HitLocator key={currentHit.revision} block={block} hit={currentHit} />}
        </View>
      );
    case 'list':
      return <LeafletList list={block} width={width} renderBlocks={renderBlocks} />;
    case 'table':
      return <LeafletTable table={block} width={width} renderBlocks={renderBlocks} />;
    case 'illustration':
      return <IllustrationLink url={block.url} />;
  }
}, areBlockPropsEqual);

const isHeading = (block: LeafletBlock | undefined) =>
  block?.kind === 'text' && block.role !== 'paragraph';

/** A heading sits nearer to the text that it introduces than to the text before it. */
const getSpacingStyle = (
  block: LeafletBlock,
  previousBlock: LeafletBlock | undefined,
  isCompact?: boolean,
) => {
  if (previousBlock === undefined) {
    return undefined;
  }
  if (isCompact || isHeading(previousBlock)) {
    return styles.compact;
  }
  return isHeading(block) ? styles.beforeHeading : styles.regular;
};

/** A column of blocks. A block renders again only when its own hits change. */
export const LeafletBlocks = ({ blocks, width, isCompact, ...hitProps }: Props) => (
  <>
    {blocks.map((block, index) => (
      <View key={index} style={getSpacingStyle(block, blocks[index - 1], isCompact)}>
        <BlockView block={block} width={width} {...selectHitProps(block, hitProps)} />
      </View>
    ))}
  </>
);

const styles = StyleSheet.create({
  compact: { marginTop: 6 },
  regular: { marginTop: 12 },
  beforeHeading: { marginTop: 24 },
});
