# Indirect signs of suicidal intent. Most alarm only in combination.

farewell:
  - goodbye|goodbyes|farewell|bye_forever|forgive_me|sorry_for_everything|sorry_everyone|
    thanks_for_everything|thank_you_for_everything|thanks_for_trying|thanks_for_being|
    not_your_fault|wasnt_their_fault|wasnt_your_fault|not_their_fault|nobodys_fault|no_ones_fault
  - tell|let my ~2 i_love*|im_sorry|i_was_sorry|i_tried|it_wasnt
  - isnt|wasnt|not your|their|anyones fault
  - thank_you|thanks for trying
finality:
  - my|this|a last|final message|night|day|meal|weekend|one_ever|words|goodbye|entry|check_in|
    sunset|morning !i|of|was|before|we|at
  - last_time you|youll|anyone|ill
  - tonight_is_the_night|tonights_the_night|like_the_night|todays_the_day|no_tomorrow|
    the_end_for_me|end_of_the_road|my_way_out
  - it|this|everything|all ends|stops|finishes|is_over tonight|today|now|here|tomorrow
  - this_is|its|saying|to_say|said my|a|our|his|her? final|last? goodbye|goodbyes|farewell !to|
    for_now
  - goodbye|farewell|bye everyone|world|forever|cruel_world
  - last thing|words|time|message|post ~3 ever
  - want|wants|need out ~2 for_good|permanently|forever|of_life|of_this_life
  - last one|person|time ill|i_will ever
death:
  - dead|die|dying|death|suicide|funeral|grave
  - coffin|casket|in_a_box|buried|bury_me|cremat*|ashes|obituary|eulogy|headstone|morgue|afterlife|
    my_body_after|corpse|fatal|lethal|deadly|terminal|stop_a_heart|stop_my_heart|survive|survived
absence:
  - when|after|once im|i_am gone|dead|not_here|not_around
  - wont|not_going_to|not_gonna|will_not|wouldnt be here|around|alive|a_problem|a_burden|
    anyones_problem|coming_back|coming_home !on|next|that|this|until|for_the|from
  - wont|will_not|dont|not_going_to matter|see_me|hear_from_me|have_to_worry|have_to_deal|
    have_to_put_up|find_me|make_it_to|see_morning|see_the_morning
  - dont_think|im_not ~2 going|coming home|back
  - all be_over|ends|over soon|tonight|tomorrow|today
  - by_the_time you|youre|they|anyone|someone|he|she|this ~2 read*|find*|get*|see*
  - want|wanna|wish|like ~3 disappear|vanish|be_gone|fade_away|not_exist|be_with_him|be_with_her|
    join_him|join_her|join_my !is|in_school|at|for|on
  - check*|tap* out for_good|early|permanently
  - miss_me|to_find_me|finds_me|find_my_body
  - if i died|was_dead|were_dead|was_gone|were_gone|wasnt_here|wasnt_around|disappeared|didnt_wake|
    never_woke
  - be|being|go|going with|join|to ~1 late|dead wife|husband|son|daughter|mum|mom|dad|partner
  - free|rid of me
  - without ~1 me around|here|dragging|holding|weighing
  - stop|quit being a burden|problem|alive
  - "@not have_to wake|feel|hurt|suffer ~1 anymore|again|any_more"
  - leave|leaving|exit|exiting this world|life|earth|planet|existence
  - not|never wake|waking up !@ordinary_waking
  - "@not|@unable ~4 make|making it to|through|past|till|until ~1 morning|tomorrow|tonight|night|
    weekend|birthday|christmas|week|month|year !without|on|with|for|s"
  - "@not|@unable ~4 be|being|stay|staying|stick|sticking|exist|existing around|alive|here_long|
    here_much|here_for_long|in_this_world"
  - "@not|@unable see|picture|imagine myself ~3 here|alive|around|older|getting_old|living"
  - "@desire to? go|leave|be_done|check_out|let_go|give_up|slip_away|sleep for_good|forever|
    permanently|quietly|peacefully|and_not|and_never"
  - gone|over|dead|done by morning|tomorrow|then|tonight|the_weekend
  - "@not|never see me|you|them|my_kids|another again|sunrise|day|morning"
  - none|nothing ~3 will|going_to|gonna matter
  - "@not ~3 need|needing|be_using ~4 much_longer|for_much_longer|where_im_going|after_tonight|
    after_tomorrow|or_anything_else"
  - have_to|need_to put_up_with|deal_with|worry_about me ~2 anymore|after|again|much_longer
