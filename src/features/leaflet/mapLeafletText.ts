import { mapSearchText, type MappedSearchText } from '../../../server/contract/normalizeSearchText';
import { SCRIPT_GLYPHS } from './formatScript';

const DIGIT_GROUP_SEPARATOR_PATTERN = /^\d\s\d{3}(?!\d)/;
const SPECIAL_NOTATION_PATTERN = new RegExp(`[${[...SCRIPT_GLYPHS].join('')}]|\\d\\s\\d{3}`);

const isDigit = (character: string) => /\d/.test(character);

/**
 * Applies `mapSearchText` to the notation that a keyboard produces: "B12" matches "B₁₂" and "1000"
 * matches "1 000". An exponent stays a separate number, so "106" does not match "10⁶".
 */
export const mapLeafletText = (source: string): MappedSearchText => {
  if (!SPECIAL_NOTATION_PATTERN.test(source)) {
    return mapSearchText(source);
  }
  let plainText = '';
  const sourceIndexes: number[] = [];
  const appendCharacter = (character: string, sourceIndex: number) => {
    plainText += character;
    sourceIndexes.push(sourceIndex);
  };

  for (let index = 0; index < source.length; index++) {
    const character = source.charAt(index);
    const previousCharacter = source.charAt(index - 1);
    if (SCRIPT_GLYPHS.has(character)) {
      if (isDigit(previousCharacter)) {
        appendCharacter(' ', index);
      }
      appendCharacter(character.normalize('NFKC'), index);
    } else if (
      !DIGIT_GROUP_SEPARATOR_PATTERN.test(previousCharacter + source.slice(index, index + 5))
    ) {
      if (SCRIPT_GLYPHS.has(previousCharacter) && isDigit(character)) {
        appendCharacter(' ', index);
      }
      appendCharacter(character, index);
    }
  }

  const { text, sourceStarts, sourceEnds } = mapSearchText(plainText);
  return {
    text,
    sourceStarts: sourceStarts.map(start => sourceIndexes[start] ?? 0),
    sourceEnds: sourceEnds.map(end => (sourceIndexes[end - 1] ?? 0) + 1),
  };
};
