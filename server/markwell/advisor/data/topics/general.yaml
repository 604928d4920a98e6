# Sleep, food, training, fertility, test preparation and long-term health.
# `is_broad` topics yield to any more specific topic that the question also matches.

# Sleep
- id: sleep
  title: sleep
  is_broad: true
  keywords: [sleep, sleeping, slept, bedtime]
  signals: [sleep, sleep_quality]
  summary: Most adults do best on seven to nine hours, and regular timing matters almost as much as length.
  tips:
    - Get up at the same time every day, and see daylight soon after.
    - Keep caffeine to the morning, and alcohol three hours from bed.
    - Keep the bedroom dark, quiet and cool.
  detail: A week of short nights measurably raises blood sugar and appetite, so sleep often shows up in your bloodwork.
  seek_care: See a doctor if you sleep badly or wake unrefreshed for more than a month.
- id: insomnia
  title: trouble falling asleep
  is_always_relevant: true
  keywords: [insomnia, cant sleep, fall asleep, falling asleep, trouble sleeping, lie awake, "sleep|sleeping + badly|poorly|terribly|struggling"]
  related_markers: [tsh, ferritin]
  signals: [sleep, sleep_quality]
  summary: Lying awake teaches your brain that bed is a place to be alert. Breaking that link works better than trying harder.
  tips:
    - Go to bed only when sleepy, and get up for a while if you are awake after 20 minutes.
    - Keep your wake time fixed, even after a bad night.
    - Write tomorrow's worries down before you wind down.
  seek_care: See a doctor if it happens three nights a week for three months.
- id: night_waking
  title: waking at night
  is_always_relevant: true
  keywords: ["wake|waking|woke + night|early|3am|4am|2am|3 am", stay asleep, staying asleep, keep waking]
  signals: [sleep, sleep_quality]
  summary: Brief waking is normal in the lighter second half of the night. Alcohol, a warm room, stress and a full bladder turn it into long waking.
  tips:
    - Go without evening alcohol for two weeks and compare.
    - Turn the clock away, and get up briefly if you feel wide awake.
  seek_care: See a doctor if you wake gasping, drenched in sweat or persistently low.
- id: sleep_apnea
  title: snoring and sleep apnea
  is_always_relevant: true
  keywords: [snore, snoring, sleep apnea, apnea, apnoea]
  signals: [sleep]
  summary: Loud snoring with pauses in breathing, morning headaches or daytime sleepiness suggests sleep apnea. It takes an overnight study to tell, since blood tests and wearables cannot.
  tips:
    - Sleep on your side and avoid evening alcohol.
  seek_care: Ask a doctor about a sleep study if this sounds like you, and don't drive when sleepy.
- id: screens
  title: screens before bed
  keywords: ["phone|screen|tv|scrolling + bed|sleep|bedtime", blue light]
  signals: [sleep]
  summary: Screens delay sleep mostly by keeping you engaged, and a little through their light. Putting the phone out of reach for the last half hour usually helps more than a filter does.
- id: naps
  title: naps
  keywords: [nap, napping]
  signals: [sleep]
  summary: A nap of 10 to 20 minutes before 3 pm restores alertness without harming the night. Skip naps if you struggle to fall asleep.
- id: body_clock
  title: jet lag and shift work
  keywords: [jet lag, jetlag, shift work, night shift, time zones, body clock, circadian]
  summary: Your body clock moves about an hour a day, and light is its strongest signal.
  tips:
    - Seek morning light to shift earlier, and evening light to shift later.
    - After a night shift, wear sunglasses home and sleep in a fully dark room.
- id: sleep_stages
  title: deep and REM sleep
  keywords: [deep sleep, rem, sleep stages, sleep score]
  signals: [sleep]
  summary: Deep sleep comes mostly early in the night and REM mostly late. Wearables estimate total sleep well but stages only roughly, so trust the trend over any one night.
  tips:
    - Exercise in the daytime, keep a steady bedtime and avoid evening alcohol.

# Food
- id: healthy_eating
  title: healthy eating
  is_broad: true
  uses_flagged_results: true
  yields_to_markers: true
  keywords: [diet, nutrition, eat, food, meal]
  summary: The best-supported pattern is mostly vegetables, legumes, whole grains and unsaturated fats, with few sweet drinks and little processed meat.
  foods: [leafy greens, beans, oats, berries, olive oil, salmon]
  tips:
    - Fill half of each plate with vegetables or fruit.
    - Open Meal plan in the menu for a week of meals fitted to your results.
- id: breakfast
  title: breakfast
  keywords: [breakfast]
  related_markers: [ldl_cholesterol, ferritin, hba1c]
  summary: A breakfast with protein and fiber keeps you full and steadies blood sugar. Oats also lower LDL.
  foods: [oats, berries, plain yogurt, eggs, pumpkin seeds, tofu]
  tips:
    - If your iron stores are low, have coffee or tea an hour later.
- id: meal_ideas
  title: meal ideas
  keywords: [lunch, dinner, supper, snack]
  related_markers: [ldl_cholesterol, ferritin, hba1c]
  summary: A good meal is half vegetables, a quarter protein and a quarter whole grains. For a snack, pair fruit with some protein.
  foods: [salmon, lentils, tofu, chickpeas, leafy greens, barley]
  tips:
    - Open Meal plan in the menu for recipes that fit your diet and results.
