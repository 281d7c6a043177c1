import type { SourceFile } from '../sourceDirectory.ts';

export const OPEN_DATA_DIRECTORY = 'open-data';
export const DATA_GOUV_BASE_URL = 'https://www.data.gouv.fr';

/** The data.gouv.fr dataset of each publisher. */
export const DATASET_SLUGS = { ansm: 'ansm-open-data', has: 'evaluation-des-medicaments' };

export type OpenDataFile<Column extends string = string> = SourceFile & {
  publisher: keyof typeof DATASET_SLUGS;
  resourceId: string;
  delimiter: string;
  quote: string;
  hasHeader: boolean;
  /** The columns that are read. Without a header, these are all of them, in order. */
  columns: Column[];
};

const defineFile = <Column extends string>(
  resourceName: string,
  resourceId: string,
  columns: Column[],
  dialect: Partial<Omit<OpenDataFile, 'columns'>> = {},
): OpenDataFile<Column> => ({
  relativePath: `${OPEN_DATA_DIRECTORY}/${resourceName}.csv`,
  resourceId,
  columns,
  publisher: 'ansm',
  encoding: 'utf-8',
  delimiter: ',',
  quote: '"',
  hasHeader: true,
  ...dialect,
});

export const OPEN_DATA_FILES = {
  medications: defineFile('specialite', '4e57bd7c-c2d3-487b-b40c-e4be810c9756', [
    'cis',
    'denomination',
    'procedure',
    'statut_amm',
    'disponibilite',
  ]),
  holders: defineFile('specialite_titulaire', 'cc737ef8-8753-4f66-bda1-5883211093ef', [
    'cis',
    'raison_sociale',
    'raison_sociale_longue',
  ]),
  presentations: defineFile('presentation', '62434987-737e-40c7-853b-ef3a9e78cd61', [
    'cis',
    'cip',
    'cip7',
    'denomination',
    'statut_commercialisation',
  ]),
  components: defineFile('element', 'f11d26a8-8bf5-4f43-af18-28500c24966b', [
    'cis',
    'numero_element',
    'denomination',
    'reference_dosage',
  ]),
  composition: defineFile('composant', '396a593b-08f6-41a2-89e7-9ba7e864929c', [
    'cis',
    'numero_element',
    'numero_composant',
    'code_substance',
    'substance',
    'nature',
    'dosage',
    'ordre',
  ]),
  generics: defineFile('specialite_groupe_generique', '4781731b-11c8-470d-bf8b-5df02eb48f24', [
    'code_groupe',
    'cis',
    'role',
  ]),
  conditionLabels: defineFile('delivrance', 'a4679217-00cf-4d9e-a5f5-a65dce13a945', [
    'code',
    'libelle_court',
    'libelle_long',
  ]),
  prescriptionConditions: defineFile(
    'specialite_delivrance',
    'e1b89c63-fe3d-4084-9362-dcace05ee326',
    ['cis', 'code_delivrance'],
  ),
  shortages: defineFile('disponibilite', '652e4a07-0199-47d3-a43a-94ec3c851ac8', [
    'cis',
    'cip',
    'Code_statut',
    'date_debut',
    'date_maj',
    'lien_ANSM',
  ]),
  safetyNotices: defineFile('specialite_evenement', '8031dd40-9cdb-40aa-b89f-6789c8c32260', [
    'cis',
    'code_evenement',
    'evenement',
    'date_evenement',
    'date_echeance',
    'commentaire',
  ]),
  evaluations: defineFile(
    'smr',
    '4da2d811-1c29-4f73-9805-83ae710be6d7',
    [
      'Code Evamed',
      'Motif de demande',
      'Code CIS',
      'Date avis définitif',
      'Valeur SMR',
      'Libellé SMR',
    ],
    { publisher: 'has', encoding: 'windows-1252', delimiter: ';', quote: '$' },
  ),
  hasLinks: defineFile('url_has', 'f67407e1-2dae-4edf-9d0f-b280d41b731a', ['code', 'url'], {
    publisher: 'has',
    delimiter: ';',
    hasHeader: false,
  }),
};

/** The index of leaflets, which only the download command reads. */
export const DOCUMENT_INDEX_FILE = defineFile('document', 'e155d807-5bff-491f-b0ba-31e6d33f8c18', [
  'cis',
  'type',
  'date_modification',
  'url',
  'sha256',
]);

export type OpenDataRow<Name extends keyof typeof OPEN_DATA_FILES> = Record<
  (typeof OPEN_DATA_FILES)[Name]['columns'][number],
  string
>;
