import { z } from 'zod';
import { LEAFLET_SECTION_KEYS, type LeafletSectionKey } from '../../../contract/leafletFormat.ts';
import { LeafletRejection } from './LeafletRejection.ts';
import { ILLUSTRATION_CHARACTER, type Block } from './sourceBlocks.ts';
import { foldText } from './textRuns.ts';

type SplitLeaflet = {
  updatedAt: string;
  introduction: Block[];
  sections: { key: LeafletSectionKey; blocks: Block[] }[];
};

/** How each official heading starts, in folded text, in the current and the older templates. */
const HEADING_PATTERNS: Record<LeafletSectionKey, RegExp> = {
  uses: /^qu ?est ce qu(?!.*contenu de l emballage)/,
  precautions: /^(quel(le)?s? sont )?(les )?informations? .*\bavant\b/,
  dosage: /^comment (?!.*conserve)/,
  sideEffects: /^(quels sont (les )?)?effets indesirables/,
  storage: /^comment .*conserve/,
  composition: /^(contenu de l emballage|informations? supplementaires?|autres informations)/,
};

const TEMPLATE_WORDS = foldText(`1 2 3 4 5 6 Qu'est-ce que et dans quels cas est-il utilisé
  Quelles sont les informations à connaître avant de d' prendre utiliser Comment conserver
  effets indésirables éventuels Contenu de l'emballage autres supplémentaires`).split(' ');

const TEMPLATE_LABEL_PATTERN = /^(notice|denomination du medicament|encadre)$/;
const CONTENTS_LABEL_PATTERN = /^(que contient cette notice|sommaire( notice)?|dans cette notice)$/;
const MAX_HEADING_LENGTH = 600;

const getFoldedText = (block: Block): string =>
  block.kind === 'paragraph' ? foldText(block.text.slice(0, MAX_HEADING_LENGTH)) : '';

const hasSectionStyle = (block: Block): boolean =>
  block.kind === 'paragraph' && block.className === 'ammannexetitre1';

/** Anchors are ignored: real files omit them, and repeat them in other sections. */
const matchHeading = (block: Block): LeafletSectionKey | undefined => {
  if (block.kind !== 'paragraph' || !(hasSectionStyle(block) || /^\W{0,3}[1-6]/.test(block.text))) {
    return undefined;
  }
  const [, number, title = ''] = /^(?:([1-6]) ?)*(.*)$/.exec(getFoldedText(block)) ?? [];
  return LEAFLET_SECTION_KEYS.find(
    (key, index) =>
      HEADING_PATTERNS[key].test(title) && (hasSectionStyle(block) || Number(number) === index + 1),
  );
};

const findHeadingIndexes = (blocks: Block[]): number[] => {
  const candidates = blocks.flatMap((block, index) => {
    const key = matchHeading(block);
    const isNumbered = key !== undefined && /^\d/.test(getFoldedText(block));
    return key ? [{ key, index, isNumbered, isStyled: hasSectionStyle(block) }] : [];
  });
  // The table of contents repeats the headings first, in body style and one after another.
  const [first, second] = candidates;
  const hasContents = first && second && !first.isStyled && second.index - first.index <= 2;
  const contentsLength = hasContents
    ? candidates.findIndex(({ key }, index) => index > 0 && key === 'uses')
    : 0;
  const bodyCandidates = contentsLength === -1 ? [] : candidates.slice(contentsLength);
  if (contentsLength > LEAFLET_SECTION_KEYS.length) {
    throw new LeafletRejection('section headings precede the heading of section 1 (uses)');
  }

  let previousIndex = -1;
  return LEAFLET_SECTION_KEYS.map((key, sectionIndex) => {
    const sectionName = `section ${sectionIndex + 1} (${key})`;
    const matches = bodyCandidates.filter(candidate => candidate.key === key);
    const styledMatches = matches.filter(match => match.isStyled);
    const numberedMatches = styledMatches.filter(match => match.isNumbered);
    const [heading, ...duplicates] =
      [numberedMatches, styledMatches].find(group => group.length > 0) ?? matches;
    if (!heading) {
      throw new LeafletRejection(`no heading for ${sectionName}`);
    }
    if (duplicates.length > 0) {
      throw new LeafletRejection(`${duplicates.length + 1} headings for ${sectionName}`);
    }
    if (heading.index < previousIndex) {
      throw new LeafletRejection(`the heading of ${sectionName} is out of order`);
    }
    previousIndex = heading.index;
    return heading.index;
  });
};

const isDateLine = (block: Block): boolean =>
  block.kind === 'paragraph' && block.className === 'datenotif';

const readUpdateDate = (preamble: Block[]): string => {
  const dateText = preamble.filter(isDateLine).map(getFoldedText).join(' ');
  const [, day, month, year] = /\b(\d\d) (\d\d) (\d{4})\b/.exec(dateText) ?? [];
  const date = z.iso.date().safeParse(`${year}-${month}-${day}`);
  if (!date.success) {
    throw new LeafletRejection('no valid DD/MM/YYYY update date in .DateNotif');
  }
  return date.data;
};

/** Drops the template's labels and the entries of the table of contents, and nothing else. */
const selectIntroduction = (preamble: Block[]): Block[] => {
  let isInContents = false;
  return preamble.filter(block => {
    const text = getFoldedText(block);
    if (CONTENTS_LABEL_PATTERN.test(text) || matchHeading(block)) {
      isInContents = true;
      return false;
    }
    const isContentsEntry =
      isInContents && block.kind === 'paragraph' && /^(• )?\d ?\.(?!\d)/.test(block.text);
    return !isContentsEntry && !isDateLine(block) && !TEMPLATE_LABEL_PATTERN.test(text);
  });
};

/** The app's label replaces a heading only if that says no more than the template and the name. */
const isReplaceable = (heading: Block, knownWords: Set<string>): boolean =>
  heading.kind === 'paragraph' &&
  !heading.text.includes(ILLUSTRATION_CHARACTER) &&
  foldText(heading.text)
    .split(' ')
    .every(word => knownWords.has(word));

export const splitSections = (blocks: Block[]): SplitLeaflet => {
  const headingIndexes = findHeadingIndexes(blocks);
  const preamble = blocks.slice(0, headingIndexes[0]);
  const introduction = selectIntroduction(preamble);
  const nameWords = introduction.slice(0, 2).flatMap(block => getFoldedText(block).split(' '));
  const knownWords = new Set([...TEMPLATE_WORDS, ...nameWords]);

  const sections = LEAFLET_SECTION_KEYS.map((key, index) => {
    const [heading, ...content] = blocks.slice(headingIndexes[index], headingIndexes[index + 1]);
    if (!heading || content.length === 0) {
      throw new LeafletRejection(`section ${index + 1} (${key}) is empty`);
    }
    return { key, blocks: isReplaceable(heading, knownWords) ? content : [heading, ...content] };
  });
  return { updatedAt: readUpdateDate(preamble), introduction, sections };
};
