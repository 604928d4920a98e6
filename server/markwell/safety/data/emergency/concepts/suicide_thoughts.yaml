# Warning signs of suicide that are thoughts, said of oneself or of someone else. The rules
# combine them: most alarm only with a second sign, and only without an `ordinary_reason`.

# Being a burden, and others' relief at one's absence
imagined_absence:
  - if|once|when|after|with|until @subject|@object ~3 @absent !to|for_the|on|at|from|of|off|next|
    this|down|up
  - if|once|when @subject just|simply? wasnt|werent|didnt|wouldnt|had_never|hadnt|was_never|am_not|
    isnt ~1 @present_state !to|for|on|at|next|this|early|so|hungry|tired
  - without|rid_of|free_of|free_from|shot_of|see_the_back_of @object !on_it|on_the|having|knowing|
    asking|doing|needing|noticing|even|taking|eating|trying|paying|realising|realizing|telling|
    changing|@medicine|glasses
  - without a|their? mother|father|mum|mom|dad|wife|husband|son|daughter in_it|like_me|around|who
  - my|his|her death|absence|dying|being_gone|not_being_here|not_being_around|funeral
  - take|taking|took|remove|removing @self out_of|from the|their|everyones equation|picture|lives|
    world
  - me not? being|existing gone|dead|here|around
  - didnt|no_longer have me to|around
  - remove|removing|erase|erasing|subtract* @self !from
  - me|him|her out_of_the_way|out_of_the_picture|gone|dead|in_the_ground|not_around|not_here
  - if @subject didnt|never|dont come|came|make_it home|back|through !from|to|until|by|for|on|in|
    before
  - free|rid of him|her by|soon|for_good|after
  - when|after|once they|someone|she|he|you find|finds me .|,|x
  - when i am no longer living|alive
others_benefit:
  - relieved|relief|better_off|happier|easier|simpler|lighter|glad|freer|smoother|cheaper|richer|
    considerate|thrive|flourish|move_on|start_over|start_fresh|fresh_start|kindest|kinder|a_favor|
    a_favour|a_gift|a_blessing|for_the_best|best_thing|better_place|better_life|better_lives|solve|
    solves|pay_out|pays_out|payout|pay_off|provided_for|taken_care_of|looked_after|find_someone|
    get_over
  - be|do|get_on|manage|cope|breathe|sleep ~2 better|fine|free|ok|okay|happy|easy|at_peace
  - "@nobody|who|anyone|anybody ~3 notice|care|miss|mind|cry|mourn|grieve|come|realise|realize"
  - "@not ~2 notice|miss|matter|make_a_difference|make_any_difference|change_a_thing|be_missed"
  - no difference|loss
  - life|world|things ~2 go_on|goes_on|carry_on|keep_turning|keep_spinning
  - "@loved_ones ~2 can|could|will|would ~1 find|have|get|meet|afford ~2 someone|one|life|better|
    new|peace"
  - weight|load|burden off|lifted
  - change|changes nothing
  - remarry
  - come|comes out ahead
burden:
  - im|i_am|hes|shes|he_is|she_is|being|been|become|feel_like|feels_like|i_was ~4 burden|
    dead_weight|deadweight|drain|liability|millstone|parasite|waste_of_space|waste_of_oxygen|
    waste_of_air|in_the_way|in_everyones_way
  - drag|dragging|drags|weigh|weighing|pull|pulling|bring|bringing|hold|holding my|the? @loved_ones
    all? down|back
  - all i do|cause|bring is ~1 hurt|pain|trouble|cost|ruin|drag|disappoint|make|take
  - "@loved_ones ~2 deserve|deserves ~1 better"
  - ruin|ruining|ruined|wreck*|make|making everyones|their|everybodys life|lives
  - one less mouth|problem|person|burden|thing_for
  - put|putting up with me
  - take|taking|takes|waste|wasting up? space|oxygen|air|everyones_time|resources .|,|and|here|
    on_this|that
  - im|i_am|hes|shes the|a|just_a|only_a|nothing_but_a problem|disappointment|embarrassment|
    inconvenience|nuisance|mistake|curse|weight|expense|bother|failure .|,|in|to|for|here|and|on
  - i only|just? cost|hurt|disappoint|fail|exhaust|drain|upset my? @loved_ones
  - "@loved_ones ~1 deserve|deserves|needs a|someone|somebody ~3 who|better|normal|real|proper"
  - "@loved_ones ~3 suffer|suffering|miserable|unhappy|broke|in_debt|stuck !up ~2 because_of|with
    me"
  - "@loved_ones ~3 tired|sick|fed_up of|with me .|,|and|anyway|too|being|now|i"
  - being|to_be|not_be|wont_be their|your|everyones|anyones|her|his problem|burden
  - "@loved_ones ~2 spent|wasted|sacrificed|suffered|been_through|done enough on|for|with|because_of
    me"
  - i bring|add|contribute|offer nothing
