/** Joins the non-empty `parts` with middle dots. A dot never starts a line. */
export const joinParts = (parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join('\u00a0· ');
