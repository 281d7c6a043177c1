# Model-written definitions, not yet reviewed by a clinician. Format: docs/content.md.
terms:
  - id: accident-vasculaire-cerebral
    termFr: Accident vasculaire cérébral
    termEn: Stroke
    variants: [accidents vasculaires cérébraux, AVC]
    definitionFr: Un vaisseau du cerveau se bouche ou saigne. C’est une urgence, qui peut soudain déformer le visage, affaiblir un bras ou gêner la parole.
    definitionEn: A blood vessel in the brain gets blocked or bleeds. It is an emergency, and can suddenly make the face droop, an arm weak or speech difficult.
    seeAlso: [ischemique, thrombose]

  - id: accoutumance
    termFr: Accoutumance
    termEn: Tolerance
    definitionFr: 'Habitude du corps à un produit : la même dose finit par faire moins d’effet.'
    definitionEn: The body getting used to something, so that the same dose has less effect over time.
    seeAlso: [dependance]

  - id: acide-urique
    termFr: Acide urique
    termEn: Uric acid
    definitionFr: Déchet du corps, éliminé dans l’urine. En excès, il peut provoquer la goutte ou des calculs dans les reins.
    definitionEn: A waste product that leaves the body in urine. Too much can cause gout or kidney stones.
    seeAlso: [crise-de-goutte]

  - id: acidocetose
    termFr: Acidocétose
    termEn: Ketoacidosis
    variants: [acidocétoses, acido-cétose]
    definitionFr: Complication grave, surtout du diabète, où des acides s’accumulent dans le sang par manque d’insuline. C’est une urgence.
    definitionEn: A serious complication, mainly of diabetes, in which acids build up in the blood for lack of insulin. It is an emergency.
    seeAlso: [insuline, acidose]

  - id: acidose
    termFr: Acidose
    termEn: Acidosis
    variants: [acidoses]
    definitionFr: Le sang devient trop acide, ce qui peut être grave.
    definitionEn: The blood becomes too acidic, which can be serious.
    seeAlso: [acidose-metabolique, acidose-lactique]

  - id: acidose-lactique
    termFr: Acidose lactique
    termEn: Lactic acidosis
    definitionFr: Accumulation d’acide lactique dans le sang. C’est une urgence, qui peut donner vomissements, crampes, grande fatigue et respiration difficile.
    definitionEn: A build-up of lactic acid in the blood. It is an emergency, and can cause vomiting, cramps, great tiredness and difficult breathing.
    seeAlso: [acidose]

  - id: acidose-metabolique
    termFr: Acidose métabolique
    termEn: Metabolic acidosis
    definitionFr: Le sang devient trop acide, parce que le corps fabrique trop d’acide ou l’élimine mal. La respiration devient souvent rapide et profonde.
    definitionEn: The blood becomes too acidic because the body makes too much acid or clears it poorly. Breathing often becomes fast and deep.
    seeAlso: [acidose]

  - id: acouphene
    termFr: Acouphène
    termEn: Tinnitus
    variants: [acouphènes]
    definitionFr: Sifflement ou bourdonnement que l’on entend alors qu’il ne vient pas de l’extérieur.
    definitionEn: A ringing or buzzing that you hear although it does not come from outside.

  - id: adrenaline
    termFr: Adrénaline
    termEn: Adrenaline
    variants: [épinéphrine]
    definitionFr: Hormone du stress, qui accélère le cœur. C’est aussi un médicament d’urgence des allergies graves.
    definitionEn: A stress hormone that speeds up the heart. It is also an emergency medicine for severe allergies.
    seeAlso: [choc-anaphylactique]

  - id: agoniste
    termFr: Agoniste
    termEn: Agonist
    variants: [agonistes]
    definitionFr: Substance qui imite un messager du corps et déclenche le même effet que lui.
    definitionEn: A substance that copies one of the body’s messengers and has the same effect.
    seeAlso: [recepteur, antagoniste]

  - id: agranulocytose
    termFr: Agranulocytose
    termEn: Agranulocytosis
    variants: [agranulocytoses]
    definitionFr: Disparition presque totale de certains globules blancs, avec un risque d’infection très grave. C’est une urgence, dont une fièvre ou un mal de gorge peut être le premier signe.
    definitionEn: An almost complete loss of some white blood cells, with a risk of very serious infection. It is an emergency, and a fever or sore throat can be the first sign.
    seeAlso: [neutropenie]

  - id: aigu
    termFr: Aigu
    termEn: Acute
    variants: [aigus, aiguë, aiguës]
    definitionFr: Se dit d’une maladie qui commence brusquement et évolue vite, ou d’une douleur vive.
    definitionEn: Describes an illness that starts suddenly and develops quickly, or a sharp pain.
    seeAlso: [chronique]

  - id: ains
    termFr: AINS
    termEn: NSAID
    variants: [anti-inflammatoire non stéroïdien, anti-inflammatoires non stéroïdiens]
    definitionFr: 'Anti-inflammatoire non stéroïdien : médicament contre la douleur, la fièvre et l’inflammation, sans cortisone. L’ibuprofène et l’aspirine en font partie.'
    definitionEn: 'Non-steroidal anti-inflammatory drug: a medicine for pain, fever and inflammation that is not a steroid. Ibuprofen and aspirin are examples.'
    seeAlso: [anti-inflammatoire, ulcere]

  - id: alopecie
    termFr: Alopécie
    termEn: Hair loss
    variants: [alopécies]
    definitionFr: Chute des cheveux ou des poils.
    definitionEn: Loss of hair from the head or body.

  - id: anaphylactoide
    termFr: Anaphylactoïde
    termEn: Anaphylactoid
    variants: [anaphylactoïdes]
    definitionFr: Se dit d’une réaction qui ressemble à une allergie grave et peut être aussi dangereuse.
    definitionEn: Describes a reaction that looks like a severe allergy and can be just as dangerous.
    seeAlso: [anaphylaxie]

  - id: anaphylaxie
    termFr: Anaphylaxie
    termEn: Anaphylaxis
    variants: [anaphylaxies, anaphylactique, anaphylactiques]
    definitionFr: Réaction allergique soudaine et grave, qui peut gêner la respiration et faire chuter la tension. C’est une urgence.
    definitionEn: A sudden, severe allergic reaction that can make breathing hard and blood pressure fall. It is an emergency.
    seeAlso: [choc-anaphylactique, angioedeme]

  - id: anemie
    termFr: Anémie
    termEn: Anaemia
    variants: [anémies]
    definitionFr: Manque de globules rouges, ou de la substance qui leur sert à porter l’oxygène. Elle peut rendre pâle, fatigué et essoufflé.
    definitionEn: Too few red blood cells, or too little of the substance in them that carries oxygen. It can make you pale, tired and short of breath.
    seeAlso: [globule-rouge, anemie-hemolytique]

  - id: anemie-hemolytique
    termFr: Anémie hémolytique
    termEn: Haemolytic anaemia
    variants: [anémies hémolytiques]
    definitionFr: Manque de globules rouges, parce qu’ils sont détruits trop vite.
    definitionEn: Too few red blood cells, because they are destroyed too quickly.
    seeAlso: [anemie, jaunisse]

  - id: angine-de-poitrine
    termFr: Angine de poitrine
    termEn: Angina
    variants: [angor, angines de poitrine]
    definitionFr: Douleur dans la poitrine, aussi appelée angor, quand le cœur ne reçoit pas assez de sang. Si elle dure ou vient au repos, c’est une urgence.
    definitionEn: Chest pain that comes when the heart does not get enough blood. If it lasts or comes at rest, it is an emergency.
    seeAlso: [coronarien, infarctus]

  - id: angioedeme
    termFr: Angiœdème
    termEn: Angioedema
    variants: [angiœdèmes, angio-œdème, angio-œdèmes, œdème angioneurotique]
    definitionFr: 'Gonflement rapide sous la peau, souvent au visage, aux lèvres ou à la langue. S’il touche la gorge, il peut empêcher de respirer : c’est une urgence.'
    definitionEn: Fast swelling under the skin, often of the face, lips or tongue. In the throat it can stop you breathing, which is an emergency.
    seeAlso: [oedeme-de-quincke, anaphylaxie]

  - id: anorexie
    termFr: Anorexie
    termEn: Loss of appetite
    definitionFr: Dans une notice, perte de l’appétit. L’anorexie mentale est une autre maladie, où l’on se prive de manger.
    definitionEn: In a leaflet, loss of appetite. Anorexia nervosa is a different illness, in which a person restricts their eating.

  - id: antagoniste
    termFr: Antagoniste
    termEn: Antagonist
    variants: [antagonistes]
    definitionFr: Substance qui bloque l’action d’une autre dans le corps.
    definitionEn: A substance that blocks the action of another one in the body.
    seeAlso: [recepteur, agoniste]

  - id: antalgique
    termFr: Antalgique
    termEn: Painkiller
    variants: [antalgiques, analgésique, analgésiques]
    definitionFr: Médicament qui calme la douleur. On dit aussi analgésique.
    definitionEn: A medicine that eases pain. It is also called an analgesic.
    seeAlso: [ains, opioide]

  - id: anti-inflammatoire
    termFr: Anti-inflammatoire
    termEn: Anti-inflammatory
    variants: [anti-inflammatoires, antiinflammatoire, antiinflammatoires]
    definitionFr: 'Médicament qui réduit l’inflammation : rougeur, gonflement et douleur.'
    definitionEn: 'A medicine that reduces inflammation: redness, swelling and pain.'
    seeAlso: [ains, corticoide]

  - id: antiacide
    termFr: Antiacide
    termEn: Antacid
    variants: [antiacides, anti-acide, anti-acides]
    definitionFr: Médicament qui neutralise l’acidité de l’estomac.
    definitionEn: A medicine that neutralises stomach acid.
    seeAlso: [reflux-gastro-oesophagien]

  - id: antiagregant-plaquettaire
    termFr: Antiagrégant plaquettaire
    termEn: Antiplatelet medicine
    variants:
      [antiagrégants plaquettaires, anti-agrégant plaquettaire, anti-agrégants plaquettaires]
    definitionFr: Médicament qui empêche les plaquettes du sang de se coller entre elles, pour éviter les caillots. Il fait aussi saigner plus facilement.
    definitionEn: A medicine that stops blood platelets sticking together, to prevent clots. It also makes you bleed more easily.
    seeAlso: [plaquettes-sanguines, anticoagulant]

  - id: antiarythmique
    termFr: Antiarythmique
    termEn: Antiarrhythmic
    variants: [antiarythmiques, anti-arythmique, anti-arythmiques]
    definitionFr: Médicament qui corrige ou prévient un dérèglement du rythme du cœur.
    definitionEn: A medicine that corrects or prevents a disturbed heart rhythm.
    seeAlso: [arythmie]

  - id: antibiotique
    termFr: Antibiotique
    termEn: Antibiotic
    variants: [antibiotiques]
    definitionFr: Médicament qui tue les bactéries ou les empêche de se multiplier. Il n’agit pas sur les virus.
    definitionEn: A medicine that kills bacteria or stops them multiplying. It does not work on viruses.
    seeAlso: [penicilline, macrolide]

  - id: anticholinergique
    termFr: Anticholinergique
    termEn: Anticholinergic
    variants: [anticholinergiques, atropinique, atropiniques]
    definitionFr: Qui bloque un messager des nerfs, l’acétylcholine. Cela peut sécher la bouche, constiper, brouiller la vue ou gêner pour uriner.
    definitionEn: Blocking a nerve messenger called acetylcholine. This can cause a dry mouth, constipation, blurred vision or trouble passing urine.
    seeAlso: [retention-urinaire, glaucome]

  - id: anticoagulant
    termFr: Anticoagulant
    termEn: Anticoagulant
    variants: [anticoagulante, anticoagulants, anticoagulantes]
    definitionFr: Médicament qui freine la formation de caillots dans le sang. Il fait aussi saigner plus facilement.
    definitionEn: A medicine that makes blood clots less likely to form. It also makes you bleed more easily.
    seeAlso: [heparine, antivitamine-k]

  - id: anticorps
    termFr: Anticorps
    termEn: Antibody
    definitionFr: Protéine de défense qui reconnaît une cible précise, comme un microbe. Certains sont fabriqués pour servir de médicaments.
    definitionEn: A defence protein that recognises one exact target, such as a germ. Some are made for use as medicines.
    seeAlso: [immunitaire]

  - id: antidepresseur
    termFr: Antidépresseur
    termEn: Antidepressant
    variants: [antidépresseurs]
    definitionFr: Médicament contre la dépression. Certains servent aussi contre l’anxiété ou certaines douleurs.
    definitionEn: A medicine for depression. Some are also used for anxiety or certain kinds of pain.
    seeAlso: [isrs, imao, tricyclique]

  - id: antidiabetique
    termFr: Antidiabétique
    termEn: Diabetes medicine
    variants: [antidiabétiques]
    definitionFr: Médicament qui fait baisser le taux de sucre dans le sang en cas de diabète.
    definitionEn: A medicine that lowers blood sugar in diabetes.
    seeAlso: [glycemie, insuline]

  - id: antiepileptique
    termFr: Antiépileptique
    termEn: Anti-epileptic
    variants:
      [antiépileptiques, anti-épileptique, anti-épileptiques, anticonvulsivant, anticonvulsivants]
    definitionFr: Médicament qui prévient ou arrête les crises d’épilepsie. On dit aussi anticonvulsivant.
    definitionEn: A medicine that prevents or stops epileptic seizures. It is also called an anticonvulsant.
    seeAlso: [epilepsie]

  - id: antifongique
    termFr: Antifongique
    termEn: Antifungal
    variants: [antifongiques]
    definitionFr: Médicament contre les infections par des champignons microscopiques.
    definitionEn: A medicine for infections by microscopic fungi.
    seeAlso: [mycose]

  - id: antihistaminique
    termFr: Antihistaminique
    termEn: Antihistamine
    variants: [antihistaminiques, anti-histaminique, anti-histaminiques]
    definitionFr: Médicament qui bloque l’histamine, une substance du corps. La plupart servent contre les allergies, certains contre l’acidité de l’estomac.
    definitionEn: A medicine that blocks histamine, a substance in the body. Most are for allergies, and some are for stomach acid.
    seeAlso: [urticaire, rhinite]

  - id: antihypertenseur
    termFr: Antihypertenseur
    termEn: Blood pressure medicine
    variants: [antihypertenseurs, anti-hypertenseur, anti-hypertenseurs]
    definitionFr: Médicament qui fait baisser une tension trop élevée.
    definitionEn: A medicine that lowers high blood pressure.
    seeAlso: [hypertension]

  - id: antipsychotique
    termFr: Antipsychotique
    termEn: Antipsychotic
    variants: [antipsychotiques]
    definitionFr: Médicament contre les délires, les hallucinations et certains troubles de l’humeur. On dit aussi neuroleptique.
    definitionEn: A medicine for delusions, hallucinations and some mood disorders. It is also called a neuroleptic.
    seeAlso: [psychose, neuroleptique]

  - id: antipyretique
    termFr: Antipyrétique
    termEn: Antipyretic
    variants: [antipyrétiques]
    definitionFr: Médicament qui fait baisser la fièvre.
    definitionEn: A medicine that brings down a fever.
    seeAlso: [antalgique]

  - id: antiseptique
    termFr: Antiseptique
    termEn: Antiseptic
    variants: [antiseptiques]
    definitionFr: Produit qui tue ou freine les microbes sur la peau, une plaie ou une muqueuse.
    definitionEn: A product that kills or slows germs on the skin, a wound or a moist lining.
    seeAlso: [asepsie]

  - id: antivitamine-k
    termFr: Antivitamine K
    termEn: Vitamin K antagonist
    variants: [antivitamines K, anti-vitamine K, anti-vitamines K, AVK]
    definitionFr: Anticoagulant à avaler, comme la warfarine, qui bloque l’action de la vitamine K.
    definitionEn: An anticoagulant taken by mouth, such as warfarin, that blocks the action of vitamin K.
    seeAlso: [inr, anticoagulant]

  - id: anxiolytique
    termFr: Anxiolytique
    termEn: Anti-anxiety medicine
    variants: [anxiolytiques]
    definitionFr: Médicament qui calme l’anxiété.
    definitionEn: A medicine that calms anxiety.
    seeAlso: [benzodiazepine]

  - id: aphte
    termFr: Aphte
    termEn: Mouth ulcer
    variants: [aphtes]
    definitionFr: Petite plaie douloureuse, le plus souvent dans la bouche.
    definitionEn: A small, painful sore, usually in the mouth.
    seeAlso: [stomatite]

  - id: aplasie-medullaire
    termFr: Aplasie médullaire
    termEn: Bone marrow failure
    variants: [dépression médullaire, insuffisance médullaire, myélosuppression]
    definitionFr: État grave où la moelle osseuse ne fabrique plus assez de cellules du sang.
    definitionEn: A serious condition in which the bone marrow no longer makes enough blood cells.
    seeAlso: [moelle-osseuse, pancytopenie]

  - id: arthralgie
    termFr: Arthralgie
    termEn: Joint pain
    variants: [arthralgies]
    definitionFr: Douleur dans une articulation, comme le genou ou le poignet.
    definitionEn: Pain in a joint, such as the knee or wrist.
    seeAlso: [arthrite]

  - id: arthrite
    termFr: Arthrite
    termEn: Arthritis
    variants: [arthrites]
    definitionFr: Inflammation d’une articulation, qui gonfle et fait mal.
    definitionEn: Inflammation of a joint, which swells and hurts.
    seeAlso: [arthrose, polyarthrite-rhumatoide]

  - id: arthrose
    termFr: Arthrose
    termEn: Osteoarthritis
    variants: [arthroses]
    definitionFr: Maladie où le cartilage d’une articulation s’abîme peu à peu. Elle devient raide et douloureuse.
    definitionEn: A condition in which a joint’s cartilage slowly breaks down. The joint becomes stiff and painful.
    seeAlso: [arthrite]

  - id: arythmie
    termFr: Arythmie
    termEn: Arrhythmia
    variants: [arythmies]
    definitionFr: Dérèglement du rythme du cœur, qui bat trop vite, trop lentement ou de façon irrégulière.
    definitionEn: 'A disturbed heart rhythm: too fast, too slow or uneven.'
    seeAlso: [fibrillation-auriculaire, antiarythmique]

  - id: asepsie
    termFr: Asepsie
    termEn: Asepsis
    variants: [technique aseptique, conditions aseptiques]
    definitionFr: Absence de microbes, et gestes de propreté qui les tiennent à l’écart pendant un soin.
    definitionEn: The absence of germs, and the clean habits that keep them away during care.
    seeAlso: [antiseptique]

  - id: aspartam
    termFr: Aspartam
    termEn: Aspartame
    variants: [aspartame]
    definitionFr: Produit qui donne un goût sucré. Il est dangereux pour les personnes qui ont une maladie rare, la phénylcétonurie.
    definitionEn: A sweetener. It is dangerous for people who have a rare illness called phenylketonuria.
    seeAlso: [phenylcetonurie]

  - id: asthenie
    termFr: Asthénie
    termEn: Weakness
    variants: [asthénies]
    definitionFr: Fatigue ou faiblesse générale, qui ne passe pas avec le repos.
    definitionEn: General tiredness or weakness that rest does not relieve.
    seeAlso: [lethargie]

  - id: ataxie
    termFr: Ataxie
    termEn: Ataxia
    variants: [ataxies]
    definitionFr: Difficulté à coordonner ses mouvements et à garder l’équilibre.
    definitionEn: Difficulty coordinating movements and keeping your balance.

  - id: auto-immun
    termFr: Auto-immun
    termEn: Autoimmune
    variants: [auto-immune, auto-immuns, auto-immunes]
    definitionFr: Se dit d’une maladie où les défenses du corps l’attaquent lui-même par erreur.
    definitionEn: Describes an illness in which the body’s defences attack it by mistake.
    seeAlso: [lupus, immunitaire]

  - id: autorisation-de-mise-sur-le-marche
    termFr: Autorisation de mise sur le marché
    termEn: Marketing authorisation
    variants: [AMM]
    definitionFr: Permission officielle de vendre un médicament. Elle est donnée après l’examen de sa qualité, de ses effets et de ses risques.
    definitionEn: Official permission to sell a medicine. It is given after its quality, effects and risks have been examined.
    seeAlso: [service-medical-rendu]

  - id: barbiturique
    termFr: Barbiturique
    termEn: Barbiturate
    variants: [barbituriques]
    definitionFr: Médicament qui ralentit l’activité du cerveau, utilisé contre l’épilepsie ou pour endormir avant une opération.
    definitionEn: A medicine that slows brain activity, used for epilepsy or to put someone to sleep for surgery.
    seeAlso: [sedatif, antiepileptique]

  - id: benzodiazepine
    termFr: Benzodiazépine
    termEn: Benzodiazepine
    variants: [benzodiazépines]
    definitionFr: Médicament qui calme l’anxiété, aide à dormir ou arrête des convulsions. Il peut rendre somnolent et dépendant.
    definitionEn: A medicine that calms anxiety, helps sleep or stops seizures. It can cause drowsiness and dependence.
    seeAlso: [anxiolytique, dependance]

  - id: betabloquant
    termFr: Bêtabloquant
    termEn: Beta blocker
    variants: [bêtabloquants, bêta-bloquant, bêta-bloquants]
    definitionFr: Médicament qui freine l’effet de l’adrénaline. Il ralentit le cœur et fait baisser la tension.
    definitionEn: A medicine that blunts the effect of adrenaline. It slows the heart and lowers blood pressure.
    seeAlso: [antihypertenseur, bradycardie]

  - id: biliaire
    termFr: Biliaire
    termEn: Biliary
    variants: [biliaires]
    definitionFr: Qui concerne la bile, un liquide fabriqué par le foie pour digérer les graisses.
    definitionEn: To do with bile, a liquid the liver makes to digest fat.
    seeAlso: [vesicule-biliaire, cholestase]

  - id: bilirubine
    termFr: Bilirubine
    termEn: Bilirubin
    definitionFr: Pigment jaune qui vient des vieux globules rouges et que le foie élimine. En excès, il donne la jaunisse.
    definitionEn: A yellow pigment from old red blood cells that the liver clears. Too much of it causes jaundice.
    seeAlso: [jaunisse]

  - id: bradycardie
    termFr: Bradycardie
    termEn: Bradycardia
    variants: [bradycardies]
    definitionFr: Cœur qui bat trop lentement.
    definitionEn: A heartbeat that is too slow.
    seeAlso: [tachycardie, arythmie]

  - id: bronchospasme
    termFr: Bronchospasme
    termEn: Bronchospasm
    variants: [bronchospasmes]
    definitionFr: Resserrement soudain des tuyaux qui mènent l’air aux poumons. La respiration devient difficile et sifflante, ce qui peut être une urgence.
    definitionEn: A sudden tightening of the tubes that carry air to the lungs. Breathing becomes hard and wheezy, which can be an emergency.
    seeAlso: [dyspnee]

  - id: bulleux
    termFr: Bulleux
    termEn: Blistering
    variants: [bulleuse, bulleuses]
    definitionFr: Qui forme des cloques sur la peau. Après un médicament, cela peut annoncer une réaction grave.
    definitionEn: Forming blisters on the skin. After a medicine, this can be the start of a serious reaction.
    seeAlso: [vesicule]

  - id: caillot
    termFr: Caillot
    termEn: Blood clot
    variants: [caillots]
    definitionFr: Petite masse de sang devenu solide. Il ferme une plaie, mais peut aussi boucher un vaisseau.
    definitionEn: A small lump of blood that has turned solid. It seals a wound, but can also block a blood vessel.
    seeAlso: [thrombose, embolie]

  - id: candidose
    termFr: Candidose
    termEn: Thrush
    variants: [candidoses]
    definitionFr: Infection par une levure appelée Candida, souvent dans la bouche, le vagin ou les plis de la peau.
    definitionEn: An infection by a yeast called Candida, often in the mouth, the vagina or skin folds.
    seeAlso: [mycose]

  - id: cardiovasculaire
    termFr: Cardiovasculaire
    termEn: Cardiovascular
    variants: [cardiovasculaires, cardio-vasculaire, cardio-vasculaires]
    definitionFr: Qui concerne le cœur et les vaisseaux sanguins.
    definitionEn: To do with the heart and blood vessels.
    seeAlso: [infarctus, accident-vasculaire-cerebral]

  - id: cataracte
    termFr: Cataracte
    termEn: Cataract
    variants: [cataractes]
    definitionFr: La lentille à l’intérieur de l’œil devient trouble, et la vue baisse.
    definitionEn: The lens inside the eye turns cloudy, and sight gets worse.
    seeAlso: [oculaire]

  - id: cephalee
    termFr: Céphalée
    termEn: Headache
    variants: [céphalées]
    definitionFr: Mal de tête.
    definitionEn: A headache.

  - id: chimiotherapie
    termFr: Chimiothérapie
    termEn: Chemotherapy
    variants: [chimiothérapies]
    definitionFr: Traitement par des médicaments qui détruisent les cellules d’un cancer ou les empêchent de se multiplier.
    definitionEn: Treatment with medicines that destroy cancer cells or stop them multiplying.
    seeAlso: [cytotoxique, radiotherapie]

  - id: choc-anaphylactique
    termFr: Choc anaphylactique
    termEn: Anaphylactic shock
    variants: [chocs anaphylactiques]
    definitionFr: 'Forme la plus grave de l’allergie : la tension s’effondre et la vie est en danger. C’est une urgence.'
    definitionEn: 'The most severe form of allergy: blood pressure collapses and life is in danger. It is an emergency.'
    seeAlso: [anaphylaxie, adrenaline]

  - id: cholestase
    termFr: Cholestase
    termEn: Cholestasis
    variants: [cholestases, cholestatique, cholestatiques]
    definitionFr: La bile s’écoule mal hors du foie. Cela peut donner une jaunisse et des démangeaisons.
    definitionEn: Bile does not flow properly out of the liver. This can cause jaundice and itching.
    seeAlso: [biliaire, jaunisse]

  - id: cholesterol
    termFr: Cholestérol
    termEn: Cholesterol
    definitionFr: Graisse dont le corps a besoin. Quand il y en a trop dans le sang, elle peut se déposer dans les artères.
    definitionEn: A fat that the body needs. When there is too much in the blood, it can build up in the arteries.
    seeAlso: [lipide, statine]

  - id: chronique
    termFr: Chronique
    termEn: Chronic
    variants: [chroniques]
    definitionFr: Qui dure longtemps ou revient souvent, pendant des mois ou des années.
    definitionEn: Lasting a long time or coming back often, over months or years.
    seeAlso: [aigu]

  - id: cirrhose
    termFr: Cirrhose
    termEn: Cirrhosis
    variants: [cirrhoses]
    definitionFr: Maladie grave où le foie, abîmé depuis longtemps, durcit et se couvre de cicatrices.
    definitionEn: A serious disease in which the liver, damaged over a long time, becomes hard and scarred.
    seeAlso: [insuffisance-hepatique]

  - id: clairance
    termFr: Clairance
    termEn: Clearance
    variants: [clairance de la créatinine]
    definitionFr: Vitesse à laquelle le corps nettoie le sang d’une substance. Celle de la créatinine mesure le travail des reins.
    definitionEn: How fast the body clears a substance from the blood. Creatinine clearance measures how well the kidneys work.
    seeAlso: [creatinine]

  - id: classe-pharmacotherapeutique
    termFr: Classe pharmacothérapeutique
    termEn: Medicine class
    definitionFr: Famille de médicaments qui agissent de la même façon ou soignent les mêmes maladies.
    definitionEn: A family of medicines that work in the same way or treat the same illnesses.
    seeAlso: [code-atc]

  - id: coagulation
    termFr: Coagulation
    termEn: Blood clotting
    definitionFr: Transformation du sang liquide en caillot, qui permet d’arrêter un saignement.
    definitionEn: The change of liquid blood into a clot, which stops bleeding.
    seeAlso: [caillot, anticoagulant]

  - id: code-atc
    termFr: Code ATC
    termEn: ATC code
    definitionFr: Code international qui classe un médicament selon l’organe qu’il vise et sa façon d’agir.
    definitionEn: An international code that sorts a medicine by the organ it targets and how it works.
    seeAlso: [classe-pharmacotherapeutique]

  - id: colite
    termFr: Colite
    termEn: Colitis
    variants: [colites]
    definitionFr: Inflammation du gros intestin. Elle peut donner des maux de ventre et une diarrhée, parfois avec du sang.
    definitionEn: Inflammation of the large bowel. It can cause belly pain and diarrhoea, sometimes with blood.
    seeAlso: [colon, rectocolite]

  - id: collapsus
    termFr: Collapsus
    termEn: Collapse
    definitionFr: 'Effondrement brutal, le plus souvent de la tension : les organes ne reçoivent plus assez de sang. C’est une urgence.'
    definitionEn: A sudden collapse, usually of blood pressure, so that the organs no longer get enough blood. It is an emergency.
    seeAlso: [hypotension]

  - id: collyre
    termFr: Collyre
    termEn: Eye drops
    variants: [collyres]
    definitionFr: Médicament liquide à mettre en gouttes dans l’œil.
    definitionEn: A liquid medicine that is put into the eye as drops.
    seeAlso: [instillation, ophtalmique]

  - id: colon
    termFr: Côlon
    termEn: Colon
    definitionFr: Partie principale du gros intestin, où se forment les selles.
    definitionEn: The main part of the large bowel, where stools are formed.
    seeAlso: [colite]

  - id: comprime-pellicule
    termFr: Comprimé pelliculé
    termEn: Film-coated tablet
    variants: [comprimés pelliculés]
    definitionFr: Comprimé recouvert d’une couche très fine, qui le protège ou le rend plus facile à avaler.
    definitionEn: A tablet with a very thin coating that protects it or makes it easier to swallow.
    seeAlso: [secable]

  - id: concomitant
    termFr: Concomitant
    termEn: Concomitant
    variants: [concomitante, concomitants, concomitantes, concomitamment]
    definitionFr: Qui a lieu en même temps, comme deux traitements suivis à la même période.
    definitionEn: Happening at the same time, such as two treatments taken over the same period.
    seeAlso: [interaction]

  - id: congenital
    termFr: Congénital
    termEn: Congenital
    variants: [congénitale, congénitaux, congénitales]
    definitionFr: Présent dès la naissance.
    definitionEn: Present from birth.

  - id: conjonctivite
    termFr: Conjonctivite
    termEn: Conjunctivitis
    variants: [conjonctivites]
    definitionFr: Inflammation de la fine membrane qui recouvre le blanc de l’œil. L’œil devient rouge et peut couler.
    definitionEn: Inflammation of the thin layer over the white of the eye. The eye turns red and may water.
    seeAlso: [oculaire]

  - id: contre-indication
    termFr: Contre-indication
    termEn: Contraindication
    variants:
      [contre-indications, contre-indiqué, contre-indiquée, contre-indiqués, contre-indiquées]
    definitionFr: Situation dans laquelle un médicament ne doit pas être utilisé, car il serait dangereux.
    definitionEn: A situation in which a medicine must not be used, because it would be dangerous.
    seeAlso: [interaction]

  - id: convulsion
    termFr: Convulsion
    termEn: Seizure
    variants: [convulsions, convulsif, convulsive, convulsifs, convulsives]
    definitionFr: Secousses ou raideur des muscles que l’on ne contrôle pas, dues à un dérèglement du cerveau. On peut perdre connaissance.
    definitionEn: Uncontrolled jerking or stiffening of the muscles, caused by a disturbance in the brain. The person may lose consciousness.
    seeAlso: [epilepsie]

  - id: cornee
    termFr: Cornée
    termEn: Cornea
    variants: [cornéen, cornéenne, cornéens, cornéennes]
    definitionFr: Partie transparente à l’avant de l’œil.
    definitionEn: The clear front part of the eye.
    seeAlso: [oculaire]

  - id: coronarien
    termFr: Coronarien
    termEn: Coronary
    variants: [coronarienne, coronariens, coronariennes, coronaire, coronaires]
    definitionFr: Qui concerne les artères qui apportent le sang au muscle du cœur.
    definitionEn: To do with the arteries that bring blood to the heart muscle.
    seeAlso: [angine-de-poitrine, infarctus]

  - id: corticoide
    termFr: Corticoïde
    termEn: Corticosteroid
    variants:
      [
        corticoïdes,
        corticostéroïde,
        corticostéroïdes,
        glucocorticoïde,
        glucocorticoïdes,
        corticothérapie,
      ]
    definitionFr: Médicament de la famille de la cortisone, qui calme fortement l’inflammation et les défenses du corps.
    definitionEn: A medicine of the cortisone family that strongly calms inflammation and the body’s defences.
    seeAlso: [anti-inflammatoire, syndrome-de-cushing]

  - id: creatine-phosphokinase
    termFr: Créatine phosphokinase
    termEn: Creatine kinase
    variants: [créatinine phosphokinase, créatine kinase, créatinine kinase, CPK]
    definitionFr: Enzyme des muscles, mesurée par une prise de sang. Un taux élevé peut montrer que les muscles sont abîmés.
    definitionEn: A muscle enzyme measured by a blood test. A high level can show that muscles are damaged.
    seeAlso: [rhabdomyolyse]

  - id: creatinine
    termFr: Créatinine
    termEn: Creatinine
    variants: [créatininémie]
    definitionFr: Déchet des muscles, éliminé par les reins. Son taux dans le sang montre s’ils fonctionnent bien.
    definitionEn: A waste product of muscles that the kidneys remove. Its level in the blood shows how well they work.
    seeAlso: [clairance, insuffisance-renale]

  - id: crise-de-goutte
    termFr: Crise de goutte
    termEn: Gout attack
    variants: [crises de goutte, traitement de la goutte, traiter la goutte, accès de goutte]
    definitionFr: Dans la maladie appelée goutte, des cristaux d’acide urique rendent soudain une articulation gonflée et très douloureuse, souvent le gros orteil.
    definitionEn: In the illness called gout, uric acid crystals suddenly make a joint swollen and very painful, often the big toe.
    seeAlso: [acide-urique]

  - id: cutane
    termFr: Cutané
    termEn: Cutaneous
    variants: [cutanée, cutanés, cutanées]
    definitionFr: Qui concerne la peau.
    definitionEn: To do with the skin.
    seeAlso: [sous-cutane]

  - id: cytotoxique
    termFr: Cytotoxique
    termEn: Cytotoxic
    variants: [cytotoxiques]
    definitionFr: Qui abîme ou tue les cellules. Beaucoup de médicaments du cancer agissent ainsi.
    definitionEn: Damaging or killing cells. Many cancer medicines work this way.
    seeAlso: [chimiotherapie]

  - id: deglutition
    termFr: Déglutition
    termEn: Swallowing
    definitionFr: Action d’avaler.
    definitionEn: The act of swallowing.
    seeAlso: [dysphagie]

  - id: dependance
    termFr: Dépendance
    termEn: Dependence
    variants: [dépendances, pharmacodépendance]
    definitionFr: Besoin de continuer à prendre un produit, au point d’avoir du mal à s’en passer. L’arrêter d’un coup peut rendre malade.
    definitionEn: A need to keep taking something, so that it is hard to do without it. Stopping suddenly can make you ill.
    seeAlso: [sevrage, accoutumance]

  - id: depression-respiratoire
    termFr: Dépression respiratoire
    termEn: Respiratory depression
    definitionFr: Respiration qui devient trop lente ou trop faible, au point de mettre la vie en danger. Cela n’a rien à voir avec le moral.
    definitionEn: Breathing that becomes so slow or shallow that life is in danger. It has nothing to do with mood.
    seeAlso: [opioide, insuffisance-respiratoire]

  - id: dermatite
    termFr: Dermatite
    termEn: Dermatitis
    variants: [dermatites]
    definitionFr: Inflammation de la peau, qui peut rougir et démanger.
    definitionEn: Inflammation of the skin, which can turn red and itch.
    seeAlso: [eczema]

  - id: deshydratation
    termFr: Déshydratation
    termEn: Dehydration
    definitionFr: Manque d’eau dans le corps.
    definitionEn: Not having enough water in the body.
    seeAlso: [electrolyte]

  - id: desquamation
    termFr: Desquamation
    termEn: Peeling
    variants: [desquamations]
    definitionFr: La peau pèle et part en petits morceaux.
    definitionEn: The skin peels and comes off in flakes.

  - id: dialyse
    termFr: Dialyse
    termEn: Dialysis
    variants: [dialyses, hémodialyse]
    definitionFr: Traitement qui nettoie le sang à la place des reins quand ils ne fonctionnent plus.
    definitionEn: A treatment that cleans the blood when the kidneys no longer work.
    seeAlso: [insuffisance-renale]

  - id: diuretique
    termFr: Diurétique
    termEn: Diuretic
    variants: [diurétiques]
    definitionFr: Médicament qui fait uriner davantage, pour éliminer de l’eau et du sel.
    definitionEn: A medicine that makes you pass more urine, to get rid of water and salt.
    seeAlso: [antihypertenseur, deshydratation]

  - id: dress
    termFr: DRESS
    termEn: DRESS syndrome
    variants: [syndrome d’hypersensibilité médicamenteuse]
    definitionFr: Réaction grave à un médicament, souvent après quelques semaines, avec éruption, fièvre et atteinte d’organes comme le foie. C’est une urgence.
    definitionEn: A serious reaction to a medicine, often after a few weeks, with a rash, fever and harm to organs such as the liver. It is an emergency.
    seeAlso: [eosinophilie, hypersensibilite]

  - id: duodenum
    termFr: Duodénum
    termEn: Duodenum
    variants: [duodénal, duodénale, duodénaux, duodénales]
    definitionFr: Début de l’intestin, juste après l’estomac.
    definitionEn: The first part of the bowel, just after the stomach.
    seeAlso: [ulcere]

  - id: dysgueusie
    termFr: Dysgueusie
    termEn: Taste disturbance
    variants: [dysgueusies]
    definitionFr: Changement du goût, par exemple un goût de métal dans la bouche.
    definitionEn: A change in the sense of taste, such as a metallic taste in the mouth.

  - id: dyskinesie
    termFr: Dyskinésie
    termEn: Dyskinesia
    variants: [dyskinésies]
    definitionFr: Mouvements anormaux que l’on ne contrôle pas, par exemple du visage, de la langue ou des membres.
    definitionEn: Abnormal movements that you cannot control, for example of the face, tongue or limbs.
    seeAlso: [extrapyramidal]

  - id: dyspepsie
    termFr: Dyspepsie
    termEn: Indigestion
    variants: [dyspepsies]
    definitionFr: Digestion difficile, avec une gêne ou une douleur en haut du ventre.
    definitionEn: Difficult digestion, with discomfort or pain in the upper belly.
    seeAlso: [gastrite]

  - id: dysphagie
    termFr: Dysphagie
    termEn: Dysphagia
    variants: [dysphagies]
    definitionFr: Difficulté à avaler.
    definitionEn: Difficulty swallowing.
    seeAlso: [deglutition]

  - id: dyspnee
    termFr: Dyspnée
    termEn: Shortness of breath
    variants: [dyspnées]
    definitionFr: Difficulté à respirer, impression de manquer d’air.
    definitionEn: Difficulty breathing, or feeling short of air.
    seeAlso: [bronchospasme]

  - id: ecchymose
    termFr: Ecchymose
    termEn: Bruise
    variants: [ecchymoses]
    definitionFr: 'Un « bleu » : tache due à un peu de sang répandu sous la peau.'
    definitionEn: 'A bruise: a mark made by a little blood leaking under the skin.'
    seeAlso: [hematome, purpura]

  - id: eczema
    termFr: Eczéma
    termEn: Eczema
    variants: [eczémas]
    definitionFr: Maladie de la peau qui donne des plaques rouges et sèches qui démangent. Elle n’est pas contagieuse.
    definitionEn: A skin condition that causes dry, red, itchy patches. It is not catching.
    seeAlso: [dermatite]

  - id: effet-indesirable
    termFr: Effet indésirable
    termEn: Side effect
    variants: [effets indésirables, effet secondaire, effets secondaires]
    definitionFr: Effet gênant ou nocif qu’un médicament peut provoquer. Il n’arrive pas à tout le monde.
    definitionEn: An unpleasant or harmful effect that a medicine can cause. Not everyone gets it.
    seeAlso: [pharmacovigilance]

  - id: electrocardiogramme
    termFr: Électrocardiogramme
    termEn: Electrocardiogram
    variants: [électrocardiogrammes, ECG]
    definitionFr: Examen sans douleur qui enregistre l’activité électrique du cœur.
    definitionEn: A painless test that records the heart’s electrical activity.
    seeAlso: [intervalle-qt]

  - id: electrolyte
    termFr: Électrolyte
    termEn: Electrolyte
    variants: [électrolytes, électrolytique, électrolytiques]
    definitionFr: Sel minéral du sang, comme le sodium ou le potassium. Les nerfs, les muscles et le cœur en ont besoin.
    definitionEn: A mineral salt in the blood, such as sodium or potassium. Nerves, muscles and the heart need them.
    seeAlso: [hypokaliemie, hyponatremie]

  - id: embolie
    termFr: Embolie
    termEn: Embolism
    variants: [embolies]
    definitionFr: Blocage soudain d’un vaisseau, le plus souvent par un caillot venu d’ailleurs dans le corps. C’est une urgence.
    definitionEn: A sudden blockage of a blood vessel, usually by a clot that came from elsewhere in the body. It is an emergency.
    seeAlso: [embolie-pulmonaire, caillot]

  - id: embolie-pulmonaire
    termFr: Embolie pulmonaire
    termEn: Pulmonary embolism
    variants: [embolies pulmonaires]
    definitionFr: Blocage d’une artère du poumon par un caillot. C’est une urgence, qui peut donner un essoufflement soudain et une douleur à la poitrine.
    definitionEn: A clot blocking an artery in the lung. It is an emergency, and can cause sudden breathlessness and chest pain.
    seeAlso: [phlebite]

  - id: encephalopathie
    termFr: Encéphalopathie
    termEn: Encephalopathy
    variants: [encéphalopathies]
    definitionFr: Mauvais fonctionnement du cerveau, qui peut donner une confusion, une somnolence, voire un coma.
    definitionEn: The brain not working properly, which can cause confusion, drowsiness or even a coma.

  - id: enzyme
    termFr: Enzyme
    termEn: Enzyme
    variants: [enzymes, enzymatique, enzymatiques]
    definitionFr: Protéine qui accélère une réaction chimique dans le corps, par exemple pour digérer.
    definitionEn: A protein that speeds up a chemical reaction in the body, for example in digestion.
    seeAlso: [inhibiteur, transaminase]

  - id: eosinophile
    termFr: Éosinophile
    termEn: Eosinophil
    variants: [éosinophiles]
    definitionFr: Globule blanc qui intervient dans les allergies et contre les parasites.
    definitionEn: A white blood cell involved in allergies and in fighting parasites.
    seeAlso: [eosinophilie]

  - id: eosinophilie
    termFr: Éosinophilie
    termEn: Eosinophilia
    variants: [éosinophilies, hyperéosinophilie]
    definitionFr: Trop grand nombre d’éosinophiles, des globules blancs liés aux allergies.
    definitionEn: Too many eosinophils, the white blood cells linked to allergies.
    seeAlso: [eosinophile, dress]

  - id: epilepsie
    termFr: Épilepsie
    termEn: Epilepsy
    variants: [épilepsies, épileptique, épileptiques]
    definitionFr: Maladie où l’activité électrique du cerveau se dérègle par crises. Le corps peut être secoué, ou la personne cesse un moment de répondre.
    definitionEn: An illness in which the brain’s electrical activity is disturbed in attacks. The body may jerk, or the person stops responding for a moment.
    seeAlso: [convulsion, antiepileptique]

  - id: epistaxis
    termFr: Épistaxis
    termEn: Nosebleed
    definitionFr: Saignement de nez.
    definitionEn: A nosebleed.
    seeAlso: [hemorragie]

  - id: erytheme
    termFr: Érythème
    termEn: Skin redness
    variants: [érythèmes, érythémateux, érythémateuse, érythémateuses]
    definitionFr: Rougeur de la peau.
    definitionEn: Redness of the skin.
    seeAlso: [rash, erytheme-polymorphe]

  - id: erytheme-polymorphe
    termFr: Érythème polymorphe
    termEn: Erythema multiforme
    variants: [érythème multiforme, érythèmes polymorphes]
    definitionFr: Réaction de la peau avec des taches rouges en forme de cible. Elle peut aussi toucher la bouche et être grave.
    definitionEn: A skin reaction with red spots shaped like targets. It can also affect the mouth and be serious.
    seeAlso: [syndrome-de-stevens-johnson]

  - id: excipient
    termFr: Excipient
    termEn: Excipient
    variants: [excipients]
    definitionFr: Ingrédient qui ne soigne pas, mais donne au médicament sa forme, son goût ou sa couleur. Certains peuvent provoquer une allergie ou une intolérance.
    definitionEn: An ingredient that does not treat you, but gives the medicine its shape, taste or colour. Some can cause an allergy or an intolerance.
    seeAlso: [substance-active, lactose]

  - id: extrapyramidal
    termFr: Extrapyramidal
    termEn: Extrapyramidal
    variants:
      [extrapyramidale, extrapyramidaux, extrapyramidales, extra-pyramidal, extra-pyramidaux]
    definitionFr: Se dit de troubles du mouvement, comme des tremblements, une raideur ou des gestes involontaires.
    definitionEn: Describes movement problems such as shaking, stiffness or movements you do not intend.
    seeAlso: [neuroleptique, dyskinesie]

  - id: fibrillation-auriculaire
    termFr: Fibrillation auriculaire
    termEn: Atrial fibrillation
    variants: [fibrillation atriale]
    definitionFr: Battements irréguliers, souvent rapides, qui partent du haut du cœur. Des caillots peuvent se former et causer un AVC.
    definitionEn: An uneven, often fast heartbeat that starts in the top of the heart. Clots can form and cause a stroke.
    seeAlso: [arythmie, accident-vasculaire-cerebral]

  - id: flatulence
    termFr: Flatulence
    termEn: Wind
    variants: [flatulences]
    definitionFr: Gaz dans l’intestin, qui ballonnent ou font péter.
    definitionEn: Gas in the bowel, which causes bloating or passing wind.

  - id: fongique
    termFr: Fongique
    termEn: Fungal
    variants: [fongiques]
    definitionFr: Dû à des champignons microscopiques.
    definitionEn: Caused by microscopic fungi.
    seeAlso: [mycose, antifongique]

  - id: g6pd
    termFr: G6PD
    termEn: G6PD
    variants: [glucose-6-phosphate déshydrogénase]
    definitionFr: Enzyme qui protège les globules rouges. Chez ceux qui en manquent, certains médicaments et les fèves peuvent détruire ces globules.
    definitionEn: An enzyme that protects red blood cells. In people who lack it, some medicines and broad beans can destroy these cells.
    seeAlso: [anemie-hemolytique]

  - id: galactose
    termFr: Galactose
    termEn: Galactose
    definitionFr: Sucre qui entre dans la composition du lactose. De rares maladies de naissance empêchent de le supporter.
    definitionEn: A sugar that is part of lactose. Some rare inherited illnesses make the body unable to handle it.
    seeAlso: [lactose]

  - id: ganglion
    termFr: Ganglion
    termEn: Lymph node
    variants: [ganglions]
    definitionFr: Petite boule, par exemple dans le cou ou sous le bras, qui aide le corps à se défendre. Elle peut gonfler lors d’une infection.
    definitionEn: A small lump, for example in the neck or armpit, that helps the body defend itself. It can swell during an infection.
    seeAlso: [lymphatique]

  - id: gastrite
    termFr: Gastrite
    termEn: Gastritis
    variants: [gastrites]
    definitionFr: Inflammation de la paroi intérieure de l’estomac.
    definitionEn: Inflammation of the lining of the stomach.
    seeAlso: [ulcere]

  - id: gastro-intestinal
    termFr: Gastro-intestinal
    termEn: Gastrointestinal
    variants: [gastro-intestinale, gastro-intestinaux, gastro-intestinales]
    definitionFr: Qui concerne l’estomac et les intestins.
    definitionEn: To do with the stomach and the bowels.

  - id: gastro-resistant
    termFr: Gastro-résistant
    termEn: Gastro-resistant
    variants: [gastro-résistante, gastro-résistants, gastro-résistantes]
    definitionFr: Se dit d’un médicament enrobé pour traverser l’estomac sans fondre et s’ouvrir dans l’intestin.
    definitionEn: Describes a medicine coated so that it passes through the stomach and opens in the bowel.
    seeAlso: [liberation-prolongee]

  - id: glaucome
    termFr: Glaucome
    termEn: Glaucoma
    variants: [glaucomes]
    definitionFr: Maladie qui abîme le nerf de l’œil, souvent par un excès de pression, et peut faire perdre la vue. Une crise soudaine, avec un œil rouge et douloureux, est une urgence.
    definitionEn: A disease that damages the eye’s nerve, often through too much pressure, and can cause loss of sight. A sudden attack, with a red, painful eye, is an emergency.
    seeAlso: [oculaire]

  - id: globule-blanc
    termFr: Globule blanc
    termEn: White blood cell
    variants: [globules blancs, leucocyte, leucocytes]
    definitionFr: Cellule du sang qui défend le corps contre les microbes. On dit aussi leucocyte.
    definitionEn: A blood cell that defends the body against germs. It is also called a leucocyte.
    seeAlso: [leucopenie, neutrophile]

  - id: globule-rouge
    termFr: Globule rouge
    termEn: Red blood cell
    variants: [globules rouges]
    definitionFr: Cellule du sang qui transporte l’oxygène.
    definitionEn: A blood cell that carries oxygen.
    seeAlso: [anemie, hemoglobine]

  - id: glycemie
    termFr: Glycémie
    termEn: Blood sugar
    variants: [glycémies, glycémique, glycémiques]
    definitionFr: Taux de sucre dans le sang.
    definitionEn: The level of sugar in the blood.
    seeAlso: [hypoglycemie, hyperglycemie]

  - id: gynecomastie
    termFr: Gynécomastie
    termEn: Gynaecomastia
    variants: [gynécomasties]
    definitionFr: Développement des seins chez un garçon ou un homme.
    definitionEn: Growth of the breasts in a boy or a man.
    seeAlso: [hormone]

  - id: hematologique
    termFr: Hématologique
    termEn: Haematological
    variants: [hématologiques]
    definitionFr: Qui concerne le sang.
    definitionEn: To do with the blood.

  - id: hematome
    termFr: Hématome
    termEn: Haematoma
    variants: [hématomes]
    definitionFr: Poche de sang qui se forme sous la peau ou dans le corps après un saignement.
    definitionEn: A pocket of blood that forms under the skin or inside the body after bleeding.
    seeAlso: [ecchymose]

  - id: hematurie
    termFr: Hématurie
    termEn: Haematuria
    variants: [hématuries]
    definitionFr: Présence de sang dans l’urine.
    definitionEn: Blood in the urine.

  - id: hemoglobine
    termFr: Hémoglobine
    termEn: Haemoglobin
    definitionFr: Substance des globules rouges qui porte l’oxygène et donne au sang sa couleur.
    definitionEn: The substance in red blood cells that carries oxygen and gives blood its colour.
    seeAlso: [anemie]

  - id: hemorragie
    termFr: Hémorragie
    termEn: Haemorrhage
    variants: [hémorragies, hémorragique, hémorragiques]
    definitionFr: Saignement, à l’extérieur ou à l’intérieur du corps. Il peut être grave, même s’il ne se voit pas.
    definitionEn: Bleeding, outside or inside the body. It can be serious even when it cannot be seen.
    seeAlso: [hematome, anticoagulant]

  - id: heparine
    termFr: Héparine
    termEn: Heparin
    variants: [héparines]
    definitionFr: Anticoagulant, le plus souvent donné en piqûre, qui empêche les caillots de se former ou de grossir.
    definitionEn: An anticoagulant, usually injected, that stops clots from forming or growing.
    seeAlso: [anticoagulant]

  - id: hepatique
    termFr: Hépatique
    termEn: Hepatic
    variants: [hépatiques]
    definitionFr: Qui concerne le foie.
    definitionEn: To do with the liver.
    seeAlso: [hepatite, insuffisance-hepatique]

  - id: hepatite
    termFr: Hépatite
    termEn: Hepatitis
    variants: [hépatites]
    definitionFr: Inflammation du foie, due par exemple à un virus, à l’alcool ou à un médicament.
    definitionEn: Inflammation of the liver, caused for example by a virus, alcohol or a medicine.
    seeAlso: [jaunisse, transaminase]

  - id: herpes
    termFr: Herpès
    termEn: Herpes
    definitionFr: Infection par un virus qui donne de petites cloques douloureuses, comme le bouton de fièvre. Elle peut revenir.
    definitionEn: A viral infection that causes small, painful blisters, such as cold sores. It can come back.
    seeAlso: [vesicule]

  - id: herpes-gestationnel
    termFr: Herpès gestationnel
    termEn: Pemphigoid of pregnancy
    variants: [herpès gestationis]
    definitionFr: Maladie rare de la grossesse, avec des cloques qui démangent. Malgré son nom, elle n’est pas due au virus de l’herpès.
    definitionEn: A rare illness of pregnancy that causes itchy blisters. Despite its French name, it is not caused by the herpes virus.
    seeAlso: [bulleux]

  - id: hormone
    termFr: Hormone
    termEn: Hormone
    variants: [hormones, hormonal, hormonale, hormonaux, hormonales]
    definitionFr: Messager chimique fabriqué par le corps et transporté par le sang.
    definitionEn: A chemical messenger made by the body and carried in the blood.
    seeAlso: [insuline, oestrogene]

  - id: hypercalcemie
    termFr: Hypercalcémie
    termEn: High calcium
    variants: [hypercalcémies]
    definitionFr: Excès de calcium dans le sang.
    definitionEn: Too much calcium in the blood.
    seeAlso: [hypocalcemie]

  - id: hyperglycemie
    termFr: Hyperglycémie
    termEn: High blood sugar
    variants: [hyperglycémies]
    definitionFr: Excès de sucre dans le sang. Elle peut donner très soif et faire uriner souvent.
    definitionEn: Too much sugar in the blood. It can make you very thirsty and pass urine often.
    seeAlso: [glycemie, antidiabetique]

  - id: hyperkaliemie
    termFr: Hyperkaliémie
    termEn: High potassium
    variants: [hyperkaliémies]
    definitionFr: Excès de potassium dans le sang. Cela peut dérégler dangereusement le cœur.
    definitionEn: Too much potassium in the blood. It can dangerously disturb the heartbeat.
    seeAlso: [hypokaliemie, electrolyte]

  - id: hypersensibilite
    termFr: Hypersensibilité
    termEn: Hypersensitivity
    variants: [hypersensibilités, hypersensible, hypersensibles]
    definitionFr: Réaction trop forte du corps à quelque chose. Pour un médicament, il s’agit d’une allergie ou d’une réaction qui y ressemble, parfois grave.
    definitionEn: An overreaction of the body to something. With a medicine, it means an allergy or a reaction like one, which is sometimes serious.
    seeAlso: [anaphylaxie, urticaire]

  - id: hypertension
    termFr: Hypertension
    termEn: High blood pressure
    variants: [hypertensions, hypertension artérielle]
    definitionFr: Pression trop élevée. Sans autre précision, il s’agit de celle du sang dans les artères.
    definitionEn: Pressure that is too high. On its own, the word means high blood pressure.
    seeAlso: [pression-arterielle, antihypertenseur]

  - id: hypertension-intracranienne
    termFr: Hypertension intracrânienne
    termEn: Raised pressure in the skull
    definitionFr: Pression trop élevée à l’intérieur du crâne. Elle peut donner de forts maux de tête, des vomissements et des troubles de la vue.
    definitionEn: Pressure that is too high inside the skull. It can cause bad headaches, vomiting and sight problems.
    seeAlso: [intracranien]

  - id: hypertension-pulmonaire
    termFr: Hypertension pulmonaire
    termEn: Pulmonary hypertension
    variants: [hypertension artérielle pulmonaire]
    definitionFr: Pression du sang trop élevée dans les vaisseaux des poumons. Elle essouffle et fatigue le cœur.
    definitionEn: Blood pressure that is too high in the vessels of the lungs. It causes breathlessness and strains the heart.
    seeAlso: [hypertension]

  - id: hyperthyroidie
    termFr: Hyperthyroïdie
    termEn: Overactive thyroid
    variants: [hyperthyroïdies]
    definitionFr: La thyroïde fabrique trop d’hormones. Le cœur peut s’accélérer, et l’on peut maigrir et avoir trop chaud.
    definitionEn: The thyroid makes too much hormone. The heart can race, and you may lose weight and feel hot.
    seeAlso: [thyroide, hypothyroidie]

  - id: hypertrophie
    termFr: Hypertrophie
    termEn: Enlargement
    variants: [hypertrophies]
    definitionFr: Augmentation de la taille d’un organe ou d’une partie du corps.
    definitionEn: An increase in the size of an organ or part of the body.
    seeAlso: [prostate]

  - id: hypnotique
    termFr: Hypnotique
    termEn: Sleeping medicine
    variants: [hypnotiques]
    definitionFr: Médicament qui fait dormir. On dit aussi somnifère.
    definitionEn: A medicine that makes you sleep.
    seeAlso: [sedatif]

  - id: hypocalcemie
    termFr: Hypocalcémie
    termEn: Low calcium
    variants: [hypocalcémies]
    definitionFr: Manque de calcium dans le sang. Cela peut donner des fourmillements et des crampes.
    definitionEn: Too little calcium in the blood. It can cause tingling and cramps.
    seeAlso: [hypercalcemie]

  - id: hypoglycemie
    termFr: Hypoglycémie
    termEn: Low blood sugar
    variants: [hypoglycémies]
    definitionFr: Manque de sucre dans le sang. Elle peut donner des sueurs, des tremblements, une faim soudaine, et jusqu’à une perte de connaissance.
    definitionEn: Too little sugar in the blood. It can cause sweating, shaking, sudden hunger and even loss of consciousness.
    seeAlso: [glycemie, insuline]

  - id: hypokaliemie
    termFr: Hypokaliémie
    termEn: Low potassium
    variants: [hypokaliémies]
    definitionFr: Manque de potassium dans le sang. Cela peut affaiblir les muscles et dérégler le cœur.
    definitionEn: Too little potassium in the blood. It can weaken muscles and disturb the heartbeat.
    seeAlso: [hyperkaliemie, electrolyte]

  - id: hyponatremie
    termFr: Hyponatrémie
    termEn: Low sodium
    variants: [hyponatrémies]
    definitionFr: Taux de sodium trop bas dans le sang. Cela peut donner des nausées, une confusion, voire des convulsions.
    definitionEn: A sodium level in the blood that is too low. It can cause nausea, confusion and even seizures.
    seeAlso: [electrolyte]

  - id: hypotension
    termFr: Hypotension
    termEn: Low blood pressure
    variants: [hypotensions]
    definitionFr: Pression du sang trop basse. Elle peut donner des étourdissements ou un malaise.
    definitionEn: Blood pressure that is too low. It can make you dizzy or faint.
    seeAlso: [hypotension-orthostatique, pression-arterielle]

  - id: hypotension-orthostatique
    termFr: Hypotension orthostatique
    termEn: Postural hypotension
    variants: [hypotension posturale]
    definitionFr: Chute de la tension quand on se lève. La tête peut tourner, avec un risque de tomber.
    definitionEn: A drop in blood pressure when you stand up. You may feel dizzy and could fall.
    seeAlso: [hypotension, syncope]

  - id: hypothyroidie
    termFr: Hypothyroïdie
    termEn: Underactive thyroid
    variants: [hypothyroïdies]
    definitionFr: La thyroïde ne fabrique pas assez d’hormones. On peut être fatigué, avoir froid et prendre du poids.
    definitionEn: The thyroid does not make enough hormone. You may feel tired and cold, and gain weight.
    seeAlso: [thyroide, hyperthyroidie]

  - id: imao
    termFr: IMAO
    termEn: MAOI
    variants: [inhibiteur de la monoamine oxydase, inhibiteurs de la monoamine oxydase]
    definitionFr: Famille de médicaments utilisés surtout dans la dépression et la maladie de Parkinson. Ils réagissent dangereusement avec beaucoup de médicaments et certains aliments.
    definitionEn: A family of medicines used mainly for depression and Parkinson’s disease. They react dangerously with many medicines and some foods.
    seeAlso: [antidepresseur, interaction]

  - id: immunitaire
    termFr: Immunitaire
    termEn: Immune
    variants: [immunitaires]
    definitionFr: Qui concerne les défenses du corps contre les microbes et les maladies.
    definitionEn: To do with the body’s defences against germs and disease.
    seeAlso: [anticorps, immunosuppresseur]

  - id: immunodeficience
    termFr: Immunodéficience
    termEn: Immunodeficiency
    variants: [immunodéficiences, immunodépression, déficit immunitaire]
    definitionFr: Faiblesse des défenses du corps, qui laisse plus facilement passer les infections.
    definitionEn: A weakness of the body’s defences that makes infections more likely.
    seeAlso: [vih, immunosuppresseur]

  - id: immunosuppresseur
    termFr: Immunosuppresseur
    termEn: Immunosuppressant
    variants:
      [
        immunosuppresseurs,
        immunosuppressive,
        immunosuppressives,
        immunodépresseur,
        immunodépresseurs,
      ]
    definitionFr: Médicament qui freine les défenses du corps, par exemple après une greffe. Le risque d’infection augmente.
    definitionEn: A medicine that holds back the body’s defences, for example after a transplant. Infections become more likely.
    seeAlso: [immunitaire, auto-immun]

  - id: incontinence
    termFr: Incontinence
    termEn: Incontinence
    variants: [incontinences]
    definitionFr: Fuites d’urine ou de selles que l’on n’arrive pas à retenir.
    definitionEn: Leaks of urine or stools that you cannot hold back.
    seeAlso: [miction]

  - id: infarctus
    termFr: Infarctus
    termEn: Infarction
    variants: [infarctus du myocarde]
    definitionFr: 'Mort d’une partie d’un organe privé de sang. L’infarctus du myocarde est la crise cardiaque : c’est une urgence.'
    definitionEn: The death of part of an organ that is starved of blood. A myocardial infarction is a heart attack, which is an emergency.
    seeAlso: [myocarde, angine-de-poitrine]

  - id: inflammation
    termFr: Inflammation
    termEn: Inflammation
    variants: [inflammations, inflammatoire, inflammatoires]
    definitionFr: Réaction de défense du corps. La zone touchée peut devenir rouge, chaude, gonflée et douloureuse.
    definitionEn: A defence reaction of the body. The area can become red, hot, swollen and painful.
    seeAlso: [anti-inflammatoire]

  - id: inhibiteur
    termFr: Inhibiteur
    termEn: Inhibitor
    variants: [inhibiteurs, inhibitrice, inhibitrices]
    definitionFr: Substance qui freine ou bloque une action dans le corps.
    definitionEn: A substance that slows or blocks something the body does.
    seeAlso: [enzyme, antagoniste]

  - id: inhibiteur-calcique
    termFr: Inhibiteur calcique
    termEn: Calcium channel blocker
    variants: [inhibiteurs calciques, antagoniste calcique, antagonistes calciques]
    definitionFr: Médicament qui détend les artères et fait baisser la tension. Certains ralentissent aussi le cœur.
    definitionEn: A medicine that relaxes the arteries and lowers blood pressure. Some also slow the heart.
    seeAlso: [antihypertenseur]

  - id: inhibiteur-de-l-enzyme-de-conversion
    termFr: Inhibiteur de l’enzyme de conversion
    termEn: ACE inhibitor
    variants: [inhibiteurs de l’enzyme de conversion, IEC]
    definitionFr: Médicament qui détend les vaisseaux, pour faire baisser la tension et soulager le cœur.
    definitionEn: A medicine that relaxes blood vessels, to lower blood pressure and ease the heart’s work.
    seeAlso: [antihypertenseur, angioedeme]

  - id: inhibiteur-de-la-pompe-a-protons
    termFr: Inhibiteur de la pompe à protons
    termEn: Proton pump inhibitor
    variants: [inhibiteurs de la pompe à protons, IPP]
    definitionFr: Médicament qui diminue la fabrication d’acide par l’estomac, comme l’oméprazole.
    definitionEn: A medicine that reduces how much acid the stomach makes, such as omeprazole.
    seeAlso: [reflux-gastro-oesophagien, ulcere]

  - id: inr
    termFr: INR
    termEn: INR
    definitionFr: Résultat d’une prise de sang qui mesure le temps que met le sang à former un caillot. Plus il est haut, plus on risque de saigner.
    definitionEn: A blood test result that measures how long blood takes to clot. The higher it is, the greater the risk of bleeding.
    seeAlso: [antivitamine-k]

  - id: instillation
    termFr: Instillation
    termEn: Instillation
    variants: [instillations, instiller, instillez]
    definitionFr: Action de verser un liquide goutte à goutte, par exemple dans l’œil, le nez ou l’oreille.
    definitionEn: Putting in a liquid drop by drop, for example into the eye, nose or ear.
    seeAlso: [collyre]

  - id: insuffisance-cardiaque
    termFr: Insuffisance cardiaque
    termEn: Heart failure
    variants: [insuffisances cardiaques]
    definitionFr: Le cœur ne pompe plus assez bien le sang. Cela peut essouffler, fatiguer et faire gonfler les jambes.
    definitionEn: The heart no longer pumps blood well enough. This can cause breathlessness, tiredness and swollen legs.
    seeAlso: [oedeme, diuretique]

  - id: insuffisance-hepatique
    termFr: Insuffisance hépatique
    termEn: Liver impairment or failure
    variants: [insuffisances hépatiques, insuffisance hépatocellulaire]
    definitionFr: Le foie ne fait plus assez bien son travail. Certains médicaments peuvent alors s’accumuler dans le corps.
    definitionEn: The liver no longer does its job well enough. Some medicines can then build up in the body.
    seeAlso: [hepatique, cirrhose]

  - id: insuffisance-renale
    termFr: Insuffisance rénale
    termEn: Kidney impairment or failure
    variants: [insuffisances rénales]
    definitionFr: Les reins ne filtrent plus assez bien le sang. Des déchets et certains médicaments peuvent alors s’accumuler.
    definitionEn: The kidneys no longer filter the blood well enough. Waste and some medicines can then build up.
    seeAlso: [creatinine, dialyse]

  - id: insuffisance-respiratoire
    termFr: Insuffisance respiratoire
    termEn: Respiratory failure
    definitionFr: Les poumons n’arrivent plus à donner assez d’oxygène au sang, ou à en retirer le gaz carbonique.
    definitionEn: The lungs can no longer get enough oxygen into the blood, or carbon dioxide out of it.
    seeAlso: [depression-respiratoire]

  - id: insuline
    termFr: Insuline
    termEn: Insulin
    variants: [insulines]
    definitionFr: Hormone qui fait baisser le taux de sucre dans le sang. Elle sert aussi de médicament du diabète.
    definitionEn: A hormone that lowers the level of sugar in the blood. It is also used as a diabetes medicine.
    seeAlso: [glycemie, hypoglycemie]

  - id: interaction
    termFr: Interaction
    termEn: Interaction
    variants: [interactions]
    definitionFr: Quand un médicament, un aliment ou une plante change l’effet d’un médicament. L’effet peut devenir plus fort, plus faible ou nocif.
    definitionEn: When a medicine, a food or a plant changes the effect of a medicine. The effect can become stronger, weaker or harmful.
    seeAlso: [concomitant, millepertuis]

  - id: intervalle-qt
    termFr: Intervalle QT
    termEn: QT interval
    variants: [QT long, allongement du QT, espace QT, intervalle QTc]
    definitionFr: Temps que met le cœur à se contracter puis à se recharger, mesuré sur l’électrocardiogramme. Trop long, il peut entraîner un dérèglement dangereux du rythme.
    definitionEn: The time the heart takes to squeeze and then recharge, measured on an electrocardiogram. If it is too long, it can lead to a dangerous heart rhythm.
    seeAlso: [torsade-de-pointes, electrocardiogramme]

  - id: intracranien
    termFr: Intracrânien
    termEn: Intracranial
    variants: [intracrânienne, intracrâniens, intracrâniennes]
    definitionFr: À l’intérieur du crâne.
    definitionEn: Inside the skull.
    seeAlso: [hypertension-intracranienne]

  - id: intramusculaire
    termFr: Intramusculaire
    termEn: Intramuscular
    variants: [intramusculaires]
    definitionFr: Dans un muscle.
    definitionEn: Into a muscle.
    seeAlso: [sous-cutane, intraveineux]

  - id: intraveineux
    termFr: Intraveineux
    termEn: Intravenous
    variants: [intraveineuse, intraveineuses]
    definitionFr: Dans une veine.
    definitionEn: Into a vein.
    seeAlso: [perfusion, intramusculaire]

  - id: ischemique
    termFr: Ischémique
    termEn: Ischaemic
    variants: [ischémiques, ischémie, ischémies]
    definitionFr: Dû à un manque de sang, donc d’oxygène, dans une partie du corps.
    definitionEn: Caused by a lack of blood, and so of oxygen, in part of the body.
    seeAlso: [infarctus]

  - id: isrs
    termFr: ISRS
    termEn: SSRI
    variants:
      [
        inhibiteur sélectif de la recapture de la sérotonine,
        inhibiteurs sélectifs de la recapture de la sérotonine,
      ]
    definitionFr: Famille d’antidépresseurs qui renforcent l’action de la sérotonine dans le cerveau.
    definitionEn: A family of antidepressants that boost the action of serotonin in the brain.
    seeAlso: [antidepresseur, syndrome-serotoninergique]

  - id: jaunisse
    termFr: Jaunisse
    termEn: Jaundice
    variants: [jaunisses, ictère, ictères]
    definitionFr: Couleur jaune de la peau et du blanc des yeux, aussi appelée ictère. Elle signale souvent un problème de foie.
    definitionEn: Yellowing of the skin and the whites of the eyes. It is often a sign of a liver problem.
    seeAlso: [bilirubine, hepatite]

  - id: lactase
    termFr: Lactase
    termEn: Lactase
    definitionFr: Enzyme de l’intestin qui digère le lactose, le sucre du lait.
    definitionEn: The enzyme in the bowel that digests lactose, the sugar in milk.
    seeAlso: [lactose]

  - id: lactose
    termFr: Lactose
    termEn: Lactose
    definitionFr: Sucre du lait, souvent utilisé comme excipient. Certaines personnes le digèrent mal.
    definitionEn: The sugar in milk, often used as an excipient. Some people digest it poorly.
    seeAlso: [lactase, excipient]

  - id: laxatif
    termFr: Laxatif
    termEn: Laxative
    variants: [laxative, laxatifs, laxatives]
    definitionFr: Qui aide à aller à la selle, contre la constipation.
    definitionEn: Helping you pass stools, to relieve constipation.

  - id: lethargie
    termFr: Léthargie
    termEn: Lethargy
    variants: [léthargies]
    definitionFr: Grand manque d’énergie, avec un esprit ralenti et une forte envie de dormir.
    definitionEn: A great lack of energy, with slow thinking and strong sleepiness.
    seeAlso: [asthenie]

  - id: leucemie
    termFr: Leucémie
    termEn: Leukaemia
    variants: [leucémies]
    definitionFr: Cancer des cellules du sang, qui commence dans la moelle osseuse.
    definitionEn: A cancer of blood cells that starts in the bone marrow.
    seeAlso: [moelle-osseuse, lymphome]

  - id: leucopenie
    termFr: Leucopénie
    termEn: Leucopenia
    variants: [leucopénies]
    definitionFr: Manque de globules blancs dans le sang. Le risque d’infection augmente.
    definitionEn: Too few white cells in the blood. Infections become more likely.
    seeAlso: [globule-blanc, neutropenie]

  - id: liberation-prolongee
    termFr: Libération prolongée
    termEn: Prolonged release
    definitionFr: Se dit d’un médicament qui libère sa substance active petit à petit, pour agir plus longtemps. Écrasé ou croqué, il peut en libérer trop d’un coup.
    definitionEn: Describes a medicine that lets out its active substance little by little, so that it works for longer. If crushed or chewed, it can let out too much at once.
    seeAlso: [gastro-resistant]

  - id: libido
    termFr: Libido
    termEn: Sex drive
    definitionFr: Désir sexuel.
    definitionEn: Sexual desire.

  - id: lipide
    termFr: Lipide
    termEn: Lipid
    variants: [lipides, lipidique, lipidiques]
    definitionFr: Autre nom des graisses, comme le cholestérol et les triglycérides.
    definitionEn: Another name for fats, such as cholesterol and triglycerides.
    seeAlso: [cholesterol, triglyceride]

  - id: lithium
    termFr: Lithium
    termEn: Lithium
    definitionFr: Substance utilisée surtout pour stabiliser l’humeur dans le trouble bipolaire. Elle devient toxique si son taux dans le sang monte trop.
    definitionEn: A substance used mainly to steady mood in bipolar disorder. It becomes toxic if its level in the blood rises too high.
    seeAlso: [interaction]

  - id: lupus
    termFr: Lupus
    termEn: Lupus
    variants: [lupus érythémateux]
    definitionFr: Maladie où les défenses du corps attaquent la peau, les articulations ou d’autres organes.
    definitionEn: An illness in which the body’s defences attack the skin, joints or other organs.
    seeAlso: [auto-immun]

  - id: lymphatique
    termFr: Lymphatique
    termEn: Lymphatic
    variants: [lymphatiques]
    definitionFr: Qui concerne la lymphe, un liquide clair qui circule dans le corps et aide à le défendre.
    definitionEn: To do with lymph, a clear fluid that flows through the body and helps defend it.
    seeAlso: [ganglion]

  - id: lymphome
    termFr: Lymphome
    termEn: Lymphoma
    variants: [lymphomes]
    definitionFr: Cancer de certains globules blancs, qui se développe souvent dans les ganglions.
    definitionEn: A cancer of some white blood cells that often grows in the lymph nodes.
    seeAlso: [ganglion]

  - id: macrolide
    termFr: Macrolide
    termEn: Macrolide
    variants: [macrolides]
    definitionFr: Famille d’antibiotiques, dont font partie l’érythromycine et l’azithromycine.
    definitionEn: A family of antibiotics that includes erythromycin and azithromycin.
    seeAlso: [antibiotique]

  - id: malabsorption
    termFr: Malabsorption
    termEn: Malabsorption
    variants: [malabsorptions]
    definitionFr: L’intestin n’arrive pas à bien faire passer certains aliments dans le sang.
    definitionEn: The bowel cannot properly take some foods into the blood.
    seeAlso: [galactose]

  - id: maladie-de-crohn
    termFr: Maladie de Crohn
    termEn: Crohn’s disease
    definitionFr: Inflammation durable du tube digestif, qui donne par périodes des maux de ventre et des diarrhées.
    definitionEn: Long-lasting inflammation of the gut that causes bouts of belly pain and diarrhoea.
    seeAlso: [rectocolite]

  - id: maladie-de-parkinson
    termFr: Maladie de Parkinson
    termEn: Parkinson’s disease
    definitionFr: Maladie du cerveau qui rend peu à peu les mouvements lents et raides, souvent avec des tremblements.
    definitionEn: A brain disease that gradually makes movements slow and stiff, often with shaking.
    seeAlso: [extrapyramidal]

  - id: maladie-serique
    termFr: Maladie sérique
    termEn: Serum sickness
    definitionFr: Réaction allergique qui arrive après plusieurs jours, avec de la fièvre, des boutons et des douleurs aux articulations.
    definitionEn: An allergic reaction that appears after several days, with fever, a rash and painful joints.
    seeAlso: [hypersensibilite]

  - id: medicament-generique
    termFr: Médicament générique
    termEn: Generic medicine
    variants: [médicaments génériques]
    definitionFr: Copie autorisée d’un médicament, avec la même substance active à la même dose. Ses excipients peuvent changer.
    definitionEn: An authorised copy of a medicine, with the same amount of the same active substance. Its excipients may differ.
    seeAlso: [substance-active, excipient]

  - id: meningite
    termFr: Méningite
    termEn: Meningitis
    variants: [méningites]
    definitionFr: Inflammation des enveloppes du cerveau et de la moelle épinière. C’est une urgence, souvent avec fièvre, fort mal de tête et nuque raide.
    definitionEn: Inflammation of the coverings of the brain and spinal cord. It is an emergency, often with fever, a bad headache and a stiff neck.
    seeAlso: [moelle-epiniere]

  - id: meningite-aseptique
    termFr: Méningite aseptique
    termEn: Aseptic meningitis
    variants: [méningites aseptiques]
    definitionFr: Inflammation des enveloppes du cerveau qui n’est pas due aux bactéries habituelles, mais par exemple à un virus ou à un médicament. Elle donne fièvre, mal de tête et nuque raide.
    definitionEn: Inflammation of the brain’s coverings that is not caused by the usual bacteria, but for example by a virus or a medicine. It causes fever, headache and a stiff neck.
    seeAlso: [meningite]

  - id: metabolisme
    termFr: Métabolisme
    termEn: Metabolism
    variants: [métabolique, métaboliques]
    definitionFr: Ensemble des transformations chimiques du corps, qui utilisent les aliments ou transforment les médicaments.
    definitionEn: All the chemical changes in the body that use food or break down medicines.
    seeAlso: [enzyme]

  - id: miction
    termFr: Miction
    termEn: Urination
    variants: [mictions]
    definitionFr: Action d’uriner.
    definitionEn: The act of passing urine.
    seeAlso: [retention-urinaire]

  - id: millepertuis
    termFr: Millepertuis
    termEn: St John’s wort
    definitionFr: Plante utilisée contre la déprime. Elle affaiblit beaucoup de médicaments, dont la pilule, et réagit dangereusement avec d’autres.
    definitionEn: A plant used for low mood. It weakens many medicines, including the pill, and reacts dangerously with others.
    seeAlso: [interaction]

  - id: moelle-epiniere
    termFr: Moelle épinière
    termEn: Spinal cord
    definitionFr: Cordon de nerfs qui passe dans la colonne vertébrale et relie le cerveau au reste du corps.
    definitionEn: The cord of nerves that runs down the spine and links the brain to the rest of the body.

  - id: moelle-osseuse
    termFr: Moelle osseuse
    termEn: Bone marrow
    definitionFr: Tissu mou, à l’intérieur des os, qui fabrique les cellules du sang.
    definitionEn: Soft tissue inside bones that makes blood cells.
    seeAlso: [aplasie-medullaire]

  - id: muqueuse
    termFr: Muqueuse
    termEn: Mucous membrane
    variants: [muqueuses]
    definitionFr: Tissu fin et humide qui tapisse l’intérieur de la bouche, du nez, de l’intestin ou des parties génitales.
    definitionEn: The thin, moist lining inside the mouth, nose, gut or genitals.

  - id: myalgie
    termFr: Myalgie
    termEn: Muscle pain
    variants: [myalgies]
    definitionFr: Douleur dans les muscles.
    definitionEn: Pain in the muscles.
    seeAlso: [rhabdomyolyse]

  - id: myasthenie
    termFr: Myasthénie
    termEn: Myasthenia
    variants: [myasthénies]
    definitionFr: Maladie où les ordres des nerfs passent mal aux muscles, qui faiblissent et se fatiguent très vite.
    definitionEn: An illness in which nerve signals reach the muscles poorly, so they weaken and tire very quickly.
    seeAlso: [auto-immun]

  - id: mycose
    termFr: Mycose
    termEn: Fungal infection
    variants: [mycoses]
    definitionFr: Infection par des champignons microscopiques, souvent sur la peau, les ongles ou les muqueuses.
    definitionEn: An infection by microscopic fungi, often of the skin, nails or moist linings.
    seeAlso: [candidose, antifongique]

  - id: myocarde
    termFr: Myocarde
    termEn: Heart muscle
    variants: [myocardique, myocardiques]
    definitionFr: Muscle du cœur.
    definitionEn: The muscle of the heart.
    seeAlso: [infarctus]

  - id: necrolyse-epidermique-toxique
    termFr: Nécrolyse épidermique toxique
    termEn: Toxic epidermal necrolysis
    variants: [nécrolyse épidermique, nécrose épidermique toxique, syndrome de Lyell]
    definitionFr: Réaction rare, aussi appelée syndrome de Lyell, où une grande partie de la peau se décolle comme après une brûlure. C’est une urgence, qui peut être mortelle.
    definitionEn: A rare reaction, also called Lyell’s syndrome, in which much of the skin peels off as after a burn. It is an emergency and can be fatal.
    seeAlso: [syndrome-de-stevens-johnson]

  - id: necrose
    termFr: Nécrose
    termEn: Necrosis
    variants: [nécroses]
    definitionFr: Mort d’une partie d’un tissu du corps, comme la peau ou l’os.
    definitionEn: The death of a piece of body tissue, such as skin or bone.

  - id: nephrite
    termFr: Néphrite
    termEn: Nephritis
    variants: [néphrites]
    definitionFr: Inflammation des reins.
    definitionEn: Inflammation of the kidneys.
    seeAlso: [renal]

  - id: neuroleptique
    termFr: Neuroleptique
    termEn: Neuroleptic
    variants: [neuroleptiques]
    definitionFr: Médicament qui agit sur le cerveau, surtout contre les délires et les hallucinations. Certains servent contre les vomissements.
    definitionEn: A medicine that acts on the brain, mainly against delusions and hallucinations. Some are used for vomiting.
    seeAlso: [antipsychotique, extrapyramidal]

  - id: neuropathie
    termFr: Neuropathie
    termEn: Neuropathy
    variants: [neuropathies, neuropathique, neuropathiques]
    definitionFr: Atteinte des nerfs. Elle peut donner des fourmillements, des douleurs ou une faiblesse, souvent aux pieds et aux mains.
    definitionEn: Nerve damage. It can cause tingling, pain or weakness, often in the feet and hands.
    seeAlso: [paresthesie]

  - id: neutropenie
    termFr: Neutropénie
    termEn: Neutropenia
    variants: [neutropénies]
    definitionFr: Manque de neutrophiles, des globules blancs qui combattent les bactéries. Une infection peut alors devenir grave.
    definitionEn: Too few neutrophils, the white blood cells that fight bacteria. An infection can then become serious.
    seeAlso: [neutrophile, agranulocytose]

  - id: neutrophile
    termFr: Neutrophile
    termEn: Neutrophil
    variants: [neutrophiles]
    definitionFr: Globule blanc qui combat surtout les bactéries.
    definitionEn: A white blood cell that mainly fights bacteria.
    seeAlso: [neutropenie]

  - id: nodule
    termFr: Nodule
    termEn: Nodule
    variants: [nodules]
    definitionFr: Petite boule qui se forme sous la peau ou dans un organe.
    definitionEn: A small lump that forms under the skin or in an organ.
    seeAlso: [polype]

  - id: occlusion-intestinale
    termFr: Occlusion intestinale
    termEn: Bowel obstruction
    variants: [occlusions intestinales, obstruction intestinale]
    definitionFr: 'Blocage de l’intestin : les selles et les gaz ne passent plus. C’est une urgence.'
    definitionEn: A blockage of the bowel, so that stools and gas can no longer pass. It is an emergency.
    seeAlso: [stenose]

  - id: oculaire
    termFr: Oculaire
    termEn: Ocular
    variants: [oculaires]
    definitionFr: Qui concerne l’œil.
    definitionEn: To do with the eye.
    seeAlso: [ophtalmique]

  - id: oedeme
    termFr: Œdème
    termEn: Swelling (oedema)
    variants: [œdèmes]
    definitionFr: Gonflement dû à du liquide qui s’accumule dans une partie du corps.
    definitionEn: Swelling caused by fluid building up in part of the body.
    seeAlso: [angioedeme]

  - id: oedeme-de-quincke
    termFr: Œdème de Quincke
    termEn: Quincke’s oedema
    variants: [œdèmes de Quincke]
    definitionFr: 'Gonflement brutal du visage, de la langue ou de la gorge, souvent dû à une allergie. Il peut empêcher de respirer : c’est une urgence.'
    definitionEn: Sudden swelling of the face, tongue or throat, often from an allergy. It can stop you breathing, which is an emergency.
    seeAlso: [angioedeme, anaphylaxie]

  - id: oesophage
    termFr: Œsophage
    termEn: Oesophagus
    variants: [œsophagien, œsophagienne, œsophagiens, œsophagiennes]
    definitionFr: Tube qui conduit les aliments de la gorge à l’estomac.
    definitionEn: The tube that carries food from the throat to the stomach.
    seeAlso: [reflux-gastro-oesophagien]

  - id: oestrogene
    termFr: Œstrogène
    termEn: Oestrogen
    variants: [œstrogènes, estrogène, estrogènes]
    definitionFr: Hormone sexuelle féminine. On en trouve dans certaines pilules et certains traitements de la ménopause.
    definitionEn: A female sex hormone. It is found in some contraceptive pills and menopause treatments.
    seeAlso: [progestatif]

  - id: ophtalmique
    termFr: Ophtalmique
    termEn: Ophthalmic
    variants: [ophtalmiques]
    definitionFr: Qui concerne l’œil, ou qui est fait pour être mis dans l’œil.
    definitionEn: To do with the eye, or made to be put in the eye.
    seeAlso: [collyre]

  - id: opioide
    termFr: Opioïde
    termEn: Opioid
    variants: [opioïdes, opiacé, opiacés, morphinique, morphiniques]
    definitionFr: Médicament de la famille de la morphine, utilisé surtout contre la douleur. Il peut rendre dépendant et ralentir la respiration.
    definitionEn: A medicine of the morphine family, used mostly for pain. It can cause dependence and slow breathing.
    seeAlso: [dependance, depression-respiratoire]

  - id: orodispersible
    termFr: Orodispersible
    termEn: Orodispersible
    variants: [orodispersibles]
    definitionFr: Se dit d’un médicament qui fond vite dans la bouche.
    definitionEn: Describes a medicine that melts quickly in the mouth.
    seeAlso: [sublingual]

  - id: osteoporose
    termFr: Ostéoporose
    termEn: Osteoporosis
    definitionFr: 'Maladie qui rend les os fragiles : ils cassent plus facilement.'
    definitionEn: A condition that makes bones fragile, so they break more easily.

  - id: palpitation
    termFr: Palpitation
    termEn: Palpitations
    variants: [palpitations]
    definitionFr: Impression que le cœur bat trop fort, trop vite ou de façon irrégulière.
    definitionEn: The feeling that your heart is beating too hard, too fast or unevenly.
    seeAlso: [tachycardie, arythmie]

  - id: paludisme
    termFr: Paludisme
    termEn: Malaria
    definitionFr: Maladie due à un parasite transmis par des moustiques. Elle donne de la fièvre et peut être mortelle.
    definitionEn: An illness caused by a parasite spread by mosquitoes. It causes fever and can be fatal.

  - id: pancreas
    termFr: Pancréas
    termEn: Pancreas
    variants: [pancréatique, pancréatiques]
    definitionFr: Organe situé derrière l’estomac. Il aide à digérer et fabrique l’insuline.
    definitionEn: An organ behind the stomach. It helps digestion and makes insulin.
    seeAlso: [pancreatite, insuline]

  - id: pancreatite
    termFr: Pancréatite
    termEn: Pancreatitis
    variants: [pancréatites]
    definitionFr: Inflammation du pancréas, qui peut être grave. Elle donne souvent une forte douleur en haut du ventre, jusque dans le dos.
    definitionEn: Inflammation of the pancreas, which can be serious. It often causes severe pain in the upper belly that spreads to the back.
    seeAlso: [pancreas]

  - id: pancytopenie
    termFr: Pancytopénie
    termEn: Pancytopenia
    variants: [pancytopénies]
    definitionFr: Manque à la fois de globules rouges, de globules blancs et de plaquettes.
    definitionEn: Too few red cells, white cells and platelets, all at once.
    seeAlso: [aplasie-medullaire]

  - id: paresthesie
    termFr: Paresthésie
    termEn: Pins and needles
    variants: [paresthésies]
    definitionFr: Fourmillements, picotements ou engourdissement.
    definitionEn: Tingling, prickling or numbness.
    seeAlso: [neuropathie]

  - id: penicilline
    termFr: Pénicilline
    termEn: Penicillin
    variants: [pénicillines]
    definitionFr: Famille d’antibiotiques, dont fait partie l’amoxicilline.
    definitionEn: A family of antibiotics that includes amoxicillin.
    seeAlso: [antibiotique]

  - id: perforation
    termFr: Perforation
    termEn: Perforation
    variants: [perforations]
    definitionFr: Trou qui se forme dans une paroi du corps, comme le tympan. Dans l’estomac ou l’intestin, c’est une urgence.
    definitionEn: A hole that forms in a wall of the body, such as the eardrum. In the stomach or bowel, it is an emergency.
    seeAlso: [ulcere]

  - id: perfusion
    termFr: Perfusion
    termEn: Infusion (drip)
    variants: [perfusions]
    definitionFr: Passage lent d’un liquide dans le corps par un petit tuyau, le plus souvent dans une veine.
    definitionEn: A slow flow of liquid into the body through a small tube, usually into a vein.
    seeAlso: [intraveineux]

  - id: pharmacovigilance
    termFr: Pharmacovigilance
    termEn: Medicine safety monitoring
    definitionFr: Surveillance des effets indésirables des médicaments, grâce aux signalements des patients et des soignants.
    definitionEn: Keeping watch on the side effects of medicines, using reports from patients and health workers.
    seeAlso: [effet-indesirable]

  - id: phenylcetonurie
    termFr: Phénylcétonurie
    termEn: Phenylketonuria
    definitionFr: Maladie rare, de naissance, où le corps n’élimine pas bien la phénylalanine des aliments. En s’accumulant, elle abîme le cerveau.
    definitionEn: A rare inherited illness in which the body cannot break down the phenylalanine in food. As it builds up, it harms the brain.
    seeAlso: [aspartam]

  - id: pheochromocytome
    termFr: Phéochromocytome
    termEn: Phaeochromocytoma
    variants: [phéochromocytomes]
    definitionFr: Tumeur rare d’une petite glande posée sur le rein. Elle peut faire monter très fort la tension.
    definitionEn: A rare tumour of a small gland on top of the kidney. It can push blood pressure very high.
    seeAlso: [surrenale, hypertension]

  - id: phlebite
    termFr: Phlébite
    termEn: Phlebitis
    variants: [phlébites, thrombophlébite, thrombophlébites]
    definitionFr: Inflammation d’une veine, souvent bouchée par un caillot, surtout dans la jambe, qui peut gonfler et faire mal. Le caillot peut partir vers les poumons, ce qui est grave.
    definitionEn: An inflamed vein, often blocked by a clot, mostly in the leg, which can swell and hurt. The clot can travel to the lungs, which is serious.
    seeAlso: [thrombose, embolie-pulmonaire]

  - id: phosphatase-alcaline
    termFr: Phosphatase alcaline
    termEn: Alkaline phosphatase
    variants: [phosphatases alcalines]
    definitionFr: Enzyme mesurée par une prise de sang pour surveiller le foie et les os.
    definitionEn: An enzyme measured by a blood test to check the liver and bones.
    seeAlso: [cholestase]

  - id: photosensibilite
    termFr: Photosensibilité
    termEn: Sensitivity to sunlight
    variants: [photosensibilités, photosensibilisation, photosensibilisations]
    definitionFr: Réaction trop forte de la peau au soleil ou aux rayons UV, comme un coup de soleil qui arrive très vite.
    definitionEn: An overreaction of the skin to the sun or UV rays, like sunburn that comes very quickly.
    seeAlso: [erytheme]

  - id: placebo
    termFr: Placebo
    termEn: Placebo
    variants: [placebos]
    definitionFr: Faux médicament, sans substance active. Il sert de comparaison pour savoir si un vrai médicament marche.
    definitionEn: A dummy medicine with no active substance. It is used as a comparison to find out whether a real medicine works.
    seeAlso: [substance-active]

  - id: plaquettes-sanguines
    termFr: Plaquettes sanguines
    termEn: Platelets
    variants:
      [
        plaquette sanguine,
        taux de plaquettes,
        nombre de plaquettes,
        nombre des plaquettes,
        diminution des plaquettes,
        baisse des plaquettes,
        plaquettes dans le sang,
        thrombocytes,
      ]
    definitionFr: Tout petits éléments du sang qui se collent entre eux pour arrêter un saignement.
    definitionEn: Tiny parts of the blood that stick together to stop bleeding.
    seeAlso: [thrombopenie, coagulation]

  - id: plasmatique
    termFr: Plasmatique
    termEn: In the plasma
    variants: [plasmatiques]
    definitionFr: Qui concerne le plasma, la partie liquide du sang.
    definitionEn: To do with plasma, the liquid part of the blood.
    seeAlso: [serique]

  - id: pneumonie
    termFr: Pneumonie
    termEn: Pneumonia
    variants: [pneumonies]
    definitionFr: Infection ou inflammation des poumons, souvent avec de la fièvre, de la toux et un essoufflement.
    definitionEn: An infection or inflammation of the lungs, often with fever, a cough and breathlessness.
    seeAlso: [dyspnee]

  - id: polyarthrite-rhumatoide
    termFr: Polyarthrite rhumatoïde
    termEn: Rheumatoid arthritis
    definitionFr: Maladie durable où les défenses du corps attaquent plusieurs articulations, souvent celles des mains et des pieds.
    definitionEn: A long-lasting illness in which the body’s defences attack several joints, often in the hands and feet.
    seeAlso: [auto-immun, arthrite]

  - id: polype
    termFr: Polype
    termEn: Polyp
    variants: [polypes]
    definitionFr: Petite excroissance qui pousse sur une muqueuse, par exemple dans le nez ou l’intestin.
    definitionEn: A small growth on a moist lining, for example in the nose or bowel.
    seeAlso: [muqueuse]

  - id: porphyrie
    termFr: Porphyrie
    termEn: Porphyria
    variants: [porphyries]
    definitionFr: Maladie rare où le corps fabrique mal un composant de l’hémoglobine. Certains médicaments peuvent déclencher des crises graves.
    definitionEn: A rare illness in which the body has trouble making a part of haemoglobin. Some medicines can trigger serious attacks.
    seeAlso: [hemoglobine]

  - id: posologie
    termFr: Posologie
    termEn: Dosage
    variants: [posologies]
    definitionFr: Quantité de médicament à prendre, combien de fois et pendant combien de temps.
    definitionEn: How much of a medicine to take, how often and for how long.
    seeAlso: [surdosage]

  - id: pression-arterielle
    termFr: Pression artérielle
    termEn: Blood pressure
    variants: [tension artérielle]
    definitionFr: Force avec laquelle le sang pousse sur la paroi des artères. On dit aussi « la tension ».
    definitionEn: The force with which blood pushes on the walls of the arteries.
    seeAlso: [hypertension, hypotension]

  - id: progestatif
    termFr: Progestatif
    termEn: Progestogen
    variants: [progestative, progestatifs, progestatives]
    definitionFr: Médicament qui agit comme la progestérone, une hormone du cycle des règles et de la grossesse.
    definitionEn: A medicine that acts like progesterone, a hormone of the menstrual cycle and pregnancy.
    seeAlso: [oestrogene]

  - id: prolactine
    termFr: Prolactine
    termEn: Prolactin
    definitionFr: Hormone qui déclenche la fabrication du lait par les seins.
    definitionEn: The hormone that makes the breasts produce milk.
    seeAlso: [hormone]

  - id: pronostic-vital
    termFr: Pronostic vital
    termEn: Chances of survival
    definitionFr: Chances de rester en vie. Ce qui « engage » ou « menace » le pronostic vital peut faire mourir.
    definitionEn: The chances of staying alive. Something that threatens the “pronostic vital” can cause death.

  - id: prophylaxie
    termFr: Prophylaxie
    termEn: Prophylaxis
    variants: [prophylactique, prophylactiques]
    definitionFr: Traitement ou mesure qui sert à éviter une maladie.
    definitionEn: A treatment or step meant to prevent an illness.

  - id: prostate
    termFr: Prostate
    termEn: Prostate
    variants: [prostatique, prostatiques]
    definitionFr: Glande de l’homme, placée sous la vessie. Quand elle grossit, elle peut gêner le passage de l’urine.
    definitionEn: A gland below a man’s bladder. When it grows, it can make it harder to pass urine.
    seeAlso: [retention-urinaire]

  - id: prurit
    termFr: Prurit
    termEn: Itching
    variants: [prurits, prurigineux, prurigineuse, prurigineuses]
    definitionFr: Démangeaison, envie de se gratter.
    definitionEn: Itching, the urge to scratch.
    seeAlso: [urticaire]

  - id: pseudo-grippal
    termFr: Pseudo-grippal
    termEn: Flu-like
    variants: [pseudo-grippale, pseudo-grippaux, pseudo-grippales]
    definitionFr: 'Qui ressemble à la grippe : fièvre, frissons, courbatures et fatigue.'
    definitionEn: 'Like the flu: fever, chills, aches and tiredness.'

  - id: psoriasis
    termFr: Psoriasis
    termEn: Psoriasis
    definitionFr: Maladie durable de la peau, avec des plaques rouges couvertes de peaux blanches. Elle n’est pas contagieuse.
    definitionEn: A long-lasting skin condition with red patches covered in white scales. It is not catching.
    seeAlso: [desquamation]

  - id: psychose
    termFr: Psychose
    termEn: Psychosis
    variants: [psychoses, psychotique, psychotiques]
    definitionFr: Trouble où l’on perd le contact avec la réalité, par exemple en entendant des voix ou en croyant des choses fausses.
    definitionEn: A condition in which a person loses touch with reality, for example by hearing voices or believing things that are untrue.
    seeAlso: [schizophrenie, antipsychotique]

  - id: purpura
    termFr: Purpura
    termEn: Purpura
    variants: [purpuras]
    definitionFr: Taches rouges ou violettes, dues à de petits saignements dans la peau, qui ne s’effacent pas quand on appuie dessus. Avec de la fièvre, c’est une urgence.
    definitionEn: Red or purple spots, caused by small bleeds in the skin, that do not fade when pressed. With a fever, it is an emergency.
    seeAlso: [thrombopenie]

  - id: pustule
    termFr: Pustule
    termEn: Pustule
    variants: [pustules, pustuleux, pustuleuse, pustuleuses]
    definitionFr: Petit bouton rempli de pus.
    definitionEn: A small spot filled with pus.
    seeAlso: [vesicule]

  - id: pustulose-exanthematique
    termFr: Pustulose exanthématique
    termEn: Acute generalised exanthematous pustulosis
    variants: [PEAG]
    definitionFr: 'Réaction rare et grave à un médicament : la peau rougit vite et se couvre de petits boutons de pus, avec de la fièvre. C’est une urgence.'
    definitionEn: 'A rare, serious reaction to a medicine: the skin quickly turns red and is covered in small pus-filled spots, with fever. It is an emergency.'
    seeAlso: [pustule]

  - id: radiotherapie
    termFr: Radiothérapie
    termEn: Radiotherapy
    variants: [radiothérapies]
    definitionFr: Traitement par des rayons qui détruisent les cellules d’un cancer.
    definitionEn: Treatment with rays that destroy cancer cells.
    seeAlso: [chimiotherapie]

  - id: rash
    termFr: Rash
    termEn: Rash
    variants: [rashs, exanthème, exanthèmes]
    definitionFr: Apparition rapide de rougeurs ou de boutons sur la peau.
    definitionEn: Red patches or spots that appear quickly on the skin.
    seeAlso: [erytheme]

  - id: recepteur
    termFr: Récepteur
    termEn: Receptor
    variants: [récepteurs]
    definitionFr: Sorte de serrure d’une cellule. Quand la bonne substance s’y fixe, la cellule reçoit un message.
    definitionEn: A kind of lock on a cell. When the right substance fits into it, the cell gets a message.
    seeAlso: [agoniste, antagoniste]

  - id: rectocolite
    termFr: Rectocolite
    termEn: Ulcerative colitis
    variants: [rectocolites, rectocolite hémorragique, recto-colite hémorragique, colite ulcéreuse]
    definitionFr: Inflammation durable du rectum et du gros intestin, qui donne par périodes des diarrhées avec du sang.
    definitionEn: Long-lasting inflammation of the rectum and large bowel that causes bouts of bloody diarrhoea.
    seeAlso: [maladie-de-crohn]

  - id: reflux-gastro-oesophagien
    termFr: Reflux gastro-œsophagien
    termEn: Acid reflux
    variants: [RGO, reflux acide, reflux acides]
    definitionFr: Remontée du liquide acide de l’estomac vers la gorge. Elle donne souvent une brûlure dans la poitrine.
    definitionEn: Acid from the stomach rising towards the throat. It often causes a burning feeling in the chest.
    seeAlso: [oesophage, antiacide]

  - id: renal
    termFr: Rénal
    termEn: Renal
    variants: [rénale, rénaux, rénales]
    definitionFr: Qui concerne les reins, les organes qui filtrent le sang et fabriquent l’urine.
    definitionEn: To do with the kidneys, the organs that filter blood and make urine.
    seeAlso: [insuffisance-renale]

  - id: retention-urinaire
    termFr: Rétention urinaire
    termEn: Urinary retention
    variants: [rétention d’urine, rétention d’urines]
    definitionFr: La vessie se vide mal, ou plus du tout. Ne plus pouvoir uriner du tout est une urgence.
    definitionEn: The bladder empties poorly, or not at all. Being unable to pass any urine is an emergency.
    seeAlso: [miction, prostate]

  - id: retine
    termFr: Rétine
    termEn: Retina
    variants: [rétinien, rétinienne, rétiniens, rétiniennes]
    definitionFr: Fine couche au fond de l’œil, qui capte la lumière et permet de voir.
    definitionEn: A thin layer at the back of the eye that senses light and lets you see.

  - id: rhabdomyolyse
    termFr: Rhabdomyolyse
    termEn: Rhabdomyolysis
    variants: [rhabdomyolyses]
    definitionFr: Destruction des muscles, qui peut abîmer gravement les reins. Elle peut donner des douleurs, une faiblesse et des urines foncées.
    definitionEn: A breakdown of muscle that can seriously harm the kidneys. It can cause pain, weakness and dark urine.
    seeAlso: [myalgie, statine]

  - id: rhinite
    termFr: Rhinite
    termEn: Rhinitis
    variants: [rhinites]
    definitionFr: Inflammation de l’intérieur du nez, qui coule, se bouche ou fait éternuer.
    definitionEn: Inflammation inside the nose, which runs, gets blocked or makes you sneeze.
    seeAlso: [sinusite, antihistaminique]

  - id: schizophrenie
    termFr: Schizophrénie
    termEn: Schizophrenia
    definitionFr: Maladie mentale durable qui trouble les pensées, les émotions et la façon de percevoir la réalité.
    definitionEn: A long-lasting mental illness that disturbs thoughts, feelings and the way reality is perceived.
    seeAlso: [psychose]

  - id: secable
    termFr: Sécable
    termEn: Divisible
    variants: [sécables, quadrisécable, quadrisécables]
    definitionFr: 'Se dit d’un comprimé prévu pour être coupé en parts égales. Une rainure ne suffit pas à le savoir : certaines aident seulement à avaler le comprimé.'
    definitionEn: 'Describes a tablet designed to be split into equal doses. A groove alone does not prove this: some only make the tablet easier to swallow.'
    seeAlso: [comprime-pellicule]

  - id: sedatif
    termFr: Sédatif
    termEn: Sedative
    variants: [sédative, sédatifs, sédatives]
    definitionFr: Qui calme et peut donner envie de dormir.
    definitionEn: Calming, and able to make you sleepy.
    seeAlso: [sedation, hypnotique]

  - id: sedation
    termFr: Sédation
    termEn: Sedation
    variants: [sédations]
    definitionFr: État de calme ou de demi-sommeil provoqué par un médicament.
    definitionEn: A calm or half-asleep state caused by a medicine.
    seeAlso: [sedatif, somnolence]

  - id: sepsis
    termFr: Sepsis
    termEn: Sepsis
    variants: [septicémie, septicémies]
    definitionFr: Infection très grave, où la réaction de tout le corps abîme ses propres organes. C’est une urgence.
    definitionEn: A very serious infection in which the whole body’s reaction harms its own organs. It is an emergency.

  - id: serique
    termFr: Sérique
    termEn: In the serum
    variants: [sériques]
    definitionFr: Mesuré dans le sérum, le liquide qui reste quand le sang a coagulé.
    definitionEn: Measured in serum, the liquid left once blood has clotted.
    seeAlso: [plasmatique]

  - id: serotonine
    termFr: Sérotonine
    termEn: Serotonin
    definitionFr: Messager chimique des nerfs. Il agit notamment sur l’humeur, le sommeil et la digestion.
    definitionEn: A chemical messenger of the nerves. It affects mood, sleep and digestion, among other things.
    seeAlso: [isrs, syndrome-serotoninergique]

  - id: service-medical-rendu
    termFr: Service médical rendu
    termEn: Medical Benefit
    variants: [SMR]
    definitionFr: Avis de la Haute Autorité de santé sur l’utilité d’un médicament pour un usage précis, selon ses effets, ses risques et la gravité de la maladie. Il sert à décider du remboursement.
    definitionEn: The French health authority’s opinion on how useful a medicine is for one particular use, given its effects, its risks and how serious the illness is. It helps decide reimbursement.
    seeAlso: [autorisation-de-mise-sur-le-marche, effet-indesirable]

  - id: sevrage
    termFr: Sevrage
    termEn: Withdrawal
    variants: [sevrages]
    definitionFr: Arrêt d’un produit auquel le corps s’est habitué. Cet arrêt peut provoquer un manque, avec des signes pénibles, parfois graves.
    definitionEn: Stopping something the body has become used to. This can bring unpleasant, sometimes serious, symptoms.
    seeAlso: [dependance]

  - id: sinusite
    termFr: Sinusite
    termEn: Sinusitis
    variants: [sinusites]
    definitionFr: Inflammation des sinus, des creux dans les os autour du nez.
    definitionEn: Inflammation of the sinuses, the hollows in the bones around the nose.
    seeAlso: [rhinite]

  - id: somnolence
    termFr: Somnolence
    termEn: Drowsiness
    variants: [somnolences]
    definitionFr: Envie de dormir, difficulté à rester éveillé. Elle rend la conduite dangereuse.
    definitionEn: Feeling sleepy and finding it hard to stay awake. It makes driving dangerous.
    seeAlso: [sedation]

  - id: sous-cutane
    termFr: Sous-cutané
    termEn: Subcutaneous
    variants: [sous-cutanée, sous-cutanés, sous-cutanées]
    definitionFr: Juste sous la peau.
    definitionEn: Just under the skin.
    seeAlso: [intramusculaire]

  - id: spasme
    termFr: Spasme
    termEn: Spasm
    variants: [spasmes]
    definitionFr: Contraction soudaine d’un muscle, que l’on ne contrôle pas.
    definitionEn: A sudden tightening of a muscle that you cannot control.
    seeAlso: [bronchospasme]

  - id: statine
    termFr: Statine
    termEn: Statin
    variants: [statines]
    definitionFr: Médicament qui fait baisser le cholestérol dans le sang.
    definitionEn: A medicine that lowers cholesterol in the blood.
    seeAlso: [cholesterol]

  - id: stenose
    termFr: Sténose
    termEn: Stenosis
    variants: [sténoses]
    definitionFr: Rétrécissement d’un passage dans le corps, comme une artère ou une valve du cœur.
    definitionEn: A narrowing of a passage in the body, such as an artery or a heart valve.
    seeAlso: [occlusion-intestinale]

  - id: stomatite
    termFr: Stomatite
    termEn: Stomatitis
    variants: [stomatites]
    definitionFr: Inflammation de l’intérieur de la bouche.
    definitionEn: Inflammation of the inside of the mouth.
    seeAlso: [aphte]

  - id: sublingual
    termFr: Sublingual
    termEn: Sublingual
    variants: [sublinguale, sublinguaux, sublinguales]
    definitionFr: Sous la langue.
    definitionEn: Under the tongue.
    seeAlso: [orodispersible]

  - id: substance-active
    termFr: Substance active
    termEn: Active substance
    variants: [substances actives, principe actif, principes actifs]
    definitionFr: Ingrédient du médicament qui agit sur le corps ou sur la maladie.
    definitionEn: The ingredient of a medicine that acts on the body or the illness.
    seeAlso: [excipient]

  - id: sulfamide
    termFr: Sulfamide
    termEn: Sulfonamide
    variants: [sulfamides]
    definitionFr: Famille chimique de médicaments, qui comprend des antibiotiques, des médicaments du diabète et des diurétiques.
    definitionEn: A chemical family of medicines that includes some antibiotics, diabetes medicines and diuretics.
    seeAlso: [antibiotique]

  - id: surdosage
    termFr: Surdosage
    termEn: Overdose
    variants: [surdosages, surdose]
    definitionFr: Quantité de médicament trop grande pour le corps. Cela peut être dangereux, même si l’on ne sent rien tout de suite.
    definitionEn: More of a medicine than the body can handle. It can be dangerous even if you feel nothing at first.
    seeAlso: [posologie]

  - id: surrenale
    termFr: Surrénale
    termEn: Adrenal gland
    variants: [surrénales, surrénalien, surrénalienne, surrénaliens, surrénaliennes]
    definitionFr: Petite glande posée sur chaque rein. Elle fabrique des hormones, comme le cortisol et l’adrénaline.
    definitionEn: A small gland on top of each kidney. It makes hormones such as cortisol and adrenaline.
    seeAlso: [adrenaline, syndrome-de-cushing]

  - id: symptomatique
    termFr: Symptomatique
    termEn: Symptomatic
    variants: [symptomatiques]
    definitionFr: Un traitement symptomatique soulage les signes d’une maladie sans en soigner la cause. Une maladie symptomatique donne des signes que l’on ressent.
    definitionEn: A symptomatic treatment eases the signs of an illness without curing its cause. A symptomatic illness causes signs you can feel.

  - id: syncope
    termFr: Syncope
    termEn: Fainting
    variants: [syncopes]
    definitionFr: Perte de connaissance soudaine et courte, parce que le cerveau manque un instant de sang.
    definitionEn: A sudden, short loss of consciousness, because the brain briefly lacks blood.
    seeAlso: [hypotension]

  - id: syndrome-de-cushing
    termFr: Syndrome de Cushing
    termEn: Cushing’s syndrome
    definitionFr: 'Effets d’un excès prolongé de cortisol ou de corticoïdes : visage arrondi, prise de poids, peau fragile.'
    definitionEn: 'The effects of too much cortisol or steroid medicine over time: a round face, weight gain and fragile skin.'
    seeAlso: [corticoide, surrenale]

  - id: syndrome-de-raynaud
    termFr: Syndrome de Raynaud
    termEn: Raynaud’s syndrome
    variants: [phénomène de Raynaud, maladie de Raynaud]
    definitionFr: Les doigts ou les orteils deviennent blancs ou bleus et font mal, surtout au froid, car le sang y passe mal.
    definitionEn: Fingers or toes turn white or blue and hurt, mostly in the cold, because blood flows poorly to them.
    seeAlso: [vasoconstricteur]

  - id: syndrome-de-stevens-johnson
    termFr: Syndrome de Stevens-Johnson
    termEn: Stevens-Johnson syndrome
    variants: [Stevens-Johnson, syndrome de Steven-Johnson]
    definitionFr: 'Réaction rare et très grave : la peau et les muqueuses font des cloques et se décollent, souvent avec de la fièvre. C’est une urgence.'
    definitionEn: A rare, very serious reaction in which the skin and moist linings blister and peel, often with fever. It is an emergency.
    seeAlso: [necrolyse-epidermique-toxique]

  - id: syndrome-malin-des-neuroleptiques
    termFr: Syndrome malin des neuroleptiques
    termEn: Neuroleptic malignant syndrome
    definitionFr: Réaction rare à certains médicaments, avec forte fièvre, muscles raides et confusion. C’est une urgence.
    definitionEn: A rare reaction to some medicines, with high fever, stiff muscles and confusion. It is an emergency.
    seeAlso: [neuroleptique]

  - id: syndrome-serotoninergique
    termFr: Syndrome sérotoninergique
    termEn: Serotonin syndrome
    definitionFr: Excès de sérotonine dû à des médicaments, avec agitation, sueurs, tremblements et fièvre. C’est une urgence.
    definitionEn: Too much serotonin, caused by medicines, with restlessness, sweating, shaking and fever. It is an emergency.
    seeAlso: [serotonine, isrs]

  - id: systemique
    termFr: Systémique
    termEn: Systemic
    variants: [systémiques]
    definitionFr: Qui touche tout le corps, et pas un seul endroit.
    definitionEn: Affecting the whole body, not just one spot.
    seeAlso: [topique]

  - id: tachycardie
    termFr: Tachycardie
    termEn: Tachycardia
    variants: [tachycardies]
    definitionFr: Cœur qui bat trop vite.
    definitionEn: A heartbeat that is too fast.
    seeAlso: [bradycardie, arythmie]

  - id: thoracique
    termFr: Thoracique
    termEn: Thoracic
    variants: [thoraciques]
    definitionFr: Qui concerne la poitrine.
    definitionEn: To do with the chest.

  - id: thrombopenie
    termFr: Thrombopénie
    termEn: Thrombocytopenia
    variants: [thrombopénies, thrombocytopénie, thrombocytopénies]
    definitionFr: Manque de plaquettes dans le sang. Les bleus et les saignements arrivent plus facilement.
    definitionEn: Too few platelets in the blood. Bruises and bleeding happen more easily.
    seeAlso: [plaquettes-sanguines, purpura]

  - id: thrombose
    termFr: Thrombose
    termEn: Thrombosis
    variants: [thromboses, thrombotique, thrombotiques]
    definitionFr: Formation d’un caillot qui bouche une veine ou une artère. Cela peut être grave.
    definitionEn: A clot that forms in a vein or artery and blocks it. This can be serious.
    seeAlso: [phlebite, embolie]

  - id: thyroide
    termFr: Thyroïde
    termEn: Thyroid
    variants: [thyroïdien, thyroïdienne, thyroïdiens, thyroïdiennes]
    definitionFr: Glande située à l’avant du cou. Ses hormones règlent la vitesse à laquelle le corps fonctionne.
    definitionEn: A gland at the front of the neck. Its hormones set how fast the body works.
    seeAlso: [hyperthyroidie, hypothyroidie]

  - id: topique
    termFr: Topique
    termEn: Topical
    variants: [topiques]
    definitionFr: Qui s’applique sur une zone du corps, comme la peau, pour agir sur place. Une partie peut quand même passer dans le sang.
    definitionEn: Applied to one area of the body, such as the skin, to work there. Some can still get into the blood.
    seeAlso: [systemique, cutane]

  - id: torsade-de-pointes
    termFr: Torsade de pointes
    termEn: Torsades de pointes
    variants: [torsades de pointes, torsade de pointe, torsades de pointe]
    definitionFr: Emballement très dangereux du cœur. Il peut provoquer un évanouissement ou un arrêt cardiaque.
    definitionEn: A very dangerous racing heart rhythm. It can cause fainting or stop the heart.
    seeAlso: [intervalle-qt, arythmie]

  - id: transaminase
    termFr: Transaminase
    termEn: Transaminase
    variants: [transaminases, ALAT, ASAT]
    definitionFr: Enzyme mesurée par une prise de sang. Un taux élevé peut montrer que le foie souffre.
    definitionEn: An enzyme measured by a blood test. A high level can show that the liver is being harmed.
    seeAlso: [hepatite, enzyme]

  - id: transdermique
    termFr: Transdermique
    termEn: Transdermal
    variants: [transdermiques]
    definitionFr: Qui passe à travers la peau pour arriver dans le sang, comme avec un patch.
    definitionEn: Passing through the skin into the blood, as with a patch.
    seeAlso: [cutane]

  - id: tricyclique
    termFr: Tricyclique
    termEn: Tricyclic
    variants: [tricycliques, imipraminique, imipraminiques]
    definitionFr: Se dit d’une famille ancienne d’antidépresseurs, comme l’amitriptyline.
    definitionEn: Describes an older family of antidepressants, such as amitriptyline.
    seeAlso: [antidepresseur]

  - id: triglyceride
    termFr: Triglycéride
    termEn: Triglyceride
    variants: [triglycérides]
    definitionFr: Graisse qui circule dans le sang et sert de réserve d’énergie.
    definitionEn: A fat that travels in the blood and stores energy.
    seeAlso: [lipide]

  - id: tuberculose
    termFr: Tuberculose
    termEn: Tuberculosis
    definitionFr: Infection contagieuse due à une bactérie, qui touche surtout les poumons.
    definitionEn: An infection by bacteria that spreads between people and mainly affects the lungs.

  - id: ulceration
    termFr: Ulcération
    termEn: Ulceration
    variants: [ulcérations]
    definitionFr: Formation d’une plaie ouverte sur la peau ou sur une muqueuse.
    definitionEn: The forming of an open sore on the skin or a moist lining.
    seeAlso: [ulcere, aphte]

  - id: ulcere
    termFr: Ulcère
    termEn: Ulcer
    variants: [ulcères]
    definitionFr: Plaie creuse qui guérit mal, par exemple dans l’estomac ou sur la peau.
    definitionEn: An open sore that heals poorly, for example in the stomach or on the skin.
    seeAlso: [ulceration, perforation]

  - id: urticaire
    termFr: Urticaire
    termEn: Hives
    variants: [urticaires]
    definitionFr: Plaques rouges en relief qui démangent, comme des piqûres d’ortie.
    definitionEn: Raised, itchy red patches, like nettle stings.
    seeAlso: [prurit, angioedeme]

  - id: vascularite
    termFr: Vascularite
    termEn: Vasculitis
    variants: [vascularites]
    definitionFr: Inflammation des vaisseaux sanguins.
    definitionEn: Inflammation of the blood vessels.
    seeAlso: [purpura]

  - id: vasoconstricteur
    termFr: Vasoconstricteur
    termEn: Vasoconstrictor
    variants: [vasoconstricteurs]
    definitionFr: Médicament qui resserre les vaisseaux sanguins, par exemple pour déboucher le nez.
    definitionEn: A medicine that narrows blood vessels, for example to unblock the nose.
    seeAlso: [hypertension]

  - id: ventriculaire
    termFr: Ventriculaire
    termEn: Ventricular
    variants: [ventriculaires]
    definitionFr: Qui concerne les ventricules, les deux grandes cavités qui chassent le sang hors du cœur. Le cerveau a aussi des cavités de ce nom.
    definitionEn: To do with the ventricles, the two large chambers that pump blood out of the heart. The brain also has spaces with this name.
    seeAlso: [arythmie]

  - id: vesicule
    termFr: Vésicule
    termEn: Small blister
    variants: [vésicules]
    definitionFr: Petite cloque remplie de liquide clair. Le mot peut aussi désigner la vésicule biliaire.
    definitionEn: A small blister filled with clear fluid. The French word can also mean the gallbladder.
    seeAlso: [bulleux, vesicule-biliaire]

  - id: vesicule-biliaire
    termFr: Vésicule biliaire
    termEn: Gallbladder
    definitionFr: Petite poche placée sous le foie, qui garde la bile en réserve.
    definitionEn: A small pouch under the liver that stores bile.
    seeAlso: [biliaire]

  - id: vih
    termFr: VIH
    termEn: HIV
    definitionFr: Virus qui affaiblit les défenses du corps. Sans traitement, il peut conduire au sida.
    definitionEn: A virus that weakens the body’s defences. Without treatment it can lead to AIDS.
    seeAlso: [immunodeficience]
