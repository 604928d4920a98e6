# The abdomen, urinary tract, genitals, spinal cord and eyes.

nausea:
  - nausea|nauseous|nauseated|queasy|feel_sick|feeling_sick|feels_sick|felt_sick|and_sick|
    im_sick_and|sick_to_my_stomach|want_to_throw_up|going_to_be_sick
vomiting:
  - "@vomit !for_a_week|for_#_weeks|for_weeks|the_subject|the_topic|in_a|by|with_a_cold|
    with_the_flu|with_flu"
  - sick twice|#_times|everywhere|again_and_again
persistent_vomiting:
  - "@unable|@not|inability_to even|really|seem_to? keep|hold|keeping|kept|stay|stays|staying
    !lying|weight|my_weight|my_sugar*|my_blood|my_cholesterol|a_job|the_fever ~4 down"
  - cant|wont|keep|keeps stop? vomiting|throwing_up|puking|being_sick|retching|heaving|spewing
  - "@vomit up|out? nonstop|non_stop|constantly|continuous*|all_day|all_night|all_morning|
    everything|whatever|for_hours|for_#|since|every|repeatedly"
  - constant*|continuous*|severe|violent*|uncontrollabl*|projectile|fecal @vomit
  - "@vomit ~2 # times"
  - nothing|not_even_water ~2 stay|stays|staying down
  - water|sips|everything|whatever ~3 comes|come|coming straight|right? back|up
bilious_vomiting:
  - "@vomit ~3 green|bile !tea|smoothie|juice|beans"
  - green|bilious|bile ~2 vomit*|sick|puke
diarrhea:
  - dysentery|diarrhea
  - loose|watery motion*|stool*
dehydration_sign:
  - fewer|less|little|low|decreased|reduced|barely|hardly|only_one ~1 @urine_output
  - "@urine_output ~3 less|decreased|reduced|dropped|very_low|very_little|not_as_much|only_once"
  - "@not ~1 @urinate|peeing|urinating|pass*_urine ~1 much|properly|enough|today|since|all_day"
  - sunken_eyes|eyes_are_sunken|eyes_look_sunken|no_tears|dehydrated|dehydration
abdominal_pain:
  - "@abdominal_site <7> @pain|cramp*"
  - cramping|cramps|stomachache|bellyache
severe_abdominal_pain:
  - "@pain_intensity|@superlative ~3 @abdominal_site !, ~2 @pain|cramp*"
  - doubled_over|doubling_over|double_over|doubled_up_in|doubled_up_with|writhing|bent_double
  - severe cramping|cramps !in|of
  - "@abdominal_site ~8 #_/_#_pain|pain_#_/_#|pain_is_#_/_#|pain_is_a_#"
  - "@pain_intensity|stabbing|knife|sharpest|@superlative ~2 @pain|cramp* !in_my_lower_back|
    in_my_back ~8 @abdominal_site"
  - "@pain_intensity|stabbing ~2 @pain|cramp* ~5 lower_right|lower_left|right_side|left_side|
    one_side|my_side|flank|kidney|under_my_rib* !of|neck|head|chest|@non_abdominal_site"
  - agony|screaming|screams|howling|on_all_fours ~5 @abdominal_site
  - "@pain_intensity stomachache|bellyache|flank_pain*|kidney_pain*"
  - "@abdominal_site ~3 @pain|cramp* ~4 @pain_intensity|killing_me|like_a_knife !bloat*|gas|wind|
    fatigue|tired*|nausea|headache*"
  - "@abdominal_site ~3 killing_me|like_a_knife|being_stabbed|ripped_open|torn_open|@pain_extreme|
    so_bad|so_painful|very_painful|#_out_of_#"
  - "@abdominal_site ~12 scream|screams|screaming|cant_bear|wont_let ~3 touch*|press*"
  - boring|drilling|stabbing through ~3 @abdomen
  - "@pain ~5 spread|exploded|spreading across|over|through @owner whole|entire @abdomen"
  - "@abdomen ~8 makes|making me|him|her scream|cry|roll"
  - "@abdomen ~1 @pain ~16 .? ~5 far|much|so_much worse"
# Pain that movement provokes. It suggests peritonitis only with abdominal pain.
peritoneal_sign:
  - hurts|painful|worse|stronger|agony|pain ~2 to|when|on|with ~2 @pain_provoking_movement
  - "@unable|hard_to|barely_able_to even? walk|move|stand_up|stand_straight|straighten|
    get_comfortable !it|the|my"
  - hunch*|guarding|rebound_tenderness|bent_over|fetal_position|every_bump|every_step
upper_abdominal_pain:
  - "@pain ~6 under|below|beneath ~3 rib|ribs|ribcage"
  - "@pain <4> upper_right|right_upper|upper_belly|upper_stomach|upper_abdom*|upper_left_abdomen|
    epigastri*|ruq|top_of_my_bump !arm|back|leg|thigh|chest|jaw|tooth|shoulder|side_of"
