# Phrases that say what a question wants to know. The first intent that matches is used.
intents:
  forget: [forget that i, forget that im, forget what i said, forget what i told, please forget, delete that fact, delete what i, stop remembering, "delete|clear|erase|wipe + your memory"]
  memory: [remember about me, know about me, do you remember, have i told you, did i tell you]
  medication_list: ["what|which + medication am i|meds am i|medicine am i|supplements am i|medication do i take|meds do i take|supplements do i take", list my medication, my medication list, what am i taking]
  capabilities: [what can you do, who are you, what are you, are you a doctor, are you a real, are you human, are you an ai, how do you work, what can i ask]
  clinician: [talk to a clinician, talk to a doctor, speak to a clinician, speak to a doctor, ask a clinician, talk to a human, real person, talk to someone, speak to someone, speak to a human]
  sources: [are you sure, you sure, are you certain, how do you know, where did you get, your source, is that right, is that true]
  simplify: [simply, simpler, simple terms, plain english, plain language, dont understand, dont get it, in short, tldr, shorter, like im five, confused]
  doctor_visit: [ask my doctor, tell my doctor, ask my gp, tell my gp, my appointment, discuss with my doctor, ask the doctor, bring up with, questions for my doctor]
  draw_date: [when was my last, when was my latest, when did i last, when was it, when was that, date of my last]
  retest: [get tested, be tested, retest, re test, recheck, test again, tested again, check again, check it again, checked again, next test, next draw, how long will, how long until, how long does, how long to, how fast can, how fast will, how quickly, how soon]
  target: [optimal, ideal, target, aim for, aiming for, should it be, should really be, "what should my + be", good level, healthy level, good number, good range]
  effect: [good for, bad for, affect, good idea, lead to, linked, related to, connected to]
  food: [eat, eating, food, diet, meal, recipe]
  improve: [improve, improving, raise, raising, lower, lowering, reduce, increase, boost, fix, bring down, bring it down, bring up, bring it up, get it up, get it down, can i do, should i do, do i do, what to do, what helps, would help, can help, tips, advice, naturally, next steps, what now, what next, focus on, work on, priority, priorities, anything i can, i can do, deal with, get rid of, turn it around, reverse it, i should do, get there, where do i start, to help my]
  concern: [worry, worried, worrying, concern, concerned, concerning, serious, dangerous, how bad, bad, see a doctor, need a doctor, urgent, scared, most important, biggest problem, freaking out, ignore, do nothing, need to do anything, big deal, see someone, go to the doctor, see my doctor, see my gp, anxious about, nervous about]
  cause: [why, cause, caused, causing, reason, how come, genetic, hereditary, explain it]
  history: [ago, history, last year, last summer, last winter, last spring, last fall, last autumn, what was it, what were they, was it before, used to be, always been, ever been, first test, first draw, first one, first results, earliest, highest, lowest, over the years, since i started, since i joined, past results, previous results, old results, been stable, "was my + before|earlier|high|low"]
  better: [improved, got better, gotten better, getting better, good news, anything good, doing well, doing right]
  worse: [got worse, gotten worse, getting worse, is worse, its worse, worsened, worsening, bad news, wrong way, wrong direction]
  change: [change, changed, changing, trend, trending, over time, since last, compare, compared, drop, dropped, dropping, fell, falling, rose, rising, gone up, gone down, going up, going down, went up, went down, lab error, mistake, fluke, real, noise, previous, last time, progress, better or worse, moved, slipping, creeping]
  more: [tell me more, more detail, explain more, go on, elaborate, go deeper, what else, anything else]
  define: [why should i care, why does it matter, what is, what are, what does, explain, meaning, mean, measure]
  status: [what is my, what are my]
  thanks: [thanks, thank you, thx, cheers, got it, bye, goodbye]
  greeting: [hi, hello, hey, good morning, good evening]

# Phrases that refer to the member's results as a whole.
overview_phrases: [results, labs, bloodwork, blood work, blood test, panel, my numbers, the numbers, these numbers, markers, biomarkers, out of range, flagged, abnormal, summary, summarize, summarise, overview, overall, how am i doing, am i healthy, my health, last test, last draw, latest test, latest draw, deficient, deficiencies, anything wrong, wrong with me, my bloods, my report]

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
  yes no also lead earlier hows wondering curious rundown
  too else either then same one hours

# Phrases in which a keyword has an unrelated meaning.
unrelated_phrases: [i iron, iron a shirt, cast iron, pumping iron, by heart, energy bill, train ticket, running late, running out, long run, next steps, first steps, anxious about my results, nervous about my results]

# Lay names for several markers at once. Each body system of the catalogue is a group as well.
marker_groups:
  - {label: cholesterol, keywords: [cholesterol, lipids, lipid panel, lipid profile], marker_codes: [ldl_cholesterol, apolipoprotein_b, hdl_cholesterol, triglycerides, total_cholesterol]}
  - {label: iron, keywords: [iron], marker_codes: [ferritin, transferrin_saturation, iron, hemoglobin]}
  - {label: blood sugar, keywords: [blood sugar, sugar levels, my sugar, metabolism], marker_codes: [hba1c, glucose, insulin]}
  - {label: HbA1c, keywords: [a1c], marker_codes: [hba1c]}
  - {label: vitamin D, keywords: [vit d, d3], marker_codes: [vitamin_d]}
  - {label: B12, keywords: [b12, vit b12, b 12], marker_codes: [vitamin_b12]}
  - {label: hsCRP, keywords: [crp, inflammation], marker_codes: [hs_crp, crp]}
  - {label: ApoB, keywords: [apo b], marker_codes: [apolipoprotein_b]}
  - {label: Lp(a), keywords: [lpa, lp a, lipoprotein a], marker_codes: [lipoprotein_a, lipoprotein_a_molar]}
  - {label: blood count, keywords: [cbc, fbc], marker_codes: [hemoglobin, hematocrit, mcv, leukocytes, platelets]}
  - {label: vitamin, keywords: [vitamins, vitamin levels, nutrients], marker_codes: [vitamin_d, vitamin_b12, folate]}
  - {label: lead, keywords: [my lead, blood lead, lead level, lead result, lead test, lead exposure, lead poisoning, is lead], marker_codes: [lead]}
  - {label: cholesterol ratio, keywords: [cholesterol ratio, cholesterol to hdl, cholesterol hdl ratio], marker_codes: [cholesterol_hdl_ratio, total_cholesterol, hdl_cholesterol]}
  - {label: triglyceride ratio, keywords: [triglyceride to hdl, triglyceride hdl ratio, trig hdl], marker_codes: [triglyceride_hdl_ratio, triglycerides, hdl_cholesterol]}
  - {label: triglycerides, keywords: [trigs], marker_codes: [triglycerides]}
  - {label: hormone, keywords: [hormones, hormonal], marker_codes: [estradiol, testosterone, progesterone, fsh, lh, prolactin, free_testosterone, shbg, amh, dhea_sulfate, cortisol, igf_1, parathyroid_hormone, hcg]}
  - {label: thyroid, keywords: [thyroid hormones], marker_codes: [tsh, free_t4, free_t3]}
  - {label: immune, keywords: [immune system], marker_codes: [leukocytes, neutrophil_count, lymphocyte_count, hs_crp]}
  - {label: hemoglobin, keywords: [hb], marker_codes: [hemoglobin]}
  - {label: liver enzyme, keywords: [liver enzymes], marker_codes: [alt, ast, ggt]}
  - {label: red cell size, keywords: ["red cells|red blood cells + small|large|big|size"], marker_codes: [mcv]}
