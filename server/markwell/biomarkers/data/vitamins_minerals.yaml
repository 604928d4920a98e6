system: { code: vitamins_minerals, name: Vitamins and minerals, sort_order: 12 }

biomarkers:
  - code: vitamin_d
    name: Vitamin D (25-hydroxy)
    short_name: Vitamin D
    loinc_codes: [62292-8, 1989-3, 68438-1, 14635-7, 83070-3]
    aliases:
      - 25-hydroxyvitamin D
      - 25-OH vitamin D
      - 25(OH)D
      - 25-OH vitamin D3
      - 25-hydroxyvitamin D3
      - 25-hydroxy vitamin D3
      - Vitamin D3
      - 25-hydroxyvitamin D2+D3
      - Calcidiol
      - 25-hydroxycholecalciferol
      - Vitamin D (25-OH cholecalciferol)
      - 25OHD
    excluded_units: [pmol/L, pg/mL]
    search_terms: [sunshine vitamin]
    us: { unit: ng/mL, precision: 0 }
    si: { unit: nmol/L, precision: 0 }
    conversions:
      - { unit: nmol/L, factor: 2.496 }
    other_entry_units: [ug/L]
    ranges:
      - { low: 30, high: 60 }
    within_person_cv_percent: 7.1
    explanation:
      about: >-
        Vitamin D helps you absorb calcium and keep your bones strong. Your skin makes it in
        sunlight, so it tends to dip in winter.
      low: >-
        A low level is common, above all with little sun or darker skin. Over time, a very low level
        can weaken bones and muscles.
      normal: You have enough vitamin D to support your bones.
      high: >-
        A high level comes from intake rather than from the sun. A very high level can raise calcium
        and strain the kidneys.

  - code: vitamin_b12
    name: Vitamin B12
    short_name: Vitamin B12
    loinc_codes: [2132-9, 14685-2, 16695-9, 35201-3]
    aliases: [B12, Cobalamin, Cyanocobalamin]
    us: { unit: pg/mL, precision: 0 }
    si: { unit: pmol/L, precision: 0 }
    conversions:
      - { unit: pmol/L, factor: 0.7378 }
    other_entry_units: [ng/L]
    ranges:
      - { low: 200, high: 800 }
    varies_in_pregnancy: true
    explanation:
      about: >-
        Your body needs B12 to make red blood cells and keep nerves healthy. It comes mainly from
        animal foods.
      low: >-
        A low level can cause tiredness, tingling or memory trouble. A plant-based diet and poor
        uptake in the gut are common causes.
      normal: >-
        You likely have enough B12. Near the low end, a methylmalonic acid test gives a clearer
        picture.
      high: >-
        A high level most often reflects recent intake. Less often, it goes with a liver, kidney or
        blood condition.

  - code: active_b12
    name: Active B12
    short_name: Active B12
    loinc_codes: [72160-5]
    aliases: [Holotranscobalamin, Holo-TC, HoloTC, Active vitamin B12]
    generic_names: [Vitamin B12, B12]
    us: { unit: pmol/L, precision: 0 }
    si: { unit: pmol/L, precision: 0 }
    ranges:
      - { low: 35 }
    explanation:
      about: This is the part of your B12 that cells are able to use.
      low: Your cells may be short of B12. This can cause tiredness, tingling or anemia.
      normal: Your cells likely have enough B12 to use.
      high: A high level most often reflects recent intake and is rarely a concern.

  - code: folate
    name: Folate
    short_name: Folate
    loinc_codes: [2284-8, 14732-2, 35210-4]
    aliases: [Folic acid, Vitamin B9]
    excluded_specimens: [blood]
    us: { unit: ng/mL, precision: 1 }
    si: { unit: nmol/L, precision: 1 }
    conversions:
      - { unit: nmol/L, factor: 2.266 }
    other_entry_units: [ug/L]
    ranges:
      - { low: 4 }
    varies_in_pregnancy: true
    explanation:
      about: >-
        Folate is a B vitamin that helps make new cells. It is found in leafy greens and beans, and
        it matters a lot in early pregnancy.
      low: >-
        A low level can cause anemia and tiredness. A diet low in greens, alcohol and poor uptake in
        the gut are common causes.
      normal: You have had enough folate in recent days.
      high: A high level usually reflects recent intake. It can hide the signs of low B12.

  - code: methylmalonic_acid
    name: Methylmalonic acid
    short_name: MMA
    loinc_codes: [13964-2]
    aliases: [Methylmalonate]
    us: { unit: nmol/L, precision: 0 }
    si: { unit: nmol/L, precision: 0 }
    conversions:
      - { unit: ug/L, factor: 0.1181 }
    other_entry_units: [umol/L]
    ranges:
      - { high: 400 }
    explanation:
      about: >-
        MMA builds up when your cells are short of B12. It can show this before a B12 test does.
      low: A low level suggests your cells have plenty of B12.
      normal: Your cells appear to be getting enough B12.
      high: Your cells may be short of B12. Slower kidneys can also raise this level.

  - code: vitamin_a
    name: Vitamin A
    short_name: Vitamin A
    loinc_codes: [2923-1, 14905-4]
    aliases: [Retinol]
    us: { unit: ug/dL, precision: 0 }
    si: { unit: umol/L, precision: 2 }
    conversions:
      - { unit: umol/L, factor: 0.03491 }
    other_entry_units: [mg/L]
    ranges:
      - { low: 32.5, high: 78 }
    varies_in_pregnancy: true
    explanation:
      about: Vitamin A supports your eyes, skin and immune system.
      low: >-
        A low level can cause poor night vision and dry eyes. It often goes with trouble absorbing
        fat.
      normal: You have enough vitamin A for your eyes and skin.
      high: >-
        A high level usually comes from high intake. Over time it can harm the liver and bones, and
        it is a risk in pregnancy.

  - code: vitamin_b1
    name: Vitamin B1
    short_name: Vitamin B1
    loinc_codes: [32554-8]
    aliases: [Thiamine, Thiamin]
    us: { unit: nmol/L, precision: 0 }
    si: { unit: nmol/L, precision: 0 }
    explanation:
      about: >-
        Vitamin B1 helps turn food into energy for your nerves and heart. Ranges differ between
        whole blood and plasma tests.
      low: >-
        A low level can cause tiredness, tingling or confusion. Alcohol and gut surgery are common
        causes.
      normal: You have enough B1 for your nerves and heart.
      high: A high level reflects recent intake and is not known to cause harm.

  - code: vitamin_b6
    name: Vitamin B6
    short_name: Vitamin B6
    loinc_codes: [30552-4, 62236-5]
    aliases: [Pyridoxal phosphate, Pyridoxal 5-phosphate, PLP]
    excluded_specimens: [blood]
    us: { unit: ng/mL, precision: 1 }
    si: { unit: nmol/L, precision: 0 }
    conversions:
      - { unit: nmol/L, factor: 4.046 }
    other_entry_units: [ug/L]
    ranges:
      - { low: 5, high: 50 }
    varies_in_pregnancy: true
    explanation:
      about: Vitamin B6 helps your body use protein and make red cells and brain signals.
      low: >-
        A low level can cause anemia, cracked lips or low mood. Alcohol and inflammation can lower
        it.
      normal: You have enough B6 for your nerves and blood.
      high: >-
        A high level comes from high intake. Over months, too much B6 can cause numb or tingling
        hands and feet.

  - code: vitamin_c
    name: Vitamin C
    short_name: Vitamin C
    loinc_codes: [1903-4, 14622-5]
    aliases: [Ascorbic acid, Ascorbate]
    us: { unit: mg/dL, precision: 1 }
    si: { unit: umol/L, precision: 0 }
    conversions:
      - { unit: umol/L, factor: 56.78 }
    other_entry_units: [mg/L]
    ranges:
      - { low: 0.4, high: 2 }
    explanation:
      about: >-
        Vitamin C helps wounds heal and helps you absorb iron. It comes from fruit and vegetables.
      low: A low level can cause easy bruising, sore gums and slow healing. Smoking lowers it.
      normal: You have had enough vitamin C in recent days.
      high: >-
        A high level reflects recent intake. Your kidneys pass the extra, which can add to kidney
        stones.

  - code: vitamin_e
    name: Vitamin E
    short_name: Vitamin E
    loinc_codes: [1823-4, 14590-4]
    aliases: [Alpha-tocopherol, Vitamin E alpha tocopherol]
    us: { unit: mg/L, precision: 1 }
    si: { unit: umol/L, precision: 0 }
    conversions:
      - { unit: umol/L, factor: 2.322 }
    other_entry_units: [mg/dL]
    ranges:
      - { low: 5.5, high: 17 }
    varies_in_pregnancy: true
    explanation:
      about: Vitamin E protects your cells from damage. It is found in nuts, seeds and plant oils.
      low: >-
        A low level is rare and usually means trouble absorbing fat. Over time it can affect nerves.
      normal: You have enough vitamin E to protect your cells.
      high: >-
        A high level can reflect high intake or high blood fats. A very high level can make you
        bleed more easily.

  - code: zinc
    name: Zinc
    short_name: Zinc
    loinc_codes: [5763-8, 14955-9]
    aliases: [Zn]
    excluded_specimens: [blood]
    us: { unit: ug/dL, precision: 0 }
    si: { unit: umol/L, precision: 1 }
    conversions:
      - { unit: umol/L, factor: 0.153 }
    other_entry_units: [ug/L]
    ranges:
      - { low: 60, high: 130 }
    varies_in_pregnancy: true
    explanation:
      about: Zinc supports your immune system, wound healing and sense of taste.
      low: >-
        A low level can cause hair loss, slow healing or dulled taste. It also dips after meals and
        during illness.
      normal: You have a healthy amount of zinc in your blood.
      high: >-
        A high level usually comes from high intake. Over time, too much zinc can lower your copper.

  - code: copper
    name: Copper
    short_name: Copper
    loinc_codes: [5631-7, 14665-4]
    aliases: [Cu]
    excluded_specimens: [blood]
    us: { unit: ug/dL, precision: 0 }
    si: { unit: umol/L, precision: 1 }
    conversions:
      - { unit: umol/L, factor: 0.1574 }
    other_entry_units: [ug/L]
    ranges:
      - { sex: female, low: 80, high: 155 }
      - { sex: male, low: 70, high: 140 }
    varies_in_pregnancy: true
    explanation:
      about: Copper helps your body use iron and keep nerves healthy.
      low: >-
        A low level can cause anemia or numbness. Too much zinc, poor uptake and a rare inherited
        condition can lower it.
      normal: You have a healthy amount of copper in your blood.
      high: >-
        Estrogen, pregnancy and inflammation often raise it. Less often, it goes with liver disease.

  - code: selenium
    name: Selenium
    short_name: Selenium
    loinc_codes: [5724-0, 25521-6]
    excluded_specimens: [blood]
    us: { unit: ug/L, precision: 0 }
    si: { unit: umol/L, precision: 2 }
    conversions:
      - { unit: umol/L, factor: 0.01266 }
    ranges:
      - { low: 70, high: 150 }
    varies_in_pregnancy: true
    explanation:
      about: >-
        Selenium helps your thyroid work and protects your cells. Fish, eggs and Brazil nuts are
        rich in it.
      low: >-
        A low level can affect your thyroid and muscles. It reflects diet or poor uptake in the gut.
      normal: You have enough selenium for your thyroid.
      high: A high level comes from high intake. Too much can cause hair loss and brittle nails.

  - code: omega_3_index
    name: Omega-3 index
    short_name: Omega-3 index
    aliases: [HS-Omega-3 index]
    search_terms: [omega-3]
    us: { unit: '%', precision: 1 }
    si: { unit: '%', precision: 1 }
    ranges:
      - { low: 4 }
    explanation:
      about: >-
        This is the share of fat in your red cells that is omega-3. It reflects the past few months
        of your diet.
      low: >-
        A low share usually means you eat little oily fish. It is linked with a higher heart risk.
      normal: >-
        You have a fair to good amount of omega-3. Around 8% or more is linked with the lowest heart
        risk.
      high: A high share reflects a lot of omega-3 in your diet and is rarely a concern.
