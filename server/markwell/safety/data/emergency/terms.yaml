# Word classes for the patterns. Words are spelled as spellings.yaml corrects them: "cannot" is
# "cant", a medication name is "medication", and a number word other than "one" is "#".

# People
owner: my his her their the your our @possessive_relative
possessive_relative: >-
  mums moms dads wifes husbands sons daughters grandmas grandpas nans babys partners friends
determiner: >-
  @owner those these them some that this
adult: >-
  husband hubby wife partner mum mom mam mama mother dad daddy papa father friend mate buddy brother
  sister grandma grandpa grandmother grandfather grandad granddad granny gran nan nana aunt auntie
  uncle cousin boyfriend girlfriend bf gf fiance fiancee roommate flatmate housemate neighbor
  neighbour colleague coworker boss man woman guy lady teen teenager girl_friend stepdad stepmom
  stepmum grampa gramps grandmas ex spouse elderly patient client student passenger teammate mummy
  mommy pal lad bloke gentleman resident customer stepson stepdaughter lodger
child: >-
  baby toddler child kid kids kiddo son daughter infant newborn grandson granddaughter niece nephew
  boy girl year_old yr_old month_old week_old yo little_one
other_person: he hes she shes they theyre theyve someone somebody @adult @child @possessive_relative
self: myself himself herself themselves themself my_self him_self her_self
first_person: i im ive me mine myself

# Grammar
not: not isnt arent wont doesnt dont didnt hasnt havent wouldnt never no_longer
unable: >-
  cant couldnt can_not could_not unable_to not_able_to barely hardly scarcely struggling_to
  struggle_to struggles_to fighting_to impossible_to not_been_able_to havent_been_able_to
  hasnt_been_able_to isnt_able_to
difficulty: >-
  trouble difficulty difficulties difficult hard harder problem problems struggling struggle
  hard_time issues
become: gone went going goes go turned turning turns getting got gets became becoming
degree: all completely totally very really so quite kinda a_bit suddenly pitch
intensifier: >-
  so very really a_bit a_little bit little just still quite totally kinda kind_of more now pretty
  slightly completely
desire: >-
  want wants wanted wanting wanna wish wishes need needs ready going gonna about plan plans planning
  planned intend intends decided deciding tempted urge urges deserve trying tried try threatening
  threatened
ideation: >-
  thinking thought thoughts think thinks considering contemplating fantasi* planning talking talks
  feel_like feels_like
suspected: >-
  having think thinks is_this is_it this_is its could_this_be could_it_be might_be may_be must_be
  could_be just_had looks_like going_into gone_into may_have_had might_have_had
approximately: >-
  about like around over maybe at_least nearly roughly almost probably more_than another all some
  a_good
number: >-
  # a an one few a_few several many couple couple_of a_couple a_couple_of some
long_unit: week @chronic_unit
chronic_unit: weeks month months year years decade decades
ago: ago a_go back
duration_filler: >-
  @number @approximately the last past or / to and_a_half more long approx approximately
short_unit: minute minutes hour hours
month: january february march april june july august september october november december

# Body parts. A link ("<n>") does not span `body_part`, so a sensation attaches to the nearest one.
body_part: >-
  head face eye eyes ear ears nose mouth lip lips tongue tooth teeth gum gums jaw throat neck
  shoulder shoulders arm arms elbow wrist hand hands finger fingers fingertips nails chest breast
  breasts stomach belly tummy abdomen hip hips leg legs thigh thighs knee knees calf ankle ankles
  foot feet toe toes joint joints
chest: chest chests breastbone sternum breast_bone pecho thorax
rib_cage: ribcage rib_cage ribs
heart: heart hearts heartbeat pulse ticker heart_rate
head: head heads skull brain temple temples forehead
face: face faces facial mouth smile lip cheek
abdomen: stomach abdomen abdominal abdo belly tummy gut guts pelvis pelvic bump insides
limb: arm arms leg legs hand foot fingers hands feet
side: left right one lt rt
airway: throat throats airway airways windpipe garganta
breath: breath breaths breathe breathes breathing air
sight: vision sight eyesight eye eyes
vital: >-
  chest heart hearts heartbeat pulse lung lungs breath breathe breathing throat airway windpipe
  tongue speech words skull brain vision sight
