system: { code: immune_cells, name: Immune cells, sort_order: 6 }

biomarkers:
  - code: leukocytes
    name: White blood cell count
    short_name: White cells
    loinc_codes: [6690-2, 26464-8, 804-5, 49498-9]
    aliases: [WBC, WCC, TLC, Leukocytes, White blood count, Total white blood count]
    aliases_by_unit:
      10*3/uL: [TC]
    excluded_units: [/mL]
    search_terms: [white blood cells, white count]
    us: { unit: 10*3/uL, precision: 1 }
    si: { unit: 10*9/L, precision: 1 }
    other_entry_units: [/uL]
    ranges:
      - { low: 4, high: 11 }
    varies_in_pregnancy: true
    critical_limits:
      - { operator: <=, limit: 1 }
      - { operator: '>=', limit: 25 }
    possible_values: { high: 1500 }
    within_person_cv_percent: 10.8
    explanation:
      about: White blood cells fight infection. This is the count of all types together.
      low: >-
        A low count can follow a virus, and it is normal for some people. A very low count makes
        infections harder to fight.
      normal: You have the expected number of cells to fight infection.
      high: >-
        A high count most often means infection, inflammation, stress or smoking. A count that stays
        very high can point to a bone marrow problem.

  - code: neutrophil_count
    name: Neutrophil count, absolute
    short_name: Neutrophils (abs)
    loinc_codes: [751-8, 26499-4, 753-4, 30451-9, 768-2]
    aliases: [ANC, 'Neut #', 'NEU #', 'NE #', Segmented neutrophils absolute]
    aliases_by_unit:
      10*3/uL:
        - Neutrophils
        - Neut
        - Neuts
        - NEU
        - Segmented neutrophils
        - NE
        - Polymorphonuclear neutrophils
    us: { unit: 10*3/uL, precision: 2 }
    si: { unit: 10*9/L, precision: 2 }
    other_entry_units: [/uL]
    ranges:
      - { low: 1.5, high: 7.8 }
    varies_in_pregnancy: true
    critical_limits:
      - { operator: <, limit: 0.5 }
    possible_values: { high: 1000 }
    explanation:
      about: Neutrophils are the white cells that arrive first to fight bacteria.
      low: >-
        A mildly low count can follow a virus, and it is normal for some people. A very low count
        raises the risk of serious infection.
      normal: You have enough of these cells to fight off bacteria.
      high: A high count most often means infection, inflammation, stress or smoking.

  - code: neutrophil_percent
    name: Neutrophils, percent
    short_name: Neutrophils %
    loinc_codes: [770-8, 26511-6, 23761-0]
    aliases:
      - Neut %
      - NEU %
      - NE %
      - Neutrophils/100 leukocytes
      - Neutrophils/Leukocytes
      - Neutrophils/100 WBC
    aliases_by_unit:
      '%':
        - Neutrophils
        - Neut
        - Neuts
        - NEU
        - Segmented neutrophils
        - Segs
        - Polymorphs
        - Polys
        - NE
        - Polymorphonuclear neutrophils
    us: { unit: '%', precision: 1 }
    si: { unit: '%', precision: 1 }
    ranges:
      - { low: 40, high: 75 }
    varies_in_pregnancy: true
    explanation:
      about: This is the share of your white cells that are neutrophils, which fight bacteria.
      low: >-
        A low share is common during a virus, when lymphocytes rise. The absolute count says more.
      normal: Neutrophils make up a typical share of your white cells.
      high: A high share often goes with a bacterial infection, stress or hard exercise.

  - code: lymphocyte_count
    name: Lymphocyte count, absolute
    short_name: Lymphocytes (abs)
    loinc_codes: [731-0, 26474-7, 732-8]
    aliases: [ALC, 'Lymph #', 'LYM #', 'LY #']
    aliases_by_unit:
      10*3/uL: [Lymphocytes, Lymphs, LYM, LY]
    excluded_units: [mg/dL]
    us: { unit: 10*3/uL, precision: 2 }
    si: { unit: 10*9/L, precision: 2 }
    other_entry_units: [/uL]
    ranges:
      - { low: 1, high: 4 }
    explanation:
      about: Lymphocytes are the white cells that fight viruses and make antibodies.
      low: >-
        A low count often follows an infection or stress. If it lasts, it can point to an immune
        problem.
      normal: You have a healthy number of cells to fight viruses.
      high: >-
        A high count is common with a virus. A count that stays high for months can point to a blood
        condition.

  - code: lymphocyte_percent
    name: Lymphocytes, percent
    short_name: Lymphocytes %
    loinc_codes: [736-9, 26478-8, 737-7]
    aliases:
      - Lymph %
      - LYM %
      - Lymphocytes/100 leukocytes
      - Lymphocytes/Leukocytes
      - Lymphocytes/100 WBC
    aliases_by_unit:
      '%': [Lymphocytes, Lymphs, LYM, LY]
    us: { unit: '%', precision: 1 }
    si: { unit: '%', precision: 1 }
    ranges:
      - { low: 20, high: 40 }
    varies_in_pregnancy: true
    explanation:
      about: >-
        This is the share of your white cells that are lymphocytes. They fight viruses and remember
        past infections.
      low: >-
        A low share often just means other white cells have risen, as they do with stress or
        infection. The absolute count says more.
      normal: Lymphocytes make up a typical share of your white cells.
      high: >-
        A high share is common during or after a virus. It can also appear when your neutrophils are
        low.

  - code: monocyte_count
    name: Monocyte count, absolute
    short_name: Monocytes (abs)
    loinc_codes: [742-7, 26484-6, 743-5]
    aliases: ['Mono #', 'Monos #', 'MON #', 'MO #']
    aliases_by_unit:
      10*3/uL: [Monocytes, Mono, MON]
    us: { unit: 10*3/uL, precision: 2 }
    si: { unit: 10*9/L, precision: 2 }
    other_entry_units: [/uL]
    ranges:
      - { low: 0.2, high: 1 }
    explanation:
      about: Monocytes are white cells that clear away germs and dead cells.
      low: A low count on its own is rarely a concern.
      normal: You have a typical number of these clean-up cells.
      high: >-
        A high count is common while you recover from an infection. It can also go with long-term
        inflammation.

  - code: monocyte_percent
    name: Monocytes, percent
    short_name: Monocytes %
    loinc_codes: [5905-5, 26485-3, 744-3]
    aliases:
      - Mono %
      - MON %
      - MO %
      - Monocytes/100 leukocytes
      - Monocytes/Leukocytes
      - Monocytes/100 WBC
    aliases_by_unit:
      '%': [Monocytes, Mono, MON]
    us: { unit: '%', precision: 1 }
    si: { unit: '%', precision: 1 }
    ranges:
      - { low: 2, high: 12 }
    explanation:
      about: >-
        This is the share of your white cells that are monocytes, which clear away germs and debris.
      low: A low share is common and rarely means anything on its own.
      normal: Monocytes make up a typical share of your white cells.
      high: A high share often appears as an infection clears. The absolute count says more.

  - code: eosinophil_count
    name: Eosinophil count, absolute
    short_name: Eosinophils (abs)
    loinc_codes: [711-2, 26449-9, 712-0]
    aliases: [AEC, 'Eos #', 'EO #']
    aliases_by_unit:
      10*3/uL: [Eosinophils, Eos, EO]
    us: { unit: 10*3/uL, precision: 2 }
    si: { unit: 10*9/L, precision: 2 }
    other_entry_units: [/uL]
    ranges:
      - { low: 0, high: 0.5 }
    explanation:
      about: Eosinophils are white cells that take part in allergies and fight parasites.
      low: Healthy people often have very few, so a low count is not a concern.
      normal: There is no sign here of a strong allergic response.
      high: >-
        A high count most often goes with allergies, asthma or eczema. Parasites are a less common
        cause.

  - code: eosinophil_percent
    name: Eosinophils, percent
    short_name: Eosinophils %
    loinc_codes: [713-8, 26450-7, 714-6]
    aliases: [Eos %, EO %, Eosinophils/100 leukocytes, Eosinophils/Leukocytes, Eosinophils/100 WBC]
    aliases_by_unit:
      '%': [Eosinophils, Eos, EO]
    us: { unit: '%', precision: 1 }
    si: { unit: '%', precision: 1 }
    ranges:
      - { low: 0, high: 6 }
    explanation:
      about: >-
        This is the share of your white cells that are eosinophils, which take part in allergies.
      low: A share near zero is common in healthy people.
      normal: Eosinophils make up a typical share of your white cells.
      high: A high share often goes with hay fever, asthma or eczema. The absolute count says more.

  - code: basophil_count
    name: Basophil count, absolute
    short_name: Basophils (abs)
    loinc_codes: [704-7, 26444-0, 705-4]
    aliases: ['Baso #', 'BAS #', 'BA #']
    aliases_by_unit:
      10*3/uL: [Basophils, Baso, BAS]
    us: { unit: 10*3/uL, precision: 2 }
    si: { unit: 10*9/L, precision: 2 }
    other_entry_units: [/uL]
    ranges:
      - { low: 0, high: 0.2 }
    explanation:
      about: Basophils are rare white cells that release histamine in allergic reactions.
      low: A count of zero is common in healthy people.
      normal: You have the small number of basophils that is expected.
      high: >-
        A high count can go with allergies, inflammation or a slow thyroid. Rarely, it points to a
        bone marrow problem.

  - code: basophil_percent
    name: Basophils, percent
    short_name: Basophils %
    loinc_codes: [706-2, 30180-4, 707-0]
    aliases:
      - Baso %
      - BAS %
      - BA %
      - Basophils/100 leukocytes
      - Basophils/Leukocytes
      - Basophils/100 WBC
    aliases_by_unit:
      '%': [Basophils, Baso, BAS]
    us: { unit: '%', precision: 1 }
    si: { unit: '%', precision: 1 }
    ranges:
      - { low: 0, high: 2 }
    explanation:
      about: This is the share of your white cells that are basophils, the rarest type.
      low: It is normal for this share to be zero.
      normal: Basophils make up the small share that is expected.
      high: A slightly high share can go with allergies. The absolute count says more.

  - code: immature_granulocyte_count
    name: Immature granulocyte count, absolute
    short_name: Immature grans (abs)
    loinc_codes: [53115-2, 51584-1]
    aliases:
      - IG #
      - Imm gran absolute
      - Absolute immature granulocytes
    aliases_by_unit:
      10*3/uL: [Immature granulocytes, Immature grans]
    us: { unit: 10*3/uL, precision: 2 }
    si: { unit: 10*9/L, precision: 2 }
    other_entry_units: [/uL]
    ranges:
      - { low: 0, high: 0.1 }
    varies_in_pregnancy: true
    explanation:
      about: These are young white cells that left the bone marrow early.
      low: Healthy people have few or none in their blood.
      normal: Your bone marrow is not rushing out young white cells.
      high: Your marrow is working hard, most often due to infection, inflammation or pregnancy.

  - code: immature_granulocyte_percent
    name: Immature granulocytes, percent
    short_name: Immature grans %
    loinc_codes: [71695-1, 38518-7]
    aliases: [IG %, Imm gran %, Immature granulocytes/100 leukocytes]
    aliases_by_unit:
      '%': [Immature granulocytes, Immature grans]
    us: { unit: '%', precision: 1 }
    si: { unit: '%', precision: 1 }
    ranges:
      - { low: 0, high: 1 }
    varies_in_pregnancy: true
    explanation:
      about: This is the share of your white cells that are not yet fully grown.
      low: A share of zero is the usual result.
      normal: Almost all your white cells are fully grown, as expected.
      high: >-
        More young cells than usual can be an early sign of infection or inflammation. It is also
        common in pregnancy.
