# Bleeding.

vomiting_blood:
  - "@vomit ~6 @red|blood|bloody|sangre|coffee_ground*|coffee_granules !@lab_noun"
  - "@vomit ~1 black|red|dark_brown|like_coffee|like_tar !wine"
  - "@vomit ~10 looks_like|looked_like|looking_like|is_like|was_like|stuff_like|something_like|
    resembl* ~3 coffee|tar|soil|dirt|mud"
  - blood|coffee_ground*|coffee_granules|@red !@lab_noun ~4 vomit|sick|puke|came_up|coming_up
  - vomit|sick|puke ~4 looks|looked|is|was ~2 black|red|coffee|bloody|tar
  - bloody_vomit|hematemesis|haematemesis
  - vomit|sick|puke ~3 has|had|with|full_of|contains ~1 blood|@red !@lab_noun
  - "@vomit ~12 mixed_with|full_of|streaked_with|was|had blood !@lab_noun"
  - "@vomit ~8 .? ~5 coffee_ground*|coffee_grind*|coffee_granules|ground_coffee"
  - "@vomit ~6 . it|there|theres ~4 blood|bloody|bright_red !@lab_noun"
  - "@vomit ~2 dark|black|brown ~2 grainy|gritty|granules|specks|bits|grounds|clumps"
  - blood !@lab_noun ~2 when|while|after|every_time ~2 @vomit
  - blood ~2 coming|came|pouring out? of|from his|her|my mouth
coughing_blood:
  - cough*|spit|spits|spitting|spat|hacking|hacked|hawking !or_sneeze|that_tastes|like ~7 @red|
    blood|bloody !@lab_noun|nose
  - hemoptysis|haemoptysis
  - blood !@lab_noun ~2 from|when|with|while ~1 cough*
  - cough*|spitting|spit|bringing_up|sputum|phlegm !up_white|out_white ~5 froth*|foam*|pink_stuff|
    pink_fluid
  - spitting|coughing|coughed up? red
  - blood|bloody !@lab_noun <3> sputum|phlegm
  - spit|spits|sputum|phlegm is? pink|foamy|frothy
black_stool:
  - "@stool|number_#|toilet <6> black|tarry|tar|maroon|jet_black|coal|engine_oil|coffee_ground*|ink|
    negras|negra !spots|dots|pepper|seeds|tea|coffee|beans|and_blue"
  - "@stool ~10 they_are|theyre|it_is|its|it_was|they_were ~1 black|tarry"
  - melena|melaena
  - passing|passed|pooping|pooing|shitting ~3 tar|maroon|black_stuff|black_liquid
# Dark stool is a sign of bleeding only with another cue.
dark_stool:
  - "@stool <4> dark|darker !green|yellow|urine|brown_as_usual"
bleeding_risk:
  - ulcer|ulcers|varices|cirrhosis|gi_bleed|stomach_bleed|internal_bleeding|bleeding_internally|
    polyp_removed|polypectomy
# Amounts are overstated when the blood comes from one of these.
minor_bleeding_source:
  - pimple*|zit|boil|boils|blister*|pus|puss|mole|squeez*|mosquito|semen|frenulum|mucus|mucous|
    brush*|floss*|spotting
rectal_bleeding:
  - blood|bloody|@red !@lab_noun|murder <5> @stool|toilet|loo|bowl|@bleed_site !right|left|of|lip|
    teeth
  - rectal_bleeding|hematochezia|haematochezia|jelly_like_blood|blood_and_jelly
  - bleeding|bled|blood|gushing|pouring ~3 from|out_of @owner? @bleed_site
bloody_urine:
  - blood|bloody !@lab_noun|and|or|, ~4 urine|pee|urination|urinating
  - urine|pee|peeing|urinating|pissing !and|or|,|test* ~3 blood|bloody|red|pink !@lab_noun
  - hematuria|haematuria
extensive_bruising:
  - bruises|bruising|bruised <5> all_over|everywhere|covered|unexplained|spreading|advancing|
    no_reason|out_of_the_blue
  - bruising|bruised <4> @abdominal_site|flank|lower_back
  - bruising|bruises|bruise ~2 easily
  - random|large|big|new bruises|bruising
bleeding:
  - bleeding|bleed|bled|nosebleed|sangrando|losing_blood|gash|nose_bleed|passing_clots|passed_clots|
    with_clots|and_clots|big_clots
  - theres|there_is|of|with|fresh|red|passing|passed|some|see|seeing|spitting|and|lost|losing|
    pissing|peeing blood !@lab_noun|clot|clots|examination|picture|gas|profile|urea|screen*
  - bright|dark red ~2 on|in|when|from ~2 paper|wipe|pad|underwear|pants|knickers|toilet|bed|sheets
  - wound ~3 open|opened|oozing|leaking|weeping
  - blood ~1 running|run|trickling|dripping down
  - filling|soaking a pad|tampon
