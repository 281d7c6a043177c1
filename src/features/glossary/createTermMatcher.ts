import { normalizeSearchText } from '../../../server/contract/normalizeSearchText';
import type { GlossaryTerm } from './glossaryTerms';

type TermMatch = { termId: string; start: number; end: number };

/** Returns the disjoint whole-word matches in normalised text. The longest spelling wins. */
export type TermMatcher = (normalizedText: string) => TermMatch[];

const findWordEnd = (text: string, start: number) => {
  const spaceIndex = text.indexOf(' ', start);
  return spaceIndex === -1 ? text.length : spaceIndex;
};

export const createTermMatcher = (terms: readonly GlossaryTerm[]): TermMatcher => {
  const spellings = terms
    .flatMap(term =>
      [term.name.fr, ...term.variants].map(spelling => ({
        termId: term.id,
        text: normalizeSearchText(spelling),
      })),
    )
    .sort((first, second) => second.text.length - first.text.length);

  const spellingsByFirstWord = new Map<string, typeof spellings>();
  for (const spelling of spellings) {
    const firstWord = spelling.text.slice(0, findWordEnd(spelling.text, 0));
    spellingsByFirstWord.set(firstWord, [...(spellingsByFirstWord.get(firstWord) ?? []), spelling]);
  }

  const findSpelling = (text: string, start: number) =>
    spellingsByFirstWord
      .get(text.slice(start, findWordEnd(text, start)))
      ?.find(
        spelling =>
          text.startsWith(spelling.text, start) &&
          (text[start + spelling.text.length] ?? ' ') === ' ',
      );

  return text => {
    const matches: TermMatch[] = [];
    let start = 0;
    while (start < text.length) {
      const spelling = findSpelling(text, start);
      const end = spelling ? start + spelling.text.length : findWordEnd(text, start);
      if (spelling) {
        matches.push({ termId: spelling.termId, start, end });
      }
      start = end + 1;
    }
    return matches;
  };
};
