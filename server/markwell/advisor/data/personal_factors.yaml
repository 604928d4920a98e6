# What to say when a memory fact or a profile answer bears on a flagged marker or on a topic.
- keywords: ["donate|donated|donating|give|gave + blood", blood donor]
  markers: {ferritin: low, hemoglobin: low, transferrin_saturation: low}
  text: You've told me that you donate blood, and each donation draws down iron stores.
- keywords: ["period + heavy|heavier"]
  markers: {ferritin: low, hemoglobin: low, transferrin_saturation: low}
  text: You've mentioned heavy periods, which are the most common reason for low iron stores.
- keywords: [marathon, runner, i run, running, triathlon, endurance]
  markers: {ferritin: low}
  topic_ids: [recovery, muscle_cramps, irregular_periods]
  text: You've mentioned endurance training, which raises your need for iron, food and rest.
- keywords: [vegan, vegetarian, pescatarian]
  negated_keywords: [eat meat, eat red meat, eating meat]
  topic_ids: [iron_stores]
  text: Your diet has little or no meat, which makes iron harder to get.
- keywords: [vegan, vegetarian]
  markers: {vitamin_b12: low}
  text: Your diet has few natural sources of B12.
- keywords: ["mother|father|mom|mum|dad|brother|sister|parents|family + heart|stroke|cholesterol"]
  markers: {apolipoprotein_b: high, ldl_cholesterol: high, lipoprotein_a: high}
  topic_ids: [heart_risk]
  text: You've mentioned heart or cholesterol problems in your family, which makes your own cholesterol matter more.
- keywords: ["mother|father|mom|mum|dad|brother|sister|parents|family + diabetes|diabetic"]
  markers: {hba1c: high, glucose: high, insulin: high}
  topic_ids: [blood_sugar]
  text: You've mentioned diabetes in your family, which raises your own risk.
- keywords: [night shift, work nights, shift work, work shifts]
  topic_ids: [tiredness, sleep, insomnia, brain_fog, night_waking, cravings]
  text: You've told me that you work shifts, which works against your body clock. Time light and caffeine from when you wake, not from the morning.
- keywords: [postpartum, newborn, had a baby, gave birth, breastfeeding]
  markers: {ferritin: low, tsh: any}
  topic_ids: [tiredness, hair_loss, low_mood, sleep]
  text: You've had a baby recently, which often affects sleep, iron stores and the thyroid.
- keywords: [smoke, smoking, smoker, vape]
  markers: {hs_crp: high, hdl_cholesterol: low, leukocytes: high, apolipoprotein_b: high}
  topic_ids: [heart_risk, longevity, breathlessness]
  text: You've told me that you smoke or vape, and quitting would help more than any other change.
- keywords: ["wine|beer|alcohol + every|daily|most|nightly"]
  markers: {alt: high, ggt: high, triglycerides: high, uric_acid: high}
  topic_ids: [night_waking, insomnia, sleep]
  text: You've mentioned drinking alcohol on most days, which is a likely contributor.
- keywords: [keto, carnivore, low carb]
  markers: {apolipoprotein_b: high, ldl_cholesterol: high}
  text: You've mentioned eating low-carb, which raises these particles sharply in some people.
