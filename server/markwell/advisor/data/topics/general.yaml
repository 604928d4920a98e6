# Sleep, food, training, fertility, test preparation and long-term health.
# `is_broad` topics yield to any more specific topic that the question also matches.

# Sleep
- id: sleep
  title: sleep
  is_broad: true
  keywords: [sleep, sleeping, slept, "hours + bed", go to bed, sleep hygiene, wind down, sleep routine]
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
  keywords: [insomnia, cant sleep, "cant|trouble|hard|struggle|struggling|ages|forever|hours|long|faster|quicker|help|how + fall asleep|falling asleep", trouble sleeping, lie awake, "sleep|sleeping + badly|poorly|terribly|struggling", "mind|brain + racing|switch off|shut off + night|bed|sleep", cant get to sleep, cant drift off, "tossing + turning"]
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
  keywords: ["wake|waking|woke + night|early|3am|4am|2am|3 am", stay asleep, staying asleep, keep waking, back to sleep, "wake|waking|woke + at 3|at 4|at 5|at 2|5am|1am|too soon|several times", broken sleep, "sleep + broken|interrupted"]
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
  keywords: ["phone|screen|tv|scrolling + bed|sleep|bedtime", blue light, kindle, "ipad|laptop|tablet|netflix|gaming + bed|sleep|awake"]
  signals: [sleep]
  summary: Screens delay sleep mostly by keeping you engaged, and a little through their blue light, so a dim e-reader matters least. Putting the phone out of reach for the last half hour usually helps more than a filter does.
- id: naps
  title: naps
  keywords: [nap, napping]
  signals: [sleep]
  summary: A nap of 10 to 20 minutes before 3 pm restores alertness without harming the night. Skip naps if you struggle to fall asleep.
- id: long_sleep
  title: sleeping a lot
  keywords: [oversleeping, too much sleep, sleep too much, sleeping too much]
  related_markers: [tsh, ferritin]
  signals: [sleep]
  summary: An occasional long night is harmless. Sleeping over nine hours on most nights can be a sign of poor sleep quality, low mood or a slow thyroid.
  seek_care: See a doctor if you sleep that long and still wake unrefreshed.
- id: bedtime
  title: when to go to bed
  keywords: [bedtime, "what time + bed|sleep", night owl, early bird, morning person, chronotype]
  signals: [sleep]
  summary: No bedtime is ideal for everyone, and being a night owl or an early bird is partly inherited. Count back about eight hours from when you need to wake, and keep both times steady.
- id: morning_light
  title: daylight
  keywords: [morning light, morning sun, morning sunlight, daylight, light therapy, sad lamp, snooze, wake up earlier, get up earlier]
  summary: Ten to thirty minutes of outdoor light soon after waking steadies your body clock and helps sleep and mood. To wake earlier, move your alarm by about 20 minutes every few days.
- id: exercise_and_sleep
  title: exercise, sleep and the time of day
  keywords: ["exercise|exercising|workout|training|running + help|improve|affect|better + sleep", "working out|workout|exercise|exercising|gym + night|late|evening + sleep", "exercise|workout|work out|train|run + morning or evening|morning or night|best time|time of day|before bed"]
  signals: [sleep, workout]
  summary: Regular exercise helps most people fall asleep sooner and sleep more deeply. It does about as much good at any hour, and only a hard workout late at night tends to disturb sleep.
- id: food_and_sleep
  title: food and sleep
  keywords: ["food|eat|drink|tea + help me sleep|better sleep|sleep better|for sleep", chamomile, tart cherry, warm milk]
  summary: No food or drink has a strong effect on sleep. A caffeine-free tea can be a calming routine, but less afternoon caffeine and evening alcohol does more.
- id: sleep_position
  title: sleeping position
  keywords: ["sleep|sleeping + on my stomach|on my back|on my side|position|pillow"]
  summary: No position is best for everyone. Your side helps snoring and reflux, and is advised from mid-pregnancy, while lying on your stomach can strain the neck.
- id: dreams
  title: dreams and nightmares
  keywords: [dreams, nightmares, dreaming]
  signals: [sleep]
  summary: Vivid dreams are more common with stress, alcohol and broken sleep, and are harmless in themselves.
  seek_care: See a doctor if nightmares come every week, or you act out your dreams.
- id: late_meals
  title: eating late
  keywords: ["eat|eating|dinner|snack|meal|snacking + before bed|late at night|bedtime|too late", eating late, late dinner]
  summary: A large meal in the two or three hours before bed can disturb sleep, worsen reflux and raise overnight blood sugar. A light snack is fine.
- id: sleep_debt
  title: catching up on sleep
  keywords: [sleep debt, "catch up + sleep", sleep in, sleeping in, lie in]
  signals: [sleep]
  summary: Sleeping in at the weekend repays only part of a short week, and makes Monday harder. Earlier nights with a steady wake time work better.
  seek_care: See a doctor if you often need more than nine hours and still wake unrefreshed.
- id: mouth_taping
  title: mouth taping
  keywords: [mouth tape, mouth taping, tape my mouth, taping my mouth, mouth breathing]
  summary: There is little evidence that mouth taping improves sleep, and it can be unsafe with a blocked nose or sleep apnea.
  seek_care: See a doctor if you snore loudly or can't breathe through your nose.
- id: sleep_environment
  title: the bedroom and evening routine
  keywords: ["bath|shower|reading + bed|bedtime|sleep", bedroom, room temperature, "temperature + sleep|room", white noise, weighted blanket, eye mask, earplugs, blackout, mattress, "podcast|music|audiobook|radio + sleep|asleep|bed", "temperature + sleeping|bed"]
  signals: [sleep]
  summary: A dark, quiet bedroom at about 18°C (65°F) suits most people, and an eye mask, earplugs or white noise help where it isn't. A warm bath or shower an hour or two before bed helps you fall asleep sooner, as can reading or calm audio on a timer. Evidence for weighted blankets and special mattresses is thin.
- id: body_clock
  title: jet lag and shift work
  keywords: [jet lag, jetlag, shift work, night shift, time zones, body clock, circadian, work nights, working nights, daylight saving]
  summary: Your body clock moves about an hour a day, and light is its strongest signal.
  tips:
    - Seek morning light to shift earlier, and evening light to shift later.
    - After a night shift, wear sunglasses home and sleep in a fully dark room.
- id: sleep_stages
  title: deep and REM sleep
  keywords: [deep sleep, rem, sleep stages, sleep score]
  signals: [sleep]
  summary: Deep sleep comes mostly early in the night and REM mostly late, and alcohol disturbs both. Wearables estimate total sleep well but stages only roughly, so trust the trend over any one night.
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
  keywords: [lunch, dinner, supper, snack, "instead of + crisps|chips|biscuits|cookies|candy"]
  related_markers: [ldl_cholesterol, ferritin, hba1c]
  summary: A good meal is half vegetables, a quarter protein and a quarter whole grains. For a snack, pair fruit with some protein.
  foods: [salmon, lentils, tofu, chickpeas, leafy greens, barley]
  tips:
    - Open Meal plan in the menu for recipes that fit your diet and results.
- id: red_meat
  title: red meat
  keywords: [red meat, steak, beef, burger, lamb, pork, much meat, eating meat]
  related_markers: [ferritin, ldl_cholesterol]
  summary: Red meat is an iron-rich food, but fatty cuts raise LDL, and large amounts are linked with bowel cancer. Lean cuts up to three times a week are a sensible limit, and a good diet does not need meat at all.
- id: chocolate
  title: chocolate
  keywords: [chocolate, cocoa]
  summary: A square or two of dark chocolate fits a healthy diet. It has not been shown to improve health, and it does carry sugar, saturated fat and some caffeine.