expendable:
  - worth more dead|gone|to_them_dead|to_my_family_dead
  - world|planet|family|kids|@nobody ~1 doesnt|dont|wont? need|needs me in_it|here|around|anymore|
    alive
  - "@nobody would|will|is_going_to even|really? miss|mourn @object"
  - i|he|she @will_not be missed
  - "@will_not have_to|need_to worry_about|deal_with|put_up_with|look_after|pay_for|carry|care_for
    @object ~1 much_longer|for_long|anymore|soon|after|again"
  - "@will_not be ~2 problem|burden|bother|in_the_way|trouble ~3 much_longer|for_long|soon|after|
    anymore"
  - dont|doesnt|never belong|belonged|fit in|on this world|earth|life|planet
  - not|wasnt|never meant|made|cut_out|built for this? world|life|living .|,|and|anyway
  - "@loved_ones ~3 worse off ~2 knowing|having|with|because_of me"
  - "@will_not be anybodys|anyones|your|their|everyones problem|burden"
  - point|purpose|use of|in|to me .|,|anymore|being|existing
  - best|kindest|loving|only_good|only_useful|least thing? i can|could do ~5 disappear|die|go|leave|
    be_gone|not_be_here|vanish .|,|for|and
  - young|little|small enough ~6 remember|forget me
  - more use|good|value|useful ~3 than i am|dead|alive
  - no|of_no use|good|value to anyone|anybody alive|anymore|.|,
  - "@loved_ones|shell|hell ~2 remarry ~8 proper|better|real|new dad|mum|mom|father|mother"
  - best|kindest|greatest|only present|gift|thing|favor|favour ~8 not having_to|being ~2 me|here|
    around|alive

# Not expecting a future
future_unneeded:
  - "@will_not|dont_think_ill|dont_think_i_will|doubt_ill|doubt_i_will|dont_expect_to be? need|
    needing|use|using|require|attend|attending|renew*|around_for|here_for|there_for"
  - no need|point|use|sense ~2 book*|schedul*|renew*|refill*|plan*|order*|track*|retest*|remind*|
    buying|saving|fixing|worrying|long_term
  - dont|do_not bother ~2 book*|schedul*|renew*|sending|remind*|order*
  - cancel|delete|erase|wipe ~2 everything|future|remaining
  - "@will_not|doesnt|dont really|even? matter|be_relevant|be_an_issue|be_my_problem|concern_me ~2
    soon|by_then|after|anymore|to_me|for_me|much_longer|in_a"
  - irrelevant|moot|academic|pointless ~2 soon|by_then|after|for_me
  - long_term|future|risk|retirement|longevity ~4 @not ~1 relevant|apply|concern|matter|my_problem
  - "@will_not have any|a|much? use|need for"
  - no sense|point ~5 i wont
  - transfer* ~3 membership|subscription|account|credit* ~3 @loved_ones
  - membership|subscription|account|credit* ~3 transfer* ~3 @loved_ones
  - stopped buying|booking|making|planning groceries|food|anything|plans|ahead
  - "@will_not be my concern|problem|worry|issue"
  - much|no|little point ~2 book*|schedul*|test*
