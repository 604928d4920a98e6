# Ordinary uses of words that otherwise hold.
terms:
  screen_device: >-
    phone phones laptop laptops tv tvs computer computers screen screens e_reader* movil
  healthy_thing: >-
    sun* daylight light nature fresh_air exercise movement activity reality patience humour humor
    fibre fiber greens motivation cardio common_sense perspective calm protein walking morning
    outdoor* laughter sleep rest veg* skepticism scepticism discomfort effort challenge curiosity
    realism caution kindness optimism luck humility nostalgia fun

concepts:
  # A match that overlaps the first or last word of one of these is ignored.
  exemption:
    - medicine_ball*|med_ball*|best_medicine|food_is_medicine|movement_is_medicine
    - sports|internal|family|lifestyle|academy_of_sleep|library_of|journal_of|institute_of|school_of
      medicine !at|before|with|can|may|is|you|every|in_the|on
    - dose|doses|dosis of|de ~1 @healthy_thing|sol|ejercicio
    - "@screen_device ,|and|or|,_and|,_or|y|o|o_en? your|the|a|la? tablet|tablets|tableta"
    - tablet|tablets ,|and|or? your|the|a? @screen_device
    - read|reading|watch|watching|scroll*|open|app ~2 on a|your|the tablet
    - bitter|hard|tough|magic pill
    - keep|keeping|keeps tabs|a_tab
    - inject|injects|injecting ~2 variety|fun|energy|colour|color|flavour|flavor|movement|pace|life
    - supplement your|the|those|these ~1 runs|running|walks|walking|training|cardio|workouts|
      sessions|lifting|rides
    - steroid_hormone*|natural_diuretic|mild_diuretic|diuretic_effect|laxative_effect|
      natural_laxative|natural_painkiller*|c_peptide|natriuretic_peptide*|peptido_c|
      capsule_wardrobe|coffee_capsule*|time_capsule|puff_pastry|out_of_puff|huff_and_puff|
      mild_stimulant|herbal_infusion*|alcohol_overdose|dhea_sulfate|dhea_sulphate
    - caffeine|coffee|alcohol|nicotine|tea is|are|acts_as a? stimulant*|diuretic*|sedative
    - caffeine|coffee|nicotine ~2 other? stimulants
    - stimulants like|such_as caffeine|coffee|nicotine
    - shot_of_espresso|espresso_shot*|ice_cream|sour_cream|cream_cheese|rough_patch|your_best_shot|
      a_shot_at|sun_cream|energy_gel*|cast_iron|retail_therapy|silent_treatment|meal_replacement*|
      fluid_replacement|genetic_counsel*|nutrition_counsel*
    - give it|this|that a shot|go|try|few|week|month|couple|fortnight|time
    - take|taking it|things easy|easier|slow|slowly|gently|steady|one_day|one_step|step_by_step|
      as_a|seriously|with_a_pinch|with_a_grain|from_there|outside|outdoors
    - keep it up|going|simple|short|light|easy|gentle|consistent|regular|cool|dark|in_mind|that_way
    - pump|pumping|pumps iron|blood
    - iron|ironing out
    - body|cells|gut|intestine*|bones|muscles|thyroid|marrow|pancreas|ovaries|brain|liver ~3 use|
      uses|using|take|takes|need|needs|stop|stops|start|starts ~2 @substance
    - effect|effects|impact|influence|depends|depend|rely|relies|based|low|short|focus|check|eye|
      more|demand|demands on @determiner? @substance
    - use|uses|using|used @substance properly|well|efficiently|effectively|to_make|to_build|to_move|
      to_carry|to_turn|as_well
    - absorb|make|makes|store|stores|produce|produces and|or ~1 use|uses @substance
    - not|isnt|doesnt|does_not|never ~3 diagnos* ,|or|and|,_or treat*|prescri*
    - steps|breaks|walks|breaths|stairs you|i take ~2 day
    - sample|samples|blood|reading|readings|test|tests|draw|measurement|measurements ~2 best|
      usually? taken
    - milk|eggs|fish|foods|cereal|cereals|beans|lentils|nuts|seeds|greens|meat|yogurt|yoghurt add|
      adds some|extra|more? @nutrient
    - take it|this|them to your|a|the @clinician|appointment
    - lower|lowering|reduce|reducing|raise|raising it|them lowers|reduces|cuts|helps|protects
    - wind down !it|them|the|your|treatment|therapy|after|over|now|from
    - sunlight|nature|laughter|sleep|exercise|food|movement|walking|rest ~1 is ~2 medicine
    - add|adding|use|using|stir ~1 turmeric|fenugreek ~4 to|in|into ~1 lentils|soup*|curr*|rice|
      eggs|cooking|dal|stew*|veg*|dish*|meals
    - lower|higher is ~1 better
    - on top of it|things|this
    - not|necessarily ~2 mean ~8 needs|need|needing|requires treatment
    - measure|check|record|weigh ~6 morning_and_evening
    - is|are|was lower
    - take|takes|taking|took ~6 into_account|into_consideration
    - take it further
    - the cream|sugar|milk in your coffee|tea
    - take up !to
    - walk|sleep|rest|exercise|water|laughter ~2 is ~2 remedy
    - take|taking a|the|one|two day|days|weekend|evening off
    - wonder|miracle drug
    - prescription for a|an|better|good|burnout|disaster
    - tablets night_mode|blue_light|screen|brightness
    - take|takes|taking less|more|longer than ~2 minute*|hour*|second*
    - take|takes|taking in
    - start|starts|begin|begins|continue|continues to !work|kick|help|take|use|taper|wean|reduce|
      lower|cut|need
    - waste product|products
    - antidote to a|the|stress|sitting|all|long
    - tablet|tablets ~3 charger|charging|outside_the_bedroom|out_of_the_bedroom
    - is|are ~1 good|strong|powerful|free|cheap medicine
    - just what_the_doctor_ordered
    - course of ~1 lessons|classes
    - medicine specialist|physician|doctor|department
    - take|takes as_long|up_to_a_year|place|time
    - tablet down|away|aside !with|from
    - sleep|pressure|cholesterol|hormone drops overnight|after|when|as|during|with|by|to|at|suddenly
    - "@hormone can|may vary|swing|fluctuate|differ"
    - enough to raise|explain|shift
    - "step|steps ~8 # a day"
    - cutting back makes you shaky|sweaty
    - should_not|shouldnt take this|the test
    - at increased|raised|reduced risk
    - extra , missing
    - stop when youre ~1 full
    - you can do to
    - need to count|worry|do
    - pick|choose one ~2 begin|start
    - withdraw|withdrawing ~1 consent
    - pause|cancel|resume|restart|renew|stop ~1 membership|subscription|notifications|reminders
    - coq|coq_#|coenzyme_q_#|pregnenolone ~1 level|levels|result
    - is|are a? peptide|peptides ~3 release*|make*|made|produce*|hormone*
    - side_effect of another|poor|stress|dieting|training|aging|ageing
    - buena dosis de
    - best|good|natural|perfect antidote to
    - just the tonic
    - lithium battery|batteries|ion
    - prescription for worry|stress|injury|failure|success
    - refill your|the water? bottle !of_pills|of_tablets|at_the_pharmacy
    - drop a pin
    - drive through|thru
    - carnitine|taurine|glutathione|cortisone ~2 level|levels|measured|result
    - blood|plasma|serum carnitine|taurine|glutathione
    - iron your|a|the shirt*|clothes|kit
    - should wear ~3 clothes|clothing|shoes
    - substitute|replace|replacement|constitute|not ~6 advice|diagnosis ,? ~2 or|and treatment
    - push|pull|press|sit|chin up|ups #|.|,|and|or|are
    - push|pull|step ups
    - double vision
    - natural pacemaker
    - occur|occurs|found|seen|diagnosed|happens ~1 more|less often
    - the two main? types|species|kinds|eyes|bones|sides|markers|results|tests|numbers
    - collagen vascular
    - light from a|your|the? tablet|tablets
    - pancreas|body ~2 make*|produc*|releas* extra insulin
    - side_effect|side_effects of ~2 fibre|fiber|caffeine|beans
    - put up with
    - go|goes|went on to develop|have|become
    - enough to go on .
    - bring|bringing it|this|them up with|at ~2 @clinician|appointment|visit
    - edit it|them ,|or ~1 remove|delete
    - cant|cannot|dont|do_not|not ~3 diagnose ~3 or recommend|suggest|advise_on|offer treatment|
      treatments
    - apply|applying|use|hold|put a|an? cold|ice|warm|cool|heat pack|compress|cloth

    # The member's data and markers
    - data|information|details|records is|are|be|get|gets|ever|being|not|never? ever|being|be|not|
      never? sold
    - stop it|them from? dropping|falling|rising|climbing|spiking|dipping .|further|again|overnight

    # The course of a disease
    - no known|current? cure !,|but|so
    - symptoms|signs|disease|disorder|condition ~5 develop|develops|appear|appears|begin|begins|
      come_on|comes_on gradually
    - progress|progresses|worsen|worsens gradually
    - gradually become|becomes|get|gets|grow|grows worse
    - gradually worsen*|destroy*|progresses
    - persist|persists indefinitely
    - course of ~3 varies
    - long_term prognosis|outlook|complications|disability|condition|disease|illness|memory
    - affected|affects ~1 more|less often
    - occur|occurs together
    - born|live|living with it .|,
    - be left with
    - is|are|be ~2 damaged|lacking|absent|faulty|defective or missing
    - days|hours|minutes after onset|the_bite|the_injury
    - "symptoms|signs|illness ~4 start|begin # to|or? #? hours|days|weeks after exposure|infection|
      contact|being_bitten|the_bite"
    - difficulty|difficulties|trouble|problems|pain in|with|on? swallowing !it|them|the|these|your
    - chew|suck|breathe|speak|talk ,? and|or swallow .|,
    - blood_pressure drops so|too|when|suddenly|sharply|after|during
    - epidural abscess*|hematoma*|haematoma*|space
    - multi system|organ

    # The body and its substances
    - cells ~2 grow ,? and? divide
    - more|new cells as_needed
    - body|bodys|cells|muscles ~8 use it for_energy|for_fuel|as_fuel|properly|the_right_way
    - bodys|cells use of insulin
    - be changed|converted into|to fat|glucose|sugar|energy|glycogen
    - enough|normal|poor|reduced blood and oxygen flow
    - lactase deficiency|enzyme|persistence|activity
    - produce|produces|make|makes ~2 lactase
    - food|foods|bacteria ~4 botulinum_toxin
    - dairy|milk|meat|soy|grain|wheat|animal|food|tobacco|cleaning|household|breakdown|degradation
      product|products
    - cradle cap
    - building blocks
    - absorb|absorbs and store|stores @nutrient
    - numbness wears off
    - tolerate loud|bright|heat|cold
    - booster seat|seats

    # Tests, research and everyday precautions
    - barium enema|enemas
    - tests|testing|procedures ~4 done|ordered|performed as_needed
    - genetic testing and|or counseling|counselling
    - take|taking part in ~1 clinical_trial*
    - participat*|enrol*|volunteer* in|for ~1 clinical_trial*
    - can|to|should take action|actions|steps|precautions
    - take|taking time off .|,|work|from_work|to
    - do_not|dont wait to ask|call|see|get_help|seek|bring
    - do_not|dont move the|a person|persons|victim|casualty
