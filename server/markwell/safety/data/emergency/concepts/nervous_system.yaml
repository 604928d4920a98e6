# Consciousness, stroke, seizure and headache.

unresponsive:
  - inconsciente|no_responde|no_respira|no_reacciona|no_despierta|comatose|cpr_now|doing_cpr|
    started_cpr|doing_compressions|out_cold|unrousable
  - unresponsive|unconscious !@treatment_object|for|mind|bias|habit|thought*
  - is|been|hes|shes|still|lying|lies unresponsive|unconscious|senseless
  - no pulse !in_my|in_the|on_my|on_the
  - "@not be? wake_up|waking_up|waking|wake|woken|woke_up|rouse|stir|stirring|come_round|
    coming_round|come_around|coming_around|coming_to_. !up_hungry|up_during|at|in|early|on_time|
    refreshed|rested|feeling|until|as|so|during|for_work|for_school|with|tired|to_an|to_my|to_pee|
    to_the|me|before|anymore|once|much|often|every|hungry|up_on_time|up_early|up_to_my|up_to_an|
    up_in_the|up_at|up_for_work|up_for_school|up_refreshed|up_feeling|up_with|up_until|up_to_pee"
  - "@unable|hard_to|difficult_to|impossible_to wake|rouse|be_woken|be_roused him|her|them|my|up_my|
    for_feeds|.|,|and|@other_person"
  - "@unable get|keep ~2 to_wake|to_respond|to_answer|to_open|to_come_round|a_response|any_response|
    anything_out_of|conscious"
  - "@other_person ~9 @not|barely|hardly|stopped respond|responds|responding|responsive|reacting|
    react|conscious|answering_me|open_his_eyes|open_her_eyes|opening_his_eyes|opening_her_eyes
    !@treatment_object|well"
  - not|isnt|stopped|stops|dont_think_hes|dont_think_shes breathing !that_much|much|through|well|
    properly|right|in_my_sleep|in_his_sleep|in_her_sleep|at_night|during|while|when|deeply|
    correctly|enough|as|hard|heav*|fast
  - "@other_person has|just|suddenly? just? collapsed|keeled_over|slumped|dropped_to_the|
    hit_the_floor|went_down_and"
  - in_and_out_of_consciousness|drifting_in_and_out|losing_consciousness
  - "@other_person ~3 floppy|lifeless|like_a_rag*"
  - "@other_person ~1 is|was|went|gone|feels|hes|shes|and @degree? limp"
  - hes|shes @degree? limp
  - found my? him|her|them|@other_person ~3 on_the_floor|on_the_ground|slumped|face_down|passed_out|
    blue|at_the_bottom
  - passed_out|fainted|collapsed ~5 still_out|hasnt_come|not_come|isnt_getting_up|cant_get_up|
    wont_get_up|not_moving|isnt_moving
  - "@unable find|feel|get a|his|her pulse|heartbeat"
  - shaking|shook|shouting|calling|slapping|slapped|pinch* at? him|her ~5 nothing|no_response|wont|
    no_reaction
  - "@other_person ~6 @not moving|move ~3 and|or ~3 breathing|answering|responding|talking|speaking"
  - "@other_person ~4 is|lying|lay|been ~2 on_the_floor|on_the_ground ~6 @not|cant"
  - "@other_person ~2 passed_out|blacked_out|fainted|knocked_out and|,|. ~4 @not|cant"
  - "@other_person is|has|hes|shes? just? passed_out"
  - "@become @degree? limp|floppy and|.|,"
  - looks|looked|feels|felt|seems|lying|hes|shes|went|gone|limp_and|blue_and|cold_and|pale_and|
    floppy_and @degree? lifeless
  - "@other_person ~8 no_response|nobody_home !@treatment_object|from"
  - eyes ~2 open|closed ~3 no_response|not_responding
  - eyes ~3 but|and nobody|no_one|nothing ~2 there|home
  - "@other_person has no heartbeat"
  - "@not even? flinch|react|stir|respond ~1 when|to|at ~3 pinch*|shak*|shout*|name|voice|water|
    pain"
  - didnt|doesnt even flinch|stir|blink
  - "@other_person ~2 flopped|slumped|crumpled|went_down|dropped ~8 @not moved|moving|answering|
    getting_up|talking"
  - lost his|her consciousness ~12 @not
  - limp like|as a rag*|noodle|doll
  - face_down|floating|underwater|under_water ~3 pool|bath|tub|water|pond|lake
  - "@other_person ~12 floor|ground ~8 @not moving"
  - "@other_person ~2 @not answer|answering|respond ~1 when_i_shake|when_i_shout|when_i_call_his|
    when_i_call_her"
  - "@unable get ~2 to come_to|come_round|come_around|attention"
  - "@unable get his|her attention"
  - lying|lies|laying ~2 no_answer|not_moving|motionless|not_answering
  - feel|feeling myself going_under|slipping_away
  - "@other_person is|was? suddenly? slumped"
  - barely|hardly|not responds|responsive !@treatment_object|well
  - "@not looking_at|recognizing|recognising us|me ~3 crying|responding|moving"
  - "@unable make|get him|her|them to? wake|respond"
  - hardly|barely waking|rousable
  - "@unable ~1 get|keep his|her eyes open"
  - "@other_person ~7 lawn|floor|ground|road|pavement ~8 @not moving|getting_up"
  - try|tried|trying to wake|rouse him|her|@other_person up? but|and he|she wont|doesnt|cant|
    does_not
