# Nouns that can denote a treatment. Each holds unless an `everyday_sense` match overlaps it.
terms:
  # These are rarely anything but a noun, so they need no determiner.
  product_noun: >-
    patch patches booster boosters shot shots pen pens cream creams gel gels spray sprays script
    scripts protocol protocols syrup syrups powder powders pellet pellets sachet sachets wafer
    wafers gummy gummies lotion lotions implant implants cartridge cartridges depot balm salve
    regimen units parche parches gotas unidades pluma jarabe pomada course courses cycles pump foam
    plasters clicks crema extract extracts tonic tonics husk granules concentrate
  # These are also verbs or measures, so they count only after a @noun_marker.
  marked_noun: >-
    drops ring rings pumps cycle strength strengths drip drips gum strip strips disc rod liquid pack
    packs packet round stack blend formula machine mask chews rinse wash unit suspension agent
    agents rub loading sticks mixture bottle click paste tub boost wipes discs
  noun_marker: >-
    the your my this that those these a an another each both next new same current second third
    extra more stronger weaker higher lower short longer other any purple blue brown evening morning
    bedtime daily weekly monthly little different old usual

concepts:
  treatment_noun:
    - "@product_noun"
    - "@noun_marker @marked_noun"
    - drops|strips|rings would|could|should|will|may|might|work|help
    - your repeat is|runs
    - mouth|nasal|sinus rinse|wash

  # A noun that stands for one named elsewhere. It holds unless its sentence has a topic.
  substitute_noun:
    - the|a|an ~2 ones|kind|sort|version|variety !of|that|which|to|called|found

  everyday_sense:
    # Units
    - unit|units ~5 alcohol|wine|beer|spirits|drink|drinks|drinking|a_week|per_week|each_week|lab|
      labs|laboratory|report|reports|measure*|convert*|mmol|mg|nmol|ng|scale|range|result|results
    - alcohol|wine|beer|pint|spirits|drink|drinks|drinking|lab|labs|laboratories|report|reports|
      reported|convert*|measured|shown|result|results|value|values ~7 unit|units
    - different|si|us|conventional|metric|standard|same|other|enzyme|basic|building unit|units
    - units @concentration
    - units of a|the|heredity|measure*|alcohol*
    - filtering|functional|care|tiny unit|units

    # Cycles
    - menstrual|monthly|sleep|wake|period|natural|daily|vicious|life|training|hour|light|dark cycle|
      cycles
    - of|in|across|through|throughout|during|over|with|on|track|tracking|log|logging|break|breaks|
      regulate|regulates|affect|affects|disrupt|disrupts|control|controls your|the|a|each|this|that|
      my cycle|cycles
    - cycle|cycles to|day|days|length|phase|lane|path|ride|tracking|timing|lasts|of_poor|of_stress|
      of_sleep|repeats|continues
    - your|my cycle|cycles !of|ends|will|would
    - period|periods|ovulat*|menstrua*|pregnan*|luteal|follicular ~8 cycle|cycles
    - irregular|regular|changing|longer|shorter|heavy|missed|between|your cycles
    - bleed|bleeding ~10 cycles
    - sleep|rem ~10 cycles
    - breaking the|this|that cycle
    - cycles ~2 irregular|regular

    # Courses and protocols
    - over|in|during|through|throughout|stay|run|runs the|its course
    - course of a|the|your|lessons|classes
    - course on|in
    - training|exercise|workout|running|interval|fasting|sleep|breathing|testing|lab|eating|fitness|
      skincare protocol|protocols|regimen
    - clinical|progressive|chronic|remitting|unremitting|natural|variable course !of
    - the course of the|this? disease|illness|disorder|condition|infection|pregnancy
    - flip the script
    - of|due course
    - main|first|golf|race|hilly|flat|cookery|cooking|online|change|on course|courses !of

    # Strength
    - strength|strengths training|work|session|sessions|exercise|exercises|workout|workouts|day|
      days|routine|block|class|classes|plan|programme|program|gains|circuit|moves|and|of
    - build|builds|building|keep|keeps|maintain|maintains|improve|improves|test|regain|gain your|
      more? strength
    - your strength !of|was|has_been

    # Rings
    - ring|rings ~3 learn*|count*|estimate*|put|puts|noticed|thinks|shows|showed|show|data|recorded|
      records|tracks|tracked|measures|measured|logged|says|reports|estimates|suggests|sync*|battery|
      charged|picked|score|scores|readings|sleep|detected|flagged
    - ring ~8 baseline|sleep|recovery|readiness|steps|pulse|heart_rate|hrv
    - from|by|to|on|sync|charge|connect|close|closing your|the ring|rings
    - watch|band|strap|tracker ,|or|and your|a|the? ring
    - ring or|and a|your? watch|band|strap|tracker
    - ring of

    # Pumps and drops
    - this|that drops
    - drops overnight|sharply|of|below
    - drops in !before|after|.|,|each|both|at|first|twice|your_eye*|your_ear*|the_morning
    - pump|pumps blood|more|harder|out
    - heart ~3 pump
    - to|cannot|cant|not|and|muscles pump !therapy|settings|can|may
    - as|like|is a pump
    - pump up
    - hand|breast|bike pump

    # Patches
    - vegetable|veg|veggie|herb|garden|rough|bad|dry|itchy|scaly|red|dark|darker|white|bald|sore|
      sunny|stressful|busy|velvety|yellow|yellowish|skin|pale|difficult|flat|slow|tough|tricky
      patch|patches
    - patch|patches of
    - patch up|things
    - patch test|tests|testing

    # Shots and boosters
    - mood|energy|fibre|fiber|protein|confidence|morale|flavour|flavor|immune|iron|absorption|
      metabolism|hdl|natural booster|boosters
    - espresso|ginger|coffee|long|best|double|single|vodka|tequila|wheatgrass|beetroot shot|shots
    - shot|shots of|at espresso|coffee|spirits|vodka|whisky|whiskey|tequila|gin|liquor|a|getting
    - give|gave|giving ~4 a shot
    - a shot in the arm|dark
    - shot or two of
    - shot|shots of @healthy_thing
    - booster for your? mood|energy|morale
    - worth a shot

    # Creams, gels and sprays
    - ice|sour|soured|double|single|heavy|whipped|whipping|clotted|coconut|cashew|salad|oat|sun|
      hand|shaving cream|creams
    - cream|creams cheese|sauce|sauces|cake|cakes|soup|soups|based|tea|crackers|of
    - butter|cheese|milk|sugar|meat|yogurt|yoghurt|ghee|lard|pastries ,|and|or|,_and|,_or|for|than|
      instead_of|of cream
    - sauce|sauces|soup|soups|coffee|dessert|desserts ~3 cream
    - cream ,|and|or|for|with ~1 butter|cheese|milk|sugar|meat|yogurt|yoghurt|coconut|pastries|fatty
    - energy|carb|carbohydrate|sports|running|shower|caffeine gel|gels|chews|gummies
    - gel|gels|chews ~5 mile|miles|km|marathon|race|long_run|long_runs|long_ride|long_rides
    - form|forms|into|becomes a ~1 gel
    - gel like
    - cooking|oil|bug|insect|sun spray|sprays
    - spray of|oil
    - syrup|syrups ,|and|or ~1 honey|sugar|juice|sweets|jam|cream
    - the cream in|on your? coffee|tea|dessert|sauce
    - hand gel|gels
    - fat|light|of cream
    - technician|sonographer ~3 gel
    - special|ultrasound gel

    # Foods and packaging
    - maple|golden|corn|agave|date|rice|glucose|fructose|sugar|sugary|flavoured|flavored|coffee|
      chocolate|light|heavy syrup|syrups
    - honey|sugar|sugars|juice|sweets ,|and|or|,_and|,_or|not|than syrup|syrups
    - in syrup
    - garlic|onion|chilli|chili|curry|cocoa|cacao|baking|protein|whey|milk|mustard|matcha|spice|
      ginger powder|powders
    - oat|oats|porridge|sauce|sugar|soup|ketchup sachet|sachets
    - gummy bears|sweets|candy
    - gum disease|health|inflammation|infection|line|problems|bleeding
    - liquid calories|sugar|part|portion|diet|oil|oils|fat|fats|that|called|in|at
    - pack|packs|packet|strip|strips|blend|stack|round|bottle|tub|mixture|boost of !them|those|
      these|treatment
    - bottle ~5 water|wine|beer|desk|refill|drink|sip
    - rest|minute|minutes|seconds|reps ~6 round
    - to|cant|cannot|you|and|from|kidneys|can concentrate
    - concentrate on|urine
    - coffee|gravy|stock granules
    - on|check|read the pack|packet|bottle
    - than|not|of|without syrup
    - vanilla|almond|yeast|malt|to|cells|body extract|extracts
    - extract|extracts oxygen|energy|more|the
    - gin and tonic
    - tonic water|for
    - spice|dry rub

    # Other nouns
    - pen|pens and|or a? paper|notebook|pad|notepad
    - paper|notebook|pad|notepad and a? pen
    - vape pen|pens
    - boost to|in|for|from
    - music|walk|exercise|daylight|coffee|caffeine ~4 boost
    - sleep|eye mask
    - formula ~6 triglycerides|ldl|egfr|creatinine|estimate*|calculat*|score|scores
    - calculat*|estimate*|score|age ~6 formula
    - hair spray|sprays
    - the machine ~4 steps|sleep|heart_rate|recovery|data|sync*|gym|weights|estimates|tracks
    - egg|embryo implants
    - foam roller|rollers|rolling|mattress|pillow|earplugs
    - good|bad|healthy|harmful|main|common|loved|little|big|small|useful|important|same|right ones|
      kind|sort
    - clicks and|or ~3 tones|sounds
    - wet|baby|alcohol|hand wipes
    - spine|spinal|back ~5 disc|discs

    # Descriptions of a disease, the body or a test
    - course of ~3 disease|illness|disorder|syndrome ~1 varies|is|can|may|depends|differs
    - onset|prognosis|severity|symptoms ,? and|or? the? course !of
    - course and prognosis|outlook|outcome|severity
    - with|has|have|follow|follows|run|runs a less|more? severe|benign|slow|slower|rapid|relapsing
      course !of
    - cpr|first_aid|training|driving|safety|education|online course|courses
    - skin|itchy|scaly|scales|rash|blister*|pigment* ~4 patches spread|appear|develop|form|itch
    - raised|thick|thickened|discolored|discoloured|purple|pink|crusty|flaky|rough|scaly patches
    - electrode|electrodes <3> patch|patches
    - vitreous gel
    - talcum|washing powder|powders
    - a|the machine that ~1 records|measures|takes|counts|scans|makes_pictures|uses_sound
    - ultrasound|mri|ct|scanner|x_ray|electrodes|ecg|ekg <8> machine
    - wear|wearing a mask ~10 dust|fumes|smoke|paint|pollen|pollution|mold|mould|germs
    - breast_milk|breastfe*|infant|infants|baby|babies <6> formula
    - formula|nipple|nipples|teat|feeding|feedings <8> bottle !of
    - liquid diet|diets|or_soft|stool|stools|waste
    - round ,? and? flat|smooth|red|bones|cells|shape|face|ligament
    - infectious|causative|contagious agent|agents
    - unit of the national|department|hospital
