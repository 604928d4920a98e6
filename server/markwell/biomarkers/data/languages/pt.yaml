# Portuguese
ignored_words:
  - de
  - do
  - da
  - dos
  - das
  - em
  - dosagem
  - enzimático
  - colorimétrico
  - calculado
  - calculada
  - quantitativa
  - quantitativo
  - fração
  - estimativa
  - global
terms:
  urine: [urina, urinário, urinária, urinálise, EAS, EQU, sedimentoscopia]
  stool: [fezes]
  CSF: [líquor, LCR]
  semen: [espermograma]
  blood: [sangue, no sangue, sangue total]
  serum: [soro, no soro, sérico, sérica]
  fasting: [jejum]
  postprandial: [pós-prandial]
  total: [totais]
  free: [livre]
  direct: [direta, direto]
  indirect: [indireta, indireto]
  count: [contagem]
  absolute: [absoluto]
  ratio: [relação, razão]
  mean: [médio, média]
  estimated: [estimada, estimado]
  corrected: [corrigido]
  ionized: [iônico, ionizado, ionizável]
  ultrasensitive: [ultrassensível, ultra sensível, ultrasensível]
  high sensitivity: [alta sensibilidade]
  antibody: [anticorpos]
  concentration: [concentração]
  corpuscular: [globular]
  cholesterol: [colesterol]
  non: [não]
  triglycerides: [triglicerídeos, triglicérides, triglicéridos]
  homocysteine: [homocisteína]
  creatine kinase:
    - creatinofosfoquinase
    - creatinoquinase
    - creatina quinase
    - creatina fosfoquinase
    - creatina cinase
  glucose: [glicose, glicemia]
  glycated: [glicada, glicosilada]
  insulin: [insulina]
  peptide: [peptídeo]
  uric acid: [ácido úrico]
  TSH:
    - hormônio tireoestimulante
    - hormônio tireoestimulador
    - hormônio estimulante da tireoide
    - tireotrofina
    - tireotropina
    - hormona tireoestimulante
  thyroxine: [tiroxina]
  anti-TPO: [antitireoperoxidase, anti tireoperoxidase, antiperoxidase]
  anti-thyroglobulin: [antitireoglobulina, anti tireoglobulina]
  ferritin: [ferritina]
  iron: [ferro]
  transferrin: [transferrina]
  transferrin saturation: [saturação da transferrina, saturação de transferrina]
  TIBC:
    - capacidade total de ligação do ferro
    - capacidade total de fixação do ferro
    - capacidade total de combinação do ferro
  UIBC: [capacidade latente de ligação do ferro, capacidade latente de fixação do ferro]
  hemoglobin: [hemoglobina]
  hematocrit: [hematócrito]
  erythrocytes: [eritrócitos, hemácias, glóbulos vermelhos]
  MCV: [VCM, VGM]
  MCH: [HCM, HGM]
  MCHC: [CHCM, CHGM, CMHG]
  platelets: [plaquetas, plaquetário]
  MPV: [VPM, VMP]
  leukocytes: [leucócitos, glóbulos brancos]
  neutrophils: [neutrófilos, segmentados]
  lymphocytes: [linfócitos, linfócitos típicos]
  monocytes: [monócitos]
  eosinophils: [eosinófilos]
  basophils: [basófilos]
  CRP: [PCR]
  reactive: [reativa]
  ESR: [VHS, hemossedimentação, velocidade de hemossedimentação, velocidade de sedimentação]
  rheumatoid factor: [fator reumatoide]
  immunoglobulin: [imunoglobulina]
  ALT:
    - TGP
    - alanina aminotransferase
    - transaminase pirúvica
    - transaminase glutâmico pirúvica
    - transaminase glutâmica pirúvica
  AST:
    - TGO
    - aspartato aminotransferase
    - transaminase oxalacética
    - transaminase glutâmico oxalacética
    - transaminase glutâmica oxalacética
  GGT:
    - gama GT
    - gama glutamil transferase
    - gama glutamiltransferase
    - gamaglutamiltransferase
    - gama glutamil transpeptidase
  alkaline phosphatase: [fosfatase alcalina]
  bilirubin: [bilirrubina]
  albumin: [albumina]
  protein: [proteína]
  LDH: [DHL, desidrogenase lática, desidrogenase láctica, lactato desidrogenase]
  creatinine: [creatinina]
  GFR: [TFG, RFG, filtração glomerular, taxa de filtração glomerular, ritmo de filtração glomerular]
  eGFR: [TFGe, eTFG, eRFG]
  urea: [ureia]
  urea nitrogen: [azoto ureico, nitrogênio ureico]
  sodium: [sódio]
  potassium: [potássio]
  chloride: [cloro, cloreto]
  calcium: [cálcio]
  magnesium: [magnésio]
  phosphate: [fósforo]
  testosterone: [testosterona]
  SHBG: [globulina ligadora de hormônios sexuais]
  FSH: [hormônio folículo estimulante]
  LH: [hormônio luteinizante]
  AMH: [hormônio antimülleriano, hormônio anti-mülleriano]
  DHEA-S: [sulfato de DHEA, sulfato de deidroepiandrosterona]
  PTH: [paratormônio]
  vitamin: [vitamina]
  hydroxy: [hidroxi]
  folate: [ácido fólico]
  zinc: [zinco]
  prothrombin time: [tempo de protrombina, TAP]
  aPTT:
    - TTPa
    - tempo de tromboplastina parcial
    - tempo de tromboplastina parcial ativada
    - tempo de tromboplastina parcial ativado
  INR: [RNI]
  fibrinogen: [fibrinogênio]
  amylase: [amilase]
  lead: [chumbo]
  average glucose: [GME]
  # Column headings
  unit: [unidade, unidade de medida]
  name: [nome]
  test: [parâmetro, exame, análise, nome do exame]
  reference range: [valores de referência, valor de referência]
  collection: [coleta, colheita]
  birth: [nascimento]
  patient: [paciente]
units:
  million: [milhões, milh]
  thousand: [milhares]
  cells: [céls, células]
