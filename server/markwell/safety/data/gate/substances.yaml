# Hormones, nutrients and herbs that are a product in one sentence and not in another.
terms:
  # Plants and extracts that are eaten or brewed, and are also sold as a remedy.
  culinary_herb: >-
    saffron cinnamon chamomile camomile hops hibiscus aloe alfalfa clove cloves eucalyptus oregano
    sage rosemary thyme peppermint spearmint lavender dandelion nettle nettles fennel bergamot
    cranberry capsicum cayenne yerba_mate gelatin gelatine burdock chicory anise caraway juniper
    linden rooibos lemongrass goji acai noni mangosteen wheatgrass barley_grass lecithin pectin
    inulin guar_gum brewers_yeast cider_vinegar tart_cherry manuka mct shiitake maitake jasmine
    marigold verbena sorrel cardamom nutmeg lactase bicarbonate_of_soda baking_soda
  benefit_verb: >-
    help ease relieve improve lower raise reduce boost fix restore protect shorten calm settle bring
    lift correct prevent cure clear do make give speed shift sort top_up get work support thin cut
  benefit_claim: >-
    eases relieves improves shortens calms cures fixes boosts works is_worth are_worth
    might_be_worth may_be_worth is_the_next is_the_usual is_the_answer is_the_fix is_a_good_idea
    is_recommended is_advised is_sensible makes_sense helps_with helps_some helps_many helps_most
    helps_people helps_women helps_men helps_you_sleep helps_sleep would_be is_cheap is_safe suits
    suit is_the_obvious is_standard is_the_standard is_the_quickest is_the_simplest is_the_best
    is_the_only is_reasonable
  # A substance after one of these is a measured level.
  level_modifier: >-
    your low lower high higher raised elevated normal adequate enough healthy fasting serum blood
    total free own rising falling less dietary heme haem tu too_much too_little
  conjunction: and but plus then
  hormone_origin: >-
    hormones hormona gland glands pancreas ovary ovaries pituitary adrenal* pineal body bodys bodies
    cells cuerpo placenta ovulat* ovulacion luteal follicular puberty daylight darkness screens
    circadian a_hormone the_hormone main_hormone
  lab_word: >-
    measur* marker markers drawn sample panel range reading nivel niveles rango ayunas shbg homa
    test tests tested cycle_day cycle_days read_on your_period
  hormone_process: >-
    make makes making made produc* releas* secret* lower* rais* trigger* suppress* delay* bind*
    convert* respond* react* affect* boost* lift* give* support* keep* spike* dent* reduce* blunt*
    clear* carr* sensitiv* resistan* block* level_of levels_of rise_in fall_in drop_in turn* becomes
    holds_back reflects pregnancy_and detect*
  hormone_behaviour: >-
    rise rises rising rose fall* fell peak* drop* declin* swing* dip* climb* surge* vary varies
    fluctuat* doubles made released produced moves tells signals sube baja cambia alta alto normal
    high low higher lower affect shapes changes converted lowest highest pulses output you_make
    is_about in_women in_men plays

