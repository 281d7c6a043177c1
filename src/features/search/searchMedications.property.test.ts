import fc from 'fast-check';

import { normalizeSearchText } from '../../../server/contract/normalizeSearchText';
import { sortMedications } from '../../../server/contract/searchIndex';
import { createMedicationRow, createTestCatalog } from '../../../test/createTestCatalog';
import { findHighlightRanges } from './findHighlightRanges';
import { MAX_RESULT_COUNT, searchMedications } from './searchMedications';
import { interpretQuery } from './searchQuery';

// Words that contain, start and end one another, so that most queries have ties and near misses.
const WORDS = ['calm', 'calmex', 'décalm', 'ex', 'excal', 'mex', 'alma', 'mg', 'b', '%'];
const NUMBERS = ['5', '50', '500', '2,5', '12', '5 000'];
const SUBSTANCES = ['calmol', 'zinc', 'zincal b 12', 'sel de zinc', 'exine 50'];

const isNumber = word => /^\d/.test(word);
const matchesWord = (textWord, word) =>
  isNumber(word) ? textWord === word : textWord.startsWith(word);

/** Returns the offset of the first word if `words` start words of `text` in order, or -1. */
const findWordsOffset = (text, words) => {
  const textWords = [...text.matchAll(/\S+/g)];
  const matchedWords = [];
  for (const textWord of textWords) {
    if (
      matchedWords.length < words.length &&
      matchesWord(textWord[0], words[matchedWords.length])
    ) {
      matchedWords.push(textWord);
    }
  }
  return matchedWords.length === words.length ? (matchedWords[0]?.index ?? 0) : -1;
};

const hasPhrase = (substances, words) =>
  substances.some(substance =>
    substance.split(' ').some((_, start, substanceWords) =>
      words.every((word, index) => {
        const substanceWord = substanceWords[start + index] ?? '';
        return index === words.length - 1
          ? matchesWord(substanceWord, word)
          : substanceWord === word;
      }),
    ),
  );

const matchesSubstance = ({ text, substances }, words) => {
  const leadingWords = words.filter((_, index) => !words.slice(0, index + 1).some(isNumber));
  const hasEachWord = leadingWords.every(word => word.length >= 3 && hasPhrase(substances, [word]));
  return (
    leadingWords.length > 0 &&
    (hasEachWord || hasPhrase(substances, leadingWords)) &&
    (hasPhrase(substances, words) || findWordsOffset(text, words.slice(leadingWords.length)) !== -1)
  );
};

/** Returns a sort key, or null when the medication does not match. */
const getRank = (medication, words) => {
  const combinationRank = medication.substances.length > 1 ? 1 : 0;
  const substringOffset = medication.text.indexOf(words.join(' '));
  const wordsOffset = findWordsOffset(medication.text, words);
  if (substringOffset !== -1) {
    return { group: 0, offset: substringOffset, tieRank: 0 };
  }
  if (wordsOffset !== -1) {
    return { group: 0, offset: wordsOffset, tieRank: 1 + combinationRank };
  }
  return matchesSubstance(medication, words)
    ? { group: 1, offset: 0, tieRank: combinationRank }
    : null;
};

/** The reference implementation: every rule on every medication, with no index. */
const searchByFullScan = (sortedMedications, query) => {
  const matches =
    interpretQuery(query)
      .map(words =>
        sortedMedications
          .map(medication => ({ cis: medication.cis, ...getRank(medication, words) }))
          .filter(({ group }) => group !== undefined),
      )
      .find(candidates => candidates.length > 0) ?? [];
  const listCis = expectedGroup =>
    matches
      .sort((a, b) => a.group - b.group || a.offset - b.offset || a.tieRank - b.tieRank)
      .slice(0, MAX_RESULT_COUNT)
      .filter(({ group }) => group === expectedGroup)
      .map(({ cis }) => cis);
  return {
    names: listCis(0),
    substances: listCis(1),
    isTruncated: matches.length > MAX_RESULT_COUNT,
  };
};

const joinWords = (words, maxLength) =>
  fc.array(fc.constantFrom(...words), { minLength: 1, maxLength }).map(items => items.join(' '));

const medicationArbitrary = fc.record({
  name: joinWords([...WORDS, ...NUMBERS], 7),
  substances: fc.subarray(SUBSTANCES, { maxLength: 2 }),
});

const queryArbitrary = fc.oneof(
  joinWords([...WORDS, ...NUMBERS, 'ca', 'al', 'm', 'e'], 3),
  fc
    .tuple(
      joinWords([...SUBSTANCES, 'zin', 'zincal b'], 2),
      fc.constantFrom('', '1', '5 mg', ...NUMBERS),
    )
    .map(parts => parts.join(' ')),
  fc
    .tuple(joinWords([...WORDS, ...NUMBERS], 3), fc.nat(4), fc.nat(14))
    .map(([text, start, end]) => text.slice(start, end)),
);

describe.each([20, 150, 1500])('on %i generated medications', medicationCount => {
  const propertyOptions = { seed: medicationCount, numRuns: 300 };
  const medications = sortMedications(
    fc
      .sample(medicationArbitrary, { seed: medicationCount, numRuns: medicationCount })
      .map(({ name, substances }, index) => ({
        cis: String(90000001 + index),
        name,
        text: normalizeSearchText(name),
        substances,
      })),
  );
  let database;

  beforeAll(async () => {
    database = await createTestCatalog({
      medication: medications.map(({ cis, name }) => createMedicationRow({ cis, name })),
      ingredient: medications.flatMap(({ cis, substances }) =>
        substances.map(name => ({ cis, name })),
      ),
    });
  });

  it('the index gives the results of a full scan', () => {
    fc.assert(
      fc.property(queryArbitrary, query => {
        const { nameMatches, substanceMatches, isTruncated } = searchMedications(database, query);

        expect({
          names: nameMatches.map(({ cis }) => cis),
          substances: substanceMatches.map(({ cis }) => cis),
          isTruncated,
        }).toEqual(searchByFullScan(medications, query));
      }),
      propertyOptions,
    );
  });

  it('every name match has ordered highlights inside its name', () => {
    fc.assert(
      fc.property(queryArbitrary, query => {
        for (const { name } of searchMedications(database, query).nameMatches.slice(0, 5)) {
          const offsets = findHighlightRanges(name, query).flatMap(({ start, end }) => [
            start,
            end,
          ]);

          expect(offsets).not.toEqual([]);
          expect([0, ...offsets, name.length].sort((a, b) => a - b)).toEqual([
            0,
            ...offsets,
            name.length,
          ]);
        }
      }),
      propertyOptions,
    );
  });

  it('any string gives a result, and any suggestion has matches', () => {
    const misspellingArbitrary = fc.stringMatching(/^[cz]al?[mn][a-z]{1,3}( 5| mg| q)?$/);

    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: 'binary' }), misspellingArbitrary), query => {
        const { suggestion } = searchMedications(database, query);

        if (suggestion !== null) {
          const { nameMatches, substanceMatches } = searchMedications(database, suggestion);
          expect([...nameMatches, ...substanceMatches]).not.toEqual([]);
        }
      }),
      propertyOptions,
    );
  });
});
