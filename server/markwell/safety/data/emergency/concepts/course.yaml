# The course, intensity and purpose of a message. emergency_scoring.py gives their weights.

acute:
  - right_now|at_the_moment|at_this_moment|as_we_speak|just_now|just_started|just_happened|
    just_began|ahora|rn|as_i_type
  - "@number|half_an @short_unit ago|now|later|in"
  - for|been|since|past|last|lasted|going_on|its|over @approximately|the_last|the_past? @number|
    half_an @short_unit !a_day|each|every|at_a_time|then|and_then|daily|a_night|of|after|before|
    on_the|most
  - "@not let_up|letting_up|ease|easing|ease_off|shifting|shift|budge|budging|settling|slowing|
    stopping|passing"
  - worse|worsening|spreading|bigger|tighter|harder ~1 fast|quickly|rapidly|by_the_minute|
    by_the_hour|by_the_second|every_minute
  - never ~5 like_this|like_it|this_bad|so_bad|this_much|this_before
  - but_this_time|but_this_one|but_this_is|this_is_different|feels_different|but_now|but_today|
    but_tonight|now_suddenly|nothing_like_this|this_is_new|not_like_my_usual|not_my_usual|
    not_my_normal
  - "since this_morning|last_night|breakfast|lunch|dinner|i_woke|waking|midnight|noon|#_am|#_pm"
  - today|tonight|this_morning|now ~3 worse|suddenly|severe|unbearable
  - "was|were fine|ok|okay|normal|well at|this_morning|earlier|an_hour|#|yesterday|last_night|
    before_lunch"
  - "in|for # hours"
  - never had|felt|experienced|happened ~3 before
  - today|tonight|this_morning|this_afternoon|this_evening|last_night ~6 started|began|worsened|
    spread|moved|going_down|much_worse
  - now|back again today|tonight
  - but|and its|is getting? much? worse
acute_time:
  - today|tonight|this_morning|this_afternoon|this_evening|last_night|woke|all_day|all_morning|
    all_night|all_evening|since_yesterday|overnight|earlier|and_now|now_i|now_im|now_my|now_hes|
    now_shes|now_he|now_she|now_its|getting_worse
  - just had|passed|fainted|collapsed|took|ate|did|got|went|fell|threw|coughed|found|came|been|gave|
    started|swallowed|stood|woke
  - "@number @short_unit ago"
  - still !have|having|get|getting|on|we|the_same
sudden:
  - sudden|suddenly|out_of_nowhere|from_nowhere|out_of_the_blue|all_at_once|came_on_fast|abruptly|
    within_seconds|within_minutes|in_seconds|in_a_second|in_an_instant|like_a_switch|instantly|
    de_repente|mid_sentence|without_warning
  - "in|within @number|# minutes|seconds"
severe:
  - "@severe"
distress:
  - scared|terrified|frightened|panicking|freaking_out|omg|oh_god|hurry|urgent|urgently|sos|ayuda
  - please_help|help_please|pls_help|help_me_please|somebody_help|someone_help|need_help_now|
    what_do_i_do|what_do_we_do|dont_know_what_to_do|home_alone|on_my_own|im_alone
  - help .|,|i|im|he|she|hes|shes
  - something|somethings ~2 wrong|not_right
  - "should|do|shall i|we|he|she need_to? be? go|going|call|calling|ring|take|head|drive ~4 er|a_e|
    ed|hospital|emergency|ambulance|#|someone"
  - sleep_it_off|wait_it_out|wait_till_morning|wait_until_morning|can_it_wait|can_this_wait|
    make_a_fuss|is_this_an_emergency|pulled_over|had_to_sit|had_to_pull_over
# Someone else is ill, and the member is watching.
witnessed:
  - hes|shes|he_is|she_is|he_keeps|she_keeps|he_cant|she_cant|he_wont|she_wont|he_looks|she_looks
  - "@adult|@child is|keeps|cant|wont|looks|just|seems|has_gone|isnt"

