import { codePoint as lookUpDingbat } from 'dingbat-to-unicode';
import iconv from 'iconv-lite';
import { LeafletRejection } from './LeafletRejection.ts';

/** Fonts whose glyphs differ from their code points. Some have no mapping, and are rejected. */
const SYMBOL_FONT_PATTERN =
  /^(symbol|wingdings( [23])?|webdings|symbol ?mt|.*dingbats|monotype sorts|mt extra|marlett)$/;

/** Word stores a symbol-font byte at this offset in the private use area. */
const PRIVATE_USE_OFFSET = 0xf000;

/** Equivalents of Wingdings glyphs whose exact code points are missing from phone fonts. */
const PORTABLE_GLYPHS: Record<string, string> = Object.fromEntries(
  Object.entries({
    '←': '🡨🡸⇦🠈🠜🠘🠠🡠',
    '→': '🡪🡺⇨🠊🠞🠚🠢🡢',
    '↑': '🡩🡹⇧🠉🠝🠙🠡🡡',
    '↓': '🡫🡻⇩🠋🠟🠛🠣🡣',
    '↗': '🡭🡽',
    '↘': '🡮🡾',
    '➢': '⮚',
    '•': '🞄⚫⬤🞍⦁⬝◼◾',
    '◆': '⬧⧫⬥🞙',
    '□': '🞎🞏🞐🗆⬜◻',
    '☞': '🖝🖙',
    '☎': '🕿',
    '✉': '🖂',
    '✓': '🗸',
    '○': '🔾⭘🞅🞆',
    '✗': '🗶🗴',
    '☒': '🗷⮽🗵',
    '☑': '🗹',
  }).flatMap(([portableGlyph, glyphs]) => [...glyphs].map(glyph => [glyph, portableGlyph])),
);

const formatCodePoint = (character: string): string =>
  `U+${(character.codePointAt(0) ?? 0).toString(16).toUpperCase().padStart(4, '0')}`;

/** Returns the font's byte for `character`, or undefined if it is already a Unicode symbol. */
const getFontByte = (character: string): number | undefined => {
  const codePoint = character.codePointAt(0) ?? 0;
  if (codePoint <= 0xff) {
    return codePoint;
  }
  if (codePoint >= PRIVATE_USE_OFFSET && codePoint <= PRIVATE_USE_OFFSET + 0xff) {
    return codePoint - PRIVATE_USE_OFFSET;
  }
  const bytes = iconv.encode(character, 'windows-1252');
  return character !== '\uFFFD' && iconv.decode(bytes, 'windows-1252') === character
    ? bytes[0]
    : undefined;
};

const decodeSymbolFont = (text: string, fontFamily: string): string => {
  // Word shows Greek letters or pictograms here and a browser shows Latin letters.
  const ambiguousText = /[A-Za-z]{3}|\u00B5/.exec(text);
  if (ambiguousText) {
    throw new LeafletRejection(`ambiguous text "${ambiguousText[0]}" in font "${fontFamily}"`);
  }
  return text.replace(/\S/gu, character => {
    const fontByte = getFontByte(character);
    if (fontByte === undefined) {
      return character;
    }
    const glyph = lookUpDingbat(fontFamily.replace(/ ?mt$/, ''), fontByte)?.string;
    if (glyph === undefined) {
      throw new LeafletRejection(
        `unknown character ${formatCodePoint(character)} in font "${fontFamily}"`,
      );
    }
    return PORTABLE_GLYPHS[glyph] ?? glyph;
  });
};

/** Returns the characters that `text` shows in `fontFamily`, on one line. */
export const decodeCharacters = (text: string, fontFamily = ''): string => {
  const shownText = SYMBOL_FONT_PATTERN.test(fontFamily)
    ? decodeSymbolFont(text, fontFamily)
    : text;
  const decodedText = shownText
    // The pages hold Windows-1252 punctuation that was once transcoded as ISO-8859-1.
    .replace(/[\x80-\x9F]/g, control =>
      iconv.decode(Buffer.from(control, 'latin1'), 'windows-1252').replace('\uFFFD', ''),
    )
    // The bullet is the only private-use character that is certain without its font.
    .replaceAll('\uF0B7', '•')
    // Word's control code for a non-breaking hyphen.
    .replaceAll('\x1E', '\u2011')
    // A tab between words is a column gap. Elsewhere it indents the markup.
    .replace(/(?<=\S)\t+(?=\S)/g, '\u00A0'.repeat(3))
    .replace(/[^\S\u00A0\u202F]/g, ' ')
    .replace(/[\p{Cc}\u200B\uFFFC]|(?<!\d)\u00AD/gu, '');

  const unknownCharacter = /[\p{Co}\uFFFD]/u.exec(decodedText)?.[0];
  if (unknownCharacter) {
    throw new LeafletRejection(
      unknownCharacter === '\uFFFD'
        ? 'undecodable character (U+FFFD): the bytes do not match the declared encoding'
        : `private-use character ${formatCodePoint(unknownCharacter)} outside a symbol font`,
    );
  }
  if (decodedText.includes('Ã©')) {
    throw new LeafletRejection('UTF-8 text in a document that does not declare that encoding');
  }
  return decodedText;
};
