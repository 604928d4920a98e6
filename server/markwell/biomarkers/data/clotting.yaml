system: { code: clotting, name: Clotting, sort_order: 13 }

biomarkers:
  - code: prothrombin_time
    name: Prothrombin time
    short_name: PT
    loinc_codes: [5902-2, 5964-2]
    aliases: [Protime, Pro time, Prothrombin time patient]
    aliases_by_unit:
      s: [PT/INR, TP]
    us: { unit: s, precision: 1 }
    si: { unit: s, precision: 1 }
    ranges:
      - { low: 11, high: 13.5 }
    varies_in_pregnancy: true
    explanation:
      about: >-
        PT is how many seconds your blood needs to start a clot. It depends on proteins from your
        liver.
      low: A slightly short time is rarely a concern.
      normal: This part of your clotting system works at a typical speed.
      high: Your blood is slow to clot. Liver disease and low vitamin K are among the causes.

  - code: inr
    name: International normalized ratio
    short_name: INR
    loinc_codes: [6301-6, 34714-6]
    aliases: [PT-INR, PT/INR, International normalised ratio, Prothrombin time INR]
    us: { unit: '{ratio}', precision: 1 }
    si: { unit: '{ratio}', precision: 1 }
    ranges:
      - { low: 0.8, high: 1.2 }
    critical_limits:
      - { operator: '>=', limit: 5 }
    explanation:
      about: >-
        INR puts your clotting time on a scale that is the same in every lab. Some people have their
        own, higher goal.
      low: >-
        Your blood clots a little faster than average. This matters mainly if you have been given a
        higher goal.
      normal: Your blood clots at a typical speed.
      high: >-
        Your blood is slower to clot, so you may bleed more easily. The risk grows as the number
        rises.

  - code: aptt
    name: Activated partial thromboplastin time
    short_name: aPTT
    loinc_codes: [14979-9, 3173-2]
    aliases: [PTT, Partial thromboplastin time, PTT activated]
    us: { unit: s, precision: 1 }
    si: { unit: s, precision: 1 }
    ranges:
      - { low: 25, high: 35 }
    varies_in_pregnancy: true
    critical_limits:
      - { operator: '>=', limit: 100 }
    explanation:
      about: aPTT times a second path that your blood uses to form a clot.
      low: A short time often comes from how the sample was drawn, or from inflammation.
      normal: This clotting path works at a typical speed.
      high: >-
        This path is slow. The cause can be a low clotting factor, liver disease or an antibody that
        affects the test.

  - code: fibrinogen
    name: Fibrinogen
    short_name: Fibrinogen
    loinc_codes: [3255-7]
    aliases: [Fibrinogen activity, Fibrinogen Clauss, Functional fibrinogen]
    us: { unit: mg/dL, precision: 0 }
    si: { unit: g/L, precision: 1 }
    ranges:
      - { low: 200, high: 400 }
    varies_in_pregnancy: true
    critical_limits:
      - { operator: <, limit: 100 }
    explanation:
      about: Fibrinogen is the protein that forms the mesh of a blood clot.
      low: A low level can make you bleed more easily. It can go with liver disease or be inherited.
      normal: You have enough of this protein to form firm clots.
      high: >-
        It rises with inflammation, smoking and pregnancy. A level that stays high is linked with
        heart disease.

  - code: d_dimer
    name: D-dimer
    short_name: D-dimer
    loinc_codes: [48065-7, 111766-2]
    aliases: [D-dimer FEU, Fibrin D-dimer FEU]
    us: { unit: ug/mL, precision: 2 }
    si: { unit: mg/L, precision: 2 }
    other_entry_units: [ng/mL]
    varies_in_pregnancy: true
    explanation:
      about: >-
        D-dimer is a fragment left when a blood clot breaks down. Labs report it on two scales, so
        only your lab's range applies.
      low: A low level means few clots are breaking down, which is expected.
      normal: A recent large clot is unlikely.
      high: >-
        A clot is one cause, but age, infection and pregnancy also raise it. With chest pain,
        trouble breathing or a swollen leg, it is an emergency.
