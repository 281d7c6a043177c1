const NO_BREAK_SPACE = '\u00a0';

/**
 * Keeps a number on one line with its unit or its next digit group, as in "10 000 UI". The result
 * has the length of `text`, so highlight offsets stay valid.
 */
export const bindUnits = (text: string): string =>
  text.replace(
    /(\d) (?=\d{3}\b|%|µ|(?:[mknc]?[gl]|mcg|U\.?I|U|mmol|MBq|h)(?![\wÀ-ÿ]))/gi,
    `$1${NO_BREAK_SPACE}`,
  );
