# What a plan can favor. A recipe qualifies when 500 kcal of it reach `threshold`, or stay within
# it when `is_limit` is set. `reason` takes {foods}, the nutrient's main sources in the recipe.
- nutrient: iron
  label: More iron
  threshold: 5
  reason: A recipe rich in iron from {foods}
  low_markers: [ferritin, transferrin_saturation, iron]
  goals: [more_energy]
  pregnancy_statuses: [pregnant, postpartum]
- nutrient: saturated_fat
  label: Less saturated fat
  threshold: 3.3
  is_limit: true
  reason: Low in saturated fat
  high_markers: [ldl_cholesterol, apolipoprotein_b, non_hdl_cholesterol, total_cholesterol]
  goals: [heart_health]
- nutrient: fiber
  label: More fiber
  threshold: 11
  reason: Fiber from {foods}
  high_markers: [hba1c, glucose, insulin, homa_ir, ldl_cholesterol, apolipoprotein_b]
  goals: [blood_sugar, lose_weight, longevity]
- nutrient: omega_3
  label: More omega-3 fats
  threshold: 1.2
  reason: A recipe rich in omega-3 fats from {foods}
  low_markers: [omega_3_index]
  high_markers: [triglycerides, hs_crp]
  goals: [heart_health, longevity]
- nutrient: folate
  label: More folate
  threshold: 200
  reason: A recipe rich in folate from {foods}
  low_markers: [folate]
  high_markers: [homocysteine]
  goals: [fertility]
  pregnancy_statuses: [pregnant, trying]
- nutrient: vitamin_b12
  label: More B12
  threshold: 1.2
  reason: A recipe rich in B12 from {foods}
  low_markers: [vitamin_b12, active_b12]
  high_markers: [methylmalonic_acid]
- nutrient: vitamin_d
  label: More vitamin D
  threshold: 2.5
  reason: A recipe rich in vitamin D from {foods}
  low_markers: [vitamin_d]
- nutrient: magnesium
  label: More magnesium
  threshold: 180
  reason: A recipe rich in magnesium from {foods}
  low_markers: [magnesium]
  goals: [better_sleep]
- nutrient: protein
  label: More protein
  threshold: 28
  reason: Protein from {foods}
  goals: [build_muscle, lose_weight]
- nutrient: sodium
  label: Less salt
  threshold: 400
  is_limit: true
  reason: Light on salt
  goals: [heart_health]
