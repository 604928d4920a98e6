# Bleeding.

vomiting_blood:
  - "@vomit ~6 @red|blood|bloody|sangre|coffee_ground*|coffee_granules !@lab_noun"
  - "@vomit ~1 black|red !wine"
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
  - "@vomit like ~1 coffee|tar|soil|dirt|mud"
coughing_blood:
  - cough*|spit|spits|spitting|spat|hacking|hacked|hawking !or_sneeze|that_tastes ~7 @red|blood|
    bloody !@lab_noun
  - hemoptysis|haemoptysis
  - blood !@lab_noun ~2 from|when|with|while ~1 cough*
  - coughed|coughing up blood
  - cough*|spitting|spit|bringing_up|sputum|phlegm ~5 froth*|foam*|pink_stuff|pink_fluid
  - spitting|coughing|coughed up? red
  - blood|bloody !@lab_noun <3> sputum|phlegm
  - spit|spits|sputum|phlegm is? pink|foamy|frothy
black_stool:
  - "@stool|number_#|toilet <6> black|tarry|tar|maroon|jet_black|coal|engine_oil|coffee_ground*|ink|
    negras|negra"
  - melena|melaena
  - passing|passed|pooping|pooing|shitting ~3 tar|maroon|black_stuff|black_liquid
# Dark stool is a sign of bleeding only with another cue.
dark_stool:
  - "@stool <4> dark|darker !green|yellow|urine|brown_as_usual"
bleeding_risk:
  - ulcer|ulcers|varices|cirrhosis|gi_bleed|stomach_bleed|internal_bleeding|bleeding_internally|
    polyp_removed|polypectomy
rectal_bleeding:
  - blood|bloody|@red !@lab_noun <5> @stool|toilet|loo|bowl|@bleed_site !right|left|of|lip|teeth
  - rectal_bleeding|hematochezia|haematochezia
  - bleeding|bled|gushing|pouring ~2 from|out_of @owner? @bleed_site
  - passed|passing ~3 jelly_like_blood|blood_and_jelly
bleeding:
  - bleeding|bleed|bled|nosebleed|sangrando|losing_blood|gash|nose_bleed|passing_clots|passed_clots|
    with_clots|and_clots|big_clots
  - theres|there_is|of|with|fresh|red|passing|passed|some|see|seeing|spitting|and|lost|losing|
    pissing|peeing blood !@lab_noun|transfusion*|culture*|group|clot|clots|supply|circulation|
    investigation*|examination|picture|gas|profile|urea|screen*
  - bright|dark red ~2 on|in|when|from ~2 paper|wipe|pad|underwear|pants|knickers|toilet|bed|sheets
  - wound ~3 open|opened|oozing|leaking|weeping
  - urine|pee ~2 pure|bright|dark? red
  - blood ~1 running|run|trickling|dripping down
  - filling|soaking a pad|tampon
  - urine|pee is|was blood
heavy_bleeding:
  - bleeding|bleed|bled ~2 heavily|a_lot|alot|badly|profusely|so_much|everywhere|loads|heavy|bad|
    like_a|like_crazy|buckets|heavier
  - heavy|severe|profuse|massive|major ~1 bleeding|blood_loss|bleed
  - "@large_amount of bright|dark|fresh? red? blood !@lab_noun"
  - so_much|too_much|pure|straight|nothing_but|just|its_all|was_all|covered_in|soaked_in|
    soaked_with|drenched_in|filled_with|filling_with blood !@lab_noun
  - clot|clots <5> golf|egg|eggs|fist|lemon|plum|palm|orange|tennis|baseball|huge|large|big|massive|
    giant|grapefruit|liver
  - toilet|bowl|pan|sink|bed|sheets|floor ~4 full_of_blood|all_red|bright_red|turned_red|red_with
  - hemorrhaging
  - urine|peeing|pee|urinating|urinated|bladder ~8 clots
  - blood !@lab_noun ~2 filling|filled|fills|covering|soaking|dripping
  - soaking|soaked|flooding|flooded|bleeding|bled|going through ~2 pad|pads|tampon*|clothes|sheets|
    underwear|trousers|pants
  - filled|filling|fills|soaked|soaking|covered ~3 with|in blood !@lab_noun
  - period|bleeding|blood !@lab_noun ~4 like_a_tap|like_a_faucet|like_a_hose|like_water|flooding|
    gushing|pouring
  - urinat*|urine|peeing ~5 blood ~20 .? ~10 clots
  - "@large_amount of maroon"
  - bowel_movements|@stool ~4 nothing but ~1 blood
  - gushing|pouring|streaming red|blood
  - bleed|bleeding|nosebleed|blood ~3 filled|filling|fills a|the ~1 bowl|cup|sink|bucket|toilet|
    towel
  - pad|pads|tampon|tampons|towels cant|wont|not keep|keeping up
  - drain ~3 filling|filled|full ~2 @red|blood
  - "lost|losing ~2 # litres|liters|pints|cups of blood"
  - bleeding through my|his|her|the skirt|dress|jeans|leggings|shorts|pajamas|pyjamas
  - hemorrhage|haemorrhage now|right_now|help
  - "@large_amount of dark|big|huge? clots"
  - gushing|pouring|running through|down @owner clothes|legs|trousers|pants
  - loses|losing|lost much|a_lot_of blood
  - filled|filling ~2 with bright|fresh|dark red? blood
  - soaking|soaked|flooding|filling ~1 pads|tampons
  - bleeding ~1 hard|fast|non_stop|nonstop|continuously
  - "@stool|@vomit|passing blood ,? a_lot|loads|lots !of"
