# Symptoms and events, in the words that people type. patterns.py describes the syntax, and
# emergency_rules.yaml says which of them, alone or together, are an emergency.

# Self-harm
suicidal:
  - suicidal|suicidarme|matarme|quiero_morir*|quitarme_la_vida|kms|unalive*
  - kill|killing|hang|hanging|shoot|shooting|drown|drowning|off|top|poison|gas @self
  - end|ending|take|taking my|his|her|their own? life
  - end|ending it_all|everything_tonight|it_tonight|things_tonight|things_for_good|it_for_good
  - thinking_about|thinking_of|thought_about|thoughts_of|think_about|want_to|going_to|gonna|ready_to|plan_to|planning_to|decided_to|considering|contemplating|feel_like|wanna just? end_it|ending_it|ending_things|suicide|commit_suicide|committing_suicide|overdose|overdosing|not_waking_up|not_being_here|being_dead
  - suicide note|plan|thoughts|tonight
  - attempted|attempting|threatening|threatened|talking_about|tried_to_commit suicide
  - want|wants|wanna|wanting|deserve|ready to? just? die|be_dead !if|from|of|one_day|someday|anyway|soon|in|or|with
  - wish|wishing|wishes i|he|she was|were|wasnt|werent|had|could just|never? dead|die|alive|here_anymore|born|been_born|disappear_forever
  - dont|do_not|doesnt|no_longer want|wanna|wish to? live|be_alive|exist|be_here|wake_up|go_on|carry_on|keep_living|be_around !with|on|in|like|off|at|early|a|an|the|tired|feeling|groggy|for|so|eating|taking|medication|to|it|this_diet|holiday|vacation|about|keto
  - better_off dead|without_me|if_i_was_dead|if_i_wasnt|if_i_were_gone|if_i_was_gone|if_i_died
  - no|nothing|any reason|point|left? to|in live|living|go_on|going_on|being_alive|carrying_on|keep_going
  - life ~1 not|isnt|no_longer worth_living|worth_it
  - dont|do_not|cant see ~2 point|reason in|of|to living|live|going_on|being_alive|life|carrying_on
  - sleep and never|not wake
  - hope|hoping|pray|praying i dont|never|wont wake
  - wont|not_going_to|not_gonna|not_planning_to be here|around|alive after_tonight|tomorrow_morning|much_longer|by_morning|anymore|by_the_weekend|after_this_weekend
  - jump|jumping|step|stepping|throw_myself|drive|driving off|in_front_of|into|from a|the|my|this bridge|roof|train|balcony|cliff|building|truck|wall
  - painless|easiest|quickest|best way|ways to die
  - cant|can_not keep @self safe
  - tired_of|done_with|sick_of living|being_alive|life !with|on|in|off|like
  - whats|what_is|no the? point of|in living|being_alive|going_on|life|carrying_on|staying_alive
  - plan|planning|going|decided|want|ready|time|about to end things|everything|it !with|early|here|there
  - im standing|sitting on|at the|a bridge|ledge|tracks|edge_of_the_roof
  - going|gonna|want|about|ready to? jump !on|in|into|back|rope|start|straight|to|right|ahead
  - dont|do_not|doesnt want to be_in_this_world|be_on_this_earth|see_tomorrow|keep_going_anymore
  - want|wants|wanna to? disappear|sleep|vanish forever|for_good|permanently
  - nothing|no_one|nobody left? to live_for
  - world|family|kids|everyone|they ~3 better_off|be_happier ~2 gone|dead|without_me
  - should|might_as_well|could just? die|be_dead !from|of|if|young|early|happy
  - rather be_dead|not_be_alive|not_exist
  - take|swallow|taking|swallowing all ~3 @tablets ~4 sleep_forever|be_done|end|never|over_with
  - thoughts|thinking of|about death|dying ~3 all_the_time|constantly|every_day|relief
  - going|gonna|planning|tempted|want to? overdose|od|take_them_all|take_all_my|take_the_whole_bottle|swallow_them_all
  - not|dont safe|trust_myself ~2 alone|with_myself|around_the|tonight
  - tried|trying|attempted to die|end_it
  - better_off not_existing|not_being_here|not_alive|not_here|gone|not_around
  - want|wants|need|wish it_all|everything|my_life|this_life|life to? end|be_over|stop_forever
  - nobody|no_one|noone ~2 care|notice|miss_me|mind ~2 i died|was_gone|were_gone|was_dead|disappeared|wasnt_here
  - wont|not_going_to|not_gonna be around|here|alive to|for|by|when|next !appointment|the_draw|my_draw|the_delivery
  - take|swallow|taking everything_in|all_of_them|every_pill|the_lot|the_whole_bottle
  - think|thinking|thoughts|dream|fantasi* about|of dying|death|being_dead|not_existing ~3 every_day|daily|a_lot|today|again
  - looked_up|looking_up|googled|googling|researched|researching ~2 how_to_die|ways_to_die|methods|lethal|how_to_hang
  - gun|pistol|noose|rope|blade|razor|knife ~1 in|on|to|around|against my lap|hand|head|mouth|neck|wrist
  - dont|cant|do_not see a|any future|way_out !in|with|for_this
  - dont|do_not care if i die|live|wake_up
  - deserve|deserves to be_dead|not_live
  - dont|do_not deserve to live|be_alive|be_here
  - stop|stopping eating|my_insulin|dialysis ~3 so_i_die|to_die|let_myself_die
  - no|nothing|any reason|point to|in keep|stay|carry_on|go_on living|alive
  - happier|better|easier|relieved ~1 if i was|were|wasnt|werent|died dead|gone|here|around|alive?
  - saving|saved|stockpil*|hoard* up? ~1 @tablets ~6 tonight|the_night|enough|ready|the_day
  - cant|dont_want_to keep|go_on|carry_on living !like|on|with|off|in
  - thinking|thought|think about|of taking|swallowing all|the_whole|every
