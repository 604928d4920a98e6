other:
  16:
    - emergency_call
    - emergency_name + ongoing_event
    - saddle_numbness|loss_of_continence + back_pain|saddle_numbness|ascending_weakness|no_urine
    - paraplegia
    - no_urine + back_pain
    - adrenal_insufficiency + vomiting|persistent_vomiting|confusion|drowsy|near_fainting|fever|
      low_pressure|diarrhea
  14:
    - dark_urine + muscle_pain
  12:
    - surgical_emergency|retinal_symptoms
    # In a long message, a bare name is usually a title.
    - emergency_name|emergency_number unless heredity|long_message
    - severe_abdominal_pain + vomiting|rigid_abdomen|fainting|near_fainting|sweating|incapacity
    - rigid_abdomen|obstruction + abdominal_pain|vomiting|incapacity|severe|fever
    - right_lower_pain + fever|high_fever|vomiting
    - testicle_pain + sudden|severe|vomiting|nausea
    - no_urine + abdominal_pain|severe|drowsy|persistent_vomiting|back_pain
    - no_urine
    - jaundice + confusion|drowsy
    - persistent_vomiting + dizziness|near_fainting|fainting|drowsy|confusion
    - eye_pain + vision_change + vomiting|nausea|sudden|severe
    - alcohol_withdrawal + psychosis|confusion|seizure
    - alcohol_withdrawal + shaking + sweating|palpitations|vomiting|fever
    - elderly|older_adult + confusion
    - right_lower_pain + sudden|severe|acute
    - upper_abdominal_pain|abdominal_pain + radiation + recent|acute|acute_time unless period
    - emergency_question + @moderate_sign
    - loss_of_continence + numbness|limb_deficit unless undated_history
  10:
    - severe_abdominal_pain + recent|acute|acute_time|sudden unless period
    - psychosis|command_voices
  8:
    - doom|saddle_numbness|ascending_weakness|obstruction
    - rigid_abdomen
    - vital_dysfunction unless long_message
    - severe_abdominal_pain unless period
    - jaundice|testicle_pain|persistent_vomiting|right_lower_pain + acute|sudden
  7:
    - vital_function + acute|sudden|hoarse|allergen_exposure|ingestion unless long_message
  6:
    - persistent_vomiting|testicle_pain|right_lower_pain|jaundice
  4:
    - abdominal_swelling + abdominal_pain|vomiting
    - vomiting|incapacity|flank_pain|unwell unless undated_history
    - injury|allergen_exposure unless long_message
  3:
    - abdominal_pain
    - failed_remedy|vital_function|one_side|severe_pain unless long_message
  2:
    - nausea|weakness
