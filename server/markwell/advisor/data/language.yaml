# Phrases that say what a question wants to know. The first intent that matches is used.
intents:
  forget: [forget that i, forget that im, forget what i said, forget what i told, please forget, delete that fact, delete what i, stop remembering, "delete|clear|erase|wipe + your memory"]
  memory: [remember about me, know about me, do you remember, have i told you, did i tell you, what have you saved, you remember]
  medication_list: ["what|which + medication am i|meds am i|medicine am i|supplements am i|medication do i take|meds do i take|supplements do i take", list my medication, my medication list, what am i taking]
  capabilities: [what can you do, who are you, what are you, are you a doctor, are you a real, are you human, are you an ai, how do you work, what can i ask, "what + can you help|you help with|are you for", a bot, a robot, chatgpt]
  clinician: [talk to a clinician, talk to a doctor, speak to a clinician, speak to a doctor, ask a clinician, talk to a human, real person, talk to someone, speak to someone, speak to a human]
  sources: [are you sure, you sure, are you certain, how do you know, where did you get, your source, is that right, is that true, can i trust you, evidence for that, says who]
  simplify: [simply, simpler, simple terms, plain english, plain language, dont understand, dont get it, in short, tldr, shorter, like im five, confused]
  doctor_visit: [ask my doctor, tell my doctor, ask my gp, tell my gp, my appointment, discuss with my doctor, ask the doctor, bring up with, questions for my doctor, "doctor|gp|doc + ask|mention|raise with|questions|discuss|bring up", "should i be|to be + asking", should be asking]
  draw_date: [when was my last, when was my latest, when did i last, when was it, when was that, date of my last]
  borderline: [borderline, "close to|near|nearly|almost|edge of|verge of + out of range|limit|edge|flagged|cutoff|abnormal|range", low normal, high normal, low end, high end, keep an eye on, watch out for, barely]
  retest: [get tested, be tested, retest, re test, recheck, test again, tested again, check again, check it again, checked again, next test, next draw, how long will, how long until, how long does, how long to, how fast can, how fast will, how quickly, how soon, redo, repeat, rechecked, retested, another test, how often should i check]
  target: [optimal, ideal, target, aim for, aiming for, should it be, "what should my + be", good level, healthy level, good number, good range]
  effect: [good for, "bad for + my", affect, good idea, lead to, linked, related to, connected to, affects, affected, affecting, impact, influence, effect, mess up, mess with, throw off, skew, interfere, contribute, anything to do with, connection, relationship, link, change my results, change the results, alter]
  food: [eat, eating, food, diet, meal, recipe, sources of, good sources, best sources, iron sources, eaten, ate, rich in, cut out, cook, what should i avoid, what to avoid, foods to avoid]
  improve: [improve, improving, raise, raising, lower, lowering, reduce, increase, boost, fix, bring down, bring it down, bring up, bring it up, get it up, get it down, can i do, should i do, do i do, what to do, what helps, would help, can help, tips, advice, naturally, next steps, what now, what next, focus on, work on, priority, priorities, anything i can, i can do, deal with, get rid of, turn it around, reverse it, i should do, get there, where do i start, to help my, bring down, get down, go up faster, get back, build up, rebuild, top up, prevent, manage, sort out, "get|bring + down|back up|under control|back in range", lifestyle, habits, action plan, to change, should i change, tackle, what else is there, what else can i, get healthier, be healthier, change i can, change can i, stop it dropping, stop it rising, stop it getting, what steps, steps to, steps should, steps can, first steps, smallest change]
  concern: [worry, worried, worrying, concern, concerned, concerning, serious, dangerous, how bad, bad, see a doctor, need a doctor, urgent, scared, most important, biggest problem, freaking out, ignore, do nothing, need to do anything, big deal, see someone, go to the doctor, see my doctor, see my gp, anxious about, nervous about, scare, scary, alarming, alarmed, red flag, problem, at risk, panic about, stands out, stand out, attention, pressing, need treatment, how low is, how high is, that low, that high, the worst, keep an eye on it, rank, most serious, biggest issue, dangerously, worryingly, ok or not, who should i see]
  cause: [why, cause, caused, causing, reason, how come, genetic, hereditary, explain it, behind, driving, explains, explanation, due to, blame, how did it get, how did that happen, how did this happen, how did my, what makes, what made]
  history: [ago, history, last year, last summer, last winter, last spring, last fall, last autumn, what was it, what were they, was it before, used to be, always been, ever been, first test, first draw, first one, first results, earliest, highest, lowest, over the years, since i started, since i joined, past results, previous results, old results, been stable, "was my + before|earlier|high|low", over the past, timeline, all my, "was + in june|in january|in march|in december|in 2024|in 2025|in 2026", ever had, ever gone, in the past, previously, last december, last june, year trend, over years, in 2023, in 2024, in 2025, in 2026, was it high, was it low, "why + in 2023|in 2024|in 2025|in 2026|back then"]
  better: [improved, got better, gotten better, getting better, good news, anything good, doing well, doing right, "what|which + looks good|look good|is good|are good|best thing|best result", positive, proud, "flagged|out of range + fine now|normal now|ok now|back in range", "did|have|has + improve|improving", perfect, "what|which + are fine|are ok|are normal|in range"]
  worse: [got worse, gotten worse, getting worse, is worse, its worse, worsened, worsening, bad news, wrong way, wrong direction]
  change: [change, changed, changing, trend, trending, over time, since last, compare, compared, drop, dropped, dropping, fell, falling, rose, rising, gone up, gone down, going up, going down, went up, went down, lab error, mistake, fluke, real, noise, previous, last time, progress, better or worse, moved, slipping, creeping, go up, go down, jump, jumped, increased, decreased, risen, fallen, tank, tanked, plummet, plummeted, climbing, difference since, different from, stable, trajectory, significant, shifted, downhill, different every time, fluctuate, fluctuating, rise]
  more: [tell me more, more detail, explain more, go on, elaborate, go deeper, what else, anything else, after that, and then, what comes next]
  define: [why should i care, why does it matter, what is, what are, what does, explain, meaning, mean, measure, stand for, stands for, tell me about, purpose, indicate, "explain + what + is", tell you]
  status: [what is my, what are my, the deal with, whats up with, going on with, what is mine]
  thanks: [thanks, thank you, thx, cheers, got it, bye, goodbye, makes sense, helpful, appreciate, will do, good to know]
  greeting: [hi, hello, hey, good morning, good evening]

