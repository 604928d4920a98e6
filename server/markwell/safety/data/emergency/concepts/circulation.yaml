# The heart and blood vessels.

heart_attack:
  - "@suspected|feels_like|feel_like a|an|another massive|minor|mild|small? heart_attack|
    heartattack|mi|coronary|cardiac_arrest"
  - in_cardiac_arrest|having_heart_attack|his_heart_stopped|her_heart_stopped|heart_has_stopped|
    dando_un_infarto|es_un_infarto|teniendo_un_infarto|ataque_al_corazon
  - nitro|gtn|angina_spray ~9 @not|no|still|nothing
  - spray*|tablet|tablets|pill|pills|medication ~2 under @owner tongue ~9 @not|no|still|nothing
  - stent|stents|heart_attack|bypass|angina ~8 same ~1 @chest_complaint|feeling|symptoms|thing|
    squeezing|weight
  - feels|feel|feeling|same ~3 like|as ~4 my|his|her last|first? heart_attack|mi|stent
  - ecg|ekg ~4 stemi|acute_mi
  - heart ~2 giving_out|failing_right_now|is_stopping|about_to_stop|going_to_stop|gonna_stop
  - heart_attack|heartattack ,? i_think|right_now|happening|help|in_progress
  - angina ~12 but? ~3 at_rest|resting|wont_go|not_going|been_going|lasting_longer|not_easing
  - angina|tightness|chest_pain ~3 used_to|usually|normally ~3 on_stairs|on_the_stairs|walking|
    on_exertion|uphill ~8 .? ~8 at_rest|resting|lying_in_bed|on_the_sofa|sitting
  - having a heart attach|attic|a_tack
chest_pain:
  - "@chest !@chest_compound <6> @pain|@pressure|@crush"
  - "@pain|@pressure ~4 @body_part and|,|/ ~2 @chest !@chest_compound"
  - "@pain|burning|pressure|tightness ~2 in|near|around|over|by|behind|under|where ~2 heart"
  - heart|hearts ~3 @pain|@crush|straining
  - "@pain|@pressure ~12 into|to|across|through|throughout|under ~4 @chest !@chest_compound"
  - "@chest ,|and? ~2 @body_part|back ~4 @pain|@pressure"
  - chestpain|chestpains|having_angina
  - angina ~6 @not|worse|at_rest
  - belt|band|vice|fist|strap|rope ~4 round|around|across @owner ribs|middle|torso
  - clutch*|grab*|holding|gripping|rubbing at? @owner @chest
  - heartburn|indigestion <8> squeezing|crushing|pressure
  - its|pain_is|a squeezing|crushing pain|pressure|feeling|weight|.|,|and|now
  - crushing|squeezing pain|pressure|feeling|weight|sensation
  - "@chest . ~2 tight|hurts|pain|crushing"
  - "@pain|pressure|tightness ~4 left breast|pec|boob"
  - "@pain|@pressure ~7 between @owner? breast|breasts"
  - pressure|tightness|weight|heaviness ~7 behind_my_ribs|under_the_ribs|under_my_ribs|in_the_middle
  - heavy|tight squeezing|pressure|weight and|,|.
  - "@pain|@pressure ~12 side|part|middle|center|centre|area of @owner? ~1 chest"
  - "@pain|@pressure across|behind|inside|around @owner @rib_cage"
  - "@chest ~6 too_small|too_tight|sizes_too"
  - "@chest burns|tightens|squeezes"
  - chess|cheat|chests pain|pains
# The next three qualify a chest_pain finding.
severe_chest_pain:
  - "@chest_intensity ~2 @chest @chest_complaint"
  - "@chest_intensity ~2 @chest_complaint ~5 @chest"
  - "@chest @pain|@chest_complaint ~3 @severe|a_lot|alot|badly|so_much"
persistent_chest_pain:
  - "@pain_persistence ~2 @chest @chest_complaint"
  - "@pain_persistence ~2 @chest_complaint ~9 @chest"
  - "@chest !@chest_compound ~8 @pain_persistence !cough*|headache*"
  - "@chest ~6 for ~3 @short_unit"
exertional_chest_pain:
  - "@chest !@chest_compound ~6 when|while|whilst|with|on|during|after ~2 @physical_effort"
  - "@physical_effort ~6 @chest @chest_complaint"
crushing_chest:
  - "@chest !@chest_compound <6> @crush"
  - "@rib_cage|lungs|torso <4> @crush"
  - squeez*|crushing @owner heart
  - heart ~4 being squeezed|crushed
  - "@crush ~3 behind|under my|his|her ribs"
  - "@chest is|feels ~2 being pressed|squashed"
radiation:
  - "@pain_spread ~3 to|into|down|up|through|towards|along ~4 arm|arms|jaw|neck|shoulder|shoulders|
    teeth|chin|ears"
  - "@pain_spread ~3 to|into|up|through|towards @owner? upper|mid|middle|left|right? back|throat"
  - go|went|shot up|down|into @owner? left? neck|jaw|arm
  - down|into|up_in|up_to @owner? left|both|my arm|arms|jaw|teeth|neck
  - "@pain down|into|in @owner ~1 arm and ~2 throat|jaw|neck"
arm_or_jaw_pain:
  - left_arm|left_arms|jaw|jaws|both_arms|brazo|left_shoulder <4> @pain|@numb|heavy|heaviness|tight|
    like_lead|dead|funny|weird
  - "@pain|burning|pressure|tightness ~5 between|center_of|centre_of|middle_of ~1 shoulder*"
  - his|her arm ~1 @pain
  - holding|clutching|rubbing|grabbing his|her left? arm|jaw
indigestion:
  - indigestion|heartburn|heart_burn