- id: starches
  title: bread, pasta and rice
  keywords: [bread, pasta, white rice, eat rice, is rice, potatoes, "sourdough + healthy|healthier|better|good|ok", noodles, sweet potato]
  related_markers: [hba1c, triglycerides]
  summary: Bread, pasta, rice and potatoes are fine for most people at about a quarter of the plate. Whole-grain versions, eaten with protein and vegetables, raise blood sugar more gently.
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
  keywords: [protein, "protein + muscle|need|grams|much", protein intake]
  related_markers: [egfr]
  summary: Adults need at least 0.8 g of protein per kg of body weight a day from food. Older people, and anyone who trains or wants to build muscle, do better on 1.2 to 1.6 g per kg.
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
  keywords: [alcohol, wine, beer, booze, hangover, cocktails, "drinks + week|night|weekend|few|couple", whisky, vodka, gin, dry january, sober, binge drinking, tequila, nightcap, hungover, "drink + weekend|socially"]
  related_markers: [alt, ggt, triglycerides]
  summary: No amount of alcohol improves health, and risk climbs clearly above about one drink a day. It raises triglycerides, liver enzymes and blood pressure, and breaks up sleep.
  tips:
    - Keep several days a week alcohol-free.
    - Avoid it entirely when pregnant or trying to conceive.
  seek_care: If you drink heavily every day, see a doctor before you quit, since sudden withdrawal is dangerous.
- id: caffeine
  title: coffee and caffeine
  keywords: [coffee, caffeine, espresso, tea, latte, cold brew]
  related_markers: [ferritin, ldl_cholesterol]
  signals: [sleep]
  summary: Three or four cups of coffee a day are fine for most adults, and about half that in pregnancy or while trying to conceive. Half of the caffeine is still in your body five hours later.
  tips:
    - Have your last cup at least eight hours before bed.
    - Keep coffee and tea an hour from meals if your iron stores are low.
    - Use a paper filter if your LDL is high.
- id: sugar
  title: sugar
  keywords: [added sugar, sugar, sweets, soda, dessert, candy, honey, maple syrup, cake, cookies, ice cream, biscuits, sweet tooth, coke]
  related_markers: [hba1c, triglycerides]
  summary: Sugar in drinks does the most harm, because it arrives fast and does not fill you up. Honey and syrups count as sugar too. Cake, ice cream and sweets are fine as occasional treats, and whole fruit is not a concern for most people.
  tips:
    - Replace sweet drinks first, and keep dessert for after a meal.
- id: sweeteners
  title: sweeteners
  keywords: [sweetener, diet soda, diet coke, aspartame, stevia, sucralose]
  summary: Approved sweeteners are considered safe in ordinary amounts, and a diet drink is a better choice than a sugary one. Their long-term effects are less certain, so water is still the best everyday drink.
- id: calories
  title: calories
  keywords: [calories, macros, count calories, calorie counting]
  uses_bmi: true
  signals: [weight]
  summary: Most women need about 1,800 to 2,400 calories a day and most men 2,200 to 3,000, depending on size and activity. Counting calories or macros helps some people, but a steady weight is the best sign that you are eating the right amount.
- id: salt
  title: salt
  keywords: [salt, salty]
  summary: The usual limit is about a teaspoon of salt a day, and most of it comes from bread, processed meat, sauces and restaurant food. It raises blood pressure, but your blood sodium reflects water balance and not how much salt you eat.
  tips:
    - Compare labels on the foods you buy most, and season with herbs, lemon and spices.
- id: hydration
  title: hydration
  keywords: [hydration, hydrated, dehydrated, dehydration, "water + drink|drinking|much|enough", "water + day|daily|litres|liters", "drink + litres|liters"]
  related_markers: [sodium, urea_nitrogen]
  summary: Thirst and pale yellow urine are good guides. For most adults that means six to eight glasses of fluid a day, or about two liters, and more in heat or training.
- id: plant_based
  title: plant-based eating
  keywords: [vegan, vegetarian, plant based, pescatarian]
  related_markers: [vitamin_b12, ferritin, vitamin_d]
  summary: A vegetarian or vegan diet tends to lower LDL. The results to watch are B12, iron stores and vitamin D.
  foods: [lentils, tofu, chickpeas, pumpkin seeds, fortified nutritional yeast]
- id: low_carb
  title: low-carb diets
  keywords: [keto, ketogenic, low carb, carnivore, atkins, "cut|cutting|no|fewer|less + carbs"]
  related_markers: [ldl_cholesterol, apolipoprotein_b, hba1c, triglycerides]
  summary: Cutting carbohydrate usually lowers triglycerides and blood sugar, but it can raise LDL and ApoB sharply, so it is a poor fit when those are already high.
  tips:
    - If you try it, get your fat from olive oil and avocado instead of butter, and retest after three months.
  seek_care: Ask a clinician first if you have diabetes or kidney disease, or are pregnant.
- id: intermittent_fasting
  title: intermittent fasting
  keywords: [intermittent fasting, time restricted, eating window, omad, "fasting + good for|benefits|healthy|weight"]
  related_markers: [hba1c, glucose]
  summary: Intermittent fasting works about as well as any other way of eating less, so it is worth doing only if you find it easier.
  tips:
    - An earlier eating window suits blood sugar and sleep better than a late one.
  seek_care: Avoid it in pregnancy or after an eating disorder, and ask a clinician first if you have diabetes.
- id: weight_loss
  title: losing weight
  uses_bmi: true
  keywords: [lose weight, losing weight, "lose|losing + kg|kilos|pounds|lbs|stone", weight loss, belly fat, lose fat, overweight, slim down, lose some weight, drop weight, burn fat, body fat, calorie deficit, "drop|shed + pounds|lbs|kg|kilos", loose weight, loosing weight]
  related_markers: [hba1c, tsh, triglycerides]
  signals: [weight, steps]
  summary: A pace of up to 1% of body weight a week is the easiest to keep. Losing 5 to 10% improves blood sugar, blood pressure and triglycerides in people who carry extra weight.
  tips:
    - Build meals on protein and vegetables, and cut liquid calories first.
    - Lift weights twice a week to keep your muscle.
  seek_care: Don't aim to lose weight while pregnant or underweight. See a doctor within two weeks if you are losing weight without trying.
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
  keywords: [butter, coconut oil, seed oils, olive oil, healthy fats, ghee, canola, margarine, lard, tallow, cooking oil, vegetable oil, mct]
  related_markers: [ldl_cholesterol, apolipoprotein_b]
  summary: Butter, ghee, lard, coconut oil and fatty meat raise LDL. Olive, canola and other seed oils, and soft spreads made from them, lower it when they replace those. Trials do not show that seed oils cause inflammation.
- id: gluten
  title: gluten and celiac disease
  keywords: [gluten, celiac, coeliac]
  related_markers: [ferritin, vitamin_b12, vitamin_d]
  summary: Celiac disease affects about 1 in 100 people and can show up only as low iron stores. It needs its own antibody test, which works only while you are still eating gluten.
  seek_care: See a doctor for that test before you cut gluten out.
- id: whole_grains
  title: oats and whole grains
  keywords: [oats, oatmeal, porridge, whole grains, barley, brown rice, quinoa, popcorn]
  related_markers: [ldl_cholesterol, hba1c]
  summary: Whole grains, such as oats, barley, brown rice, quinoa and plain popcorn, raise blood sugar more gently than refined ones. The soluble fiber in oats and barley also lowers LDL, by about 5% at a large bowl a day.
- id: nuts_and_seeds
  title: nuts, seeds and avocado
  keywords: [nuts, peanuts, peanut butter, nut butter, almond butter, cashews, almonds, walnuts, seeds, flaxseed, chia, avocado]
  related_markers: [ldl_cholesterol]
  summary: Unless you are allergic, a daily handful of nuts or seeds lowers LDL a little, most of all when it replaces cheese or baked snacks. Avocado works the same way. They are rich in calories, but sensible portions are not fattening.
- id: legumes_and_greens
  title: legumes and greens
  keywords: [beans, lentils, legumes, chickpeas, spinach, kale, leafy greens, hummus]
  related_markers: [ferritin, ldl_cholesterol]
  summary: Legumes and leafy greens supply fiber, folate and iron. Their iron is harder to absorb than the kind in meat or fish, so eat them with peppers, citrus or tomatoes.
- id: fruit
  title: fruit
  keywords: [fruit, bananas, berries, blueberries, apple, oranges, grapes, mango]
  related_markers: [hba1c, potassium]
  summary: Two or three servings of whole fruit a day, bananas and berries included, are linked with less diabetes and heart disease. Its fiber slows the sugar down. With high potassium or kidney disease, ask a clinician how much is safe.
- id: dairy
  title: dairy and soy
  keywords: [dairy, milk, yogurt, soy, tofu, kefir, cottage cheese, greek yogurt, yoghurt, cream]
  related_markers: [ldl_cholesterol]
  summary: Unless you are allergic, milk, yogurt and soy foods are all sound sources of protein, and ordinary amounts of soy do not disturb hormones. Butter and cream are the dairy foods that raise LDL most.
