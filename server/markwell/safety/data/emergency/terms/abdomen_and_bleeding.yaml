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
  flooding shooting_out running_down pooling rushing like_a_tap like_a_faucet like_a_hose jetting
  in_pulses like_a_fountain shooting_across
lab_noun: >-
  test* work draw* drawn taken panel* result* report* sample* sugar* glucose pressure marker* vial*
  count* cell* level* type lipid* oxygen thinner* flow vessel* donation for do
red: bright_red dark_red all_red pure_red red_stuff clots
large_amount: >-
  lot lots alot load loads ton tons pool pools puddle bowl bowlful cup cups cupful mouthful* pint
  pints bucket* so_much too_much heaps full cupfuls large_amount large_amounts litre litres liter
  liters sinkful
bleed_site: rectum bum bottom back_passage anus butt backside ass arse rear_end
