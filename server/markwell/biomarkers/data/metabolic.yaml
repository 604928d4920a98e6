system: { code: metabolic, name: Metabolic, sort_order: 2 }

biomarkers:
  - code: glucose
    name: Fasting glucose
    short_name: Glucose
    loinc_codes: [2345-7, 1558-6, 2339-0, 1554-5, 14771-0, 14749-6, 15074-8, 76629-5, 41604-0]
    aliases:
      - Blood sugar
      - FBS
      - FBG
      - FPG
      - GLU
      - Gluc
      - Glucose (F)
      - Glukose
      - Glukos
      - Glucosa
      - Glycemie
      - Glycemie a jeun
      - Glicemia
      - Nuchternglukose
      - Blutzucker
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

  - code: hba1c
    name: Hemoglobin A1c
    short_name: HbA1c
    loinc_codes: [4548-4, 17856-6, 59261-8, 4549-2, 17855-8, 62388-4]
    aliases:
      - A1c
      - Hgb A1c
      - Glycated hemoglobin
      - Glycosylated hemoglobin
      - Glycohemoglobin
      - Glycated Hb
      - Glycosylated Hb
      - Hemoglobin A1c/Hemoglobin.total
      - Hemoglobine glyquee
      - Hemoglobina glicosilada
      - Emoglobina glicata
    us: { unit: '%', precision: 1 }
    si: { unit: mmol/mol, precision: 0 }
    conversions:
      - { unit: mmol/mol, factor: 10.9314, offset: -23.5243 }
    ranges:
      - { low: 4, high: 5.6 }
    varies_in_pregnancy: true
    within_person_cv_percent: 1.2
    better_direction: lower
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

  - code: insulin
    name: Fasting insulin
    short_name: Insulin
    loinc_codes: [20448-7, 27873-9, 14796-7]
    aliases: [Insuline, Insulina]
    us: { unit: 'u[IU]/mL', precision: 1 }
    si: { unit: pmol/L, precision: 0 }
    conversions:
      - { unit: pmol/L, factor: 6 }
    other_entry_units: ['m[IU]/L']
    ranges:
      - { high: 20, is_high_inclusive: false }
    varies_in_pregnancy: true
    within_person_cv_percent: 28.5
    better_direction: lower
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

  - code: uric_acid
    name: Uric acid
    short_name: Uric acid
    loinc_codes: [3084-1, 14933-6]
    aliases: [Urate, Harnsaure, Acide urique, Acido urico, Urinezuur, Urat]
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
