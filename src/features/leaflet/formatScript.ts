const createGlyphMap = (characters: string, glyphs: string) =>
  new Map([...characters].map((character, index) => [character, glyphs.charAt(index)]));

const SCRIPTS = {
  sup: {
    fallbackPrefix: '^',
    glyphs: createGlyphMap(
      '0123456789+-−–=()abcdefghijklmnoprstuvwxyz',
      '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁻⁼⁽⁾ᵃᵇᶜᵈᵉᶠᵍʰⁱʲᵏˡᵐⁿᵒᵖʳˢᵗᵘᵛʷˣʸᶻ',
    ),
  },
  sub: {
    fallbackPrefix: '_',
    glyphs: createGlyphMap('0123456789+-−–=()aehklmnopstx', '₀₁₂₃₄₅₆₇₈₉₊₋₋₋₌₍₎ₐₑₕₖₗₘₙₒₚₛₜₓ'),
  },
};

export type ScriptTag = keyof typeof SCRIPTS;

const ORDINAL_SUFFIX_PATTERN = /^\s*(i?[eè]me|[eè]re?|nde?|e)s?\s*$/i;
const MARK_PATTERN = /^([\s®™©°*†‡§]|TM|MD)*$/;
const PUNCTUATION_PATTERN = /[\s,.;:*]/;

/**
 * Returns plain text that shows `text` raised or lowered. Nested `Text` has no vertical alignment
 * on iOS or Android, so a smaller font alone would display 10⁶ as 106.
 */
export const formatScript = (text: string, tag: ScriptTag): string => {
  // "2ème" and "®" mean the same on the baseline, where screen readers pronounce them correctly.
  if (ORDINAL_SUFFIX_PATTERN.test(text) || MARK_PATTERN.test(text)) {
    return text;
  }
  const { glyphs, fallbackPrefix } = SCRIPTS[tag];
  const formattedCharacters = [...text].map(character =>
    PUNCTUATION_PATTERN.test(character) ? character : glyphs.get(character),
  );
  return formattedCharacters.includes(undefined)
    ? text.replace(/\S(.*\S)?/, content => `${fallbackPrefix}(${content})`)
    : formattedCharacters.join('');
};
