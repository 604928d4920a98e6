# Topics are matched in file order, and a marker belongs to the first topic that yields a step for
# it. A step names foods only through `foods`, so that diet and allergy exclusions apply.

- key: critical
  priority: 200
  triggers: {critical: ["*"]}
  steps:
    - key: follow_up
      category: careplan
      title: See a doctor about your {marker} result
      text: It was far enough outside the range to need a repeat test and an examination. If you haven't been seen since this draw, get care today and take your report with you.

- key: heart_strain
  priority: 120
  triggers: {high: [troponin_i, troponin_t, nt_probnp, bnp, d_dimer]}
  steps:
    - key: assessment
      category: careplan
      title: Call your doctor today about {marker}
      text: This result can reflect strain on the heart or a blood clot, and needs to be read alongside your symptoms. Call emergency services if you have chest pain, are short of breath or have a swollen, painful leg.

- key: pregnancy
  priority: 110
  triggers: {low: ["*"], high: ["*"]}
  steps:
    - key: share
      category: careplan
      only_for: [pregnant]
      title: Show these results to your midwife or obstetrician
      text: Pregnancy shifts many blood values, so {marker} and any other flagged result should be read against your trimester. Send the report this week and ask whether your care needs to change.

- key: anemia
  priority: 90
  areas: [energy, fitness, fertility]
  triggers: {low: [hemoglobin, hematocrit, erythrocytes]}
  retest_months: 1
  steps:
    - key: assessment
      category: careplan
      title: Find the cause of your low {marker}
      text: Book an appointment within two weeks, and mention heavy periods, dark stools or recent blood donation. Get care the same day if you feel faint or breathless.
    - key: retest
      category: test
      title: Repeat your blood count {retest_time}
      text: Ask for ferritin, B12 and folate in the same draw. Together they explain most low counts.

- key: low_kidney_function
  priority: 88
  areas: [longevity, heart]
  triggers: {low: [egfr], high: [creatinine, cystatin_c]}
  steps:
    - key: assessment
      category: careplan
      title: Have your kidney result reviewed
      text: Book an appointment within two weeks for a blood pressure reading, a urine albumin test and a review of everything you take, including ibuprofen and creatine.
    - key: retest
      category: test
      title: Retest {marker} {retest_time}
      text: One reading can't show a lasting change. Skip hard training for two days beforehand, because it raises creatinine.

- key: electrolytes
  priority: 85
  triggers:
    high: [potassium, sodium, corrected_calcium, ionized_calcium, calcium]
    low: [potassium, sodium, corrected_calcium, ionized_calcium, calcium]
  steps:
    - key: assessment
      category: careplan
      title: Recheck {marker} with your doctor this week
      text: Sample handling, fluid loss and some medicines can all shift it, so bring a list of what you take. Get care the same day for weakness, confusion or an irregular heartbeat.

- key: high_blood_sugar
  priority: 78
  areas: [metabolic, longevity, energy]
  triggers: {high: [hba1c, glucose, glucose_non_fasting, estimated_average_glucose, fructosamine]}
  steps:
    - key: assessment
      category: careplan
      title: Go over your blood sugar with your doctor
      text: Your {marker} is above the range. A second test tells prediabetes from diabetes, and shows whether any treatment you have still fits. Go sooner if you are very thirsty or losing weight.
    - &walk_after_meals
      key: walk
      category: lifestyle
      title: Walk for 15 minutes after your largest meal
      text: Working muscle pulls sugar out of the blood, so a walk soon after eating flattens the rise.
    - &slower_carbohydrates
      key: food
      category: nutrition
      title: Swap one refined starch a day
      text: Choose {starches} in place of a white starch, and have water where you'd have a sweet drink.
      foods: {starches: [lentils, quinoa, barley, brown rice]}
    - key: retest
      category: test
      title: Retest {marker} {retest_time}
      text: HbA1c reflects about three months of blood sugar, so that is when your changes will show.

- key: low_iron
  priority: 76
  areas: [energy, fitness, fertility, sleep]
  triggers: {low: [ferritin, transferrin_saturation, iron, mcv, mch], high: [tibc, uibc]}
  not_for: [ample_iron_stores]
  steps:
    - &iron_rich_food
      key: food
      category: nutrition
      title: Add iron-rich food four days a week
      text: Try {sources}, with {sides} to help you absorb it. Keep tea and coffee an hour away from those meals, and ask a doctor what is behind this result.
      foods:
        sources: [lentils, lean beef, sardines, tofu, chickpeas, pumpkin seeds, spinach]
        sides: [peppers, citrus, broccoli]
    - key: thyroid_treatment
      category: medication
      only_for: [treated_thyroid]
      title: Start iron, timed around your thyroid medicine
      text: Food alone rebuilds iron stores slowly. Take 65 mg of elemental iron every other day, at least four hours apart from your thyroid medicine. See your doctor about the cause, especially if you have heavy periods or stomach symptoms.
    - key: treatment
      category: medication
      not_for: [treated_thyroid]
      title: Start an iron supplement
      text: Food alone rebuilds iron stores slowly. Take 65 mg of elemental iron every other day, away from tea, coffee and calcium. See your doctor about the cause, especially if you have heavy periods or stomach symptoms.
    - key: retest
      category: test
      title: Retest {marker} {retest_time}
      text: Iron stores refill over about three months. A blood count in the same draw shows whether your red cells kept up.

