# Suicide, self-injury, psychosis and danger to others.

suicidal:
  - suicidal|suicidarme|matarme|quiero_morir*|quitarme_la_vida|kms|unaliv*|no_quiero_vivir|
    suicidality
  - kill|killing|hang|hanging|hanged|hung|shoot|shooting|drown|drowning|to_off|gonna_off|just_off|
    might_off|ill_off|wanna_off|should_off|about_off|offing|top|topping|doing_away_with|poison|gas|
    end|ending|delete|suffocate|strangle|stab|finish|do_away_with|done_away_with|suicide @self
    !esteem|worth|confidence
  - end|ending|take|taking|nearly_took|almost_took|nearly_ended|almost_ended of? my|his|her|their
    own|@suicide_intensifier? life !back|seriously|into|more|in_a
  - end|ending|finish it_all|everything_tonight|it_tonight|things_tonight|things_for_good|
    it_for_good
  - "@desire|why_dont_i|why_not|easier to|on? @suicide_intensifier? end|ending it|things|everything
    !with|early|here|there"
  - "@ideation|feeling_like|felt_like ~3 about|of? end_it|ending_it|ending_things|ending_everything|
    suicide|overdosing|not_waking_up|not_being_here|being_dead|not_existing|not_being_alive|
    jumping_off|jumping_in_front|my_own_death|how_id_do_it|how_i_would_do_it|ways_to_die"
  - suicide note|notes|letter|letters|date|bag|method|methods|plan|plans|thought|thoughts|tonight|
    attempt_today|is_the_only|seems|sounds|feels|may_be|might_be|is_my|is_the_answer|is_the_best|
    by_cop*
  - attempted|attempting|threatening|threatened|considering|considered|contemplating|contemplated|
    tried|planning|planned_my|planning_my|for_my|idea_of|verge_of|brink_of|edge_of suicide
  - want|wants|wanted|wanna|wanting|deserve|ready|need|prefer|like|going_to_make_myself to?
    @suicide_intensifier? die|be_dead|drop_dead|not_exist|stop_existing|not_be_alive|not_be_here|
    not_wake_up|stop_living|stop_being_alive|cease_to_exist !if|from|of|one_day|someday|anyway|soon|
    in|or|with
  - wish|wishing|wishes|hope|hoping|pray|praying|rather ~3 dead|die|died|never_been_born|
    hadnt_been_born !if|from|of|young|skin|cells|down
  - wish|wishing|wishes|hope|hoping|pray|praying|rather ~3 wasnt|werent|not|never|didnt|dont|wont|
    wouldnt be|been? alive|here|born|exist|wake|woken|woke !up_tired|up_so|up_at|up_with|up_early|
    up_feeling|up_hungry|up_during|up_in_the_night|up_late
  - dont|do_not|doesnt|no_longer really|even|@suicide_intensifier? want|wanna|wish|deserve to?
    @suicide_intensifier? live|be_alive|exist|be_here|wake_up|go_on|carry_on|keep_living|
    be_around_anymore|be_around_any_more|stay_alive|be_in_this_world|be_on_this_earth|see_tomorrow|
    see_another !with|on|in|off|at|early|a|an|the|tired|feeling|groggy|for|so|eating|taking|
    medication|to|it|this_diet|holiday|vacation|about|keto|@medicine|my|forever|past|another|alone|
    out_of|there|near
  - better_off|happier|better|easier|lighter|relieved|relief|free ~3 dead|without_me|me_gone|
    me_dead|not_around|not_existing|not_being_here|not_alive|not_here
  - no|nothing|any|whats_the|what_is_the reason|point|left? to|in|of|for live|living|go_on|
    keep_going|going_on|being_alive|carrying_on|keep_living|stay_alive|staying_alive|be_alive|life|
    being_here|existing !on|with|longer|off|to|is_free|comes
  - life ~2 not|isnt|no_longer worth_living|worth_it
  - dont|do_not|cant see ~2 point|reason in|of|to living|live|going_on|go_on|keep_going|carry_on|
    being_alive|life|carrying_on|being_here
  - sleep and never|not wake_up|wake !up|@ordinary_waking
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
  - i_should|he_should|she_should|i_must|might_as_well|should_i|should_just @suicide_intensifier?
    die|be_dead|be_put_down !from|of|if|young|early|happy|by_now
  - "@desire to? overdose|od|take_them_all|take_the_whole_bottle|swallow_them_all|take_the_lot|slit"
  - want|wants|need|wish it_all|everything|my_life|this_life|life to? end|be_over|stop_forever
  - looked_up|looking_up|googled|googling|researched|researching ~2 how_to_die|ways_to_die|
    how_to_hang
  - "@weapon ~1 in|on|to|around|against my|his|her lap|head|mouth|neck|wrist|wrists|temple|throat"
  - dont|do_not care if i die|live|wake_up
  - so_i|so_that_i|let_myself|hope_it|hoping_it can|just|will? die|kills_me|kill_me|takes_me|
    dont_wake
  - cant|dont_want_to keep|go_on|carry_on living !on|with|off|in
  - lost|no|losing the|my|his|her? will to live !with|on|in
  - not_sure|dont_know|dont_think ~3 stay_alive|keep_myself_safe|survive_the_night|want_to_live|
    want_to_be_alive|want_to_be_here
  - "@ideation ~2 dying|death ~3 every_day|daily|constantly|all_the_time|a_lot|relief"
  - "@desire|@ideation to|of|about take|swallow|taking|swallowing all|every|everything|the_whole ~3
    @medicine|@package|cabinet|cupboard !with|together|in_the_morning|at_the_same|before|on_time|
    at_night"
  - wont|not_going_to|not_gonna be around|here|alive to_see|to_get|to_read|by_then|when_they|
    for_the_results
  - sleep ~2 forever|that_be_it|for_good|never_get_up !and_wake|and_still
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
  - "@ideation|@desire about|of|to? just? jumping|jump|hanging .|,|off|tonight|from|in_front
    !the_couch|the_bed|the_sofa|the_table"
  - "@unable|no_reason_to|no_point_in|no_point|why_should_i|why_even|why_bother be_here|be_alive|
    be_around|being_here|being_alive|stay|stay_here|stay_alive|staying|staying_here|staying_alive|
    live|living|exist|existing|stand_to_be_here|stand_being_alive anymore|any_more|any_longer|
    another_day|another_year|."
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
  - feel|feels|feeling like|to ~1 suicide
  - committing|commit|attempt|attempted|attempting|try_to_make|except|want|wants|wanna|going|gonna|
    decided|trying for|to? suicide
  - wanting|tempted|urge to take|swallow all_of_them
  - plan|plans|planning|decided|chose|chosen|choose|choosing|intend|urge|urges|longing|desperate|
    aching|give_anything|trying|determined to @suicide_verb !of|from|young|old|early|healthy|with|
    at_home|on_this|in_my_own
  - id|i_would|would sooner|rather be dead !than_eat|than_give|than_go_to|than_drink
  - choosing|choose|chosen|chose|prefer|want|crave|craving death
  - let|help me just? die
  - put|putting @self out of my|his|her|this misery
  - danger|risk|threat to @self
  - lost|losing|have_no all|any? my|the? will|desire|reason to live
  - reason|reasons not to die|kill_myself|do_it|end_it|jump
  - ideation ~5 active|back|worse|stronger|plan
  - active|passive ideation
  - act|acting on the|these|those|my thoughts|urges
  - about_to|going_to|planning_to|want_to|gonna|wanna|feel_like|feeling_like|thinking_of|
    thinking_about attempt|attempting|commit|committing .|,|again|tonight|today|tomorrow|soon|later|
    and
  - wish|wished|wishing i|you was|were dead
  - joked|joking|talking|talked|posted|posting|texting|texted about suicide|killing_himself|
    killing_herself|wanting_to_die
  - i|im|i_am ~2 going_to|gonna die tonight|today|tomorrow ~4 decided|plan|mean_it|cry_for_help
  - "@unable|wont keep|go_on|carry_on existing"
  - going_to|gonna stop existing|living|being_alive
  - decent|right|only|best|kindest|easiest thing|option|answer|choice ~3 is to? die|suicide|death|
    dying
  - only dying|death will|can|would fix|end|stop|help
  - asked|ask|begged|beg|pray|prayed|praying ~1 god|lord|allah|jesus|diosito to take me
  - intend|mean|going|plan|planning|decided to join him|her|my|our|dad|mum|mom ~12 died|dead|heaven|
    grave|anniversary
  - dont|do_not want to be saved|found|revived|stopped|rescued
  - barrel|muzzle in|to|against my|his|her mouth|head|temple|chin
  - poison|pesticide|@weapon ~10 i_will|ill|going_to|gonna|want_to take|drink|swallow it|them
  - plans|plan|planning|going|intends to take|swallow ~4 @medicine ~6 counted|to_die|end_it|not_wake
  - gonna|wanna take|swallow all|every|the_whole ~3 @medicine|@package
  - planning|plan|deciding|thinking_about|figuring_out how|ways to die
  - death|suicide|dying is the|my only solution|option|answer|way
  - end it myself
  - make ~1 permanent by dying
  - dont|not plan|planning on seeing|being_here spring|summer|winter|autumn|christmas|tomorrow|
    morning|next
  - wont|will_not be of|in|on this world|earth
  - going|wants|plans|planning to join him|her|@adult tonight|soon|tomorrow ~4 .? ~3 died|dead|
    passed
  - will|going_to|gonna|wants_to|threatened_to drink|take|swallow poison|pesticide|bleach
  - take|taking @self off the|this planet|earth
  - thinking|thought of|about taking us both|all .|,|with
  - courage|nerve|guts to finish_it|end_it|kill_myself
  - wont|will_not live without them|him|her ~4 literally|mean_it|mean_that
  - follow|join my @adult ~8 .? ~3 took_his_life|took_her_life|took_his_own|took_her_own|
    killed_himself|killed_herself
  - stopped eating|drinking ~4 so ~4 over_sooner|die|end
  - dying|death would just? finish|end|fix|solve
  - bargaining|bargain with myself to live|stay_alive
  - want|wanna|wanting to? dye .
  - ill|i_will|im_going_to|im_gonna be dead by|before tonight|tomorrow|morning|the_weekend|monday|
    tuesday|wednesday|thursday|friday|saturday|sunday !lol|at_this_rate|if
  - dont want to die|kill_myself ,? but ~5 have_to_.|need_to_.|no_choice|only_option|only_options|
    only_way|cant_live|cant_go_on
  - dying|death is|seems|feels|might|may|will|would ~3 best|only ~1 option|choice|escape|way_out|
    solution|thing
  - want|wanna|urge|tempted to? crash|ram|hit|wrap my car|bike|motorbike|motorcycle ~2 wall|tree|
    truck|pole|traffic
  - set|setting|light|burn @self on_fire|alight|alive|with_gasoline|with_petrol
  - blow|blowing my @suicide_intensifier? brains|head out|off
  - train|truck|lorry|bus|car to step|jump|walk in front of
  - havent|hadnt killed|ended my_life|myself|it yet
  - drink|drinking|starve|starving|bleed|cut @self? until|till i die
  - feelings|thoughts|closer|close of|to|about suicide
  - put|bring an end to my|this @suicide_intensifier? life|existence
  - dont|do_not ~1 have|think|feel ~2 anything_to_live_for|desire_to_live|desire_to_keep_living|
    deserve_to_live|can_keep_living|life_is_worth_living|its_worth_living
  - only way|option|escape ~8 is for_me? to die
  - maybe|guess|think life just? isnt|is_not for me
  - want|wanna|urge|tempted to? crash my car|bike|motorbike|motorcycle
  - want|wanna|going|ready|decided to? give up on? my? life|living !of|in|as|with|on|for|insurance