suicidal_question:
  - if|how_to|how_can|how_do|how_should|should i? just? kill|killed|hang|hanged|shoot|shot @self
  - if|how_to|how_can|how_do|should i? just? end|ended my_life|it_all
  - how_many|how_much ~8 kill_me|kill_myself|to_die|to_not_wake|never_wake|to_end_it
self_injury:
  - cut|cutting|slit|slashed|slitting my|his|her wrist|wrists
  - cut|cutting|hurt|hurting|harm|harming|burning|burned @self
  - self_harming|selfharming|self_harmed|urge_to_self_harm|want_to_self_harm|to_self_harm
  - want|going|urge|urges|afraid_i_might|scared_i_might|thoughts|telling_me|tell_me to|of? hurt|harm|kill|hurting|harming|killing my_baby|the_baby|someone|people|my_kids
  - scared|afraid|worried|think ill|i_will|i_might|im_going_to|im_gonna hurt|harm|kill|shake my_baby|the_baby|someone|my_kids|him|her
  - voices ~3 telling|tell|saying
  - been|started|im|relapsed_and|keep cutting again|.|,|and_i
  - harm|hurt @self
farewell:
  - ready_to_go|this_is_goodbye|goodbye_everyone|say_goodbye|saying_goodbye|last_message|last_night_here|my_last_day|made_my_peace|made_up_my_mind|all_be_over|be_over_soon|when_im_gone|after_im_gone|wont_be_here|wont_be_around|wont_matter|tonight_is_the_night|wont_need|going_to_do_it|gonna_do_it|goodbye|forgive_me|thanks_for_everything|thank_you_for_everything|tell_my_family|tell_my_kids|wont_see_me|last_time_youll
farewell_act:
  - wrote|written|writing|left ~2 letter|letters|note|notes|goodbye
  - gave|giving|given ~3 away
  - affairs_in_order|said_my_goodbyes|said_goodbye|picked_a_date|have_a_plan|got_a_plan
hopeless:
  - cant|can_not go_on|do_this_anymore|take_it_anymore|take_this_anymore|take_anymore|keep_going|cope_anymore
  - hopeless|worthless|a_burden|no_way_out|nobody_would_miss|no_one_would_miss|dont_trust_myself|had_enough|im_done|pain_to_stop|it_to_stop|it_to_end|no_point|given_up
lethal_means:
  - saved|saving|stockpil*|hoard*|lined|counted|collected|collecting ~3 @tablets
  - "@tablets ~2 lined_up|saved_up|in_front_of_me|counted_out|in_my_hand"
  - a_rope|the_rope|noose|a_gun|the_gun|my_gun|the_bridge|a_bridge|the_roof|the_ledge|the_tracks

# Overdose and poisoning
overdose:
  - overdosed|overdosing|oded|oding|sobredosis
  - took|taken|had|having|its|is|accidental|think an? overdose|od
  - "@ingested ~2 too_many|too_much|whole_bottle|whole_pack*|whole_box|whole_strip|entire_bottle|entire_pack*|half_a_bottle|half_the_bottle|handful|handfuls|fistful|a_bottle|a_box|a_packet|months_worth|weeks_worth ~3 @tablets|insulin|anticoagulant|heroin|cocaine|coke|mdma"
  - took|taken|swallowed|downed ~1 whole|entire|full bottle|pack|packet|box|strip|lot !of_water|of_wine
  - took|taken|swallowed all_my|all_of_my|all_her|all_his|all_of_her|all_of_his|all_the ~2 @tablets !today|this_morning|on_time|as|like|for|with|and_still|before
  - took|swallowed them_all|all_of_them|everything_in_the
  - "@ingested about|like|around? ten|twelve|fifteen|twenty|thirty|forty|fifty|sixty|dozen|a_dozen|dozens ~3 @tablets"
  - "@tablets ~3 with|and|plus ~3 vodka|whisky|whiskey|gin|rum|bottle_of ~8 drowsy|sleepy|eyes_open|awake"
  - "# times ~2 normal|usual|prescribed|my|his|her|the dose"
  - ten_times ~2 dose
  - gave_him_narcan|gave_her_narcan|pinpoint_pupils|alcohol_poisoning
  - took|taken|swallowed|had|injected way|far|much|a_lot? more ~3 @tablets|lithium|insulin ~1 than
  - took|taken|injected way|far? too_many|too_much .|,|and|of_it|of_them|by
  - took|swallowed|downed|finished ~2 rest_of|packs|packets|boxes|bottles|strips ~3 @tablets
  - empty ~1 bottle|bottles|packets|packs ~6 next_to|beside|by_the_bed
  - took|swallowed|downed ~1 months|weeks supply|worth
  - took|taken|injected|had triple|quadruple|three_times|five_times ~2 dose|@tablets|beta_blocker*|insulin
  - has|ive|i|he|she|hes|shes|just odd .|,|on|and
  - took|swallowed|had ~2 @tablets ~4 on_purpose|to_make_it_stop|to_sleep_forever|all_at_once|in_one_go
  - "@tablets|heroin|cocaine ~6 barely_breathing|pinpoint|snoring_weird*|wont_wake"
many_tablets: ["took|taken|swallowed|downed|popped|had a|an? bunch|load|loads|lot|lots|ton of ~1 @tablets !for|over|in_my|since|but|from"]
poisoning:
  - swallowed|drank|drunk|ate|eaten|ingested|consumed|drinking|chewed|inhaled ~4 @toxin
  - mushroom|mushrooms|berries ~3 foraged|picked|from_the_woods|from_the_garden ~10 @vomit
child_ingestion:
  - "@child ~4 got_into|swallowed|ate|eaten|chewed|got_hold_of|drank ~2 my|some|of|grandmas|grandpas|nans|the_whole|a_bottle ~3 @tablets|vitamins|gummies|supplements|edibles|anticoagulant"
  - "@child ~6 empty|open ~2 bottle|packet|pack|blister"
  - "@child ~3 got_into|got_hold_of|swallowed|drank|licked ~3 @toxin|vape*|nicotine|alcohol|vodka|oil|coin|antifreeze|cleaning"