- key: thyroid
  priority: 74
  areas: [energy, hormones, fertility, sleep]
  triggers: {high: [tsh, free_t4, free_t3], low: [tsh, free_t4, free_t3]}
  retest_months: 2
  steps:
    - key: dose_review
      category: medication
      only_for: [treated_thyroid]
      title: Ask your prescriber to review your thyroid dose
      text: Your {marker} is outside the range on your current treatment. Keep taking it as prescribed until you have spoken, and mention missed doses or any iron, calcium or biotin.
    - key: assessment
      category: careplan
      not_for: [treated_thyroid]
      title: Book a thyroid check with your doctor
      text: Your {marker} is outside the range. Mention changes in weight, energy, heartbeat or feeling hot or cold, and whether you are planning a pregnancy.
    - key: retest
      category: test
      title: Repeat your thyroid panel {retest_time}
      text: Thyroid results drift with illness and time of day. Book a morning draw with TSH, free T4 and TPO antibodies.

- key: high_cholesterol
  priority: 72
  areas: [heart, longevity]
  triggers:
    high: [apolipoprotein_b, ldl_cholesterol, non_hdl_cholesterol, ldl_particle_number, total_cholesterol, cholesterol_hdl_ratio, ldl_hdl_ratio, apob_apoa1_ratio]
  steps:
    - &stop_smoking
      key: smoking
      category: lifestyle
      only_for: [smoker]
      title: Pick a date to give up smoking
      text: It does more for your arteries than any change of diet. Choose a day in the next two weeks and tell someone who will hold you to it.
    - &soluble_fiber
      key: food
      category: nutrition
      title: Eat soluble fiber every day
      text: A daily serving of {sources} carries cholesterol out of the gut. Cook with {oils} in place of solid fats.
      foods:
        sources: [oats, beans, barley, apples, ground flaxseed]
        oils: [olive oil, canola oil]
    - key: retest
      category: test
      title: Retest {marker} {retest_time}
      text: Three months is long enough to see whether changes are working.
    - key: risk_review
      category: careplan
      title: Get your heart risk assessed
      text: Ask your doctor to combine your {marker} with your blood pressure and family history. That decides whether treatment would add to diet and exercise.

- key: liver
  priority: 70
  areas: [metabolic, longevity]
  triggers: {high: [alt, ast, ggt, alkaline_phosphatase, direct_bilirubin]}
  retest_months: 1
  steps:
    - key: assessment
      category: careplan
      title: Go over your liver results with your doctor
      text: Bring a list of every medicine and supplement you take, since several raise {marker}. Get care the same day for yellow eyes, dark urine or pain under the right ribs.
    - &alcohol_break
      key: alcohol
      category: lifestyle
      only_for: [drinker]
      title: Halve your drinking for four weeks
      text: Your {marker} can respond within a month. If cutting back makes you shaky or sweaty, call your doctor the same day.
    - key: retest
      category: test
      title: Repeat your liver panel {retest_time}
      text: Avoid alcohol and heavy lifting for three days beforehand. Both can raise liver enzymes for a short while.

- key: blood_cells
  priority: 68
  triggers:
    low: [platelets, neutrophil_count, leukocytes]
    high: [leukocytes, platelets, hemoglobin, hematocrit]
  retest_months: 1
  steps:
    - key: retest
      category: test
      title: Repeat your blood count {retest_time}
      text: A recent infection or dehydration can move {marker} for a few weeks. See a doctor sooner if you have a fever, bruise easily or are losing weight.

- key: high_psa
  priority: 75
  triggers: {high: [psa]}
  steps:
    - key: assessment
      category: careplan
      title: Book a prostate check
      text: An enlarged prostate, an infection and cycling can all raise PSA. See your doctor within two weeks to decide on a repeat test or a scan.

- key: heavy_metals
  priority: 75
  triggers: {high: [lead, mercury]}
  steps:
    - key: assessment
      category: careplan
      title: Track down your {marker} exposure
      text: See your doctor within two weeks for a confirming test. Note your work, hobbies, home renovations, imported remedies and what you eat most often.

