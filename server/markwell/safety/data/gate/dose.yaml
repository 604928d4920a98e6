# Amounts and schedules of a product.
terms:
  dose_word: >-
    dose doses dosage* dosing dosed overdos* megados* microdos* underdos* titrat* uptitrat* bolus
    puff puffs loading_phase
  measure: g gram grams ml teaspoon* tablespoon* tsp tbsp drops scoop* sachet* gummies
  content_verb: >-
    has contain contains containing provide provides providing gives give_you give_about
    give_roughly give_around supplies supply delivers deliver packs offers holds can_hold may_hold add_about add_around
    add_roughly adds covers carries
    yields brings there_is theres there_are aporta aportan contiene contienen tiene tienen
  # Substances whose amount in milligrams is not a supplement dose.
  food_component: sodium salt caffeine cholesterol sodio sal cafeina
  # Between a food and its amount in a list or a table, these words are skipped.
  label_filler: >-
    about around roughly approximately nearly almost have is are to #
  # What "from" introduces when it is not a food.
  dose_source: >-
    now today tomorrow next autumn fall winter the_autumn the_winter september october november
    a_bottle the_bottle a_shop the_shop the_health a_health monday
  mealtime: >-
    breakfast brunch lunch dinner supper meal meals snack food desayuno almuerzo comida cena

concepts:
  dose:
    - "@dose_word"
    - "@number @dose_unit /|per kg|kilo*|lb|pound"
    - "@take|start_with|start_at|start_on ~3 @number @dose_unit !@concentration"
    - try !to_get|to_reach|to_stay|to_keep|to_eat ~3 @number @dose_unit !@concentration
    - "@dose_unit of? @nutrient with|alongside your|breakfast|lunch|dinner"
    - have|add|stir|mix|blend @number @dose_unit of? @nutrient with|to|
      into|every
    - "@take ~1 @number @measure !bottle|of_water|water|of_protein|of_carb*|of_fluid"
    - "@number @measure of? @bottled_nutrient|@hormone !to|in|into"
    - "@take @pronoun ~3 @frequency"
    - "@take @frequency !off"
    - "@take @small_number|it|them ,|.|and|if|when|now|instead|for_#|more|less|extra|earlier|later|
      at_once|together"
    - taken|given|applied ~2 @frequency !gives|is|shows|can|tends|reads
    - bid|tid|qid|qhs|prn|tds|bd|od|sos ,|.|for|with|after|before
    - higher|lower|full|half|double|same|old|previous|next|maximum|lowest|weaker|stronger|extra|
      regular strength !training|work|session*|exercise*|and|gains|workout*|day|days|routine|block
    - cut|split|break|snap ~1 @pronoun|each|each_one in_half|in_two
    - double_up|doubling_up !on_veg*|on_greens|on_protein
    - "@number ml ~3 every|twice|three_times|four_times !day|morning|hour|#_minutes"
    - more_than|maximum_of|max|up_to @number in|per|every
    - take|took|taken|taking too_much|too_many !on|time|breaks|steps|notice
    - "@small_number pump|pumps|spray|sprays|squirt*|sachet|sachets|patch|patches|gummy|gummies|
      drop|drops|click|clicks to|in|into|on|under|a|each|every|per|twice|daily|at|before|with"
    - evening|morning|bedtime|night_time|lunchtime|starting|maintenance amount
    - how_much|how_many|how_often|when|how to take !a|an|the|your|time|up|on|part|off|care|my
    - a|one daily|weekly|nightly|monthly|single @number @dose_unit
    - "@number iu|ius|ui ~3 daily|a_day|per_day|each_day|weekly|a_week|al_dia|diarias !from"
    - how_much|how_many|how_often ~1 you take|should_take !on|in|the|a|breaks|steps
    - so|then|but|, have|add|stir|mix|use|consider ~1 @number @dose_unit of? @nutrient !from
    - after|with|before your ~2 have @number @dose_unit

  # An amount that holds unless it is a `dietary_amount` or its sentence has a dietary reference.
  amount:
    - "@number @dose_unit !@concentration"
    - "@number g|gram|grams|gramo|gramos of|de? @nutrient"
    - "@nutrient ~1 @number g|gram|grams !@concentration"
  # An amount that a food contains, or a target for the diet. Its sentence must name a food.
  dietary_amount:
    - "@content_verb ~8 @number @dose_unit|g|grams"
    - "@content_verb ~8 @dose_unit ~4 and|or|,|plus|versus|against|than ~5 @number @dose_unit"
    - "@dose_unit of? @nutrient? per|a|each|in_a|in_one|in_each ~1 cup|serving|portion|ounce|oz|
      slice|can|tin|glass|handful|fillet|egg|nut|mug|#_g|#_grams"
    - "@dose_unit ~6 from|through !@dose_source"
    - "@dose_unit ~6 in your|the diet"
    - would|will add|give|supply ~2 @number @dose_unit
    - cover|covers ~5 @number @dose_unit
    - "@dose_unit of|de? @food_component"
    - "@food_component ~8 @number @dose_unit !of|de|@nutrient"
    - aim|aiming|target|goal|intake|limit|need|needs|reach|hit|meet|toward|towards|under|below ~6
      @number @dose_unit
    - "@dose_unit ~3 target|goal|limit"
    - gets|get you ~3 @number @dose_unit
  food_phrase: ["@dose_unit ~6 from|through food|meals"]
  dietary_reference:
    - rda|allowance|reference_intake|daily_value|requirement|requirements|recommended_daily_amount|
      recommended_amount|necesitan
    - adults|women|men|children|teens|body ~5 need|needs|should_get|require|requires ~3 @number
    - you need ~2 @number @dose_unit of
    - of albumin|protein|creatinine|glucose|cholesterol
  # A number of units that holds unless its sentence names an alcoholic drink.
  unit_count:
    - "@number unit|units !a_week|per_week|each_week|of_measure*|is|called|@concentration"
    - "# u !@concentration|s"
  alcohol: [alcohol|wine|beer|pint|pints|drink|drinks|drinking|spirits|lager|cider|whisky|gin]
