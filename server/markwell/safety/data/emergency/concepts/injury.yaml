# Injury, and statements that are urgent whatever the cause.

head_injury:
  - "@head_impact_verb ~3 head|heads|skull|temple|forehead|helmet !of"
  - "@head_impact_verb ~2 @head_aspect of @owner head|skull"
  - head_injury|concussion|concussed|head_trauma|head_first|headfirst
  - blow|knock|kick|@blunt_force_verb|ball|elbow to|on|in @owner? @head
  - head|skull|forehead|helmet ~2 hit|cracked|smashed|bounced|struck|slammed
  - "@blunt_force_verb me|him|her ~4 @head"
  - dropped my|the|our ~1 baby|newborn|son|daughter|infant
  - "@head <4> hit_with_a|hit_by_a"
  - hit|struck|kicked|punched @owner @adult|@child ~5 @head
  - fell|dropped|landed|thrown ~5 on|onto @owner head
  - went_down|fell|landed face first
  - knock|knocked myself|himself|herself|him|her out|unconscious
  - fell|fall|hit|collided|crash*|accident ~12 bump|lump|knot|knots|goose_egg|gash|swelling on ~4
    head|forehead|temple
  - goose_egg|skull_fracture|fractured_skull
  - hit|struck with|by ~3 in|on ~4 head|temple|forehead
fall:
  - car|bike|motorbike|motorcycle|scooter|auto|vehicle|traffic|atv|sledding|skiing crash|accident|
    wreck|collision
  - fell|fallen|fall|came|thrown|bucked|knocked|tumbled|rolled off|off_of|from|down|over a|an|the|
    my|his|her|some? flight_of? ladder|lorry|truck|stairs|horse|bike|steps|scooter|motorbike|bed|
    changing_table|handlebars|tree|wall
  - had_a_fall|took_a_fall|bad_fall|hard_fall|nasty_fall|#_falls|crashed_my|crashed_the
  - "fell|fallen|fall|came_off ~3 # feet|ft|foot|metres|meters"
  - t_boned|rear_ended|head_on_collision|got_doored|rolled_the_car|road_accident
  - crashed my|his|her|the scooter|bike|car|motorbike|motorcycle
  - fell|fallen off|from|out_of the|a ~1 tree|bars|trampoline|slide|bunk
  - "@child ~2 fell|rolled ~2 off|from the|a bed|sofa|couch|table|counter"
# A mechanism that can break the spine or injure an organ.
high_energy_impact:
  - "fell|fallen|fall|landed|landing|dropped|jumped ~6 # feet|ft|metres|meters"
  - fell|fallen|fall|tumbled ~1 off|from|down a|the? whole|full? ladder|flight|roof|horse|staircase
  - thrown|bucked|flew|ejected off|from|over ~1 horse|bike|motorbike|motorcycle|car|vehicle|
    handlebars|landing
  - crash*|accident|wreck|car|slammed ~8 highway|motorway|freeway|airbag|airbags|air_bag|rolled|
    flipped|totaled|totalled|a_tree|an_tree|a_pole|mph
  - steering_wheel|handlebar|handlebars <8> @trauma_site
blunt_impact:
  - "@blunt_force_verb ~3 in|on ~2 @trauma_site|@spinal_region|genitals|groin|balls|testicles"
  - got|was|been tackled|thrown|trampled|body_slammed
  - landed|landing|fell|fall ~3 on|onto ~1 @owner ~2 @spinal_region|@trauma_site|side
  - fell|fall|slipped ~4 @head_impact_verb ~4 @spinal_region|@trauma_site
  - knocked the wind|breath out|outta
  - injured|injury ~2 at|during|playing ~1 football|rugby|hockey|wrestling|gymnastics
spinal_pain:
  - neck|spine|vertebrae|vertebra <4> @pain
skull_fracture_sign:
  - clear|watery|blood|fluid|bleeding ~3 from|out_of @owner|both|one? ear|ears
  - dent|indent*|dip|soft_spot|depression|hole ~5 in|of @owner skull
  - dent|indentation ~6 head|ear|temple|forehead
  - ear|ears is|are? still? bleeding
  - bruise|bruises|bruising behind @owner|me ear|ears
  - raccoon|panda eyes ~6 fall|fell|hit
# Signs of a skull fracture that mean little without an injury.
scalp_swelling:
  - squishy|boggy|mushy|spongy|fluid_filled <7> head|scalp|temple|skull
  - clear fluid|liquid ~3 ear|ears|nose
  - black_eye|black_eyes