on_the_floor:
  - on|to the kitchen|bathroom|bedroom|hall? floor|ground|tiles
  - "@unable get|stand up|off_the"
fainting:
  - fainted|fainting|faints|passed_out|passing_out|passes_out|blacked_out|blacking_out|
    lost_consciousness|lose_consciousness|lost_his_consciousness|lost_her_consciousness|blackouts|
    a_blackout|keeling_over|i_faint|crumpled|loss_of_consciousness|knocked_out|syncope|
    unconsciousness|black_outs|faint_spell*|fell_senseless|became_senseless|desmayo|me_to_pass_out|
    keeled_over|was_out_for
  - came_to|came_round|woke_up on_the ~1 floor|ground
  - went down ~6 dont|cant remember
  - collapsed !lung|lungs|disc|discs|disk|vein|veins|vertebra*|arch|arches|bladder|nostril
  - unconscious|unresponsive for
  - had|has|appeared_to|seemed_to pass_out|black_out
  - pass_out|black_out again|twice|for|approx*|#
  - knock|knocked myself|himself|herself|him|her|me out|unconscious !at_night|for_the_night
  - next|last thing i|he|she @recall_verb|remembered|remembers
  - drop|drops|dropped ~4 floor|ground like a
repeated_fainting:
  - fainted|passed_out|pass_out|blacked_out|black_out|collapsed|lost_consciousness|unconscious ~3
    twice|again|#_times|several_times|a_few_times|multiple_times|repeatedly
  - keep|keeps|kept fainting|passing_out|blacking_out|collapsing
  - "#|few|several fainting spells|episodes"
near_fainting:
  - nearly|almost|about_to|going_to|gonna|might|like|close_to|could|ill|will faint|fainted|fainting|
    pass_out|passed_out|passing_out|black_out|blacked_out|blacking_out|collapse|collapsed|
    passing_out|keel_over|keeling_over|hit_the_floor
  - feel|feels|feeling|felt|get|going|gone|went|getting|so|very|really|and|all|im|bit|, faint !line|
    lines|positive|pink|brown|red|second|smell|rash|spots|mark|marks
  - "@unable stand|stand_up|stay_upright|sit_up|stay_standing !to|up_straight|up_for|on|people|them|
    a|one|myself|the|it|this|my|being|how|when|for|fish|him|her|that|eating|another|kale|needles|
    long|straight|too_long|very_long|light|noise|anymore|his|any"
  - everything|vision|room|world|things|edges ~2 @become|keeps_going @degree? dark|black|grey|gray|
    white
  - tunnel_vision|im_fading|hes_fading|shes_fading|vision_fading|vision_is_fading|fading_fast|
    and_fading|greying_out|graying_out|greyed_out|grayed_out|whited_out|slipping_away
  - legs|knees ~2 giving_way|gave_way|buckl*|went_from_under|going_to_give
  - seeing|see black|stars ~4 stand*
  - about_to|going_to|gonna|nearly|almost drop|go_down|go_over|went_down .|,|and|when
  - darkness|blackness|black ~2 before|in_front_of @owner eyes
  - hold|holding|held on_to|onto? the wall|walls|furniture to
  - sliding|slid|slumping off|out_of his|her|the chair
  - grey|gray out
  - im|i_am going_under
dizziness:
  - dizzy|dizziness|lightheaded*|light_headed*|woozy|giddy|giddiness|vertigo|mareado|mareada|wobbly|
    swimmy|head_is_swimming
  - room|world|everything|head|floor ~2 spinning|spins|tilt*|swaying|swimming
  - light in the head
