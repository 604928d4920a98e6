# Spanish
ignored_words:
  - de
  - del
  - de la
  - en
  - por
  - nivel
  - niveles
  - dosaje
  - enzimático
  - colorimétrico
  - cinético
  - calculado
  - calculada
  - cuantitativa
  - cuantitativo
  - automatizado
  - quimioluminiscencia
  - basal
  - Srm
  - Pla
  - San
  - estimación
terms:
  urine: [orina, urinario, urinaria, uroanálisis, urianálisis, sedimento, microalbuminuria, Uri]
  stool: [heces, materia fecal, coprológico]
  # The platelet large cell ratio, which would otherwise name cerebrospinal fluid.
  P-LCR: [P-LCR]
  CSF: [LCR, líquido cefalorraquídeo]
  fluid: [líquido]
  semen: [espermograma, seminograma, espermatobioscopia]
  blood: [sangre, sangre total, sanguíneo, sanguínea]
  serum: [suero, sérico, sérica, suero sanguíneo]
  plasma: [plasmático, plasmática]
  fasting: [ayunas, ayuno]
  random: [al azar, aleatoria]
  postprandial: [posprandial]
  total: [totales]
  free: [libre]
  direct: [directo, directa, conjugada]
  indirect: [indirecto, indirecta, no conjugada]
  count: [recuento, conteo, cuenta]
  absolute: [absoluto, absoluta, valor absoluto]
  percent: [porcentaje, porcentual, relativo]
  ratio: [relación, cociente]
  index: [índice]
  mean: [medio, media, promedio]
  estimated: [estimado, estimada]
  corrected: [corregido]
  ionized: [iónico, ionizado]
  inorganic: [inorgánico]
  intact: [intacta]
  ultrasensitive: [ultrasensible]
  high sensitivity: [alta sensibilidad]
  antibody: [anticuerpos, Ac]
  volume: [volumen]
  concentration: [concentración]
  cholesterol: [colesterol, colesterolemia]
  non HDL: [no HDL]
  HDL cholesterol: [cHDL, colesterol de alta densidad, lipoproteínas de alta densidad]
  LDL cholesterol: [cLDL, colesterol de baja densidad, lipoproteínas de baja densidad]
  VLDL cholesterol: [colesterol de muy baja densidad, lipoproteínas de muy baja densidad]
  triglycerides: [triglicéridos, trigliceridemia]
  lipoprotein: [lipoproteína]
  apolipoprotein: [apolipoproteína]
  homocysteine: [homocisteína]
  troponin: [troponina]
  creatine kinase:
    - creatina quinasa
    - creatinquinasa
    - creatincinasa
    - creatinfosfoquinasa
    - creatinfosfocinasa
    - creatina cinasa
  glucose: [glucosa, glucemia, glicemia]
  glycated: [glicosilada, glucosilada, glicada]
  insulin: [insulina, insulinemia]
  peptide: [péptido]
  uric acid: [ácido úrico, urato, uricemia, ác. úrico]
  TSH:
    - tirotropina
    - tirotrofina
    - hormona estimulante de la tiroides
    - hormona estimulante de tiroides
    - hormona estimulante del tiroides
  thyroxine: [tiroxina]
  triiodothyronine: [triyodotironina, triiodotironina]
  free T4: [T4L]
  free T3: [T3L]
  anti-TPO: [antiperoxidasa, antiperoxidasa tiroidea, anti peroxidasa, antitiroperoxidasa, ATPO]
  anti-thyroglobulin: [antitiroglobulina, anti tiroglobulina]
  ferritin: [ferritina]
  iron: [hierro, sideremia, ferremia]
  transferrin: [transferrina]
  transferrin saturation:
    - saturación de transferrina
    - saturación de la transferrina
    - saturación transferrina
    - saturación de hierro
  TIBC:
    - capacidad total de fijación de hierro
    - capacidad total de fijación del hierro
    - capacidad de fijación de hierro
    - capacidad de fijación del hierro
  hemoglobin: [hemoglobina]
  hematocrit: [hematocrito, Hto]
  erythrocytes: [eritrocitos, hematíes, glóbulos rojos, eritrocitario, eritrocitaria]
  MCV: [VCM, VGM, volumen globular medio]
  MCH: [HCM]
  MCHC:
    - CHCM
    - CCMH
    - CMHC
    - CMHG
    - concentración media de hemoglobina
    - concentración media de hemoglobina corpuscular
  RDW: [ADE, IDE, índice de anisocitosis]
  distribution width: [ancho de distribución, amplitud de distribución]
  platelets: [plaquetas, plaquetario, plaquetar]
  MPV: [VPM, VMP]
  reticulocytes: [reticulocitos]
  leukocytes: [leucocitos, glóbulos blancos]
  neutrophils: [neutrófilos, segmentados, neutrófilos segmentados]
  lymphocytes: [linfocitos]
  monocytes: [monocitos]
  eosinophils: [eosinófilos]
  basophils: [basófilos]
  immature granulocytes: [granulocitos inmaduros]
  CRP: [PCR]
  hs-CRP: [PCR us, PCR as]
  reactive: [reactiva]
  ESR:
    - VSG
    - VHS
    - eritrosedimentación
    - velocidad de sedimentación
    - velocidad de sedimentación globular
    - velocidad de eritrosedimentación
  rheumatoid factor: [factor reumatoide, factor reumatoideo]
  immunoglobulin: [inmunoglobulina]
  ALT:
    - TGP
    - alanina aminotransferasa
    - alanino aminotransferasa
    - alanina transaminasa
    - transaminasa glutámico pirúvica
    - transaminasa pirúvica
    - transaminasa GPT
  AST:
    - TGO
    - aspartato aminotransferasa
    - aspartato transaminasa
    - transaminasa glutámico oxalacética
    - transaminasa oxalacética
    - transaminasa GOT
  GGT:
    - gamma glutamil transferasa
    - gamma glutamiltransferasa
    - gamma glutamil transpeptidasa
    - gama glutamil transpeptidasa
    - gammaglutamiltransferasa
  alkaline phosphatase: [fosfatasa alcalina, FAL, FA]
  bilirubin: [bilirrubina]
  albumin: [albúmina]
  protein: [proteína]
  globulin: [globulina]
  LDH: [DHL, lactato deshidrogenasa, deshidrogenasa láctica]
  creatinine: [creatinina, creatininemia]
  GFR:
    - TFG
    - FG
    - filtrado glomerular
    - filtración glomerular
    - tasa de filtración glomerular
    - tasa de filtrado glomerular
  eGFR: [TFGe, FGe]
  urea: [uremia]
  urea nitrogen: [nitrógeno ureico, nitrógeno de urea]
  cystatin: [cistatina]
  sodium: [sodio]
  potassium: [potasio]
  chloride: [cloro, cloruro]
  bicarbonate: [bicarbonato]
  calcium: [calcio, calcemia]
  magnesium: [magnesio]
  phosphate: [fósforo, fosfato, fosfatemia]
  testosterone: [testosterona]
  SHBG: [globulina fijadora de hormonas sexuales]
  progesterone: [progesterona]
  FSH: [hormona folículo estimulante, hormona foliculoestimulante, folitropina]
  LH: [hormona luteinizante, lutropina]
  AMH: [hormona antimülleriana]
  prolactin: [prolactina]
  DHEA-S: [DHEA sulfato, sulfato de dehidroepiandrosterona, dehidroepiandrosterona sulfato]
  PTH: [paratohormona, parathormona, hormona paratiroidea, paratirina]
  vitamin: [vitamina]
  hydroxy: [hidroxi]
  hydroxyvitamin: [hidroxivitamina]
  cobalamin: [cobalamina, cianocobalamina]
  folate: [ácido fólico, folato, ác. fólico]
  copper: [cobre]
  selenium: [selenio]
  prothrombin time: [tiempo de protrombina]
  aPTT:
    - TTPa
    - TTP
    - TPT
    - KPTT
    - tiempo de tromboplastina parcial
    - tiempo de tromboplastina parcial activada
    - tiempo de tromboplastina parcial activado
    - tiempo parcial de tromboplastina
  INR: [RIN]
  fibrinogen: [fibrinógeno]
  dimer: [dímero]
  lipase: [lipasa]
  amylase: [amilasa]
  PSA: [antígeno prostático específico, antígeno prostático]
  lead: [plomo]
  mercury: [mercurio]
  1st hour: [1a hora, primera hora]
  fasting glucose: [glicemia pre]
  # Column headings
  method: [método]
  date: [fecha]
  unit: [unidad, unidades, unidad de medida]
  result: [resultado, valor, valores]
  name: [nombre]
  test:
    - parámetro
    - estudio
    - magnitud
    - examen
    - exámenes
    - prueba
    - pruebas
    - análisis
    - analito
    - determinación
    - nombre del examen
    - nombre de la prueba
  reference range:
    - rango
    - rango de referencia
    - valores de referencia
    - valor de referencia
    - intervalo de referencia
    - valores normales
    - intervalo
  collection: [toma, toma de muestra, extracción]
  birth: [nacimiento]
  previous: [previo, anterior, anteriores]
  patient: [paciente]
units:
  thousand: [miles]
  million: [millones, millón]
  h: [hora]
  1h: [1a hora, 1ra hora, 1a h]
  s: [seg, segundos]
  hpf: [campo]
