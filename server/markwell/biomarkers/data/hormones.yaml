system: { code: hormones, name: Hormones, sort_order: 11 }

biomarkers:
  - code: testosterone
    name: Total testosterone
    short_name: Testosterone
    loinc_codes: [2986-8, 14913-8, 105121-8, 83115-6, 83116-4, 35224-5]
    aliases: ['Testosterone, total, males (adult)', Testosterone (T)]
    excluded_units: [pmol/L, pg/mL]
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

  - code: free_testosterone
    name: Free testosterone
    short_name: Free testosterone
    loinc_codes: [2991-8, 14914-6, 103227-5, 96559-0]
    aliases: [Free testosterone direct]
    generic_names: [Testosterone]
    us: { unit: pg/mL, precision: 1 }
    si: { unit: pmol/L, precision: 0 }
    conversions:
      - { unit: pmol/L, factor: 3.467 }
    other_entry_units: [ng/dL, nmol/L]
    varies_in_pregnancy: true
    explanation:
      about: >-
        This is the small part of your testosterone that is free to act on cells. Ranges differ a
        lot between lab methods.
      low: A low level can go with low sex drive and low energy, even when the total looks fine.
      normal: Your cells have a typical amount of testosterone to use.
      high: >-
        In women, a high level can cause acne, extra hair or irregular periods. It often goes with
        low SHBG.

  - code: shbg
    name: Sex hormone-binding globulin
    short_name: SHBG
    loinc_codes: [13967-5]
    aliases: [Sex Horm Binding Glob]
    us: { unit: nmol/L, precision: 0 }
    si: { unit: nmol/L, precision: 0 }
    ranges:
      - { sex: female, low: 18, high: 144 }
      - { sex: male, low: 10, high: 57 }
    varies_in_pregnancy: true
    explanation:
      about: >-
        SHBG is a protein that holds on to testosterone and estrogen. It sets how much of each is
        free to act.
      low: >-
        A low level leaves more hormone free. It often goes with insulin resistance, extra weight or
        a slow thyroid.
      normal: A typical share of your sex hormones is free to act.
      high: >-
        A high level leaves less hormone free. Estrogen, age, a fast thyroid and liver disease can
        raise it.

  - code: estradiol
    name: Estradiol
    short_name: Estradiol
    loinc_codes: [2243-4, 14715-7, 83096-8, 83097-6, 35207-0]
    aliases: [E2, 17-beta estradiol, Estradiol sensitive, Estradiol ultrasensitive]
    search_terms: [estrogen, oestrogen]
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

  - code: progesterone
    name: Progesterone
    short_name: Progesterone
    loinc_codes: [2839-9, 14890-8, 83109-9, 83110-7]
    us: { unit: ng/mL, precision: 1 }
    si: { unit: nmol/L, precision: 1 }
    conversions:
      - { unit: nmol/L, factor: 3.18 }
    other_entry_units: [ug/L]
    ranges:
      - { sex: male, high: 1.4 }
    varies_in_pregnancy: true
    explanation:
      about: >-
        Progesterone readies the womb for pregnancy. It rises after ovulation, so the day of the
        test matters.
      low: >-
        A low level is normal before ovulation and after menopause. A week before a period, it can
        mean no egg was released.
      normal: >-
        Your level fits the range shown. In women, a rise late in the cycle is a sign of ovulation.
      high: >-
        A high level is normal after ovulation and in pregnancy. Less often, it comes from a cyst or
        the adrenal glands.

  - code: fsh
    name: Follicle-stimulating hormone
    short_name: FSH
    loinc_codes: [15067-2, 83098-4]
    aliases:
      - Follitropin
      - Follicle stim. hormone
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
        This signal fits the range shown. In women, it is easiest to read on about day three of the
        cycle.
      high: >-
        A high level means the brain is pushing the ovaries or testes harder. This is expected
        around and after menopause.

  - code: lh
    name: Luteinizing hormone
    short_name: LH
    loinc_codes: [10501-5, 83103-2]
    aliases: [Luteinising hormone, Lutropin]
    us: { unit: 'm[IU]/mL', precision: 1 }
    si: { unit: '[IU]/L', precision: 1 }
    ranges:
      - { sex: male, low: 2, high: 9 }
    varies_in_pregnancy: true
    explanation:
      about: >-
        LH is a signal from your brain. It triggers ovulation, or tells the testes to make
        testosterone.
      low: >-
        A low level can mean the brain's signal is weak. Stress, low body weight and hard training
        can cause this.
      normal: >-
        Your level fits the range shown. In women, it peaks for a day or two in the middle of the
        cycle.
      high: >-
        A high level is normal just before ovulation and after menopause. It can also go with PCOS
        or less active testes.

  - code: amh
    name: Anti-Müllerian hormone
    short_name: AMH
    loinc_codes: [38476-8, 83104-0, 48377-6, 83105-7]
    aliases: [Antimullerian hormone, Mullerian inhibiting substance]
    search_terms: [ovarian reserve, egg count]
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

  - code: prolactin
    name: Prolactin
    short_name: Prolactin
    loinc_codes: [2842-3, 15081-3, 20568-2, 83111-5]
    aliases: [PRL]
    us: { unit: ng/mL, precision: 1 }
    si: { unit: ug/L, precision: 1 }
    conversions:
      - { unit: 'm[IU]/L', factor: 21.2 }
    ranges:
      - { sex: female, low: 4, high: 25 }
      - { sex: male, low: 4, high: 15 }
    varies_in_pregnancy: true
    explanation:
      about: >-
        Prolactin is the hormone that starts milk production. It also affects periods and sex drive.
      low: A low level is rarely a concern outside of breastfeeding.
      normal: Prolactin is unlikely to be affecting your cycle or sex drive.
      high: >-
        Stress, sleep and breastfeeding all raise it. A level that stays high can come from a slow
        thyroid or a small growth on the pituitary gland.

  - code: dhea_sulfate
    name: DHEA sulfate
    short_name: DHEA-S
    loinc_codes: [2191-5, 14688-6, 107494-7]
    aliases: [DHEAS, DHEA-SO4, Dehydroepiandrosterone sulfate, SDHEA]
    us: { unit: ug/dL, precision: 0 }
    si: { unit: umol/L, precision: 2 }
    conversions:
      - { unit: umol/L, factor: 0.02714 }
    ranges:
      - { sex: female, max_age: 34, low: 65, high: 380 }
      - { sex: female, min_age: 35, max_age: 54, low: 35, high: 335 }
      - { sex: female, min_age: 55, low: 10, high: 245 }
      - { sex: male, max_age: 34, low: 160, high: 490 }
      - { sex: male, min_age: 35, max_age: 54, low: 45, high: 425 }
      - { sex: male, min_age: 55, low: 15, high: 295 }
    varies_in_pregnancy: true
    explanation:
      about: >-
        DHEA-S comes from your adrenal glands, and your body turns it into sex hormones. It falls
        steadily with age.
      low: A low level is common with age. Less often, it points to less active adrenal glands.
      normal: Your adrenal glands are making a typical amount for your age.
      high: >-
        In women, a high level can cause acne or extra hair, as in PCOS. A very high level can point
        to an adrenal problem.

  - code: cortisol
    name: Cortisol
    short_name: Cortisol
    loinc_codes: [2143-6, 9813-7, 14675-3, 14679-5, 101586-6, 83088-5, 83090-1, 35202-1]
    aliases: [Cortisol AM, Morning cortisol, Cortisol 8 AM, Cortisol 9 AM, Cortisol random]
    search_terms: [stress hormone]
    us: { unit: ug/dL, precision: 1 }
    si: { unit: nmol/L, precision: 0 }
    conversions:
      - { unit: nmol/L, factor: 27.59 }
    ranges:
      - { low: 5, high: 25 }
    varies_in_pregnancy: true
    explanation:
      about: >-
        Cortisol is your main stress hormone. It peaks soon after you wake, and the range assumes a
        morning test.
      low: >-
        A low level is normal late in the day. In the morning, it can mean your adrenal glands make
        too little.
      normal: Your level is typical for the morning.
      high: >-
        Stress, illness, poor sleep and estrogen can raise it. One high result rarely means an
        adrenal problem.

  - code: igf_1
    name: Insulin-like growth factor 1
    short_name: IGF-1
    loinc_codes: [2484-4, 29775-4]
    aliases: [IGF-I, Insulin-like growth factor I, Somatomedin C]
    us: { unit: ng/mL, precision: 0 }
    si: { unit: nmol/L, precision: 1 }
    conversions:
      - { unit: nmol/L, factor: 0.1307 }
    other_entry_units: [ug/L]
    ranges:
      - { max_age: 24, low: 110, high: 480 }
      - { min_age: 25, max_age: 39, low: 80, high: 330 }
      - { min_age: 40, max_age: 54, low: 55, high: 270 }
      - { min_age: 55, low: 35, high: 230 }
    varies_in_pregnancy: true
    explanation:
      about: >-
        IGF-1 reflects how much growth hormone you make. It supports muscle and bone, and it falls
        with age.
      low: A low level can go with eating too little, liver disease or low growth hormone.
      normal: Your growth hormone activity looks typical for your age.
      high: A level that stays high can mean your body makes too much growth hormone.

  - code: parathyroid_hormone
    name: Parathyroid hormone
    short_name: PTH
    loinc_codes: [2731-8, 14866-8, 90741-0, 95768-8]
    aliases: [PTH intact, iPTH, Intact parathyroid hormone, Parathormone, Parathyrin intact]
    us: { unit: pg/mL, precision: 0 }
    si: { unit: pmol/L, precision: 1 }
    conversions:
      - { unit: pmol/L, factor: 0.106 }
    other_entry_units: [ng/L]
    ranges:
      - { low: 10, high: 65 }
    varies_in_pregnancy: true
    explanation:
      about: >-
        PTH controls the calcium in your blood. It is best read along with calcium and vitamin D.
      low: >-
        A low level is the normal response to high calcium. With low calcium, it suggests these
        glands are making too little.
      normal: Your level is typical. It may still be too high if your calcium is also high.
      high: >-
        Low vitamin D and kidney disease often raise it. With high calcium, it suggests an
        overactive parathyroid gland.

  - code: hcg
    name: Human chorionic gonadotropin
    short_name: hCG
    loinc_codes: [19080-1, 21198-7, 20415-6]
    aliases:
      - Beta hCG
      - β-hCG
      - bHCG
      - hCG beta subunit
      - Beta human chorionic gonadotropin
      - Human chorionic gonadotrophin
      - Choriogonadotropin
    search_terms: [pregnancy hormone]
    us: { unit: 'm[IU]/mL', precision: 0 }
    si: { unit: '[IU]/L', precision: 0 }
    ranges:
      - { high: 5, is_high_inclusive: false }
    varies_in_pregnancy: true
    explanation:
      about: hCG is the hormone made in pregnancy. It rises quickly in the first weeks.
      low: >-
        A very low level is expected when you are not pregnant. In early pregnancy, the trend says
        more than one result.
      normal: >-
        Your level fits the range shown. Under 5 usually means no pregnancy, though a very early
        test can miss one.
      high: >-
        A high level most often means pregnancy. It can rise a little after menopause, and rarely it
        comes from a tumor.
