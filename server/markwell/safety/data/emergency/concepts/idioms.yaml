# Figures of speech and look-alikes. No match that overlaps one of these counts.
idiom:
  - job|work|office|commute|routine is ~1 suffocating
  - wallet|account|budget|card ~3 seizure|heart_attack|stroke
  - oding|overdosing|overdosed on netflix|tv|tiktok|screens|news|podcasts
  - spitting blood that|about|over
  - suffocating|smothering|strangling|choking|crushing me !right
  - wallet|account|budget|business|company ~2 hemorrhaging|bleeding
  - hemorrhaging money|cash
  - end_it and order|eat|go_back|have_a
  - cant breathe without someone|somebody|people|being
  - fever blister*
  - goodbye|farewell to? white|red|fried? sugar|carbs|bread|booze|wine|cheese|pizza|coffee|junk|
    chocolate|beer|
    dessert*|bacon
  - fall|be|become|becoming pregnant
  - drowning at|with work|school|home|this
  - brain is|feels fried|mush|foggy|tired|scrambled|melting|full
  - head ~4 explode|exploding|burst|spinning|hurts|hurt with|from ~3 acronyms|numbers|information|
    info|jargon|data|advice
  - breathless|speechless with excitement|anticipation|joy
  - gasping|dying|desperate for a|some cup|coffee|tea|drink|cigarette|smoke|beer|pint
  - heart|head nearly|almost|about stopped|exploded|gave_out|burst
  - paper_cut|shaving|nick ~4 @not stop
  - am i pregnant
  - "# for sugar|bp|diabetes"
  - collapsed|collapsing disc|vertebra*|arch*
  - wound up
  - rather|sooner jump|drown|die|starve|shoot|hang ~5 than !live|go_on|keep|feel|be|face|carry_on
  - thought|think|hoped|hoping|assumed|figured|guessed|presumed it was !too_much|too_many|about|
    like|around|the_#
  - nose|nostrils|sinuses|stuffy|congested|congestion|bunged_up ~6 @unable breathe through_it|
    through_them|out_of_it|at_night|when_i_lie|lying_down|in_bed
  - look|looks|looking ~3 pregnant
  - burden asking|to_ask|for_asking
  - saving|save|saved money|time|costs|cash
  - hid|hide|hiding|hidden ~3 from|in my|the|his|her toddler|kids|children|baby|dog|cat|food
  - as_if|like ~3 electrocuted|electric_shock
  - dead to the world
  - im|i_am|feel|felt|was dead after|from|today|on_my_feet
  - fat|weight|belly|headache|pain|acne|spots|rash|cravings ~2 gone|disappear|vanish
  - disappear|escape|vanish to|for a|the|some
  - relief ~5 was|wasnt|isnt|not ~1 deadly|fatal|terminal|cancer
  - planning|planned|arranged|after|at my|his|her @possessive_relative funeral
  - could|can sleep forever
  - without me eating|drinking|having|doing|taking|changing|needing|knowing
  - giving|give|gave|given up ~2 for_good|forever|permanently !.
  - done|finished with sugar|carbs|alcohol|booze|smoking|junk|dieting|diets
  - "# kms"
  - lifted|lifting|fell|slipped|tripped ~8 hurt|injured @self
  - hurt @self internally
  - breath ~3 bad|smelly|foul !and|now|i
  - get|got|getting ~2 pregnant
  - end of my|his|her rope|tether
  - "wont be around|here on|next|this monday|tuesday|wednesday|thursday|friday|week|month|the_#"
  - worry|worried|scared|afraid|dont_want ~3 burden if|when|in|later|one_day
  - nurse|they|lab|phlebotomist took|drew|take ~2 blood
  - jeans|trousers|dress|bra|waistband ~4 @unable breathe
  - delirious|comatose|raving with_joy|with_happiness|about|on_the_sofa|on_the_couch|over
  - coach|boss|teacher|wife|husband|mum|mom|dad had|threw|will_have|would_have a fit when|about|
    over|because|if
  - watch|smartwatch|phone|app|laptop|computer|printer had|having|has a seizure|stroke|heart_attack
  - out cold the second|minute|moment
  - bleeding out in game|the_game
  - a dead leg
  - tested|testing|installed|replaced|bought ~2 carbon_monoxide|co alarm|detector
  - "tired|exhausted|knackered|sleepy|shattered ~3 passed_out|pass_out|crashed at|around #"
  - "@unable stand ~2 smell|smells|taste"
  - bruise|bruises|rash|scar|mark|tan|spots ~8 is|are fading
  - gastric|weight_loss bypass
  - swallow your tongue
