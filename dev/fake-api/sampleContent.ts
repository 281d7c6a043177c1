import type { CatalogRows } from '../../server/contract/catalogRows';
import { LEAFLET_SECTION_KEYS, type LeafletSectionKey } from '../../server/contract/leafletFormat';
import type { Leaflet } from '../../src/features/api/leafletApi';
import {
  createEvaluationRow,
  createMedicationRow,
  createPresentationRow,
  TEST_CIS,
} from '../../test/createTestCatalog';
import { createLeafletRow } from '../../test/createTestLeaflet';

// Every medication and text in this file is invented.

const SYRUP_CIS = '90000002';

const createLeaflet = (cis: string, texts: Record<LeafletSectionKey, string>): Leaflet => ({
  cis,
  introductionHtml: '<p>Notice fictive, pour les essais uniquement.</p>',
  sections: LEAFLET_SECTION_KEYS.map(key => ({ key, html: `<p>${texts[key]}</p>` })),
  sourceUrl: `https://example.org/leaflets/${cis}`,
  updatedAt: '2026-03-12',
});

export const sampleLeaflets = [
  createLeaflet(TEST_CIS, {
    uses: 'Ce médicament est indiqué en cas de douleur ou de fièvre.',
    precautions: 'Ne prenez jamais ce médicament en cas de maladie grave du foie.',
    dosage: 'Respectez la dose indiquée par votre médecin.',
    sideEffects: 'Une éruption cutanée peut survenir.',
    storage: 'À conserver à une température ne dépassant pas 25 °C.',
    composition: 'La substance active est le paracétamol. L’excipient est l’amidon.',
  }),
  createLeaflet(SYRUP_CIS, {
    uses: 'Ce médicament calme la toux sèche.',
    precautions: 'Ne conduisez pas après une prise.',
    dosage: 'Utilisez le gobelet doseur fourni.',
    sideEffects: 'Une somnolence est fréquente en début de traitement.',
    storage: 'À conserver à l’abri de la lumière.',
    composition: 'La substance active est l’oxomémazine. L’excipient est le saccharose.',
  }),
];

export const sampleCatalogRows: Partial<CatalogRows> = {
  medication: [
    createMedicationRow({ best_grade: 'A', worst_grade: 'A' }),
    createMedicationRow({ cis: SYRUP_CIS, name: 'TUSSIVAL 0,33 mg/ml, sirop', form: 'sirop' }),
  ],
  presentation: [createPresentationRow()],
  evaluation: [createEvaluationRow()],
  leaflet: sampleLeaflets.map(createLeafletRow),
};
