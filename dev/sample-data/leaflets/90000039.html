<!doctype html>
<html lang="fr"><head><meta charset="utf-8"><title>Base de Données Publique des Médicaments</title></head>
<body>
<div id="tabpanel-rcp-panel"><p class="DateNotif">ANSM - Mis à jour le : 02/01/2025</p><p class=AmmCorpsTexte>Résumé des caractéristiques du produit (fictif).</p></div>
<div id="tabpanel-notice-panel">
<!DOCTYPE HTML PUBLIC "-//W3C//DTD HTML 4.0//FR">
<HTML><HEAD><TITLE>Notice patient</TITLE></HEAD>
<BODY>
<p class="DateNotif">ANSM - Mis à jour le : 13/04/2026</p>
<p class="AmmNoticeTitre1"><a name="Ann3bDenomination">Dénomination du médicament</a><span class="fr-tooltip" role="tooltip">Redirection vers le haut de page</span></p>
<p class=AmmCorpsTexteGras>ARGILAC 3 g, poudre pour suspension buvable en sachet</p>
<p class=AmmCorpsTexteGras>Diosmectite</p>
<p class="AmmNoticeTitre1"><a name="Ann3bEncadre">Encadré</a><span class="fr-tooltip" role="tooltip">Redirection vers le haut de page</span></p>
<p class=AmmCorpsTexte><b>Notice fictive, donnée en exemple : ce médicament n’existe pas. Ne l’utilisez pas pour vous soigner.</b></p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>Lisez toute la notice avant de commencer un traitement, et gardez-la.</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>En cas de doute, interrogez votre médecin ou votre pharmacien.</p>
<p class="AmmNoticeTitre1"><a name="Ann3bSomm">Que contient cette notice ?</a><span class="fr-tooltip" role="tooltip">Redirection vers le haut de page</span></p>
<p class=AmmCorpsTexte>1. Qu’est-ce que ARGILAC et dans quels cas est-il utilisé ?</p>
<p class=AmmCorpsTexte>2. Quelles sont les informations à connaître avant de prendre ARGILAC ?</p>
<p class=AmmCorpsTexte>3. Comment prendre ARGILAC ?</p>
<p class=AmmCorpsTexte>4. Quels sont les effets indésirables éventuels ?</p>
<p class=AmmCorpsTexte>5. Comment conserver ARGILAC ?</p>
<p class=AmmCorpsTexte>6. Contenu de l’emballage et autres informations</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bQuestceque">1. QU’EST-CE QUE ARGILAC ET DANS QUELS CAS EST-IL UTILISÉ ?</a><span class="fr-tooltip" role="tooltip">Redirection vers le haut de page</span></p>
<p class=AmmCorpsTexte>Classe pharmacothérapeutique : adsorbants intestinaux - code ATC : A07BC05</p>
<p class=AmmCorpsTexte>ARGILAC est une argile qui tapisse l’intestin. Il est indiqué dans le traitement de la diarrhée chez l’adulte et l’enfant de plus de 2 ans, en complément de la réhydratation.</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bInfoNecessaires">2. QUELLES SONT LES INFORMATIONS À CONNAÎTRE AVANT DE PRENDRE ARGILAC ?</a><span class="fr-tooltip" role="tooltip">Redirection vers le haut de page</span></p>
<p class=AmmCorpsTexteGras>Ne prenez jamais ARGILAC :</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>si vous êtes allergique à l’un de ses composants.</p>
<p class=AmmCorpsTexteGras>Avertissements et précautions</p>
<p class=AmmCorpsTexte>Parlez-en d’abord à votre médecin ou à votre pharmacien :</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>si vous êtes sujet à une constipation sévère,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>en cas de fièvre ou de sang dans les selles.</p>
<p class=AmmCorpsTexteGras>Autres médicaments et ARGILAC</p>
<p class=AmmCorpsTexte>Prévenez votre médecin si vous prenez un autre médicament par la bouche : espacez les prises de 2 heures.</p>
<p class=AmmCorpsTexteGras>Grossesse et allaitement</p>
<p class=AmmCorpsTexte>Ce médicament est déconseillé pendant la grossesse et l’allaitement.</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bCommentPrendre">3. COMMENT PRENDRE ARGILAC ?</a><span class="fr-tooltip" role="tooltip">Redirection vers le haut de page</span></p>
<p class=AmmCorpsTexteGras>Posologie</p>
<p class=AmmCorpsTexte>Adulte : 3 sachets par jour, délayés dans un demi-verre d’eau. Buvez abondamment.</p>
<p class=AmmCorpsTexteGras>Si vous avez pris plus d’ARGILAC que vous n’auriez dû</p>
<p class=AmmCorpsTexte>Appelez sans attendre votre médecin ou un centre antipoison.</p>
<p class=AmmCorpsTexteGras>Si vous oubliez de prendre ARGILAC</p>
<p class=AmmCorpsTexte>Ne doublez pas la dose suivante.</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bEffetsIndesirables">4. QUELS SONT LES EFFETS INDÉSIRABLES ÉVENTUELS ?</a><span class="fr-tooltip" role="tooltip">Redirection vers le haut de page</span></p>
<p class=AmmCorpsTexte><b>Consultez un médecin en urgence si vous remarquez :</b></p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>un gonflement du visage ou de la gorge, ou une difficulté à respirer (œdème de Quincke).</p>
<p class=AmmAnnexeTitre3>Effets les plus fréquents</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>constipation.</p>
<p class=AmmAnnexeTitre3>Effets plus rares</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>vomissements,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>urticaire.</p>
<p class=AmmCorpsTexteGras>Déclaration des effets secondaires</p>
<p class=AmmCorpsTexte>Signalez tout effet indésirable à votre médecin ou à votre pharmacien, ou sur <a href="https://signalement.social-sante.gouv.fr/">signalement.social-sante.gouv.fr</a>.</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bConservation">5. COMMENT CONSERVER ARGILAC ?</a><span class="fr-tooltip" role="tooltip">Redirection vers le haut de page</span></p>
<p class=AmmCorpsTexte>Gardez ce médicament hors de la vue et de la portée des enfants, à moins de 25 °C.</p>
<p class=AmmCorpsTexte>Après la date de péremption, rapportez-le à votre pharmacien.</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bEmballage">6. CONTENU DE L’EMBALLAGE ET AUTRES INFORMATIONS</a><span class="fr-tooltip" role="tooltip">Redirection vers le haut de page</span></p>
<p class=AmmAnnexeTitre2>Ce que contient ARGILAC</p>
<p class=AmmCorpsTexte>Diosmectite............3 g</p>
<p class=AmmCorpsTexte>Pour un sachet.</p>
<p class=AmmCorpsTexte>Les autres composants (excipients) sont : glucose, arôme vanille.</p>
<p class=AmmAnnexeTitre2>Titulaire de l’autorisation de mise sur le marché</p>
<p class=AmmCorpsTexte>PHARMA DU LÉZOU</p>
</BODY></HTML>
</div>
<footer>Page fictive</footer>
</body></html>