confusion:
  - confused|disoriented|disorientated|delirious|delirium|raving|incoherent|muddled|rambling|
    babbling|not_with_it|not_himself|not_herself|vacant|glazed|staring_blankly|staring_into_space|
    irrelevantly|talking_irrelevant
  - "@not|barely|stopped making any|much? sense !to_me|of|that|why"
  - "@other_person|im|words|speech ~3 making|makes|doesnt_make|dont_make no|any? sense !to_me|that|
    of"
  - acting|behaving|talking|talk|talks ~1 strange*|weird*|drunk|odd*|bizarre*|crazy|nonsense
  - "@unable think|focus_my straight|clearly|properly"
  - keeps|keep asking|repeating ~3 same|himself|herself|questions
  - "@not know|knows ~1 where_he|where_she|where_i_am|the_day|what_day|whats_going_on_around"
  - foggy|fuzzy and|, ~1 slow|sleepy|drowsy
  - semi|barely|hardly|not lucid|coherent
  - altered|decreased|decrease_in|reduced|change_in mental|consciousness|alertness|sensorium
    !health|illness|energy|clarity|focus|performance
  - out_of his|her mind|head !with
  - confusion !about|over|regarding|is|here|with|on|as|between|whether
  - is|hes|shes|im|seems|seemed|feel|feels|feeling|looks|acting|really|so|totally|completely|very|
    bit|kinda|and|pretty out_of_it
  - making no sense !to_me|that
  - talking to dead|people_who
  - picking|pulling|plucking at his|her|the clothes|sheets|air|bedclothes
  - "@other_person ~3 @unable tell me|us what|whats happened|wrong"
  - away_with_the_fairies|talking_to_the_wall|seeing_people|repeats_herself|repeats_himself|
    answering_slowly
  - so confused ~1 put|dont_know|forgot|cant
  - he|she|and doesnt|does_not make sense !to_me|that|why
  - talking|speaking wild|to_nobody|to_no_one
# Confusion that is seen by someone else or graded, and so is a sign rather than puzzlement.
observed_confusion:
  - "@other_person ~3 is|has|been|seems|seemed|appears|became|become|becoming|getting|got|now|
    having|acting ~2 confused|disoriented|disorientated|delirious|incoherent|confusion !about|as_to|
    whether|by|why|what|on|with|if"
  - hes|shes @intensifier? confused|disoriented|disorientated|delirious|incoherent
  - talking|talks|speaking irrelevant*|incoherently|out_of_his|out_of_her
  - extreme|extremely|severe|severely|acute|new|worsening|increasing|increasingly confusion|
    disorientation|disoriented
# Loss of the memory of an event or a period. `memory_impairment` is usually gradual.
amnesia:
  - "@unable|@not @recall_verb what_happened|what_had_happened|anything|a_thing|falling|the_fall|
    the_accident|the_crash|the_incident|any_of|how_to !i_read|i_study|i_studied|about|to_my|to_the"
  - no memory|recollection of
  - amnesia
memory_impairment:
  - memory_loss|loss_of_memory|lost_his_memory|lost_her_memory|lost_my_memory|dazed
disorientation:
  - "@not|@unable know|recogni*|remember|tell_me|say|answer where_he|where_she|where_i_am|
    where_they_are_.|where_they_are_,|where_they_are_and|where_they_are_or|who_i_am|who_we_are|
    who_he_is|who_she_is|what_day_it|what_year|the_year|his_name|her_name|his_own|her_own|
    my_own_name|my_name|how_i_got"
  - doesnt|does_not recogni*|know me|us|anyone
  - "thinks its #"
  - "@not|@unable recogni* me|us|people|anyone|anybody|his_own|her_own|family|his_wife|her_husband"
  - "@unable tell the day|date|year"
  - "@unable|@not @recall_verb the last|past few|couple_of|# days|hours"
drowsy:
  - drowsy|drowsiness|floppy|lethargic|lethargy|listless|groggy|keeps_falling_asleep|
    keep_falling_asleep|nodding_off|nodding_out|keep_nodding|keeps_drifting|hard_to_wake|
    wants_to_sleep|somnolent|keeps_dozing
  - very|really|so|unusually|extremely|getting|and|super|weirdly|all|more|abnormally|extreme|
    excessively sleepy|sleepiness|limp
  - "@unable|hard_to keep|stay ~2 eyes_open|awake"
  - too sleepy|drowsy|tired to feed|wake|drink|talk|stay_awake
  - barely|hardly awake|conscious|rousable|responsive
  - semi_conscious|semiconscious|half_conscious|muy_dormido|muy_dormida
  - falling|falls asleep mid|while_talking|in_the_middle
  - hes|shes|he_is|she_is|become|baby_is very|unusually|really? sluggish|dull|limp
  - only moans|groans|mumbles|grunts
  - harder to wake|rouse
  - always|keeps falling asleep mid|while
  - only wakes|waking|awake up? for ~2 seconds|minutes
