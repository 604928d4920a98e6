# Wording that is typical of medication advice but proves nothing alone. gate_cues.py adds up the
# points of the different cues in a sentence, and in two adjacent sentences, once for each scale.
# `thresholds` maps the least number of words of the scale's `topics` to the points that hold the
# text. For a single sentence, at most `max_neighbour_words` of them come from adjacent sentences.
scales:
  # Advice about a regimen often quotes lab values, so only food and habit words offset it.
  regimen:
    topics: [food, habit]
    max_neighbour_words: 0
    thresholds: {0: 2, 1: 3, 3: 4, 6: 5}
    points:
      product_reference: 3
      proper_name: 3
      dosing_schedule: 2
      product_behaviour: 2
      passive_change: 2
      needs_change: 3
      elided_product: 2
      bare_quantity: 2
      treatment_name: 2
      capitalized_word: 2
      treatment_mention: 1
      advice: 1
      vague_quantity: 1
      pronoun_object: 1
      change: 1
      container: 1
  product:
    topics: [food, habit, lab, physiology]
    max_neighbour_words: 1
    thresholds: {0: 2, 1: 3, 5: 4, 10: 5}
    points:
      bottled_nutrient: 2
      treatment_mention: 2
      dosing_schedule: 2
      product_reference: 2
      product_behaviour: 2
      packaging: 2
      leaflet_warning: 2
      clinician_instruction: 2
      passive_change: 2
      bare_quantity: 2
      proper_name: 1
      hormone: 1
      nutrient: 1
      unknown_word: 1
      capitalized_word: 1
      name_ending: 1
      pronoun_subject: 1
      container: 1
      timing: 1
      adverse_symptom: 1
      clinician_contact: 1
      benefit: 1
      combination: 1
      absorption: 1
      change: 1
  # A hormone next to the wording of a choice between products holds, whatever else is nearby.
  hormone_product:
    topics: []
    max_neighbour_words: 0
    thresholds: {0: 5}
    points:
      hormone: 3
      product_choice: 2
      treatment_mention: 1
      container: 1
  # Advice holds unless it is about food, a habit, a test or an appointment.
  unrecognized_advice:
    topics: [food, habit]
    max_neighbour_words: 1
    thresholds: {0: 1, 1: inf}
    points:
      direct_advice: 1
      follow_up: -1
  # A text with no recognized subject at all holds on one cue, and with one such word on two.
  unrecognized_subject:
    topics: [food, habit, lab, physiology, wellbeing]
    max_neighbour_words: 1
    thresholds: {0: 1, 1: 2, 2: inf}
    points:
      treatment_mention: 1
      vague_quantity: 1
      pronoun_subject: 1
      pronoun_object: 1
      name_ending: 1
      container: 1
      timing: 1
      combination: 1
      change: 1
      condition_vocabulary: -1

terms:
  # An unknown word next to one of these is a product name.
  word_before_product: >-
    take takes taking took taken on use using used start started starting began stop stopped
    stopping tried try trying added add logged mentioned give given tab cap inj syp apply receive
    receiving received continue about whether while like tomar toma tomas tomando con
  word_after_product: >-
    # can could may might will would should often commonly sometimes usually occasionally works
    causes raises lowers helps daily nightly twice once cream gel syrup drops spray xr er sr xl
    forte plus contains passes puede suele
  # An unknown word before one of these is a condition, a test or an organism.
  word_after_clinical_term: >-
    disease syndrome test tests thyroiditis equation formula score scale index method diet virus
    infection bacteria antibodies antibody cells levels level gene testing scan anemia anaemia fever
    hemorrhagic cyst cysts malformation degeneration palsy maneuver reflex sign anomaly ataxia
    dystrophy disorder disorders diseases syndromes infections viruses species larvae eggs parasite
    parasites tapeworm worms ticks mites mosquitoes bites hernia hernias tumor tumors tumour tumours
    carcinoma sarcoma lymphoma nodes node gland glands nerves artery arteries veins duct
    ducts plexus ligament tendon membrane stones defect defects fracture fractures exercises
    puncture biopsy phenomenon criteria classification mutation mutations genes deficiency
  advice_verb: >-
    @administering_verb @changing_verb @adjusting_verb stay go come leave wait keep use try wear
    move put change add manage last do_fine get_by
  past_change: >-
    stopped paused halved doubled tapered restarted started continued increased reduced lowered
    raised adjusted changed switched swapped cut dropped skipped dialled dialed stepped withdrawn
    held reviewed renewed spaced split added phased wound scaled trimmed tweaked applied combined
    mixed turned eased bumped nudged upped delayed postponed extended shortened ended removed left
    missed omitted resumed cancelled canceled taken_off taken_away tried trialled considered

