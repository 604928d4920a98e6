# The review gate's patterns. patterns.py describes the syntax; gate_terms.yaml has the @terms.
# A concept named after a hold reason holds by itself.
concepts:
  medication:
    - medication*|medicine*|medicat*|medicinal|meds|drug|drugs|pharmac*|prescri*|deprescri*|rx|otc|chemist|remedy|remedies
    - medicament*|medicacion|medicina*|farmaco*|pastilla*|pildora*|comprimido*|capsula*|inyeccion*|jarabe|inhalador|recetad*|estatina*
    - pill|pills|tablet|tablets|capsule|capsules|caplet*|softgel*|lozenge*|inhaler*|puffer*|nebuli*|suppositor*|pessar*|enema*|ointment*|linctus|tincture*
    - inject*|autoinject*|syringe*|jab|jabs|infusion*|intravenous*|subcutaneous_dose|intramuscular*|sublingual*|transdermal|topical*|orally|by_mouth|iv_fluids|iv_drip|iv_iron
    - over_the_counter|off_label|side_effect|side_effects|adverse_effect*|adverse_reaction*|contraindicat*|active_ingredient*|refills|package_insert|patient_leaflet|blister_pack
    - extended|modified|slow|delayed|immediate|sustained|prolonged|controlled release
    - enteric_coated|gastro_resistant|oral_solution|oral_suspension|nasal_spray*|nose_spray*|eye_drop*|eyedrop*|ear_drop*|nose_drops|throat_spray
    - beta|alpha|channel|receptor|acid|h_#|hormone|puberty|androgen|estrogen|dht blocker*|blockade|antagonist*
    - ace|pump|reuptake|oxidase|aromatase|reductase|kinase|protease|jak|tnf|cox_#|dpp_#|pde_#|checkpoint|cholinesterase inhibitor*
    - agonist|agonists|glp_#_s|blood_thinn*|pain_killer*|pain_reliever*|muscle_relax*|mood_stabili*|stool_soften*|sleep_aid*|sleeping_aid*|acid_reducer*|fever_reducer*
    - appetite|cough|acid|immune suppressant*
    - a|an|on|your|my|take|taking|start|starting glp_#|anti_inflammatory|stimulant|biologic|preventer|reliever|thinner|nitrate !diet|food|foods|eating|pattern|effect|way|meal|meals|lifestyle|that|and|so|,|rich
    - anti_inflammatories|stimulants|anti_depress*|anti_biotic*|anti_histamine*|anti_psychotic*|anti_sickness|anti_nausea|anti_seizure|anti_fungal*|anti_viral*|anti_coagul*|anti_tnf|anti_d_injection
    - birth_control|hormone_replacement|hormonal_coil|copper_coil|the_coil|hormonal_method*|vaginal_ring|the_patch|the_implant|plan_b_pill|plan_b_one|morning_after
    - night_nurse|day_nurse|deep_heat|icy_hot|tiger_balm|gas_x|ex_lax|z_pak|z_pack|retin_a|preparation_h|milk_of_magnesia|ms_contin|co_codamol|co_dydramol|nu_seals|slow_fe|slow_k|sando_k
    - armour|armor|np|nature|desiccated|natural_desiccated thyroid|throid
    - methylene_blue|activated_charcoal|polyethylene_glycol|salicylic_acid|coal_tar|dimethyl_fumarate|botulinum_toxin|medical_cannabis|medical_marijuana|nicotinic_acid|factor_viii
    - tb_#|mk_#|pt_#|ll_#|ss_#|rad_#|lgd_#|gw_#|mots_c|igf_#_lr|#_fu|peptides|peptide_protocol|peptide_stack|peptide_cycle
    - "@owner|a|each peptide"
    - "@condition|anti_itch|antiseptic|numbing shot|shots|pen|pens|patch|patches|gel|cream|creams|spray|syrup|gum|mixture|tabs|agent|agents|lowering_agent*"
    - "@hormone @form"
    - basal|bolus|mealtime|bedtime|acting|background|nph|premixed|synthetic|bioidentical|vaginal|micronized|micronised|conjugated|exogenous|compounded|oral|replacement|supplemental @hormone|hormones|thyroid|t_#
    - "@take|@start|@stop|use|using|used|on|try|trying|given|needs|need|needing|apply|applying|administer* @qualifier? @qualifier? @hormone|hormones|thyroid_hormone|t_#|glp_# !@measurement"
    - adjust*|doubl*|halv*|switch*|split*|cut_back|cut_back_on|cut|titrat*|add|adding @qualifier? @qualifier? @hormone !@measurement
    - reduce|lower|increase|raise|bring|drop @owner @qualifier? insulin !@measurement|naturally|and|over
    - "@hormone ~2 can|could|may|might|would|will|should|often|usually ~1 help|helps|ease|relieve|be_used|be_taken|be_given|be_worth|be_an_option|be_stored !your_body|your_cells|move|cells|glucose|build|maintain|keep|regulate|prepare"
    - "@hormone is|are ~1 used|taken|given|available|sold|approved|licensed"
    - blue|brown|purple|white|pink|yellow|little_white|little_blue one|ones !is|are|means|shows|marks
    - your|my|weekly|monthly|next|last|daily|allergy|cortisone shot|shots|pen|pens|patch|patches|pump|script|scripts|cream|gel|ointment|drops !at|of|in|on|and_paper
    - apply|applying|rub|rubbing|dab|smear|spread ~4 cream|gel|lotion|patch|thin_layer|thinly|affected_area|affected_skin|sparingly
    - swallow*|chew|crush|dissolve ~3 whole|under_your_tongue|under_the_tongue
    - do_not|dont|never chew|crush|split|swallow
    - what|whatever|anything|something|everything|things ~2 you|youre|i|im|you_are|i_am ~1 take|taking|were_given|are_on
    - something for ~2 pain|sleep|nausea|itch*|fever|anxiety|reflux|heartburn|blood_pressure|cholesterol
    - something to help_you_sleep|lower|thin|bring|settle|calm
    - treated|treat|treating|treats ~3 with !kindness|care|caution|respect|a_pinch|diet|food|lifestyle
    - used|approved|licensed|indicated ~4 to_treat|to_relieve|to_prevent|for_treating
    - it|they works|work by
    - it|they is|are ~2 used|taken|given|administered|licensed to|for|with|by|in_combination|once|twice|alone|as_a !look|find|rule|investigate|detect|confirm|follow|compare|predict|work_out|calculate|estimate|check|measure|screen|assess|track|monitor|diagnose|make|build|tell|judge|gauge|flag
    - it|they comes|come as|in_a_liquid
    - "@hormone ~3 administered|applied|swallowed"
    - replace|replacing|replaces @qualifier? @hormone
    - dropper*|applicator*|spacer|oral_liquid|pharmacist*|nicotine_patch*|nicotine_gum|nicotine_replacement|reach_of_children|shake_well
    - apply|applying|remove|removing|wear|wearing|change|put_on|stick|used|new|old|skin ~2 patch|patches
    - after|before|get|getting|have|having|give|giving|due_for the|a|your shot|shots !of|at
    - store|keep it|them ~4 room_temperature|original_container|moisture
    - doctor|gp|clinician|specialist|prescriber|nurse ~3 start|put|switch|keep|wean|take you on|off|to
    - who can|cannot|cant|should_not|shouldnt ~2 take|use|have it|them
    - you can|cannot|cant|should_not|shouldnt ~3 while|when|whilst ~1 taking|using|on_it
    - plan_b can|may|works|within|is_most
    - being|youre|you_are|been|going|go|start|starting|started|while on t !cell*|score*|#|shirt*
    - cycle_of_gear|on_gear|post_cycle|blast_and_cruise|reconstitut*|bacteriostatic|the_vial|your_vial
    - "@hormone ~1 need|needs|have|has to go|come|be_raised|be_lowered|be_increased|be_reduced|be_adjusted|change"
    - "@hormone ~1 need|needs adjusting|changing|increasing|reducing|reviewing"
    - offered|put_on|started_on|treated_with|benefit_from|candidate_for|trial_of|course_of|switch_to|top_up_with @qualifier? @hormone !@measurement
    - "@hormone ~3 worth_starting|worth_trying|worth_taking|worth_considering|an_option|too_strong"
    - your|my thyroxine|insulin|estrogen|oestrogen|melatonin ~2 not_enough|isnt_enough|too_much|too_strong|working|wearing_off|timing
    - "@hormone before_meals|with_meals|at_bedtime|before_bed|twice|once_a|every_other|each_night|daily !is|levels"
    - how it|they affect|affects you
    - feel|get|see the full benefit|benefits|effect !of_exercise|of_training|of_the_diet
    - it|they is|are ~2 recommended|safe|suitable|avoided ~2 pregnan*|breastfeeding|children
    - canister|mouthpiece|affected_eye|each_nostril|#_drop|#_drops
    - belongs|belong to a group|class|family ~1 called|known_as|of_drugs
    - a_little|a_bit_of|some|extra|a_touch_of @hormone !@measurement|in_your|in_the_blood
    - add|adding|added t_#
    - "@hormone ~10 might|could|would|may ~1 help|ease|lengthen|fix|improve|settle|relieve|restore !your_body|your_cells|explain"
    - drowsiness|nausea|dizziness|cough|rash|aches|sleepiness|headaches|constipation|weight_gain from|on it|them
    - shake|measure the bottle|liquid|inhaler
    - "@small_number pump|pumps|spray|sprays|squirt*|sachet|sachets|patch|patches|gummies|drops to|in|into|on|under|a|each|every|per|twice|daily"
    - "@substance could|can|should|may|might|must|will|needs_to ~2 be dialled|dialed|stopped|paused|halved|doubled|tapered|started|restarted|adjusted|cut|switched|skipped|continued"
    - evening|morning|bedtime|night_time|lunchtime amount

  supplement:
    - supplement|supplements|supplemental|supplementation|supplementing|supplemented|supp|supps|suplement*|suppliment*|herbal !tea|teas|infusion
    - st|saint|st_. johns|john wort
    - fish|krill|cod_liver|liver|primrose|algae|algal|borage|oregano|black_seed|castor|mineral oil|oils
    - milk_thistle|saw_palmetto|red_yeast|lions_mane|dong_quai|devils_claw|cats_claw|horny_goat|red_clover|slippery_elm|gotu_kola|holy_basil|sea_moss|willow_bark|horse_chestnut
    - coenzyme_q|co_q_#|lipoic_acid|#_htp|sam_e|alpha_gpc|acetyl_cysteine|colloidal_silver|fat_burner*|pre_workout_powder|testosterone_booster*|prenatal_vitamin*|multi_vitamin*|a_prenatal|a_multi|a_probiotic
    - garlic|tea|seed|cranberry|ginger|leaf|root|bark|bergamot|cinnamon|artichoke|beetroot|cherry extract*
    - "@nutrient @form"
    - folic_acid ~4 daily|a_day|recommended|conceiv*|trying
    - "@take|@start|@stop|try|trying|use|using|consider|buy|top_up_with|load|loading|stack*|recommend|suggest @qualifier? @qualifier? @qualifier? @nutrient !@measurement"
    - add|adding|doubl*|halv*|switch_to @qualifier? @qualifier? @nutrient !@measurement|to_meals|with|by|like|such|and_ginger|and_pepper|to_a|to_soups|to_curries|,
    - youre|you_are|im|i_am|been|while|months|weeks|people|were|still on @qualifier? @nutrient !@measurement
    - oral|liquid|chewable|elemental|liposomal|chelated|high_strength|iv|effervescent|buffered @nutrient
    - course|trial|bottle|brand|form|forms|scoop|scoops|teaspoon|spoonful of @nutrient !@measurement|in|that|found|your
    - "@nutrient !@measurement at_night|at_bedtime|before_bed|on_alternate_days|every_other_day|on_an_empty_stomach|twice_a_day|once_a_day|in_the_evening|each_morning|through_winter"
    - "@nutrient you|youre|i|im|you_are ~1 take|taking|took|started|added|logged"
    - "@nutrient can|should|is|is_best|must be? taken"
    - creatine|biotin|probiotics|psyllium|niacin|collagen_peptides|beta_alanine ~2 can|could|may|might|will|often|raises|helps|improves|works|interferes|is_safe
    - drop|ditch|no_longer_need|dont_need|do_not_need|keep_up|cut_out|finish|halve the|your @nutrient !@measurement
    - a|your daily|nightly|weekly|good @nutrient !@measurement|target|goal|requirement*|need|allowance|limit
    - folic_acid is ~1 advised|recommended
    - "@nutrient ~3 worth_starting|worth_trying|worth_taking|worth_considering|an_option"
    - offered|put_on|started_on|treated_with @qualifier? @nutrient !@measurement

  vaccine:
    - flu|covid|shingles|tetanus|pneumonia|pneumococcal|hpv|rsv|hepatitis_a|hepatitis_b|hep_b|measles|whooping_cough|travel shot|shots|booster|boosters
    - booster_shot*|your_booster|autumn_booster|seasonal_booster
    - a booster !for_your_mood|for_mood|of

  dose:
    - dose|doses|dosage*|dosing|dosed|dosis|overdos*|megados*|microdos*|underdos*|titrat*|uptitrat*|bolus|puff|puffs
    - "@number_word @dose_unit /|per kg|kilo*|lb|pound"
    - "@take|try|give|start_with|start_at|start_on ~3 @number_word @dose_unit !@concentration"
    - "@take ~1 @number_word g|gram|grams|ml|teaspoon*|tablespoon*|tsp|tbsp|drops|scoop*|sachet*|gummies !bottle|of_water|water|of_protein|of_carb*"
    - "@number_word g|gram|grams|ml|drops|scoop*|teaspoon* of? creatine|psyllium|collagen|glycine|taurine|glutamine|@hormone"
    - "@take @pronoun ~3 @frequency"
    - "@take @small_number|it|them ,|.|and|if|when|now|instead|for_#|more|less|extra|earlier|later"
    - "@take @frequency !off"
    - taken|given|applied ~2 @frequency !gives|is|shows|can|tends|reads
    - bid|tid|qid|qhs|prn|tds|bd ,|.|for|with
    - higher|lower|full|half|double|same|old|previous|next|maximum|lowest|weaker|stronger strength !training|work|session*|exercise*|and|gains|workout*|day|days|routine|block
    - cut|split|break|snap ~1 @pronoun|each|each_one in_half
    - from @small_number ~2 to @small_number a_day|daily|at_night|each_morning|each_night
    - double_up|doubling_up !on_veg*|on_greens|on_protein
    - "@number_word ml ~3 every|twice|three_times|four_times !day|morning"
    - "more_than|maximum_of|max|up_to @number_word in|per|every #_hours"
    - "@take @small_number at_the_same_time|at_once|together|a_day"
    - take|took|taken|taking too_much|too_many !on|time|breaks|steps|notice

  interaction:
    - interact*|interfer* with ~3 @substance|each_other|anything
    - "@substance|grapefruit*|herb|herbs ~5 interact*"
    - grapefruit* ~8 avoid|breaks_down|clears|broken_down|enzyme*|block*|levels_of
    - avoid|no|skip grapefruit*
    - "@substance ~8 hours ~1 apart|away_from"
    - separate|space|spacing|keep ~6 hours_apart
    - "@take|mix*|combin*|stack* both|them|these|the_two|it ~1 together|with_alcohol|at_once"
    - safe|unsafe|ok|okay|fine|dangerous|how|when|forget|forgot to @take !a|an|the|your|time|up|on|part|off|care|in|my_blood
    - serotonin_syndrome|cyp_#
    - grapefruit* ~3 raises|increases|boosts|affects|changes|interferes
    - works|work against it|them
    - stop*|block*|prevent*|slow* it|them from? being|getting? absorbed|working
    - reduce*|block*|affect*|lower*|slow*|boost*|increase* its|their effect*|absorption|action
    - affect*|change*|reduce*|alter* how_well it|they work|works
    - those|these|the two ~4 combined|mixed|together|clash|at_the_same_time !give|suggest|point|tell|show|make|mean|explain
    - combine|combining|mix|mixing it|them with anything|alcohol|other
    - make|makes it|them ~1 more_strongly|less_effective|less_well

  treatment_change:
    - "@stop|@start|@adjust|need|needs|consider|recommend*|suggest*|time_for|benefit_from|candidate_for|ask_about|book|schedule ~4 @treatment"
    - "@treatment ~5 stopped|paused|reduced|increased|changed|adjusted|discontinued|wind_down|end|stop|continue|dropped|spaced|extended|started|needed|necessary|unnecessary|can_wait|could_wait|wound_down|an_option|is_working|isnt_working|no_longer|less_often|more_often"
    - your|my|current|this ~1 treatment|treatments|therapy|regimen|care_plan
    - cpap|bipap|venesection*|therapeutic_phlebotom*|transfusion*|tratamiento*|discontinu*
    - "@stop|@start|keep|keep_on|carry_on|avoid|are_you|while|been|after|before|since|when|if_youre|if_you_are taking|using !a|an|the_stairs|stairs|time|short|walks|breaks|naps|your_phone|screens|part|care|your_blood|your_pulse|photos|notes|regular|the_test|the_sample|the_same_lab|the_app"
    - come|coming|came|go|going|get|getting|stay|staying|wean*|taper*|ease|easing|been|be|week|weeks|month|time you|yourself? off|back_on @pronoun|everything|gradually|slowly|altogether|completely|.
    - wean|weaning|taper|tapering it|them|down|slowly|gradually|over
    - stop|stopping|pause|pausing|restart|restarting|resume|halve|halving|double|doubling|skip|skipping|withhold|hold|start|starting it|them|both|yours|either !off|with|by|from|to_your|there
    - stay|staying|remain|keep_you|put_you|start_you|started_you|been|youre|you_are|im on it|them|both|something
    - stop|stopping|quit ~2 suddenly|abruptly|cold_turkey
    - dont|do_not|never|shouldnt|should_not|can|could|should|still|only|must|to ever|i|you? take it|them|both|these|this|more_than|any_more|extra|another|two|one !easy|slow*|gently|as_a|step|day|with_a_pinch|into|seriously|personally|off|at_a|from|to|week|test|rest|reading|walk|break|thing|deep
    - finish|complete|extend|repeat|stop|another|second|short|full|whole|longer|shorter ~1 course !of_the|of_a|of_your_day
    - skip|miss|missed|hold|omit|delay tonights|todays|tomorrows|this_weeks|the_morning|the_evening|the_night|the_next|your_next one|ones|.
    - no_longer_need|dont_need|do_not_need|wont_need|manage_without|do_without|break_from|holiday_from it|them
    - switch*|swap*|chang*|mov* ~2 to ~2 generic|brand|formulation|something_stronger|something_gentler|something_milder|stronger_one|weaker_one|different_class|patch|gel
    - doctor|gp|cardiologist|specialist|consultant|endocrinologist|psychiatrist|clinic ~1 gave_you|put_you_on|started_you|has_you_on
    - cancel|skip|postpone|delay|drop ~3 appointment|referral|biopsy|colonoscopy|mammogram|procedure|follow_up_visit
    - deja*|suspend*|interrump* de? tomar*|usar*
    - take|taking|use|using it|them|this|these ~1 exactly|regularly|for_longer|long_term|during_pregnancy|while_pregnant|while_breastfeeding|if_you_are_pregnant|if_youre_pregnant|unless|until
    - mask|machine|device|aligner*|hearing_aid* ~1 off|less|every_other
    - without|stop_using|stop_wearing the|your mask|machine
    - stay|remain|carry_on|continue on|with what|whatever
    - try|manage|cope|go|do|fine|okay|ok ~4 without it|them
    - not|dont|wont|no_longer ~1 need both|either|it|them|all_three|the_second_one !to|for_energy
    - leave|miss|skip it|them out|off !of
    - ease|dial|scale|cut|bring|bump|step|nudge|knock|push|turn it|them back|up a_notch|a_step|by|to_#|slowly|gradually
    - renew|reorder it|them|your|the !membership|bottle|water|glass|subscription|plan
    - what|whatever|one|amount you were|are|have_been on|taking|given
    - box|pack|packet|supply|bottle ~1 runs_out|run_out|is_finished
    - have|having|get|getting ~2 gallbladder|tonsils|thyroid|appendix|fibroid*|polyp*|lump|ovaries|womb|stent|coil ~1 out|removed|fitted|put_in
    - hysterectomy|thyroidectomy|cholecystectomy|bariatric|gastric_sleeve|angioplasty|egg_retrieval|embryo_transfer
    - pressure|setting|settings ~2 your|the machine|device|pump
    - sessions|visits|appointments at|with the|your clinic|hospital|therapist|physio|unit
    - instead_of ~2 hospital|clinic
    - miss|skip a day|week|night ~8 pick_it_up|restart|resume|start_again
    - use|take it|them|one only|just? when|if|for ~3 pain|need|needed|symptoms|bad|flare*|necessary
    - basal|infusion|drip rate|rates
    - have|having it|them|one with|before|after ~2 meal|breakfast|dinner|food|bed ~6 nausea|stomach|absor*|instead|rather_than
    - your long_acting|short_acting|fast_acting|rapid_acting|basal|preventer|reliever
    - donating|giving blood ~8 would|could|should|will ~1 bring|lower|reduce
    - current|existing plan|regime|combination ~3 too_strong|too_weak|not_enough|isnt_working|no_longer
    - drop|stop|lose|cut|remove|pause one_of the|them|your|those|these two|three|four|.|,
    - no reason|need to continue|carry_on|keep_going|stay_on|finish|restart
    - pick|start|take it|them up|back_up again|after|on|the_day
    - "@treatment ~5 replace|instead|alongside|could_help|may_help|might_help|would_help|worth"

  # An amount that holds unless its sentence mentions food.
  amount:
    - "@number_word @dose_unit !@concentration"
    - "@number_word g|gram|grams of? @nutrient"
  food: ["@food"]
  # A number of units that holds unless its sentence mentions alcohol.
  unit_count: ["@number_word unit|units !a_week|per_week|each_week|of_measure*|is|called|@concentration"]
  alcohol: [alcohol|wine|beer|pint|pints|drink|drinks|drinking|spirits|lager|cider]
  # A change with no stated subject holds unless the text is about food or daily habits.
  change:
    - stop !.|bleeding|making|working|producing|the|growing|rising|falling|responding|you|plaque|a|by
    - stopping|pause|pausing|restart*|resume|resuming|halve|halving|skip|skipping|taper*|wean*|quit|withhold*|omit
    - switch|switched|switching|swap|swapping|double_it|double_the|double_your|cut_back|cut_down|step_up|step_down|scale_back|ease_off|dial_back|top_up
    - come|coming|go|going|stay|staying|hold|leave|get ~2 off !track|course|to_a
    - stay|staying|remain|carry|go_back|keep_going|continue|carry_on_with|continue_with on|as|it|them !track|top|course
    - increase|reduce|drop|adjust|split|space|cut it|them
    - increase|reduce|lower|raise|drop|bring|adjust|split|space|move|keep|cut this_one|that_one|the_amount|the_evening|the_morning|the_night|the_second|tonights
    - go|move|work|build|step|drop|increase|reduce up|down|back|from|to to? @small_number !@concentration|ng|pg|mmol|nmol|mg_/|points
    - do_without|manage_without|go_without|no_longer_need|dont_need_to_keep|a_break_from|tolerat*|every_other_day|alternate_days|as_needed|as_directed|empty_stomach|missed_one
    - take|use|give|apply ~1 @small_number|more_than|another|an_extra !results|draws|readings|values|markers|to_#|weeks|months|years|days|minutes|tests|of_these|flagged|out|step|day
    - "@small_number in_the_morning|at_night|at_bedtime|with_breakfast|with_dinner|twice|every_#_hours"
    - different|stronger|weaker|lower|higher|evening|morning|night_time|bedtime|lunchtime one|ones
    - once|twice|three_times|four_times a_day|daily
    - treatment|treatments|therapy|surgery|treated
    - continue|continuing|combine|mix|replace_it|replace_them|keep_it_to|limit_it|at_most|starting_amount|spread_out|further_apart|lay_off|knock_off|wind_it_down|try_without|cycle_off|loading|max_out
    - "@number_word g|gram|grams|ml a_day|daily|per_day|twice"
    - it|they ~3 wear_off|wears_off|kick_in|kicks_in|start_to_work|starts_to_work|starts_working|to_work|out_of_your_system|in_your_system|builds_up
    - while|when|whilst ~2 on it|them
    - can|could|should|time_to|safe_to|fine_to|ok_to|may|now|just stop
  lifestyle: ["@lifestyle"]
  hormone: ["@hormone"]
  nutrient: ["@nutrient"]
  physiology:
    - "@physiology"
    - what|whats|why|how|hows|about|explain|improve|boost|raise|enough|lack_of|need_for|short_of|is_my ~3 @substance

  # Ordinary uses of the words above. No match that overlaps one of these holds.
  harmless:
    - medicine_ball*|sports_medicine|sleep_medicine_specialist|internal_medicine|family_medicine|best_medicine|library_of_medicine|journal_of_medicine|lifestyle_medicine|academy_of_sleep_medicine|institute_of_medicine|college_of_sports_medicine
    - dose|doses of ~1 sun*|daylight|light|nature|fresh_air|exercise|movement|activity|reality|patience|humour|humor|fibre|fiber|greens|motivation|cardio|common_sense|perspective|calm|protein|walking
    - phone|phones|laptop|laptops|tv|computer|computers|screens|screen ,|and|or|,_and|,_or? your|the|a? tablet|tablets
    - tablet|tablets ,|and|or? your|the|a? phone|phones|laptop|laptops|tv|computer|computers|screen|screens|e_reader*
    - bitter|hard|tough|magic pill
    - inject|injects|injecting ~2 variety|fun|energy|colour|color|flavour|flavor|movement|pace|life
    - supplement your|the|those|these ~1 runs|running|walks|walking|training|cardio|workouts|sessions|lifting|rides
    - steroid_hormone*|natural_diuretic|mild_diuretic|diuretic_effect|laxative_effect|natural_laxative|natural_painkiller*|c_peptide|natriuretic_peptide*|capsule_wardrobe|coffee_capsule*|puff_pastry|time_capsule|mild_stimulant|herbal_infusion*
    - caffeine|coffee|alcohol|nicotine is|acts_as a stimulant|diuretic|sedative
    - plyometric*|shot_of_espresso|espresso_shot*|ice_cream|sour_cream|cream_cheese|cold_cream|rough_patch|your_best_shot
    - pump|pumping|pumps iron|blood
    - cast_iron|retail_therapy|silent_treatment|take_it_easy|take_it_slow*
    - body|cells|gut|intestine*|bones|muscles|thyroid|marrow ~3 use|uses|using|take|takes|need|needs|stop|stops|start|starts ~2 @substance
    - effect|effects|impact|influence|depends|depend|rely|relies|based|low|short|focus|check|eye|more|demand|demands on @owner? @substance
    - not|isnt|doesnt|does_not|never ~3 diagnos* ,|or|and|,_or treat*|prescri*
    - use|uses|using|used @substance properly|well|efficiently|effectively|to_make|to_build|to_move|to_carry|to_turn|as_well
    - absorb|make|makes|store|stores|produce|produces and|or ~1 use|uses @substance
    - steps|breaks|walks|breaths|stairs you|i take ~2 day
    - genetic_counsel*|nutrition_counsel*|diabetes_prevention_program
    - sample|samples|blood|reading|readings|test|tests|draw|measurement|measurements is|was|are|were? best|usually? taken
    - stop_using_caffeine|stop_using_tobacco|stop_using_alcohol|stop_using_nicotine
    - milk|eggs|fish|foods|cereal|cereals|beans|lentils|nuts|seeds|greens|meat|yogurt|yoghurt add|adds some|extra|more? @nutrient
