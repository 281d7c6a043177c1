import { load, type CheerioAPI } from 'cheerio';
import { decodeBuffer } from 'encoding-sniffer';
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

const BLOCK_SELECTOR = 'p, pre, div, li, td, th, h1, h2, h3, h4, h5, h6, table, ul, ol';
/** Authors leave the template's `<votre médecin>` unescaped: a start of no tag that Word writes. */
const TEXT_BRACKET_PATTERN =
  /<(?![!/]|[\w:-]+\s+[\w-]+=|(?:[abipqsu]|br|em|h[1-6r]|[dou]l|li|su[bp]|t[dhr]|t(?:able|body|head|itle)|html|head|body|div|span|strong|strike|del|ins|pre|font|nav|script|style|\w+:\w+)\s*\/?>)/gi;
const LINE_SEPARATOR = '\u2029';
const CLASS_SEPARATOR = '\u2063';

const showSymbolText = (text: string, isSymbolFont: boolean): string =>
  text.replace(/\S/g, character => {
    const isUnchanged = isSymbolFont && /[\d!#%&()+,./:;<=>?[\]{}]/.test(character);
    const shownCharacter = (isSymbolFont ? SYMBOL_CHARACTERS : WINGDINGS_CHARACTERS).get(character);
    return isUnchanged ? character : (shownCharacter ?? ANY_SYMBOL);
  });

/** Lists each table's cells column by column, an order that splitting a row does not change. */
const sortCellsByColumn = ($: CheerioAPI, table: ReturnType<CheerioAPI>) => {
  const rowEndsByColumn: number[] = [];
  const rows = table.children().children('tr').toArray();
  const cells = rows.flatMap((row, rowIndex) => {
    let nextIndex = 0;
    return $(row)
      .children()
      .toArray()
      .map(cell => {
        while ((rowEndsByColumn[nextIndex] ?? 0) > rowIndex) {
          nextIndex++;
        }
        const columnIndex = nextIndex;
        for (; nextIndex < columnIndex + Number(cell.attribs.colspan ?? 1); nextIndex++) {
          rowEndsByColumn[nextIndex] = rowIndex + Number(cell.attribs.rowspan ?? 1);
        }
        return { cell, columnIndex };
      });
  });
  cells.sort((first, second) => first.columnIndex - second.columnIndex);
  table.append(cells.map(({ cell }) => cell));
};

const readLines = ($: CheerioAPI, rootSelector: string): TextLine[] => {
  const root = $(rootSelector);
  root.find('script, style, title, nav, button, .fr-tooltip, [style*="display:none"]').remove();
  root.find('table').each((_index, table) => sortCellsByColumn($, $(table)));
  root.find('img[alt="*"]').remove();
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
  const $ = load(decodeBuffer(bytes).replace(TEXT_BRACKET_PATTERN, '&lt;'));
  const panelSelector = '#tabpanel-notice-panel';
  const lines = readLines($, $(panelSelector).length > 0 ? panelSelector : 'body');
  const headingIndexes = HEADING_PATTERNS.map(pattern => {
    const matches = lines.filter(line => pattern.test(line.text));
    // Without its style, a heading is the match after the one in the table of contents.
    const heading = matches.find(line => /^AmmAnnexeTitre[12]$/.test(line.className)) ?? matches[1];
    return lines.findIndex(line => line === heading);
  });
  const preamble = lines.slice(0, headingIndexes[0]);
  return {
    introduction: preamble
      .filter(line => !/^(DateNotif|AmmAnnexeTitre|AmmNoticeTitre1)$/.test(line.className))
      .map(line => line.text)
      .filter(text => !/^(• )?\d ?\.\D|^(dans|que contient) cette notice\W*$/i.test(text)),
    sections: headingIndexes.map((lineIndex, index) => {
      const [heading = '', ...sectionLines] = lines
        .slice(lineIndex, headingIndexes[index + 1])
        .map(line => line.text);
      return { heading, lines: sectionLines };
    }),
  };
};