- id: plant_protein
  title: protein without meat
  keywords: ["protein + without meat|vegan|vegetarian|plant|meat free"]
  foods: [tofu, lentils, beans, chickpeas, plain yogurt, eggs, pumpkin seeds]
  summary: A varied diet without meat supplies all the protein that you need, if each meal has a source of it.
- id: sugar_and_fat
  title: sugar and fat
  keywords: ["sugar|carbs + fat + worse|or|versus|vs"]
  related_markers: [ldl_cholesterol, triglycerides, hba1c]
  summary: Saturated fat is what raises LDL, and added sugar mainly raises triglycerides and blood sugar. Limit both, and favor unsaturated fats and whole grains in their place.
- id: carbohydrates
  title: carbohydrates
  keywords: [carbs, carbohydrates]
  related_markers: [hba1c, triglycerides]
  summary: The kind and amount of carbs matter more than the hour at which you eat them. Whole grains, legumes and fruit support health and weight, while sweet drinks and refined starch are the ones to limit.
- id: heart_healthy_food
  title: heart-healthy food
  keywords: ["heart healthy + food|diet|eat|meal|snack|recipe"]
  related_markers: [ldl_cholesterol, apolipoprotein_b]
  foods: [oats, beans, olive oil, salmon, walnuts, leafy greens]
  summary: Food that is good for the heart is high in fiber and unsaturated fat, and low in saturated fat and salt.
- id: energy_drinks
  title: energy drinks
  keywords: [energy drinks, red bull]
  signals: [sleep]
  summary: A can has as much caffeine as one or two coffees, and often a lot of sugar. Daily use can disturb sleep and raise blood pressure, and the sugary kinds can raise triglycerides and blood sugar.
  seek_care: See a doctor if you notice palpitations.
- id: tea_and_decaf
  title: tea and decaf
  keywords: [green tea, herbal tea, decaf, matcha, peppermint tea, rooibos]
  related_markers: [ferritin]
  summary: Tea and decaf are good everyday drinks. Green tea has about a third of the caffeine of coffee, and decaf almost none. All of them reduce the iron that you absorb from a meal, so enjoy them between meals.
- id: skipping_breakfast
  title: skipping breakfast
  keywords: [skip breakfast, skipping breakfast, no breakfast, skip meals, skipping meals]
  summary: Skipping breakfast does no harm if you feel well and eat enough later. Have it if going without leaves you shaky or overeating at night.
  seek_care: Ask a clinician first if you have diabetes or are pregnant.
- id: cereal
  title: breakfast cereal
  keywords: [cereal, granola, muesli]
  summary: Choose a cereal with a whole grain as its first ingredient and little added sugar. Many granolas are as sweet as a dessert, and fortified cereals are a useful source of iron.
- id: juice
  title: juice and smoothies
  keywords: [juice, smoothie, juicing]
  related_markers: [hba1c]
  summary: Juice has the sugar of fruit without the fiber, so keep it to a small glass a day. Blending frees the sugar too, so a fruit smoothie counts toward that glass.
- id: vegetables
  title: vegetables
  keywords: [vegetables, veggies, veg, broccoli, salad, five a day]
  summary: Aim for at least five handfuls of vegetables and fruit a day, with vegetables as the larger share. Raw, cooked, frozen and salad all count, and variety matters more than any one kind.
- id: cheese
  title: cheese
  keywords: [cheese, brie, cheddar, feta]
  related_markers: [ldl_cholesterol, apolipoprotein_b]
  summary: Cheese raises LDL, though less than butter does. With a high LDL, about a matchbox-sized piece of cheese a day is a sensible limit.
- id: blood_sugar_foods
  title: food and blood sugar
  keywords: ["snack|breakfast|food|meal|fruit|eat + spike|spiking|steady|stable", glycemic, glycaemic, low gi]
  related_markers: [hba1c, glucose]
  foods: [plain yogurt, almonds, berries, eggs, chickpeas]
  summary: Food with protein, fat or fiber raises blood sugar gently, while sweet drinks and refined starch raise it fastest. A rise after eating is normal, and a short walk flattens it.
- id: protein_products
  title: protein bars and shakes
  keywords: [protein bar, protein shake, protein powder, whey]
  summary: Bars and shakes are a convenient food but no better than a meal, and many bars have as much sugar and saturated fat as candy. Check the label, also for allergens.
- id: shellfish
  title: shellfish
  keywords: [shrimp, prawns, shellfish, mussels, oysters, clams, crab, lobster]
  related_markers: [ldl_cholesterol, ferritin]
  summary: Unless you are allergic, shellfish is a lean source of protein. Shrimp contains cholesterol but very little saturated fat, so it has little effect on LDL. Mussels, clams and oysters are among the most iron-rich foods. Raw shellfish can carry infections, and is unsafe in pregnancy, liver disease or with a weak immune system.
- id: weight_building
  title: gaining weight on purpose
  keywords: [how do i gain weight, how to gain weight, want to gain weight, how can i gain weight, too skinny, too thin]
  uses_bmi: true
  summary: Add a snack or two of energy-dense food a day, and lift weights twice a week so that the gain is muscle.
  seek_care: See a doctor first if you have lost weight without meaning to.
- id: leaky_gut
  title: leaky gut and candida
  keywords: [leaky gut, candida, sibo]
  summary: Leaky gut and candida overgrowth are not recognized diagnoses in otherwise healthy people, and no routine blood test shows them or bacterial overgrowth. Lasting gut symptoms usually have another cause that can be found.
  seek_care: See a doctor if gut symptoms last over a month, and this week with blood or weight loss.
- id: sparkling_water
  title: sparkling and tap water
  keywords: [sparkling water, fizzy water, seltzer, tap water, bottled water, coconut water]
  summary: Plain sparkling, tap and bottled water hydrate equally well, and plain fizz does little harm to teeth. Coconut water hydrates too, with a little sugar.
- id: budget_meals
  title: quick and cheap meals
  keywords: ["cheap|budget|busy|prep + meals|food|eat|eating|healthy", meal prep]
  foods: [lentils, beans, oats, eggs, sardines, frozen vegetables]
  summary: A few staples make most healthy meals quick and cheap, and cooking a double batch covers busy days.
- id: extended_fasting
  title: long fasts
  keywords: [water fast, day fast, hour fast, extended fast, prolonged fast, autophagy, ramadan]
  summary: Fasts of more than a day have little evidence of lasting benefit, and can cause dizziness and shifts in blood salts. A daytime fast is safe for most healthy adults who drink well outside it.
  seek_care: Ask a clinician first, especially with diabetes, pregnancy or a past eating disorder.
- id: named_diets
  title: popular diets
  keywords: [paleo, whole30, whole 30, raw food, blood type diet, best diet, which diet]
  related_markers: [ldl_cholesterol, hba1c]
  summary: Popular diets give similar weight loss after a year, so choose a way of eating that you enjoy. Diets rich in plants and low in saturated fat have the best evidence for the heart.
- id: food_variety
  title: variety in your diet
  keywords: ["same thing|same food|same meal|same meals|same breakfast + eat|eating|every day", picky eater, fussy eater]
  summary: Repeating meals is fine if they are balanced. Rotate the vegetables, fruit and protein from week to week, so that no nutrient is missed.
- id: frozen_food
  title: frozen and canned food
  keywords: [canned, tinned, microwave, raw or cooked, "frozen + veg|vegetables|fruit|berries|fresh|fish"]
  summary: Frozen and canned vegetables and fruit are about as nutritious as fresh, and steaming or microwaving keeps their nutrients well. Choose kinds without added salt or sugar.
- id: spicy_food
  title: spicy food
  keywords: [spicy, chili, chilli, hot sauce, curry]
  related_markers: [hs_crp]
  summary: Spicy food does not cause inflammation or ulcers, though it can set off heartburn or a sensitive gut.
- id: calcium_foods
  title: calcium from food
  keywords: ["calcium + enough|sources|food|eat|vegan|without|rich"]
  related_markers: [calcium]
  foods: [plain yogurt, sardines, tofu, leafy greens, fortified milk]
  summary: About three servings of calcium-rich food a day cover most adults. Your blood calcium stays steady whatever you eat, so it can't show whether your diet has enough.
