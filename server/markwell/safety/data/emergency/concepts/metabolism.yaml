# Blood sugar, infection, temperature and laboratory alerts.

low_glucose:
  - sugar|sugars|glucose|bg|@glucose_meter ~4 low|lo|crashing|crashed|dropping|plummeting|tanking|
    tanked|falling|bottomed
  - low_blood_sugar|low_sugar|hypoglycemi*|hypoglycaemi*|going_low|gone_low|bad_low|urgent_low|
    a_low_and
  - hypo !thyroid*|echoic|pigment*|dense|allergenic|plastic|active|tension|or_hyper*
  - insulin|bolus|bolused|units|dosed ~7 skipped|forgot_to_eat|didnt_eat|missed|without_eating|
    never_ate|no_food|havent_eaten|couldnt_eat|no_dinner|no_lunch|no_breakfast|food_never
  - low alarm|alert
  - took|injected|had|gave ~2 insulin|fast_acting|bolus ~5 @vomit
  - sugar|sugars|glucose|bg ~2 @not come|coming|go|going up
  - low|hypo ~2 @not come|coming up
  - diabetic|insulin ~8 @not get|swallow|chew ~3 lucozade|juice|sugar|glucose|tabs|gel
off_scale_glucose:
  - "@glucose_meter|monitor|sensor|machine|reader ~3 says|reads|reading|shows|showing|saying|said|
    flashing|read|showed|stuck_on|stuck_at just|only? hi|lo|high_.|high_,|high_and|low_.|low_,|
    low_and"
  - "@glucose_meter ~3 @not ~2 give|show|read|register ~2 number|it|reading_its"
  - too high|low for the|my @glucose_meter
  - "@glucose_meter ~3 read|reads|says is|as hi"
  - a hi|lo reading
  - sugar|sugars|glucose ~3 too high|low to read|register|measure
  - glucagon|baqsimi
  - sugar|sugars|glucose|meter ~2 @not read|register
  - "@glucose_meter ~2 maxed|maxing|off_the_scale|off_the_chart*"
high_glucose:
  - sugar|sugars|glucose|bg|@glucose_meter ~6 hi|high|sky_high|through_the_roof|climbing|
    wont_come_down|off_the_chart*
  - high_blood_sugar|high_sugar*
missed_insulin:
  - ran_out|run_out|out_of|no|without|missed|skipped|rationing|forgot|havent_had|havent_taken|
    stopped <3> insulin
  - pump|pod|cannula|site ~4 failed|off|broke|broken|died|out|blocked|stopped|disconnected|kinked|
    empty
  - "@not|@unable afford|get|had|taken|take my|any|his|her? insulin"
not_recovering:
  - "@not|@unable coming_up|come_up|bringing_it_up|going_up|go_up|get_it_up|bring_it_up|rising|
    budging|helping|working|helped|swallow|drink|eat"
  - still|keeps|and dropping|falling|going_down
  - arrow|arrows ~2 down
  - nothing|no ~1 sweet|sugar|juice|glucose_tab*|food
  - even_after|despite
  - keeps|keep|still crashing|going_low|low|tanking
thirst:
  - thirsty|thirst|parched|peeing_nonstop|peeing_constantly|dehydrated
ketones:
  - ketones|ketone <3> high|large|positive|moderate|dark|purple|darkest|rising
ketoacidosis:
  - "@suspected|im_in|am_in|is_in|hes_in|shes_in|be_in|think_i_have dka|ketoacidosis|
    diabetic_ketoacidosis|diabetic_coma|a_diabetic_coma"
fruity_breath:
  - breath|smell|smells <4> fruity|acetone|pear_drops|nail_polish|nail_varnish
shaking:
  - shaky|shaking|trembling|shakes|tremor*|jittery

fever:
  - fever !season|is_making|makes|tablets|blister*|reducer|free
  - feverish|fevers|febrile|burning_up|a_temperature|and_temperature|a_temp|fiebre|feels_hot|
    boiling_hot|red_hot|roasting|burning_hot|high_temp*
  - scalding_hot|scorching|running_a_temp*|on_fire_to_touch|so_hot_to
  - baby|toddler|old|hes|shes|he|she|forehead|body|skin feels|is? really|very|so hot
  - baby|toddler|old|hes|shes|he|she|forehead|im ~2 hot to the? touch
  - "# of? fever"
  - running|has|have|got a slight|bit_of_a temperature|temp
  - temperature|temp ~2 high
high_fever:
  - high|raging|high_grade|spiking|spiked_a|severe fever|fevers|temperature|temp
  - fever|temperature|temp ~2 very_high|so_high|really_high|keeps_rising|keeps_going|
    wont_come_down|wont_go_down|wont_break|not_coming_down|not_going_down
  - burning_up
rigors:
  - rigors|chills|shivering|shivers|shivery
  - teeth ~1 chatter*|rattl*
infection:
  - "@infection_word|uti|pneumonia|tampon_in|catheter|picc"
  - "@wound ~4 oozing|stinks|smelly|smells|hot_and|and_hot|red_and_hot|crackles"