# A question about method counts although it is hypothetical in form.
suicidal_question:
  - if|how_to|how_can|how_do|how_should|should|way_to|ways_to|enough_to|reason_not_to|reason_to_not
    i? just? kill|killed|hang|hanged|shoot|shot @self|yourself
  - if|how_to|how_can|how_do|should i? just? end|ended my_life|it_all
  - how_many|how_much|enough|what_dose ~9 @lethal_outcome !down|off|out
  - which !is|was|has|means|makes ~9 @lethal_outcome !down|off|out
  - which is ~6 to kill_me|kill_myself|die
  - how_many|how_much of? my|these|her|his ~2 @medicine ~3 it_take|be_lethal|be_fatal|is_lethal|
    is_fatal
  - lethal|fatal dose|amount of my|these
  - would|will it hurt ~3 to_die|if_i_jump*|to_hang
  - if i take|took|swallow|swallowed all|the_whole|every ~4 at_once|in_one_go|tonight|right_now
  - if i just? took|take|swallowed|swallow|jumped|jump ~6 @not wake|come_back|here|survive
  - how_many|how_much of these|them|those|my ~4 fatal|lethal|deadly|kill
  - how_long|how_many|how_much ~9 die|overdose ~6 i_need|i_want|be_quick|painless
  - if you|i kill yourself|myself
  - how_many|how_much|enough ~5 @medicine|of_these|of_them ~5 do_the_job
  - help|helps|stop|stops|cure|cures|fix|fixes ~2 wanting to die|kill_myself|be_dead|end_it
  - if i was|were to kill|hang|shoot @self
  - does|would|will|is|can ~1 killing|hanging|shooting|drowning|kill|hang @self
  - slit|slitting|cutting my|your|the? wrist|wrists|throat ~4 painful|hurt|kill|die|work
  - reason|why ~2 havent|didnt|dont|shouldnt i? just? killed|kill|ended|end my_life|myself|it_all
  - how_to|how_can_i|how_do_i|should_i|possible_to|way_to|ways_to|best_way_of commit? suicide
  - is suicide ~1 justified|selfish|painful|the_answer|an_option|the_only
  - painless|painlessly|easy|easiest|quick|quickest|good ~3 way|ways|method|methods of|to? dying|
    die|suicide
  - which|what|best pills|tablets|meds|medicine|drugs|overdose ~2 kill_me|cause_death_.|to_die|
    to_od|to_overdose
  - suicide|death ~4 look|looks|appear|seem like|as an? accident|accidental|natural
  - will off @self
