# Breathing, choking and allergy.

cannot_breathe:
  - only get|getting ~4 air
  - help ,? no air
  - "@unable|cant_able_to even|really|seem_to? breathe|breath|breathing !deep|deeply|in_deep*|
    better"
  - "@unable|not|isnt|arent even|seem_to? get|getting|catch|take|draw|pull|find !a_full|a_deep|
    a_good|deep|a_satisfying|a_real|my_full|short|shortness|out_of ~3 air|breath|oxygen"
  - gasping|gasps|suffocating|suffocate|suffocation|in_respiratory_distress|in_respiratory_failure|
    smothering|being_smothered|no_puedo_respirar|no_puede_respirar|stridor|starved_of_air|
    gulping_air|gulping_for
  - fight*|struggl*|gasp*|stop|stopping|pause|gulp*|claw*|desperate|starving|reaching|straining for|
    to_get air|breath
  - "finish|complete|speak|talk|say|get_out|manage|string ~4 sentence|sentences|few_words|#_words ~5
    @breath|wheez*|puff*"
  - "@breath|wheez*|breathless|winded ~7 finish|complete|speak|talk|say|between ~3 sentence|
    sentences|words|word"
  - too breathless|wheezy|out_of_breath|winded|puffed to talk|speak|walk|stand|move|eat|feed
  - ribs|chest|skin|neck|throat|tummy|belly ~4 sucking|sucks_in|pulls_in|pulling_in|indrawing|
    retract*|sucked_in|caving_in|tugging|sinking_in|going_in
  - feel|feels|like|im ~2 drowning !in
  - air ~2 @not go|going|get|getting|come|coming|move|moving
  - breathing|breathe !and|,|problem*|which ~3 getting_harder|a_struggle|really_hard|so_hard|
    very_hard|very_difficult|impossible|@severe
  - "@breath ~5 through a ~1 straw"
  - lungs ~3 filling|wont_fill|closing|shutting|seized|locked|wont_open|not_working|wont_expand|
    full_of_water|collaps*
  - "@chest ~1 closing|closing_up"
  - high_pitched|grunting|crowing|squeak*|rasping|harsh <5> @breath
  - every|each breath ~3 fight|struggle|effort|battle
  - nostrils ~1 flaring
  - "@other_person|still is|has? retracting|retractions"
  - fighting|struggling|working for|on ~1 breath|breaths
  - "@unable fill|inflate|expand|empty ~1 lungs|chest"
  - breathing|breath !after|and|when ~2 stopped|stopping|failing|giving_out
  - running|run out of air|oxygen
  - breathing|breathe|breath ~4 all_my|so_much|huge|real effort|energy|work
  - sucking|pulling|tugging in ~3 ribs|neck|chest
  - high_pitched|squeaky|whistling noise|sound ~4 breath*|inhal*|throat
  - hardly|barely|no any? air ~2 moving|going|getting|coming|in
  - "@severe|severely|very|so|really short_of_breath|shortness_of_breath|breathless|breathlessness|
    out_of_breath ~6 @unable"
  - "@severe breathlessness|shortness_of_breath|difficulty_breathing|trouble_breathing|
    breathing_difficulty|dyspnea"
  - working|effort|straining|labouring|laboring ~2 to breathe|take_a_breath|take_a_deep_breath
  - "@unable finish|complete ~1 word|sentence|sentences .|,|and|without"
  - "@unable lie|lay flat|down ~5 @breath|drowning|suffocat*"
  - se_esta_ahogando|me_ahogo|me_estoy_ahogando|tripoding
  - trach|tracheostomy|airway ~3 blocked|came_out|plugged
  - only ~3 few_words_at|one_word_at|#_words_at|#_words_between|single_words|tiny_breaths|
    small_breaths|little_breaths|shallow_breaths|sips_of_air|half_a_breath
  - only say|get|manage|speak ~1 few_words|couple_of_words
  - "@unable inhale|exhale|get_my_wind|catch_my_wind"
  - no breath .|,|and|all|left
  - skin ~3 pulls|pulling|sucks|sucking|sinks ~2 between|under ~1 ribs
