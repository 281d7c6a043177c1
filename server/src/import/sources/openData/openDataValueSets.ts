// The value sets that the Info Médicament source code publishes. An empty key accepts a blank field.
import type { AuthorisationStatus } from '../../../../contract/catalogRows.ts';
import type { CompositionRecord, GenericRecord } from '../../sourceRecords.ts';

export const AUTHORISATION_STATUSES: Record<string, AuthorisationStatus> = {
  ACTIVE: 'active',
  ABROGEE: 'repealed',
  ARCHIVEE: 'archived',
  INACTIVE: 'archived',
  RETIREE: 'withdrawn',
  SUSPENDUE: 'suspended',
};

export const IS_HOMEOPATHIC_PROCEDURE = {
  '': false,
  NATIONALE: false,
  CENTRALISEE: false,
  DECENTRALISEE: false,
  RECONNAISSANCE_MUTUELLE: false,
  IMPORTATION_PARALLELE: false,
  PHYTOTHERAPIE_NATIONALE: false,
  PHYTOTHERAPIE_DECENTRALISEE: false,
  HOMEOPATHIQUE_NATIONALE: true,
};

export const AVAILABILITIES = {
  '': 'unknown',
  PARTIELLE: 'unknown',
  DISPONIBLE: 'available',
  INDISPONIBLE: 'unavailable',
  ALERTE: 'alert',
} as const;

export const IS_PRESENTATION_MARKETED = {
  '': null,
  INCONNUE: null,
  NON_COMMUNIQUEE: null,
  COMMERCIALISEE: true,
  ARRETEE: false,
  SUSPENDUE: false,
  RETIREE: false,
};

export const NATURES: Record<string, CompositionRecord['nature']> = {
  'Substance active': 'substance',
  'Fraction active': 'moiety',
};

export const GENERIC_ROLES: Record<string, GenericRecord['role']> = {
  REFERENCE: 'reference',
  COMPLEMENTARITE_POSOLOGIQUE: 'reference',
  GENERIQUE: 'generic',
  GENERIQUE_AVEC_COMPLEMENTARITE_POSOLOGIQUE: 'generic',
  SUBSTITUTION: 'generic',
};

export const SAFETY_NOTICE_EVENT_CODE = 84;

// No value set is published for "Valeur SMR", so these are the values that the BDPM republishes.
// Accepting another spelling would silently turn rated medications into "Not rated".
export const SMR_VALUES = Object.fromEntries(
  [
    'Important',
    'Modéré',
    'Faible',
    'Insuffisant',
    'Important conditionnel',
    'Modéré conditionnel',
    'Faible conditionnel',
    'Non précisé',
    'Commentaires',
  ].map(smrValue => [smrValue, smrValue]),
);
