system: { code: thyroid, name: Thyroid, sort_order: 3 }

biomarkers:
  - code: tsh
    name: Thyroid-stimulating hormone
    short_name: TSH
    loinc_codes: [3016-3, 11579-0, 11580-8]
    aliases:
      - Thyrotropin
      - Thyrotrophin
      - TSH 3rd generation
      - TSH ultrasensitive
      - TSH ultra sensitive
      - TSH sensitive
      - TSH high sensitivity
      - hsTSH
      - TSH basal
      - TSH us
      - TSH w/reflex to FT4
      - TSH with reflex to free T4
      - Thyreostimuline
      - Tirotropina
    us: { unit: 'u[IU]/mL', precision: 2 }
    si: { unit: 'm[IU]/L', precision: 2 }
    ranges:
      - { low: 0.5, high: 4 }
    varies_in_pregnancy: true
    within_person_cv_percent: 17.7
    explanation:
      about: >-
        TSH is the signal from your brain that tells your thyroid how hard to work. It rises when
        the thyroid is slow and falls when it is fast.
      low: >-
        Low TSH often means there is too much thyroid hormone in your blood. That can cause a fast
        heartbeat, weight loss or feeling hot.
      normal: Your brain and thyroid appear to be in balance.
      high: >-
        High TSH often means your thyroid is making too little hormone. That can leave you tired,
        cold or prone to weight gain.

  - code: free_t4
    name: Free thyroxine
    short_name: Free T4
    loinc_codes: [3024-7, 14920-3, 6892-4]
    aliases:
      - FT4
      - T4 free direct
      - Thyroxine free direct
      - Free thyroxine T4
      - Freies T4
      - T4 libre
      - T4L
      - Vrij T4
      - Fritt T4
    us: { unit: ng/dL, precision: 2 }
    si: { unit: pmol/L, precision: 1 }
    conversions:
      - { unit: pmol/L, factor: 12.87 }
    other_entry_units: [ng/L]
    ranges:
      - { low: 0.8, high: 1.8 }
    varies_in_pregnancy: true
    within_person_cv_percent: 4.9
    explanation:
      about: >-
        T4 is the main hormone your thyroid makes. The free part is what your body can use to set
        its pace.
      low: >-
        A low level suggests a slow thyroid, above all when TSH is high. It can cause tiredness, dry
        skin and feeling cold.
      normal: Your body has the expected amount of thyroid hormone ready to use.
      high: >-
        A high level suggests too much thyroid hormone, above all when TSH is low. It can cause a
        racing heart, shaking and poor sleep.
