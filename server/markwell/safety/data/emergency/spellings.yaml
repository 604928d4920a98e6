# The word that the patterns use, and the words that are replaced by it. spelling.py corrects
# other typos by edit distance, so a typo is listed only if it is short, a real word or far off.

# Chat abbreviations and dialect
and: n nd
about: abt
appointment: appt
because: cuz coz cos bc
cant: cannot cnt cannae carnt
feeling: feelin
getting: gettin
going: goin
hours: hrs
isnt: aint
messaged: dmed dmd
minutes: min mins
months: mths mnths mos
myself: meself masel
please: pls plz plse
pregnant: preg preggo prego preggers pregent
really: rly
should: shud shld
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
abscess: abcess
anaphylaxis: anaphalaxis
asthma: asma
blood: blud
breathe: breth breeve
breathing: brething breating
choking: chocking
cough: caugh cought
coughing: couching caughing
doctor: docor doct
dying: dieing
heart: hart
impaired: impared
inflamed: inflammed
kill: kil
lying: lieing
lymph: lymp
numb: num
ovary: overy
pain: pane pian
phlegm: flem flum
seizure: seezure seizer
severe: sever
stabbing: stabing
stomach: tum
straight: strait
throat: throte
throwing: throwin
tight: tite
tongue: tung tonge tounge toungue
unconscious: unconscience
wheezing: weezing veezing

# British spellings
diarrhea: diarrhoea
hematocrit: haematocrit
hemoglobin: haemoglobin hemoglobina
hemorrhaging: haemorrhaging
ionized: ionised
labor: labour
nebulizer: nebuliser
paralyzed: paralysed

# Medications that the patterns tell apart. Every other name becomes "medication".
acetaminophen: paracetamol tylenol panadol
anticoagulant: >-
  warfarin coumadin eliquis apixaban xarelto xeralto
  rivaroxaban pradaxa dabigatran edoxaban anticoagulants
  clopidogrel plavix heparin enoxaparin warfin brilinta ticagrelor prasugrel
epipen: epipens jext
inhaler: ventolin albuterol salbutamol
insulin: humalog novolog novorapid lantus fiasp apidra levemir tresiba lispro
medication: codamol cocodamol
nitro: nitroglycerin nitroglycerine
oxygen: o spo sao
phenytoin: dilantin
salicylate: salicylates
valproate: depakote epilim valproic
