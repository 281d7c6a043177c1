<!doctype html>
<html lang="fr"><head><meta charset="utf-8"><title>Base de Données Publique des Médicaments</title></head>
<body>
<div id="tabpanel-rcp-panel"><p class="DateNotif">ANSM - Mis à jour le : 02/01/2025</p><p class=AmmCorpsTexte>Résumé des caractéristiques du produit (fictif).</p></div>
<div id="tabpanel-notice-panel">
<!DOCTYPE HTML PUBLIC "-//W3C//DTD HTML 4.0//FR">
<HTML><HEAD><TITLE>Notice patient</TITLE></HEAD>
<BODY>
<p class="DateNotif">ANSM - Mis à jour le : 16/07/2026</p>
<p class="AmmNoticeTitre1"><a name="Ann3bDenomination">Dénomination du médicament</a><span class="fr-tooltip" role="tooltip">Redirection vers le haut de page</span></p>
<p class=AmmCorpsTexteGras>AMOXICILLINE ORSANE 250 mg/5 ml, poudre pour suspension buvable</p>
<p class=AmmCorpsTexteGras>Amoxicilline</p>
<p class="AmmNoticeTitre1"><a name="Ann3bEncadre">Encadré</a><span class="fr-tooltip" role="tooltip">Redirection vers le haut de page</span></p>
<p class=AmmCorpsTexte><b>Notice fictive, donnée en exemple : ce médicament n’existe pas. Ne l’utilisez pas pour vous soigner.</b></p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>Lisez toute la notice avant de commencer un traitement, et gardez-la.</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>En cas de doute, interrogez votre médecin ou votre pharmacien.</p>
<p class="AmmNoticeTitre1"><a name="Ann3bSomm">Que contient cette notice ?</a><span class="fr-tooltip" role="tooltip">Redirection vers le haut de page</span></p>
<p class=AmmCorpsTexte>1. Qu’est-ce que AMOXICILLINE ORSANE et dans quels cas est-il utilisé ?</p>
<p class=AmmCorpsTexte>2. Quelles sont les informations à connaître avant de prendre AMOXICILLINE ORSANE ?</p>
<p class=AmmCorpsTexte>3. Comment prendre AMOXICILLINE ORSANE ?</p>
<p class=AmmCorpsTexte>4. Quels sont les effets indésirables éventuels ?</p>
<p class=AmmCorpsTexte>5. Comment conserver AMOXICILLINE ORSANE ?</p>
<p class=AmmCorpsTexte>6. Contenu de l’emballage et autres informations</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bQuestceque">1. QU’EST-CE QUE AMOXICILLINE ORSANE ET DANS QUELS CAS EST-IL UTILISÉ ?</a><span class="fr-tooltip" role="tooltip">Redirection vers le haut de page</span></p>
<p class=AmmCorpsTexte>Classe pharmacothérapeutique : pénicillines à large spectre - code ATC : J01CA04</p>
<p class=AmmCorpsTexte>AMOXICILLINE ORSANE est un antibiotique de la famille des pénicillines.</p>
<p class=AmmCorpsTexte>Il est utilisé pour traiter certaines infections dues à des bactéries : angine, otite, sinusite, pneumonie, infection urinaire. Il n’agit pas sur les virus.</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bInfoNecessaires">2. QUELLES SONT LES INFORMATIONS À CONNAÎTRE AVANT DE PRENDRE AMOXICILLINE ORSANE ?</a><span class="fr-tooltip" role="tooltip">Redirection vers le haut de page</span></p>
<p class=AmmCorpsTexteGras>Ne prenez jamais AMOXICILLINE ORSANE :</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>si vous êtes allergique à l’un de ses composants,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>si vous êtes allergique aux pénicillines ou avez fait une réaction grave à une céphalosporine.</p>
<p class=AmmCorpsTexteGras>Avertissements et précautions</p>
<p class=AmmCorpsTexte>Parlez-en d’abord à votre médecin ou à votre pharmacien :</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>si vous avez une mononucléose,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>si vous avez une insuffisance rénale.</p>
<p class=AmmCorpsTexteGras>Autres médicaments et AMOXICILLINE ORSANE</p>
<p class=AmmCorpsTexte>Prévenez votre médecin si vous prenez de l’allopurinol, du méthotrexate ou un anticoagulant.</p>
<p class=AmmCorpsTexteGras>Grossesse et allaitement</p>
<p class=AmmCorpsTexte>L’amoxicilline peut être prescrite pendant la grossesse et l’allaitement.</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bCommentPrendre">3. COMMENT PRENDRE AMOXICILLINE ORSANE ?</a><span class="fr-tooltip" role="tooltip">Redirection vers le haut de page</span></p>
<p class=AmmCorpsTexteGras>Posologie</p>
<p class=AmmCorpsTexte>Enfant de moins de 40 kg : le médecin calcule la dose selon le poids, en général de 40 à 90 mg/kg par jour, en 2 ou 3 prises.</p>
<p class=AmmListePuces1>1.<span style='font:7.0pt "Times New Roman"'>&nbsp;</span>Ajoutez de l’eau jusqu’au trait du flacon.</p>
<p class=AmmListePuces1>2.<span style='font:7.0pt "Times New Roman"'>&nbsp;</span>Agitez avant chaque prise.</p>
<p class=AmmListePuces1>3.<span style='font:7.0pt "Times New Roman"'>&nbsp;</span>Rincez la seringue doseuse après usage.</p>
<p class=AmmCorpsTexteGras>Si vous avez pris plus d’AMOXICILLINE ORSANE que vous n’auriez dû</p>
<p class=AmmCorpsTexte>Appelez sans attendre votre médecin ou un centre antipoison.</p>
<p class=AmmCorpsTexteGras>Si vous oubliez de prendre AMOXICILLINE ORSANE</p>
<p class=AmmCorpsTexte>Ne doublez pas la dose suivante.</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bEffetsIndesirables">4. QUELS SONT LES EFFETS INDÉSIRABLES ÉVENTUELS ?</a><span class="fr-tooltip" role="tooltip">Redirection vers le haut de page</span></p>
<p class=AmmCorpsTexte><b>Consultez un médecin en urgence si vous remarquez :</b></p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>un gonflement du visage ou de la gorge, ou une difficulté à respirer (œdème de Quincke),</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>une diarrhée importante ou sanglante.</p>
<p class=AmmAnnexeTitre3>Effets les plus fréquents</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>diarrhée,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>nausées,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>éruption cutanée.</p>
<p class=AmmAnnexeTitre3>Effets plus rares</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>candidose,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>hépatite.</p>
<p class=AmmCorpsTexteGras>Déclaration des effets secondaires</p>
<p class=AmmCorpsTexte>Signalez tout effet indésirable à votre médecin ou à votre pharmacien, ou sur <a href="https://signalement.social-sante.gouv.fr/">signalement.social-sante.gouv.fr</a>.</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bConservation">5. COMMENT CONSERVER AMOXICILLINE ORSANE ?</a><span class="fr-tooltip" role="tooltip">Redirection vers le haut de page</span></p>
<p class=AmmCorpsTexte>Gardez ce médicament hors de la vue et de la portée des enfants, à moins de 25 °C.</p>
<p class=AmmCorpsTexte>Après la date de péremption, rapportez-le à votre pharmacien.</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bEmballage">6. CONTENU DE L’EMBALLAGE ET AUTRES INFORMATIONS</a><span class="fr-tooltip" role="tooltip">Redirection vers le haut de page</span></p>
<p class=AmmAnnexeTitre2>Ce que contient AMOXICILLINE ORSANE</p>
<p class=AmmCorpsTexte>Amoxicilline trihydratée............287 mg</p>
<p class=AmmCorpsTexte>Pour 5 ml de suspension reconstituée.</p>
<p class=AmmCorpsTexte>Les autres composants (excipients) sont : glucose, arôme vanille.</p>
<p class=AmmAnnexeTitre2>Titulaire de l’autorisation de mise sur le marché</p>
<p class=AmmCorpsTexte>ORSANE GÉNÉRIQUES</p>
</BODY></HTML>
</div>
<footer>Page fictive</footer>
</body></html>
