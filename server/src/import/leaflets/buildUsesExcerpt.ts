import { formatScript } from '../../../contract/formatScript.ts';
import type { OutlineNode } from './buildOutline.ts';
import { ILLUSTRATION_CHARACTER, type TextRun } from './sourceBlocks.ts';
import { foldText, joinRuns } from './textRuns.ts';

type Line = {
  text: string;
  kind: 'heading' | 'paragraph' | 'item';
  isQuotable: boolean;
};

/** Lines that make sense only together, such as a sentence and the list that it introduces. */
type Passage = { text: string; isQuotable: boolean; statesPurpose: boolean };

const MIN_LENGTH = 200;
const TARGET_LENGTH = 500;
/** Further uses matter more than brevity. */
const PURPOSE_TARGET_LENGTH = 700;
/** A list is quoted whole or not at all, since half of it would misstate the uses. */
const MAX_LENGTH = 2200;

// These patterns apply to folded text.
const CLASS_LABEL_PATTERN = /^(classe?|groupe) pharmaco/;
const ATC_CODE_PATTERN = /\bcode atc\b|\b[a-z] \d\d [a-z]{2} \d\d\b/;
const INDICATIONS_LABEL_PATTERN = /^indications?( therapeutiques?)?$/;
const QUESTION_PATTERN =
  /^(\d )*(qu est ce qu|dans quels? cas|comment |pour ?quoi |a quoi |quand |quel)|^sans objet$/;
const REFERRAL_PATTERN =
  /^(vous devez vous adresser|adressez vous|lire attentivement|se conformer|pour les enfants (ayant un poids|de moins de \d+ kg))/;
const PURPOSE_PATTERN = new RegExp(
  [
    String.raw`\b(indique|preconise|prescrit|recommande|propose|employe)e?s?\b`,
    String.raw`\b(utilise|destine|administre)e?s? (\w+ ){0,14}?(pour|dans|en|chez|comme|afin|lors|contre|a|au)\b`,
    String.raw`\b(traiter|traite|soulager|soulage|prevenir|previent|prevention|combattre|lutter)\b`,
    String.raw`\btraitement (\w+ )?(de|du|des|d|a|pour)\b`,
    String.raw`\b(contraceptif|contraceptive|contraception|(medicament|agit|actif) contre)\b`,
  ].join('|'),
);

/** Where a sentence follows the class line in one paragraph: at a line break or the ATC code. */
const CLASS_LINE_END_PATTERN = /\n|(?<=[A-Z]\d\d ?[A-Z]{2} ?\d\d\.?) ?(?=\p{Lu}.{80})/u;

const isClassLine = (text: string): boolean => {
  const foldedText = foldText(text);
  return (
    CLASS_LABEL_PATTERN.test(foldedText) ||
    (ATC_CODE_PATTERN.test(foldedText) && !PURPOSE_PATTERN.test(foldedText))
  );
};

/** Returns `runs` as plain text, or undefined if that would change their meaning. */
const formatPlainText = (runs: TextRun[]): string | undefined => {
  const texts = runs.map(({ text, style }) => {
    if (style.isStruck || text.includes(ILLUSTRATION_CHARACTER)) {
      return undefined;
    }
    return style.script ? formatScript(text, style.script) : text;
  });
  return texts.includes(undefined) ? undefined : texts.join('');
};

const readLines = (nodes: OutlineNode[], kind?: 'item'): Line[] =>
  nodes.flatMap((node): Line[] => {
    if (node.tag === 'table') {
      const [frame, ...otherCells] = node.rows.flat();
      return frame && otherCells.length === 0
        ? readLines(frame.children, kind)
        : [{ text: '', kind: 'item', isQuotable: false }];
    }
    if ('items' in node) {
      return node.items.flatMap(item =>
        readLines(item, 'item').map((line, index) =>
          index === 0 ? { ...line, text: `• ${line.text}` } : line,
        ),
      );
    }
    const plainText = formatPlainText(node.runs);
    const text = plainText ?? joinRuns(node.runs);
    const texts = isClassLine(text)
      ? text.split(CLASS_LINE_END_PATTERN)
      : [text.replaceAll('\n', ' ')];
    return texts.map(lineText => ({
      text: lineText,
      kind: kind ?? (node.tag === 'p' ? 'paragraph' : 'heading'),
      isQuotable: plainText !== undefined,
    }));
  });

/** Whether `line` is classification or a label, such as "Dans quels cas est-il utilisé ?". */
const isLabel = ({ text, kind }: Line): boolean => {
  const foldedText = foldText(text);
  return (
    isClassLine(text) ||
    INDICATIONS_LABEL_PATTERN.test(foldedText) ||
    (QUESTION_PATTERN.test(foldedText) && (kind === 'heading' || /\?$|^sans/i.test(text)))
  );
};

