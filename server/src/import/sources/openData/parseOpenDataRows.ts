import type {
  CompositionRecord,
  EvaluationRecord,
  GenericRecord,
  MedicationRecord,
  PrescriptionConditionRecord,
  PresentationRecord,
  SafetyNoticeRecord,
  ShortageRecord,
} from '../../sourceRecords.ts';
import {
  FieldError,
  findCip13SkipReason,
  findLinkUrl,
  parseCip13,
  parseCip7,
  parseCis,
  parseDate,
  parseEnum,
  parseHttpUrl,
  parseInteger,
  parseOptionalDate,
  parseRequiredText,
} from '../fields.ts';
import { convertEvaluationText, convertToSingleLine, normalizeLabel } from '../plainText.ts';
import { SHORTAGE_STATUSES } from '../valueSets.ts';
import type { OpenDataRow } from './openDataFiles.ts';
import * as valueSets from './openDataValueSets.ts';

const MAX_SUBSTANCES_PER_COMPONENT = 1000;

const getMedicationUrl = (cis: string): string =>
  `https://infomedicament.beta.gouv.fr/medicaments/${cis}`;

export const getComponentKey = (row: { cis: string; numero_element: string }): string =>
  `${row.cis}/${row.numero_element}`;

export const parseMedicationRow = (
  row: OpenDataRow<'medications'>,
  holdersByCis: Map<string, Set<string>>,
  marketedCisCodes: Set<string>,
): MedicationRecord | string => {
  const cis = parseCis(row.cis);
  if (row.statut_amm === '') {
    return 'no authorisation status';
  }
  const availability = parseEnum('disponibilite', row.disponibilite, valueSets.AVAILABILITIES);
  // "Unavailable" may also be a shortage of a medication that is still marketed.
  const isNotMarketed = availability === 'unavailable' && !marketedCisCodes.has(cis);
  return {
    cis,
    name: parseRequiredText('denomination', convertToSingleLine(row.denomination)),
    form: '',
    routes: [],
    holder: [...(holdersByCis.get(cis) ?? [])].join(', '),
    authorisationStatus: parseEnum('statut_amm', row.statut_amm, valueSets.AUTHORISATION_STATUSES),
    hasAgencyAlert: availability === 'alert',
    isMarketed: availability === 'available' || (isNotMarketed ? false : null),
    isHomeopathic: parseEnum('procedure', row.procedure, valueSets.IS_HOMEOPATHIC_PROCEDURE),
    sourceUrl: getMedicationUrl(cis),
    leafletUrl: getMedicationUrl(cis),
  };
};

export const parsePresentationRow = (
  row: OpenDataRow<'presentations'>,
): PresentationRecord | string =>
  findCip13SkipReason(parseCip13(row.cip)) ?? {
    cis: parseCis(row.cis),
    cip13: row.cip,
    // A CIP13 is 34009, the CIP7 and a check digit.
    cip7: parseCip7(row.cip7 || row.cip.slice(5, 12)),
    label: convertToSingleLine(row.denomination),
    isMarketed: parseEnum(
      'statut_commercialisation',
      row.statut_commercialisation,
      valueSets.IS_PRESENTATION_MARKETED,
    ),
    priceCents: null,
    reimbursementRates: [],
  };

export const parseCompositionRow = (
  row: OpenDataRow<'composition'>,
  componentsByKey: Map<string, OpenDataRow<'components'>>,
): CompositionRecord => {
  const component = componentsByKey.get(getComponentKey(row));
  if (!component) {
    throw new FieldError('cis/numero_element', getComponentKey(row), 'a row of element.csv');
  }
  // A strength may state its own reference quantity: "5 mg pour 1 ml".
  const [strength = '', ...references] = convertToSingleLine(row.dosage).split(' pour ');
  // `ordre` pairs a substance with its active part. It restarts in each component, and two
  // components may have the same name.
  const linkOffset =
    (parseInteger('numero_element', row.numero_element) - 1) * MAX_SUBSTANCES_PER_COMPONENT;
  return {
    cis: parseCis(row.cis),
    component: convertToSingleLine(component.denomination),
    substanceCode: row.code_substance,
    substanceName: parseRequiredText('substance', convertToSingleLine(row.substance)),
    strength,
    strengthReference: references.join(' pour ') || convertToSingleLine(component.reference_dosage),
    nature: parseEnum('nature', row.nature, valueSets.NATURES),
    linkNumber: linkOffset + parseInteger('ordre', row.ordre || row.numero_composant),
  };
};

export const parseEvaluationRow = (
  row: OpenDataRow<'evaluations'>,
  urlsByHasCode: Map<string, string>,
): EvaluationRecord | string =>
  row['Code CIS'] === ''
    ? 'no CIS'
    : {
        cis: parseCis(row['Code CIS']),
        hasCode: parseRequiredText('Code Evamed', row['Code Evamed']),
        reason: normalizeLabel(row['Motif de demande']),
        date: parseDate(
          'Date avis définitif',
          row['Date avis définitif'],
          'DD/MM/YYYY',
          'YYYY-MM-DD',
        ),
        smrValue: parseEnum('Valeur SMR', row['Valeur SMR'], valueSets.SMR_VALUES),
        text: convertEvaluationText(row['Libellé SMR'].replaceAll('££', '\n')),
        sourceUrl: urlsByHasCode.get(row['Code Evamed']) ?? null,
      };

export const parseGenericRow = (row: OpenDataRow<'generics'>): GenericRecord | string =>
  row.role === ''
    ? 'no role'
    : {
        cis: parseCis(row.cis),
        groupId: parseRequiredText('code_groupe', row.code_groupe),
        role: parseEnum('role', row.role, valueSets.GENERIC_ROLES),
      };

export const parsePrescriptionConditionRow = (
  row: OpenDataRow<'prescriptionConditions'>,
  labelsByCode: Map<string, string>,
): PrescriptionConditionRecord => {
  const condition = labelsByCode.get(row.code_delivrance);
  if (!condition) {
    throw new FieldError('code_delivrance', row.code_delivrance, 'a code of delivrance.csv');
  }
  return { cis: parseCis(row.cis), condition: normalizeLabel(condition) };
};

export const parseShortageRow = (
  row: OpenDataRow<'shortages'>,
  fileDate: string,
): ShortageRecord => {
  const startDate = parseOptionalDate('date_debut', row.date_debut, 'YYYY-MM-DD');
  return {
    cis: parseCis(row.cis),
    cip13: row.cip === '' ? null : parseCip13(row.cip),
    status: parseEnum('Code_statut', row.Code_statut, SHORTAGE_STATUSES),
    startDate,
    updatedAt: parseOptionalDate('date_maj', row.date_maj, 'YYYY-MM-DD') ?? startDate ?? fileDate,
    sourceUrl: parseHttpUrl(row.lien_ANSM) ?? getMedicationUrl(row.cis),
  };
};

export const parseSafetyNoticeRow = (
  row: OpenDataRow<'safetyNotices'>,
): SafetyNoticeRecord | string =>
  parseInteger('code_evenement', row.code_evenement) === valueSets.SAFETY_NOTICE_EVENT_CODE
    ? {
        cis: parseCis(row.cis),
        title: parseRequiredText(
          'commentaire',
          convertToSingleLine(row.commentaire) || row.evenement,
        ),
        startDate: parseDate('date_evenement', row.date_evenement, 'YYYY-MM-DD'),
        endDate: parseOptionalDate('date_echeance', row.date_echeance, 'YYYY-MM-DD'),
        sourceUrl: findLinkUrl(row.commentaire) ?? getMedicationUrl(row.cis),
      }
    : 'event is not a safety notice';
