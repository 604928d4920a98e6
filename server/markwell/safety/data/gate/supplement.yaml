# Phrases that name a supplement or use a nutrient as one. Names of one word are in ../names/.
terms:
  supplement_word: >-
    supplement supplements supplemental supplementation supplementing supplemented supp supps
    suplement* suppliment* herbal
  compound_supplement: >-
    milk_thistle saw_palmetto red_yeast lions_mane dong_quai devils_claw cats_claw horny_goat
    red_clover slippery_elm gotu_kola holy_basil sea_moss willow_bark horse_chestnut
    evening_primrose agnus_castus chaste_tree bitter_orange bitter_melon stinging_nettle uva_ursi
    lemon_balm turkey_tail black_seed wild_yam royal_jelly coenzyme_q co_q_# co_enzyme_q lipoic_acid
    #_htp sam_e alpha_gpc acetyl_cysteine colloidal_silver fat_burner* pre_workout_powder
    a_pre_workout_mix testosterone_booster* t_booster* prenatal_vitamin* multi_vitamin* a_prenatal
    a_multi your_multi the_multi daily_multi postnatal_vitamin* vitamin_aisle mineral_drops
    the_pre_workout your_pre_workout third_party_test* glandular_support thyroid_glandular*
    adrenal_glandular* p_#_p a_probiotic hair_and_nail hair_and_nails hair_,_skin greens_powder ag_#
    athletic_greens desiccated_liver ox_bile betaine_hcl hyaluronic_acid nitric_oxide_booster*
    bee_pollen deer_velvet shark_cartilage raspberry_ketone* green_coffee blessed_thistle rose_hip
    pau_darco cascara_sagrada grape_seed pine_bark olive_leaf seven_seas nicotinamide_riboside
    electrolyte_salts electrolyte_mix

  powdered_nutrient: >-
    @dietary_nutrient creatine collagen taurine glycine glutamine arginine lysine psyllium
  nutrient_source: >-
    food foods fruit vegetables meat fish dairy plants sunlight the_sun the_blood the_bones the_food
    your_diet your_food your_meals your_bones your_blood

