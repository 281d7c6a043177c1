/** The title of a medication in each state. */
export const SAMPLE_TITLES = {
  gradeA: 'CALMOREX 1000 mg',
  sameSubstance: 'RHUMAVIL',
  withLeaflet: 'ALLERZINE',
  toAvoid: 'TUSSIVAL',
  range: 'ARTHRAVIS',
  earlierGrade: 'SEDAVIL',
  generic: 'PARACÉTAMOL ORSANE',
  valueWithoutGrade: 'DREPAXIS',
  withdrawn: 'HEPATORA',
  longName: 'LÉVODOPA',
  manyBoxes: 'THYRONEL',
  shortage: 'QUIETAL',
};

export const REAL_TITLES: Titles = {
  gradeA: 'DOLIPRANE 1000 mg',
  sameSubstance: 'DAFALGAN CODEINE',
  withLeaflet: 'CETIRIZINE BIOGARAN 10 mg',
  toAvoid: 'TOPLEXIL',
  range: 'OZEMPIC 0,5 mg',
  earlierGrade: 'VALIUM 10 mg/2 ml',
  generic: 'IBUPROFENE BIOGARAN 400 mg',
  valueWithoutGrade: 'ADAKVEO',
  withdrawn: 'OCALIVA',
  longName: 'INFANRIX hexa',
  manyBoxes: 'ZOLGENSMA',
  shortage: 'FUROSEMIDE BIOGARAN 40 mg',
};

export type Titles = typeof SAMPLE_TITLES;
