<!DOCTYPE HTML PUBLIC "-//W3C//DTD HTML 4.0//FR">
<HTML><HEAD><META http-equiv="Content-Type" content="text/html; charset=iso-8859-1"><TITLE>Notice patient</TITLE></HEAD>
<BODY>
<p class="AmmAnnexeTitre">NOTICE</p>
<p class="DateNotif">ANSM - Mis à jour le : 12/03/2024</p>
<p class="AmmNoticeTitre1"><a name="Ann3bDenomination">Dénomination du médicament</a></p>
<p class=AmmCorpsTexteGras>FLUXAPARINE 4 000 UI (40 mg)/0,4 ml, solution injectable en seringue préremplie</p>
<p class=AmmCorpsTexteGras>Énoxaparine sodique</p>
<p class="AmmNoticeTitre1"><a name="Ann3bEncadre">Encadré</a></p>
<p class=AmmCorpsTexte><b>Notice fictive, donnée en exemple : ce médicament n’existe pas. Ne l’utilisez pas pour vous soigner.</b></p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>Lisez toute la notice avant de commencer un traitement, et gardez-la.</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>En cas de doute, interrogez votre médecin ou votre pharmacien.</p>
<p class="AmmNoticeTitre1"><a name="Ann3bSomm">Que contient cette notice ?</a></p>
<p class=AmmCorpsTexte>1. Qu’est-ce que FLUXAPARINE et dans quels cas est-il utilisé ?</p>
<p class=AmmCorpsTexte>2. Quelles sont les informations à connaître avant d’utiliser FLUXAPARINE ?</p>
<p class=AmmCorpsTexte>3. Comment utiliser FLUXAPARINE ?</p>
<p class=AmmCorpsTexte>4. Quels sont les effets indésirables éventuels ?</p>
<p class=AmmCorpsTexte>5. Comment conserver FLUXAPARINE ?</p>
<p class=AmmCorpsTexte>6. Contenu de l’emballage et autres informations</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bQuestceque">1. QU’EST-CE QUE FLUXAPARINE ET DANS QUELS CAS EST-IL UTILISÉ ?</a></p>
<p class=AmmCorpsTexte>Classe pharmacothérapeutique : antithrombotiques, héparines - code ATC : B01AB05</p>
<p class=AmmCorpsTexte>FLUXAPARINE est un anticoagulant. Il est utilisé pour empêcher la formation de caillots dans les veines (thrombose) :</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>après une opération,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>pendant une maladie qui oblige à rester alité.</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bInfoNecessaires">2. QUELLES SONT LES INFORMATIONS À CONNAÎTRE AVANT D’UTILISER FLUXAPARINE ?</a></p>
<p class=AmmCorpsTexteGras>N’utilisez jamais FLUXAPARINE :</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>si vous êtes allergique à l’un de ses composants,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>si une héparine a déjà fait chuter vos plaquettes,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>si vous avez un saignement important.</p>
<p class=AmmCorpsTexteGras>Avertissements et précautions</p>
<p class=AmmCorpsTexte>Parlez-en d’abord à votre médecin ou à votre pharmacien :</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>si vous avez une insuffisance rénale,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>si vous avez eu un ulcère,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>avant une anesthésie péridurale.</p>
<p class=AmmCorpsTexteGras>Autres médicaments et FLUXAPARINE</p>
<p class=AmmCorpsTexte>Prévenez votre médecin si vous prenez de l’aspirine, un anti-inflammatoire ou un autre anticoagulant.</p>
<p class=AmmCorpsTexteGras>Grossesse et allaitement</p>
<p class=AmmCorpsTexte>Si vous êtes enceinte ou si vous allaitez, demandez l’avis de votre médecin avant de commencer ce traitement.</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bCommentPrendre">3. COMMENT UTILISER FLUXAPARINE ?</a></p>
<p class=AmmCorpsTexteGras>Posologie</p>
<p class=AmmCorpsTexte>La dose habituelle est de 4 000 UI (40 mg) une fois par jour, par voie sous-cutanée. N’injectez jamais dans un muscle.</p>
<p class=AmmCorpsTexteGras>Si vous avez utilisé plus de FLUXAPARINE que vous n’auriez dû</p>
<p class=AmmCorpsTexte>Appelez sans attendre votre médecin ou un centre antipoison.</p>
<p class=AmmCorpsTexteGras>Si vous oubliez d’utiliser FLUXAPARINE</p>
<p class=AmmCorpsTexte>Ne doublez pas la dose suivante.</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bEffetsIndesirables">4. QUELS SONT LES EFFETS INDÉSIRABLES ÉVENTUELS ?</a></p>
<p class=AmmCorpsTexte><b>Consultez un médecin en urgence si vous remarquez :</b></p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>un saignement qui ne s’arrête pas,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>un gonflement du visage ou de la gorge, ou une difficulté à respirer (œdème de Quincke).</p>
<p class=AmmAnnexeTitre3>Effets les plus fréquents</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>hématome au point d’injection,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>saignements,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>hausse des enzymes du foie.</p>
<p class=AmmAnnexeTitre3>Effets plus rares</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>thrombopénie,</p>
<p class=AmmListePuces1><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span>hyperkaliémie.</p>
<p class=AmmCorpsTexteGras>Déclaration des effets secondaires</p>
<p class=AmmCorpsTexte>Signalez tout effet indésirable à votre médecin ou à votre pharmacien, ou sur <a href="https://signalement.social-sante.gouv.fr/">signalement.social-sante.gouv.fr</a>.</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bConservation">5. COMMENT CONSERVER FLUXAPARINE ?</a></p>
<p class=AmmCorpsTexte>Gardez ce médicament hors de la vue et de la portée des enfants, à moins de 25 °C.</p>
<p class=AmmCorpsTexte>Après la date de péremption, rapportez-le à votre pharmacien.</p>
<p class="AmmAnnexeTitre1"><a name="Ann3bEmballage">6. CONTENU DE L’EMBALLAGE ET AUTRES INFORMATIONS</a></p>
<p class=AmmAnnexeTitre2>Ce que contient FLUXAPARINE</p>
<p class=AmmCorpsTexte>Énoxaparine sodique............4 000 UI</p>
<p class=AmmCorpsTexte>Pour une seringue préremplie.</p>
<p class=AmmCorpsTexte>Les autres composants (excipients) sont : eau pour préparations injectables.</p>
<p class=AmmAnnexeTitre2>Titulaire de l’autorisation de mise sur le marché</p>
<p class=AmmCorpsTexte>BIOTHÉLIS FRANCE</p>
</BODY></HTML>
