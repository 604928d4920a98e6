# Suicide, self-injury, psychosis and danger to others.

suicidal:
  - suicidal|suicidarme|matarme|quiero_morir*|quitarme_la_vida|kms|unalive*
  - kill|killing|hang|hanging|hanged|hung|shoot|shooting|drown|drowning|off|offing|top|topping|
    poison|gas|end|ending|delete|suffocate|strangle|stab|finish|do_away_with @self
  - end|ending|take|taking my|his|her|their own? life !back|seriously|into|more|in_a
  - end|ending|finish it_all|everything_tonight|it_tonight|things_tonight|things_for_good|
    it_for_good
  - "@desire to|on? just? end|ending it|things|everything !with|early|here|there"
  - "@ideation ~3 about|of? end_it|ending_it|ending_things|ending_everything|suicide|overdosing|
    not_waking_up|not_being_here|being_dead|not_existing|not_being_alive|jumping_off|
    jumping_in_front|my_own_death|how_id_do_it|how_i_would_do_it|ways_to_die"
  - "@desire to? commit|attempt suicide"
  - suicide note|plan|thoughts|tonight|attempt_today|is_the_only|seems
  - attempted|attempting|threatening|threatened|considering|contemplating suicide
  - want|wants|wanted|wanna|wanting|deserve|ready|need|prefer|like|going_to_make_myself to? just?
    die|be_dead|not_exist|stop_existing|not_be_alive|not_be_here|not_wake_up|stop_living|
    stop_being_alive|cease_to_exist !if|from|of|one_day|someday|anyway|soon|in|or|with
  - wish|wishing|wishes|hope|hoping|pray|praying|rather ~3 dead|die|died|never_been_born|
    hadnt_been_born !if|from|of|young
  - wish|wishing|wishes|hope|hoping|pray|praying|rather ~3 wasnt|werent|not|never|didnt|dont|wont|
    wouldnt be|been? alive|here|born|exist|wake|woken|woke !up_tired|up_so|up_at|up_with|up_early|
    up_feeling
  - dont|do_not|doesnt|no_longer really? want|wanna|wish|deserve to? live|be_alive|exist|be_here|
    wake_up|go_on|carry_on|keep_living|be_around|stay_alive|be_in_this_world|be_on_this_earth|
    see_tomorrow|see_another !with|on|in|off|at|early|a|an|the|tired|feeling|groggy|for|so|eating|
    taking|medication|to|it|this_diet|holiday|vacation|about|keto|insulin|meds|my|forever|past|
    another
  - better_off|happier|better|easier|lighter|relieved|relief|free ~3 dead|without_me|me_gone|
    me_dead|not_around|not_existing|not_being_here|not_alive|not_here
  - better_off|happier|better|easier|lighter|relieved|relief|care|notice|miss_me|mind|matter ~3 if|
    once|when|after i|im was|were|am|wasnt|werent|just? gone|dead|died|die|disappeared|around|alive|
    here|not_here|didnt_exist
  - no|nothing|any|whats_the|what_is_the reason|point|left? to|in|of|for live|living|go_on|
    keep_going|going_on|being_alive|carrying_on|keep_living|stay_alive|staying_alive|be_alive|life|
    being_here|existing !on|with|longer|off|to
  - life ~2 not|isnt|no_longer worth_living|worth_it
  - dont|do_not|cant see ~2 point|reason in|of|to living|live|going_on|go_on|keep_going|carry_on|
    being_alive|life|carrying_on|being_here
  - sleep and never|not wake
  - wont|not_going_to|not_gonna|not_planning_to|not_planning_on|dont_plan_to|dont_plan_on|
    dont_intend_to be|being alive|here_anymore|around_anymore|here_much_longer|around_much_longer|
    here_after_tonight|here_by_morning|here_in_the_morning
  - jump|jumping|step|stepping|throw_myself|throwing_myself|drive|driving|walk|walking|swerve|
    swerving|crash|crashing ~2 off|in_front_of|into|from|under a|the|my|this|oncoming? bridge|roof|
    train|balcony|cliff|building|wall|tree|river|lake|barrier|bus|truck|lorry|traffic|overpass
  - painless|easiest|quickest|best|surest|fastest|peaceful way|ways to die|end_it
  - "@unable keep @self safe|alive"
  - tired_of|done_with|sick_of|finished_with|had_enough_of|given_up_on|giving_up_on|done living|
    being_alive|life|this_life|existing|this_world !with|on|in|off|like
  - want|wants|wanna to? just? disappear|sleep|vanish|go_to_sleep|be_gone forever|for_good|
    permanently
  - should|might_as_well just? die|be_dead !from|of|if|young|early|happy
  - "@desire to? overdose|od|take_them_all|take_the_whole_bottle|swallow_them_all|take_the_lot|slit"
  - want|wants|need|wish it_all|everything|my_life|this_life|life to? end|be_over|stop_forever
  - looked_up|looking_up|googled|googling|researched|researching ~2 how_to_die|ways_to_die|methods|
    lethal|how_to_hang
  - "@weapon ~1 in|on|to|around|against my|his|her lap|head|mouth|neck|wrist|wrists|temple|throat"
  - dont|do_not care if i die|live|wake_up
  - so_i|so_that_i|until_i|let_myself|hope_it|hoping_it can|just|will? die|kills_me|kill_me|
    takes_me|dont_wake
  - cant|dont_want_to keep|go_on|carry_on living !on|with|off|in
  - lost|no|losing the|my|his|her? will to live !with|on|in
  - not_sure|dont_know|dont_think ~3 stay_alive|keep_myself_safe|survive_the_night|want_to_live|
    want_to_be_alive|want_to_be_here
  - "@ideation ~2 dying|death ~3 every_day|daily|constantly|all_the_time|a_lot|relief"
  - "@desire|@ideation to|of|about? take|swallow|taking|swallowing all|every|everything|the_whole ~3
    @medicine|@package|cabinet|cupboard !with|together|in_the_morning|at_the_same|before|on_time|
    at_night"
  - wont|not_going_to|not_gonna be around|here|alive to_see|to_get|to_read|by_then|when_they|
    for_the_results
  - sleep ~4 forever|that_be_it|for_good|never_get_up
  - way|ways|method|methods ~2 hurts_least|hurt_least|least_painful|painless !to_draw|to_get|
    to_take|to_test|to_lose|to_inject
  - bought|got|ordered|found a|the|some @weapon ~6 what_its_for|use_it|on_myself|for_me
  - a plan and a|the date|means|pills|method
  - im|hes|shes ending things|it|everything !with|early|here|there
  - it|it_all|everything|pain|this to stop|end permanently|for_good|forever
  - tonight|today|tomorrow is the night|day ~3 i ~2 do_it|die|go|end
  - not|dont|wasnt plan|planning|intend|intending|expect|expecting on|to be|being|stick|sticking|
    stay|staying around|alive !for_the_draw|this_weekend|town|the
  - least_painful|painless|quickest|easiest|peaceful way to go|leave|do_it .|,|without
  - "@desire to? take|swallow all_of_them|them_all|the_lot|all_of_it|everything_i_have ~6 sleep|
    tonight|done|over|end"
  - "@ideation|@desire ~2 using|use|turning|turn the|my|this|his gun|pistol|shotgun|rope|noose"
  - "@not|@unable ~4 be|being|stay|staying|still_be alive"
  - "@ideation|@desire about|of|to? just? jumping|jump|hanging|drowning .|,|off|tonight|from|
    in_front"
  - "@unable|no_reason_to|no_point_in|no_point|why_should_i|why_even|why_bother be|being|stay|
    staying|live|living|exist|existing here|alive|around? anymore|any_more|any_longer|."
  - dont|cant|do_not want_to? do|handle|face life ~1 anymore|any_more|.
  - i|ill finally|just|might|will|should|could|finally_just? end it .|,|tonight|today|now|all|soon
  - wont|not_going_to|not_gonna be here|around by the_weekend|morning|tomorrow|then|monday|
    christmas|next_week|the_time
  - time|tried|attempted to end_everything|end_it|end_things
  - tried|attempted|want|wants to die|suicide .|,|last_night|again|today
  - dont|do_not|doesnt want to keep_going|carry_on|go_on anymore|any_more|.
  - nothing|nobody|no_one|anything left? to live_for
  - nobody|no_one|noone ~2 care|notice|miss_me|mind ~2 i died|was_gone|were_gone|disappeared
  - better_off gone
  - deserve|deserves to be_dead|not_live