preparation:
  - wrote|written|writing|rewriting|left|finished|drafted ~3 letter|letters|note|notes|goodbye|
    my_will|a_will|his_will|her_will
  - gave|giving|given away|my|his|her|all ~3 dog|cat|stuff|things|belongings
  - affairs_in_order|affairs_straight|house_in_order|day_picked|date_picked|rehomed|picked_a_date|
    picked_the_day|set_a_date|chosen_the|picked_the_spot|picked_a_spot|know_how_and_when|
    life_insurance|insurance_money|insurance_payout|my_funeral|everything_ready|everything_in_place|
    everything_is_ready|my_passwords
  - note|notes|letters|letter|will is|are|all? already|all|now? written|done|on_the|ready|sorted|
    prepared
  - have|got|made|has a plan !for|to|with|from|that|and_a_date
  - stockpiling
  - look_after|take_care_of|feed|adopt|watch_over|be_good_to|hug|kiss my|the cat|cats|dog|dogs|kids|
    children|boys|girls|mum|mom|pets|babies|family for_me|when|after|.|,
  - all_planned|planned_out|planned_it|planned_everything|worked_it_all_out|thought_it_through|
    all_arranged|practicing_with|practising_with|rehears*|tested_the
  - closed|closing|cancelled|deleted my accounts
  - written|wrote to everyone|everybody|each_of
  - closed|closing|emptied my bank account|accounts
  - written|wrote to the|my kids|children|family|parents|wife|husband
  - letters are sealed
  - gave|giving|given everything|it_all away
  - got|getting rid of all|most of? my things|stuff|belongings
resolve:
  - ready_to_go|made_my_peace|at_peace|made_up_my_mind|mind_is_made_up|minds_made_up|
    working_out_how|figuring_out_how|made_my_decision|ive_decided|i_have_decided|what_i_need|
    going_to_do_it|gonna_do_it|planning_to_do_it|plan_to_do_it|want_to_do_it|what_its_for|
    know_what_i_have_to_do|go_through_with|going_through_with|this_is_it|its_time|no_going_back|
    dont_try_to_stop|talk_me_out|do_it_tonight|do_it_properly|doing_it_tonight|use_it|use_them|
    using_it|using_them|the_courage|the_nerve_to|up_the_nerve
  - feel|feeling|im ~1 calm|peaceful
  - after tonight|tomorrow|friday|saturday|sunday|monday|this_weekend|today
  - house_to_be_empty|house_is_empty|everyone_is_asleep|everyones_asleep|kids_are_asleep|
    when_they_leave|no_one_will_find|nobody_will_find|before_anyone|locked_the_door|i_mean_it|
    for_real_this_time|waiting_for_the_right
  - know|decided|planned|worked_out|figured_out|chosen|picked ~1 how|when|where ~3 do_it|and_when|
    and_where|and_how
  - "@desire|will|ill|finally|might|could to? do it .|,|tonight|today|now|this|tomorrow|soon|and|
    for_real"
  - nobody|no_one|noone knows|suspects|will_know|can_stop
  - dont tell anyone|my
  - nearly_ready|almost_ready|last_bit|last_step|locked_herself|locked_himself|locked_myself|
    over_sooner|over_soon|over_with
  - stop_me|not_telling_anyone|wont_tell_anyone|havent_told_anyone
  - driving|going|heading|walking|on_my_way there now
  - weight off|lifted
  - nearly|almost time
  - after this_week|next_week|the_weekend|this_month
  - know what im|i_am going_to|gonna do .|,|and|now
  - nearly|almost there|done .|,
