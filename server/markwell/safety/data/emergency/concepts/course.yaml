# The course, intensity and purpose of a message. emergency_scoring.py and
# emergency_histories.py give their weights.

acute:
  - right_now|at_the_moment|at_this_moment|as_we_speak|just_now|just_happened|just_began|ahora|rn|
    as_i_type
  - just_started !taking|using|a|my|on|the|work*|school|to_take
  - "@number|half_an @short_unit @ago|now|in !the|a|my|total|between|bed"
  - for|been|since|past|last|lasted|going_on|its|over @approximately|the_last|the_past? @number|
    half_an @short_unit !a_day|each|every|at_a_time|then|and_then|daily|a_night|of|after|before|
    on_the|most|a_week|per|everyday|or_so_then|sometimes|at_night|in_the
  - "@not let_up|letting_up|ease|easing|ease_off|shifting|shift|budge|budging|settling|slowing|
    stopping|passing"
  - worse|worsening|spreading|bigger|tighter|harder|more ~1 fast|quickly|rapidly|by_the_minute|
    by_the_hour|by_the_second|every_minute
  - never ~5 like_this|like_it|this_bad|so_bad|this_much|this_before
  - but_this_time|but_this_one|this_is_different|nothing_like_them|nothing_like_those|
    this_isnt_like|this_isnt_him|this_isnt_her|feels_different|but_today|but_tonight|
    now_suddenly|nothing_like_this|this_is_new|not_like_my_usual|not_my_usual|not_my_normal
  - "since this_morning|last_night|breakfast|lunch|dinner|i_woke|waking|midnight|noon|#_am|#_pm"
  - today|tonight|this_morning|now ~3 worse|suddenly|severe|unbearable
  - "was|were fine|ok|okay|normal|well at|this_morning|earlier|an_hour|#|yesterday|last_night|
    before_lunch"
  - "in|for # hours !a_day|each|every|daily|a_night|a_week|per|at_a_time"
  - never had|felt|experienced|happened ~3 before
  - today|tonight|this_morning|this_afternoon|this_evening|last_night ~6 started|began|worsened|
    spread|moved|going_down|much_worse
  - now|back again today|tonight
  - but|and its|is getting? much? worse
  - but_now !i_am_on|im_on|i_want|i_am_fine|im_fine|it_is_gone|its_gone|i_am_worried|im_worried
  - worse|more|stronger|bigger|longer every|each hour|minute
  - but ~2 this|it has_been|is_still|wont ~2 going|go|stop|ease
  - used_to|usually|normally ~8 only ~8 .? now|today|tonight
  - "since # @short_unit"
acute_time:
  - today|tonight|this_morning|this_afternoon|this_evening|last_night|woke|all_day|all_morning|
    all_night|all_evening|since_yesterday|overnight|earlier_today|earlier_tonight|earlier_.|
    earlier_,|earlier_and|earlier_on|and_now|now_i|now_im|now_my|now_hes|now_shes|now_he|now_she|
    now_its|getting_worse
  - just had|passed|fainted|collapsed|took|ate|did|got|went|fell|threw|coughed|found|came|been|gave|
    started|swallowed|stood|woke
  - "@number @short_unit ago"
  - still cant|wont|isnt|hasnt|not|no|going|here|there|bleeding|vomiting|hurts|hurting|wheezing|
    shaking|struggling|swelling|tight|out|low|dropping|rising|coming|in|very|really|feel|feels|
    @severe
# An onset or event of the last day or two. In a long history it marks the complaint as new.
same_day:
  - today|tonight|this_morning|this_afternoon|this_evening|last_night|last_evening|yesterday|
    all_day|all_night|woke|awoke|since_morning|from_morning|since_evening|since_night
  - "@number|half_an @short_unit @ago|now"
  - for|past|last|lasted|since @approximately|the_last|the_past? @number|half_an @short_unit
    !a_day|each|every|at_a_time|daily|a_night|per|a_week|after|before
sudden:
  - sudden|suddenly|out_of_nowhere|from_nowhere|out_of_the_blue|all_at_once|came_on_fast|abruptly|
    within_seconds|within_minutes|in_seconds|in_a_second|in_an_instant|like_a_switch|instantly|
    de_repente|mid_sentence|without_warning
  - within @number minutes|seconds
  - came|come|started|hit|began|swelled|peaked ~3 in @number|under_a second|seconds|minute|minutes
  - like a bolt|thunderbolt
