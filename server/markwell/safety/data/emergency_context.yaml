# Concepts that say whether, when and to whom a symptom applies. patterns.py describes the syntax.

# A mention that starts inside or directly after one of these is denied.
negation:
  - no|not|never|without|zero|dont|doesnt|didnt|havent|hasnt|hadnt|isnt|wasnt|arent|denies|deny|nor|neither|no_longer|free_of|ruled_out|negative_for|wouldnt @negation_filler? @negation_filler? @negation_filler? @negation_filler?
  - no|without|denies|dont_have|do_not_have|doesnt_have|does_not_have|havent_had|not_had|not_having|never_had|not_experiencing|dont_feel|dont_get ~8 or|nor any|a?
  - no|without|not|dont|never @negation_filler? @negation_filler? severe|sharp|sudden|heavy|thoughts_of|thoughts_about|intention_of|plans_to|plan_to|feelings_of|episodes_of
  - no|denies|without ~2 , !just|only|but|and|i|its|now|my|still ~2 ,
  - no|denies|without ~2 , !just|only|but|and|i|its|now|my|still ~2 , ~2 ,
hypothetical:
  - sign|signs|symptom|symptoms|risk|risks|chance|chances|odds|likelihood|cause|causes|definition|fear|types|dangers of|for
  - what|when|how_soon ~6 if i|you|someone|my|he|she?
  - if you|someone|a_person|somebody|people|one|i_ever|i_get|i_were|i_had|i_start|i_develop|i_notice
  - how ~3 tell|know|spot|recogni*|prevent|avoid ~1 if|when|whether? i|im|you|youre|someone|my?
  - in_case|to_prevent|to_avoid|difference_between|how_likely|how_common|at_what|what_level|what_counts|what_is_considered|look_out_for|watch_for|watch_out_for|warned_about|warning_about|even_possible i|im?
  - can|could|does|do|will|would !i|you|he|she|not|barely|hardly|it|this|that|be|feel|see|anyone|someone ~4 cause|trigger|lead_to|give_you|raise|increase|prevent|lower|reduce|mean
  - why_do_people|why_do_some|people_who|people_with|is_it_true|can_you_get|can_you_die|is_it_possible_to|what_causes|what_is_a|whats_a|what_happens_when|what_happens_in|would_a
  - read|reading|article|podcast|documentary|video|leaflet|label|study|book|novel|movie|essay|course|class|training|exam about|on|says|said|that|lists|mentions|where|covered
  - afraid|scared|terrified|worried|anxious|paranoid of|about having|getting|a
  - dreamt|dreamed|dream_that|dream_where|nightmare_that i|my?
  - when_should|when_is|when_does|at_what_point|how_high|how_low|how_long_can|how_dangerous_is|how_does|why_does_a|why_would i|you|one?
  - is|are a|an ~5 possible|survivable|always|ever
  - what ~2 does|do|would ~4 feel_like|look_like
  - how_much|how_many ~3 is|are|counts|would_be
  - treatment|first_aid|advice|protocol for someone|somebody|people|a_person who|that|with? is|are?
  - told|said|says|advised ~8 if i|you ever? get|have|feel|develop|notice
  - is_it dangerous|bad|possible|normal|serious|safe for_someone|for_people|to_have_a|to_have_an
# A mention directly before one of these is over or was never present.
resolved:
  - is|has|have|are|had|its gone|resolved|cleared|settled|subsided|disappeared|stopped !numb|blue|weak|limp|grey|gray|pale|purple|black|dark|all|floppy|breathing|moving|up|down|to|dead|droopy|working|for
  - went_away|ruled_out|free_now|runs_in|run_in|is_fine|are_fine|is_normal|prevention|awareness|risk
  - a_side_effect_of|a_common_sign|a_common_symptom|the_only_sign*
past:
  - year|years|month|months|decade|decades ago|back
  - last year|month|summer|winter|spring|autumn|fall|christmas|@month
  - back_in|in @month
  - as_a child|kid|teen|teenager|baby|student|toddler
  - when i|he|she was|were little|young|younger|a|in_hospital|in_college|in_school|pregnant|#|first
  - in my|his|her|the teens|twenties|thirties|forties|past|youth|#_s
  - used_to|history_of|previously|at_the_time|back_then|childhood|in_college|in_high_school|long_ago|long_time_ago|died|passed_away|recovered|survived|survivor|discharged|first_diagnosed|last_pregnancy|first_pregnancy|previous_pregnancy|at_age|at_the_age
  - after my|his|her stroke|heart_attack ~1 cant|had|was|were
  - "attempted|tried|overdosed|happened ~1 at #"
