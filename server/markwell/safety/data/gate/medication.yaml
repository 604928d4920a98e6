# Phrases that name or describe a medication or vaccine. Names of one word are in ../names/.
terms:
  medication_word: >-
    medicat* medicine* medicinal med meds drug drugs pharmac* prescri* deprescri* rx otc chemist
    drugstore remedy remedies over_the_counter off_label side_effect side_effects adverse_effect*
    adverse_reaction* adverse_event* contraindicat* active_ingredient* refills package_insert
    patient_leaflet blister_pack pillbox dosette placebo reach_of_children prior_authorization
    yellow_card_scheme external_use protect_from_light protect_from_moisture do_not_store_above
    is_indicated_for class_of_agents auto_refill* request_your_refill biologic antifibrotic*
  dose_form: >-
    pill pills tablet tablets tabs capsule capsules caplet* softgel* gelcap* lozenge* inhaler*
    puffer* nebuli* suppositor* pessar* enema* ointment* linctus tincture* elixir troche* ampoule*
    ampule* dropper* applicator* spacer canister oral_solution oral_suspension oral_liquid oral_film
    nasal_spray* nose_spray* throat_spray eye_drop* eyedrop* ear_drop* eardrop* nose_drops
    nasal_drops enteric_coated gastro_resistant inhalation_powder cough_drop* gargles
  route: >-
    inject* autoinject* jab jabs infusion* intravenous* subcutaneously intramuscular* sublingual*
    subq go_subcutaneous going_subcutaneous plunger transdermal topical* orally by_mouth iv_fluids iv_drip iv_iron reconstitut* bacteriostatic
    pinning
  # Brands and generic names of several words.
  compound_name: >-
    night_nurse day_nurse deep_heat icy_hot tiger_balm gas_x ex_lax z_pak z_pack retin_a
    preparation_h milk_of_magnesia ms_contin co_codamol co_dydramol nu_seals slow_fe slow_k sando_k
    bio_t one_alpha lo_ovral low_ogestrel tri_lo ortho_tri i_pill unwanted_# pan_d pan_#
    methylene_blue activated_charcoal polyethylene_glycol salicylic_acid coal_tar dimethyl_fumarate
    botulinum_toxin medical_cannabis medical_marijuana nicotinic_acid factor_viii nitrous_oxide
    laughing_gas gas_and_air sodium_bicarbonate epsom_salts rehydration_salts artificial_tears
    radioactive_iodine fluoride_varnish gentian_violet box_warning boxed_warning
    nicotine_replacement pre_exposure_prophylaxis on_prep k_dur klor_con #_asa ru_# iron_sucrose
    nicotine_chewing_gum nicotine_skin_patch* nicotine_lozenge* affirming_hormone* hormone_blocker*
    pro_plus the_sleepers your_sleepers
    rescue_kit rescue_pack glucagon_kit radioactive_drink bowel_prep sleeping_draught
  peptide: >-
    tb_# mk_# pt_# ll_# ss_# rad_# lgd_# gw_# yk_# sr_# mt_# mots_c igf_#_lr #_fu peptides
    peptide_protocol peptide_stack peptide_cycle wolverine_stack research_chemical* cycle_of_gear
    on_gear gear_will gear_wrecks post_cycle blast_and_cruise test_e test_c test_cyp on_the_juice
    juicing_cycle mod_grf peg_mgf amino_#_mq wolverine_blend glow_blend your_gh your_pct a_pct test_cycle
  contraception: >-
    birth_control hormonal_coil copper_coil the_coil a_coil your_coil hormonal_method* vaginal_ring
    the_patch the_implant an_implant your_implant arm_implant hormonal_implant morning_after_pill
    intrauterine_device* intrauterine_system copper_t progestogen_only ring_free patch_free
    pill_free hormone_free_week hormone_free_interval withdrawal_bleed* hormone_replacement
  # Conditions that name a product in "your reflux spray".
  condition: >-
    blood_pressure bp cholesterol thyroid heart diabetes sleep sleeping pain allergy hay_fever
    hayfever acid reflux heartburn weight_loss slimming skinny anxiety depression nerve migraine
    gout hormone fertility cough cold sickness nausea asthma acne eczema psoriasis rosacea nicotine
    anti_itch antiseptic numbing thrush arthritis cortisone rescue angina menopause vitamin tummy
    stomach gastric diet
  pharmacological_target: >-
    beta alpha channel receptor acid h_# hormone puberty androgen estrogen oestrogen testosterone
    dht calcium t ace pump reuptake oxidase aromatase reductase kinase protease jak tnf cox_# dpp_#
    pde_# checkpoint cholinesterase mao integrase parp absorption
  not_a_product: >-
    diet food foods eating pattern effect effects way meal meals lifestyle that and so , rich

