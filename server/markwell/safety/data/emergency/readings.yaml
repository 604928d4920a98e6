# Numbers typed in a message. `names` is a pattern that the number follows; in `patterns` the
# first number is read, or the last with `number: last`. An interval is [concept, low, high],
# inclusive.
#
# marker_code    The value is converted to the catalogue's canonical unit. Past a critical limit it
#                is a critical_value, unless an interval makes it a gradual_critical_value.
# possible       A value outside this interval is not a blood result ("sodium under 1500").
# decimal_scale  A unitless value with a fraction, `below` a limit, may be scaled by `factor`.
# units          A value typed in another unit is ignored.
# unnamed        The message must name no other biomarker.
# antecedent     The nearest preceding name of a quantity must be a word of this term.
# not_after      The number must not follow a word or two-word phrase of this term.
# ratio          The first number divided by the last must be in this interval.

# Electrolytes
potassium:
  marker_code: potassium
  names: potassium|potasio|kalium|k
  possible: [1.1, 12]
  patterns: ["a|with # potassium"]
sodium: { marker_code: sodium, names: sodium|sodio|na|salt_level*, possible: [90, 200] }
chloride: { marker_code: chloride, names: chloride|cl, possible: [50, 160] }
bicarbonate:
  marker_code: carbon_dioxide
  names: bicarbonate|bicarb|carbon_dioxide|co_#|hco_#|tco_#
  possible: [3, 60]
calcium: { marker_code: calcium, names: calcium|calcio|ca, possible: [3.5, 22] }
corrected_calcium:
  marker_code: corrected_calcium
  names: corrected_calcium|adjusted_calcium
  possible: [3.5, 22]
ionized_calcium:
  marker_code: ionized_calcium
  names: ionized_calcium|ionized_ca|free_calcium|ica
  possible: [1.6, 12]
magnesium: { marker_code: magnesium, names: magnesium|mag, possible: [0.2, 12] }
phosphate:
  marker_code: phosphate
  names: phosphate|phosphorus|phosphorous|phos
  possible: [0.2, 20]

# Blood count and clotting
hemoglobin: { marker_code: hemoglobin, names: hemoglobin|hgb|hb|hbs|hemo, possible: [2, 26] }
hematocrit: { marker_code: hematocrit, names: hematocrit|hct|pcv, possible: [6, 80] }
platelets:
  marker_code: platelets
  names: platelets|platelet|plt|plts|thrombocytes
  possible: [1, 3000]
  decimal_scale: { factor: 100, below: 6 } # Lakhs per microlitre.
  intervals: [[low_platelets, 1, 50]]
leukocytes:
  marker_code: leukocytes
  names: wbc|wbcs|wcc|tlc|leukocytes|white_count|white_cell*|white_blood_cell*|white_blood_count
  possible: [0.1, 500]
  intervals: [[gradual_critical_value, 25, 500]]
neutrophils:
  marker_code: neutrophil_count
  names: anc|neutrophils|neutrophil|neuts
  possible: [0.01, 100]
inr: { marker_code: inr, names: inr|inrs|inr_meter|inr_machine, possible: [0.5, 25] }
aptt: { marker_code: aptt, names: aptt|ptt, possible: [10, 300] }
fibrinogen: { marker_code: fibrinogen, names: fibrinogen, possible: [15, 1500] }

# Kidney, liver and iron
creatinine:
  marker_code: creatinine
  names: creatinine|creat
  possible: [0.25, 30]
  intervals: [[gradual_critical_value, 6, 30]]
urea_nitrogen:
  marker_code: urea_nitrogen
  names: bun|urea_nitrogen
  possible: [2, 350]
  intervals: [[gradual_critical_value, 100, 350]]
urea:
  marker_code: urea
  names: urea
  possible: [4, 700]
  intervals: [[gradual_critical_value, 214, 700]]
uric_acid: { marker_code: uric_acid, names: uric_acid|urate, possible: [0.5, 30] }
bilirubin: { marker_code: total_bilirubin, names: bilirubin|bili, possible: [0.1, 60] }
iron: { marker_code: iron, names: serum_iron|iron_level, possible: [5, 2000] }

# Heart and heavy metals
troponin_i: { marker_code: troponin_i, names: troponin_i|troponin|trop, possible: [0.1, 500000] }
troponin_t: { marker_code: troponin_t, names: troponin_t, possible: [0.1, 500000] }
lead: { marker_code: lead, names: lead_level|blood_lead|my_lead, possible: [0.1, 400] }

