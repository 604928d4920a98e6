system: { code: electrolytes, name: Electrolytes, sort_order: 10 }

biomarkers:
  - code: sodium
    name: Sodium
    short_name: Sodium
    loinc_codes: [2951-2, 2947-0, 77139-4]
    aliases: [Natrium, Sodio]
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
    loinc_codes: [2823-3, 6298-4, 77142-8]
    aliases: [Kalium, Potasio, Potassio]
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
    loinc_codes: [2075-0, 2069-3, 77138-6]
    aliases: [Cl, Chlorid, Chlorure, Chlore, Cloro]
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
    loinc_codes: [2028-9, 1963-8, 20565-8, 14627-4, 77143-6]
    aliases: [Carbon dioxide, CO2, TCO2, HCO3, Bicarb, Bikarbonat, Bicarbonato]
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

  - code: calcium
    name: Calcium
    short_name: Calcium
    loinc_codes: [17861-6, 49765-1, 2000-8, 1996-8]
    aliases: [Kalzium, Calcio]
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

  - code: magnesium
    name: Magnesium
    short_name: Magnesium
    loinc_codes: [19123-9, 2601-3, 21377-7]
    aliases: [Magnesio]
    aliases_by_unit:
      mg/dL: [Mg]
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
