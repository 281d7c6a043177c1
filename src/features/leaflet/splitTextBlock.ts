import type { LinkTarget, TextBlock, TextFormat, TextRange } from './leafletDocument';

export type TextSegment = {
  start: number;
  text: string;
  format: TextFormat;
  /** The search hit that covers the segment. */
  hit: TextRange | undefined;
};

/** A whole link, or the text between two links. */
export type TextSpan = { start: number; target: LinkTarget | undefined; segments: TextSegment[] };

const findRangeAt = <Range extends TextRange>(ranges: readonly Range[], offset: number) =>
  ranges.find(range => range.start <= offset && offset < range.end);

/** Splits `block` wherever its format, its link or the search hit changes. */
export const splitTextBlock = (block: TextBlock, hits: readonly TextRange[]): TextSpan[] => {
  const boundaries = [
    ...new Set([...block.runs, ...block.links, ...hits].flatMap(range => [range.start, range.end])),
  ].sort((first, second) => first - second);

  const spans: TextSpan[] = [];
  boundaries.forEach((start, index) => {
    const run = findRangeAt(block.runs, start);
    if (run === undefined) {
      return;
    }
    const end = boundaries[index + 1] ?? block.end;
    const text = block.text.slice(start - block.start, end - block.start);
    const segment = { start, text, format: run.format, hit: findRangeAt(hits, start) };
    const target = findRangeAt(block.links, start)?.target;
    const lastSpan = spans.at(-1);
    if (lastSpan !== undefined && lastSpan.target === target) {
      lastSpan.segments.push(segment);
    } else {
      spans.push({ start, target, segments: [segment] });
    }
  });
  return spans;
};

/**
 * Returns `block` cut after the word at `offset`. The word is kept whole because a part of it could
 * fit on the previous line.
 */
export const truncateTextBlock = (block: TextBlock, offset: number): TextBlock => {
  const index = offset - block.start;
  const wordLength = block.text.slice(index).search(/[ \n-]|$/);
  const end = offset + wordLength;
  return {
    ...block,
    end,
    text: block.text.slice(0, index + wordLength),
    runs: block.runs
      .filter(run => run.start < end)
      .map(run => ({ ...run, end: Math.min(run.end, end) })),
    links: [],
  };
};
