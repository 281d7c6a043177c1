# Substances on the journal Prescrire's yearly list of medications to avoid. The list is partial and
# model-compiled, and the reasons are not the journal's wording. Format: docs/content.md.
url: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/evolutions-du-bilan
updatedAt: 2025-12-01
rules:
  # Cancer and blood
  - substance: défibrotide
    reasonFr: Le défibrotide peut provoquer des saignements, parfois mortels.
    reasonEn: Defibrotide can cause bleeding, which is sometimes fatal.
    year: 2026
    url: https://www.prescrire.org/Fr/202/1831/55921/0/PositionDetails.aspx
    updatedAt: 2025-12-01
    evidence:
      listing: https://mumy.co.uk/89-medications-to-avoid-in-france-the-new-2026-list/?noamp=mobile
      harm: https://www.prescrire.org/Fr/202/1831/55921/0/PositionDetails.aspx

  - substance: roxadustat
    reasonFr: Le roxadustat pourrait augmenter le risque de décès chez certains patients.
    reasonEn: Roxadustat may raise the risk of death in some patients.
    year: 2026
    url: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/evolutions-du-bilan
    updatedAt: 2025-12-01
    evidence:
      listing: https://mumy.co.uk/89-medications-to-avoid-in-france-the-new-2026-list/?noamp=mobile
      harm: https://acemind.net/the-2023-blacklist-of-drugs-more-dangerous-than-useful-according-to-the-magazine-prescrire

  - substance: trabectédine
    reasonFr: La trabectédine abîme très souvent, et gravement, le tube digestif, le sang, le foie ou les muscles.
    reasonEn: Trabectedin very often does serious harm to the gut, blood, liver or muscles.
    year: 2026
    url: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/evolutions-du-bilan
    updatedAt: 2025-12-01
    evidence:
      listing: https://mumy.co.uk/89-medications-to-avoid-in-france-the-new-2026-list/?noamp=mobile
      harm: http://www.psychomedia.qc.ca/cancer/2015-02-23/5-medicaments-a-eviter-selon-prescrire

  - substance: vandétanib
    reasonFr: Le vandétanib peut provoquer de fortes diarrhées, des maladies des poumons, une tension trop élevée et un dérèglement du cœur, parfois mortel.
    reasonEn: Vandetanib can cause severe diarrhoea, lung disease, high blood pressure and a disturbed heartbeat, which is sometimes fatal.
    year: 2026
    url: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/evolutions-du-bilan
    updatedAt: 2025-12-01
    evidence:
      listing: https://mumy.co.uk/89-medications-to-avoid-in-france-the-new-2026-list/?noamp=mobile
      harm: https://afnem.fr/index.php/infos-medicos-sociales/actualites/284-caprelsa-un-traitement-du-cmt-conteste

  - substance: vinflunine
    reasonFr: La vinflunine est souvent toxique pour le sang, parfois jusqu’au décès. Elle peut aussi abîmer l’intestin, les nerfs et le cœur.
    reasonEn: Vinflunine is often toxic to the blood, sometimes fatally. It can also harm the bowel, nerves and heart.
    year: 2026
    url: https://www.prescrire.org/Fr/3/31/46707/0/NewsDetails.aspx?page=1
    updatedAt: 2025-12-01
    evidence:
      listing: https://mumy.co.uk/89-medications-to-avoid-in-france-the-new-2026-list/?noamp=mobile
      harm: https://www.prescrire.org/Fr/3/31/46707/0/NewsDetails.aspx?page=1

  # Heart and blood vessels
  - substance: aliskirène
    reasonFr: Dans un essai chez des personnes diabétiques, l’aliskirène a été lié à des accidents du cœur ou des vaisseaux et à des défaillances des reins.
    reasonEn: In a trial in people with diabetes, aliskiren was linked to heart or blood vessel events and to kidney failure.
    year: 2026
    url: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/evolutions-du-bilan
    updatedAt: 2025-12-01
    evidence:
      listing: https://mumy.co.uk/89-medications-to-avoid-in-france-the-new-2026-list/?noamp=mobile
      harm: https://studylibfr.com/doc/9967364/pour-mieux-soigner--des-m%C3%A9dicaments-%C3%A0-%C3%A9carter---bilan

  - substance: andexanet alfa
    reasonFr: L’andexanet alfa peut provoquer des caillots de sang aux conséquences graves.
    reasonEn: Andexanet alfa can cause blood clots with serious consequences.
    year: 2026
    url: https://www.prescrire.org/medicaments-a-ecarter/506-principales-evolutions-en-2025-du-bilan-des-medicaments-a-ecarter
    updatedAt: 2025-12-01
    evidence:
      listing: https://www.prescrire.org/medicaments-a-ecarter/506-principales-evolutions-en-2025-du-bilan-des-medicaments-a-ecarter
      harm: https://www.prescrire.org/medicaments-a-ecarter/506-principales-evolutions-en-2025-du-bilan-des-medicaments-a-ecarter

  - substance: bézafibrate
    reasonFr: Le bézafibrate peut être nocif pour la peau, le sang et les reins.
    reasonEn: Bezafibrate can harm the skin, blood and kidneys.
    year: 2026
    url: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/evolutions-du-bilan
    updatedAt: 2025-12-01
    evidence:
      listing: https://mumy.co.uk/89-medications-to-avoid-in-france-the-new-2026-list/?noamp=mobile
      harm: http://www.psychomedia.qc.ca/sante-cardiovasculaire/2018-02-20/medicaments-de-cardiologie-plus-dangereux-qu-utiles-prescrire

  - substance: ciprofibrate
    reasonFr: Le ciprofibrate peut être nocif pour la peau, le sang et les reins.
    reasonEn: Ciprofibrate can harm the skin, blood and kidneys.
    year: 2026
    url: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/evolutions-du-bilan
    updatedAt: 2025-12-01
    evidence:
      listing: https://www.europesays.com/fr/?p=571452
      harm: http://www.psychomedia.qc.ca/sante-cardiovasculaire/2018-02-20/medicaments-de-cardiologie-plus-dangereux-qu-utiles-prescrire

  - substance: fénofibrate
    reasonFr: Le fénofibrate peut être nocif pour la peau, le sang et les reins.
    reasonEn: Fenofibrate can harm the skin, blood and kidneys.
    year: 2026
    url: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/evolutions-du-bilan
    updatedAt: 2025-12-01
    evidence:
      listing: https://mumy.co.uk/89-medications-to-avoid-in-france-the-new-2026-list/?noamp=mobile
      harm: http://www.psychomedia.qc.ca/sante-cardiovasculaire/2018-02-20/medicaments-de-cardiologie-plus-dangereux-qu-utiles-prescrire

  - substance: dronédarone
    reasonFr: La dronédarone peut abîmer gravement le foie, les poumons et le cœur.
    reasonEn: Dronedarone can seriously harm the liver, lungs and heart.
    year: 2026
    url: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/evolutions-du-bilan
    updatedAt: 2025-12-01
    evidence:
      listing: https://mumy.co.uk/89-medications-to-avoid-in-france-the-new-2026-list/?noamp=mobile
      harm: http://www.psychomedia.qc.ca/sante-cardiovasculaire/2018-02-20/medicaments-de-cardiologie-plus-dangereux-qu-utiles-prescrire

  - substance: ivabradine
    reasonFr: L’ivabradine peut troubler la vue, trop ralentir ou dérégler le cœur, et provoquer une crise cardiaque.
    reasonEn: Ivabradine can disturb vision, make the heartbeat too slow or irregular, and cause a heart attack.
    year: 2026
    url: https://www.prescrire.org/Fr/202/1829/55933/0/PositionDetails.aspx
    updatedAt: 2025-12-01
    evidence:
      listing: https://mumy.co.uk/89-medications-to-avoid-in-france-the-new-2026-list/?noamp=mobile
      harm: https://www.prescrire.org/Fr/202/1829/55933/0/PositionDetails.aspx

  - substance: nicorandil
    reasonFr: Le nicorandil peut creuser des plaies dans la peau, les muqueuses et la surface de l’œil.
    reasonEn: Nicorandil can cause open sores on the skin, the body’s moist linings and the surface of the eye.
    year: 2026
    url: https://www.prescrire.org/effets-indesirables/508-nicorandil-face-aux-dangers-averes-le-maintien-sur-le-marche-est-incomprehensible
    updatedAt: 2025-12-01
    evidence:
      listing: https://mumy.co.uk/89-medications-to-avoid-in-france-the-new-2026-list/?noamp=mobile
      harm: https://www.prescrire.org/effets-indesirables/508-nicorandil-face-aux-dangers-averes-le-maintien-sur-le-marche-est-incomprehensible

  - substance: olmésartan
    reasonFr: L’olmésartan peut provoquer une maladie de l’intestin, avec des diarrhées qui durent, et une inflammation du foie.
    reasonEn: Olmesartan can cause a bowel disease with long-lasting diarrhoea, and inflammation of the liver.
    year: 2026
    url: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/cardiologie/olmesartan-alteis-olmetec-et-associe-avec-l-hydrochlorothiazide-dans-alteisduo-coolmetec-et-associe-avec-l-amlodipine-dans-axeler-sevikar-un-medicament-a-ecarter-des-soins
    updatedAt: 2025-12-01
    evidence:
      listing: https://mumy.co.uk/89-medications-to-avoid-in-france-the-new-2026-list/?noamp=mobile
      harm: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/cardiologie/olmesartan-alteis-olmetec-et-associe-avec-l-hydrochlorothiazide-dans-alteisduo-coolmetec-et-associe-avec-l-amlodipine-dans-axeler-sevikar-un-medicament-a-ecarter-des-soins

  - substance: trimétazidine
    reasonFr: La trimétazidine peut provoquer des signes proches de la maladie de Parkinson, des hallucinations et un manque de plaquettes dans le sang.
    reasonEn: Trimetazidine can cause signs like those of Parkinson’s disease, hallucinations and too few platelets in the blood.
    year: 2026
    url: https://www.prescrire.org/Fr/202/1829/55937/0/PositionDetails.aspx
    updatedAt: 2025-12-01
    evidence:
      listing: https://mumy.co.uk/89-medications-to-avoid-in-france-the-new-2026-list/?noamp=mobile
      harm: https://www.prescrire.org/Fr/202/1829/55937/0/PositionDetails.aspx

  - substance: vernakalant
    reasonFr: Le vernakalant peut dérégler le rythme du cœur.
    reasonEn: Vernakalant can disturb the heart’s rhythm.
    year: 2024
    url: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/evolutions-du-bilan
    updatedAt: 2023-12-01
    evidence:
      listing: http://www.psychomedia.qc.ca/sante-cardiovasculaire/2018-02-20/medicaments-de-cardiologie-plus-dangereux-qu-utiles-prescrire
      harm: http://www.psychomedia.qc.ca/sante-cardiovasculaire/2018-02-20/medicaments-de-cardiologie-plus-dangereux-qu-utiles-prescrire

  # Skin and allergy
  - substance: finastéride
    strengths: [1 mg]
    reasonFr: Dosé à 1 mg contre la chute des cheveux, le finastéride peut provoquer des problèmes sexuels, une dépression, des idées de suicide et un cancer du sein.
    reasonEn: At 1 mg for hair loss, finasteride can cause sexual problems, depression, thoughts of suicide and breast cancer.
    year: 2026
    url: https://prescrire.org/Fr/202/1833/60444/0/PositionDetails.aspx
    updatedAt: 2025-12-01
    evidence:
      listing: https://mumy.co.uk/89-medications-to-avoid-in-france-the-new-2026-list/?noamp=mobile
      harm: https://prescrire.org/Fr/202/1833/60444/0/PositionDetails.aspx

  - substance: méquitazine
    reasonFr: La méquitazine peut dérégler le rythme du cœur.
    reasonEn: Mequitazine can disturb the heart’s rhythm.
    year: 2026
    url: https://www.prescrire.org/Fr/202/1833/55939/0/PositionDetails.aspx
    updatedAt: 2025-12-01
    evidence:
      listing: https://mumy.co.uk/89-medications-to-avoid-in-france-the-new-2026-list/?noamp=mobile
      harm: https://www.prescrire.org/Fr/202/1833/55939/0/PositionDetails.aspx

  - substance: tacrolimus
    routes: [cutanée]
    fallbackCis: [63213392, 66080171, 67798840]
    reasonFr: Appliqué sur la peau contre l’eczéma, le tacrolimus fait courir un risque de cancer de la peau et de lymphome (un cancer de certains globules blancs).
    reasonEn: Applied to the skin for eczema, tacrolimus carries a risk of skin cancer and of lymphoma (a cancer of some white blood cells).
    year: 2026
    url: https://www.prescrire.org/Fr/202/1833/55941/0/PositionDetails.aspx
    updatedAt: 2025-12-01
    evidence:
      listing: https://mumy.co.uk/89-medications-to-avoid-in-france-the-new-2026-list/?noamp=mobile
      harm: https://www.prescrire.org/Fr/202/1833/55941/0/PositionDetails.aspx

  # Diabetes and weight
  - substance: alogliptine
    reasonFr: L’alogliptine peut provoquer des allergies graves et des infections, et abîmer le pancréas, le foie ou les reins.
    reasonEn: Alogliptin can cause serious allergies and infections, and harm the pancreas, liver or kidneys.
    year: 2026
    url: https://prescrire.org/Fr/202/1836/55946/0/PositionDetails.aspx
    updatedAt: 2025-12-01
    evidence:
      listing: https://mumy.co.uk/89-medications-to-avoid-in-france-the-new-2026-list/?noamp=mobile
      harm: http://www.psychomedia.qc.ca/sante/2017-03-18/traitement-diabete-gliptines-effets-secondaires

  - substance: linagliptine
    reasonFr: La linagliptine peut provoquer des allergies graves et des infections, et abîmer le pancréas, le foie ou les reins.
    reasonEn: Linagliptin can cause serious allergies and infections, and harm the pancreas, liver or kidneys.
    year: 2024
    url: https://prescrire.org/Fr/202/1836/55946/0/PositionDetails.aspx
    updatedAt: 2023-12-01
    evidence:
      listing: https://prescrire.org/Fr/202/1836/55946/0/PositionDetails.aspx
      harm: http://www.psychomedia.qc.ca/sante/2017-03-18/traitement-diabete-gliptines-effets-secondaires

  - substance: saxagliptine
    reasonFr: La saxagliptine peut abîmer gravement le pancréas et la peau.
    reasonEn: Saxagliptin can seriously harm the pancreas and the skin.
    year: 2024
    url: https://prescrire.org/Fr/202/1836/55946/0/PositionDetails.aspx
    updatedAt: 2023-12-01
    evidence:
      listing: https://prescrire.org/Fr/202/1836/55946/0/PositionDetails.aspx
      harm: http://prescrire.org/fr/3/31/49112/0/NewsDetails.aspx

  - substance: sitagliptine
    reasonFr: La sitagliptine peut abîmer gravement le pancréas et la peau.
    reasonEn: Sitagliptin can seriously harm the pancreas and the skin.
    year: 2026
    url: https://prescrire.org/Fr/202/1836/55946/0/PositionDetails.aspx
    updatedAt: 2025-12-01
    evidence:
      listing: https://mumy.co.uk/89-medications-to-avoid-in-france-the-new-2026-list/?noamp=mobile
      harm: http://prescrire.org/fr/3/31/49112/0/NewsDetails.aspx

  - substance: vildagliptine
    reasonFr: La vildagliptine peut abîmer gravement le pancréas et la peau.
    reasonEn: Vildagliptin can seriously harm the pancreas and the skin.
    year: 2026
    url: https://prescrire.org/Fr/202/1836/55946/0/PositionDetails.aspx
    updatedAt: 2025-12-01
    evidence:
      listing: https://mumy.co.uk/89-medications-to-avoid-in-france-the-new-2026-list/?noamp=mobile
      harm: http://prescrire.org/fr/3/31/49112/0/NewsDetails.aspx

  - substance: orlistat
    reasonFr: L’orlistat provoque souvent des diarrhées, des fuites de selles grasses et des maux de ventre. Il peut gêner l’absorption des vitamines et affaiblir d’autres médicaments, dont la pilule.
    reasonEn: Orlistat often causes diarrhoea, oily leakage and stomach pain. It can hinder the uptake of vitamins and weaken other medicines, including the pill.
    year: 2026
    url: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/evolutions-du-bilan
    updatedAt: 2025-12-01
    evidence:
      listing: https://mumy.co.uk/89-medications-to-avoid-in-france-the-new-2026-list/?noamp=mobile
      harm: https://www.prescrire.org/Fr/3/31/24083/0/2009/ArchiveNewsDetails.aspx?page=4

  # Pain, joints and bones
  - substance: acéclofénac
    routes: [orale]
    fallbackCis: [63092688, 64130871, 64937530, 66300735, 68600724]
    reasonFr: Pris par la bouche, l’acéclofénac cause plus de crises cardiaques, de faiblesses du cœur et de décès liés au cœur ou aux vaisseaux que d’autres anti-inflammatoires.
    reasonEn: Taken by mouth, aceclofenac causes more heart attacks, heart failure and deaths from heart or blood vessel disease than some other anti-inflammatories.
    year: 2026
    url: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/evolutions-du-bilan
    updatedAt: 2025-12-01
    evidence:
      listing: https://mumy.co.uk/89-medications-to-avoid-in-france-the-new-2026-list/?noamp=mobile
      harm: http://www.psychomedia.qc.ca/sante/2019-02-01/liste-medicaments-antidouleurs-rhumatologie-dangereux-avis-prescrire

  - substance: diclofénac
    routes: [orale]
    fallbackCis:
      [
        60980979,
        60981771,
        62431527,
        62504861,
        62815360,
        63225081,
        64497629,
        65215068,
        66197032,
        66488326,
        66544465,
        66584214,
        67411717,
        67436923,
        67954855,
        68344335,
        68649828,
      ]
    reasonFr: Pris par la bouche, le diclofénac cause plus de crises cardiaques, de faiblesses du cœur et de décès liés au cœur ou aux vaisseaux que d’autres anti-inflammatoires.
    reasonEn: Taken by mouth, diclofenac causes more heart attacks, heart failure and deaths from heart or blood vessel disease than some other anti-inflammatories.
    year: 2026
    url: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/evolutions-du-bilan
    updatedAt: 2025-12-01
    evidence:
      listing: https://mumy.co.uk/89-medications-to-avoid-in-france-the-new-2026-list/?noamp=mobile
      harm: http://www.psychomedia.qc.ca/sante/2019-02-01/liste-medicaments-antidouleurs-rhumatologie-dangereux-avis-prescrire

  - substance: célécoxib
    reasonFr: Le célécoxib cause plus de caillots, de crises cardiaques et de réactions de la peau que d’autres anti-inflammatoires.
    reasonEn: Celecoxib causes more blood clots, heart attacks and skin reactions than some other anti-inflammatories.
    year: 2026
    url: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/evolutions-du-bilan
    updatedAt: 2025-12-01
    evidence:
      listing: https://mumy.co.uk/89-medications-to-avoid-in-france-the-new-2026-list/?noamp=mobile
      harm: http://www.psychomedia.qc.ca/sante/2019-02-01/liste-medicaments-antidouleurs-rhumatologie-dangereux-avis-prescrire

  - substance: étoricoxib
    reasonFr: L’étoricoxib cause plus de caillots, de crises cardiaques et de réactions de la peau que d’autres anti-inflammatoires.
    reasonEn: Etoricoxib causes more blood clots, heart attacks and skin reactions than some other anti-inflammatories.
    year: 2024
    url: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/evolutions-du-bilan
    updatedAt: 2023-12-01
    evidence:
      listing: http://www.psychomedia.qc.ca/sante/2019-02-01/liste-medicaments-antidouleurs-rhumatologie-dangereux-avis-prescrire
      harm: http://www.psychomedia.qc.ca/sante/2019-02-01/liste-medicaments-antidouleurs-rhumatologie-dangereux-avis-prescrire

  - substance: parécoxib
    reasonFr: Le parécoxib cause plus de caillots, de crises cardiaques et de réactions de la peau que d’autres anti-inflammatoires.
    reasonEn: Parecoxib causes more blood clots, heart attacks and skin reactions than some other anti-inflammatories.
    year: 2024
    url: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/evolutions-du-bilan
    updatedAt: 2023-12-01
    evidence:
      listing: http://www.psychomedia.qc.ca/sante/2019-02-01/liste-medicaments-antidouleurs-rhumatologie-dangereux-avis-prescrire
      harm: http://www.psychomedia.qc.ca/sante/2019-02-01/liste-medicaments-antidouleurs-rhumatologie-dangereux-avis-prescrire

  - substance: méloxicam
    reasonFr: Le méloxicam cause plus de problèmes digestifs et de réactions de la peau, parfois très graves, que d’autres anti-inflammatoires.
    reasonEn: Meloxicam causes more digestive problems and skin reactions, sometimes very serious, than some other anti-inflammatories.
    year: 2024
    url: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/evolutions-du-bilan
    updatedAt: 2023-12-01
    evidence:
      listing: http://www.psychomedia.qc.ca/sante/2019-02-01/liste-medicaments-antidouleurs-rhumatologie-dangereux-avis-prescrire
      harm: http://www.psychomedia.qc.ca/sante/2019-02-01/liste-medicaments-antidouleurs-rhumatologie-dangereux-avis-prescrire

  - substance: piroxicam
    routes: [orale, intramusculaire, rectale]
    fallbackCis:
      [
        61673399,
        62096096,
        62163538,
        65592763,
        67214342,
        67229344,
        67492391,
        67633600,
        67785736,
        68626690,
        68659391,
        69052120,
        69482905,
        69721369,
      ]
    reasonFr: Avalé, injecté ou en suppositoire, le piroxicam cause plus de problèmes digestifs et de réactions de la peau, parfois très graves, que d’autres anti-inflammatoires.
    reasonEn: Swallowed, injected or as a suppository, piroxicam causes more digestive problems and skin reactions, sometimes very serious, than some other anti-inflammatories.
    year: 2024
    url: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/evolutions-du-bilan
    updatedAt: 2023-12-01
    evidence:
      listing: http://www.psychomedia.qc.ca/sante/2019-02-01/liste-medicaments-antidouleurs-rhumatologie-dangereux-avis-prescrire
      harm: http://www.psychomedia.qc.ca/sante/2019-02-01/liste-medicaments-antidouleurs-rhumatologie-dangereux-avis-prescrire

  - substance: ténoxicam
    routes: [orale, intramusculaire, rectale]
    fallbackCis: [67841804]
    reasonFr: Avalé, injecté ou en suppositoire, le ténoxicam cause plus de problèmes digestifs et de réactions de la peau, parfois très graves, que d’autres anti-inflammatoires.
    reasonEn: Swallowed, injected or as a suppository, tenoxicam causes more digestive problems and skin reactions, sometimes very serious, than some other anti-inflammatories.
    year: 2024
    url: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/evolutions-du-bilan
    updatedAt: 2023-12-01
    evidence:
      listing: http://www.psychomedia.qc.ca/sante/2019-02-01/liste-medicaments-antidouleurs-rhumatologie-dangereux-avis-prescrire
      harm: http://www.psychomedia.qc.ca/sante/2019-02-01/liste-medicaments-antidouleurs-rhumatologie-dangereux-avis-prescrire

  - substance: kétoprofène
    forms: [gel]
    fallbackCis: [61381943, 61832054, 63736058]
    reasonFr: En gel, le kétoprofène peut faire réagir la peau au soleil et déclencher un eczéma.
    reasonEn: As a gel, ketoprofen can make the skin react to sunlight and trigger eczema.
    year: 2024
    url: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/evolutions-du-bilan
    updatedAt: 2023-12-01
    evidence:
      listing: https://www.tf1info.fr/sante/medicaments-a-eviter-toux-rhumatologie-alzheimer-les-traitements-plus-dangereux-qu-utiles-selon-la-revue-prescrire-liste-2024-2279216.html
      harm: https://www.tf1info.fr/sante/medicaments-a-eviter-toux-rhumatologie-alzheimer-les-traitements-plus-dangereux-qu-utiles-selon-la-revue-prescrire-liste-2024-2279216.html

  - substance: chondroïtine
    reasonFr: La chondroïtine peut déclencher des réactions allergiques, dont un gonflement du visage et de la gorge.
    reasonEn: Chondroitin can trigger allergic reactions, including swelling of the face and throat.
    year: 2026
    url: https://www.prescrire.org/medicaments-a-ecarter/506-principales-evolutions-en-2025-du-bilan-des-medicaments-a-ecarter
    updatedAt: 2025-12-01
    evidence:
      listing: https://www.prescrire.org/medicaments-a-ecarter/506-principales-evolutions-en-2025-du-bilan-des-medicaments-a-ecarter
      harm: https://www.prescrire.org/medicaments-a-ecarter/506-principales-evolutions-en-2025-du-bilan-des-medicaments-a-ecarter

  - substance: glucosamine
    reasonFr: La glucosamine peut provoquer une inflammation du foie et des allergies qui causent des gonflements ou touchent les reins.
    reasonEn: Glucosamine can cause inflammation of the liver, and allergies that cause swelling or affect the kidneys.
    year: 2024
    url: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/douleur-rhumatologie/glucosamine-flexea-ou-autre-un-medicament-a-ecarter-des-soins
    updatedAt: 2023-12-01
    evidence:
      listing: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/douleur-rhumatologie/glucosamine-flexea-ou-autre-un-medicament-a-ecarter-des-soins
      harm: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/douleur-rhumatologie/glucosamine-flexea-ou-autre-un-medicament-a-ecarter-des-soins

  - substance: dénosumab
    strengths: [60 mg]
    reasonFr: Dosé à 60 mg, le dénosumab peut provoquer des infections graves, la destruction d’une partie d’un os et, à l’arrêt du traitement, plusieurs fractures.
    reasonEn: At 60 mg, denosumab can cause serious infections, the death of part of a bone and, once treatment stops, several fractures.
    year: 2025
    url: https://www.prescrire.org/fr/202/1837/55954/0/PositionDetails.aspx
    updatedAt: 2024-12-01
    evidence:
      listing: https://buzzwire.live/?p=2908
      harm: https://www.prescrire.org/fr/202/1837/55954/0/PositionDetails.aspx

  - substance: romosozumab
    reasonFr: Le romosozumab pourrait augmenter le risque d’accident du cœur ou des vaisseaux et, après 75 ans, le risque de décès.
    reasonEn: Romosozumab may raise the risk of heart or blood vessel events and, over the age of 75, the risk of death.
    year: 2025
    url: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/evolutions-du-bilan
    updatedAt: 2024-12-01
    evidence:
      listing: https://buzzwire.live/?p=2908
      harm: https://navms.com/?p=87457

  - substance: méphénésine
    reasonFr: Avalée, la méphénésine peut provoquer somnolence, allergies et dépendance. En pommade, elle peut abîmer gravement la peau.
    reasonEn: Taken by mouth, mephenesin can cause drowsiness, allergies and dependence. As an ointment, it can seriously harm the skin.
    year: 2024
    url: https://www.prescrire.org/Fr/202/1837/55959/0/PositionDetails.aspx
    updatedAt: 2023-12-01
    evidence:
      listing: https://www.prescrire.org/Fr/202/1837/55959/0/PositionDetails.aspx
      harm: https://www.prescrire.org/Fr/202/1837/55959/0/PositionDetails.aspx

  - substance: méthocarbamol
    reasonFr: Le méthocarbamol peut déclencher des réactions allergiques, parfois graves.
    reasonEn: Methocarbamol can trigger allergic reactions, sometimes serious.
    year: 2025
    url: https://prescrire.org/Fr/3/31/65838/0/2022/ArchiveNewsDetails.aspx?page=2
    updatedAt: 2024-12-01
    evidence:
      listing: https://buzzwire.live/?p=2908
      harm: https://prescrire.org/Fr/3/31/65838/0/2022/ArchiveNewsDetails.aspx?page=2

  # Digestion
  - substance: diosmectite
    reasonFr: La diosmectite est une argile. Elle contient naturellement du plomb, un métal toxique.
    reasonEn: Diosmectite is a clay. It naturally contains lead, a toxic metal.
    year: 2026
    url: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/evolutions-du-bilan
    updatedAt: 2025-12-01
    evidence:
      listing: https://espacemanager.com/spasfon-smecta-toplexil-et-maxilase-des-medicaments-eviter-en-2026-dapres-la-revue-prescrire.html
      harm: https://www.pourquoidocteur.fr/Articles/Question-d-actu/46040-Toplexil-Vogalene-liste-medicaments-a-ecarter-mieux-soigner-Prescrire

  - substance: hydrotalcite
    reasonFr: L’hydrotalcite est une argile. Elle contient naturellement du plomb, un métal toxique.
    reasonEn: Hydrotalcite is a clay. It naturally contains lead, a toxic metal.
    year: 2026
    url: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/evolutions-du-bilan
    updatedAt: 2025-12-01
    evidence:
      listing: https://espacemanager.com/spasfon-smecta-toplexil-et-maxilase-des-medicaments-eviter-en-2026-dapres-la-revue-prescrire.html
      harm: https://www.pourquoidocteur.fr/Articles/Question-d-actu/46040-Toplexil-Vogalene-liste-medicaments-a-ecarter-mieux-soigner-Prescrire

  - substance: kaolin
    reasonFr: Le kaolin est une argile. Il contient naturellement du plomb, un métal toxique.
    reasonEn: Kaolin is a clay. It naturally contains lead, a toxic metal.
    year: 2024
    url: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/evolutions-du-bilan
    updatedAt: 2023-12-01
    evidence:
      listing: https://www.pourquoidocteur.fr/Articles/Question-d-actu/46040-Toplexil-Vogalene-liste-medicaments-a-ecarter-mieux-soigner-Prescrire
      harm: https://www.pourquoidocteur.fr/Articles/Question-d-actu/46040-Toplexil-Vogalene-liste-medicaments-a-ecarter-mieux-soigner-Prescrire

  - substance: monmectite
    reasonFr: La monmectite est une argile. Elle contient naturellement du plomb, un métal toxique.
    reasonEn: Monmectite is a clay. It naturally contains lead, a toxic metal.
    year: 2024
    url: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/evolutions-du-bilan
    updatedAt: 2023-12-01
    evidence:
      listing: https://www.pourquoidocteur.fr/Articles/Question-d-actu/46040-Toplexil-Vogalene-liste-medicaments-a-ecarter-mieux-soigner-Prescrire
      harm: https://www.pourquoidocteur.fr/Articles/Question-d-actu/46040-Toplexil-Vogalene-liste-medicaments-a-ecarter-mieux-soigner-Prescrire

  - substance: dompéridone
    reasonFr: La dompéridone peut dérégler le rythme du cœur et provoquer un AVC ou une mort subite.
    reasonEn: Domperidone can disturb the heart’s rhythm and cause a stroke or sudden death.
    year: 2025
    url: https://www.prescrire.org/Fr/202/1838/55970/0/PositionDetails.aspx
    updatedAt: 2024-12-01
    evidence:
      listing: https://euro.dayfr.com/health/2436014.html
      harm: https://www.prescrire.org/Fr/202/1838/55970/0/PositionDetails.aspx

  - substance: métopimazine
    reasonFr: La métopimazine peut dérégler le rythme du cœur et provoquer un AVC ou une mort subite.
    reasonEn: Metopimazine can disturb the heart’s rhythm and cause a stroke or sudden death.
    year: 2025
    url: https://www.prescrire.org/Fr/202/1838/55970/0/PositionDetails.aspx
    updatedAt: 2024-12-01
    evidence:
      listing: https://euro.dayfr.com/health/2436014.html
      harm: https://www.prescrire.org/Fr/202/1838/55970/0/PositionDetails.aspx

  - substance: dropéridol
    reasonFr: Le dropéridol peut dérégler le rythme du cœur et provoquer une mort subite.
    reasonEn: Droperidol can disturb the heart’s rhythm and cause sudden death.
    year: 2024
    url: https://www.prescrire.org/Fr/202/1838/55970/0/PositionDetails.aspx
    updatedAt: 2023-12-01
    evidence:
      listing: https://www.prescrire.org/Fr/202/1838/55970/0/PositionDetails.aspx
      harm: https://www.prescrire.org/Fr/202/1838/55970/0/PositionDetails.aspx

  # Infections
  - substance: moxifloxacine
    reasonFr: La moxifloxacine fait courir plus de risques de défaillance soudaine du foie et de problèmes du cœur que d’autres antibiotiques.
    reasonEn: Moxifloxacin carries a higher risk of sudden liver failure and of heart problems than some other antibiotics.
    year: 2024
    url: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/evolutions-du-bilan
    updatedAt: 2023-12-01
    evidence:
      listing: https://connexionfrance.com/article/French-news/Health/Medicines-to-avoid-in-2024-list-published-by-French-medical-review
      harm: https://connexionfrance.com/article/French-news/Health/Medicines-to-avoid-in-2024-list-published-by-French-medical-review

  # Menopause
  - substance: fézolinétant
    reasonFr: Le fézolinétant peut être toxique pour le foie. Il peut aussi causer des douleurs et des troubles digestifs, nerveux ou psychiques.
    reasonEn: Fezolinetant can be toxic to the liver. It can also cause pain and digestive, nerve or mental health problems.
    year: 2026
    url: https://www.prescrire.org/medicaments-a-ecarter/506-principales-evolutions-en-2025-du-bilan-des-medicaments-a-ecarter
    updatedAt: 2025-12-01
    evidence:
      listing: https://www.prescrire.org/medicaments-a-ecarter/506-principales-evolutions-en-2025-du-bilan-des-medicaments-a-ecarter
      harm: https://www.prescrire.org/medicaments-a-ecarter/506-principales-evolutions-en-2025-du-bilan-des-medicaments-a-ecarter

  - substance: tibolone
    reasonFr: La tibolone fait courir un risque de maladie du cœur ou des vaisseaux, et de cancer du sein ou de l’utérus.
    reasonEn: Tibolone carries a risk of heart or blood vessel disease, and of breast or womb cancer.
    year: 2025
    url: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/evolutions-du-bilan
    updatedAt: 2024-12-01
    evidence:
      listing: https://buzzwire.live/?p=2908
      harm: https://sante.journaldesfemmes.fr/traitements-et-medicaments/1160958-liste-medicaments-dangereux-a-ecarter-revue-prescrire-2020/2590943-traitements-de-la-menopause

  # Brain and nerves
  - substance: donépézil
    reasonFr: Le donépézil peut provoquer de forts vomissements, une dépression, des insomnies, un dérèglement du cœur et des évanouissements.
    reasonEn: Donepezil can cause severe vomiting, depression, sleeplessness, a disturbed heartbeat and fainting.
    year: 2025
    url: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/neurologie/donepezil-aricept-ou-autre-un-medicament-a-ecarter-des-soins
    updatedAt: 2024-12-01
    evidence:
      listing: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/neurologie/donepezil-aricept-ou-autre-un-medicament-a-ecarter-des-soins
      harm: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/neurologie/donepezil-aricept-ou-autre-un-medicament-a-ecarter-des-soins

  - substance: galantamine
    reasonFr: La galantamine peut provoquer de forts vomissements, une dépression, des insomnies, un dérèglement du cœur et des évanouissements.
    reasonEn: Galantamine can cause severe vomiting, depression, sleeplessness, a disturbed heartbeat and fainting.
    year: 2025
    url: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/neurologie/donepezil-aricept-ou-autre-un-medicament-a-ecarter-des-soins
    updatedAt: 2024-12-01
    evidence:
      listing: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/neurologie/donepezil-aricept-ou-autre-un-medicament-a-ecarter-des-soins
      harm: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/neurologie/donepezil-aricept-ou-autre-un-medicament-a-ecarter-des-soins

  - substance: rivastigmine
    reasonFr: La rivastigmine peut provoquer de forts vomissements, une dépression, des insomnies, un dérèglement du cœur et des évanouissements.
    reasonEn: Rivastigmine can cause severe vomiting, depression, sleeplessness, a disturbed heartbeat and fainting.
    year: 2025
    url: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/neurologie/donepezil-aricept-ou-autre-un-medicament-a-ecarter-des-soins
    updatedAt: 2024-12-01
    evidence:
      listing: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/neurologie/donepezil-aricept-ou-autre-un-medicament-a-ecarter-des-soins
      harm: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/neurologie/donepezil-aricept-ou-autre-un-medicament-a-ecarter-des-soins

  # The listing covers every Alzheimer's medication as a class. The harm source names its members.
  - substance: mémantine
    reasonFr: La mémantine peut provoquer des hallucinations, une confusion, parfois des gestes violents, et des convulsions.
    reasonEn: Memantine can cause hallucinations, confusion, sometimes violent behaviour, and seizures.
    year: 2025
    url: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/evolutions-du-bilan
    updatedAt: 2024-12-01
    evidence:
      listing: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/neurologie/donepezil-aricept-ou-autre-un-medicament-a-ecarter-des-soins
      harm: http://www.psychomedia.qc.ca/sante/2016-02-03/medicaments-neurologiques-a-eviter-prescrire

  - substance: fenfluramine
    reasonFr: La fenfluramine peut rendre plus fréquentes les crises d’épilepsie très longues et, à la longue, abîmer le cœur ou les vaisseaux.
    reasonEn: Fenfluramine can make very long seizures more frequent and, over time, harm the heart or blood vessels.
    year: 2025
    url: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/evolutions-du-bilan
    updatedAt: 2024-12-01
    evidence:
      listing: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/evolutions-du-bilan
      harm: https://jforum.fr/la-liste-des-105-medicaments-deconseilles.html

  - substance: flunarizine
    reasonFr: La flunarizine, prise pour prévenir les migraines, est un neuroleptique. Elle a trop d’effets indésirables pour ce qu’elle apporte.
    reasonEn: Flunarizine, taken to prevent migraines, is a neuroleptic. It has too many side effects for the good it does.
    year: 2025
    url: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/evolutions-du-bilan
    updatedAt: 2024-12-01
    evidence:
      listing: https://buzzwire.live/?p=2908
      harm: https://psychomedia.qc.ca/medicaments/2013-01-31/liste-a-eviter-et-retirer-neurologie-prescrire

  - substance: natalizumab
    reasonFr: Le natalizumab peut provoquer des infections parfois mortelles, dont une du cerveau, ainsi que des allergies graves et des atteintes du foie.
    reasonEn: Natalizumab can cause infections that are sometimes fatal, including one of the brain, as well as serious allergies and liver damage.
    year: 2025
    url: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/neurologie/natalizumab-tysabri-un-medicament-a-ecarter-des-soins
    updatedAt: 2024-12-01
    evidence:
      listing: https://buzzwire.live/?p=2908
      harm: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/neurologie/natalizumab-tysabri-un-medicament-a-ecarter-des-soins

  - substance: tériflunomide
    reasonFr: Le tériflunomide peut abîmer le foie, faire baisser les globules blancs et favoriser des infections, parfois jusqu’au décès. Il peut aussi abîmer les nerfs.
    reasonEn: Teriflunomide can harm the liver, lower white blood cells and lead to infections, sometimes fatally. It can also damage nerves.
    year: 2024
    url: https://www.prescrire.org/avis-sur-les-medicaments/482-teriflunomide-balance-benefices-risques-defavorable
    updatedAt: 2023-12-01
    evidence:
      listing: https://prescrire.org/fr/3/31/67470/0/NewsDetails.aspx
      harm: https://forseps.org/t3155-revue-independante-prescrire

  # Cough, cold and sore throat
  - substance: alpha-amylase
    reasonFr: L’alpha-amylase peut provoquer des réactions de la peau et des allergies graves.
    reasonEn: Alpha-amylase can cause skin reactions and serious allergies.
    year: 2026
    url: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/evolutions-du-bilan
    updatedAt: 2025-12-01
    evidence:
      listing: https://espacemanager.com/spasfon-smecta-toplexil-et-maxilase-des-medicaments-eviter-en-2026-dapres-la-revue-prescrire.html
      harm: https://www.quechoisir.org/actualite-medicaments-a-eviter-des-specialites-sans-ordonnance-dans-la-liste-noire-2024-n114402/

  - substance: ambroxol
    reasonFr: L’ambroxol peut provoquer des allergies et des réactions de la peau graves, parfois mortelles.
    reasonEn: Ambroxol can cause serious allergies and skin reactions, which are sometimes fatal.
    year: 2026
    url: https://www.prescrire.org/fr/3/31/52707/0/2017/ArchiveNewsDetails.aspx?page=6
    updatedAt: 2025-12-01
    evidence:
      listing: https://www.medprym.ovh/index.php/?id=33
      harm: https://www.prescrire.org/fr/3/31/52707/0/2017/ArchiveNewsDetails.aspx?page=6

  - substance: bromhexine
    reasonFr: La bromhexine peut provoquer des allergies et des réactions de la peau graves, parfois mortelles.
    reasonEn: Bromhexine can cause serious allergies and skin reactions, which are sometimes fatal.
    year: 2025
    url: https://www.prescrire.org/fr/3/31/52707/0/2017/ArchiveNewsDetails.aspx?page=6
    updatedAt: 2024-12-01
    evidence:
      listing: https://lemoniteurdespharmacies.fr/?p=344310
      harm: https://www.prescrire.org/fr/3/31/52707/0/2017/ArchiveNewsDetails.aspx?page=6

  - substance: géfapixant
    reasonFr: Le géfapixant peut modifier le goût et provoquer des infections des poumons et des calculs urinaires.
    reasonEn: Gefapixant can change the sense of taste and cause lung infections and urinary stones.
    year: 2026
    url: https://www.prescrire.org/medicaments-a-ecarter/506-principales-evolutions-en-2025-du-bilan-des-medicaments-a-ecarter
    updatedAt: 2025-12-01
    evidence:
      listing: https://www.prescrire.org/medicaments-a-ecarter/506-principales-evolutions-en-2025-du-bilan-des-medicaments-a-ecarter
      harm: https://www.prescrire.org/medicaments-a-ecarter/506-principales-evolutions-en-2025-du-bilan-des-medicaments-a-ecarter

  - substance: oxomémazine
    reasonFr: L’oxomémazine peut provoquer une somnolence, une bouche sèche, une constipation et des réactions de la peau au soleil.
    reasonEn: Oxomemazine can cause drowsiness, a dry mouth, constipation and skin reactions to sunlight.
    year: 2026
    url: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/evolutions-du-bilan
    updatedAt: 2025-12-01
    evidence:
      listing: https://espacemanager.com/spasfon-smecta-toplexil-et-maxilase-des-medicaments-eviter-en-2026-dapres-la-revue-prescrire.html
      harm: https://www.quechoisir.org/actualite-medicaments-a-eviter-des-specialites-sans-ordonnance-dans-la-liste-noire-2024-n114402/

  - substance: pentoxyvérine
    reasonFr: La pentoxyvérine peut dérégler le cœur et déclencher des allergies graves.
    reasonEn: Pentoxyverine can disturb the heart and trigger serious allergies.
    year: 2025
    url: https://www.prescrire.org/Fr/202/1843/58057/0/PositionDetails.aspx
    updatedAt: 2024-12-01
    evidence:
      listing: https://lemoniteurdespharmacies.fr/?p=344310
      harm: https://www.prescrire.org/Fr/202/1843/58057/0/PositionDetails.aspx

  # Decongestants are listed as a class, by mouth or in the nose. The harm source, from the
  # 2023 edition, names its members.
  - substance: pseudoéphédrine
    routes: [orale]
    fallbackCis: [60028495, 61959265, 63713344, 64947510, 65089833, 66365672, 69445376, 69928332]
    reasonFr: Pour déboucher le nez, la pseudoéphédrine resserre les vaisseaux. Cela peut provoquer des accidents graves du cœur ou des vaisseaux, parfois mortels.
    reasonEn: To unblock the nose, pseudoephedrine narrows blood vessels. This can cause serious heart or blood vessel events, which are sometimes fatal.
    year: 2025
    url: https://www.prescrire.org/effets-indesirables/437-decongestionnants-rhinopharynges-et-accidents-cardiovasculaires-l-ansm-informe-sans-retirer-du-marche
    updatedAt: 2024-12-01
    evidence:
      listing: https://www.medicalbrief.co.za/drugs-that-cause-more-harm-than-good-latest-watch-list/
      harm: https://prescrire.org/Fr/202/1843/56011/0/PositionDetails.aspx

  - substance: éphédrine
    routes: [nasale]
    fallbackCis: [69864367]
    reasonFr: Pour déboucher le nez, l’éphédrine resserre les vaisseaux. Cela peut provoquer des accidents graves du cœur ou des vaisseaux, parfois mortels.
    reasonEn: To unblock the nose, ephedrine narrows blood vessels. This can cause serious heart or blood vessel events, which are sometimes fatal.
    year: 2025
    url: https://www.prescrire.org/effets-indesirables/437-decongestionnants-rhinopharynges-et-accidents-cardiovasculaires-l-ansm-informe-sans-retirer-du-marche
    updatedAt: 2024-12-01
    evidence:
      listing: https://lemoniteurdespharmacies.fr/?p=344310
      harm: https://prescrire.org/Fr/202/1843/56011/0/PositionDetails.aspx

  # Without prednisolone, nasal naphazoline is part of a local anaesthetic, not a cold remedy.
  - substance: naphazoline
    routes: [nasale]
    combinedWith: [prednisolone]
    fallbackCis: [69345098]
    reasonFr: Pour déboucher le nez, la naphazoline resserre les vaisseaux. Cela peut provoquer des accidents graves du cœur ou des vaisseaux, parfois mortels.
    reasonEn: To unblock the nose, naphazoline narrows blood vessels. This can cause serious heart or blood vessel events, which are sometimes fatal.
    year: 2025
    url: https://www.prescrire.org/effets-indesirables/437-decongestionnants-rhinopharynges-et-accidents-cardiovasculaires-l-ansm-informe-sans-retirer-du-marche
    updatedAt: 2024-12-01
    evidence:
      listing: https://lemoniteurdespharmacies.fr/?p=344310
      harm: https://prescrire.org/Fr/202/1843/56011/0/PositionDetails.aspx

  - substance: oxymétazoline
    routes: [nasale]
    fallbackCis: [63581266, 65639939]
    reasonFr: Pour déboucher le nez, l’oxymétazoline resserre les vaisseaux. Cela peut provoquer des accidents graves du cœur ou des vaisseaux, parfois mortels.
    reasonEn: To unblock the nose, oxymetazoline narrows blood vessels. This can cause serious heart or blood vessel events, which are sometimes fatal.
    year: 2025
    url: https://www.prescrire.org/effets-indesirables/437-decongestionnants-rhinopharynges-et-accidents-cardiovasculaires-l-ansm-informe-sans-retirer-du-marche
    updatedAt: 2024-12-01
    evidence:
      listing: https://lemoniteurdespharmacies.fr/?p=344310
      harm: https://prescrire.org/Fr/202/1843/56011/0/PositionDetails.aspx

  - substance: tuaminoheptane
    routes: [nasale]
    fallbackCis: [62249357]
    reasonFr: Pour déboucher le nez, le tuaminoheptane resserre les vaisseaux. Cela peut provoquer des accidents graves du cœur ou des vaisseaux, parfois mortels.
    reasonEn: To unblock the nose, tuaminoheptane narrows blood vessels. This can cause serious heart or blood vessel events, which are sometimes fatal.
    year: 2025
    url: https://www.prescrire.org/effets-indesirables/437-decongestionnants-rhinopharynges-et-accidents-cardiovasculaires-l-ansm-informe-sans-retirer-du-marche
    updatedAt: 2024-12-01
    evidence:
      listing: https://lemoniteurdespharmacies.fr/?p=344310
      harm: https://prescrire.org/Fr/202/1843/56011/0/PositionDetails.aspx

  # Depression
  - substance: agomélatine
    reasonFr: L’agomélatine peut abîmer le foie, le pancréas et la peau, et fait courir un risque de suicide.
    reasonEn: Agomelatine can harm the liver, pancreas and skin, and carries a risk of suicide.
    year: 2024
    url: https://www.prescrire.org/Fr/202/1844/56018/0/PositionDetails.aspx
    updatedAt: 2023-12-01
    evidence:
      listing: https://psychomedia.qc.ca/antidepresseurs/2016-01-30/7-plus-dangereux-que-utiles-revue-prescrire
      harm: https://www.prescrire.org/Fr/202/1844/56018/0/PositionDetails.aspx

  - substance: citalopram
    reasonFr: Le citalopram dérègle plus souvent le rythme du cœur que d’autres antidépresseurs de sa famille, et une surdose est plus dangereuse.
    reasonEn: Citalopram disturbs the heart’s rhythm more often than other antidepressants of its family, and an overdose is more dangerous.
    year: 2025
    url: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/evolutions-du-bilan
    updatedAt: 2024-12-01
    evidence:
      listing: https://buzzwire.live/?p=2908
      harm: https://psychomedia.qc.ca/antidepresseurs/2016-01-30/7-plus-dangereux-que-utiles-revue-prescrire

  - substance: escitalopram
    reasonFr: L’escitalopram dérègle plus souvent le rythme du cœur que d’autres antidépresseurs de sa famille, et une surdose est plus dangereuse.
    reasonEn: Escitalopram disturbs the heart’s rhythm more often than other antidepressants of its family, and an overdose is more dangerous.
    year: 2025
    url: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/evolutions-du-bilan
    updatedAt: 2024-12-01
    evidence:
      listing: https://buzzwire.live/?p=2908
      harm: https://psychomedia.qc.ca/antidepresseurs/2016-01-30/7-plus-dangereux-que-utiles-revue-prescrire

  - substance: duloxétine
    reasonFr: La duloxétine peut faire monter la tension et accélérer ou dérégler le cœur.
    reasonEn: Duloxetine can raise blood pressure and make the heartbeat fast or irregular.
    year: 2024
    url: https://www.prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/psychiatrie-dependances/milnacipran-un-medicament-a-ecarter-des-soins
    updatedAt: 2023-12-01
    evidence:
      listing: https://psychomedia.qc.ca/antidepresseurs/2016-01-30/7-plus-dangereux-que-utiles-revue-prescrire
      harm: https://psychomedia.qc.ca/antidepresseurs/2016-01-30/7-plus-dangereux-que-utiles-revue-prescrire

  - substance: milnacipran
    reasonFr: Le milnacipran peut faire monter la tension et accélérer ou dérégler le cœur.
    reasonEn: Milnacipran can raise blood pressure and make the heartbeat fast or irregular.
    year: 2024
    url: https://www.prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/psychiatrie-dependances/milnacipran-un-medicament-a-ecarter-des-soins
    updatedAt: 2023-12-01
    evidence:
      listing: https://psychomedia.qc.ca/antidepresseurs/2016-01-30/7-plus-dangereux-que-utiles-revue-prescrire
      harm: https://psychomedia.qc.ca/antidepresseurs/2016-01-30/7-plus-dangereux-que-utiles-revue-prescrire

  - substance: venlafaxine
    reasonFr: La venlafaxine peut faire monter la tension et accélérer ou dérégler le cœur.
    reasonEn: Venlafaxine can raise blood pressure and make the heartbeat fast or irregular.
    year: 2024
    url: https://www.prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/psychiatrie-dependances/milnacipran-un-medicament-a-ecarter-des-soins
    updatedAt: 2023-12-01
    evidence:
      listing: https://psychomedia.qc.ca/antidepresseurs/2016-01-30/7-plus-dangereux-que-utiles-revue-prescrire
      harm: https://psychomedia.qc.ca/antidepresseurs/2016-01-30/7-plus-dangereux-que-utiles-revue-prescrire

  - substance: eskétamine
    routes: [nasale]
    fallbackCis: [67355371]
    reasonFr: En spray nasal, l’eskétamine donne souvent des troubles psychiques, comme l’impression d’être coupé de soi-même. Un risque de suicide plus élevé a été signalé, et une dépendance est à craindre.
    reasonEn: As a nasal spray, esketamine often causes mental effects, such as feeling detached from yourself. A higher risk of suicide has been reported, and addiction is a concern.
    year: 2024
    url: https://prescrire.org/Fr/202/1844/60442/0/PositionDetails.aspx
    updatedAt: 2023-12-01
    evidence:
      listing: https://prescrire.org/Fr/202/1844/60442/0/PositionDetails.aspx
      harm: https://prescrire.org/Fr/202/1844/60442/0/PositionDetails.aspx

  - substance: réboxétine
    reasonFr: La réboxétine peut provoquer une bouche sèche, une constipation, des problèmes sexuels et une perte d’appétit.
    reasonEn: Reboxetine can cause a dry mouth, constipation, sexual problems and loss of appetite.
    year: 2025
    url: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/evolutions-du-bilan
    updatedAt: 2024-12-01
    evidence:
      listing: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/evolutions-du-bilan
      harm: https://prescrire.org/medicaments-et-evaluations/medicaments-a-ecarter/evolutions-du-bilan

  - substance: tianeptine
    reasonFr: La tianeptine peut abîmer le foie, provoquer de graves réactions de la peau et rendre dépendant.
    reasonEn: Tianeptine can harm the liver, cause serious skin reactions and lead to dependence.
    year: 2025
    url: https://www.prescrire.org/effets-indesirables/489-tianeptine-abus-et-dependances-suite
    updatedAt: 2024-12-01
    evidence:
      listing: https://euro.dayfr.com/health/2436014.html
      harm: https://www.prescrire.org/effets-indesirables/489-tianeptine-abus-et-dependances-suite