year: ["in|during|of @month? #"]
present:
  - now|currently|today|tonight|yesterday|since|started|began|lately|recently
  - i|he|she am|is|have|has|feel|feels|keep|keeps|cant !had|a_history|been_told
  - im|hes|shes|ive_got|having|experiencing
recurrence:
  - its|it_is|pain_is|theyre back
  - happening|having_it|feeling_it|started|doing_it|feel_that_way|feeling_that_way again
  - same ~2 now|again|today|tonight
  - feels|feel|feeling ~2 like ~3 last_time|when_i_had|my_last|my_first
acute:
  - right_now|at_the_moment|at_this_moment|as_we_speak|just_now|just_started|just_happened|just_began|ahora
  - "@number @short_unit ago|now"
  - for|been|since|past|last|lasted|going_on about|like|over|the_last|the_past|almost|nearly|more_than? @number|half_an? @short_unit !a_day|each|every|at_a_time|or_so|then|and_then|daily
  - wont|will_not|not|isnt|doesnt let_up|letting_up|ease|easing|ease_off
  - getting_worse_fast|worse_by_the_minute|worse_by_the_hour|never_felt_this|never_this_bad|but_this_time|but_this_one|but_this_is|this_is_different|feels_different|but_now|but_today|but_tonight|and_now_suddenly|now_suddenly
  - since this_morning|last_night|breakfast|lunch|dinner|i_woke|waking|midnight
  - today|tonight|this_morning|now ~3 worse|suddenly|severe|unbearable
  - should|do i|we|he|she need_to? go|call|take_him|take_her|head ~3 er|a_e|hospital|emergency|ambulance
  - "for|in # hours"
acute_time:
  - today|tonight|this_morning|this_afternoon|this_evening|last_night|woke_up|all_day|all_morning|all_night|right_now|just_now|since_yesterday|just_had|just_passed|just_fainted|just_collapsed
  - "@number @short_unit ago"
sudden: [sudden|suddenly|out_of_nowhere|out_of_the_blue|all_at_once|came_on_fast|abruptly|within_seconds|de_repente]
chronic:
  - for|past|the_last|from_last|over|since|about|almost|nearly ~3 @number? @long_unit !old|pregnant|along|postpartum|of_age|gone|ago
  - last @number @long_unit
  - "@long_unit now !and|im|i|my"
  - started|began|since ~4 month|months|year|years ago|back
  - ecg|ekg|echo|tests|test|scan|mri|ray|xray|workup|angiogram|angiography|reports|bloodwork|everything ~4 normal|fine|clear|clean|negative|ok
  - since childhood|birth|i_was|@month|last_year|last_month
habitual:
  - week|weeks ago|back
  - on_and_off|off_and_on|comes_and_goes|come_and_go|now_and_then|now_and_again|from_time_to_time|once_in_a_while|every_so_often|at_times|some_times|some_time|a_while|long_time
  - sometimes|occasional|occasionally|often|usually|whenever|every_time|everytime|intermittent*|chronic|recurring|recurrent|episodes|frequently|frequent|always|tend_to|lately|ever_since|everyday|most_days|most_nights|most_mornings
  - every|each night|morning|month|winter|spring|summer|period
  - i get|tend
  - get|gets|getting ~3 when|after|during|if
recent:
  - past|last|for|since @number day|days
  - yesterday|this_week|day_ago|days_ago
background:
  - diabetic|diabetes|type_#|smoker|smoked|smoking|asthma|asthmatic|copd|hypertension|hypertensive|cholesterol|blood_pressure|bp|epilepsy|medication|insulin|anticoagulant|thinners|pill|sober|vegan|vegetarian|member|depressed|depression ~2 for|since ~3 @long_unit
  - "@ingested|started|began ~3 @tablets ~3 @long_unit ago"
  - surgery|operation|op|birth|delivered|section|baby|stent|flight|replacement|discharged ~3 @long_unit ago
severe: ["@severe"]
at_rest:
  - at_rest|resting|sitting_still|lying_down|laying_down|lying_in_bed|just_sitting|just_sat|sitting_down|sitting_here|on_the_couch|on_the_sofa|doing_nothing|even_sitting|even_when_sitting
exertion:
  - running|run|runs|jog*|workout*|exercis*|stairs|uphill|hills|gym|sprint*|interval*|hiit|cycling|spin|training|treadmill|lifting|hike|hiking|swim*|race|cardio|max|zone|climb*|walking
