# Bleeding.

vomiting_blood:
  - "@vomit ~6 @red|blood|bloody|sangre|coffee_ground*|coffee_granules !@lab_noun"
  - "@vomit ~1 black|red !wine"
  - "@vomit ~4 like ~2 coffee|tar|soil|dirt|mud"
  - blood|coffee_ground*|coffee_granules|@red !@lab_noun ~4 vomit|sick|puke|came_up|coming_up
  - vomit|sick|puke ~4 looks|looked|is|was ~2 black|red|coffee|bloody|tar
  - bloody_vomit|hematemesis|haematemesis
  - vomit|sick|puke ~3 has|had|with|full_of|contains ~1 blood|@red !@lab_noun
  - "@vomit ~12 mixed_with|full_of|streaked_with|was|had blood !@lab_noun"
coughing_blood:
  - cough*|spitting|spat|hacking|hacked ~7 @red|blood|pink|froth*|foam* !@lab_noun
  - hemoptysis|haemoptysis
  - blood !@lab_noun ~2 from|when|with|while ~1 cough*
  - coughed|coughing up blood
black_stool:
  - "@stool|number_#|toilet <6> black|tarry|tar|maroon|jet_black"
  - melena|melaena
rectal_bleeding:
  - blood|bloody|@red !@lab_noun <5> @stool|toilet|loo|bowl|rectum|bum|bottom|back_passage|anus|
    butt|backside|ass
  - rectal_bleeding|bleeding_from_my_rectum|bleeding_from_my_bottom
bleeding:
  - bleeding|bleed|bled|nosebleed|sangrando|clots|bright_red|losing_blood|gash|wound
  - theres|there_is|of|with|in|fresh|red|passing|passed|some|see|seeing|spitting|and blood
    !@lab_noun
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
uncontrolled_bleeding:
  - bleeding|blood|nosebleed|bleed|cut|wound|gash|sliced|slashed !@lab_noun|out|down|back|carbs ~10
    @not|cant stop|stopping|stopped|slow|slowing|clot|clotting|get_it_to_stop|make_it_stop|
    control_it !eating|thinking|worrying|running|itching|sneezing|dropping|rising|going|craving|
    snacking
  - "@not|@unable stop|stopped|control|slow the? bleeding|blood !@lab_noun"
  - blood|nose|wound|cut|gash|incision|stitches|vein|artery|fistula|bleeding !@lab_noun <5> @flowing
    !iron|rain|with_snot
  - soak*|filling|filled|fill|bled|bleeding|going|changing|gone|flood*|saturat*|through ~4 pad|pads|
    tampon|tampons|maxi ~4 hour|minutes|hours|hourly
  - soak*|bled|bleeding|seeping|coming|gone|drenched|saturated ~1 through ~3 towel*|bandage*|
    dressing*|gauze|shirt|tshirt|cloth*|rag*|jeans|everything|mattress
  - towel*|bandage*|dressing*|gauze ~3 soaked|saturated|drenched|sodden|red
  - "nosebleed|nose_bleed|bleeding ~5 for|been|its|over|going_on|now|nearly|almost ~2 an_hour|
    #_minutes|half_an_hour|#_hours|hours"
  - bleeding_out|an_artery|tourniquet|burst_open
  - losing|lost so_much|a_lot_of|lots_of|loads_of|too_much blood
  - "still ~1 bleeding ~6 pressure|pressing|#_minutes|an_hour"
  - "pad|pads|tampon|tampons every|an|per|each|in #|half_an|half|an|under_an? minutes|hour"
  - mouth|throat ~3 filling|full|fills ~2 blood
  - cough*|@vomit|spitting|swallowing ~4 @large_amount|clots ~1 blood
  - blood ~2 keeps|still|just coming|flowing|running|soaking
  - blood|bleeding !@lab_noun ~3 all_over|everywhere
  - wound|incision|stitches ~8 @flowing
  - vein|artery|fistula|varices ~2 burst|ruptured|popped|opened
  - nose ~2 wont_stop ~10 minutes|hour|throat
  - spurting|squirting_out|spraying_out|pumping_out
  - "bleeding ~12 for|since ~1 #_hours|hours|an_hour"
  - filling|fills|filled @owner mouth ~6 blood|hours
