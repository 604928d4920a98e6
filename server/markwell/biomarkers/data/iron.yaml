system: { code: iron, name: Iron, sort_order: 4 }

biomarkers:
  - code: ferritin
    name: Ferritin
    short_name: Ferritin
    loinc_codes: [2276-4, 20567-4, 14723-1, 35209-6, 24373-3]
    aliases: [FERR]
    search_terms: [iron stores]
    us: { unit: ng/mL, precision: 0 }
    si: { unit: ug/L, precision: 0 }
    conversions:
      - { unit: pmol/L, factor: 2.247 }
    ranges:
      - { sex: female, low: 24, high: 307 }
      - { sex: male, low: 24, high: 336 }
    varies_in_pregnancy: true
    within_person_cv_percent: 12.8
    explanation:
      about: >-
        Ferritin is the protein that stores iron. It shows how much iron your body has in reserve.
      low: >-
        Your iron stores are low. This can cause tiredness, hair loss or restless legs, even before
        anemia. Heavy periods and other blood loss are common causes.
      normal: >-
        Your body has iron in reserve. Illness can raise ferritin for a while, so it is best read
        with your other iron results.
      high: >-
        Ferritin often rises with inflammation, alcohol or a fatty liver. It can also mean your body
        is storing too much iron.

  - code: iron
    name: Iron
    short_name: Iron
    loinc_codes: [2498-4, 14798-3, 35214-6]
    aliases: [Fe]
    us: { unit: ug/dL, precision: 0 }
    si: { unit: umol/L, precision: 1 }
    conversions:
      - { unit: umol/L, factor: 0.1791 }
    ranges:
      - { low: 50, high: 150 }
    varies_in_pregnancy: true
    critical_limits:
      - { operator: '>', limit: 350 }
    explanation:
      about: >-
        This is the iron moving through your blood right now. It swings with meals and the time of
        day.
      low: >-
        A low level can mean your iron stores are low, or that your body is fighting an illness.
        Ferritin helps tell these apart.
      normal: There was enough iron in your blood to supply new red cells at the time of the test.
      high: >-
        A high level can follow recent iron intake. If it stays high, it can point to iron overload
        or liver trouble.

  - code: transferrin_saturation
    name: Transferrin saturation
    short_name: Iron saturation
    loinc_codes: [2502-3, 14801-5]
    aliases:
      - TSAT
      - Transferrin sat
      - Iron sat
      - '% Saturation'
      - Transferrin saturation index
      - Fe saturation
      - Iron % saturation
      - Trans sat
      - TRF sat
    aliases_by_unit:
      '%': [Saturation, TIBC saturation]
    us: { unit: '%', precision: 0 }
    si: { unit: '%', precision: 0 }
    conversions:
      - { unit: '{ratio}', factor: 0.01 }
    ranges:
      - { low: 20, high: 50 }
    varies_in_pregnancy: true
    explanation:
      about: >-
        This shows how full the protein that carries iron in your blood is. It tells how much iron
        is ready for your body to use.
      low: >-
        Little iron is reaching your cells. Low iron stores are the usual cause, and long-term
        inflammation is another.
      normal: Your cells are getting a steady supply of iron.
      high: >-
        Your iron carriers are fuller than usual. If this repeats on a fasting test, it can point to
        iron overload, which runs in families.

  - code: tibc
    name: Total iron-binding capacity
    short_name: TIBC
    loinc_codes: [2500-7, 14800-7, 35215-3]
    aliases: [Iron binding capacity, Iron Bind.Cap., Total iron binding]
    us: { unit: ug/dL, precision: 0 }
    si: { unit: umol/L, precision: 0 }
    conversions:
      - { unit: umol/L, factor: 0.1791 }
    ranges:
      - { low: 250, high: 450 }
    varies_in_pregnancy: true
    explanation:
      about: TIBC shows how much iron your blood could carry if it were full.
      low: A low result can go with inflammation, liver disease or too much stored iron.
      normal: Your blood has a typical amount of room to carry iron.
      high: >-
        Your body makes more carriers when iron is scarce, so a high result often means low iron. It
        also rises in pregnancy.

  - code: uibc
    name: Unsaturated iron-binding capacity
    short_name: UIBC
    loinc_codes: [2501-5, 22753-8]
    aliases: [Latent iron binding capacity, Unbound iron binding capacity]
    us: { unit: ug/dL, precision: 0 }
    si: { unit: umol/L, precision: 0 }
    conversions:
      - { unit: umol/L, factor: 0.1791 }
    ranges:
      - { low: 110, high: 370 }
    varies_in_pregnancy: true
    explanation:
      about: UIBC shows how much spare room your blood has to carry more iron.
      low: Your iron carriers are nearly full, which can be a sign of too much iron.
      normal: Your iron carriers have a typical amount of spare room.
      high: Many of your iron carriers are empty, which often means low iron.

  - code: transferrin
    name: Transferrin
    short_name: Transferrin
    loinc_codes: [3034-6, 22674-6]
    aliases: [TRF]
    us: { unit: mg/dL, precision: 0 }
    si: { unit: g/L, precision: 2 }
    conversions:
      - { unit: umol/L, factor: 0.1256 }
    ranges:
      - { low: 200, high: 400 }
    varies_in_pregnancy: true
    explanation:
      about: Transferrin is the protein that carries iron through your blood. Your liver makes it.
      low: A low level can go with inflammation, liver disease, poor nutrition or iron overload.
      normal: You have a typical amount of this iron carrier.
      high: >-
        Your liver makes more when iron is scarce, so a high level often means low iron. Pregnancy
        also raises it.
