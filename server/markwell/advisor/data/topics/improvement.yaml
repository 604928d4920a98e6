# How to move a marker. `markers` maps each marker to the direction that the advice corrects.
- id: iron_stores
  title: rebuilding iron stores
  keywords: [iron rich, iron deficiency, iron deficient, iron stores, iron absorption, "which|what + fish|meat|vegetables|fruit|nuts + iron"]
  markers: {ferritin: low, transferrin_saturation: low, iron: low}
  related_markers: [hemoglobin]
  summary: Iron stores fall when losses outpace what you absorb. Periods, blood donation, endurance training and a low-meat diet are the common reasons.
  foods: [lean beef, mussels, sardines, lentils, tofu, chickpeas, pumpkin seeds, spinach]
  tips:
    - Eat peppers, citrus or tomatoes in the same meal, which helps you absorb plant iron.
    - Keep tea and coffee an hour away from meals.
    - Hold off on donating blood until your stores recover.
  concern: Low iron stores are common and very fixable, but left alone they can progress to anemia, and the reason for the loss needs finding.
  detail: Ferritin falls months before hemoglobin does, so you can feel the effects without being anemic. Food rebuilds stores slowly, and the reason for the loss matters as much as the number.
  target: Many guidelines treat a ferritin under 30 ng/mL (30 µg/L) as low iron stores, even where the lab's range starts lower. Around 50 or more is a common goal for someone with symptoms.
  retest: 8 to 12 weeks
  seek_care: Low iron stores deserve a clinician's look at the cause. Get care today for black stools, faintness or breathlessness.
- id: anemia
  title: anemia
  keywords: [anemia, anaemia, anemic, anaemic]
  markers: {hemoglobin: low, hematocrit: low}
  related_markers: [ferritin, mcv]
  indication: {marker_code: hemoglobin, flag: low, text: "Your hemoglobin is below the range, which is what anemia means.", otherwise: "Your hemoglobin is not low, so these results don't show anemia."}
  summary: Anemia means too little hemoglobin to carry oxygen. Low iron stores are the most common cause, but low B12 or folate, blood loss and long-term illness cause it too, so the cause has to be found first.
  retest: 4 to 8 weeks
  seek_care: See a doctor this week. Get care today for black stools, faintness, chest pain or breathlessness.
- id: high_iron
  title: high iron stores
  keywords: [iron overload, hemochromatosis, haemochromatosis]
  markers: {ferritin: high, transferrin_saturation: high, iron: high}
  summary: High ferritin more often reflects inflammation, alcohol or a fatty liver than true iron overload. Transferrin saturation above 45% is what points to overload.
  tips:
    - Cut back on alcohol.
    - Repeat the test fasting, at a time when you are well.
  retest: 6 to 8 weeks
  seek_care: See a doctor if it stays high, or if iron overload runs in your family.
- id: ldl_particles
  title: lowering LDL and ApoB
  keywords: [saturated fat]
  markers: {apolipoprotein_b: high, ldl_cholesterol: high, non_hdl_cholesterol: high, total_cholesterol: high}
  summary: LDL and related particles build plaque in artery walls over decades. Genes set much of your level, and food can typically lower it by 10 to 20%.
  foods: [oats, beans, lentils, barley, walnuts, tofu, olive oil, apples]
  tips:
    - Swap butter, cream, coconut oil and fatty meat for olive or canola oil.
    - Eat something rich in soluble fiber every day.
    - Brew coffee through a paper filter, since French press coffee raises LDL.
  concern: High LDL and ApoB do their harm over years, not weeks, so there is time to act, and lowering them lowers the risk of heart attack and stroke.
  detail: ApoB counts the particles and LDL measures the cholesterol inside them. When the two disagree, ApoB is the better guide to risk. An underactive thyroid raises both.
  target: For most adults the goal is an LDL under 100 mg/dL (2.6 mmol/L) and an ApoB under 90 mg/dL (0.9 g/L). Doctors set lower goals for people with heart disease or a high risk of it.
  retest: 3 months
  seek_care: Ask a clinician to work out your overall heart risk, sooner if a close relative had heart disease before 60.
- id: triglycerides
  title: lowering triglycerides
  keywords: [blood fats]
  markers: {triglycerides: high}
  summary: Triglycerides respond quickly to alcohol, sugar, refined starch and body weight, and read higher after a meal.
  foods: [salmon, sardines, beans, walnuts, leafy greens, barley]
  tips:
    - Cut alcohol and sweet drinks for a month.
    - Aim for 150 minutes of brisk activity a week.
  target: Fasting triglycerides under 150 mg/dL (1.7 mmol/L) count as normal, and under 100 mg/dL (1.1 mmol/L) as ideal.
  retest: 6 to 12 weeks
  seek_care: Very high levels can inflame the pancreas, so severe upper belly pain is an emergency.