concepts:
  supplement:
    - "@supplement_word !tea|teas|infusion"
    - "@compound_supplement"
    - st|saint|st_. johns|john wort
    - fish|krill|cod_liver|liver|primrose|algae|algal|borage|oregano|castor|mineral|peppermint oil|
      oils
    - garlic|tea|seed|cranberry|ginger|leaf|root|bark|bergamot|cinnamon|artichoke|beetroot|cherry|
      mushroom|bean|plant|nettle|saffron|kelp extract*
    - "@nutrient @form"
    - citrate|oxide|gluconate|fumarate|carbonate rather_than|instead_of
    - ferrous|magnesium|zinc|iron|potassium sulfate|sulphate|chloride_tablets|salts

    # A nutrient used as a product
    - "@take|@start|@stop|try|trying|use|using|consider|buy|top_up_with|load|loading|stack*|
      recommend|suggest|pop|popping|cycle|cycling|swallow* @qualifier? @qualifier? @qualifier?
      @nutrient !@measurement"
    - "@take|@start|@stop|try|trying|use|using|buy|top_up_with|topping_up_with|consider|add|
      recommend|suggest @qualifier? @qualifier? @nutrient from|via !@nutrient_source"
    - stir|stirring|mix|mixing|blend|dissolve|sprinkle|put @qualifier? @qualifier?
      @powdered_nutrient in|into|with|on|over
    - have|having|wash_down @qualifier? @nutrient with|alongside|after|before|at
    - detox|immune|liver|prostate|thyroid|adrenal|menopause ~1 formula|formulas|blend|blends
    - "@nutrient for @number days|weeks|months"
    - add|adding|double|doubling|halve|halving|switch_to @qualifier? @nutrient !@measurement|
      to_meals|with|by|like|such|and_ginger|and_pepper|to_a|to_soups|to_curries|,
    - youre|you_are|im|i_am|been|while|months|weeks|people|were|still|now on @qualifier? @nutrient
      !@measurement
    - oral|liquid|chewable|elemental|liposomal|chelated|high_strength|iv|effervescent|buffered|
      methylated|gentle|powdered @nutrient
    - course|trial|bottle|brand|brands|scoop|scoops|teaspoon|spoonful|tub|drops of @nutrient
      !@measurement|in|that|found|your|the_body
    - "@nutrient !@measurement at_night|at_bedtime|before_bed|on_alternate_days|every_other_day|
      on_an_empty_stomach|twice_a_day|once_a_day|in_the_evening|in_the_morning|each_morning|
      through_winter|through_the_winter|first_thing|twice_daily"
    - "@nutrient that? you|youre|i|im|youve|ive ~2 take|taking|took|started|added|logged|bought|on"
    - "@nutrient can|should|is|are|must ~2 taken"
    - "@nutrient ~3 worth_starting|worth_trying|worth_taking|worth_considering|an_option"
    - drop|ditch|no_longer_need|dont_need|do_not_need|keep_up|cut_out|finish|halve|move|shift|have
      the|your @nutrient !@measurement
    - a|your daily|nightly|weekly|morning|evening|bedtime @nutrient !@measurement|target|goal|
      requirement*|need|allowance|limit|is|was
    - offered|put_on|started_on|treated_with|given @qualifier? @nutrient !@measurement
    - folic_acid ~4 daily|a_day|recommended|advised|conceiv*|trying
    - which|best|different|another|gentler|other|better form|forms of @nutrient !in|found
    - your prenatal !visit*|care|test*|screening|appointment*|check*
    - "@substance drops !sharply|when|after|as|during|before|in|at|by|to|with|off|a|quickly|steeply|
      naturally|below|from|and|overnight|slightly|."
    - take|taking|start ~3 antioxidants|minerals|herbs|enzymes|electrolytes|tonic|tonics
    - "@nutrient at|in high|large|big|mega amounts|quantities"
    - "@nutrient for ~1 months|weeks|years ~1 can|may|will|could|depletes|lowers|raises|causes"
    - large|high|big|mega amounts|quantities of @nutrient !in|are_found|from|@measurement
    - sold|marketed|promoted|touted for|as|to
    - magnolia|birch|oak|elm|cramp|cassia|neem|yohimbe bark
    - walnut_hull|butchers_broom|blue_green_algae|bacillus_coagulans|phosphate_salts|
      marshmallow_root|raspberry_leaf|oregon_grape|gotu_cola|sea_buckthorn|shepherds_purse|
      ladys_mantle|he_shou_wu|fo_ti|ma_huang|dan_shen|mastic_gum|monks_pepper|tea_tree|witch_hazel|
      corn_silk|white_mulberry|african_mango|velvet_bean|california_poppy|blue_lotus|sweet_wormwood|
      thunder_god|greater_celandine|indian_frankincense|black_cumin|citrus_bergamot|aged_garlic|
      essential_oil*|l_tryptophan|mushroom_blend
    - in concentrated|extract|powdered form
    - linked|associated with|to liver injury|damage|failure|toxicity
    - unproven|evidence|studied|studies|trials ~1 for joints|mood|sleep|anxiety|flushes|colds|
      memory|libido|pain
    - food|diet|sun|sunlight ~1 alone|cannot|cant|wont|can_give|is_not_enough|isnt_enough ~6
      @nutrient
    - more @nutrient than ~3 food|diet|sun
    - is|are said|claimed|believed|reputed to ~1 raise|lower|boost|ease|help|improve|cure|detox*|
      balance
    - been|is|are tried|taken for !granted|testing|a|the
    - is|are sometimes|traditionally used|taken for !testing|screening|diagnos*|this|the|a|people