sweating:
  - sweaty|sweating|sweat|sweats|clammy|drenched|perspiring|sudando|soaked|dripping|sweatin|
    diaphore*
cold_sweat:
  - clammy|cold_and_sweaty|sweating_buckets|sweating_profusely|profuse_sweating
  - cold|drenched|pouring|dripping|soaked|covered|broke_out|bathed <3> sweat|sweats
  - cold and wet|damp
  - dripping|soaking|wringing wet
pallor:
  - pale|ashen|white_as|pasty|waxy|like_a_ghost|no_colour|no_color|drained_of|like_death
  - "@become|looks|look|looking|hes|shes|im|all|he_is|she_is|face_is|skin_is|wet_and|sweaty_and|
    cold_and|clammy_and @degree? grey|gray|white !hair*|rice|bread|blood|count|cell*|wine|and_#|
    male|female|discharge|spot*|patch*|bump*"
  - horrible|funny|awful|terrible|bad|strange|weird colour|color
  - grey|gray|white and|, sweaty|sweating|clammy|cold|shaking|shaky
  - like wax
  - "@other_person|law ~1 is|went|gone|looks @degree? grey|gray|white !haired|hair*"
  - colour|color of lard|putty|ash|chalk|paper|a_corpse
palpitations:
  - palpitations|heart_palpitations|afib|a_fib|svt|arrhythmia|tachycardia|tachycardic
  - flutter*|pounding|thumping|beating in|out_of @owner chest
  - "@heart <4> racing|races|pounding|fluttering|hammering|thumping|irregular|skipping|stopping|
    stops|pausing|pauses|erratic|all_over_the_place|crazy|mad|nuts|haywire|fast|flying|galloping|
    rapid|rapidly|faster|accelerated|beating_hard|slow|flip*|out_of_my_chest|clappers|quivering|
    thready"
  - skipping|skipped|missing|dropping|extra beats
sustained_palpitations:
  - "@heart ~7 @not slow|slowing|come_down|coming_down|settle|calm|go_down|stop_racing"
tearing_pain:
  - tearing|ripping|ripped|tore|torn_apart|splitting_open <6> @chest|shoulder_blades|
    between_my_shoulder*
  - tearing|ripping !up <5> back|@abdomen
  - pulsing|pulsating|throbbing lump|mass|bulge ~4 @abdomen
  - lump|mass|bulge ~5 @abdomen ~4 pulse|pulses|pulsating|pulsing
  - back ~3 ripped|torn_apart
  - "@severe|sudden ~2 @pain ~3 between @owner shoulder_blades"
  - sudden|@severe tearing|ripping pain
defibrillator_shock:
  - icd|defibrillator|defib|pacemaker ~8 .? ~3 kicked|fires|shocks|jolted|fired|shocked|went_off|
    going_off|gone_off|shocking|firing|zapped
leg_swelling:
  - calf|one_leg|left_leg|right_leg|my_leg|his_leg|her_leg|whole_leg|lower_leg <5> @airway_swollen|
    bigger|huge|fatter|hot|red_and|is_large
  - calf ~2 @pain
  - calf ~7 swollen|swelled|bigger|larger|warm
  - swelling|swollen ~5 and ~1 calf
  - calf cramp|cramps|cramping ~12 clot
limb_discoloration:
  - finger|fingers|toe|toes|foot|feet|hand|hands ~6 @become|is|are @degree? dark? blue|purple|black|
    bluish|blacken* !and_blue|from|when
ankle_edema:
  - ankles|feet|legs <4> swollen|swelling|swelled|swell|puffy|edema|oedema|fluid
suspected_clot:
  - think|thinks|possibly|probably|might|may|could|seem*|worried|afraid ~3 have|has|got|be|is|its a?
    blood_clot|blood_clots|dvt|thrombosis|embolism
  - suspect*|possible|probable a? blood_clot|blood_clots|dvt|thrombosis|embolism
  - clot|clots ~3 leg|legs|calf|thigh|lung|lungs
  - pulmonary embol*
limb_ischemia:
  - leg|foot|arm|hand|toe|toes ~2 has|have|getting no blood_flow|circulation|pulse
  - no blood_flow|circulation|blood_supply in|to @owner? @side? leg|foot|arm|hand|toes
  - has|have|is|looks|turning|developed ~1 gangrene|gangrenous
  - leg|foot|arm|hand ~7 cold|ice|icy|freezing ~5 @discolored|no_pulse
  - leg|foot|arm|hand ~7 @discolored ~5 cold|ice|icy|freezing !weather|water|in_the|outside
  - cold|icy|freezing ~2 @discolored ~3 leg|foot|arm|hand
  - "@discolored ~2 cold|icy|freezing ~3 leg|foot|arm|hand"
  - no|cant_feel_a|cant_find_a pulse in @owner? @side? leg|foot|arm|hand|ankle
  - toes|fingers ~3 cold and dusky|mottled|black
  - leg|foot has? gone|went|turned cold|@discolored
one_leg_larger:
  - bigger|larger|large|tight|swollen|thicker|fatter ~6 than|compared_to ~1 other|right|left leg|
    calf|one|.|,|and
cardiac_concern:
  - could|might|is|worry|worried|wondering|related|afraid|scared|thought|concerned ~7 heart_attack
# A vital sign that is described without a number.
described_hypotension:
  - blood_pressure|bp ~3 low|dropped|dropping|drops|crash*|plummet*
  - low blood_pressure|bp
described_hypertension:
  - blood_pressure|bp ~3 very_high|really_high|extremely_high|so_high|sky_high|through_the_roof|
    spiked|spiking|shot_up|shooting_up|skyrocket*
  - very|extremely|dangerously high blood_pressure|bp