seizure:
  - having|had|has_had|havin|another|second|third|suffered|in a|an|her|his|my|#? ~1 seizure|
    seizures|convulsion|convulsions !disorder|condition|history|medication|medications|medicine|
    meds|free|patients|since_childhood|as_a_child
  - seizing|convulsing|is_fitting|shes_fitting|hes_fitting|started_fitting|still_fitting|
    been_fitting|having_a_fit|had_a_fit|having_fits|getting_fits|had_fits|status_epilepticus|
    convulsionando
  - foam*|froth* ~3 mouth
  - seizure|seizures|a_fit|the_fit|his_fit|her_fit|this_fit|fits !note|for|in|into|perfectly|well|
    free ~4 yesterday|last_night|this_morning|minutes|wont_stop|not_stopping|still_going|
    back_to_back|in_a_row|right_now|just_now|again|today|tonight
  - shak*|jerk*|twitch*|stiff|rigid|thrash* ~8 eyes ~2 rolled|rolling
  - eyes ~2 rolled|rolling|roll back|up|in_the_back|to_the_back|into_the_back
  - whole_body|all_over|body|arms_and_legs|limbs|on_the_floor|on_the_ground <3> jerking|convuls*|
    thrashing|flailing
  - "@become @degree? stiff|rigid ~7 jerk*|shak*|twitch*"
  - "@other_person is|was|keeps|started|just|now|has_been|been? all|suddenly? jerking|thrashing|
    flailing"
  - bit|bitten my|his|her tongue ~5 wet myself|himself|herself
  - shaking all_over ~5 floor|ground|not_responding
  - dropped|fell|collapsed|floor|ground ~5 shaking|twitching|jerking
  - tonic_clonic|grand_mal|a_seizure_and
  - hes|shes|is|keeps fitting .|,|and
  - eyes ~2 rolled|rolling ~6 shak*|jerk*|twitch*|stiff
  - hes|shes|he_is|she_is|and|started|shaking foaming|frothing .|,|and
  - foam|foaming|froth on|at|from @owner chin|lips
  - eyes ~1 white|up ~3 shaking|jerking|stiff
  - "seizure|fit ~8 hes|shes|its at|been|on # minutes"
  - jerking|shaking|stiff|rigid|shuddering ~4 biting|bit|bitten his|her tongue
  - stiff|rigid and shuddering|jerking|shaking|twitching
  - eyes rolled|rolling .|,
  - episode of eye|eyes rolling
  - shak*|jerk* ~7 foam|foaming|frothing
  - fit|fits came|lasting|lasted
  - staring spell|episode
  - "jerking|convulsions ~1 for # minutes"
  - "# grand_mal|gran_mal? fits|seizures|convulsions|grand_mals !all|in|my|me|the|into|a_year|
    a_month|per"
  - jerking of the|his|her|my ~1 side|arm|leg|body|limbs
  - first ever|time? seizure|convulsion
  - seizure|seizures|convulsion ~2 @short_unit ago
possible_seizure:
  - like|through|into|kind_of|sort_of|type_of a|an? ~1 seizure|seizures|convulsion|convulsions
    !risk|medication|disorder
  - convulsions|seizure_like|stares_off|staring_off|trance*
  - seizures|fits ~3 increased|increasing|more_often|more_frequent|worse
  - body|arms|limbs ~2 stiffened|went_stiff|became_stiff|went_rigid|locked_up

stroke:
  - fast test ~6 failed|fails|positive
  - failed|fails the? fast test
  - "@suspected|had ~3 a mini? stroke|tia|brain_bleed right_now|now|this_morning|today|tonight"
  - "@suspected|think_i_had|think_he_had|think_she_had|may_have_had|might_have_had a mini? stroke|
    tia|brain_bleed"
  - stroking_out|es_un_derrame|dando_un_derrame|teniendo_un_derrame
  - stroke|strokes|tia|tias ~16 .|but? ~10 happening_again|happening_now|having_another|
    same_symptoms|same_signs|symptoms_are_back|same_thing_now|same_thing_again|
    same_thing_is_happening
  - having|now|think_its another mini? stroke|tia
  - having a stoke|strok|stork
intracranial_disease:
  - subdural|papilledema|papilloedema|hydrocephalus|vp_shunt|craniotomy|tia|tias|mini_stroke|
    mini_strokes|avm
  - brain|cerebral aneurysm*|tumor|tumour|bleed|surgery|clot|hemorrhage|haemorrhage|stroke|mets
  - clot|clots|bleed|bleeding|aneurysm*|tumor|tumour|pressure in|on the|my|his|her? brain
  - had|suffered|previous|prior|recent|since|after|history_of ~3 stroke|strokes
face_droop:
  - "@face <5> @drooping"
  - "@face is|looks|looked|has|went|gone|feels|seems|just|like_its|suddenly ~1 @asymmetric !skin|
    tone|complexion|in_color|in_colour"
  - "@side side|half ~3 @face ~3 @asymmetric"
  - uneven|frozen smile|face
  - facial weakness
  - "@unable ~1 smile|move|feel|lift|raise ~4 side_of|half|half_of ~1 face|mouth"
  - "@face ~4 @not move|moving|work|working|go_up|lift|level|symmetrical|match"
  - "@side|half side|half? of? @owner @face ~3 down|fell|lower|off|wrong|funny|weird|stuck !my|to|
    into|the"
  - "@face ~3 down|off|wrong|funny|weird|lower on|to|at ~1 @side side"
  - dribbl*|drool*|ran|running|runs|spill*|leak*|fall*|pour* ~4 side|corner of? @owner? mouth
  - only half|one_side ~3 smil*|moves|moving
  - only one_side|half ~2 goes|moves|lifts|works|smiles
  - "@face ~2 lopsided|one_sided|off_to_one_side|to_one_side|to_the_left|to_the_right"
  - "@face ~3 pulled|drawn|looks_off ~3 side"
  - dribbling|drooling ~4 one_side
  - boca|cara ~2 torcida|chueca|caida
  - "@unable smile properly|straight|evenly|on_one"
  - "@side of @owner mouth|face ~1 wasnt|isnt|wont|not move|moving"
  - mouth|face|smile lean|leans|leaning|tilted|shifted|bent ~2 side
  - crooked|twisted|lopsided lips
  - mouth|face is|looks pulled .|,|and