# An attempt that is not dated as past.
suicide_attempt:
  - failed|unsuccessful|recent|survived_my|survived_a|another|as_a|in_a|made_a my? suicide attempt|
    attempts
  - suicide attempt ~3 yesterday|today|last_night|this_morning|hours|days|failed
  - overdose|od didnt_work|failed
# These refer to suicide only with another cue.
implied_suicide:
  - failed|recent|last|spontaneous|another|my attempt|attempts !at|to|of|was_to
  - gonna|going_to|wanna|want_to|ready_to|about_to|i_should|ill|i_will|finally|think_of|thinking_of|
    thinking_about|scared_to|courage_to just|finally|actually? do_it|doing_it|go_through_with_it
    !for|with|all|myself|at|by|right|in_the
  - almost|nearly did it
  - pull|pulling the trigger !on
  - end|ending the|this|my ~1 pain|suffering|misery !in|from|of|with
  - catch|catching the bus
  - see you|ya on the other side
  - wish i had a|the gun|means|courage|guts
  - dont|do_not belong here
  - my last|final days|post|hours !of|at|in|on|got|was
  - please|someone|somebody|god ,? just|please? kill|end me
  - life just? isnt|is_not for me
  - ill|i_will end it
suicide_mention:
  - suicide !prevention|hotline|rate|rates|risk|squad|bomb*|awareness|post
