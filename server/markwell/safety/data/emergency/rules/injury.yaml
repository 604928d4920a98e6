injury:
  16:
    - major_trauma
    - fracture_sign + injury|fall|bleeding|deep_cut
    - head_injury + vomiting|confusion|drowsy|fainting|anticoagulated|severe_headache|seizure|
      speech_loss|speech_difficulty|unsteady|double_vision|skull_fracture_sign|amnesia|ataxia|
      scalp_swelling
  14:
    - loss_of_continence|saddle_numbness + spinal_disease|blunt_impact|leg_motor_deficit
    - bloody_urine + blunt_impact|abdominal_trauma|fall
  12:
    - fracture_sign unless long_message
    - fall + vomiting|confusion|drowsy|fainting|anticoagulated|severe_abdominal_pain|breathless|
      skull_fracture_sign|amnesia|scalp_swelling
    - heat_exposure|cold_exposure + confusion|fainting|stopped_sweating|drowsy|unsteady
    - injury + drowsy|confusion|fainting|amnesia
    - elderly + on_the_floor|fall
    - skull_fracture_sign + injury|fall
    - assault + bleeding|head_injury|fainting|breathless|severe_pain|acute
    - abdominal_trauma|fall + shoulder_pain|rigid_abdomen|abdominal_swelling + near_fainting|
      dizziness|pallor|vomiting
    - abdominal_trauma + near_fainting|fainting|pallor|rigid_abdomen
    - head_injury + cardiac_history|elderly|older_adult|infant|newborn
    - head_injury + fall + recent|acute|acute_time
    - head_injury + headache + nausea|vision_change|dizziness
    - head_injury + numbness|spinal_pain|vision_change|excessive_sleep + acute|acute_time
    - scalp_swelling + injury + headache|dizziness
    - newborn + fall
    - fall|blunt_impact|high_energy_impact + abdominal_pain|chest_pain|pleuritic_pain|breathless|
      cannot_swallow|spinal_pain|numbness + acute|acute_time
    - fall|blunt_impact + abdominal_pain|breathless|abnormal_breathing + recent
    - high_energy_impact + back_pain|spinal_pain|abdominal_pain|chest_pain|head_injury|severe_pain
    - sphincter_disturbance + leg_motor_deficit + spinal_disease|back_pain
    - foot_drop + back_pain|spinal_disease + recent|acute|acute_time|injury
    - tetanus_sign + animal_bite|deep_cut
    - electrical_injury + numbness|limb_deficit|palpitations|chest_pain|fainting
  10:
    - sphincter_disturbance + spinal_disease|back_pain + injury|blunt_impact|acute
    - animal_bite + vision_change|breathless|vomiting|limb_deficit|purple_rash|dizziness
  8:
    - skull_fracture_sign|high_energy_impact
  6:
    - head_injury|fall|stopped_sweating|fracture_sign|electrical_injury
    - sphincter_disturbance|leg_motor_deficit + spinal_disease|back_pain
  4:
    - blunt_impact|animal_bite
