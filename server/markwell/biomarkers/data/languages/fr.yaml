# French
ignored_words:
  - de
  - dosage du
  - estimation du
  - des
  - de la
  - en
  - par
  - dosage
  - calculé
  - calculée
  - selon
  - formule
  - polynucléaires
terms:
  urine: [urines, urinaire, ECBU, glycosurie, protéinurie, créatininurie, microalbuminurie]
  stool: [selles]
  CSF: [LCR, LCS]
  fluid: [liquide]
  saliva: [salive, salivaire]
  semen: [sperme, spermogramme]
  blood: [sang, sang total, sanguin, sanguine]
  serum: [sérique]
  plasma: [plasmatique]
  fasting: [à jeun]
  postprandial: [postprandiale, post prandiale]
  total: [totale, totaux]
  free: [libre]
  direct: [directe, conjuguée]
  indirect: [indirecte, non conjuguée]
  count: [numération]
  absolute: [absolu, absolue, valeur absolue]
  ratio: [rapport]
  estimated: [estimé, estimée]
  corrected: [corrigé, corrigée]
  ionized: [ionisé]
  ultrasensitive: [ultrasensible, ultra sensible]
  3rd generation: [3ème génération, 3e génération]
  antibody: [anticorps, Ac]
  apolipoprotein: [apolipoprotéine]
  lipoprotein: [lipoprotéine]
  troponin: [troponine]
  creatine kinase: [créatine phospho kinase]
  glucose: [glycémie]
  glycated: [glyquée, glycosylée, glycquée]
  insulin: [insuline, insulinémie]
  leptin: [leptine]
  uric acid: [acide urique, uricémie]
  TSH: [thyréostimuline, thyrotropine]
  free T4: [T4L]
  free T3: [T3L]
  thyroperoxidase: [thyroperoxydase, thyropéroxidase]
  thyroglobulin: [thyroglobuline]
  ferritin: [ferritine, ferritinémie]
  iron: [fer, sidérémie]
  transferrin: [transferrine]
  transferrin saturation:
    - CST
    - coefficient de saturation
    - coefficient de saturation de la transferrine
    - coefficient de saturation en fer de la transferrine
  TIBC:
    - CTF
    - capacité totale de fixation
    - capacité totale de fixation du fer
    - capacité totale de fixation de la transferrine
    - capacité totale de fixation en fer de la transferrine
  hemoglobin: [hémoglobine]
  hematocrit: [hématocrite]
  erythrocytes: [hématies, globules rouges]
  MCV: [VGM, volume globulaire moyen]
  MCH: [TCMH, TGMH, teneur corpusculaire moyenne en hémoglobine, teneur globulaire moyenne]
  MCHC: [CCMH, CGMH, concentration corpusculaire moyenne en hémoglobine]
  RDW:
    - IDR
    - IDE
    - DVE
    - indice de distribution des hématies
    - indice de distribution des globules rouges
    - indice d'anisocytose
  platelets: [plaquettes, plaquettaire]
  MPV: [VPM, VMP, volume plaquettaire moyen, volume moyen plaquettaire]
  leukocytes: [globules blancs]
  neutrophils: [neutrophiles, poly. neutrophiles, PNN]
  eosinophils: [éosinophiles, poly. éosinophiles]
  basophils: [basophiles, poly. basophiles]
  ESR: [VS, vitesse de sédimentation, VS 1ère heure, vitesse de sédimentation 1ère heure]
  rheumatoid factor: [facteur rhumatoïde]
  immunoglobulin: [immunoglobuline]
  ALT: [TGP, transaminases ALAT, transaminases SGPT, transaminases TGP]
  AST: [TGO, transaminases ASAT, transaminases SGOT, transaminases TGO]
  alkaline phosphatase: [PAL, phosphatase alcaline]
  bilirubin: [bilirubine]
  indirect bilirubin: [bilirubine libre]
  albumin: [albumine, albuminémie]
  protein: [protéine, protides]
  total protein: [protidémie]
  globulin: [globuline]
  LDH: [lactate déshydrogénase]
  creatinine: [créatininémie]
  GFR: [DFG, débit de filtration glomérulaire]
  eGFR: [DFGe]
  urea: [urée]
  cystatin: [cystatine]
  sodium: [natrémie]
  potassium: [kaliémie]
  chloride: [chlore, chlorure, chlorémie]
  bicarbonate: [réserve alcaline]
  anion gap: [trou anionique]
  calcium: [calcémie]
  magnesium: [magnésémie]
  phosphate: [phosphore, phosphorémie]
  osmolality: [osmolalité]
  FSH: [hormone folliculo-stimulante]
  LH: [hormone lutéinisante]
  AMH: [hormone anti-müllérienne]
  prolactin: [prolactine]
  DHEA-S: [sulfate de DHEA]
  vitamin: [vitamine]
  hydroxyvitamin: [hydroxyvitamine]
  folate: [acide folique]
  copper: [cuivre]
  prothrombin time: [temps de Quick, temps de prothrombine]
  aPTT: [TCA, temps de céphaline activée, temps de céphaline activé]
  fibrinogen: [fibrinogène]
  dimer: [dimères]
  lipase: [lipasémie]
  PSA: [antigène prostatique spécifique, antigène spécifique de la prostate, APS]
  lead: [plomb, plombémie]
  mercury: [mercure]
  # Column headings
  unit: [unité, unité de mesure]
  result: [résultat, valeur]
  name: [nom]
  test: [paramètre, analyse]
  collection: [prélèvement]
  birth: [naissance]
  previous: [antériorité, antérieur, précédent]
units:
  s: [secondes]
  hpf: [champ]