uncontrolled_bleeding:
  - bleeding|blood|nosebleed|bleed|cut|wound|gash|sliced|slashed !@lab_noun|out|down|back|carbs|
    spotting ~10 @not|cant stop|stopping|stopped|slow|slowing|clot|clotting|get_it_to_stop|
    make_it_stop|control_it !eating|thinking|worrying|running|itching|sneezing|dropping|rising|
    going|craving|snacking
  - "@not|@unable stop|stopped|quit|control|slow the? bleeding|blood !@lab_noun"
  - blood|nose|wound|cut|gash|incision|stitches|vein|artery|fistula|bleeding !@lab_noun <5> @flowing
    !iron|rain|with_snot|vessel|thru_my|through_my|in_my|to_my|around
  - soak*|filling|filled|fill|bled|bleeding|going|changing|gone|flood*|saturat*|through ~4 pad|pads|
    tampon|tampons|maxi ~4 hour|minutes|hours|hourly
  - soak*|bled|bleeding|seeping|coming|gone|drenched|saturated ~1 through ~3 towel*|bandage*|
    dressing*|gauze|shirt|tshirt|cloth*|rag*|jeans|everything|mattress
  - towel*|bandage*|dressing*|gauze ~3 soaked|saturated|drenched|sodden|red
  - "nosebleed|nose_bleed|bleeding ~5 for|been|its|over|going_on|now|nearly|almost ~2 an_hour|
    #_minutes|half_an_hour|#_hours|hours"
  - bleeding_out|tourniquet_on
  - losing|lost so_much|a_lot_of|lots_of|loads_of|too_much blood
  - "still ~1 bleeding ~6 pressure|pressing|#_minutes|an_hour"
  - "pad|pads|tampon|tampons every|an|per|each|in #|half_an|half|an|under_an? minutes|hour"
  - mouth|throat ~3 filling|full|fills ~2 blood
  - cough*|@vomit|spitting|swallowing ~4 @large_amount|clots ~1 blood
  - blood ~2 keeps|still|just coming|flowing|running|soaking
  - blood|bleeding !@lab_noun ~3 all_over|everywhere
  - wound|incision|stitches ~8 @flowing
  - vein|artery|fistula|varices ~4 burst|ruptured|popped|opened
  - nose ~2 wont_stop ~10 minutes|hour|throat
  - spurting|squirting_out|spraying_out|pumping_out
  - "bleeding ~12 for|since ~1 #_hours|hours|an_hour"
  - filling|fills|filled @owner mouth ~6 blood|hours
  - bloods pumping|spurting|pouring|gushing|everywhere
  - cut|sliced|slashed|knife|blade|laid_open|scab ~12 @flowing|squirting|pulsing_out
  - still pulsing|pumping|pouring|spurting|gushing
  - "@unable get|make it|them to? stop|quit bleeding"
  - put|tied|applied|using|used|made a tourniquet
  - cut|hit|nicked|sliced|severed|got|its|through|from an artery
  - "@wound ~3 burst_open"
  - squirting|spurting|pulsing in time with
  - "soaked|soaking # ~1 towels|bandages|dressings"
  - towel|towels|bandage|dressing ~4 is|are dripping
  - boot|shoe is? filling up|with_blood