- id: omega_3_foods
  title: omega-3 from food
  keywords: ["omega 3 + get|sources|food|eat|vegan|without"]
  related_markers: [omega_3_index]
  foods: [salmon, sardines, ground flaxseed, chia seeds, walnuts]
  summary: Oily fish is the richest source of omega-3 fats. Some seeds and nuts supply a plant form, of which the body converts only a little.
- id: food_sensitivity
  title: food sensitivities
  keywords: [food sensitivity, food sensitivities, lactose intolerant, lactose intolerance, fodmap, elimination diet, allergy test, allergy testing, food intolerance, lactose]
  summary: Routine blood results don't show food allergies or intolerances, and IgG sensitivity tests are not reliable. A diary of food and symptoms for two weeks is the best start.
  seek_care: See a doctor before you cut out a whole food group. Swelling of the lips or throat, or trouble breathing, is an emergency.
- id: anti_inflammatory_diet
  title: anti-inflammatory eating
  keywords: ["anti inflammatory + diet|food|eating"]
  related_markers: [hs_crp]
  summary: The best evidence is for a Mediterranean pattern, with vegetables, legumes, olive oil and whole grains, and little processed meat or sugar. No single food makes much difference.
- id: eating_out
  title: eating out
  keywords: [eating out, eat out, restaurant]
  summary: Look for grilled or baked dishes with vegetables, ask for sauces on the side, and make water your main drink. Tell the staff about any allergy.
- id: meal_timing
  title: meal timing
  keywords: [how many meals, meal timing, small meals, grazing, "how often + eat"]
  summary: The number of meals matters little next to what is in them. Choose a regular pattern that keeps you from arriving at a meal ravenous.
- id: organic_food
  title: organic food
  keywords: [organic, pesticides, grass fed]
  summary: Organic food has lower pesticide residues, but it has not been shown to be more nutritious. Eating plenty of fruit and vegetables matters more than how they were grown.
- id: food_remedies
  title: superfoods
  keywords: [apple cider vinegar, vinegar, celery juice, lemon water, bone broth, superfoods, cinnamon, garlic, ginger, alkaline, beet juice]
  summary: Cider vinegar, lemon water, celery juice, bone broth, garlic, ginger and cinnamon are fine as food, but their effects on blood results in trials are small or absent. Your overall pattern of eating matters far more.
- id: fermented_foods
  title: fermented foods
  keywords: [fermented, kimchi, sauerkraut, kombucha]
  summary: Fermented foods are a fine part of a varied diet and may help gut bacteria, though the evidence is early. Fiber has the stronger evidence for gut health.
- id: organ_meat
  title: organ meat
  keywords: [eat liver, eating liver, beef liver, chicken liver, organ meat, pate, offal]
  related_markers: [ferritin]
  summary: Liver is one of the most iron-rich foods. It is so high in some nutrients that one serving a week is the sensible limit. It is not a food for pregnancy or for people with gout.
- id: poultry
  title: poultry
  keywords: [chicken, turkey, poultry]
  related_markers: [ldl_cholesterol]
  summary: Chicken and turkey without the skin are lean sources of protein. They have less saturated fat than red meat, and less iron.
- id: plant_milks
  title: kinds of milk
  keywords: [oat milk, almond milk, soy milk, plant milk, coconut milk, cows milk, "best|which|skim|skimmed|whole|low fat + milk"]
  related_markers: [ldl_cholesterol]
  summary: Cow's milk and soy milk have the most protein. Skim, soy, oat and almond milks have little saturated fat, which suits a high LDL, while whole and coconut milk have more. Choose unsweetened, fortified kinds that fit any allergy.
- id: processed_food
  title: processed food
  keywords: [processed food, ultra processed, junk food, fast food, takeout, fried food, bacon, takeaway, pizza, chips, fries, sausage, ham, deli meat, crisps, mcdonalds, cheat meal, hot dog, air fryer, frying, deep fried, frozen meals, ready meals, microwave meals]
  related_markers: [ldl_cholesterol, triglycerides, hba1c]
  summary: Takeout, deep-fried and heavily processed food make it easy to overeat, and processed meat, such as bacon and ham, shows the clearest harm. Baking, grilling or an air fryer uses far less oil. What you eat on most days matters far more than an occasional meal.
- id: oily_fish
  title: oily fish
  keywords: [oily fish, fish, salmon, sardines, tuna, seafood, sushi, mackerel]
  related_markers: [triglycerides]
  summary: Unless you are allergic, two servings of fish a week, one of them oily such as salmon or sardines, support heart health. Swordfish, shark and bigeye tuna are high in mercury. Other tuna has some, so keep it to two or three servings a week, and albacore to one in pregnancy. Raw fish, as in sushi, is best avoided in pregnancy.

# Training
- id: exercise
  title: exercise
  is_broad: true
  keywords: [exercise, exercising, workout, work out, working out, training, train, gym, fitness, get fit, exersize, excercise]
  related_markers: [ferritin, hemoglobin]
  signals: [workout, steps]
  summary: The target is 150 minutes of moderate activity a week, plus two strength sessions. Daily exercise is fine if hard days alternate with easy ones. If your iron stores are low, keep most of it easy until they recover.
  tips:
    - Add no more than about 10% to your weekly volume at a time.
    - Keep most sessions at a pace where you can talk.
  seek_care: Chest pain, faintness or unusual breathlessness during exercise is an emergency.
- id: strength_training
  title: strength training
  keywords: [strength training, lifting, lift weights, build muscle, gain muscle, resistance training, weight training, get stronger, lift, squat, deadlift, bench press, muscle mass, crossfit, kettlebell, put on muscle, push ups, bulk up, strength routine, strength work, strength program, strength exercises, how many sets, how many reps]
  signals: [workout]
  related_markers: [ferritin]
  summary: Two or three full-body sessions a week build muscle and bone at any age, and improve blood sugar. Bulk comes only with years of heavy lifting and extra food. Rest one to three minutes between sets, and a day between hard sessions for the same muscles.
  tips:
    - Cover a squat, a hinge, a push and a pull, with two or three sets of 6 to 12 repetitions.
    - Finish each set with a couple of repetitions to spare, and add weight when that gets easy.
- id: endurance
  title: endurance training
  keywords: [running, runner, keep running, i run, my run, a run, to run, marathon, triathlon, endurance, 10k, 5k, jogging, run, ran, half marathon, long runs, ultra, ironman, race day, mileage, jog]
  related_markers: [ferritin, hemoglobin]
  signals: [workout, resting_heart_rate]
  summary: Running is excellent for the heart, and builds best with mostly easy miles and a gradual rise in distance. Endurance depends on iron, and distance training uses it up. Low stores make a familiar pace feel harder well before anemia appears.
  tips:
    - Keep about 80% of your time easy, and postpone hard blocks while iron stores are low.
    - Eat enough to match your training, especially carbohydrate around long sessions.
  seek_care: Chest pain, faintness or unusual breathlessness during exercise is an emergency.
- id: aerobic_fitness
  title: zone 2 and VO2 max
  keywords: [zone 2, vo2, vo2max, hiit, intervals, cardio, sprints, tabata, heart rate zones, "hiit|intervals + better|versus|vs|steady|zone 2"]
  related_markers: [ferritin, hemoglobin]
  signals: [workout, resting_heart_rate]
  summary: Aerobic fitness is one of the strongest predictors of a long life, and 150 minutes of moderate cardio a week is the usual target. Zone 2 is the pace at which you can still speak in full sentences. Intervals raise fitness in less time, and steady cardio is easier to recover from.
  tips:
    - Do two or three easy sessions of 30 to 60 minutes a week.
    - Once that feels routine, add one session of four hard four-minute efforts. With low iron stores or anemia, stay with the easy sessions.
  seek_care: Chest pain, faintness or unusual breathlessness during exercise is an emergency.
- id: recovery
  title: recovery and overtraining
  keywords: [recovery, recover, overtraining, overtrained, rest day, readiness, deload, strain, days off, "rest + days"]
  related_markers: [ferritin, hs_crp]
  signals: [recovery, resting_heart_rate, sleep]
  summary: Most people need one or two rest days a week, and a week or two of easy days after a long race. Falling performance, a rising resting heart rate and poor sleep together mean that you are doing more than you recover from. No blood test proves overtraining, and eating too little is often the hidden cause.
  tips:
    - Keep at least one full rest day a week, and a lighter week every month.
