system: { code: liver, name: Liver, sort_order: 8 }

biomarkers:
  - code: alt
    name: Alanine aminotransferase
    short_name: ALT
    loinc_codes: [1742-6, 1743-4, 1744-2, 76625-3]
    aliases: [SGPT, GPT, ALAT, Alanine transaminase, Alanine amino transferase, TGP]
    us: { unit: U/L, precision: 0 }
    si: { unit: U/L, precision: 0 }
    other_entry_units: [ukat/L]
    ranges:
      - { low: 10, high: 40 }
    within_person_cv_percent: 10.1
    better_direction: lower
    explanation:
      about: >-
        ALT is an enzyme found mostly in your liver. It leaks into the blood when liver cells are
        under strain.
      low: A low level is common and is usually not a concern.
      normal: This test shows no sign of strain on your liver cells.
      high: >-
        Your liver cells may be under strain. Fat in the liver, alcohol and viruses are common
        causes.

  - code: ast
    name: Aspartate aminotransferase
    short_name: AST
    loinc_codes: [1920-8, 30239-8, 88112-8]
    aliases: [SGOT, GOT, ASAT, Aspartate transaminase, Aspartate amino transferase, TGO]
    us: { unit: U/L, precision: 0 }
    si: { unit: U/L, precision: 0 }
    other_entry_units: [ukat/L]
    ranges:
      - { low: 10, high: 40 }
    within_person_cv_percent: 9.6
    explanation:
      about: >-
        AST is an enzyme found in your liver, heart and muscles. It leaks into the blood when those
        cells are under strain.
      low: A low level is usually harmless. It is sometimes seen with low vitamin B6.
      normal: This test shows no sign of strain on your liver or muscles.
      high: >-
        A high level can come from the liver or from muscle, such as after a hard workout. ALT helps
        tell which it is.

  - code: alkaline_phosphatase
    name: Alkaline phosphatase
    short_name: ALP
    loinc_codes: [6768-6, 1783-0]
    aliases:
      - Alk phos
      - Alk phosphatase
      - ALKP
      - Alkalische Phosphatase
      - Phosphatases alcalines
      - Fosfatasa alcalina
      - Fosfatasi alcalina
    us: { unit: U/L, precision: 0 }
    si: { unit: U/L, precision: 0 }
    other_entry_units: [ukat/L]
    ranges:
      - { low: 30, high: 120 }
    varies_in_pregnancy: true
    within_person_cv_percent: 5.3
    explanation:
      about: ALP is an enzyme that comes mostly from your bile ducts and bones.
      low: A low level is uncommon. It can go with low zinc, poor nutrition or a slow thyroid.
      normal: This test shows no sign of blocked bile flow or fast bone turnover.
      high: >-
        A high level can mean slow bile flow or active bone growth or repair. It also rises in
        pregnancy. GGT helps show the source.

  - code: total_bilirubin
    name: Total bilirubin
    short_name: Bilirubin
    loinc_codes: [1975-2, 14631-6, 42719-5]
    aliases:
      - TBIL
      - T Bili
      - Total bili
      - T Bilirubin
      - Bilirubin gesamt
      - Bilirubine totale
      - Bilirrubina total
    us: { unit: mg/dL, precision: 1 }
    si: { unit: umol/L, precision: 0 }
    conversions:
      - { unit: umol/L, factor: 17.104 }
    ranges:
      - { low: 0.3, high: 1 }
    critical_limits:
      - { operator: '>=', limit: 10 }
    within_person_cv_percent: 20.0
    explanation:
      about: >-
        Bilirubin is a yellow pigment made when old red cells break down. Your liver clears it into
        bile.
      low: A low level is not known to cause problems.
      normal: Your liver is clearing this pigment as expected.
      high: >-
        A mild rise is often a harmless trait called Gilbert syndrome. A larger one can point to
        liver or bile duct trouble, or to red cells breaking down.

  - code: albumin
    name: Albumin
    short_name: Albumin
    loinc_codes: [1751-7, 61151-7, 54347-0, 61152-5, 2862-1]
    aliases: [ALB, Albumine, Albumina]
    us: { unit: g/dL, precision: 1 }
    si: { unit: g/L, precision: 0 }
    conversions:
      - { unit: umol/L, factor: 150.5 }
    ranges:
      - { low: 3.5, high: 5.5 }
    varies_in_pregnancy: true
    within_person_cv_percent: 2.5
    explanation:
      about: >-
        Albumin is the main protein in your blood, and your liver makes it. It holds fluid in your
        blood vessels and carries hormones.
      low: >-
        A low level can come from inflammation, liver or kidney disease, or poor nutrition. It can
        lead to swelling in the legs.
      normal: Your liver is making enough of this protein, and your body is holding on to it.
      high: A high level almost always means you were short of fluids at the time of the test.

  - code: total_protein
    name: Total protein
    short_name: Total protein
    loinc_codes: [2885-2]
    aliases: [Gesamteiweiss, Proteines totales, Proteinas totales, Totaal eiwit]
    aliases_by_unit:
      g/dL: [TP]
    us: { unit: g/dL, precision: 1 }
    si: { unit: g/L, precision: 0 }
    ranges:
      - { low: 6, high: 8.3 }
    varies_in_pregnancy: true
    within_person_cv_percent: 2.6
    explanation:
      about: This adds up the two main kinds of protein in your blood, albumin and globulin.
      low: >-
        A low level can mean your body makes too little protein or loses it through the kidneys or
        gut.
      normal: Your blood holds a healthy amount of protein.
      high: >-
        A high level often means you were short of fluids. If it lasts, it can reflect inflammation
        or extra antibodies.
