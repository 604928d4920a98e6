# Breathing, choking and allergy.

cannot_breathe:
  - "@unable|cant_able_to even|really|seem_to? breathe|breath|breathing"
  - "@unable|not|isnt|arent even|seem_to? get|getting|catch|take|draw|pull|find ~3 air|breath|
    oxygen"
  - gasping|gasps|suffocating|suffocate|smothering|smothered|no_puedo_respirar|no_puede_respirar|
    stridor|starved_of_air|gulping_air|gulping_for
  - fight*|struggl*|gasp*|stop|stopping|pause|gulp*|claw*|desperate|starving|reaching|straining for|
    to_get air|breath
  - "finish|complete|speak|talk|say|get_out|manage|string ~4 sentence|sentences|few_words|#_words ~5
    @breath|wheez*|puff*"
  - "@breath|wheez*|breathless|winded ~7 finish|complete|speak|talk|say|between ~3 sentence|
    sentences|words|word"
  - too breathless|wheezy|out_of_breath|winded|puffed to talk|speak|walk|stand|move|eat|feed
  - ribs|chest|skin|neck|tummy|belly ~4 sucking|pulling_in|sucked_in|caving_in|retracting|tugging|
    sinking_in|going_in
  - feel|feels|like|im ~2 drowning !in
  - air ~2 @not go|going|get|getting|come|coming in|through
  - "only ~3 few_words|one_word|#_words|single_words|tiny_breaths|small_breaths|little_breaths|
    shallow_breaths|sips_of_air|half_a_breath"
  - breathing|breath|breathe ~3 getting_harder|a_struggle|really_hard|so_hard|impossible|@severe
  - through a ~1 straw
  - lungs ~3 filling|wont_fill|closing|shutting|seized|locked|wont_open|not_working|wont_expand|
    full_of_water|collaps*
  - "@chest ~1 closing|closing_up"
  - high_pitched|grunting|crowing|squeak*|rasping|harsh <5> @breath
  - every|each breath ~3 fight|struggle|effort|battle
  - nostrils ~1 flaring
  - high_pitched noise|sound
  - fighting|struggling|working for|on ~1 breath|breaths
  - "@unable fill|inflate|expand|empty ~1 lungs|chest"
  - breathing|breath ~2 stopped|stopping|failing|giving_out
  - running|run out of air|oxygen
  - no air ~2 getting|going|coming|in
  - breathing|breathe|breath ~4 all_my|so_much|huge|real effort|energy|work
  - sucking|pulling|tugging in ~3 ribs|neck|chest
breathless:
  - short|shortness|out of breath|breathe|puff|air
  - breathless*|sob|dyspnea|dyspnoea|falta_el_aire|air_hunger|winded|puffed_out|get_puffed|puffing|
    huffing
  - "@difficulty in|to|with? @owner? breathe|breathing|breath|catching_my_breath"
  - "@difficulty to? get|getting|pull|draw|take|taking|catch ~2 air|breath"
  - breathing ~3 difficult*|hard|harder|labored|laboured|trouble|problem*|struggle|worse|bad|tight|
    heavy
  - labored|laboured breathing
  - loss_of_breath|short_breaths|short_breathes|not_breathe_well|not_breath_well|
    breathing_is_not_proper
  - shortness_in_breath|short_in_breath
  - harder|hard|difficult for me|him|her to breathe|breath
abnormal_breathing:
  - breathing|breaths|breath !smells|smell|stinks ~3 funny|weird*|strange*|odd*|noisy|ragged|
    irregular|shallow|wrong|off|raspy|changed
  - breathing ~2 @not right|normal|good|proper
  - "@not breathing right|properly|well|normally"
  - noise|noises|sound|sounds ~3 breathe|breathes|breathing|breath
fast_breathing:
  - breathing|breaths|breathes ~3 fast|faster|rapid*|quick*|heavily|deep
  - rapid|fast|quick|deep shallow|heavy? breathing
  - panting|hyperventilating
slow_breathing:
  - breathing|breaths ~4 slow|slowly|slowed|slowing|gurgl*|rattl*|stops|keeps_stopping|pauses
  - gurgling_noise*|gurgling_sound*|snoring_noise*|snoring_sound*|snoring_weird*|snoring_strange*|
    weird_snoring|agonal|death_rattle
  - long pauses|gaps ~3 breath*
  - "@vomit ~2 in his|her sleep"
  - pauses|pausing|gaps ~2 breathing
pleuritic_pain:
  - "@pain|sharp|knife|catches|catch ~6 breathe|breathing|inhale|inhaling|deep_breath*|breath_in|
    each_breath|every_breath"
  - "@pain ~4 lung|lungs"
  - breathing|breath|breaths ~2 hurts|painful
wheeze:
  - wheez*|whistling
cough:
  - coughing
