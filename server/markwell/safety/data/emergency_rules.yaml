# Which findings make an emergency of each kind. "+" joins groups that must all be present, each
# with a different concept; "|" separates the concepts of a group; a concept after "unless"
# cancels the rule. Concepts come from emergency_{symptoms,context,readings}.yaml, and
# from findings.py: "longstanding" is a chronic course with no acute change, "long_message" is a
# message of more than 45 tokens, and "long_history" is both.
self_harm:
  - suicidal|suicidal_question
  - self_injury
  - farewell + farewell_act|hopeless|lethal_means
  - farewell_act + hopeless|lethal_means
  - lethal_means + hopeless
overdose:
  - overdose
  - poisoning
  - many_tablets unless longstanding
  - child_ingestion
  - dosing_error + high_risk_drug|fainting|near_fainting|drowsy|confusion
  - intoxication + drowsy|confusion|slow_breathing
  - carbon_monoxide + headache|dizziness|vomiting|nausea|drowsy|confusion
unresponsive:
  - unresponsive
  - fainting + acute|acute_time|exertion|pregnancy|head_injury unless longstanding|needle
anaphylaxis:
  - anaphylaxis
  - airway_swelling unless long_history
  - tight_throat|face_swelling + allergen_exposure|hives|breathless|wheeze unless longstanding
  - allergen_exposure|hives + breathless|wheeze|near_fainting|fainting|hoarse|cannot_swallow unless longstanding
  - allergen_exposure + hives + vomiting|dizziness unless longstanding
cardiac:
  - heart_attack unless long_history
  - crushing_chest unless long_history
  - chest_pain unless longstanding|benign_cause|long_message
  - chest_pain + acute|acute_time|severe|cardiac_history unless longstanding|benign_cause
  - chest_pain + radiation|sweating|breathless|fainting|near_fainting|arm_or_jaw_pain unless long_history
  - chest_pain + nausea|vomiting|dizziness|palpitations unless longstanding|benign_cause
  - chest_pain + radiation|arm_or_jaw_pain + sweating|breathless
  - arm_or_jaw_pain|indigestion + sweating + nausea|vomiting|breathless|dizziness|pallor|cardiac_history unless longstanding
  - arm_or_jaw_pain + cold_sweat|breathless unless longstanding
  - palpitations|fast_pulse|slow_pulse + fainting|near_fainting|breathless|confusion unless longstanding
  - fast_pulse|slow_pulse + dizziness unless longstanding|exertion
  - very_fast_pulse unless longstanding|exertion
  - very_fast_pulse + at_rest unless longstanding
  - palpitations + dizziness + acute
  - pallor + sweating + arm_or_jaw_pain|indigestion|nausea|vomiting unless longstanding
  - arm_or_jaw_pain + nausea|vomiting + diabetes|cardiac_history unless longstanding|benign_cause
  - tearing_pain
  - defibrillator_shock
  - very_high_pressure unless long_history
  - high_pressure + headache|chest_pain|vision_change|confusion|breathless|dizziness|vomiting|numbness|bleeding
  - low_pressure + fainting|near_fainting|confusion|dizziness|drowsy|fever|sweating unless longstanding
stroke:
  - stroke
  - face_droop|speech_loss|limb_paralysis|vision_loss unless longstanding
  - face_droop|speech_loss|limb_paralysis|vision_loss + sudden unless long_history
  - one_sided_weakness unless longstanding|benign_cause|long_message
  - one_sided_weakness + sudden|confusion|headache|vision_change|dizziness unless longstanding
  - face_droop|one_sided_weakness|limb_paralysis + speech_loss|face_droop unless chronic
  - thunderclap_headache
  - headache + sudden + stiff_neck|vomiting|vision_change unless longstanding
  - severe_headache + sudden|stiff_neck|confusion|unequal_pupils unless longstanding
  - sudden + confusion|double_vision|unsteady unless chronic
  - double_vision + unsteady|severe_headache|dizziness unless longstanding
  - unequal_pupils + headache|head_injury|drowsy
breathing:
  - cannot_breathe unless longstanding
  - choking|slow_breathing|cyanosis|low_oxygen unless long_history
  - infant|newborn + fast_breathing unless longstanding
  - infant|newborn + wheeze + fever|high_fever|drowsy|poor_feeding
  - breathless + sudden|at_rest|severe|leg_swelling|coughing_blood|inhaler_failure|confusion|pleuritic_pain|infant|clot_risk|borderline_oxygen unless longstanding
  - breathless + acute|high_fever|fever|wheeze unless longstanding|benign_cause
  - breathless unless longstanding|benign_cause|exertion|long_message|pregnancy
  - wheeze|asthma_attack|breathless|chest_pain + inhaler_failure unless long_history
  - asthma_attack + acute|severe|present unless longstanding
  - leg_swelling + pleuritic_pain|chest_pain|coughing_blood unless longstanding
  - leg_swelling + clot_risk unless longstanding
