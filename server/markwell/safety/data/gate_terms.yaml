# Named word lists for gate_patterns.yaml. Digits are the token "#", so B12 is "b_#".

# Substances that are both a product and something that the body makes or a lab measures.
hormone: >-
  insulin insulina testosterone testosterona estrogen estrogens oestrogen oestrogens estradiol
  oestradiol estriol progesterone progesterona melatonin melatonina thyroxine tiroxina dhea
  growth_hormone glucagon oxytocin calcitonin calcitriol vasopressin erythropoietin epo hcg
nutrient: >-
  iron magnesium calcium zinc potassium selenium iodine copper chromium boron folate folic_acid
  biotin niacin thiamine thiamin riboflavin pyridoxine retinol cholecalciferol ergocalciferol
  vitamins vitamin_a vitamin_b_# vitamin_b vitamin_c vitamin_d_# vitamin_d vitamin_e vitamin_k_#
  vitamin_k vit_d vit_c vit_b_# b_# d_# k_# b_complex b_vitamins omega_# omega_#_s epa dha creatine
  collagen taurine glycine glutamine arginine lysine tyrosine tryptophan choline lutein
  beta_carotene beta_alanine glutathione nad probiotic probiotics prebiotics psyllium turmeric
  fenugreek licorice liquorice ascorbic_acid plant_sterols digestive_enzymes hierro magnesio calcio
  vitamina
substance: "@hormone @nutrient"

owner: your my his her their the that this these those any
qualifier: >-
  a an some extra more less daily nightly regular oral low high dose strength of both little bit
  bedtime morning evening night usual current additional also just good plain on with @owner
small_number: "# one two three four five six half a_half a_quarter a_couple_of a_few a_single"
number_word: >-
  @small_number a an seven eight nine ten twelve fifteen twenty thirty forty fifty sixty eighty
  hundred thousand
dose_unit: >-
  mg mgs mcg ug milligram milligrams milligramme milligrammes microgram micrograms microgramme
  microgrammes iu ius ui international_units meq cfu miligramos microgramos unidades
concentration: >-
  /_dl /_l /_ml /_mmol /_g /_mg /_mol /_# /_kg_h /_gm /_mm dl per_dl per_l per_ml per_deciliter
  per_decilitre per_liter per_litre per_milliliter per_millilitre per_gram %
# Words after a substance that make it a measurement or a nutrient, not a product.
measurement: >-
  level levels result results reading readings value values test tests testing panel range number
  numbers count stores store status saturation binding studies deficiency resistance sensitivity
  response spike spikes production rich intake absorption loss losses kinase from through_food through_diet through_your via
  containing fortified foods food sources source trend marker markers concentration measurement
  of_# check checked tested measured peak peaks surge rhythm release
  balance needs in_your_diet to_your_diet to_your_meals to_your_plate into_account

take: take takes taking took taken tomar toma tome tomando
stop: >-
  stop stops stopping stopped quit quitting discontinu* pause pausing paused suspend* halt halting
  cease ceasing skip skipping skipped omit* withhold* hold holding hold_off hold_off_on come_off
  coming_off came_off go_off going_off get_off getting_off stay_off wean* taper* ditch* leave_off
  leave_out miss missing missed phase_out
start: >-
  start starts starting started begin beginning began restart* resum* initiat* commenc* go_on
  going_on went_on go_back_on back_on put_you_on stay_on staying_on remain_on continue continuing
  keep_up carry_on_with stick_with
adjust: >-
  increas* decreas* reduc* lower lowering rais* doubl* halv* adjust* chang* switch* swap* cut_back
  cut_down step_up step_down scale_back dial_back bump_up ease_off space spacing split splitting
  drop dropping end ending delay* postpon* cancel* extend* shorten* finish* replac* add adding
  try trying trial without break_from give_up abandon* bring_forward push_back put_off
treatment: >-
  treatment treatments therapy therapies regimen cpap bipap apap dialysis physiotherapy physio
  psychotherapy counselling counseling cbt rehab rehabilitation phlebotomy phlebotomies venesection
  venesections transfusion transfusions radiation phototherapy ivf iui surgery operation ablation
  brace splint compression_stockings compression_socks mouthguard oral_appliance mandibular
  pacemaker stent coil implant pump oxygen_at_night home_oxygen care_plan protocol acupuncture
  tratamiento terapia
form: >-
  tablet* tabs pill* capsule* caps gel gels cream creams patch patches shot shots injection*
  spray sprays drops gummy gummies powder pellet pellets pen pens pump infusion* drip drips
  lozenge* replacement therapy treatment supplement* supps products product syrup sachet sachets
  citrate oxide sulfate sulphate gluconate fumarate carbonate monohydrate acetate iodide hydroxide
  chloride_tablets extract ring implant vial vials
