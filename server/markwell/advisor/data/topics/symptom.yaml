# Symptoms. `markers` maps each marker to the direction in which it can explain the symptom.
- id: tiredness
  title: tiredness
  keywords: [tired, tiredness, fatigue, fatigued, exhausted, exhaustion, drained, sluggish, lethargic, run down, worn out, wiped out, knackered, so tried, energy, sleepy, burned out, burnout, dragging myself, no stamina, shattered, weary, yawning, unrefreshed, no energy, zero energy, drowsy, zonked, spent all day, wrecked, running on empty, running on fumes, like a zombie, keep my eyes open, cant get out of bed, groggy, nodding off, dozing off, fatiuge, pooped, depleted, "like + wading|treacle|hit by a truck|hit by a bus", flagging, listless, feel hungover, get up and go, yawn, felt off, feel off, not myself]
  markers: {ferritin: low, hemoglobin: low, tsh: any, vitamin_b12: low, vitamin_d: low, hba1c: high}
  signals: [sleep, energy]
  summary: Short or broken sleep, stress, low mood and a recent infection are the usual causes that blood tests miss.
  tips:
    - Keep the same wake time for two weeks and get daylight within an hour of it.
    - Swap one hard workout for a walk until your energy returns.
    - Use the daily check-in, so that a pattern has a chance to show.
  detail: Tiredness that lifts after a few good nights usually comes from sleep or workload. Tiredness that rest does not touch, for more than a month, is more likely to have a physical cause.
  seek_care: See a doctor if it lasts over a month, and sooner with weight loss, fever or night sweats. Get care today if you feel faint or breathless.
- id: hair_loss
  title: hair shedding
  keywords: [hair loss, "hair + falling|shedding|thinning|losing|thinner|thin|lose|clumps", bald, balding, alopecia, "hair + coming out|comes out|falls|fall out|shed|sheds|shower|brush|drain|receding|breaking", hairline, "ponytail + thinner|thin", "eyebrows|eyelashes + thinning|falling|thin", "hair + dry|brittle|dull", "hair + pillow|plughole"]
  markers: {ferritin: low, tsh: any, vitamin_d: low, zinc: low}
  summary: Shedding often begins two to three months after an illness, a birth, fast weight loss or a stressful stretch. It settles within about six months, and the hair usually grows back.
  tips:
    - Include protein at every meal and avoid crash diets.
    - Photograph your parting once a month in the same light.
  detail: Even shedding from the whole scalp usually grows back. A widening parting or receding temples points to inherited pattern loss.
  seek_care: See a doctor if you have bald patches, or a sore or scaly scalp.
- id: brain_fog
  title: brain fog
  keywords: [brain fog, foggy, concentrate, concentration, cant focus, forgetful, memory problems, cant think, forgetting things, keep forgetting, "my memory + worse|bad|terrible|poor", "brain|head|mind + fuzzy|mush|cloudy|slow|hazy", spaced out, spacey, lose my train of thought, "forget|forgetting + words|names", "trouble|hard|struggle|struggling + focus|focusing|remembering", forgetting, "losing|lose + keys|words|track"]
  markers: {ferritin: low, vitamin_b12: low, tsh: any, hemoglobin: low, hba1c: high}
  signals: [sleep, mood]
  summary: Poor sleep, stress, alcohol and the years around menopause are common causes that blood tests miss.
  tips:
    - Protect seven to nine hours in bed for two weeks and see what is left.
    - Do demanding work in the morning, in blocks, with a short walk between them.
  seek_care: Sudden confusion, slurred speech or one-sided weakness is an emergency. See a doctor if memory lapses keep getting worse.
- id: headache
  title: headaches
  keywords: [headache, migraine, head hurts, head ache, sore head, "head + pounding|throbbing|splitting|killing|aches|pain|pressure"]
  markers: {hemoglobin: any, ferritin: low, tsh: any, glucose: any}
  signals: [sleep]
  summary: Most headaches are tension headaches or migraine, and neither shows on a blood test. Short sleep, missed meals, alcohol and swings in caffeine are the usual triggers.
  tips:
    - Keep sleep, meals and caffeine at steady times, weekends included.
    - Note the day, length and likely trigger of each one for a month.
    - Check your blood pressure if you have not this year.
  seek_care: A sudden severe headache, one after a blow to the head, or one with fever, a stiff neck, confusion, weakness or vision loss, is an emergency. See a doctor if they are new, frequent or getting worse.
- id: dizziness
  title: dizziness
  keywords: [dizzy, dizziness, lightheaded, light headed, vertigo, woozy, head rush, feel faint, feeling faint, room spins, room spinning, "stand up|standing up + stars|spots|dark|wobbly|faint|black", off balance, unsteady, giddy]
  markers: {hemoglobin: low, ferritin: low, glucose: low, sodium: low, vitamin_b12: low}
  summary: Feeling light-headed on standing usually comes from too little fluid, a missed meal or low blood pressure. A spinning feeling more often comes from the inner ear.
  tips:
    - Stand up in stages, and drink regularly through the day.
    - Avoid driving and ladders while it is happening.
  seek_care: Get emergency care if you faint, or also have chest pain, slurred speech or weakness. See a doctor this week if it keeps happening.
- id: feeling_cold
  title: sensitivity to cold
  keywords: [always cold, feel cold, feeling cold, so cold, "cold + hands|feet|fingers|toes", cold all the time, cold intolerance, freezing, cant get warm, never get warm, chilly, "hands|feet + like ice|icy|ice blocks", colder than, raynauds, "hands|feet + blocks of ice|frozen"]
  markers: {tsh: high, free_t4: low, ferritin: low, hemoglobin: low, vitamin_b12: low}
  summary: Eating too little, low body weight and sensitive blood vessels in the fingers are other common causes.
  tips:
    - Eat regular meals and move for a few minutes every hour.
    - Keep your core warm, since your hands and feet follow it.
  seek_care: See a doctor if your fingers turn white or blue, or develop sores.
