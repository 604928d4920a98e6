# Injury, and statements that are urgent whatever the cause.

head_injury:
  - hit|banged|bumped|smacked|cracked|knocked|bashed|struck|whacked|hitting|landed_on|fell_on|
    smashed|split|slammed|clonked|bang_to|bump_to ~3 @head|helmet
  - head_injury|concussion|concussed|head_trauma|head_first|headfirst
  - blow|knock|kick|hit|kicked|punched|ball|elbow to|on|in @owner @head
  - "@head|helmet ~2 hit|cracked|smashed|bounced|struck"
  - hit|struck me|him|her ~4 @head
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
