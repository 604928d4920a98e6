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
    - rectal_bleeding + dizziness|near_fainting|fainting|anticoagulated|severe_abdominal_pain|
      pallor|heavy_bleeding|fever|vomiting|immunosuppressed|weakness
    - rectal_bleeding + abdominal_pain + recent|acute|acute_time
    - bleeding|deep_cut + failed_remedy unless long_message
    - bleeding + fainting
    - extensive_bruising + fever|purple_rash|dizziness
    - injury|deep_cut + gushing
  11:
    - heavy_bleeding unless period|minor_bleeding_source
  8:
    - bleeding|bloody_urine + anticoagulated|near_fainting|deep_cut
  7:
    - heavy_bleeding|deep_cut
  6:
    - rectal_bleeding unless dark_stool_cause
  5:
    - extensive_bruising unless exertion|needle|diabetes
  4:
    - bleeding|bloody_urine unless undated_history
    - gushing unless long_message
