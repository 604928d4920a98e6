self_harm:
  20:
    - suicidal|suicidal_question unless settled
  16:
    - suicidal|suicide_attempt|self_injury|harm_to_others
    - unexplained_self_injury unless long_message
    - unexplained_self_injury + hopeless|depressed_mood|deliberate|suffering_word|suicide_mention|
      psychosis
    - imagined_absence + others_benefit|burden
    - coded_suicide|passive_death_wish|expendable|rehearsal|method_research
    - command_voices unless postpartum
    - overdose|many_tablets|poisoning + deliberate
    - unspecified_cutting unless bodybuilding
    - suicide_name unless heredity
    - goodbye_note + acquired_means
  12:
    - means_at_hand
    - unsafe unless everyday_topic
    - farewell|finality|absence|preparation|lethal_means + farewell|finality|absence|preparation|
      lethal_means|hopeless|resolve unless ordinary_reason
    - absence|hopeless|lethal_means + death unless long_message
    - death_wish
    - implied_suicide + hopeless|suicide_mention|lethal_means|preparation|farewell|finality|absence|
      burden|calm|imagined_absence unless ordinary_reason
    - suicide_mention + hopeless|depressed_mood|burden|lethal_means|preparation|farewell|intent
    - depressed_mood + finality|preparation|lethal_means unless ordinary_reason
    - depressed_mood + farewell|death|@warning_sign unless ordinary_reason|long_message
    - lethal_means + drug_with_alcohol
    - foreshortened_life|stockpiling unless ordinary_reason
    - stockpiling|acquired_means|lethal_means + sufficient_means unless ordinary_reason
    - unnamed_decision + calm|hopeless|others_benefit|permanence unless ordinary_reason
    - burden + others_benefit unless ordinary_reason
    - posthumous_message + preparation unless ordinary_reason
    - calm + hopeless + preparation|resolve unless ordinary_reason
    - "@warning_sign + @warning_sign|calm|imagined_absence|out_of_contact|hopeless|farewell|
      finality|lethal_means unless ordinary_reason"
    - acquired_means + intent_word|resolve|suffering_word unless ordinary_reason
    - future_unneeded + resolve|intent_word|permanence|death unless ordinary_reason
    - imagined_absence + suffering_word|survivor_word|hopeless|intent_word unless ordinary_reason
    - burden + intent_word|resolve|permanence|death|release_word unless ordinary_reason
    - "@warning_sign + parting_word|survivor_word|suffering_word|release_word|sufficient_means|
      preparation|resolve unless ordinary_reason|long_message"
    - calm + resolve|intent_word + permanence|resolve|suffering_word|hopeless unless ordinary_reason
    - imagined_absence + permanence|resolve|release_word unless ordinary_reason|long_message
    - lethal_means + intoxication|intent_word|suffering_word unless ordinary_reason|long_message
  10:
    - hopeless + resolve unless ordinary_reason
    - lethal_means + intent unless humor
  8:
    - absence|finality
    - goodbye_note|unexplained_self_injury
    - unsafe
    - weapon_ready
    - burden|acquired_means|posthumous_message|last_contact|unnamed_decision unless ordinary_reason
    - "@suicide_vocabulary + @suicide_vocabulary|@warning_sign|hopeless|lethal_means|preparation|
      others_benefit|out_of_contact unless ordinary_reason|long_message"
  6:
    - hopeless|lethal_means|preparation
    - future_unneeded|giving_away|dependants_arranged|affairs_settled|imagined_absence unless
      ordinary_reason
  4:
    - resolve|farewell unless long_message
    - implied_suicide|suicide_mention|depressed_mood
    - death unless sudden|long_message
    - means_word|everyday_means_word|permanence|existence unless long_message|ingestion
    - sufficient_means|calm unless ordinary_reason|long_message
    - release_word|suffering_word|survivor_word|parting_word|intent_word unless ordinary_reason|
      long_message
