system: { code: thyroid, name: Thyroid, sort_order: 3 }

biomarkers:
  - code: tsh
    name: Thyroid-stimulating hormone
    short_name: TSH
    loinc_codes: [3016-3, 11579-0, 11580-8, 3015-5]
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
      - TSH ultra
      - uTSH
      - TSH ultrasensitive 4th Gen
      - TSH w/reflex
      - TSH3
      - sTSH
    search_terms: [thyroid function]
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
    loinc_codes: [3024-7, 14920-3, 6892-4, 83121-4, 83122-2, 35228-6]
    aliases: [FT4, T4 free direct, Thyroxine free direct, Free thyroxine T4, Free T4 (f-T4)]
    generic_names: [T4, Thyroxine]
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

  - code: free_t3
    name: Free triiodothyronine
    short_name: Free T3
    loinc_codes: [3051-0, 14928-6, 35230-2]
    aliases: [FT3, Free triiodothyronine T3, Free tri-iodothyronine, Free T3 (f-T3)]
    generic_names: [T3, Triiodothyronine]
    us: { unit: pg/mL, precision: 1 }
    si: { unit: pmol/L, precision: 1 }
    conversions:
      - { unit: pmol/L, factor: 1.536 }
    other_entry_units: [ng/dL]
    ranges:
      - { low: 2.3, high: 4.2 }
    varies_in_pregnancy: true
    explanation:
      about: >-
        T3 is the active thyroid hormone, made mostly from T4. The free part acts on your cells.
      low: >-
        A low level can go with a slow thyroid. It also drops during illness or when you eat very
        little.
      normal: Your cells have the expected amount of active thyroid hormone.
      high: >-
        A high level suggests a fast thyroid, above all when TSH is low. It can cause a racing heart
        and weight loss.

  - code: total_t4
    name: Total thyroxine
    short_name: Total T4
    loinc_codes: [3026-2, 14921-1, 83119-8, 83120-6]
    aliases: [T4, TT4, Thyroxine, Thyroxine T4]
    excluded_units: [pmol/L, ng/dL]
    us: { unit: ug/dL, precision: 1 }
    si: { unit: nmol/L, precision: 0 }
    conversions:
      - { unit: nmol/L, factor: 12.87 }
    ranges:
      - { low: 5, high: 12 }
    varies_in_pregnancy: true
    explanation:
      about: This is all the T4 in your blood, both free and bound to proteins.
      low: A low level can mean a slow thyroid, or just less of the protein that carries T4.
      normal: Your thyroid is putting out a typical amount of T4.
      high: >-
        A high level can mean a fast thyroid. Pregnancy and estrogen also raise it by adding carrier
        protein.

  - code: total_t3
    name: Total triiodothyronine
    short_name: Total T3
    loinc_codes: [3053-6, 14930-2, 83124-8, 83125-5]
    aliases: [T3, TT3, Triiodothyronine T3, Triiodothyronine, Tri-iodothyronine]
    excluded_units: [pmol/L, pg/mL]
    us: { unit: ng/dL, precision: 0 }
    si: { unit: nmol/L, precision: 1 }
    conversions:
      - { unit: nmol/L, factor: 0.01536 }
    other_entry_units: [ng/mL]
    ranges:
      - { low: 80, high: 180 }
    varies_in_pregnancy: true
    explanation:
      about: This is all the T3 in your blood, both free and bound to proteins.
      low: A low level is common during illness or fasting. It can also go with a slow thyroid.
      normal: Your body is making a typical amount of T3.
      high: A high level can be an early sign of a fast thyroid. It also rises in pregnancy.

  - code: reverse_t3
    name: Reverse T3
    short_name: Reverse T3
    loinc_codes: [3052-8, 14929-4]
    aliases: [rT3, Reverse triiodothyronine]
    us: { unit: ng/dL, precision: 1 }
    si: { unit: nmol/L, precision: 2 }
    conversions:
      - { unit: nmol/L, factor: 0.01536 }
    ranges:
      - { low: 9, high: 24 }
    varies_in_pregnancy: true
    explanation:
      about: >-
        Reverse T3 is an inactive form of thyroid hormone. Your body makes more of it when it is
        saving energy.
      low: A low level can follow low T4. On its own, it means little.
      normal: Your body is turning a typical share of T4 into this inactive form.
      high: >-
        A high level is common with illness, stress or eating very little. On its own, it does not
        show a thyroid problem.

  - code: tpo_antibodies
    name: Thyroid peroxidase antibodies
    short_name: TPO antibodies
    loinc_codes: [8099-4, 56477-3]
    aliases:
      - Anti-TPO
      - Anti-TPO antibodies
      - TPOAb
      - Anti-thyroid peroxidase
      - Anti-thyroid peroxidase antibodies
      - Thyroperoxidase antibodies
      - Thyroid peroxidase antibodies TPO
    us: { unit: '[IU]/mL', precision: 0 }
    si: { unit: 'k[IU]/L', precision: 0 }
    explanation:
      about: >-
        These antibodies show whether your immune system is targeting your thyroid. Each lab method
        has its own limit.
      low: Few or none is the expected result.
      normal: There is no sign here that your immune system is attacking your thyroid.
      high: >-
        A high level often points to Hashimoto's disease. It raises the chance of a slow thyroid
        later, even if your TSH is fine now.

  - code: thyroglobulin_antibodies
    name: Thyroglobulin antibodies
    short_name: Tg antibodies
    loinc_codes: [8098-6, 56536-6]
    aliases:
      - Anti-Tg
      - Anti-Tg antibodies
      - TgAb
      - Anti-thyroglobulin
      - Anti-thyroglobulin antibodies
      - Antithyroglobulin antibodies
    us: { unit: '[IU]/mL', precision: 0 }
    si: { unit: 'k[IU]/L', precision: 0 }
    explanation:
      about: >-
        These antibodies target a protein your thyroid uses to make hormones. Each lab method has
        its own limit.
      low: Most healthy people have few or none.
      normal: Your immune system does not appear to be reacting to this thyroid protein.
      high: >-
        A high level can go with an immune condition of the thyroid. Some healthy people have them
        too.