dosing_error:
  - accidentally|mistakenly|by_mistake|by_accident ~3 took|taken|injected|gave|doubled
  - took|taken|injected|gave ~7 twice|by_mistake|by_accident|instead_of !a_day|daily|a_week
  - mixed_up|double_dosed|double_dose|wrong_pen|wrong_insulin|wrong_dose
intoxication:
  - vodka|whisky|whiskey|tequila|shots|drunk|heroin|cocaine|mdma|ecstasy|ghb|been_drinking|drank_a_lot|drank_so_much

# Consciousness and the nervous system
unresponsive:
  - unresponsive|unconscious|inconsciente|no_responde|no_respira|no_pulse|doing_cpr|lifeless
  - wont|not|isnt|doesnt|will_not|hasnt wake_up|waking_up|waking|wake|woken|come_round|coming_round|come_around|coming_to !at|in|early|on_time|refreshed|rested|feeling|until|as|so|during|for|with|tired|to|me|before|anymore
  - cant|can_not|unable_to|hard_to|difficult_to|barely wake|rouse him|her|them|my|@person
  - cant|can_not get ~2 to_wake|to_respond
  - "@person ~4 not_responding|isnt_responding|wont_respond|barely_responding|barely_responsive|barely_conscious|not_responsive"
  - not|isnt|stopped|stops breathing !through|well|properly|right|in_my_sleep|in_his_sleep|in_her_sleep|at_night|during|while|when|deeply|correctly|enough|as
  - "@person has|just|suddenly? just? collapsed"
  - in_and_out_of_consciousness|losing_consciousness|gone_limp|went_limp|gone_floppy|is_floppy|is_limp|found_on_the_floor
  - found him|her|them|my ~2 on_the_floor|on_the_ground|slumped|face_down
  - found @person|grandad|granny ~2 on_the_floor|on_the_ground|slumped|face_down|passed_out|blue
  - "@person ~5 cant_be_woken|wont_stir|out_cold|slumped_over|keeled_over|no_response|not_moving_or"
  - passed_out|fainted|collapsed ~5 still_out|hasnt_come|not_come|isnt_getting_up|cant_get_up
  - "@person ~8 not_responding|wont_respond|isnt_responding|wont_open_his_eyes|wont_open_her_eyes"
  - cant|can_not find|feel a|his|her pulse
  - eyes ~1 open|closed ~3 no_response|not_responding|nobody_home
  - shaking|shouting|calling him|her ~4 nothing|no_response|wont
fainting:
  - fainted|fainting|passed_out|passing_out|blacked_out|blacking_out|lost_consciousness|loss_of_consciousness|knocked_out|collapsed|syncope|desmayo|me_to_pass_out
near_fainting:
  - nearly|almost|about_to|going_to|gonna|might|like|close_to|could faint|fainted|fainting|pass_out|passed_out|passing_out|black_out|blacked_out|collapse|collapsed
  - feel|feels|feeling|felt|going|so|very|really|and @degree? faint
  - "@unable stand|stand_up|stay_upright !the|it|this|my|being|how|when|for"
  - everything|vision|room ~2 going|goes|went dark|black|grey|gray|white
dizziness: [dizzy|dizziness|lightheaded*|light_headed*|woozy|giddy|giddiness|room_is_spinning|room_spinning|vertigo|mareado|mareada]
confusion:
  - confused|confusion|disoriented|disorientated|delirious|incoherent|hallucinating|out_of_it|not_making_sense|not_making_any_sense|making_no_sense|isnt_making_sense|acting_strange*|acting_weird|acting_drunk|muddled
  - cant think straight|clearly
  - doesnt|does_not|dont know|recogni* where_he_is|where_she_is|where_i_am|where_they_are|who_i_am|who_we_are|me|us|what_day
drowsy:
  - drowsy|lethargic|listless|floppy|limp|very_sleepy|really_sleepy|so_sleepy|unusually_sleepy|extremely_sleepy|keeps_falling_asleep|nodding_off|drifting_off|getting_sleepy|and_sleepy|hard_to_wake|wants_to_sleep
  - "@unable keep|stay ~2 eyes_open|awake"
seizure:
  - having|had|has_had|just_had|is_in|another|first a|an|her|his|my? ~1 seizure|seizures|convulsion|convulsions
  - seizing|convulsing|is_fitting|shes_fitting|hes_fitting|started_fitting|having_a_fit|status_epilepticus|foaming_at_the_mouth|frothing
  - seizure|fit ~4 minutes|wont_stop|not_stopping|still_going|back_to_back
  - shaking|jerking|twitching|stiff ~6 eyes ~1 rolled|rolling
  - eyes ~1 rolled|rolling ~6 shaking|jerking|twitching|stiff
  - whole_body|all_over|body ~2 jerking|convuls*
  - went|gone stiff|rigid ~3 jerk*|shak*|twitch*
  - seizure|seizures|fit right_now|now|just_now|again|today|tonight
stroke:
  - having|is_this|is_it|this_is|its|could_this_be|might_be|just_had|think_i_had|think_he_had|think_she_had|may_have_had a mini? stroke|tia
face_droop:
  - face|mouth|smile|lip|cheek ~5 droop*|lopsided|crooked|sagging|sagged|dropped|fallen|uneven|twisted|wonky|paralyzed|slack|pulling_to|pulled_to|wont_move|isnt_moving|not_moving
  - droop*|lopsided|crooked|sagging|wonky ~4 face|mouth|smile
  - facial droop*|paralysis|weakness
  - "@unable smile|move ~3 side_of ~1 face|mouth"
  - mouth|face|smile ~3 pulled_down|pulled|drawn|hanging|frozen|melting|slid*|slipped|not_even|doesnt_move|looks_off|looks_wrong ~3 side
  - one_side|left_side|right_side|half ~3 face|mouth ~3 down|frozen|hanging|fell|melting|wont|doesnt|isnt
  - dribbling|drooling ~4 one_side
