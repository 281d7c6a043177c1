const GTIN_IDENTIFIER = '01';
const GROUP_SEPARATOR = '\u001d';

const SYMBOLOGY_IDENTIFIER_PATTERN = /^\][A-Za-z]\d/;
const BARE_GTIN_PATTERN = /^(\d{8}|\d{12,14})$/;
const HUMAN_READABLE_PATTERN = /^\(\d{2,4}\)/;
const HUMAN_READABLE_GTIN_PATTERN = /\(01\)\d{14}(?=\(|$)/g;
// Only the GTIN's qualifiers (variant, batch, serial) may follow it in the path.
const DIGITAL_LINK_PATTERN =
  /^https?:\/\/[^?#\s]+?\/01\/(\d{14})(?:\/(?:22|10|21|235)\/[^/?#]+)*\/?(?:[?#]|$)/i;

/**
 * GS1's predefined field lengths, identifier included, by the identifier's first two digits.
 * Every other field ends at a group separator or at the end of the data.
 */
const PREDEFINED_FIELD_LENGTHS: [prefixPattern: RegExp, length: number][] = [
  [/^00/, 20],
  [/^0[1-3]/, 16],
  [/^04/, 18],
  [/^1[1-9]/, 8],
  [/^20/, 4],
  [/^3[1-6]/, 10],
  [/^41/, 16],
];

/** Returns the field that starts `data`, or null when `data` does not start with a whole field. */
const readField = (data: string): string | null => {
  const length = PREDEFINED_FIELD_LENGTHS.find(([pattern]) => pattern.test(data))?.[1];
  if (length === undefined) {
    return /^\d{2}/.test(data) ? data : null;
  }
  const field = data.slice(0, length);
  return field.length === length && /^\d+$/.test(field) ? field : null;
};

// A batch or serial number can contain any digits, so a GTIN counts only at a field boundary.
const readElementStringGtin = (elementString: string): string | null => {
  for (let data of elementString.split(GROUP_SEPARATOR)) {
    while (data !== '') {
      const field = readField(data);
      if (field === null) {
        return null;
      }
      if (field.startsWith(GTIN_IDENTIFIER)) {
        return field.slice(GTIN_IDENTIFIER.length);
      }
      data = data.slice(field.length);
    }
  }
  return null;
};

// A serial number can contain parentheses, so two different GTIN fields are ambiguous.
const readHumanReadableGtin = (text: string): string | null => {
  const [field, ...otherFields] = new Set(
    text.replace(/ /g, '').match(HUMAN_READABLE_GTIN_PATTERN),
  );
  return field === undefined || otherFields.length > 0 ? null : field.slice('(01)'.length);
};

/**
 * Returns the 14-digit GTIN of a bare GTIN, a GS1 element string (raw or human-readable) or a
 * GS1 Digital Link, or null when `rawValue` holds none. The check digit is not verified.
 */
export const readGtin = (rawValue: string): string | null => {
  const data = rawValue.trim().replace(SYMBOLOGY_IDENTIFIER_PATTERN, '');
  if (BARE_GTIN_PATTERN.test(data)) {
    return data.padStart(14, '0');
  }
  if (HUMAN_READABLE_PATTERN.test(data)) {
    return readHumanReadableGtin(data);
  }
  return DIGITAL_LINK_PATTERN.exec(data)?.[1] ?? readElementStringGtin(data);
};
