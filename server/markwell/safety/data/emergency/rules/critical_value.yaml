critical_value:
  16:
    - critical_value unless non_blood_sample
    - high_lactate unless exertion
    - gradual_critical_value + confusion|drowsy|breathless|vomiting|no_urine|bleeding
  12:
    - lab_alert
    # In a long history, such a value is usually that of a known kidney disease or leukemia.
    - gradual_critical_value unless non_blood_sample|dialysis_patient|long_message
  7:
    - gradual_critical_value unless non_blood_sample
