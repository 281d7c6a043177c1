/** A comma that is neither a decimal separator nor inside brackets. */
const SEPARATOR_PATTERN = /(?:(?<!\d),|,(?!\d))(?![^([]*[)\]])/g;

/** An amount of substance. A volume, a duration or a homeopathic dilution range is not one. */
const STRENGTH_PATTERN =
  /\d\s*(?:%|(?:[mµμnk]?g|(?:micro|milli|nano)?grammes?|m?U\.?I|U|unités?|millions?|[mµμ]?mol|mEq|[kMG]Bq|IR|ppm)(?!\p{L}))/iu;

/** Official names write the brand, the substances and the maker in capitals. */
const BRAND_START_PATTERN = /^\p{Lu}{4}/u;

const BRACKETED_TEXT_PATTERN = /\([^)]*\)|\[[^\]]*\]/g;

/**
 * Splits an official name at the first comma that no strength follows, so that the title of
 * "CALMOREX 10 mg, gélule et CALMOREX 20 mg, gélule" holds both strengths.
 */
export const splitMedicationName = (name: string, form: string) => {
  for (const { index } of name.matchAll(SEPARATOR_PATTERN)) {
    const title = name.slice(0, index).trimEnd();
    const formDescription = name.slice(index + 1).trimStart();
    // After a title with a strength, brackets only add detail, such as a patch's total content.
    const unbracketedText = STRENGTH_PATTERN.test(title)
      ? formDescription.replace(BRACKETED_TEXT_PATTERN, '')
      : formDescription;
    const isTitleIncomplete =
      STRENGTH_PATTERN.test(unbracketedText) || BRAND_START_PATTERN.test(formDescription);
    if (title !== '' && formDescription !== '' && !isTitleIncomplete) {
      return { title, formDescription };
    }
  }
  return { title: name, formDescription: form };
};
