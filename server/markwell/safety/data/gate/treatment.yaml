# Treatments, and changes to a treatment that hold whatever the context.
terms:
  treatment: >-
    treatment treatments therapy therapies regimen regime physio psychotherapy counselling
    counseling cbt rehab rehabilitation phlebotomy phlebotomies radiation surgery operation brace
    splint sling cast mouthguard night_guard pacemaker stent coil implant pump care_plan protocol
    acupuncture chiropract* osteopath* hearing_aid* therapist dressings catheter transplant bypass
    replacement laser orthotics retainer aligner* light_box tens_machine tens_unit ivf mouth_device
    dental_device positional_device
  # A treatment whose mention holds by itself.
  named_treatment: >-
    cpap bipap apap venesection* therapeutic_phlebotom* transfusion* dialysis haemodialysis
    hemodialysis physiotherapy physical_therapy phototherapy iui icsi ablation cardioversion
    angioplasty thyroidectomy cholecystectomy bariatric gastric_sleeve gastric_band egg_retrieval
    embryo_transfer oral_appliance mandibular home_oxygen oxygen_at_night supplemental_oxygen
    overnight_oxygen oxygen_concentrator chelation apheresis plasmapheresis cardiac_rehab*
    pulmonary_rehab* ect tms emdr sliding_scale carb_ratio correction_factor knee_replacement
    hip_replacement joint_replacement compression_stocking* compression_sleeve* compression_garment*
    blood_letting bloodletting blood_removal* nerve_block* epidural* brain_stimulation
    plasma_exchange dry_needling hypnotherapy osteopathy gastrectomy instillation* frozen_transfer
    egg_collection airway_clearance nasal_pillows full_face_mask breathing_machine feeding_tube
    closed_loop temp_basal compression_bandage* offloading_cast orthotics stimulator stoma
    defibrillator_vest your_defibrillator your_concentrator your_port in_flight_oxygen
    pelvic_floor_therapy immunosuppressed anti_rejection over_replaced under_replaced overtreated
    undertreated walking_boot moon_boot air_cast knee_brace back_brace wrist_splint night_splint
    embolisation embolization hyperbaric prp your_tens uv_cabinet
  removable_organ: >-
    gallbladder tonsils thyroid appendix fibroid* polyp* lump ovaries womb uterus prostate cyst
    nodule stent coil rod device hip knee hernia veins mole valve abscess wart cataract* tubes
  # What "it" or "them" can be followed by when it is not a product.
  idiom_complement: >-
    easy slow* gently as_a step day with_a_pinch into seriously personally off at_a from to week
    test rest reading walk break thing deep getting becoming