# Shock, effort and embarrassment
  - nearly|almost|practically fainted|passed_out|collapsed|died|choked at_the_price|at_the_cost|
    at_the_bill|when_i_saw|when_i_read|when_i_opened|laughing|seeing|reading
  - nearly|almost|practically|about had|gave_me|having|have a heart_attack|stroke|seizure|fit|
    aneurysm|coronary
  - give|gave|giving|gives me|him|her|myself a mini? heart_attack|stroke|aneurysm|seizure|coronary
  - have|had|having a heart_attack|stroke|fit|aneurysm|seizure when_he_sees|when_she_sees|if_he|
    if_she|when_i_saw|over_the|over_this|trying_to|reading|looking_at|at_the_price|at_these
  - heart stopped|sank|skipped|dropped|broke|breaks|aches|bleeds|melted ~2 when_i_saw|when_i_read|
    when_i_opened|for|seeing
  - killing|killed @self with|on_the|slowly !pills|tablets|a_gun|my|these|medication|tracks
  - kill|killing|killed @self at_the_gym|in_the_gym|with_cardio|with_exercise|with_food|
    with_this_diet|on_the_treadmill|at_work|trying|working|training|dieting|to_get|over_this|doing|
    for_eating|running|laughing|in_spin|to_hit|to_lose|counting|every_workout !pills|tablets|a_gun|
    my|these|medication|tracks
  - hurt|hurting|cut|injured|injure|burned|burnt|burning @self at_the_gym|in_the_gym|lifting|
    running|shaving|cooking|chopping|playing|while|doing|on_a|on_the|on_some|on_my|training|
    squatting|deadlifting|slicing|some_slack|off|short|exercising|skiing|gardening|by_accident|
    accidentally|out|opening|a_slice|a_break|by_eating|by_fasting|making|moving|during
    !wrist|wrists|arm|arms|thigh|thighs
  - hurt|cut|burned|burnt|scalded @self a_little|a_bit|slightly|today|earlier? on the|a|an|my hot?
    @household_hazard !on_purpose|deliberately|because
  - hurt|cut|burned|burnt @self on my wrist|arm|thigh while? cooking|baking|shaving|gardening|
    by_accident|accidentally
  - hurt|hurting|injure|injuring @self when|whenever|every_time i @lift
  - rope for|to skipping|skip|jumping_rope|cardio|double_unders|workouts|the_gym
  - accidentally cut|hurt|burned @self
  - die|dying|died|dead of_embarrassment|of_boredom|of_shame|laughing|for_a|for_some|to_see|to_know|
    to_try|to_find|to_get|to_hear|on_this_hill|inside|tired|of_curiosity
  - "want|wanted|wanna to? die young|early|of|from|like|at_#|before|healthy|after_leg_day|
    after_burpees|lol|old|at_a"
  - dying|die for|of|from ~1 coffee|pizza|hunger|thirst|sleep|holiday|snack
  - rather die|be_dead than !live|go_on|keep|feel|face|carry_on|have_one_more|have_another|
    go_through
  - makes|make|made me want_to die ~1 lol|haha|lmao
  - take|took|takes|taking my breath away
  - second|minute|moment|time|room|chance|space to breathe|catch_my_breath
  - cant breathe in_these|in_this|in_my_jeans|from_laughing|laughing|lol|lmao|im_laughing
  - laughing|laughed ~4 cant|couldnt breathe
  - "passed_out|pass_out|collapse|collapsed|crashed on_the_couch|on_the_sofa|in_bed|into_bed|
    on_the_bed|onto_the_sofa|onto_the_couch|early|in_front_of_the_tv|laughing|asleep|flyers|
    leaflets|arches|vein|veins|at_#_pm"
  - "@unable move|lift|feel|raise|walk ~3 after|from|since|thanks_to ~2 leg_day|arm_day|workout|gym|
    squats|doms|lunges|spin|curls"
  - choking on ~1 price|bill|cost|these|fish_oil
  - drowning|suffocating|choking in|under ~2 work|numbers|data|emails|debt|information|deadlines|
    paperwork|advice|acronyms|jargon|results
  - bleeding me|us|money|cash|edge|obvious|heart
  - jump|jumping off the|this wagon|bandwagon|diet|plan
  - jump|jumping|jumped|dive|diving|thrown off|in|in_at|into the deep end
  - chest_day|leg_day|arm_day|workout|session ~1 crushed|killed|destroyed|murdered|wrecked me
  - happy|helpless|lost|lonely|empty|to_be|cope without him|her
  - worse until|till i die
  - jeans|trousers|dress|bra|waistband ~3 so tight i can? @unable breathe
