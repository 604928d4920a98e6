system: { code: iron, name: Iron, sort_order: 4 }

biomarkers:
  - code: ferritin
    name: Ferritin
    short_name: Ferritin
    loinc_codes: [2276-4, 20567-4, 14723-1]
    aliases: [Ferritine, Ferritina, FERR]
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
    loinc_codes: [2498-4, 14798-3]
    aliases: [Fe, Eisen, Fer, Hierro, Ferro, Sideremia, IJzer, Jarn]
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
      - Transferrinsattigung
      - Saturation de la transferrine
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
