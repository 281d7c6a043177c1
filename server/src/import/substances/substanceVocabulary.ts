// Words of official substance names, as `normalizeSearchText` spells them.

const compileAlternatives = (alternatives: string): RegExp =>
  new RegExp(`^(?:${alternatives.trim().split(/\s+/).join('|')})$`);

/** Hydration, grade and physical state, in any position. */
export const STATE_PATTERN = compileAlternatives(`
  (hemi|sesqui|mono|di|tri|tetra|penta|hexa|hepta|nona|deca|dodeca|hemipenta|hemihepta)?hydratee?
  anhydre base micronisee? cristallisee? dessechee? dilue lourd leger enrobee? sterile
`);

/** The acid of a salt or ester: "chlorhydrate" in "chlorhydrate de metformine". */
export const SALT_PATTERN = compileAlternatives(`
  (mono|di|tri|tetra|hemi|bi|hydrogeno)?(${[
    'chlorhydrate|bromhydrate|chlorure|bromure|sulfate|phosphate|acetate|citrate|tartrate',
    'fumarate|maleate|malate|succinate|oxalate|gluconate|propionate|mes[iy]late|tos[iy]late',
    'iseth?ionate',
  ].join('|')})
  aceponate adipate benzoate bes[iy]late butyrate camphosulfonate cams[iy]late caproate carbonate
  decanoate embonate enantate esilate ethylsuccinate etilsulfate furoate hyclate lactate
  lactobionate lysinate metasulfobenzoate methanesulfonate (metil|methyl)sulfate nitrate oxoglurate
  palmitate pamoate pivalate resinate sucrosofate trifenatate trifluoroacetate undecanoate valerate
  xinafoate
`);

/** The base of a salt, written after the substance: "sodique" in "diclofénac sodique". */
export const COUNTER_ION_PATTERN = compileAlternatives(`
  (mono|di|tri|tetra)?(sodique|potassique|calcique) magnesique sodium potassium calcium magnesium
  arginine erbumine tert butylamine trometamol meglumine diethylamine epolamine olamine
`);

/** What a salt cannot be reduced to, because its other half is the active one or changes it. */
export const INSEPARABLE_BASE_PATTERN = compileAlternatives(`
  sodium potassium calcium magnesium aluminium ammonium argent baryum bismuth chrome cobalt cuivre
  manganese nickel zinc gallium indium lutecium lutetium radium rubidium strontium thallium yttrium
  isosorbide meglumine \\w+yle
`);

/** Anions whose sodium, potassium, calcium and magnesium salts are different substances. */
export const MINERAL_ANION_PATTERN = compileAlternatives(`
  \\w*(phosphate|sulfate|carbonate|sulfonate|silicate|oxyde|ure) edetate pidolate aspartate
`);

/** The preparation or the part of a plant: "extrait sec de feuille de". */
export const PLANT_PREPARATION_PATTERN = compileAlternatives(`
  extraits? sec mou fluide liquide aqueux hydroalcoolique alcoolique ethanolique purifie raffine
  quantifie titree? normalise standardise et poudre teinture feuilles? fleurs? racines? ecorces?
  graines? fruits? rhizomes? sommites? fleuries? parties? aeriennes? seches? sechees?
`);

/** Other names of one substance, keyed by its display name. */
export const SYNONYMS: Record<string, string[]> = {
  'acide acétylsalicylique': ['aspirine', 'acétylsalicylate de dl-lysine'],
  'acide valproïque': ['valproate', 'divalproate'],
};
