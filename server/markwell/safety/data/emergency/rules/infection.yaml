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
