import type {
  AvoidEntryRow,
  CatalogRows,
  DatasetRow,
  GenericReferenceRow,
  GlossaryTermRow,
  LeafletRow,
  PresentationRow,
  SafetyNoticeRow,
  ShortageRow,
} from '../../contract/catalogRows.ts';
import type {
  GenericRecord,
  PresentationRecord,
  SafetyNoticeRecord,
  ShortageRecord,
  SourceDataset,
  SourceRecords,
} from '../import/sourceRecords.ts';
import { buildSubstanceRows } from '../import/substances/buildSubstanceRows.ts';
import { buildMedicationRows, toNullableSqlBoolean } from './buildMedicationRows.ts';
import { groupBy } from './groupBy.ts';
import { listDatasets } from './listDatasets.ts';

type CatalogInput = {
  /** Records of listed medications only: see `dropUnlistedRecords`. */
  sources: SourceRecords;
  leafletRows: LeafletRow[];
  glossaryRows: GlossaryTermRow[];
  avoidList: { entries: AvoidEntryRow[]; dataset: DatasetRow };
};

const buildPresentationRow = (record: PresentationRecord): PresentationRow => ({
  cip13: record.cip13,
  cip7: record.cip7,
  cis: record.cis,
  label: record.label,
  is_marketed: toNullableSqlBoolean(record.isMarketed),
  price_cents: record.priceCents,
  reimbursement_rates: record.reimbursementRates.join(';'),
});

const buildGenericReferenceRows = (records: GenericRecord[]): GenericReferenceRow[] => {
  const referencesByGroup = groupBy(
    records.filter(({ role }) => role === 'reference'),
    ({ groupId }) => groupId,
  );
  // A pair recurs when both medications belong to several groups.
  const rowsByPair = new Map<string, GenericReferenceRow>();
  for (const { cis, groupId } of records.filter(({ role }) => role === 'generic')) {
    for (const reference of referencesByGroup.get(groupId) ?? []) {
      if (reference.cis !== cis) {
        rowsByPair.set(cis + reference.cis, { cis, reference_cis: reference.cis });
      }
    }
  }
  return [...rowsByPair.values()];
};

const buildShortageRows = (records: ShortageRecord[]): ShortageRow[] =>
  records.flatMap(({ cis, cip13, status, startDate, updatedAt, sourceUrl }) =>
    status === 'backInStock'
      ? []
      : { cis, cip13, status, start_date: startDate, updated_at: updatedAt, source_url: sourceUrl },
  );

const buildSafetyNoticeRow = (record: SafetyNoticeRecord): SafetyNoticeRow => ({
  cis: record.cis,
  title: record.title,
  start_date: record.startDate,
  end_date: record.endDate,
  source_url: record.sourceUrl,
});

export const buildDatasetRow = <Id>(
  dataset: SourceDataset<unknown> & { id: Id },
): DatasetRow<Id> => ({
  id: dataset.id,
  publisher: dataset.publisher,
  updated_at: dataset.updatedAt,
  url: dataset.url,
  record_count: dataset.records.length,
});

const buildDatasetRows = ({ sources, leafletRows, avoidList }: CatalogInput): DatasetRow[] => {
  const rows: DatasetRow[] = listDatasets(sources).map(buildDatasetRow);
  const latestLeafletDate = leafletRows
    .map(row => row.updated_at)
    .sort()
    .at(-1);
  if (latestLeafletDate !== undefined) {
    rows.push({
      id: 'leaflets',
      publisher: 'ansm',
      updated_at: latestLeafletDate,
      url: sources.medications.url,
      record_count: leafletRows.length,
    });
  }
  return [...rows, avoidList.dataset];
};

export const buildCatalogRows = (input: CatalogInput): CatalogRows => {
  const { sources } = input;
  const { medicationRows, evaluationRows } = buildMedicationRows(sources);
  const { substances, ingredients } = buildSubstanceRows(sources.composition.records);
  return {
    dataset: buildDatasetRows(input),
    medication: medicationRows,
    presentation: sources.presentations.records.map(buildPresentationRow),
    evaluation: evaluationRows,
    substance: substances,
    ingredient: ingredients,
    generic_reference: buildGenericReferenceRows(sources.generics.records),
    shortage: buildShortageRows(sources.shortages.records),
    safety_notice: sources.safetyNotices.records.map(buildSafetyNoticeRow),
    avoid_entry: input.avoidList.entries,
    leaflet: input.leafletRows,
    glossary_term: input.glossaryRows,
  };
};
