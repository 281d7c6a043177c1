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
<p class=AmmCorpsTexteGras>GLYCORINE 850 mg, comprimé pelliculé</p>
<p class=AmmCorpsTexteGras>Metformine</p>
<p class="AmmNoticeTitre1"><a name="Ann3bEncadre">Encadré</a><span class="fr-tooltip" role="tooltip">Redirection vers le haut de page</span></p>
<p class=AmmCorpsTexte><b>Notice fictive, donnée en exemple : ce médicament n’existe pas. Ne l’utilisez pas pour vous soigner.</b></p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>Lisez toute la notice avant de commencer un traitement, et gardez-la.</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>En cas de doute, interrogez votre médecin ou votre pharmacien.</p>
<p class="AmmNoticeTitre1"><a name="Ann3bSomm">Que contient cette notice ?</a><span class="fr-tooltip" role="tooltip">Redirection vers le haut de page</span></p>
<p class=AmmCorpsTexte>1. Qu’est-ce que GLYCORINE et dans quels cas est-il utilisé ?</p>
<p class=AmmCorpsTexte>2. Quelles sont les informations à connaître avant de prendre GLYCORINE ?</p>
<p class=AmmCorpsTexte>3. Comment prendre GLYCORINE ?</p>
<p class=AmmCorpsTexte>4. Quels sont les effets indésirables éventuels ?</p>
<p class=AmmCorpsTexte>5. Comment conserver GLYCORINE ?</p>
<p class=AmmCorpsTexte>6. Contenu de l’emballage et autres informations</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bQuestceque">1. QU’EST-CE QUE GLYCORINE ET DANS QUELS CAS EST-IL UTILISÉ ?</a><span class="fr-tooltip" role="tooltip">Redirection vers le haut de page</span></p>
<p class=AmmCorpsTexte>Classe pharmacothérapeutique : antidiabétiques, biguanides - code ATC : A10BA02</p>
<p class=AmmCorpsTexte>GLYCORINE fait baisser le taux de sucre dans le sang (glycémie). Il est utilisé pour traiter le diabète de type 2, quand le régime et l’activité physique ne suffisent pas.</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bInfoNecessaires">2. QUELLES SONT LES INFORMATIONS À CONNAÎTRE AVANT DE PRENDRE GLYCORINE ?</a><span class="fr-tooltip" role="tooltip">Redirection vers le haut de page</span></p>
<p class=AmmCorpsTexteGras>Ne prenez jamais GLYCORINE :</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>si vous êtes allergique à l’un de ses composants,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>si vous avez une insuffisance rénale sévère ou une insuffisance hépatique,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>en cas de déshydratation ou d’infection grave,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>si vous buvez beaucoup d’alcool.</p>
<p class=AmmCorpsTexteGras>Avertissements et précautions</p>
<p class=AmmCorpsTexte>Parlez-en d’abord à votre médecin ou à votre pharmacien :</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>avant une opération,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>avant un examen avec un produit de contraste iodé.</p>
<p class=AmmCorpsTexteGras>Autres médicaments et GLYCORINE</p>
<p class=AmmCorpsTexte>Prévenez votre médecin si vous prenez un diurétique, un anti-inflammatoire ou un corticoïde.</p>
<p class=AmmCorpsTexteGras>Grossesse et allaitement</p>
<p class=AmmCorpsTexte>Si vous êtes enceinte ou si vous allaitez, demandez l’avis de votre médecin avant de commencer ce traitement.</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bCommentPrendre">3. COMMENT PRENDRE GLYCORINE ?</a><span class="fr-tooltip" role="tooltip">Redirection vers le haut de page</span></p>
<p class=AmmCorpsTexteGras>Posologie</p>
<p class=AmmCorpsTexte>La dose habituelle est de 1 comprimé 2 à 3 fois par jour, pendant ou après les repas.</p>
<p class=AmmCorpsTexteGras>Si vous avez pris plus de GLYCORINE que vous n’auriez dû</p>
<p class=AmmCorpsTexte>Appelez sans attendre votre médecin ou un centre antipoison.</p>
<p class=AmmCorpsTexteGras>Si vous oubliez de prendre GLYCORINE</p>
<p class=AmmCorpsTexte>Ne doublez pas la dose suivante.</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bEffetsIndesirables">4. QUELS SONT LES EFFETS INDÉSIRABLES ÉVENTUELS ?</a><span class="fr-tooltip" role="tooltip">Redirection vers le haut de page</span></p>
<p class=AmmCorpsTexte><b>Consultez un médecin en urgence si vous remarquez :</b></p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>des crampes, un grand malaise et une respiration rapide (acidose lactique).</p>
<p class=AmmAnnexeTitre3>Effets les plus fréquents</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>diarrhée,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>nausées,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>goût métallique,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>baisse de la vitamine B<sub>12</sub>.</p>
<p class=AmmAnnexeTitre3>Effets plus rares</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>hépatite,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>urticaire.</p>
<p class=AmmCorpsTexteGras>Déclaration des effets secondaires</p>
<p class=AmmCorpsTexte>Signalez tout effet indésirable à votre médecin ou à votre pharmacien, ou sur <a href="https://signalement.social-sante.gouv.fr/">signalement.social-sante.gouv.fr</a>.</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bConservation">5. COMMENT CONSERVER GLYCORINE ?</a><span class="fr-tooltip" role="tooltip">Redirection vers le haut de page</span></p>
<p class=AmmCorpsTexte>Gardez ce médicament hors de la vue et de la portée des enfants, à moins de 25 °C.</p>
<p class=AmmCorpsTexte>Après la date de péremption, rapportez-le à votre pharmacien.</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bEmballage">6. CONTENU DE L’EMBALLAGE ET AUTRES INFORMATIONS</a><span class="fr-tooltip" role="tooltip">Redirection vers le haut de page</span></p>
<p class=AmmAnnexeTitre2>Ce que contient GLYCORINE</p>
<p class=AmmCorpsTexte>Chlorhydrate de metformine............850 mg</p>
<p class=AmmCorpsTexte>Pour un comprimé.</p>
<p class=AmmCorpsTexte>Les autres composants (excipients) sont : cellulose microcristalline, povidone, stéarate de magnésium.</p>
<p class=AmmAnnexeTitre2>Titulaire de l’autorisation de mise sur le marché</p>
<p class=AmmCorpsTexte>LABORATOIRES VALMONT-SÉRAC</p>
</BODY></HTML>
</div>
<footer>Page fictive</footer>
</body></html>
