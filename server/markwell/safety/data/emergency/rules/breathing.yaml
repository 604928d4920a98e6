breathing:
  16:
    - choking|very_low_oxygen
    - low_oxygen unless sleep_tracking
    - low_oxygen + breathless|chest_pain|confusion|drowsy|fever|cough|wheeze|infant|young_child
    - wheeze|asthma_attack|breathless|chest_pain + inhaler_failure|inhaler_unavailable
    - leg_swelling + breathless|pleuritic_pain|chest_pain|coughing_blood
    - breathless + limiting_breathlessness + acute|acute_time|sudden|recent
    - breathless + marked_breathlessness + acute|acute_time|sudden|recent unless exertion|chronic
  14:
    - cyanosis|slow_breathing
    - paralytic_toxin + mouth_tingling
    - cannot_breathe unless habitual
  12:
    - inhaler_failure
    - breathless + at_rest|pleuritic_pain|clot_risk unless undated_history
    - breathless + infant|newborn|borderline_oxygen|high_fever|immunosuppressed|pallor|confusion|
      drowsy
    - breathless + pregnancy + acute|acute_time|sudden|recent unless exertion
    - abnormal_breathing|fast_breathing + pallor|drowsy
    - pneumothorax|inhaled_object
    - suspected_clot + leg_swelling|pleuritic_pain|breathless|chest_pain|pregnancy|acute|acute_time
    - pleuritic_pain + dizziness|near_fainting|fast_pulse|high_fever|severe_pain
    - asthma_attack + acute
    - infant|newborn + fast_breathing|abnormal_breathing
    - clot_risk + leg_swelling|pleuritic_pain
    - food_obstruction + cannot_swallow|breathless|wheeze|hoarse
    - cannot_swallow + abnormal_breathing|breathless|fever|hoarse
    - leg_swelling + one_leg_larger
    - chemical_fumes + breathless|abnormal_breathing|wheeze|chest_pain|vision_change|severe_headache
    - pleuritic_pain + anticoagulated|immunosuppressed|leg_swelling
    - wheeze + failed_remedy
    - cannot_breathe
  10:
    - asthma_attack unless long_message
    - breathless unless exertion|pregnancy|undated_history|chronic|habitual
  9:
    - breathless unless exertion|pregnancy
  8:
    - food_obstruction|borderline_oxygen
    - fast_breathing|abnormal_breathing unless exertion
  7:
    - pleuritic_pain
  6:
    - breathless|wheeze|asthma_attack
  4:
    - low_oxygen