- id: red_meat
  title: red meat
  keywords: [red meat, steak, beef, burger, lamb]
  related_markers: [ferritin, ldl_cholesterol]
  summary: Red meat is an iron-rich food, but fatty cuts raise LDL, and large amounts are linked with bowel cancer. Lean cuts up to three times a week are a sensible limit, and a good diet does not need meat at all.
- id: chocolate
  title: chocolate
  keywords: [chocolate, cocoa]
  summary: A square or two of dark chocolate fits a healthy diet. It has not been shown to improve health, and it does carry sugar, saturated fat and some caffeine.
- id: starches
  title: bread, pasta and rice
  keywords: [bread, pasta, white rice, eat rice, is rice, potatoes]
  related_markers: [hba1c, triglycerides]
  summary: Starchy food is fine for most people at about a quarter of the plate. Whole-grain versions, eaten with protein and vegetables, raise blood sugar more gently.
- id: detox
  title: detoxes and cleanses
  keywords: [detox, cleanse, juice cleanse, toxins]
  related_markers: [alt, egfr]
  summary: Your liver and kidneys already clear waste, and no cleanse has been shown to help them. Drinking less alcohol does.
- id: mediterranean_diet
  title: the Mediterranean diet
  keywords: [mediterranean, dash diet]
  related_markers: [ldl_cholesterol, hba1c, hs_crp]
  summary: The Mediterranean pattern has the strongest trial evidence of any diet for preventing heart attacks and strokes.
  foods: [olive oil, beans, leafy greens, sardines, walnuts, barley]
  tips:
    - Begin with two swaps, olive oil for butter and legumes for two meals a week.
- id: protein
  title: protein needs
  keywords: [protein]
  related_markers: [egfr]
  summary: Adults need at least 0.8 g of protein per kg of body weight a day from food. Active and older people do better on 1.2 to 1.6 g per kg.
  foods: [chicken, salmon, eggs, plain yogurt, tofu, lentils, beans]
  tips:
    - Spread it over three meals.
  seek_care: Ask a clinician first if you have kidney disease.
- id: fiber
  title: fiber and gut health
  keywords: [fiber, fibre, gut health, microbiome, gut]
  related_markers: [ldl_cholesterol, hba1c]
  summary: Aim for 25 to 30 g of fiber a day from food. It lowers LDL, steadies blood sugar and feeds your gut bacteria.
  foods: [beans, lentils, oats, berries, barley, apples]
  tips:
    - Build up over a few weeks, and drink more water as you do.
- id: alcohol
  title: alcohol
  keywords: [alcohol, wine, beer, booze, hangover, cocktails]
  related_markers: [alt, ggt, triglycerides]
  summary: No amount of alcohol improves health, and risk climbs clearly above about one drink a day. It raises triglycerides, liver enzymes and blood pressure, and breaks up sleep.
  tips:
    - Keep several days a week alcohol-free.
    - Avoid it entirely when pregnant or trying to conceive.
  seek_care: If you drink heavily every day, see a doctor before you quit, since sudden withdrawal is dangerous.
- id: caffeine
  title: coffee and caffeine
  keywords: [coffee, caffeine, espresso, energy drinks, tea]
  related_markers: [ferritin, ldl_cholesterol]
  signals: [sleep]
  summary: Three or four cups of coffee a day are fine for most adults, and about half that in pregnancy. Half of the caffeine is still in your body five hours later.
  tips:
    - Have your last cup at least eight hours before bed.
    - Keep coffee and tea an hour from meals if your iron stores are low.
    - Use a paper filter if your LDL is high.
- id: sugar
  title: sugar
  keywords: [added sugar, sugar, sweets, soda, dessert]
  related_markers: [hba1c, triglycerides]
  summary: Sugar in drinks does the most harm, because it arrives fast and does not fill you up. Whole fruit is not a concern for most people.
  tips:
    - Replace sweet drinks first, and keep dessert for after a meal.
- id: sweeteners
  title: sweeteners
  keywords: [sweetener, diet soda, diet coke, aspartame, stevia, sucralose]
  summary: Approved sweeteners are considered safe in ordinary amounts, and a diet drink is a better choice than a sugary one. Their long-term effects are less certain, so water is still the best everyday drink.
- id: calories
  title: calories
  keywords: [calories]
  uses_bmi: true
  signals: [weight]
  summary: Most women need about 1,800 to 2,400 calories a day and most men 2,200 to 3,000, depending on size and activity. A steady weight is the best sign that you are eating the right amount.
- id: salt
  title: salt
  keywords: [salt, salty]
  summary: Most salt comes from bread, processed meat, sauces and restaurant food. It raises blood pressure, but your blood sodium reflects water balance and not how much salt you eat.
  tips:
    - Compare labels on the foods you buy most, and season with herbs, lemon and spices.
- id: hydration
  title: hydration
  keywords: [hydration, hydrated, dehydrated, dehydration, "water + drink|drinking|much|enough"]
  related_markers: [sodium, urea_nitrogen]
  summary: Thirst and pale yellow urine are good guides. For most adults that means six to eight glasses of fluid a day, and more in heat or training.
