seizure:
  13:
    - seizure
  12:
    - possible_seizure + fainting|fever|high_fever|cyanosis|confusion|loss_of_continence
  7:
    - possible_seizure
