system: { code: prostate, name: Prostate, sort_order: 15 }

biomarkers:
  - code: psa
    name: Prostate-specific antigen
    short_name: PSA
    loinc_codes: [2857-1, 35741-8, 83112-3]
    aliases:
      - Prostate specific Ag
      - Prostatic specific antigen
      - tPSA
      - PSA screen
      - PSA ultrasensitive
    search_terms: [prostate test]
    us: { unit: ng/mL, precision: 2 }
    si: { unit: ug/L, precision: 2 }
    ranges:
      - { sex: male, max_age: 49, high: 2.5 }
      - { sex: male, min_age: 50, max_age: 59, high: 3.5 }
      - { sex: male, min_age: 60, max_age: 69, high: 4.5 }
      - { sex: male, min_age: 70, high: 6.5 }
    explanation:
      about: PSA is a protein made by the prostate. It tends to rise slowly with age.
      low: A low level is the expected result.
      normal: Your level is typical for your age. The trend over the years matters too.
      high: >-
        An enlarged or inflamed prostate, cycling or recent sex can raise it. It can also be a sign
        of prostate cancer, which this test alone can't confirm.

  - code: free_psa
    name: Free prostate-specific antigen
    short_name: Free PSA
    loinc_codes: [10886-0, 83113-1]
    aliases: [fPSA, Prostate specific Ag free, Prostate specific antigen PSA free]
    generic_names: [PSA]
    us: { unit: ng/mL, precision: 2 }
    si: { unit: ug/L, precision: 2 }
    explanation:
      about: >-
        This is the PSA that is not bound to other proteins. It only has meaning as a share of your
        total PSA.
      low: >-
        When total PSA is high, a small free share is linked with a higher chance of prostate
        cancer.
      normal: Your level fits your lab's range. It is best read as a share of total PSA.
      high: >-
        When total PSA is high, a large free share points more toward a harmless enlarged prostate.