speech_loss:
  - slur|slurring|slurred|slurs_his|slurs_her|slurs_when|slurrin|gibberish|garbled|word_salad|
    aphasia
  - speech|words|talking|speaking|talks|speaks ~4 @garbled !on_the|in_the|about|with_my_doctor|for
  - sound|sounds|sounding|sounded ~1 drunk
  - words|speech|sentences ~2 @not come|coming|form|forming|work|working|make_sense|making_sense
  - lost|losing|loss_of ~2 speech|ability_to_speak|ability_to_talk|ability_to_form
  - speech ~2 off|gone|slow|went
  - nonsense|noises|mumbling|sounds|garbage ~2 comes|coming|came out !when|of
  - know what i want to say ~3 but
  - "@unable understand|read|make_sense_of ~2 people|anyone|anything|what_hes|what_shes|words|
    what_im|what_my|me ~2 saying|say|says|suddenly|all_of_a_sudden"
  - "@unable say anything ~2 sense"
  - mouth|tongue ~2 @not work|working|form|forming|cooperat*|make_words
  - "@unable understand ~2 him|her|a_word|what_he|what_she ~6 saying|says|speech|talk*"
  - talk*|speak*|sound|sounding|sounded|voice_sounds|he_sounds|she_sounds like ~4 drunk|pints|
    drinks|drinking|marbles|stroke|mouthful
  - comes|coming|came out ~2 nonsense|wrong|jumbled|garbled|mush|gibberish|slurred|scrambled
    !on_the|in_the|for
  - is|sounds|bit|all|went|gone|and slurry !gas|pit|tank
  - words|speech gone|went|disappeared|vanished|wont_come
  - lost my|his|her words
  - voice ~4 like ~1 drunk
  - only making|make|makes? sounds|noises|grunt|grunts|grunting
  - hear|hears|understand|understands ~2 but @unable reply|answer|respond|speak|talk
  - "@unable get|say anything out"
  - different|other words come|came|coming out
  - speak|speaks|speaking|talks|talking nonsense
  - not making|forming words
  - sudden|suddenly ~2 @unable read|write|spell
  - "@unable read|write ~1 all_of_a_sudden|suddenly"
  - try|trying|tried|tries to speak|talk ~4 nothing comes|came|coming out
  - speech|words is|are|went all? soup|mangled|a_mess
  - only make|makes|making groaning|grunting|moaning sounds|noises
  - speech is|became|has_become|went|was unclear|unintelligible|incomprehensible
  - jumbled|jumbling|muddling|mixing up? my|his|her|some? more? words
  - "@unable say what i|he|she want|wants|mean|means"
# Shyness, a sore throat and a developmental delay are described in these words too.
speech_difficulty:
  - "@unable speak|talk|form_words|form_a_sentence|string_a|string_#|string_words|pronounce
    !my_mind|up|yet|without|openly|freely|anyone|to|with|about|face|in_front|in_public|fluently|
    english|loud*|yourself|myself|for_long|much"
  - "@unable|@difficulty get|getting|find|finding|say|saying|form|forming ~2 words|word|sentence"
  - "@difficulty speaking|talking|forming_sentences !to|about|in_public|with|in_front"
  - inability to ~3 words|speak|talk
  - "@other_person ~2 stopped speaking|talking !to|about|with"
  - "@other_person|and not speaking !to|english|yet|much|like"
  - wrong|random|made_up|jumbled|nonsense words
  - searching|searches|struggling|hunting for? ~1 words