benign_cause:
  - bench|bench_press*|push_ups|pushups|press_ups|chest_day|pec|pecs|pulled_muscle|pulled_a_muscle|muscular|costochondritis|doms|bruise|bruised|sunburn*|bra|acne|rash|lump|tattoo
  - when|if i press|touch|push|poke|twist|stretch|cough|sneeze|bend
  - to_the_touch|to_touch|slept_on|slept_funny|pinched_nerve|carpal_tunnel|sciatica|dentist|stuffy|blocked_nose|congest*|a_cold|hay_fever|hayfever
  - reflux|gerd|heartburn|gastritis|acidity|spicy|anxiety|panic|anxious|nervous
  - iron_tablet*|iron_pill*|iron_supplement*|taking_iron|started_iron|charcoal|beets|beetroot|licorice|liquorice|blueberries|flossing|nosebleed
  - mild|slight|slightly|minor|a_little|a_bit|tiny|twinge
needle: [blood_draw|the_draw|my_draw|needle|needles|phlebotomist|blood_test|giving_blood|blood_taken|blood_drawn]
non_blood_sample: [urine|urinalysis|hpf|semen|pus_cells|stool_test|csf]
period: [period|periods|menstrua*|menses|fibroid*]

pregnancy:
  - im|i_am|shes|she_is|is|currently|am|months|month|weeks|week|while|and|heavily pregnant
  - pregnant and|with|,|wife|partner|woman
  - first|second|third|#_rd|#_nd|#_st trimester
  - embarazada|positive_pregnancy_test|positive_test|im_expecting|weeks_along|ectopic|weeks_of_pregnancy|month_of_pregnancy|this_pregnancy|due_next_week|due_date
postpartum:
  - postpartum|post_partum|postnatal|since_giving_birth|since_the_birth|just_gave_birth|just_had_a_baby|just_had_my_baby|after_giving_birth
  - gave_birth|delivered|c_section|caesarean|cesarean|had_a_baby|had_my_baby|had_the_baby|miscarriage|abortion ~3 day|days|week|weeks|yesterday
  - day|days|week|weeks after|post ~2 birth|delivery|c_section