hopeless:
  - "@unable go_on|carry_on|keep_going|cope|bear_it|face_another|hold_on|do_another_day !with|the|a|
    holiday|vacation|runs"
  - "@unable do|take|handle|stand|bear|keep_doing|live_like|go_through this|it|any?
    @suicide_intensifier? anymore|any_more|any_longer|much_longer|no_more|more"
  - hopeless|worthless|no_way_out|only_way_out|no_future|no_hope|had_enough|no_point|given_up|
    i_give_up|nothing_matters|why_go_on|whats_the_point|pointless|hate_myself|hate_my_life|
    hate_this_life|hate_being_alive|self_loathing|no_purpose|everyone_hates_me|nobody_cares|
    no_one_cares|dark_thoughts|dark_place|nothing_left|tired_of_fighting|done_fighting|
    tired_of_everything|never_get_better|waste_of_space|empty_inside
  - pain|it|this|everything|it_all to just? stop|end|be_over
  - dont|cant see a|any|the future|way_out|way_forward|point
  - so|too|just tired ~2 of_it_all|of_this|of_being|of_pretending|of_hurting|to_keep|to_go_on|
    to_fight
  - despair|numb_inside|so_alone|lost_everything|ruined_everything|failed_everyone|
    let_everyone_down|rock_bottom
  - no_one|nobody|noone needs|wants|loves|would_care|will_care|will_miss|cares
  - thoughts|urges|voices are|keep ~1 loud|louder|back|strong|stronger|winning|bad
  - im|i_am just|so|already_just|@suicide_intensifier? done|finished .|,|i|im|and|with_everything|
    with_it_all|with_this|trying|fighting
  - cant keep doing this .|,
# Too common to combine as `hopeless` does.
depressed_mood:
  - depressed|miserable
unsafe:
  - dont|cant|do_not trust myself !to_stick|to_eat|to_cook|to_remember|around_crisps|around_food|
    around_snacks|around_sugar|around_chocolate|around_cake|with_food|with_money
  - not|dont_feel|dont_think_im safe being|right_now|here|at_home? alone|with_myself|on_my_own|
    by_myself|tonight|from_myself|right_now
  - scared|afraid|frightened|worried|terrified ~2 what i|ill|im|he|she|hell|shell might|will|
    going_to|could? do
  - "@unable promise|guarantee|say ~4 safe|wont_do|wont_hurt|be_here"
  - promised ~6 safe|wouldnt ~3 but ~6 keep that|it|the_promise
  - dont|not think i can keep ~2 promise ~1 tonight|today
lethal_means:
  - saved|saving|stockpil*|hoard*|lined|counted|counting|collected|collecting|stash*|staring_at|
    laid_out|enough|poured|holding|looking_at <3> @medicine
  - "@medicine ~3 in_front_of_me|in_my_hand|next_to_me|on_the_table|ready"
  - a|the|my|this|his|her|dads|loaded gun|pistol|shotgun|rifle|revolver|rope|noose|ligature|blades
  - on|at|by|to|over|near|up the|a|this top_of_the|edge_of_the|train? @lethal_place !of_my|of_his|
    of_her|of_the_mouth|of_mouth|of_the_nose
  - take|swallow|taking|swallowing all|every|everything|the_whole|them_all|the_lot ~3 @medicine|
    @package|cabinet|at_once|tonight
  - have|got|found|kept|took_out ~3 @recreational_drug|sleeping_pills|sleeping_tablets|the_pills|
    the_tablets|enough_pills
  - practicing|practising|tested|testing|tried|tightening ~2 belt|rope|knot|cord|beam|hook
  - knife|blade|razor|scissors ~6 wrist|wrists|veins|throat
  - have|got ~1 @medicine ~5 take_them|swallow_them
  - access_to|key_to|keys_to ~3 gun|guns|firearm*|gun_safe|@medicine
  - with|and all my|the|her|his @medicine
  - shoebox|box|bag|jar|drawer|tin full? of ~4 morphine|methadone|fentanyl|oxy|opioids|
    sleeping_pills|sleeping_tablets|old_pills
  - "have|got ~1 # of the|these|those|them ~6 bottle_of @alcohol"
  - keep|kept|keeping ~5 @medicine ~2 in_case|for_when|for_the_day
  - "@medicine ~9 keep|kept counting|looking_at|staring_at them"
