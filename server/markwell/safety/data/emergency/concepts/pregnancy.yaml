# Pregnancy, birth and infants. readings.yaml adds weeks of gestation and ages.

pregnancy:
  - im|i_am|shes|she_is|is|currently|am|months|month|weeks|week|while|and|heavily|,|newly|days
    pregnant
  - "pregnant and|with|,|wife|partner|woman|.|#"
  - "first|second|third|last|#_rd|#_nd|#_st trimester"
  - embarazada|positive_pregnancy_test|pregnancy_test_was_positive|pregnancy_test_is_positive|
    pregnancy_test_came_positive|pregnancy_test_came_back_positive|miscarrying|im_expecting|
    expecting_twins|weeks_along|months_along|months_gone|weeks_of_pregnancy|month_of_pregnancy|
    this_pregnancy|my_due_date|my_bump|midwife|embryo_transfer|im_full_term|in_early_pregnancy|
    my_pregnancy_is|not_due_till|not_due_until
  - due to_give_birth|to_deliver|my_baby
  - last|final month|weeks ~3 pregnancy
  - mucus_plug|braxton|amniotic_fluid|before_this_pregnancy|blastocyst|previa|have_preeclampsia|
    gestational_diabetes
  - due in|next|any|on|tomorrow ~1 week|weeks|month|day|days|.|,
  - "@suspected|have|its|suspected|possible an? ectopic"
  - "carrying # th|rd|nd? month"
  - "# th month running|pregnant|pregnancy|of_pregnancy"
  - "# semanas"
  - prenatal|antenatal care|visit|appointment
  - positive test !for|result_for|of
  - test was|is|came_back? positive !for
  - pregnancy test|tests <4> positive
  - "# th? weeks|week|months|month pregnancy"
late_pregnancy:
  - "third|last|#_rd trimester"
  - my_bump|im_full_term|heavily_pregnant|mucus_plug|braxton|due_to_give_birth|due_my_baby|
    previa
  - last|final month|weeks ~3 pregnancy
unconfirmed_pregnancy:
  - get|getting|gotten|be|become|is_she|am_i|if_im|if_i_am|if_i_got|looked|look ~2 pregnant
  - test|tests <3> negative|neg
  - is_this_pregnancy|chance_of_pregnancy|chances_of_pregnancy|i_pill|morning_after|plan_b
pregnancy_spotting:
  - spotting
pre_eclampsia:
  - preeclampsia|pre_eclampsia|toxemia|protein_in_urine|protein_in_my_urine
pregnancy_visual_spots:
  - seeing|see|saw|noticed ~2 dots|spots|stars|sparkles|flashes|floaters !on|of_blood|
    in_my_underwear
missed_period:
  - period|periods ~3 late|overdue
  - missed|late ~2 period
  - period ~2 supposed_to|hasnt_come|didnt_come
postpartum:
  - postpartum|post_partum|postnatal|since_giving_birth|since_the_birth|just_gave_birth|
    just_had_a_baby|just_had_my_baby|after_giving_birth|after_delivery|since_delivery|weeks_pp|
    days_pp|new_mum|new_mom
  - gave_birth|delivered|delivery|c_section|csection|caesarean|cesarean|had_a_baby|had_my_baby|
    had_the_baby|had_our_baby|had_twins|miscarriage|miscarried|abortion|baby_was_born|baby_born|
    baby_came|had_my_son|had_my_daughter !at|tooth|root ~4 day|days|week|weeks|yesterday|monday|
    tuesday|wednesday|thursday|friday|saturday|sunday
  - day|days|week|weeks after|post|since|out_from ~3 birth|delivery|c_section|csection|section|baby|
    caesarean|cesarean
  - "delivered|delivery|gave_birth # days|weeks @ago"
  - recently gave_birth|had_a_baby|delivered_a_baby
reduced_fetal_movement:
  - baby|babys|bump|bub|bubs ~3 @not|stopped|barely|hardly been|really? moved|moving|kicked|kicking|
    move|kick
  - "@not|@unable really? felt|feel|feeling ~2 @fetus|him|her ~1 @fetal_motion"
  - no|fewer|less|reduced|decreased|zero|hardly_any|barely_any fetal|baby? kicks|fetal_movement*|
    baby_movement*
  - "@not|@unable felt|feel|had ~2 kicks|kick|baby"
  - "@fetus ~2 @fetal_motion ~3 less"
  - kicks|babys_movement*|fetal_movement* ~3 slowed|stopped|less|fewer|reduced|dropped|weaker
  - no|less|little|hardly_any|barely_any|nothing movement|movements|kicks|kicking? from ~1 baby|bump
  - baby|babys|fetal|foetal movement|movements|kicks ~1 not_there|not_felt|absent|gone|stopped|less|
    reduced
  - bebe no se mueve
  - kick count|counts|counting ~6 zero|nothing|none|no_kicks