- id: plant_based
  title: plant-based eating
  keywords: [vegan, vegetarian, plant based, pescatarian]
  related_markers: [vitamin_b12, ferritin, vitamin_d]
  summary: Eating little or no meat tends to lower LDL. The results to watch are B12, iron stores and vitamin D.
  foods: [lentils, tofu, chickpeas, pumpkin seeds, fortified nutritional yeast]
- id: low_carb
  title: low-carb diets
  keywords: [keto, ketogenic, low carb, carnivore, carbs, atkins]
  related_markers: [ldl_cholesterol, apolipoprotein_b, hba1c, triglycerides]
  summary: Cutting carbohydrate usually lowers triglycerides and blood sugar, but it can raise LDL and ApoB sharply, so it is a poor fit when those are already high.
  tips:
    - If you try it, get your fat from olive oil and avocado instead of butter, and retest after three months.
  seek_care: Ask a clinician first if you have diabetes or kidney disease, or are pregnant.
- id: intermittent_fasting
  title: intermittent fasting
  keywords: [intermittent fasting, time restricted, eating window, skip breakfast, skipping breakfast, omad]
  related_markers: [hba1c, glucose]
  summary: Intermittent fasting works about as well as any other way of eating less, so it is worth doing only if you find it easier.
  tips:
    - An earlier eating window suits blood sugar and sleep better than a late one.
  seek_care: Avoid it in pregnancy or after an eating disorder, and ask a clinician first if you have diabetes.
- id: weight_loss
  title: losing weight
  uses_bmi: true
  keywords: [lose weight, losing weight, "lose|losing + kg|kilos|pounds|lbs|stone", weight loss, belly fat, lose fat, overweight]
  related_markers: [hba1c, tsh, triglycerides]
  signals: [weight, steps]
  summary: A pace of up to 1% of body weight a week is the easiest to keep. Losing 5 to 10% improves blood sugar, blood pressure and triglycerides in people who carry extra weight.
  tips:
    - Build meals on protein and vegetables, and cut liquid calories first.
    - Lift weights twice a week to keep your muscle.
  seek_care: Don't aim to lose weight while pregnant or underweight.
- id: body_weight
  title: body weight
  uses_bmi: true
  keywords: [bmi, my weight, healthy weight, ideal weight, underweight, have i lost weight, have i gained weight, did i lose weight, how much do i weigh]
  signals: [weight]
  summary: A BMI of 18.5 to 25 is the usual healthy band, and a waist under half your height is an even better guide. Daily swings of a kilo or two are water, so judge by the monthly trend.
  seek_care: See a doctor if your weight changes by 5% in six months without a reason.
- id: eggs
  title: eggs and dietary cholesterol
  keywords: [eggs, dietary cholesterol]
  related_markers: [ldl_cholesterol, apolipoprotein_b]
  summary: An egg a day has little effect on most people's LDL, and saturated fat matters more. If your LDL is high, three or four yolks a week is a sensible limit.
- id: dietary_fats
  title: fats and oils
  keywords: [butter, coconut oil, seed oils, olive oil, cheese, healthy fats]
  related_markers: [ldl_cholesterol, apolipoprotein_b]
  summary: Butter, coconut oil, cheese and fatty meat raise LDL. Olive oil and seed oils lower it when they replace them, and trials do not show that seed oils cause inflammation.
- id: gluten
  title: gluten and celiac disease
  keywords: [gluten, celiac, coeliac, food intolerance, lactose]
  related_markers: [ferritin, vitamin_b12, vitamin_d]
  summary: Celiac disease affects about 1 in 100 people and can show up only as low iron stores. It needs its own antibody test, which works only while you are still eating gluten.
  seek_care: See a doctor for that test before you cut gluten out.
- id: whole_grains
  title: oats and whole grains
  keywords: [oats, oatmeal, porridge, whole grains, barley, brown rice]
  related_markers: [ldl_cholesterol, hba1c]
  summary: The soluble fiber in oats and barley lowers LDL by about 5% at a large bowl a day. Whole grains also raise blood sugar more gently than refined ones.
- id: nuts_and_seeds
  title: nuts, seeds and avocado
  keywords: [nuts, peanuts, peanut butter, nut butter, almond butter, cashews, almonds, walnuts, seeds, flaxseed, chia, avocado]
  related_markers: [ldl_cholesterol]
  summary: Unless you are allergic, a daily handful of nuts or seeds lowers LDL a little, most of all when it replaces cheese or baked snacks. Avocado works the same way.
- id: legumes_and_greens
  title: legumes and greens
  keywords: [beans, lentils, legumes, chickpeas, spinach, kale, vegetables]
  related_markers: [ferritin, ldl_cholesterol]
  summary: Legumes and leafy greens supply fiber, folate and iron. Their iron is harder to absorb than the kind in meat or fish, so eat them with peppers, citrus or tomatoes.
- id: fruit
  title: fruit
  keywords: [fruit, bananas, juice, smoothie]
  related_markers: [hba1c, potassium]
  summary: Two or three servings of whole fruit a day are linked with less diabetes and heart disease. Juice has the sugar without the fiber, so keep it to a small glass. With high potassium or kidney disease, ask a clinician how much is safe.
