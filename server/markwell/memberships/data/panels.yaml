# Stored purchases and orders refer to these ids, so an entry is never renamed or removed.
- id: baseline
  name: Baseline panel
  summary: Heart, blood sugar, thyroid, iron, liver, kidneys and more, from one draw.
  fasting_hours: 10
  preparation_notes: [no_hard_exercise, biotin]
  marker_codes: [
    apolipoprotein_b, ldl_cholesterol, hdl_cholesterol, total_cholesterol, triglycerides,
    glucose, hba1c, insulin, uric_acid, tsh, free_t4, ferritin, iron, transferrin_saturation,
    hemoglobin, hematocrit, erythrocytes, mcv, mch, mchc, rdw, platelets, leukocytes,
    neutrophil_percent, lymphocyte_percent, monocyte_percent, eosinophil_percent, basophil_percent,
    hs_crp, alt, ast, alkaline_phosphatase, total_bilirubin, albumin, total_protein,
    creatinine, egfr, urea_nitrogen, sodium, potassium, chloride, carbon_dioxide, calcium,
    magnesium, vitamin_d, vitamin_b12,
  ]

- id: heart
  name: Heart add-on
  summary: Inherited and particle-level risk that a standard cholesterol test misses.
  fasting_hours: 10
  suggested_from: { heart: light, longevity: standard, metabolic: deep }
  marker_codes: [lipoprotein_a, apolipoprotein_a1, ldl_particle_number, homocysteine, nt_probnp]

- id: metabolic
  name: Metabolic add-on
  summary: How much insulin you make, and your blood sugar over the last few weeks.
  fasting_hours: 10
  suggested_from: { metabolic: light, longevity: deep, energy: deep }
  marker_codes: [c_peptide, fructosamine, leptin, ggt]

- id: thyroid
  name: Thyroid add-on
  summary: Your active thyroid hormone, and the antibodies behind most thyroid conditions.
  preparation_notes: [biotin]
  suggested_from: { energy: light, hormones: standard, fertility: standard, sleep: deep }
  marker_codes: [free_t3, total_t4, tpo_antibodies, thyroglobulin_antibodies]

- id: nutrients
  name: Nutrients add-on
  summary: Vitamins, minerals and omega-3 fats that a diet can leave short.
  fasting_hours: 10
  preparation_notes: [biotin]
  suggested_from: { energy: standard, fitness: standard, fertility: deep, longevity: deep }
  marker_codes: [folate, methylmalonic_acid, vitamin_b6, zinc, copper, selenium, omega_3_index]

- id: fertility
  name: Fertility add-on
  summary: Egg reserve, and the hormones that drive your cycle.
  preparation_notes: [cycle_day, biotin]
  suggested_from: { fertility: light, hormones: standard }
  suggested_sex: female
  marker_codes: [amh, fsh, lh, estradiol, prolactin]

- id: testosterone
  name: Testosterone add-on
  summary: Total and free testosterone, and the signals that control them.
  fasting_hours: 10
  preparation_notes: [early_morning, biotin]
  suggested_from: { hormones: light, fertility: light, fitness: deep, energy: deep }
  suggested_sex: male
  marker_codes: [testosterone, free_testosterone, shbg, lh, fsh, estradiol]

- id: stress
  name: Stress add-on
  summary: Morning cortisol and other hormones that respond to stress and poor sleep.
  preparation_notes: [early_morning, no_hard_exercise]
  suggested_from: { sleep: light, hormones: light, energy: deep }
  marker_codes: [cortisol, dhea_sulfate, prolactin]

- id: recovery
  name: Recovery add-on
  summary: Muscle strain, red cell turnover and repair, for people who train.
  preparation_notes: [no_hard_exercise]
  suggested_from: { fitness: light }
  marker_codes: [creatine_kinase, ldh, reticulocyte_percent, igf_1, phosphate]

- id: longevity
  name: Longevity add-on
  summary: A finer look at your kidneys, inflammation and exposure to heavy metals.
  suggested_from: { longevity: light, heart: deep }
  marker_codes: [cystatin_c, fibrinogen, esr, lead, mercury]