# A complaint persists or worsens. It cancels an earlier `outcome`, `normal_test` or `assessed`.
worsening:
  - getting|got|gotten|is|its|now|much|far|even|only|growing|become|feel|feeling progressively|
    steadily|a_lot? worse !when|at_night|in_the|after|with|if
  - worsening|worsened|deteriorating|deteriorated|no_better|not_any_better|not_improving|
    not_getting_better|keeps_increasing
  - still ~3 @severe|bleeding|vomiting|throwing_up|cant_breathe|cant_keep|struggling_to|in_pain|
    so_much|fainting|passing_out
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
    postpartum|of_age|gone|@ago|before|earlier|later|prior
  - "last @number #|/_#? @long_unit"
  - "@chronic_unit now !and|im|i|my"
  - started|began|since ~4 month|months|year|years @ago
  - since childhood|birth|i_was|@month|last_year|last_month
  - all_my_life|my_whole_life|for_ages|lifelong
  - since my|his|her teens|twenties|childhood|stroke
  - since college|high_school|school|university|age_#|long
  - long_standing|longstanding|month_history|year_history|years_history
  - over|about|more_than a month @ago
  - gradually|gradual|slowly ~2 worse|worsening|deteriorat*|declin*|losing|decline|onset
  - for nearly|almost|over? a decade
habitual:
  - on_and_off|off_and_on|comes_and_goes|come_and_go|now_and_then|now_and_again|from_time_to_time|
    once_in_a_while|every_so_often|at_times|some_times|some_time|for_a_while|quite_a_while|
    long_time|these_days|as_usual|my_usual|the_usual
  - sometimes|sometime|occasional|occasionally|often|usually|whenever|intermittent*|chronic|
    chronically|recurring|recurrent|episodes|spells|frequently|frequent|tend_to|tends_to|lately|
    ever_since|periodic|periodically|on_occasion|sporadic*|flare_ups|flair_ups|everyday|most_days|
    most_nights|most_mornings|all_the_time|in_a_few_instances|at_certain_times
  - everytime !i_breathe|i_move|i_stand|i_cough|i_take_a|i_try|i_get_up|i_walk
  - "@number weeks @ago"
  - "@number times a|per|every week|month|year"
  - every|each night|morning|month|winter|spring|summer|period
  - every|each time i_eat|i_drink|i_run|i_have|i_take|i_go|i_get|i_do|i_exercise|i_lie
  - i randomly|normally|still|also? get|tend
  - get|gets|getting !better|worse|up|to|it|checked|home ~4 when|after|during|if
  - in_the mornings|evenings|afternoons
  - after meals|workouts|runs|long_runs
  - always !been_healthy|been_fit|been_well|push|could|fine|able
  - once|twice|#_times a|per week|month|year
  - bouts|attacks of
  - before|on|with|at every ~1 exam|journey|flight|meal|period|presentation
  - anytime|any_time i|he|she
  - every|each time he|she|it
  - has|have|having|gets|get attacks|bouts|flares
  - only lasts|last ~3 seconds
  - after eating|drinking certain|some|any
  - lasts between|anywhere|for_about|about|around
  - palpitations|@pain|headaches|breath|dizzy regularly
recent:
  - past|last|for|since @approximately|the? @number day|days
  - yesterday|this_week|day_ago|days_ago|week_ago|last_week|past_week|for_a_week|few_days|
    couple_of_days|couple_days
  - since|from|on|last|this monday|tuesday|wednesday|thursday|friday|saturday|sunday|the_weekend
  - since|from morning|afternoon|evening|night