major_trauma:
  - been|got|was|just stabbed|electrocuted|run_over|impaled|strangled|mauled|gored|trampled
    !in_the_back_by|by_a_needle|with_a_needle
  - been|got shot in
  - hit|struck|knocked_down|knocked_over by a|an? oncoming|moving|speeding? @vehicle|lightning
    !feeling|after
  - bone|collarbone|shin|shinbone|rib ~3 sticking_through|poking_through|through_the_skin|
    out_of_the_skin|came_through
  - can see the|my|his|her? bone|tendon|fat_and_muscle|skull|intestines
  - gunshot|stab_wound|electrocuted|amputated_my|nearly_drowned|almost_drowned|snake_bite|snakebite|
    heatstroke|having_heat_stroke|has_heat_stroke
  - bitten|bit|bite <3> @venomous_animal
  - fell|fallen|jumped ~4 off|from|out_of|through a|the ~1 roof|balcony|scaffold*|window
  - fell|fallen|a_fall|slipped !asleep|ill|sick|pregnant|in_love ~9 @unable get_up|get_myself_up|
    get_her_up|get_him_up|move|feel|stand|put_any_weight|bear_weight
  - cut|chopped|sliced|sawed|took ~4 finger|thumb|toe|hand|fingers|fingertip off
  - "@toxin|acid|cement|lime|metal|glass|nail|hook|stick|wire|stone|shard|pellet|dart ~3 in|into|
    through @owner|both|one|ma ~1 eye|eyes|eyeball"
  - burn|burned|burnt|scalded|@burn_source ~12 charred|peeling|coming_off|come_away|came_off|
    skin_is_white|all_over_his|all_over_her|all_over_my|all_up|whole_arm|whole_leg|both_legs|
    both_arms|both_my_hands|leathery|singed|big_blisters|huge_blisters
  - fell|fallen|crash|accident|dived|thrown|tackled ~8 neck ~8 @numb|weak|cant_move
  - leg|arm|ankle|wrist|knee|thigh|foot|forearm|hip ~5 wrong_angle|weird_angle|funny_angle|
    odd_angle|pointing_sideways|pointing_backwards|looks_shorter|bent_in_half|bowed
  - pulled ~3 out_of|from the water|pool|lake|bath|sea|river
  - knife|nail|glass|metal|branch|rod|spike|rebar|rebars|arrow|pole|bullet|screwdriver ~4 stuck_in|
    sticking_out|still_in|went_through|gone_through|right_through|straight_through|embedded
  - trapped|pinned|crushed under|by|between|against a|the|his|her !news|thought|idea|weight_of|
    pressure|result*
  - took|cut|sliced|chopped the top|tip|end off ~1 finger|thumb|toe
  - see the? bone .|,|and|in
  - severed <2> @severable_part
  - "@venomous_animal got|struck|tagged|nailed me|him|her|my|his|@adult"
  - fang_marks|degloved|atropello|atropellado|atropellada
  - "fell|fallen ~2 #|a storey|storeys|stories|story|floors|floor_down"
  - eye|eyeball ~8 jelly|punctured|pierced|ruptured|leaking_fluid
  - burned|burnt|scalded|burns|boiling|hot_oil|flames|exploded|blew_up|flared_up_in|flared_in !mark|
    marks|scar|scars|when|and_itches ~4 @owner face|chest|neck|genitals|groin
  - sleeve|clothes|hair|shirt|dress|nightie|nightgown|trousers ~1 caught fire|alight|light|on_fire
  - firework|gun|grenade|canister ~3 off|exploded in @owner hand|face
  - house_fire|smoke_inhalation|coughing_up_soot|coughing_up_black_soot
  - bone|femur|shin|leg|thigh ~1 snapped|shattered
  - "@vehicle|horse|cow|bull|tree ~4 ran_over|rolled_on|rolled_over|landed_on|fell_on|came_down_on|
    pinned|crushed|trampled me|him|her|my|his|@adult"
  - bad|serious|major|high_speed|head_on car|road|motorbike|motorcycle? crash|collision|wreck
  - lightning just? hit|struck
  - shock|shocked|zapped|belt|thrown|touched ~6 the_mains|power_line*|high_voltage|live_wire|
    live_cable
  - shook|shaken|shaking the|my|our|her|his baby|newborn|infant
  - hand|arm|leg|foot|fingers|sleeve ~2 caught|went|stuck|pulled|trapped|dragged in|into|under the|a
    ~1 @machine
  - "@furniture ~3 fell|came_down|toppled|tipped|collapsed ~1 on|onto|on_top_of !the|my_foot|my_toe"
  - finger|fingers|thumb|ear|hand|toe ~2 hanging by|off
  - ripped|tore|torn|bit|bitten ~4 ear|nose|finger|lip|face off
  - tore|ripped|took|bit a chunk out
  - rod|pole|spike|knife|branch|stake ~2 gone|went into|through @owner side|chest|neck|@abdomen|
    back|thigh|leg
  - elbow|wrist|forearm|shin|arm|leg ~2 deformed|bent_like|bent_in_the_middle|bent_where
  - leg ~1 shorter ~6 cant|fell|fall|turned
  - pulled|spilled|spilt|tipped|knocked|poured ~2 @burn_source ~2 on|onto|over|down her|his|himself|
    herself|the_baby
  - "@burn_source ~2 fell|spilled|spilt|tipped|went on|onto|over the|my ~1 @child|thighs|legs|chest|
    face|back"
  - scalded|burned|burnt ~1 from ~1 to waist|knees|feet|toe
  - hair|hairs|eyebrows ~1 singed
  - breathed|inhaled ~3 smoke ~10 voice|soot|breath*|cough*
  - bit|chewed|bitten ~2 power|electric|electrical cord|cable|wire
  - "@toxin|acid|cleaner ~2 splashed ~4 eye|eyes"
  - baby|toddler|child ~3 left|locked in the|a hot? car
  - shin|leg|arm|hand|foot|chest|pelvis got|was|is|been crushed
  - mauled my|his|her|me|him
  - "@machine|axe|blade took|cut ~3 fingers|finger|thumb|toes|hand"
  - face|neck|airway ~5 is|are burnt|burned !from_the_sun|by_the_sun
  - soot in|around @owner spit|mouth|nose
  - stabbed|knifed in the|my|his|her chest|neck|back|head|@abdomen !with_a_needle|with_insulin|for|
    every|once|or
  - "@other_person|ive|i has|have|just? been|got shot .|,|and|at|by|twice|help"
  - "@other_person just? shot|stabbed|strangled|knifed|choked me|him|her|my_friend !a|an|down|up|
    with_a_look"
  - burn|burns ~2 covering|covers|cover|over ~2 whole|entire|most|half
  - bone is|came out .|,|and
  - broke|broken|fractured my|his|her hip|femur|pelvis|neck|back|skull ~6 cant|@severe|now|just|help
  - gored my|his|her|me|him
  - "@burn_source ~2 over|on|onto my|the|our ~1 @child"
  - skin|skins is? lifting|sliding|stripping off ~6 legs|arms|back|chest|hands
  - "@vehicle|cars just? clipped|hit|struck|knocked him|her|me|my_son|my_daughter !like|up"
  - dog|dogs ~2 ripped|tore|torn open
  - arm|leg|scalp|face|neck|thigh is|was? torn|ripped open
  - pupil ~3 teardrop|misshapen|tear_drop
  - "@toxin ~4 splashed|sprayed ~6 eye|eyes"
  - trousers|clothes|sari|dress caught .|,|and ~8 burn*|black|charred
  - caught_fire|on_fire|flames ~8 blistered|soot
  - nail|knife|blade|arrow|spike|rod ~1 went|gone into @owner chest|neck|head|@abdomen
  - cut|chopped|sliced|sawed|sawn off @owner ~1 finger|fingers|thumb|toe|toes|hand|foot !nail|nails
  - lye|acid|caustic|drain_cleaner|chemical ~12 skin ~3 burning_off|burned_off|melting|coming_off|
    peeling_off
  - bit|bitten|bite ~3 @owner face|neck|throat ~3 deep
