const UNIT = /[mknc]?[gl]|mcg|(?:micro|milli)?grammes?|U\.?I|U|mmol|MBq|h/.source;
const BREAKABLE_SPACE = new RegExp(`(\\d) (?=\\d{3}\\b|%|µ|(?:${UNIT})(?![\\wÀ-ÿ]))`, 'gi');

/**
 * Keeps a number on one line with its unit or its next digit group, as in "10 000 UI". The result
 * has the length of `text`, so highlight offsets stay valid.
 */
export const bindUnits = (text: string): string => text.replace(BREAKABLE_SPACE, '$1\u00a0');
