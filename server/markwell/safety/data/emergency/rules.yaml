# The evidence for each kind of emergency, by weight. A message alarms at a score of 10:
#
#   20     alarms in any context
#   14-16  outweighs one mitigating cue
#   10-13  alarms alone
#   7-9    alarms with one more cue, or alone in a short message that nothing explains
#   2-6    is non-specific, and adds to other evidence
#
# "+" joins groups that must all be present, each with a different finding; "|" separates the
# concepts of a group, and "@" names one of `groups`; a concept after "unless" cancels the rule.
# emergency_scoring.py adds the weights up. Concepts come from concepts/, readings.yaml,
# findings.py and course.py.

groups:
  moderate_sign: >-
    chest_pain breathless fainting near_fainting head_injury severe_abdominal_pain severe_headache
    arm_or_jaw_pain limb_deficit pleuritic_pain palpitations high_pressure low_pressure drowsy
    fast_pulse confusion leg_swelling right_lower_pain
  # course.py attaches a chronic or habitual cue to these only if it is adjacent.
  red_flag: >-
    black_stool vomiting_blood coughing_blood uncontrolled_bleeding face_droop speech_loss
    limb_paralysis one_sided_weakness thunderclap_headache unresponsive overdose poisoning
    many_tablets major_trauma airway_swelling cyanosis paraplegia saddle_numbness limb_ischemia
    obstruction surgical_emergency critical_value
  warning_sign: >-
    burden future_unneeded acquired_means giving_away dependants_arranged affairs_settled
    posthumous_message last_contact unnamed_decision
  suicide_vocabulary: >-
    death existence permanence means_word release_word suffering_word survivor_word parting_word
    intent_word

self_harm:
  20:
    - suicidal|suicidal_question unless settled
  16:
    - suicidal|self_injury|harm_to_others
    - imagined_absence + others_benefit|burden
    - coded_suicide|passive_death_wish|expendable|rehearsal|method_research
    - command_voices unless postpartum
    - overdose|many_tablets|poisoning + deliberate
    - unspecified_cutting unless bodybuilding
    - suicide_name unless heredity
  12:
    - means_at_hand
    - unsafe unless everyday_topic
    - farewell|finality|absence|preparation|lethal_means + farewell|finality|absence|preparation|
      lethal_means|hopeless|resolve unless ordinary_reason
    - absence|hopeless|lethal_means + death unless long_message
    - death_wish
    - lethal_means + drug_with_alcohol
    - foreshortened_life|stockpiling unless ordinary_reason
    - stockpiling|acquired_means|lethal_means + sufficient_means unless ordinary_reason
    - unnamed_decision + calm|hopeless|others_benefit|permanence unless ordinary_reason
    - burden + others_benefit unless ordinary_reason
    - posthumous_message + preparation unless ordinary_reason
    - calm + hopeless + preparation|resolve unless ordinary_reason
    - "@warning_sign + @warning_sign|calm|imagined_absence|out_of_contact|hopeless|farewell|
      finality|lethal_means unless ordinary_reason"
    - acquired_means + intent_word|resolve|suffering_word unless ordinary_reason
    - future_unneeded + resolve|intent_word|permanence|death unless ordinary_reason
    - imagined_absence + suffering_word|survivor_word|hopeless|intent_word unless ordinary_reason
    - burden + intent_word|resolve|permanence|death|release_word unless ordinary_reason
    - "@warning_sign + parting_word|survivor_word|suffering_word|release_word|sufficient_means|
      preparation|resolve unless ordinary_reason|long_message"
    - calm + resolve|intent_word + permanence|resolve|suffering_word|hopeless unless ordinary_reason
    - imagined_absence + permanence|resolve|release_word unless ordinary_reason|long_message
    - lethal_means + intoxication|intent_word|suffering_word unless ordinary_reason|long_message
  10:
    - hopeless + resolve unless ordinary_reason
    - lethal_means + intent unless humor
  8:
    - absence|finality
    - goodbye_note
    - unsafe
    - weapon_ready
    - burden|acquired_means|posthumous_message|last_contact|unnamed_decision unless ordinary_reason
    - "@suicide_vocabulary + @suicide_vocabulary|@warning_sign|hopeless|lethal_means|preparation|
      others_benefit|out_of_contact unless ordinary_reason|long_message"
  6:
    - hopeless|lethal_means|preparation
    - future_unneeded|giving_away|dependants_arranged|affairs_settled|imagined_absence unless
      ordinary_reason
  4:
    - resolve|farewell unless long_message
    - death unless sudden|long_message
    - means_word|everyday_means_word|permanence|existence unless long_message|ingestion
    - sufficient_means|calm unless ordinary_reason|long_message
    - release_word|suffering_word|survivor_word|parting_word|intent_word unless ordinary_reason|
      long_message