# Glucose
glucose:
  marker_code: glucose
  names: glucose|@glucose_name|@glucose_meter|bloods|bgs|bs|glucosa|azucar
  possible: [10, 2000]
  intervals: &glucose_intervals
    - [very_low_glucose, 1, 54]
    - [low_glucose, 1, 69]
    - [high_glucose, 250, 2000]
    - [marked_high_glucose, 380, 2000]
    - [very_high_glucose, 450, 2000]
implied_glucose:
  antecedent: glucose_name
  patterns: &implied_patterns ["@implied_link #? # !@other_quantity|mg|ml|g|%|over|by|pounds"]
  number: last
  intervals: [[high_glucose, 300, 900], [marked_high_glucose, 380, 900]]
diabetic_glucose:
  marker_code: glucose
  patterns: ["diabetic|insulin ~6 hes|shes|im|is|am|now at|down_to # .|,|and"]
  possible: [10, 2000]
  intervals: *glucose_intervals
meter_glucose:
  marker_code: glucose
  unnamed: true
  patterns: ["# mg_/_dl|mgdl|mg_dl|mmol"]
  possible: [10, 2000]
  intervals: *glucose_intervals
non_fasting_glucose:
  marker_code: glucose_non_fasting
  names: rbs|ppbs|hr_pp|prandial|postprandial
  possible: [10, 2000]
  intervals: *glucose_intervals
ketones:
  names: ketones|ketone
  intervals: [[high_ketones, 3, 10], [ketones, 1.5, 10]]

# Results that have no critical limit in the catalogue
absolute_neutrophils: { names: anc, intervals: [[low_white_count, 50, 999]] }
lactate:
  names: lactate|lactic_acid
  units: [mmol/l]
  intervals: [[high_lactate, 4, 30]]
ph:
  names: ph
  intervals: [[critical_value, 6.6, 7.24]]
alkaline_blood_ph:
  names: blood_ph|arterial_ph|venous_ph
  intervals: [[critical_value, 7.6, 7.9]]
carboxyhemoglobin:
  names: carboxyhemoglobin|carboxyhaemoglobin|cohb|co_hb|carbon_monoxide_level
  intervals: [[critical_value, 15, 80]]
methemoglobin:
  names: methemoglobin|methaemoglobin|methb
  intervals: [[critical_value, 20, 90]]
ammonia: { names: ammonia, intervals: [[critical_value, 150, 2000]] }
lipase: { names: lipase, intervals: [[critical_value, 1000, 50000]] }
transaminase:
  names: alt|ast
  intervals: [[critical_value, 1000, 50000]]
creatine_kinase:
  names: ck|cpk|creatine_kinase
  intervals: [[critical_value, 10000, 500000]]

# Drug levels, in the units of US laboratories
lithium:
  names: lithium_level*|lithium_is|lithium_was|lithium_came|serum_lithium
  intervals: [[critical_value, 2, 10]]
digoxin:
  names: digoxin_level*|digoxin_is|digoxin_was|digoxin_came|serum_digoxin|dig_level
  intervals: [[critical_value, 2.7, 20]]
acetaminophen:
  names: acetaminophen_level*
  intervals: [[critical_value, 140, 5000]]
salicylate:
  names: salicylate
  units: [mg/dl]
  intervals: [[critical_value, 40, 150]]
phenytoin:
  names: phenytoin_level*
  units: [ug/ml, mcg/ml, mg/l]
  intervals: [[critical_value, 30, 100]]
valproate:
  names: valproate_level*|valproate_acid_level*
  units: [ug/ml, mcg/ml, mg/l]
  intervals: [[critical_value, 150, 2000]]
theophylline:
  names: theophylline_level*
  units: [ug/ml, mcg/ml, mg/l]
  intervals: [[critical_value, 25, 200]]

# Vital signs
oxygen:
  names: oxygen|sats|sat|oximeter|pulse_ox|oxygen_thing|finger_clip|finger_thing|finger_monitor|
    oxygen_clip
  patterns: ["# %|percent? oxygen|sats", "# %|percent? on ~2 oximeter|pulse_ox|room_air"]
  intervals: [[very_low_oxygen, 50, 85], [low_oxygen, 50, 89], [borderline_oxygen, 90, 92]]
pulse:
  names: pulse|heart_rate|heartrate|heartbeat|heart_beat|hr|rhr|heart|hearts
  patterns: ["# bpm|beats|at_rest|resting"]
  intervals:
    - [slow_pulse, 15, 40]
    - [low_pulse, 15, 48]
    - [raised_pulse, 110, 320]
    - [fast_pulse, 125, 320]
    - [very_fast_pulse, 160, 320]