- id: sweating
  title: sweating and feeling hot
  keywords: [night sweats, sweating, sweaty, always hot, heat intolerance, overheating, "sweat|sweating|drenched + night", "sweat|sweating|drenched + wake|waking|woke + night", "wake|waking|woke + drenched|soaked|sweat|sweats|soaking", "sheets|pyjamas|pajamas + soaked|drenched|wet", sweat a lot, sweat so much, feel hot]
  markers: {tsh: low, free_t4: high, glucose: low, leukocytes: high, hs_crp: high}
  summary: A warm bedroom, alcohol, anxiety and the hormone swings around menopause are the most common causes.
  tips:
    - Keep the bedroom cool and use layers that you can throw off.
    - Skip alcohol and spicy food in the evening for two weeks and compare.
  seek_care: See a doctor this week if sweats soak the sheets, or come with fever, swollen glands or weight loss. A cold sweat with chest pain or faintness is an emergency.
- id: palpitations
  title: palpitations
  keywords: [palpitations, "heart + racing|races|fluttering|flutters|pounding|pounds|skips|skipping|thumping|irregular|funny|weird|beating fast", skipped beats, "chest + flutter|fluttery|fluttering|pounding|thumping", "heart + flip|flops|skip|skipped|jumps|thuds|flutter|hammering|race", "feel|hear + my heartbeat"]
  markers: {tsh: low, hemoglobin: low, ferritin: low, potassium: any, magnesium: low}
  signals: [resting_heart_rate]
  summary: Brief flutters are often set off by caffeine, alcohol, poor sleep or stress. Only a heart tracing can show the rhythm itself.
  tips:
    - Cut caffeine and alcohol for two weeks.
    - Note your pulse, how long each episode lasts and what you were doing.
  seek_care: Get emergency care if they don't settle, or come with chest pain, breathlessness or fainting. See a doctor if they keep returning, and this week if your pulse is irregular.
- id: breathlessness
  title: breathlessness on effort
  keywords: [out of breath, breathless, winded, short of breath, shortness of breath, puffed, catch my breath, huffing, puffing, panting, "breathing|breathe + harder|heavy|stairs", out of puff]
  markers: {hemoglobin: low, ferritin: low, tsh: any}
  signals: [resting_heart_rate]
  summary: Lost fitness, asthma and heart problems can all cause it, and a blood panel cannot rule those out.
  tips:
    - Keep exercise at a pace where you can talk until you know the cause.
    - Note what brings it on, such as how many stairs.
  seek_care: New breathlessness needs a doctor this week, and today if it is getting worse. If it is sudden, happens at rest, or comes with chest pain or a swollen calf, it is an emergency.
- id: weight_gain
  title: weight gain
  keywords: [weight gain, "gain|gaining|gained|putting on|put on + weight", cant lose weight, not losing weight, getting heavier, "gain|gaining|gained|put on|putting on + pounds|lbs|kg|kilos", "weight|scale + wont budge|creeping|going up|wont shift|stuck|plateau", getting fat]
  markers: {tsh: high, hba1c: high, insulin: high, glucose: high}
  signals: [weight, sleep, steps]
  summary: Gradual gain mostly comes from small shifts in food, movement and sleep. Hormones explain only a small share of cases.
  tips:
    - Log meals and drinks for one ordinary week before changing anything.
    - Build meals around protein and vegetables, and add a daily walk.
  seek_care: See a doctor promptly if you gain weight within days and have swollen legs or breathlessness.
- id: unexplained_weight_loss
  title: unplanned weight loss
  keywords: ["weight|kg|kilos|pounds|lbs + without trying|unexplained|no reason|unintentional", keep losing weight, why am i losing weight, no appetite, loss of appetite, lost my appetite, "lost|losing|dropped + wasnt trying|not trying|without meaning"]
  markers: {tsh: low, hba1c: high, hemoglobin: low, hs_crp: high, albumin: low}
  signals: [weight]
  summary: Stress and low mood can blunt appetite, but weight that falls without a reason always deserves an examination.
  tips:
    - Weigh yourself weekly at the same time of day, and bring the record along.
  seek_care: See a doctor within two weeks if you keep losing weight without trying, or your appetite does not return. Get care today if you are also very thirsty or vomiting.
- id: low_mood
  title: low mood
  keywords: [low mood, depressed, depression, feel down, feeling down, feel low, feeling low, sad, unmotivated, no motivation, mood swings, irritable, tearful, crying, snappy, zero motivation, feel flat, feeling flat, feel blah, feeling blah, moody, grumpy, down in the dumps, "no|lost + interest|joy", winter blues, lonely, cant be bothered, feel empty, feel hopeless, "been + low lately|down lately"]
  markers: {tsh: any, vitamin_b12: low, ferritin: low, vitamin_d: low}
  signals: [mood, sleep]
  summary: Low mood is real whatever your results show, and no blood test can confirm or exclude depression.
  tips:
    - Tell one person you trust how you have been feeling.
    - Get outside for a short walk each morning, even when you don't feel like it.
  seek_care: See a doctor if it lasts two weeks or more. If you ever feel unsafe or think about harming yourself, tap Get urgent help below.
- id: anxiety
  title: anxiety
  keywords: [anxious, anxiety, panic, on edge, jittery, feel nervous, always nervous, feeling nervous]
  markers: {tsh: low, free_t4: high, glucose: low, ferritin: low}
  signals: [mood, sleep]
  summary: Anxiety rarely has a cause in the blood. Caffeine, alcohol and short sleep all make it stronger.
  tips:
    - Breathe in for four seconds and out for six, for five minutes.
    - Halve your caffeine for two weeks and compare.
  seek_care: See a doctor if worry gets in the way of work, sleep or relationships.
