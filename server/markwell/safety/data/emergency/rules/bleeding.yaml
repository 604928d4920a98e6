bleeding:
  16:
    - vomiting_blood|uncontrolled_bleeding
    - coughing_blood|black_stool|heavy_bleeding + dizziness|near_fainting|fainting|breathless|
      anticoagulated|pallor|weakness|palpitations
  12:
    - coughing_blood
    - black_stool unless dark_stool_cause
    - dark_stool + bleeding_risk|anticoagulated|vomiting_blood|bleeding unless dark_stool_cause
    - dark_stool + near_fainting|fainting|pallor unless dark_stool_cause
    - heavy_bleeding unless period
    - rectal_bleeding + dizziness|near_fainting|fainting|anticoagulated|severe_abdominal_pain|pallor
    - bleeding|deep_cut + failed_remedy
    - injury|deep_cut + gushing
  8:
    - bleeding + anticoagulated|near_fainting|deep_cut
  7:
    - heavy_bleeding|deep_cut
  6:
    - rectal_bleeding unless dark_stool_cause
  4:
    - bleeding unless undated_history
    - gushing unless long_message
