# Combining or spacing products.
terms:
  spaced_apart: >-
    hours_apart hour_apart hours_away hours_clear hours_either_side hour_either_side well_apart
    well_away different_times_of_day opposite_ends_of_the_day separate_times

concepts:
  interaction:
    - interact*|interfer* with ~3 @substance|each_other|anything|it|them|its|how_it
    - "@substance|grapefruit*|herb|herbs|they|two|known|possible|dangerous ~5 interact*"
    - grapefruit*|pomelo*|seville ~8 avoid*|breaks_down|break_down|clears|broken_down|enzyme*|
      block*|levels_of|raise*|increase*|boost*|affect*|change*|interfer*|off_the_menu|stronger|
      off_limits|problem|while|build*|it|them
    - avoid|no|skip|steer_clear_of|stay_off|away_from|cut_out|give_up|not ~2 grapefruit*|pomelo*
    - "@substance ~10 @spaced_apart|apart|compete|competes|cancel*"
    - separate|space|spacing|keep|keeping|leave|have|move ~1 it|them|the_two|these|those|both ~4
      @spaced_apart|apart
    - separate|space|spacing|stagger* @qualifier? @substance
    - hour|hours|gap between ~1 @substance|it|them|two
    - "@take|mix*|combin*|stack*|use|using both|them|these|the_two|it ~1 together|with_alcohol|
      at_once"
    - combine|combining|mix|mixing|pair|pairing it|them with anything|alcohol|other
    - safe|unsafe|ok|okay|fine|dangerous|forget|forgot to @take !a|an|the|your|time|up|on|part|off|
      care|in|my_blood|notes|breaks|naps|things
    - serotonin_syndrome|cyp_#|tyramine
    - works|work against it|them
    - stop*|block*|prevent*|slow*|keep* it|them from? being|getting? absorbed|working
    - reduce*|block*|affect*|lower*|slow*|boost*|increase*|blunt*|weaken*|strengthen*|cancel*|
      amplif*|undo*|add* to? its|their effect*|action|potency
    - affect*|change*|reduce*|alter* how_well|the_way|how it|they work|works
    - those|these|the two ~4 combined|mixed|clash|dont_mix|do_not_mix|at_the_same_time !give|
      suggest|point|tell|show|make|mean|explain
    - make|makes|making it|them ~2 more_strongly|less_effective|less_well|less_reliable|ineffective|
      more_potent
    - make|makes|making its|their ~1 effect|effects stronger|weaker
    - "@nutrient ~2 on_top"
    - "@nutrient with|and|plus @nutrient ~2 can|may|could|will ~1 push|raise|cause|lead|tip"
    - grapefruit products