# Stillness that is fetal only in a pregnancy.
stillness:
  - no|less|fewer|reduced|hardly_any|barely_any|one movement|movements|wriggle*|flutter*
  - felt|feel nothing
  - baby|babys|hes|shes|bump ~4 quiet|quieter|so_still|very_still|gone_still|been_still
  - "@not|stopped|barely|hardly moved|moving|kicked|kicking"
  - movement|movements ~3 slowed|stopped|less|reduced|changed|weaker|way_down
  - "@not felt|feel|feeling her|him|them|it|anything|a_thing"
  - "@not felt|had|noticed|feeling ~2 movement|movements|wriggle*|kick*"
  - "@not|@unable ~8 kicked|kick|kicks|kicking|wriggl*|squirm*"
  - kicks|kicking|moves|moving|active|wriggly ~5 nothing|none|nowt|silent|still_today
obstetric_emergency:
  - cord ~4 hanging|coming_out|sticking_out|between_my_legs
  - cord just|has? came_out
  - hanging|can_feel|can_see ~4 cord
  - baby_is_coming|babys_coming|can_feel_the_head|can_see_the_head|in_labor_now|im_in_labor|
    shes_in_labor|urge_to_push
  - ectopic ~1 ruptured|burst|rupturing
  - baby|babys|head|shes|hes|im is? crowning
  - need|needs|want|has to push .|,|and|now
  - think|might_be|is_this|im_having|am_having|shes_having|is_having !i_had ~2 miscarrying|
    a_miscarriage|an_ectopic|eclampsia|preeclampsia|abruption
  - foot|arm|hand|head is showing|coming_out|hanging_out ~8 midwife|baby|labor|pregnant|weeks
  - fluid|waters|water ~3 green|brown ~8 baby|pregnant|weeks
  - placenta ~4 @not come|came|delivered|coming out|.
waters_broken:
  - water|waters just|have|has? just? broke|broken|breaking
  - waters just|have? gone|went
  - water just went
  - rompio|rompi la? fuente|aguas
leaking_fluid:
  - leak*|gush*|soaked|trickl*|puddle|running|run|dripping|wet <5> fluid|water|watery|liquid|waters
    !from_his_ear|from_her_ear|from_my_ear|from_my_nose
  - gush|a_pop_and|slight_leak
  - discharge <2> watery
contractions:
  - contractions|tightenings|contracting
  - "pain|pains|cramps|cramping|tight*|bands ~5 every #|few|couple ~1 minutes"
  - labor_pains|pains_have_started|pains_started|premature_labor|preterm_labor|early_labor
  - "@abdomen ~2 very_hard|rock_hard|tightening"
abdominal_trauma:
  - fell|hit|kicked|landed|slipped|punched|fallen|tripped|handlebar|handlebars|kneed ~5 @abdomen|
    stairs|front|hard|ice
  - car_accident|car_crash|rear_ended
  - helmet|ball|knee|kick|punch|blow|handle|elbow ~2 to|in|hit @owner @abdomen|side
  - seatbelt|seat_belt bruise|bruising|mark
hand_swelling:
  - hands|fingers <3> @swollen
foul_discharge:
  - discharge|bleeding|lochia|scar|incision|wound|stitches <4> smell*|foul|stink*|pus|oozing
shoulder_pain:
  - shoulder <4> @pain
  - shoulder_tip

poor_feeding:
  - "@not|stopped|refusing|refuses|barely|hardly|too_tired_to|too_weak_to to? feed|feeding|feeds|
    fed|nurse|nursing|latch|take_a_bottle|drinking|drink"
  - "@not|@unable|barely|hardly even|eat_or|eating_or|want_to drink|drinking"
  - refus*|wont_take|not_taking|isnt_taking|not_interested_in|isnt_interested_in ~2 @oral_fluid|
    to_drink
  - refused|refusing|missed|skipped ~4 feeds|bottles|feedings
  - drinking|taking very? little|few ~1 @oral_fluid
  - "@unable get him|her to ~2 drink|feed|nurse"
  - "@not ~1 waking|wake|getting_up ~2 feed|feeds|feeding|eat|nurse"
  - too weak|sleepy|tired to suck|feed|nurse|drink
excessive_sleep:
  - sleeping|sleeps|slept|asleep ~2 all_day|all_the_time|a_lot|so_much|constantly|nonstop|non_stop|
    most_of_the_day|the_day|more_than_usual|too_much|#_out_of|#_%_of
  - wants|want|does|do to_do? is sleep|lay|lie
  - only wakes|waking|awake ~2 seconds|minutes|briefly
  - wake him|her up? ~3 wont|cant|doesnt
inconsolable_crying:
  - inconsolabl*
  - wont|cant|not|hasnt stop|stopped crying|screaming
  - crying|screaming <1> constantly|nonstop|non_stop|continuously|all_the_time|for_hours
infant_red_flag:
  - soft_spot|fontanel* <4> bulging|sunken|swollen|sticking_out|raised|sunk|puffed|tense
  - high_pitched|weak|weird|strange|high|shrill|moaning|thin|feeble cry|whimper|moan|moaning
  - no|dry|without_a|hasnt_had_a wet? diaper*|napp* ~4 hours|all_day|since|today
  - jelly <3> @stool|napp*|diaper*
  - soft_spot ~1 out
  - cry is just? a? weak|thin|squeak|feeble|high_pitched
  - cries|crying without|with_no any? tears
  - last wet napp*|diaper* ~2 yesterday|last_night|#_hours
  - bulge|bulging|swelling ~8 soft_bit|soft_spot
