system: { code: kidney, name: Kidney, sort_order: 9 }

biomarkers:
  - code: creatinine
    name: Creatinine
    short_name: Creatinine
    loinc_codes: [2160-0, 38483-4, 14682-9, 59826-8, 101475-2, 103616-9, 77140-2, 35203-9, 21232-4]
    aliases: [Creat, CREA, SCr, CRE]
    aliases_by_unit:
      umol/L: [Cr]
      mg/dL: [Cr]
    excluded_units: [mL/min, nmol/L]
    us: { unit: mg/dL, precision: 2 }
    si: { unit: umol/L, precision: 0 }
    conversions:
      - { unit: umol/L, factor: 88.4 }
    other_entry_units: [mmol/L, mg/L]
    ranges:
      - { sex: female, low: 0.5, high: 1.1 }
      - { sex: male, low: 0.7, high: 1.3 }
    varies_in_pregnancy: true
    critical_limits:
      - { operator: '>=', limit: 6 }
    within_person_cv_percent: 4.5
    explanation:
      about: >-
        Creatinine is a waste product from your muscles. Your kidneys filter it out, so its level
        shows how well they work.
      low: >-
        A low level usually reflects less muscle or pregnancy. It is rarely a sign of a kidney
        problem.
      normal: Your kidneys are clearing this waste at the expected rate.
      high: >-
        A high level can mean your kidneys are filtering less well. Lack of fluids, large muscles or
        a big meat meal can also raise it.

  - code: egfr
    name: Estimated glomerular filtration rate
    short_name: eGFR
    loinc_codes: [98979-8, 62238-1, 33914-3, 48642-3, 48643-1, 88294-4, 69405-9, 77147-7]
    aliases:
      - Estimated GFR
      - GFR
      - Glomerular filtration rate
      - eGFR creatinine
      - eGFRcr
      - eGFR non-African American
      - eGFR non-Afr. American
      - eGFR If NonAfricn Am
      - GFR calculated abbreviated MDRD
      - eGFR using creatinine (CKD-EPI) per 1.73 square metres
      - Creatinine-based estimated glomerular filtration rate
      - eGFR non-AA
      - eGFR non-Black
      - eGFRcreat
      - eGFR creat
      - Creatinine-based glomerular filtration rate
    search_terms: [kidney function]
    us: { unit: 'mL/min/{1.73_m2}', precision: 0 }
    si: { unit: 'mL/min/{1.73_m2}', precision: 0 }
    ranges:
      - { low: 60 }
    varies_in_pregnancy: true
    explanation:
      about: >-
        eGFR estimates how much blood your kidneys filter each minute. It is worked out from your
        creatinine, age and sex.
      low: >-
        Your kidneys may be filtering less than expected. One low result can be short-lived, while
        three months of them can mean kidney disease.
      normal: Your kidneys are filtering at a good rate. This number tends to fall slowly with age.
      high: >-
        A high result is usually not a concern. It can be seen in pregnancy, with low muscle mass or
        in early diabetes.

  - code: urea_nitrogen
    name: Blood urea nitrogen
    short_name: BUN
    loinc_codes:
      - 3094-0
      - 6299-2
      - 14937-7
      - 22664-7
      - 59570-2
      - 12962-7
      - 72903-8
      - 72926-9
      - 77136-0
      - 35234-4
      - 12961-9
    aliases: [Urea N]
    aliases_by_unit:
      mmol/L: [Urea]
    us: { unit: mg/dL, precision: 0 }
    si: { unit: mmol/L, precision: 1 }
    conversions:
      - { unit: mmol/L, factor: 0.357 }
    ranges:
      - { low: 8, high: 20 }
    varies_in_pregnancy: true
    critical_limits:
      - { operator: '>=', limit: 100 }
    within_person_cv_percent: 13.9
    explanation:
      about: >-
        Urea is a waste product made when your body breaks down protein. Your kidneys remove it from
        your blood.
      low: >-
        A low level often comes from eating little protein or drinking a lot of water. Less often,
        it points to liver disease.
      normal: Your body is making and clearing protein waste as expected.
      high: >-
        A high level often means you were short of fluids or ate a lot of protein. It can also mean
        your kidneys are filtering less well.

  - code: urea
    name: Urea
    short_name: Urea
    loinc_codes: [3091-6, 20977-5]
    us: { unit: mg/dL, precision: 0 }
    si: { unit: mmol/L, precision: 1 }
    conversions:
      - { unit: mmol/L, factor: 0.1665 }
    other_entry_units: [g/L]
    ranges:
      - { low: 17, high: 43 }
    varies_in_pregnancy: true
    critical_limits:
      - { operator: '>=', limit: 214 }
    within_person_cv_percent: 13.9
    explanation:
      about: >-
        Urea is the waste left when your body uses protein. This test weighs all of it, so the
        number is about twice a BUN result.
      low: A low level often reflects a low-protein diet, lots of water or pregnancy.
      normal: Your kidneys are clearing urea as expected.
      high: >-
        Lack of fluids and a high-protein diet often raise urea. It also rises when the kidneys
        filter less well.

  - code: bun_creatinine_ratio
    name: BUN to creatinine ratio
    short_name: BUN/creatinine
    loinc_codes: [3097-3]
    aliases: [BUN/Creat, BUN/Cr, Urea nitrogen/Creatinine, BUN/Sr. Creatinine, BUN/CRT, B/C ratio]
    us: { unit: '{ratio}', precision: 0 }
    si: { unit: '{ratio}', precision: 0 }
    ranges:
      - { low: 6, high: 22 }
    varies_in_pregnancy: true
    explanation:
      about: This compares two waste products. It helps show why a kidney result is out of range.
      low: >-
        A low ratio can go with eating little protein. With normal kidney results, it rarely
        matters.
      normal: These two waste products are in their usual balance.
      high: >-
        A high ratio most often means you were short of fluids. A high-protein diet or bleeding in
        the gut can also raise it.

  - code: cystatin_c
    name: Cystatin C
    short_name: Cystatin C
    loinc_codes: [33863-2]
    excluded_units: [mL/min]
    us: { unit: mg/L, precision: 2 }
    si: { unit: mg/L, precision: 2 }
    ranges:
      - { max_age: 49, low: 0.6, high: 1 }
      - { min_age: 50, low: 0.6, high: 1.2 }
    varies_in_pregnancy: true
    explanation:
      about: >-
        This is a small protein that your kidneys filter out. Unlike creatinine, it depends little
        on muscle.
      low: A low level usually means your kidneys are filtering well.
      normal: Your kidneys are clearing this protein at the expected rate.
      high: >-
        Your kidneys may be filtering less well. Thyroid problems, smoking and inflammation can also
        raise it.
