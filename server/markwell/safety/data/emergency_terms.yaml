# Named word lists for the emergency patterns. Words are spelled as emergency_spellings.yaml
# corrects them: for example, "cannot" and "couldnt" are "cant".
owner: my his her their the your our
person: >-
  i im ive he hes she shes they theyre theyve we someone somebody husband wife partner mum mom mother
  dad father son daughter friend brother sister grandma grandpa grandmother grandfather nan boyfriend
  girlfriend roommate neighbor neighbour @child
child: baby toddler child kid kids son daughter infant grandson granddaughter year_old yr_old month_old yo little_one
self: myself himself herself themselves themself my_self him_self her_self
unable: >-
  cant can_not unable_to not_able_to can_barely can_hardly could_barely could_hardly barely hardly
  struggling_to struggle_to struggles_to fighting_to
difficulty: trouble difficulty difficulties difficult hard problem problems struggling struggle hard_time issues
severe: >-
  severe severely intense excruciating unbearable extreme extremely terrible horrible horrendous awful
  agonizing agonising agony worst really_bad very_bad so_bad blinding splitting violent massive killer
pain: pain pains painful ache aches aching hurt hurts hurting sore discomfort paining agony killing_me
chest_sensation: >-
  pain pains painful ache aches aching hurt hurts hurting discomfort paining pressure tight tightness
  tightening heavy heaviness squeezing squeezed crushing crushed clenching gripping burning stabbing
chest: chest ribcage rib_cage breastbone sternum breast_bone pecho
abdomen: stomach abdomen abdominal belly tummy gut pelvis pelvic
limb: arm arms leg legs hand side
side: left right one
swollen: >-
  swollen swelling swelled swell swells puffy puffed puffing getting_fat getting_bigger blowing_up
  blown_up blew_up ballooning ballooned huge feels_thick feels_fat feels_big
vomit: vomit* throw_up throws_up throwing_up threw_up thrown_up puke* puking being_sick been_sick barf* bringing_up brought_up
stool: stool stools poo poos poop poops pooping pooing feces faeces bowel_movement bowel_movements bm motions diarrhea
tablets: medication tablet tablets pill pills capsule capsules meds medicine medicines medications tabs sleepers drugs
ingested: took taken swallowed ate eaten drank drunk downed had popped ingested consumed necked injected chewed
toxin: >-
  bleach antifreeze poison pesticide insecticide weedkiller weed_killer drain_cleaner cleaner detergent
  laundry_pod* tide_pod* dishwasher_tablet* battery batteries magnets kerosene petrol gasoline methanol
  lighter_fluid paint_thinner vape_liquid e_liquid rubbing_alcohol wild_mushroom* cleaning_fluid mothball*
number: "# a an one two three four five six seven eight nine ten twelve few a_few several many couple couple_of a_couple a_couple_of some"
long_unit: week weeks month months year years decade decades
short_unit: minute minutes hour hours
month: january february march april june july august september october november december
state: is was feels feel felt feeling has have looks look seems gone went going turned turning getting got are became
degree: so very really all completely totally kinda quite super a_bit suddenly now just still

# Words that may stand between a negation and the symptom that it denies.
negation_filler: >-
  have having had has any a an the feel feeling felt get getting got experience experiencing experienced
  been real really actual actually currently ever even more other further much significant obvious sign
  signs symptoms of history noticed notice like at_all think im i_am i its going_to gonna want_to
  thinking thinking_of thinking_about thoughts planning_to in with associated my to
# Words that may stand between a reading's name and its number.
link: >-
  is was at of are were has have had been level levels count reading readings result results value came
  come back in as just now today only still shows showed showing says said reads read reading keeps
  dropped dropping fell down up to went gone hit reached spiked jumped over under above below around about
  like its it and_its this_morning tonight currently running sitting stuck high low very really critically
  flagged measured tested checked , from todays blood test lab bloodwork report on the my wont_go_above came_out returned being rate saturation sat sats
other_quantity: >-
  @long_unit @short_unit day days times am pm tablets pills lakh lakhs lac lacs points g_a g_per g_of grams
  mg_three mg_once mg_for mg_at mg_in mg_a mg_per mg_of mg_daily mg_tablet* mg_supplement* mg_every mg_twice mg_and mg_. mg_, mcg iu spoon*
  teaspoon* tsp cups st nd rd th /_# /_hpf #_/_hpf #_hpf kg lbs
gap_stop_word: no not never without dont doesnt didnt isnt wasnt but
scope_end: ". but because however now i im ive my he hes she shes his her we"
clause_start: "and but now , i im ive like because so"
past_verb: had was were got went took tried felt when ended passed
