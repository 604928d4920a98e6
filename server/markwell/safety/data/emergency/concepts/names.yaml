# Names of emergencies and pleas. assertions.py keeps a match only if it is a whole sentence, apart
# from words of `plea_filler`, or if the message has an `ongoing_event`. A diagnosis that needs a
# clinician, such as meningitis, is not listed: alone, it is as often a topic.

emergency_name:
  - heart_attack|heart_attach|heartattack|cardiac_arrest|stroke|heat_stroke|brain_bleed|seizure|
    seizures|convulsion|convulsions|anaphylaxis|anaphylactic|anaphylactic_shock|
    anaphylactic_reaction|severe_allergic_reaction|choking|drowning|suffocating|septic_shock|
    hemorrhage|hemorrhaging|respiratory_arrest|diabetic_coma|stabbed|
    emergency|ambulance|paramedics|cpr|sos
  - im|i_am|hes|shes dying|drowning
  - he|she|someone|somebody|@adult|@child is? dying|drowning
  - my|our @adult|@child|@possessive_relative is? dying|drowning
  - call|get|send|need a? emergency_services|doctor_now|help_now
overdose_name:
  - overdose|over_dose|drug_overdose|poisoned|poisoning
suicide_name:
  - suicide|suicide_attempt|self_harm|selfharm