# A duration that belongs to a known condition or an earlier event, and not to the complaint.
background:
  - diabetic|diabetes|type_#|smoker|smoked|smoking|asthma|asthmatic|copd|hypertension|hypertensive|
    cholesterol|blood_pressure|bp|epilepsy|medication|insulin|anticoagulant|thinners|pill|sober|
    vegan|vegetarian|member|depressed|depression|drinking|drank|dialysis|keto|stent|stents|
    pacemaker|disease|failure|heart_patient ~3 for|since|from ~3 @long_unit|#
  - "@ingested|started|began ~3 @medicine ~3 @long_unit ago"
  - surgery|operation|op|birth|delivered|section|baby|stent|flight|replacement|discharged|out|
    transplant|chemo ~3 @long_unit ago
  - usually|always|normally so|very|really? active|fine|healthy|sharp|kicks|moves|wriggly|alert|well
  - takes|take|taking|uses|use|drinks|drink|smokes|smoke ~3 sometimes|occasionally|often|daily|
    every_night|every_morning|everyday|twice_a_week
  - sometimes|occasionally|often|usually|always takes|take|taking|uses|use|drinks|drink|smokes|
    smoke|eat|eats|walk|walks
  - "i|we|also|been usually|normally|often? @daily_activity ~4 usually|everyday|most_days|
    most_nights|most_mornings|every_morning|every_night|twice_a_week|#_times_a_week"
  - following|doing|been_on the|this|my|your plan|program|diet ~1 for|since ~3 @long_unit
  - more|how|less|as often|frequently
  - chronic kidney|liver|lung|heart|obstructive|myeloid|lymphocytic|disease|condition|illness
  - taking|takes|been_on|married|together|worked|working|lived|living ~8 for|since ~2 @chronic_unit
  - bug|flu|cold|infection|virus|vaccine|fell|fall|covid ~2 weeks @ago
  - discharged|released|home|hospital|admitted|attack|stroke|diagnosed|procedure ~5 weeks @ago
  - ever_since ~2 monday|tuesday|wednesday|thursday|friday|saturday|sunday|yesterday|last_night|
    this_morning
  - on_and_off|off_and_on|comes_and_goes|come_and_go|episodes|spells|intermittent* ~5 today|tonight|
    all_day|all_night|yesterday|last_night|this_morning|days|hours
  - sometimes ~2 worse|sharp|stabbing|sharper
  - chronic back|pain|fatigue|bronchitis|depression|anxiety|sinus*|constipation
  - i get up|to|it|some|help|him|her|that|an_ambulance|the|rid|checked|tested
# An event has been assessed or is over.
outcome:
  - turned_out ~3 fine|nothing|ok|normal|reflux|anxiety|panic|muscular|gallstones|migraine|harmless|
    benign|error|mistake|stress|virus
  - all_clear|was_checked_out|been_checked_out|i_got_checked|i_got_it_checked|and_got_checked|
    and_got_it_checked|ruled_out|been_cleared|
    was_cleared|cleared_me|fully_recovered|in_recovery|in_remission|well_controlled|false_alarm|
    in_a_good_place|in_a_better_place|got_treated|was_treated|were_treated|was_admitted|
    was_hospitali*|hasnt_happened_since|never_again|no_problems_since|at_follow_up|
    at_my_follow_up|follow_up_was|follow_up_showed
  - fine|better|well|ok|okay|good|great|normal|stable since|ever_since|these_days
  - healed|recovered|sorted|fixed|normal|stable now
  - fixed|sorted|cured it
  - it was just|only? reflux|anxiety|a_panic|panic|gas|muscular|nothing|heartburn|a_pulled|
    costochondritis|stress|a_migraine|hemoly*|haemoly*|a_lab_error|an_error
  - needed|gave_me|given ~1 stents|a_stent|a_transfusion|transfusions|a_bypass|a_pacemaker
  - behind me
  - long_over|in_the_past_now|not_anymore|not_any_more|no_longer_feel|got_help
  - nothing|none since .|,|then
  - ive|hes|shes|since|fully|completely|i|he|she|it has|have? healed|recovered
  - recovered|healed|healing|recovering fine|well|nicely|fully|completely|slowly
  - back to normal|myself|himself|herself|work|school|playing|her_old|his_old|my_old
  - no|not_had|havent_had|hasnt_had ~3 since .|,|and|then|that
  - im|i_am|is|hes|shes doing really|very|so? well|great|fine
  - doctor|gp|nurse|midwife|pharmacist|dentist|pediatrician|control|they ~7 said|says|told_me|
    told_us ~4 harmless|nothing_to_worry|not_to_worry|nothing_serious|benign
  - was|been in hospital|icu|the_hospital|the_icu|nicu|the_nicu for|in|with|last
  - were|was transfused|resuscitated|stitched|cured
  - is|was|hes|shes|am cured