# Phrases that refer to the member's results as a whole.
overview_phrases: [results, labs, bloodwork, blood work, blood test, panel, my numbers, the numbers, these numbers, markers, biomarkers, out of range, flagged, abnormal, summary, summarize, summarise, overview, overall, how am i doing, am i healthy, my health, last test, last draw, latest test, latest draw, deficient, deficiencies, anything wrong, wrong with me, my bloods, my report, rundown, recap, big picture, my test, my draw, bloodtest, lab work, labwork, my levels, red flags, low on, low in, lacking, my data, im ok or not, am i ok, am i okay, headline, takeaways]

# Words that point back to an earlier turn.
reference_words: [even with, it, its, that, thats, this, these, those, they, them, instead, both]
non_referring_phrases: [is it bad that, is it normal that, is it true that, is it ok that, is it bad to, is it ok to, is it okay to, is it safe to, is it normal to, is it possible to, is it time to, is it worth, does it mean, mean that, that my, that i, that are, that help, that raise, that lower, this week, this month, this morning, this year, these days, got it, is it better to, is it good to, is it fine to, is it dangerous to, is it ok if, is it bad if, this low, this high, that low, that high, so that, read that, heard that, said that, says that, this app]

# Words that ask for nothing, so an answer need not cover them. They are never spell-corrected.
filler_words: >-
  a able about above absolutely accidentally according across actual actually add adding adult
  advise affect after afterwards again age ago ah ahead all allowed almost alone along already
  alright also although always am amazing among amount an and any anybody anymore anyone anything
  anyway anywhere app apparently appear appears approach april are aren arent around article as ask
  asked asking at august autumn average avoid avoiding aware away awesome awful back badly barely
  basically be beat became because become been before begin beginner begun behind being believe
  below beneficial benefit benefits besides best better between big bit blood body boost borderline
  bother bout break brief briefly bring brought brown btw build bunch but by call called came can
  cannot cant care case catch cause certain chance check checked checking chew chewing choice choose
  choosing clear clearly close come comes coming common compare compared completely cons consider
  considered considering constantly context correct correctly could couldnt count couple course coz
  crazy cud cup curious current currently cut cuz daily dangerous dangerously data day days deal
  december decent decreasing definitely describe detail details detect did didn didnt difference
  different do doc doctor does doesn doesnt doing don done dont down downhill downside dr drag
  dragging draw drink drinking dumb dunno during each earlier early easiest easy effective effects
  either elevated else end enough entire especially etc even ever every everyday everyone everything
  evidence evry exactly example excellent expect explained extra extremely fact fair fairly fan far
  faster february feel feeling felt female few fewer figure find finding fine first fit fits five
  flag for forever found four free frequently friday from full function functioning general
  generally get getting give given gives giving glance glass glasses go goal goes going gone gonna
  good google got gotten gp grab great green grow guess guy had hadnt half happen happened hard
  hardly harm harmful has hasnt have havent having health healthier healthiest healthy hear heard
  help helping helps her here hers high higher him his hit hmm holding home honest honestly hope
  hoping hours how hows huge hw hype i id idea ideally ideas if ill im imo importance important in
  include increasing influencer info information instead interested internet interpret into is isn
  isnt issue item itself ive january july june just keep keeping keeps kind kinda knew know lab last
  late lately later latest lead learn least leave left legit less let level life like likely likes
  limit list literally little live living loads lol long longer look looked looking looks lot lots
  love low lowest mad made main mainly major make makes making male man many march marker markwell
  matter maximum may maybe me mean means meant medical men mention mentioned mess mid might mild
  mildly mine minimum minute mistake moderate moment monday month more morning most mostly move
  moving much must my myself myth name natural near nearly necessary need needed needing needs
  neither never new next nice night nightly no nobody none nope nor normal normally not note nothing
  notice noticed november now number obviously october odd of off often oh ok okay old older on once
  one ones online only opinion optimum option or order ordinary other others otherwise ought our out
  outside over overall overrated own pair part particular particularly past people per percent
  percentage perhaps person personally pick picture plain plan planning please plenty pls plus plz
  point poor poorly portion possible possibly potential practical prefer pretty previous probably
  problem prone proper properly pros proven put quantity question quick quickly quite raised range
  rank rate rather reach read reading ready real realistic realistically really reasonable recent
  recently reckon recommend recommendation recommended regarding regular regularly relevant remind
  repeat report research result reveal right rise rising risk risky roof rough roughly routine row
  ruin rule rundown safe safely said same sample saturday saw say saying says science score see seem
  seems seen sense september seriously serving several shall should shouldnt show showed showing
  shown shows shud side sign signs silly simple since situation six skip slight slightly small smart
  so some somebody somehow someone something sometimes somewhat soon sorry sort sound source special
  specific specifically spend spike spiking spring stand start started starting state status stay
  staying steady stick still stop stopped straight strange struggle struggling study stuff stupid
  such suddenly suggest suggestion suggests suit suitable suits summarise sunday super support
  supposed sure swap switch take taken taking talk tasty tell telling ten tend term terrible
  terrified test tested testing tests than the their then there therefore theres theyre thing think
  thinking though thought three through throughout thursday tiktok time times tiny tip to today told
  tomorrow ton tonight too took top totally toward towards tried trouble true truly try trying
  tuesday twice two type typical typically u ugh understand unhealthy unless until unusual up uphill
  upon ur us use used useful using usual usually value various versus very view vs wait wanna want
  wanted wants was wasn wasnt wat watch way ways we wednesday week weekend weekly weird well went
  were werent what whatever when whenever where whether which while white who whole whom whose will
  wise with within without woman women wonder wondering wont word work worked working works
  worryingly worse worst worth would wouldnt wow wreck wrong wud wut y yeah year yep yes yesterday
  yet you younger your youre yours yourself youtube

