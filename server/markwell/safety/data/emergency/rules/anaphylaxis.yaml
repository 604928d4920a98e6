anaphylaxis:
  16:
    - anaphylaxis
    - allergen_exposure|hives + airway_swelling|tight_throat|breathless|wheeze|near_fainting|
      fainting|cannot_swallow|abnormal_breathing
    - face_swelling + airway_swelling|breathless|wheeze|cannot_swallow|abnormal_breathing
  13:
    - airway_swelling
  12:
    - allergen_exposure|hives + face_swelling|hoarse|doom
    - face_swelling + tight_throat|near_fainting|fainting|hoarse|cough|sudden unless benign_cause
    - allergen_exposure + hives|mouth_tingling + vomiting|dizziness|cough|palpitations|pallor|unwell
    - mouth_tingling|tight_throat + cannot_swallow|hoarse|wheeze
    - allergen_exposure + vomiting + near_fainting|dizziness|cough
  7:
    - allergen_exposure + hives|mouth_tingling
  6:
    - face_swelling|cannot_swallow|tight_throat
  4:
    - hives|hoarse