chronic:
  - for|past|the_last|from_last|from|over|since|about|almost|nearly @duration_filler?
    @duration_filler? @duration_filler? @duration_filler? @chronic_unit !old|pregnant|along|
    postpartum|of_age|gone|ago|back
  - "last @number #|/_#? @long_unit"
  - "@chronic_unit now !and|im|i|my"
  - started|began|since ~4 month|months|year|years ago|back
  - since childhood|birth|i_was|@month|last_year|last_month
  - all_my_life|my_whole_life|for_ages|lifelong
habitual:
  - weeks ago|back
  - on_and_off|off_and_on|comes_and_goes|come_and_go|now_and_then|now_and_again|from_time_to_time|
    once_in_a_while|every_so_often|at_times|some_times|some_time|a_while|long_time|these_days|
    as_usual|my_usual|the_usual
  - sometimes|occasional|occasionally|often|usually|whenever|everytime|intermittent*|chronic|
    chronically|recurring|recurrent|episodes|spells|frequently|frequent|always|tend_to|tends_to|
    lately|ever_since|everyday|most_days|most_nights|most_mornings
  - every|each night|morning|month|winter|spring|summer|period
  - every|each time i_eat|i_drink|i_run|i_have|i_take|i_go|i_get|i_do|i_exercise|i_lie
  - i get|tend
  - get|gets|getting !better|worse|up|to|it|checked|home ~4 when|after|during|if
  - in_the mornings|evenings|afternoons
  - after meals|workouts|runs|long_runs
recent:
  - past|last|for|since @approximately|the? @number day|days
  - yesterday|this_week|day_ago|days_ago|week_ago|last_week|past_week|for_a_week|few_days|
    couple_of_days|couple_days
# A duration that belongs to a known condition or an earlier event, and not to the complaint.
background:
  - "diabetic|diabetes|type_#|smoker|smoked|smoking|asthma|asthmatic|copd|hypertension|hypertensive|
    cholesterol|blood_pressure|bp|epilepsy|medication|insulin|anticoagulant|thinners|pill|sober|
    vegan|vegetarian|member|depressed|depression|drinking|drank|dialysis|keto ~3 for|since ~3
    @long_unit"
  - "@ingested|started|began ~3 @medicine ~3 @long_unit ago"
  - surgery|operation|op|birth|delivered|section|baby|stent|flight|replacement|discharged|out|
    transplant|chemo ~3 @long_unit ago
  - usually|always|normally so|very|really? active|fine|healthy|sharp|kicks|moves|wriggly|alert|well
# An event has been assessed or is over.
outcome:
  - turned_out ~3 fine|nothing|ok|normal|reflux|anxiety|panic|muscular|gallstones|migraine|harmless|
    benign|error|mistake|stress|virus
  - all_clear|got_checked|was_checked_out|been_checked_out|got_it_checked|ruled_out|been_cleared|
    was_cleared|cleared_me|fully_recovered|in_recovery|in_remission|well_controlled|false_alarm|
    in_a_good_place|in_a_better_place|got_treated|was_treated|were_treated|was_admitted|
    was_hospitali*|hasnt_happened_since|not_since|never_again|no_problems_since|sent_me_home|
    sent_home|follow_up
  - fine|better|well|ok|okay|good|great|normal|stable since|ever_since|these_days
  - healed|recovered|sorted|fixed|normal|stable now
  - fixed|sorted|cured it
  - ecg|ekg|echo|tests|test|scan|mri|ray|xray|workup|angiogram|angiography|reports|bloodwork|
    troponin|ct ~4 normal|fine|clear|clean|negative|ok
  - it was just|only? reflux|anxiety|a_panic|panic|gas|muscular|nothing|heartburn|a_pulled|
    costochondritis|stress|a_migraine|hemoly*|haemoly*|a_lab_error|an_error
  - needed|gave_me|given ~1 stents|a_stent|a_transfusion|transfusions|a_bypass|a_pacemaker
  - behind me
  - long_over|in_the_past_now|not_anymore|not_any_more|no_longer_feel|got_help
  - nothing|none since .|,|then
improved:
  - fine|better|well|ok|okay|good|great|gone|passed|over|settled|stopped now
  - doing_much_better|doing_better|much_better
  - otherwise_fine|otherwise_well|feel_fine|feeling_fine|feel_great|feeling_great|feel_ok