- id: muscle_cramps
  title: muscle cramps
  keywords: [muscle cramps, leg cramps, cramps, cramping, "muscle|calf + twitch|twitching", spasms, charley horse, "calves|calf|feet|foot|toes + cramp|seize|seizing|lock up"]
  markers: {magnesium: low, potassium: any, calcium: low, sodium: low, tsh: high}
  summary: Most cramps come from tired muscles, heavy sweating or long spells in one position.
  tips:
    - Stretch your calves for a minute before bed.
    - Build up training gradually, and replace fluid and salt after long, hot sessions.
  seek_care: Get care today if one calf is swollen, warm or red. See a doctor if cramps keep disturbing your sleep.
- id: muscle_aches
  title: muscle aches and weakness
  keywords: ["muscle + ache|pain|weak|weakness|aching|hurt", body aches, achy, feel weak, weakness, "sore|aching + workout|training|gym|lifting|ran|hike|muscles", "sore|aching|stiff + leg day|run|class|squats|session|exercise|legs"]
  markers: {vitamin_d: low, tsh: any, potassium: any, hs_crp: high, ferritin: low}
  signals: [workout]
  summary: New or harder exercise and viral infections cause most aches, and both clear within a week or so.
  tips:
    - Keep moving gently, and wait for the ache to fade before your next hard session.
  seek_care: Sudden weakness of the face, an arm or a leg is an emergency. Get care today if your urine turns dark brown or the weakness is getting worse. See a doctor if aches last over two weeks.
- id: joint_pain
  title: joint pain
  keywords: ["joint|knee|hip|shoulder|wrist|elbow + pain|ache|hurt|stiff|sore|swollen|aching", arthritis, "joint|knee|hip|shoulder|wrist|elbow|fingers|knuckles|ankle + click|clicking|crack|cracking|creak|creaky|pop|popping|stiffness|hurting|achy|killing|aches"]
  markers: {hs_crp: high, uric_acid: high, vitamin_d: low}
  summary: Pain that follows use and eases with rest is usually mechanical. Morning stiffness that lasts over half an hour suggests inflammation.
  tips:
    - Stay active with low-impact movement, such as cycling or swimming.
    - Strengthen the muscles around the joint twice a week, within comfort.
  seek_care: Get care today for a hot, swollen joint, especially with fever. See a doctor if pain lasts over six weeks.
- id: back_pain
  title: back pain
  keywords: [back pain, back hurts, backache, sore back, lower back, sciatica, "back + aching|aches|killing|stiff|tweaked|spasm"]
  summary: Most back pain is a strain that eases within six weeks, and blood tests say little about it.
  tips:
    - Keep walking and doing ordinary things, since bed rest slows recovery.
    - Change position every half hour.
  seek_care: Numbness between the legs, leg weakness or loss of bladder control is an emergency. See a doctor promptly if you also have fever or weight loss.
- id: tingling
  title: tingling
  keywords: [tingling, tingle, pins and needles, numb, numbness, burning feet, neuropathy, "hands|feet|fingers|toes|arm + fall asleep|falling asleep|go dead|prickly|buzzing|tingly", tingly, "buzzing|prickling|prickly|vibrating + foot|feet|hand|leg|arm|fingers|toes"]
  markers: {vitamin_b12: low, hba1c: high, tsh: high, calcium: low, folate: low}
  summary: Tingling in one hand or foot is usually pressure on a nerve. Tingling in both feet is more likely to have a cause in the blood.
  tips:
    - Note where it is, and whether a posture brings it on.
  seek_care: Sudden numbness on one side of the body is an emergency. See a doctor if tingling is constant or spreading.
- id: restless_legs
  title: restless legs
  keywords: [restless legs, "legs + restless|jumpy|twitchy", "legs + crawly|crawling|fidgety|keep still|urge to move|wont stay still", "legs + keep moving|have to move|need to move"]
  markers: {ferritin: low, transferrin_saturation: low, egfr: low}
  signals: [sleep]
  summary: Restless legs are closely tied to iron stores, even at levels that a lab still calls normal. Caffeine and alcohol make them worse.
  tips:
    - Avoid caffeine after midday and alcohol in the evening.
    - Walk or stretch your legs before bed.
  seek_care: See a doctor if it disturbs your sleep on two or more nights a week.
- id: thirst
  title: thirst and frequent urination
  keywords: [thirsty, thirst, "peeing|pee|urinating|urination + lot|often|frequent|night", dry mouth, "pee|peeing + all the time|constantly", parched, "up|waking + to pee|to wee|to the toilet|to the bathroom", "wee|weeing + lot|often|night|constantly", "peeing|pee|urinating|weeing + more|loads"]
  markers: {hba1c: high, glucose: high, calcium: high, sodium: high, egfr: low}
  summary: Salty food, heat, caffeine and evening drinks are the harmless causes. Constant thirst is a classic sign of high blood sugar.
  tips:
    - Note how much you drink and how often you go for two days.
  seek_care: Get emergency care if you are also vomiting, breathing fast or unusually drowsy, and care today if you are losing weight. See a doctor if it lasts over a few days.
- id: bloating
  title: bloating
  keywords: [bloated, bloating, gassy, ibs, irritable bowel, gas, farting, flatulence, burping, "stomach|belly|tummy + swells|distended|balloon|gurgling|puffy", "stomach|belly|tummy + huge|gets big|blows up|swollen", bloat, bad wind, trapped wind, windy]
  markers: {tsh: high, hs_crp: high}
  summary: Constipation, fizzy drinks, fast eating and fermentable foods such as onions and beans cause most bloating. Celiac disease is worth excluding when iron stores are low too.
  tips:
    - Log meals and symptoms for two weeks before you cut any food out.
    - Eat slowly, and walk for ten minutes after meals.
  seek_care: See a doctor if it happens most days for three weeks, or comes with weight loss or blood in your stool. Severe pain needs care now.
- id: stomach_pain
  title: stomach pain
  keywords: ["stomach|tummy|belly|abdominal|abdomen|ribs + ache|pain|upset|hurts|cramps", stomachache, "side|low down|gut + pain|pains|ache|hurts"]
  summary: Mild pain after meals is most often indigestion, constipation or a food intolerance. A routine blood panel cannot rule out gallstones, ulcers, celiac disease or appendicitis.
  tips:
    - Log where it hurts and what you ate, and don't cut gluten out before a doctor has tested for celiac disease.
  seek_care: Get care now if it is severe or worsening, or comes with fever, vomiting or possible pregnancy. See a doctor if it keeps returning.
