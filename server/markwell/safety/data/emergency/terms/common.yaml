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
daily_activity: >-
  walk walking lift lifting train training exercise exercising meditate meditating cook cooking
  swim swimming jog jogging go_to_yoga do_yoga go_to_the_gym work_out working_out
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
head: head heads skull brain temple temples forehead
abdomen: stomach abdomen abdominal abdo belly tummy gut guts pelvis pelvic bump insides
side: left right one lt rt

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
swollen: >-
  swollen swelling swelled swell swells puffy puffed puffing fat fatter bigger blowing_up blown_up
  blew_up balloon* huge enormous massive thick twice double doubled too_big sausage* inflat* bulging
  bloating_up
numb: numb numbness no_feeling lost_feeling lost_all_feeling no_sensation pins_and_needles tingl*
altered_sign: >-
  drowsy sleepy dizzy sweaty sweating shaky shaking clammy weak feverish fever vomiting disoriented
  slurring stumbling cant bp sugar heart breathing pale cold hot burning unsteady thirsty foggy
emotion: >-
  worried scared anxious frustrated upset nervous concerned tensed stressed depressed sad angry hurt
  overwhelmed lost curious afraid annoyed
blue: blue bluish blueish purple purplish dusky grey gray greyish grayish slate blu navy violet
discolored: >-
  @blue pale white mottled black waxy discolored discoloured blotchy
vomit: >-
  vomit* throw_up throws_up throwing_up threw_up thrown_up puke* puking being_sick been_sick
  was_sick barf* spew* chucking_up chucked_up bringing_up brought_up retching heaving hurl* upchuck*
  ralphing throw_ups brings_up bring_up sicked_up emesis
stool: >-
  stool stools poo poos poop poops pooping pooing pooped shit shitting crap feces faeces
  bowel_movement bowel_movements bm motions diarrhea motion loose_motion* bowel_motion* feaces fecal
  turd* poopy stoma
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
  caplets gelcaps sleeping_aids salicylate carbimazole methimazole immunosuppressants gtn pepto
  bismuth percs
elimination: wear_off wears_off out_of_my_system leave_my_system
tablet_adjective: >-
  co extra_strength extra sleeping iron pain heart bp blood_pressure pressure beta anxiety allergy
  water diet caffeine potassium thyroid #_mg old more medication prescription prescribed depression
  sleep thyroid adhd nerve strong regular adult fast_acting extended_release slow_release
  #_milligram chemo chemotherapy cortisone inhaler ketamine mdma
package: >-
  bottle bottles box boxes pack packs packet packets strip strips blister blisters sleeve sleeves
  tub jar sheet sheets card prescription script supply organizer organiser pillbox dosette bag vial
  vials container containers
recreational_drug: >-
  heroin fent fentanyl cocaine meth mdma molly ecstasy ghb ketamine ket opioid* oxy percs benzos
  xans morphine methadone oxycontin crack_cocaine lines_of_coke of_coke
alcohol: >-
  vodka whisky whiskey gin rum tequila brandy wine booze alcohol beers liquor spirits shots drinking
  drunk
glucose_meter: cgm dexcom libre glucometer meter finger_prick fingerprick fingerstick finger_stick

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

# Everyday objects and activities
screen: app screen page button keyboard phone tablet chart website site camera scanner
household_hazard: >-
  oven stove hob pan pot tray grill kettle toaster iron straightener* curling_iron radiator grater
  peeler mandoline tin can lid paper
lift: squat squats deadlift deadlifts bench lift lunge run jog train exercise work_out stretch