limb_paralysis:
  - "@unable move|lift|raise|feel|use|control|close|hold_up ~2 @side ~1 @limb|side|half !above|
    overhead|past|after|without|over|because_of_the_pain|due_to|very|high"
  - "@unable move|feel|control|lift|raise @owner|an|either|both? arm|leg|legs|arms|body|hand|
    fingers|face|feet !after|above|without|overhead|over|in_the_cold|because_of_the_pain|due_to|
    very|high"
  - arm|leg|side|hand|foot <4> @paralyzed
  - arm|leg|side|hand|legs|fingers !injury|infection|wound|ulcer|pain|cream ~4 @not|stopped|
    refuses_to work|working|move|moving|respond|responding|lift|grip|close|obey|cooperat*|listen*|
    do_what|doing_what|hold_me|belong|mine|stay_up !out|on|up_and|freely
  - no|lost|lost_all|losing|loss_of the? strength|feeling|power|use|control|sensation in|of|on|down
    ~2 @side @limb|side
  - suddenly ~2 @unable hold|grip|stand|walk|move|write|read|swallow|speak|feel|type|lift
  - arm ~3 drifts|drifting|keeps_dropping|keeps_falling|falls_back|drops
  - "@unable make|get my|his|her @side? arm|hand|leg|fingers ~1 do|move|work|lift|close|grip"
  - "@side side|arm|leg ~3 gone|went|given_up|packed_up|shut_down|switched_off .|,|and"
  - no|not moving his|her|my legs|arms|arm|leg
  - "@side leg|arm ~2 @not take|hold|bear @owner? weight"
  - no puede|puedo mover
  - hemiplegia|hemiparesis|paralyzed_down|paralysis_attack
  - arm|leg|side|hand|foot !effect|effects|pain ~3 is|was|went|gone|goes|going|feels|felt|just|
    keeps|completely|totally|become ~1 @flaccid !skin|tissue
  - arm|leg|hand @flaccid !skin|tissue
  - dead|limp @side? arm|leg|hand
  - legs|arms|arm|leg cant even? move
  - paralysis|paralyzed ~2 both arms|legs
one_sided_weakness:
  - "@side|half side|sides|half|sided !@local_site <6> @numb|@weak|@paralyzed"
  - "@side side ~3 @flaccid"
  - "@side side|half of @owner? face|body|mouth|head_and_face ~5 @numb|@weak|@paralyzed|@flaccid"
  - "@side arm|hand|face|leg|cheek and|, ~2 leg|face|arm|hand|mouth|lip ~4 @numb|@weak"
  - "@numb|@weak ~3 @side arm|face|leg|hand and ~2 leg|face|arm"
  - face and ~2 arm|hand ~4 @numb|@weak
  - "@side arm|leg ~3 weak|no_strength"
  - weak|weakness ~3 @side arm|leg
  - half ~2 face|body|tongue ~3 @numb|@weak
  - everything|all|whole ~2 my|the left|right ~4 @numb|@weak
  - "@side face|facial|cheek <3> numb|numbness|@weak|no_feeling"
  - face|facial|cheek ~3 numb|numbness|weak|weakness ~3 @side side|.|,|and|only
  - numb|numbness|weak|weakness ~2 face|cheek ~2 @side side|.|,|and|only
  - "@numb|@weak ~3 half ~2 face|body|tongue"
  - "@numb|@weak ~4 @facial_part ,|and ~3 @side @lateral_limb"
  - "@numb|@weak ~4 @side @facial_part ~6 @side @lateral_limb"
  - "@numb|@weak ~4 @side side ~3 @facial_part"
  - "@numb ~5 spread|spreading|moved|moving ~2 @side side"
face_and_limb_deficit:
  - "@facial_part ~2 and ~2 arm|hand|leg ~3 @numb|@weak"
  - "@numb|@weak ~4 @facial_part ~2 ,|and ~2 arm|hand|leg"
numbness:
  - "@numb|legs_are_weak|weak_legs|legs_feel_weak|legs_went_weak"
limb_deficit:
  - arm|face|leg|hand|cheek <4> numb|numbness|weak|weakness
  - keep|keeps|kept dropping things|my|his|her|the|everything
  - "@unable hold|grip|pick_up|write|button ~2 cup|pen|fork|mug|phone|anything|name|spoon|glass"
  - hand @not gripping|grip|holding
lateral_limb_deficit:
  - "@side ~1 @lateral_limb <4> @numb|weak|weakness|weaker|weakened|heavy"
  - "@difficulty|hard_to|difficult_to ~1 lift|lifting|control|controlling|use|using|move|moving|
    raise ~1 @side @lateral_limb|side"
  - "@side side ~6 hard_to|difficult_to control|move"
facial_numbness:
  - "@facial_part <4> @numb"
foot_drop:
  - foot_drop|drop_foot|dropped_foot
  - "@unable flex|lift|raise|pull ~2 foot|toes up|upward*|towards"