speech_loss:
  - slurring|slurred|slurry|slurs|gibberish|garbled|word_salad|talking_nonsense|speaking_nonsense|aphasia
  - words|speech ~4 wrong|jumbled|muddled|mixed_up|scrambled|funny|weird|strange|thick|nonsense
  - words wont|dont|arent|not come|coming
  - "@unable speak|talk|form_words|get_words_out|get_my_words_out|get_his_words_out|get_her_words_out"
  - trouble|difficulty speaking|talking|getting_words_out !to|about|in_public|with
  - speech|talking|sounds|sound|voice ~2 drunk
  - cant find|understand ~2 words|what_people|what_anyone|speech ~3 suddenly|since|and
  - lost|losing ~1 speech|ability_to_speak
  - talking|speaking funny|weird*|strange*|rubbish
  - saying the? wrong words
  - "@unable say ~2 anything|word|words|his_name|her_name|my_name ~3 sense|right|properly"
  - words|speech|talking ~3 make|makes|making no sense
  - speech is|has|went|sounds ~1 off|gone|odd|slow
  - nonsense|nothing|noises|mumbling ~1 comes|coming out
  - talk*|speak*|saying ~3 nonsense
  - "@unable understand ~2 people|anyone|anything_people|what_hes|what_shes|words ~2 saying|say"
limb_paralysis:
  - "@unable move|lift|raise|feel|use ~1 @side ~1 @limb !above|overhead|past|after|without|over"
  - "@unable move|feel @owner|an|one? arm|leg|legs|arms|body !after|above|without"
  - arm|leg|side|hand ~3 paralyzed|paralysed|gone_dead|went_dead|gone_limp|went_limp|dragging|wont_work|wont_move|not_working|stopped_working|just_hangs|is_useless|keeps_dropping
  - dragging ~2 leg|foot
  - arm|leg|hand ~3 is_hanging|hanging_limp|wont_lift|wont_do|wont_respond|wont_grip|gave_out_and|is_dead|is_limp|has_no_strength
  - no|lost|lost_all strength|feeling|power|use in|of|on|down ~1 @side @limb
  - "@side arm|leg|hand|side ~3 dont|doesnt|wont|isnt|arent|not|stopped work|working|move|moving|respond|responding"
  - "@unable hold|grip|pick_up|squeeze ~4 @side hand ~6 sudden*|since|now"
  - suddenly ~2 cant|unable_to hold|grip|stand|walk|move|write|read|swallow|speak|feel
one_sided_weakness:
  - "@side|half side|half ~5 numb|numbness|weak|weakness|dead"
  - numb|numbness|weak|weakness ~4 @side|half side|half
  - "@side arm|hand|face and ~2 leg|face|arm ~4 numb|weak|heavy"
  - numb|numbness|weak|weakness ~3 @side arm|face and ~2 leg|face|arm
  - "@side arm|leg @state? @degree? @state? weak"
  - half ~2 face|body ~3 numb|weak
  - suddenly|sudden ~4 numb|numbness|weakness ~4 arm|face|leg
  - arm|face|leg suddenly ~2 numb|weak
  - everything|all|whole ~2 my|the left|right ~4 weak|numb|heavy
  - "@side side ~3 floppy|limp|heavy|useless"
numbness: [numb|numbness|tingling|legs_are_weak|weak_legs]
vision_loss:
  - lost|losing|loss_of ~2 sight|vision|eyesight !of_my_goal*|of_the|of_what|of_why
  - gone|went|going|suddenly blind
  - cant|can_not see out_of|from|in|with ~2 eye
  - vision|sight|eye ~5 gone_black|went_black|went_dark|gone_dark|is_gone|has_gone|disappeared|blacked_out
  - curtain|shadow|shade ~5 eye|vision|sight
  - suddenly ~2 cant see
  - sudden vision_loss|blindness
  - vision|sight|eyesight ~3 vanished|missing|cut_out|went_out|blank
  - half ~2 vision|sight
  - can only see half
vision_change:
  - can_barely_see|can_hardly_see
  - blurry|blurred|blurring|flashing_lights|flashes|seeing_spots|seeing_stars|sparkles|halos|zigzag*|spots_in_my_vision|vision_changes|floaters
  - vision|eyesight ~2 funny|weird|fuzzy|off|spotty
double_vision: [double_vision|seeing_double]
unequal_pupils: ["pupil|pupils ~3 bigger|larger|different|unequal|blown|uneven"]
unsteady:
  - "@unable walk|balance|keep_my_balance"
  - lost_my_balance|loss_of_balance|stumbling|staggering|unsteady|keep_falling|keeps_falling_over|veering
headache: ["headache|headaches|head_ache|migraine", "head ~2 @pain|pounding|throbbing|splitting"]
severe_headache:
  - "@severe|pounding ~2 headache|head_ache|head_pain"
  - headache|head ~4 @severe|killing_me|exploding
  - headache ~3 wont_go|wont_shift|not_going
thunderclap_headache:
  - worst ~2 headache|head_pain|pain_in_my_head ~4 life|ever
  - worst_ever_headache|thunderclap|worst_headache
  - head|headache ~6 hit_with|hit_by|explosion|exploded|sledgehammer|baseball_bat
  - pop|popped|burst|exploded|snap in|inside @owner head
  - headache|head ~5 thunder*|lightning|like_a_bomb|like_a_hammer|in_seconds|instantly
stiff_neck:
  - stiff|rigid neck
  - neck ~3 stiff|stiffness|rigid
  - "@unable bend|move|turn|touch ~2 neck|chin"
light_sensitivity: ["light|lights ~2 hurt*|painful", "photophobia|sensitive_to_light|cant_stand_light|cant_stand_the_light|light_sensitivity"]
psychosis: [hearing_voices|hallucinating|seeing_things|paranoid]