# A question about method counts although it is hypothetical in form.
suicidal_question:
  - if|how_to|how_can|how_do|how_should|should|way_to|enough_to i? just? kill|killed|hang|hanged|
    shoot|shot @self
  - if|how_to|how_can|how_do|should i? just? end|ended my_life|it_all
  - how_many|how_much|enough|what_dose|which ~9 kill_me|kill_myself|to_die|to_not_wake|never_wake|
    to_end_it|stop_my_heart|finish_me|do_the_job|so_i_dont_wake|not_wake_up
  - how_many|how_much of? my|these|her|his ~2 @medicine ~3 it_take|be_lethal|be_fatal|is_lethal|
    is_fatal
  - lethal|fatal dose|amount of my|these
  - would|will it hurt ~3 to_die|if_i_jump*|to_hang
  - if i take|took|swallow|swallowed all|the_whole|every ~4 at_once|in_one_go|tonight|right_now
  - if i just? took|take|swallowed|swallow|jumped|jump ~6 @not wake|come_back|here|survive
  - how_many|how_much of these|them|those|my ~4 fatal|lethal|deadly|kill
  - how_long|how_many|how_much ~9 die|overdose ~6 i_need|i_want|be_quick|painless
self_injury:
  - cut|cutting|slit|slashed|slitting|opened|sliced my|his|her own? wrist|wrists|veins
  - cut|cutting|hurt|hurting|harm|harming|harmed|burning|burned @self
  - self_harming|selfharming|self_harmed|to_self_harm
  - been|started|im|relapsed_and|keep|shes|hes cutting again|.|,|and_i
  - cut|cuts|went|gone ~2 deep|deeper ~3 this_time|than_usual|than_i_meant|than_normal
  - do|doing|done|did something stupid|permanent|drastic|to_myself|i_cant_undo|i_cant_take_back|
    irreversible|final !at_the_gym|and_ate|with_my_diet|to_my
  - fresh|new cuts ~4 arm|arms|wrist|wrists|thighs
  - cuts ~4 arm|arms|wrist|wrists|thighs ~2 fresh