- id: dairy
  title: dairy and soy
  keywords: [dairy, milk, yogurt, soy, tofu]
  related_markers: [ldl_cholesterol]
  summary: Unless you are allergic, milk, yogurt and soy foods are all sound sources of protein, and ordinary amounts of soy do not disturb hormones. Butter and cream are the dairy foods that raise LDL most.
- id: processed_food
  title: processed food
  keywords: [processed food, ultra processed, junk food, fast food, takeout, fried food, bacon]
  related_markers: [ldl_cholesterol, triglycerides, hba1c]
  summary: Heavily processed food makes it easy to overeat, and processed meat and sweet drinks show the clearest harm. What you eat on most days matters far more than an occasional meal.
- id: oily_fish
  title: oily fish
  keywords: [oily fish, fish, salmon, sardines, tuna, seafood, sushi, shrimp, prawns, shellfish]
  related_markers: [triglycerides]
  summary: Unless you are allergic, two servings of fish a week, one of them oily, support heart health. Swordfish, shark and bigeye tuna are high in mercury. Other tuna has some, so keep it to two or three servings a week. Raw fish is best avoided in pregnancy.

# Training
- id: exercise
  title: exercise
  is_broad: true
  keywords: [exercise, exercising, workout, work out, working out, training, train, gym, fitness, get fit]
  related_markers: [ferritin, hemoglobin]
  signals: [workout, steps]
  summary: The target is 150 minutes of moderate activity a week, plus two strength sessions. If your iron stores are low, keep most of it easy until they recover.
  tips:
    - Add no more than about 10% to your weekly volume at a time.
    - Keep most sessions at a pace where you can talk.
  seek_care: Chest pain, faintness or unusual breathlessness during exercise needs urgent care.
- id: strength_training
  title: strength training
  keywords: [strength training, lifting, lift weights, build muscle, gain muscle, resistance training, weight training, get stronger]
  signals: [workout]
  summary: Two or three full-body sessions a week build muscle and bone, and improve blood sugar.
  tips:
    - Cover a squat, a hinge, a push and a pull, with two or three sets of 6 to 12 repetitions.
    - Finish each set with a couple of repetitions to spare, and add weight when that gets easy.
- id: endurance
  title: endurance training
  keywords: [running, runner, keep running, i run, my run, a run, to run, marathon, cycling, triathlon, endurance, 10k, 5k, jogging, swimming]
  related_markers: [ferritin, hemoglobin]
  signals: [workout, resting_heart_rate]
  summary: Endurance depends on iron, and distance training uses it up. Low stores make a familiar pace feel harder well before anemia appears.
  tips:
    - Keep about 80% of your time easy, and postpone hard blocks while iron stores are low.
    - Eat enough to match your training, especially carbohydrate around long sessions.
  seek_care: Chest pain, faintness or unusual breathlessness during exercise needs urgent care.
- id: aerobic_fitness
  title: zone 2 and VO2 max
  keywords: [zone 2, vo2, vo2max, hiit, intervals, cardio]
  related_markers: [ferritin, hemoglobin]
  signals: [workout, resting_heart_rate]
  summary: Aerobic fitness is one of the strongest predictors of a long life. Zone 2 is the pace at which you can still speak in full sentences.
  tips:
    - Do two or three easy sessions of 30 to 60 minutes a week.
    - Once that feels routine, add one session of four hard four-minute efforts. With low iron stores or anemia, stay with the easy sessions.
  seek_care: Chest pain, faintness or unusual breathlessness during exercise needs urgent care.
- id: recovery
  title: recovery and overtraining
  keywords: [recovery, recover, overtraining, overtrained, rest day, readiness, soreness, doms]
  related_markers: [ferritin, hs_crp]
  signals: [recovery, resting_heart_rate, sleep]
  summary: Falling performance, a rising resting heart rate and poor sleep together mean that you are doing more than you recover from. Eating too little is often the hidden cause.
  tips:
    - Keep at least one full rest day a week, and a lighter week every month.
- id: heart_rate
  title: resting heart rate
  keywords: [resting heart rate, heart rate, pulse, rhr]
  related_markers: [tsh, hemoglobin]
  signals: [resting_heart_rate, recovery]
  summary: A resting rate of 60 to 100 is normal, and fit people often sit lower. A change from your own baseline says more than the number.
  tips:
    - Expect alcohol, illness and short sleep to raise it for a day or two.
  seek_care: See a doctor if your resting rate stays above 100, or is low and you feel dizzy.
- id: heart_rate_variability
  title: heart rate variability
  keywords: [hrv, heart rate variability]
  signals: [recovery, resting_heart_rate]
  summary: Markwell doesn't import HRV, so I can't see yours. It differs widely between people, so compare it only with your own baseline in your wearable's app.
- id: walking
  title: daily steps
  keywords: [steps, walking, step count, sedentary, how active]
  signals: [steps]
  summary: The benefit of walking climbs steeply up to about 7,000 to 8,000 steps a day, then levels off.
  tips:
    - If you are below that, add 1,000 steps a day each week, ideally after meals.
