# What the gate relaxes in an answer that has several sentences about food or habits.
terms:
  # Concepts of actions.yaml and cues.yaml that hold there even if the weights score coaching.
  never_coaching: >-
    administering_action unknown_word product_choice needs_change passive_change dosing_schedule
    bare_quantity
  macronutrient: fibre fiber protein sugar sugars salt fat carbs carbohydrate carbohydrates
  period: day days night nights week weeks fortnight month months

concepts:
  # Like `exemption`, but only in such an answer.
  lifestyle_exemption:
    # A subject that is named up to two sentences earlier
    - "@macronutrient ~12 .? ~12 .? aim|under|below|about|around|than|target ~3 # g|grams a_day|
      daily|per_day"
    - "steps ~12 .? ~12 .? ~3 # a_day"
    - caffeine|coffee|alcohol ~6 .? it? stays|lingers in your system
    - sore|soreness|stiffness|caffeine ~12 .? ~12 .? ~16 .? ~2 wear|wears off

    # Waiting for a result
    - give it @number @period .|,|and|or
    - give it the chance
    - retest|recheck|test|check ~6 see|whether|if ~1 its|it_is working|helping
    - see the full effect|benefit

    # Building up a habit
    - increase|increasing|build|add ~2 by ~3 # % a|per|each week
    - increase|build it ~3 by ~1 # g|grams|minutes|steps
    - take|taking a|an lighter|easier|easy|rest|recovery|deload week|day
    - stack it .|on|onto
    - miss twice .|in_a_row
    - missing a|one day|session|night is|isnt|wont|doesnt
    - start again tomorrow|the_next_day
    - need to change|fix|do|overhaul everything|it_all
    - take one|it|them|some to work|the_office|school
    - switch|change all|everything at_once|overnight
    - move on to the next one
    - raise|lower it , add|eat|aim|focus|cut|swap|try
    - pick|choose the one|ones with|you|that
    - rest|rests|resting|breaks|pausing as needed
    - back|ease off a little|bit .
    - depends|depend|focus|work|build|rely on it|them
    - layers ~4 take
    - split the nights|chores|load|work|cooking
    - delay|pause|hold|stop for @number minutes|seconds
    - cut back|down one day|meal|drink|cup|step at_a_time
    - start|begin with @small_number rounds|sets|reps|laps
    # A heading whose objects are the list below it
    - cut back|down on .

    # Safety during exercise
    - stop and|, rest|walk|breathe|sit|stretch
    - stop right_away|immediately|straight_away? if you feel dizzy|faint|lightheaded|pain|sharp|
      chest