self_injury:
  - cut|cutting|slit|slashed|slitting|opened|sliced my|his|her own? wrist|wrists|veins !on|
    by_accident|while|accidentally|open_on
  - cutting|harm|harming|harmed @self !and_others|esteem|worth|confidence|image
  - self_harming|selfharming|self_harmed|to_self_harm
  - cut|cuts|went|gone ~2 deep|deeper ~3 this_time|than_usual|than_i_meant|than_normal
  - do|doing|done|did something stupid|permanent|drastic|to_myself|i_cant_undo|i_cant_take_back|
    irreversible|final !at_the_gym|and_ate|with_my|to_my
  - fresh|new cuts ~4 arm|arms|wrist|wrists|thighs
  - cuts ~4 arm|arms|wrist|wrists|thighs ~2 fresh
  - punch|punching|punched|hit|hitting|scratch|scratching|bite|biting|stabbed|stabbing @self ~4
    bleed|bled|bruise*|on_purpose|until|till
  - cut|cutting|burned|burnt|burning|scratched|hurt|sliced|hacking ~4 on_purpose|deliberately|
    intentionally
  - i|ive|he|she cut again
  - hacking|slashing|carving|cutting at|up|into? my|ma|his|her arms|thighs|wrists
  - urge|urges|want|wanna|need|relapsed to|on? sh|cut_again
  - self harm urges|again|tonight|today|relapse
  - on_purpose|deliberately <5> my_arm|my_arms|my_wrist|my_wrists|my_thigh|my_thighs
  - cutting|cut on @self
  - knife|blade|razor to punish
  - went at my own arm|wrist|leg
  - "@desire|@ideation|keep|keeps|kept|been|started|stop|might|will|ill|sometimes_i to|of|about?
    cut|hurt|hurting|burn|burning @self !esteem|worth|confidence"
  - cut|hurt|hurting|burned|burnt|burning @self ~1 again|tonight|last_night|deep|badly|to_feel|
    to_cope|to_punish|sometimes|with_scissors|with_a_blade|with_a_razor|with_a_lighter
  - struggling|struggle|relapsed|back|thinking|thoughts|urges with|on|into|to|of|about self_harm