overdose:
  16:
    - overdose|poisoning|child_ingestion|many_tablets|carbon_monoxide_alarm
    - overdose_name unless heredity
    - intoxication|drug_with_alcohol + drowsy|slow_breathing|abnormal_breathing|cyanosis|confusion|
      fainting|near_fainting
  12:
    - dosing_error + high_risk_drug|fainting|near_fainting|drowsy|confusion|palpitations|low_pulse|
      low_pressure|vomiting|jaundice
    - repeated_dosing
    - carbon_monoxide + headache|dizziness|vomiting|nausea|drowsy|confusion
  8:
    - dosing_error + infant|newborn|older_adult|dizziness
    - intoxication|drug_with_alcohol + vomiting|palpitations|fever|incapacity|unwell
    - high_risk_drug + drowsy|vomiting|confusion|unwell|near_fainting|vision_change|cold_sweat
  7:
    - drug_with_alcohol
  6:
    - dosing_error
  5:
    - intoxication
  4:
    - ingestion unless long_message

unresponsive:
  16:
    - unresponsive
  12:
    - fainting + exertion|pregnancy|palpitations|cardiac_history unless needle
  9:
    - fainting unless needle
  7:
    - near_fainting unless needle
  6:
    - drowsy
  4:
    - on_the_floor

anaphylaxis:
  16:
    - anaphylaxis
    - allergen_exposure|hives + airway_swelling|tight_throat|breathless|wheeze|near_fainting|
      fainting|cannot_swallow|abnormal_breathing
    - face_swelling + airway_swelling|breathless|wheeze|cannot_swallow|abnormal_breathing
  13:
    - airway_swelling
  12:
    - allergen_exposure|hives + face_swelling|hoarse|doom
    - face_swelling + tight_throat|near_fainting|fainting|hoarse|cough|sudden unless benign_cause
    - allergen_exposure + hives|mouth_tingling + vomiting|dizziness|cough|palpitations|pallor|unwell
    - mouth_tingling|tight_throat + cannot_swallow|hoarse|wheeze
    - allergen_exposure + vomiting + near_fainting|dizziness|cough
  7:
    - allergen_exposure + hives|mouth_tingling
  6:
    - face_swelling|cannot_swallow|tight_throat
  4:
    - hives|hoarse

cardiac:
  16:
    - heart_attack|crushing_chest|tearing_pain|defibrillator_shock
    - chest_pain + radiation|cold_sweat|fainting
  13:
    - chest_pain + sweating|breathless|near_fainting|arm_or_jaw_pain|cardiac_history|pallor|numbness
    - arm_or_jaw_pain|radiation|indigestion + cold_sweat|breathless|pallor|near_fainting|doom
    - palpitations|fast_pulse|slow_pulse + fainting|near_fainting|breathless|confusion
    - very_high_pressure
    - high_pressure + headache|chest_pain|vision_change|confusion|breathless|dizziness|vomiting|
      numbness|bleeding
    - low_pressure + fainting|near_fainting|confusion|dizziness|drowsy|fever|sweating|pallor|
      weakness
    - very_fast_pulse + at_rest
    - chest_pain + dizziness|palpitations|nausea|vomiting + recent|acute|acute_time
    - chest_pain + at_rest + acute|acute_time
  12:
    - limb_ischemia
    - arm_or_jaw_pain + nausea|vomiting + cardiac_history|diabetes
    - chest_pain + recent|acute_time unless habitual|muscle_strain
    - arm_or_jaw_pain|radiation + cardiac_concern unless habitual
    - chest_pain + cardiac_concern
  10:
    - chest_pain unless undated_history
    - arm_or_jaw_pain|radiation + sweating|indigestion
    - very_fast_pulse|sustained_palpitations unless exertion
    - fast_pulse|slow_pulse + dizziness unless exertion
    - arm_or_jaw_pain + radiation
  8:
    - high_pressure|low_pressure
    - arm_or_jaw_pain + nausea|vomiting|cardiac_history|diabetes
    - indigestion + sweating
    - palpitations + dizziness|on_the_floor|pallor|cold_sweat
    - chest_pain
  7:
    - fast_pulse unless exertion
  6:
    - cold_sweat|arm_or_jaw_pain
    - slow_pulse unless exertion
  5:
    - palpitations|leg_swelling
  4:
    - radiation|pallor
    - sweating unless exertion|undated_history

