# German
ignored_words:
  - im
  - nach
  - i.S.
  - i. S.
  - i.P.
  - i. P.
  - berechnet
  - enzymatisch
  - basal
  - maschinell
  - Formel
  - enzym
  - NaF
terms:
  urine:
    - Urin
    - Harn
    - Urinstatus
    - Harnstatus
    - Sammelurin
    - Spontanurin
    - Morgenurin
    - Urinsediment
    - Harnsediment
    - Urindiagnostik
    - Urinuntersuchung
  stool: [Stuhl, Stuhldiagnostik, Stuhluntersuchung]
  CSF: [Liquor]
  saliva: [Speichel]
  semen: [Ejakulat, Spermiogramm]
  fluid: [Punktat]
  blood: [Blut, Vollblut]
  fasting: [nüchtern, nuechtern]
  total: [gesamt, ges]
  free: [frei, freies, freie]
  direct: [direkt, direktes, konjugiert]
  indirect: [indirekt, indirektes]
  absolute: [absolut]
  percent: [relativ, rel]
  ratio: [Quotient]
  corrected: [korrigiert, korrigiertes, korr]
  ionized: [ionisiert, ionisiertes]
  inorganic: [anorganisch, anorganisches, anorg]
  intact: [intakt]
  high sensitivity: [hochsensitiv, hochsensitives, sensitiv, ultrasensitiv]
  antibody: [Antikörper, AK]
  cholesterol: [Cholesterin]
  total cholesterol: [Gesamtcholesterin]
  triglycerides: [Triglyzeride]
  homocysteine: [Homocystein, Homozystein]
  creatine kinase: [Kreatinkinase, Creatinkinase]
  glucose: [Glukose, Blutzucker, Blutglukose]
  fasting glucose: [Nüchternglukose, Nüchternglucose, Nüchternblutzucker]
  average glucose: [mittlere Glukose, mittlerer Blutzucker]
  peptide: [Peptid]
  uric acid: [Harnsäure, Harnsaeure]
  fructosamine: [Fructosamin]
  TSH: [Thyreotropin]
  thyroxine: [Thyroxin]
  triiodothyronine: [Trijodthyronin, Triiodthyronin]
  thyroglobulin: [Thyreoglobulin]
  thyroperoxidase: [Thyreoperoxidase]
  iron: [Eisen]
  transferrin saturation: [Transferrinsättigung, Transferrinsaettigung, Transferrin-Sättigung]
  TIBC: [Eisenbindungskapazität]
  hemoglobin: [Hämoglobin]
  hematocrit: [Hämatokrit, Haematokrit, Hkt, Hk]
  erythrocytes: [Erythrozyten, Ery, Erys]
  MCV:
    - mittleres Zellvolumen
    - mittleres korpuskuläres Volumen
    - mittleres Erythrozytenvolumen
    - mittl. Zellvolumen
  MCH: [mittleres korpuskuläres Hämoglobin]
  MCHC: [mittlere korpuskuläre Hämoglobinkonzentration]
  RDW: [EVB, Erythrozytenverteilungsbreite, Ery Verteilungsbreite]
  platelets: [Thrombozyten, Thrombos]
  MPV: [MTV, mittleres Thrombozytenvolumen]
  reticulocytes: [Retikulozyten]
  leukocytes: [Leukozyten, Leukos]
  neutrophils: [Neutrophile, neutrophile Granulozyten, Segmentkernige, segmentkernige Granulozyten]
  lymphocytes: [Lymphozyten]
  monocytes: [Monozyten]
  eosinophils: [Eosinophile, eosinophile Granulozyten]
  basophils: [Basophile, basophile Granulozyten]
  immature granulocytes: [unreife Granulozyten]
  reactive: [reaktives]
  ESR: [BSG, BKS, Blutsenkung, Blutsenkungsgeschwindigkeit, Blutkörperchensenkung]
  rheumatoid factor: [Rheumafaktor]
  immunoglobulin: [Immunglobulin]
  ALT: [Alanin-Aminotransferase]
  AST: [Aspartat-Aminotransferase]
  alkaline phosphatase: [alkalische Phosphatase, AP]
  total bilirubin: [Gesamtbilirubin]
  protein: [Eiweiß]
  total protein: [Gesamteiweiß, Gesamtprotein]
  LDH: [Laktatdehydrogenase, Lactatdehydrogenase, Laktat-Dehydrogenase]
  creatinine: [Kreatinin, Creatinin]
  GFR: [glomeruläre Filtrationsrate]
  urea: [Harnstoff]
  nitrogen: [Stickstoff]
  sodium: [Natrium]
  potassium: [Kalium]
  chloride: [Chlorid]
  bicarbonate: [Bikarbonat, Bicarbonat]
  calcium: [Kalzium]
  phosphate: [Phosphat, Phosphor]
  osmolality: [Osmolalität]
  testosterone: [Testosteron]
  SHBG: [Sexualhormon-bindendes Globulin]
  estradiol: [Östradiol]
  progesterone: [Progesteron]
  FSH: [follikelstimulierendes Hormon]
  LH: [luteinisierendes Hormon]
  AMH: [Anti-Müller-Hormon]
  prolactin: [Prolaktin]
  sulfate: [Sulfat]
  cortisol: [Kortisol]
  PTH: [Parathormon]
  folate: [Folsäure, Folsaeure, Folat]
  methylmalonic acid: [Methylmalonsäure]
  zinc: [Zink]
  copper: [Kupfer]
  selenium: [Selen]
  prothrombin time: [Thromboplastinzeit, Prothrombinzeit]
  aPTT: [partielle Thromboplastinzeit, aktivierte partielle Thromboplastinzeit]
  dimer: [Dimere]
  PSA: [prostataspezifisches Antigen]
  lead: [Blei]
  mercury: [Quecksilber]
  estimated: [geschätzte]
  1st hour: [1 Std, 1 Stunde]
  # Column headings
  date: [Datum]
  result: [Ergebnis, Messwert, Wert]
  test: [Bezeichnung, Analysen, Analyt, Untersuchung, Laborwert]
  unit: [Maßeinheit, Einheit]
  reference range: [Normbereich, Normwert, Referenzbereich, Referenzwerte]
  collection: [Entnahme, Abnahme, Entnahmedatum, Abnahmedatum]
  previous: [Vorbefund, Vorwert, Vorwerte]
units:
  h: [Std]
  s: [Sekunden]