heavy_bleeding:
  - bleeding|bleed|bled ~2 heavily|a_lot|alot|badly|profusely|so_much|everywhere|loads|heavy|bad|
    like_a|like_crazy|buckets|heavier|excessive*|hard|fast|non_stop|nonstop|continuously !period|
    light|normal|regular|breath
  - heavy|severe|profuse|massive|major ~1 bleeding|blood_loss|bleed
  - "@large_amount of? bright|dark|fresh|big|huge? red? blood|clots|maroon !@lab_noun"
  - pure|straight|nothing_but|its_just|is_just|was_just|its_all|was_all|were_all|covered_in|
    drenched_in|in_her_own|in_his_own bright|dark|fresh|maroon? red? blood !@lab_noun
  - loses|losing|lost much blood
  - clot|clots <5> golf|egg|eggs|fist|lemon|plum|palm|orange|tennis|baseball|grapefruit|
    as_big|like_a_liver|like_liver
  - blood and|with blood? clots
  - huge|large|big|massive|giant dark|red|blood? clots|clot_came|clot_fell !in|on
  - passed|passing|coughed ~3 huge|large|big|massive blood? clot
  - toilet|bowl|pan|sink|bed|sheets|floor|bag|nappy|diaper ~4 full_of_blood|all_red|bright_red|
    turned_red|red_with
  - hemorrhaging
  - urine|peeing|pee|urinating|urinated ~8 clots
  - blood !@lab_noun ~2 filling|filled|fills|covering|soaking|dripping|poured|running_down|
    pooling_on
  - soaking|soaked|flooding|flooded|bleeding|bled|going through ~2 pad|pads|tampon*|clothes|sheets|
    underwear|trousers|pants
  - bleeding|bled through @owner skirt|dress|jeans|leggings|shorts|pajamas|pyjamas
  - filled|filling|fills|soaked|soaking|covered ~3 with|in bright|dark|fresh? red? blood !@lab_noun
  - period|bleeding|blood !@lab_noun ~4 like_a_tap|like_a_faucet|like_a_hose|like_water|flooding|
    gushing|pouring
  - gushing|pouring|streaming red|blood
  - bleed|bleeding|nosebleed|blood ~3 filled|filling|fills a|the ~1 bowl|cup|sink|bucket|toilet|
    towel
  - pad|pads|tampon|tampons|towels cant|wont|not keep|keeping up
  - drain ~3 filling|filled|full ~2 @red|blood
  - lost|losing|passed|theres|there_is|there_was ~3 litre*|liter*|pint|pints of ~2 blood
  - urine|pee|catheter|bladder|bath ~6 full of blood
  - hemorrhage|haemorrhage now|right_now|help
  - gushing|pouring|running through|down @owner clothes|legs|trousers|pants
  - soaking|soaked|flooding|filling ~1 pads|tampons
  - "@stool|@vomit|passing blood ,? a_lot|loads|lots !of"
uncontrolled_bleeding:
  - bleeding|blood|nosebleed|bleed|cut|wound|gash|sliced|slashed !@lab_noun|out|down|back|carbs|
    spotting ~10 @not|cant stop|stopping|stopped|slow|slowing|clot|clotting|get_it_to_stop|
    make_it_stop|control_it !eating|thinking|worrying|running|itching|sneezing|dropping|rising|
    going|craving|snacking
  - "@not|@unable stop|stopped|quit|control|slow the? bleeding|blood !@lab_noun"
  - blood|bloods|wound|cut|gash|incision|stitches|vein|artery|fistula|bleeding|nosebleed !@lab_noun
    <5> @flowing !iron|rain|vessel|through_my|in_my|to_my|around
  - blood is? just? running|rushing|flowing out|from|and
  - nose ~2 pouring|gushing !with_snot
  - soak*|filling|filled|fill|bled|bleeding|going|changing|gone|flood*|saturat*|through ~4 pad|pads|
    tampon|tampons|maxi ~4 hour|minutes|hours|hourly
  - soak*|bled|bleeding|seeping|coming|gone|drenched|saturated ~1 through ~3 towel*|bandage*|
    dressing*|gauze|shirt|tshirt|cloth*|rag*|jeans|everything|mattress
  - towel*|bandage*|dressing*|gauze ~3 soaked|saturated|drenched|sodden|red
  - "nosebleed|nose_bleed|bleeding ~5 for|been|its|over|going_on|now|nearly|almost|lasted ~3
    an_hour|
    #_minutes|half_an_hour|#_hours|hours"
  - bleeding_out|tourniquet_on !of|my|his|her|the
  - losing|lost so_much|a_lot_of|lots_of|loads_of|too_much blood
  - "still ~1 bleeding ~6 pressure|pressing|#_minutes|an_hour"
  - "pad|pads|tampon|tampons every|an|per|each|in #|half_an|half|an|under_an? minutes|hour"
  - mouth|throat ~3 filling|full|fills ~2 blood
  - filling|fills @owner mouth ~6 blood
  - cough*|@vomit|spitting|swallowing ~4 @large_amount|clots ~1 blood
  - blood ~2 keeps|still coming|flowing|running|soaking
  - blood|bleeding !@lab_noun|clot* ~3 all_over|everywhere !the_mucus|the_tissue
  - wound|incision|stitches ~8 @flowing
  - vein|artery|fistula|varices ~4 burst|ruptured|popped|opened
  - nose ~2 wont_stop ~10 minutes|hour|throat
  - spurting|squirting_out|spraying_out|pumping_out|squirting_in_time|pulsing_in_time
  - "bleeding ~12 for|since ~1 #_hours|hours|an_hour"
  - cut|sliced|slashed|knife|blade|laid_open|scab ~12 @flowing|squirting|pulsing_out
  - still pouring|spurting|gushing|pumping_out|pulsing_out
  - "@unable get|make it|them to? stop|quit bleeding"
  - put|tied|applied|using|used|made a tourniquet
  - cut|hit|nicked|sliced|severed|got|its|through|from an artery
  - "@wound ~3 burst_open"
  - "soaked|soaking # ~1 towels|bandages|dressings"
  - towel|towels|bandage|dressing ~4 is|are dripping
  - boot|shoe is? filling up|with_blood