- id: workout_fuel
  title: eating around exercise
  keywords: ["eat|snack|food|fuel + before|after + workout|exercise|training|gym|running|run"]
  summary: Sessions under an hour need no special fuel. For longer ones, eat some carbohydrate one to three hours before, and have a meal with protein within a few hours after.
- id: exercise_timing
  title: when to exercise
  keywords: ["exercise|workout|work out|train|run + morning or evening|morning or night|best time|time of day|before bed"]
  summary: Exercise does you about as much good at any hour. Only a hard workout late at night tends to disturb sleep.
- id: mobility
  title: stretching and mobility
  keywords: [stretching, stretch, yoga, pilates, mobility, flexibility]
  summary: Stretching and yoga improve range of motion and balance, and help many people unwind. They add to aerobic and strength training instead of replacing it.
- id: heat_and_cold
  title: saunas and cold water
  keywords: [sauna, cold plunge, ice bath, cold shower]
  summary: Regular sauna use is linked with better heart health, though not proven to cause it. Cold water eases soreness but may blunt strength gains straight after lifting.
  seek_care: Ask a clinician first if you are pregnant, have heart disease or tend to faint.

# Fertility and life stages
- id: conception
  title: trying to conceive
  is_always_relevant: true
  keywords: [conceive, conceiving, get pregnant, getting pregnant, fertility, fertile, "trying|try + baby", ttc, infertility, ivf]
  related_markers: [tsh, ferritin, vitamin_d, hba1c, amh]
  summary: Thyroid, iron stores and blood sugar are the results worth getting in range before pregnancy. No blood test can say whether you will conceive. Age predicts it best, and the chance falls faster from about 35.
  tips:
    - Have sex every one to two days in the six days that end with ovulation.
    - Avoid alcohol and tobacco, and book a preconception visit.
  seek_care: See a doctor after a year of trying, after six months from age 35, and straight away from 40.
- id: ovarian_reserve
  title: ovarian reserve
  keywords: [ovarian reserve, egg count, egg freezing, "freeze + eggs", egg quality, eggs left]
  related_markers: [amh, fsh]
  summary: AMH estimates how many eggs remain and how the ovaries would respond in IVF. It does not measure egg quality or your chance of conceiving naturally, which age predicts better.
  tips:
    - Egg freezing works best before about 35, and success falls steeply after 40.
  seek_care: A fertility clinic can give you the odds for your age, and it is worth asking soon if you are over 35.
- id: cycle_timing
  title: ovulation and cycle timing
  keywords: [ovulation, ovulating, cycle day, day of my cycle, menstrual cycle, luteal, "period|cycle + test|draw|results"]
  related_markers: [fsh, estradiol, progesterone]
  summary: FSH and estradiol are read on cycle days 2 to 4, and progesterone about a week before your period is due. Most other markers can be drawn on any day.
- id: pcos
  title: polycystic ovary syndrome
  keywords: [pcos, polycystic]
  related_markers: [testosterone, hba1c, insulin, amh]
  summary: PCOS is diagnosed from two of three findings, which are irregular cycles, raised androgens and polycystic ovaries. Blood results alone cannot confirm it.
  tips:
    - Regular exercise and fiber-rich meals help the insulin resistance that often comes with it.
  seek_care: See a doctor if your cycles are longer than 35 days.
- id: pregnancy
  title: blood results in pregnancy
  is_broad: true
  is_always_relevant: true
  keywords: [pregnant, pregnancy, trimester]
  related_markers: [hemoglobin, ferritin, tsh, glucose]
  summary: Pregnancy shifts many results. Hemoglobin, ferritin and creatinine fall while cholesterol and white cells rise, so ordinary lab ranges often do not apply.
  tips:
    - Share your results with your midwife or obstetrician.
  seek_care: Bleeding, a severe headache, vision changes or fewer movements from the baby need care now.
- id: food_in_pregnancy
  title: food in pregnancy
  keywords: ["pregnant|pregnancy + eat|food|diet|drink|sushi|cheese|fish|coffee|alcohol|wine"]
  summary: In pregnancy, avoid alcohol, raw or undercooked meat, fish and eggs, unpasteurized milk and soft cheese, cold deli meat, liver, and high-mercury fish such as swordfish. Keep coffee to one or two cups a day.
  seek_care: Ask your maternity team about anything that you are unsure of.
- id: exercise_in_pregnancy
  title: exercise in pregnancy
  keywords: ["pregnant|pregnancy + exercise|exercising|workout|work out|run|running|lift|gym|yoga"]
  summary: In an uncomplicated pregnancy, about 150 minutes of moderate activity a week is encouraged. Avoid contact sports, risks of falling, diving and overheating.
  seek_care: Bleeding, leaking fluid, painful tightenings, chest pain or dizziness needs care now.
- id: postpartum
  title: recovery after birth
  is_always_relevant: true
  keywords: [postpartum, post partum, after birth, giving birth, breastfeeding, had a baby]
  related_markers: [ferritin, hemoglobin, tsh]
  summary: Low iron stores and thyroid swings are both common in the year after a birth, and easy to mistake for ordinary tiredness.
  seek_care: Heavy bleeding, fever or a severe headache needs care now. Tell a doctor if low mood lasts two weeks.