abnormal: >-
  @unable wont feels_like feel_like felt_like like_a like_its like_im like_someone like_somethings
  like_something as_if weird funny strange wrong odd off pop popped snap snapped burst stopping
  stops stuck failing giving_out giving_up fight* struggl* closing shutting locked frozen
  going_crazy flood* drown* fill* collaps* explod* scary terrifying

# Intensity
severe: >-
  severe severely intense excruciating unbearable extreme extremely terrible horrible horrendous
  horrific awful agonizing agonising agony worst really_bad very_bad so_bad real_bad so_much_pain
  blinding splitting violent violently massive unreal insane brutal searing screaming
  something_fierce like_hell like_crazy uncontrollabl* #_out_of_# unbareable very_painful explosive
  unbearably intolerable very_strong so_strong out_of_this_world howling worse_than_labor
  worse_than_childbirth off_the_scale far_worse another_level
superlative: >-
  worst worse_ever most_intense most_painful most_severe most_horrible most_excruciating
  most_terrible most_awful strongest biggest

# Sensations and changes
pain: >-
  pain pains painful ache aches aching achy hurt hurts hurting sore discomfort paining agony
  killing_me killing_him killing_her stab stabs stabbing throbbing dolor duele twinge twinges sharp
  pang pangs tender hurtin painin
crush: >-
  crush crushing crushed squeez* vice vise clamp* elephant brick bricks anvil boulder concrete truck
  ton tonne constrict* clench* gripping gripped strangl* caving compress* sitting_on sat_on
  standing_on stood_on parked_on kneeling_on pressing_down pushing_down parked cinder* weighing_on
  stomp* wrung wringing bowling_ball hot_iron boa python
pressure: >-
  pressure tight tighter tightness tightening tightened heavy heavier heaviness weight band belt
  fist strap fullness burning on_fire explod* burst* cramp* seiz* locked kicked punched knife
  pressing squashed squashing pinching cinched corset
swollen: >-
  swollen swelling swelled swell swells puffy puffed puffing fat fatter bigger blowing_up blown_up
  blew_up balloon* huge enormous massive thick twice double doubled too_big sausage* inflat* bulging
  bloating_up
numb: numb numbness no_feeling lost_feeling lost_all_feeling no_sensation pins_and_needles tingl*
weak: >-
  weak weakness weaker heavy no_strength no_power lost_strength clumsy like_lead like_jelly
  like_rubber
paralyzed: >-
  paralyzed paralysis dead limp floppy useless lifeless hanging hangs dangling dragging drags
  dragged flopp* flops gave_out giving_out gave_way stopped_working quit_working no_power gone_loose
  not_working quit_on_me quit_on_him quit_on_her
drooping: >-
  droop* lopsided crooked sag sags sagging sagged dropped dropping fallen uneven twisted wonky slack
  slid* slipped melt* frozen paralyzed paralysis asymmetr* slanted skewed pulled_down pulled_to
  drawn_down hanging downturned collapsed numb_and_hanging droopy deviated deviation torcida chueca
  pulling_down pulling_to
garbled: >-
  slur* garbled jumbled muddled scrambled gibberish nonsense mush mushy mumbl* mixed_up wrong thick
  drunk funny weird weirdly strange strangely odd rubbish gobbledygook babbl* no_sense
altered_sign: >-
  drowsy sleepy dizzy sweaty sweating shaky shaking clammy weak feverish fever vomiting disoriented
  slurring stumbling cant bp sugar heart breathing pale cold hot burning unsteady thirsty foggy
emotion: >-
  worried scared anxious frustrated upset nervous concerned tensed stressed depressed sad angry hurt
  overwhelmed lost curious afraid annoyed
flowing: >-
  pouring pours gushing gushed gushes spurting spurts squirting spraying pumping pulsing streaming
  flooding shooting_out running_down pooling rushing like_a_tap like_a_faucet like_a_hose jetting
  in_pulses like_a_fountain shooting_across