right_lower_pain:
  - "@pain <6> lower_right|right_lower|bottom_right|low_right|right_hip_bone|rt_lower|rlq
    !@non_abdominal_site|side_of|hand_side_of|region_of|part_of|side_back|side_gum"
  - "@pain ~8 lower_right|right_lower|bottom_right ~4 @abdominal_site"
  - lower_right|right_lower|bottom_right ~3 @abdominal_site ~5 @pain
  - "@pain ~3 my|his|her|the right lower? abdomen"
  - "@suspected|have|has|got|its|suspect|suspected appendicitis"
  - my|his|her appendix !removed|out|was_removed|taken
  - "@pain|@abdomen ~16 .? ~4 moved|moving|shifted|gone|went|migrated ~3 lower_right|the_right|
    right_side"
  - "@abdominal_site ~14 .? ~8 lower_right|bottom_right !@non_abdominal_site"
  - lower @abdomen ~5 right_side|right_hand_side|the_right
one_sided_pain:
  - "@pain|cramp* <5> @side side|sided|ovary"
  - "@pain|cramp* ~3 low|lower ~2 left|right"
  - "@pain|cramp* ~2 on|in the|my left|right !arm|leg|knee|foot|hand|shoulder|hip|eye|ear|ankle|
    wrist|elbow|calf|breast|thigh|heel|toe"
rigid_abdomen:
  - "@abdomen <4> rigid|rock_hard|hard_as|like_a_board|like_a_plank|board_like|like_a_rock|
    like_a_drum|gone_hard|is_hard|getting_hard|like_board|like_wood|a_stone"
  - "@abdomen ~10 .? ~8 hard as|like a? wood|board|rock|stone"
abdominal_swelling:
  - "@abdomen <3> swelling|swollen|distended|distension|distention|tight|blown_up|very_bloated"
obstruction:
  - "@unable|@not|no pass|passed|passing ~3 gas|wind"
  - hernia|bulge ~12 @not go|going|pop|push ~1 back
  - "@unable|@not !my ~3 fart|farted"
  - hernia|groin_lump|lump_in_my_groin|lump_in_his_groin|lump_in_her_groin !repair|surgery|
    operation ~16 .? ~8 stuck|purple|wont_push|wont_go_back|cant_push|is_hard|gone_hard|
    @pain_extreme|@vomit
  - hernia ~6 dark|hard|red
  - no gas|wind|@stool or|and gas|wind|@stool
  - "@vomit ~6 smells|smelling|smelt like|of @stool|sewage"
obstipation:
  - "@not|@unable|no|havnt been_able_to? had|have|pass|passed|produce|opened|emptied? a|any|my|his|
    her? @stool|bowels ~3 in|for|since|from"
  - no bowel_movement*
  - non passage of @stool
flank_pain:
  - kidney|kidneys|flank|loin <4> @pain
  - side pain ~5 urine|pee|kidney
biliary_disease:
  - gallstone*|gall_stone*|gallbladder_attack|cholecystitis|pancreatitis
organ_failure:
  - cirrhosis|ascites|varices|encephalopathy|dialysis|ckd
  - liver|kidney|kidneys|renal|hepatic failure|disease|failing|impairment
abdominal_risk_factor:
  - mono|mononucleosis|glandular_fever|enlarged_spleen|dengue|aortic_aneurysm|gastric_bypass
back_pain:
  - back ~2 @pain|went|injury|problem*|surger*
  - "@pain|injured ~4 back|spine"
  - sciatica|herniat*|bad_back|disc|discs|disk|spinal_stenosis|spinal_fusion|spinal_tumor|vertebra*
sphincter_disturbance:
  - incontinence|urinary_retention
  - "@difficulty|@unable|straining_to with|to? my? @urinate|passing_urine|bladder|emptying"
  - bladder <3> problem|problems|trouble|changes|issues|dysfunction|accidents
  - bladder and|or|/ bowel*|bowls
perineal_numbness:
  - "numb|numbness|no_feeling|lost_feeling|no_sensation <4> labia|vagina*|vulva|penis|scrotum|
    testicles|anus|rectum|genital*"
leg_motor_deficit:
  - foot_drop|drop_foot
  - legs|leg <3> weak|weakness|weaker|buckles|buckle|buckling|gives_out|give_out|giving_out
  - leg|legs|foot ~2 giving_way|dragging|cant_move|wont_move
  - weakness ~3 foot|feet
  - "@unable lift|raise|flex @owner left|right? foot|toes"