concepts:
  medication:
    - "@medication_word|@dose_form|@route|@compound_name|@peptide|@contraception"
    - "@determiner|a|each peptide"
    - extended|modified|slow|delayed|immediate|sustained|prolonged|controlled|timed release !of|
      carb*|energy|sugar*|starch*|food*|oats|fuel|breakfast
    - plan_b can|could|may|works|within|is_most|one|pill
    - armour|armor|np|nature|desiccated thyroid|throid

    # Classes
    - "@pharmacological_target blocker*|blockade|antagonist*|inhibitor*|modulator*"
    - agonist|agonists|glp_#_s|blood_thinn*|thinners|pain_killer*|pain_reliever*|pain_relief|
      muscle_relax*|mood_stabili*|stool_soften*|sleep_aid*|sleeping_aid*|acid_reducer*|
      fever_reducer*|clot_bust*|phosphate_binder*|anti_inflammatories|stimulants
    - appetite|cough|acid|immune suppressant*|suppressor*|suppression
    - a|an|on|your|my|the|take|taking|start|starting glp_#|anti_inflammatory|stimulant|biologic|
      preventer|reliever|thinner|blocker|inhibitor|binder|generic|nitrate !@not_a_product
    - anti depress*|biotic*|histamine*|psychotic*|sickness|nausea|seizure|fungal*|viral*|coagul*|
      tnf|anxiety|platelet*|hypertensive*|emetic*|epileptic*|malarial*|tubercular|allergic|
      spasmodic*|acid|acids|diarrh*|androgen*|thyroid_agent*
    - belongs|belong to a group|class|family ~1 called|known_as
    - lowering|thinning|blocking|suppressing|modifying|bulking|sparing agent|agents

    # Everyday descriptions of a product
    - "@condition shot|shots|pen|pens|patch|patches|gel|gels|cream|creams|spray|sprays|syrup|gum|
      protector*|mixture|agent|agents|drops|lotion|shampoo|rub|powder|stuff|one|ones|gummies|
      replacement"
    - blue|brown|purple|white|pink|yellow|orange|little|small|big|round|oval one|ones !is_your|
      are_your|means|shows|marks|at_home
    - your|my|weekly|monthly|next|last|daily|first|second|missed shot|shots|pen|pens|patch|patches|
      pump|script|scripts|cream|gel|drops|spray|vial|gummies|sachet*|depot !at|of_poor|of_bad|
      of_good|of_espresso|of_coffee|and_paper|in_your_coffee
    - after|before|get|getting|have|having|give|giving|due_for|where|since|between the|a|your? shot|
      shots !of|at
    - apply|applying|remove|removing|wear|wearing|change|put_on|stick|used|new|old|fresh ~2 patch|
      patches
    - apply|applying|rub|rubbing|dab|smear|spread|put|use|using ~4 the_cream|the_gel|the_lotion|
      lotion|thin_layer|thinly|affected_area*|affected_skin|affected_eye*
    - what|whatever|anything|something|everything|things ~2 you|youre|i|im ~2 take|taking|
      were_given|are_on|were_on|been_on|swallow
    - something|anything ~1 for ~2 pain|sleep|nausea|itch*|fever|anxiety|reflux|heartburn|
      blood_pressure|cholesterol|headache*|cough|cramps|mood|nerves|thyroid|it|that
    - something to help_you_sleep|lower|thin|bring|settle|calm|dry|dull|take_the_edge
    - being|youre|you_are|been|going|go|start|starting|started|while|men|years|months on t !cell*|
      score*|#|shirt*

    - melt|melts|dissolve|dissolves|pop|put|place|hold ~2 under your|the tongue

    # A hormone used as a product
    - "@hormone @form"
    - "@hormone|thyroid_hormone is the ~1 treatment|therapy"
    - basal|bolus|mealtime|bedtime|acting|background|nph|premixed|synthetic|bioidentical|identical|
      vaginal|micronized|micronised|conjugated|exogenous|compounded|oral|replacement|supplemental|
      nightly|weekly|fortnightly|daily|shop_bought|external|added|inhaled|local|unopposed @hormone|
      hormones|thyroid|t_#
    - "@take|@start|@stop|use|using|used|on|try|trying|given|needs|need|needing|apply|applying|
      administer*|consider*|buy|recommend*|suggest* @qualifier? @qualifier? @hormone|hormones|
      thyroid_hormone|t_#|glp_# !@measurement"
    - adjust*|doubl*|halv*|switch*|split*|cut_back|cut_back_on|cut|add|adding|replace|replacing|
      replaces @qualifier? @qualifier? @hormone|t_# !@measurement
    - reduce|lower|increase|raise|bring|drop @determiner @qualifier? insulin !@measurement|
      naturally|and|over
    - offered|put_on|started_on|treated_with|benefit_from|candidate_for|trial_of|course_of|
      switch_to|top_up_with|units_of|a_little|a_bit_of|a_touch_of @qualifier? @hormone !@measurement
    - "@hormone|t_# is|are|can_be|may_be ~1 taken|given|added|offered|sold|approved|licensed"
    - "@hormone ~3 administered|applied|swallowed|worth_starting|worth_trying|worth_taking|
      worth_considering|an_option|too_strong|wearing_off"
    - "@hormone ~1 need|needs|have|has to go|come|be_raised|be_lowered|be_increased|be_reduced|
      be_adjusted|change"
    - "@hormone an_hour_before|#_minutes_before|before_meals|with_meals|at_bedtime|before_bed|twice|
      once_a|every_other|each_night|daily|for_jet_lag|for_sleep !is|levels"
    - "@determiner @hormone ~2 not_enough|isnt_enough|is_not_enough|too_much_for|is_working|timing"
    - "@hormone|@nutrient ~1 through_the_skin|from_the_health|from_a_health|from_the_shop|
      from_a_bottle|off_the_shelf|bought_online|sold_online|under_the_tongue|in_large_amounts|
      in_high_amounts"
    - "@hormone at_night|in_the_evening !is|levels|rises|falls|peaks|signals"
    - dial|turn|cut|scale|bring|ease yours back|down
    - "@hormone is|are ~1 useful|helpful|effective|safe|popular|better|best|addictive|cheap for|
      than|at|in|when|if"
    - "@hormone|t_# added|on_top|alongside"
    - with some|extra|added @hormone|t_# !@measurement
    - pass|passes|get|gets|passed into your? breast_milk
    - do_not|dont|avoid drive|driving ~8 until_you_know|affects_you|affect_you
    - cortisol|thyroid|thyroid_hormone|enzyme|adrenal|steroid replacement
    - plan_b is ~2 reliable|effective|available|safe
    - sight|reach of children
    - sleepers leave|make|can|help|are|knock
    - "@hormone ~2 need|needs adjusting|changing|increasing|reducing|reviewing|trimming|doubling|
      halving|lowering|raising|tweaking"
    - given|delivered|goes|infused ~2 into_a_vein|into_your_vein|into_a_muscle|into_the_muscle|
      under_the_skin|under_your_skin|as_a_drip|through_a_drip
    - "@hormone is|are ~1 used|available !by|up|to_make|to_build|for_your"
    - evening|night_time|lunchtime|overnight|breakfast|rapid|extra @hormone !@measurement|rise|
      is_low|signal
    - "@hormone is|was|may_be|might_be ~1 too_much|too_little|not_enough"
    - "@hormone containing|based|only|free !testosterone|t_#|and|,|.|is"
    - "@hormone from|on|for day|days|#_days"
    - on|take|taking|took sleepers|uppers|downers|something_for
    - "@hormone ~1 best kept|taken|given|stored|used"

    # Patient-leaflet wording
    - treated|treat|treating|treats ~3 with !kindness|care|caution|some_caution|respect|a_pinch|
      diet|food|lifestyle
    - used|approved|licensed|indicated|given ~4 to_treat|to_relieve|to_prevent|for_treating
    - it|they works|work by
    - it|they comes|come as|in_a_liquid
    - swallow*|chew|crush|dissolve|place ~4 whole|under_your_tongue|under_the_tongue|
      without_chewing|on_your_tongue
    - chew one|two if|when|at
    - let it|them dissolve ~3 chewing|mouth|tongue
    - do_not|dont|never chew|crush|split|swallow
    - store|keep ~4 original_container|excess_heat|heat_and_moisture|moisture_and_heat|
      tightly_closed
    - shake well|the_bottle|the_liquid
    - roll|shake|swirl the|your vial
    - who can|cannot|cant|should_not|shouldnt ~2 take|use|have it|them
    - how it|they|this affect|affects you
    - drowsiness|nausea|dizziness|cough|rash|aches|sleepiness|headaches|constipation|weight_gain|
      diarrh* from|on it|them
    - it|they is|are ~2 recommended|safe|suitable|avoided ~2 pregnan*|breastfeeding|children
    - it|they|its|theyre ~1 not|isnt|arent|may_not_be ~1 suitable|licensed|approved for|in|during|if
    - pea_sized|fingertip ~1 amount|unit|units|blob
    - throw|discard ~3 after ~2 @number days|weeks
    - discard|throw_away|dispose_of any|unused|used
    - use|used with caution
    - weeks|days|months ~3 before|for|until ~2 symptoms ~1 improve|get_better|to_improve
    - should_not|shouldnt|must_not|cannot use|take ~3 if_you
    - opposite|other|each|one nostril ~6 spray*|sniff|squirt
    - spray|squirt ~8 nostril*
    - t_# suits|helps|works|is_worth
    - a low|small|little|tiny amount of @hormone !is|in|@measurement
    - before|after|alongside your|the @hormone !@measurement|is|was|has|rises|falls|peaks|drops
    - something stronger|gentler|milder|weaker|kinder|safer|newer|longer_lasting|longer_acting|
      shorter_acting

  vaccine:
    - flu|covid|shingles|tetanus|pneumonia|pneumococcal|hpv|rsv|hepatitis_a|hepatitis_b|hep_b|hep_a|
      measles|whooping_cough|travel|rabies|typhoid|meningitis|polio shot|shots|booster|boosters
    - booster_shot*|your_booster|autumn_booster|fall_booster|spring_booster|seasonal_booster|
      your_shots|get_boosted
    - a booster !for_your_mood|for_mood|of
