system: { code: electrolytes, name: Electrolytes, sort_order: 10 }

biomarkers:
  - code: sodium
    name: Sodium
    short_name: Sodium
    loinc_codes: [2951-2, 2947-0, 77139-4, 39791-9, 32717-1, 39792-7]
    aliases_by_unit:
      mmol/L: [Na]
      meq/L: [Na]
    us: { unit: meq/L, precision: 0 }
    si: { unit: mmol/L, precision: 0 }
    conversions:
      - { unit: mmol/L, factor: 1 }
    ranges:
      - { low: 136, high: 145 }
    critical_limits:
      - { operator: <=, limit: 126 }
      - { operator: '>=', limit: 155 }
    within_person_cv_percent: 0.5
    explanation:
      about: >-
        Sodium controls the balance of water in your body. Your nerves and muscles need it to work.
      low: >-
        A low level usually means your body is holding too much water. It can cause headache, nausea
        or confusion.
      normal: Your body is keeping salt and water in balance.
      high: >-
        A high level usually means you have lost more water than you drank. It can cause thirst and
        confusion.

  - code: potassium
    name: Potassium
    short_name: Potassium
    loinc_codes: [2823-3, 6298-4, 77142-8, 39789-3, 32713-0, 39790-1]
    aliases_by_unit:
      mmol/L: [K]
      meq/L: [K]
    us: { unit: meq/L, precision: 1 }
    si: { unit: mmol/L, precision: 1 }
    conversions:
      - { unit: mmol/L, factor: 1 }
    ranges:
      - { low: 3.5, high: 5 }
    critical_limits:
      - { operator: <=, limit: 2.9 }
      - { operator: '>', limit: 6 }
    within_person_cv_percent: 4.1
    explanation:
      about: Potassium keeps your heartbeat steady and helps your muscles and nerves work.
      low: >-
        A low level can follow vomiting, diarrhea or heavy sweating. It can cause cramps, weakness
        or an uneven heartbeat.
      normal: Your potassium is at the level that your heart and muscles need.
      high: >-
        A high level can upset your heart rhythm and may mean your kidneys are clearing less of it.
        Cells that burst in the sample can also give a false high.

  - code: chloride
    name: Chloride
    short_name: Chloride
    loinc_codes: [2075-0, 2069-3, 77138-6, 41649-5, 41650-3, 51590-8]
    aliases: [Cl]
    us: { unit: meq/L, precision: 0 }
    si: { unit: mmol/L, precision: 0 }
    conversions:
      - { unit: mmol/L, factor: 1 }
    ranges:
      - { low: 98, high: 106 }
    critical_limits:
      - { operator: <, limit: 80 }
      - { operator: '>', limit: 120 }
    within_person_cv_percent: 1.1
    explanation:
      about: Chloride works with sodium to balance the fluids and acids in your body.
      low: A low level can follow vomiting or heavy sweating. It often falls along with sodium.
      normal: This salt is in balance with the water in your body.
      high: >-
        A high level often means you were short of fluids. It can also go with extra acid in the
        blood.

  - code: carbon_dioxide
    name: Bicarbonate (total CO2)
    short_name: Bicarbonate
    loinc_codes:
      - 2028-9
      - 1963-8
      - 20565-8
      - 14627-4
      - 77143-6
      - 1959-6
      - 2027-1
      - 34728-6
      - 48391-7
      - 57922-7
      - 1960-4
      - 1961-2
      - 1962-0
      - 2026-3
    aliases: [Carbon dioxide, CO2, TCO2, HCO3, Bicarb, ECO2]
    us: { unit: meq/L, precision: 0 }
    si: { unit: mmol/L, precision: 0 }
    conversions:
      - { unit: mmol/L, factor: 1 }
    ranges:
      - { low: 23, high: 30 }
    varies_in_pregnancy: true
    critical_limits:
      - { operator: <, limit: 10 }
      - { operator: '>', limit: 40 }
    within_person_cv_percent: 4.0
    explanation:
      about: >-
        Bicarbonate keeps your blood from getting too acidic. Your lungs and kidneys control its
        level.
      low: >-
        A low level can mean extra acid in your blood, such as from diarrhea or kidney trouble. It
        also drops if the sample sits open.
      normal: The acids and bases in your blood appear to be in balance.
      high: >-
        A high level can follow vomiting or loss of fluids. It can also go with long-term lung
        problems.

  - code: anion_gap
    name: Anion gap
    short_name: Anion gap
    loinc_codes: [33037-3, 10466-1, 1863-0, 41276-7]
    aliases: [AGAP, Anion gap 3]
    us: { unit: meq/L, precision: 0 }
    si: { unit: mmol/L, precision: 0 }
    conversions:
      - { unit: mmol/L, factor: 1 }
    explanation:
      about: >-
        The anion gap is worked out from the salts in your blood to check for extra acid. Labs use
        different formulas, so ranges vary.
      low: A low gap is uncommon. It most often reflects low albumin or a quirk of the test.
      normal: There is no sign of extra acid building up in your blood.
      high: >-
        A high gap can mean acid is building up. Fasting, hard exercise, kidney disease and
        uncontrolled diabetes are possible causes.

  - code: calcium
    name: Calcium
    short_name: Calcium
    loinc_codes: [17861-6, 49765-1, 2000-8, 1996-8, 42857-3, 35246-8]
    aliases: [Calcium (Ca)]
    aliases_by_unit:
      mg/dL: [Ca]
      mmol/L: [Ca]
    us: { unit: mg/dL, precision: 1 }
    si: { unit: mmol/L, precision: 2 }
    conversions:
      - { unit: mmol/L, factor: 0.2495 }
      - { unit: meq/L, factor: 0.499 }
    other_entry_units: [mg/L]
    ranges:
      - { low: 8.6, high: 10.2 }
    varies_in_pregnancy: true
    critical_limits:
      - { operator: <=, limit: 7 }
      - { operator: '>=', limit: 13 }
    within_person_cv_percent: 1.8
    explanation:
      about: >-
        Calcium in your blood helps your nerves, muscles and heart work. It does not show how strong
        your bones are.
      low: >-
        A low level often just reflects low albumin. It can also come from low vitamin D, and may
        cause tingling or cramps.
      normal: Your body is keeping blood calcium in its narrow healthy range.
      high: >-
        A high level is most often due to an overactive parathyroid gland. It can cause thirst,
        constipation or kidney stones.

  - code: corrected_calcium
    name: Corrected calcium
    short_name: Corrected calcium
    loinc_codes: [46099-8, 29265-6]
    aliases:
      - Adjusted calcium
      - Calcium corrected for albumin
      - Albumin-corrected calcium
      - Albumin-adjusted calcium
      - Calcium adj
      - Calcium corr
      - Ca corrected
      - Cor. calcium
    generic_names: [Calcium, Ca]
    us: { unit: mg/dL, precision: 1 }
    si: { unit: mmol/L, precision: 2 }
    conversions:
      - { unit: mmol/L, factor: 0.2495 }
    ranges:
      - { low: 8.6, high: 10.2 }
    critical_limits:
      - { operator: <=, limit: 7 }
      - { operator: '>=', limit: 13 }
    explanation:
      about: This is your calcium level, adjusted for the amount of albumin that carries it.
      low: >-
        Your calcium is low even after allowing for albumin. Low vitamin D, low magnesium and kidney
        disease are common causes.
      normal: Your calcium is at a healthy level once albumin is allowed for.
      high: >-
        Your calcium is high even after allowing for albumin. An overactive parathyroid gland is the
        most common cause.

  - code: ionized_calcium
    name: Ionized calcium
    short_name: Ionized calcium
    loinc_codes:
      - 17864-0
      - 1995-0
      - 1994-3
      - 12180-6
      - 13959-2
      - 17863-2
      - 38230-9
      - 41645-3
      - 59471-3
      - 34581-9
      - 41644-6
      - 47596-2
    aliases: [Free calcium, iCa, Ca ionized, Calcium ion, Ionized calcium (Ca++)]
    generic_names: [Calcium, Ca]
    us: { unit: mg/dL, precision: 2 }
    si: { unit: mmol/L, precision: 2 }
    conversions:
      - { unit: mmol/L, factor: 0.2495 }
      - { unit: meq/L, factor: 0.499 }
    ranges:
      - { low: 4.5, high: 5.3 }
    critical_limits:
      - { operator: <, limit: 3.2 }
      - { operator: '>', limit: 6.4 }
    explanation:
      about: This is the free, active calcium that your nerves, muscles and heart use.
      low: A low level can cause tingling, cramps or an uneven heartbeat.
      normal: Your active calcium is at the level your body needs.
      high: >-
        A high level can cause thirst, tiredness or constipation. It often comes from an overactive
        parathyroid gland.

  - code: magnesium
    name: Magnesium
    short_name: Magnesium
    loinc_codes: [19123-9, 2601-3, 21377-7, 35249-2]
    aliases: [Magnesium (Mg++)]
    aliases_by_unit:
      mg/dL: [Mg, MAG]
      mmol/L: [Mg]
      meq/L: [Mg]
    us: { unit: mg/dL, precision: 1 }
    si: { unit: mmol/L, precision: 2 }
    conversions:
      - { unit: mmol/L, factor: 0.4114 }
      - { unit: meq/L, factor: 0.8228 }
    ranges:
      - { low: 1.6, high: 2.6 }
    varies_in_pregnancy: true
    critical_limits:
      - { operator: <=, limit: 1 }
      - { operator: '>=', limit: 5 }
    within_person_cv_percent: 2.9
    explanation:
      about: >-
        Magnesium helps your muscles, nerves and heart rhythm. Most of it is stored in your bones
        and cells.
      low: >-
        A low level can cause cramps, twitching or an uneven heartbeat. Diarrhea, alcohol and
        diabetes are common causes.
      normal: >-
        The magnesium in your blood is at a healthy level. It may not reflect all that your cells
        hold.
      high: >-
        A high level is uncommon and most often means the kidneys are clearing less. It can cause
        weakness or nausea.

  - code: phosphate
    name: Phosphate
    short_name: Phosphate
    loinc_codes: [2777-1, 14879-1, 35221-1, 2774-8]
    aliases:
      - Phosphorus
      - Phosphorous
      - Inorganic phosphate
      - Inorganic phosphorus
      - Phosphate (as phosphorus)
      - PHOS
      - PO4
      - Phosphate (P)
      - Phosphorus (P)
    us: { unit: mg/dL, precision: 1 }
    si: { unit: mmol/L, precision: 2 }
    conversions:
      - { unit: mmol/L, factor: 0.3229 }
    ranges:
      - { low: 2.5, high: 4.5 }
    critical_limits:
      - { operator: <=, limit: 1 }
      - { operator: '>', limit: 9 }
    explanation:
      about: Phosphate works with calcium to build bone, and your cells use it to store energy.
      low: >-
        A low level can go with low vitamin D, alcohol or a recent meal. A very low level causes
        weakness.
      normal: Your kidneys and hormones are keeping phosphate in balance.
      high: >-
        A high level most often means your kidneys are clearing less. A delay in testing the sample
        can also raise it.

  - code: osmolality
    name: Osmolality
    short_name: Osmolality
    loinc_codes: [2692-2, 18182-6]
    us: { unit: mosm/kg, precision: 0 }
    si: { unit: mosm/kg, precision: 0 }
    ranges:
      - { low: 275, high: 295 }
    varies_in_pregnancy: true
    explanation:
      about: Osmolality shows how concentrated your blood is.
      low: Your blood is more dilute than usual, often along with low sodium.
      normal: The water and salts in your blood are in balance.
      high: >-
        Your blood is more concentrated than usual. Lack of fluids and high blood sugar are common
        causes.