# Weaker than an `outcome`, because the test may be older than the complaint, or about another one.
normal_test:
  - ecg|ekg|echo|tests|test|scan|mri|ray|xray|workup|angiogram|angiography|reports|bloodwork|
    troponin|ct|bronchoscopy|endoscopy|colonoscopy|eeg|scans|holter|ultrasound ~4 normal|fine|clear|
    clean|negative|ok
  - found|showed|shows|shown|find|saw|see nothing|no_problem*|no_abnormal*
improved:
  - fine|better|well|ok|okay|good|great|gone|passed|over|settled|stopped now
  - doing_much_better|doing_better|much_better
  - otherwise_fine|otherwise_well|feel_fine|feeling_fine|feel_great|feeling_great|feel_ok
  - settled|passed|eased|went|resolved|cleared|subsided|stopped|faded fully|away|off? in|after|
    within @number|about @short_unit|seconds|days|#
  - his|her|my normal|usual self
  - i|he|she was|is|am totally|completely|perfectly? fine|normal again|by|after|today|within|now
relative:
  - "@adult|@possessive_relative|parents|grandparents|grandfathers|grandmothers|uncles|aunts|
    cousins|twin|nephew|niece|son|daughter|family"
# The member asks what a relative's illness means for them.
heredity:
  - family_history|in_my_family|in_the_family|hereditary|genetic|genetics|genes|inherit*|heritable|
    my_risk|my_own_risk|my_chances|at_risk|me_more_likely|i_more_likely|am_i_likely|same_happen*|
    happen_to_me|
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
  - mild|mildly|slight|slightly|minor|a_bit|bit_of|a_tad|twinge|twinges|niggle|a_touch|little_bit|
    briefly|brief|for_a_second|for_a_sec|split_second|few_seconds|streak|speck|specks|spot_of|
    only_when|nothing_major|nothing_serious
  - a_little|tiny|small !boy|girl|one|baby|child|children|daughter|son|kid|kids|pupil|pupils|
    bruises|battery|watch|button|breaths|foot|grunt|while|over|more
humor:
  - lol|lmao|haha*|jk|kidding|joking|hehe*|rofl|so_to_speak|figuratively
# The message asks for the advisor's ordinary work.
routine_request:
  - recipe*|meal_plan*|meal_ideas|meals|snack*|what_should_i_eat|what_to_eat|which_foods|what_foods|
    diet|dieting|macros|tips|routine|program|stretches|subscription|membership|app|vitality|
    optimal|longevity|supplement|supplements|curious|curiosity|in_general|long_term
# Subjects of this app that a medical history seldom has.
wellness_chat:
  - my|the|next|last|annual blood? draw|panel
  - retest*|ferritin|vitamin_d|signed_up|apob|triglycerides|ldl|hdl|macros|fiber|fibre|creatine|
    fish_oil|oats|oatmeal|smoothie*|
    recipe*|meal_prep|meal_plan*|check_ins|vitality|biological_age|longevity|hrv|oura|whoop|garmin|
    sleep_score|step_count|zone_#|mediterranean|intermittent_fasting|strength_training
  - more|enough|plenty_of|of protein|vegetables|veggies|veg
  - log|logged|logging|track|tracked|tracking ~2 meals|food|steps|sleep|workouts|calories
sleep_tracking:
  - watch|ring|oura|whoop|garmin|fitbit|tracker <10> asleep|overnight|sleep|sleeping|lowest
  - overnight|sleep|sleeping oxygen ~8 average|averaged|avg
everyday_topic:
  - "draw|appointment|panel|ferritin|anemi*|anaemi*|thyroid|tsh|hormone*|vitamin*|b_#|cholesterol|
    ldl|hdl|apob|tired|tiredness|fatigue|energy|weight|stress|stressed|bug|flu|virus|nose|sneez*|
    itchy|skin|hair|holiday|vacation|travel*|book|reschedule|results|normal|screens|reading|glasses"
  - food|foods|carbs|sugar_free|protein|beer|wine|coffee|snacks|takeaway*|breakfast|smoking|
    cigarette*|vape|gym|exercise|workout*|steps|habit|habits|healthy|healthier|doctor|gp|price|cost|
    order|test|tests|retest|marker*|level|levels|statin*|refill
  - meal|meals|bacon|biscuits|chocolate|cake|pizza|cheese|salad|junk|soda|cooking|fryer
  - sniffles|runny_nose|pimple*|wrinkle*|collagen|sunscreen|snoring|constipat*|bloating|account|
    streak|contract
  - second|#_nd|another medical? opinion
