// One function per BDPM file. `splitBdpmRows` has checked the column count, so the `= ''` defaults
// only narrow the types.
import type { AuthorisationStatus } from '../../../../contract/catalogRows.ts';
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
import { BDPM_BASE_URL } from './bdpmFiles.ts';

const AUTHORISATION_STATUSES: Record<string, AuthorisationStatus> = {
  'Autorisation active': 'active',
  'Autorisation abrogée': 'repealed',
  'Autorisation archivée': 'archived',
  'Autorisation retirée': 'withdrawn',
  'Autorisation suspendue': 'suspended',
};

const IS_MEDICATION_MARKETED = { Commercialisée: true, 'Non commercialisée': false };

const HAS_AGENCY_ALERT = { '': false, 'Warning disponibilité': false, Alerte: true };

const IS_PRESENTATION_MARKETED = {
  'Déclaration de commercialisation': true,
  "Déclaration d'arrêt de commercialisation": false,
  'Déclaration de suspension de commercialisation': false,
  "Arrêt de commercialisation (le médicament n'a plus d'autorisation)": false,
};

const NATURES: Record<string, CompositionRecord['nature']> = { SA: 'substance', FT: 'moiety' };

const GENERIC_ROLES: Record<string, GenericRecord['role']> = {
  0: 'reference',
  1: 'generic',
  2: 'generic',
  4: 'generic',
};

const HOMEOPATHIC_PROCEDURE = 'Enreg homéo (Proc. Nat.)';

const getMedicationUrl = (cis: string): string => `${BDPM_BASE_URL}/medicament/${cis}/extrait`;

// The comma is both the thousands and the decimal separator: "1,466,29" is 1466.29 euros.
const parsePriceCents = (value: string): number | null => {
  if (value === '') {
    return null;
  }
  if (!/^\d+(?:,\d{3})*,\d\d$/.test(value)) {
    throw new FieldError('price', value, 'euros with a comma and 2 decimals');
  }
  return Number(value.replaceAll(',', ''));
};

const splitList = (value: string): string[] =>
  value === '' ? [] : value.split(';').map(item => item.trim());

const parseRate = (value: string): number => {
  if (!/^(?:100|\d\d?)\s?%$/.test(value)) {
    throw new FieldError('reimbursement rate', value, 'a percentage such as "65%"');
  }
  return parseInt(value, 10);
};

export const parseMedicationRow = (row: string[]): MedicationRecord => {
  const [cis = '', name = '', form = '', routes = '', status = '', procedure = ''] = row;
  const { 6: marketingStatus = '', 8: alertFlag = '', 10: holder = '' } = row;
  const sourceUrl = getMedicationUrl(cis);
  return {
    cis: parseCis(cis),
    name: parseRequiredText('name', convertToSingleLine(name)),
    form: convertToSingleLine(form),
    routes: splitList(routes),
    holder: convertToSingleLine(holder),
    authorisationStatus: parseEnum('authorisation status', status, AUTHORISATION_STATUSES),
    hasAgencyAlert: parseEnum('alert flag', alertFlag, HAS_AGENCY_ALERT),
    isMarketed: parseEnum('marketing status', marketingStatus, IS_MEDICATION_MARKETED),
    isHomeopathic: procedure === HOMEOPATHIC_PROCEDURE,
    sourceUrl,
    leafletUrl: `${sourceUrl}#tab-notice`,
  };
};

export const parsePresentationRow = (row: string[]): PresentationRecord | string => {
  const [cis = '', cip7 = '', label = '', , marketingStatus = '', , cip13 = ''] = row;
  const { 8: rates = '', 9: price = '' } = row;
  return (
    findCip13SkipReason(parseCip13(cip13)) ?? {
      cis: parseCis(cis),
      cip13,
      cip7: parseCip7(cip7),
      label: convertToSingleLine(label),
      isMarketed: parseEnum('marketing status', marketingStatus, IS_PRESENTATION_MARKETED),
      priceCents: parsePriceCents(price),
      reimbursementRates: splitList(rates).map(parseRate),
    }
  );
};

export const parseCompositionRow = (row: string[]): CompositionRecord => {
  const [cis = '', component = '', substanceCode = '', substanceName = '', strength = ''] = row;
  const { 5: strengthReference = '', 6: nature = '', 7: linkNumber = '' } = row;
  return {
    cis: parseCis(cis),
    component: convertToSingleLine(component),
    substanceCode,
    substanceName: parseRequiredText('substance', convertToSingleLine(substanceName)),
    strength: convertToSingleLine(strength),
    strengthReference: convertToSingleLine(strengthReference),
    nature: parseEnum('nature', nature, NATURES),
    linkNumber: parseInteger('link number', linkNumber),
  };
};

export const parseEvaluationRow = (
  [cis = '', hasCode = '', reason = '', date = '', smrValue = '', text = '']: string[],
  urlsByHasCode: Map<string, string>,
): EvaluationRecord => ({
  cis: parseCis(cis),
  hasCode: parseRequiredText('HAS code', hasCode),
  reason: normalizeLabel(reason),
  date: parseDate('evaluation date', date, 'YYYYMMDD'),
  smrValue,
  text: convertEvaluationText(text),
  sourceUrl: urlsByHasCode.get(hasCode) ?? null,
});

export const parseGenericRow = ([
  groupId = '',
  ,
  cis = '',
  type = '',
]: string[]): GenericRecord => ({
  cis: parseCis(cis),
  groupId: parseRequiredText('group', groupId),
  role: parseEnum('generic type', type, GENERIC_ROLES),
});

export const parsePrescriptionConditionRow = ([
  cis = '',
  condition = '',
]: string[]): PrescriptionConditionRecord => ({
  cis: parseCis(cis),
  condition: parseRequiredText('condition', normalizeLabel(condition)),
});

// A shortage or a safety notice with an unusable link is kept, with the medication's page instead.

export const parseShortageRow = (row: string[]): ShortageRecord => {
  const [cis = '', cip13 = '', statusCode = '', , startDate = '', updatedAt = '', , url = ''] = row;
  return {
    cis: parseCis(cis),
    cip13: cip13 === '' ? null : parseCip13(cip13),
    status: parseEnum('status code', statusCode, SHORTAGE_STATUSES),
    startDate: parseOptionalDate('start date', startDate, 'DD/MM/YYYY'),
    updatedAt: parseDate('update date', updatedAt, 'DD/MM/YYYY'),
    sourceUrl: parseHttpUrl(url) ?? getMedicationUrl(cis),
  };
};

export const parseSafetyNoticeRow = (row: string[]): SafetyNoticeRecord => {
  const [cis = '', startDate = '', endDate = '', link = ''] = row;
  return {
    cis: parseCis(cis),
    title: parseRequiredText('title', convertToSingleLine(link)),
    startDate: parseDate('start date', startDate, 'YYYY-MM-DD'),
    endDate: parseOptionalDate('end date', endDate, 'YYYY-MM-DD'),
    sourceUrl: findLinkUrl(link) ?? getMedicationUrl(cis),
  };
};