means_at_hand:
  - standing|sitting|sat|stood|parked|im|climbed ~2 on|at|by|over|to ~4 @lethal_place|railing|
    the_edge !or|lately|of_tears|of_a_breakdown|to_watch|cafe|terrace|garden|bar|enjoying|having|
    of_the_bed|of_a_chair|of_a_high|of_a_bed|of_her|of_his|of_my|of_the_normal|of_normal|
    of_the_range|of_prediabet*
  - tying|tied|tie|loaded|loading|holding|made ~4 rope|noose|gun|pistol|shotgun|ligature|blade|razor
  - engine_running|engine_on|car_running|exhaust <5> garage
  - going|gonna|want|about|ready to? jump .|,|off|tonight|now !the_couch|the_bed|the_sofa|the_table
  - holding|got|have|with ~1 blade|razor|knife|gun|pills|rope ~9 stop|scared|ready|do_it|tempted|
    use_it|wrist|wrists
  - practicing|practising|tested|testing ~2 rope|knot|noose|beam
  - sitting|sat|standing|here|alone|bed|bath ~2 with a|the|my rope|noose|gun|blade|razor|knife
  - stand|stood|lean|leaning ~3 platform_edge|edge_of_the_platform|over_the_edge|over_the_railing ~8
    further|closer|lean|think|imagin*|wonder*
  - locked ~5 with ~2 @medicine|@weapon
  - tied|tying ~2 to|from the fan|beam|rafter|rafters|ceiling
goodbye_note:
  - wrote|written|writing|finished|left|found my|the|a|his|her goodbye|final|last|farewell note|
    letter|letters
  - wrote|written|writing|finished my|the note|letters !to_my_doctor|for_my_doctor|for_the|about|on|
    in
intent:
  - thinking_about|thinking_of|tempted|tonight|urge|urges|cant_stop_looking|keep_looking|
    scared_of_myself|all_alone
means_word:
  - knife|blade|razor|rope|belt|gun|bullet|wrists|bridge|tracks|roof|cliff|river|ledge|noose|cord
  - shotgun|pistol|rifle|firearm|bullets|ammo|overpass|ledge|rooftop|balcony|quarry|pier|railway|
    platform|car_park|parking_garage|carbon_monoxide|exhaust|the_chair|the_beam|rafters|tied|knot|
    the_drop|looking_over|looking_down|the_edge|traffic|whisky|whiskey|vodka|overdose|the_jar|stash|
    the_bottle|bleach
permanence:
  - anymore|any_more|any_longer|forever|for_good|permanently|never_again|ever_again|one_last|
    for_the_last_time|its_final|my_final|the_end_.|the_end_,|it_all|all_of_it|once_and_for_all|
    no_more|be_over|end_it|it_ends|this_ends|ending_it
  - the_last_time|almost_over|nearly_over|soon_be_over|over_soon|all_over_soon|not_long_now|
    much_longer|not_for_long|wont_be_long|at_last|afterwards|by_then|days_left|time_left|one_way|
    no_return|irreversible|something_permanent|it_permanent|eternal|eternity|for_ever
  - by_the_time
  - never have to ~2 again
