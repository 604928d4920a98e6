# Drafts for the clinician. The review gate holds every answer that uses one of these topics.
# `related_markers` are the results to consider; `tips` are written as advice to the member.
- id: iron_supplements
  title: iron supplements
  keywords: ["iron + supplement|tablet|pill|take|taking|start|infusion|dose", ferrous sulfate, ferrous]
  related_markers: [ferritin, hemoglobin, transferrin_saturation]
  indication: {marker_code: ferritin, flag: low, text: "With iron stores this low it is reasonable to start iron, such as 65 mg of elemental iron every other day, and to look for the cause of the loss.", otherwise: "Iron is only worth taking when a recent test shows low stores, because the excess builds up."}
  summary: Oral iron is absorbed best on an empty stomach, away from tea, coffee and calcium.
  tips:
    - Constipation and dark stools are common.
    - Recheck ferritin and a blood count in 8 to 12 weeks.
  interactions:
    thyroid_hormone: Take iron four hours apart from your {medication}, because iron blocks its absorption.
    acid_reducers: Your {medication} reduces how much iron you absorb.
- id: supplements
  title: supplements
  is_broad: true
  keywords: [supplements, multivitamin, "vitamins + take|taking|need"]
  related_markers: [ferritin, vitamin_d, vitamin_b12, folate, magnesium]
  summary: A supplement helps when it corrects a measured shortfall. For nutrients that are in range, more has no proven benefit.
- id: thyroid_hormone
  title: thyroid hormone
  keywords: [levothyroxine, synthroid, levoxyl, euthyrox, eltroxin, liothyronine, armour thyroid, "thyroid + medication|meds|pill|tablet|dose|medicine"]
  related_markers: [tsh, free_t4]
  summary: Keep taking your current dose unless your prescriber changes it. A TSH in range on treatment means the dose is working, not that it is no longer needed.
  tips:
    - Take it on an empty stomach with water, 30 to 60 minutes before food or coffee, and four hours apart from iron or calcium.
    - If you miss a dose, take it when you remember that day.
    - Recheck TSH 6 to 8 weeks after any change, and tell your prescriber at once if you become pregnant.
    - Before conception and in early pregnancy, the dose is usually set for a TSH under 2.5 mIU/L.
- id: metformin
  title: metformin
  keywords: [metformin, glucophage]
  related_markers: [hba1c, glucose, egfr, vitamin_b12]
  summary: Don't stop metformin on your own. Good glucose results on treatment often mean that it is working, and your prescriber can plan a trial reduction if they stay good.
  tips:
    - Taking it with food, or an extended-release form, eases stomach upset.
    - Long-term use lowers B12, so check that and kidney function yearly.
- id: statins
  title: statins and other cholesterol medicines
  keywords: [statin, atorvastatin, rosuvastatin, simvastatin, pravastatin, lipitor, crestor, ezetimibe, red yeast rice, "cholesterol + medication|meds|pill|tablet|medicine|drug"]
  related_markers: [ldl_cholesterol, apolipoprotein_b, lipoprotein_a, alt]
  indication: {marker_code: ldl_cholesterol, flag: high, text: "A raised LDL is a reason to review your heart risk, and below 190 mg/dL (4.9 mmol/L) does not by itself mean that you need a medicine.", otherwise: "I see no raised LDL in your results. On treatment, that usually means that it is working."}
  summary: Whether a statin is worthwhile depends on your overall heart risk, including age, blood pressure, smoking and family history, not on one number. If you already take one, continue until you have spoken to your prescriber.
  tips:
    - Statins lower LDL by about 30 to 50%, and lipids are rechecked after 4 to 12 weeks.
    - Report unexplained muscle pain, and tell your prescriber if you could become pregnant.
- id: blood_pressure_medicines
  title: blood pressure medicines
  keywords: [lisinopril, ramipril, losartan, valsartan, candesartan, amlodipine, ace inhibitor, "blood pressure|bp + medication|meds|pill|tablet|medicine"]
  related_markers: [potassium, creatinine, egfr]
  summary: Continue your blood pressure medicine, since good readings usually mean that it is working. Bring a week of home readings to your prescriber before any change.
  tips:
    - ACE inhibitors and ARBs can raise potassium and are unsafe in pregnancy.