- id: heart_rate
  title: resting heart rate
  keywords: [resting heart rate, heart rate, pulse, rhr, resting hr]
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
  keywords: [steps, walking, step count, sedentary, how active, walk, "10000|10k + steps", sitting, desk job, standing desk]
  signals: [steps]
  summary: Brisk walking counts toward the 150 minutes of exercise a week, and pairs well with two strength sessions. Its benefit climbs steeply up to about 7,000 to 8,000 steps a day, then levels off. Break up long spells of sitting.
  tips:
    - If you are below that, add 1,000 steps a day each week, ideally after meals.
- id: workout_fuel
  title: eating around exercise
  keywords: ["eat|snack|food|fuel + before|after + workout|exercise|training|gym|running|run", "eating|meal + before|after + exercise|workout|run|gym"]
  summary: Sessions under an hour need no special fuel. For longer ones, eat some carbohydrate beforehand. Leave two to three hours after a large meal, or about an hour after a snack, and have a meal with protein within a few hours of finishing.
- id: mobility
  title: stretching and mobility
  keywords: [stretching, stretch, yoga, pilates, mobility, flexibility]
  summary: Stretching, yoga and Pilates improve flexibility and balance, build some strength, and help many people unwind. They add to aerobic and strength training instead of replacing it.
- id: walking_after_meals
  title: walking after meals
  keywords: ["walk|walking + after + dinner|lunch|meal|eating"]
  related_markers: [glucose, hba1c]
  summary: A walk of 10 to 15 minutes soon after a meal lowers the rise in blood sugar that follows it.
- id: running_faster
  title: running faster
  keywords: ["faster|quicker|pb|improve my time|pace + 5k|10k|run|running|marathon"]
  related_markers: [ferritin]
  signals: [workout]
  summary: Speed comes from regular easy running plus one harder session a week, such as a tempo run or intervals. Running on consecutive days is fine if one of them is easy. Low iron stores hold back progress.
- id: muscle_soreness
  title: soreness after training
  keywords: [soreness, doms, "train|exercise|work out|run + if + sore", "train|exercise|work out|run + when|while + sore"]
  summary: Soreness peaks one to three days after new or hard exercise, and easy movement helps. It is not a measure of a good workout.
  seek_care: Severe swelling, weakness or cola-colored urine needs care now.
- id: kinds_of_cardio
  title: swimming, cycling and other cardio
  keywords: [swimming, swim, cycling, rowing, spin class, biking, hiking, dancing, elliptical, tennis, pickleball]
  related_markers: [ferritin]
  signals: [workout]
  summary: Swimming, cycling, rowing, hiking, dancing and racket sports all train the heart about as well as running at the same effort, so choose what you enjoy. Swimming and cycling spare the joints but do little for bone.
  seek_care: Chest pain, faintness or unusual breathlessness during exercise is an emergency.
- id: exercise_and_blood_pressure
  title: exercise and blood pressure
  keywords: ["exercise|exercising|cardio|walking|lifting + blood pressure|bp"]
  summary: Regular aerobic exercise lowers blood pressure by about 5 to 8 points in people with a high reading. Strength work and holds such as wall sits also help.
  seek_care: Ask a doctor before hard exercise if your readings reach 160/100.
- id: training_plateau
  title: a training plateau
  keywords: [not getting stronger, not getting fitter, not getting faster, not building muscle, not gaining muscle, plateaued, "no progress + gym|training|lifting"]
  related_markers: [ferritin, tsh]
  signals: [sleep, workout]
  summary: Progress stalls when the load no longer rises, or when sleep, protein or total food fall short. Low iron stores also hold back endurance.
- id: injury_prevention
  title: avoiding injury
  keywords: ["avoid|prevent|without + injury|injuries|injured", injury prevention]
  summary: Most overuse injuries follow a sudden jump in training. Add about 10% a week at most, keep rest days, and do strength work twice a week.
  seek_care: See a doctor about pain in a bone, or pain that makes you limp.
- id: exercise_order
  title: cardio and weights together
  keywords: ["cardio + weights|lifting|strength"]
  summary: Both matter, with cardio doing more for the heart and weights more for muscle and bone. In one session, do first whichever you most want to improve.
- id: cycle_and_training
  title: training through your cycle
  keywords: ["exercise|train|training|run|workout|work out|lift + period|cycle|luteal", cycle syncing]
  summary: It is safe to train on any day of your cycle, and exercise often eases cramps. Evidence for planning workouts by phase is weak, so go by how you feel.
  seek_care: See a doctor if your periods stop while you are training hard.
- id: core_training
  title: core training and toning
  keywords: [abs, core, six pack, tone up, toning, spot reduce, posture]
  summary: Planks, carries and other core work two or three times a week build strength and support your back. No exercise burns fat from one area.
- id: sports_drinks
  title: drinking during exercise
  keywords: [sports drink, gatorade, lmnt, energy gel, "electrolytes + need|drink|run|workout|sweat"]
  summary: Water is enough for sessions under an hour. For longer or very sweaty ones, a sports drink replaces salt and carbohydrate. Drink to thirst, because far too much water is dangerous.
- id: starting_exercise
  title: starting to exercise
  keywords: ["start|starting|beginner|back into|get into|motivate|motivation + exercise|exercising|working out|gym|shape", couch to 5k, out of shape]
  signals: [workout, steps]
  summary: Three easy walks or workouts a week, of 10 to 20 minutes each, are a good beginning. Regular exercise matters more than hard exercise in the first two months.
  seek_care: Ask a clinician first if you have heart disease, or get chest pain or faintness on effort.
- id: exercise_and_results
  title: how training shows in blood results
  keywords: ["lifting|exercise|training|workout|muscle|gym|running + creatinine|ck|creatine kinase|alt|ast|egfr|liver enzymes|crp"]
  related_markers: [creatinine, alt, ast, hs_crp]
  summary: Hard training raises creatine kinase, AST, ALT and hs-CRP for several days. More muscle also raises creatinine, which makes eGFR look lower without any harm to the kidneys.
- id: exercise_heart_rate
  title: heart rate during exercise
  keywords: ["heart rate|hr + run|runs|running|exercise|workout|training|max|maximum|target", "heart rate + train|zone"]
  related_markers: [ferritin, hemoglobin]
  signals: [resting_heart_rate]
  summary: Maximum heart rate is roughly 220 minus your age, and an easy effort is about 60 to 70% of that. Heat, short sleep, caffeine, dehydration and low iron stores all push it higher at the same pace.
  seek_care: Chest pain, faintness or an irregular beat during exercise is an emergency.
- id: wearable_accuracy
  title: how accurate wearables are
  keywords: ["oura|whoop|polar|wearable|watch|tracker|ring + accurate|trust|reliable", "sleep trackers|fitness trackers + work|accurate|worth"]
  summary: Wearables and sleep trackers measure resting heart rate, steps and total sleep fairly well, and sleep stages and calories only roughly. Trends say more than any one day.
- id: warming_up
  title: warming up
  keywords: [warm up, warming up, cool down, foam rolling, foam roller, massage, "stretch|stretching + before|after"]
  summary: Five to ten minutes of easy movement prepares you for a hard session better than static stretching. Foam rolling and massage ease soreness for a while, without speeding repair.
- id: fasted_training
  title: training before breakfast
  keywords: ["fasted|empty stomach + cardio|training|workout|run|exercise|train|lift|work out"]
  summary: Easy sessions on an empty stomach are fine for most people, but they do not burn more body fat over time. Eat beforehand for hard or long ones.
  seek_care: Ask a clinician first if you have diabetes or are pregnant.
- id: exercise_when_ill
  title: exercise when you are ill
  keywords: ["exercise|train|run|work out|workout|gym|lift + a cold|sick|ill|flu|fever|covid"]
  summary: With only a runny nose or a mild sore throat, easy exercise is fine. With fever, body aches or a chesty cough, rest until a day after they have gone, then build back over a week.
  seek_care: Chest pain or trouble breathing after an infection is an emergency, and a racing heart at rest needs care today.
- id: heat_and_cold
  title: saunas and cold water
  keywords: [sauna, cold plunge, ice bath, cold shower]
  summary: Regular sauna use is linked with better heart health, though not proven to cause it, and it does not replace cardio. Cold water eases soreness but may blunt strength gains straight after lifting.
  seek_care: Ask a clinician first if you are pregnant, have heart disease or tend to faint.

