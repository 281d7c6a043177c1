<!doctype html>
<html lang="fr"><head><meta charset="utf-8"><title>Base de Données Publique des Médicaments</title></head>
<body>
<div id="tabpanel-rcp-panel"><p class="DateNotif">ANSM - Mis à jour le : 02/01/2025</p><p class=AmmCorpsTexte>Résumé des caractéristiques du produit (fictif).</p></div>
<div id="tabpanel-notice-panel">
<!DOCTYPE HTML PUBLIC "-//W3C//DTD HTML 4.0//FR">
<HTML><HEAD><TITLE>Notice patient</TITLE></HEAD>
<BODY>
<p class="DateNotif">ANSM - Mis à jour le : 04/04/2026</p>
<p class="AmmNoticeTitre1"><a name="Ann3bDenomination">Dénomination du médicament</a><span class="fr-tooltip" role="tooltip">Redirection vers le haut de page</span></p>
<p class=AmmCorpsTexteGras>ALLERZINE 10 mg, comprimé pelliculé</p>
<p class=AmmCorpsTexteGras>Cétirizine</p>
<p class="AmmNoticeTitre1"><a name="Ann3bEncadre">Encadré</a><span class="fr-tooltip" role="tooltip">Redirection vers le haut de page</span></p>
<p class=AmmCorpsTexte><b>Notice fictive, donnée en exemple : ce médicament n’existe pas. Ne l’utilisez pas pour vous soigner.</b></p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>Lisez toute la notice avant de commencer un traitement, et gardez-la.</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>En cas de doute, interrogez votre médecin ou votre pharmacien.</p>
<p class="AmmNoticeTitre1"><a name="Ann3bSomm">Que contient cette notice ?</a><span class="fr-tooltip" role="tooltip">Redirection vers le haut de page</span></p>
<p class=AmmCorpsTexte>1. Qu’est-ce que ALLERZINE et dans quels cas est-il utilisé ?</p>
<p class=AmmCorpsTexte>2. Quelles sont les informations à connaître avant de prendre ALLERZINE ?</p>
<p class=AmmCorpsTexte>3. Comment prendre ALLERZINE ?</p>
<p class=AmmCorpsTexte>4. Quels sont les effets indésirables éventuels ?</p>
<p class=AmmCorpsTexte>5. Comment conserver ALLERZINE ?</p>
<p class=AmmCorpsTexte>6. Contenu de l’emballage et autres informations</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bQuestceque">1. QU’EST-CE QUE ALLERZINE ET DANS QUELS CAS EST-IL UTILISÉ ?</a><span class="fr-tooltip" role="tooltip">Redirection vers le haut de page</span></p>
<p class=AmmCorpsTexte>Classe pharmacothérapeutique : antihistaminiques - code ATC : R06AE07</p>
<p class=AmmCorpsTexte>ALLERZINE contient de la cétirizine, un antihistaminique : elle bloque l’histamine, que le corps libère lors d’une allergie.</p>
<p class=AmmCorpsTexte>Il est indiqué chez l’adulte et l’enfant à partir de 6 ans pour soulager :</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>le nez qui coule, les éternuements et les yeux qui piquent de la rhinite allergique,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>les démangeaisons et les plaques de l’urticaire.</p>
<p class=AmmCorpsTexte>Vous devez vous adresser à votre médecin si vous n’allez pas mieux après 7 jours.</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bInfoNecessaires">2. QUELLES SONT LES INFORMATIONS À CONNAÎTRE AVANT DE PRENDRE ALLERZINE ?</a><span class="fr-tooltip" role="tooltip">Redirection vers le haut de page</span></p>
<p class=AmmCorpsTexteGras>Ne prenez jamais ALLERZINE :</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>si vous êtes allergique à la cétirizine, à l’hydroxyzine ou à un autre composant du comprimé,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>si vous avez une insuffisance rénale grave qui nécessite une dialyse.</p>
<p class=AmmCorpsTexteGras>Avertissements et précautions</p>
<p class=AmmCorpsTexte>Parlez-en d’abord à votre médecin ou à votre pharmacien :</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>si vos reins fonctionnent mal, car la dose doit être réduite,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>si vous risquez une rétention urinaire, par exemple en cas :</p>
<p class=AmmListePuces2><span style='font-family:"Courier New"'>o<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>d’hypertrophie de la prostate,</p>
<p class=AmmListePuces2><span style='font-family:"Courier New"'>o<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>de lésion de la moelle épinière,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>si vous êtes épileptique ou avez déjà eu des convulsions.</p>
<table border=1><tr><td><p class=AmmCorpsTexteGras>Arrêtez ce médicament 3 jours avant des tests cutanés d’allergie : il peut en fausser le résultat.</p></td></tr></table>
<p class=AmmCorpsTexteGras>Enfants et adolescents</p>
<p class=AmmCorpsTexte>Ce comprimé ne convient pas avant 6 ans.</p>
<p class=AmmCorpsTexteGras>Autres médicaments et ALLERZINE</p>
<p class=AmmCorpsTexte>Prévenez votre médecin si vous prenez un sédatif, un somnifère ou un autre antihistaminique.</p>
<p class=AmmCorpsTexteGras>ALLERZINE avec de l’alcool</p>
<p class=AmmCorpsTexte>Évitez l’alcool pendant le traitement.</p>
<p class=AmmCorpsTexteGras>Grossesse et allaitement</p>
<p class=AmmCorpsTexte>Si vous êtes enceinte ou si vous allaitez, demandez l’avis de votre médecin avant de commencer ce traitement. La cétirizine passe dans le lait maternel.</p>
<p class=AmmCorpsTexteGras>Conduite de véhicules et utilisation de machines</p>
<p class=AmmCorpsTexte>Ne conduisez pas si vous vous sentez moins vigilant que d’habitude.</p>
<p class=AmmCorpsTexteGras>ALLERZINE contient du lactose</p>
<p class=AmmCorpsTexte>Si vous avez une intolérance à certains sucres, demandez l’avis de votre médecin.</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bCommentPrendre">3. COMMENT PRENDRE ALLERZINE ?</a><span class="fr-tooltip" role="tooltip">Redirection vers le haut de page</span></p>
<p class=AmmCorpsTexteGras>Posologie</p>
<p class=AmmCorpsTexte>La dose dépend de l’âge et du fonctionnement des reins, mesuré par le débit de filtration glomérulaire (DFG, en ml/min/1,73 m<sup>2</sup>).</p>
<table class=AmmCorpsTexteTable border=1>
<tr><td rowspan=2><p class=AmmCorpsTexteGras>Patient</p></td><td colspan=2><p class=AmmCorpsTexteGras>Dose</p></td></tr>
<tr><td><p class=AmmCorpsTexteGras>Par prise</p></td><td><p class=AmmCorpsTexteGras>Rythme</p></td></tr>
<tr><td><p class=AmmCorpsTexte>Enfant de 6 à 11 ans</p></td><td><p class=AmmCorpsTexte>5 mg (½ comprimé)</p></td><td><p class=AmmCorpsTexte>2 fois par jour</p></td></tr>
<tr><td><p class=AmmCorpsTexte>À partir de 12 ans, DFG <span style="font-family:Symbol">³</span> 60</p></td><td><p class=AmmCorpsTexte>10 mg (1 comprimé)</p></td><td><p class=AmmCorpsTexte>1 fois par jour</p></td></tr>
<tr><td><p class=AmmCorpsTexte>Adulte, DFG de 30 à 59</p></td><td rowspan=2><p class=AmmCorpsTexte>5 mg (½ comprimé)</p></td><td><p class=AmmCorpsTexte>1 fois par jour</p></td></tr>
<tr><td><p class=AmmCorpsTexte>Adulte, DFG de 15 à 29</p></td><td><p class=AmmCorpsTexte>1 jour sur 2</p></td></tr>
<tr><td><p class=AmmCorpsTexte>Adulte, DFG < 15</p></td><td colspan=2><p class=AmmCorpsTexte>Ne pas prendre</p></td></tr>
</table>
<p class=AmmCorpsTexteGras>Mode d’administration</p>
<p class=AmmListePuces1>1.<span style='font:7.0pt "Times New Roman"'>&nbsp;</span>Pour une demi-dose, posez le comprimé sur une table, barre de cassure vers le haut.</p>
<p class=AmmListePuces1>2.<span style='font:7.0pt "Times New Roman"'>&nbsp;</span>Appuyez de chaque côté avec les deux index.</p>
<p class=AmmListePuces1>3.<span style='font:7.0pt "Times New Roman"'>&nbsp;</span>Avalez avec un verre d’eau, pendant ou entre les repas.</p>
<p class=AmmCorpsTexte><img width=180 height=90 src="../images/N0000003/image001.png"></p>
<p class=AmmCorpsTexteGras>Si vous avez pris plus d’ALLERZINE que vous n’auriez dû</p>
<p class=AmmCorpsTexte>Appelez votre médecin ou un centre antipoison. Un surdosage peut provoquer une confusion, des vertiges, une tachycardie ou des tremblements.</p>
<p class=AmmCorpsTexteGras>Si vous oubliez de prendre ALLERZINE</p>
<p class=AmmCorpsTexte>Ne doublez pas la dose suivante.</p>
<p class=AmmCorpsTexteGras>Si vous arrêtez de prendre ALLERZINE</p>
<p class=AmmCorpsTexte>De fortes démangeaisons (prurit) apparaissent parfois à l’arrêt. Parlez-en à votre médecin.</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bEffetsIndesirables">4. QUELS SONT LES EFFETS INDÉSIRABLES ÉVENTUELS ?</a><span class="fr-tooltip" role="tooltip">Redirection vers le haut de page</span></p>
<p class=AmmCorpsTexte>Ce médicament peut avoir des effets indésirables. La plupart des personnes n’en ressentent aucun.</p>
<p class=AmmCorpsTexte><b>Arrêtez le traitement et appelez le 15 si vous remarquez :</b></p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>un gonflement du visage ou de la gorge, ou une difficulté à respirer (œdème de Quincke),</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>un malaise brutal avec chute de la tension (choc anaphylactique).</p>
<p class=AmmCorpsTexte>Les autres effets sont classés ici du plus rare au plus fréquent.</p>
<p class=AmmAnnexeTitre3>Très rares (moins de 1 personne sur 10 000)</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>baisse des plaquettes (thrombopénie),</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>syncope, tremblements, mouvements involontaires,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>modification du goût,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>vision floue,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>difficulté à uriner,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>plaque rouge qui revient au même endroit (érythème pigmenté fixe).</p>
<p class=AmmAnnexeTitre3>Rares (jusqu’à 1 personne sur 1 000)</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>troubles du système nerveux :</p>
<p class=AmmListePuces2><span style='font-family:"Courier New"'>o<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>convulsions,</p>
<p class=AmmListePuces2><span style='font-family:"Courier New"'>o<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>confusion, hallucinations,</p>
<p class=AmmListePuces2><span style='font-family:"Courier New"'>o<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>insomnie, agressivité, dépression,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>cœur qui bat trop vite (tachycardie),</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>anomalies du bilan hépatique,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>urticaire, œdème,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>prise de poids.</p>
<p class=AmmAnnexeTitre3>Peu fréquents (jusqu’à 1 personne sur 100)</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>agitation,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>fourmillements (paresthésies),</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>douleurs abdominales,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>prurit, éruption cutanée,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>grande fatigue (asthénie), malaise.</p>
<p class=AmmAnnexeTitre3>Fréquents (jusqu’à 1 personne sur 10)</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>céphalées, vertiges,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>bouche sèche, nausées,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>pharyngite,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>somnolence.</p>
<p class=AmmCorpsTexte>La somnolence est plus marquée en début de traitement et avec l’alcool.</p>
<p class=AmmAnnexeTitre3>Chez l’enfant</p>
<p class=AmmCorpsTexte>Une diarrhée, une rhinite et une somnolence sont les effets le plus souvent signalés.</p>
<p class=AmmCorpsTexteGras>Déclaration des effets secondaires</p>
<p class=AmmCorpsTexte>Signalez tout effet indésirable à votre médecin ou à votre pharmacien, ou sur <a href="https://signalement.social-sante.gouv.fr/">signalement.social-sante.gouv.fr</a>.</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bConservation">5. COMMENT CONSERVER ALLERZINE ?</a><span class="fr-tooltip" role="tooltip">Redirection vers le haut de page</span></p>
<p class=AmmCorpsTexte>Gardez ce médicament hors de la vue et de la portée des enfants, à moins de 25 °C.</p>
<p class=AmmCorpsTexte>Ne l’utilisez plus après la date de péremption, qui désigne le dernier jour du mois indiqué sur la boîte.</p>
<p class=AmmCorpsTexte>Rapportez les comprimés inutilisés à votre pharmacien.</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bEmballage">6. CONTENU DE L’EMBALLAGE ET AUTRES INFORMATIONS</a><span class="fr-tooltip" role="tooltip">Redirection vers le haut de page</span></p>
<p class=AmmAnnexeTitre2>Ce que contient ALLERZINE</p>
<p class=AmmCorpsTexte>Dichlorhydrate de cétirizine............10 mg</p>
<p class=AmmCorpsTexte>Pour un comprimé.</p>
<p class=AmmCorpsTexte>Le lactose est un excipient à effet notoire.</p>
<p class=AmmCorpsTexte>Les autres composants sont : cellulose microcristalline, silice, stéarate de magnésium, hypromellose, macrogol.</p>
<p class=AmmAnnexeTitre2>Qu’est-ce que ALLERZINE et contenu de l’emballage extérieur</p>
<p class=AmmCorpsTexte>Comprimé blanc, ovale, avec une barre de cassure.</p>
<p class=AmmAnnexeTitre2>Titulaire de l’autorisation de mise sur le marché</p>
<p class=AmmCorpsTexte>BIOTHÉLIS FRANCE</p>
</BODY></HTML>
</div>
<footer>Page fictive</footer>
</body></html>
