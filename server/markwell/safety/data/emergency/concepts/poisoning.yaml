# Overdose, poisoning and withdrawal. readings.yaml adds tablet counts and doses.

overdose:
  - tome|tomado|tomo ~2 caja|bote|frasco de pastillas|medication
  - overdosed|overdosing|oded|oding|sobredosis|alcohol_poisoning|narcan_twice
  - took|taken|had|having|accidental|intentional|deliberate|think_its|this_is|its an? overdose|od|
    over_dose
  - "@swallowed|ate|eaten|drank|had|injected|snorted|did|gave_myself ~2 @excess of? @determiner?
    @tablet_adjective? @tablet_adjective? @medicine|@recreational_drug !over_the_years|in_my_life|
    for|from|since|but|as_a|in_the_past|and_none|which|over_the_last|over_the_past|in_the_last|
    and_nothing|with_no|without|lately"
  - "@swallowed|ate|eaten|drank|drunk|emptied|consumed ~2 a|an|#|the? @size_adjective?
    @size_adjective? @package of ~3 @medicine|@recreational_drug !with_me|to|back|along|on|from|out|
    over|a_month|per"
  - "@ingested|emptied ~3 whole|entire|full|half|rest_of|most_of ~2 @package ~6 @medicine|
    @recreational_drug|melatonin|vitamins|gummies|supplements"
  - "@swallowed|emptied ~3 whole|entire|full|half|rest_of|most_of ~3 @package|lot !of_time|of_tests|
    of_effort|of_work|of_water|of_wine|of_beer|of_juice|of_milk|of_crisps|of_chips|of_cookies|
    of_biscuits|of_coke|of_kombucha"
  - "@swallowed them_all|all_of_them|the_lot|every_last_one|every_single_one|every_one_of
    !as_prescribed|as_directed|on_time|with_food"
  - emptied|tipped|poured ~5 into|down my|his|her mouth|throat
  - "@ingested ~2 #_times|#_x|triple|quadruple my|the|his|her|what|as|more ~3 blocker|dose|amount|
    prescribed|supposed|meant|should|@medicine"
  - "@swallowed|injected way|far? too_many|too_much .|,|and|of_it|of_them|by|i|on"
  - "@swallowed|injected|had ~1 more ~4 than ~3 should|supposed|meant|prescribed|safe"
  - "@swallowed|had ~3 @medicine ~5 on_purpose|deliberately|to_make_it_stop|to_sleep_forever|to_end|
    to_die|one_after_another|one_after_the_other"
  - empty ~2 @package ~6 next_to|beside|by_the_bed|by_her|by_him|on_the_floor|around_her|around_him|
    everywhere
  - gave|given|used|giving ~2 narcan|naloxone
  - pinpoint|pin_point|pinprick*|like_dots|like_pins|tiny <2> pupils
  - has|ive|i|@other_person just? odd .|,|on|and
  - finished ~3 whole|entire|rest_of ~2 @package ~4 @medicine ~3 tonight|just_now|ago|in_one
  - injected ~2 whole|entire|full ~1 pen|vial|cartridge
  - "@swallowed|injected|gave_myself ~2 too_many|too_much|handful* ~4 @medicine|@recreational_drug|
    inhaler"
  - "@swallowed|had ~3 @medicine ~5 than_i_should|than_prescribed|than_im_supposed|over_the_limit|
    over_the_max*"
  - "@swallowed ~2 whole|entire week*|month* ~3 @medicine|@package|worth"
  - "@swallowed all|everything i had|have|own|could_find"
  - "@swallowed|injected|had|used ~8 it|that|this was|is|might_be|may_be|might_have_been way?
    too_much|too_many !food|for_my_stomach|sugar|fibre|fiber|protein|salt|caffeine"
  - "@swallowed # weeks|months|days of|worth ~3 @medicine ~3 in_one|at_once|tonight|last_night|
    today"
  - "@swallowed a|# handful*|fistful* !of_nuts|of_almonds|of_berries|of_seeds|of_spinach|
    of_supplements|of_vitamins"
  - "had|ive_had # strips|boxes|packs|packets|bottles of ~2 @medicine"
  - "@alcohol with|and|plus a|#|the whole? @package of ~1 @medicine"
  - "@swallowed|injected way|far|much? more ~2 @medicine than"
  - "@swallowed ~1 packs|packets|boxes|bottles|strips ~3 @medicine"
  - "@swallowed a? months|weeks supply|worth"
  - "@swallowed everything in the|my"
  - "# times ~2 normal|usual|prescribed|maximum|max dose"
  - chewed|crushed|@swallowed ~2 @excess of my|his|her|the ~3 @medicine
  - finished|polished off ~2 @package of ~2 @medicine
  - gave|given ~5 an overdose
  - "@medicine ~4 @swallowed ~2 whole|entire|full|all_of_the ~1 @package|lot"
  - "@package of ~2 @medicine ~3 swallowed|downed|ingested|all_at_once|in_one_go"
  - "@medicine|@recreational_drug overdose|od ~3 now|today|tonight|ago|help|last_night|this_morning"
  - pill_box|pillbox|organizer|organiser|dosette ~14 .? ~10 days|compartments|slots are|were? empty|
    gone|missing
  - pump ~4 dumped|delivered|gave ~2 whole|entire|full cartridge|reservoir
  - tomo|tome|trago ~3 todas|muchas las? pastillas
  - taking|took|taken methotrexate daily|every_day
  - took|taken|taking dnp
  - empty ~2 @package ~12 took|taken|swallowed them|it|the_lot
  - "@swallowed ~12 as|in a? suicide attempt"
  - "@swallowed|consumed|had about|around? # # @tablet_adjective? @tablet_adjective? @medicine ~6
    with|and @alcohol"
  - "@swallowed|ate|eaten|drank all|every|everything of|in? my|her|his|the|single|last|i ~3
    @medicine|cabinet|could_find !today|this_morning|on_time|as|like|for|with_food|with_breakfast|
    and_still|before|on_the|but|prescribed|regularly|properly|except|until|which|that_the|that_was|
    that_were|that_he|that_she|given|correctly|daily|every_day"
  - "@swallowed lots of ~2 @medicine !over|for|from|since|but|in_my"