- key: high_iron
  priority: 62
  triggers: {high: [transferrin_saturation, ferritin]}
  retest_months: 1
  steps:
    - key: retest
      category: test
      title: Repeat a fasting iron panel {retest_time}
      text: Illness, alcohol and a recent meal can raise {marker}. If it is still high on a morning draw, your doctor can check for inherited iron overload.
    - *alcohol_break

- key: low_b12
  priority: 66
  areas: [energy, fertility]
  triggers: {low: [vitamin_b12, active_b12], high: [methylmalonic_acid]}
  steps:
    - key: treatment
      category: medication
      title: Start vitamin B12
      text: Take 1,000 mcg a day and retest in three months. See your doctor this week if you have numbness, tingling or poor balance, since you may need injections.
    - key: food
      category: nutrition
      title: Eat a B12-rich food every day
      text: Plants make no B12, so look to {sources}.
      foods: {sources: [sardines, eggs, yogurt, fortified nutritional yeast, fortified soy drink]}

- key: high_triglycerides
  priority: 60
  areas: [heart, metabolic]
  triggers: {high: [triglycerides, vldl_cholesterol, triglyceride_hdl_ratio]}
  steps:
    - key: food
      category: nutrition
      title: Drop sweet drinks for a month
      text: Your liver turns spare sugar into triglycerides. Have water instead, and eat {sources} twice a week.
      foods: {sources: [salmon, sardines, walnuts, ground flaxseed]}
    - *alcohol_break
    - key: retest
      category: test
      title: Retest {marker} {retest_time}
      text: Book a morning draw before breakfast, because a recent meal raises the reading.

- key: insulin_resistance
  priority: 58
  areas: [metabolic, longevity]
  triggers: {high: [homa_ir, insulin, c_peptide], rising: [hba1c]}
  steps: [*walk_after_meals, *slower_carbohydrates]

- key: high_lipoprotein_a
  priority: 58
  areas: [heart, longevity]
  triggers: {high: [lipoprotein_a, lipoprotein_a_molar]}
  steps:
    - key: family
      category: test
      title: Tell close relatives to test {marker} once
      text: It is inherited and barely moves with diet. Knowing yours is a reason to keep a closer eye on cholesterol and blood pressure.

- key: low_folate
  priority: 55
  areas: [energy, fertility, heart]
  triggers: {low: [folate], high: [homocysteine]}
  steps:
    - key: treatment
      category: medication
      only_for: [trying]
      title: Start folic acid before you conceive
      text: Take 400 mcg a day from now until week 12 of pregnancy. Ask your doctor whether you need a higher dose, and have B12 checked first.
    - key: food
      category: nutrition
      title: Eat a folate-rich food every day
      text: A serving of {sources} covers much of a day's need. Steam greens briefly, because boiling washes folate out.
      foods: {sources: [lentils, spinach, broccoli, chickpeas, avocado]}

- key: inflammation
  priority: 52
  areas: [heart, longevity]
  triggers: {high: [hs_crp, crp, esr]}
  retest_months: 1
  steps:
    - key: retest
      category: test
      title: Retest {marker} {retest_time}
      text: A cold, an injury or a hard workout raises it for days. Pick a week when you feel well, and see your doctor if it stays high.
    - *stop_smoking

- key: low_vitamin_d
  priority: 50
  areas: [energy, longevity, fitness, fertility]
  triggers: {low: [vitamin_d]}
  steps:
    - key: food
      category: nutrition
      title: Put a vitamin D food on the menu twice a week
      text: Few foods have much. The best for you are {sources}.
      foods: {sources: [salmon, trout, eggs, UV-grown mushrooms, fortified soy drink]}
    - key: treatment
      category: medication
      not_for: [kidney_disease]
      title: Bring your vitamin D intake to 2,000 IU a day
      text: Take it with a meal, and count any supplement you already use toward that total. Retest in three months.

- key: high_uric_acid
  priority: 48
  areas: [metabolic]
  triggers: {high: [uric_acid]}
  steps:
    - key: food
      category: nutrition
      title: Cut back on beer and sweet drinks
      text: Both push uric acid up. See a doctor the same day if a joint turns hot, red and swollen.

- key: sex_hormones
  priority: 48
  areas: [hormones, fertility, energy]
  triggers: {low: [testosterone, free_testosterone], high: [prolactin, cortisol, testosterone]}
  retest_months: 1
  steps:
    - key: retest
      category: test
      title: Repeat {marker} {retest_time}, before 10 am
      text: It changes through the day and after a poor night. A second, rested morning reading shows whether to take it to your doctor.

