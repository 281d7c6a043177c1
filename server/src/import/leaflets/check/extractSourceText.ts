import { load, loadBuffer, type CheerioAPI } from 'cheerio';
import iconv from 'iconv-lite';

// This module shares no code with the converter, so that a fault cannot hide in both.

/** One paragraph's text. Scripts are written `^{…}` and `_{…}`, and an image is `⧉`. */
type TextLine = { text: string; className: string };

/** Stands for a pictogram, whose exact Unicode equivalent the check does not restate. */
export const ANY_SYMBOL = '⍰';

const parsePairs = (pairs: string) => new Map(pairs.split(' ').map(pair => [pair[0], pair[1]]));

/** Pairs of the stored and the shown character: Adobe's Symbol encoding, and Wingdings bullets. */
const SYMBOL_CHARACTERS = parsePairs(
  'aα bβ gγ dδ eε kκ lλ mμ wω DΔ ³≥ £≤ ´× ¹≠ »≈ ¸÷ ®→ ·• -− °° ±± Ò® Ô™ ¥∞',
);
const WINGDINGS_CHARACTERS = parsePairs('§▪ Ø➢ l• n• Ÿ• v•');

const BLOCK_SELECTOR = 'p, div, li, td, th, h1, h2, h3, h4, h5, h6, table, ul, ol';
const LINE_SEPARATOR = '\u2029';
const CLASS_SEPARATOR = '\u2063';

const showSymbolText = (text: string, isSymbolFont: boolean): string =>
  text.replace(/\S/g, character => {
    const isUnchanged = isSymbolFont && /[\d!#%&()+,./:;<=>?[\]{}]/.test(character);
    const shownCharacter = (isSymbolFont ? SYMBOL_CHARACTERS : WINGDINGS_CHARACTERS).get(character);
    return isUnchanged ? character : (shownCharacter ?? ANY_SYMBOL);
  });

const readLines = ($: CheerioAPI, rootSelector: string): TextLine[] => {
  const root = $(rootSelector);
  root.find('script, style, title, nav, button, .fr-tooltip, [style*="display:none"]').remove();
  root.find('[style*=Symbol], [style*=dings]').each((_index, element) => {
    const font = /font-family:\s*"?(Symbol|Wingdings|Webdings)/.exec(element.attribs.style ?? '');
    if (font) {
      $(element).text(showSymbolText($(element).text(), font[1] === 'Symbol'));
    }
  });
  root.find('img, a[data-illustration]').each((_index, element) => {
    const boxText = element.attribs.alt?.split(/^Zone de Texte:/)[1] ?? '';
    $(element).replaceWith($('<span>').text(` ⧉ ${boxText} `));
  });
  root.find('sup, sub').each((_index, element) => {
    const prefix = element.tagName === 'sup' ? '^' : '_';
    $(element).text($(element).text().replace(/\S/g, `${prefix}{$&}`));
  });
  root.find('ol > li').each((_index, element) => {
    const start = Number($(element).parent().attr('start') ?? 1);
    $(element).prepend(`${start + $(element).index()}. `);
  });
  root.find('br').replaceWith(' ');
  root.find(BLOCK_SELECTOR).each((_index, element) => {
    $(element).prepend(`${LINE_SEPARATOR}${element.attribs.class ?? ''}${CLASS_SEPARATOR}`);
    $(element).append(LINE_SEPARATOR);
  });
  return root
    .text()
    .replace(/[\x80-\x9F]/g, control => iconv.decode(Buffer.from(control, 'latin1'), 'cp1252'))
    .split(LINE_SEPARATOR)
    .map(line => {
      const [text = '', className = ''] = line.split(CLASS_SEPARATOR).reverse();
      return { text: text.replace(/\s+/g, ' ').trim(), className };
    })
    .filter(line => line.text !== '');
};

export const extractHtmlLines = (html: string): string[] =>
  readLines(load(html), 'body').map(line => line.text);

const HEADING_PATTERNS = [
  /^1\..*QU.EST.CE/i,
  /^2\..*INFORMATIONS/i,
  /^3\..*COMMENT/i,
  /^4\..*EFFETS/i,
  /^5\..*CONSERVER/i,
  /^6\..*(CONTENU|INFORMATIONS)/i,
];

type SourceText = { introduction: string[]; sections: { heading: string; lines: string[] }[] };

/** Splits a source file by its heading styles, which the converter uses only to break a tie. */
export const extractSourceText = (bytes: Buffer): SourceText => {
  const $ = loadBuffer(bytes);
  const panelSelector = '#tabpanel-notice-panel';
  const lines = readLines($, $(panelSelector).length > 0 ? panelSelector : 'body');
  const headingIndexes = HEADING_PATTERNS.map(pattern =>
    lines.findIndex(line => /^AmmAnnexeTitre[12]$/.test(line.className) && pattern.test(line.text)),
  );
  const preamble = lines.slice(0, headingIndexes[0]);
  return {
    introduction: preamble
      .filter(line => !/^(DateNotif|AmmAnnexeTitre|AmmNoticeTitre1)$/.test(line.className))
      .map(line => line.text)
      .filter(text => !/^(• )?\d ?\.\D|^(dans|que contient) cette notice/i.test(text)),
    sections: headingIndexes.map((lineIndex, index) => {
      const [heading = '', ...sectionLines] = lines
        .slice(lineIndex, headingIndexes[index + 1])
        .map(line => line.text);
      return { heading, lines: sectionLines };
    }),
  };
};