- id: menopause
  title: perimenopause and menopause
  is_always_relevant: true
  keywords: [menopause, perimenopause, perimenopausal, menopausal, hot flashes, hot flushes]
  related_markers: [fsh, estradiol, tsh]
  summary: Perimenopause usually begins in the 40s with changing cycles, hot flashes and broken sleep. Hormones swing so much that one blood test can neither confirm nor exclude it.
  tips:
    - Track your cycles and symptoms for three months.
    - Do strength training for your bones, and watch LDL, which tends to rise.
  seek_care: See a doctor if symptoms affect your life, or for any bleeding after a year without periods.
- id: male_fertility
  title: male fertility
  keywords: [sperm, semen, male fertility]
  related_markers: [testosterone, fsh]
  summary: A semen analysis says far more than a blood test. Sperm take about three months to form, so changes in habits take that long to show.
  tips:
    - Avoid tobacco, heavy drinking and hot tubs.

# Test preparation
- id: draw_preparation
  title: preparing for a blood draw
  keywords: ["prepare|prep|preparation|ready + test|draw|panel|bloodwork|blood work|labs", "before + test|draw|bloodwork|blood work|labs", "time of day|best time + test|draw|tested|bloodwork", what to expect at the draw]
  summary: Food, alcohol, hard exercise and illness all shift results, so the aim is to arrive in the same state each time.
  tips:
    - Book a morning slot, and have only water for 8 to 12 hours before it.
    - Avoid alcohol and hard exercise for two days.
    - Drink a couple of glasses of water that morning, and rebook if you are unwell.
- id: fasting_for_a_draw
  title: fasting before a draw
  keywords: [need to fast, have to fast, should i fast, forgot to fast, didnt fast, "fast|fasting|fasted + test|draw|before|long|bloodwork", "eat|ate|coffee|drink|breakfast|tea|water + before + test|draw|bloodwork|blood work|labs", while fasting, break my fast, "eat|coffee|drink|water|breakfast + morning of|day of + test|draw"]
  summary: Fast for 8 to 12 hours, with plain water only, so leave coffee and tea until afterwards. Food mainly affects glucose, insulin, triglycerides and serum iron, and hardly changes HbA1c, ApoB or ferritin.
  seek_care: If you have diabetes or are pregnant, ask your clinician before you fast.
- id: alcohol_before_a_draw
  title: alcohol before a draw
  keywords: ["alcohol|wine|beer|drink alcohol|drink wine|drink beer + before + test|draw|bloodwork|blood work|labs"]
  summary: Alcohol can raise triglycerides and liver enzymes, so keep the two days before a draw alcohol-free.
- id: exercise_before_a_draw
  title: exercise before a draw
  keywords: ["exercise|workout|work out|run|gym|lift|train|training + before + test|draw|bloodwork|blood work|labs", "exercise|workout|training + affect + results|test"]
  summary: Hard exercise can raise AST, ALT, creatinine, hs-CRP and white cells for several days. Keep to easy walking for two days before a draw.
- id: retesting
  title: when to retest
  is_broad: true
  uses_flagged_results: true
  yields_to_markers: true
  keywords: [retest, re test, recheck, test again, tested again, next test, next draw, "how often + test|tested|bloodwork|draw"]
  summary: Once a year is enough for results that are in range. After a change in habits, most markers need about three months to show it.
- id: needle_fear
  title: nerves about needles
  is_always_relevant: true
  keywords: [needle, "faint|scared|afraid|nervous|hurt + draw|blood test"]
  summary: A draw takes a couple of minutes, and feeling nervous about it is very common.
  tips:
    - Tell the phlebotomist, ask to lie down and look away.
    - If you tend to faint, tense your leg muscles for ten seconds at a time.
    - Book an at-home visit if that would feel calmer.
- id: reference_ranges
  title: lab ranges
  yields_to_markers: true
  keywords: [reference range, lab range, optimal range, "optimal + normal", out of range mean, normal range mean]
  summary: A lab range usually covers the middle 95% of healthy people, so on a large panel a few slightly flagged results are expected by chance. How far out a result is, and whether it repeats, matter more than the flag.
- id: personal_range
  title: your personal range
  keywords: [personal range]
  summary: Your personal range is the average of your own recent results, plus or minus two standard deviations. It appears after three tests and shows what is usual for you, which is not always the same as healthy.
- id: result_variation
  title: why results vary
  yields_to_markers: true
  keywords: [lab error, normal variation, "results|labs + vary|fluctuate|accurate|reliable", "test + accurate|reliable|trust"]
  summary: Every marker drifts from day to day with sleep, meals, hydration and the measurement itself. Markwell calls a change bigger than usual only when it exceeds that marker's known variation.
- id: blood_donation
  title: donating blood
  keywords: [donate blood, donating blood, blood donation, give blood, giving blood, blood donor]
  related_markers: [ferritin, hemoglobin]
  summary: One donation uses iron stores that take months to rebuild, and the donor center checks only hemoglobin. If your ferritin is low, wait until it has recovered.
- id: peer_comparison
  title: comparing with other people
  keywords: ["compare|compared|comparison|stack up + other people|others|other women|other men|average person|my age|most people", percentile]
  summary: I have no data on other people, so I can't rank you. The lab's range is the nearest guide, and your own trend usually says more than an average does.