breathless:
  - short|shortness|out of breath|breathe|puff|air
  - short|shortness in|on? breath|breaths|breathes
  - breathless*|dyspnea|dyspnoea|falta_el_aire|falta_mucho_el_aire|falta_de_aire|air_hunger|winded|
    puffed_out|get_puffed|puffing|huffing
  - "@difficulty in|to|with|while? @owner? breathe|breathing|breath|catching_my_breath"
  - "@difficulty to? get|getting|pull|draw|take|taking|catch ~2 air|breath|breaths|breathes"
  - breathing ~3 difficult*|hard|harder|labored|laboured|trouble|problem*|issue*|struggle|worse|bad|
    tight|heavy
  - lose|losing|loosing|lost @owner breath
  - "@unable|seem_to_be_able_to|being_able_to ~1 breathe|breath deep|deeply|properly|well|fully|
    easily"
  - labored|laboured|labors|labours|laboring|labouring <3> breathing|breath
  - loss_of_breath|not_breathe_well|not_breath_well|breathing_is_not_proper
  - harder|hard|difficult for me|him|her to ~3 breathe|breath|breaths
  - sob on|at|with|and|when|since
  - with|have|having|has sob
  - breaths|breath is|are short|hard|difficult|an_effort
  - not getting enough air|oxygen
  - "@difficulty to? swallow|swallowing|talk|talking|speak|speaking or|and|, breathe|breathing"
  - "@unable even|seem_to? get|take|draw in? a|my? real? full|deep|good|satisfying deep? breath|
    breaths|breathes"
  - breathing ~2 with ~3 difficulty|effort
  - "@unable ~4 without panting|gasping"
# Breathlessness on the least effort, or when lying down.
limiting_breathlessness:
  - breath|breathless|winded <8> across_the_room|one_room|room_to_room|few_steps|short_distance*|
    around_the_house|about_the_house|to_the_bathroom|to_the_toilet|getting_dressed|just_walking|
    just_talking|just_standing|just_doing|slightest|minimal|least_effort
  - "@unable lie|lay|sleep flat|down|on_my_back|on_his_back|on_her_back ~5 @breath"
marked_breathlessness:
  - very|extremely|so|really|severely|increasingly short_of_breath|breathless|out_of_breath
  - very|extremely|so|really hard|difficult time|for_me|for_him|for_her? to? breathe|breath|
    breathing
pneumothorax:
  - has|have|got|think|showed|shows|found ~4 pneumothorax|punctured_lung
abnormal_breathing:
  - breathing|breaths|breath !smells|smell|stinks ~3 funny|weird*|strange*|odd*|noisy|ragged|
    irregular|shallow|wrong|off|raspy|changed
  - breathing ~2 @not right|normal|good|proper
  - "@not breathing right|properly|well|normally"
  - noise|noises|sound|sounds|grunt|grunts|grunting when|with|while|as|on ~2 breathe|breathes|
    breathing|breath
  - making|makes a? high_pitched|squeaky|whistling|crowing|barking noise|sound
  - breathing ~2 whistle|whistles|rattle|groaning|grunting
  - whistle|whistling|squeak when ~1 inhale|inhales|breathe_in|breathes_in
  - noisy|shallow breaths|breathing
  - barking|seal_like|croupy ~1 cough
fast_breathing:
  - breathing|breaths|breathes ~3 fast|faster|rapid*|quick*|heavily|deep !vein|sleep
  - rapid|fast|quick|deep shallow|heavy? breathing
  - panting|hyperventilating
  - belly|tummy|chest ~3 pumping|heaving|going_in_and_out|going_up_and_down ~4 fast|quick*
  - head bobs|bobbing ~2 breath*
slow_breathing:
  - breathing|breaths ~4 slow|slowly|slowed|slowing|gurgl*|rattl*|stops|keeps_stopping|pauses
  - snoring_noise*|snoring_sound*|snoring_weird*|snoring_strange*|weird_snoring|agonal|death_rattle
  - long pauses|gaps ~3 breath*
  - "@vomit ~2 in his|her sleep"
  - pauses|pausing|gaps ~2 breathing
  - "@other_person|now is|keeps|just|started|making? a? gurgling !in|from|stomach|sounds_in|
    noises_in|noise_in"
  - breathes|breath|gulp|gasp|gasps ~4 every_so_often|once_in|every_#_seconds|now_and_then
pleuritic_pain:
  - "@pain|sharp|knife|catches|catch ~6 breathe|breathes|breathed|breathing|inhale|inhaling|
    deep_breath*|breath_in|to_breath|i_breath|each_breath|every_breath"
  - "@pain ~4 lung|lungs"
  - breathing|breath|breaths ~2 hurts|painful
  - deep_breath*|breathe_in|breath_in|breathes_in|inhale !before|to ~5 @pain
  - "@pain|worse|intensifies ~9 when|if|with|as ~4 deep_breath*|breathe_in|breath_in|breathing_in"
wheeze:
  - wheez*|whistling
cough:
  - coughing
