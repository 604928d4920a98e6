# Spelling correction before the emergency patterns are matched.

# The word that the patterns use, and the words that are replaced by it.
variants:
  cant: cannot cnt couldnt cannt
  and: n
  you: u
  with: w
  through: thru
  minutes: min mins minuts
  hours: hrs
  weeks: wks wk
  years: yrs
  months: mths mnths mos
  pregnant: preg preggo pregnent prego
  breathe: breth brethe breeth breeve
  breathing: breathin brething
  chest: chst chets cheast chset
  severe: sever
  pain: pian pein painn pane
  heart: hart haert
  blood: blod bloood blud
  numb: num
  tongue: tounge toungue tung tonge
  throat: throte troat thoat
  swollen: swolen swoll
  think: thnk
  straight: strait
  myself: meself mysef
  kill: kil
  suicide: sewerslide
  diarrhea: diarrhoea diarhea diarrea
  hemoglobin: haemoglobin hemoglobina
  hematocrit: haematocrit
  hemorrhaging: haemorrhaging
  labor: labour
  paralyzed: paralysed
  nebulizer: nebuliser
  anticoagulant: warfarin coumadin eliquis apixaban xarelto rivaroxaban pradaxa dabigatran edoxaban anticoagulants
  epipen: epipens jext
  inhaler: ventolin albuterol salbutamol
  nitro: nitroglycerin nitroglycerine
  insulin: humalog novolog novorapid lantus
  medication: oxy oxys
  oxygen: o spo sao

# A word within one edit of a keyword (two from nine letters) is replaced by it.
keywords: >-
  chest breathe breathing breath breathless shortness pressure crushing squeezing tightness attack stroke
  drooping slurred slurring numbness paralyzed seizure convulsing unconscious unresponsive collapsed
  fainted dizzy confused headache vision throat tongue swollen swelling allergic anaphylaxis anaphylactic
  wheezing inhaler choking bleeding vomiting vomited throwing coughing overdose overdosed swallowed suicide
  suicidal myself pregnant contractions stomach abdomen abdominal severe excruciating suddenly sweating
  nauseous palpitations diabetic insulin glucose ketones potassium sodium calcium hemoglobin platelets
  creatinine oxygen temperature fever difficulty trouble tablets ambulance radiating

# Real words that are as close to a keyword, and medication names that the patterns use.
unchanged_words: >-
  allergies ambulances anticoagulant attach attacks bleaching blending breach breaching breadth breathed
  breather breathes breaths breeding cheat chemo chemotherapy chess chests collapse collapses confessed
  confuse confuses confusing constructions consulting contracting contraction contractors contradictions
  contraption conversing convulsion convulsions cooking crashing creatine crest crouching crunching cushing
  diabetics dialectic difficult drooling dropping droppings epipen fevers fewer fiver glucosa headaches
  heartache heartrate inhale inhaled insulting ketone lithium narcan overdone overdos overdoses overjoyed
  paralysed paralyze platelet pregnancy pressured pressures radiation seating seizures selling sever severed
  severn shallower sharpness shelling shirtless smelling spelling spellings spurred squealing stoke stomachs
  strike strobe strode stroked strokes strove suicides swearing tables tablet temperate temperatures threat
  throats throbbing tongues troubled troubles unconsciously visions wheeling