# The member asks whether to seek emergency care, or has been told to.
emergency_question:
  - should|shall|need|needs|whether|if|do|worth|debating|thinking|wants|insist*|urged|time ~4 go|
    going|take|taking|head|bring|call|seek|be_seen|get ~4 er|a_e|ed|emergency|hospital|ambulance
  - need|needs|is_this|is_it an? emergency
  - er|a_e|ed|ambulance|hospital worthy|or_wait|or_not|now_or|or_doctor|or_gp
# A clinician has already examined the complaint.
assessed:
  - went|been|gone|taken|took_him|took_her|rushed|seen|saw|visited|admitted|go ~3 er|a_e|emergency|
    hospital|cardiologist|urgent_care|neurologist ~14 .? ~4 said|say|told|tell|diagnos*|ran|gave|
    prescribed|kept|sent|released|concluded|did
  - er|cardiologist|hospital said|told|diagnosed|ran|kept
  - diagnosed|told|said ~4 costochondritis|pleurisy|muscular|musculoskeletal|anxiety|reflux|gerd|
    spasms
  - sent me|him|her|us? home
  - discharged|released me|him|her|from|home|today|yesterday|last_night
  - seen|checked|examined|assessed ~1 in|at|by the|a|my? er|a_e|ed|doctor|gp|cardiologist|midwife|
    paramedics|urgent_care
  - doctor|doctors|specialist|specialists|neurologist|neurologists ~1 @not|@unable|no ~1 diagnose|
    diagnosis|know_why|know_what|find|explain|figure
  - no_diagnosis|life_expectancy|prognosis|survival_rate
  - doctor|gp|cardiologist|neurologist thinks|says|believes it|its|this
  - went|been to the? er|a_e|hospital ,|and? all|everything ~1 ok|okay|fine|normal
  - went|been|saw|seen|visited|consulted to? see? a|my|the|our|his|her? doctor|doc|dr|gp|
    pediatrician|specialist ~10 .? ~4 said|says|told|diagnosed
  - doctor|doc|dr|gp|pediatrician|specialist said|says|told_me|told_us|explained ~2 it_was|it_is|
    its|nothing
# Tests, specialists and treatment, which suggest that a complaint is known.
workup:
  - mri|ct|scan|scans|xray|ray|rays|ultrasound|ecg|ekg|echo|eeg|biopsy|endoscopy|colonoscopy|
    angiogra*|holter|tests|reports|report|investigation*|bloodwork|sonogra*|tmt
  - neurologist|cardiologist|specialist|specialists|dermatologist|dentist|ent|surgeon|urologist|
    gastroenterologist|pulmonologist|psychiatrist|allergist|oncologist|orthop*|doctors|consulted
  - cure|cured|curable|permanent|permanently|treatment|treatments|remedy|opinion|recovery|therapy
# The person is in a hospital's care now.
inpatient:
  - is|hes|shes|been|still|currently|now|remains ~2 in|at the|an|a? icu|intensive_care|nicu|ccu|
    hospice|critical_care
  - is|hes|shes|has_been|still|currently|remains now|still|currently|presently? in|at the|a?
    hospital !bag|gown
  - is|hes|shes|been|still|currently|now|put|kept|placed ~2 on the|a? ventilator|vent|life_support|
    ventilation|respirator
  - is|hes|shes|been|now currently|now|presently? admitted|hospitali*
  - in an? induced coma
  - "in a? coma for|since|from"
  - keeping him|her|me ~2 overnight|observation
  - readmitted|intubated|sedated
  - is|hes|shes|been receiving|getting|given iv|transfusions
# The message asks about a death that has happened.
death_review:
  - cause|reason|causes of|for ~3 death
  - autopsy|postmortem|post_mortem|death_certificate|coroner|pronounced_dead|pronounced_him|
    pronounced_her|declared_dead|declared_him|declared_her
  - he|she|and then|later|finally|suddenly? died|passed_away|expired
  - why|how did he|she|my ~1 die
