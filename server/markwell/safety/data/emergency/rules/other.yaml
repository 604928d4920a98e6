other:
  16:
    - emergency_call
    - emergency_name + ongoing_event
    - saddle_numbness|loss_of_continence + back_pain|saddle_numbness|ascending_weakness|no_urine
    - paraplegia + sudden|acute|acute_time|recent|injury|fall|back_pain
    - no_urine + back_pain
    - adrenal_insufficiency + vomiting|persistent_vomiting|confusion|drowsy|near_fainting|fever|
      low_pressure|diarrhea
  14:
    - dark_urine + muscle_pain
    - severe_abdominal_pain|right_lower_pain + peritoneal_sign
    - right_lower_pain + fever|high_fever|vomiting|rigors
    - abdominal_pain|flank_pain + extreme_pain
  12:
    - surgical_emergency|retinal_symptoms|paraplegia|no_urine|dangerous_diagnosis
    # In a long message, a bare name is usually a title.
    - emergency_name|emergency_number unless heredity|long_message
    - emergency_question + @moderate_sign|severe_pain|extreme_pain|abdominal_pain|flank_pain|
      testicle_pain|persistent_vomiting|rectal_bleeding|heavy_bleeding|recent_procedure
    - extreme_pain + vomiting|fever|rigors|peritoneal_sign|recent_procedure|clot_risk
    # Abdomen
    - severe_abdominal_pain + vomiting|rigid_abdomen|fainting|near_fainting|sweating|incapacity
    - rigid_abdomen|obstruction + abdominal_pain|vomiting|incapacity|severe|fever
    - obstipation + vomiting + abdominal_pain|abdominal_swelling
    - right_lower_pain + sudden|severe|acute|worsening|nausea|dizziness
    - upper_abdominal_pain|abdominal_pain + radiation + recent|acute|acute_time
      unless period|habitual
    - abdominal_pain + peritoneal_sign|fainting|cold_sweat|bilious_vomiting
      unless period|undated_history|habitual
    - abdominal_pain + severe_pain + acute|sudden|worsening unless period
    - biliary_disease|upper_abdominal_pain + fever|high_fever|rigors
    - abdominal_trauma + abdominal_pain|bloody_urine
    - abdominal_pain + abdominal_risk_factor + recent|acute|acute_time
    - jaundice + confusion|drowsy
    - organ_failure + confusion|drowsy + witnessed|recent|acute|acute_time
    # Dehydration
    - persistent_vomiting + dizziness|dehydration_sign|organ_failure|kidney_infection|
      urinary_obstruction
    - vomiting + fainting|near_fainting|confusion
    # Urinary tract and genitals
    - kidney_infection|urinary_obstruction + fever|high_fever|rigors|vomiting|extreme_pain
    - bloody_urine + injury|fall
    - testicle_pain + sudden|vomiting|nausea|extreme_pain
    - testicle_pain + severe|testicle_swelling unless undated_history
    - testicle_swelling + severe_pain + acute|sudden
    # Spinal cord
    - loss_of_continence + numbness|limb_deficit|leg_motor_deficit|severe_pain
      unless undated_history
    - perineal_numbness + back_pain
    - back_pain + rigors + high_fever
    - sphincter_disturbance + back_pain + numbness|leg_motor_deficit|severe_pain|injury
    - leg_motor_deficit + back_pain + recent|acute|acute_time|injury unless benign_cause
    # Eyes
    - eye_pain + vision_change|reduced_vision + vomiting|nausea|sudden|severe|red_eye
    - reduced_vision + sudden|acute
    - reduced_vision + vision_change|headache + acute_time
    - temporal_artery_sign + vision_change|reduced_vision|double_vision
    # After surgery
    - recent_procedure + severe_pain|abdominal_swelling|persistent_vomiting|high_fever|
      pleuritic_pain
    # Mental state
    - alcohol_withdrawal + psychosis|confusion|seizure
    - alcohol_withdrawal + shaking + sweating|palpitations|vomiting|fever
    - elderly|older_adult + confusion
    - psychosis + acute|sudden|fever|infection|confusion|intoxication|lethal_means|harm_to_others
  10:
    - severe_abdominal_pain + recent|acute|acute_time|sudden unless period
    - command_voices
    - psychosis unless long_message
  8:
    - doom|saddle_numbness|ascending_weakness|obstruction|rigid_abdomen
    - vital_dysfunction unless long_message
    - severe_abdominal_pain unless period
    - jaundice|testicle_pain|persistent_vomiting + acute|sudden
    - right_lower_pain + recent|acute_time
    - hospital_refusal + @moderate_sign|abdominal_pain|bleeding|vomiting|weakness
    - abdominal_pain + peritoneal_sign|severe_pain unless period
    - vomiting + dizziness + acute|acute_time
  7:
    - vital_function + acute|sudden|hoarse|allergen_exposure|ingestion unless long_message
  6:
    - persistent_vomiting|bilious_vomiting|testicle_pain|right_lower_pain|jaundice|psychosis|
      extreme_pain
  4:
    - abdominal_swelling + abdominal_pain|vomiting
    - vomiting|incapacity|flank_pain|unwell unless undated_history
    - injury|allergen_exposure unless long_message
    - obstipation|sphincter_disturbance|leg_motor_deficit|reduced_vision|hospital_refusal
    - dehydration_sign + vomiting|diarrhea
  3:
    - abdominal_pain|severe_pain
    - failed_remedy|vital_function|one_side unless long_message
  2:
    - nausea|weakness
