import { decodeBuffer } from 'encoding-sniffer';
import { LeafletRejection } from './LeafletRejection.ts';

const NOTICE_PANEL_PATTERN = /\sid=["']?tabpanel-notice-panel\b/;
const PANEL_PATTERN = /\sid=["']?tabpanel-[\w-]+-panel\b/;
const PANEL_END_PATTERN = new RegExp(`${PANEL_PATTERN.source}|<footer\\b`);
const PAGE_TITLE_PATTERN = /<title>[^<]{0,200}Base de Données Publique des Médicaments/i;
const DATE_CLASS_NAME = 'DateNotif';

const extractBody = (html: string): string => {
  const startIndex = html.search(/<body[\s>]/i);
  // The old template omits </body>.
  const endIndex = html.search(/<\/(body|html)\s*>/i);
  if (startIndex === -1) {
    throw new LeafletRejection('not an HTML document: no <body> tag');
  }
  if (endIndex < startIndex) {
    throw new LeafletRejection('truncated document: no </body> or </html> tag');
  }
  return html.slice(startIndex, endIndex);
};

/**
 * Returns the leaflet's `<body>` markup, or undefined for a medication page without a leaflet.
 * A page nests the leaflet as a whole document, next to the professional summary (RCP).
 */
export const extractDocument = (bytes: Buffer): string | undefined => {
  const html = decodeBuffer(bytes);

  const panelMatch = NOTICE_PANEL_PATTERN.exec(html);
  if (panelMatch) {
    const [panel = ''] = html
      .slice(panelMatch.index + panelMatch[0].length)
      .split(PANEL_END_PATTERN);
    if (panel.includes(DATE_CLASS_NAME) || panel.includes('AmmCorpsTexte')) {
      return extractBody(panel);
    }
  }
  if (!PANEL_PATTERN.test(html) && !PAGE_TITLE_PATTERN.test(html)) {
    return extractBody(html);
  }
  // The leaflet may be in the part that a truncated page lacks.
  if (html.split(/<html[\s>]/i).length > html.split(/<\/html\s*>/i).length) {
    throw new LeafletRejection('truncated page: no </html> tag');
  }
  return undefined;
};
