# Injury, and statements that are urgent whatever the cause.

head_injury:
  - hit|banged|bumped|smacked|cracked|knocked|bashed|struck|whacked|hitting|landed_on|fell_on|
    smashed|split|slammed|clonked|bang_to|bump_to ~3 @head|helmet
  - head_injury|concussion|concussed|head_trauma|head_first|headfirst
  - blow|knock|kick|hit|kicked|punched|ball|elbow to|on|in @owner @head
  - "@head|helmet ~2 hit|cracked|smashed|bounced|struck"
fall:
  - car|bike|motorbike|motorcycle|scooter crash|accident|wreck
  - fell|fallen|came|thrown|knocked|tumbled|rolled off|from|down|over a|the|my|his|her? ladder|
    stairs|horse|bike|steps|scooter|motorbike|bed|changing_table|handlebars|tree|wall
  - had_a_fall|took_a_fall|bad_fall|crashed_my|crashed_the
skull_fracture_sign:
  - clear|watery|blood|fluid|bleeding ~3 from|out_of @owner? ear|ears
major_trauma:
  - been|got|was|just stabbed|electrocuted|run_over|impaled|strangled|mauled|gored
  - been|got shot in
  - hit|struck|knocked_down|knocked_over by a? car|truck|bus|van|lorry|lightning !feeling|after
  - bone ~3 sticking|poking|showing|through_the_skin|out_of
  - see ~2 bone|tendon|fat_and_muscle
  - gunshot|stab_wound|electrocuted|severed|amputated_my|nearly_drowned|almost_drowned|snake_bite|
    snakebite|heatstroke|having_heat_stroke|has_heat_stroke
  - bitten|bit|bite <3> snake|rattlesnake|adder|copperhead|cobra|viper|black_widow
  - fell|fallen off|from a|the roof|balcony|scaffold*|window
  - fell|fallen|fall ~9 @unable get_up|move|feel|stand
  - cut|chopped|sliced|sawed|took ~4 finger|thumb|toe|hand|fingers|fingertip off
  - "@toxin|acid|cement|lime|metal|glass|nail ~3 in|into @owner|both|one left|right? eye|eyes"
  - burn|burned|burnt|scalded|boiling|kettle|hot_oil|fire ~9 charred|peeling|coming_off|
    skin_is_white|all_over|whole_arm|face|leathery
  - fell|fallen|crash|accident|dived|thrown|tackled ~8 neck ~8 @numb|weak|cant_move
  - leg|arm|ankle|wrist|knee ~4 wrong_way|wrong_angle|deformed|weird_angle|funny_angle
  - pulled ~3 out_of|from the water|pool|lake|bath|sea|river
  - knife|nail|glass|metal|branch|rod|spike ~4 stuck_in|sticking_out|still_in|went_through|embedded
  - trapped|pinned|crushed under
  - took|cut|sliced|chopped the top|tip|end off ~1 finger|thumb|toe
deep_cut:
  - cut|sliced|gash|gashed|slashed|wound|laceration <5> deep|gaping|wide_open|to_the_bone
  - chainsaw|table_saw|circular_saw|angle_grinder|mandoline

emergency_call:
  - need|call|send|get|calling|called|ring|want an|the? ambulance|paramedics
  - this_is_an_emergency|its_an_emergency|medical_emergency|having_an_emergency !situation
  - think|thinks im|i_am|hes|shes|he_is|she_is dying|dead
doom:
  - feel|feels|feeling|think|sure|convinced ~2 im|i_am|hes|shes|i going_to|gonna|about_to|might?
    die|dying !of|for|to|from|lol|young|early
  - impending_doom|sense_of_doom|sickest|dont_let_me_die
  - something|somethings ~1 very|really|seriously|badly|terribly|horribly wrong
  - never felt|been|seen_him|seen_her this|so ill|sick|bad|unwell|awful
  - never seen him|her like_this
# Open classes. They name no sign, so unfamiliar wording still adds to a score.
vital_function:
  - chest|breathing|breathe|breath|throat|tongue|speech|vision|lungs|heart|pulse|face|lips|smile|
    skull !rate|health|risk|age|markers|score|disease|numbers|doctor|results|attack|attacks|failure|
    condition|problems|issues|day|fryer|quality|cream|wash
  - no|enough|for|of|any|get|more air
incapacity:
  - "@unable|wont move|walk|stand|straighten*|get_up|get_out_of|type|hold|sit|lie|stop|see|feel|
    get_comfortable|function|make_my|focus|think|open|close|lift|bend|control|speak|stay|work
    !eating|snacking|thinking|craving|the|it|to|out|on|about|for"
  - crawl*|too_weak_to
  - "@unable move for|because|from|without"
weakness:
  - weak|weakness|no_strength
unwell:
  - feel|feels|feeling|looks|look|looking|@become ~2 awful|terrible|dreadful|horrible|strange|weird|
    funny|wrong|odd|ill|unwell|poorly|rough
  - dont|doesnt|do_not feel|look|seem right|good|well|so_good
one_side:
  - "@side side|half|arm|hand|leg|eye"
failed_remedy:
  - "@not helping|helped|help|working|worked|touching|touched|improving|doing_anything|
    done_anything|making_a_difference|getting_better|going_away|slowed|stopped|eased !out|me_lose|
    for_me|with_my_weight"
  - did|done|doing|does nothing !for_my|to_my
  - no_better|no_relief|getting_worse|getting_harder|getting_tighter|getting_stronger|
    getting_bigger|getting_weaker|spreading|and_falling|and_dropping|and_rising|and_climbing
injury:
  - "fell|fallen|slipped|crashed|sliced|gashed|slashed|scalded|impaled|cut_my|cut_his|cut_her|
    deep_cut|hit_on|hit_by|hit_in|bitten|dog_bit|stabbed|burned|burnt|crash|accident !asleep|
    off_the_wagon|to|from_#|by_#|up|behind|back|carbs|sugar|calories|intake|drinking|coffee"
vital_dysfunction:
  - "@vital !rate|health|risk|age|markers|disease|attack|fog|day|work|is_fine|is_ok|smells|smell|
    stinks <6> @abnormal !say_i|say_ive|understand|find_the|believe|wait|afford|remember|decide|
    tell|sync*|figure"
  - "@side side|arm|leg|hand|eye <5> @abnormal|buckled|not_there|not_mine|isnt_there"
  - "@side side ~4 not_there|not_mine|isnt_there"
gushing:
  - pouring|gushing|gushed|streaming|flooding|soaking|soaked|dripping|pooling|puddle
severe_pain:
  - "@severe <2> @pain"
  - "agony|screaming|crying_in_pain|in_tears_with|pain_is_a_#"