- id: beta_blockers
  title: beta blockers
  keywords: [beta blocker, metoprolol, propranolol, bisoprolol, atenolol, carvedilol]
  summary: Don't stop a beta blocker suddenly, because heart rate and blood pressure can rebound. Any change needs a taper from your prescriber.
  tips:
    - It lowers your exercise heart rate, so train by effort instead of by zones.
- id: diuretics
  title: diuretics
  keywords: [diuretic, water pill, furosemide, hydrochlorothiazide, spironolactone, indapamide]
  related_markers: [potassium, sodium, creatinine, uric_acid]
  summary: Diuretics shift sodium and potassium, so dose changes need your prescriber and a blood test one to two weeks later.
  tips:
    - Call your prescriber the same day if you have vomiting or diarrhea.
- id: glp1
  title: GLP-1 medicines
  uses_bmi: true
  keywords: [ozempic, wegovy, semaglutide, mounjaro, zepbound, tirzepatide, glp 1, glp1, "weight loss + drug|injection|jab|shot|medication"]
  related_markers: [hba1c, glucose, triglycerides]
  summary: These medicines are prescribed for type 2 diabetes, or for a BMI of 30 or more (27 with a related condition). Starting, stopping and dose steps need a prescriber.
  tips:
    - Nausea is common early on. Severe belly pain needs urgent care.
    - They are not used in pregnancy or with a family history of medullary thyroid cancer.
- id: insulin_therapy
  title: insulin and sulfonylureas
  keywords: ["insulin + skip|dose|units|inject|take|taking|stop", lantus, humalog, novolog, glipizide, gliclazide]
  related_markers: [hba1c, glucose]
  summary: Don't skip or change insulin or a sulfonylurea without your diabetes team, because both very high and very low glucose are dangerous. Contact them today if you are unsure of a dose.
  tips:
    - Vomiting, drowsiness or ketones with high glucose is an emergency.
- id: anticoagulants
  title: blood thinners
  keywords: [warfarin, apixaban, eliquis, rivaroxaban, xarelto, clopidogrel, blood thinner, aspirin]
  related_markers: [hemoglobin, platelets, egfr]
  summary: Don't start, stop or double a blood thinner, daily aspirin included, without your prescriber. The balance of clotting and bleeding is individual.
  tips:
    - Black stools, or a blow to the head while taking one, needs emergency care.
- id: pain_relievers
  title: pain relievers
  keywords: [ibuprofen, advil, naproxen, aleve, nsaid, acetaminophen, paracetamol, tylenol, painkiller, pain killer]
  related_markers: [egfr, alt, hemoglobin]
  summary: For short-term use, follow the label and take the lowest dose that works. Ibuprofen and naproxen can irritate the stomach and strain the kidneys, and too much acetaminophen harms the liver.
  tips:
    - Avoid ibuprofen and naproxen in pregnancy, with kidney disease or after a stomach ulcer.
    - See a doctor if you need them on more than two days a week.
  interactions:
    anticoagulants: Avoid ibuprofen and naproxen with your {medication}, because of the bleeding risk.
    blood_pressure_medicines: Ibuprofen and naproxen can weaken the effect of your {medication} and strain your kidneys.
    antidepressants: Ibuprofen and naproxen can raise the risk of stomach bleeding with your {medication}.
- id: acid_reducers
  title: acid reducers
  keywords: [omeprazole, pantoprazole, esomeprazole, lansoprazole, prilosec, nexium, ppi, famotidine, antacid]
  related_markers: [vitamin_b12, magnesium, ferritin]
  summary: Long-term acid suppression can lower B12, magnesium and iron. Stopping abruptly often causes rebound heartburn, so step down with your prescriber.
  tips:
    - Keep taking it if it was prescribed for an ulcer or Barrett's esophagus.
- id: antidepressants
  title: antidepressants
  keywords: [antidepressant, ssri, sertraline, zoloft, escitalopram, lexapro, fluoxetine, prozac, citalopram, venlafaxine, bupropion]
  related_markers: [sodium, tsh]
  summary: Don't stop an antidepressant suddenly. The full effect takes four to eight weeks, and coming off needs a gradual taper with your prescriber.
  tips:
    - Don't combine it with St John's wort or 5-HTP.
    - Get help at once if your mood drops sharply.