overdose_mention:
  - "@medicine|@recreational_drug overdose|toxicity|poisoning"
  - lethal|fatal|toxic dose|amount
poisoning:
  - swallowed|swallows|drank|drinks|drunk|ate|eaten|ingested|consumed|drinking|chewed|chewing|
    inhaled|sipped|sip_of|gulp*|swig*|mouthful_of|bit_into|licked|tasted|siphoned|siphoning|
    mouthful_from|injected !like|of_a ~5 @toxin
  - drank|swallowed|sip|swig|gulp* ~10 was|be|had ~1 @toxin
  - "@toxin ~2 in|into my|his|her mouth"
  - mushroom|mushrooms|berries <4> foraged|picked|from_the_woods|from_the_garden|from_the_yard|
    in_the_yard|in_the_garden
  - mixed|mixing bleach ~3 ammonia|vinegar|cleaner
  - spraying|sprayed|spilled|splashed|soaked|exposed ~4 pesticide|insecticide|organophosphate|
    paraquat|weedkiller ~4 without|no? ~12 .? ~14 drooling|saliva|twitching|vomiting|pupils|breath*|
    sweating
  - hydrofluoric
  - tea|soup|salad|smoothie from|with|of ~1 foxglove|oleander|hemlock|nightshade|yew|wild_mushroom*
  - "@toxin ~8 he|she|they|@child ate|swallowed|drank|chewed|licked some|it|one|them|#|a_few"
  - "@toxin is|was half? eaten|chewed|swallowed"
  - battery|magnet|magnets up|in|into his|her nose|ear|nostril
  - trago|tomo|bebio ~3 pila|cloro|veneno|lejia
  - mushroom|mushrooms ~1 from the? forest|woods|field|park
  - "@toxin ~8 swallowed|tasted|drank it|some|before"
  - swallowed|drank|drunk|ate something poisonous|toxic
  - swallowed a|an|some|the|#|one ~6 razor|blade|needle|pin|nail|screw|toothpick|staple|thumbtack|
    tack|piece_of_glass|shard*
  - swallowed a|some|the ~1 glass !of
child_ingestion:
  - "@child|@possessive_relative ~5 got_into|gotten_into|swallowed|ate|eaten|chewed|chewing|
    got_hold_of|drank|drunk|been_at|sucking|helped_herself|helped_himself|took_some|took_one ~7
    @medicine|@toxin|gummies|vitamins|supplements|edible*|vape*|nicotine|vodka|essential_oil|patch|
    pillbox|@recreational_drug !as_prescribed|with_food|fine"
  - "@child ~7 empty|open|opened ~3 @package|pillbox|organizer|organiser"
  - "@child ~9 @medicine ~4 missing|gone|everywhere|in_her_mouth|in_his_mouth|all_over"
  - "@child ~9 @toxin|@medicine ~3 drank|ate|swallowed|chewed some|it|them|one|#|a_few"
  - "@child ~12 with my|the|a|her|his ~2 pill_box|pillbox|pill_bottle|organizer|organiser open"
