# Named groups of concepts, for the files in rules/.

moderate_sign: >-
  chest_pain breathless fainting near_fainting head_injury severe_abdominal_pain severe_headache
  arm_or_jaw_pain limb_deficit pleuritic_pain palpitations high_pressure low_pressure drowsy
  fast_pulse confusion leg_swelling right_lower_pain
# course.py attaches a chronic or habitual cue to these only if it is adjacent.
red_flag: >-
  black_stool vomiting_blood coughing_blood uncontrolled_bleeding face_droop speech_loss
  limb_paralysis one_sided_weakness face_and_limb_deficit
  thunderclap_headache unresponsive overdose poisoning
  many_tablets major_trauma airway_swelling cyanosis paraplegia saddle_numbness limb_ischemia
  obstruction surgical_emergency critical_value
warning_sign: >-
  burden future_unneeded acquired_means giving_away dependants_arranged affairs_settled
  posthumous_message last_contact unnamed_decision
suicide_vocabulary: >-
  death existence permanence means_word release_word suffering_word survivor_word parting_word
  intent_word
