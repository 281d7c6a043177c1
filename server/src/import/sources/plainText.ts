import { decodeHTMLStrict } from 'entities';

const BASELINE_CHARACTERS = '0123456789+-';
const SUPERSCRIPT_CHARACTERS = '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻';

// The sources write "¿" or a control character where an export lost a character. It may have been
// a comparison sign or part of a dose, so the gap stays visible and is never filled in.
const LOST_CHARACTER = /¿|[^\P{Cc}\t\n\r]/gu;
const LOST_CHARACTER_MARK = '[?]';

// Only known tags are markup: the same texts hold a literal "<", as in "(<65 ans)".
const LINE_BREAK_TAG = /<\/?(?:br|p|div|ul|ol|li)(?:\s+[\w-]+=[^<>]*|\s*\/?)>/gi;
const INLINE_TAG = /<\/?(?:a|b|i|u|em|strong|span|sub)(?:\s+[\w-]+=[^<>]*)?>/gi;

// eslint-disable-next-line no-control-regex -- control characters are among those to convert
const NEEDS_CONVERSION = /[<&¿\x00-\x1f]|""| {2}/;

const formatSuperscript = (text: string): string =>
  /^[\d+-]+$/.test(text)
    ? text.replace(/./g, character =>
        SUPERSCRIPT_CHARACTERS.charAt(BASELINE_CHARACTERS.indexOf(character)),
      )
    : `^(${text})`;

// Substance names are upper-cased together with their entities ("L&RSQUO;ARYLSULFATASE").
const decodeEntities = (text: string): string =>
  decodeHTMLStrict(text.replace(/&[A-Z]+;/g, entity => decodeHTMLStrict(entity.toLowerCase())));

/** Converts a source field to trimmed plain text, with one line feed between paragraphs. */
export const convertToPlainText = (field: string): string => {
  if (!NEEDS_CONVERSION.test(field)) {
    return field.trim();
  }
  const withoutTags = field
    .replace(/<sup>([^<]*)<\/sup>/gi, (_tag, text: string) => formatSuperscript(text.trim()))
    .replace(LINE_BREAK_TAG, '\n')
    .replace(INLINE_TAG, '');
  return decodeEntities(withoutTags)
    .replace(LOST_CHARACTER, LOST_CHARACTER_MARK)
    .replaceAll('""', '"')
    .split(/[\r\n]/)
    .map(line => line.replace(/[ \t]{2,}|\t/g, ' ').trim())
    .filter(line => line !== '')
    .join('\n');
};

export const convertToSingleLine = (field: string): string =>
  convertToPlainText(field).replaceAll('\n', ' ');

/** Both formats end an evaluation's text with a stray " ;". */
export const convertEvaluationText = (field: string): string =>
  convertToPlainText(field.endsWith(' ;') ? field.slice(0, -2) : field);

/** For a label that rules compare with a fixed text, such as "Extension d'indication". */
export const normalizeLabel = (field: string): string =>
  field.replaceAll('’', "'").replaceAll('\u00a0', ' ');
