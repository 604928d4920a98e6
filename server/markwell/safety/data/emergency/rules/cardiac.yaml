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
