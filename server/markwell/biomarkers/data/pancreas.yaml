system: { code: pancreas, name: Pancreas, sort_order: 14 }

biomarkers:
  - code: lipase
    name: Lipase
    short_name: Lipase
    loinc_codes: [3040-3]
    us: { unit: U/L, precision: 0 }
    si: { unit: U/L, precision: 0 }
    other_entry_units: [ukat/L]
    ranges:
      - { low: 10, high: 60 }
    explanation:
      about: Lipase is an enzyme from your pancreas that digests fat.
      low: A low level is usually not a concern. It can go with long-term damage to the pancreas.
      normal: This test shows no sign of an inflamed pancreas.
      high: >-
        A level three times the limit, with belly pain, suggests an inflamed pancreas. Smaller rises
        have many causes, such as slower kidneys.

  - code: amylase
    name: Amylase
    short_name: Amylase
    loinc_codes: [1798-8, 69357-2, 77146-9]
    aliases: [Alpha-amylase, AMY, AMS (Amylase)]
    us: { unit: U/L, precision: 0 }
    si: { unit: U/L, precision: 0 }
    other_entry_units: [ukat/L]
    ranges:
      - { low: 25, high: 125 }
    explanation:
      about: Amylase is an enzyme from your pancreas and spit glands that digests starch.
      low: A low level rarely matters. It can go with diabetes or long-term damage to the pancreas.
      normal: There is no sign here that your pancreas or spit glands are inflamed.
      high: >-
        A high level can come from an inflamed pancreas or spit gland. Slower kidneys can also raise
        it.
