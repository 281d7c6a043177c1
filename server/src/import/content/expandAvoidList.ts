import type { AvoidEntryRow, DatasetRow } from '../../../contract/catalogRows.ts';
import type { SourceRecords } from '../sourceRecords.ts';
import { getIngredient } from '../substances/ingredientName.ts';
import { type AvoidList, type AvoidRule, formatRestrictions } from './avoidList.ts';
import { createRuleMatcher } from './createRuleMatcher.ts';

type AvoidListExpansion = {
  entries: AvoidEntryRow[];
  dataset: DatasetRow;
  /** One report a rule, in the file's order; `medicationNames` is empty if it matched nothing. */
  ruleReports: { label: string; medicationNames: string[] }[];
};

/**
 * An entry has one year and one link. With several rules, a reason from an earlier edition states
 * its own year, and the link is the list's page unless the rules share one.
 */
const buildEntry = (cis: string, rules: AvoidRule[], listUrl: string): AvoidEntryRow => {
  const latestRule = rules.reduce((latest, rule) => (rule.year > latest.year ? rule : latest));
  const joinReasons = (key: 'reasonFr' | 'reasonEn', formatEdition: (year: number) => string) => {
    const reasons = rules.map(rule =>
      rule.year === latestRule.year ? rule[key] : `${rule[key]} (${formatEdition(rule.year)})`,
    );
    return [...new Set(reasons)].join('\n');
  };
  return {
    cis,
    reason_fr: joinReasons('reasonFr', year => `Bilan ${year}`),
    reason_en: joinReasons('reasonEn', year => `${year} edition`),
    journal_year: latestRule.year,
    source_url: rules.every(rule => rule.url === latestRule.url) ? latestRule.url : listUrl,
    updated_at: latestRule.updatedAt,
  };
};

export const expandAvoidList = (
  avoidList: AvoidList,
  { medications, composition }: Pick<SourceRecords, 'medications' | 'composition'>,
): AvoidListExpansion => {
  const findMedications = createRuleMatcher(medications.records, composition.records);
  const rulesByCis = new Map<string, AvoidRule[]>();
  const ruleReports = avoidList.rules.map(rule => {
    const matches = findMedications(rule);
    for (const { cis } of matches) rulesByCis.set(cis, [...(rulesByCis.get(cis) ?? []), rule]);
    return {
      label: rule.substance + formatRestrictions(rule),
      medicationNames: matches.map(medication => medication.name).sort(),
    };
  });

  return {
    entries: [...rulesByCis].map(([cis, rules]) => buildEntry(cis, rules, avoidList.url)),
    dataset: {
      id: 'avoidList',
      publisher: 'prescrire',
      updated_at: avoidList.updatedAt,
      url: avoidList.url,
      record_count: new Set(avoidList.rules.map(rule => getIngredient(rule.substance).key)).size,
    },
    ruleReports,
  };
};