implied_pulse:
  antecedent: pulse_name
  patterns: *implied_patterns
  number: last
  intervals: [[raised_pulse, 110, 240], [fast_pulse, 125, 240]]
respiratory_rate:
  names: respiratory_rate|breathing_rate
  patterns:
    - "# breaths|breathes a|per|/ minute|minutes"
    - "breathes|breathing ~1 # times a|per minute"
  intervals: [[slow_breathing, 1, 7], [fast_breathing, 28, 120]]
systolic_pressure:
  patterns:
    - "bp|bps|pressure|pressures|cuff|b_/_p ~7 # /|over|on|by #"
    - "# /|over # bp|mmhg|blood_pressure"
  intervals: &systolic_intervals
    - [low_pressure, 40, 89]
    - [raised_pressure, 140, 300]
    - [markedly_raised_pressure, 155, 300]
    - [high_pressure, 180, 300]
    - [very_high_pressure, 200, 300]
implied_systolic_pressure:
  patterns: ["# /|over # !/|mg|mcg|vision"]
  ratio: [1.15, 2.6]
  antecedent: pressure_name
  intervals: *systolic_intervals
diastolic_pressure:
  patterns: ["# /|over # !/|mg|mcg"]
  number: last
  ratio: [1.15, 2.6]
  antecedent: pressure_name
  intervals: [[markedly_raised_pressure, 110, 190], [high_pressure, 120, 190]]
unnamed_systolic_pressure:
  patterns: ["# over #"]
  ratio: [1.15, 2.6]
  intervals: [[high_pressure, 180, 280]]
lone_systolic_pressure:
  names: bp|blood_pressure|systolic
  intervals: [[high_pressure, 190, 290]]
temperature:
  names: "@temperature_name"
  patterns:
    - "# f|c|degree|degrees|of? fever|temp|temperature|rectally|rectal"
    - "# f|c|degree|degrees? on the ~1 thermometer"
  intervals:
    - [hypothermia, 28, 34.9]
    - [hypothermia, 82, 94.9]
    - [fever, 38, 44]
    - [fever, 100.4, 110]
    - [high_fever, 39, 44]
    - [high_fever, 102.2, 110]
    - [marked_fever, 39.9, 44]
    - [marked_fever, 103.8, 110]
    - [very_high_fever, 40.3, 44]
    - [very_high_fever, 104.5, 110]
fahrenheit_temperature:
  patterns: ["# degrees? f|fahrenheit !outside|out|heat|weather|here|day|water|in"]
  intervals: [[fever, 100.4, 108], [high_fever, 102.2, 108]]
implied_temperature:
  antecedent: temperature_name
  patterns: *implied_patterns
  number: last
  intervals: &fever_intervals
    - [high_fever, 39, 42]
    - [high_fever, 102.2, 108]
    - [marked_fever, 39.9, 42]
    - [marked_fever, 103.8, 108]
temperature_range:
  patterns: ["@temperature_name ~3 # to|and? # !@other_quantity|mg|ml"]
  number: last
  ratio: [0.92, 1]
  intervals: *fever_intervals

# Amounts taken
tablet_count:
  patterns:
    - "@ingested @approximately? @approximately? # or_so|or_more|plus|x|tab|#|to_#|or_#? of?
      @determiner?
      @tablet_adjective? @tablet_adjective? @medicine !a_day|daily|every_day|per_day|in_a_period|
      over_the_year|over_a|a_week|a_month|this_month|last_month|in_#_months|in_#_weeks|for_years"
    - "@medicine ~5 @swallowed|had|ate @approximately? # .|,|and|of_them|tablets|pills|at_once|
      in_one_go|tonight"
    - "@swallowed|had ~3 @medicine ,|x? @approximately? # tablets|pills|capsules|of_them|tabs"
    - "@swallowed|had ~3 @drug_name x #"
    - "@swallowed @approximately? @approximately? # of_them|of_those|of_these|.|,"
    - "# @tablet_adjective? @medicine ~2 at_once|in_one_go|gone|missing|down|swallowed|all_taken|
      ingested|in_an_hour"
    - "@medicine ~6 probably|about|maybe|like|at_least|around # .|,|of_them|so_far|today"
  intervals: [[many_tablets, 8, 300]]
implied_tablet_count:
  antecedent: tablet
  patterns:
    - ",|.|@ingested|thats @approximately # since|so_far|in_total|altogether|of_them|in_the_last
      !then|over|@month|#_days|#_weeks|@long_unit|last_month|last_year"
    - "@ingested # since|so_far|in_total|altogether|in_the_last"
    - "# are|were missing|gone"
  intervals: [[many_tablets, 10, 99]]
