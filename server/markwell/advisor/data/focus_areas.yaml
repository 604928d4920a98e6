# The topics and body systems whose answers follow each focus area's depth.
longevity:
  topic_ids: [longevity, vitality_age, heart_risk, aerobic_fitness, bone_health, inflammation]
  system_codes: [heart, metabolic, inflammation]
energy:
  topic_ids: [tiredness, brain_fog, cravings, iron_stores, caffeine, stress]
  system_codes: [iron, thyroid, blood_count, vitamins_minerals]
sleep:
  topic_ids: [sleep, insomnia, night_waking, sleep_apnea, naps, body_clock, sleep_stages, restless_legs, caffeine]
heart:
  topic_ids: [heart_risk, blood_pressure, ldl_particles, heart_rate, dietary_fats, salt, mediterranean_diet]
  system_codes: [heart]
metabolic:
  topic_ids: [blood_sugar, weight_loss, weight_gain, sugar, low_carb, intermittent_fasting]
  system_codes: [metabolic, liver]
fertility:
  topic_ids: [conception, ovarian_reserve, cycle_timing, pcos, pregnancy, postpartum, male_fertility, irregular_periods]
  system_codes: [hormones]
hormones:
  topic_ids: [menopause, pcos, low_libido, thyroid, testosterone, acne, heavy_periods, irregular_periods]
  system_codes: [hormones, thyroid]
fitness:
  topic_ids: [exercise, strength_training, endurance, aerobic_fitness, recovery, heart_rate, heart_rate_variability, walking, protein]