- id: constipation
  title: constipation
  keywords: [constipated, constipation, hard stools, cant poop, backed up, "havent|not|barely + pooped|pooping|pooed"]
  markers: {tsh: high, calcium: high, potassium: low}
  summary: Too little fiber, fluid or movement is the usual cause.
  tips:
    - Add fiber gradually. Two kiwis or a handful of prunes a day work well.
    - Drink more water, and allow unhurried time after breakfast.
  seek_care: Get care now for severe pain, vomiting or a hard, swollen belly. See a doctor if the change lasts over three weeks, or you notice blood or weight loss.
- id: diarrhea
  title: diarrhea
  keywords: [diarrhea, diarrhoea, loose stools, the runs, "stool|poop|poo + loose|watery|runny"]
  markers: {tsh: low, hs_crp: high}
  summary: Most bouts are infections that pass within a week. Longer spells can come from a food intolerance, celiac disease or bowel inflammation.
  tips:
    - Sip fluids often and eat small, plain meals.
  seek_care: Get care today for blood, a high fever or very little urine. See a doctor if it lasts over a week.
- id: heartburn
  title: heartburn
  keywords: [heartburn, reflux, gerd, indigestion, "acid + throat|stomach", "burning|burn + chest|throat + eat|eating|dinner|meal|meals|lie down|lying down"]
  summary: Heartburn is stomach acid rising into the gullet, and it does not show on a blood panel.
  tips:
    - Finish eating three hours before bed, and keep evening meals small.
    - Cut back on alcohol, coffee and rich food to find your triggers.
  seek_care: Chest pressure with sweating or breathlessness is an emergency, as are black stools or vomiting blood. See a doctor if food sticks, you are losing weight or heartburn lasts three weeks.
- id: nausea
  title: nausea and vomiting
  keywords: [nausea, nauseous, nauseated, queasy, feel sick, vomit, vomiting, throwing up, threw up]
  markers: {alt: high, calcium: high, sodium: low, egfr: low}
  summary: Infections, reflux, migraine, anxiety and early pregnancy are the common causes.
  tips:
    - Eat small, plain meals and sip fluids between them.
  seek_care: Vomiting blood, or vomiting with severe pain, chest pain, a severe headache or confusion, is an emergency. Get care today if you cannot keep fluids down, have diabetes or look yellow. See a doctor if vomiting lasts two days, or nausea a week.
- id: bruising
  title: easy bruising or bleeding
  keywords: [bruise, bruising, nosebleeds, bleeding gums, "gums + bleed|bleeding"]
  markers: {platelets: low, alt: high, albumin: low}
  summary: Small bruises on the shins and forearms are common, and become more so as skin thins with age.
  tips:
    - Photograph any bruise that you cannot explain, with the date.
  seek_care: Get care today for large unexplained bruises, pinpoint red spots or bleeding that will not stop.
- id: frequent_infections
  title: frequent infections
  keywords: [keep getting sick, always sick, getting sick, "keep getting|keep catching|always getting|always catching|frequent|many + colds", weak immune system, "boost|improve|strengthen + immune system|immunity", "every|third|fourth|another + bug|virus", sick all the time, always ill, "catch|catching + every cold|everything"]
  markers: {leukocytes: low, hba1c: high, vitamin_d: low, ferritin: low}
  signals: [sleep]
  summary: Two to four colds a year is normal for an adult, and more if you live with young children.
  tips:
    - Sleep seven hours or more, since short sleepers catch more colds.
    - Wash your hands before meals, and leave recovery days between hard workouts.
  seek_care: See a doctor if infections are severe, last for weeks or keep returning to the same spot.
- id: cold_and_flu
  title: colds and flu
  keywords: [have a cold, got a cold, flu, sore throat, cough, fever, runny nose, covid, coughing]
  summary: Most colds clear in seven to ten days, though a cough can linger for three weeks. An infection also distorts several blood results for a while.
  tips:
    - Rest, drink plenty, and leave hard exercise until the fever has gone.
    - Wait two weeks after you recover before a routine draw.
  seek_care: Trouble breathing, chest pain, confusion, or a fever with a stiff neck or a rash that doesn't fade under a pressed glass is an emergency. Get care today if you cough up blood or a fever lasts over three days. See a doctor about a cough that lasts over three weeks.
- id: dry_skin
  title: dry or itchy skin and brittle nails
  keywords: ["skin + dry|itchy|flaky|itching", itchy, itching, "nails + brittle|spoon|breaking|ridges|weak|break", "nails + splitting|split|peeling|peel|cracking|chipping|soft|thin|flaking|snap|snapping", "skin|heels|hands + cracked|cracking|peeling|scaly|rough", dandruff, "fingernails|toenails + brittle|breaking|splitting|peeling|ridges|weak", "scalp + flaky|itchy|dry"]
  markers: {tsh: high, ferritin: low, total_bilirubin: high, egfr: low}
  summary: Dry air, hot showers and frequent hand washing are the usual causes.
  tips:
    - Keep showers short and lukewarm, and wear gloves for wet work.
  seek_care: See a doctor if you itch all over with no rash, and the same day if your skin or eyes look yellow.
- id: acne
  title: adult acne
  keywords: [acne, breakouts, pimples, facial hair, breaking out, zits, "chin|jaw|jawline + spots|hairs|hair"]
  markers: {testosterone: high, insulin: high}
  summary: Most adults with acne have normal hormone levels. With irregular periods or coarse facial hair, it can point to polycystic ovary syndrome.
  tips:
    - Wash gently twice a day, and avoid picking.
  seek_care: See a doctor if spots are painful or leave scars.