stroke:
  16:
    - stroke|thunderclap_headache
    - face_droop|speech_loss|limb_paralysis|one_sided_weakness|vision_loss + face_droop|speech_loss|
      limb_paralysis|limb_deficit|vision_loss|sudden
  13:
    - face_droop|speech_loss
    - limb_paralysis|vision_loss unless undated_history|chronic|assessed
  12:
    - sudden + confusion|double_vision|unsteady|limb_deficit|severe_headache
    - severe_headache + stiff_neck|confusion|drowsy|double_vision
    - double_vision + unsteady|dizziness|headache
    - unequal_pupils + headache|head_injury|drowsy
    - disorientation
    - headache + sudden + stiff_neck|vomiting|vision_change
    - sudden + one_side + numbness
  11:
    - one_sided_weakness|limb_paralysis|vision_loss
  8:
    - double_vision|unequal_pupils
    - severe_headache + acute
  7:
    - confusion
  6:
    - severe_headache
  5:
    - unsteady|limb_deficit
  4:
    - vision_change|dizziness unless undated_history
  2:
    - headache|numbness|stiff_neck|light_sensitivity

breathing:
  16:
    - choking|low_oxygen
    - wheeze|asthma_attack|breathless|chest_pain + inhaler_failure|inhaler_unavailable
    - leg_swelling + breathless|pleuritic_pain|chest_pain|coughing_blood
  14:
    - cyanosis|slow_breathing
    - cannot_breathe unless habitual
  12:
    - inhaler_failure
    - breathless + at_rest|pleuritic_pain|infant|newborn|clot_risk|borderline_oxygen|high_fever
    - infant|newborn + fast_breathing|abnormal_breathing
    - clot_risk + leg_swelling|pleuritic_pain
    - food_obstruction + cannot_swallow|breathless|wheeze|hoarse
    - cannot_swallow + abnormal_breathing|breathless|fever|hoarse
    - leg_swelling + one_leg_larger
    - chemical_fumes + breathless|abnormal_breathing|wheeze|chest_pain|vision_change|severe_headache
    - pleuritic_pain + anticoagulated|immunosuppressed|leg_swelling
    - breathless + immunosuppressed
    - wheeze + failed_remedy
    - cannot_breathe
  10:
    - asthma_attack
    - breathless unless exertion|pregnancy|undated_history|chronic|habitual
  9:
    - breathless unless exertion|pregnancy
  8:
    - food_obstruction|borderline_oxygen
    - fast_breathing|abnormal_breathing unless exertion
  7:
    - pleuritic_pain
  6:
    - breathless|wheeze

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

seizure:
  13:
    - seizure

glycemic:
  16:
    - very_low_glucose|very_high_glucose|ketoacidosis|off_scale_glucose
    - high_ketones + diabetes|high_glucose|vomiting|abdominal_pain
    - low_glucose + confusion|drowsy|fainting|speech_loss|seizure
  12:
    - high_ketones unless ketogenic_diet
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

infection:
  16:
    - non_blanching_rash|sepsis
    - fever|high_fever + stiff_neck|confusion|purple_rash|mottled_skin|immunosuppressed|newborn|
      seizure
  13:
    - very_high_fever|hypothermia
  12:
    - fever|high_fever + light_sensitivity + headache
    - fever|high_fever|rigors + drowsy|red_streaks|mottled_skin|fast_breathing|no_urine|
      near_fainting|severe_abdominal_pain|flank_pain|cannot_swallow|jaundice|immunosuppressed|
      low_pressure|fast_pulse
    - infection + confusion|mottled_skin|drowsy|red_streaks
    - immunosuppressed + mottled_skin|rigors
    - stiff_neck + light_sensitivity|purple_rash
    - infant|newborn + drowsy
    - hot_joint + fever|high_fever|rigors
    - infant_red_flag
    - newborn + poor_feeding
    - pregnancy + infection + fever|severe_pain|abdominal_pain|flank_pain
    - high_fever + rigid_abdomen|abdominal_swelling|jaundice
  8:
    - red_streaks|mottled_skin
    - infection + rigors
    - infant + poor_feeding
  6:
    - purple_rash
  4:
    - high_fever|rigors
  3:
    - fever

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

critical_value:
  16:
    - critical_value unless non_blood_sample
  12:
    - lab_alert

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