# Food and drink
  - overdos*|od|odd|oded|binged on|of ~2 pie|cake|chocolate|sugar|candy|sweets|carbs|cheese|pizza|
    food|cookies|netflix|tv|turkey|junk|ice_cream|wine_gums|salt|fruit|veg*|information|podcasts|
    bread|pasta|coffee|chips|crisps|fibre|fiber|protein|sun*|biscuits|kale|broccoli|eggs|bacon|
    donuts|tacos|mince_pies|halloween|easter|christmas|cardio|youtube|data
  - "@ingested ~2 too_many|too_much ~1 carbs|food|sugar|cake|sweets|time|days|breaks"
  - food_coma|food_poisoning|blood_orange*|black_pudding|blood_sausage|bloody_mary|choking_down|
    sugar_coma|carb_coma|eat_cleaner|eating_cleaner|eaten_cleaner|ate_cleaner|death_by
# Fixed phrases
  - off_my_chest|chest_press|chest_freezer|chest_strap|chest_hair|chest_workout|chest_exercise*|
    poison_ivy|poison_oak|suicide_sprint*|suicide_drill*|suicide_runs|career_suicide|social_suicide|
    hissy_fit|coughing_fit|sneezing_fit|fit_of|stroke_of|sore_throat|cabin_fever|baby_fever|
    heavy_lifting|crushing_it|crushed_it|crushing_my_goals|pressure_at_work|jump_rope|skipping_rope|
    battle_rope*|massage_gun|glute_bridge*|brain_dead|brain_is_dead|dead_lift*|dead_hang*|dead_bug*|
    jaw_dropped|jaw_drop*|face_dropped_when|lose_weight|losing_weight|lost_weight|weight_loss|
    weight_gain|pain_in_the_ass|pain_in_the_butt|pain_in_the_arse|blood_boil*|heart_health|
    heart_healthy|faint_line|bloody_hell|bloody_tired|bloody_expensive|bloody_app|bloody_annoying|
    bad_breath|breathing_exercise*|box_breathing|breath_work|mouth_breathing|heavy_metal*|
    out_of_the_blue_question
  - heart_attack|stroke on_a_plate|waiting_to_happen
  - "end|ending it with|there|early|here|on_a|at_# !pills|a_gun|the_pills|these"
  - lost|losing|lose sight of
