# The abdomen, urinary tract, genitals and eyes.

nausea:
  - nausea|nauseous|nauseated|queasy|feel_sick|feeling_sick|feels_sick|felt_sick|and_sick|
    im_sick_and|sick_to_my_stomach|want_to_throw_up|going_to_be_sick
vomiting:
  - "@vomit !for_a_week|for_#_weeks|for_weeks|the_subject|the_topic|in_a|by|with_a_cold|
    with_the_flu|with_flu"
  - sick twice|#_times|everywhere|again_and_again
persistent_vomiting:
  - "@unable|@not keep|hold|keeping|kept|stay|stays|staying ~3 down"
  - nothing stays|staying down
  - cant|wont|keep|keeps stop? vomiting|throwing_up|puking|being_sick
  - "@vomit nonstop|non_stop|constantly|all_day|all_night|all_morning|everything|for_hours|for_#|
    since|every|#_times|repeatedly"
  - cant stop retching|heaving|spewing|being_sick
  - "@vomit ~2 # times"
  - nothing|not_even_water ~2 stay|stays|staying down
  - even water|sips ~2 comes|come|coming back|straight|up
  - green|bile|fecal|projectile <2> @vomit
diarrhea:
  - diarrhea
abdominal_pain:
  - "@abdomen <5> @pain|cramp*"
  - cramping|cramps|stomachache|bellyache
severe_abdominal_pain:
  - "@severe ~3 @abdomen ~2 @pain|cramp*"
  - doubled_over|doubled_up|severe_cramping|severe_cramps|writhing|curled_up_in|bent_double
  - "@abdomen ~8 #_/_#_pain|pain_#_/_#|pain_is_#_/_#|pain_is_a_#"
  - "@severe|stabbing|knife|sharpest|very_sharp|really_sharp|so_sharp|@superlative ~2 @pain|cramp*
    ~5 @abdomen|lower_right|lower_left|right_side|left_side|one_side|my_side|flank|under_my_ribs
    !of_my_face|of_face|of_my_head|of_my_neck|of_my_chest|of_the_head|of_head|of_chest|of_the_chest|
    of_my_back|of_my_jaw|of_my_throat"
  - agony|writhing|screaming|screams|howling|doubled|on_all_fours ~5 @abdomen
  - "@superlative ~2 @abdomen ~1 @pain|cramp*"
  - "@severe stomachache|bellyache|flank_pain|kidney_pain"
  - "@abdomen ~3 @pain|cramp* ~4 @severe|killing_me|like_a_knife !bloat*|gas|wind|fatigue|tired*|
    nausea|headache*"
  - "@abdomen ~3 killing_me|agony|like_a_knife|being_stabbed|ripped_open|torn_open|excruciating|
    unbearable|so_bad|so_painful|#_out_of_#"
  - "@abdomen ~12 scream|screams|screaming|cant_bear|wont_let ~3 touch*|press*"
  - boring|drilling|stabbing through ~3 @abdomen
  - "@pain ~5 spread|exploded|spreading across|over|through @owner whole|entire @abdomen"
  - "@abdomen ~8 makes|making me|him|her scream|cry"
  - "@abdomen ~1 @pain ~16 .? ~5 far|much|so_much worse"
  - doubling_over
upper_abdominal_pain:
  - "@pain ~4 under|below|beneath ~3 rib|ribs|ribcage"
  - "@pain <3> upper_right|upper_belly|upper_stomach|upper_abdomen|top_of_my_bump"
right_lower_pain:
  - "@pain <6> lower_right|right_lower|bottom_right|low_right|right_hip_bone !back|leg|jaw|tooth|
    molar|rib|side_of_the_rib|eyelid|arm"
  - "@suspected|have|has|got|its|suspect|suspected appendicitis"
  - my|his|her appendix !removed|out|was_removed|taken
  - "@pain|@abdomen ~16 .? ~4 moved|moving|shifted|gone|went|then ~3 lower_right|the_right|
    right_side"
  - "@abdomen ~14 .? ~8 lower_right|bottom_right"
one_sided_pain:
  - "@pain|cramp* <5> @side side|sided|ovary"
  - "@pain|cramp* ~3 low|lower ~2 left|right"
  - "@pain|cramp* ~2 on|in the|my left|right !arm|leg|knee|foot|hand|shoulder|hip|eye|ear|ankle|
    wrist|elbow|calf|breast|thigh|heel|toe"
