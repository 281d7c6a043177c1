<!DOCTYPE HTML PUBLIC "-//W3C//DTD HTML 4.0//FR">
<HTML><HEAD><META http-equiv="Content-Type" content="text/html; charset=iso-8859-1"><TITLE>Notice patient</TITLE></HEAD>
<BODY>
<p class="AmmAnnexeTitre">NOTICE</p>
<p class="DateNotif">ANSM - Mis à jour le : 02/02/2024</p>
<p class="AmmNoticeTitre1"><a name="Ann3bDenomination">Dénomination du médicament</a></p>
<p class=AmmCorpsTexteGras>TENSORIL 5 mg, gélule</p>
<p class=AmmCorpsTexteGras>Amlodipine</p>
<p class="AmmNoticeTitre1"><a name="Ann3bEncadre">Encadré</a></p>
<p class=AmmCorpsTexte><b>Notice fictive, donnée en exemple : ce médicament n’existe pas. Ne l’utilisez pas pour vous soigner.</b></p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>Lisez toute la notice avant de commencer un traitement, et gardez-la.</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>En cas de doute, interrogez votre médecin ou votre pharmacien.</p>
<p class="AmmNoticeTitre1"><a name="Ann3bSomm">Que contient cette notice ?</a></p>
<p class=AmmCorpsTexte>1. Qu’est-ce que TENSORIL et dans quels cas est-il utilisé ?</p>
<p class=AmmCorpsTexte>2. Quelles sont les informations à connaître avant de prendre TENSORIL ?</p>
<p class=AmmCorpsTexte>3. Comment prendre TENSORIL ?</p>
<p class=AmmCorpsTexte>4. Quels sont les effets indésirables éventuels ?</p>
<p class=AmmCorpsTexte>5. Comment conserver TENSORIL ?</p>
<p class=AmmCorpsTexte>6. Contenu de l’emballage et autres informations</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bQuestceque">1. QU’EST-CE QUE TENSORIL ET DANS QUELS CAS EST-IL UTILISÉ ?</a></p>
<p class=AmmCorpsTexte>Classe pharmacothérapeutique : inhibiteurs calciques - code ATC : C08CA01</p>
<p class=AmmCorpsTexte>TENSORIL détend les artères. Il est utilisé pour traiter l’hypertension artérielle et l’angine de poitrine.</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bInfoNecessaires">2. QUELLES SONT LES INFORMATIONS À CONNAÎTRE AVANT DE PRENDRE TENSORIL ?</a></p>
<p class=AmmCorpsTexteGras>Ne prenez jamais TENSORIL :</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>si vous êtes allergique à l’un de ses composants,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>si vous avez une hypotension sévère,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>si vous avez un rétrécissement serré de la valve aortique.</p>
<p class=AmmCorpsTexteGras>Avertissements et précautions</p>
<p class=AmmCorpsTexte>Parlez-en d’abord à votre médecin ou à votre pharmacien :</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>si vous avez une insuffisance cardiaque ou hépatique.</p>
<p class=AmmCorpsTexteGras>Autres médicaments et TENSORIL</p>
<p class=AmmCorpsTexte>Prévenez votre médecin si vous prenez de la simvastatine ou un autre antihypertenseur.</p>
<p class=AmmCorpsTexteGras>Grossesse et allaitement</p>
<p class=AmmCorpsTexte>Si vous êtes enceinte ou si vous allaitez, demandez l’avis de votre médecin avant de commencer ce traitement.</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bCommentPrendre">3. COMMENT PRENDRE TENSORIL ?</a></p>
<p class=AmmCorpsTexteGras>Posologie</p>
<p class=AmmCorpsTexte>1 gélule (5 mg) par jour. Votre médecin peut porter la dose à 10 mg. Évitez le pamplemousse.</p>
<p class=AmmCorpsTexteGras>Si vous avez pris plus de TENSORIL que vous n’auriez dû</p>
<p class=AmmCorpsTexte>Appelez sans attendre votre médecin ou un centre antipoison.</p>
<p class=AmmCorpsTexteGras>Si vous oubliez de prendre TENSORIL</p>
<p class=AmmCorpsTexte>Ne doublez pas la dose suivante.</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bEffetsIndesirables">4. QUELS SONT LES EFFETS INDÉSIRABLES ÉVENTUELS ?</a></p>
<p class=AmmCorpsTexte><b>Consultez un médecin en urgence si vous remarquez :</b></p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>un gonflement du visage ou de la gorge, ou une difficulté à respirer (œdème de Quincke),</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>une douleur dans la poitrine.</p>
<p class=AmmAnnexeTitre3>Effets les plus fréquents</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>œdème des chevilles,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>céphalées,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>bouffées de chaleur.</p>
<p class=AmmAnnexeTitre3>Effets plus rares</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>gonflement des gencives,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>hépatite.</p>
<p class=AmmCorpsTexteGras>Déclaration des effets secondaires</p>
<p class=AmmCorpsTexte>Signalez tout effet indésirable à votre médecin ou à votre pharmacien, ou sur <a href="https://signalement.social-sante.gouv.fr/">signalement.social-sante.gouv.fr</a>.</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bConservation">5. COMMENT CONSERVER TENSORIL ?</a></p>
<p class=AmmCorpsTexte>Gardez ce médicament hors de la vue et de la portée des enfants, à moins de 25 °C.</p>
<p class=AmmCorpsTexte>Après la date de péremption, rapportez-le à votre pharmacien.</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bEmballage">6. CONTENU DE L’EMBALLAGE ET AUTRES INFORMATIONS</a></p>
<p class=AmmAnnexeTitre2>Ce que contient TENSORIL</p>
<p class=AmmCorpsTexte>Bésilate d'amlodipine............6,94 mg</p>
<p class=AmmCorpsTexte>Pour une gélule.</p>
<p class=AmmCorpsTexte>Les autres composants (excipients) sont : stéarate de magnésium, gélatine.</p>
<p class=AmmAnnexeTitre2>Titulaire de l’autorisation de mise sur le marché</p>
<p class=AmmCorpsTexte>LABORATOIRES VALMONT-SÉRAC</p>
</BODY></HTML>
