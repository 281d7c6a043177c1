<!DOCTYPE HTML PUBLIC "-//W3C//DTD HTML 4.0//FR">
<HTML><HEAD><META http-equiv="Content-Type" content="text/html; charset=iso-8859-1"><TITLE>Notice patient</TITLE></HEAD>
<BODY>
<p class="AmmAnnexeTitre">NOTICE</p>
<p class="DateNotif">ANSM - Mis à jour le : 05/05/2023</p>
<p class="AmmNoticeTitre1"><a name="Ann3bDenomination">Dénomination du médicament</a></p>
<p class=AmmCorpsTexteGras>TUSSIVAL 0,33 mg/ml, sirop</p>
<p class=AmmCorpsTexteGras>Oxomémazine</p>
<p class="AmmNoticeTitre1"><a name="Ann3bEncadre">Encadré</a></p>
<p class=AmmCorpsTexte><b>Notice fictive, donnée en exemple : ce médicament n’existe pas. Ne l’utilisez pas pour vous soigner.</b></p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>Lisez toute la notice avant de commencer un traitement, et gardez-la.</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>En cas de doute, interrogez votre médecin ou votre pharmacien.</p>
<p class="AmmNoticeTitre1"><a name="Ann3bSomm">Que contient cette notice ?</a></p>
<p class=AmmCorpsTexte>1. Qu’est-ce que TUSSIVAL et dans quels cas est-il utilisé ?</p>
<p class=AmmCorpsTexte>2. Quelles sont les informations à connaître avant de prendre TUSSIVAL ?</p>
<p class=AmmCorpsTexte>3. Comment prendre TUSSIVAL ?</p>
<p class=AmmCorpsTexte>4. Quels sont les effets indésirables éventuels ?</p>
<p class=AmmCorpsTexte>5. Comment conserver TUSSIVAL ?</p>
<p class=AmmCorpsTexte>6. Contenu de l’emballage et autres informations</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bQuestceque">1. QU’EST-CE QUE TUSSIVAL ET DANS QUELS CAS EST-IL UTILISÉ ?</a></p>
<p class=AmmCorpsTexte>Classe pharmacothérapeutique : antihistaminiques - code ATC : R06AD08</p>
<p class=AmmCorpsTexte>TUSSIVAL est indiqué pour calmer une toux sèche et gênante, surtout le soir et la nuit, chez l’adulte et l’enfant de plus de 2 ans.</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bInfoNecessaires">2. QUELLES SONT LES INFORMATIONS À CONNAÎTRE AVANT DE PRENDRE TUSSIVAL ?</a></p>
<p class=AmmCorpsTexteGras>Ne prenez jamais TUSSIVAL :</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>si vous êtes allergique à l’un de ses composants,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>chez un enfant de moins de 2 ans,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>si vous avez un risque de glaucome ou des difficultés à uriner,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>si vous avez déjà eu une agranulocytose.</p>
<p class=AmmCorpsTexteGras>Avertissements et précautions</p>
<p class=AmmCorpsTexte>Parlez-en d’abord à votre médecin ou à votre pharmacien :</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>si votre toux est grasse,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>si vous êtes épileptique,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>si vous avez plus de 65 ans.</p>
<p class=AmmCorpsTexteGras>Autres médicaments et TUSSIVAL</p>
<p class=AmmCorpsTexte>Prévenez votre médecin si vous prenez un somnifère, un tranquillisant ou un autre antitussif.</p>
<p class=AmmCorpsTexteGras>Grossesse et allaitement</p>
<p class=AmmCorpsTexte>Si vous êtes enceinte ou si vous allaitez, demandez l’avis de votre médecin avant de commencer ce traitement.</p>
<p class=AmmCorpsTexteGras>Conduite de véhicules et utilisation de machines</p>
<p class=AmmCorpsTexte>Ce médicament peut provoquer une somnolence : ne conduisez pas avant de savoir comment vous le supportez.</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bCommentPrendre">3. COMMENT PRENDRE TUSSIVAL ?</a></p>
<p class=AmmCorpsTexteGras>Posologie</p>
<p class=AmmCorpsTexte>Adulte : 10 ml par prise, 4 fois par jour au plus, en espaçant les prises de 4 heures. Chez l’enfant, la dose dépend du poids : demandez conseil.</p>
<p class=AmmCorpsTexte>Le traitement ne doit durer que quelques jours.</p>
<p class=AmmCorpsTexteGras>Si vous avez pris plus de TUSSIVAL que vous n’auriez dû</p>
<p class=AmmCorpsTexte>Appelez sans attendre votre médecin ou un centre antipoison.</p>
<p class=AmmCorpsTexteGras>Si vous oubliez de prendre TUSSIVAL</p>
<p class=AmmCorpsTexte>Ne doublez pas la dose suivante.</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bEffetsIndesirables">4. QUELS SONT LES EFFETS INDÉSIRABLES ÉVENTUELS ?</a></p>
<p class=AmmCorpsTexte><b>Consultez un médecin en urgence si vous remarquez :</b></p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>un gonflement du visage ou de la gorge, ou une difficulté à respirer (œdème de Quincke),</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>une fièvre avec une angine.</p>
<p class=AmmAnnexeTitre3>Effets les plus fréquents</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>somnolence,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>bouche sèche,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>constipation.</p>
<p class=AmmAnnexeTitre3>Effets plus rares</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>confusion,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>rétention urinaire,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>photosensibilisation.</p>
<p class=AmmCorpsTexteGras>Déclaration des effets secondaires</p>
<p class=AmmCorpsTexte>Signalez tout effet indésirable à votre médecin ou à votre pharmacien, ou sur <a href="https://signalement.social-sante.gouv.fr/">signalement.social-sante.gouv.fr</a>.</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bConservation">5. COMMENT CONSERVER TUSSIVAL ?</a></p>
<p class=AmmCorpsTexte>Gardez ce médicament hors de la vue et de la portée des enfants, à moins de 25 °C.</p>
<p class=AmmCorpsTexte>Après la date de péremption, rapportez-le à votre pharmacien.</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bEmballage">6. CONTENU DE L’EMBALLAGE ET AUTRES INFORMATIONS</a></p>
<p class=AmmAnnexeTitre2>Ce que contient TUSSIVAL</p>
<p class=AmmCorpsTexte>Oxomémazine............0,33 mg</p>
<p class=AmmCorpsTexte>Pour 1 ml de sirop.</p>
<p class=AmmCorpsTexte>Les autres composants (excipients) sont : saccharose, glycérol, eau purifiée.</p>
<p class=AmmAnnexeTitre2>Titulaire de l’autorisation de mise sur le marché</p>
<p class=AmmCorpsTexte>PHARMA DU LÉZOU</p>
</BODY></HTML>
