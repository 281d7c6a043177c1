<!DOCTYPE HTML PUBLIC "-//W3C//DTD HTML 4.0//FR">
<HTML><HEAD><META http-equiv="Content-Type" content="text/html; charset=iso-8859-1"><TITLE>Notice patient</TITLE></HEAD>
<BODY>
<p class="AmmAnnexeTitre">NOTICE</p>
<p class="DateNotif">ANSM - Mis à jour le : 24/06/2023</p>
<p class="AmmNoticeTitre1"><a name="Ann3bDenomination">Dénomination du médicament</a></p>
<p class=AmmCorpsTexteGras>CAPILLOR 1 mg, comprimé pelliculé</p>
<p class=AmmCorpsTexteGras>Finastéride</p>
<p class="AmmNoticeTitre1"><a name="Ann3bEncadre">Encadré</a></p>
<p class=AmmCorpsTexte><b>Notice fictive, donnée en exemple : ce médicament n’existe pas. Ne l’utilisez pas pour vous soigner.</b></p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>Lisez toute la notice avant de commencer un traitement, et gardez-la.</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>En cas de doute, interrogez votre médecin ou votre pharmacien.</p>
<p class="AmmNoticeTitre1"><a name="Ann3bSomm">Que contient cette notice ?</a></p>
<p class=AmmCorpsTexte>1. Qu’est-ce que CAPILLOR et dans quels cas est-il utilisé ?</p>
<p class=AmmCorpsTexte>2. Quelles sont les informations à connaître avant de prendre CAPILLOR ?</p>
<p class=AmmCorpsTexte>3. Comment prendre CAPILLOR ?</p>
<p class=AmmCorpsTexte>4. Quels sont les effets indésirables éventuels ?</p>
<p class=AmmCorpsTexte>5. Comment conserver CAPILLOR ?</p>
<p class=AmmCorpsTexte>6. Contenu de l’emballage et autres informations</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bQuestceque">1. QU’EST-CE QUE CAPILLOR ET DANS QUELS CAS EST-IL UTILISÉ ?</a></p>
<p class=AmmCorpsTexte>Classe pharmacothérapeutique : médicaments dermatologiques - code ATC : D11AX10</p>
<p class=AmmCorpsTexte>CAPILLOR est indiqué chez l’homme de 18 à 41 ans pour freiner une chute de cheveux débutante (alopécie androgénétique).</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bInfoNecessaires">2. QUELLES SONT LES INFORMATIONS À CONNAÎTRE AVANT DE PRENDRE CAPILLOR ?</a></p>
<p class=AmmCorpsTexteGras>Ne prenez jamais CAPILLOR :</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>si vous êtes allergique à l’un de ses composants,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>si vous êtes une femme ou un enfant.</p>
<p class=AmmCorpsTexteGras>Avertissements et précautions</p>
<p class=AmmCorpsTexte>Parlez-en d’abord à votre médecin ou à votre pharmacien :</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>si vous avez déjà eu une dépression,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>avant un dosage du PSA.</p>
<p class=AmmCorpsTexteGras>Autres médicaments et CAPILLOR</p>
<p class=AmmCorpsTexte>Signalez à votre pharmacien tous les médicaments que vous prenez.</p>
<p class=AmmCorpsTexteGras>Grossesse et allaitement</p>
<p class=AmmCorpsTexte>Une femme enceinte ne doit pas toucher un comprimé cassé ou écrasé.</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bCommentPrendre">3. COMMENT PRENDRE CAPILLOR ?</a></p>
<p class=AmmCorpsTexteGras>Posologie</p>
<p class=AmmCorpsTexte>1 comprimé par jour. L’effet demande plusieurs mois.</p>
<p class=AmmCorpsTexteGras>Si vous avez pris plus de CAPILLOR que vous n’auriez dû</p>
<p class=AmmCorpsTexte>Appelez sans attendre votre médecin ou un centre antipoison.</p>
<p class=AmmCorpsTexteGras>Si vous oubliez de prendre CAPILLOR</p>
<p class=AmmCorpsTexte>Ne doublez pas la dose suivante.</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bEffetsIndesirables">4. QUELS SONT LES EFFETS INDÉSIRABLES ÉVENTUELS ?</a></p>
<p class=AmmCorpsTexte><b>Consultez un médecin en urgence si vous remarquez :</b></p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>une humeur dépressive ou des idées suicidaires,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>une grosseur dans un sein.</p>
<p class=AmmAnnexeTitre3>Effets les plus fréquents</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>baisse de la libido,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>troubles de l’érection, qui peuvent persister après l’arrêt.</p>
<p class=AmmAnnexeTitre3>Effets plus rares</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>gynécomastie,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>anxiété.</p>
<p class=AmmCorpsTexteGras>Déclaration des effets secondaires</p>
<p class=AmmCorpsTexte>Signalez tout effet indésirable à votre médecin ou à votre pharmacien, ou sur <a href="https://signalement.social-sante.gouv.fr/">signalement.social-sante.gouv.fr</a>.</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bConservation">5. COMMENT CONSERVER CAPILLOR ?</a></p>
<p class=AmmCorpsTexte>Gardez ce médicament hors de la vue et de la portée des enfants, à moins de 25 °C.</p>
<p class=AmmCorpsTexte>Après la date de péremption, rapportez-le à votre pharmacien.</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bEmballage">6. CONTENU DE L’EMBALLAGE ET AUTRES INFORMATIONS</a></p>
<p class=AmmAnnexeTitre2>Ce que contient CAPILLOR</p>
<p class=AmmCorpsTexte>Finastéride............1 mg</p>
<p class=AmmCorpsTexte>Pour un comprimé.</p>
<p class=AmmCorpsTexte>Les autres composants (excipients) sont : cellulose microcristalline, povidone, stéarate de magnésium.</p>
<p class=AmmAnnexeTitre2>Titulaire de l’autorisation de mise sur le marché</p>
<p class=AmmCorpsTexte>PHARMA DU LÉZOU</p>
</BODY></HTML>
