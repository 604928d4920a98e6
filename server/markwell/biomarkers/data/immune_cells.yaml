system: { code: immune_cells, name: Immune cells, sort_order: 6 }

biomarkers:
  - code: leukocytes
    name: White blood cell count
    short_name: White cells
    loinc_codes: [6690-2, 26464-8, 804-5]
    aliases:
      - WBC
      - WCC
      - TLC
      - Leukocytes
      - Leukozyten
      - Leukocyten
      - Leukocyter
      - Leucocitos
      - Leucociti
      - Globules blancs
    us: { unit: 10*3/uL, precision: 1 }
    si: { unit: 10*9/L, precision: 1 }
    other_entry_units: [/uL]
    ranges:
      - { low: 4, high: 11 }
    varies_in_pregnancy: true
    critical_limits:
      - { operator: <=, limit: 1 }
      - { operator: '>=', limit: 25 }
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

  - code: lymphocyte_percent
    name: Lymphocytes, percent
    short_name: Lymphocytes %
    loinc_codes: [736-9, 26478-8, 737-7]
    aliases: [Lymph %, LYM %, Lymphocytes/100 leukocytes, Lymphocytes/Leukocytes]
    aliases_by_unit:
      '%': [Lymphocytes, Lymphs, LYM, LY, Lymphozyten, Linfocitos]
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
