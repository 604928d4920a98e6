system: { code: liver, name: Liver, sort_order: 8 }

biomarkers:
  - code: alt
    name: Alanine aminotransferase
    short_name: ALT
    loinc_codes: [1742-6, 1743-4, 1744-2, 76625-3, 77144-4]
    aliases:
      - SGPT
      - GPT
      - ALAT
      - Alanine transaminase
      - Alanine amino transferase
      - Alanine transferase
      - Glutamic pyruvic transaminase
      - Alanine aminotrans
    search_terms: [liver enzyme]
    us: { unit: U/L, precision: 0 }
    si: { unit: U/L, precision: 0 }
    other_entry_units: [ukat/L]
    ranges:
      - { low: 10, high: 40 }
    within_person_cv_percent: 10.1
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
    aliases:
      - SGOT
      - GOT
      - ASAT
      - Aspartate transaminase
      - Aspartate amino transferase
      - Aspartate transferase
      - Glutamic oxaloacetic transaminase
      - Aspartate aminotrans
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

  - code: ggt
    name: Gamma-glutamyl transferase
    short_name: GGT
    loinc_codes: [2324-2]
    aliases:
      - Gamma GT
      - GGTP
      - γ-GT
      - Gamma-glutamyltransferase
      - Gamma-glutamyl transpeptidase
      - Gamma-glutamyltranspeptidase
      - Y-Glutamyl transferase
      - G-GT
      - Gamma glutamyl trans
    us: { unit: U/L, precision: 0 }
    si: { unit: U/L, precision: 0 }
    other_entry_units: [ukat/L]
    ranges:
      - { sex: female, high: 40 }
      - { sex: male, high: 60 }
    explanation:
      about: GGT is an enzyme from your liver and bile ducts. It is quick to react to alcohol.
      low: A low level is not a concern.
      normal: This test shows no sign of strain on your bile ducts or liver.
      high: >-
        Alcohol and fat in the liver are the most common causes. With high ALP, it can point to slow
        bile flow.

  - code: alkaline_phosphatase
    name: Alkaline phosphatase
    short_name: ALP
    loinc_codes: [6768-6, 1783-0, 77141-0]
    aliases: [Alk phos, Alk phosphatase, ALKP, Alkaline phosphate, ALKPHOS, AFOS]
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
    loinc_codes: [1975-2, 14631-6, 42719-5, 54363-7, 59828-4, 77137-8, 89871-8, 35194-0]
    aliases: [TBIL, T Bili, Total bili, T Bilirubin, Bili, TBILI]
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

  - code: direct_bilirubin
    name: Direct bilirubin
    short_name: Direct bilirubin
    loinc_codes: [1968-7, 14629-0, 15152-2, 29760-6]
    aliases: [Conjugated bilirubin, DBIL, D Bili, Direct bili, D. Bilirubin, DBILI]
    generic_names: [Bilirubin]
    us: { unit: mg/dL, precision: 2 }
    si: { unit: umol/L, precision: 0 }
    conversions:
      - { unit: umol/L, factor: 17.104 }
    ranges:
      - { high: 0.3 }
    explanation:
      about: This is the bilirubin your liver has already processed, ready to leave in bile.
      low: Little or none in the blood is expected.
      normal: Processed bilirubin is draining from your liver as expected.
      high: Bile may not be draining well. Gallstones and an inflamed liver are common causes.

  - code: indirect_bilirubin
    name: Indirect bilirubin
    short_name: Indirect bilirubin
    loinc_codes: [1971-1, 14630-8]
    aliases: [Unconjugated bilirubin, IBIL, Indirect bili, I. Bilirubin]
    generic_names: [Bilirubin]
    us: { unit: mg/dL, precision: 2 }
    si: { unit: umol/L, precision: 0 }
    conversions:
      - { unit: umol/L, factor: 17.104 }
    ranges:
      - { high: 1 }
    explanation:
      about: This is the bilirubin that your liver has not yet processed.
      low: A low level has no known downside.
      normal: Your liver is keeping up with the pigment from old red cells.
      high: >-
        A mild rise is often Gilbert syndrome, a harmless trait that shows more when you fast. It
        can also mean red cells are breaking down early.

  - code: albumin
    name: Albumin
    short_name: Albumin
    loinc_codes: [1751-7, 61151-7, 54347-0, 61152-5, 2862-1, 101198-0, 103577-3]
    aliases: [ALB]
    excluded_units: [mg/dL]
    us: { unit: g/dL, precision: 1 }
    si: { unit: g/L, precision: 0 }
    conversions:
      - { unit: umol/L, factor: 150.5 }
    ranges:
      - { low: 3.5, high: 5.5 }
    varies_in_pregnancy: true
    possible_values: { high: 12 }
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
    aliases: [T. Protein]
    aliases_by_unit:
      g/dL: [TP]
    excluded_units: [mg/dL]
    us: { unit: g/dL, precision: 1 }
    si: { unit: g/L, precision: 0 }
    ranges:
      - { low: 6, high: 8.3 }
    varies_in_pregnancy: true
    possible_values: { high: 25 }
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

  - code: globulin
    name: Globulin
    short_name: Globulin
    loinc_codes: [10834-0, 2336-6]
    aliases: [GLOB]
    excluded_units: [nmol/L]
    us: { unit: g/dL, precision: 1 }
    si: { unit: g/L, precision: 0 }
    ranges:
      - { low: 2, high: 3.5 }
    explanation:
      about: Globulins are a group of blood proteins that includes your antibodies.
      low: A low level can mean your body makes fewer antibodies or is losing protein.
      normal: You have a typical amount of these proteins.
      high: >-
        A high level can go with long-term infection, inflammation or liver disease. Less often, it
        points to a bone marrow problem.

  - code: albumin_globulin_ratio
    name: Albumin to globulin ratio
    short_name: A/G ratio
    loinc_codes: [1759-0]
    aliases: [Alb/Glob, Alb/globulin ratio, AG ratio]
    us: { unit: '{ratio}', precision: 1 }
    si: { unit: '{ratio}', precision: 1 }
    ranges:
      - { low: 1, high: 2.5 }
    varies_in_pregnancy: true
    explanation:
      about: This compares the two main kinds of protein in your blood.
      low: >-
        You have less albumin or more globulin than usual. Inflammation and liver or kidney disease
        can cause this.
      normal: Your blood proteins are in their usual balance.
      high: A high ratio is often harmless. It can mean you make fewer antibodies than usual.

  - code: ldh
    name: Lactate dehydrogenase
    short_name: LDH
    loinc_codes: [14804-9, 2532-0, 14805-6]
    aliases: [Lactic dehydrogenase]
    aliases_by_unit:
      U/L: [LD]
    us: { unit: U/L, precision: 0 }
    si: { unit: U/L, precision: 0 }
    other_entry_units: [ukat/L]
    ranges:
      - { low: 120, high: 250 }
    explanation:
      about: LDH is an enzyme found in nearly all your cells. It leaks out when cells are damaged.
      low: A low level is rare and is usually harmless.
      normal: There is no sign here of widespread cell damage.
      high: >-
        Cells somewhere are under strain, but this test does not show where. Hard exercise or burst
        cells in the sample can also raise it.