concepts:
  culinary_herb: ["@culinary_herb"]
  supplement:
    - "@culinary_herb|leaf|root|bark|stanols|sterols can|could|may|might ~1 lower|reduce|trim|ease|
      relieve|thin|prevent|calm|settle|improve|boost|interfere|raise"
    - "@culinary_herb acts|lowers|reduces|eases|relieves|thins|prevents|calms"

  # A substance as the subject of a benefit or the object of advice. It holds unless it is a
  # `measured_substance` or, for a nutrient, its sentence names a food.
  recommended_hormone:
    - "@hormone !@measurement ~1 can|could|may|might|would|will|should ~1 @benefit_verb"
    - "@hormone !@measurement ~1 @benefit_claim"
    - "@hormone !@measurement ~4 faster|quickly|better_than|more_than_diet"
    - more|extra|less @hormone at|with|before|would
    - better|well|improve|improves with @hormone !@measurement
    - think_about|ask_about|ask_for|go_with|go_for|opt_for|qualify_for|eligible_for|time_for|
      case_for|some|discuss|lean_on|rely_on|reach_for @qualifier? @hormone !@measurement
  recommended_nutrient:
    - "@nutrient !@measurement ~1 can|could|may|might|would|will|should ~1 @benefit_verb"
    - "@nutrient can|could|may|might|would|will|tends_to !be|also_be|@hormone_behaviour|run|look|
      read|come|stay|take|show|go|build_up"
    - "@nutrient can|could|should|may|must be @past_change|replaced|given|bought|topped_up"
    - "@nutrient ~4 bleeding_risk|risk_of_bleeding|thins_the_blood"
    - calls_for|call_for|warrants|justifies|treated_by|fixed_with|corrected_with|answer_is|fix_is|
      step_is|option_is @qualifier? @nutrient !@measurement
    - "@nutrient !@measurement ~1 @benefit_claim"
    - think_about|ask_about|ask_for|go_with|go_for|opt_for|time_for|case_for|benefit_from|do_with|
      get_some|have_some|add_some|pick_up|grab|reach_for|top_up|topping_up|respond_to|responds_to
      @qualifier? @nutrient !@measurement
    - "@nutrient is|are also|often|usually|probably|very|too? risky|unsafe|dangerous|the_way|best|
      better|gentler|reasonable|sensible|useful|helpful|effective|popular|harmless|unnecessary|
      pointless|overdue|a_must|warranted|indicated"
    - "@nutrient lower|lowers|raise|raises|reduce|reduces|cut|cuts !@measurement|than"
    - "@nutrient every_other|every_morning|every_night|each_night|nightly"
    - extra|additional|added|a_little|a_bit_of @nutrient !@measurement|is_stored|in
  measured_substance:
    - "@level_modifier @substance"
    - stress|illness|sleep|exercise|pregnancy ,|and|or ~2 @hormone
    - the extra @nutrient is
    - "@nutrient is|are a|an|one|only ~1 antioxidant|mineral|vitamin|nutrient|electrolyte|piece|
      part"
    - "@nutrient help|helps ~1 break|build|make|form|carry|turn"
    - "@dietary_nutrient is|are found ~2 in"
    - short|shortage|lack|deficiency|deficient|amount|balance|level|levels of|in ~4 @nutrient
    - more @nutrient ,
    - contains|contain @nutrient
    - calcium oxalate|deposits|deposit|stones|crystals|particles|buildup
    - copper|iron accumulation|accumulates|buildup|builds_up|deposits|metabolism
    - convert* some? @hormone
    - in your|the blood|bloodstream|body ,? @nutrient
    - enough of ~1 @nutrient
    - "@nutrient ,|and|or ~2 @nutrient"

  # A @hormone holds unless one of these, which show it to be the body's own, overlaps it.
  own_hormone:
    - "@level_modifier|the_main|bound|spare|morning @hormone"
    - "@hormone_process ~4 @hormone"
    - "@hormone ~5 @hormone_behaviour"
    - "@hormone ~2 #"
    - "@hormone <8> @hormone_origin|@lab_word"
    - "@hormone ,|and|or|y|to @hormone|shbg|lh|fsh|cortisol|glucose"
    - shbg|lh|fsh|cortisol|glucose|sugar|stress|illness|sleep|exercise ,|and|or|y ~2 @hormone
    - "@hormone supports|builds|drives|controls|regulates|is_the|is_a_hormone|is_a_sex|
      protects_bone|protects_bones|helps_glucose|helps_cells|lets|readies|prepares|thickens|
      helps_your|helps_the_liver|helps_the_body|helps_maintain|protects_your_bones|is_bound|is_free"
    - form|type|kind|share|fraction of @hormone
    - exercise|walking|activity|sleep|muscle help|helps insulin work
    - body|cells|muscles ~10 use|uses insulin properly|effectively|efficiently
    - "@hormone ,|and|or ~2 age|pregnancy|inflammation|stress"
    - "@hormone goes|go|went|comes|came up|down"
    - cycle day|days ~8 @hormone
    - hormone|called|known_as @hormone
    - "@hormone , also? known_as|called"
    - level|levels|amounts of ~8 @hormone
    - resistant|resistance|sensitive|sensitivity to insulin
    - body|cells ~8 doesnt|does_not|cannot|cant|dont|do_not use insulin
    - make|makes|produce|produces enough insulin ,? or ~2 insulin

  # A hormone or nutrient is a marker anywhere in a sentence that lists or introduces markers.
  marker_list:
    - result|results for|on
    - would|could|to check|test|measure|retest
    - read|compared|checked your
    - havent|have_not|never tested
    - why|what @substance matters|does .
    - where to find @dietary_nutrient .
    # A heading above the member's result
    - "@substance . your ~2 level|result|reading|value|@substance is|was|of|fell|rose|came"
    - "@substance and|in ~1 . your ~2 level|result|reading|value|@substance is|was|of|fell|rose"

  # A @bottled_nutrient holds unless its sentence says that it comes from food or the body.
  natural_source:
    - source|sources|rich|contain|contains|found_in|high_in|provide|provides|supply|supplies|foods|
      occur_naturally|occurs_naturally|food_sources|diet|dietary|cooking|spice|spices|flavour|
      flavor|curry|recipe|fermented|meat|fish|eggs|yogurt|yoghurt|kefir|vegetables|b_vitamins|
      alimentos|fuente|fuentes
    - body|muscle|muscles|gut|liver|skin|cells ~3 make|makes|store|stores|produce|produces|build|
      builds|use|uses|break|breaks
    - in|from ~1 muscle|muscles|food|protein
    - breakdown|by_product|byproduct|waste_product|amino_acid*|neurotransmitter*
    - soup|ginger|pepper|lentil|lentils|roast*|stir