# Fertility and life stages
- id: conception
  title: trying to conceive
  is_always_relevant: true
  keywords: [conceive, conceiving, get pregnant, getting pregnant, fertility, fertile, "trying|try + baby", ttc, infertility, ivf, "start|starting|plan|planning|want|have|having + a family|a baby|kids", preconception, "pregnancy + plan|planning|ready|prepare", "how long + try|trying + before|until", "trying|tried + months|year + nothing|no luck|luck", "tests|labs|bloods|check + before + baby|pregnancy|conceiving"]
  related_markers: [tsh, ferritin, vitamin_d, hba1c, amh]
  summary: Thyroid, iron stores and blood sugar are the results worth getting in range before pregnancy. No blood test can say whether you will conceive. Age predicts it best, and the chance falls faster from about 35.
  tips:
    - Have sex every one to two days in the six days that end with ovulation.
    - Avoid alcohol and tobacco, and book a preconception visit.
  seek_care: See a doctor after a year of trying, after six months from age 35, and straight away from 40.
- id: ovarian_reserve
  title: ovarian reserve
  keywords: [ovarian reserve, egg count, egg freezing, "freeze + eggs", egg quality, eggs left, "fsh|amh + fertility|fertile"]
  related_markers: [amh, fsh]
  summary: AMH and FSH estimate how many eggs remain and how the ovaries would respond in IVF. They do not measure egg quality or your chance of conceiving naturally, which both fall with age, faster from about 35.
  tips:
    - Egg freezing works best before about 35, and success falls steeply after 40.
  seek_care: A fertility clinic can give you the odds for your age, and it is worth asking soon if you are over 35.
- id: cycle_timing
  title: ovulation and cycle timing
  keywords: [ovulation, ovulating, cycle day, day of my cycle, menstrual cycle, luteal, "period|cycle + test|draw|results", fertile window, ovulate, "progesterone|estradiol|fsh|lh|hormones + cycle|which day|what day", "period + bloods|bloodwork|blood test", "day|when + test + hormones"]
  related_markers: [fsh, estradiol, progesterone]
  summary: Ovulation comes about 14 days before a period, and clear, stretchy mucus or a home LH test signals it. The fertile window is the six days that end with it. FSH and estradiol are read on cycle days 2 to 4, and progesterone about a week before your period is due. Most other markers can be drawn on any day, including during a period.
- id: pcos
  title: polycystic ovary syndrome
  keywords: [pcos, polycystic]
  related_markers: [testosterone, hba1c, insulin, amh]
  summary: PCOS is diagnosed from two of three findings, which are irregular cycles, raised androgens and polycystic ovaries. Blood results alone cannot confirm it, and no special diet has proved better for it than balanced eating.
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
  summary: In pregnancy, avoid alcohol, raw or undercooked meat, fish and eggs, unpasteurized milk and cheese, soft ripened cheese such as brie, cold deli meat, liver, and high-mercury fish such as swordfish. Keep coffee to one or two cups a day.
  seek_care: Ask your maternity team about anything that you are unsure of.
- id: exercise_in_pregnancy
  title: exercise in pregnancy
  keywords: ["pregnant|pregnancy + exercise|exercising|workout|work out|run|running|lift|gym|yoga"]
  summary: In an uncomplicated pregnancy, about 150 minutes of moderate activity a week is encouraged. Avoid contact sports, risks of falling, diving and overheating.
  seek_care: Bleeding, leaking fluid, painful tightenings, chest pain or dizziness needs care now.
- id: postpartum
  title: recovery after birth
  is_always_relevant: true
  keywords: [postpartum, post partum, after birth, giving birth, had a baby]
  related_markers: [ferritin, hemoglobin, tsh]
  summary: Low iron stores and thyroid swings are both common in the year after a birth, and easy to mistake for ordinary tiredness.
  seek_care: Heavy bleeding, fever, a severe headache, chest pain, breathlessness, a swollen leg or thoughts of harm need care now. Tell a doctor if low mood lasts two weeks.
- id: stress_and_cycles
  title: stress and your cycle
  keywords: ["stress|stressed + ovulating|ovulation|period|cycle|fertility|conceive"]
  summary: Severe stress, eating too little or very hard training can delay ovulation and make a period late. Everyday stress has not been shown to cause infertility.
  seek_care: Do a pregnancy test if a period is late, and see a doctor after three months without one.
- id: breastfeeding
  title: food after a birth
  keywords: [breastfeeding, breastfeed, nursing, milk supply]
  is_always_relevant: true
  related_markers: [ferritin, tsh]
  summary: Breastfeeding needs a little extra food and water, and few foods are off limits. Limit alcohol, caffeine and high-mercury fish.
  seek_care: A red, painful breast with fever needs care today.
- id: age_and_fertility
  title: age and fertility
  keywords: ["too old|too late|my age|at 35|at 38|at 40|after 35|over 35|over 40|biological clock + baby|kids|pregnant|conceive|fertility|children"]
  related_markers: [amh]
  summary: The chance of conceiving in a cycle falls from about one in four at 30 to about one in ten at 40, and miscarriage becomes more common. Most people under 40 still conceive within a year or two.
  seek_care: See a doctor after a year of trying, after six months from age 35, and straight away from 40.
- id: iron_and_pregnancy
  title: iron and pregnancy
  keywords: ["iron|ferritin + conceive|pregnant|pregnancy|ivf|fertility|baby|ttc"]
  related_markers: [ferritin, hemoglobin]
  summary: Low iron stores have not been proven to cause infertility. Pregnancy uses a lot of iron, though, so a low ferritin at the outset makes anemia likely.
  seek_care: Tell your doctor or maternity team about a low ferritin, ideally before you conceive.
- id: thyroid_and_pregnancy
  title: the thyroid and pregnancy
  keywords: ["tsh|thyroid|hypothyroidism + conceive|pregnant|pregnancy|ivf|fertility|baby|ttc"]
  related_markers: [tsh, free_t4]
  summary: An underactive thyroid can disturb ovulation and raises the risk of miscarriage. Pregnancy also shifts TSH, so the lab's usual range may not apply.
  seek_care: With a thyroid condition, see your doctor before you try, and as soon as you are pregnant.
- id: pregnancy_testing
  title: testing for pregnancy
  keywords: [am i pregnant, "tell|show|know + if im pregnant|if i am pregnant", pregnancy test, could i be pregnant, might be pregnant]
  related_markers: [hcg]
  summary: Only an hCG test shows pregnancy. A home urine test is reliable from the day that your period is due.
  seek_care: One-sided belly pain or bleeding in a possible pregnancy needs care now.
- id: miscarriage
  title: pregnancy loss
  keywords: [miscarriage, miscarried, pregnancy loss]
  is_always_relevant: true
  related_markers: [tsh, hba1c, ferritin]
  summary: If this has happened to you, I'm sorry. Most early losses come from a chance chromosome error and not from anything that you did, and most people go on to have a healthy pregnancy. After an early loss, you can usually try again once the bleeding has ended and you feel ready.
  seek_care: If you are pregnant and have any bleeding or pain, get care today. Heavy bleeding, fever, faintness, or severe or one-sided pain is an emergency. See a doctor about tests after two losses.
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
  keywords: ["prepare|prep|preparation|ready + test|draw|panel|bloodwork|blood work|labs", "before + test|draw|bloodwork|blood work|labs", "time of day|best time + test|draw|tested|bloodwork", what to expect at the draw, "before + bloods", "wear|bring|expect + draw|blood test|lab visit"]
  summary: Food, alcohol, hard exercise and illness all shift results, so the aim is to arrive in the same state each time. Wear loose sleeves, and bring a snack for afterwards.
  tips:
    - Book a morning slot, and have only water for 8 to 12 hours before it.
    - Avoid alcohol and hard exercise for two days.
    - Drink a couple of glasses of water that morning, and rebook if you are unwell.
  seek_care: If you have diabetes or are pregnant, ask your clinician before you fast.
