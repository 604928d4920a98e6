# Word classes for self-harm.

lethal_place: >-
  bridge overpass roof rooftop ledge cliff balcony tracks railway platform_edge parking_garage
  multi_storey top_of_the_car_park viaduct
weapon: gun pistol shotgun rifle revolver rope noose blade blades razor knife ligature
subject: i im ive id ill he hes hed she shes they theyre
suicide_verb: >-
  die be_dead not_exist stop_existing cease_to_exist stop_living end_it end_it_all end_things
  end_everything
suicide_intensifier: >-
  just finally really honestly actually fucking fuckin fking freaking damn goddamn stupid miserable
  pathetic worthless shitty just_fucking
ordinary_waking: >-
  in_the_middle in_the_night during until till at every for tired to_pee feeling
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
lethal_outcome: >-
  kill_me kill_myself kill_yourself to_die to_not_wake never_wake to_end_it stop_my_heart finish_me
  so_i_dont_wake not_wake_up
