system: { code: inflammation, name: Inflammation and immunity, sort_order: 7 }

biomarkers:
  - code: hs_crp
    name: High-sensitivity C-reactive protein
    short_name: hsCRP
    loinc_codes: [30522-7, 76486-0, 71426-1]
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
      - C-reactive protein ultrasensitive
      - C-reactive protein ultra sensitive
      - CRP ultra sensitive
    search_terms: [inflammation marker]
    generic_names: [CRP, C-reactive protein]
    generic_loinc_codes: [1988-5, 76485-2]
    us: { unit: mg/L, precision: 2 }
    si: { unit: mg/L, precision: 2 }
    conversions:
      - { unit: nmol/L, factor: 9.524 }
    other_entry_units: [mg/dL]
    ranges:
      - { high: 3 }
    varies_in_pregnancy: true
    within_person_cv_percent: 58.9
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

  - code: crp
    name: C-reactive protein
    short_name: CRP
    loinc_codes: [1988-5, 76485-2, 105126-7, 112900-6, 48421-2]
    aliases: [C-React Prot]
    us: { unit: mg/L, precision: 1 }
    si: { unit: mg/L, precision: 1 }
    conversions:
      - { unit: nmol/L, factor: 9.524 }
    other_entry_units: [mg/dL]
    ranges:
      - { high: 8 }
    varies_in_pregnancy: true
    within_person_cv_percent: 34.1
    explanation:
      about: >-
        Your liver makes CRP when there is inflammation. This standard test looks for the large
        rises seen with infection or injury.
      low: A low level means no major inflammation.
      normal: >-
        There is no sign of marked inflammation. This test is not fine enough to judge heart risk.
      high: >-
        There is inflammation somewhere in your body, often from infection, injury or an immune
        condition. The test does not show where.

  - code: esr
    name: Erythrocyte sedimentation rate
    short_name: ESR
    loinc_codes: [30341-2, 4537-7, 82477-1, 43402-7, 4538-5]
    aliases:
      - Sed rate
      - Sedimentation rate
      - Sed rate by modified Westergren
      - ESR 1st hour
      - ESR 1 h
      - ESR 1 hour
      - ESR after 1 hour
      - Erythrocyte sedimentation rate after 1 hour
    us: { unit: mm/h, precision: 0 }
    si: { unit: mm/h, precision: 0 }
    ranges:
      - { sex: female, max_age: 49, high: 20 }
      - { sex: female, min_age: 50, high: 30 }
      - { sex: male, max_age: 49, high: 15 }
      - { sex: male, min_age: 50, high: 20 }
    varies_in_pregnancy: true
    explanation:
      about: >-
        ESR measures how fast red cells settle in a tube. They settle faster when there is
        inflammation.
      low: A slow rate is usually not a concern.
      normal: This test shows no sign of ongoing inflammation.
      high: >-
        A fast rate can go with infection or an immune condition. Age, anemia and pregnancy also
        raise it.

  - code: rheumatoid_factor
    name: Rheumatoid factor
    short_name: RF
    loinc_codes: [11572-5, 15205-8, 6928-6]
    aliases: [RA factor]
    us: { unit: '[IU]/mL', precision: 0 }
    si: { unit: 'k[IU]/L', precision: 0 }
    ranges:
      - { high: 14, is_high_inclusive: false }
    explanation:
      about: >-
        Rheumatoid factor is an antibody that can target your own tissues. It is used to look into
        joint pain.
      low: Most people have little or none of this antibody.
      normal: This antibody is not raised. That alone does not rule out arthritis.
      high: >-
        A high level can go with rheumatoid arthritis or other immune conditions. Some healthy
        people have it too, above all in later life.

  - code: immunoglobulin_a
    name: Immunoglobulin A
    short_name: IgA
    loinc_codes: [2458-8]
    aliases: [Immunoglobulin A Qn]
    us: { unit: mg/dL, precision: 0 }
    si: { unit: g/L, precision: 2 }
    ranges:
      - { low: 70, high: 400 }
    explanation:
      about: IgA is the antibody that guards your gut, nose and lungs.
      low: >-
        Low IgA is fairly common and often causes no trouble. It can make a celiac test look normal
        when it is not.
      normal: You have a typical amount of this front-line antibody.
      high: A high level can go with long-term infection, inflammation or liver disease.

  - code: immunoglobulin_g
    name: Immunoglobulin G
    short_name: IgG
    loinc_codes: [2465-3]
    aliases: [Immunoglobulin G Qn]
    us: { unit: mg/dL, precision: 0 }
    si: { unit: g/L, precision: 1 }
    ranges:
      - { low: 700, high: 1600 }
    varies_in_pregnancy: true
    explanation:
      about: IgG is your most common antibody. It holds the memory of germs you have met before.
      low: A low level can lead to frequent sinus or chest infections.
      normal: You have a healthy store of long-term antibodies.
      high: >-
        A high level can go with long-term infection or an immune or liver condition. Less often,
        one group of cells makes too much.

  - code: immunoglobulin_m
    name: Immunoglobulin M
    short_name: IgM
    loinc_codes: [2472-9]
    aliases: [Immunoglobulin M Qn]
    us: { unit: mg/dL, precision: 0 }
    si: { unit: g/L, precision: 2 }
    ranges:
      - { low: 40, high: 230 }
    explanation:
      about: IgM is the first antibody your body makes against a new germ.
      low: A mildly low level is common with age. A very low one can make infections more likely.
      normal: You have a typical amount of this early antibody.
      high: >-
        A high level often means a recent infection. If it lasts, it can go with a liver or blood
        condition.

  - code: immunoglobulin_e
    name: Immunoglobulin E
    short_name: IgE
    loinc_codes: [19113-0, 83102-4]
    us: { unit: '[IU]/mL', precision: 0 }
    si: { unit: 'k[IU]/L', precision: 0 }
    ranges:
      - { high: 100 }
    explanation:
      about: >-
        IgE is the antibody behind allergies. This test adds up all of it and does not show what you
        react to.
      low: A low level is common and is rarely a concern.
      normal: Your total is typical, though you can still have an allergy.
      high: A high level often goes with hay fever, asthma or eczema. Parasites can also raise it.
