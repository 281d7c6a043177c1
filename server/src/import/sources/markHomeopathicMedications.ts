import type { SourceRecords } from '../sourceRecords.ts';

const HOMEOPATHIC_SUBSTANCE = /HOM[EÉ]OPATHIQUE/i;

/**
 * Some homeopathic medications hold an ordinary authorisation, and only the names of their
 * substances ("… POUR PRÉPARATIONS HOMÉOPATHIQUES") tell them apart.
 */
export const markHomeopathicMedications = ({ medications, composition }: SourceRecords): void => {
  const homeopathicCisCodes = new Set(
    composition.records
      .filter(({ substanceName }) => HOMEOPATHIC_SUBSTANCE.test(substanceName))
      .map(({ cis }) => cis),
  );
  for (const medication of medications.records) {
    medication.isHomeopathic ||= homeopathicCisCodes.has(medication.cis);
  }
};