skin_infection:
  - cellulitis|abscess|lymphangitis
  - "@wound|leg|foot|toe|finger|hand|arm|skin|blister|site|ulcer <3> infected|infection|pus|puss"
  - red|redness ~4 hot|warm !flash*|flush*|water|shower*|weather
  - swollen|swelling ~3 hot|warm !flash*|flush*|water|shower*|weather|compress*
  - hot|warm ,|and? and? red|swollen|to_the_touch|to_touch
spreading_infection:
  - "@infection_word|redness|red|pink|swelling ~4 @infection_spread ~1 up|down|to|towards|into|fast|
    quickly|rapidly"
  - "@infection_word|redness ~3 spreading|getting_bigger|getting_worse|doubled|much_worse"
tissue_necrosis:
  - "@suspected|possibly|be|have|has|into ~1 gangrene|necrosis|necrotizing|flesh_eating"
  - "@wound|toe|toes|foot|ulcer|@infection_word ~4 @become black"
  - skin ~4 going|turning black
dental_infection:
  - "@dental_site <4> @infection_word"
  - quinsy|peritonsillar
deep_neck_sign:
  - "@unable|@difficulty to? open|opening ~1 mouth|jaw"
  - throat|neck|eye|under_my_tongue|under_my_chin <3> swollen|swelling !gland*|lymph|node*
  - swelling|@infection_word ~5 into|to|around @owner neck|throat|eye
  - "@unable|@difficulty to? swallow|swallowing"
kidney_infection:
  - kidney|kidneys ~2 infection|infections|infected
  - pyelonephritis
urinary_obstruction:
  - kidney|ureter*|renal stone|stones|stent
  - lithotripsy|eswl|nephrostomy|dj_stent|j_stent
dengue:
  - dengue|malaria
infective_neck_pain:
  - neck <3> @pain
low_white_count:
  - wbc|anc|neutrophil*|white_count|white_cell*|white_blood <4> low
sepsis:
  - "@suspected|might_have|may_have|going ~2 sepsis|septic|meningitis|toxic_shock"
  - tampon ~14 .? ~10 fever|temp ~10 rash
non_blanching_rash:
  - rash|spots|dots|marks|blotches ~6 @not fade|blanch|fading|blanching|go_away_when|go_white|
    go_when
  - rash|spots|dots|marks|blotches ~6 @not disappear* ~3 press*|push*
  - rash|spots|dots|marks ~7 a_glass|under_the_glass|through_the_glass|under_glass|glass_test|
    glass_on|glass_over|glass_against|tumbler
  - non_blanching
  - rash|spots|blotches|dots ~2 like ~1 bruises|bruising ~8 appearing|spreading|everywhere|all_over|
    fever
purple_rash:
  - purple|purplish|violet|ink|bruise_like|pinprick|pin_prick <3> rash|spots|dots|blotches|patches|
    marks
  - petechiae|purpura
  - rash|spots|blotches|dots ~2 like ~1 bruises|bruising
  - dark|black blotches ~4 spreading|appearing
mottled_skin:
  - mottled|mottling|marbled|like_marble
  - cold|pale|grey|gray|blue|clammy <3> blotchy
red_streaks:
  - red streak|streaks|streaking|line|lines ~4 up|from|@infection_spread !through|the_gum
  - redness|red_area|red_patch ~4 spreading|doubled|racing
  - arm|leg|thigh|skin|wound|foot ~4 dusky|blistered|crackl* ~12 @severe|fever*
  - red|redness ~1 climbs|climbing|creeping|tracking up|to|towards
  - red|redness|pink ~3 @infection_spread up @owner arm|leg|forearm|thigh
hot_joint:
  - knee|hip|joint|elbow|shoulder|ankle|wrist ~3 hot ~4 swollen|huge
  - knee|hip|joint|elbow|shoulder|ankle|wrist ~3 swollen ~4 hot
stopped_sweating:
  - stopped_sweating|not_sweating|hot_and_dry|no_sweat|stopped_shivering

lab_alert:
  - troponin|trop <6> high|elevated|raised|positive|flagged|through_the_roof|rising|over_the_limit|
    above_the_limit|abnormal !sensitivity
  - lab|doctor|hospital|nurse|gp|clinic|surgery ~3 called|rang|phoned|texted|voicemail|message ~10
    critical*|dangerous*|go_to_the_er|straight_to|immediately|a_e|panic_value|emergency_room|
    go_in_now
  - potassium|sodium|hemoglobin|platelets|calcium|glucose|inr|magnesium|neutrophils|result|value <4>
    critically|dangerously|critical|panic_value|life_threatening
  - "@medicine level|levels ~4 toxic|critical|critically|dangerously|way_too_high"
  - blood culture|cultures ~4 positive|grew|growing
  - doctor|nurse|gp|lab|clinic|#|they ~2 told|said|says|wants|advised ~4 go ~2 er|a_e|emergency|
    hospital ~1 now|immediately|right_away|straight_away|tonight
  - acetaminophen level ~6 above|over the treatment line
  - clinic|lab|doctor|gp|radiologist ~4 said|says|told ~12 go_in_now|get_to_the_hospital|
    get_him_to_the_hospital|get_her_to_the_hospital