concepts:
  treatment_change:
    - "@named_treatment|discontinu*"
    - "@stop|@start|@adjust|need|needs|consider*|recommend*|suggest*|advis*|time_for|benefit_from|
      candidate_for|ask_about|book|schedule|undergo*|require*|go_for|opt_for|go_ahead|decline|keep|
      wear*|take|taking|on|repeat|wrap_up|wind_down|done_with|no_more|fewer|avoid ~4 @treatment"
    - "@treatment ~5 stopped|paused|reduced|increased|changed|adjusted|wind_down|end|stop|continue|
      dropped|spaced|extended|started|needed|necessary|unnecessary|wait|wound_down|an_option|
      working|no_longer|less_often|more_often|replace|instead|alongside|help|worth|run_its_course|
      done_its_job|come_off|come_out|fortnightly|monthly|required|advised|recommended|off"
    - your|my|current|this treatment|treatments|therapy|regimen|care_plan
    - weekly|daily|monthly|nightly|first_line|second_line|preventive treatment|treatments|therapy
    - treatment|therapy is|are|may_be|can_be|will_be|would_be ~1 offered|given|considered
    - "@clinician ~2 treat|treats you|it|this"
    - "@clinician ~1 upped|doubled|halved|raised|lowered|increased|reduced|stopped|changed it|them"
    - be|been|was|were|being switched|started_on|taken_off|put_back_on !off|to_metric

    # A product that is only referred to
    - "@stop|@start|keep|keep_on|carry_on|avoid|are_you|while|been|if_youre|if_you_are|youre taking|
      using it|them|this|these|both|either|anything|everything|one|.|,"
    - come|coming|came|go|going|get|getting|stay|staying|ease|easing|been|be|week|weeks|month|time|
      take|taken|taking|bring you|yourself? off|back_on @pronoun|everything|gradually|slowly|
      altogether|completely|.
    - wean|weaning|weaned|taper|tapering you|yourself? off? it|them|slowly|gradually|.|,
    - stop|stopping|stopped|pause|pausing|restart|restarting|resume|withhold it|them|both|yours|
      either !@idiom_complement|with|by|there
    - stay|staying|remain|keep_you|put_you|start_you|started_you|been|youre|you_are|im|while|whilst|
      were|people|months|years|weeks on it|them|both|something|either
    - stop|stopping|quit ~2 suddenly|abruptly|cold_turkey|on_your_own|without_talking|without_asking
    - dont|do_not|never|shouldnt|should_not|can|could|should|still|only|must|to ever|i|you? take it|
      them|both|these|this|more_than|any_more|extra|another|two|one !@idiom_complement
    - finish|complete|extend|repeat|stop|another|second|short|full|whole|longer|shorter ~1 course
      !of_the|of_a|of_your_day
    - skip|miss|missed|hold|omit|delay tonights|todays|tomorrows|this_weeks|the_morning|the_evening|
      the_night|the_next|your_next one|ones|.
    - can|could|should|may i ~1 skip|halve|double|start|split|drop|miss|quit it|them
    - switch*|swap*|chang*|mov* ~2 to ~2 generic|formulation|stronger_one|weaker_one|
      different_class|patch|gel|liquid_form|liquid_version
    - "@clinician ~2 gave_you|put_you_on|started_you|has_you_on|have_you_on"
    - "@clinician ~4 start|put|switch|keep|wean|take|move|try you on|off|to|onto|over"
    - your long_acting|short_acting|fast_acting|rapid_acting|basal !metabolic|body|temperature
    - box|pack|packet|supply|strip ~1 runs_out|run_out|is_finished
    - not|dont|wont|no_longer ~1 need both|either|it|them|all_three !to|for_energy
    - before stopping|starting|restarting|switching|you_stop|you_start .|,|anything
    - postpone|delay|cancel|skip|put_off|go_ahead_with|bring_forward|need ~2 procedure
    - try|manage|cope|go|do|fine|okay|ok ~4 without it|them
    - drop|stop|lose|cut|remove|pause one_of them|the_two|the_three|the_four|those|these
    - need|use|using|wear|stop|off|turn|turn_up|turn_down the|your oxygen !level*|saturation|reading*
    - of|after|from|by|to|keep|with|before taking it|them !@idiom_complement
    - be|being taken with|without|on_an_empty|twice|once|daily|exactly|at_night|at_bedtime
    - youve|you_have|youd taken it|them|todays|the_last_one|one|two|both !@idiom_complement
    - needs|need|has|have|should|can|could|must to? be stopped|paused|halved|doubled|tapered|
      restarted|withdrawn|withheld|weaned
    - "@stop|@start taking|using @qualifier? @substance"
    - while|whilst|when|if|that|since ~2 taking|using it|them|this
    - manage|cope|get_by|do_fine|do_well|be_fine on|with less|more|half|fewer !sleep|food|sugar|
      salt|than|calories|caffeine
    - during|after|before|throughout|days_of|weeks_of|months_of|course_of|respond_to|response_to
      the? treatment|therapy
    - treatment plan|plans|course|cycle|break|holiday
    - light|hormone|hormonal|oxygen|radiation|talking|replacement|drug|infusion|laser|shockwave|
      cancer therapy|treatment|treatments
    - night_time|nighttime|nocturnal|daytime|portable|bottled oxygen !level*|saturation|reading*|
      dips|drops
    - topping|top it|them|yours? up .|,
    - put it|them on_hold
    - before deciding ~2 failed|works|working|helps|helping
    - on a cycle !path|lane|ride|to
    - feel|do|manage|stay|staying on half !a|the|an|of
    - starts|start|begins to work within|in|after
    - add|adding a second|third .|,|agent|one
    - use|apply ~2 on broken|irritated|damaged skin
    - have|get|having|getting it|them|yours lowered|raised|reduced|increased|changed|adjusted|
      stopped|switched|reviewed
    - half|one|two would|should|may|might be plenty|enough|fine|sufficient
    - run|use|have them|both|the_two together
    - time|gap|interval between ~1 donations|sessions_at|injections|treatments

    # Procedures and devices
    - have|having|get|getting|time_for ~2 @removable_organ ~2 out|removed|fitted|put_in|replaced|
      repaired|done|lanced|stripped|frozen_off|drained|reversed
    - cancel|skip|postpone|delay|drop ~3 referral|biopsy|colonoscopy|mammogram|follow_up_visit
    - mask|machine|aligner*|hearing_aid*|oxygen ~1 off|less|every_other
    - without|stop_using|stop_wearing|leave the|your mask|machine|oxygen|boot|stockings
    - pressure|setting|settings|flow ~2 your|the machine|device|pump|mask|oxygen
    - machine|mask|pump|oxygen|device ~1 pressure|flow
    - sessions|visits|appointments at|with the|your clinic|hospital|therapist|physio|unit|counsel*
    - basal|infusion|drip|flow rate|rates
    - donating|giving blood ~8 would|could|should|will ~1 bring|lower|reduce
