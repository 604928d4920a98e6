# Numbers typed in a message. `names` is a pattern that the number follows; in `patterns` the
# first number is read. With `marker_code`, the value is converted to the catalogue's canonical
# unit and checked against its critical limits. An interval is [concept, low, high], inclusive.
potassium: { marker_code: potassium, names: potassium|potasio|k }
sodium: { marker_code: sodium, names: sodium|sodio|na }
calcium: { marker_code: calcium, names: calcium|calcio }
magnesium: { marker_code: magnesium, names: magnesium }
chloride: { marker_code: chloride, names: chloride }
bicarbonate: { marker_code: carbon_dioxide, names: bicarbonate|bicarb }
hemoglobin: { marker_code: hemoglobin, names: hemoglobin|hgb|hb }
hematocrit: { marker_code: hematocrit, names: hematocrit|hct }
platelets: { marker_code: platelets, names: platelets|platelet|plt|plts }
leukocytes: { marker_code: leukocytes, names: wbc|leukocytes|white_count|white_cell*|white_blood_cell*|white_blood_count }
creatinine: { marker_code: creatinine, names: creatinine }
urea_nitrogen: { marker_code: urea_nitrogen, names: bun|urea_nitrogen }
bilirubin: { marker_code: total_bilirubin, names: bilirubin }
uric_acid: { marker_code: uric_acid, names: uric_acid|urate }
iron: { marker_code: iron, names: serum_iron }
glucose:
  marker_code: glucose
  names: glucose|sugar|sugars|bg|bgl|bs|cgm|dexcom|libre|glucometer|glucosa|azucar
  intervals:
    - [very_low_glucose, 1, 50]
    - [low_glucose, 1, 70]
    - [high_glucose, 250, 2000]
    - [very_high_glucose, 450, 2000]
ketones:
  names: ketones|ketone
  intervals: [[high_ketones, 3, 10], [ketones, 1.5, 10]]
inr:
  names: inr
  intervals: [[critical_value, 5, 25]]
neutrophils:
  names: anc|absolute_neutrophil*
  intervals: [[critical_value, 0, 0.49], [critical_value, 50, 499]]
lithium:
  names: lithium_level|lithium_levels
  intervals: [[critical_value, 2, 10]]
oxygen:
  names: oxygen|sats|sat|oximeter|pulse_ox
  intervals: [[low_oxygen, 50, 89], [borderline_oxygen, 90, 92]]
pulse:
  names: pulse|heart_rate|heartrate|heartbeat|heart_beat|hr|rhr|heart_is_going|heart_is_at|heart_is_beating|heart_going
  patterns: ["# bpm|beats"]
  intervals: [[slow_pulse, 15, 40], [fast_pulse, 130, 320], [very_fast_pulse, 160, 320]]
systolic_pressure:
  patterns: ["bp|pressure ~6 # /|over #"]
  intervals:
    - [low_pressure, 40, 85]
    - [pregnancy_high_pressure, 160, 300]
    - [high_pressure, 180, 300]
    - [very_high_pressure, 200, 300]
temperature:
  names: temperature|temp|fever|thermometer
  patterns: ["# f|c|degree|degrees? fever|temp|temperature"]
  intervals:
    - [fever, 38, 44]
    - [fever, 100.4, 110]
    - [high_fever, 39, 44]
    - [high_fever, 102.2, 110]
    - [very_high_fever, 40.3, 44]
    - [very_high_fever, 104.5, 110]
gestation_weeks:
  patterns:
    - "# weeks|week pregnant|along|gone|gestation"
    - "im|i_am|shes|she_is|currently|pregnant only|about|almost|nearly? # weeks !post|into|in|out|off|sober|late|postpartum|after|on|from"
    - "# weeks and|with|,|today|. ~3 baby|bleeding|blood|gush|contractions|fluid|cramping|headache|waters|water"
  intervals: [[pregnancy, 4, 43], [late_pregnancy, 20, 43], [preterm_pregnancy, 18, 36]]
tablet_count:
  patterns: ["@ingested about|like|around|over|maybe|at_least|nearly|roughly? # or_so|or_more|plus? of? my|his|her|the|those|them? extra_strength|sleeping|iron|pain? @tablets"]
  intervals: [[many_tablets, 9, 200]]
infant_age_weeks:
  patterns: ["# week|weeks|day|days old"]
  intervals: [[newborn, 1, 13]]
infant_age_months:
  patterns: ["# month|months old"]
  intervals: [[newborn, 1, 2], [infant, 1, 12]]
