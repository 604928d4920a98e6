system: { code: blood_count, name: Blood count, sort_order: 5 }

biomarkers:
  - code: hemoglobin
    name: Hemoglobin
    short_name: Hemoglobin
    loinc_codes:
      - 718-7
      - 20509-6
      - 59260-0
      - 30350-3
      - 30313-1
      - 105274-5
      - 93846-4
      - 14775-1
      - 30352-9
      - 55782-7
      - 35183-3
    aliases: [Hb, Hgb]
    aliases_by_unit:
      g/dL: [Hb%]
    excluded_specimens: [serum, plasma]
    excluded_units: [mg/dL, pg]
    us: { unit: g/dL, precision: 1 }
    si: { unit: g/L, precision: 0 }
    conversions:
      - { unit: mmol/L, factor: 0.6206 }
    ranges:
      - { sex: female, low: 12, high: 16 }
      - { sex: male, low: 14, high: 18 }
    varies_in_pregnancy: true
    critical_limits:
      - { operator: <=, limit: 7 }
      - { operator: '>=', limit: 20 }
    possible_values: { high: 35 }
    within_person_cv_percent: 2.7
    explanation:
      about: >-
        Hemoglobin is the protein in red blood cells that carries oxygen from your lungs to your
        body.
      low: >-
        A low level is called anemia, and it can make you tired or short of breath. Low iron, low
        B12 and blood loss are common causes.
      normal: Your blood can carry a healthy amount of oxygen.
      high: >-
        A high level can come from lack of fluids, smoking, high altitude or sleep apnea. Rarely,
        the bone marrow makes too many red cells.

  - code: hematocrit
    name: Hematocrit
    short_name: Hematocrit
    loinc_codes: [4544-3, 20570-8, 4545-0, 31100-1, 71833-8, 32354-3, 41654-5, 42908-4, 48703-3]
    aliases: [Hct, PCV, Packed cell volume]
    us: { unit: '%', precision: 1 }
    si: { unit: L/L, precision: 2 }
    conversions:
      - { unit: '{ratio}', factor: 0.01 }
    ranges:
      - { sex: female, low: 37, high: 47 }
      - { sex: male, low: 42, high: 50 }
    varies_in_pregnancy: true
    critical_limits:
      - { operator: <=, limit: 20 }
      - { operator: '>=', limit: 60 }
    possible_values: { low: 1, high: 100 }
    within_person_cv_percent: 2.8
    explanation:
      about: Hematocrit is the share of your blood that is made of red cells.
      low: >-
        You have fewer red cells than expected, which is a sign of anemia. Blood loss, low iron and
        pregnancy are common causes.
      normal: Red cells and fluid are in good balance in your blood.
      high: >-
        Your blood is thicker than usual, often from lack of fluids. Smoking, high altitude and lung
        problems can also raise it.

  - code: erythrocytes
    name: Red blood cell count
    short_name: Red cells
    loinc_codes: [789-8, 26453-1, 790-6]
    aliases: [RBC, RCC, Erythrocytes, Red blood corpuscles, Red blood count]
    excluded_units: [/mL]
    search_terms: [red blood cells]
    us: { unit: 10*6/uL, precision: 2 }
    si: { unit: 10*12/L, precision: 2 }
    ranges:
      - { sex: female, low: 4.2, high: 5.4 }
      - { sex: male, low: 4.7, high: 6.1 }
    varies_in_pregnancy: true
    possible_values: { high: 15 }
    within_person_cv_percent: 2.6
    explanation:
      about: This is the number of red blood cells, which carry oxygen around your body.
      low: >-
        A low count often goes with anemia. Causes include blood loss, low iron, low B12 and kidney
        disease.
      normal: Your bone marrow is making the expected number of red cells.
      high: >-
        A high count can come from lack of fluids, smoking or high altitude. Some people inherit
        many small red cells.

  - code: mcv
    name: Mean corpuscular volume
    short_name: MCV
    loinc_codes: [787-2, 30428-7]
    aliases: [Mean cell volume, Mean red cell volume, Erythrocyte mean corpuscular volume]
    us: { unit: fL, precision: 1 }
    si: { unit: fL, precision: 1 }
    ranges:
      - { low: 80, high: 98 }
    within_person_cv_percent: 0.8
    explanation:
      about: MCV is the average size of your red blood cells. It helps show the cause of anemia.
      low: >-
        Your red cells are smaller than usual. Low iron is the most common cause, and some people
        inherit small cells.
      normal: Your red cells are a typical size.
      high: >-
        Your red cells are larger than usual. Low B12, low folate, alcohol and a slow thyroid are
        common causes.

  - code: mch
    name: Mean corpuscular hemoglobin
    short_name: MCH
    loinc_codes: [785-6, 28539-5]
    aliases:
      - Mean cell hemoglobin
      - Mean cell Hb
      - Mean corpuscular Hb
      - Erythrocyte mean corpuscular hemoglobin
      - MCH (HbE)
    us: { unit: pg, precision: 1 }
    si: { unit: pg, precision: 1 }
    conversions:
      - { unit: fmol, factor: 0.06206 }
    ranges:
      - { low: 27, high: 33 }
    explanation:
      about: MCH is the average amount of hemoglobin in each red blood cell.
      low: Each red cell carries less hemoglobin than usual. Low iron is the most common cause.
      normal: Each red cell carries a typical amount of hemoglobin.
      high: This usually means your red cells are large, as with low B12, low folate or alcohol use.

  - code: mchc
    name: Mean corpuscular hemoglobin concentration
    short_name: MCHC
    loinc_codes: [786-4, 28540-3]
    aliases:
      - Mean cell hemoglobin concentration
      - Mean corpuscular Hb concentration
      - Mean cell Hb concentration
      - Mean corpuscular hemoglobin conc
      - MCH concentration (MCHC)
      - Erythrocyte mean corpuscular hemoglobin concentration
      - Mean cell hemoglobin con
    us: { unit: g/dL, precision: 1 }
    si: { unit: g/L, precision: 0 }
    conversions:
      - { unit: mmol/L, factor: 0.6206 }
      - { unit: '%', factor: 1 }
    ranges:
      - { low: 32, high: 36 }
    possible_values: { high: 100 }
    explanation:
      about: MCHC shows how tightly hemoglobin is packed inside your red blood cells.
      low: Your red cells are paler than usual, most often from low iron.
      normal: Your red cells are filled with hemoglobin as expected.
      high: >-
        A high result is often caused by the sample itself. Less often, red cells are rounder and
        denser than usual.

  - code: rdw
    name: Red cell distribution width
    short_name: RDW
    loinc_codes: [788-0, 30385-9, 115741-1]
    aliases:
      - RDW-CV
      - Red cell distribution width CV
      - RBC distribution width
      - Erythrocyte distribution width
    us: { unit: '%', precision: 1 }
    si: { unit: '%', precision: 1 }
    ranges:
      - { low: 11.5, high: 14.5 }
    explanation:
      about: RDW shows how much your red blood cells differ in size.
      low: Your red cells are very even in size. This is not a concern.
      normal: Your red cells are close to one another in size, as expected.
      high: >-
        Your red cells vary in size more than usual. This can be an early sign of low iron, B12 or
        folate.

  - code: rdw_sd
    name: Red cell distribution width (SD)
    short_name: RDW-SD
    loinc_codes: [115742-9, 21000-5, 30384-2]
    aliases_by_unit:
      fL: [RDW, Red cell distribution width, RBC distribution width, Erythrocyte distribution width]
    us: { unit: fL, precision: 1 }
    si: { unit: fL, precision: 1 }
    ranges:
      - { low: 37, high: 54 }
    explanation:
      about: RDW-SD is the spread in size between your smaller and larger red blood cells.
      low: A narrow spread means your red cells are much alike. It is rarely a concern.
      normal: The spread of your red cell sizes is typical.
      high: >-
        You have a mix of small and large red cells. This can go with low iron, B12 or folate, or
        with recovery from anemia.

  - code: platelets
    name: Platelet count
    short_name: Platelets
    loinc_codes: [777-3, 26515-7, 778-1, 49497-1, 13056-7]
    aliases: [Platelet, PLT, Plts, Thrombocytes]
    excluded_specimens: [serum, plasma]
    us: { unit: 10*3/uL, precision: 0 }
    si: { unit: 10*9/L, precision: 0 }
    other_entry_units: [/uL, 10*5/uL]
    ranges:
      - { low: 150, high: 450 }
    critical_limits:
      - { operator: <=, limit: 20 }
      - { operator: '>=', limit: 1000 }
    possible_values: { high: 15000 }
    within_person_cv_percent: 7.6
    explanation:
      about: Platelets are tiny cells that plug leaks and help your blood clot.
      low: >-
        A low count can make you bruise or bleed more easily. Viruses, liver disease and clumping in
        the sample tube can all lower it.
      normal: You have enough platelets for normal clotting.
      high: >-
        A high count is often a response to infection, inflammation or low iron. Less often, the
        bone marrow makes too many.

  - code: mpv
    name: Mean platelet volume
    short_name: MPV
    loinc_codes: [32623-1, 28542-9, 776-5]
    us: { unit: fL, precision: 1 }
    si: { unit: fL, precision: 1 }
    ranges:
      - { low: 7.5, high: 12.5 }
    explanation:
      about: MPV is the average size of your platelets. Young platelets are larger than old ones.
      low: Your platelets are on the small side. With a normal count, this rarely matters.
      normal: Your platelets are a typical size.
      high: >-
        Your body may be making new platelets quickly. They also swell when a sample waits before
        testing.

  - code: reticulocyte_percent
    name: Reticulocytes, percent
    short_name: Reticulocytes %
    loinc_codes: [4679-7, 17849-1]
    aliases: [Retic %, Reticulocytes/100 erythrocytes]
    aliases_by_unit:
      '%': [Reticulocytes, Retic, Retics]
    us: { unit: '%', precision: 1 }
    si: { unit: '%', precision: 1 }
    ranges:
      - { low: 0.5, high: 2.5 }
    varies_in_pregnancy: true
    explanation:
      about: >-
        This is the share of your red cells that are brand new. It shows how fast your bone marrow
        is working.
      low: >-
        Few new red cells are being made. With anemia, this can point to low iron, low B12 or kidney
        disease.
      normal: Your red cells are being replaced at a steady pace.
      high: Your marrow has sped up, often after blood loss or while you recover from anemia.

  - code: reticulocyte_count
    name: Reticulocyte count, absolute
    short_name: Reticulocytes (abs)
    loinc_codes: [60474-4, 14196-0, 40665-2]
    aliases: [Retic absolute]
    aliases_by_unit:
      10*3/uL: [Reticulocytes, Retic, Retics]
    us: { unit: 10*3/uL, precision: 0 }
    si: { unit: 10*9/L, precision: 0 }
    other_entry_units: [/uL, 10*6/uL]
    ranges:
      - { low: 25, high: 100 }
    varies_in_pregnancy: true
    explanation:
      about: This is the number of brand new red cells in your blood.
      low: Your bone marrow is releasing few new red cells. It may be short of iron, B12 or folate.
      normal: Your bone marrow is releasing new red cells at a typical rate.
      high: >-
        Your body is replacing red cells quickly. This happens after bleeding or when red cells
        break down early.
