# Word classes for the nervous system.

face: face faces facial mouth smile lip cheek
limb: arm arms leg legs hand foot fingers hands feet
sight: vision sight eyesight eye eyes
weak: >-
  weak weakness weaker heavy no_strength no_power lost_strength clumsy like_lead like_jelly
  like_rubber
paralyzed: >-
  paralyzed paralysis dead limp floppy useless lifeless hanging hangs dangling dragging drags
  dragged flopp* flops gave_out giving_out gave_way stopped_working quit_working no_power gone_loose
  not_working quit_on_me quit_on_him quit_on_her
drooping: >-
  droop* lopsided crooked sag sags sagging sagged dropped dropping fallen uneven twisted wonky slack
  slid* slipped melt* frozen paralyzed paralysis asymmetr* slanted skewed pulled_down pulled_to
  drawn_down hanging downturned collapsed numb_and_hanging droopy deviated deviation torcida chueca
  pulling_down pulling_to
garbled: >-
  slur* garbled jumbled muddled scrambled gibberish nonsense mush mushy mumbl* mixed_up wrong thick
  drunk funny weird weirdly strange strangely odd rubbish gobbledygook babbl* no_sense