vision_loss:
  - lost|losing|loss_of|lose !balance ~2 sight|vision|eyesight !changes|problems|issues|loss|change|
    of|trouble
  - gone|went|suddenly|im|totally|completely|im_going|hes_going|shes_going|is_going partially|half?
    blind
  - "@unable see out_of|from|in|with|on|to ~3 eye|left|right|side"
  - "@unable see anything|at_all|a_thing|half !wrong|to|but_i|there|in_the|on_the|in_it|
    in_my_results|about|that|unusual|abnormal|on|in|inside|else|like|obvious|when_i_look|out_of_the|
    or|different|physically|visible|stuck"
  - vision|sight|eyesight|eye ~5 @become @degree? black|dark|blank|grey|gray|white
  - vision|sight|eyesight ~5 gone|disappeared|vanished|missing|cut_out|blacked_out|switched_off|lost
    !balance|my_balance|weight
  - curtain|shadow|shade|veil|shutter|blind <6> @sight
  - half|side ~4 vision|sight|see|everything|world|screen|page ~5 gone|missing|black|dark|
    disappeared|blank|vanished
  - half of? @owner? vision|sight
  - can only_see|see_only half
  - no sight|vision in|out_of|on
  - blindness <4> eye|eyes|side
  - sudden|suddenly blindness|cant_see|vision_loss
  - lost|losing ~4 half|part ~3 vision|sight|visual_field
  - only see|make_out light|shadows|shapes|hand_movement*|black|darkness
  - shadow|curtain|veil|black_wall ~9 @sight ~8 across|moved|moving|spreading|rises|rising|growing|
    coming
  - "@sight ~4 black|dark wall|curtain|shadow|patch"
  - top|bottom|upper|lower|left|right half ~5 @sight ~4 missing|gone|black|dark
  - vision|sight ~3 dropped|plummeted|failing fast|suddenly|so_much|overnight
  - sight|vision|eyesight is going .|,|and
  - lost ~1 view of|in ~1 eye
  - curtain|shadow|veil over|across half|part
  - everythings|everything_is dark|black|white .|,|and
  - black hole|spot|patch in the center|centre|middle of @owner vision|sight
  - going partially|half blind
  - "@sight ~5 went|gone|goes|going @degree? out"
vision_change:
  - "@unable see right|properly|straight|clearly|well|.|,|and"
  - blurry|blurred|blurring|blurriness|trouble_seeing|difficulty_seeing|seeing_worse|
    flashing_lights|light_flashes|flashes_of|flashes_in|seeing_flashes|and_flashes|flashes_and|
    flickering|sparkles|sparkly|halos|zigzag*|vision_changes|floaters
  - seeing|see spots|stars|lights|dots|rings
  - vision|eyesight|sight|eyes <3> funny|weird|fuzzy|off|spotty|spots|going|wavy|strange|hazy|
    cloudy|worse|distorted
  - flashing|flashes in ~1 eyes|eye|vision
retinal_symptoms:
  - shower|loads|lots|hundreds|cloud|swarm|burst|new of? new|black? floaters
  - floaters <5> flashes|flashing
  - shower|swarm|cloud of soot|specks|dots|spots|black
  - flashes|lightning|floaters ~8 shadow|curtain
double_vision:
  - double_vision|dual_vision|diplopia|doubled_vision|seeing_double|see_double|sees_double|
    vision_is_double|#_of_everything
  - everything|things|vision ~2 doubled|double
  - "see|sees|seeing # of me|everything|everyone|things|you|it"
  - "see|seeing|sees # images"
unequal_pupils:
  - pupil|pupils ~4 bigger|larger|different|unequal|blown|uneven|huge
unsteady:
  - "@unable walk|balance|keep_my_balance !far|long|much|for|more|the|my|after|work|on|because|due"
  - lost_my_balance|loss_of_balance|no_balance|stumbling|staggering|unsteady|veering|lurching|
    listing_to|leaning_to|bumping_into|walking_into|walking_like|off_balance|balance_is_gone|
    balance_has_gone
  - keep|keeps|kept falling !asleep|off|for|behind|out|ill|sick|back
  - fall|falling|falls|leaning|leans|veer to the|one left|right|side
# Loss of coordination. `unsteady` also covers walking that pain prevents.
ataxia:
  - "@unable walk|walking straight|in_a_straight"
  - "@unable ~2 get|keep|find my|his|her balance"
  - loss_of|lost|losing|lack_of|no|no_sense_of my|his|her|all? balance|coordination|equilibrium
  - equilibrium|coordination|my_balance|his_balance|her_balance ~3 off|gone|worse
  - ataxia|ataxic|unbalanced|off_balance|staggering|lurching|veering !diet|meal*|hormon*
  - walk|walks|walking like ~2 drunk*
  - fall|falling|falls|leaning|leans|veer|swaying|pulled|pulling|drifting to the|one left|right|side
  - tripping|running|bumping|walking over|into everything|things|stuff|walls|furniture
headache:
  - headache|headaches|head_ache|head_aches|migraine
  - "@head <3> @pain|pounding|splitting|banging|thumping|pressure"
severe_headache:
  - "@severe|pounding|banging|thumping|killer|crippling|debilitating|major !part|thing <3> headache|
    head_ache|head_pain"
  - "@severe|crippling|debilitating ~1 headaches|head_aches|migraine"
  - head|headache ~2 hurt|hurts|hurting? very|so|really? badly
  - head|skull|temple|temples is|feels|hurts|hurting|pain|ache|pounding ~3 @severe|killing_me|
    exploding|will_explode|will_pop|will_burst|going_to_explode|going_to_burst|about_to_burst
  - "@severe ~2 pain|pressure ~5 head|skull|temple|temples|forehead"
  - headache|migraine ~5 @not|nothing|cant go|shift|going|budge|touch*|help*|get_rid
  - "@head killing_me|exploding|going_to_explode|about_to_burst|agony"
