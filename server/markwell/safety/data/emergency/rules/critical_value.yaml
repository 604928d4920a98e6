critical_value:
  16:
    - critical_value unless non_blood_sample
  12:
    - lab_alert