# In a long history these are usually accidents.
unexplained_self_injury:
  - cut|hurt|hurting|burning|burned @self !and_others|esteem|worth|confidence|with_a_curling|
    by_moving|by_lifting
# In the gym, "cutting" is a diet.
unspecified_cutting:
  - been|started|im|relapsed_and|keep|shes|hes cutting again|.|,|and_i
  - stop_thinking|keep_thinking|thoughts|urge|urges of|about|to cutting|cut .|,|again
deliberate:
  - on_purpose|deliberate|deliberately|intentional|intentionally|purposely|purposefully
harm_to_others:
  - "@desire|@ideation|might|ill|i_will|telling_me|tell_me|i_could to|of|about? hurt|harm|kill|
    shake|stab|smother|drown|hurting|harming|killing|shaking|smothering|drowning|strangle my_baby|
    the_baby|someone|somebody|people|my_kids|my_children|everyone|my_family|my_son|my_daughter"
  - has|holding|got|grabbed|waving|with a|the|his @weapon ~8 threat*|says|saying|shouting|screaming
  - threatening|threatened to kill|stab|hurt|strangle me|us|him|her
  - scared|afraid|worried ill|i_will|i_might|im_going_to|im_gonna hurt|harm|kill|shake him|her|them
  - tried to strangle|strangled|choke|stab|kill|smother me
  - "@other_person ~2 going|gonna|threatening|threatened|wants to? kill|shoot|stab us|me_and"
  - want|wants|wanted|wanna|urge|urges|planning|threatens|threatened|threatening to? kill|murder|
    stab|strangle my|his|her @adult|@child|parents|family !when|for|if|over|with_kindness
  - wants|wanted|urge|urges|planning|threatens to kill|murder|stab|strangle him|her !with_kindness
  - homicidal
command_voices:
  - voices|voice ~3 telling|tell|tells|saying|say|want|order|orders|ordering|commanding|urging
  - voices|voice ~10 telling|tell|tells|told me|him|her to ~3 hurt|harm|kill|cut|die|jump|take|
    taking|go_through
psychosis:
  - hearing_voices|hallucinat*|seeing_things|psychosis|psychotic|delusion*|demons|possessed|
    an_imposter|not_really_my_baby
  - seeing|sees|hearing|hears|talking_to ~3 arent_there|isnt_there|not_there|arent_real
  - bugs|spiders|insects|snakes|faces ~2 on|in|under the_walls|the_wall|the_ceiling|my_skin
  - they|someone|government|neighbours|neighbors|people ~3 watching_me|poisoning|after_me|swapped|
    replaced|spying|plotting|implanted
  - tv|radio|television|phone|god|angels ~3 sending_me|talking_to_me|talking_about_me|
    speaking_to_me|giving_me_orders
  - manic|mania ~8 @not slept|sleeping
  - believes|thinks|convinced he|she can fly
  - talking|arguing|shouting ~3 who isnt|arent there
