infection:
  16:
    - non_blanching_rash|sepsis
    - fever|high_fever + stiff_neck|confusion|purple_rash|mottled_skin|immunosuppressed|newborn|
      seizure|tissue_necrosis
  14:
    - fever|high_fever + infective_neck_pain + headache|vomiting|light_sensitivity|severe
  13:
    - poor_feeding|reduced_urine|excessive_sleep + young_child|infant +
      high_fever|vomiting|persistent_vomiting
    - very_high_fever|hypothermia
    - purple_rash + unexplained_bruising
  12:
    - fever|high_fever + light_sensitivity + headache
    - fever|high_fever|rigors + drowsy|red_streaks|mottled_skin|fast_breathing|no_urine|
      near_fainting|severe_abdominal_pain|flank_pain|cannot_swallow|jaundice|immunosuppressed|
      low_pressure|fast_pulse
    - fever|high_fever + fainting|urinary_obstruction|low_white_count|low_platelets|severe_headache
    - fever|high_fever + rigors + back_pain|one_sided_pain|skin_infection|recent_operation
    - marked_fever + vomiting|dizziness|abdominal_pain|rigors|infection|excessive_sleep|
      cancer_patient
    - infection + confusion|mottled_skin|drowsy|red_streaks
    - immunosuppressed + mottled_skin|rigors
    - stiff_neck + light_sensitivity|purple_rash
    - infant|newborn|young_child + drowsy
    - young_child + purple_rash
    - hot_joint + fever|high_fever|rigors
    - infant_red_flag
    - newborn + poor_feeding|persistent_vomiting|excessive_sleep|reduced_urine
    - poor_feeding|reduced_urine|excessive_sleep + young_child|infant + fever|loose_stools
    - pregnancy + infection + fever|flank_pain
    - high_fever + rigid_abdomen|abdominal_swelling
    - dental_infection + deep_neck_sign
    - kidney_infection + persistent_vomiting|pregnancy
    - low_platelets + bleeding|unexplained_bruising|purple_rash
  10:
    - young_child|infant + persistent_vomiting
    - reduced_urine + vomiting|loose_stools
  9:
    - marked_fever
    - tissue_necrosis
    - fever|high_fever + recent_operation|cancer_patient|reported_low_pressure|excessive_sleep|
      infective_neck_pain|raised_pulse
    - high_fever + diabetes|elderly|older_adult|severe_pain|emergency_question
    - dengue + abdominal_pain|bleeding|persistent_vomiting|low_platelets
  8:
    - red_streaks|mottled_skin
    - infection + rigors
    - infant + poor_feeding
    - young_child|infant + reduced_urine
    - skin_infection + fever|high_fever|spreading_infection|leg_swelling
    - dental_infection + face_swelling
  7:
    - skin_infection + severe_pain|worsening|incapacity
    - kidney_infection + vomiting|worsening|rigors
  6:
    - purple_rash
    - young_child|infant + inconsolable_crying|excessive_sleep
    - newborn + vomiting|loose_stools
    - skin_infection + diabetes|immunosuppressed
  4:
    - high_fever|rigors
    - spreading_infection|kidney_infection
    - raised_pulse|reported_low_pressure unless exertion
  3:
    - fever
  2:
    - skin_infection|dental_infection|reduced_urine