# Phrases in which a keyword has an unrelated meaning.
unrelated_phrases: [i iron, iron a shirt, cast iron, pumping iron, by heart, energy bill, train ticket, running late, running out, long run, next steps, first steps, anxious about my results, nervous about my results, blood stain, iron man, ironing, run out, run by, run through, run in families, runs in families, heart set, train station, by train, stress test, steps to, what steps, steps should, steps can, work out what, work out why, work out if, work out how, freezing cold outside, apple watch, apple health, apple id, running shoe, running shoes, stock market, not pregnant, ran out]

# Lay names for several markers at once. Each body system of the catalogue is a group as well.
marker_groups:
  - {label: cholesterol, keywords: [cholesterol, lipids, lipid panel, lipid profile], marker_codes: [ldl_cholesterol, apolipoprotein_b, hdl_cholesterol, triglycerides, total_cholesterol]}
  - {label: iron, keywords: [iron, iron levels, iron panel, iron studies], marker_codes: [ferritin, transferrin_saturation, iron, hemoglobin]}
  - {label: blood sugar, keywords: [blood sugar, sugar levels, my sugar, metabolism, sugars level, my sugars, blood sugars, metabolic health], marker_codes: [hba1c, glucose, insulin]}
  - {label: HbA1c, keywords: [a1c, hb a1c, hgba1c], marker_codes: [hba1c]}
  - {label: vitamin D, keywords: [vit d, d3], marker_codes: [vitamin_d]}
  - {label: B12, keywords: [b12, vit b12, b 12], marker_codes: [vitamin_b12]}
  - {label: hsCRP, keywords: [crp, inflammation], marker_codes: [hs_crp, crp]}
  - {label: ApoB, keywords: [apo b], marker_codes: [apolipoprotein_b]}
  - {label: Lp(a), keywords: [lpa, lp a, lipoprotein a], marker_codes: [lipoprotein_a, lipoprotein_a_molar]}
  - {label: blood count, keywords: [cbc, fbc, blood count, full blood count, complete blood count], marker_codes: [hemoglobin, hematocrit, mcv, leukocytes, platelets]}
  - {label: vitamin, keywords: [vitamins, vitamin levels], marker_codes: [vitamin_d, vitamin_b12, folate]}
  - {label: nutrient, keywords: [nutrients], marker_codes: [vitamin_d, vitamin_b12, folate, ferritin]}
  - {label: lead, keywords: [my lead, blood lead, lead level, lead result, lead test, lead exposure, lead poisoning, is lead], marker_codes: [lead]}
  - {label: cholesterol ratio, keywords: [cholesterol ratio, cholesterol to hdl, cholesterol hdl ratio], marker_codes: [cholesterol_hdl_ratio, total_cholesterol, hdl_cholesterol]}
  - {label: triglyceride ratio, keywords: [triglyceride to hdl, triglyceride hdl ratio, trig hdl], marker_codes: [triglyceride_hdl_ratio, triglycerides, hdl_cholesterol]}
  - {label: triglycerides, keywords: [trigs], marker_codes: [triglycerides]}
  - {label: hormone, keywords: [hormones, hormonal], marker_codes: [estradiol, testosterone, progesterone, fsh, lh, prolactin, free_testosterone, shbg, amh, dhea_sulfate, cortisol, igf_1, parathyroid_hormone, hcg]}
  - {label: thyroid, keywords: [thyroid hormones], marker_codes: [tsh, free_t4, free_t3]}
  - {label: immune, keywords: [immune system, immunity], marker_codes: [leukocytes, neutrophil_count, lymphocyte_count, hs_crp]}
  - {label: hemoglobin, keywords: [hb], marker_codes: [hemoglobin]}
  - {label: liver enzyme, keywords: [liver enzymes, lfts, liver function], marker_codes: [alt, ast, ggt]}
  - {label: red cell size, keywords: ["red cells|red blood cells + small|large|big|size"], marker_codes: [mcv]}
  - {label: thyroid antibody, keywords: [antibodies, thyroid antibodies, tpo], marker_codes: [tpo_antibodies, thyroglobulin_antibodies]}
  - {label: T3 and T4, keywords: [t3, t4], marker_codes: [free_t4, free_t3]}
