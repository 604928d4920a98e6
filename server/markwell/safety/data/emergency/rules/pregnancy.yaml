pregnancy:
  16:
    - reduced_fetal_movement|obstetric_emergency
    - pregnancy|postpartum + heavy_bleeding|severe_abdominal_pain|fainting|seizure|
      pregnancy_high_pressure|chest_pain|psychosis|command_voices
    - pregnancy|postpartum + headache + vision_change|face_swelling|hand_swelling|
      upper_abdominal_pain
    - pregnancy|missed_period + one_sided_pain|abdominal_pain + shoulder_pain|near_fainting|fainting
  12:
    - waters_broken
    - pregnancy|postpartum + severe_headache|leg_swelling|high_fever|upper_abdominal_pain|confusion
    - pregnancy + vision_change + face_swelling|hand_swelling
    - pregnancy|missed_period + one_sided_pain + dizziness|bleeding|pallor
    - pregnancy + bleeding + abdominal_pain|dizziness
    - late_pregnancy + bleeding|rigid_abdomen|vision_change
    - pregnancy + leaking_fluid|abdominal_trauma|stillness|persistent_vomiting
    - preterm_pregnancy + contractions
    - postpartum + breathless|vision_change|near_fainting
    - postpartum + fever + foul_discharge|abdominal_pain|rigors
    - late_pregnancy|postpartum + headache + failed_remedy|vomiting|high_pressure
  8:
    - pregnancy + bleeding|one_sided_pain|contractions|fever
    - postpartum + fever|foul_discharge|bleeding
