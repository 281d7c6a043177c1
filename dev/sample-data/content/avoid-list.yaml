# Sample rules for the invented medications. They are not the journal's opinions.
url: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/evolutions-du-bilan
updatedAt: 2025-12-01
rules:
  - substance: oxomémazine
    routes: [orale]
    cis: [90000004]
    fallbackCis: [90000004]
    reasonFr: Ce sirop contre la toux peut provoquer une forte somnolence. (Exemple fictif.)
    reasonEn: This cough syrup can cause heavy drowsiness. (Invented sample.)
    year: 2026
    url: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/evolutions-du-bilan
    updatedAt: 2025-12-01
    evidence:
      listing: https://example.org/sample-listing
      harm: https://example.org/sample-harm

  - substance: pseudoéphédrine
    cis: [90000008]
    reasonFr: Ce médicament du rhume peut provoquer des accidents du cœur et des vaisseaux. (Exemple fictif.)
    reasonEn: This cold remedy can cause serious heart and blood vessel problems. (Invented sample.)
    year: 2026
    url: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/evolutions-du-bilan
    updatedAt: 2025-12-01
    evidence:
      listing: https://example.org/sample-listing
      harm: https://example.org/sample-harm