- id: hormonal_contraception
  title: hormonal contraception
  keywords: [birth control, the pill, contraceptive, contraception, iud]
  related_markers: [triglycerides, ferritin]
  summary: The right method depends on blood pressure, migraine, smoking and clot history. Combined pills can raise SHBG, triglycerides and hs-CRP, and make cycle hormones unreadable.
  tips:
    - Fertility can return straight away after stopping, so plan other protection first.
- id: menopause_hormones
  title: menopausal hormone therapy
  keywords: [hrt, hormone replacement, hormone therapy, estrogen patch]
  related_markers: [fsh, estradiol, triglycerides]
  summary: Hormone therapy is the most effective treatment for hot flashes, and is chosen on symptoms and history instead of blood levels. Past breast cancer, clots or liver disease change the balance.
  tips:
    - Book a consultation, and bring a month's record of symptoms and periods.
- id: testosterone_therapy
  title: testosterone therapy
  keywords: [trt, "testosterone + therapy|gel|injection|replacement|take|taking|booster", anabolic]
  related_markers: [testosterone, hematocrit]
  summary: Testosterone is prescribed only for symptoms together with two low morning results. It suppresses sperm production and can thicken the blood.
  tips:
    - Hematocrit needs checking before treatment and at three to six months.
- id: vitamin_d_supplements
  title: vitamin D supplements
  keywords: ["vitamin d|vit d|d3 + supplement|take|taking|dose|iu|start"]
  related_markers: [vitamin_d, calcium]
  indication: {marker_code: vitamin_d, flag: low, text: "At this level it is reasonable to take 1,000 to 2,000 IU of vitamin D3 daily and recheck in three months.", otherwise: "Without a low result, 600 to 800 IU a day from food and supplements together is enough for most adults."}
  summary: Vitamin D is absorbed best with a meal. Stay under 4,000 IU a day unless it is prescribed.
- id: b12_supplements
  title: B12 supplements
  keywords: ["b12 + supplement|take|taking|dose|injection|shot|start"]
  related_markers: [vitamin_b12, mcv, folate]
  indication: {marker_code: vitamin_b12, flag: low, text: "At this level it is reasonable to take 1,000 mcg of B12 daily and look for the cause. Nerve symptoms call for injections.", otherwise: "Without a low result, B12 is only needed on a vegan diet or when absorption is impaired."}
  summary: Extra B12 does not raise energy when your level is normal.
- id: magnesium_supplements
  title: magnesium and calcium supplements
  keywords: ["magnesium|calcium + supplement|take|taking|dose|glycinate|citrate|start"]
  related_markers: [magnesium, calcium, egfr]
  summary: Food is the better source of both. Up to 350 mg of supplemental magnesium a day is considered safe with normal kidney function, and the evidence that it helps sleep is weak.
  interactions:
    thyroid_hormone: Take it four hours apart from your {medication}, because it blocks absorption.
- id: sleep_aids
  title: sleep aids
  keywords: [melatonin, sleeping pill, sleep aid, zolpidem, ambien, zopiclone, diphenhydramine]
  summary: Melatonin at 0.5 to 3 mg helps jet lag and a late body clock more than it helps insomnia. Cognitive behavioral therapy is the first choice for lasting insomnia.
  tips:
    - Don't combine sleep aids with alcohol, and don't stop a nightly prescription one suddenly.
- id: fish_oil
  title: fish oil
  keywords: [fish oil, krill oil, "omega 3 + supplement|take|capsule|taking"]
  related_markers: [triglycerides, ldl_cholesterol]
  summary: Fish oil lowers triglycerides at prescription doses but does not lower LDL or ApoB. Two servings of oily fish a week cover most people's needs.
  interactions:
    anticoagulants: High doses may add to the bleeding risk of your {medication}.
- id: creatine
  title: creatine
  keywords: [creatine]
  related_markers: [creatinine, egfr]
  summary: Creatine monohydrate at 3 to 5 g a day is well studied in adults with healthy kidneys. It can raise creatinine without harming the kidneys, so mention it before a draw.
- id: biotin
  title: biotin
  keywords: [biotin]
  related_markers: [tsh, free_t4]
  summary: Biotin rarely helps hair unless you are deficient, and it can falsify thyroid and other hormone tests. Pause it for at least two days before a draw.