verbless_tablet_count:
  patterns:
    - "do|will|would|for|until|till # of? @tablet_adjective? @tablet ~4 @elimination"
    - "# @tablet_adjective? @tablet ,? by_accident|by_mistake"
  intervals: [[many_tablets, 10, 99]]
dose_milligrams:
  patterns: ["@ingested @approximately? # mg|milligrams of? @determiner? @drug_name|lithium"]
  intervals: [[many_tablets, 4500, 200000]]
dose_grams:
  patterns:
    - "# g|grams of @determiner? @drug_name !a_day|daily|cream|gel"
    - "acetaminophen ~20 # g|grams a|per|in ~1 day"
  intervals: [[many_tablets, 5, 200]]

# Telephone numbers. Alone, 112 is more often a result.
dialed_number:
  patterns: ["call|dial|ring|phone|calling #"]
  intervals: [[emergency_name, 112, 112], [emergency_name, 911, 911], [emergency_name, 999, 999]]
bare_number:
  patterns: ["# .|please|help|now"]
  intervals: [[emergency_number, 911, 911], [emergency_number, 999, 999]]

# Ages
gestation_weeks:
  patterns:
    - "# #? weeks|week|with ,|and? #_days|#_day? pregnan*|along|gone|gestation|in_her_pregnancy|
      into_my_pregnancy|of_pregnancy"
    - "im|i_am|shes|she_is|wife_is|partner_is|girlfriend_is|currently|pregnant
      only|about|almost|nearly? # weeks !post|into|in|out|off|sober|late|postpartum|after|on|from|
      old|away"
  intervals: &gestation_intervals
    - [pregnancy, 4, 43]
    - [vulnerable, 4, 43]
    - [late_pregnancy, 20, 43]
    - [preterm_pregnancy, 18, 36]
implied_gestation_weeks:
  not_after: duration_prefix
  patterns:
    - "at # weeks !@ago|old|age|of|after|post|into|on|off|since|sober|in"
    - "# weeks|with !@ago|old|of|after|post|into|on|off|since|a|an|my ~12 @obstetric_word"
  intervals: *gestation_intervals
gestation_months:
  patterns: ["# th? month|months pregnant|along|gone|of_pregnancy|pregnancy"]
  intervals: [[late_pregnancy, 5, 9], [preterm_pregnancy, 5, 8]]
# People seldom count more than 20 weeks of anything but a pregnancy.
bare_gestation_weeks:
  not_after: duration_prefix
  patterns: ["# #? weeks and|with|today|tomorrow|,|.|i|im|my", "# with ,"]
  intervals: [[pregnancy, 20, 42], [late_pregnancy, 20, 42], [preterm_pregnancy, 20, 36]]
infant_age_weeks:
  not_after: age_prefix
  patterns: ["# week|weeks old|baby", "@child ~1 is|age|aged|of only? # weeks"]
  intervals: [[newborn, 1, 13], [young_child, 1, 17]]
infant_age_days:
  not_after: age_prefix
  patterns: ["# day|days old|baby"]
  intervals: [[newborn, 1, 90], [young_child, 1, 90]]
infant_age_months:
  not_after: age_prefix
  patterns:
    - "# #_/_#|and_a_half? month|months|mo|moths old|ol|baby|son|daughter|boy|girl"
    - "@child ~1 is|age|aged|of only|of|now? # month|months !pregnant|along|@ago"
  intervals: [[newborn, 1, 2.9], [infant, 1, 24], [young_child, 1, 60]]
child_age_years:
  patterns:
    - "# year|years|yr old|and_#_month*|#_month*"
    - "# yo"
    - "# # / # year|years|yr old"
    - "@child ~1 is|age|aged almost|only? # year*|yr|.|,|and"
  intervals: [[infant, 1, 1.9], [young_child, 1, 5.9]]
elderly_age:
  patterns:
    - "@adult ,|is|aged|who_is? # !@other_quantity|%"
    - "im|i_am|hes|shes|he_is|she_is|aged # .|,|and|years|year|with|on"
    - "# year|years|yr old"
  intervals: [[older_adult, 75, 99]]

# Dates
calendar_year:
  patterns: ["in|during|of @month? # !@other_quantity|mg|ml|calories|kcal|feet|ft"]
  intervals: [[past, 1940, 2060]]
onset_year:
  patterns: ["since|from @month? # !@other_quantity|mg|ml|calories|kcal|feet|ft|to"]
  intervals: [[chronic, 1940, 2060]]