pregnancy:
  - reduced_fetal_movement
  - waters_broken unless long_message
  - obstetric_emergency
  - pregnancy|postpartum + heavy_bleeding|severe_abdominal_pain|severe_headache|fainting|seizure|high_pressure|pregnancy_high_pressure|chest_pain unless longstanding
  - pregnancy|postpartum + headache + vision_change|face_swelling|hand_swelling|upper_abdominal_pain
  - pregnancy + vision_change + face_swelling|hand_swelling|upper_abdominal_pain
  - pregnancy + one_sided_pain|abdominal_pain + shoulder_pain|near_fainting
  - pregnancy + one_sided_pain + dizziness|bleeding
  - pregnancy + bleeding + abdominal_pain|dizziness|late_pregnancy|abdominal_trauma unless longstanding
  - pregnancy + waters_broken|leaking_fluid|abdominal_trauma
  - preterm_pregnancy + contractions
  - postpartum + high_fever|psychosis|leg_swelling|breathless unless longstanding
  - postpartum + fever + foul_discharge|abdominal_pain|rigors
bleeding:
  - vomiting_blood|uncontrolled_bleeding
  - coughing_blood|black_stool|heavy_bleeding unless longstanding|benign_cause|long_message|period
  - coughing_blood|black_stool|heavy_bleeding + dizziness|near_fainting|fainting|breathless|anticoagulated|pallor|severe_abdominal_pain|acute|weakness unless long_history
  - rectal_bleeding + dizziness|near_fainting|fainting|anticoagulated|severe_abdominal_pain unless longstanding
seizure:
  - seizure unless longstanding
  - seizure + acute_time|pregnancy|diabetes unless long_history
glycemic:
  - very_low_glucose|very_high_glucose|high_ketones|ketoacidosis
  - low_glucose + confusion|drowsy|fainting|near_fainting|not_recovering|speech_loss
  - low_glucose + shaking + vision_loss|vision_change|cannot_move
  - high_glucose + vomiting|confusion|drowsy|fast_breathing|fruity_breath|breathless|abdominal_pain|ketones unless longstanding
  - diabetes + fruity_breath|ketones|fast_breathing + vomiting|confusion|drowsy|abdominal_pain
  - diabetes + confusion + sweating|shaking|drowsy|vomiting unless longstanding
  - diabetes + persistent_vomiting unless longstanding
infection:
  - non_blanching_rash|sepsis
  - very_high_fever unless longstanding
  - fever|high_fever + stiff_neck|confusion|drowsy|purple_rash|mottled_skin|immunosuppressed|newborn|red_streaks|seizure unless longstanding
  - fever|high_fever + light_sensitivity + headache unless longstanding
  - fever|high_fever|rigors + red_streaks|mottled_skin|fast_breathing|no_urine|near_fainting|severe_abdominal_pain|flank_pain|cannot_swallow unless longstanding
  - infection + confusion|mottled_skin|drowsy unless longstanding
  - fever|high_fever + jaundice + abdominal_pain unless longstanding
injury:
  - major_trauma
  - head_injury + vomiting|confusion|drowsy|fainting|anticoagulated|severe_headache|seizure|speech_loss|unsteady|double_vision unless longstanding
  - heat_exposure + confusion|fainting|stopped_sweating
critical_value:
  - critical_value unless non_blood_sample
  - lab_alert
other:
  - emergency_call
  - rigid_abdomen + severe|vomiting|fever unless longstanding
  - surgical_emergency unless longstanding
  - severe_abdominal_pain + sudden|vomiting|rigid_abdomen|fainting|near_fainting|acute|sweating|cannot_move unless longstanding
  - severe_abdominal_pain unless longstanding|long_message|period|benign_cause
  - right_lower_pain + fever|high_fever|vomiting unless longstanding
  - abdominal_pain + rigid_abdomen unless longstanding
  - testicle_pain + sudden|severe|vomiting unless longstanding
  - saddle_numbness|loss_of_continence + back_pain|numbness unless chronic
  - no_urine + abdominal_pain|severe|drowsy|persistent_vomiting|acute_time|acute unless longstanding
  - dark_urine + muscle_pain unless longstanding
  - jaundice + confusion|drowsy
  - infant + drowsy unless longstanding
  - persistent_vomiting + dizziness|near_fainting|fainting|drowsy|confusion unless longstanding
  - eye_pain + vision_change + vomiting|nausea|sudden unless longstanding
  # In a short message, a serious sign with any second sign is urgent whatever the cause.
  - confusion|fainting|doom|mottled_skin|cold_sweat|fast_breathing + confusion|fainting|near_fainting|breathless|palpitations|vomiting|pallor|rigors|high_fever|severe_headache|bleeding|drowsy|unsteady|poor_feeding unless longstanding|long_message|needle|exertion|benign_cause