- id: kelp
  title: kelp and iodine supplements
  keywords: [kelp, "iodine + supplement|drops|tablets|take|taking"]
  related_markers: [tsh, free_t4]
  summary: Kelp and high-dose iodine can make the thyroid underactive or overactive, and the amount in kelp products varies widely. Avoid them unless a doctor has found that you lack iodine, above all with a thyroid condition or in pregnancy.
- id: antihistamines
  title: antihistamines
  keywords: [antihistamine, cetirizine, loratadine, fexofenadine, zyrtec, claritin, allegra]
  summary: Non-drowsy antihistamines at the label dose suit most adults and do not affect routine blood results. Ask a pharmacist first if you are pregnant or have kidney disease.
- id: probiotics_and_collagen
  title: probiotics, collagen and greens powders
  keywords: [probiotic, collagen, greens powder, ag1]
  summary: These are generally safe for healthy adults, but evidence of benefit is limited, and none of them corrects a flagged result. Check with your prescriber if you are pregnant, take warfarin or your immune system is weakened.
- id: supplements_before_a_draw
  title: supplements before a draw
  keywords: ["vitamins|supplements|medication|meds|pills|tablets + before + test|draw|bloods|bloodwork|labs"]
  summary: Keep taking prescribed medicines unless your prescriber says otherwise. If you use insulin or a sulfonylurea, ask how to take it before you fast. Pause biotin for at least two days before a draw, because it distorts thyroid and other tests, and leave iron and other supplements until after it on the day.
- id: prenatal_vitamins
  title: prenatal vitamins
  keywords: [prenatal, folic acid]
  related_markers: [folate, ferritin, vitamin_d, tsh]
  summary: Take at least 400 mcg of folic acid daily from a month before conception through week 12. Some conditions call for a higher dose.
  tips:
    - Avoid high-dose vitamin A, and have every current medicine reviewed.
  interactions:
    thyroid_hormone: Take it four hours apart from your {medication}, whose dose usually has to rise in early pregnancy.
- id: herbal_supplements
  title: herbal supplements
  keywords: [ashwagandha, turmeric, curcumin, berberine, st johns wort, milk thistle, herbal, nmn, resveratrol]
  related_markers: [alt, ast]
  summary: Evidence for most herbal products is limited and their contents vary. Several, including ashwagandha and concentrated turmeric, have caused liver injury, and many interact with medicines.
  interactions:
    thyroid_hormone: Ashwagandha can raise thyroid hormone levels on top of your {medication}.
    antidepressants: St John's wort must not be combined with your {medication}.
    anticoagulants: Many herbs change the effect of your {medication}.
- id: peptides
  title: peptides
  keywords: [peptide, bpc 157, tb 500, ipamorelin, cjc 1295, sermorelin, melanotan]
  related_markers: [glucose, alt, egfr]
  summary: Most peptides sold for recovery or longevity are not approved for human use, and have no established safe dose or reliable purity. We can't recommend a protocol.
  tips:
    - Record whatever you use in your log, so that a clinician can read your results in that light.
- id: antibiotics
  title: antibiotics
  keywords: [antibiotic, amoxicillin, doxycycline, azithromycin, ciprofloxacin, penicillin, augmentin, cephalexin, nitrofurantoin]
  related_markers: [egfr]
  summary: Take antibiotics exactly as prescribed, and ask the prescriber before you stop early. They do not help colds or flu.
  tips:
    - Facial swelling or trouble breathing after a dose is an emergency.
- id: corticosteroids
  title: corticosteroids
  keywords: [prednisone, prednisolone, dexamethasone, steroid]
  related_markers: [glucose, leukocytes]
  summary: Don't stop steroid tablets suddenly after more than three weeks, because your body needs a taper. They raise glucose and white cell counts while you take them.
- id: vaccines
  title: vaccines
  keywords: [vaccine, vaccination, flu shot, flu jab, booster shot]
  summary: Which vaccines are due depends on your age, conditions, pregnancy and past doses. A pharmacist or your doctor can check your record.
  tips:
    - Leave a week between a vaccine and a routine draw, since it can briefly raise hs-CRP.
