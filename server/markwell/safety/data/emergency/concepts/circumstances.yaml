# Circumstances that change what a sign means.

at_rest:
  - at_rest|resting|sitting_still|lying_down|laying_down|lying_in_bed|just_sitting|just_sat|
    sitting_down|sitting_here|sat_here|on_the_couch|on_the_sofa|even_sitting|even_when_sitting|
    watching_tv|at_my_desk|lying_still|lie_flat|lying_flat|in_bed|sat_still|not_moving
exertion:
  - jog*|workout*|exercis*|up_stairs|up_the_stairs|on_stairs|on_the_stairs|climbing_stairs|
    flights_of|uphill|hill|hills|gym|sprint*|interval*|hiit|cycling|spin|training|treadmill|lifting|
    hike|hiking|swim|swims|swimming|a_race|the_race|cardio|max|zone|climbing_up|rock_climbing|
    walking|burpees|rowing|tennis|football|soccer|unfit|athlete|runner|cyclist|peloton|crossfit|
    squats|parkrun|threshold_test*|ramp_test*|lactate_threshold
  - running|run|runs !a_fever|a_temp*|a_high|out|down|like|low|high|tests|in_the_family|
    in_my_family|nose|from|fever*|temp*|#_fever|a_low|at_#|up_my|through|some_tests|blood
benign_cause:
  - bench|bench_press*|chest_muscle*|push_ups|pushups|press_ups|chest_day|leg_day|arm_day|pec|pecs|
    pulled_muscle|pulled_a_muscle|muscular|costochondritis|doms|sunburnt|sunburned|my_sunburn|bra|
    acne|breast_lump|new_tattoo|dips|flyes|deadlift*|squats|planks|pull_ups|pullups|yoga|pilates
  - when|if i press|touch|push|poke|twist|stretch|cough|sneeze|bend|floss|brush|wipe|blow|
    stand_up_too|stand_up_fast|stand_up_quickly|skip
  - "@pain|sensitive to the? touch"
  - slept_on|slept_funny|slept_wrong|lying_on_it|cross_legged|pinched_nerve|
    carpal_tunnel|frozen_shoulder|rotator_cuff|dentist|dental|filling|novocaine|botox|filler|stuffy|
    blocked_nose|congest*|a_cold|head_cold|hay|hayfever|pollen|sinus*|teeth_grinding|
    grinding_my_teeth|clench|tmj|chapped|strep|tonsillitis|allergy_season|seasonal
  - reflux|gerd|gastritis|acidity|spicy|curry|anxiety|panic|anxious|nervous|espresso|caffeine|
    hangover|hungover|piles|fissure|hard_stool*|hemorrhoid*|haemorrhoid*|menopause|perimenopause|
    mammogram|hot_flash*|hot_flush*|paper_cut|shaving|flossing|flu_shot|flu_jab
  - slushie|slushy|popsicle|ice_lolly|lollipop|blueberries|food_coloring|food_colouring|face_paint|
    teething|fillings|car_sick|sea_sick|motion_sickness|cracked_nipple
dark_stool_cause:
  - iron_tablet*|iron_pill*|iron_supplement*|taking_iron|started_iron|on_iron|the_iron|ferrous|
    charcoal|beets|beetroot|licorice|liquorice|blueberries|pepto|bismuth|guinness|oreos
needle:
  - blood_draw|blood_draws|the_draw|my_draw|needle|phlebotomist|blood_test|blood_tests|
    giving_blood|blood_taken|blood_drawn|sight_of_blood|donat*
  - at|of|with|from|around|see|hate|near needles
non_blood_sample:
  - urinalysis|hpf|semen|pus_cells|stool_test|csf|urine_test|urine_sample|urine_report|
    urine_result*|in_urine|in_my_urine|specific_gravity|epithelial|dipstick|dip_stick|motile
  - urine|saliva|water|soil|vaginal|skin|pool|stool|strip|strips <8> ph
# The number that ends one of these is not a blood result.
fluid_result:
  - "@body_fluid @fluid_analyte @reading_link? @reading_link? @reading_link? #"
  - "@fluid_analyte in my|the? @body_fluid @reading_link? @reading_link? @reading_link? #"
# The number that ends one of these is not a current vital sign or a serum result.
other_measurement:
  - "fetal|foetal|fetus|embryo|max|maximum|target ~1 heart*|hr|pulse ~3 #"
  - "transferrin|transferring|iron sat|sats|saturation ~3 #"
  - "y / oxygen ,? #"
  - "rbc|red_cell|red_blood_cell|erythrocyte magnesium|mag @reading_link? @reading_link?
    @reading_link? #"