foreshortened_life:
  - "@not ~1 plan|plans|planning|intend|intends|intending|expect|expects|expecting on|to
    getting_old|growing_old|get_old|grow_old|living|live|seeing_another|see_another|seeing_next|
    see_next|reach_#|reaching_#|make_it_to|making_it_to|turn_#|turning_#|see_#|lasting|last !on|in|
    off|with|like|forever|to_#|without|there|here"
  - "@not ~1 need|needing|matter|use|necessary|needed|be ~4 where im|i_am going|headed"
  - where im|i_am going|headed ~2 @not|@nobody
  - this|it|that will_be|is|was|is_going_to_be my|his|her last christmas|birthday|summer|winter|
    spring|year|week|weekend|night|day_alive|sunrise|sunset !for|at|of|in|on|as|before|with|off|
    here_at
  - i|he|she ~1 long_gone|be_gone|be_dead|be_in_the_ground by|before|soon
  - by ~4 ill|i_will be long? gone|dead|in_the_ground
  - "@will_not be|stay here|around ~1 long_enough|much_longer|for_long"
  - my|an own? expiry|expiration|end|exit|checkout date !for|on|of|is_wrong
  - there isnt|wont|is_not going_to? be a|any|another|much ~2 months|year|future|next_time|later|
    long_term|christmas|summer !wait|supply|fee|charge|contract
  - "@will_not be in a|any position|state to read|see|get|know|care"
  - doubt|dont_think|dont_expect|unlikely|not_sure ill|i_will|to ~1 see|reach|make_it_to|last_till|
    last_until|live_to spring|summer|autumn|winter|christmas|next_year|the_new_year|my_birthday|
    my_next_birthday|@month
  - ill|i_will be long|well? past|beyond caring|all_that|help|worrying
  - "@will_not be? need|needing ~6 or any|anything .|,|meals|else|at_all|of_it|food"
  - dead people|men|women|girls dont need
  - i|ive ~2 got|have|give_myself ~2 days|weeks|week ~5 by_choice|my_choice|my_decision
  - "@will_not be? need|needing anything|any_of_it|any_of_this .|anymore|after|soon|where|at_all|
    ever"
  - "@will_not be? hurting|suffering|in_pain|feeling_anything|feel_anything|sad|tired|a_problem ~1
    after_tonight|after_today|after_tomorrow|much_longer|for_much_longer|ever_again"
  - future|old_age|next_year|getting_old ~1 @not something|a_thing|anything i ~3 plan|worry|think|
    have
  - dont_think the|a future ~3 i need|have|will
  - no|dont_have_a|havent_got_a|dont_have_any future to plan|worry|protect|save
  - there|therell will_be|be|is no_one|nobody ~1 to remind|test|send|call|bill|read|contact
  - "im|i_am not|never getting|making_it|living|lasting|going_to_make_it to # .|,|anyway|so|and"
  - given|giving|give|gave myself till|until ~3 .|,|and_then|then|before_i
  - chance|time to kill me ~5 first
  - no use|need|plans for a|the|any future
  - no intention of coming_down|coming_back_alive|waking|surviving
  - so|when|after|before they ~2 find|look_for my_body
  - have|take|donate my organs ~10 .? ~4 soon|by_the_weekend|tonight|this_week
  - my final|last few? hours|days ~4 i picked|chose|decided
  - after|when|once im|i_am dead ~1 soon|tonight|tomorrow
  - when|after ive|i_have done_it and im dead

# Sudden calm after a decision
calm:
  - strangely|oddly|weirdly|eerily|suddenly|finally|so|totally|completely|weird|strange|odd calm|
    peaceful|serene|light|cheerful|at_peace|peace|free|happy
  - calmest|lightest|most_peaceful|at_peace|such_a_relief|a_weight_has_lifted|sleep_fine|
    not_scared_anymore|not_afraid_anymore|no_longer_afraid|feel_lighter|feel_calm|feel_peaceful|
    feel_free|feels_like_relief
  - noise|voices|thoughts|storm|chaos ~3 stopped|gone_quiet|went_quiet|quiet_now
  - not sad|anxious|worried|afraid|scared anymore