lab_noun: >-
  test* work draw* drawn taken panel* result* report* sample* sugar* glucose pressure marker* vial*
  count* cell* level* type lipid* oxygen thinner* flow vessel* donation for do
red: bright_red dark_red all_red pure_red red_stuff clots
blue: blue bluish blueish purple purplish dusky grey gray greyish grayish slate blu navy violet
discolored: >-
  @blue pale white mottled black waxy discolored discoloured blotchy
large_amount: >-
  lot lots alot load loads ton tons pool pools puddle bowl bowlful cup cups cupful mouthful* pint
  pints bucket* so_much too_much heaps full cupfuls large_amount large_amounts litre litres liter
  liters sinkful
vomit: >-
  vomit* throw_up throws_up throwing_up threw_up thrown_up puke* puking being_sick been_sick
  was_sick barf* spew* chucking_up chucked_up bringing_up brought_up retching heaving hurl* upchuck*
  ralphing throw_ups brings_up bring_up sicked_up emesis
stool: >-
  stool stools poo poos poop poops pooping pooing pooped shit shitting crap feces faeces
  bowel_movement bowel_movements bm motions diarrhea motion loose_motion* bowel_motion* feaces fecal
  turd* poopy stoma
bleed_site: rectum bum bottom back_passage anus butt backside ass arse rear_end
wound: wound incision stitches scar stump graze sore cut burn tattoo piercing bite picc line_site
urinate: >-
  pee peed peeing urinate urinated urinating wee weed weeing piss pissed pass_urine passed_urine
  passed_any_urine pass_water passed_water

# Substances
swallowed: >-
  took taken swallowed swallowing downed necked popped ingested gulped chugged knocked_back scoffed
  gobbled guzzled washed_down chased
ingested: >-
  @swallowed ate eaten drank drunk had consumed injected chewed snorted gave given
drug_name: medication acetaminophen phenytoin valproate theophylline
medicine: >-
  tablet tablets pill pills capsule capsules meds medicine medicines medications tabs sleepers drugs
  painkillers antidepressants anticoagulant insulin lithium nitro steroids blockers thinners syrup
  benzos opioids opiates sedatives tranquil* antihistamines digoxin methotrexate morphine methadone
  fentanyl oxy oxycontin clozapine steroid antihistamine @drug_name multivitamins pain_killers
  caplets gelcaps sleeping_aids salicylate
tablet: >-
  tablet tablets pill pills capsule capsules painkillers sleepers blister medication
  acetaminophen meds
elimination: wear_off wears_off out_of_my_system leave_my_system
tablet_adjective: >-
  co extra_strength extra sleeping iron pain heart bp blood_pressure pressure beta anxiety allergy
  water diet caffeine potassium thyroid #_mg old more medication prescription prescribed depression
  sleep thyroid adhd nerve strong regular adult fast_acting extended_release slow_release
  #_milligram
package: >-
  bottle bottles box boxes pack packs packet packets strip strips blister blisters sleeve sleeves
  tub jar sheet sheets card prescription script supply organizer organiser pillbox dosette bag vial
  vials container containers
size_adjective: large big small full whole entire new half family_size
excess: >-
  too_many too_much handful handfuls fistful fistfuls bunch load loads a_lot a_ton dozen dozens
  way_more far_more much_more months_worth weeks_worth
recreational_drug: >-
  heroin fent fentanyl cocaine meth mdma molly ecstasy ghb ketamine ket opioid* oxy percs benzos
  xans morphine methadone oxycontin crack_cocaine lines_of_coke of_coke
alcohol: >-
  vodka whisky whiskey gin rum tequila brandy wine booze alcohol beers liquor spirits shots drinking
  drunk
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
  rat_pellets strychnine windshield_washer unblocker moonshine peroxide
  repellent
burn_source: >-
  boiling kettle hot_oil hot_fat grease chip_pan fryer fire flames petrol gasoline bbq barbecue
  pressure_cooker firework fireworks acid lye steam teapot scalding hot_water hot_tea hot_coffee
  hot_soup canner radiator
