system: { code: metabolic, name: Metabolic, sort_order: 2 }

biomarkers:
  - code: glucose
    name: Fasting glucose
    short_name: Glucose
    loinc_codes:
      - 2345-7
      - 1558-6
      - 2339-0
      - 1554-5
      - 14771-0
      - 14749-6
      - 15074-8
      - 76629-5
      - 41604-0
      - 101476-0
      - 1557-8
      - 39480-9
      - 41652-9
      - 74774-1
      - 77135-2
      - 77145-1
      - 14743-9
      - 2340-8
      - 41653-7
      - 32016-8
      - 41651-1
      - 39481-7
      - 51596-5
      - 35211-2
    aliases: [Blood sugar, Glucose (hexokinase), FBS, FBG, FPG, GLU, Gluc, Glucose (F)]
    search_terms: [blood sugar]
    us: { unit: mg/dL, precision: 0 }
    si: { unit: mmol/L, precision: 1 }
    conversions:
      - { unit: mmol/L, factor: 0.05551 }
    other_entry_units: [g/L]
    ranges:
      - { low: 70, high: 99 }
    varies_in_pregnancy: true
    critical_limits:
      - { operator: <=, limit: 50 }
      - { operator: '>=', limit: 500 }
    within_person_cv_percent: 5.0
    explanation:
      about: >-
        Glucose is the sugar that fuels your cells. The range assumes you had not eaten for at least
        eight hours.
      low: >-
        Low blood sugar can make you shaky, sweaty or confused. A long fast, alcohol or a delay in
        testing the sample can lower it.
      normal: Your body is keeping your blood sugar steady between meals.
      high: >-
        A high fasting level can be a sign of prediabetes or diabetes. Food before the test, stress
        or illness can also raise it.

  - code: glucose_non_fasting
    name: Non-fasting glucose
    short_name: Random glucose
    loinc_codes: [1521-4, 14761-1]
    aliases:
      - Random blood sugar
      - RBS
      - PPBS
      - PPBG
      - Postprandial glucose
      - Post prandial glucose
      - Postprandial blood sugar
      - Post prandial blood sugar
      - Glucose (PP)
      - Nonfasting glucose
      - Blood sugar (PP)
      - Glucose (R)
      - Glucose 2 hr PP
      - Postprandial glucose 2 hours
      - Post lunch blood sugar
      - Glucose 2 hr post prandial
    generic_names: [Glucose, GLU, Blood sugar]
    generic_loinc_codes: [2345-7, 2339-0, 14749-6, 15074-8, 74774-1, 77135-2, 41653-7, 14743-9]
    us: { unit: mg/dL, precision: 0 }
    si: { unit: mmol/L, precision: 1 }
    conversions:
      - { unit: mmol/L, factor: 0.05551 }
    ranges:
      - { low: 70, high: 140, is_high_inclusive: false }
    varies_in_pregnancy: true
    critical_limits:
      - { operator: <=, limit: 50 }
      - { operator: '>=', limit: 500 }
    explanation:
      about: >-
        This is your blood sugar at a time when you had not fasted. It depends on what and when you
        last ate.
      low: >-
        Low blood sugar can cause shaking, sweating or confusion. In some people it dips a few hours
        after a meal.
      normal: Your body is handling the sugar from food as expected.
      high: >-
        Your blood sugar was higher than expected after food. This can be a sign of prediabetes or
        diabetes.

  - code: hba1c
    name: Hemoglobin A1c
    short_name: HbA1c
    loinc_codes: [4548-4, 17856-6, 59261-8, 4549-2, 17855-8]
    aliases:
      - A1c
      - Hgb A1c
      - Glycated hemoglobin
      - Glycosylated hemoglobin
      - Glycohemoglobin
      - Glycated Hb
      - Glycosylated Hb
      - Hemoglobin A1c/Hemoglobin.total
      - Hb A1c
      - Hemoglobin A1c/Total hemoglobin
      - HGBA1C
      - HbA1c (SI)
      - GHb
    excluded_units: [mg/dL, mmol/L, g/dL]
    search_terms: [average blood sugar, long-term blood sugar]
    us: { unit: '%', precision: 1 }
    si: { unit: mmol/mol, precision: 0 }
    conversions:
      - { unit: mmol/mol, factor: 10.9314, offset: -23.5243 }
    ranges:
      - { low: 4, high: 5.6 }
    varies_in_pregnancy: true
    possible_values: { low: 1, high: 30 }
    within_person_cv_percent: 1.2
    explanation:
      about: >-
        HbA1c shows your average blood sugar over the past two to three months. It measures how much
        sugar has stuck to your red blood cells.
      low: >-
        A low result often means red cells are being replaced faster than usual, such as after blood
        loss. It can also reflect low blood sugar.
      normal: Your average blood sugar has been in a healthy range for the past few months.
      high: >-
        Your blood sugar has been running high, which can point to prediabetes or diabetes. Low iron
        can also nudge this result up.

  - code: estimated_average_glucose
    name: Estimated average glucose
    short_name: eAG
    loinc_codes: [27353-2, 53553-4]
    aliases:
      - Average glucose
      - Mean glucose
      - Estimated mean glucose
      - Estim. Avg Glu
      - Average blood glucose (ABG)
      - 90 day average glucose
    us: { unit: mg/dL, precision: 0 }
    si: { unit: mmol/L, precision: 1 }
    conversions:
      - { unit: mmol/L, factor: 0.05551 }
    ranges:
      - { low: 68, high: 117, is_high_inclusive: false }
    varies_in_pregnancy: true
    explanation:
      about: >-
        This turns your HbA1c into the units of a blood sugar test. It estimates your average over
        two to three months.
      low: >-
        A low estimate follows from a low HbA1c. That can happen when red cells are replaced faster
        than usual.
      normal: Your estimated average blood sugar is in a healthy range.
      high: >-
        Your blood sugar has likely been high on average. This can point to prediabetes or diabetes.

  - code: insulin
    name: Fasting insulin
    short_name: Insulin
    loinc_codes: [20448-7, 27873-9, 14796-7, 59179-2]
    us: { unit: 'u[IU]/mL', precision: 1 }
    si: { unit: pmol/L, precision: 0 }
    conversions:
      - { unit: pmol/L, factor: 6 }
    other_entry_units: ['m[IU]/L']
    ranges:
      - { high: 20, is_high_inclusive: false }
    varies_in_pregnancy: true
    within_person_cv_percent: 28.5
    explanation:
      about: >-
        Insulin is the hormone that moves sugar from your blood into your cells. A fasting level
        shows how hard your body works to do this.
      low: >-
        With normal blood sugar, a low level often means your cells respond well. With high blood
        sugar, it can mean your body makes too little.
      normal: Your body is not having to make a lot of insulin to manage sugar between meals.
      high: >-
        A high fasting level often means your cells respond less well to insulin. This can show up
        years before blood sugar rises.

  - code: homa_ir
    name: Insulin resistance score (HOMA-IR)
    short_name: HOMA-IR
    loinc_codes: [47214-2]
    aliases: [HOMA index, HOMA-IR index, HOMA insulin resistance, HOMA]
    search_terms: [insulin resistance]
    us: { unit: '{ratio}', precision: 1 }
    si: { unit: '{ratio}', precision: 1 }
    ranges:
      - { high: 2.5, is_high_inclusive: false }
    varies_in_pregnancy: true
    explanation:
      about: >-
        This score combines fasting glucose and insulin. It estimates how well your cells respond to
        insulin.
      low: A low score usually means your cells respond very well to insulin.
      normal: Your body needs only a modest amount of insulin to keep blood sugar steady.
      high: >-
        Your body needs extra insulin to control blood sugar. This raises the risk of type 2
        diabetes. The score only holds if you fasted.

  - code: c_peptide
    name: C-peptide
    short_name: C-peptide
    loinc_codes: [1986-9, 14633-2, 13037-7, 42180-0]
    aliases: [Connecting peptide, C-peptide (CPS)]
    us: { unit: ng/mL, precision: 1 }
    si: { unit: nmol/L, precision: 2 }
    conversions:
      - { unit: nmol/L, factor: 0.331 }
    other_entry_units: [pmol/L]
    ranges:
      - { low: 0.8, high: 3.1 }
    varies_in_pregnancy: true
    explanation:
      about: >-
        Your pancreas releases C-peptide along with insulin. It shows how much insulin your own body
        makes.
      low: >-
        Your pancreas is making little insulin. That is expected after a long fast, but with high
        blood sugar it can point to diabetes.
      normal: Your pancreas is making a typical amount of insulin.
      high: >-
        Your body is making a lot of insulin, often because cells respond less well to it. A recent
        meal or slower kidneys can also raise it.

  - code: uric_acid
    name: Uric acid
    short_name: Uric acid
    loinc_codes: [3084-1, 14933-6, 98981-4, 35232-8]
    aliases: [Urate, UA (Uric acid)]
    aliases_by_unit:
      mg/dL: [URIC]
    search_terms: [gout marker]
    us: { unit: mg/dL, precision: 1 }
    si: { unit: umol/L, precision: 0 }
    conversions:
      - { unit: umol/L, factor: 59.48 }
    other_entry_units: [mmol/L, mg/L]
    ranges:
      - { sex: female, low: 2.4, high: 6 }
      - { sex: male, low: 3.4, high: 7 }
    varies_in_pregnancy: true
    critical_limits:
      - { operator: '>', limit: 13 }
    within_person_cv_percent: 8.3
    explanation:
      about: >-
        Uric acid is a waste product from your own cells and from foods like meat and beer. Your
        kidneys clear most of it.
      low: >-
        A low level is rarely a problem. It can happen when the kidneys pass more of it than usual.
      normal: At this level, uric acid is unlikely to form crystals in your joints or kidneys.
      high: >-
        Extra uric acid can form crystals that cause gout or kidney stones. Many people with a high
        level have no symptoms.

  - code: fructosamine
    name: Fructosamine
    short_name: Fructosamine
    loinc_codes: [15069-8]
    us: { unit: umol/L, precision: 0 }
    si: { unit: umol/L, precision: 0 }
    ranges:
      - { low: 200, high: 285 }
    varies_in_pregnancy: true
    explanation:
      about: Fructosamine shows your average blood sugar over the past two to three weeks.
      low: A low result can reflect low blood protein rather than low blood sugar.
      normal: Your blood sugar has been in a healthy range in recent weeks.
      high: Your blood sugar has been running high in recent weeks.

  - code: leptin
    name: Leptin
    short_name: Leptin
    loinc_codes: [21365-2]
    us: { unit: ng/mL, precision: 1 }
    si: { unit: ug/L, precision: 1 }
    varies_in_pregnancy: true
    explanation:
      about: >-
        Leptin is a hormone from fat cells that tells your brain how much energy you have stored.
        Its range depends on your sex and body size.
      low: >-
        A low level goes with low body fat or eating too little. It can raise hunger and pause
        periods.
      normal: Your level is typical for the range your lab uses.
      high: >-
        A high level usually reflects more body fat. The brain may respond less to its signal that
        you are full.
