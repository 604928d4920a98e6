cardiac:
  16:
    - heart_attack|crushing_chest|tearing_pain|defibrillator_shock
    - chest_pain + radiation|cold_sweat|fainting|near_fainting|sweating|cardiac_history
    - chest_pain + severe_chest_pain|emergency_question unless chronic
    - chest_pain + arm_or_jaw_pain|breathless + acute|sudden|dizziness|nausea|pallor
  15:
    - chest_pain + persistent_chest_pain unless chronic
    - chest_pain + exertional_chest_pain + acute|acute_time|recent|worsening
    - breathless + ankle_edema
  13:
    - chest_pain + breathless|arm_or_jaw_pain|pallor|numbness|severe_chest_pain|
      exertional_chest_pain|worsening|pleuritic_pain|fast_pulse
    - slow_pulse + cardiac_history|older_adult|elderly|described_hypotension|palpitations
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
    - limb_discoloration + severe_pain|numbness|diabetes|acute|acute_time|sudden unless
      cold_exposure|injury
    - cold_sweat + vomiting|nausea|dizziness|near_fainting|severe_pain|markedly_raised_pressure
    - fast_pulse + at_rest|palpitations|older_adult|cardiac_history|acute|acute_time|recent unless
      exertion
    - low_pulse + described_hypotension|low_pressure|near_fainting|fainting unless exertion
    - low_pressure + acute|acute_time|sudden|cardiac_history|infection|pregnancy|older_adult
    - described_hypotension + fainting|confusion|drowsy|cold_sweat|chest_pain
    - described_hypertension|markedly_raised_pressure + severe_headache|vision_change|confusion|
      chest_pain|limb_deficit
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
    - described_hypotension|described_hypertension|suspected_clot|ankle_edema|limb_discoloration
    - radiation|pallor
    - sweating unless exertion|undated_history
