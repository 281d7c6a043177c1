// Rows of the catalog's tables and views. Dates are YYYY-MM-DD.

export const GRADES = ['A', 'B', 'C', 'D'] as const;
export type Grade = (typeof GRADES)[number];

export type SqlBoolean = 0 | 1;

export type AuthorisationStatus = 'active' | 'repealed' | 'archived' | 'withdrawn' | 'suspended';

export type ShortageStatus = 'outOfStock' | 'supplyTension' | 'discontinued';

export type DatasetId =
  | 'medications'
  | 'presentations'
  | 'composition'
  | 'evaluations'
  | 'generics'
  | 'prescriptionConditions'
  | 'shortages'
  | 'safetyNotices'
  | 'leaflets'
  | 'avoidList';

export type Publisher = 'bdpm' | 'ansm' | 'has' | 'prescrire';

/** `leaflets` has no row when no leaflet is published. */
export type DatasetRow<Id = DatasetId> = {
  id: Id;
  publisher: Publisher;
  /** The publisher's update date, not the import's. */
  updated_at: string;
  url: string;
  /** Imported records; for `avoidList`, the number of substances that its rules cover. */
  record_count: number;
};

export type MedicationRow = {
  cis: string;
  /** The official name as plain text; superscripts are Unicode characters. */
  name: string;
  /** The prefix of `name` that holds the brand and the whole strength. */
  title: string;
  /** The rest of `name`, or `form` when `title` is the whole name. */
  form_description: string;
  form: string;
  /** Administration routes separated by `;`. */
  routes: string;
  holder: string;
  authorisation_status: AuthorisationStatus;
  /** The safety agency's `Alerte` flag. */
  has_agency_alert: SqlBoolean;
  /** Null when the source does not say. */
  is_marketed: SqlBoolean | null;
  is_prescription_only: SqlBoolean;
  is_generic: SqlBoolean;
  best_grade: Grade | null;
  worst_grade: Grade | null;
  /** For a medication graded D only: the most recent better grade. */
  previous_grade: Grade | null;
  source_url: string;
};

export type PresentationRow = {
  cip13: string;
  cip7: string;
  cis: string;
  label: string;
  is_marketed: SqlBoolean | null;
  /** The price without the dispensing fee. */
  price_cents: number | null;
  /** Percentages separated by `;`; empty when the source gives none. */
  reimbursement_rates: string;
};

export type EvaluationRow = {
  cis: string;
  has_code: string;
  /** Why HAS evaluated the medication, in its own words. */
  reason: string;
  date: string;
  smr_value: string;
  grade: Grade | null;
  /** Plain text, with line feeds between paragraphs. */
  text: string;
  source_url: string;
  /** Whether the evaluation is one of those that decide the medication's rating. */
  is_current: SqlBoolean;
};

/** One active substance, as the official composition states it. */
export type SubstanceRow = {
  cis: string;
  /** Display order within the medication. */
  position: number;
  /** The part of the medication that holds the substance, such as "comprimé jour". */
  component: string;
  name: string;
  strength: string;
  /** The quantity that `strength` refers to, such as "un comprimé". */
  strength_reference: string;
  /** The active part of a salt and its strength; empty when the source gives none. */
  moiety_name: string;
  moiety_strength: string;
};

/** One active substance without its salt or hydrate: equal names mean the same substance. */
export type IngredientRow = { cis: string; name: string };

export type GenericReferenceRow = { cis: string; reference_cis: string };

export type ShortageRow = {
  cis: string;
  /** Null when the shortage concerns every presentation. */
  cip13: string | null;
  status: ShortageStatus;
  start_date: string | null;
  updated_at: string;
  source_url: string;
};

export type SafetyNoticeRow = {
  cis: string;
  title: string;
  start_date: string;
  end_date: string | null;
  source_url: string;
};

export type AvoidEntryRow = {
  cis: string;
  reason_fr: string;
  reason_en: string;
  journal_year: number;
  source_url: string;
  updated_at: string;
};

export type LeafletRow = {
  cis: string;
  /** Changes with the leaflet's content, also when a rollback or a new converter keeps its date. */
  revision: string;
  updated_at: string;
  source_url: string;
  /** Whole opening paragraphs of the Uses section as plain text, one a line; may be empty. */
  uses_excerpt: string;
};

export type GlossaryTermRow = {
  id: string;
  term_fr: string;
  term_en: string;
  /** JSON array of other French spellings. */
  variants: string;
  definition_fr: string;
  definition_en: string;
  /** JSON array of term ids. */
  see_also: string;
};

/** The whole content of a catalog, keyed by table or view name. */
export type CatalogRows = {
  dataset: DatasetRow[];
  medication: MedicationRow[];
  presentation: PresentationRow[];
  evaluation: EvaluationRow[];
  substance: SubstanceRow[];
  ingredient: IngredientRow[];
  generic_reference: GenericReferenceRow[];
  shortage: ShortageRow[];
  safety_notice: SafetyNoticeRow[];
  avoid_entry: AvoidEntryRow[];
  leaflet: LeafletRow[];
  glossary_term: GlossaryTermRow[];
};

/** The glossary term that the rating card opens; the import requires it. */
export const MEDICAL_BENEFIT_TERM_ID = 'service-medical-rendu';
