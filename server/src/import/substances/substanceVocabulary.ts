// Words of official substance names, as `normalizeSearchText` spells them.

const compileAlternatives = (alternatives: string): RegExp =>
  new RegExp(`^(?:${alternatives.trim().split(/\s+/).join('|')})$`);

const MULTIPLIER = '(hemi|sesqui|mono|bi|di|tri|tetra|penta|hexa|hepta|nona|deca|dodeca)*';

/** Hydration, grade and physical state, in any position. */
export const STATE_PATTERN = compileAlternatives(`
  ([\\d.]+\\s)?${MULTIPLIER}hydratee? anhydre base micronisee? cristallisee? dessechee? dilue lourd
  leger enrobee? sterile synthetique recombinante? racemique
`);

/** The acid of a salt or ester: "chlorhydrate" in "chlorhydrate de metformine". */
export const SALT_PATTERN = compileAlternatives(`${MULTIPLIER}(hydrogeno)?(${[
  'acetate|aspartate|bromhydrate|bromure|chlorhydrate|chlorure|citrate|fumarate|gluconate',
  'iseth?ionate|malate|maleate|mes[iy]late|nitrate|oxalate|phosphate|propionate|succinate',
  'sulfate|tartrate|tos[iy]late',
].join('|')})
  aceponate (hex)?acetonide adipate benzoate bes[iy]late butyrate camphosulfonate cams[iy]late
  caproate carbonate decanoate embonate enantate esilate ethanolate ethylsuccinate furoate hyclate
  lactate lactobionate lysinate metasulfobenzoate methanesulfonate (etil|lauril|metil|methyl)sulfate
  oxoglurate palmitate pamoate pivalate resinate sucrosofate trifenatate trifluoroacetate
  trimethylacetate undecanoate valerate xinafoate
`);

/** The base of a salt or the alcohol of an ester: "sodique" in "diclofénac sodique". */
export const COUNTER_ION_PATTERN = compileAlternatives(`
  ${MULTIPLIER}(sodique|potassique|calcique|sodium|meglumine) magnesique zincique potassium calcium
  magnesium arginine erbumine tert butylamine trometamol tromethamine diethylamine epolamine olamine
  alafenamide axetil cilexetil dipivoxil disoproxil etexilate fosamil medocaril medoxomil mofetil
  propanediol proxetil
`);

/** Words that qualify a salt: "(S)-malate de", "oxalate acide de", "sel de sucrosofate de". */
export const SALT_QUALIFIER_PATTERN = compileAlternatives('d l s acide sel');

/** What a salt cannot be reduced to, because its other half is the active one or changes it. */
export const INSEPARABLE_BASE_PATTERN = compileAlternatives(`
  sodium potassium calcium magnesium aluminium ammonium argent baryum bismuth chrome cobalt cuivre
  manganese nickel zinc gallium indium lutecium lutetium radium rubidium strontium thallium yttrium
  adenosine isosorbide meglumine (di)?methyle ethyle benzyle glyceryle
`);

/** Anions whose sodium, potassium, calcium and magnesium salts are different substances. */
export const MINERAL_ANION_PATTERN = compileAlternatives(`
  \\w*(phosphate|sulfate|carbonate|sulfonate|silicate|oxyde|chlorite|ure) antimoniate edetate
  glucoheptonate gluconolactate molybdate pidolate selenite
`);

/** A preparation or a plant part: "solution de", "extrait sec de feuille de". */
export const PREPARATION_PATTERN = compileAlternatives(`
  solution concentree concentrat complexe extraits? sec mou fluide liquide aqueux hydroalcoolique
  alcoolique ethanolique purifie raffine quantifie titree? normalise standardise poudre teinture
  feuilles? fleurs? racines? ecorces? graines? fruits? rhizomes? tiges? sommites? fleuries? parties?
  aeriennes? souterraines? seches? sechees? et la des
`);