- id: low_libido
  title: low sex drive
  keywords: [libido, sex drive, erectile, erections, "interest|interested|mood + sex", never in the mood]
  markers: {testosterone: low, prolactin: high, tsh: any, ferritin: low, hba1c: high}
  signals: [sleep, mood]
  summary: Tiredness, stress, alcohol and relationship strain affect desire more often than hormones do.
  tips:
    - Work on sleep and alcohol first, since both move desire within weeks.
  seek_care: See a doctor if it lasts for months or troubles you. Erection problems can be an early sign of artery disease.
- id: swelling
  title: swelling and puffiness
  keywords: ["ankles|legs|feet + swollen|swelling|puffy", water retention, edema, puffy face, "face|fingers|hands|eyes + puffy", sock marks]
  markers: {albumin: low, egfr: low, tsh: high}
  summary: Mild swelling in both ankles by evening usually comes from long sitting or standing, heat or salty food.
  tips:
    - Walk for a few minutes each hour, and raise your feet when you rest.
  seek_care: Swelling of the lips or tongue, or swelling with chest pain or breathlessness, is an emergency. Get care today if only one leg is swollen, it came on suddenly or you are pregnant. See a doctor if it lasts over a few days.
- id: cravings
  title: cravings and energy dips
  keywords: [cravings, craving, always hungry, afternoon crash, afternoon slump, "crash|sleepy|tired + after lunch|after eating|after meals", "crash|shaky|slump + afternoon|sweet|between meals", "crash|slump|hit a wall + day|2pm|3pm|4pm|lunch", hungry all the time, hangry, food coma, crave, "shaky + eat|meal|hungry|eaten", "shaky|jittery + sweaty|breakfast|lunch|hours after", cant stop eating, cant stop snacking, overeating, binge eating]
  markers: {glucose: any, hba1c: high, insulin: high, ferritin: low}
  signals: [sleep]
  summary: Short sleep and meals that are low in protein and fiber are the main drivers. A mild dip after lunch is part of the normal body clock.
  tips:
    - Put protein and fiber in breakfast and lunch.
    - Walk for ten minutes after eating.
  seek_care: See a doctor if you get shaky or sweaty between meals, today if you have diabetes, or if eating feels out of control. Confusion or fainting is an emergency.
- id: heavy_periods
  title: heavy periods
  keywords: ["period + heavy|heavier|clots", heavy bleeding, menorrhagia, "soak|soaking|bleed through|bleeding through|flooding + pad|tampon|cup|period", "period + days long|lasts|lasting|lasted|wont stop|dragging on"]
  markers: {tsh: high, platelets: low}
  related_markers: [ferritin, hemoglobin]
  summary: Heavy periods are the most common reason for low iron stores before menopause. Fibroids and hormone shifts are frequent causes, and both can be checked.
  tips:
    - Track the days you bleed and how often you change protection, for two cycles.
  seek_care: Get care now if you soak a pad an hour for two hours or feel faint. See a doctor if periods last over seven days.
- id: period_pain
  title: period pain
  keywords: ["period + painful|pain|cramps|cramping|hurts", menstrual cramps]
  summary: Cramps in the first day or two of a period are common and don't show on a blood test. Pain that keeps you from daily life can point to endometriosis or fibroids.
  tips:
    - Warmth on the belly and gentle movement both help.
  seek_care: See a doctor if it disrupts your life or is getting worse. Sudden severe pain, fever or possible pregnancy needs care now.
- id: irregular_periods
  title: irregular periods
  keywords: ["period|cycle + irregular|missed|late|stopped|missing", "period|cycle + all over the place|shorter|longer|skipped|unpredictable|lighter|disappeared", no period, "havent had + period", "cycle + short|long|days"]
  markers: {tsh: any, prolactin: high, testosterone: high, fsh: high}
  summary: Pregnancy is the first thing to exclude. After that, stress, eating too little for your training, polycystic ovary syndrome and perimenopause are the common causes.
  tips:
    - Do a home pregnancy test if there is any chance.
    - Record the first day of each period.
  seek_care: See a doctor after three missed periods. A late period with one-sided pain is an emergency.
- id: rash
  title: a rash
  keywords: [rash, hives, eczema, psoriasis, red spots, welts, "patch|patches + skin|itchy|scaly|red|dry"]
  summary: Blood tests rarely explain a rash, and I can't see it. Most come from an irritant, an allergy, eczema or a passing virus.
  tips:
    - Photograph it today, and think about new soaps, foods or plants.
    - Keep it cool, and avoid scratching and scented products.
  seek_care: Swollen lips, trouble breathing, or a rash with fever that doesn't fade under a pressed glass is an emergency. See a doctor if it spreads, blisters or lasts over a week.
- id: urinary_symptoms
  title: burning urination
  keywords: ["burns|burning|stings|hurts|painful + pee|peeing|urinate|urination", uti, bladder infection, cystitis]
  summary: Burning and urgency usually mean a bladder infection. It takes a urine test to tell, since a blood panel does not show it.
  tips:
    - Drink water regularly, and don't hold urine in.
  seek_care: See a doctor within two days, and today if you have fever or back pain or are pregnant.
- id: visible_blood
  title: blood in stool or urine
  keywords: ["blood + stool|poop|poo|urine|pee|wipe", rectal bleeding, hemorrhoids]
  related_markers: [hemoglobin, ferritin]
  summary: The cause is often minor, such as hemorrhoids or an infection, but visible blood always needs an examination.
  seek_care: See a doctor this week. Black stools, heavy bleeding or feeling faint is an emergency.
- id: swollen_glands
  title: a lump or swollen glands
  keywords: [lump, swollen glands, lymph nodes, "glands|neck|armpit + swollen|swelling"]
  summary: Most lumps are harmless, but only an examination can tell, whatever your blood results show. Glands that are tender during an infection should settle in two to three weeks.
  seek_care: See a doctor within two weeks, and sooner if it is hard or growing, or you have night sweats. Swelling that makes it hard to breathe or swallow is an emergency.
