# The word that the patterns use, and the words that are replaced by it. spelling.py corrects
# other typos by edit distance, so a typo is listed only if it is short, a real word or far off.

# Chat abbreviations and dialect
and: n nd
because: cuz coz cos bc
cant: cannot cnt cannae carnt
feeling: feelin
getting: gettin
going: goin
hours: hrs
isnt: aint
minutes: min mins
months: mths mnths mos
myself: meself
please: pls plz
pregnant: preg preggo prego preggers
really: rly
something: smth somethin sumthing
suicide: sewerslide sewerside sewercide
suicidal: sewerslidal sewercidal
through: thru
tonight: tonite
weeks: wks wk
with: w
years: yrs
you: u

# Typos and dictation errors
blood: blud
breathe: breth breeve
heart: hart
kill: kil
numb: num
pain: pane pian
severe: sever
stomach: tum
straight: strait
throwing: throwin
tight: tite
tongue: tung tonge tounge toungue

# British spellings
diarrhea: diarrhoea
hematocrit: haematocrit
hemoglobin: haemoglobin hemoglobina
hemorrhaging: haemorrhaging
labor: labour
nebulizer: nebuliser
paralyzed: paralysed

# Medications that the patterns tell apart. Every other name becomes "medication".
anticoagulant: >-
  warfarin coumadin eliquis apixaban xarelto rivaroxaban pradaxa dabigatran edoxaban anticoagulants
  clopidogrel plavix heparin enoxaparin warfin
epipen: epipens jext
inhaler: ventolin albuterol salbutamol
insulin: humalog novolog novorapid lantus fiasp apidra levemir tresiba lispro
medication: codamol cocodamol
nitro: nitroglycerin nitroglycerine
oxygen: o spo sao