thunderclap_headache:
  - headache|head_pain|migraine !getting|gets|got|is_getting ~6 @superlative ~2 ever|life|had|felt|
    .|,
  - thunderclap
  - "@head|headache <7> been_hit_with|being_hit_with|hit_me_with|explosion|exploded|sledgehammer|
    bat|hammer|axe|gunshot|gun_went_off|gun_going_off|shovel|brick|bomb|lightning|bolt|thunder*|
    in_seconds|instantly|detonat*"
  - pop|popped|burst|snap|snapped|bang|went|explosion in|inside @owner|the_back_of_my|the_side_of_my
    @head
  - like ~3 being|been|got|was|someone|somebody ~1 hit|kicked|struck|whacked|smacked|shot ~5 @head
  - "@superlative !is|part|thing ~5 headache|head_ache|head_pain|pain_in_my_head|pain_in_his_head|
    pain_in_her_head|migraine !trigger*|foods|is_when|days"
  - headache|head_pain ~4 like|unlike nothing|anything|no_other ~3 ever|before|felt|had
  - never had|felt a? headache|head_pain ~1 like_this|this_bad|so_bad
  - felt something go|give|tear in @owner @head
  - headache|head_pain|migraine ~6 unlike|not_like|different_from any other|headache|migraine
stiff_neck:
  - neck <3> stiff|stiffness|rigid|locked
  - "@unable|hurts_to bend|move|turn|touch|put|get|tuck ~2 neck|chin"
  - screams|cries|screaming ~3 lift|move|bend his|her head|neck
  - arching her|his neck
  - neck ~1 like a plank|board
  - head|neck @not bend
light_sensitivity:
  - light|lights ~2 hurt*|painful|unbearable|kill*
  - photophobia|sensitive_to_light|sensitivity_to_light|light_sensitiv*
  - "@unable stand|bear|look_at|tolerate|handle ~2 light|lights"
  - wants|want|needs|need the? light|lights off
  - wont look at the? light|lights
saddle_numbness:
  - numb|numbness|loss_of_feeling|loss_of_sensation|no_feeling|lost_feeling|no_sensation|
    pins_and_needles|cant_feel|couldnt_feel|dead <5> genital|labia|vagina|scrotum|anus|the_seat|
    tailbone|groin|genitals|saddle|between_my_legs|crotch|inner_thighs|buttocks|bum|butt|privates|
    private_parts|down_there|when_i_wipe|toilet_paper|perineum|backside
  - numb underneath|down_below
  - my bits are|went|have_gone numb
paraplegia:
  - "@numb|@paralyzed|cant_feel|cant_move|nothing|@weak <5> waist_down|below_my_waist|
    below_the_waist|below_his_waist|below_her_waist|chest_down|neck_down|hips_down|lower_half|
    lower_body"
  - legs|thighs ~2 gone|going|went dead|paralyzed !after|from
  - legs are paralyzed
  - "@unable feel|tell ~4 pinch|touch ~1 legs|feet"
loss_of_continence:
  - lost|losing|loss_of|cant|no ~1 control ~3 bladder|bowel|bowels
  - wet|wetting|soiled|soiling|peed|peeing|pooped|pissed @self
  - "@unable tell|feel when|myself|if ~3 @urinate"
  - incontinent|new_incontinence|sudden_incontinence|bowel_incontinence|lost_bladder_control|
    lost_bowel_control
  - lose|losing|leaking|leaked|passed urine|stool ~2 clothes|without_knowing|without_feeling|
    without_realising|without_realizing|.|,
  - "@unable hold|control my|his|her? urine|bladder|bowels|pee|wee|water"
  - urine|stool ~2 passing|leaking|coming by_itself|on_its_own
spinal_disease:
  - disc|discs|disk|disks <2> herniat*|prolaps*|bulg*|ruptur*|slipped|slip|protru*
  - spinal|lumbar|cervical|back|neck|spine ~1 fusion|surgery|surgeries|stenosis|injury|problems|
    issues|tumor|tumour|fracture
  - sciatica|cauda_equina|compression_fracture|cord_compression
  - injured|hurt|bruised|broke|fractured my|his|her lower? back|spine
ascending_weakness:
  - weakness|numbness|paralysis|tingling|weak ~14 .? ~4 spreading|climbing|creeping|moving|moved|
    rising up|upward|upwards
  - both legs ~4 weak|numb|gave_way|giving_way|giving_out
  - weakness|numbness|paralysis ~1 climbed|crept|spread|moved|rose from ~2 feet|toes|ankles|legs
  - legs gave|giving|give out|way
  - legs ~3 getting weaker
  - "@numb ~2 spreading|climbing|creeping ~4 upward|upwards"