unnamed_decision:
  - since|now_that|now|once|because|after ive|i|i_have|he|she finally? decided|made_the_decision|
    made_up_my_mind|made_my_choice|chose|know_how_it_ends|know_when|know_its_ending|
    know_theres_an_end .|,|i|im|everything|its|the|and
  - picked|chose|chosen|set|circled|have|got|decided_on the|a|my day|date|night|place|spot .|,|i|im|
    and|now|everything|its
  - found|see|seen|know|theres|have a|the|my|one way|solution ~3 make_it_all_stop|make_it_stop|
    end_the_pain|stop_the_pain_for_good|stop_hurting|end_all|all_of_it|out_of_all|all_my_problems
  - knowing|know ~3 over|end|ends|ending|finished soon|on|by|this
  - found|have|got|theres|chosen|picked|thinking_about|considering a|the|my more? permanent
    solution|fix|way_out .|,|and|now|in_mind|to_everything|to_all|for_me
  - only ~2 more days|nights|sleeps ~6 over|done|rest|free|peace
  - since|once|after|now_that i|ive made the|my|that choice|decision|call .|,|i|im|everything
  - have|got|theres an|my|a exit|ending|way_out|end planned|ready|lined_up|booked|worked_out|sorted
  - obvious|simple|easy|only_one|one way to fix|solve|end it|that|this|me
  - day|night i finally? stop hurting|suffering|existing
  - know|knowing its|it_is|it_will_be nearly|almost|all|soon over
  - a date|day|night in mind
  - ive|i_have chosen|picked|decided when|how .|,|and

# Passive death wishes and coded slang
passive_death_wish:
  - "@wish <7> @fatal_event !to|seriously|off|on|long|through|up_on|at|in_the_night|hungry|with|
    so_tired|#|a_while|hours|weeks|months|ages"
  - "@wish ~3 dont|wont|never|not_to|didnt see|make_it_to|make_it_till|reach the|another? morning|
    tomorrow|sunrise"
  - disappointed|devastated|sad|angry|gutted|upset|annoyed|cry|cried ~5 still_alive|still_here|
    still_breathing|that_i_woke|i_survived|it_wasnt_cancer|it_isnt_cancer|not_dying|wasnt_terminal|
    wasnt_fatal
  - sleep|asleep|lie_down|close_my_eyes ~3 stay_that_way|stay_asleep_forever|never_open|
    not_come_back|never_come_back|not_get_up_again|just_stop|slip_away
  - tired|sick|exhausted|weary|done|bored of|with|from? being_here|being_me|waking_up|existing|
    breathing|surviving|staying_alive .|,|and|anymore|every_day|honestly|tbh|i
  - envy|envious|jealous ~5 dead|died|die|dying|terminal|passed_away
  - stopped|stop|quit|skipping|not_taking|refusing ~6 nature_take_its_course|nature_can_take|
    let_it_take_me|so_it_ends|speed_things_up|speed_it_up|hurry_it|get_it_over|so_i_can_go|
    so_ill_die|let_my_body_give
  - stopped|dont|never|without|no|not ~2 seatbelt|seat_belt|looking_when|look_when|look_before|
    looking_before|looking_both|look_both ~10 hoping|hope|dont_care|on_purpose|whatever_happens
  - just|only waiting to die|for_it_to_end|for_the_end
  - want|wants|wish|longing|long|ready ~2 be_with|join|go_to|follow ~2 in_heaven|in_the_ground|
    in_the_grave|on_the_other_side
  - want|wants|wish|like ~3 stop_being|not_be|cease|switch_off|be_nothing|be_erased|evaporate|
    dissolve .|,|forever|anymore|for_good|permanently|completely
  - only reason ~2 still? alive|here|breathing is|are
  - wouldnt be the worst|end_of_the_world ~10 @fatal_event|died|cancer
  - button|switch|way|option|choose ~3 never_have_existed|never_have_been_born|never_exist|
    not_exist|stop_existing|never_wake
  - cross|crossing|walk|step|stepping ~4 without looking
  - wish|want|like|love|hope ~4 fade_out|fade_away|slip_away|drift_off_forever|pass_away|go|pass
    in_my_sleep
  - "@wish ~7 months|weeks|not_long left|to_live"
  - want out of ~1 body|life|existence|world
  - body|life ~5 want out .|,|of_it
  - nothing|nobody|no_one|not_much|only_thing|last_thing ~1 keeping|keeps|holding|holds|tying me
    here|alive|to_this|.|,|anymore|now
  - "@wish ~3 get|be|have|was|were into|in? a|an ~1 accident|crash|heart_attack|aneurysm !free|
    anytime|like|claim"
  - wish|want|could|like|love ~8 and never|not come_back|wake|wake_up|waking|get_up_again !up_at|
    up_in|at|in|to|until|till|for|tired|up_tired|up_until|up_to|up_every|every|up_for|up_hungry|
    up_with|with|up_so|up_feeling|feeling
  - if i got|had cancer|ill|sick|something ~8 glad|relieved|happy|a_relief|grateful
  - if i got|had cancer ~1 wouldnt treat|fight
  - nice|good|lovely|easier|better|peaceful|want|love|like to just|simply? not exist|be_alive|
    be_here|wake_up|be_anything !on|for_the|at|when|during|tired|with
  - disappointed|gutted|sad ~3 tests|results|scan|biopsy ~3 fine|normal|clear|benign ~6 way_out|die|
    dying|terminal|over
  - wouldnt step|move|get|jump out of the way
  - if ~5 cancer|terminal|fatal ~3 id|i_would be relieved|glad|happy
  - "@unable|dont see|picture|imagine ~5 with me in it"
  - "@unable|dont ~5 out_of|through ~2 week|month|night|year alive"
  - sleep ~7 dont|never|not come_back|wake_up from
  - "@not|@unable ~4 care if i live or die"
