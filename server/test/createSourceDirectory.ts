import { mkdirSync, rmSync, writeFileSync } from 'node:fs';

import { MEDICAL_BENEFIT_TERM_ID } from '../contract/catalogRows.ts';
import type { SourceFormat } from '../src/import/sources/sourceFormats.ts';
import { copySampleSources } from './sampleSources.ts';

// Parsing the real glossary would take most of each test's time.
const SHORT_GLOSSARY = `terms:
  - id: ${MEDICAL_BENEFIT_TERM_ID}
    termFr: Service médical rendu
    termEn: Medical Benefit
    definitionFr: Un avis officiel.
    definitionEn: An official opinion.
`;

const SECTION_HEADINGS = {
  Ann3bQuestceque: 'QU’EST-CE QUE CALMOREX ET DANS QUELS CAS EST-IL UTILISE ?',
  Ann3bInfoNecessaires: 'QUELLES SONT LES INFORMATIONS A CONNAITRE AVANT DE PRENDRE CALMOREX ?',
  Ann3bCommentPrendre: 'COMMENT PRENDRE CALMOREX ?',
  Ann3bEffetsIndesirables: 'QUELS SONT LES EFFETS INDESIRABLES EVENTUELS ?',
  Ann3bConservation: 'COMMENT CONSERVER CALMOREX ?',
  Ann3bEmballage: 'CONTENU DE L’EMBALLAGE ET AUTRES INFORMATIONS',
};

export const createLeafletHtml = (text = 'Ce médicament est indiqué en cas de douleur.') => {
  const sections = Object.entries(SECTION_HEADINGS).map(
    ([anchor, heading], index) =>
      `<p class="AmmAnnexeTitre1"><a name="${anchor}">${index + 1}. ${heading}</a></p><p class="AmmCorpsTexte">${text}</p>`,
  );
  return `<html><head><meta charset="utf-8"></head><body><p class="DateNotif">ANSM - Mis à jour le : 05/03/2024</p><p class="AmmCorpsTexte">Veuillez lire attentivement cette notice.</p>${sections.join('')}</body></html>`;
};

/** Lacks its third section, so the converter rejects it. */
export const INCOMPLETE_LEAFLET_HTML = createLeafletHtml().replace(
  /<p[^>]*><a name="Ann3bCommentPrendre">.*?<\/p>/,
  '',
);

/** Copies the sample data, without its leaflets, to a directory that the current test may edit. */
export const createSourceDirectory = (format: SourceFormat = 'bdpm') => {
  const { sourceDirectory, resolvePath, editFile } = copySampleSources(format);
  rmSync(resolvePath('leaflets'), { recursive: true, force: true });
  writeFileSync(resolvePath('content/glossary.yaml'), SHORT_GLOSSARY);

  return {
    sourceDirectory,
    resolvePath,
    editFile,
    removePath: (relativePath: string) => rmSync(resolvePath(relativePath), { recursive: true }),
    removeLastLines: (relativePath: string, lineCount: number) =>
      editFile(relativePath, text =>
        text
          .split(/(?<=\n)/)
          .slice(0, -lineCount)
          .join(''),
      ),
    renameFirstMedication: (name: string) =>
      editFile('bdpm/CIS_bdpm.txt', text => text.replace(/\t[^\t]+/, `\t${name}`)),
    writeLeaflet: (cis: string, html: string | Buffer = createLeafletHtml()) => {
      mkdirSync(resolvePath('leaflets'), { recursive: true });
      writeFileSync(resolvePath(`leaflets/${cis}.html`), html);
    },
  };
};
