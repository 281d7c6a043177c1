import type { Paragraph, TextRun, TextStyle } from './sourceBlocks.ts';

const hasSameStyle = (first: TextStyle, second: TextStyle): boolean =>
  !first.isBold === !second.isBold &&
  !first.isItalic === !second.isItalic &&
  !first.isUnderlined === !second.isUnderlined &&
  !first.isStruck === !second.isStruck &&
  first.script === second.script &&
  first.href === second.href;

const intersectStyles = (first: TextStyle, second: TextStyle): TextStyle => ({
  isBold: first.isBold && second.isBold,
  isItalic: first.isItalic && second.isItalic,
  isUnderlined: first.isUnderlined && second.isUnderlined,
  isStruck: first.isStruck && second.isStruck,
  script: first.script === second.script ? first.script : undefined,
  href: first.href === second.href ? first.href : undefined,
});

/** A lone no-break space is French punctuation; any longer gap is Word's alignment. */
const collapseGap = (gap: string): string => {
  if (gap.includes('\n')) {
    return '\n';
  }
  return gap.length === 1 ? gap : ' ';
};

export const joinRuns = (runs: TextRun[]): string => runs.map(run => run.text).join('');

/** Trims the runs, collapses white space and dot leaders, and merges neighbours of one style. */
export const normalizeRuns = (runs: TextRun[]): TextRun[] => {
  const mergedRuns: TextRun[] = [];
  const appendText = (text: string, style: TextStyle) => {
    const lastRun = mergedRuns.at(-1);
    if (lastRun && hasSameStyle(lastRun.style, style)) {
      lastRun.text += text;
    } else {
      mergedRuns.push({ text, style });
    }
  };

  let pendingGap = '';
  for (const { text, style } of runs) {
    const trimmedText = text.trim();
    pendingGap += text.slice(0, text.length - text.trimStart().length);
    if (trimmedText === '') {
      continue;
    }
    const lastRun = mergedRuns.at(-1);
    if (lastRun && pendingGap !== '') {
      appendText(collapseGap(pendingGap), intersectStyles(lastRun.style, style));
    }
    appendText(trimmedText.replace(/\s{2,}/g, collapseGap), style);
    pendingGap = text.slice(text.trimEnd().length);
  }
  return mergedRuns.map(({ text, style }) => ({
    text: text.normalize('NFC').replace(/ ?[.…]{5,}(?: [.…]{2,})* ?/g, ' … '),
    style,
  }));
};

/** Returns `runs` without their first `characterCount` characters. */
export const sliceRuns = (runs: TextRun[], characterCount: number): TextRun[] => {
  let remainingCount = characterCount;
  return runs.flatMap(({ text, style }) => {
    const slicedText = text.slice(remainingCount);
    remainingCount = Math.max(0, remainingCount - text.length);
    return slicedText === '' ? [] : [{ text: slicedText, style }];
  });
};

/** Returns one paragraph for each line of `paragraph`. */
export const splitLines = (paragraph: Paragraph): Paragraph[] => {
  const lines: TextRun[][] = [[]];
  for (const { text, style } of paragraph.runs) {
    text.split('\n').forEach((lineText, index) => {
      if (index > 0) {
        lines.push([]);
      }
      lines.at(-1)?.push({ text: lineText, style });
    });
  }
  return lines.map(normalizeRuns).map((runs, index) => ({
    ...paragraph,
    ...(index > 0 && { generatedMarker: undefined, isAfterBlankLine: false }),
    runs,
    text: joinRuns(runs),
  }));
};

/** Whether every run that holds a letter or digit satisfies `predicate`. */
export const isStyledThroughout = (
  runs: TextRun[],
  predicate: (style: TextStyle) => boolean | undefined,
): boolean => runs.every(run => predicate(run.style) || !/[\p{L}\p{N}]/u.test(run.text));

/** Lower-case words and numbers without accents or punctuation, for matching template phrases. */
export const foldText = (text: string): string =>
  (
    text
      .normalize('NFD')
      .replace(/\p{M}/gu, '')
      .toLowerCase()
      .match(/\p{L}+|\d+/gu) ?? []
  ).join(' ');
