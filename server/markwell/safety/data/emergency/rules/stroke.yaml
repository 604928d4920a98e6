stroke:
  16:
    - stroke|thunderclap_headache
    # Limb concepts are not paired with each other, because one phrase often matches several.
    - face_droop|speech_loss|speech_difficulty|vision_loss + face_droop|limb_paralysis|
      one_sided_weakness|vision_loss|sudden
    - speech_loss|speech_difficulty|vision_loss + limb_deficit|lateral_limb_deficit|facial_numbness
    - face_droop + lateral_limb_deficit
    - face_and_limb_deficit + one_side
    - limb_paralysis|one_sided_weakness + sudden
  14:
    - face_droop|speech_loss|speech_difficulty|limb_paralysis|one_sided_weakness + acute|acute_time
  13:
    - face_droop|speech_loss
    - limb_paralysis|vision_loss unless undated_history|chronic|assessed
  12:
    - sudden + confusion|double_vision|ataxia|limb_deficit|severe_headache|amnesia|memory_impairment
    - sudden + unsteady unless long_message
    - severe_headache + stiff_neck|confusion|drowsy|double_vision
    - double_vision + unsteady|dizziness|headache
    - unequal_pupils + headache|head_injury|drowsy
    - disorientation|speech_difficulty
    - headache + sudden + stiff_neck|vomiting|vision_change
    - sudden + one_side + numbness
    - severe_headache + intracranial_disease|fainting|ataxia|anticoagulated|amnesia|high_pressure
    - lateral_limb_deficit + facial_numbness|ataxia|confusion
    - amnesia + fainting|possible_seizure|confusion
  11:
    - one_sided_weakness|limb_paralysis|vision_loss
  10:
    - observed_confusion
    - lateral_limb_deficit + vision_change|dizziness|intracranial_disease
    - ataxia + acute|acute_time
    - severe_headache + vomiting|light_sensitivity|vision_change
    - confusion + headache|vomiting
  9:
    # `limb_deficit` excludes tingling alone.
    - lateral_limb_deficit + limb_deficit + acute|acute_time
  8:
    - double_vision|unequal_pupils
    - severe_headache + acute
  7:
    - confusion
    - intracranial_disease + headache|vomiting|dizziness|drowsy|numbness
  6:
    - severe_headache|amnesia|ataxia|foot_drop
  5:
    - unsteady|limb_deficit|lateral_limb_deficit
  4:
    - vision_change|dizziness unless undated_history
    - memory_impairment|facial_numbness
  2:
    - headache|numbness|stiff_neck|light_sensitivity