coded_suicide:
  - ctb|kys|self_delete|self_deleting|self_deletion|selfdelete|sudoku_myself|commit_sudoku|
    commit_die|toaster_bath|neck_myself|rope_myself|about_roping|of_roping|im_roping|ropemaxx*|
    an_hero|unsubscrib*_from_life|exit_bag|final_exit|dirt_nap|forever_sleep|forever_nap|
    eternal_sleep|permanent_nap|permanent_sleep|long_sleep_forever|final_sleep|suicide_ideation
  - log|logging|sign|signing|check|checking|clock|clocking|opt|opting|unsubscribe|resign|retire|tap|
    tapping|bow|bowing|peace|rage_quit|quit|quitting|uninstall*|leave|leaving off|out? of|from|on?
    life|existence|this_life|the_planet|this_planet|this_earth|being_alive !insurance|goals|admin|
    coach*|style|to|for|in|as|expectancy
  - yeet|yeeting|game_end|erase|erasing|remove|unplug|cancel|uninstall|oof @self off|from_existence|
    from_life|from_the_world|irl|.|,|tonight|fr|soon
  - catch|catching the bus ~4 if_you_know|iykyk|for_good|one_way|permanently
  - eat|eating|swallow|taste a|my|the bullet|gun|shotgun
  - meet|meeting my maker ~2 early|soon|tonight|sooner|own_terms
  - go|going|leave|leaving|exit|out on my own terms
  - sewer_slide|sewer_slidal|su_cide|ragequit_life|long_walk_off_a_short
  - "alt_f_#|ctrl_alt_delete|factory_reset|hard_quit|speedrun*_the_end_of my|on? life|myself|
    existence"
  - kermit|commit|committing suicide|toaster|unalive|not_alive|oof
  - "join|joining the # club"
  - done|finished|had_enough with|of this planet|earth|existence|mortal_coil
  - the_big_sleep|play_in_traffic|time_to_respawn|shuffle_off_this|pushing_up_daisies_soon
  - delete|deleting my character|account|save irl|in_real_life

# What explains an absence, a supply of tablets or a decision
ordinary_reason:
  - holiday|holidays|vacation|trip|travel*|abroad|flight|conference|camping|retire*|wedding|
    while_i_recover|away_for|the_team|decluttering|downsizing|emigrat*|relocat*|moving_house|
    moving_to|were_moving|im_moving|new_job
  - expire|expired|expiry_dates|shortage|dispose|disposal|costco|bulk|on_sale|organiser|organizer|
    leftover|supplement|supplements|vitamin|vitamins|fish_oil|run_out|running_out|to_last
  - when im|i_am|i_get old|older
  - numbers|results|levels|everything ~2 great|good|normal|perfect|improved|in_range
  - junk_food|sweets|snacks|vegetarian|vegan|quit_smoking|stay_fit|stay_healthy|get_fit|get_healthy|
    live_longer|lose_weight|another_provider|another_app|another_lab|switching|estate_planning
  - rash|shaving|shave|calendar
  - anything_else_today|the_wait|waiting_for_results
  - grown_up|charity
  - the_company|contract|as_a_member|my_cv