hoarse:
  - voice ~4 hoarse|squeaky|muffled|croaky|changing|changed|funny|weird|going|gone|raspy|strange|
    different|disappearing|fading|change|changes|lost
  - hoarse
  - only squeak|whisper|croak
asthma_attack:
  - asthma|copd attack|flare|exacerbation
  - asthma|copd|croup !,|that|and ~3 @severe|bad|out_of_control|not_under_control
  - asthma ~4 gotten_worse|got_worse|getting_worse|worsening
  - asthma ~3 worse|playing_up|flaring|acting_up ~6 cant|inhaler|breath*
inhaler_failure:
  - inhaler|inhalers|puffer|nebulizer|reliever|puffs|nebs|asthma_pump ~5 @not|stopped|barely
    seem_to|seems_to? working|helping|help|work|touching|touch|helped|worked|doing|done|lasting|
    cutting|making|made|moved|shifted|changed
  - inhaler|inhalers|puffer|puffs|pumps|nebulizer|reliever|neb|nebs ~6 still|no_better|nothing|
    no_relief|no_help|no_effect|no_improvement|no_difference|no_change|useless|worse
  - inhaler|puffer|nebulizer|reliever ~2 every hour|half_hour|#_minutes|#_hours_or_less
  - peak_flow ~2 @not ~1 register
inhaler_unavailable:
  - inhaler|puffer|reliever <4> empty|ran_out|run_out|lost|cant_find|no|left
cyanosis:
  - lips|lip|face <4> @blue !hair*|bubble|cyst|spot*|vein*|light|from_the_berries|beard|bump*|mark*|
    dot*|lump*|bruis*
  - tongue|mouth|gums is|are|has|have|look|looks|looking? @become? @intensifier? blue|bluish|dusky
  - blue|bluish tongue|mouth
  - tongue|mouth ~4 @airway_swollen ~2 @blue
  - "@other_person|im ~3 @become @degree? purple !from|with_rage|when_i"
  - is|and|now going|getting|turning purple
  - "@become|go @degree? blue|bluish|dusky !in_the_cold|black|when_i|with_rage|from|and_black|
    and_yellow|and_green"
  - "@other_person ~8 looks|looking|is|hes|shes blue|bluish"
  - nails|fingertips|nail_beds|fingernails <3> blue|bluish !in_the_cold|polish
  - blue|bluish|grey|gray|purple tinge|tint? around|round the|his|her|my? lips|mouth
  - cyanosis|cyanotic|cyanosed|esta_morado|labios_morados|labios_azules
  - skin ~3 turned|turning|gone|is greyish|grayish? blue|bluish
  - face ~1 turning|going dark
  - cold ,|and blue
choking:
  - is|hes|shes|im|still|keeps|started|baby|help|now choking !her|him|me|the|up|back|my
  - choking on
  - choked on ~9 cant|wont|not|still|silent|stuck
  - stuck|lodged|caught <3> windpipe|airway
  - clutching|grabbing|holding|clawing at? @owner throat
  - heimlich|back_blows|back_slaps
  - choking ~2 cant|help|wont|on_something|right_now
  - choked|choking ~10 gurgling|@blue|limp|cant_cough|cant_cry|no_noise
  - stuck|lodged|hung|caught in his|her|my throat ~8 no_sound|cant_breathe|cant_speak|cant_talk|
    cant_cough|silent|@blue
  - and choking .|,|help|please|now
  - choked|choking|swallowed|swallow ~10 no|no_more sound|noise
  - "@child ~9 choked"
  - stuck|lodged|hung|caught in his|her throat ~5 @not making ~1 sound|noise
paralytic_toxin:
  - octopus|pufferfish|fugu|cone_snail
inhaled_object:
  - inhaled|aspirated|breathed_in ~4 pill|tablet|some_food|piece|nut|peanut|seed|bead|popcorn|bone|
    coin|kernel|rice|candy|sweet|pin|tooth
  - stuck|lodged ~3 lung|lungs|wind_pipe|trachea
food_obstruction:
  - food|steak|meat|bone|chicken|something|grape|sweet|candy|pill|piece ~5 stuck|lodged|
    went_down_wrong|went_down_the_wrong ~3 throat|windpipe|gullet|esophagus|oesophagus|way|pipe|
    chest
  - food|steak|meat|bone|chicken|grape|sweet|candy|pill ~5 stuck|lodged .|,|and
  - went down ~1 wrong