hoarse:
  - voice ~4 hoarse|squeaky|muffled|croaky|changing|changed|funny|weird|going|gone|raspy|strange|
    different
  - hoarse
  - only squeak|whisper|croak
asthma_attack:
  - asthma|copd attack|flare|exacerbation
  - asthma|copd|croup ~3 @severe|bad|out_of_control
inhaler_failure:
  - inhaler|inhalers|puffer|nebulizer|reliever|puffs|nebs ~5 @not|stopped|barely working|helping|
    help|work|touching|touch|helped|worked|doing|done|lasting|cutting|making|made
  - inhaler|inhalers|puffer|puffs|nebulizer|reliever|nebs ~6 still|no_better|nothing|no_relief|
    no_help|no_effect|no_improvement|no_difference|no_change|useless|worse
  - neb|nebs|nebulizer|puffs|pumps ~4 still ~2 tight|wheez*|breathless|struggling
inhaler_unavailable:
  - inhaler|puffer|reliever <4> empty|ran_out|run_out|lost|cant_find|no|left
cyanosis:
  - lips|lip|face|tongue|mouth|gums <4> @blue !hair*|light|from_the_berries|beard
  - "@become @degree? blue|bluish|purple !in_the_cold|from|and_black|and_yellow|and_green"
  - "@other_person ~8 looks|looking|is|hes|shes blue|bluish"
  - nails|fingertips|nail_beds|fingernails <3> blue|bluish !in_the_cold|polish
choking:
  - is|hes|shes|im|still|keeps|started|baby|help choking
  - choking|choked on ~9 cant|wont|not|still|silent|no_sound|stuck
  - choking on
  - stuck|lodged|caught <3> windpipe|airway
  - clutching|grabbing|holding|clawing at? @owner throat
  - heimlich|back_blows|back_slaps
  - choking ~2 cant|help|wont|on_something|right_now
food_obstruction:
  - food|steak|meat|bone|chicken|something|grape|sweet|candy|pill|piece ~5 stuck|lodged|
    went_down_wrong|went_down_the_wrong
  - went down ~1 wrong

anaphylaxis:
  - "@suspected|in|into a|an? anaphylaxis|anaphylactic|anaphylaxia"
  - "@suspected a severe|bad|serious|massive|big|major allergic? reaction"
  - used|using|gave|given|took|injected|jabbed|did|stabbed|use ~3 epipen|epi_pen|epi|adrenaline_pen|
    auto_injector
  - need|wheres|find|without|no|forgot|left|have ~1 epipen|epi_pen now|.|,|and|with_me|on_me|at_home
  - severe|serious|major allergic reaction ~2 now|happening|right_now
airway_swelling:
  - "@airway <5> closing|closed|close_up|closes|shut|shutting|narrow*|constrict*|swelling|
    tightening|cerrando|seizing|shrinking|smaller|tighter|blocked|squeezed|strangl*"
  - tongue|tongues|uvula !and_its|and_it <5> @swollen|filling|fills
  - tongue ~3 @not fit
  - "@unable swallow ~3 spit|saliva"
tight_throat:
  - "@airway <4> tight|tightness|itchy|itching|swollen|funny|thick|weird|scratchy|tingl*|lump|fuzzy|
    prickly|strange"
mouth_tingling:
  - mouth|lips|lip|tongue <3> tingl*|itch*|numb|fizz*|buzzing|burning
face_swelling:
  - lip|lips|face|faces|eyes|mouth|eyelids|cheeks <4> @swollen
hives:
  - hives|welts|wheals|weals|urticaria|nettle_rash
  - bright_red|red and|, itch*
  - rash|itch*|red|blotch*|bumps|flushed|lumps <4> all_over|everywhere|whole_body|head_to_toe|
    covered|spreading
  - broke|breaking|broken|come|came|coming out|up in
cannot_swallow:
  - "@unable|hard_to|@difficulty swallow|swallowing !@medicine|big|large|the|these|those"
  - drooling
allergen_exposure:
  - stung|bee_sting|wasp|wasps|bee|bees|hornet*|yellow_jacket*|fire_ant*|allergic_reaction|
    a_reaction|reacting|im_allergic|hes_allergic|shes_allergic|is_allergic|allergic_to|nut_allergy|
    peanut_allergy|latex|hair_dye
  - "@food_allergen"
  - first|new|started ~1 dose|medication|tablet|pill|injection|shot|antibiotic*|meds|medicine
  - after|took|did|had|got|since|during ~4 shot|injection|jab|infusion|contrast|vaccine|drip|iv|dye|
    antibiotic*|bite
  - just_took|after_taking|after_my|after_the ~2 @medicine
  - just_ate|after_eating|at_a_restaurant|something_i_ate|ate_something
  - took|taken|had|started|after medication and|,
  - ate|eaten|had|contained|was ~4 egg|eggs|milk|dairy|soy|fish|wheat ~4 allergic|allergy
