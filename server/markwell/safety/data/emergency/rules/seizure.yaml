seizure:
  13:
    - seizure
