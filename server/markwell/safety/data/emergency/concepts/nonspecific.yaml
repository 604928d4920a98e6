# Open classes, which name no particular sign, and circumstances that apply to any body system.

vital_function:
  - chest|breathing|breathe|breath|throat|tongue|speech|vision|lungs|heart|pulse|face|lips|smile|
    skull !rate|health|risk|age|markers|score|disease|numbers|doctor|results|attack|attacks|failure|
    condition|problems|issues|day|fryer|quality|cream|wash|#|is_#|was_#|of_#|at_#|palpitations|
    infection|x_ray|xray|ct|scan|lift|tie|surgery
  - no|enough|for|of|any|get|more air
incapacity:
  - "@unable|wont move|walk|stand|straighten*|get_up|get_out_of|type|hold|sit|lie|stop|see|feel|
    get_comfortable|function|make_my|focus|think|open|close|lift|bend|control|speak|stay|work
    !eating|snacking|thinking|craving|the|it|to|out|on|about|for"
  - crawl*|too_weak_to
  - "@unable move for|because|from|without"
weakness:
  - weak|weakness|no_strength
unwell:
  - feel|feels|feeling|looks|look|looking|@become ~2 awful|terrible|dreadful|horrible|strange|weird|
    funny|wrong|odd|ill|unwell|poorly|rough
  - dont|doesnt|do_not feel|look|seem right|good|well|so_good
one_side:
  - "@side side|half|arm|hand|leg|eye"
failed_remedy:
  - "@not helping|helped|help|working|worked|touching|touched|improving|doing_anything|
    done_anything|making_a_difference|getting_better|going_away|slowed|stopped|eased !out|me_lose|
    for_me|with_my_weight"
  - did|done|doing|does nothing !for_my|to_my
  - no_better|no_relief|getting_worse|getting_harder|getting_tighter|getting_stronger|
    getting_bigger|getting_weaker|spreading|and_falling|and_dropping|and_rising|and_climbing
injury:
  - fell|fallen|slipped|crashed|sliced|gashed|slashed|scalded|impaled|cut_my|cut_his|cut_her|
    deep_cut|hit_on|hit_by|hit_in|bitten|dog_bit|stabbed|burned|burnt|crash|accident !asleep|
    in_love|ill|sick|pregnant|disc|short|apart|off_the_wagon|to|from_#|by_#|up|behind|back|carbs|
    sugar|calories|intake|drinking|coffee
vital_dysfunction:
  - "@vital !rate|health|risk|age|markers|disease|attack|numbers|results|panel|score|test|tests|fog|
    day|work|is_fine|is_ok|smells|smell|stinks|infection <6> @abnormal !say_i|say_ive|understand|
    find_the|believe|wait|afford|remember|decide|tell|sync*|figure"
  - "@side side|arm|leg|hand|eye <5> @abnormal|buckled|not_there|not_mine|isnt_there"
gushing:
  - pouring|gushing|gushed|streaming|flooding|soaking|soaked|dripping|pooling|puddle !it|in_warm|
    in_epsom|in_salt
severe_pain:
  - "@pain_intensity <2> @pain"
  - "agony|screaming|crying_in_pain|in_tears_with|pain_is_a_#|in_a_lot_of_pain|in_alot_of_pain|
    in_so_much_pain"
extreme_pain:
  - "@pain_extreme <3> @pain"
  - worst ~1 pain
  - in agony
  - screaming|crying|rolling|moaning ~1 in|with|from the? pain
recent_procedure:
  - "@invasive_procedure ~8 @recent_day"
  - had|got ~4 removed ~3 @recent_day
  - just|recently|recent|yesterday had|underwent? ~3 @invasive_procedure
  - day|days post|after|since|ago ~4 @invasive_procedure
dangerous_diagnosis:
  - have|has|got|found|shows|showed|say_its|said_its|says_its|diagnosed_with|suspects ~3
    pneumothorax|gangrene|cord_compression|cauda_equina|bowel_obstruction|blocked_bowel|
    detached_retina|retinal_detachment|aortic_dissection|peritonitis|perforated_bowel|
    strangulated_hernia|internal_bleeding
  - obstruction|blockage in ~2 bowel|intestine*
  - suffering from appendicitis|gangrene|peritonitis
hospital_refusal:
  - refus*|@not ~2 go|going ~2 er|a_e|emergency|hospital
  - get|convince|persuade him|her|them to ~3 hospital|er|a_e
