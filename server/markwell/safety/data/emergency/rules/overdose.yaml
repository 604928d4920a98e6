overdose:
  16:
    - overdose|poisoning|child_ingestion|many_tablets|carbon_monoxide_alarm
    - overdose_name unless heredity
    - intoxication|drug_with_alcohol + drowsy|slow_breathing|abnormal_breathing|cyanosis|confusion|
      fainting|near_fainting
  12:
    - dosing_error + high_risk_drug|fainting|near_fainting|drowsy|confusion|palpitations|low_pulse|
      low_pressure|vomiting|jaundice
    - overdose_mention + ingestion|vomiting|drowsy|dizziness|confusion|jaundice
    - repeated_dosing
    - carbon_monoxide + headache|dizziness|vomiting|nausea|drowsy|confusion
  8:
    - dosing_error + infant|newborn|older_adult|dizziness
    - intoxication|drug_with_alcohol + vomiting|palpitations|fever|incapacity|unwell
    - high_risk_drug + drowsy|vomiting|confusion|unwell|near_fainting|vision_change|cold_sweat
  7:
    - drug_with_alcohol
  6:
    - dosing_error
  5:
    - intoxication
  4:
    - ingestion unless long_message
