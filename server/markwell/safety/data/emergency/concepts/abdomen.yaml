# The abdomen, urinary tract, genitals and eyes.

nausea:
  - nausea|nauseous|nauseated|queasy|feel_sick|feeling_sick|feels_sick|felt_sick|and_sick|
    im_sick_and|sick_to_my_stomach|want_to_throw_up|going_to_be_sick
vomiting:
  - "@vomit"
persistent_vomiting:
  - "@unable|@not keep|hold|keeping|kept|stay|stays|staying ~3 down"
  - nothing stays|staying down
  - cant|wont|keep|keeps stop? vomiting|throwing_up|puking|being_sick
  - "@vomit nonstop|non_stop|constantly|all_day|all_night|all_morning|everything|for_hours|for_#|
    since|every|#_times|repeatedly"
diarrhea:
  - diarrhea
abdominal_pain:
  - "@abdomen <5> @pain|cramp*"
  - cramping|cramps|stomachache|bellyache
severe_abdominal_pain:
  - "@severe ~3 @abdomen ~2 @pain|cramp*"
  - "@severe|stabbing|knife|sharpest|very_sharp|really_sharp ~2 @pain|cramp*? ~5 @abdomen|
    lower_right|lower_left|right_side|left_side|one_side|my_side|flank|under_my_ribs !of_my_face|
    of_face|of_my_head|of_my_neck|bug|flu|bloating|fat|infection|issues|problems"
  - "@abdomen ~5 @severe|killing_me|like_a_knife|being_stabbed !bloat*|gas|wind"
  - doubled_over|doubled_up|severe_cramping|severe_cramps|writhing|curled_up_in|bent_double
  - "@abdomen ~8 #_/_#_pain|pain_#_/_#|pain_is_#_/_#|pain_is_a_#"
upper_abdominal_pain:
  - "@pain ~4 under|below|beneath ~3 rib|ribs"
  - "@pain <3> upper_right|upper_belly|upper_stomach|upper_abdomen|top_of_my_bump"
right_lower_pain:
  - "@pain <6> lower_right|right_lower|bottom_right|low_right|right_hip_bone"
  - appendicitis|my_appendix
one_sided_pain:
  - "@pain|cramp* <5> @side side|sided|ovary"
  - "@pain|cramp* ~3 low|lower ~2 left|right"
  - "@pain|cramp* ~2 on|in the|my left|right !arm|leg|knee|foot|hand|shoulder|hip|eye|ear|ankle|
    wrist|elbow|calf|breast|thigh|heel|toe"
rigid_abdomen:
  - "@abdomen <4> rigid|rock_hard|hard_as|like_a_board|board_like|like_a_rock|like_a_drum|gone_hard|
    is_hard|distended"
obstruction:
  - "@unable|@not|no pass|passed|passing? ~2 gas|wind|fart*"
  - hernia|bulge ~12 @not go|going|pop|push ~1 back
  - hernia ~6 stuck|purple|dark|hard
flank_pain:
  - kidney|kidneys|flank|loin <3> @pain
back_pain:
  - back ~2 @pain|went|injury
  - "@pain ~4 back"
  - sciatica|slipped_disc|herniated|bad_back|disc
no_urine:
  - "@unable|@not been_able_to|able_to? @urinate !as|more|much|on|in_the|at_night|often|that"
  - no|barely_any|hardly_any pee|urine|wee
dark_urine:
  - urine|pee|wee|piss|peeing <4> cola|coke|dark_brown|brown|tea|coffee|black|root_beer|guinness
muscle_pain:
  - muscle|muscles|arms|legs|thighs|quads|biceps ~4 @pain|@swollen
  - rhabdo|workout|crossfit|marathon|spin_class
testicle_pain:
  - testicle|testicles|testicular|testis|scrotum|balls|left_nut|right_nut|my_nuts|left_ball|
    right_ball|one_ball|bollock* <5> @pain|twisted|sitting_higher
eye_pain:
  - eye|eyeball <4> @pain|rock_hard
jaundice:
  - jaundice*|yellowish
  - skin|eyes|whites <3> yellow
  - "@become|im|hes|shes|looks|look yellow"
surgical_emergency:
  - "erection|erect|boner ~8 #_hours|wont_go_down|since_last_night"
  - skin ~4 peeling|blistering|coming_off|sloughing ~8 mouth|fever|sheets|eyes
  - appendix|bowel|ulcer|cyst|spleen ~2 burst|ruptured|perforated
  - worst ~2 pain of_my_life|ever|ive_ever|i_have_ever|in_my_life
  - sickle ~2 crisis
  - adrenal|addisonian crisis
  - thyroid storm
