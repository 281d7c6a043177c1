import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalogDatabase } from '../../features/catalog/useCatalogDatabase';
import { findMedicationSummary } from '../../features/medication/medicationSummary';
import { joinParts } from '../../shared/joinParts';
import { MedicationRow } from './MedicationRow';
import type { RowInteractionProps } from './MedicationRowLayout';
import { UnlistedMedicationRow } from './UnlistedMedicationRow';

type Props = RowInteractionProps & {
  /** A history entry or a favourite. */
  medication: { cis: string; name: string; form: string };
  note?: string;
  onPress(): void;
};

/** Shows the catalog's current data, or the stored name when the catalog has none. */
export const StoredMedicationRow = ({ medication, note, ...rowProps }: Props) => {
  const { t } = useTranslation();
  const database = useCatalogDatabase();
  const { cis, name, form } = medication;
  const summary = useMemo(() => database && findMedicationSummary(database, cis), [database, cis]);

  if (summary) {
    return <MedicationRow medication={summary} note={note} {...rowProps} />;
  }
  // Without a catalog, nothing shows that the medication has left it.
  const subtitle = joinParts([database && t('noLongerListed'), form, note]);
  return <UnlistedMedicationRow title={name} subtitle={subtitle} {...rowProps} />;
};