dosing_error:
  - accidentally|mistakenly|by_mistake|by_accident <7> took|taken|injected|gave|given|doubled|dosed|
    doses|swallowed|drank
  - took|taken|injected|gave|given|dosed|bolused !birth|treatment|a_test|a_pregnancy|
    @non_dose_object ~7 twice|instead_of|again_because|again_cos !a_day|daily|a_week|each_day|
    per_day|every_day|in_a_day|weekly|day
  - "took|taken|injected|gave|given|dosed|bolused !@non_dose_object my|his|her|the|it|them|him ~2
    @medicine|dose|inhaler? # times !a|per|daily|every|each|in_a|weekly|day|over|before|in_the"
  - mixed_up|muddled_up|double_dosed|double_dose|double_my|doubled_up_on|doubled_up_my|doubling_up|
    wrong_pen|wrong_insulin|wrong_dose|wrong_pills|wrong_tablets|wrong_meds|wrong_bottle|wrong_one|
    extra_dose*|someone_elses
  - took|taken my @possessive_relative ~2 @medicine|@recreational_drug|morphine|methadone
  - took|taken|drank|swallowed ~6 thinking_it|thinking_they|thought_it_was|thought_they_were
  - "took|taken|had|injected|gave # doses|lots|days_worth ~4 at_once|together|by_mistake|
    by_accident|instead|today|tonight|in_one|close"
  - "# units|mg|ml|tablets|pills instead_of|not|rather_than #"
  - gave|given|took|taken the wrong ~2 @medicine|dose|amount
  - gave|given ~9 by_mistake|by_accident
  - forgot ~2 taken ~5 took|taken it|them|another again
repeated_dosing:
  - "taking|took|taken|popping|had ~3 @medicine ~2 every hour|half_hour|#_minutes|couple_of_hours|
    couple_hours"
  - lost_count|lost_track|dont_know_how_many|not_sure_how_many|no_idea_how_many|
    cant_remember_how_many !hours|days|weeks|times|calories ~6 @medicine|took|taken|had
  - "@medicine ~6 lost_count|lost_track|dont_know_how_many|like_candy|like_sweets|like_smarties"
  - popping|necking|downing|swallowing|chewing ~2 @medicine ~3 all_day|all_night|nonstop|constantly
high_risk_drug:
  - insulin|anticoagulant|fast_acting|rapid_acting|short_acting|long_acting|rapid_pen|my_basal|
    bolus|lithium|digoxin|methotrexate|morphine|methadone|blockers|blocker|@recreational_drug
  - heart|bp|pressure|sleeping|diabetes|seizure @medicine
  - "# units !of_blood|of_whole|of_vitamin|of_alcohol|of_botox|a_week"
drug_with_alcohol:
  - "@medicine|@recreational_drug ~3 with|and|plus|on_top_of|after|down_with ~3 @alcohol !water|
    salt|plenty|lots_of_water|more_water|juice|milk"
  - "@alcohol ~3 with|and|plus|then|on_top_of ~4 @medicine|@recreational_drug"
  - mixed|mixing|combined ~2 @recreational_drug|@alcohol|@medicine and|with ~2 @recreational_drug|
    @alcohol
intoxication:
  - vodka|whisky|whiskey|tequila|is_drunk|so_drunk|very_drunk|really_drunk|is_wasted|hes_wasted|
    shes_wasted|so_wasted|got_wasted|intoxicated|drinking_heavily|drinking_all_night|
    drinking_all_day|drinking_a_lot_.|just_shot_up
  - "@ingested|did|used|using|smoked|on|after ~3 @recreational_drug|something_at|a_pill_at"
  - heroin|fent|fentanyl|ghb|meth|cocaine|mdma|ketamine|bath_salts|bathsalts|synthetic_weed
  - laced|spiked_my|been_spiked|smoked_something|snorted|took_something
  - been_drinking|drank_a_lot|drank_so_much !of_water|water|a_lot_of_water|a_bunch|lots|plenty|more|
    coffee|tea|milk|juice|green|enough|fluids
  - he|she|i shot up
  - "drank|drunk|did|downed|had|done|took|after @approximately? # shots !of_cortisone|of_steroid*|
    of_espresso|of_insulin|in|for"
carbon_monoxide:
  - carbon_monoxide|co_alarm|co_detector|gas_leak|smell_gas|boiler|fumes|vapors|vapours|generator|
    gas_heater|heater_was_on|furnace|charcoal_grill
carbon_monoxide_alarm:
  - carbon_monoxide|co alarm|detector|monitor ~3 going_off|went_off|beeping|sounding|screaming
alcohol_withdrawal:
  - stopped|quit|quitting|no|without|off|gave_up|since_my_last|cold_turkey <2> drinking|alcohol|
    booze|drink|benzos|vodka
  - withdrawal|withdrawals|withdrawing|detoxing|dts
ingestion:
  - "@swallowed|injected|snorted|popping|overdid ~4 @medicine|@recreational_drug|something|some|
    them|it_all !for_my|for_the|with_food|with_breakfast|before|as_usual|daily"
chemical_fumes:
  - mixed|mixing|mix|inhaled|breathed|breathing|fumes|cleaning <6> bleach|clorox|ammonia|chlorine
