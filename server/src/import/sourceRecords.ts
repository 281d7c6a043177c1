// What every source reader yields. Text is plain and trimmed, and dates are YYYY-MM-DD.
import type {
  AuthorisationStatus,
  DatasetId,
  Publisher,
  ShortageStatus,
} from '../../contract/catalogRows.ts';

export type MedicationRecord = {
  cis: string;
  name: string;
  /** Empty when the source does not say. */
  form: string;
  /** Empty when the source does not say. */
  routes: string[];
  holder: string;
  authorisationStatus: AuthorisationStatus;
  hasAgencyAlert: boolean;
  isMarketed: boolean | null;
  isHomeopathic: boolean;
  sourceUrl: string;
  /** Where the publisher shows this medication's leaflet. */
  leafletUrl: string;
};

export type PresentationRecord = {
  cis: string;
  cip13: string;
  cip7: string;
  label: string;
  isMarketed: boolean | null;
  priceCents: number | null;
  reimbursementRates: number[];
};

export type CompositionRecord = {
  cis: string;
  component: string;
  substanceCode: string;
  substanceName: string;
  strength: string;
  strengthReference: string;
  /** A `moiety` is the active part of the `substance` with the same component and link number. */
  nature: 'substance' | 'moiety';
  linkNumber: number;
};

export type EvaluationRecord = {
  cis: string;
  hasCode: string;
  reason: string;
  date: string;
  smrValue: string;
  text: string;
  /** Null when HAS publishes no page for `hasCode`. */
  sourceUrl: string | null;
};

export type GenericRecord = { cis: string; groupId: string; role: 'reference' | 'generic' };

export type PrescriptionConditionRecord = { cis: string; condition: string };

export type ShortageRecord = {
  cis: string;
  cip13: string | null;
  status: ShortageStatus | 'backInStock';
  startDate: string | null;
  updatedAt: string;
  sourceUrl: string;
};

export type SafetyNoticeRecord = {
  cis: string;
  title: string;
  startDate: string;
  endDate: string | null;
  sourceUrl: string;
};

export type SourceDataset<Item> = {
  /** The dataset's main file, for error messages. */
  filePath: string;
  publisher: Publisher;
  updatedAt: string;
  /** The publisher's page about the dataset. */
  url: string;
  /** Every record that was read, including those of a CIS that `medications` does not list. */
  records: Item[];
  /** Rows that the reader skipped, counted by reason. */
  skippedCounts: Record<string, number>;
};

export type SourceRecords = {
  medications: SourceDataset<MedicationRecord>;
  presentations: SourceDataset<PresentationRecord>;
  composition: SourceDataset<CompositionRecord>;
  evaluations: SourceDataset<EvaluationRecord>;
  generics: SourceDataset<GenericRecord>;
  prescriptionConditions: SourceDataset<PrescriptionConditionRecord>;
  shortages: SourceDataset<ShortageRecord>;
  safetyNotices: SourceDataset<SafetyNoticeRecord>;
  /** Files that the reader has merged into the records above, for the report and the guards. */
  lookups: Record<string, SourceDataset<unknown>>;
};

export type SourceDatasetId = keyof SourceRecords & DatasetId;
