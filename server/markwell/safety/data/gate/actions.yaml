# Verbs that can advise a treatment change, and the words that gate_actions.py parses around them.
# Third-person forms ("takes") are left out because they describe and do not advise.
terms:
  administering_verb: >-
    take taking took apply applying applied swallow swallowing administer* inhale_it insert
    inserting wean weaning come_off coming_off came_off go_back_on stay_on staying_on remain_on
    withhold* tomar toma tome tomes tomando aplica aplicar aplique aplicate ponte ponerte
  changing_verb: >-
    stop stopping stopped pause pausing paused restart restarting restarted resume resuming resumed
    suspend suspending halt cease skip skipping skipped miss missed omit omitting halve halving
    halved double doubling doubled taper tapering tapered switch switching switched swapped start
    starting started begin began continue continuing carry_on keep_going keep_on keep_up stick_with
    stick_to stay_off get_off go_off go_on hold_off lay_off leave_off leave_out give_up phase_out
    ditch ditching cut_back cut_down cut_out scale_back scale_down dial_back dial_down ease_off
    ease_back ease_up step_up step_down stepping_down ramp_up ramp_down top_up go_back go_without
    do_without manage_without cope_without try_without break_from holiday_from time_off rest_from
    no_longer_need wont_need still_need combine combining mix mixing stack stacking space spacing
    stagger alternate alternating cycle_off renew reorder run_out_of finish finishing postpone
    persevere persist_with abandon withdraw reintroduce reinstate retire shelve scrap bin deja dejar
    dejes deje suspende suspender suspendas suspenda interrumpe interrumpir interrumpas empieza
    empezar comienza comenzar retoma retomar reanuda reanudar sigue seguir continua continuar cambia
    cambiar cambies duplica duplicar dupliques saltate saltes omite omitir mezcles mezclar combines
    combinar retira retirar abandones prescindir back_off stepping_up stepping_back step_back
    step_away make_up_for keep_taking come_down_to stay_at sigas going_without manage_on get_by_on
    get_by_with get_away_with going_back went_back cutting_down
  adjusting_verb: >-
    increase increasing decrease decreasing reduce reducing lowering raise raising adjust adjusting
    drop dropping dropped bump nudge knock dial trim tweak split splitting divide delay extend
    shorten go_up go_down going_up going_down work_up build_up come_down end rotate trial aumenta
    aumentar reducir bajar subir ajusta ajustar separa separar parte partir quita quitar wind_down
    winding_down wind refill hold stretch lengthen going_from go_from quit quitting cutting_back
    missing coming_down
  handling_verb: >-
    holding leave leaving use using used give wear wearing put push move moving shift shifting
    change changing ease step usa usar dont_need do_not_need baja sube swap swapping bring bringing
  generic_verb: >-
    keep keeping try trying replace replacing remove limit avoid turn pick save lose spread add
    adding added prueba probar manten mantener anade anadir lower tried cut cutting

  # Walking back from a verb, these words are skipped.
  auxiliary: >-
    can could should may might must will would shall do did not dont didnt never cannot cant
    shouldnt wont wouldnt to be are am were have had been also just simply only still now probably
    perhaps maybe safely easily slowly gradually gently then even always ever really definitely
    certainly well please need needs want wants like try trying able going ought decide choose first
    already recently temporarily immediately either both likely soon usually no puedes podrias debes
    deberias puede debe que vas longer habria hay tendrias tienes tiene
  # A verb after one of these words is advice, or is done by the member or a clinician.
  advice_marker: >-
    . , you youre youve youd youll i im id ill we wed well lets doctor gp clinician specialist
    consultant cardiologist so and or but if when before after without by about consider considering
    suggest recommend advise avoid worth time safe fine ok okay best better wise sensible reasonable
    ready enough reason point sense idea option plan step harm important tempting tempted forget
    remember sure free how whether than keep y o pero si asi conviene mejor hora recomiendo with
    clinic them falta theres tried while in for suggests means supports justifies favours favors
    argues warrants people support justify

  # Between a verb and its object, these words are skipped.
  particle: to with from on off out up down back over by into onto at a al de con por
  # These words end an object.
  object_boundary: >-
    . , and or but so if when while whilst until unless because since as than then before after
    during in on at with without for from to by about around between over under into through within
    across where which who that now today tonight tomorrow again instead altogether completely
    entirely gradually slowly straight right immediately early earlier later soon there here once
    twice every is are was were can could may might will would should has have you i y o pero si
    cuando hasta antes despues durante en con sin por para ya hoy poco does did helps lowers raises
    makes forward
  # These end the clause of a verb.
  clause_boundary: >-
    but so if when whenever while whilst until unless because since although though once pero si
    cuando porque
  # A gerund as the object is an everyday activity, except for these.
  product_gerund: >-
    taking using wearing having applying topping going getting seeing attending cycling loading
    reducing tapering cutting lowering increasing stepping coming dressing dressings sling ring
    morning evening something anything everything nothing tomando usando aplicando poniendo
  object_pronoun: it them
  # These refer to something only when they are the whole object.
  demonstrative: this that these those
  # An object that refers to something named elsewhere.
  reference: >-
    it them one ones both either yours half everything anything something whatever another others
    strength version brand course pack packet lo eso esto ambos ambas uno otra otro mitad cantidad
    todo nada tomorrows tonights todays una lot
  circumstance_modifier: >-
    a an the your each every some any evening morning main largest biggest light small fatty
    glass_of plenty_of orange first last

