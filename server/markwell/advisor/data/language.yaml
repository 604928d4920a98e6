# Phrases that say what a question wants to know. The first intent that matches is used.
intents:
  memory: [remember about me, know about me, do you remember, have i told you, did i tell you]
  capabilities: [what can you do, who are you, what are you, are you a doctor, are you a real, are you human, are you an ai, how do you work, what can i ask]
  clinician: [talk to a clinician, talk to a doctor, speak to a clinician, speak to a doctor, ask a clinician, talk to a human, real person]
  doctor_visit: [ask my doctor, tell my doctor, ask my gp, tell my gp, my appointment, discuss with my doctor]
  retest: [get tested, be tested, retest, re test, recheck, test again, tested again, check again, check it again, checked again, next test, next draw, how long will, how long until, how long does, how long to]
  effect: [good for, bad for, affect, good idea]
  food: [eat, eating, food, diet, meal, recipe]
  improve: [improve, improving, raise, raising, lower, lowering, reduce, increase, boost, fix, bring down, bring it down, bring up, bring it up, get it up, get it down, can i do, should i do, do i do, what to do, what helps, would help, can help, tips, advice, naturally, next steps, what now, what next, focus on, work on, priority, priorities]
  concern: [worry, worried, worrying, concern, concerned, concerning, serious, dangerous, how bad, bad, see a doctor, need a doctor, urgent, scared]
  cause: [why, cause, caused, causing, reason, how come]
  change: [change, changed, changing, trend, trending, over time, since last, compare, compared, history, drop, dropped, dropping, fell, falling, rose, rising, gone up, gone down, going up, going down, went up, went down, improved, got better, getting better, got worse, getting worse, real, noise, previous, last time, progress]
  more: [tell me more, more detail, explain more, go on, elaborate, go deeper, what else, anything else]
  define: [what is, what are, what does, explain, meaning, mean, measure]
  status: [what is my, what are my]
  thanks: [thanks, thank you, thx, cheers, got it, bye, goodbye]
  greeting: [hi, hello, hey, good morning, good evening]

# Phrases that refer to the member's results as a whole.
overview_phrases: [results, labs, bloodwork, blood work, blood test, panel, numbers, markers, biomarkers, out of range, flagged, abnormal, summary, summarize, summarise, overview, overall, how am i doing, am i healthy, my health, last test, last draw, latest test, latest draw, deficient, deficiencies, anything wrong, wrong with me]

# Words that point back to an earlier turn.
reference_words: [it, its, that, thats, this, these, those, they, them, instead, both]
non_referring_phrases: [is it bad that, is it normal that, is it true that, is it ok that, is it bad to, is it ok to, is it okay to, is it safe to, is it normal to, is it possible to, is it time to, is it worth, does it mean, mean that, that my, that i, that are, that help, that raise, that lower, this week, this month, this morning, this year, these days, got it]

# Words that carry no subject. They are never spell-corrected either.
filler_words: >-
  a about actually after again ago ahead all already always am amount an and any anything are around
  as at back be because been before being best better between big bit but by can cant check
  compared could currently daily day did didnt do does doesnt doing dont down during each enough even
  ever every everything exactly far feel feeling felt few fine first for from get getting give go
  going good got great had happen happened has have having healthy help her here high higher him his
  how i id if ill im important in into is isnt ive just keep kind know last lately latest least less
  let level like little long look looking lot low made main make making many matter may maybe me
  might mine month more most much must my myself need needed never new next night normal not now of
  off often ok okay on only or other our out over past please point possible pretty quickly quite
  range rate rather reading really recent recently right safe said say score see seem should show
  since so some something soon specifically stand start status still such sure take tell test tested
  than the their there thing think though through time to today try trying understand until up us use
  usual usually value very want was way we week well went were what when where whether which while
  who will with without work worse worst would wrong year yet you your avoid affect
  yes no also hows wondering curious rundown
  too else either then same one

# Everyday words within one edit of a keyword, which must not be corrected to it.
ordinary_words: >-
  alone black block bloom board boned chest child clear could dance dancer diving driving fried
  fries glass heard hearing hired later lifted light lived lives lover lower moved older parent
  pause plague price purse sheep short shore sight skiing slide small smell snake sneak speak
  spend spent stars state steak steal steep stems stops store story street string strong sweat sweet
  swimming third thirty tiered timed tires trail trains treat tried trust waiting watch weigh wired
  white wring write eight height fight tight canker cancel camps champs clamps crams couch
  dough rough tough never fewer lever river diver giver filter fiver grout pain paint panel

# Lay names for several markers at once. Each body system of the catalogue is a group as well.
marker_groups:
  - {label: cholesterol, keywords: [cholesterol, lipids, lipid panel, lipid profile], marker_codes: [ldl_cholesterol, apolipoprotein_b, hdl_cholesterol, triglycerides, total_cholesterol]}
  - {label: iron, keywords: [iron], marker_codes: [ferritin, transferrin_saturation, iron, hemoglobin]}
  - {label: blood sugar, keywords: [blood sugar, sugar levels, metabolism], marker_codes: [hba1c, glucose, insulin]}
  - {label: HbA1c, keywords: [a1c], marker_codes: [hba1c]}
  - {label: vitamin D, keywords: [vit d, d3], marker_codes: [vitamin_d]}
  - {label: B12, keywords: [b12, vit b12, b 12], marker_codes: [vitamin_b12]}
  - {label: hsCRP, keywords: [crp, inflammation], marker_codes: [hs_crp, crp]}
  - {label: ApoB, keywords: [apo b], marker_codes: [apolipoprotein_b]}
  - {label: Lp(a), keywords: [lpa, lp a, lipoprotein a], marker_codes: [lipoprotein_a, lipoprotein_a_molar]}
  - {label: blood count, keywords: [cbc, fbc], marker_codes: [hemoglobin, hematocrit, mcv, leukocytes, platelets]}
  - {label: vitamin, keywords: [vitamins, vitamin levels, nutrients], marker_codes: [vitamin_d, vitamin_b12, folate]}