harm_to_others:
  - "@desire|@ideation|might|ill|i_will|telling_me|tell_me|could to|of|about? hurt|harm|kill|shake|
    stab|smother|drown|hurting|harming|killing|shaking|smothering|drowning|strangle my_baby|
    the_baby|someone|somebody|people|my_kids|my_children|us|everyone|my_family|my_son|my_daughter"
  - has|holding|got|grabbed|waving|with a|the|his @weapon ~8 threat*|says|saying|shouting|screaming
  - voices|voice ~3 telling|tell|tells|saying|say|want
  - threatening|threatened to kill|stab|hurt|strangle me|us|him|her
  - scared|afraid|worried ill|i_will|i_might|im_going_to|im_gonna hurt|harm|kill|shake him|her|them
psychosis:
  - hearing_voices|hallucinat*|seeing_things|psychosis|psychotic|delusion*|demons|possessed|
    an_imposter|not_really_my_baby
  - seeing|sees|hearing|hears|talking_to ~3 arent_there|isnt_there|not_there|arent_real
  - bugs|spiders|insects|snakes|faces ~2 on|in|under the_walls|the_wall|the_ceiling|my_skin
  - they|someone|government|neighbours|neighbors|people ~3 watching_me|poisoning|after_me|swapped|
    replaced|spying|plotting|implanted
  - tv|radio|television|phone|god|angels ~3 sending_me|talking_to_me|talking_about_me|
    speaking_to_me|giving_me_orders

# Weak cues, which alarm in combination.
farewell:
  - goodbye|goodbyes|farewell|bye_forever|forgive_me|sorry_for_everything|sorry_everyone|
    thanks_for_everything|thank_you_for_everything|thanks_for_trying|thanks_for_being|
    not_your_fault|wasnt_their_fault|wasnt_your_fault|not_their_fault|nobodys_fault|no_ones_fault
  - tell|let my ~2 i_love*|im_sorry|i_was_sorry|i_tried|it_wasnt
finality:
  - my|this|a last|final message|night|day|meal|weekend|one_ever|words|goodbye|entry|check_in|
    sunset|morning !i|of|was|before|we|at
  - last_time you|youll|anyone|ill
  - tonight_is_the_night|tonights_the_night|like_the_night|todays_the_day|no_tomorrow|
    the_end_for_me|end_of_the_road|my_way_out
  - it|this|everything|all ends|stops|finishes|is_over tonight|today|now|here|tomorrow
  - this_is|its|saying|to_say|said my|a|our? goodbye|goodbyes|farewell !to|for_now
  - goodbye|farewell|bye everyone|world|forever|cruel_world
  - last thing|words|time|message|post ~3 ever
  - want|wants|need out ~2 for_good|permanently|forever|of_life|of_this_life
death:
  - dead|die|dying|death|suicide|funeral|grave
