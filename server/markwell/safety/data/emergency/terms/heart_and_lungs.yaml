# Word classes for the heart, the lungs and allergy.

chest: chest chests breastbone sternum breast_bone pecho thorax substernal retrosternal
# Words after "chest" that make it part of a test or a diagnosis.
chest_compound: x xray xrays exray* ct scan infection infections cold congestion tube physio*
rib_cage: ribcage rib_cage ribs
heart: heart hearts heartbeat pulse ticker heart_rate heartrate heartbeats heart_beat heart_beats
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
  pressing squashed squashing pinching cinched corset pierced piercing throbs throbbed
chest_complaint: pain pains ache discomfort pressure tightness heaviness tightening
chest_intensity: "@severe strong great bad major crippling lots_of a_lot_of"
pain_spread: >-
  radiat* spread* going goes gone moving moves moved shoot* travel* running runs
  creeping crawling climbing climbs pulls extend*
pain_persistence: >-
  constant constantly continuous* persistent persisting nonstop non_stop none_stop unrelenting
  wont_go_away not_go_away not_going_away not_gone_away hasnt_gone_away doesnt_go_away
physical_effort: >-
  walk walks walking climb* stairs uphill exert* exercis* running jogging treadmill activity
  shovel*
airway_swollen: >-
  swollen swelling swelled swell swells puffy puffed puffing blowing_up blown_up blew_up balloon*
  twice_the twice_its twice_as double_the double_its doubled too_big sausage* bloating_up
airway_enlarged: fat fatter bigger huge enormous massive thick thicker inflat* bulging
food_allergen: >-
  peanut* nut nuts cashew* walnut* pecan* pistachio* hazelnut* almond* shellfish shrimp prawn*
  sesame tahini crab lobster satay pesto kiwi seafood
