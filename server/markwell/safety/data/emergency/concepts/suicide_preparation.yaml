# Warning signs of suicide that are actions, said of oneself or of someone else.

# Collecting, researching and rehearsing means
stockpiling:
  - "@accumulate ~4 @medicine|prescriptions !bottle|list|costs|info*|to_my|in_the_app|
    from_the_pharmacy|from_the_chemist|today"
  - "@medicine ~6 keeping|keep|kept|putting|hiding|saving them ~4 drawer|box|jar|tin|sock|hidden|
    aside|instead|for_when|for_later|just_in_case"
  - buying|bought|getting ~3 @medicine ~3 different|several|every|multiple pharmac*|shops|stores|
    chemist*|shop|store
  - my|a|her|his|secret stash|stockpile|hoard !of
  - refill|prescription|script|month|week ~4 put|putting|keep|hold|set half|some|a_few|most|them
    away|aside|back|by
  - pretend*|havent_been|not_been|only_pretend* to? take|swallow|swallowing ~2 @medicine
  - buying|bought|picking_up|getting ~5 @medicine ~3 every|each|different ~1 pharmac*|shop|shops|
    store|stores|chemist*
  - put|putting|set|setting|keeping|holding|tucking ~3 @medicine aside|away|by|back !until|till|
    for_now|in_the|while|after|when
  - ive|have|finally|nearly|almost collected|saved|saved_up|gathered|hoarded|stashed enough .|,|now|
    to_do|of_them
  - stashing|hoarding|stockpiling my|his|her @medicine
  - "@medicine|prescriptions ~4 saved_up|stockpil*|hoard*|stash*|squirrel*|amass*|put_by|put_aside|
    set_aside|tucked_away|hidden|saved_.|saved_,|saved_and|saved_for|saved_in|ive_saved|i_saved|
    been_saving|been_collecting"
sufficient_means:
  - should|would|will|that|thats|must|finally|nearly|almost|got|have|until ~1 enough .|,|now|
    this_time|to_do|to_finish|to_be_sure|to_make_sure|for_what|to_work|saved
  - for_when_im_ready|for_when_the_time|when_the_time_comes|for_the_day|for_the_right_moment|
    just_in_case_i_decide|an_exit|my_exit|exit_plan|escape_plan|way_out|escape_hatch|do_the_job|
    do_the_trick|them_all_at_once|take_at_once|in_one_go|knowing_its_there|knowing_theyre_there|
    knowing_they_are_there|not_for_sleep*|not_for_pain|not_for_hunting
  - in case i decide|need_out|cant|ever_want|want_out|have_had
  - full bottle|bottles|jar|box|boxes of sleeping_pills|sleeping_tablets|painkillers
acquired_means:
  - bought|buy|buying|ordered|got|picked_up|borrowed|hid|hidden|hiding|keep|keeps|keeping|found|
    cleaning|took_out|taking_out|carrying ~3 @means !for_the|for_my|for_shaving|for_work|
    for_climbing|burn|range|bumps|toothpaste|tablets|capsules
  - "@means ~2 arrived|came|in_the_car|in_my_car|in_the_garage|under_my_bed|under_his_bed|
    in_the_closet|in_the_wardrobe|in_the_shed|in_the_loft|in_my_bag"
  - ordered|bought|got ~2 stuff|kit|supplies|what_i_need|everything_i_need ~3 forum|dark_web|for_it|
    to_do_it
  - priced|pricing|shopping_for|browsing|applied_for ~2 @means
  - the rope|noose|gun|shotgun|pistol is ~4 car|boot|trunk|bag|bed|ready|waiting