- id: blurred_vision
  title: blurred vision or dry eyes
  keywords: [blurry, blurred, dry eyes, eye strain, eyesight, "eyes + dry|gritty", "vision + fuzzy|worse"]
  markers: {hba1c: high, glucose: high, tsh: any}
  summary: Gradual blurring is usually dry eyes, screen strain or a need for new glasses.
  tips:
    - Look into the distance for 20 seconds every 20 minutes of screen time.
  seek_care: Sudden blurring, double vision or vision loss, flashes, or a painful red eye is an emergency. Otherwise book an eye exam.
- id: ear_symptoms
  title: ear trouble
  keywords: [tinnitus, "ear + ringing|pain|ache|blocked|hurts", earache, "ear + pulse|heartbeat|whooshing|buzzing|full|muffled", "ear + popping|pop|itchy"]
  summary: Ear symptoms mostly come from wax, congestion, infection or loud noise, and someone needs to look inside to tell which.
  tips:
    - Keep cotton swabs out of the ear, and protect it from loud noise.
  seek_care: Get care today for sudden hearing loss, fever, discharge or swelling behind the ear. See a doctor if pain lasts three days, or ringing is one-sided or pulses.
- id: hay_fever
  title: hay fever and congestion
  keywords: [hay fever, hayfever, seasonal allergies, pollen, sneezing, congestion, stuffy nose, sinus]
  summary: Sneezing and itchy eyes that follow the seasons or a place point to allergy. A routine panel cannot identify the trigger.
  tips:
    - Shower after time outdoors, and keep windows shut on high-pollen days.
  seek_care: See a doctor if you wheeze, or have face pain with fever or for over ten days.
- id: mouth_sores
  title: a sore mouth or tongue
  keywords: [mouth ulcers, canker sores, sore tongue, mouth sores, cracked lips, "tongue|mouth + sore", "tongue + smooth|burning|swollen|red", "corners + mouth|lips", chapped]
  markers: {ferritin: low, vitamin_b12: low, folate: low}
  summary: Single ulcers usually follow a small injury or stress, and heal within two weeks.
  tips:
    - Use a soft toothbrush, and avoid sharp or acidic food until it heals.
  seek_care: Sudden swelling of the tongue or lips is an emergency. See a doctor or dentist about any ulcer, discolored area or soreness that lasts three weeks.
- id: changing_mole
  title: a changing mole
  keywords: [mole, "spot|freckle|sore + changing|changed|wont heal|not healing"]
  summary: No blood test can tell whether a mole or skin spot is harmless. A change in size, shape or color, or any itching or bleeding, needs a doctor to look at it.
  tips:
    - Photograph it beside a ruler, so that any further change shows.
  seek_care: See a doctor within two weeks.
- id: breast_changes
  title: a breast change
  keywords: ["breast|nipple + lump|pain|sore|tender|discharge|dimpling|hurts", "boobs + sore|tender|hurt|lump|pain"]
  summary: Most breast lumps and pain are harmless, and tenderness that follows your cycle is common. Blood results cannot rule anything out, so a new lump, a skin change or discharge always needs an examination.
  seek_care: Call your doctor now to be seen within two weeks, and today if the breast is red and hot or you have a fever.
- id: dark_stools
  title: dark stools
  keywords: ["stool|poop|poo + dark|darker|black|tarry", bleeding internally, internal bleeding]
  related_markers: [hemoglobin, ferritin]
  summary: Foods such as beets and blueberries can darken stools, but so can bleeding in the stomach or bowel. That matters more when iron stores or hemoglobin are low.
  seek_care: Call a doctor today. Black, sticky stools, vomiting blood or feeling faint is an emergency.
- id: ice_craving
  title: a craving for ice
  keywords: ["craving|crave|chewing|chew|eating + ice cubes", craving ice, crave ice, chewing ice, pica]
  markers: {ferritin: low, hemoglobin: low}
  summary: Craving ice is a classic sign of low iron stores, and it usually fades as they recover.
  seek_care: Tell a doctor within a couple of weeks, and get care today if you feel faint or breathless.
- id: pale_skin
  title: pale skin
  keywords: [look pale, looking pale, so pale, pale skin, paler, "look|looking|skin|face + pale|pasty|washed out|grey"]
  markers: {hemoglobin: low, ferritin: low, vitamin_b12: low}
  summary: Skin color is a poor guide by itself, and a blood count is the way to check for anemia.
  seek_care: See a doctor this week if it is new, and today if you are also breathless or faint. Suddenly turning gray, blue or clammy is an emergency.
- id: jaundice
  title: yellow skin or eyes
  keywords: [jaundice, "yellow|yellowish + skin|eyes"]
  summary: Yellow skin or eyes can mean a problem with the liver, the bile ducts or the red cells. An earlier blood result cannot rule that out.
  seek_care: Get care today, and emergency care if you also have fever, belly pain or confusion.
- id: chest_discomfort
  title: chest discomfort
  keywords: ["chest + pain|tight|tightness|pressure|ache|hurts|discomfort|twinge|heavy"]
  summary: Muscles and reflux cause many chest pains, but neither I nor a routine blood panel can rule out the heart or lungs.
  seek_care: Call emergency services if it is happening now, lasts over a few minutes, spreads to your arm, jaw or back, or comes with sweating, nausea or breathlessness. Otherwise call a doctor today, and avoid exertion until then.
- id: fainting
  title: fainting
  keywords: [fainted, passed out, blacked out, fainting]
  related_markers: [hemoglobin, glucose]
  summary: Standing for long, heat, pain and dehydration cause most faints. A heart rhythm problem can too, and blood results do not show that.
  seek_care: Call a doctor today, and don't drive until then. It is an emergency if it happened during exercise, lying down or in pregnancy, came with chest pain, palpitations, a seizure or a head injury, or you have not fully recovered.
- id: tremor
  title: shaky hands
  keywords: [tremor, trembling, "hands + shake|shaky|shaking", tremble, "hand|fingers + shakes|wobble|unsteady"]
  markers: {tsh: low, free_t4: high, glucose: low}
  summary: Caffeine, short sleep, anxiety and missed meals all bring out a fine tremor.
  tips:
    - Halve your caffeine for two weeks and compare.
  seek_care: See a doctor if it lasts over two weeks, affects one side or happens at rest. Get care now if it comes with confusion or fever, or follows cutting down on heavy drinking.
