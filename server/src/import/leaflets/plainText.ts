import { ILLUSTRATION_CHARACTER, type TextRun } from './sourceBlocks.ts';

const pairCharacters = (plain: string, shifted: string): Map<string, string> =>
  new Map([...plain].map((character, index) => [character, shifted.charAt(index)]));

const SCRIPT_CHARACTERS = {
  sup: pairCharacters('0123456789+-()aermn', '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁽⁾ᵃᵉʳᵐⁿ'),
  sub: pairCharacters('0123456789+-()a', '₀₁₂₃₄₅₆₇₈₉₊₋₍₎ₐ'),
};

/** Ordinal endings, marks and trailing punctuation, which mean the same on the baseline. */
const BASELINE_SAFE_PATTERN = /^(?:i?[eè]me|[eè]re)s?$|^[\s®™*°]+$/;

const formatRun = ({ text, style }: TextRun): string | undefined => {
  if (style.isStruck || text.includes(ILLUSTRATION_CHARACTER)) {
    return undefined;
  }
  if (!style.script || BASELINE_SAFE_PATTERN.test(text)) {
    return text;
  }
  const scriptCharacters = SCRIPT_CHARACTERS[style.script];
  const scriptText = text.replace(/[\s.,;:]{1,3}$/, '');
  const characters = [...scriptText].map(character => scriptCharacters.get(character));
  return characters.includes(undefined)
    ? undefined
    : characters.join('') + text.slice(scriptText.length);
};

/** Returns `runs` as plain text, or undefined if that would change their meaning. */
export const formatPlainText = (runs: TextRun[]): string | undefined => {
  const texts = runs.map(formatRun);
  return texts.includes(undefined) ? undefined : texts.join('');
};