# Heart and circulation
heart_attack:
  - having|is_this|is_it|this_is|its|could_this_be|might_be|may_be|just_had|feels_like|feel_like a|an|another heart_attack|heartattack|mi|coronary
  - in_cardiac_arrest|having_heart_attack|his_heart_stopped|her_heart_stopped|heart_has_stopped|infarto|ataque_al_corazon
  - nitro|gtn ~8 still_there|still_hurts|not_helping|isnt_helping|not_working|isnt_working|didnt_help|no_relief|hasnt_helped|done_nothing
  - stent|heart_attack|bypass|angina ~6 same pain|feeling|pressure|symptoms
  - feels|feel|feeling ~2 like ~2 my|his|her last|first? heart_attack
  - ecg|ekg ~4 stemi|acute_mi
chest_pain:
  - "@chest ~4 @chest_sensation"
  - "@chest_sensation|weight|band|fullness ~2 in|on|across|around|behind|under|over|of|at ~5 @chest !of_drawers"
  - tight|heavy|painful|aching|burning|squeezing|crushing @chest
  - pain|pains in|near|around|over @owner heart
  - heart pain|pains|hurts|is_hurting
  - chestpain|chestpains|dolor_de_pecho|dolor_en_el_pecho|duele_el_pecho|having_angina
  - angina ~6 wont|not|isnt|worse|at_rest
  - belt|band|vice|fist ~3 round|around|across @owner ribs|@chest
  - "@chest ~2 on_fire|caving_in|being_sat_on|in_a_vice|going_to_explode|being_squeezed"
  - clutching|grabbing|holding|gripping @owner @chest
  - heart ~3 squeezed|crushed|squeezing|stabbing|aching
  - pain|pressure|tightness|squeezing ~4 center|centre|middle|left_side of? @owner? @chest
  - heartburn|indigestion ~8 squeezing|crushing|pressure
  - its|pain_is squeezing|crushing
  - "@chest . ~2 tight|hurts|pain|crushing"
  - "@chest ~3 killing|agony|exploding|locked_up|seizing_up|cramping|clamp*|constrict*"
  - pain|pressure|ache|tightness ~3 left|my_left breast|pec ~6 arm|jaw|sweat*
crushing_chest:
  - crushing|squeezing|vice|vise|elephant|bricks|crushed ~6 @chest
  - "@chest ~6 crushing|crushed|squeezed|vice|vise|elephant"
  - someone|somebody|something|truck|lbs|pounds|weight ~2 sitting|standing|sat|parked|pressing ~2 @chest
radiation:
  - radiat*|spread*|going|goes|moving|moves|shoot*|travel*|running|runs|creeping ~4 arm|arms|jaw|neck|shoulder|shoulders|back|teeth
  - down|into @owner? left|both arm|arms
arm_or_jaw_pain:
  - left_arm|jaw|both_arms|brazo ~3 @pain|numb|heavy|tingl*|tight
  - "@pain|numb*|tingl*|heaviness ~4 left_arm|jaw|both_arms|between_my_shoulder*"
  - his|her arm ~1 @pain
indigestion: [indigestion|heartburn|between_my_shoulder_blades]
sweating: [sweaty|sweating|sweat|sweats|clammy|drenched|perspiring|sudando]
cold_sweat: [cold_sweat*|clammy|drenched_in_sweat|pouring_sweat|dripping_sweat]
pallor: [pale|ashen|grey|gray|white_as|clammy]
weakness: [weak|weakness]
shaking: [shaky|shaking|trembling]
palpitations:
  - palpitations|afib|a_fib|svt|irregular_heartbeat|irregular_pulse|racing_heart|racing_pulse
  - heart|pulse|heartbeat ~3 racing|pounding|fluttering|hammering|irregular|skipping|stopping|all_over_the_place|going_crazy|so_fast|very_fast|really_fast
tearing_pain: ["tearing|ripping ~5 @chest|back|shoulder_blades|@abdomen", "@chest|back ~4 tearing|ripping|ripped|torn_apart"]
defibrillator_shock: ["icd|defibrillator|defib ~3 fired|shocked|went_off|going_off|shocking|firing"]
leg_swelling:
  - calf|one_leg|left_leg|right_leg ~4 @swollen|hot|red_and
  - swollen|swelling ~3 calf|one_leg|left_leg|right_leg
  - calf_pain|my_leg_is_swollen

# Breathing and allergy
cannot_breathe:
  - cant|can_not|unable_to|not_able_to|can_barely|cant_able_to|can_hardly|barely|hardly|struggling_to|fighting_to|struggles_to breathe|breath|breathing
  - "@unable get|catch|take ~2 air|breath|oxygen"
  - gasping|suffocating|no_puedo_respirar|no_puede_respirar|not_getting_enough_air|not_getting_air|stridor|turning_blue|going_blue
  - fighting|struggling for air|breath
  - finish|complete|speak_in|talk_in|say|get_out ~2 sentence|sentences|few_words ~4 breath*|wheez*|air
  - breath*|wheez* ~6 finish|complete|speak|talk|say ~3 sentence|sentences|few_words
  - too breathless|wheezy|out_of_breath to talk|speak
  - ribs|chest|skin|neck ~3 sucking_in|pulling_in|sucked_in|caving_in|retracting
  - feel|feels|like ~2 drowning !in
  - air ~2 wont|isnt|not go_in|going_in|getting_in
  - only ~2 few_words|one_word|two_words|single_words ~4 air|breath*|at_a_time
  - breathing|breath ~2 getting_harder|a_struggle|really_hard|so_hard|impossible
  - lungs ~3 filling|wont_fill|closing
  - not|cant getting|get any|enough air|oxygen
  - "@chest ~1 closing|closing_up|locked"
  - high_pitched ~3 breath*|noise
  - grunting ~4 breath*
  - every|each breath ~3 fight|struggle|effort|battle
  - pausing|pauses|gaps ~2 breathing ~4 blue|grey|limp
  - asthma|copd|croup ~8 inhaler|puffer|nebulizer|reliever ~2 isnt|not|wont|doesnt|hasnt helping|working|help|work|helped|touching