- id: fasting_for_a_draw
  title: fasting before a draw
  keywords: [need to fast, have to fast, should i fast, forgot to fast, didnt fast, "fast|fasting|fasted + test|draw|before|long|bloodwork", "eat|ate|coffee|drink|breakfast|tea|water + before + test|draw|bloodwork|blood work|labs", while fasting, break my fast, "eat|coffee|drink|water|breakfast + morning of|day of + test|draw", "gum|mint|brush my teeth|smoke|vape|snack + fast|fasting|fasted|test|draw", wasnt fasting, wasnt fasted, non fasting, not fasting, "cigarette|smoke|vape|gum|eat|coffee + before + bloods|test|draw", "fast|fasting + hours|do i|need|required|overnight"]
  summary: Fast for 8 to 12 hours, with plain water only, so leave coffee, tea, milk, gum and cigarettes until afterwards. Brushing your teeth is fine. Food mainly affects glucose, insulin, triglycerides and serum iron, and hardly changes HbA1c, cholesterol, ApoB, ferritin or thyroid results. If you slip, tell the phlebotomist.
  seek_care: If you have diabetes or are pregnant, ask your clinician before you fast.
- id: alcohol_before_a_draw
  title: alcohol before a draw
  keywords: ["alcohol|wine|beer|drink alcohol|drink wine|drink beer + before + test|draw|bloodwork|blood work|labs", "drank|hungover|hangover|drinks + before + test|draw|bloods"]
  summary: Alcohol can raise triglycerides and liver enzymes, so keep the two days before a draw alcohol-free.
- id: exercise_before_a_draw
  title: exercise before a draw
  keywords: ["exercise|workout|work out|run|gym|lift|train|training + before + test|draw|bloodwork|blood work|labs", "exercise|workout|training + affect + results|test", "exercise|workout|work out|run|ran|gym|lift|train|training|marathon|race|lifted|worked out + morning of|day of|day before|days before|night before + test|draw|bloodwork|labs|blood", "ran|marathon|race|lifted|trained|worked out + before + test|draw|bloodwork"]
  summary: Hard exercise can raise creatine kinase, the liver enzymes AST and ALT, creatinine, hs-CRP and white cells for several days. Keep to easy walking for two days before a draw.
- id: retesting
  title: when to retest
  is_broad: true
  uses_flagged_results: true
  yields_to_markers: true
  keywords: [retest, re test, recheck, test again, tested again, next test, next draw, "how often + test|tested|bloodwork|draw"]
  summary: Once a year is enough for results that are in range. After a change in habits, most markers need about three months to show it.
- id: needle_fear
  title: needles and fainting at a draw
  is_always_relevant: true
  keywords: [needle, "faint|scared|afraid|nervous|hurt + draw|blood test", "fainted|faint|pass out|passed out|fainting|dizzy|woozy + took blood|take blood|blood taken|blood drawn|draw|needle|blood test|sight of blood", "hard|difficult|small|bad|find + veins", hard stick, "how long + appointment|draw + take|last"]
  summary: A draw takes a couple of minutes, and hurts about as much as a pinch. Nerves, faintness and hard-to-find veins are all common, and drinking water beforehand helps.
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
  keywords: [lab error, normal variation, "results|labs + vary|fluctuate|accurate|reliable", "test + accurate|reliable|trust", "lab + accurate|wrong|mistake|reliable|trust"]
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
  keywords: ["morning|afternoon|evening + matter|better + test|draw|bloodwork", "afternoon|evening|what time + test|tested|draw|bloodwork", same time of day, "time|when + my blood test|my draw + should"]
  summary: Morning is best. Cortisol, testosterone, serum iron and TSH all change through the day, so a similar time makes your draws comparable. If you work nights, book for the morning after a night of normal sleep.
- id: draw_volume
  title: how much blood is drawn
  keywords: [how much blood, how many tubes, how many vials]
  summary: A panel needs a few small tubes, usually under a tenth of a blood donation. That is too little to affect your results or your energy.
- id: after_a_draw
  title: care after a draw
  keywords: ["after|from + draw|blood test|needle + bruise|bruising|sore|arm|exercise|lift|drive", "took blood|blood taken|giving the sample|blood was drawn|after the draw|after my draw|after the test + bruise|bruised|sore|arm|drive|lump|eat|work out", "draw|needle + bruised"]
  summary: A small bruise or a tender arm is common after a draw and fades within about ten days. Press on the spot for a few minutes, and leave heavy lifting until the next day. You can eat, drive home and work straight away, unless you feel faint.
  seek_care: Get care today for spreading redness, a growing swelling or numbness in the hand.
- id: alcohol_and_the_liver
  title: alcohol and the liver
  keywords: ["alcohol|wine|beer|drinking + liver|alt|ggt|ast|liver enzymes", "drink + liver"]
  related_markers: [ggt, alt, ast]
  summary: Regular drinking raises the liver enzymes, GGT first, and they usually fall within weeks without alcohol. Normal results do not prove that your drinking is harmless.
  seek_care: If you drink heavily every day, see a doctor before you quit, since sudden withdrawal is dangerous.
- id: travel
  title: flying and altitude
  keywords: [flying, flight, altitude, "hike|trek|trail|climb + high up|mountain"]
  related_markers: [hemoglobin]
  summary: Flying does not change most results, and weeks at altitude raise hemoglobin a little. On a long flight, drink water and walk about every hour or two.
  seek_care: Ask a doctor before you fly with marked anemia. A swollen, painful calf after a flight needs care today, and chest pain or breathlessness is an emergency.
- id: different_labs
  title: results from different labs
  keywords: [different lab, another lab, other lab, two labs, different ranges, "ranges + differ|different"]
  summary: Labs use different methods and ranges, so the same sample can give slightly different numbers and flags. Trends are clearest when you use the same lab each time.
- id: surgery
  title: preparing for an operation
  keywords: [surgery, operation, anesthetic, anaesthetic, anesthesia]
  related_markers: [hemoglobin, ferritin, platelets]
  summary: I can't judge your fitness for surgery from blood results. Share your results with your surgeon early, because low iron stores or anemia take weeks to correct.
- id: lab_units
  title: US and metric measures
  keywords: [convert, in mmol, to mmol, what do the units, ng ml mean, mg dl mean]
  summary: Labs report the same result in US or metric measures. Choose the ones that you prefer in Settings, and Markwell converts each value and its range together.
- id: sample_errors
  title: sample errors
  keywords: ["mixed up + sample|results|blood", "someone elses + results|blood|sample", wrong sample, hemolyzed, haemolysed]
  summary: Mixed-up samples are rare. Red cells do sometimes burst in the tube, which can falsely raise potassium and some enzymes, and the report then says so. Only a repeat test can show that a result was wrong.
  seek_care: You can feel well with a seriously abnormal result, so ask a doctor before you dismiss one.
- id: hydration_and_a_draw
  title: hydration at a draw
  keywords: ["dehydrated|dehydration + results|draw|test|affect|creatinine|bun|kidney"]
  related_markers: [urea_nitrogen, sodium, creatinine, albumin]
  summary: Being dehydrated concentrates the blood, which nudges up BUN, creatinine, albumin and hemoglobin. A couple of glasses of water beforehand prevent that.
- id: sleep_before_a_draw
  title: sleep before a draw
  keywords: ["slept|sleep|night shift + before + draw|test|bloodwork", "sleep|slept + affect|mess up|change + test|results|draw"]
  summary: One poor night can nudge your glucose and cortisol results up. It hardly changes HbA1c, cholesterol or ferritin, so there is rarely a need to rebook.
- id: illness_and_a_draw
  title: illness around a draw
  keywords: ["sick|ill|a cold|flu|covid|infection|virus + draw|blood test|my test|the test|bloodwork|skew|affect my results", "been ill|been sick + tell|mention"]
  summary: An infection raises hs-CRP, white cells and ferritin, and can lower serum iron and cholesterol. For a routine draw, wait until two weeks after you recover.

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
- id: cholesterol_despite_habits
  title: high cholesterol despite good habits
  keywords: ["cholesterol|ldl|apob + even though|despite|but i eat|but im fit|but i exercise|so healthy|im slim|im thin"]
  related_markers: [ldl_cholesterol, apolipoprotein_b, tsh]
  summary: Genes set most of your LDL, so slim, active people who eat well can still have a high level. Age, menopause and an underactive thyroid raise it too.
  seek_care: Ask a clinician to work out your overall heart risk, sooner if a close relative had heart disease before 60.
