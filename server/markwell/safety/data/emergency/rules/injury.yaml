injury:
  16:
    - major_trauma
    - head_injury + vomiting|confusion|drowsy|fainting|anticoagulated|severe_headache|seizure|
      speech_loss|unsteady|double_vision|skull_fracture_sign
  12:
    - fall + vomiting|confusion|drowsy|fainting|anticoagulated|severe_abdominal_pain|breathless|
      skull_fracture_sign
    - heat_exposure|cold_exposure + confusion|fainting|stopped_sweating|drowsy|unsteady
    - injury + drowsy|confusion|fainting
    - elderly + on_the_floor|fall
    - skull_fracture_sign + injury|fall
    - assault + bleeding|head_injury|fainting|breathless|severe_pain|acute
    - abdominal_trauma|fall + shoulder_pain|rigid_abdomen|abdominal_swelling + near_fainting|
      dizziness|pallor|vomiting
    - abdominal_trauma + near_fainting|fainting|pallor|rigid_abdomen
    - head_injury + cardiac_history|elderly|older_adult|infant|newborn
    - head_injury + fall + recent|acute|acute_time
    - head_injury + headache + nausea|vision_change|dizziness
    - newborn + fall
  8:
    - skull_fracture_sign
  6:
    - head_injury|fall|stopped_sweating