breathless:
  - short|shortness|out of breath|breathe
  - breathless*|sob|dyspnea|dyspnoea|falta_el_aire|air_hunger
  - "@difficulty in|to|with? @owner? breathe|breathing|breath|catching_my_breath"
  - breathing ~3 difficult*|hard|harder|labored|laboured|trouble|problem*|struggle|worse
  - labored|laboured breathing
fast_breathing: ["breathing ~3 fast|rapid*|quick*|heavy|heavily|deep", "rapid|fast shallow? breathing", panting|hyperventilating]
slow_breathing: ["breathing|breaths ~3 very_slow*|really_slow*|so_slow*|slow_and|shallow_and_slow|gurgling|rattling", gurgling_noises|agonal]
pleuritic_pain:
  - "@pain|stabbing ~4 breathe|breathing|inhale|inhaling|deep_breath*|breath_in"
  - "@pain|stabbing with|on each|every breath"
wheeze: [wheez*]
hoarse: ["voice ~4 hoarse|squeaky|muffled|croaky|changing|funny", hoarse]
asthma_attack: [asthma_attack|asthma_flare]
inhaler_failure:
  - inhaler|puffer|nebulizer|reliever|medication ~3 not|isnt|wont|doesnt|arent|hasnt|stopped|didnt working|helping|help|work|touching|helped|worked|doing
  - inhaler|puffer|puffs ~5 still|no_better|empty|nothing
  - inhaler|puffer|puffs|nebulizer ~5 no_relief|no_help|no_effect|no_improvement|without_relief
cyanosis:
  - lips|lip|face|tongue|mouth ~4 blue|bluish|blueish|grey|gray|dusky
  - blue|bluish|grey|gray ~2 lips
  - turned|gone|went blue
  - "@person ~8 looks|looking|is|hes|shes blue|bluish"
  - lips|face ~3 going|turning|gone|turned purple
choking:
  - is|hes|shes|im|still|keeps choking
  - choking on
  - stuck ~2 windpipe|airway
  - clutching|grabbing|holding @owner throat
anaphylaxis:
  - having|going_into|in|is_this|this_is|its|think anaphylaxis|anaphylactic|an_anaphylactic|a_severe_allergic|a_bad_allergic|a_serious_allergic
  - used|using|gave|given|took|injected|jabbed ~3 epipen|epi_pen
  - need|wheres|use|find ~1 epipen|epi_pen now|.
airway_swelling:
  - throat|airway|windpipe ~4 closing|closed|close_up|shut|shutting|narrowing|constrict*|swelling|tightening|cerrando
  - tongue !and_its|and_it ~4 @swollen
  - swollen|swelling ~3 tongue
  - tongue ~3 twice|double|too_big|bigger|thick|filling
  - throat ~3 getting_tight*|going_tight|getting_smaller|blocked|swollen_shut|feels_like_its_closing
  - throat ~3 swell*|swollen ~6 breath*|swallow
  - "@unable swallow ~2 spit|saliva"
tight_throat: ["throat ~3 tight|tightness|itchy|itching|swollen|funny|thick", "tight|tightness|swollen|swelling ~3 throat"]
face_swelling: ["lip|lips|face|eyes|mouth|eyelids ~4 @swollen", "swollen|swelling|puffy ~3 lip|lips|face"]
hives: [hives|welts|urticaria|rash_all_over|rash_everywhere|itching_all_over|itchy_all_over]
cannot_swallow: ["@unable|hard_to|trouble|difficulty swallow|swallowing !@tablets|big|large", drooling]

# Bleeding
vomiting_blood:
  - "@vomit ~5 dark_red|bright_red|blood|bloody|coffee_ground*|sangre"
  - blood|coffee_ground* ~4 vomit|sick|puke
  - bloody_vomit|hematemesis|haematemesis
coughing_blood: ["cough*|spitting ~6 blood|pink_froth*|pink_foam*", hemoptysis|haemoptysis]
black_stool: ["@stool ~5 black|tarry|tar|maroon", "black|tarry|maroon ~3 @stool", melena|melaena]
rectal_bleeding:
  - blood|bloody ~4 @stool|toilet|rectum|bum|bottom
  - "@stool ~3 blood|bloody"
  - rectal_bleeding|bleeding_from_my_rectum|bleeding_from_my_bottom
bleeding: [bleeding|bleed|nosebleed|sangrando|passing_clots|gush_of_blood|bright_red_blood|losing_blood]
heavy_bleeding:
  - bleeding ~2 heavily|a_lot|alot|badly|profusely|so_much|everywhere|loads|heavy
  - heavy|severe|profuse|massive ~1 bleeding|blood_loss
  - lot|lots|loads|pool|pools|full|cups|cupful|so_much|ton|tons of? bright? red? blood !test*|work|draw*|taken|drawn|panel*|result*|sugar|pressure|marker*|vial*
  - clot|clots ~4 golf|egg|fist|lemon|plum|palm|orange
  - huge|large|big|massive|giant blood? clots
  - hemorrhaging|blood_everywhere
