system: { code: heavy_metals, name: Heavy metals, sort_order: 16 }

biomarkers:
  - code: lead
    name: Lead
    short_name: Lead
    loinc_codes: [77307-7, 5671-3, 14807-2, 10368-9]
    aliases: [Pb]
    excluded_specimens: [serum, plasma]
    us: { unit: ug/dL, precision: 1 }
    si: { unit: umol/L, precision: 2 }
    conversions:
      - { unit: umol/L, factor: 0.04826 }
    other_entry_units: [ug/L]
    ranges:
      - { high: 3.5, is_high_inclusive: false }
    critical_limits:
      - { operator: '>', limit: 45 }
    explanation:
      about: Lead is a toxic metal found in old paint, old pipes and some jobs and hobbies.
      low: Your body has no use for lead, so lower is better.
      normal: There is no sign of more lead contact than most people have.
      high: >-
        You have had more contact with lead than most people. It can harm nerves, kidneys and blood
        pressure, and it is a risk in pregnancy.

  - code: mercury
    name: Mercury
    short_name: Mercury
    loinc_codes: [5685-3, 25170-2]
    excluded_specimens: [serum, plasma]
    us: { unit: ug/L, precision: 1 }
    si: { unit: nmol/L, precision: 0 }
    conversions:
      - { unit: nmol/L, factor: 4.985 }
    ranges:
      - { high: 10 }
    explanation:
      about: >-
        Mercury is a toxic metal. Most of what is in your blood comes from large fish, such as tuna
        and swordfish.
      low: Your body has no use for mercury, so lower is better.
      normal: There is no sign of unusual contact with mercury.
      high: >-
        A high level most often reflects eating a lot of large fish. Over time it can affect nerves,
        and it is a risk in pregnancy.