method_research:
  - read*|research*|googl*|search*|looking|looked|compar*|forum*|studying|studied|calculat*|
    worked_out|working_out|history ~8 way_out|ways_out|ways_to_go|ways_to_die|how_to_die|
    lethal_dose|lethal_amount|is_lethal|be_lethal|painlessly|painless_way*|painless_method*|
    is_painless|fatal_dose|would_be_fatal|about_hanging|up_hanging|into_hanging|suicide_method*|
    exit_bag|how_to_tie|how_people_do_it|how_others_did_it|to_not_wake|it_would_take !to|for|of_a|
    blood|way_to_test|finger*|needle*|draw
  - research*|googl*|compar*|looking_up|looked_up|looking_into|reading_about|reading_up_on|chosen|
    picked|settled_on|decided_on a|my|the|different? method|methods .|,|and|again|online|all|that|
    now|lately
  - reliable|painless|surest|certain|peaceful|cleanest|quickest|foolproof|least_messy way|ways out|
    to_go|to_do_it|to_check_out !about|of|to|for|from|vegan|keto|low|gluten
  - how_high|how_tall|high_enough|tall_enough|far_enough|strong_enough|which_floor|how_many_floors
    ~8 survive|be_sure|make_sure|hold_my_weight|take_my_weight|die|do_it|instant
  - beam|hook|rail|branch|rafter|rope|belt ~4 hold|take|bear|holds|takes my weight
  - autopsy|coroner|post_mortem|toxicology !has|was|report|results|said|showed ~8 show|detect*|tell|
    know|find|natural|accident*
  - insurance|policy ~6 suicide|did_it_myself|own_hand|self_inflicted
  - searched|googled|searching|googling|looked_up|looking_up how many|much ~2 @medicine ~3 too_many|
    too_much|kill|overdose|die|fatal
  - "@not be|get? found|saved|revived|resuscitated|brought_back|discovered in_time|until_its|
    till_morning|until_morning|too_soon"
  - how_long|too_late|point ~6 couldnt|cant|cannot be saved|revived|brought_back
  - bridge|bridges|roof|rooftop|building|cliff|platform ~5 no|without|low|doesnt_have a|any?
    barrier|barriers|fence|net|nets|railing|railings|cameras
  - which|what beam|branch|hook ~2 hold
  - least_painful|painless|most_lethal|most_reliable|surest|deadliest|quickest|fastest|easiest ~1
    method|methods .|,|and|online|to_go|to_die|to_end|that_work
  - quickest|fastest|deadliest|surest|strongest|most_dangerous|most_toxic ~10 wanted|want|wants ~1
    over|out|to_die|to_end|gone|to_go|done .|,|with|quick*|it
  - "would|will|is|are # ~5 @medicine ~1 enough|do_it|do_the_job|work ~8 hospital|wake_up|survive|
    finish|die|sure|vegetable|just_make_me_sick"
  - know|picked|chosen|decided exactly? which ~1 beam|rope|bridge|tree|train|building|cliff|roof
  - research*|googl*|reading|looking_up|looked_up ~4 overdose|overdoses|overdosing !risk|of_vitamin|
    on_vitamin|symptoms|signs
  - dose|amount|how_many|how_much ~7 dont|wont|cant|never come_back|wake_up from|.
  - brain_damaged|a_vegetable|liver_damage_instead|wake_up_in_hospital <9> likely_to_work|
    actually_work|sure_to_work|dont_fail|leave_you|end_up
  - looking_up|looked_up|googl*|checking|checked|measur* the? height|drop ~3 @lethal_place
  - insurance|policy ~6 not|isnt|wasnt natural_causes|an_accident
  - train|trains ~8 deciding|wondering|thinking ~3 step|jump|stepping|jumping
rehearsal:
  - belt|cord|rope|cable|sheet ~2 round|around my|his|her neck|throat
  - bag over my|his|her head
  - drove|drive|driving|walk|walked|walking|went|go|going|goes|been|stood|stand|standing|climbed|
    sit|sat|visit* ~5 @lethal_place|the_edge|platform|quarry ~9 how_it_would|what_it_would|
    see_if_i_could|look_down|looking_down|looked_down|imagin*|pictur*|practi*|the_drop|how_easy|
    stand_there|timing|time_the|one_step|nerve|courage
  - dry_run|trial_run|test_run|practice_run|rehears*|practice|practise|practicing|practising|
    practiced|practised <7> @means|knot|knots|pills|tablets|@lethal_place
  - count|counting|counted|line|lining|lay|laying|tip|pour|take|taking|get ~3 out|up !of_my_diet ~6
    put|putting them|it back|away
  - hold|holding|held|load|loading|unload* ~2 gun|pistol|shotgun|revolver ~6 feel|feels|see|night|
    again|practi*
  - know|learned|learnt|checked|memori* ~4 times|when|timetable ~3 express|freight|fast_train*|
    trains ~2 come|comes|pass|passes|go|goes|through
  - how_easy|so_easy|so_simple ~4 to just? swerve|jump|step_off|step_out|let_go|drift|veer|
    turn_the_wheel
  - take|get|tip|lay ~1 @medicine out ~5 look|stare|count|hold
  - stood|standing|stand|got_up|climbed on the|a chair|stool ~6 tied|rope|noose|neck|belt
  - tied|tested|tried ~4 holds|held|takes_my_weight|would_hold
  - parked|stopped|stood|lay|sat|lying|walked|walking on|along|across the level_crossing|tracks|
    railway|rails|train_tracks|ledge
  - driving|drive|drove ~8 could|would just? not turn|brake|stop|swerve
  - driving|drive|drove ~10 could|should just swerve|veer|drift|let_go|floor_it|close_my_eyes|
    turn_the_wheel
  - dry_run|trial_run|test_run|practice_run ~3 belt|cord
  - had|put|held ~2 @medicine|gun|barrel in my mouth ~6 spat|spit|couldnt|didnt|stopped
  - stood|stand|standing|stepped past|over|beyond the yellow line