rigid_abdomen:
  - "@abdomen <4> rigid|rock_hard|hard_as|like_a_board|like_a_plank|board_like|like_a_rock|
    like_a_drum|gone_hard|is_hard|getting_hard|like_board|like_wood|a_stone"
  - "@abdomen ~4 mine is rigid|hard"
  - "@abdomen ~10 .? ~8 hard as|like a? wood|board|rock|stone"
abdominal_swelling:
  - "@abdomen <3> swelling|swollen|distended|tight|blown_up"
obstruction:
  - "@unable|@not|no pass|passed|passing ~3 gas|wind"
  - hernia|bulge ~12 @not go|going|pop|push ~1 back
  - hernia ~6 stuck|purple|dark|hard
  - "@unable|@not !my ~3 fart|farted"
  - no gas|wind or|and ~1 @stool
  - hernia|groin_lump|lump_in_my_groin|lump_in_his_groin|lump_in_her_groin ~16 .? ~8 stuck|purple|
    wont_push|wont_go_back|cant_push|is_hard|@severe|@vomit
  - no @stool or|and gas|wind
  - "@vomit ~6 smells|smelling|smelt like|of @stool|sewage"
flank_pain:
  - kidney|kidneys|flank|loin <3> @pain
  - side pain ~5 urine|pee|kidney
back_pain:
  - back ~2 @pain|went|injury
  - "@pain ~4 back"
  - sciatica|slipped_disc|herniated|bad_back|disc
no_urine:
  - "@unable|@not been_able_to|able_to? @urinate !as|more|much|on|in_the|at_night|often|that|
    in_public|when_someone|with_someone"
  - no|zero|barely_any|hardly_any pee|urine|wee
  - "@not had|done a wee|pee ~1 since|in|for|all"
  - "@not|no pass|passed|passing|made|making|produced? any? urine ~2 since|in|for|all|today"
  - catheter ~4 blocked|stopped_draining|not_draining|isnt_draining
  - bladder ~3 bursting|about_to_burst|full_but|wont_empty
  - "@unable pass any? urine|water|pee"
  - nothing is? coming out ~14 .? ~6 bladder|lower_stomach|lower_belly
  - bursting ~1 but ~4 drop|nothing ~2 come|comes|coming
dark_urine:
  - urine|pee|wee|piss|peeing <4> cola|coke|dark_brown|brown|tea|coffee|black|root_beer|guinness
  - urine|pee|wee|piss ~5 color|colour of cola|coke|tea|coffee
muscle_pain:
  - muscle|muscles|arms|legs|thighs|quads|biceps ~4 @pain|@swollen
  - rhabdo|workout|crossfit|marathon|spin_class
testicle_pain:
  - testicle|testicles|testicular|testis|scrotum|balls|left_nut|right_nut|my_nuts|left_ball|
    right_ball|one_ball|one_nut|bollock* <5> @pain|twisted|sitting_high*|sideways|in_a_vise|
    in_a_vice
  - testicle|testicles|testis|scrotum|ball_sack <5> purple|twice_the_size|torsion
eye_pain:
  - eye|eyeball <4> @pain|rock_hard
jaundice:
  - jaundice*
  - skin|eyes|whites <3> yellow|yellowish|yellowing !discharge|mucus|crust*|gunk
  - "@other_person|im|i_am|and ~2 @become|is|looks|look|all? yellow all_over|.|,|and"
  - i|he|she look|looks yellow
surgical_emergency:
  - "erection|erect|boner|hard_on|priapism ~10 #_hours|over_#_hours|wont_go_away|wont_go_down|
    since_last_night"
  - skin ~4 peeling|blistering|coming_off|sloughing ~8 mouth|fever|sheets|eyes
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
  - penis ~10 snap|snapped|crack|popped|bent_and_purple
  - snap|crack|pop ~2 during sex ~8 swollen|purple|bent
  - testicular|ovarian torsion now|.|,
  - dialysis ~6 cloudy
  - cast|splint ~10 fingers|toes ~3 @discolored|numb
  - eye|eyeball ~4 bulging|pushed_forward|sticking_out ~12 fever|cant_move|hurts_to_move
  - fever ~6 eye ~3 bulging|pushed_forward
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