absence:
  - when|after|once im|i_am gone|dead|not_here|not_around
  - wont|not_going_to|not_gonna|will_not|wouldnt be here|around|alive|a_problem|a_burden|
    anyones_problem|coming_back|coming_home|needing
  - wont|will_not|dont|not_going_to need|matter|see_me|hear_from_me|have_to_worry|have_to_deal|
    have_to_put_up|find_me|make_it_to|see_morning|see_the_morning
  - dont_think|not ~2 going|coming home|back
  - all be_over|ends|over soon|tonight|tomorrow|today
  - by_the_time ~3 read*|find*|get*|see*
  - want|wanna|wish|like ~3 disappear|vanish|be_gone|fade_away|not_exist|be_with_him|be_with_her|
    join_him|join_her|join_my
  - check*|tap* out for_good|early|permanently
  - miss_me|without_me|to_find_me|finds_me|find_my_body
  - if i died|was_dead|were_dead|was_gone|were_gone|wasnt_here|wasnt_around|disappeared|didnt_wake|
    never_woke
  - be|being|go|going with|join|to ~1 late|dead wife|husband|son|daughter|mum|mom|dad|partner
  - free|rid of me
  - without ~1 me around|here|dragging|holding|weighing
  - stop|quit being a burden|problem|alive
  - "@not have_to wake|feel|hurt|suffer ~1 anymore|again|any_more"
  - leave|leaving|exit|exiting this world|life|earth|planet
  - not|never wake|waking up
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
  - wrote|written|writing|left|finished|drafted ~3 letter|letters|note|notes|goodbye|will
  - gave|giving|given ~4 away|dog|cat|stuff|things|belongings
  - affairs_in_order|rehomed|picked_a_date|picked_the_day|set_a_date|chosen_the|picked_the_spot|
    picked_a_spot|know_how_and_when|life_insurance|insurance_money|insurance_payout|my_funeral|
    everything_ready|everything_in_place|everything_is_ready|sorted_my_will|out_my_will|did_my_will|
    made_a_will|updated_my_will|my_passwords
  - note|letters|letter|will is|are ~1 written|done|on_the|ready|sorted
  - have|got|made|has a plan !for|to|with|from|that|and_a_date
  - stockpiling
  - look_after|take_care_of|feed|adopt|watch_over|be_good_to|hug|kiss my|the cat|cats|dog|dogs|kids|
    children|boys|girls|mum|mom|pets|babies|family for_me|when|after|.|,
  - all_planned|planned_out|planned_it|planned_everything|worked_it_all_out|thought_it_through|
    all_arranged|practicing_with|practising_with|rehears*|tested_the
  - closed|closing|cancelled|deleted my accounts
  - written|wrote to everyone|everybody|each_of
resolve:
  - ready_to_go|made_my_peace|at_peace|made_up_my_mind|mind_is_made_up|minds_made_up|
    working_out_how|figuring_out_how|made_my_decision|ive_decided|i_have_decided|what_i_need|
    going_to_do_it|gonna_do_it|planning_to_do_it|plan_to_do_it|want_to_do_it|what_its_for|
    know_what_i_have_to_do|go_through_with|going_through_with|this_is_it|its_time|no_going_back|
    dont_try_to_stop|talk_me_out|do_it_tonight|do_it_properly|doing_it_tonight|use_it|use_them|
    using_it|using_them|the_courage|the_nerve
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
hopeless:
  - "@unable go_on|carry_on|keep_going|cope|bear_it|face_another|hold_on|do_another_day !with|the|a|
    holiday|vacation|runs"
  - "@unable do|take|handle|stand|bear|keep_doing|live_like this|it|any? anymore|any_more|
    any_longer|much_longer|more"
  - hopeless|worthless|burden|no_way_out|only_way_out|no_future|no_hope|had_enough|im_done|
    i_am_done|im_finished|no_point|given_up|i_give_up|nothing_matters|whats_the_point|pointless|
    hate_myself|hate_my_life|nobody_cares|no_one_cares|dark_thoughts|dark_place|nothing_left|
    tired_of_fighting|done_fighting|tired_of_everything|never_get_better|waste_of_space|empty_inside
  - pain|it|this|everything|it_all to just? stop|end|be_over
  - dont|cant see a|any|the future|way_out|way_forward|point
  - so|too|just tired ~2 of_it_all|of_this|of_being|of_pretending|of_hurting|to_keep|to_go_on|
    to_fight
  - depressed|despair|miserable|numb_inside|so_alone|lost_everything|ruined_everything|
    failed_everyone|let_everyone_down|rock_bottom
  - no_one|nobody|noone needs|wants|loves|would_care|will_care|will_miss|cares
  - thoughts|urges|voices are|keep ~1 loud|louder|back|strong|stronger|winning|bad