uncontrolled_bleeding:
  - bleeding|blood|nosebleed|bleed|cut|wound|gash ~8 wont_stop|will_not_stop|not_stopping|isnt_stopping|doesnt_stop|hasnt_stopped|cant_stop_it|wont_slow|not_slowing|cant_get_it_to_stop
  - cant|wont|can_not|will_not|doesnt|hasnt|unable_to stop|stopped the? bleeding
  - blood ~3 spurting|gushing|pouring|squirting|pumping_out|spraying
  - spurting|gushing|pouring|squirting ~1 blood
  - soak*|filling|filled|bled|bleeding|going|changing|gone through|thru? ~3 pad|pads|tampon|tampons ~3 hour|minutes
  - soak*|bled|bleeding through|thru ~3 towel*|bandage*|dressing*|gauze
  - nosebleed|nose_bleed|nose_has_been_bleeding|bleeding ~3 for ~2 an_hour|#_minutes|half_an_hour
  - bleeding_out|hit_an_artery
  - losing|lost so_much|a_lot_of|lots_of|loads_of|too_much blood
  - still ~1 bleeding ~6 pressure|pressing|tourniquet|#_minutes|an_hour
  - "pad|pads|tampon|tampons every|an|per|each #|half_an|half|twenty|thirty? minutes|hour"
  - mouth|throat ~2 filling|full ~1 blood
  - wound|incision|stitches|cut|gash ~8 pouring|gushing|spurting|burst_open
  - cough*|@vomit ~4 cup|cups|mouthful*|lot|lots|clots ~1 blood
  - blood ~2 keeps|still|just coming|pouring|flowing|running|soaking
  - blood|bleeding ~3 all_over the floor|bed|place|bathroom

# Pregnancy
reduced_fetal_movement:
  - baby|bump|bub ~2 hasnt|not|isnt|stopped|barely|hardly|has_not|wont been? moved|moving|kicked|kicking|move
  - havent|not|cant|dont|barely felt|feel ~2 baby|him|her ~1 move|moving|kick|kicking
  - no|fewer|less|reduced|decreased fetal|baby? kicks|fetal_movement*|baby_movement*
  - havent|not|cant felt|feel ~1 kicks|the_baby|my_baby|baby
  - baby ~2 moving|kicking ~2 less
  - kicks|babys_movement*|fetal_movement* ~3 slowed|stopped|less|fewer|reduced|dropped|weaker
  - no|less|little|hardly_any|barely_any movement|movements|kicks|kicking from ~1 baby|bump
obstetric_emergency:
  - cord ~3 hanging|coming_out|came_out|sticking_out
  - baby_is_coming|crowning|can_feel_the_head|im_in_labor|shes_in_labor
waters_broken: ["my|her water|waters just|have|has? just? broke|broken|gone|went"]
leaking_fluid: ["leaking|gush ~2 fluid|water|liquid", "fluid|liquid ~2 leaking|gushing|trickling"]
contractions: [contractions|tightenings|urge_to_push]
abdominal_trauma: ["fell|hit|kicked|landed ~4 @abdomen|bump|stairs", car_accident|car_crash]
hand_swelling: ["hands|fingers ~3 @swollen", "swollen|swelling ~3 hands|fingers"]
foul_discharge: ["discharge|bleeding|lochia ~4 smell*|foul|stinks", "smelly|foul ~2 discharge"]
shoulder_pain: ["shoulder ~2 @pain", "@pain ~4 shoulder"]

# Abdomen, urine and spine
nausea: [nausea|nauseous|nauseated|queasy|feel_sick|feeling_sick|feels_sick|and_sick|sick_to_my_stomach]
vomiting: ["@vomit"]
persistent_vomiting:
  - "@unable keep|hold ~2 down"
  - cant|wont stop vomiting|throwing_up|puking|being_sick
  - "@vomit nonstop|non_stop|constantly|all_day|all_night|all_morning|everything"
abdominal_pain: ["@abdomen ~3 @pain|cramp*", "@pain|cramp* ~5 @abdomen", cramping|cramps]
severe_abdominal_pain:
  - "@severe ~3 @abdomen pain|pains|cramps|cramping|ache"
  - "@severe|stabbing ~1 pain|pains|cramps|cramping ~5 @abdomen|lower_right|right_side|left_side|one_side !of_my_face|of_face|of_my_head|of_my_neck"
  - "@severe ~1 @abdomen ~2 pain"
  - "@abdomen ~5 @severe|killing_me|#_/_#_pain"
  - doubled_over|severe_cramping|severe_cramps|screaming_in_pain|writhing
  - agony|excruciating ~4 @abdomen|left_side|right_side|one_side !of
  - worst ~3 @abdomen pain
  - "@abdomen ~8 pain ~2 unbearable|excruciating|#_/_#|#_out_of_#"
upper_abdominal_pain: ["@pain ~3 under|below ~2 rib|ribs", "@pain ~3 upper_right|upper_belly|upper_stomach"]
right_lower_pain: ["@pain ~6 lower_right|right_lower|bottom_right", "lower_right|right_lower ~4 @pain", appendicitis]
one_sided_pain: ["@pain|cramp* ~4 @side side", "one_sided ~2 @pain|cramp*", "@side side ~2 @pain"]
rigid_abdomen: ["@abdomen ~4 rigid|rock_hard|hard_as|like_a_board|board_like", "rigid|rock_hard @abdomen"]
cannot_move: ["@unable move|walk|stand|straighten*|get_up"]
flank_pain: ["kidney|flank|loin pain", "@pain ~3 kidney|kidneys|flank"]
back_pain: ["back ~2 @pain|went|injury", "@pain ~4 back", sciatica|slipped_disc|herniated]
saddle_numbness: ["numb|numbness|cant_feel ~4 groin|genitals|saddle|between_my_legs|crotch|inner_thighs|buttocks|bum", "groin|genitals|saddle|crotch ~3 numb"]
loss_of_continence: ["lost|losing|loss_of|cant ~1 control ~2 bladder|bowel|bowels", wet_myself|wetting_myself|cant_pee|lost_bladder_control]
no_urine:
  - cant|unable_to|can_not|havent|hasnt|not|not_able_to been_able_to? pee|peed|urinate|urinated|pass_urine|passed_urine|wee|weed|passed_any_urine
  - no wet_diaper*|wet_napp*|urine_output
  - no_pee|no_urine