/** Whether `line` reads like "ANTALGIQUE" or "(N : système nerveux)". */
const isClassName = ({ text, kind }: Line): boolean =>
  kind !== 'item' &&
  /^\P{Ll}+(?<!:)$|^\(?[A-Z]\s?[.:]\s/u.test(text) &&
  !PURPOSE_PATTERN.test(foldText(text));

/** Omits the labels, and the class's own lines if a label marks where the indications start. */
const selectContentLines = (lines: Line[]): Line[] => {
  const labelIndex = lines.findIndex(line => INDICATIONS_LABEL_PATTERN.test(foldText(line.text)));
  const precedingText = lines.slice(0, Math.max(labelIndex, 0)).map(line => line.text);
  const hasSentence = precedingText.some(text => PURPOSE_PATTERN.test(foldText(text)));
  const contentLines = lines.slice(hasSentence ? 0 : labelIndex + 1).filter(line => !isLabel(line));
  const startIndex = contentLines.findIndex(line => !isClassName(line));
  return contentLines.slice(Math.max(startIndex, 0));
};

const continuesPassage = (previous: Line, line: Line, next: Line | undefined): boolean =>
  previous.kind === 'heading' ||
  /[:,;]$/.test(previous.text) ||
  line.kind === 'item' ||
  /^\p{Ll}/u.test(line.text) ||
  // A remark between two items of one list.
  (previous.kind === 'item' &&
    next?.kind === 'item' &&
    line.kind === 'paragraph' &&
    !line.text.endsWith(':'));

const groupPassages = (lines: Line[]): Passage[] => {
  const groups: Line[][] = [];
  let hasHeadingList = false;
  lines.forEach((line, index) => {
    const previous = lines[index - 1];
    // "… est utilisé pour :" can introduce subheadings, one for each use.
    hasHeadingList ||= line.kind === 'heading' && previous?.text.endsWith(':') === true;
    const isReferral = REFERRAL_PATTERN.test(foldText(line.text));
    if (
      previous &&
      !isReferral &&
      (hasHeadingList || continuesPassage(previous, line, lines[index + 1]))
    ) {
      groups.at(-1)?.push(line);
    } else {
      groups.push([line]);
    }
  });
  return groups.map(group => {
    const text = group.map(line => line.text).join('\n');
    const foldedText = foldText(text);
    return {
      text,
      statesPurpose: PURPOSE_PATTERN.test(foldedText),
      isQuotable:
        group.every(line => line.isQuotable) &&
        group.at(-1)?.kind !== 'heading' &&
        !text.endsWith(':') &&
        !REFERRAL_PATTERN.test(foldedText) &&
        text.length <= MAX_LENGTH,
    };
  });
};

const getLengthLimit = (excerpt: string, passage: Passage): number => {
  if (passage.statesPurpose) {
    return excerpt.length < MIN_LENGTH ? 2 * PURPOSE_TARGET_LENGTH : PURPOSE_TARGET_LENGTH;
  }
  return excerpt.length < MIN_LENGTH ? TARGET_LENGTH : 0;
};

/**
 * Quotes consecutive whole passages of the Uses section: the first one that states a purpose,
 * and those around it that fit. Returns '' if that passage cannot be quoted faithfully.
 */
export const buildUsesExcerpt = (nodes: OutlineNode[]): string => {
  const passages = groupPassages(selectContentLines(readLines(nodes)));
  const purposeIndex = Math.max(
    passages.findIndex(passage => passage.statesPurpose),
    0,
  );
  const purposePassage = passages[purposeIndex];
  if (!purposePassage?.isQuotable) {
    return '';
  }

  // The opening is quoted whole or not at all: its later paragraphs refer to its first.
  const opening = passages.slice(0, purposeIndex + 1);
  const openingText = opening.map(passage => passage.text).join('\n');
  const isOpeningQuotable =
    opening.every(passage => passage.isQuotable) &&
    (openingText.length <= PURPOSE_TARGET_LENGTH ||
      openingText.length - purposePassage.text.length <= MIN_LENGTH);
  let excerpt = isOpeningQuotable ? openingText : purposePassage.text;

  for (const passage of passages.slice(purposeIndex + 1)) {
    const extendedExcerpt = `${excerpt}\n${passage.text}`;
    if (!passage.isQuotable || extendedExcerpt.length > getLengthLimit(excerpt, passage)) {
      break;
    }
    excerpt = extendedExcerpt;
  }
  return excerpt;
};
