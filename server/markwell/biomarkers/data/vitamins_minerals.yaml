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
      - Vitamine D
      - 25-OH vitamine D
      - Vitamina D
      - 25-OH vitamina D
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
    loinc_codes: [2132-9, 14685-2, 16695-9]
    aliases: [B12, Cobalamin, Cyanocobalamin, Vitamine B12, Vitamina B12, Kobalamin]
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