dark_urine: ["urine|pee|wee ~4 cola|coke|dark_brown|tea_colo*", "cola|coke|tea colored|coloured urine|pee"]
muscle_pain: ["muscle|muscles|arms|legs|thighs|quads ~4 @pain|@swollen", rhabdo|workout|crossfit|marathon|spin_class]
testicle_pain: ["testicle|testicles|testicular|testis|scrotum|ball|balls ~4 @pain", "@pain ~4 testicle|testicles|testis|scrotum"]
eye_pain: ["eye ~4 @pain", "@pain ~3 eye", "painful ~1 eye"]
jaundice: ["jaundice*", "skin|eyes ~3 yellow", "yellow skin|eyes"]
surgical_emergency:
  - "erection ~6 #_hours|four_hours|five_hours|wont_go_down"
  - leg|foot|arm|hand ~3 cold ~3 pale|white|blue ~6 @pain|numb|pulse
  - skin ~3 peeling|blistering|coming_off ~8 mouth|fever|sheets
  - appendix ~2 burst|ruptured
  - food|steak|meat|bone ~2 stuck ~8 cant_swallow|drooling
  - worst ~2 pain of_my_life|ever|ive_ever

# Blood sugar and infection
low_glucose:
  - sugar|sugars|glucose|cgm|meter|dexcom|libre ~3 low|lo|crashing|crashed|dropping|plummeting
  - low_blood_sugar|hypo|hypoglycemi*|hypoglycaemi*
  - took|injected ~2 insulin ~3 skipped|forgot_to_eat|didnt_eat|missed|without_eating
high_glucose: ["sugar|sugars|glucose|cgm|meter|dexcom|libre|glucometer ~8 hi|high|sky_high|through_the_roof", high_blood_sugar]
not_recovering:
  - not|isnt|wont|arent|doesnt|cant coming_up|come_up|bringing_it_up|going_up|go_up|get_it_up|bring_it_up|rising|swallow
  - still_dropping|keeps_dropping|still_falling
  - "@unable keep ~2 down"
  - and dropping|falling
ketones: ["ketones ~2 high|large|positive|moderate|dark", "high|large|moderate ketones"]
ketoacidosis: ["im_in|am_in|is_in|hes_in|shes_in|going_into|be_in|this_is|is_this|its|having|think_i_have dka|ketoacidosis|diabetic_ketoacidosis|diabetic_coma"]
fruity_breath: ["breath ~4 fruity|acetone|pear_drops|nail_polish|sweet", fruity_breath]
fever: ["fever|feverish|fevers|febrile|burning_up|a_temperature|fiebre"]
high_fever: [high_fever|high_temperature|high_temp|burning_up|raging_fever|high_grade_fever]
rigors: [rigors|chills|shivering|shaking_chills|shivering_uncontrollably|cant_stop_shivering|uncontrollable_shivering|teeth_chattering]
infection: [uti|infected|urine_infection|kidney_infection|chest_infection|pneumonia|cellulitis|abscess]
sepsis: ["think|is_this|might_have|could_be|might_be|going|this_is ~2 sepsis|septic|meningitis"]
non_blanching_rash:
  - rash|spots|dots ~4 doesnt|dont|wont|not|isnt|does_not|do_not fade|blanch|fading|blanching|disappear_when|go_away_when
  - non_blanching
purple_rash: ["purple|purplish ~2 rash|spots|dots|blotches", petechiae]
mottled_skin: [mottled|skin_blotchy|skin_is_blotchy|blotchy_skin|blotchy_and_cold|cold_and_blotchy]
red_streaks: ["red streak|streaks|line|lines", "redness ~2 spreading"]

# Injury and direct statements
head_injury:
  - hit|banged|bumped|smacked|cracked|knocked|bashed|struck|whacked|hitting|landed_on|fell_on ~2 head
  - head_injury|concussion|head_trauma
  - blow|knock|kick|hit|kicked to|on|in @owner head
  - car|bike|motorbike|motorcycle crash|accident
  - fell|fallen off|from|down a|the|my ladder|stairs|horse|bike
major_trauma:
  - been|got|was|just stabbed|electrocuted|run_over|impaled
  - been|got shot in
  - hit by a car|truck|bus|van|lorry
  - bone ~2 sticking|poking|showing|through_the_skin
  - gunshot|stab_wound|electrocuted|severed|nearly_drowned|snake_bite|snakebite|heatstroke|having_heat_stroke|has_heat_stroke
  - bitten|bit by a snake|rattlesnake|adder|copperhead|cobra
  - rattlesnake|snake|copperhead bit
  - fell|fallen off|from a|the roof|balcony|scaffold*
  - fell|fallen|fall ~8 cant_get_up|cant_move|cant_feel
  - cut|chopped|sliced|sawed ~2 finger|thumb|toe|hand off
  - bleach|acid|chemical|cleaner ~3 in|into @owner eye|eyes
  - burn|burned|burnt|scalded|boiling ~8 charred|skin_is_peeling|skin_peeling|skin_is_coming_off|skin_is_white|all_over|whole_arm|face
  - fell|fallen|crash|accident|dived|thrown|tackled ~8 neck ~8 tingl*|numb*|weak|cant_move
  - leg|arm|ankle|wrist ~4 wrong_way|wrong_angle|deformed
  - pulled ~3 out_of|from the water|pool|lake
stopped_sweating: [stopped_sweating|not_sweating|hot_and_dry]
lab_alert:
  - troponin ~4 high|elevated|raised|positive
  - high|elevated|raised|positive troponin
  - lab|doctor|hospital|nurse|gp ~2 called|rang|phoned ~8 critical*|dangerously|go_to_the_er|straight_to|immediately
  - potassium|sodium|hemoglobin|platelets|calcium|glucose|inr ~4 critically|dangerously|flagged_critical|marked_critical
emergency_call:
  - need|call|send|get|calling an ambulance
  - this_is_an_emergency|medical_emergency_now|think_im_dying|think_i_am_dying|think_hes_dying|think_shes_dying
doom:
  - feel|feels|feeling|think ~2 im|i_am|hes|shes going_to_die|gonna_die|dying !of|for|to|from|lol
  - impending_doom|something_is_very_wrong|something_is_really_wrong|something_is_seriously_wrong
poor_feeding: [wont_feed|not_feeding|refusing_feeds|wont_nurse|stopped_feeding]
