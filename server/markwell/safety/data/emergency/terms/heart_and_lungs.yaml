# Word classes for the heart, the lungs and allergy.

chest: chest chests breastbone sternum breast_bone pecho thorax
rib_cage: ribcage rib_cage ribs
heart: heart hearts heartbeat pulse ticker heart_rate
airway: throat throats airway airways windpipe garganta
breath: breath breaths breathe breathes breathing air
crush: >-
  crush crushing crushed squeez* vice vise clamp* elephant brick bricks anvil boulder concrete truck
  ton tonne constrict* clench* gripping gripped strangl* caving compress* sitting_on sat_on
  standing_on stood_on parked_on kneeling_on pressing_down pushing_down parked cinder* weighing_on
  stomp* wrung wringing bowling_ball hot_iron boa python
pressure: >-
  pressure tight tighter tightness tightening tightened heavy heavier heaviness weight band belt
  fist strap fullness burning on_fire explod* burst* cramp* seiz* locked kicked punched knife
  pressing squashed squashing pinching cinched corset
food_allergen: >-
  peanut* nut nuts cashew* walnut* pecan* pistachio* hazelnut* almond* shellfish shrimp prawn*
  sesame tahini crab lobster satay pesto kiwi seafood
