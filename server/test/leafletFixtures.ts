import iconv from 'iconv-lite';
import { convertLeaflet, type ConvertedLeaflet } from '../src/import/leaflets/convertLeaflet.ts';

// Builders of invented leaflets in the official markup, for tests.

export const SOURCE_URL = 'https://example.org/medicament/90000001/extrait';

export const HEADING_TEXTS = [
  '1. QU’EST-CE QUE FICTIVOL 10 mg ET DANS QUELS CAS EST-IL UTILISE ?',
  '2. QUELLES SONT LES INFORMATIONS A CONNAITRE AVANT DE PRENDRE FICTIVOL 10 mg ?',
  '3. COMMENT PRENDRE FICTIVOL 10 mg ?',
  '4. QUELS SONT LES EFFETS INDESIRABLES EVENTUELS ?',
  '5. COMMENT CONSERVER FICTIVOL 10 mg ?',
  '6. CONTENU DE L’EMBALLAGE ET AUTRES INFORMATIONS',
];

export const MARKER_TAB = `<span style='font:7.0pt "Times New Roman"'>&nbsp;&nbsp; </span>`;

export const buildParagraph = (content: string, className = 'AmmCorpsTexte'): string =>
  `<p class=${className}>${content}</p>`;

export const buildFontSpan = (fontFamily: string, content: string): string =>
  `<span style='font-family:${fontFamily}'>${content}</span>`;

export const buildBullet = (content: string, level = 1): string =>
  buildParagraph(buildFontSpan('Symbol', `·${MARKER_TAB}`) + content, `AmmListePuces${level}`);

export const buildHeading = (text: string): string => buildParagraph(text, 'AmmAnnexeTitre1');

type BodyOptions = {
  date?: string;
  /** Markup that replaces a section's heading or content, by section number. */
  headings?: Record<number, string>;
  sections?: Record<number, string>;
};

export const buildBody = ({ date = '18/04/2023', headings, sections }: BodyOptions = {}): string =>
  [
    buildParagraph(`ANSM - Mis à jour le : ${date}`, 'DateNotif'),
    buildParagraph('Dénomination du médicament', 'AmmNoticeTitre1'),
    buildParagraph('FICTIVOL 10 mg'),
    buildParagraph('Encadré', 'AmmNoticeTitre1'),
    buildParagraph('Gardez cette notice.'),
    buildParagraph('Que contient cette notice ?', 'AmmNoticeTitre1'),
    ...HEADING_TEXTS.map(text => buildParagraph(text.toLowerCase())),
    ...HEADING_TEXTS.flatMap((text, index) => [
      headings?.[index + 1] ?? buildHeading(text),
      sections?.[index + 1] ?? buildParagraph(`Texte ${index + 1}.`),
    ]),
  ].join('\r\n');

/** The agency's export, which declares ISO-8859-1 and is Windows-1252. */
export const buildExport = (body: string): Buffer =>
  iconv.encode(
    `<HTML><HEAD><META http-equiv="Content-Type" content="text/html; charset=iso-8859-1"></HEAD>
    <BODY>${body}</BODY></HTML>`,
    'windows-1252',
  );

/** A medication page. Without `noticeDocument` it has no leaflet panel. */
export const buildPage = (noticeDocument?: string): Buffer =>
  Buffer.from(`<!doctype html><html><head><meta charset="utf-8"></head><body>
    <div id="tabpanel-rcp-panel"><HTML><BODY>
    <p class="DateNotif">ANSM - Mis à jour le : 01/01/2020</p></BODY></HTML></div>
    ${noticeDocument ? `<div id="tabpanel-notice-panel"><nav>Sommaire</nav>${noticeDocument}</div>` : ''}
    <p>Haut de page</p><footer>Mentions légales</footer></body></html>`);

export const buildLeafletPage = (options?: BodyOptions): Buffer =>
  buildPage(`<HTML><BODY>${buildBody(options)}</BODY></HTML>`);

export const convertFixture = (bytes: Buffer): ConvertedLeaflet => {
  const conversion = convertLeaflet(bytes, { sourceUrl: SOURCE_URL });
  if (conversion.kind !== 'converted') {
    throw new Error(conversion.kind === 'rejected' ? conversion.cause : 'absent');
  }
  return conversion;
};

/** Returns the HTML that `markup` converts to as the Dosage section. */
export const convertSection = (markup: string): string | undefined =>
  convertFixture(buildLeafletPage({ sections: { 3: markup } })).sections[2]?.html;
