glycemic:
  16:
    - very_low_glucose|very_high_glucose|ketoacidosis|off_scale_glucose
    - high_ketones + diabetes|high_glucose|vomiting|abdominal_pain
    - low_glucose + confusion|drowsy|fainting|speech_loss|seizure
  12:
    - high_ketones unless ketogenic_diet
    - marked_high_glucose
    - high_glucose|low_glucose + emergency_question
    - low_glucose + near_fainting|not_recovering|vision_change|incapacity|persistent_vomiting
    - high_glucose|missed_insulin + vomiting|confusion|drowsy|fast_breathing|fruity_breath|
      breathless|abdominal_pain|ketones
    - diabetes + fruity_breath|ketones|fast_breathing + vomiting|nausea|confusion|drowsy|
      abdominal_pain
    - diabetes + confusion|persistent_vomiting
    - fruity_breath + vomiting|drowsy|fast_breathing|confusion
  8:
    - diabetes + vomiting|drowsy|fruity_breath|ketones
    - diabetes + shaking + sweating
    - missed_insulin
  5:
    - low_glucose|high_glucose
  2:
    - shaking|thirst
