url: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/evolutions-du-bilan
updatedAt: 2025-12-01
rules:
  - substance: chondroïtine
    reasonFr: La chondroïtine peut déclencher des réactions allergiques, dont un gonflement du visage et de la gorge.
    reasonEn: Chondroitin can trigger allergic reactions, including swelling of the face and throat.
    year: 2026
    url: https://www.prescrire.org/medicaments-a-ecarter/506-principales-evolutions-en-2025-du-bilan-des-medicaments-a-ecarter
    updatedAt: 2025-12-01
    evidence:
      listing: https://www.prescrire.org/medicaments-a-ecarter/506-principales-evolutions-en-2025-du-bilan-des-medicaments-a-ecarter
      harm: https://www.prescrire.org/medicaments-a-ecarter/506-principales-evolutions-en-2025-du-bilan-des-medicaments-a-ecarter
