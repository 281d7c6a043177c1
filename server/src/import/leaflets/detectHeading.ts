import { ILLUSTRATION_CHARACTER, type Paragraph } from './sourceBlocks.ts';
import { foldText, isStyledThroughout } from './textRuns.ts';

/** The subheadings of the official template, in folded text. Authors style them in many ways. */
const TEMPLATE_HEADING_PATTERN = new RegExp(
  [
    '^(ne prenez|n utilisez|ne donnez|n appliquez) jamais',
    '^(avertissements?|mises? en garde( speciales)?) (et )?precautions?',
    '^faites attention avec',
    '^enfants et adolescents$',
    '^autres medicaments et',
    '^(?!si |ne |n ).* avec (des aliments|des boissons|de l alcool)',
    '^(grossesse|fertilite)( et)? (allaitement|grossesse)',
    '^conduite de vehicules',
    '^sportifs$',
    '^posologie( et mode d administration)?$',
    '^(mode|voie|frequence)( et voies?)? d administration$',
    '^duree d[eu] traitement$',
    '^si vous avez (pris|utilise|recu) plus',
    '^si vous (oubliez|arretez) d',
    '^declaration des effets',
    '^ce que contient',
    '^conseils (d )?education sanitaire$',
    '^les informations suivantes sont destinees',
  ].join('|'),
);

/** "NAME contient du lactose": the template's heading for excipients with a known effect. */
const EXCIPIENT_HEADING_PATTERN = /^\p{Lu}{3}.* contient /u;

const MAX_TEMPLATE_HEADING_LENGTH = 250;
const MAX_HEADING_LENGTH = 120;

/** Returns the heading level of `paragraph`. An emphasised sentence is a warning, not a heading. */
export const detectHeading = ({ text, runs, className }: Paragraph): 'h3' | 'h4' | undefined => {
  if (
    text.length > MAX_TEMPLATE_HEADING_LENGTH ||
    text.includes(ILLUSTRATION_CHARACTER) ||
    !/\p{L}{2}/u.test(text) ||
    !isStyledThroughout(runs, style => style.isBold || style.isUnderlined || style.isItalic)
  ) {
    return undefined;
  }
  const isSentence = /[.!,;]$|\. \p{Lu}/u.test(text);
  if (/(annexe|notice)titre[12]/.test(className) && !isSentence) {
    return 'h3';
  }
  if (isSentence) {
    return undefined;
  }
  if (TEMPLATE_HEADING_PATTERN.test(foldText(text)) || EXCIPIENT_HEADING_PATTERN.test(text)) {
    const isMajor = className.includes('titre3') || isStyledThroughout(runs, style => style.isBold);
    return isMajor ? 'h3' : 'h4';
  }
  if (text.length > MAX_HEADING_LENGTH) {
    return undefined;
  }
  // Lines in capitals are warnings or company names, and "(…)" or "* …" annotates the text above.
  const isTitleCase = /^[\p{Lu}\d]|^[a-z][.)] /u.test(text) && /\p{Ll}/u.test(text);
  return isTitleCase || /titre[34]/.test(className) ? 'h4' : undefined;
};
