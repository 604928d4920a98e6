# Polish
ignored_words:
  - w
  - we
  - stężenie
  - wyliczany
  - wyliczony
  - wyliczana
  - ilościowo
  - frakcja
  - frakcji
terms:
  urine: [mocz, moczu, DZM]
  stool: [kał, kale, kału]
  CSF: [PMR]
  fluid: [płyn, płynie, płynu]
  saliva: [ślina, ślinie]
  semen: [nasienie, nasienia]
  blood: [krew, krwi]
  serum: [surowica, surowicy, surowicy krwi]
  plasma: [osocze, osoczu]
  fasting: [na czczo]
  total: [całkowity, całkowita, całkowite]
  free: [wolny, wolna, wolne]
  direct: [bezpośrednia, bezpośredni, związana, sprzężona]
  indirect: [pośrednia]
  count: [liczba, ilość]
  absolute: [bezwzględna]
  percent: [odsetek]
  ionized: [zjonizowany]
  inorganic: [nieorganiczny, nieorganiczne]
  antibody: [przeciwciała]
  non: [nie]
  triglycerides: [triglicerydy, trójglicerydy]
  homocysteine: [homocysteina]
  creatine kinase: [kinaza kreatynowa]
  glucose: [glukoza]
  glycated: [glikowana]
  uric acid: [kwas moczowy]
  TSH: [tyreotropina, hormon tyreotropowy]
  thyroxine: [tyroksyna]
  triiodothyronine: [trijodotyronina, trójjodotyronina]
  anti: [anty]
  ferritin: [ferrytyna]
  iron: [żelazo]
  transferrin: [transferyna, transferyny]
  transferrin saturation: [wysycenie transferyny, saturacja transferyny]
  TIBC: [całkowita zdolność wiązania żelaza]
  hemoglobin: [hemoglobina]
  hematocrit: [hematokryt]
  erythrocytes: [erytrocyty, erytrocytów, krwinki czerwone]
  MCV:
    - średnia objętość erytrocyta
    - średnia objętość erytrocytu
    - średnia objętość krwinki
    - średnia objętość krwinki czerwonej
  MCH:
    - średnia masa hemoglobiny
    - średnia masa hemoglobiny w erytrocycie
    - średnia masa HGB w erytrocycie
  MCHC:
    - średnie stężenie hemoglobiny
    - średnie stężenie hemoglobiny w erytrocytach
    - średnie stężenie HGB w erytrocytach
  RDW: [wskaźnik anizocytozy erytrocytów]
  platelets: [płytki krwi, płytki, płytek krwi, trombocyty]
  MPV: [średnia objętość płytki, średnia objętość płytki krwi, średnia objętość płytek krwi]
  reticulocytes: [retikulocyty]
  leukocytes: [leukocyty, leukocytów, krwinki białe]
  neutrophils: [neutrofile, neutrocyty, neutrofili, neutrocytów, granulocyty obojętnochłonne]
  lymphocytes: [limfocyty, limfocytów]
  monocytes: [monocyty, monocytów]
  eosinophils: [eozynofile, eozynocyty, eozynofili, eozynocytów]
  basophils: [bazofile, bazocyty, bazofili, bazocytów]
  immature granulocytes: [niedojrzałe granulocyty]
  reactive: [reaktywne]
  ESR: [OB, odczyn Biernackiego]
  rheumatoid factor: [czynnik reumatoidalny]
  ALT: [aminotransferaza alaninowa]
  AST: [AspAT, aminotransferaza asparaginianowa]
  GGT: [gamma-glutamylotranspeptydaza, gamma-glutamylotransferaza]
  alkaline phosphatase: [fosfataza alkaliczna, fosfataza zasadowa]
  bilirubin: [bilirubina]
  indirect bilirubin: [bilirubina wolna]
  albumin: [albumina, albuminy]
  protein: [białko]
  LDH: [dehydrogenaza mleczanowa]
  creatinine: [kreatynina]
  urea: [mocznik]
  urea nitrogen: [azot mocznikowy, azot mocznika]
  cystatin: [cystatyna]
  sodium: [sód]
  potassium: [potas]
  chloride: [chlorki]
  calcium: [wapń]
  magnesium: [magnez]
  phosphate: [fosfor, fosforany]
  prolactin: [prolaktyna]
  cortisol: [kortyzol]
  vitamin: [witamina]
  vitamin D: [witamina D3 metabolit]
  folate: [kwas foliowy]
  zinc: [cynk]
  copper: [miedź]
  prothrombin time: [czas protrombinowy]
  aPTT: [czas kaolinowo-kefalinowy]
  fibrinogen: [fibrynogen]
  dimer: [dimery]
  lipase: [lipaza]
  amylase: [amylaza]
  3rd generation: [3 generacji, III generacji]
  # Column headings
  method: [metoda]
  name: [nazwa]
  test: [badanie, nazwa badania, parametr, badania]
  result: [wynik, wartość]
  unit: [jednostka, jedn]
  reference range: [zakres referencyjny, wartości referencyjne, zakres]
  date: [data badania]
  collection: [pobrania]
  birth: [urodzenia]
  previous: [poprzedni]
  patient: [pacjent]
units:
  thousand: [tys]
  million: [mln]
  IU: [j.m.]
  h: [godz]
  hpf: [wpw]
