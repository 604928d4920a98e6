system: { code: hormones, name: Hormones, sort_order: 11 }

biomarkers:
  - code: testosterone
    name: Total testosterone
    short_name: Testosterone
    loinc_codes: [2986-8, 14913-8]
    aliases: [Testosteron, Testosterona]
    us: { unit: ng/dL, precision: 0 }
    si: { unit: nmol/L, precision: 1 }
    conversions:
      - { unit: nmol/L, factor: 0.03467 }
    other_entry_units: [ng/mL]
    ranges:
      - { sex: female, low: 18, high: 54 }
      - { sex: male, low: 291, high: 1100 }
    varies_in_pregnancy: true
    within_person_cv_percent: 12.5
    explanation:
      about: >-
        Testosterone supports sex drive, muscle, bone and mood in all sexes. It is highest in the
        morning.
      low: >-
        A low level can go with low energy and low sex drive. Poor sleep, extra weight, illness or a
        late-day test can lower it.
      normal: Your level is typical for your sex.
      high: >-
        In women, a high level can cause acne, extra hair or irregular periods, as in PCOS. In men,
        it often reflects high SHBG.

  - code: estradiol
    name: Estradiol
    short_name: Estradiol
    loinc_codes: [2243-4, 14715-7]
    aliases:
      - E2
      - 17-beta estradiol
      - Estradiol sensitive
      - Estradiol ultrasensitive
      - Ostradiol
      - Estradiolo
    us: { unit: pg/mL, precision: 0 }
    si: { unit: pmol/L, precision: 0 }
    conversions:
      - { unit: pmol/L, factor: 3.671 }
    ranges:
      - { sex: male, low: 20, high: 50 }
    varies_in_pregnancy: true
    within_person_cv_percent: 15.0
    explanation:
      about: >-
        Estradiol is the main form of estrogen. It shapes the monthly cycle and protects bones, and
        it changes a lot from day to day.
      low: >-
        A low level is expected after menopause. Before then, it can go with too little food, hard
        training or less active ovaries.
      normal: >-
        Your level fits the range shown. In women, its meaning depends on the day of the cycle.
      high: >-
        A high level is normal near ovulation and in pregnancy. In men, it can go with extra body
        fat or liver disease.

  - code: fsh
    name: Follicle-stimulating hormone
    short_name: FSH
    loinc_codes: [15067-2]
    aliases: [Follitropin]
    us: { unit: 'm[IU]/mL', precision: 1 }
    si: { unit: '[IU]/L', precision: 1 }
    ranges:
      - { sex: male, low: 1, high: 7 }
    varies_in_pregnancy: true
    within_person_cv_percent: 12.4
    explanation:
      about: >-
        FSH is a signal from your brain. It tells the ovaries to ripen eggs, or the testes to make
        sperm.
      low: >-
        A low level can mean the brain is sending a weak signal. Stress, low body weight and
        pregnancy can all lower it.
      normal: >-
        Your level fits the range shown. In women, its meaning depends on the day of the cycle.
      high: >-
        A high level means the brain is pushing the ovaries or testes harder. This is expected
        around and after menopause.

  - code: amh
    name: Anti-Müllerian hormone
    short_name: AMH
    loinc_codes: [38476-8, 83104-0, 48377-6, 83105-7]
    aliases: [Antimullerian hormone, Mullerian inhibiting substance, Anti-Muller-Hormon]
    us: { unit: ng/mL, precision: 2 }
    si: { unit: pmol/L, precision: 1 }
    conversions:
      - { unit: pmol/L, factor: 7.14 }
    varies_in_pregnancy: true
    within_person_cv_percent: 19.2
    explanation:
      about: >-
        AMH gives a rough idea of how many eggs remain in the ovaries. It falls with age and says
        nothing about egg quality.
      low: >-
        A low level suggests fewer eggs remain than is typical. On its own, it does not predict your
        chance of getting pregnant.
      normal: Your egg supply looks typical for the range shown.
      high: A high level means many small follicles in the ovaries. This is common in PCOS.
