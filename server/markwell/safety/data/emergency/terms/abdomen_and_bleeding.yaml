# Word classes for the abdomen and bleeding.

vital: >-
  chest heart hearts heartbeat pulse lung lungs breath breathe breathing throat airway windpipe
  tongue speech words skull brain vision sight
abnormal: >-
  @unable wont feels_like feel_like felt_like like_a like_its like_im like_someone like_somethings
  like_something as_if weird funny strange wrong odd off pop popped snap snapped burst stopping
  stops stuck failing giving_out giving_up fight* struggl* closing shutting locked frozen
  going_crazy flood* drown* fill* collaps* explod* scary terrifying
flowing: >-
  pouring pours gushing gushed gushes spurting spurts squirting spraying pumping pulsing streaming
  flooding shooting_out like_a_tap like_a_faucet like_a_hose jetting in_pulses like_a_fountain
  shooting_across
lab_noun: >-
  test* work draw* drawn taken panel* result* report* sample* sugar* glucose pressure marker* vial*
  count* cell* level* type lipid* oxygen thinner* flow vessel* donation for do
  transfusion* culture* group supply circulation investigation* blister*
red: bright_red dark_red all_red pure_red red_stuff clots
large_amount: >-
  lot lots alot load loads ton tons pool pools puddle bowl bowlful cup cups cupful* mouthful* glass
  glasses bucket* so_much too_much heaps large_amount* large_quantit* significant_amount sinkful
  chunks
bleed_site: rectum bum bottom back_passage anus butt backside ass arse rear_end
abdominal_site: >-
  stomach abdomen abdomin* abdo belly tummy gut guts pelvis pelvic insides my_bump her_bump navel
  naval bellybutton umbilicus epigastri* quadrant ruq rlq llq intestines
testicle: >-
  testic* testis testes scrotum balls left_nut right_nut my_nuts left_ball
  right_ball one_ball one_nut bollock* ball_sack
pain_extreme: >-
  excruciating* unbearabl* unbareable intolerable agony agonizing agonising immense debilitating
  crippling devastating horrific horrendous
pain_intensity: >-
  @severe @pain_extreme tremendous incredibly unrelenting very_sharp really_sharp real_sharp
  so_sharp
pain_provoking_movement: >-
  walk* move moves moving movement stand standing straighten* cough* jump* hop
invasive_procedure: >-
  surgery operation op procedure biopsy colonoscopy endoscopy ercp ablation angiogram angiography
  cath laparoscop* lithotripsy hysterectomy tonsillectomy appendectomy cholecystectomy
  liposuction c_section teeth_out
non_abdominal_site: back leg jaw tooth molar gum rib ribs eyelid arm hip lung lobe calf ureter
recent_day: >-
  yesterday today day_ago days_ago week_ago last_week monday tuesday wednesday thursday friday