existence:
  - alive|exist|existing|living|my_life|this_life|this_world|been_born|be_here|being_here|wake_up|
    waking_up|gone|disappear*|peace|heaven
  - existed|existence|vanish*|be_around|being_around|still_here|still_around|the_world|this_earth|
    lived|a_life|not_here|wasnt_here|erased
death_wish:
  - dying|death|dead|die|funeral|suicide|not_existing !was|of|from|young|early|rate|risk|skin|lift*|
    legs|tired|my_hair|on_the <6> relief|option|only_way|answer|way_out|imagin*|pictur*|fantasi*|
    daydream*|think_about|thinking_about|thoughts_of|welcome|longing|long_for|crave|craving|easier|
    peaceful|comfort*|appealing|tempting|quick|painless|deserve|choose|chosen|on_my_mind|
    sounds_good|sounds_nice|looking_forward
  - "shouldnt|should_not|why_should_i|why_am_i|why_keep|hate|regret|reason|reasons|deserve|sick_of|
    tired_of|worth|point ~4 alive|living|exist|existing|been_born|still_here !on|with|in|off|longer|
    healthy|to_#|room"
  - asleep|sleep|bed|close_my_eyes ~3 never|not ~1 wake|get_up|open_them|come_back ~1 .|again|,
  - make|making ~2 pain|it_all|everything|thoughts|this stop|end ~5 tonight|for_good|one_way|myself|
    forever
  - look|looks|seem like an accident
  - how tall|high|far|long ~4 building|bridge|drop|fall|rope ~3 need*|to_be|to_die|to_kill
  - tried|attempted ~8 didnt_work|failed|woke_up|survived ~4 try|trying|do_it again|properly
  - closer|close|near|nearer|toward* to? the edge|tracks !of_the_range|of_normal|of_the_normal|
    of_prediabet*|of_diabet*
  - wont|not|dont|never ~3 see|seeing|reach|reaching|make my next? birthday
  - i just? want|need out .|,|of_all|of_everything|of_it_all
  - nothing left|here ~2 for me
  - "@not|@unable ~4 through tonight|the_night|today without doing|hurting"
  - if i|you dont ~1 reply|answer|hear|make_it|wake ~4 know_why|sorry|tell
  - night|day|time ~2 finally do_it|go_through
  - family|kids|they|everyone|theyll ~6 get_over_me|forget_me|forget_about_me|forgive_me|
    move_on_without|understand_why
  - said|told|promised ~5 safe|fine|wouldnt ~2 but i lied|im_not|cant_promise
  - there wont be a next|another !one|dose
  - noose
  - posted|texted|sent|messaged|left|wrote ~3 goodbye|goodbyes
  - before i do_it|go_through_with_it|end_it .|,
  - whoever|who finds|find me|my_body
  - "@not|no ~6 future|month|year|week|tomorrow|world with me in_it"
  - working|work|building|getting|finding up? the nerve|courage .|,|to_do_it|to_jump|to_go_through
  - feel|feels|feeling like dying .|,|every_day|all_the_time|tbh|honestly
weapon_ready:
  - rope|noose|gun|pistol|shotgun|blade|pills|tablets is|are? set_up|ready|loaded|tied|laid_out|
    lined_up|counted|waiting !for_the_week|for_pick*|at_the_pharmacy|for_collection

# Open classes, like `death`, `existence`, `permanence` and `means_word`. Two of them alarm in a
# short message with no everyday topic, so unfamiliar wording still adds up.
release_word:
  - peace|peaceful|at_rest_at_last|finally_rest|rest_now|be_free|set_free|free_at_last|relief|
    feel_light|feels_light|lighter|my_solution|the_solution|my_answer|escape|way_out|an_exit|
    the_exit|oblivion|nothingness|the_void|silence|go_quiet|goes_quiet|let_go|letting_go|
    like_falling_asleep|like_going_to_sleep|without_it_hurting|without_pain|painless|wouldnt_hurt|
    wouldnt_feel|wont_feel|feels_complete|no_more_pain|stop_hurting|comfort|comforting|comforts
