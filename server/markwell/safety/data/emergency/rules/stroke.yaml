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
