system: { code: inflammation, name: Inflammation and immunity, sort_order: 7 }

biomarkers:
  - code: hs_crp
    name: High-sensitivity C-reactive protein
    short_name: hsCRP
    loinc_codes: [30522-7, 76486-0]
    aliases:
      - hs-CRP
      - CRP high sensitivity
      - CRP high sensitive
      - Highly sensitive CRP
      - High sensitive C-reactive protein
      - hs C-reactive protein
      - Cardio CRP
      - CRP cardiac
      - C-reactive protein cardiac
      - CRP ultrasensitive
      - CRP ultrasensible
      - CRP hochsensitiv
    us: { unit: mg/L, precision: 2 }
    si: { unit: mg/L, precision: 2 }
    conversions:
      - { unit: nmol/L, factor: 9.524 }
    other_entry_units: [mg/dL]
    ranges:
      - { high: 3 }
    varies_in_pregnancy: true
    within_person_cv_percent: 58.9
    better_direction: lower
    explanation:
      about: >-
        hsCRP picks up small amounts of inflammation in your body. A steady, low-grade rise is
        linked with heart disease.
      low: A low level means very little inflammation, which is good.
      normal: >-
        There is little sign of inflammation. Levels under 1 mg/L are linked with the lowest heart
        risk.
      high: >-
        There is some inflammation in your body. A cold, an injury or a hard workout can raise it
        for days. A level that stays high adds to heart risk.