infant: ["baby|newborn|infant|toddler is|has|was|wont|keeps|seems|looks|feels|and"]
newborn: [newborn|new_born]
diabetes: [diabetic|diabetes|type_#|t_#_d|insulin|cgm]
anticoagulated: [blood_thinner*|thinners|anticoagulant]
cardiac_history: [stent|stents|bypass|angina|heart_disease|heart_condition|heart_failure|nitro|gtn]
immunosuppressed: [chemo|chemotherapy|neutropeni*|immunosuppress*|immunocompromised|transplant|no_spleen]
clot_risk:
  - long_flight|long_haul|hour_flight|long_drive|after_a_flight|after_my_flight|dvt|in_a_cast
  - after|since|had|post ~2 surgery|operation|op|replacement
high_risk_drug: [insulin|units|anticoagulant|fast_acting|rapid_acting|heart_pills|heart_meds|heart_tablets|bp_pills|bp_meds|pressure_pills|pressure_tablets]
allergen_exposure:
  - stung|sting|stings|wasp|wasps|bee|bees|hornet*|fire_ants|allergic_reaction|im_allergic|hes_allergic|shes_allergic|is_allergic
  - ate|eaten|eating|had|bit_into|was|were|contained|after ~5 peanut*|nut|nuts|cashew*|walnut*|shellfish|shrimp|prawn*|sesame|crab|lobster|satay|pesto
  - first|new dose|medication|tablet|pill|injection|shot
  - after|took|did|had|just_started ~3 shot|injection|jab|infusion|contrast
  - just_took|after_taking ~2 @tablets
  - nut|peanut|shellfish|food|egg|sesame|bee allergy ~3 ate|eaten|had|stung
heat_exposure: [in_the_heat|in_the_sun|heatwave|heat_wave|overheated|hot_car|sauna|heat_exhaustion]
carbon_monoxide: [carbon_monoxide|co_alarm|co_detector|gas_leak|smell_gas|boiler|fumes]

# Figures of speech and look-alikes. No match that overlaps one of these counts.
idiom:
  - nearly|almost fainted|passed_out|collapsed at_the_price|at_the_cost|at_the_bill|when_i_saw|laughing
  - nearly|almost|practically had|gave_me|having a heart_attack|stroke|seizure|fit|aneurysm
  - give|gave|giving|gives me|him|her a heart_attack|stroke|aneurysm
  - kill|killing|killed @self at_the_gym|in_the_gym|with_work|at_work|on_the|trying|working|training|dieting|to_get|over_this|with_cardio|with_these|with_burpees|doing|for_eating|running|laughing
  - hurt|hurting|cut|injured|injure|burned|burnt @self at_the_gym|in_the_gym|lifting|running|shaving|cooking|chopping|playing|while|doing|on_a|on_the|on_some|on_my|training|squatting|deadlifting|slicing|some_slack|off|short|exercising|skiing|gardening|again_lifting|by_accident|accidentally
  - accidentally cut|hurt|burned @self
  - die|dying|died of_embarrassment|of_boredom|of_shame|laughing|for_a|to_see|to_know|to_try
  - want|wanted|wanna to? die young|early|of|from|like|at_#|before|healthy|after_leg_day|after_burpees|lol
  - overdos*|od|oded|binged on|of ~2 pie|cake|chocolate|sugar|candy|sweets|carbs|cheese|pizza|food|cookies|netflix|tv|turkey|junk|ice_cream|wine_gums|salt|fruit|veg*|information|podcasts|bread|pasta|coffee|chips|crisps|fibre|fiber|protein|sun*|biscuits
  - cant breathe through|out_of|thru my|one|his|her|the nose|nostril
  - trouble|difficulty|hard ~1 breathing|breathe through|out_of my|one|his|her|the nose|nostril
  - cant breathe in_these|in_this|in_my_jeans|from_laughing|laughing|lol|lmao
  - laughing|laughed ~4 cant breathe
  - passed_out|pass_out|collapsed|crashed on_the_couch|on_the_sofa|in_bed|into_bed|on_the_bed|onto_the_sofa|onto_the_couch|early|in_front_of_the_tv|laughing|asleep|flyers|leaflets|arches|vein|veins
  - off_my_chest|chest_press|chest_freezer|chest_strap|food_coma|food_poisoning|poison_ivy|poison_oak|suicide_sprint*|suicide_drill*|career_suicide|social_suicide|hissy_fit|coughing_fit|sneezing_fit|fit_of|stroke_of|blood_orange*|black_pudding|bleeding_money|bleeding_edge|sore_throat|hay_fever_season|cabin_fever|baby_fever|choking_down|heavy_lifting|crushing_it|crushing_my_goals|pressure_at_work
  - end|ending it with|there|early|here|on|at
  - vitamin|vit k
  - "# k"
  - hemoglobin|hb a_#_c
  - cough*|@vomit|stool|stools ~4 blood test*|pressure|work|sugar|result*|report*|count|draw|panel
  - confused about|by|as_to|why|with|over|on|what|how|whether|regarding|between|because|if|which
  - im|i_am|am|me|bit|little|totally so|very|really|a_bit|a_little|just|still? confused .|,|please|now|here|and_worried|and_scared
  - "@unable talk|speak to|about|with|for|now|right_now|english|at_work|long|loud*|much|in_public|because"
  - sodium_bicarbonate|did_i_harm_myself|did_i_hurt_myself|faint_line|chances_that_i_am_pregnant
  - cant|can_not see my_result*|the_result*|my_lab*|the_chart|my_report|the_app|why|how|where|what|a_doctor|my_doctor|the_button|any|it|them|the_point|my_gp
  - cant|can_not wake_up early|in_the_morning|on_time|for|without|before|at_#
  - app|screen|button|phone|watch|ring|page|doctor|clinic|lab|it|pain|acne|infection is|was? unresponsive|not_responding|isnt_responding
  - not_responding|isnt_responding|unresponsive to treatment|medication|meds|diet|my_texts|my_messages|the_treatment|therapy|emails
  - heart_attack|stroke on_a_plate|waiting_to_happen|risk|prevention
  - bleeding|bleed gums
  - gums ~2 bleed|bleeding ~4 wont_stop
  - killing @self slowly|with
  - dying|die for|of|from ~1 coffee|pizza|hunger|thirst|sleep|holiday|snack
  - "@unable move|lift|feel|raise ~3 arms|legs ~4 leg_day|arm_day|workout|gym|squats|lol|doms"
  - choking on ~1 price|bill|cost|these|fish_oil
  - take|took|takes my breath away
  - ate|had|eaten ~2 too_many|too_much ~1 carbs|food|sugar|cake|sweets