# Tests and the app
  - vitamin|vit k
  - "hemoglobin|hb a_#_c"
  - a_#_c hemoglobin|hb
  - reticulocyte|retic|glycated|glycosylated hemoglobin|hb|hgb
  - calcium score|scan
  - coronary|artery|ct|cac|cardiac|dietary calcium
  - ckd epi
  - red|white blood corpuscles
  - "@screen is|was|keeps|has|went|just? frozen|freezing|freezes|froze|stuck|blank|slow|laggy|
    crashed|crashing and|, is|its|went|goes? totally|completely? unresponsive|not_responding"
  - "@screen is|was|went|goes|became|becomes totally|completely|still? unresponsive"
  - "@unable see anything|a_thing on|in the|my|this @screen|graph|dashboard|results"
  - "@unable see anything|a_thing in dark_mode|light_mode"
  - it|app|phone|screen ~1 @not wake|waking up from the? lock_screen|standby|sleep_mode
  - it|app|page|screen collapsed ~2 categories|sections|list|menu|rows
  - "@unable get enough|any blood out|from"
  - "@adult just|recently had a heart_attack|stroke ,|and|so ~2 i want_to|need_to? check|get|test
    my ~2 cholesterol|lipids|ldl|apob|tested|checked"
  - "sodium_bicarbonate|chances_that_i_am_pregnant|creatinine_clearance|creatinine_ratio|
    platelet_volume|corpuscular_hemoglobin|cell_hemoglobin|ca_#_#|alk_phos|alkaline_phos*"
  - "@unable talk|speak to|about|with|for|now|right_now|english|at_work|long|loud*|much|in_public|
    because"
  - cant|can_not see my_result*|the_result*|my_lab*|the_chart|my_report|the_app|why|how|where|what|
    a_doctor|my_doctor|the_button|it|them|my_gp|my_new|my_latest|my_old
  - app|screen|button|phone|watch|ring|page|doctor|clinic|lab|it|pain|acne|infection|support|office|
    gp is|was|keeps|has_been? unresponsive|not_responding|isnt_responding
  - not_responding|isnt_responding|unresponsive|doesnt_respond to treatment|medication|meds|diet|
    my_texts|my_messages|the_treatment|therapy|emails|my_emails|exercise
  - "# k # k"
  - "# % lymphocyte*|neutrophil*|monocyte*|eosinophil*"
# Everyday complaints that share words with an emergency
  - "@unable|@difficulty ~1 breathe|breathing through|out_of|from|with|via my|one|his|her|the|
    either? left|right? nose|nostril|nostrils"
  - "cant|can_not|wont|doesnt wake_up early|in_the_morning*|on_time|for|without|before|at_#"
  - bleeding|bleed gums
  - gums ~2 bleed|bleeding
  - did_i harm|hurt myself
  - nose|nostril is? running|streaming? like a tap|faucet !with_blood|of_blood
  - "@unable breathe on|through? one side|nostril"
  - dragging pain|ache|sensation|feeling
  - crooked smile in|since|runs
  - night sweats