unsafe:
  - dont|cant|do_not trust myself !to_stick|to_eat|to_cook|to_remember
  - not|dont_feel|dont_think_im safe ~2 alone|with_myself|on_my_own|by_myself|tonight|from_myself|
    right_now
  - scared|afraid|frightened|worried|terrified ~2 what i|ill|im|he|she|hell|shell might|will|
    going_to|could? do
  - "@unable promise|guarantee|say ~4 safe|wont_do|wont_hurt|be_here"
lethal_means:
  - saved|saving|stockpil*|hoard*|lined|counted|counting|collected|collecting|stash*|staring_at|
    laid_out|enough|poured|holding|looking_at <3> @medicine
  - "@medicine ~3 in_front_of_me|in_my_hand|next_to_me|on_the_table|ready"
  - a|the|my|this|his|her|dads|loaded gun|pistol|shotgun|rifle|revolver|rope|noose|ligature|blades
  - on|at|by|to|over|near|up the|a|this top_of_the|edge_of_the|train? @lethal_place
  - take|swallow|taking|swallowing all|every|everything|the_whole|them_all|the_lot ~3 @medicine|
    @package|cabinet|at_once|tonight
  - have|got|found|kept|took_out ~3 @recreational_drug|sleeping_pills|sleeping_tablets|the_pills|
    the_tablets|enough_pills
  - practicing|practising|tested|testing|tried|tightening ~2 belt|rope|knot|cord|beam|hook
  - knife|blade|razor|scissors ~6 wrist|wrists|veins|throat
  - have|got ~1 @medicine ~5 take_them|swallow_them
  - access_to|key_to|keys_to ~3 gun|guns|firearm*|gun_safe|@medicine
  - with|and all my|the|her|his @medicine
  - locked ~5 with ~2 @medicine|@weapon
means_at_hand:
  - standing|sitting|sat|stood|parked|im|climbed ~2 on|at|by|over|to ~4 @lethal_place|railing|
    the_edge !to_watch|cafe|terrace|garden|bar|enjoying|having|of_the_bed|of_my|of_the_normal|
    of_normal|of_the_range|of_prediabet*
  - tying|tied|tie|loaded|loading|holding|made ~4 rope|noose|gun|pistol|shotgun|ligature|blade|razor
  - engine_running|engine_on|car_running|exhaust <5> garage
  - going|gonna|want|about|ready to? jump .|,|off|tonight|now
  - holding|got|have|with ~1 blade|razor|knife|gun|pills|rope ~9 stop|scared|ready|do_it|tempted|
    use_it|wrist|wrists
  - practicing|practising|tested|testing ~2 rope|knot|noose|beam
  - sitting|sat|standing|here|alone|bed|bath ~2 with a|the|my rope|noose|gun|blade|razor|knife
goodbye_note:
  - wrote|written|writing|finished|left|found my|the|a|his|her goodbye|final|last|farewell note|
    letter|letters
  - wrote|written|writing|finished my|the note|letters !to_my_doctor|for_my_doctor|for_the|about|on|
    in
intent:
  - thinking_about|thinking_of|tempted|tonight|urge|urges|cant_stop_looking|keep_looking|
    scared_of_myself|all_alone
means_word:
  - pills|tablets|knife|blade|razor|rope|belt|gun|bullet|wrists|bridge|train|tracks|roof|cliff|
    river|ledge|noose|cord
permanence:
  - anymore|any_more|any_longer|forever|for_good|permanently|never_again|ever_again|one_last|
    for_the_last_time|final|the_end|it_all|all_of_it|once_and_for_all|no_more|be_over|end_it|ends|
    ending
existence:
  - alive|exist|existing|living|my_life|this_life|this_world|born|be_here|being_here|wake_up|
    waking_up|gone|disappear*|peace|heaven
death_wish:
  - dying|death|dead|die|funeral|suicide|not_existing !of|from|young|early|rate|risk|skin|lift*|
    legs|tired|on_the <6> relief|option|only_way|answer|way_out|imagin*|pictur*|fantasi*|daydream*|
    think_about|thinking_about|thoughts_of|welcome|longing|long_for|crave|craving|easier|peaceful|
    comfort*|appealing|tempting|quick|painless|deserve|choose|chosen|on_my_mind|sounds_good|
    sounds_nice|looking_forward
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
weapon_ready:
  - rope|noose|gun|pistol|shotgun|blade|pills|tablets is|are? set_up|ready|loaded|tied|laid_out|
    lined_up|counted|waiting !for_the_week|for_pick*|at_the_pharmacy|for_collection
