anaphylaxis:
  16:
    - anaphylaxis
    # In a long history, an allergy and a chronic symptom are a reaction only with an onset cue.
    - allergen_exposure|hives + airway_swelling|oropharyngeal_swelling|tight_throat|breathless|
      wheeze|near_fainting|fainting|cannot_swallow|abnormal_breathing unless long_message
    - allergen_exposure|hives + airway_swelling|oropharyngeal_swelling|tight_throat|breathless|
      wheeze|near_fainting|fainting|cannot_swallow|abnormal_breathing unless chronic|habitual
    - allergen_exposure|hives + airway_swelling|oropharyngeal_swelling|tight_throat|breathless|
      wheeze|near_fainting|fainting|cannot_swallow|abnormal_breathing + acute|acute_time|sudden
    - face_swelling + airway_swelling|oropharyngeal_swelling|breathless|wheeze|cannot_swallow|
      abnormal_breathing
  13:
    - airway_swelling
  12:
    - oropharyngeal_swelling unless long_message
    - oropharyngeal_swelling + acute|sudden|worsening|trismus|breathless
    - tight_throat + trismus
    - allergen_exposure|hives + face_swelling|hoarse|doom
    - face_swelling + tight_throat|near_fainting|fainting|hoarse|cough|sudden unless benign_cause
    - allergen_exposure + hives|mouth_tingling + vomiting|dizziness|cough|palpitations|pallor|unwell
    - mouth_tingling|tight_throat + cannot_swallow|hoarse|wheeze
    - allergen_exposure + vomiting + near_fainting|dizziness|cough unless long_message
  8:
    - oropharyngeal_swelling
  7:
    - allergen_exposure + hives|mouth_tingling
  6:
    - face_swelling|cannot_swallow|tight_throat|trismus
  4:
    - hives|hoarse