venomous_animal: >-
  snake snakes rattlesnake rattler adder copperhead cobra viper krait cottonmouth moccasin mamba
  taipan black_widow funnel_web box_jellyfish
vehicle: car truck bus van lorry forklift tractor quad atv motorbike motorcycle train suv
machine: >-
  machine machinery mixer auger snowblower lawnmower mower shredder grinder press conveyor winch
  propeller saw
furniture: dresser wardrobe bookcase bookshelf television tv fridge wall beam pallet
food_allergen: >-
  peanut* nut nuts cashew* walnut* pecan* pistachio* hazelnut* almond* shellfish shrimp prawn*
  sesame tahini crab lobster satay pesto kiwi seafood
glucose_meter: cgm dexcom libre glucometer meter finger_prick fingerprick fingerstick finger_stick
lethal_place: >-
  bridge overpass roof rooftop ledge cliff balcony tracks railway platform_edge parking_garage
  multi_storey top_of_the_car_park viaduct
weapon: gun pistol shotgun rifle revolver rope noose blade blades razor knife ligature
obstetric_word: >-
  baby babys bump kicks kick kicking movement movements bleeding blood gush contractions tightenings
  fluid cramping cramps headache waters water twins midwife swollen swelling pains spotting leaking

# Words that may share a sentence with the bare name of an emergency.
plea_filler: >-
  , a an help me us please omg oh god quick quickly hurry now right urgent asap someone somebody
  possible suspected i think need to

# Words that may stand between a negation and the symptom that it denies.
negation_filler: >-
  have having had has any a an the feel feeling felt get getting got experience experiencing
  experienced been being be real really actual actually currently ever even more other further much
  significant obvious sign signs symptoms of history noticed notice like at_all think say im i_am i
  its going_to gonna want_to thinking thinking_of thinking_about thoughts planning_to plans_to
  intention_of urge_to in with associated my to take taken exactly once trying_to about_to running
  thought thought_of thought_about thoughts_of thoughts_about desire_to wish_to intention_to plan_to
  complaints_of episodes_of problems_with trouble_with longer
gap_stop_word: no not never without dont doesnt didnt isnt wasnt but arent werent
# A hypothetical ends at the first word that refers to a particular person.
scope_end: >-
  . but because cause_i however now i im ive my he hes she shes his her we
clause_start: and but now , i im ive like because so
past_verb: >-
  had was were got went took tried felt when ended passed couldnt needed collapsed fainted coughed
  overdosed attempted suffered did gave said told called started became turned lost stopped woke
  swelled ran took_me kept found spent admitted rushed

# Words around a reading's number.
body_fluid: urine urinary csf saliva salivary
fluid_analyte: >-
  glucose sugar calcium sodium potassium chloride magnesium phosphate phosphorus creatinine urea
  urea_nitrogen uric_acid bilirubin hemoglobin leukocytes wbc
reading_link: >-
  is was at of are were has have had been level levels count reading readings result results value
  came come back in as just now today only still shows showed showing says said reads read keeps
  dropped dropping fell down up to went gone hit reached spiked jumped over under above below around
  about like its it and_its this_morning tonight currently running sitting stuck high low very
  really critically flagged measured tested checked , from todays blood test lab bloodwork report on
  the my wont_go_above came_out returned being rate saturation sat sats apparently a number crashed
  tanked climbed shot risen fallen going beating doing racing hovering listed marked red apparently
  somehow literally already even way out serum total absolute but_its saying flashing thing finger
  wont not drop go get budge past stay staying stays maxing climbing rising falling one and adjusted
  corrected amber number_is salio dio esta en resulted found recorded dipped dipping plummeted elevated raised
  currently_at
reading_aside: >-
  on from in which that test result results level levels and when after this today thing