- id: swallowing
  title: throat trouble
  keywords: [swallowing, hard to swallow, food gets stuck, hoarse, "lump|stuck + throat"]
  summary: Most throat trouble comes from a cold or from reflux. Blood tests cannot examine the throat.
  seek_care: See a doctor this week if swallowing is hard or food sticks, or if hoarseness has lasted three weeks. Trouble breathing, being unable to swallow saliva, or sudden trouble with slurred speech is an emergency.
- id: calf_pain
  title: calf pain
  keywords: ["calf + pain|hurts|sore|swollen|tender|ache"]
  summary: A strain is the usual cause, but a clot can feel the same, above all after a long trip, surgery or time in bed. A routine panel does not show one.
  seek_care: Get care today if one calf is swollen, warm or red, or hurts without an injury. With chest pain or breathlessness, it is an emergency.
- id: irregular_bleeding
  title: bleeding between periods
  keywords: [spotting, "bleeding|bleed + between periods|after sex|after menopause"]
  summary: Hormone shifts, pregnancy, polyps and infections can all cause it, and it takes an examination to tell which.
  seek_care: See a doctor within two weeks, and this week if you are past menopause. If you could be pregnant, get care today. Heavy bleeding, faintness or one-sided pain is an emergency.
- id: pelvic_symptoms
  title: pelvic or vaginal symptoms
  keywords: [pelvic pain, endometriosis, thrush, yeast infection, "vaginal|vagina + discharge|dryness|itching|pain", "sex + painful|hurts"]
  summary: Infections, endometriosis, cysts and falling estrogen are common causes. They need an examination or a swab, since a blood panel does not show them.
  seek_care: See a doctor within a week or two. Severe or one-sided pain, fever or possible pregnancy needs care now.
- id: premenstrual_symptoms
  title: premenstrual symptoms
  keywords: [pms, pmdd, premenstrual, before my period, week before my period]
  summary: Premenstrual symptoms come from sensitivity to normal hormone swings, so blood tests are usually normal.
  tips:
    - Record how you feel each day for two months, since the timing is what confirms it.
    - Keep up exercise and regular sleep, and cut back on alcohol in that week.
  seek_care: See a doctor if they disrupt work or relationships. If you ever feel unsafe, tap Get urgent help below.
- id: injury
  title: a minor injury
  keywords: [sprain, sprained, twisted my, pulled a muscle, shin splints, plantar fasciitis, tendonitis, "pulled|strained|tweaked|rolled + hamstring|ankle|groin|quad|shoulder|calf", achilles]
  summary: Most sprains and overuse injuries ease within two to six weeks, and blood tests say nothing about them.
  tips:
    - Rest for a day or two, then return to gentle movement.
  seek_care: Get care today if you heard a snap or can't walk, and now if the limb is numb, cold or out of shape. See a doctor if it is no better in two weeks.
- id: cold_sores
  title: cold sores
  keywords: [cold sores, keep getting cold sores]
  summary: Cold sores come from a common virus that flares with sun, stress, tiredness or another infection. They heal in about ten days, and blood results don't explain them.
  seek_care: See a doctor if they are frequent, and today if one is near your eye.
- id: hiccups
  title: hiccups
  keywords: [hiccups, hiccoughs]
  summary: Short bouts follow fizzy drinks, large meals or reflux, and pass by themselves.
  seek_care: See a doctor if they last more than two days.
- id: bladder_leaks
  title: bladder leaks
  keywords: ["leak|leaking + pee|urine|wee|sneeze|cough|jump|laugh", incontinence, pelvic floor]
  summary: Leaking with a cough or a jump is common, especially after a birth, and three months of daily pelvic floor exercises help most people.
  seek_care: See a doctor if it continues. A sudden loss of control with back pain or numbness is an emergency.
- id: varicose_veins
  title: visible veins
  keywords: [varicose, spider veins, bulging veins]
  summary: Varicose veins run in families and are usually harmless. Walking and raising your legs ease the aching.
  seek_care: A painful, swollen calf needs care today, and a bleeding vein needs care now. See a doctor if the skin over a vein changes or breaks.
- id: wheezing
  title: wheezing
  keywords: [wheeze, wheezing, wheezy, "asthma + worse|flare|playing up"]
  summary: Wheezing usually comes from asthma, an allergy or a chest infection, and it takes a breathing test to tell.
  seek_care: Call a doctor today about new wheezing, or asthma that is getting worse. Struggling to breathe or speak, or wheezing with hives or swollen lips, is an emergency.
- id: flushing
  title: flushing
  keywords: ["face|cheeks + red|flush|flushed|flushing|burning", rosacea]
  summary: Heat, alcohol, spicy food, rosacea and the years around menopause are the usual causes.
  seek_care: Flushing with wheezing, swollen lips or faintness is an emergency. See a doctor if it persists, and today if it comes with fever or a racing heart.
- id: side_stitch
  title: a side stitch
  keywords: [stitch]
  summary: A stitch during exercise is usually harmless, and is more likely after a large meal or drink in the two hours before exercise. Slow down and breathe deeply until it passes.
  seek_care: Pain in the chest is an emergency. Get care today if the pain continues at rest.
- id: floaters
  title: floaters and flashes
  keywords: [floaters, "flashes + vision|eye|seeing"]
  summary: A few long-standing floaters are common and harmless, but only an eye examination can check the retina.
  seek_care: New floaters, a sudden increase in them, or flashes need an eye doctor today. A shadow over your vision, or any loss of sight, is an emergency.
- id: eye_irritation
  title: an irritated eye
  keywords: [stye, pink eye, conjunctivitis, "eye + red|itchy|watery|watering|bloodshot|crusty"]
  summary: Styes and red or watery eyes mostly come from a blocked gland, an allergy or a mild infection, and blood results say little about them. A warm, clean compress helps a stye.
  seek_care: Get care today for eye pain, pain from light, or a red eye while you wear contact lenses. A change in vision, an injury or a chemical splash needs care now. See a doctor if it lasts over a week.
