<!DOCTYPE HTML PUBLIC "-//W3C//DTD HTML 4.0//FR">
<HTML><HEAD><META http-equiv="Content-Type" content="text/html; charset=iso-8859-1"><TITLE>Notice patient</TITLE></HEAD>
<BODY>
<p class="AmmAnnexeTitre">NOTICE</p>
<p class="DateNotif">ANSM - Mis à jour le : 02/02/2024</p>
<p class="AmmNoticeTitre1"><a name="Ann3bDenomination">Dénomination du médicament</a></p>
<p class=AmmCorpsTexteGras>CALMOREX 1000 mg, comprimé</p>
<p class=AmmCorpsTexteGras>Paracétamol</p>
<p class="AmmNoticeTitre1"><a name="Ann3bEncadre">Encadré</a></p>
<p class=AmmCorpsTexte><b>Notice fictive, donnée en exemple : ce médicament n’existe pas. Ne l’utilisez pas pour vous soigner.</b></p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>Lisez toute la notice avant de commencer un traitement, et gardez-la.</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>En cas de doute, interrogez votre médecin ou votre pharmacien.</p>
<p class="AmmNoticeTitre1"><a name="Ann3bSomm">Que contient cette notice ?</a></p>
<p class=AmmCorpsTexte>1. Qu’est-ce que CALMOREX et dans quels cas est-il utilisé ?</p>
<p class=AmmCorpsTexte>2. Quelles sont les informations à connaître avant de prendre CALMOREX ?</p>
<p class=AmmCorpsTexte>3. Comment prendre CALMOREX ?</p>
<p class=AmmCorpsTexte>4. Quels sont les effets indésirables éventuels ?</p>
<p class=AmmCorpsTexte>5. Comment conserver CALMOREX ?</p>
<p class=AmmCorpsTexte>6. Contenu de l’emballage et autres informations</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bQuestceque">1. QU’EST-CE QUE CALMOREX ET DANS QUELS CAS EST-IL UTILISÉ ?</a></p>
<p class=AmmCorpsTexte>Classe pharmacothérapeutique : antalgiques et antipyrétiques - code ATC : N02BE01</p>
<p class=AmmCorpsTexte>CALMOREX contient du paracétamol, un antalgique (il calme la douleur) et un antipyrétique (il fait baisser la fièvre).</p>
<p class=AmmCorpsTexte>Il est indiqué en cas de fièvre ou de douleur légère à modérée : maux de tête, état grippal, douleurs dentaires, courbatures, règles douloureuses.</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bInfoNecessaires">2. QUELLES SONT LES INFORMATIONS À CONNAÎTRE AVANT DE PRENDRE CALMOREX ?</a></p>
<p class=AmmCorpsTexteGras>Ne prenez jamais CALMOREX :</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>si vous êtes allergique à l’un de ses composants,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>si vous avez une maladie grave du foie.</p>
<p class=AmmCorpsTexteGras>Avertissements et précautions</p>
<p class=AmmCorpsTexte>Parlez-en d’abord à votre médecin ou à votre pharmacien :</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>si vous pesez moins de 50 kg,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>si vous avez une insuffisance rénale ou hépatique,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>si vous buvez régulièrement de l’alcool,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>en cas de déshydratation ou de dénutrition.</p>
<p class=AmmCorpsTexteGras>Autres médicaments et CALMOREX</p>
<p class=AmmCorpsTexte>Prévenez votre médecin si vous prenez un anticoagulant oral, ou tout autre médicament contenant du paracétamol.</p>
<p class=AmmCorpsTexteGras>Grossesse et allaitement</p>
<p class=AmmCorpsTexte>Le paracétamol peut être pris pendant la grossesse et l’allaitement, à la dose la plus faible et le moins longtemps possible.</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bCommentPrendre">3. COMMENT PRENDRE CALMOREX ?</a></p>
<p class=AmmCorpsTexteGras>Posologie</p>
<p class=AmmCorpsTexte>Réservé à l’adulte et à l’adolescent à partir de 50 kg.</p>
<table class=AmmCorpsTexteTable border=1>
<tr><td><p class=AmmCorpsTexteGras>Poids</p></td><td><p class=AmmCorpsTexteGras>Par prise</p></td><td><p class=AmmCorpsTexteGras>Intervalle minimal</p></td><td><p class=AmmCorpsTexteGras>Maximum par jour</p></td></tr>
<tr><td><p class=AmmCorpsTexte>50 kg et plus</p></td><td><p class=AmmCorpsTexte>1 comprimé (1 g)</p></td><td><p class=AmmCorpsTexte>4 heures</p></td><td><p class=AmmCorpsTexte>3 comprimés (3 g)</p></td></tr>
</table>
<table border=1><tr><td><p class=AmmCorpsTexteGras>Ce médicament contient du paracétamol, comme beaucoup d’autres. Vérifiez leur composition et ne les associez pas.</p></td></tr></table>
<p class=AmmCorpsTexte>Sans avis médical, ne dépassez pas 3 jours de traitement pour une fièvre et 5 jours pour une douleur.</p>
<p class=AmmCorpsTexteGras>Si vous avez pris plus de CALMOREX que vous n’auriez dû</p>
<p class=AmmCorpsTexte>Appelez immédiatement un médecin ou le 15, même si vous vous sentez bien : un surdosage en paracétamol peut détruire le foie.</p>
<p class=AmmCorpsTexteGras>Si vous oubliez de prendre CALMOREX</p>
<p class=AmmCorpsTexte>Ne doublez pas la dose suivante.</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bEffetsIndesirables">4. QUELS SONT LES EFFETS INDÉSIRABLES ÉVENTUELS ?</a></p>
<p class=AmmCorpsTexte><b>Consultez un médecin en urgence si vous remarquez :</b></p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>un gonflement du visage ou de la gorge, ou une difficulté à respirer (œdème de Quincke),</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>une éruption avec des cloques.</p>
<p class=AmmAnnexeTitre3>Effets plus rares</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>urticaire,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>baisse des plaquettes (thrombopénie),</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>anomalies du bilan hépatique.</p>
<p class=AmmCorpsTexteGras>Déclaration des effets secondaires</p>
<p class=AmmCorpsTexte>Signalez tout effet indésirable à votre médecin ou à votre pharmacien, ou sur <a href="https://signalement.social-sante.gouv.fr/">signalement.social-sante.gouv.fr</a>.</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bConservation">5. COMMENT CONSERVER CALMOREX ?</a></p>
<p class=AmmCorpsTexte>Gardez ce médicament hors de la vue et de la portée des enfants, à moins de 25 °C.</p>
<p class=AmmCorpsTexte>Après la date de péremption, rapportez-le à votre pharmacien.</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bEmballage">6. CONTENU DE L’EMBALLAGE ET AUTRES INFORMATIONS</a></p>
<p class=AmmAnnexeTitre2>Ce que contient CALMOREX</p>
<p class=AmmCorpsTexte>Paracétamol............1000 mg</p>
<p class=AmmCorpsTexte>Pour un comprimé.</p>
<p class=AmmCorpsTexte>Les autres composants (excipients) sont : cellulose microcristalline, povidone, stéarate de magnésium.</p>
<p class=AmmAnnexeTitre2>Titulaire de l’autorisation de mise sur le marché</p>
<p class=AmmCorpsTexte>LABORATOIRES VALMONT-SÉRAC</p>
</BODY></HTML>