reading_verb: is_now is was says said shows showed reads back_at back_as came_back its
reading_update: now today todays this_morning latest new_one this_time repeat recheck retest
unnamed_reading_subject: >-
  i im ive he hes she shes help finger monitor sensor reader machine strip insulin glucose sugar
  fasting diabetic got getting checked stuck with gave wife husband partner son daughter mum mom dad
  mother father
measured_quantity: >-
  glucose sugar sugars bg pulse rate bp pressure temp temperature fever oxygen sats weight level
  levels reading readings score steps age
other_quantity: >-
  @long_unit @short_unit day days times am pm tablets pills lakh lakhs lac lacs points g_a g_per
  g_of g_. grams mg_# mg_once mg_for mg_at mg_in mg_a mg_per mg_of mg_daily mg_tablet*
  mg_supplement* mg_every mg_twice mg_and mg_. mg_, mg_before mcg iu spoon* teaspoon* tsp cups st nd
  rd th /_# /_hpf #_/_hpf #_hpf kg lbs units servings miles km steps oclock yo f_. dollars
  percentile

# Everyday objects and activities
screen: app screen page button keyboard phone tablet chart website site camera scanner
household_hazard: >-
  oven stove hob pan pot tray grill kettle toaster iron straightener* curling_iron radiator grater
  peeler mandoline tin can lid paper
lift: squat squats deadlift deadlifts bench lift lunge run jog train exercise work_out stretch

# Suicide warning signs
subject: i im ive id ill he hes hed she shes they theyre
suicide_verb: >-
  die be_dead not_exist stop_existing cease_to_exist stop_living end_it end_it_all end_things
  end_everything
object: me him her
loved_ones: >-
  everyone everybody people them they theyd theyll you youd youll youre we wed us world family kids
  children parents boys girls friends others @adult son daughter
nobody: nobody no_one noone not_one_person not_a_soul
will_not: wont will_not not_going_to not_gonna wouldnt shant never_going_to no_longer
absent: >-
  gone dead died die disappeared disappear vanished vanish not_here not_around not_there not_alive
  out_of_the_picture out_of_the_way out_of_their out_of_his out_of_her out_of_everyones
  no_longer_here no_longer_around stopped_existing ceased_to_exist in_the_ground #_feet_under
  never_born never_been_born never_existed never_came_back never_came_home never_woke
present_state: >-
  around here there alive exist existed born in_the_picture in_their_lives in_his_life in_her_life
  wake_up in_the_way a_factor
wish: >-
  hope hoping hoped hopes wish wishing wishes pray praying prays prayed wouldnt_mind wouldnt_care
  dont_care dont_mind wouldnt_be_sad wouldnt_be_upset wouldnt_fight welcome fantasi* daydream*
  begging beg ask_god asking_god be_fine be_ok be_okay be_glad be_happy be_a_relief be_a_blessing
  be_a_mercy be_nice be_easier be_relieved suit_me fine_by_me disappointed
fatal_event: >-
  terminal fatal incurable kill_me kills_me killed_me take_me takes_me took_me take_me_out finish_me
  finishes_me finished_me hit_me hits_me run_me_over ran_me_over runs_me_over get_hit got_hit
  get_run_over plane_goes_down plane_would_crash plane_crashes heart_stops heart_would_stop
  heart_just_stop* heart_would_just heart_gives_out heart_gave_out drop_dead dropped_dead
  die_in_my_sleep died_in_my_sleep never_wake never_woke didnt_wake_up
accumulate: >-
  save saved saving stockpil* hoard* stash* squirrel* collect collected collecting hiding hid hidden
  hides put_by put_aside putting_aside set_aside setting_aside tucked_away holding_back held_back
  building_up built_up gathering gathered amass* stocking_up stocked_up cheeking
means: >-
  rope noose gun pistol shotgun rifle revolver firearm ammo bullets shells blade blades razor razors
  helium nitrite hose hosepipe charcoal ligature shotguns guns pistols
possessions: >-
  stuff things belongings possessions everything guitar car watch ring rings jewelry jewellery tools
  books records collection xbox playstation console bike savings money laptop camera favorite
  favourite prized treasured
pet: dog dogs cat cats pet pets horse rabbit bird parrot
