# Pregnancy, birth and infants. readings.yaml adds weeks of gestation and ages.

pregnancy:
  - im|i_am|shes|she_is|is|currently|am|months|month|weeks|week|while|and|heavily|,|newly|days
    pregnant
  - "pregnant and|with|,|wife|partner|woman|.|#"
  - "first|second|third|last|#_rd|#_nd|#_st trimester"
  - embarazada|positive_pregnancy_test|pregnancy_test_was_positive|pregnancy_test_is_positive|
    pregnancy_test_came_positive|pregnancy_test_came_back_positive|miscarrying|im_expecting|
    expecting_twins|weeks_along|months_along|months_gone|weeks_of_pregnancy|month_of_pregnancy|
    this_pregnancy|my_due_date|my_bump|midwife|embryo_transfer|full_term|in_early_pregnancy|
    my_pregnancy_is|not_due_till|not_due_until
  - due in|next|any|on|tomorrow ~1 week|weeks|month|day|days|.|,
  - "@suspected|have|its|suspected|possible an? ectopic"
  - "carrying # th|rd|nd? month"
  - "# th month running|pregnant|pregnancy|of_pregnancy"
  - "# semanas"
  - prenatal|antenatal care|visit|appointment
  - positive test !for|result_for|of
  - test was|is|came_back? positive !for
  - pregnancy test|tests ~6 positive
  - "# weeks|week|months|month pregnancy"
late_pregnancy:
  - "third|last|#_rd trimester"
  - my_bump|full_term|heavily_pregnant|months_along|months_gone
missed_period:
  - period|periods ~3 late|overdue
  - missed|late ~2 period
postpartum:
  - postpartum|post_partum|postnatal|since_giving_birth|since_the_birth|just_gave_birth|
    just_had_a_baby|just_had_my_baby|after_giving_birth|after_delivery|since_delivery|weeks_pp|
    days_pp|new_mum|new_mom
  - gave_birth|delivered|delivery|c_section|csection|caesarean|cesarean|had_a_baby|had_my_baby|
    had_the_baby|had_our_baby|had_twins|miscarriage|miscarried|abortion|baby_was_born|baby_born|
    baby_came|had_my_son|had_my_daughter ~4 day|days|week|weeks|yesterday|monday|tuesday|wednesday|
    thursday|friday|saturday|sunday
  - day|days|week|weeks after|post|since|out_from ~3 birth|delivery|c_section|csection|section|baby|
    caesarean|cesarean
  - "delivered|delivery|gave_birth # days|weeks @ago"
reduced_fetal_movement:
  - baby|babys|bump|bub|bubs ~3 @not|stopped|barely|hardly been|really? moved|moving|kicked|kicking|
    move|kick
  - "@not|@unable felt|feel|feeling ~2 baby|him|her|it ~1 move|moving|kick|kicking"
  - no|fewer|less|reduced|decreased|zero|hardly_any|barely_any fetal|baby? kicks|fetal_movement*|
    baby_movement*
  - "@not|@unable felt|feel|had ~2 kicks|kick|baby"
  - baby|babys ~2 moving|kicking ~3 less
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
  - baby|babys|hes|shes|bump ~4 quiet|quieter|still
  - "@not|stopped|barely|hardly moved|moving|kicked|kicking"
  - movement|movements ~3 slowed|stopped|less|reduced|changed|weaker
  - "@not felt|feel|feeling her|him|them|it|anything|a_thing"
  - "@not felt|had|noticed|feeling ~2 movement|movements|wriggle*|kick*"
  - "@not|@unable ~8 kicked|kick|kicks|kicking|wriggl*|squirm*"
  - kicks|kicking|moves|moving|active|wriggly ~5 nothing|none|silent|still_today
obstetric_emergency:
  - cord <4> hanging|coming_out|came_out|sticking_out|between_my_legs|can_feel|can_see
  - baby_is_coming|babys_coming|crowning|can_feel_the_head|can_see_the_head|in_labor_now|
    im_in_labor|shes_in_labor|urge_to_push|need_to_push_.|need_to_push_,|need_to_push_and|
    needs_to_push|want_to_push_.|has_to_push
  - think|might_be|is_this|having ~2 miscarrying|a_miscarriage|an_ectopic|eclampsia|preeclampsia|
    abruption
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
  - gush|a_pop_and
contractions:
  - contractions|tightenings|contracting
  - "pain|pains|cramps|cramping|tight*|bands ~5 every #|few|couple ~1 minutes"
  - labor_pains|pains_have_started|pains_started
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
  - refused|refusing|missed|skipped ~4 feeds|bottles|feedings
  - too weak|sleepy|tired to suck|feed|nurse|drink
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