# Goodbyes, and putting affairs in order
giving_away:
  - gave|giving|given|give|gives|handed|handing|sold|selling away|out|off? all|most? of? @owner ~1
    @possessions
  - gave|giving|given|gives everything|it_all away
  - gave|given|giving @object @owner ~1 @possessions
dependants_arranged:
  - found|find|finding|arranged ~2 home|homes|someone ~3 @pet
  - rehomed|rehoming|dropped|left|took|gave ~1 @pet ~3 at|with|to|off
  - someone|who|@adult ~3 take|feed|have|keep|look_after|adopt the|my|his|her @pet
  - make_sure|made_sure|making_sure ~3 @loved_ones|@pet ~3 looked_after|taken_care_of|provided_for|
    be_ok|be_okay|be_fine|dont_find|wont_find|isnt_the_one|arent_the_ones
  - "@pet ~2 has|have|got|going|goes|will_go ~2 somewhere|home|to_my|to_live"
affairs_settled:
  - paid|settled|cleared off|up? all? my|the? debts|bills|everything
  - tying|tied|tie up ~2 loose_ends
  - left|wrote|written|writing|listed|gave|showed|showing ~4 passwords|logins|instructions|
    account_details|pin_numbers
  - everything|affairs|paperwork|finances|things|all is|are|now? sorted|in_order|tidy|arranged|
    settled|squared_away|taken_care_of|wrapped_up|labelled|labeled
  - prepaid|paid_for|planned|planning|arranged|picked|chose ~3 funeral|cremation|burial
  - changed|updated|named ~2 beneficiar*
  - who gets what|my|the
  - returned|gave_back|given_back everything|all ~2 borrowed|owed|owe
  - clear*|clean*|empt*|sort*|pack*|box* ~5 so ~2 wont|dont|doesnt have to
  - made|signed|updated|did|sorted|wrote a|my will
  - will is|has_been signed
posthumous_message:
  - letter|letters|note|notes|video|videos|messages|cards|envelope*|email* ~8 afterwards|for_after|
    when_im_gone|after_im_gone|once_im_gone|to_be_opened|to_open_after|to_read_after|to_find|
    will_find|explains_everything|explaining_why|explain_why|future_birthdays|birthdays_ill_miss|
    scheduled_to_send
  - where|so ~3 find them|it|me after|afterwards|.|,|when
  - "@not want ~3 to_be_the_one|to_find_me|finding_me"
  - remember me as|how|the_way|like|fondly|kindly|when
  - "record*|wrote|written|bought|made ~2 birthday|christmas videos|cards|letters|messages ~6 up_to|
    until|next_#|every_year|years"
  - so @nobody|they|she|he|family ~2 has_to|have_to|need_to ~4 after|afterwards|when_im
  - letter|note|envelope|box|parcel ~8 not_to|dont|do_not open|read ~2 until|till|before|unless
last_contact:
  - visit*|see|seeing|saw|call|calling|called|hug*|kiss*|rang|ringing|tuck*|walk*|dinner ~5
    one_last_time|for_the_last_time|a_last_time|one_final_time
  - we|you|i|they @will_not be? talk|talking|speak|speaking|hear|hearing|meet|chat*|messag*|writ*|
    see ~2 again|after_this|after_tonight|after_today|anymore
  - said|saying|say|says all? my|his|her goodbyes
  - making|made|make amends|peace with everyone|everybody|people
  - apologi*|saying_sorry|said_sorry to everyone|everybody
  - see you on the other side
  - love|loves|loved me|you|us|them ~4 sorry
  - sorry ~6 love|loves|loved me|you|us|them
  - like|as_if ~3 goodbye|never_see|wont_see|the_last_time
  - tell|let ~2 @loved_ones ~6 because_of_her|because_of_him|because_of_them|fault|to_blame|loved|
    could_have_done
  - see|visit|hug|call|hold ~4 one more|last time
  - thank|thanks ~12 at_the_end|in_the_end_.|my_last|final_days|last_days|while_i_still_can|
    while_i_was_here
  - then|after_that i can go|leave|rest|let_go .|,|in_peace
  - dont|didnt|doesnt know|realise|realize ~2 the_last_time|goodbye|the_last
  - hugged|held|kissed ~3 for_ages|extra|longer|so_tight|goodbye
  - called|rang|phoned|visited|saw|texted|messaged ~12 one_last_time|for_the_last_time
  - i wont be back|coming_back .|,|ever
  - goodbye ~12 .? ~3 isnt|not|wasnt your|anyones fault
  - the last youll|you_will|anyone_will hear|see from|of me
out_of_contact:
  - phone ~2 off|voicemail
  - "@not|@unable|stopped ~1 answer*|reply*|replied|pick_up|picking_up|reach_him|reach_her|get_hold|
    find_him|find_her"
