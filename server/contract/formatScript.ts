export type ScriptTag = 'sup' | 'sub';

const createGlyphMap = (characters: string, glyphs: string) =>
  new Map([...characters].map((character, index) => [character, glyphs.charAt(index)]));

const SCRIPT_GLYPHS: Record<ScriptTag, Map<string, string>> = {
  sup: createGlyphMap(
    '0123456789+-−–=()abcdefghijklmnoprstuvwxyz',
    '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁻⁼⁽⁾ᵃᵇᶜᵈᵉᶠᵍʰⁱʲᵏˡᵐⁿᵒᵖʳˢᵗᵘᵛʷˣʸᶻ',
  ),
  sub: createGlyphMap('0123456789+-−–=()aehklmnopstx', '₀₁₂₃₄₅₆₇₈₉₊₋₋₋₌₍₎ₐₑₕₖₗₘₙₒₚₛₜₓ'),
};

const ORDINAL_SUFFIX_PATTERN = /^\s*(i?[eè]me|[eè]re?|nde?|e)s?\s*$/i;
const MARK_PATTERN = /^([\s®™©°*†‡§]|TM|MD)*$/;
const PUNCTUATION_PATTERN = /[\s,.;:*]/;

/** Returns plain text that shows `text` raised or lowered, or undefined if Unicode has none. */
export const formatScript = (text: string, tag: ScriptTag): string | undefined => {
  // "2ème" and "®" mean the same on the baseline, where screen readers pronounce them correctly.
  if (ORDINAL_SUFFIX_PATTERN.test(text) || MARK_PATTERN.test(text)) {
    return text;
  }
  const characters = [...text].map(character =>
    PUNCTUATION_PATTERN.test(character) ? character : SCRIPT_GLYPHS[tag].get(character),
  );
  return characters.includes(undefined) ? undefined : characters.join('');
};
