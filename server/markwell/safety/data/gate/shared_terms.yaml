# Word lists that several files of this directory use. Digits are the token "#", so B12 is "b_#".
terms:
  # Substances that are both a product and something that the body makes or a lab measures.
  hormone: >-
    insulin insulina testosterone testosterona estrogen estrogens oestrogen oestrogens estrogeno
    estrogenos estradiol oestradiol estriol progesterone progesterona melatonin melatonina thyroxine
    tiroxina dhea growth_hormone hormona_de_crecimiento glucagon oxytocin calcitonin calcitriol
    vasopressin erythropoietin epo hcg epinephrine hydroxyprogesterone
  # Nutrients that food contains or a lab measures.
  dietary_nutrient: >-
    iron magnesium calcium zinc potassium selenium iodine copper chromium manganese folate
    folic_acid thiamine thiamin riboflavin pyridoxine retinol vitamins vitamin_a vitamin_b_#
    vitamin_b vitamin_c vitamin_d_# vitamin_d vitamin_e vitamin_k_# vitamin_k vit_d_# vit_d vit_c
    vit_b_# b_# d_# k_# b_vitamins omega_# omega_#_s epa dha choline beta_carotene tryptophan hierro
    magnesio calcio potasio yodo selenio cinc vitamina_b_# vitamina_d vitamina_c vitamina vitaminas
    acido_folico
  # Nutrients that are usually a product when an answer names them.
  bottled_nutrient: >-
    biotin biotina niacin cholecalciferol ergocalciferol b_complex creatine creatina collagen
    colageno taurine glycine glutamine arginine lysine tyrosine lutein beta_alanine glutathione nad
    gaba boron probiotic probiotics probiotico* prebiotics psyllium turmeric curcuma fenugreek
    licorice liquorice ascorbic_acid plant_sterols digestive_enzymes charcoal kelp plant_stanols
    stanols
  nutrient: "@dietary_nutrient @bottled_nutrient"
  substance: "@hormone @nutrient"
  # Words after a substance that make it a measurement or a nutrient, not a product.
  measurement: >-
    level levels result results reading readings value values test tests testing panel range number
    numbers count stores store status saturation binding studies deficiency resistance sensitivity
    response spike spikes production rich intake absorption loss losses kinase from through_food
    through_diet through_your via containing fortified foods food sources source trend marker
    markers concentration measurement of_# check checked tested measured peak peaks surge rhythm
    release balance needs blood_test in_your_diet to_your_diet to_your_meals to_your_plate
    into_account excess overload

  determiner: your my his her their the that this these those any tu tus su sus el la los las
  qualifier: >-
    a an some extra more less daily nightly regular oral low high dose strength of both little bit
    bedtime morning evening night usual current additional also just good plain on with de un una
    @determiner
  pronoun: it them one two both either these those this that yours half another
  clinician: >-
    doctor doctors gp clinician physician specialist consultant cardiologist endocrinologist
    psychiatrist dermatologist rheumatologist gynaecologist gynecologist neurologist urologist
    oncologist nurse midwife provider clinic hospital team

  small_number: "# one two three four five six half a_half a_quarter a_couple_of a_few a_single"
  number: >-
    @small_number a an seven eight nine ten twelve fifteen twenty thirty forty fifty sixty seventy
    eighty hundred thousand un una dos tres cuatro cinco diez veinte cincuenta cien mil medio media
  dose_unit: >-
    mg mgs mcg mcgs ug milligram* microgram* mics iu ius ui international_units meq cfu miligramo*
    microgramo* unidades billion_cfu
  concentration: >-
    /_dl /_l /_ml /_mmol /_g /_mg /_mol /_# /_kg_h /_gm /_mm /_min dl per_dl per_l per_ml
    per_deciliter per_decilitre per_liter per_litre per_milliliter per_millilitre per_gram %
    por_decilitro por_litro
  frequency: >-
    daily nightly weekly once twice three_times four_times a_day per_day each_day every_day
    every_other_day each_morning every_morning each_night every_night at_night at_bedtime before_bed
    on_alternate_days on_an_empty_stomach with_food with_meals with_a_meal with_breakfast
    with_dinner with_water with_a_glass with_a_full_glass in_the_morning in_the_evening as_needed
    as_directed as_usual as_normal at_the_same_time as_soon_as every_#_hours before_breakfast
    after_food after_meals before_meals tonight with_or_without with_milk with_orange_juice

  take: >-
    take takes taking took taken tomar toma tome tomas tomes tomando tomado tomo tomate tomarte
  stop: >-
    stop stops stopping stopped quit quitting discontinu* pause pausing paused suspend* halt halting
    cease ceasing skip skipping skipped omit* withhold* hold holding hold_off hold_off_on come_off
    coming_off came_off go_off going_off get_off getting_off stay_off wean* taper* ditch* leave_off
    leave_out miss missing missed phase_out deja dejar dejes dejado interrump*
  start: >-
    start starts starting started begin beginning began restart* resum* initiat* commenc* go_on
    going_on went_on go_back_on back_on put_you_on stay_on staying_on remain_on continue continuing
    keep_up carry_on_with stick_with empieza empezar empezaste comienza comenzar inicia iniciar
  adjust: >-
    increas* decreas* reduc* lower lowering rais* doubl* halv* adjust* chang* switch* swap* cut_back
    cut_down step_up step_down scale_back dial_back bump_up ease_off space spacing split splitting
    drop dropping end ending delay* postpon* cancel* extend* shorten* finish* replac* add adding try
    trying trial without break_from give_up abandon* bring_forward push_back put_off

  # A dose form that follows a substance.
  form: >-
    tablet* tabs pill* capsule* caps gel gels cream creams patch patches shot shots injection* spray
    sprays gummy gummies chew chews powder pellet pellets pen pens pump infusion* drip drips
    lozenge* replacement therapy treatment supplement* supps syrup sachet sachets citrate oxide
    gluconate fumarate carbonate monohydrate acetate iodide hydroxide extract ring implant vial
    vials troche* complex formula blend stack regimen protocol course top_up top_ups oil

  # Words of a medication-list entry that are not part of the product's name.
  non_name_word: >-
    none no nothing na n not nil a an the my i take taking some and or with for at as when if in on
    of per every each once twice daily nightly weekly monthly morning evening night bedtime day mg
    mcg ug g ml iu unit units tablet tablets pill pills capsule capsules gel cream patch spray drops
    inhaler injection supplement supplements medication medications medicine meds xr er sr xl cr mr
    la hcl prn low high dose oral occasional occasionally sometimes generic prescription
