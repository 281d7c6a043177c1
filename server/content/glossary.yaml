terms:
  - id: excipient
    termFr: Excipient
    termEn: Excipient
    variants: [excipients]
    definitionFr: Ingrédient qui ne soigne pas, mais donne au médicament sa forme, son goût ou sa couleur.
    definitionEn: An ingredient that does not treat you, but gives the medicine its shape, taste or colour.
  - id: service-medical-rendu
    termFr: Service médical rendu
    termEn: Medical Benefit
    variants: [SMR]
    definitionFr: Avis officiel sur l’utilité d’un médicament pour un usage précis. Il sert à décider du remboursement.
    definitionEn: The official opinion on how useful a medicine is for one particular use. It helps decide reimbursement.
