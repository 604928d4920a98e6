# Word classes for injury and poisoning.

size_adjective: large big small full whole entire new half family_size
excess: >-
  too_many too_much handful handfuls fistful fistfuls bunch load loads a_lot a_ton dozen dozens
  way_more far_more much_more months_worth weeks_worth alot
toxin: >-
  bleach antifreeze coolant poison pesticide insecticide herbicide weedkiller weed_killer cleaner
  detergent laundry_pod* tide_pod* washing_pod* dishwasher_tablet* dishwasher_pod* battery batteries
  magnet magnets kerosene paraffin petrol gasoline diesel methanol lighter_fluid thinner turpentine
  white_spirit vape_liquid vape_juice e_liquid rubbing_alcohol wild_mushroom* toadstool* death_cap*
  cleaning_fluid cleaning_product* mothball* ammonia lye screenwash washer_fluid sanitizer sanitiser
  polish_remover lamp_oil slug_pellets chemical chemicals disinfectant foxglove oleander yew clorox
  mouthwash nicotine pods weed_spray ant_killer rat_bait acetone glue fertilizer fertiliser
  water_beads orbeez rodenticide organophosphate paraquat phenyl harpic cyanide arsenic hemlock
  nightshade caustic drano descaler brake_fluid paint_stripper camphor torch_fuel rat_killer
  rat_pellets strychnine windshield_washer unblocker moonshine peroxide repellent cleaning_solution
  mosquito_liquid dettol lysol
burn_source: >-
  boiling kettle hot_oil hot_fat grease chip_pan fryer fire flames petrol gasoline bbq barbecue
  pressure_cooker firework fireworks acid lye steam teapot scalding hot_water hot_tea hot_coffee
  hot_soup radiator pressure_canner
venomous_animal: >-
  snake snakes rattlesnake rattler adder copperhead cobra viper krait cottonmouth moccasin mamba
  taipan black_widow funnel_web box_jellyfish
vehicle: car truck bus van lorry forklift tractor quad atv motorbike motorcycle train suv vehicle
machine: >-
  machine machinery mixer auger snowblower lawnmower mower shredder grinder press conveyor winch
  propeller saw
furniture: dresser wardrobe bookcase bookshelf television tv fridge wall beam pallet
head_impact_verb: >-
  hit hits hitting banged bumped smacked cracked knocked bashed struck striking whacked landed_on
  landing_on fell_on smashed split slammed clonked bang_to bump_to injured bonked
blunt_force_verb: kicked punched kneed elbowed tackled stomped hit struck rammed headbutted beaten
head_aspect: back top side front
trauma_site: >-
  @abdomen chest rib ribs ribcage flank kidney kidneys sternum
severable_part: finger fingers fingertip thumb toe toes hand foot arm leg ear artery
biting_animal: dog cat monkey bat raccoon rat fox skunk squirrel spider scorpion recluse
non_dose_object: >-
  my_blood_pressure his_blood_pressure her_blood_pressure blood_pressure my_bp my_temp* his_temp*
  her_temp* my_pulse the_test
