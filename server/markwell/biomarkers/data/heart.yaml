system: { code: heart, name: Heart, sort_order: 1 }

biomarkers:
  - code: apolipoprotein_b
    name: Apolipoprotein B
    short_name: ApoB
    loinc_codes: [1884-6, 76482-9, 1871-3]
    aliases: [Apo B, Apolipoprotein B-100, Apo B-100, Apolipoproteine B]
    us: { unit: mg/dL, precision: 0 }
    si: { unit: g/L, precision: 2 }
    ranges:
      - { high: 90, is_high_inclusive: false }
    varies_in_pregnancy: true
    within_person_cv_percent: 7.4
    better_direction: lower
    explanation:
      about: >-
        ApoB counts the particles that can carry cholesterol into artery walls. Each of these
        particles has one ApoB protein.
      low: >-
        A low level means few of these particles, which is usually good for your arteries. Very low
        levels can run in families.
      normal: >-
        You have a low number of the particles that build plaque. That is linked with a lower risk
        of heart disease.
      high: >-
        You have more of the particles that build plaque in arteries. Over years, this raises the
        risk of heart attack and stroke.

  - code: ldl_cholesterol
    name: LDL cholesterol
    short_name: LDL
    loinc_codes: [13457-7, 18262-6, 2089-1, 22748-8, 39469-2, 69419-0, 96259-7, 96258-9, 49132-4]
    aliases:
      - LDL-C
      - LDL direct
      - LDL cholesterol direct
      - LDL-C direct
      - Low density lipoprotein
      - Low density lipoprotein cholesterol
      - LDL Chol Calc (NIH)
      - LDL cholesterol (Friedewald)
      - LDL cholesterol (Martin-Hopkins)
      - LDL-Cholesterin
      - Colesterol LDL
      - LDL-kolesterol
    us: { unit: mg/dL, precision: 0 }
    si: { unit: mmol/L, precision: 2 }
    conversions:
      - { unit: mmol/L, factor: 0.02586 }
    other_entry_units: [g/L]
    ranges:
      - { high: 100, is_high_inclusive: false }
    varies_in_pregnancy: true
    within_person_cv_percent: 8.3
    better_direction: lower
    explanation:
      about: >-
        LDL carries cholesterol from your liver to the rest of your body. It is often called bad
        cholesterol because it can build up in artery walls.
      low: >-
        Low LDL is usually good for your heart. A very low level can come from your genes, a fast
        thyroid or poor uptake of food.
      normal: >-
        Your LDL is at a level linked with less plaque in the arteries. People with heart disease
        often have a lower goal.
      high: >-
        Extra LDL can build up as plaque and narrow your arteries over time. Genes, saturated fat
        and a slow thyroid can all raise it.

  - code: hdl_cholesterol
    name: HDL cholesterol
    short_name: HDL
    loinc_codes: [2085-9, 14646-4, 49130-8]
    aliases:
      - HDL-C
      - HDL direct
      - HDL cholesterol direct
      - High density lipoprotein
      - High density lipoprotein cholesterol
      - HDL-Cholesterin
      - Colesterol HDL
      - HDL-kolesterol
    us: { unit: mg/dL, precision: 0 }
    si: { unit: mmol/L, precision: 2 }
    conversions:
      - { unit: mmol/L, factor: 0.02586 }
    other_entry_units: [g/L]
    ranges:
      - { sex: female, low: 50 }
      - { sex: male, low: 40 }
    within_person_cv_percent: 5.8
    better_direction: higher
    explanation:
      about: HDL carries spare cholesterol back to your liver. It is often called good cholesterol.
      low: >-
        Low HDL is linked with a higher risk of heart disease. It often goes with smoking, little
        exercise or high triglycerides.
      normal: >-
        Your HDL is at a level linked with better heart health. It is best read along with LDL and
        ApoB.
      high: >-
        High HDL is often due to genes, exercise or alcohol. Very high levels do not seem to add
        more protection.

  - code: total_cholesterol
    name: Total cholesterol
    short_name: Cholesterol
    loinc_codes: [2093-3, 35200-5, 14647-2]
    aliases:
      - TC
      - Cholesterin
      - Gesamtcholesterin
      - Cholesterin gesamt
      - Colesterol
      - Colesterolo totale
      - Kolesterol
      - Cholesterol totaal
    us: { unit: mg/dL, precision: 0 }
    si: { unit: mmol/L, precision: 2 }
    conversions:
      - { unit: mmol/L, factor: 0.02586 }
    other_entry_units: [g/L]
    ranges:
      - { high: 200, is_high_inclusive: false }
    varies_in_pregnancy: true
    within_person_cv_percent: 5.3
    better_direction: lower
    explanation:
      about: >-
        This is all the cholesterol in your blood, both LDL and HDL. Your body uses it to build
        cells and make hormones.
      low: >-
        A low total is rarely a problem. A very low one can go with poor nutrition, liver disease or
        a fast thyroid.
      normal: >-
        Your total is in the desirable range. LDL and ApoB say more about heart risk than the total
        does.
      high: >-
        A high total most often means high LDL, which can build up in arteries. Sometimes it just
        reflects high HDL.

  - code: triglycerides
    name: Triglycerides
    short_name: Triglycerides
    loinc_codes: [2571-8, 3043-7, 35217-9, 14927-8, 3048-6, 30524-3, 70218-3]
    aliases:
      - Trig
      - Trigs
      - TRIGL
      - TGL
      - Triglyzeride
      - Trigliceridos
      - Trigliceridi
      - Triglyceriden
      - Triglycerider
    aliases_by_unit:
      mg/dL: [TG]
      mmol/L: [TG]
    us: { unit: mg/dL, precision: 0 }
    si: { unit: mmol/L, precision: 2 }
    conversions:
      - { unit: mmol/L, factor: 0.01129 }
    other_entry_units: [g/L]
    ranges:
      - { high: 150, is_high_inclusive: false }
    varies_in_pregnancy: true
    within_person_cv_percent: 20.0
    better_direction: lower
    explanation:
      about: >-
        Triglycerides are the main fat in your blood. Your body makes them from spare calories and
        stores them for energy.
      low: >-
        A low level is usually harmless. It can reflect a lean diet, a lot of exercise or a fast
        thyroid.
      normal: Your body is clearing fat from your blood well. That is good for your heart.
      high: >-
        A recent meal, alcohol, sugar or insulin resistance can raise this level. It adds to heart
        risk, and very high levels can inflame the pancreas.

  - code: lipoprotein_a
    name: Lipoprotein(a)
    short_name: Lp(a)
    loinc_codes: [10835-7]
    aliases: [LPA, Lipoprotein little a, Lipoproteine (a)]
    us: { unit: mg/dL, precision: 0 }
    si: { unit: mg/L, precision: 0 }
    other_entry_units: [g/L]
    ranges:
      - { high: 30, is_high_inclusive: false }
    within_person_cv_percent: 8.9
    better_direction: lower
    explanation:
      about: >-
        Lp(a) is a sticky form of LDL that is set mostly by your genes. This test weighs it, so it
        can't be compared with a result in nmol/L.
      low: A low level is common and is not known to cause harm.
      normal: >-
        Lp(a) is not adding much to your heart risk. The level tends to stay steady through life.
      high: >-
        High Lp(a) raises the risk of heart attack, stroke and a narrowed heart valve. It runs in
        families, and diet and exercise change it very little.
