<!doctype html>
<html lang="fr"><head><meta charset="utf-8"><title>Base de Données Publique des Médicaments</title></head>
<body>
<div id="tabpanel-rcp-panel"><p class="DateNotif">ANSM - Mis à jour le : 02/01/2025</p><p class=AmmCorpsTexte>Résumé des caractéristiques du produit (fictif).</p></div>
<div id="tabpanel-notice-panel">
<!DOCTYPE HTML PUBLIC "-//W3C//DTD HTML 4.0//FR">
<HTML><HEAD><TITLE>Notice patient</TITLE></HEAD>
<BODY>
<p class="DateNotif">ANSM - Mis à jour le : 07/07/2026</p>
<p class="AmmNoticeTitre1"><a name="Ann3bDenomination">Dénomination du médicament</a><span class="fr-tooltip" role="tooltip">Redirection vers le haut de page</span></p>
<p class=AmmCorpsTexteGras>ARTHRAVIS 40 mg, solution injectable</p>
<p class=AmmCorpsTexteGras>Adalimumab</p>
<p class="AmmNoticeTitre1"><a name="Ann3bEncadre">Encadré</a><span class="fr-tooltip" role="tooltip">Redirection vers le haut de page</span></p>
<p class=AmmCorpsTexte><b>Notice fictive, donnée en exemple : ce médicament n’existe pas. Ne l’utilisez pas pour vous soigner.</b></p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>Lisez toute la notice avant de commencer un traitement, et gardez-la.</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>En cas de doute, interrogez votre médecin ou votre pharmacien.</p>
<p class="AmmNoticeTitre1"><a name="Ann3bSomm">Que contient cette notice ?</a><span class="fr-tooltip" role="tooltip">Redirection vers le haut de page</span></p>
<p class=AmmCorpsTexte>1. Qu’est-ce que ARTHRAVIS et dans quels cas est-il utilisé ?</p>
<p class=AmmCorpsTexte>2. Quelles sont les informations à connaître avant d’utiliser ARTHRAVIS ?</p>
<p class=AmmCorpsTexte>3. Comment utiliser ARTHRAVIS ?</p>
<p class=AmmCorpsTexte>4. Quels sont les effets indésirables éventuels ?</p>
<p class=AmmCorpsTexte>5. Comment conserver ARTHRAVIS ?</p>
<p class=AmmCorpsTexte>6. Contenu de l’emballage et autres informations</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bQuestceque">1. QU’EST-CE QUE ARTHRAVIS ET DANS QUELS CAS EST-IL UTILISÉ ?</a><span class="fr-tooltip" role="tooltip">Redirection vers le haut de page</span></p>
<p class=AmmCorpsTexte>Classe pharmacothérapeutique : immunosuppresseurs, anti-TNF alpha - code ATC : L04AB04</p>
<p class=AmmCorpsTexte>ARTHRAVIS contient un anticorps monoclonal qui freine l’inflammation.</p>
<p class=AmmCorpsTexte>Il est utilisé pour traiter :</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>la polyarthrite rhumatoïde,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>la spondylarthrite ankylosante,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>le psoriasis,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>la maladie de Crohn.</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bInfoNecessaires">2. QUELLES SONT LES INFORMATIONS À CONNAÎTRE AVANT D’UTILISER ARTHRAVIS ?</a><span class="fr-tooltip" role="tooltip">Redirection vers le haut de page</span></p>
<p class=AmmCorpsTexteGras>N’utilisez jamais ARTHRAVIS :</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>si vous êtes allergique à l’un de ses composants,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>si vous avez une tuberculose active ou une autre infection grave,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>si vous avez une insuffisance cardiaque modérée ou sévère.</p>
<p class=AmmCorpsTexteGras>Avertissements et précautions</p>
<p class=AmmCorpsTexte>Parlez-en d’abord à votre médecin ou à votre pharmacien :</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>si vous avez des infections à répétition,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>si vous avez eu une hépatite B ou un cancer,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>avant une vaccination ou une opération.</p>
<p class=AmmCorpsTexteGras>Autres médicaments et ARTHRAVIS</p>
<p class=AmmCorpsTexte>Prévenez votre médecin si vous prenez un autre immunosuppresseur.</p>
<p class=AmmCorpsTexteGras>Grossesse et allaitement</p>
<p class=AmmCorpsTexte>Si vous êtes enceinte ou si vous allaitez, demandez l’avis de votre médecin avant de commencer ce traitement.</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bCommentPrendre">3. COMMENT UTILISER ARTHRAVIS ?</a><span class="fr-tooltip" role="tooltip">Redirection vers le haut de page</span></p>
<p class=AmmCorpsTexteGras>Posologie</p>
<p class=AmmCorpsTexte>Dans la polyarthrite rhumatoïde, la dose habituelle est de 40 mg toutes les deux semaines, par voie sous-cutanée. Votre médecin fixe la dose dans les autres maladies.</p>
<p class=AmmCorpsTexteGras>Si vous avez utilisé plus d’ARTHRAVIS que vous n’auriez dû</p>
<p class=AmmCorpsTexte>Appelez sans attendre votre médecin ou un centre antipoison.</p>
<p class=AmmCorpsTexteGras>Si vous oubliez d’utiliser ARTHRAVIS</p>
<p class=AmmCorpsTexte>Ne doublez pas la dose suivante.</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bEffetsIndesirables">4. QUELS SONT LES EFFETS INDÉSIRABLES ÉVENTUELS ?</a><span class="fr-tooltip" role="tooltip">Redirection vers le haut de page</span></p>
<p class=AmmCorpsTexte><b>Consultez un médecin en urgence si vous remarquez :</b></p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>un gonflement du visage ou de la gorge, ou une difficulté à respirer (œdème de Quincke),</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>une fièvre ou une toux qui persiste.</p>
<p class=AmmAnnexeTitre3>Effets les plus fréquents</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>rougeur au point d’injection,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>infections respiratoires,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>céphalées.</p>
<p class=AmmAnnexeTitre3>Effets plus rares</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>tuberculose,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>lymphome.</p>
<p class=AmmCorpsTexteGras>Déclaration des effets secondaires</p>
<p class=AmmCorpsTexte>Signalez tout effet indésirable à votre médecin ou à votre pharmacien, ou sur <a href="https://signalement.social-sante.gouv.fr/">signalement.social-sante.gouv.fr</a>.</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bConservation">5. COMMENT CONSERVER ARTHRAVIS ?</a><span class="fr-tooltip" role="tooltip">Redirection vers le haut de page</span></p>
<p class=AmmCorpsTexte>Gardez ce médicament hors de la vue et de la portée des enfants, au réfrigérateur (entre 2 °C et 8 °C), sans le congeler.</p>
<p class=AmmCorpsTexte>Après la date de péremption, rapportez-le à votre pharmacien.</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bEmballage">6. CONTENU DE L’EMBALLAGE ET AUTRES INFORMATIONS</a><span class="fr-tooltip" role="tooltip">Redirection vers le haut de page</span></p>
<p class=AmmAnnexeTitre2>Ce que contient ARTHRAVIS</p>
<p class=AmmCorpsTexte>Adalimumab............40 mg</p>
<p class=AmmCorpsTexte>Pour une seringue préremplie.</p>
<p class=AmmCorpsTexte>Les autres composants (excipients) sont : eau pour préparations injectables.</p>
<p class=AmmAnnexeTitre2>Titulaire de l’autorisation de mise sur le marché</p>
<p class=AmmCorpsTexte>NORDAVIA PHARMA (PAYS-BAS)</p>
</BODY></HTML>
</div>
<footer>Page fictive</footer>
</body></html>
