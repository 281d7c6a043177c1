import { doRangesOverlap, type TextRange } from '../../features/leaflet/leafletDocument';
import type { CurrentHit } from '../../features/leaflet/readerState';

export type HitProps = { hits: readonly TextRange[]; currentHit: CurrentHit | null };

export type BlockProps<Block> = HitProps & {
  block: Block;
  /** The width available to the block. */
  width: number;
};

/** Narrows the hits to those inside `range`. */
export const selectHitProps = (range: TextRange, { hits, currentHit }: HitProps): HitProps => ({
  hits: hits.filter(hit => doRangesOverlap(range, hit)),
  currentHit: currentHit && doRangesOverlap(range, currentHit) ? currentHit : null,
});

/** Compares `hits` by value, because each keystroke creates new ranges. */
export const areBlockPropsEqual = <Block>(
  previous: BlockProps<Block>,
  next: BlockProps<Block>,
): boolean =>
  previous.block === next.block &&
  previous.width === next.width &&
  previous.currentHit === next.currentHit &&
  previous.hits.length === next.hits.length &&
  previous.hits.every(
    (hit, index) => hit.start === next.hits[index]?.start && hit.end === next.hits[index].end,
  );