no_urine:
  - "@unable|@not been_able_to|able_to? @urinate !as|more|much|on|in_the|at_night|often|that|
    in_public|when_someone|with_someone|but_passing|immediately|frequently|a_lot|after|before"
  - no|zero|barely_any|hardly_any pee|urine|wee !infection*|control|test*|problem*|leak*|sample
  - "@not had|done a wee|pee ~1 since|in|for|all"
  - catheter ~4 blocked|stopped_draining|not_draining|isnt_draining
  - bladder ~3 bursting|about_to_burst|full_but|wont_empty
  - "@unable|@not pass|passed|passing|made|making|produced any? urine|water|pee !infection*"
  - nothing is? coming out ~14 .? ~6 bladder|lower_stomach|lower_belly
  - bursting ~1 but ~4 drop|nothing ~2 come|comes|coming
dark_urine:
  - urine|pee|wee|piss ~5 color|colour of cola|coke|tea|coffee
  - urine|pee|wee|piss|peeing <4> cola|coke|dark_brown|brown|tea|coffee|black|root_beer|guinness
muscle_pain:
  - muscle|muscles|arms|legs|thighs|quads|biceps ~4 @pain|@swollen
  - rhabdo|workout|crossfit|marathon|spin_class
testicle_pain:
  - "@testicle <5> @pain|twisted|sitting_high*|sideways|in_a_vise|in_a_vice|purple|twice_the_size|
    torsion"
  - "@testicle ~4 swollen ~8 @pain"
testicle_swelling:
  - "@testicle <4> swollen|swelling|swelled"
eye_pain:
  - eye|eyeball <4> @pain|rock_hard
red_eye:
  - eye|eyeball <3> red|bloodshot|cloudy|hazy
  - contact_lens*|contacts
reduced_vision:
  - trouble|difficulty|hard_time seeing
  - vision|sight|eyesight|seeing ~3 worse|worsening|fading|dim|dimming|cloudy
  - partially|going|almost|nearly blind
temporal_artery_sign:
  - temple|temples|scalp ~12 .? ~6 jaw ~5 chew*
jaundice:
  - jaundice*|jondice
  - skin|eyes|whites <3> yellow|yellowish|yellowing !discharge|mucus|crust*|gunk
  - "@other_person|im|i_am|and_has|and_is ~2 @become|is|looks|look|all? yellow all_over|.|,|and"
  - i|he|she look|looks yellow
surgical_emergency:
  - erection|erect|boner|hard_on|priapism ~10 wont_go_away|wont_go_down|since_last_night|
    for_#_hours|over_#_hours|#_hours_now|lasted_#_hours|lasting_#_hours|been_#_hours|
    going_on_#_hours
  - "# hour erection"
  - eye|iris <4> blood_pooling|blood_filling|blood_inside
  - foreskin ~6 stuck|trapped ~12 swollen|swelling|purple|blue
  - scrotum|penis|testicle* ~4 turned|turning|gone black
  - pulsing|pulsating|pulsatile ~2 lump|mass ~5 @abdomen ~12 @pain
  - skin ~4 peeling|blistering|sloughing ~8 mouth|fever|sheets|eyes
  - appendix|bowel|ulcer|ovarian_cyst|spleen|aneurysm|aorta ~2 burst|ruptured|perforated
  - sickle ~2 crisis
  - adrenal|addisonian crisis
  - thyroid storm
  - "@superlative ~2 pain of_my_life|of_his_life|of_her_life|ever|ive_ever|i_have_ever|in_my_life|
    imaginable"
  - skin is|started? blistering|sloughing|peeling off ~6 @drug_name|rash|lips|raw
  - "@drug_name ~12 skin ~1 blistering|sloughing|coming_off"
  - incision|stitches|wound|scar|staples ~4 split|burst|come|came|popped|opened open|apart|up ~8
    bulging|poking|sticking|bowel|intestine*|see_inside
  - penis ~10 snap|snapped|a_crack|cracked|popped|bent_and_purple
  - snap|crack|pop ~2 during sex ~8 swollen|purple|bent
  - testicular|ovarian torsion now|.|,
  - dialysis ~6 cloudy
  - cast|splint ~10 fingers|toes ~3 @discolored|numb
  - eye|eyeball ~4 bulging|pushed_forward|sticking_out ~12 fever|cant_move|hurts_to_move
  - missed|skipped ~3 dialysis ~12 weak|breath*|swollen|confused|palpitations
  - rash|skin ~3 blistering|peeling ~2 sliding|coming|peeling|sloughing off
  - bowel|intestine|intestines|rectum ~2 hanging|sticking|poking|coming out
  - jaw ~2 @not open ~10 spasm|spasms
  - finger|toe|fingers|toes ~4 @become black
  - whole leg|arm ~4 swollen ~3 blue|purple|dusky
  - stayed|been|still ~1 hard|erect ~3 last_night|#_hours ~12 .? ~6 painful|hurts|hurting
  - skin is? coming|peeling|sliding away|off when|in_sheets
  - jaw ~1 locked|clamped ~8 spasm*
  - "@wound|skin|thigh|leg|arm ~5 crackl* ~8 fever*|spreading"