- id: hdl
  title: raising HDL
  keywords: [low hdl]
  markers: {hdl_cholesterol: low}
  summary: Low HDL is mostly a signal of inactivity, smoking or high triglycerides. Fixing those matters more than the number itself.
  foods: [olive oil, salmon, almonds, avocado]
  tips:
    - Do regular aerobic exercise, and avoid tobacco.
  target: An HDL above 40 mg/dL (1.0 mmol/L) in men and 50 mg/dL (1.3 mmol/L) in women is desirable. Very high levels add no protection.
  retest: 3 to 6 months
- id: lipoprotein_a
  title: high lipoprotein(a)
  keywords: [inherited cholesterol]
  markers: {lipoprotein_a: high}
  summary: Lipoprotein(a) is about 90% inherited and barely moves with food or exercise. A high level makes the risks that you can change more important.
  tips:
    - Keep ApoB, blood pressure and blood sugar low, and avoid tobacco.
    - Tell your parents, siblings and children, since each has about an even chance of sharing it.
  seek_care: Ask a clinician to include it in your overall heart risk.
- id: blood_sugar
  title: lowering blood sugar
  keywords: [prediabetes, prediabetic, pre diabetes, diabetes, diabetic, insulin resistance, insulin resistant, glucose spikes]
  markers: {hba1c: high, glucose: high, insulin: high}
  indication: {marker_code: hba1c, flag: high, text: "One raised HbA1c is not a diagnosis. The prediabetes band is 5.7 to 6.4% (39 to 47 mmol/mol), and diabetes needs 6.5% (48 mmol/mol) or more on two tests.", otherwise: "Your HbA1c is not in the prediabetes or diabetes range."}
  summary: Blood sugar rises when the body responds less to its own insulin, which genes, belly fat, inactivity and short sleep all encourage. In prediabetes, activity and modest weight loss cut the risk of progressing by more than half.
  foods: [lentils, beans, barley, berries, leafy greens, plain yogurt, almonds]
  tips:
    - Walk for 10 to 15 minutes after your largest meal.
    - Replace sweet drinks and juice with water.
    - Do strength training twice a week.
  concern: Over years, raised blood sugar harms the heart, kidneys, eyes and nerves. Caught early, it can often be brought back into range.
  detail: HbA1c reflects about three months, while glucose is a snapshot. Low iron stores can nudge HbA1c upward without any change in blood sugar.
  target: Without diabetes, the goal is an HbA1c under 5.7% (39 mmol/mol) and a fasting glucose under 100 mg/dL (5.6 mmol/L). With diabetes, your doctor sets your own goal.
  retest: 3 months
  seek_care: See a doctor this week if you are very thirsty, urinating often or losing weight.
- id: inflammation
  title: lowering inflammation
  keywords: [inflamed]
  markers: {hs_crp: high}
  summary: A cold, an injury or a hard workout can raise hs-CRP for days. A level that stays up is more often tied to belly fat, smoking, poor sleep or gum disease.
  foods: [salmon, olive oil, berries, leafy greens, beans, walnuts]
  tips:
    - Repeat the test when you are well and rested before reading much into it.
    - Keep up regular exercise, sleep and dental care.
  target: An hs-CRP under 1 mg/L goes with the lowest heart risk, and it cannot be too low.
  retest: 2 to 4 weeks
  seek_care: See a doctor if it stays high on a repeat, or you have fever or swollen joints.
- id: vitamin_d
  title: low vitamin D
  keywords: [sunlight, sunshine, sun exposure, more sun, the sun]
  markers: {vitamin_d: low}
  summary: Most of your vitamin D is made in skin exposed to sun, so levels are lowest in late winter. Food supplies only a small part.
  foods: [salmon, trout, sardines, eggs, fortified milk, UV-grown mushrooms]
  tips:
    - Spend short spells outdoors around midday, without burning.
  target: Experts put the level that bones need at 20 to 30 ng/mL (50 to 75 nmol/L). Trials have found no benefit from going much higher.
  retest: 3 months
  seek_care: See a doctor if you have bone pain or muscle weakness.