- id: non_hdl
  title: non-HDL and total cholesterol
  keywords: ["non hdl + total|difference|versus|vs"]
  related_markers: [non_hdl_cholesterol, total_cholesterol, hdl_cholesterol]
  summary: Non-HDL is total cholesterol minus HDL, so it counts only the kinds that build plaque. It can be high while the total is in range, and it is the better guide to risk.
- id: ferritin_and_iron
  title: ferritin and serum iron
  keywords: ["ferritin + iron + difference|versus|vs|same|but", "ferritin + hemoglobin + difference|versus|vs|but", "ferritin|iron + low + without|but not + anemic|anaemic|anemia|anaemia", "doctor|gp + iron + fine|normal"]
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
  keywords: ["soy|tofu|kale|broccoli|seaweed|gluten + thyroid|tsh|hashimotos|hypothyroidism"]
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
  summary: Women who have periods need a little over twice as much iron from their food as men do. Include an iron-rich food in most meals. Food alone is often not enough to rebuild low stores.
  foods: [lean beef, mussels, sardines, lentils, tofu, chickpeas, pumpkin seeds]
  seek_care: A low ferritin deserves a clinician's look at the cause.
- id: thyroid_and_iron
  title: the thyroid and iron
  keywords: ["thyroid|tsh|hypothyroidism + iron|ferritin + link|linked|related|connected|connection|affect|cause"]
  related_markers: [tsh, ferritin]
  summary: Low iron stores and an underactive thyroid often occur together, and share symptoms such as tiredness and hair shedding. A slow thyroid can make periods heavier, and celiac disease, which lowers iron stores, is more common with thyroid autoimmunity.
  seek_care: Ask your doctor to consider the two together.
- id: exercise_and_iron
  title: training and iron stores
  keywords: ["exercise|exercising|training|train|running|run|workout|marathon|gym|lifting + iron|ferritin", "hike|cycling|swimming + iron|ferritin"]
  related_markers: [ferritin, hemoglobin]
  summary: Heavy training, above all running, drains iron through sweat, the gut and foot strike. With low iron stores and a normal hemoglobin, easy and moderate exercise is usually fine, but expect hard efforts to feel harder, and don't race for a time.
  seek_care: Don't put a low ferritin down to training until a doctor has looked for other causes. Chest pain, faintness or unusual breathlessness during exercise is an emergency.
- id: seasons_and_vitamin_d
  title: sunlight and the seasons
  keywords: ["vitamin d|vit d + winter|summer|season|sun|sunscreen|sunlight|outside", "time of year|season|winter|summer + results|labs|bloodwork"]
  related_markers: [vitamin_d]
  summary: Your skin makes most of your vitamin D from sunlight, so levels peak in late summer and are lowest in late winter. Short spells outdoors, without burning, are enough in summer, and everyday sunscreen rarely causes a low level. Other results change little with the time of year, though cholesterol and HbA1c run slightly higher in winter.
- id: thyroid_and_lipids
  title: the thyroid and cholesterol
  keywords: ["thyroid|tsh|hypothyroidism + cholesterol|ldl|apob + affect|cause|causing|linked|related|connected|raise|why|because|link"]
  related_markers: [tsh, ldl_cholesterol]
  summary: An underactive thyroid raises LDL and ApoB. When TSH is in range, the thyroid is unlikely to be the reason for high cholesterol.
- id: alcohol_and_lipids
  title: alcohol and cholesterol
  keywords: ["alcohol|wine|beer|drinking + cholesterol|ldl|hdl|apob|heart"]
  related_markers: [triglycerides, ldl_cholesterol, hdl_cholesterol]
  summary: Alcohol raises triglycerides and blood pressure, and has little effect on LDL. It lifts HDL slightly, but that has not been shown to protect the heart, even with red wine.
- id: stress_and_results
  title: stress and blood results
  keywords: ["stress|stressed + cholesterol|ldl|glucose|blood sugar|results|a1c|hba1c|crp|inflammation|labs|thyroid|ferritin"]
  related_markers: [ldl_cholesterol, glucose, hs_crp]
  summary: Stress can briefly raise glucose and cortisol. Its effect on cholesterol and inflammation is small, and comes mostly through sleep, food and alcohol, so it rarely explains a flagged result alone.
- id: periods_and_iron
  title: periods and iron
  keywords: ["period|menstruation + iron|ferritin"]
  related_markers: [ferritin, hemoglobin]
  summary: Periods are the most common cause of low iron stores before menopause, but bleeding in the gut and celiac disease can lower them too. Ferritin reflects months of losses, so the day of your cycle hardly changes it.
  seek_care: See a doctor if your periods last over a week, or you pass large clots or bleed through your clothes.
- id: iron_absorption
  title: absorbing iron from food
  keywords: ["tea|coffee|dairy|milk|orange juice|vitamin c|calcium|wine|absorb|absorbing|absorption + iron|ferritin", "cast iron + pan|skillet|cooking|cook", heme iron]
  related_markers: [ferritin]
  summary: Tea, coffee, red wine and dairy reduce how much iron you absorb from a meal, so enjoy them between meals instead. Citrus, orange juice and peppers increase it. Heme iron from meat and fish is absorbed best, and a cast iron pan adds a little.
- id: glucose_monitors
  title: glucose monitors
  keywords: [cgm, glucose monitor]
  related_markers: [hba1c, glucose]
  summary: A glucose monitor is valuable in diabetes. Without diabetes, rises after meals are normal, and tracking them has not been shown to improve health.

# Long-term health
- id: heart_risk
  title: heart risk
  keywords: [heart disease, heart attack, heart risk, heart health, cardiovascular, heart attack risk, "risk + heart|stroke", plaque, arteries, "heart + problems|trouble", "heart + healthy + my", "ldl|cholesterol|apob + stroke"]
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
  keywords: [stress, stressed, overwhelmed, relax, meditation, cortisol face, breathwork, mindfulness, meditate, stressful]
  signals: [mood, sleep]
  summary: No blood test measures everyday stress, and a single cortisol result says little about it. Its effects show mostly through sleep, appetite and blood pressure. Exercise, meditation and time with other people all ease it.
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
- id: adrenal_fatigue
  title: adrenal fatigue
  keywords: [adrenal fatigue, adrenals]
  related_markers: [cortisol]
  summary: Adrenal fatigue is not a recognized diagnosis, and the tiredness usually has another cause that can be found. True adrenal failure is rare and has its own tests.
  seek_care: See a doctor for tiredness with weight loss, faintness or darkening skin.
- id: family_history
  title: family history
  keywords: [family history, in my family, in the family, runs in my family, run in my family, runs in the family]
  is_broad: true
  yields_to_markers: true
  summary: A parent or sibling with heart disease before about 60, diabetes or a thyroid condition raises your own risk, so results that are slightly off matter more. Your family history is under Profile in Settings.
  seek_care: Tell your doctor about it, since it can bring tests and screening forward.
- id: environmental_exposure
  title: mold, plastics and other exposures
  keywords: [mold, mould, microplastics, pfas, parasites, lyme]
  summary: A routine blood panel doesn't test for these, so your results can neither show nor rule them out.
  seek_care: See a doctor if you have symptoms or a known exposure, and today for a spreading rash or fever after a tick bite.
- id: brain_health
  title: brain health
  keywords: [dementia, alzheimers, brain health, cognitive decline]
  related_markers: [apolipoprotein_b, hba1c, vitamin_b12]
  summary: A routine panel cannot predict dementia. Exercise, not smoking, caring for your hearing, and keeping blood pressure, cholesterol and blood sugar in range all lower the risk.
  seek_care: See a doctor if memory lapses affect daily life.
- id: autoimmune_disease
  title: autoimmune conditions
  keywords: [autoimmune, lupus, rheumatoid arthritis, ana]
  related_markers: [hs_crp, leukocytes]
  summary: A routine panel can neither confirm nor rule out an autoimmune condition. That takes symptoms, an examination and specific antibody tests.
  seek_care: See a doctor for lasting joint swelling, rashes or unexplained fevers.
- id: genetic_testing
  title: genetic tests
  keywords: [mthfr, apoe, brca, genetic test, dna test, 23andme, genetic testing]
  summary: Markwell's panels don't include genetic tests. They are most useful when a condition runs strongly in your family, and common MTHFR variants rarely change care.
  seek_care: Ask a doctor about genetic counseling if close relatives had cancer or heart disease young.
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