- id: nail_marks
  title: marks on the nails
  keywords: ["nails|fingernails|toenails + white spots|spots|lines|yellow|thick|dark|streak|fungus"]
  summary: White spots come from small knocks and grow out, and they are not a sign of a deficiency. Thick yellow nails are usually fungal.
  seek_care: See a doctor within two weeks about a new dark streak under a nail.
- id: foot_pain
  title: foot and heel pain
  keywords: ["foot|heel|arch|toe|feet + pain|hurts|hurt|sore|ache|throbbing|killing"]
  markers: {uric_acid: high}
  summary: Heel or arch pain usually follows more walking or running, or worn shoes. A suddenly hot, swollen big toe suggests gout.
  seek_care: A foot that suddenly turns cold, pale or blue is an emergency. Get care today for a hot, swollen joint, if you can't bear weight, or if you have diabetes. See a doctor if it lasts over two weeks.
- id: bowel_changes
  title: a change in bowel habit
  keywords: [bowel habits, bowel movements, "stool|poop|poo + pale|floating|floats|greasy|green|yellow|thin|mucus|changed"]
  related_markers: [hemoglobin, ferritin]
  summary: Food changes the color and form of stool from day to day. A change that lasts is what matters, and blood results cannot rule out a bowel problem.
  seek_care: See a doctor if it lasts three weeks, and today for blood, or pale stools with yellow skin. Black, sticky stools are an emergency.
- id: falling_performance
  title: a drop in training performance
  keywords: ["runs|pace|workouts|rides|lifts|training|running + slower|harder|sluggish|tanked|suffering|struggling", "legs + heavy|like lead|dead", "performance + dropped|worse|declining|tanked", getting slower, "legs + concrete|cement|jelly", "pace + fallen|dropped|slowed|dropping|off"]
  markers: {ferritin: low, hemoglobin: low, tsh: any, vitamin_d: low}
  signals: [recovery, resting_heart_rate]
  summary: Too little rest, sleep or food, and a recent infection, are the usual causes that blood tests miss.
  seek_care: See a doctor if two easy weeks don't help. Chest pain, faintness or unusual breathlessness during exercise is an emergency.
- id: taste_and_smell
  title: a change in taste, smell or breath
  keywords: [metallic taste, bad breath, sense of smell, sense of taste, "taste + mouth|metal|funny|weird|lost"]
  markers: {vitamin_b12: low, zinc: low, egfr: low}
  summary: Gum disease, a dry mouth, reflux and a recent cold are the usual causes.
  seek_care: See a dentist or doctor if it lasts more than a few weeks.
- id: slow_healing
  title: slow healing
  keywords: ["cuts|wounds|scratches|grazes + heal|healing"]
  markers: {hba1c: high, glucose: high, zinc: low, hemoglobin: low}
  summary: Smoking, poor circulation and too little protein also slow healing.
  seek_care: Get care today for spreading redness, pus or fever, or for any foot wound if you have diabetes. See a doctor about a wound that is still open after three weeks.
- id: dark_circles
  title: dark circles
  keywords: [dark circles, eye bags, bags under my eyes]
  markers: {hemoglobin: low}
  signals: [sleep]
  summary: Dark circles mostly come from genes, thin skin, allergies and short sleep.
  seek_care: See a doctor if you are also pale, breathless or swollen around the eyes.
- id: neck_pain
  title: neck pain and teeth grinding
  keywords: ["neck + stiff|pain|sore|ache|hurts|crick|tight", "jaw + clench|clenching|clicks|clicking", "teeth + grind|grinding"]
  summary: Posture, sleeping position and stress are the usual causes of a sore neck, and blood tests say little about them. A dentist can check your teeth for signs of clenching or grinding.
  seek_care: Neck pain after a fall or crash, or with fever, a severe headache or weakness, is an emergency, as is jaw pain with chest pressure. See a doctor or dentist if it lasts over two weeks.
- id: urine_changes
  title: a change in your urine
  keywords: ["pee|urine|wee + foamy|frothy|bubbly|dark|cloudy|smell|smells|smelly|orange|brown|color|colour"]
  related_markers: [egfr, creatinine, glucose]
  summary: Dark or strong-smelling urine usually means too little fluid. Urine that stays foamy can contain protein, and cloudy urine can mean an infection. Both need a urine test, because blood results can be normal.
  seek_care: See a doctor this week if it continues, and today with fever, back pain, swelling, or red or brown urine.
- id: muscle_twitches
  title: muscle twitches
  keywords: ["eyelid|eye|thumb|face + twitch|twitching|twitches|jumping|flickering", twitching]
  markers: {magnesium: low, calcium: low}
  signals: [sleep]
  summary: Small twitches, most often of an eyelid, usually follow short sleep, stress or a lot of caffeine, and fade within days to weeks.
  seek_care: See a doctor if it lasts over two weeks or comes with weakness. A drooping face is an emergency.
- id: unlisted_symptom
  title: symptoms in general
  is_broad: true
  keywords: [pain, painful, hurts, hurting, ache, aching, sore, swollen, swelling, bleeding, discharge, stiff, toothache, unwell, feel ill, feel awful, feel terrible, "my + eye|nose|throat|tooth|teeth|jaw|neck|arm|hand|finger|thumb|leg|foot|feet|toe|heel|skin|scalp|lips|tongue|voice|stomach|belly|groin|testicle + feels|feel|keeps|keep|looks|look|weird|funny|strange|odd|gone|goes|turned|burning|tight|locks|smell|smells", throbbing, stabbing, stinging, tender, bump, blister]
  summary: I have no guide to that symptom, so I can't say what is behind it. Normal blood results would not rule out a problem.
  seek_care: Get emergency care if it is sudden and severe, or comes with chest pain, trouble breathing or heavy bleeding. Get care today if it is getting worse or comes with fever. See a doctor if it lasts over a week or keeps returning.