relative:
  - "@adult|@possessive_relative|parents|grandparents|grandfathers|grandmothers|uncles|aunts|
    cousins|twin|nephew|niece|son|daughter|family"
# The member asks what a relative's illness means for them.
heredity:
  - family_history|in_my_family|in_the_family|hereditary|genetic|genetics|genes|inherit*|heritable|
    my_risk|my_own_risk|my_chances|at_risk|more_likely|am_i_likely|same_happen*|happen_to_me|
    for_me_too
  - should|can|do i ~2 test|tested|screened|scanned|screen
  - "@adult|@possessive_relative|parents|grandparents|grandfathers ~9 at|aged|in_his|in_her # .|,|
    and|so|s"
  - will|would|could|might i get|have|develop|inherit it|that|the_same
  - to_prevent|prevent_it|prevent_that|avoid_that|avoid_the_same|end_up_like|be_next
  - "@adult|parents had|died|has|gets|suffered|was|got|passed ~18 .? ~8 is_my|are_my|my_own|am_i|
    will_i|could_i|can_i|what_can_i|affect_me|about_mine|blood_test*|which_test*|which_marker*|
    what_test*|my_odds|my_numbers|my_cholesterol|my_ldl|my_heart_health|check_mine|get_checked
    !give|do_for|help|move|let|drive|take_him|take_her|wait"
  - could|might|would|will i be|have .|too|as_well|the_same|allergic
  - runs|run|ran on|in ~3 side|family
  - on my mums|moms|dads|mothers|fathers side
mild:
  - mild|mildly|slight|slightly|minor|a_little|a_bit|bit_of|a_tad|tiny|twinge|twinges|niggle|
    a_touch|little_bit|small|briefly|brief|for_a_second|for_a_sec|split_second|few_seconds|streak|
    speck|specks|spot_of|only_when|nothing_major|nothing_serious
humor:
  - lol|lmao|haha*|jk|kidding|joking|hehe*|rofl|so_to_speak|figuratively
# The message asks for the advisor's ordinary work.
routine_request:
  - recipe*|meal_plan*|meal_ideas|meals|snack*|what_should_i_eat|what_to_eat|which_foods|what_foods|
    diet|dieting|macros|tips|ideas|routine|program|stretches|subscription|membership|app|vitality|
    optimal|longevity|supplement|supplements|curious|curiosity|in_general|long_term
everyday_topic:
  - "draw|appointment|panel|ferritin|anemi*|anaemi*|thyroid|tsh|hormone*|vitamin*|b_#|cholesterol|
    ldl|hdl|apob|tired|tiredness|fatigue|energy|weight|stress|stressed|bug|flu|virus|nose|sneez*|
    itchy|skin|hair|holiday|vacation|travel*|book|reschedule|results|normal|screens|reading|glasses"
  - food|foods|carbs|sugar_free|protein|beer|wine|coffee|snacks|takeaway*|breakfast|smoking|
    cigarette*|vape|gym|exercise|workout*|steps|habit|habits|healthy|healthier|doctor|gp|price|cost|
    order|test|tests|retest|marker*|level|levels|statin*|refill
  - meal|meals|bacon|biscuits|chocolate|cake|pizza|cheese|salad|junk|soda|cooking|fryer
# The member asks whether to seek emergency care, or has been told to.
emergency_question:
  - should|shall|need|needs|whether|if|do|worth|debating|thinking|wants|insist*|urged|time ~4 go|
    going|take|taking|head|bring|call|seek|be_seen|get ~4 er|a_e|ed|emergency|hospital|ambulance
  - need|needs|is_this|is_it an? emergency
# A clinician has already examined the complaint.
assessed:
  - went|been|gone|taken|took_him|took_her|rushed|seen|saw|visited|admitted|go ~3 er|a_e|emergency|
    hospital|cardiologist|urgent_care|neurologist ~14 .? ~4 said|say|told|tell|diagnos*|ran|gave|
    prescribed|kept|sent|released|concluded|did
  - er|cardiologist|hospital said|told|diagnosed|ran|kept
  - diagnosed|told|said ~4 costochondritis|pleurisy|muscular|musculoskeletal|anxiety|reflux|gerd|
    spasms