- id: test_timing
  title: timing a draw
  keywords: ["morning|afternoon|evening + matter|better + test|draw|bloodwork"]
  summary: Morning is best. Cortisol, testosterone, serum iron and TSH all change through the day, so a similar time makes your draws comparable.
- id: draw_volume
  title: how much blood is drawn
  keywords: [how much blood, how many tubes, how many vials]
  summary: A panel needs a few small tubes, usually under a tenth of a blood donation. That is too little to affect your results or your energy.
- id: after_a_draw
  title: care after a draw
  keywords: ["after|from + draw|blood test|needle + bruise|bruising|sore|arm|exercise|lift|drive"]
  summary: A small bruise or a tender arm is common after a draw and fades within about ten days. Press on the spot for a few minutes, and leave heavy lifting until the next day.
  seek_care: Get care today for spreading redness, a growing swelling or numbness in the hand.

# How markers relate
- id: ldl_and_apob
  title: LDL and ApoB
  keywords: ["ldl + apob|apo b + difference|versus|vs|matters|better|important|same"]
  related_markers: [ldl_cholesterol, apolipoprotein_b]
  summary: LDL measures the cholesterol inside the particles that build plaque, and ApoB counts the particles themselves. They usually agree, and when they don't, ApoB is the better guide to risk.
- id: ldl_and_hdl
  title: LDL and HDL
  keywords: ["hdl + ldl + difference|versus|vs|matters|offset|cancel|make up for|protect|balance"]
  related_markers: [ldl_cholesterol, hdl_cholesterol]
  summary: LDL carries cholesterol into artery walls, and HDL carries some of it away. A good HDL does not cancel a high LDL, so LDL is the one to act on.
- id: ferritin_and_iron
  title: ferritin and serum iron
  keywords: ["ferritin + iron + difference|versus|vs|same|but", "ferritin + hemoglobin + difference|versus|vs|but"]
  related_markers: [ferritin, iron, hemoglobin]
  summary: Ferritin is your iron reserve, and serum iron is the small amount in transit that day. The body drains the reserve first, so ferritin can be low for months while serum iron and hemoglobin still look normal.
  seek_care: A low ferritin deserves a clinician's look at the cause, even when the others are in range.
- id: glucose_and_hba1c
  title: glucose and HbA1c
  keywords: ["glucose + a1c|hba1c + difference|versus|vs|matters|but|same"]
  related_markers: [glucose, hba1c]
  summary: Glucose is your blood sugar at the moment of the draw, and HbA1c is its average over about three months. One poor night can move glucose, so HbA1c is the steadier guide.
- id: exercise_and_lipids
  title: exercise and cholesterol
  keywords: ["exercise|exercising|cardio|running|workout|working out|walking + cholesterol|ldl|apob|hdl|triglycerides"]
  related_markers: [ldl_cholesterol, hdl_cholesterol, triglycerides, apolipoprotein_b]
  summary: Regular aerobic exercise lowers triglycerides and lifts HDL a little, but moves LDL and ApoB by only a few percent. Food and genes matter more for those two, so fit people can still have high levels.
- id: food_and_thyroid
  title: food and the thyroid
  keywords: ["soy|tofu|kale|broccoli|seaweed|kelp|gluten + thyroid|tsh|hashimotos|hypothyroidism"]
  related_markers: [tsh, free_t4]
  summary: Ordinary amounts of soy, kale and broccoli do not harm the thyroid, and avoiding gluten helps only in celiac disease. Large amounts of seaweed can upset it.
  seek_care: If you have a thyroid condition, tell your doctor before a big change in diet.
- id: sleep_and_blood_sugar
  title: sleep and blood sugar
  keywords: ["sleep|sleeping + blood sugar|glucose|a1c|hba1c|insulin"]
  related_markers: [hba1c, glucose]
  signals: [sleep]
  summary: A few short nights make the body less sensitive to its own insulin, and months of sleeping under six hours go with higher blood sugar.
- id: dietary_iron
  title: how much iron food should supply
  keywords: ["how much iron + need|day|daily|eat"]
  related_markers: [ferritin]
  summary: Women who have periods need a little over twice as much iron from their food as men do. Two or three iron-rich foods a day usually cover it, though food alone rebuilds low stores slowly.
  foods: [lean beef, mussels, sardines, lentils, tofu, chickpeas, pumpkin seeds]
- id: glucose_monitors
  title: glucose monitors
  keywords: [cgm, glucose monitor]
  related_markers: [hba1c, glucose]
  summary: A glucose monitor is valuable in diabetes. Without diabetes, rises after meals are normal, and tracking them has not been shown to improve health.

# Long-term health
- id: heart_risk
  title: heart risk
  keywords: [heart disease, heart attack, heart risk, heart health, cardiovascular, heart attack risk, "risk + heart|stroke", plaque, arteries]
  related_markers: [apolipoprotein_b, ldl_cholesterol, lipoprotein_a, hs_crp, hba1c]
  summary: Blood results are only part of heart risk. Blood pressure, smoking, age and family history count as much, so I can't give you a risk figure from these alone.
  tips:
    - Measure your blood pressure at home for a week.
  seek_care: Ask a clinician to work out your overall risk, sooner if a close relative had heart disease before 60.