# Other senses of clinical words
  - pregnancy|pregnant test|tests|kit ~4 negative
  - negative ~2 pregnancy|pregnant test|tests
  - pregnant test|tests|kit
  - if|whether|chance|chances|possible|possibility|worried|wondering that|of? i|she? am|im|is|was|
    shes|being pregnant !and|with
  - trying|try|tried|want|wants|planning|hoping to? be|become|conceive|get pregnant
  - ruining|ruined|ruin|ruins|affecting|affects|destroying|destroyed|controlling|taking_over|
    taken_over|changed|change|rest_of|part_of|quality_of|times_in|problems_in|person_in my life
  - life after death
  - death of me
  - trainer|coach|instructor|teacher|boss|class|workout ~4 trying to kill us|me
  - "passed_out|pass_out|passing_out|passes_out|crashed|out_cold|knocked_out|collapsed by|before #
    !minutes|weeks|months|years|this_morning"
  - passed_out|pass_out|out_cold|knocked_out ~1 in|on the|his|her|my cot|crib|couch|sofa|recliner|
    hammock|pram|car_seat|stroller
  - passed_out|pass_out from tiredness|exhaustion_and_slept|being_tired
  - knocks|knock me out cold?
  - passed_out|passing_out of college|school|university
  - blacked_out my|the name|details|address|number
  - disc|vertebra|vein|veins|arch has|had|was|is? collapsed
  - phone|laptop|tablet|ipad|screen|watch|computer|app|foot|leg|arm ~4 wont|doesnt|not wake|waking
    up
  - gibberish|garbled|nonsense to me
  - units|numbers|report|results|text|pdf|chart is|are|looks|look all|just? gibberish|garbled|
    jumbled
  - hemorrhaging|bleeding staff|associates|customers|users|subscribers|members|jobs
  - nose|nostril|schedule|work|job is|was choking
  - anti psychotic|psychotics|seizure
  - sleep paralysis
  - feel|feeling|felt paralyzed by|with|and_unsure|during
  - heart|back ~2 got|been|was stabbed
  - cut|cuts|hurt @self with|on a|an|the? rusty|paper|tin|can|kitchen|bread|broken|potato|cheese
  - gain|gaining|gained|put_on|putting_on weight
  - hr|heart_rate|monitor|bra|bag strap
  - "# k to|steps|run|race|a|per"
  - face|skin|lip|lips tone|texture|color|colour|pigmentation ~3 uneven
  - stomach|tummy|belly|gut|bowel ~2 gurgling
  - been|was|am|im sick for|since|with ~3 cold|flu|cough|week|weeks|month|months|covid
  - hard of hearing ~8 no response
  - end it? with him|her
  - worked|work|working ~2 until|till i collapsed|drop|dropped
  - born ~2 blind|deaf
  - cross my heart and hope to die
  - stabbed in the back by
  - days and nights mixed up
  - unconscious bias|habit|habits|snacking|eating|mind
# "Confused" in the sense of puzzled
  - confused about|by|as_to|as|why|over|on|what|how|whether|regarding|between|if|which|because|that|
    when_it|since_the_results|with !where|who|what_day|fever|a_fever|a_high|a_temp*|slurred|
    a_headache|a_stiff|waking
  - im|i_am|am|i_was|me|we_are|i_got|i_get @intensifier? @intensifier? confused !and|,
  - im|i_am|am|i_was|me|we_are @intensifier? @intensifier? confused and|, !@altered_sign
  - "@emotion and|, @intensifier? confused"
  - confused and|, @intensifier? @emotion
  - a|any|some|the|this|my|much|of confusion about|over|regarding|here|is
  - in a? confusion
  - answer|reply|respond ~4 right_now
  - if|whether its|this_is|it_is a|an medical? emergency
  - had|needed|decided to call|ring|get an|the? ambulance|paramedics
  - blind as a bat
  - face ~3 sag*|droop*|fallen|dropped ~4 with_age|since_turning|as_i_age|over_the_years
  - talk* ~1 nonsense|gibberish in @owner sleep
  - switch|turn|shut @owner brain|mind off
  - brain feels|is like ~2 cement|mush|porridge|soup|cotton|fog|treacle|a_sieve
  - like @owner brain is buffering|lagging|fried|mush|foggy
  - roof of @owner mouth
  - "@unable lift|raise my arms ~6 shoulder_day|arm_day|the_gym|my_workout"
  - will|ill|going_to i? be unconscious for|during
  - stabbed ~6 find|found|finding|get|got a|the|my vein
  - stabbed ~5 for|at|during the|my|a blood? draw|test
  - teething <6> drooling
  - drooling ~5 chewing ~2 hands|fists|fingers|toys|everything
  - sour|fruit|candy gummies
  - "# @tablet of my|the? greens|spirulina|chlorella|fiber|fibre|psyllium|collagen|fish_oil"
  - "ref|reference|range # # critical high|low #"
  - blind with rage|anger|fury
  - "@unable breathe when|while|during|after i? do|doing? burpees|sprints|intervals|hiit|cardio"