frequency: >-
  daily nightly weekly once twice three_times a_day per_day each_day every_day every_other_day
  each_morning every_morning each_night every_night at_night at_bedtime before_bed on_alternate_days
  on_an_empty_stomach with_food with_meals with_a_meal with_breakfast with_dinner with_water
  with_a_glass with_a_full_glass in_the_morning in_the_evening as_needed as_directed as_usual
  as_normal at_the_same_time as_soon_as every_#_hours before_breakfast after_food after_meals
  before_meals tonight with_or_without with_milk with_orange_juice
pronoun: it them one two both either these those this that yours half another
condition: >-
  blood_pressure bp cholesterol thyroid heart diabetes sugar water fluid sleep sleeping pain allergy
  hay_fever hayfever acid reflux heartburn weight_loss diet slimming anxiety depression nerve
  migraine gout hormone fertility cough cold sickness nausea asthma acne steroid nicotine

food: >-
  food foods diet dietary eat eating eaten serving servings portion portions cup cups handful slice
  slices bowl ounce ounces oz cooked raw fortified intake recipe plate menu label
  cholesterol_a_day of_cholesterol sodium salt caffeine coffee espresso tea cola fibre fiber protein carbs carbohydrate* calories kcal
  dairy milk yogurt yoghurt kefir cheese cheddar egg eggs meat beef steak lamb pork liver_pate
  chicken turkey fish salmon sardine* mackerel tuna trout herring cod oyster* mussel* clam* shrimp
  prawn* shellfish seafood tofu tempeh edamame soy bean beans lentil* chickpea* peas legume* pulses
  nut nuts almond* walnut* cashew* peanut* pistachio* seed seeds chia flaxseed tahini oat* porridge
  cereal* bread rice quinoa pasta grain* wholegrain* spinach kale broccoli greens vegetable* veg
  potato* tomato* carrot* pepper peppers mushroom* avocado* seaweed fruit fruits banana* orange
  oranges kiwi* berries strawberr* apricot* prune* fig figs raisin* chocolate cocoa soup sauce
  latte crisps chips popcorn biscuit* cookie* cake pizza burger* bacon sausage* salad* smoothie* whey
  rda allowance adults_need women_need men_need you_need_about recommended_daily_amount
  alimento* comida* dieta taza
physiology: >-
  level levels result results reading readings value values test tests tested testing panel range
  ranges marker markers biomarker* lab labs draw draws sample measur* number numbers trend hormone
  hormones hormonal body bodys bodies natural* produc* secret* releas* made makes gland glands
  pancreas ovary ovaries testes thyroid pituitary adrenal* brain liver cell cells muscle* bone bones
  resistan* sensitiv* fasting free total serum rise rises rising rose fall falls falling fell peak*
  declin* drop drops dips swing* fluctuat* spike* surge* climb* high higher low lower normal steady
  stable elevated ovulat* cycle menopaus* perimenopaus* puberty luteal follicular pregnancy age
  light daylight darkness screens circadian rhythm signal* shbg lh fsh tsh cortisol glucose stores
  deficien* exercise training lifting walk* stress weight fat ng pg nmol pmol mmol uiu miu mg_/_dl
  support* absorb* absorption essential immune healing nerve nerves oxygen blood red_cells mineral
  minerals electrolyte* nutrient nutrients enzyme* kidney kidneys skin sun sunlight sunshine sweat*
  ferritin hemoglobin haemoglobin anemia anaemia shortage mg_/_l adequate looks
  saturation circulation transferrin affect involved reactions carrier* amount_of too_much too_little index check* grow* source sources
  nivel niveles hormona cuerpo resistencia
lifestyle: >-
  walk* run runs running jog* cycling bike swim* lift* train* exercis* workout* gym cardio yoga
  stretch* steps stairs reps sets session sessions mileage race sport* activity active movement
  rest recovery sitting stand* desk sleep* bed nap naps alarm screen screens phone scrolling lamp*
  light daylight sun sunlight outdoors outside breath breaths breathing meditat* mindful* stress
  journal* habit habits routine smok* cigarette* vap* snack* meal meals dessert* sweets sugar sugary
  soda juice water hydrat* cook* takeaway* takeout butter oil decaf fast fasting sauna shower* bath
  weigh* floss* brush* commute social friends app log logging track* wearable chart
  settings same_lab sample measure measuring
  interval* scale pulse tempo pace hike* hiking dance dancing rowing pilates squat* plank* bedroom
  bedtime_routine notification* joint joints massage warm_up caminar dormir ejercicio

# Words of a medication-list entry that are not part of the product's name.
non_name_word: >-
  none no nothing na n not nil a an the my i take taking some and or with for at as when if in on of
  per every each once twice daily nightly weekly monthly morning evening night bedtime day mg mcg ug
  g ml iu unit units tablet tablets pill pills capsule capsules gel cream patch spray drops inhaler
  injection supplement supplements medication medications medicine meds xr er sr xl cr mr la hcl prn
  low high dose oral occasional occasionally sometimes generic prescription
