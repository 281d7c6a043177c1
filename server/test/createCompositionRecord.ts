import type { CompositionRecord } from '../src/import/sourceRecords.ts';

export const createCompositionRecord = (fields: Partial<CompositionRecord>): CompositionRecord => ({
  cis: '90000001',
  component: 'comprimé',
  substanceCode: '00001',
  substanceName: 'PARACÉTAMOL',
  strength: '500 mg',
  strengthReference: 'un comprimé',
  nature: 'substance',
  linkNumber: 1,
  ...fields,
});