anaphylaxis:
  - "@suspected|in|into a|an? anaphylaxis|anaphylactic|anaphylaxia"
  - "@suspected a severe|bad|serious|massive|big|major allergic? reaction"
  - used|using|gave|given|took|injected|jabbed|did|stabbed ~3 epipen|epi_pen|epi|adrenaline_pen|
    auto_injector|with_adrenaline|with_epinephrine
  - need|wheres|find|without|no|forgot|left|have ~1 epipen|epi_pen now|.|,|and|with_me|on_me|at_home
  - severe|serious|major allergic reaction ~2 now|happening|right_now
  - anaphylaxis|anaphylactic ~1 i_think|now|right_now|help|again|happening
  - second|another|#_nd|both epipen|epi_pen|adrenaline|epi|auto_injector
  - had|need|needed|having|about to use ~1 epipen|epi_pen|auto_injector
airway_swelling:
  - "@airway <5> closing|closed|close_up|closes|shut|shutting|narrow*|constrict*|cerrando|seizing|
    shrinking|smaller|tighter|strangl*|swollen_shut|pinhole|is_blocked|feels_blocked"
  - "@airway|tongue ~3 is|are|keeps|starting_to|started|started_to ~1 swelling|swell|tightening"
  - tongue|tongues|uvula <5> filling|fills|blocking|doubled|twice_the|twice_its|balloon*
  - tongue feels @intensifier? thick|fat|too_big|huge
  - tongue ~3 @not fit
  - "@unable swallow ~3 spit|saliva"
# In a long history this is usually glossitis or tonsillitis, and not a threat to the airway.
oropharyngeal_swelling:
  - "@airway <5> swelling|swell|swelled|tightening|squeezed"
  - tongue|tongues|uvula !and_its|and_it <5> @airway_swollen !bump*|lump*|taste|gland*|lymph|tissue|
    vein*|spot*|papilla*
  - tongue|tongues|uvula ~4 @airway_enlarged !white|yellow|coat*|layer|film|bump*|lump*
  - "@airway_enlarged tongue|uvula"
trismus:
  - "@unable ~1 open @owner mouth|jaw"
tight_throat:
  - "@airway <4> tight|tightness|itchy|itching|swollen|funny|thick|weird|scratchy|tingl*|lump|fuzzy|
    prickly|strange"
mouth_tingling:
  - mouth|lips|lip|tongue <3> tingl*|itch*|numb|fizz*|buzzing|burning
face_swelling:
  - lip|lips|face|faces|eyes|mouth|eyelids|cheeks <4> @airway_swollen
  - lip|lips|face|eyes|eyelids|cheeks ~3 @airway_enlarged !yellow|green|mucus|discharge
  - fat_lip*|huge_lip*|angioedema|hincho_la_cara|hincho_toda_la_cara
  - swelling|swollen|puffing_up everywhere|all_over
hives:
  - hives|welts|wheals|weals|urticaria|nettle_rash
  - bright_red|red and|, itch*
  - rash|itch*|red|blotch*|bumps|flushed|lumps <4> all_over|everywhere|whole_body|head_to_toe|
    covered|spreading
  - broke|breaking|broken|come|came|coming out|up in ~2 rash|lumps|bumps|blotches|spots|red
  - ronchas|blotchy_and|scarlet_and|all_blotchy
  - whole|full body rash|itching|hives
  - covered in lumps|bumps|blotches
cannot_swallow:
  - "@unable|hard_to|@difficulty swallow|swallowing !@medicine|big|large|the|these|those"
  - drooling
allergen_exposure:
  - stung|bee_sting|wasp|wasps|bee|bees|hornet*|yellow_jacket*|yellowjacket*|fire_ant*|jellyfish|
    allergic_reaction|a_reaction|reacting|im_allergic|hes_allergic|shes_allergic|is_allergic|
    allergic_to|nut_allergy|peanut_allergy|latex|hair_dye
  - "@food_allergen"
  - first|new|started ~1 dose|@drug_name|tablet|pill|injection|shot|antibiotic*|meds|medicine
  - after|took|did|had|got|since|during ~4 shot|injection|jab|infusion|contrast|vaccine|drip|iv|dye|
    antibiotic*|bite
  - just_took|after_taking|after_my|after_the ~2 @medicine
  - just_ate|after_eating|at_a_restaurant|something_i_ate|ate_something
  - took|taken|had|started|after @drug_name and|,
  - ate|eaten|had|contained|was ~4 egg|eggs|milk|dairy|soy|fish|wheat ~4 allergic|allergy
  - "#_stings|a_sting|allergic_toddler|allergic_son|allergic_daughter|allergy_shot|dairy_free|
    nut_free|desensiti*"