- id: vitamin_b12
  title: low B12
  keywords: [b12 deficiency]
  markers: {vitamin_b12: low}
  summary: B12 comes from animal and fortified foods. A low level means either too little in your diet or trouble absorbing it.
  foods: [clams, salmon, lean beef, eggs, plain yogurt, fortified nutritional yeast]
  tips:
    - Include a source every day.
  retest: 8 to 12 weeks
  seek_care: See a doctor soon if you have tingling, poor balance or memory trouble, since nerve damage can last.
- id: folate
  title: low folate
  keywords: [folate deficiency, methylation]
  markers: {folate: low, homocysteine: high}
  summary: Folate stores are small and follow your diet within weeks. Low folate or B12 pushes homocysteine up.
  foods: [lentils, spinach, asparagus, chickpeas, broccoli, oranges]
  tips:
    - Steam greens instead of boiling them, and keep alcohol low.
  retest: 8 to 12 weeks
  seek_care: Talk to a clinician now if you could become pregnant.
- id: liver
  title: looking after your liver
  keywords: [fatty liver, nafld, masld]
  markers: {alt: high, ast: high, ggt: high}
  indication: {marker_code: alt, flag: high, text: "A fatty liver is one of several causes of a raised ALT, and it takes a doctor's tests and a scan to tell which.", otherwise: "Blood results cannot rule out a fatty liver, which only a scan shows."}
  summary: Mildly raised liver enzymes most often come from fat in the liver, alcohol, or hard exercise in the week before the draw.
  tips:
    - Go without alcohol for a month.
    - If you carry extra weight, losing 5 to 10% of it clears much of the fat.
    - Avoid heavy lifting for a week before the repeat test.
  retest: 4 to 12 weeks
  seek_care: Get care today for yellow skin or eyes, dark urine or pain under the right ribs.
- id: kidneys
  title: looking after your kidneys
  keywords: [kidney disease, ckd]
  markers: {egfr: low, creatinine: high, urea_nitrogen: high}
  summary: One low filtration estimate is not kidney disease, which needs three months of low results. Dehydration, a large meat meal and high muscle mass all make it look worse.
  tips:
    - Keep blood pressure and blood sugar in range, and go easy on salt.
    - Arrive well hydrated for the repeat, with no hard training the day before.
  retest: 2 to 12 weeks
  seek_care: Get care today if you pass much less urine or your legs swell.
- id: uric_acid
  title: lowering uric acid
  keywords: [gout, purines]
  markers: {uric_acid: high}
  summary: Uric acid rises with beer, spirits, sweet drinks, organ meat and extra weight. Most people with a high level never get gout.
  foods: [plain yogurt, cherries, leafy greens, oranges]
  tips:
    - Cut beer and sweet drinks first, and drink plenty of water.
  retest: 3 months
  seek_care: Get care today for a hot, swollen joint.
- id: thyroid
  title: thyroid health
  keywords: [hypothyroid, hypothyroidism, hyperthyroid, hyperthyroidism, hashimotos, underactive thyroid, overactive thyroid, graves]
  markers: {tsh: any, free_t4: any}
  summary: TSH moves opposite to the thyroid, so a high TSH points to an underactive gland and a low one to an overactive gland. Food and habits change it very little.
  tips:
    - Test at the same time of day, since TSH is higher in the early morning.
    - Avoid eating large amounts of seaweed.
  target: Some websites promote a narrower TSH range, but trials have not shown that people feel better at its low end. The lab's range is the guide, except in and just before pregnancy.
  retest: 6 to 8 weeks
  seek_care: An out-of-range thyroid result needs a clinician's look, promptly if you are pregnant or your heart races.
- id: testosterone
  title: low testosterone
  keywords: [low t]
  markers: {testosterone: low}
  summary: Short sleep, extra weight, heavy drinking and eating too little all lower testosterone. A low result counts only when two morning tests agree.
  tips:
    - Sleep seven to nine hours, and lift weights two or three times a week.
    - Repeat the test before 10 am, fasting.
  retest: 4 weeks
  seek_care: See a doctor if it is low twice and you have symptoms.
- id: magnesium
  title: low magnesium
  keywords: [magnesium rich]
  markers: {magnesium: low}
  summary: Blood holds about 1% of your magnesium. Low levels follow heavy drinking, long-running diarrhea or a diet with few whole foods.
  foods: [pumpkin seeds, almonds, spinach, beans, oats]
  tips:
    - Choose whole grains over refined ones, and keep alcohol low.
  retest: 4 to 8 weeks
  seek_care: Get care today for palpitations or marked weakness.
