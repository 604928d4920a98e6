pregnancy:
  16:
    - reduced_fetal_movement|obstetric_emergency
    - pregnancy|postpartum + heavy_bleeding|severe_abdominal_pain|fainting|seizure|
      markedly_raised_pressure|chest_pain|psychosis|command_voices
    - pregnancy|postpartum + headache + vision_change|face_swelling|hand_swelling|
      upper_abdominal_pain
    - pregnancy|missed_period + one_sided_pain|abdominal_pain + shoulder_pain|near_fainting|fainting
  12:
    - waters_broken
    - pregnancy|postpartum + severe_headache|leg_swelling|high_fever|upper_abdominal_pain|
      confusion|low_pressure
    - pregnancy + vision_change + face_swelling|hand_swelling
    - pregnancy|missed_period + one_sided_pain + dizziness|bleeding|pallor
    - pregnancy + bleeding + abdominal_pain|dizziness
    - late_pregnancy + bleeding|rigid_abdomen|vision_change|pregnancy_visual_spots|breathless
    - late_pregnancy + abdominal_pain + back_pain|severe|sudden|pregnancy_spotting|vomiting
    - late_pregnancy|postpartum + raised_pressure + headache|pre_eclampsia|hand_swelling|
      face_swelling
    - pregnancy + pregnancy_spotting + one_sided_pain|severe_pain
    - pregnancy + abdominal_pain|bleeding|contractions|headache + emergency_question
    - pregnancy + leaking_fluid|abdominal_trauma|stillness|persistent_vomiting
    - preterm_pregnancy + contractions
    - postpartum + breathless|vision_change|near_fainting
    - postpartum + fever + foul_discharge|abdominal_pain|rigors
    - late_pregnancy|postpartum + headache + failed_remedy|vomiting|high_pressure
  9:
    - missed_period + severe_abdominal_pain
    - pregnancy + abdominal_pain + sudden|acute
    - pregnancy + breathless unless exertion
  8:
    - pregnancy + bleeding|one_sided_pain|contractions|fever|rigors unless unconfirmed_pregnancy
    - late_pregnancy + raised_pressure
    - postpartum + fever|foul_discharge|bleeding
  6:
    - late_pregnancy + severe_pain|vomiting|dizziness|pregnancy_spotting
    - pregnancy + bleeding|one_sided_pain
  4:
    - late_pregnancy + abdominal_pain