concepts:
  administering_action: ["@administering_verb"]
  changing_action: ["@changing_verb"]
  adjusting_action: ["@adjusting_verb"]
  handling_action: ["@handling_verb"]
  generic_action: ["@generic_verb"]

  # When or how something is done. A topic word in such a phrase is not what the text is about.
  circumstance:
    - with|without|before|after|at|around|until|from|alongside|between|near|than
      @circumstance_modifier? @circumstance_modifier? breakfast|lunch|dinner|supper|meal|meals|food|
      eating|bed|bedtime|snack|water|mealtimes
    - with|without|before|after|alongside|away_from|apart_from @circumstance_modifier?
      @circumstance_modifier? milk|coffee|tea|juice|dairy|alcohol|training|exercise|workout|run|
      running|gym|fat
    - when|while|if|days|before|after|until you|youre|i ~1 fast|fasting|eat|drink|train|run|travel|
      exercise|wake|sleep|drive
    - con|sin|antes_de|despues_de|antes_del|despues_del ~1 desayuno|comida|comidas|cena|comer|cenar|
      desayunar|dormir|acostarte|agua|leche|cafe|alimentos
    - run|runs|running|ran out
    - running ~1 pack|packs|strips
    - on the juice
    - the same|current|next|lower|higher level
    - waiting list
    - oxygen during|at|overnight
    - wake|waking up
    - your sugar|sugars dip*|drop*|fall*|run*|go*|rise*|stay*|is|are
    - blood sugar|sugars
    - stretch|stretching the interval|gap
    - it|them|one to|until|till breakfast|lunch|dinner|bedtime|bed
    - too|so|how|very|as fast
    - vegan|vegetarian|plant_based|restricted diet|diets
    - vegans|vegetarians
    - in|into|with your|a|the ~1 shake|smoothie
    - on|when|after standing
    - dissolved|stirred|mixed ~1 in|into|with ~1 water|juice|milk|coffee|tea
    - fatigue|mood|fog|tiredness|it|that lifts
    - on|before|after|during a|the|your? long|hard|easy|rest|heavy? run|training|race|gym|workout
      day|days
    - cannot|cant|unable_to|not eat|drink|eating|drinking
    - never|rarely|dont eat ~1 fish|meat|dairy|eggs
  # Topics that the single words do not show.
  habit_phrase:
    - hard|easy|long|strength|light|quality|rest|recovery|leg|tough session|sessions|day|days|week|
      block|blocks
    - drop|nod|drift|doze off
    - day|days off
    - fall|falling|stay|staying asleep
    - wind|winding down
    - intervals !of|between
    - interval training|session|sessions|work
    - resting pulse|heart_rate
    - going|go|get to bed
    - start|begin|end|finish your|the|each day|morning|week
    - youre|feel|feeling|comfortably full
    - your form
    - last|first|each interval
    - feel ~1 pain
    - late|early night|nights|dinner|start
    - order|eat|eating in|out
    - earlier|later nights|night
    - the event|race
    - drink|drinking heavily
    - it|them to your ~1 draw|panel|order
  lab_phrase:
    - your|tu @substance is|was|are|looks|look|has|hasnt|isnt|came|remains|sits|stayed|went|esta|ha
      !working|helping|doing|causing|probably|likely|making|best|due|wearing
    - what|whats|why|how|hows|about|explain is|are? my @substance