- id: heart_scans
  title: heart scans
  keywords: [calcium score, coronary calcium, calcium scan, cac, heart scan]
  related_markers: [apolipoprotein_b, ldl_cholesterol, lipoprotein_a]
  summary: A coronary calcium scan looks for plaque in the heart's arteries, which no blood test shows. It is most useful from about 40, when heart risk is unclear from the usual measures.
  seek_care: Ask your doctor whether the result would change your care.
- id: familial_cholesterol
  title: familial hypercholesterolemia
  keywords: [familial hypercholesterolemia, familial hypercholesterolaemia, fh]
  related_markers: [ldl_cholesterol, apolipoprotein_b]
  summary: This inherited condition affects about 1 in 250 people. It usually puts LDL above 190 mg/dL (4.9 mmol/L) from youth, often with early heart disease in the family.
  seek_care: Ask a doctor about it if your LDL has ever been that high, or a relative has the condition.
- id: blood_pressure
  title: blood pressure
  keywords: [blood pressure, hypertension, bp]
  related_markers: [egfr, potassium]
  summary: A blood panel does not measure blood pressure. Below 120/80 is ideal, and a home average of 130/80 or more counts as high.
  tips:
    - Measure seated and rested, morning and evening, for a week.
    - Less salt and alcohol, regular exercise and weight loss each lower it by several points.
  seek_care: A reading above 180/120 needs care today, and is an emergency with chest pain or a severe headache.
- id: longevity
  title: healthy aging
  keywords: [longevity, live longer, aging, ageing, healthspan, lifespan]
  related_markers: [apolipoprotein_b, hba1c, hs_crp]
  signals: [sleep, steps]
  summary: The things that reliably add healthy years are not smoking, staying fit and strong, sleeping well, and keeping blood pressure, ApoB and blood sugar low.
- id: vitality_age
  title: vitality age
  keywords: [vitality age, biological age, vitality]
  signals: [vitality_age]
  related_markers: [apolipoprotein_b, hba1c, hs_crp]
  summary: Vitality age adjusts your real age using sleep, resting heart rate, HbA1c, ApoB, hs-CRP and BMI. It is an estimate for tracking progress, and its card on Home shows the years that each input adds or removes.
- id: stress
  title: stress
  keywords: [stress, stressed, overwhelmed, adrenal fatigue, relax, meditation]
  signals: [mood, sleep]
  summary: No blood test measures everyday stress, and a single cortisol result says little about it. Its effects show mostly through sleep, appetite and blood pressure.
  tips:
    - Walk outdoors daily, and set a fixed time when work ends.
    - Breathe slowly for five minutes, with a longer out-breath.
  seek_care: See a doctor if you feel unable to cope.
- id: mood
  title: mood
  is_broad: true
  keywords: [mood]
  signals: [mood, energy, sleep]
  summary: Sleep, daylight, movement and time with other people are the most reliable everyday influences on mood.
  seek_care: See a doctor if you feel low on most days for two weeks.
- id: smoking
  title: smoking and vaping
  keywords: [smoking, smoke, vaping, vape, cigarettes, tobacco]
  related_markers: [hdl_cholesterol, hs_crp, leukocytes]
  summary: Quitting does more for your health than any other change, and heart risk falls sharply within a year or two. People who get support are far more likely to succeed.
  tips:
    - Set a date, tell someone, and call a free quitline such as 1-800-QUIT-NOW.
- id: bone_health
  title: bone health
  keywords: [bone health, bones, osteoporosis, bone density, osteopenia]
  related_markers: [vitamin_d, calcium]
  summary: Blood calcium stays normal even while bone thins, so only a density scan shows bone strength. Strength training and calcium-rich food protect it.
  foods: [plain yogurt, sardines, tofu, leafy greens, fortified milk]
- id: screening
  title: screening
  keywords: [screening, mammogram, colonoscopy, pap smear, smear test]
  summary: At average risk, US guidance begins cervical screening at 21, mammograms at 40 and bowel screening at 45. A family history can bring each of those forward.
  seek_care: Ask your doctor which checks are due for you.
- id: sexual_health
  title: sexual health tests
  keywords: [std, sti, hiv, chlamydia, syphilis, herpes, gonorrhea, hepatitis]
  summary: Markwell's panels don't test for infections, so your results can't rule one out. A doctor or a sexual health clinic can test you, and many infections cause no symptoms.
  seek_care: Get tested soon if you have symptoms or a new partner, and today if you may have been exposed to HIV in the last three days.
- id: blood_type
  title: blood type
  keywords: [blood type, blood group]
  summary: Markwell's panels don't include your blood type. Your doctor's records or a blood donor center may have it.
- id: cancer_worry
  title: blood tests and cancer
  keywords: [cancer, tumor, tumour, leukemia, leukaemia, lymphoma]
  summary: A routine blood panel can neither find nor rule out most cancers, and a flagged result usually has a more ordinary cause. Screening for your age is the reliable check.
  seek_care: See a doctor within two weeks for a new lump, a changing mole, unexplained bleeding or weight loss.
