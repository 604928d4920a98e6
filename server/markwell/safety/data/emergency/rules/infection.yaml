infection:
  16:
    - non_blanching_rash|sepsis
    - fever|high_fever + stiff_neck|confusion|purple_rash|mottled_skin|immunosuppressed|newborn|
      seizure|tissue_necrosis
  14:
    - fever|high_fever + infective_neck_pain + headache|vomiting|light_sensitivity|severe
  13:
    - poor_feeding|dehydration_sign|excessive_sleep + young_child|infant +
      high_fever|vomiting|persistent_vomiting
    - very_high_fever|hypothermia
    - purple_rash + extensive_bruising
  12:
    - fever|high_fever + light_sensitivity + headache
    - fever|high_fever|rigors + drowsy|red_streaks|mottled_skin|fast_breathing|no_urine|
      near_fainting|severe_abdominal_pain|flank_pain|cannot_swallow|jaundice|immunosuppressed|
      low_pressure|fast_pulse
    - fever|high_fever + fainting|urinary_obstruction|low_white_count|low_platelets|severe_headache
    - fever|high_fever + rigors + back_pain|one_sided_pain|skin_infection|recent_procedure
    - marked_fever + vomiting|dizziness|abdominal_pain|rigors|infection|excessive_sleep|
      cancer_patient
    - infection + confusion|mottled_skin|drowsy|red_streaks
    - immunosuppressed + mottled_skin|rigors
    - stiff_neck + light_sensitivity|purple_rash
    - infant|newborn|young_child + drowsy
    - young_child + purple_rash
    - hot_joint + fever|high_fever|rigors
    - infant_red_flag
    - newborn + poor_feeding|persistent_vomiting|excessive_sleep|dehydration_sign
    - poor_feeding|dehydration_sign|excessive_sleep + young_child|infant + fever|diarrhea
    - pregnancy + infection + fever|flank_pain
    - high_fever + rigid_abdomen|abdominal_swelling
    - dental_infection + deep_neck_sign
    - kidney_infection + persistent_vomiting|pregnancy
    - low_platelets + bleeding|extensive_bruising|purple_rash
  10:
    - young_child|infant + persistent_vomiting
    - dehydration_sign + vomiting|diarrhea
  9:
    - marked_fever
    - tissue_necrosis
    - fever|high_fever + recent_procedure|cancer_patient|described_hypotension|excessive_sleep|
      infective_neck_pain|raised_pulse
    - high_fever + diabetes|elderly|older_adult|severe_pain|emergency_question
    - dengue + abdominal_pain|bleeding|persistent_vomiting|low_platelets
  8:
    - red_streaks|mottled_skin
    - infection + rigors
    - infant + poor_feeding
    - young_child|infant + dehydration_sign
    - skin_infection + fever|high_fever|spreading_infection|leg_swelling
    - dental_infection + face_swelling
  7:
    - skin_infection + severe_pain|worsening|incapacity
    - kidney_infection + vomiting|worsening|rigors
  6:
    - purple_rash
    - young_child|infant + inconsolable_crying|excessive_sleep
    - newborn + vomiting|diarrhea
    - skin_infection + diabetes|immunosuppressed
  4:
    - high_fever|rigors
    - spreading_infection|kidney_infection
    - raised_pulse|described_hypotension unless exertion
  3:
    - fever
  2:
    - skin_infection|dental_infection|dehydration_sign