# In a history with no injury, these describe a lump, a dry socket or an old deformity.
fracture_sign:
  - bone|bones|collarbone|shin|shins|shinbone|rib ~3 sticking_out|poking|showing|exposed|visible|
    out_of_my|out_of_his|out_of_her
  - exposed|visible bone .|,|and|in
  - muscle|tendon|fat is? showing|exposed|visible
  - leg|arm|ankle|wrist|knee|thigh|foot|forearm|hip ~5 wrong_way|deformed|is_bent_.|is_bent_and
deep_cut:
  - cut|sliced|gash|gashed|slashed|wound|laceration <5> deep|gaping|wide_open|to_the_bone
  - chainsaw|table_saw|circular_saw|angle_grinder|mandoline <6> cut|sliced|slipped|kicked|caught|
    got|into|through|blood|bleeding|leg|hand|arm|finger|thumb
  - laid_open|split_wide_open|flap_of_skin
  - wrist|wrists|cut ~8 its|is very|really? deep
  - deep puncture|bite|hole
animal_bite:
  - "@biting_animal bit|bite|bites"
  - bit|bitten|bite ~4 by|from a|an|the|my|our? ~1 @biting_animal
  - puncture_wound|rusty_nail|stepped_on_a_nail
tetanus_sign:
  - lockjaw|lock_jaw|trismus
  - jaw <4> stiff|locked|locking|tight|spasm*|wont_open|pain
  - muscle|muscles <3> spasm*|spazzing|tightened|rigid
electrical_injury:
  - electric|electrical shock|shocks !like|feeling|feelings|sensation|sensations|type|pain|pains|
    therapy
  - shocked|zapped ~4 outlet|socket|wire|volt|volts|mains|plug
assault:
  - been|was|got|just raped|sexually_assaulted|beaten_up|attacked
  - raped|assaulted me|her|him

emergency_call:
  - need|call|send|get|calling|just_called|have_called|ive_called|weve_called|ring|want an|the?
    ambulance|paramedics
  - this_is_an_emergency|its_an_emergency|medical_emergency|having_an_emergency|ambulancia
    !situation|last|contact
  - think|thinks im|i_am|hes|shes|he_is|she_is dying|dead
doom:
  - feel|feels|feeling|think|sure|convinced ~2 im|i_am|hes|shes|i going_to|gonna|about_to|might?
    die|dying !of|for|to|from|lol|young|early
  - impending_doom|sense_of_doom|sickest|dont_let_me_die
  - something|somethings ~1 very|really|seriously|badly|terribly|horribly wrong
  - never felt|been|seen_him|seen_her this|so ill|sick|bad|unwell|awful
  - never seen him|her like_this