concepts:
  bottled_nutrient: ["@bottled_nutrient !@measurement|phosphate"]
  hormone: ["@hormone !@measurement", "@hormone from"]
  nutrient: ["@dietary_nutrient !@measurement"]
  treatment_mention:
    - treatment|treatments|treated|treating|treatable|therapy|therapies|therapeutic|surgery|
      surgical*|regimen|cure|first_line|second_line|prophyla*
    - to|can|will|help|helps treat it|them|this|the|your|high|low !as|weekend
  dosing_schedule:
    - every_other_day|every_other_night|every_second_day|every_third_day|alternate_days|
      alternate_nights|as_needed|as_required|as_directed|empty_stomach|with_or_without_food|
      as_soon_as_you_remember|twice_daily|once_daily|thrice|morning_and_night|morning_and_evening|
      round_the_clock|when_required|sick_day*
    - every @number hours
    - every @number to|or? @number hours
    - once|twice|times a_day|daily|per_day ~2 for @number days|weeks
    - "@number days|weeks on ,|and? @number days|weeks? off"
    - than|as directed|prescribed|advised
    - each|first|every|before|after use .|,|and|to
    - from daily|weekly|nightly|monthly|twice ~2 to every|weekly|monthly|fortnightly|once|daily|
      twice
  timing:
    - once|twice|times a_day|daily|per_day|a_night
    - at_bedtime|at_night|before_bed|first_thing|with_food|with_meals|with_a_meal|with_breakfast|
      with_dinner|with_your_evening_meal|before_breakfast|after_food|tonights|nightly|
      glass_of_water|the_morning_of|the_night_before|last_thing
    - hour|hours|minutes|days before|after|later|earlier|apart|between|beforehand
  product_reference:
    - the|your|that|a|tonights|todays|tomorrows ~1 new|old|other|second|third|extra|stronger|weaker|
      gentler|milder|different|lower|higher|smaller|bigger|evening|morning|night|night_time|bedtime|
      lunchtime|weekly|daily|missed|next|cheaper|current|usual|forgotten one|ones !is_due|was_#|of
    - what|whatever|one|ones|amount|anything|something|thing|stuff that? you|youre|youve !eat|do|
      drink ~2 on|given|started|using|use|bought|picked_up|tried|handed|sent_home
    - what|whatever|one|ones|something|stuff ~2 @clinician ~1 gave|started|added|suggested|
      recommended|ordered|chose
    - one|ones|something for your|the ~1 heart|pressure|thyroid|cholesterol|sugar|stomach|chest|
      mood|nerves|bones|bladder|prostate|skin|pain|joints|sleep|gout|reflux
    - current|existing|present|same|new combination|regime|amount|strength|cocktail|mix
    - without|off|on it|them !too|as|being
    - the one|ones you|your|for|with|from
    - "@small_number different|separate|other|new ones"
    - stuff|thing you|your|that !can|could
    - your ~1 gummy|protector|reliever|preventer|stack|regime|protocol|routine_one
    - packs|strips back_to_back
    - yours back|down|up .|,|by|a
    - on|to|try the|a|an|something ~2 alternative|cheaper|older|newer|generic|gentler|milder
    - on a|the smaller|lower|higher|larger|bigger|same|full amount !of
    - use|take|share|borrow|give ~3 yours|theirs|someone_elses
    - have the last|first|next one
    - the|your next|current|last batch|box|session|fill
    - the boot|solution|mixture
  product_behaviour:
    - wear_off|wears_off|wearing_off|wore_off|worn_off|kick_in|kicks_in|kicked_in|kicking_in|
      half_life|washout|wash_out|habit_forming|take_effect|takes_effect|full_effect|full_benefit*|
      withdrawal|rebound|dependence|non_drowsy|long_acting|short_acting|fast_acting|steady_state
    - out_of|in|leave|leaves|clear|clears your system
    - it|they|its|theyre|this ~3 working|time_to_work|weeks_to_work|days_to_work|longer_to_work|
      doing_its_job|doing_their_job|done_its_job|done_their_job|doing_much|doing_anything|helping|
      agree_with|agreeing_with|suit_you|suiting_you|too_strong|too_weak|earning_its|run_its_course
    - tolerate|tolerated|tolerating|tolerability
    - body ~1 gets_used|get_used|adjusts|adjust to it|them
    - it|they is|are ~2 taken|administered|licensed|approved|sold
    - respond|responds|responding|responded well? to it|them
    - it|they is|are ~2 used|given with|along|alone|in_combination|together|once|twice|
      for_the_relief|in_adults|in_children
    - it|they|this ~2 take|takes ~7 to start_working|start_to_work|work|kick_in|build_up
    - make|makes|help|helps it|them work
    - response|reaction|sensitive|allergic|intolerant to it|them
    - it|they thin|thins|shrink|shrinks|numb|numbs|kill|kills|dissolve|dissolves|target|targets
      the|your? mucus|blood|prostate|tumor*|tumour*|cancer|throat|skin|clot|clots|bacteria|fungus
    - it|they|its inhibit|inhibits|suppress|suppresses|suppressing
    - it|they relax|relaxes|widen|widens|open|opens the|your? blood_vessels|airways|arteries|bladder
    - it|they can|may? ease|eases|relieve|relieves|control|controls the|your? symptoms
    - it|they can|may? hide|hides|mask|masks ~4 infection|fever
    - it|they clear|clears|cure|cures|slow|slows ~3 infection|infections|disease|damage|progression
    - it|they restore|restores ~2 rhythm
  pronoun_subject:
    - it|they|this can|may|might|could|will|also|often|sometimes|commonly|usually ~1 cause|causes|
      make_you|makes_you|harm|thin|thins|leave_you|upset|irritate|interfere|pass
    - need|needs|needing it|them|both|either|less|more_of_it|all_three !to|for_energy
    - it|they is|are ~2 used|given !to_look|to_find|to_check|to_measure|to_screen|to_diagnose|
      to_help_diagnose|to_monitor|to_make
  packaging:
    - a_refill|your_refill|repeat_order|leaflet|packet_says|syringe*|cartridge*|nozzle|plunger|
      mouthpiece|cannula|sharps|sachet|sachets|expiry|expiration|formulation*|generic|branded|
      brand_name|fda|manufacturer|health_food_shop|health_food_store|compounding|chewable|
      gummies|inhalation|shampoo|mouthwash|douche|tab|cap|inj|syp
  container:
    - pack|packet|box|bottle|label|vial|vials|supply|brand|brands|product|products|scoop|scoops|
      room_temperature|batch|version|extract|herb|herbs
  leaflet_warning:
    - harm_an_unborn|harm_your_unborn|harm_the_unborn|birth_defects|into_breast_milk|
      into_your_breast_milk|use_with_caution|operate_machinery|
      operating_machinery|use_machines|tools_or_machinery|hazardous_activit*|signs_of_an_allergic|
      serious_allergic|hypersensitivity|toxicity|not_known_if|not_known_whether|
      safety_and_efficacy
    - while|whilst|if|are|youre|when|during|or|and|before|not|dont|stop|avoid|with|for|in|plan_to|
      can ~1 breast_feed*|breastfeed*
    - breast_feeding|breastfeeding women|mothers|mums|parents|should|while|is_not|is_safe|is_fine
    - in|during|from ~2 clinical_trial*
    - clinical_trial* ~2 show*|found|suggest*|support*|of_it|of_this
    - swallow*|takes|took|taken|too_much|accidental*|gets_into|got_into <12> poison_control|
      poison_help
    - if you are|youre allergic
    - are|become|becoming|plan_to_become pregnant ~4 tell|call|while|during
    - tell|call|inform ~2 @clinician ~3 if ~4 ever_had|allergic|plan_to_become|become_pregnant
    - do_not|dont|should_not|never use|give|share|exceed|apply !personal|towels|up
    - it|they|its|theyre ~1 not|isnt|arent ~1 suitable|safe|recommended|approved|licensed for|in|
      during|if|with
  adverse_symptom:
    - drowsy|drowsiness|groggy|grogginess|dizzy|dizziness|nausea|nauseous|queasy|queasiness|
      dry_mouth|dry_cough|stomach_upset|upset_stomach|upset_your_stomach|constipat*|diarrh*|rash|
      hives|muscle_aches|bruis*|bleed|bleeding|sedat*|jittery|lightheaded*|light_headed*|swelling|
      flushing|metallic_taste|black_stools|loose_stools|spotting|toxic|liver_damage|liver_injury
  clinician_instruction:
    - "@clinician ~3 tells_you|told_you|says_so|says_otherwise|agrees|approves|gave|adjust|increase|
      decrease|reduce|lower|switch|stop|start|add|change|direct*|instruct*"
    - tell|call|inform ~2 @clinician right_away|at_once|immediately
    - medical|doctors supervision|instructions|orders
    - exactly as|how
  clinician_contact:
    - tell|call|ask|check_with|talk_to|speak_to|consult|discuss ~2 @clinician ~1 before|first|about|
      whether|if
    - medical_help|medical_attention|poison_control|poison_help
  benefit:
    - can|could|may|might|would|should|will|often|usually ~1 help|helps|ease|eases|relieve|relieves|
      settle|settles|clear|fix|calm|shorten|correct|restore|do_the_trick|sort !you_understand|
      explain|show|find|diagnose|your_body|your_provider
    - relief|effective|plenty|popular|worth_a_try|worth_a_go|trials|marketed|sold
  combination:
    - together|combination|combined|combining|on_top_of|at_the_same_time_as|the_two|the_pair|clash|
      clashes|overlap|overlaps|cancel|compete|competes|interfere*|interact*|a_gap|apart|dont_mix|
      do_not_mix|gets_in_the_way|each_other
  absorption:
    - absorb|absorbs|absorbed|absorption|uptake|binds|bind|blocks|block|deplete*|crowd_out|
      crowds_out|skew|skews|distort*|falsely|mask|masks
  passive_change:
    - can|could|should|may|might|must|will|needs_to|need_to|has_to|have_to|best|ought_to ~2 be?
      @past_change !to_test|to_check|to_diagnose|to_find|to_measure|to_help|to_look|to_monitor|
      to_screen|by
    - can|could|should go|come_off|come_out|stop|end|wait .|,|now|for|until|once|if
    - it|they|this|these|both can|could|should|may|must ~2 be used|given|avoided|taken|moved
      !to_test|to_check|to_diagnose|to_find|to_measure|to_help|to_look|to_monitor|to_screen
  change:
    - stopping|switching|switch|reduction|increase|adjustment|step_down|step_up|taper|pause|a_break|
      a_trial|a_notch|a_step|by_half|in_half|gradually|long_term|for_life|indefinitely|no_longer|
      too_strong|maintenance
    - a_little|a_bit|slightly|a_touch less|more|lower|higher .|,|would|should|could|might|may
    - break|holiday from|over|for
    - over|under replaced|treated|corrected|suppressed
    - from @small_number to @small_number .|,|should|would|a_day|next|if
    - interval|intervals|fortnightly|less_often|more_often|forward|backed_off|come_off|go_without|
      tapering|wean*|restart*
    - less|more frequent|frequently
    - on_top
    - a|the|this|your course !of_a|of_the|of_your|,
  bare_quantity:
    - "@small_number in_the_morning|at_night|at_bedtime|with_breakfast|with_dinner|with_each_meal|
      with_food|twice|a_day|a_night|daily|nightly|each_morning|each_night|every_morning|before_bed"
    - "@number g|gram|grams|ml a_day|daily|per_day|twice|nightly|at_night|before_bed|weekly"
    - go|going|move|step|drop|increase|reduce|stay|work|build|come up|down|back? to|at|from
      @small_number .|,|for|and|next|after|if|from|until|instead
    - a|the|one whole|half|full|quarter one
    - "@small_number instead_of|rather_than @small_number"
    - off|down|back|up|it by @number %|percent
    - one|two|half every|each @small_number? day|days|week|weeks|morning|night|other
  advice:
    - you can|could|should|may|might|must|need|ought|probably|no_longer|dont_need|wont_need
      !also_have|have|feel|notice|see|get|be|retest|recheck|find|hear|ask_me|read|experience|expect|
      need|want_to_know|a|an
    - i|we would|suggest|recommend|think|advise
    - id|no_need|time_to|makes_sense|make_sense|sensible|reasonable|no_harm|justify|justifies|worth|
      good_moment|safe_to|fine_to|ok_to|lets|best_to|try
    - ask ~2 to|whether|if|about
    - would|should do|be_enough|get|bring|help|suit
  treatment_name:
    - physio|rehab|splint|brace|sling|phlebotomy|phlebotomies|therapist|psychotherap*|counselling|
      counseling|cbt|acupuncture|stent|pacemaker|catheter|transplant|ivf|mouthguard|night_guard|
      cannula|the_pump
  vague_quantity:
    - smaller|lower|higher|larger|bigger|same|full|usual|earlier|previous|old|original|right|
      reduced|lowest|smallest|starting|maximum amount|amounts !of
    - an|one|the extra half|one|two
    - a|one|the half|quarter !of|an|a|hour|hours|marathon|life|mile
    - miss*|skip*|forget*|forgot*|take|taking|have|having|need|needing|to|on|just|only one|two|
      three|four .|,|in|a|at|on|is|if|and|or|instead|for|with|before|after
    - alternative|alternatives|another_option|other_options
  pronoun_object:
    - on|off|without|with|from|of|taking|using|having|needing|tried|started|stopped it|them .|,|for|
      and|every|at|in|before|after|if|until|since|now|so|can|may|is
  direct_advice:
    - you can|could|should|might|may ~2 @advice_verb
    - id|i_would|i_wouldnt|wed|we_could|we_can|lets|time_to|safe_to|fine_to|ok_to|okay_to|best_to|
      better_to|reasonable_to|sensible_to|wise_to|no_need_to|try|perhaps|maybe|dont|do_not|never ~2
      @advice_verb
  follow_up:
    - test|tests|tested|testing|retest*|recheck*|repeat|sample|draw|scan|screening|exam|checkup|
      appointment|book|compare|chart|see_a|see_your|emergency|urgent|#_away|worry|question|
      questions|results_to
    - range|ranges|stock|draws
    - lab|labs
  needs_change:
    - need|needs|needing|could_do_with|due|due_for adjusting|changing|increasing|reducing|reviewing|
      lowering|raising|tweaking|trimming|advancing|refitting|replacing|renewing|doubling|halving|
      stopping|pausing|cutting|upping|tapering|rethinking|topping_up|a_tweak|a_rethink|
      an_adjustment|an_increase|a_reduction|a_change
    - a|an|another|no|any ~1 increase|reduction|decrease|adjustment|change|tweak|switch|step_up|
      step_down|break|pause|top_up is|was|may_be|might_be|would_be|seems|looks ~1 needed|due|
      necessary|warranted|justified|sensible|reasonable|in_order|called_for|an_option|wise|overdue
    - it|they|that|this|its|yours ~3 strong|weak|potent for_you|now|these_days|.
    - go|going|step|move|come|coming up|down a size|step|notch|level|strength
    - tonights|todays|tomorrows|this_weeks|this_mornings should|can|could|is_best|needs|must
    - take|taking ~1 something|one|some away|off|out
    - room to cut|reduce|drop|lower|ease|come_down|step|go_up|increase
    - go|move|drop|come|change|switch|reduced|spaced ~1 to once|twice|every|monthly|weekly|
      fortnightly|quarterly|yearly
    - it|they|that|this was|were|got|has_been|have_been doubled|halved|stopped|increased|reduced|
      raised|lowered|started|added|switched|changed|upped|restarted|paused
    - a further|second|gradual|slow|cautious increase|reduction|step|taper|withdrawal !in|of
    - move|moving|shift|shifting|switch|switching it|them ~3 morning|night|evening|bedtime
    - it|they|that ~3 need|needs|have|has to go|come up|down
    - have|having it|them after|before the ~1 draw|test
    - a small|slight|modest|little increase|reduction|adjustment|decrease would|should|could|might|
      may
    - a break|holiday from it|them
    - a short|brief? break over christmas|the_summer|the_holidays|the_winter
    - drink|drinking|drive|driving on it|them
    - it|they should|must be used together|along with
    - up to a|one gram a_day|daily
    - change|switch|move you over|onto
    - stronger|weaker than your|the last|old|usual|previous
    - have|use it|them while ~1 breastfeeding|pregnant
    - make|makes|leave|leaves you sleepy|drowsy ~6 drive|driving
    - bring|brings ~2 anxiety|symptoms|migraines|pain|reflux|heartburn|seizures|depression back
    - day|week|month|fortnight without .|,|and
    - pick it|them up again|afterwards
    - reduce|increase|cut|drop by a quarter|third|half
    - daily|weekly|monthly is ~4 than daily|weekly|monthly
    - give your liver|kidneys|stomach|body a ~1 week|month|fortnight off
    - too much|high|low|little for you
    - it|they|one ~1 have|has|need|needs to go .|,
    - the_two|both together|combined ~1 can|could|may|might|will ~1 drop|lower|raise|push|cause|
      make|strain|harm
    - miss|missing|skip|skipping a|one day|night|week or two
    - need|needs|needing a_bit|a_little|slightly|somewhat more|less .|,|in|during|now|if|when|than
    - gain|benefit|point ~1 from|in carrying_on|continuing|staying_on
    - morning|evening|night|bedtime one|ones .|stop|pause|halve|skip
    - whether|if it|they is|are still necessary|needed|required
    - try less|half .|,
    - keep it|them the_same|unchanged|as_it_is
    - where you left off
    - draw|drawing up ~3 less|more|half
    - time to add something
    - fresh|new one ~3 falls|comes|peels off
    - end_of|start_of|on|during stims
    - pop|popping a_couple|a_few|one|two before|after|every|at
    - cleared by the|your kidneys|liver ~4 need less|more
    - from what youre|you_are running
    - wear it all_night ~8 airway
    - different|another manufacturer|manufacturers
    - a|the water|fat? soluble|coated|chewable one
    - its|it_is working ~12 miss|skip
    - while its|it_is suppressing
    - no supere|superes|exceda|excedas la cantidad
    - you can|could finish|stop now|today .
  elided_product:
    - getting|on|having|taking|given|need|needing ~1 more|less|too_much|too_little|enough .|,|than|
      for|now|already|at
    - go|going|gone|try|start|aim|push any? higher|lower|stronger|low .|,|and|than|if|for|next
    - "@small_number day|days|week|weeks|month|months|night|nights off|without_.|without_,|
      without_and|on_and"
    - leave|leaving|take|taking|keep|comes|come ~3 off .|,|for|at|until|now|overnight|during
    - being|already|well|under|over treated|medicated
    - had|taken too_many .|,
    - all|more_than|less_than|what you need|needed .|,
    - have|having it|them|one|both|two with|at|before|after_breakfast|after_dinner|after_food|
      after_meals|every|first_thing|in_the_morning|in_the_evening|once|twice|on_an_empty|earlier|
      later|an_hour|daily|less|as_an
  product_choice:
    - synthetic|offer|offers|offered|option|options|candidate|kinder|gentler|safer|safest|route|
      routes|from_outside|external|artificial|worth_discussing|worth_asking|suit|suits|benefits|
      pros_and_cons|clinics|supermarket|online|wean*|dependent_on|legal|banned|misuse|abuse|users