# The fluid belongs to a symptom, and the result is for blood: "ketones in urine glucose 600".
fluid_symptom:
  - in|no|dark|little my|his|her|the? @body_fluid @fluid_analyte
period:
  - period|periods|pcos|my_cycle|menstrua*|menses|fibroid* !of_time
bodybuilding:
  - macro|macros|bulk|bulking|bulked|deficit|body_fat|recomp|lean|leaner|shredded|protein|physique|
    weigh_in|bodybuilding|muscle_mass|keep_muscle|lose_muscle|losing_muscle
ketogenic_diet:
  - keto|ketosis|ketogenic|fasting|water_fast|day_fast|carnivore
  - my|hour|hours|extended|prolonged fast !acting|heart*|pulse|breathing

infant:
  - baby|babys|infant|toddler|toddlers|little_one|lo is|has|was|wont|keeps|seems|looks|feels|and|
    isnt|hasnt|cant|just
  - my|our baby|babys|infant|toddler
  - the|her|his baby|infant|toddler !medication|oil|shampoo|wipes|lotion|powder
  - one year|month|week old
young_child:
  - toddler|toddlers|infant|newborn|preschooler|my_baby|our_baby|one_year_old|one_month_old|
    half_month_old
newborn:
  - newborn|newborns|new_born|one_month_old|one_week_old
  - baby ~1 is a month|week old
elderly:
  - elderly|grandma|grandpa|grandmother|grandfather|grandad|granny|gran|nan|nana
  - grandmas|grandpas|nursing_home|care_home
diabetes:
  - diabetic|diabetes|type_one|t_#_d|t_#_dm|insulin|cgm|bolus|bolused|dexcom|libre|omnipod
    !resistance|level|levels|test
  - "type # !hpv|herpes|collagen|allergy|hsv"
  - "im|hes|shes|is|am|a t #"
  - my|his|her pump
anticoagulated:
  - blood_thinner*|thinners|anticoagulant|hemophilia*|haemophilia*
cardiac_history:
  - stent|stents|bypass|angina|heart_disease|heart_condition|heart_failure|nitro|gtn|heart_surgery|
    pacemaker|heart_patient|aneurysm
  - blockage|blockages|angioplasty|coronary_artery_disease|cardiomyopathy|defibrillator|weak_heart|
    cabg|valve_replacement
  - previous|prior|old heart_attack|mi
immunosuppressed:
  - chemo|chemotherapy|neutropeni*|immunosuppress*|immunocompromised|transplant|no_spleen|
    spleen_removed|splenectomy|sickle|leukemia|leukaemia|immunotherapy|clozapine|carbimazole|
    methimazole
  - immunosuppressants|on_biologics|low_neutrophils|no_immune_system|asplenia|myeloma|lymphoma
cancer_patient:
  - has|have|with|having|stage_# ~2 cancer|cirrhosis|lupus|hiv
dialysis_patient:
  - dialysis|hemodialysis|esrd|ckd
adrenal_insufficiency:
  - addisons|addison|adrenal_insufficiency|steroid_dependent|hypopituitar*
clot_risk:
  - long_flight|long_haul|hour_flight|long_drive|road_trip|flew|dvt|in_a_cast|bed_rest|on_the_pill|
    birth_control
  - after|since|had|post|off|from ~3 surgery|operation|op|replacement|flight|plane
  - diagnosed|had|history ~2 pe|pulmonary_embolism|blood_clot|blood_clots
  - had ~3 procedure|lithotripsy|anesthesia|anaesthetic|anesthetic
  - knee|hip replacement
heat_exposure:
  - "in_the_heat|in_this_heat|in_the_sun|heatwave|heat_wave|overheat*|hot_car|sauna|heat_exhaustion|
    in_#_degree*|hot_day|#_degree_heat"
cold_exposure:
  - in_the_cold|in_the_snow|through_the_ice|freezing_water|cold_water|cold_plunge|no_heating|
    hypothermi*|outside_all_night
vulnerable:
  - "diabetic|type_#|type_one|t_#_d|insulin|fast_acting|anticoagulant|thinners|chemo|transplant|
    dialysis|stent|stents|heart_failure|copd|asthma|asthmatic|epileptic|allergic|pregnant|
    postpartum|newborn|baby|toddler|month_old|week_old|elderly|surgery|operation"
muscle_strain:
  - sore|ache|aches|aching|achy ~3 from|after ~2 bench*|push_ups|pushups|press_ups|chest_day|dips|
    flyes|lifting|weights