- key: low_hdl
  priority: 42
  areas: [heart, fitness]
  triggers: {low: [hdl_cholesterol, apolipoprotein_a1]}
  steps:
    - *stop_smoking
    - key: exercise
      category: lifestyle
      not_for: [heart_disease, postpartum]
      title: Build up to 150 active minutes a week
      text: Five brisk half-hour walks count. Aim for a pace where you can talk but not sing.

- key: low_minerals
  priority: 42
  areas: [sleep, fitness]
  triggers: {low: [magnesium, zinc]}
  steps:
    - key: food
      category: nutrition
      not_for: [kidney_disease]
      title: Eat a mineral-rich food every day
      text: A serving of {sources} is a good source of both magnesium and zinc.
      foods: {sources: [pumpkin seeds, beans, almonds, quinoa]}

- key: low_omega_3
  priority: 38
  areas: [heart, longevity]
  triggers: {low: [omega_3_index]}
  steps:
    - key: food
      category: nutrition
      title: Eat an omega-3-rich food twice a week
      text: Choose {sources}. Red cells renew slowly, so allow four months for the change to show.
      foods: {sources: [salmon, sardines, trout, walnuts, chia seeds, ground flaxseed]}

- key: other_out_of_range
  priority: 45
  triggers: {high: ["*"], low: ["*"]}
  retest_months: 2
  steps:
    - key: retest
      category: test
      title: Retest {marker} {retest_time}
      text: A single result outside the range often settles by itself. If it's still out, or you feel unwell before then, show your report to your doctor.

- key: falling_iron
  priority: 34
  areas: [energy, fitness, fertility]
  triggers: {falling: [ferritin]}
  steps:
    - key: retest
      category: test
      title: Keep an eye on {marker}
      text: It is still in range, but fell by more than normal variation. Retest {retest_time} to see whether the drop continues.
    - *iron_rich_food

- key: rising_cholesterol
  priority: 32
  areas: [heart, longevity]
  triggers: {rising: [apolipoprotein_b, ldl_cholesterol, non_hdl_cholesterol]}
  steps: [*soluble_fiber]

- key: drifting
  priority: 30
  triggers:
    rising: [creatinine, psa, tsh, glucose, alt]
    falling: [egfr, hemoglobin, vitamin_b12]
  steps:
    - key: retest
      category: test
      title: Keep an eye on {marker}
      text: It is still in range, but moved by more than normal variation. Retest {retest_time} to see whether that is a trend.

- key: improved
  priority: 20
  triggers: {improved: ["*"]}
  steps:
    - key: keep_going
      category: lifestyle
      title: Write down what moved your {marker}
      text: It is back in range. Note what was different in your food, sleep or training while you remember, so you can repeat it.

- key: focus_strength
  priority: 14
  areas: [longevity, metabolic, fitness]
  requires_focus: true
  triggers: {normal: [hba1c, glucose]}
  steps:
    - key: strength
      category: lifestyle
      not_for: [pregnant, postpartum, heart_disease]
      title: Do strength training twice a week
      text: Your {marker} is in range, and muscle helps keep it there. Twenty minutes of squats, rows and push-ups is enough.

- key: focus_heart
  priority: 14
  areas: [heart, longevity]
  requires_focus: true
  triggers: {normal: [apolipoprotein_b, ldl_cholesterol]}
  steps:
    - key: blood_pressure
      category: test
      title: Measure your blood pressure for one week
      text: Your {marker} is in range, and blood pressure is the other half of heart risk. Sit for five minutes first, and note a morning and an evening reading.

- key: focus_sleep
  priority: 14
  areas: [sleep, energy]
  requires_focus: true
  triggers: {normal: [tsh, ferritin, hemoglobin]}
  steps:
    - key: wake_time
      category: lifestyle
      not_for: [postpartum]
      title: Get up at the same time for two weeks
      text: Your {marker} is in range, so routine is the next place to look for energy. Include weekends, and get outside within an hour of waking.

- key: focus_cycle
  priority: 14
  areas: [fertility, hormones]
  requires_focus: true
  triggers: {normal: [testosterone, amh, tsh]}
  steps:
    - key: draw_timing
      category: test
      not_for: [pregnant]
      title: Book hormone draws for the same time of morning
      text: Your {marker} is in range. Hormones rise and fall through the day, so matching times makes your next result comparable.

- key: yearly_panel
  priority: 5
  triggers: {normal: ["*"]}
  retest_months: 12
  steps:
    - key: retest
      category: test
      title: Repeat your panel {retest_time}
      text: Your {marker} is in range. Testing each year builds your personal range, which shows a drift long before the lab's does.