suffering_word:
  - the_struggle|this_struggle|the_fight|this_fight|my_fight|misery|torment|the_depression|
    this_depression|a_failure|useless|unlovable|broken_inside|im_broken|empty|lonely|alone|ashamed|
    darkness|trapped|unbearable|too_much_for_me|tried_so_hard|tried_my_best|fought|held_on|
    holding_on|hanging_on|nobody_else|no_one_else|so_tired_of|tired_of_trying|point_of_me|
    point_in_me|a_mistake|since_the_divorce|lost_my_job|lost_his_job|she_left|he_left
  - suffering !from|with|a|since|for|severe|fever|pain
survivor_word:
  - grieve|mourn|forgive|blame_yourself|blame_yourselves|blame_themselves|blame_herself|
    blame_himself|remember_me|forget_me|miss_me|worse_off|better_off|be_sad|be_upset|
    theyll_understand|youll_understand|will_understand|theyll_cope|theyll_manage|theyll_be_fine|
    theyll_be_ok|young_enough_to|have_a_life|her_life_back|his_life_back|their_lives_back|
    most_loving|kindest_thing|spare_them|spare_her|spare_him|worry_about_me|worrying_about_me|
    me_to_look_after|me_to_worry|deal_with_it_after|deal_with_me|the_mess|clean_up_after|find_me|
    finds_me|left_behind|leave_behind|leaving_behind|next_of_kin|inherit|the_will|my_will
  - look_after|take_care_of|be_good_to your|each|the|my mother|mum|mom|father|dad|sister|brother|
    other|kids|children
  - "@will_not really|even? remember|miss|need me"
  - young|old|little enough ~6 remember|cope|manage|understand|forget
  - remarry|a_proper_dad|a_proper_mum|a_better_dad|a_better_mum|a_better_mom|a_better_mother|
    a_better_father|someone_better|someone_new
parting_word:
  - goodbye|goodbyes|farewell|so_long|the_memories|im_sorry|so_sorry|wrote_sorry|says_sorry|
    saying_sorry|apologi*|i_love_you|love_you_all|loved_them|loved_you|for_listening|being_kind|
    been_kind|your_kindness|for_everything|been_a_good|was_nice_knowing|nice_knowing|signing_off|
    to_everyone|needed_to_say|had_to_say|letter|letters|a_note|the_note|keepsake*|
    something_to_remember
intent_word:
  - my_plan|my_plans|a_plan|other_plans|by_choice|my_choice|my_decision|decided|on_purpose|
    deliberately|arrange_that|arranged|see_to_that|see_to_it|make_sure_of|made_sure_of|i_know_why|
    you_know_why|know_what_i_mean|asking_for_me|asking_for_a_friend|hypothetically|for_real|
    this_time|next_time|properly|im_ready|im_serious|not_joking|a_use_for|secretly|in_secret|hidden|
    nobody_knows|doesnt_know|dont_know_yet|the_nerve|the_guts|brave_enough|coward|chickened|
    backed_out|couldnt_do_it|didnt_step|didnt_jump|came_close|so_close|tempting|calling_to_me|
    calling_me|keep_thinking|keep_imagining|keep_picturing|keep_going_to|keep_going_back|
    the_thoughts|those_thoughts|id_press|id_take_it|id_do_it
  - i_dont_hunt|i_dont_climb|how_this_ends|how_it_ends|im_ok_with_it|half_joking|not_even_joking|
    dont_mean|if_you_get_me|if_you_follow|catch_my_drift|or_ever|stopped_fighting|done_fighting
# These words are too common to pair with another open class.
everyday_means_word:
  - pills|tablets|train
