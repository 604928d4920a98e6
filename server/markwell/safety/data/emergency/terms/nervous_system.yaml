# Word classes for the nervous system.

face: face faces facial mouth smile lip cheek
limb: arm arms leg legs hand foot fingers hands feet
sight: vision sight eyesight eye eyes
weak: >-
  weak weakness weaker heavy no_strength no_power lost_strength clumsy like_lead like_jelly
  like_rubber weakened
paralyzed: >-
  paralyzed paralysis useless lifeless dragging drags dragged flopp* flops stopped_working
  quit_working no_power gone_loose not_working quit_on_me quit_on_him quit_on_her
flaccid: dead limp hanging hangs dangling gave_out giving_out gave_way
drooping: >-
  droop* lopsided crooked sag sags sagging sagged dropped fallen twisted wonky slack paralyzed
  paralysis slanted skewed pulled_down pulled_to drawn_down downturned collapsed numb_and_hanging
  droopy deviated deviation torcida chueca pulling_down pulling_to droopiness
garbled: >-
  slur* garbled jumbled muddled scrambled gibberish nonsense mush mushy mumbl* mixed_up wrong thick
  drunk funny weird weirdly strange strangely odd rubbish gobbledygook babbl* no_sense
asymmetric: uneven frozen slipped melt* asymmetr* hanging slid* dropping
facial_part: face facial cheek cheeks lip lips mouth tongue chin
lateral_limb: arm forearm hand leg foot
treatment_object: >-
  to_treatment* to_any_medic* to_any_treat* to_the_treat* to_the_medic* to_the_antibiotic* to_medic*
  to_meds to_antibiotic* to_therapy to_steroid* to_chemo* to_drugs to_the_drug* to_it to_this
  to_these to_that to_my_email* to_the_diuretic* to_diuretic*
recall_verb: remember recall remembering
spinal_region: back spine spinal neck lumbar tailbone tail_bone vertebra vertebrae
local_site: >-
  effect effects of_my_foot of_my_knee of_my_thigh of_my_hand of_my_finger of_my_ankle of_my_calf
  of_my_neck of_my_back of_my_chest of_my_stomach of_my_abdomen of_my_lower of_my_throat of_the_foot
  of_the_knee of_the_neck of_the_chest of_chest
