system: { code: heart, name: Heart, sort_order: 1 }

biomarkers:
  - code: apolipoprotein_b
    name: Apolipoprotein B
    short_name: ApoB
    loinc_codes: [1884-6, 76482-9, 1871-3]
    aliases: [Apo B, Apolipoprotein B-100, Apo B-100]
    us: { unit: mg/dL, precision: 0 }
    si: { unit: g/L, precision: 2 }
    ranges:
      - { high: 90, is_high_inclusive: false }
    varies_in_pregnancy: true
    within_person_cv_percent: 7.4
    explanation:
      about: >-
        ApoB counts the particles that can carry cholesterol into artery walls. Each of these
        particles has one ApoB protein.
      low: >-
        A low level means few of these particles, which is usually good for your arteries. Very low
        levels can run in families.
      normal: >-
        You have a low number of the particles that build plaque. That is linked with a lower risk
        of heart disease.
      high: >-
        You have more of the particles that build plaque in arteries. Over years, this raises the
        risk of heart attack and stroke.

  - code: ldl_cholesterol
    name: LDL cholesterol
    short_name: LDL
    loinc_codes:
      - 13457-7
      - 18262-6
      - 2089-1
      - 22748-8
      - 39469-2
      - 69419-0
      - 96259-7
      - 96258-9
      - 49132-4
      - 35198-1
      - 18261-8
      - 55440-2
    aliases:
      - LDL-C
      - LDL direct
      - LDL cholesterol direct
      - LDL-C direct
      - Low density lipoprotein
      - Low density lipoprotein cholesterol
      - LDL Chol Calc (NIH)
      - LDL cholesterol (Friedewald)
      - LDL cholesterol (Martin-Hopkins)
      - LDL (bad) cholesterol
      - LDLC
      - LDL Cholesterol Cal
    excluded_units: [nm]
    search_terms: [bad cholesterol]
    generic_names: [Cholesterol]
    us: { unit: mg/dL, precision: 0 }
    si: { unit: mmol/L, precision: 2 }
    conversions:
      - { unit: mmol/L, factor: 0.02586 }
    other_entry_units: [g/L]
    ranges:
      - { high: 100, is_high_inclusive: false }
    varies_in_pregnancy: true
    within_person_cv_percent: 8.3
    explanation:
      about: >-
        LDL carries cholesterol from your liver to the rest of your body. It is often called bad
        cholesterol because it can build up in artery walls.
      low: >-
        Low LDL is usually good for your heart. A very low level can come from your genes, a fast
        thyroid or poor uptake of food.
      normal: >-
        Your LDL is at a level linked with less plaque in the arteries. People with heart disease
        often have a lower goal.
      high: >-
        Extra LDL can build up as plaque and narrow your arteries over time. Genes, saturated fat
        and a slow thyroid can all raise it.

  - code: hdl_cholesterol
    name: HDL cholesterol
    short_name: HDL
    loinc_codes: [2085-9, 14646-4, 49130-8, 35197-3, 18263-4]
    aliases:
      - HDL-C
      - HDL direct
      - HDL cholesterol direct
      - High density lipoprotein
      - High density lipoprotein cholesterol
      - HDL (good) cholesterol
      - HDLC
    excluded_units: [umol/L]
    search_terms: [good cholesterol]
    generic_names: [Cholesterol]
    us: { unit: mg/dL, precision: 0 }
    si: { unit: mmol/L, precision: 2 }
    conversions:
      - { unit: mmol/L, factor: 0.02586 }
    other_entry_units: [g/L]
    ranges:
      - { sex: female, low: 50 }
      - { sex: male, low: 40 }
    within_person_cv_percent: 5.8
    explanation:
      about: HDL carries spare cholesterol back to your liver. It is often called good cholesterol.
      low: >-
        Low HDL is linked with a higher risk of heart disease. It often goes with smoking, little
        exercise or high triglycerides.
      normal: >-
        Your HDL is at a level linked with better heart health. It is best read along with LDL and
        ApoB.
      high: >-
        High HDL is often due to genes, exercise or alcohol. Very high levels do not seem to add
        more protection.

  - code: non_hdl_cholesterol
    name: Non-HDL cholesterol
    short_name: Non-HDL
    loinc_codes: [43396-1, 70204-3]
    aliases:
      - Non-HDL-C
      - NonHDL cholesterol
      - Non high density lipoprotein cholesterol
      - Se non HDL cholesterol
      - Non-HDL cholesterol (LDL+VLDL)
    us: { unit: mg/dL, precision: 0 }
    si: { unit: mmol/L, precision: 2 }
    conversions:
      - { unit: mmol/L, factor: 0.02586 }
    other_entry_units: [g/L]
    ranges:
      - { high: 130, is_high_inclusive: false }
    varies_in_pregnancy: true
    explanation:
      about: >-
        This is your total cholesterol minus HDL. It adds up all the kinds that can build plaque in
        arteries.
      low: A low level is usually good for your heart. A very low one can run in families.
      normal: The cholesterol that can build plaque is at a desirable level.
      high: >-
        You carry more of the cholesterol that builds plaque. Over time, this raises the risk of
        heart attack and stroke.

  - code: total_cholesterol
    name: Total cholesterol
    short_name: Cholesterol
    loinc_codes: [2093-3, 35200-5, 14647-2]
    aliases: [TC, T. Cholesterol, TChol, TCHO, T-CHO]
    excluded_units: [/uL]
    us: { unit: mg/dL, precision: 0 }
    si: { unit: mmol/L, precision: 2 }
    conversions:
      - { unit: mmol/L, factor: 0.02586 }
    other_entry_units: [g/L]
    ranges:
      - { high: 200, is_high_inclusive: false }
    varies_in_pregnancy: true
    within_person_cv_percent: 5.3
    explanation:
      about: >-
        This is all the cholesterol in your blood, both LDL and HDL. Your body uses it to build
        cells and make hormones.
      low: >-
        A low total is rarely a problem. A very low one can go with poor nutrition, liver disease or
        a fast thyroid.
      normal: >-
        Your total is in the desirable range. LDL and ApoB say more about heart risk than the total
        does.
      high: >-
        A high total most often means high LDL, which can build up in arteries. Sometimes it just
        reflects high HDL.

  - code: triglycerides
    name: Triglycerides
    short_name: Triglycerides
    loinc_codes: [2571-8, 3043-7, 35217-9, 14927-8, 3048-6, 30524-3, 70218-3, 12951-0, 47210-0]
    aliases: [Trig, Trigs, TRIGL, TGL]
    aliases_by_unit:
      mg/dL: [TG]
      mmol/L: [TG]
    search_terms: [blood fats]
    us: { unit: mg/dL, precision: 0 }
    si: { unit: mmol/L, precision: 2 }
    conversions:
      - { unit: mmol/L, factor: 0.01129 }
    other_entry_units: [g/L]
    ranges:
      - { high: 150, is_high_inclusive: false }
    varies_in_pregnancy: true
    within_person_cv_percent: 20.0
    explanation:
      about: >-
        Triglycerides are the main fat in your blood. Your body makes them from spare calories and
        stores them for energy.
      low: >-
        A low level is usually harmless. It can reflect a lean diet, a lot of exercise or a fast
        thyroid.
      normal: Your body is clearing fat from your blood well. That is good for your heart.
      high: >-
        A recent meal, alcohol, sugar or insulin resistance can raise this level. It adds to heart
        risk, and very high levels can inflame the pancreas.

  - code: lipoprotein_a
    name: Lipoprotein(a)
    short_name: Lp(a)
    loinc_codes: [10835-7]
    aliases: [LPA, Lipoprotein little a]
    us: { unit: mg/dL, precision: 0 }
    si: { unit: mg/L, precision: 0 }
    other_entry_units: [g/L]
    ranges:
      - { high: 30, is_high_inclusive: false }
    within_person_cv_percent: 8.9
    explanation:
      about: >-
        Lp(a) is a sticky form of LDL that is set mostly by your genes. This test weighs it, so it
        can't be compared with a result in nmol/L.
      low: A low level is common and is not known to cause harm.
      normal: >-
        Lp(a) is not adding much to your heart risk. The level tends to stay steady through life.
      high: >-
        High Lp(a) raises the risk of heart attack, stroke and a narrowed heart valve. It runs in
        families, and diet and exercise change it very little.

  - code: lipoprotein_a_molar
    name: Lipoprotein(a), particles
    short_name: Lp(a) particles
    loinc_codes: [43583-4]
    aliases_by_unit:
      nmol/L: [Lipoprotein(a), Lp(a), LPA, Lipoprotein little a]
    us: { unit: nmol/L, precision: 0 }
    si: { unit: nmol/L, precision: 0 }
    ranges:
      - { high: 75, is_high_inclusive: false }
    within_person_cv_percent: 8.9
    explanation:
      about: >-
        Lp(a) is a sticky form of LDL that is set mostly by your genes. This test counts it, so it
        can't be compared with a result in mg/dL.
      low: Having few of these particles is common and is not known to cause harm.
      normal: >-
        These particles are not adding much to your heart risk. Their number tends to stay steady
        through life.
      high: >-
        A high count raises the risk of heart attack, stroke and a narrowed heart valve. It runs in
        families, and diet and exercise change it very little.

  - code: vldl_cholesterol
    name: VLDL cholesterol
    short_name: VLDL
    loinc_codes: [13458-5, 2091-7, 25371-6, 66126-4, 35199-9]
    aliases:
      - VLDL-C
      - VLDL Cholesterol Cal
      - Very low density lipoprotein
      - Very low density lipoprotein cholesterol
    us: { unit: mg/dL, precision: 0 }
    si: { unit: mmol/L, precision: 2 }
    conversions:
      - { unit: mmol/L, factor: 0.02586 }
    ranges:
      - { high: 30 }
    varies_in_pregnancy: true
    explanation:
      about: >-
        VLDL carries triglycerides from your liver to the rest of your body. Labs usually estimate
        it from your triglycerides.
      low: A low level goes with low triglycerides and is rarely a concern.
      normal: Your liver is sending out a typical amount of fat.
      high: >-
        High VLDL goes with high triglycerides and can add to plaque. Sugar, alcohol and extra
        weight can raise it.

  - code: cholesterol_hdl_ratio
    name: Total cholesterol to HDL ratio
    short_name: Cholesterol/HDL
    loinc_codes: [9830-1, 32309-7]
    aliases:
      - Total cholesterol/HDL cholesterol
      - Cholesterol/HDL cholesterol
      - Chol/HDLC ratio
      - Chol/HDL-C
      - TC/HDL
      - TC/HDL-C
      - TC/HDL cholesterol
      - T. Chol/HDL ratio
      - Cholesterol.total/Cholesterol in HDL
      - Cholesterol/HDL risk ratio
      - Total/HDL cholesterol
      - Total/HDL
    us: { unit: '{ratio}', precision: 1 }
    si: { unit: '{ratio}', precision: 1 }
    ranges:
      - { high: 5, is_high_inclusive: false }
    varies_in_pregnancy: true
    explanation:
      about: >-
        This compares all your cholesterol with the helpful HDL part. It is a quick guide to heart
        risk.
      low: A low ratio means much of your cholesterol is HDL, which is favorable.
      normal: Your HDL is in good balance with your total cholesterol.
      high: >-
        You have little HDL for your total cholesterol. That pattern is linked with a higher risk of
        heart disease.

  - code: ldl_hdl_ratio
    name: LDL to HDL ratio
    short_name: LDL/HDL
    loinc_codes: [11054-4]
    aliases:
      - LDL cholesterol/HDL cholesterol
      - LDL/HDL cholesterol
      - LDL-C/HDL-C
      - Cholesterol in LDL/Cholesterol in HDL
      - LDL cholesterol/HDL
    us: { unit: '{ratio}', precision: 1 }
    si: { unit: '{ratio}', precision: 1 }
    ranges:
      - { sex: female, high: 3.2 }
      - { sex: male, high: 3.6 }
    varies_in_pregnancy: true
    explanation:
      about: >-
        This compares the cholesterol heading to your arteries with the kind being carried away.
      low: A low ratio means you have plenty of HDL for your LDL, which is favorable.
      normal: Your LDL and HDL are in reasonable balance.
      high: >-
        You have a lot of LDL for your HDL. That pattern is linked with more plaque in the arteries.

  - code: triglyceride_hdl_ratio
    name: Triglyceride to HDL ratio
    short_name: TG/HDL
    loinc_codes: [44733-4]
    aliases: [Trig/HDL, TG/HDL-C, Triglycerides/HDL cholesterol, Triglyceride/Cholesterol in HDL]
    us: { unit: '{ratio}', precision: 1 }
    si: { unit: '{ratio}', precision: 1 }
    ranges:
      - { high: 3, is_high_inclusive: false }
    varies_in_pregnancy: true
    explanation:
      about: >-
        This compares your triglycerides with your HDL, both in mg/dL. It gives a hint of how well
        your body responds to insulin.
      low: A low ratio is favorable and suggests your body handles fat and sugar well.
      normal: This pattern suggests your body responds well to insulin.
      high: >-
        A high ratio often goes with insulin resistance and a higher heart risk. A meal before the
        test can also raise it.

  - code: apolipoprotein_a1
    name: Apolipoprotein A1
    short_name: ApoA1
    loinc_codes: [1869-7]
    aliases: [Apolipoprotein A-I, Apo A-I, Apo A1, Apolipoprotein (Apo A1)]
    us: { unit: mg/dL, precision: 0 }
    si: { unit: g/L, precision: 2 }
    ranges:
      - { sex: female, low: 140 }
      - { sex: male, low: 120 }
    varies_in_pregnancy: true
    explanation:
      about: ApoA1 is the main protein in HDL. It helps pull spare cholesterol out of your tissues.
      low: A low level goes with low HDL and is linked with a higher risk of heart disease.
      normal: You have a healthy amount of the protein that clears spare cholesterol.
      high: A high level goes with high HDL and is usually not a concern.

  - code: apob_apoa1_ratio
    name: ApoB to ApoA1 ratio
    short_name: ApoB/ApoA1
    loinc_codes: [1874-7]
    aliases:
      - Apo B/A1
      - Apolipoprotein B/A1
      - Apolipoprotein B/Apolipoprotein A1
      - Apolipoprotein B/Apolipoprotein A-I
      - Apo B/Apo A1
    us: { unit: '{ratio}', precision: 2 }
    si: { unit: '{ratio}', precision: 2 }
    ranges:
      - { sex: female, high: 0.8 }
      - { sex: male, high: 0.9 }
    varies_in_pregnancy: true
    explanation:
      about: This compares the particles that build plaque with those that clear cholesterol away.
      low: A low ratio is linked with a lower risk of heart attack.
      normal: These two kinds of particles are in good balance.
      high: >-
        Particles that build plaque outweigh those that clear it. That is linked with a higher risk
        of heart attack.

  - code: ldl_particle_number
    name: LDL particle number
    short_name: LDL-P
    loinc_codes: [54434-6]
    aliases: [LDL particles]
    us: { unit: nmol/L, precision: 0 }
    si: { unit: nmol/L, precision: 0 }
    ranges:
      - { high: 1000, is_high_inclusive: false }
    varies_in_pregnancy: true
    explanation:
      about: This counts your LDL particles rather than the cholesterol inside them.
      low: Few LDL particles means fewer chances for plaque to form.
      normal: Your particle count is at a level linked with lower heart risk.
      high: >-
        More particles can enter your artery walls. This can raise heart risk even when LDL
        cholesterol looks fine.

  - code: homocysteine
    name: Homocysteine
    short_name: Homocysteine
    loinc_codes: [13965-9, 2428-1]
    aliases: [HCY, Homocyst(e)ine]
    us: { unit: umol/L, precision: 1 }
    si: { unit: umol/L, precision: 1 }
    conversions:
      - { unit: mg/L, factor: 0.1352 }
    ranges:
      - { high: 15 }
    varies_in_pregnancy: true
    explanation:
      about: Homocysteine is made when your body uses protein. B vitamins help break it down.
      low: A low level is usually not a concern.
      normal: Your body is breaking down homocysteine as expected.
      high: >-
        A high level can point to low B12 or folate, or to slower kidneys. It is linked with heart
        disease and blood clots.

  - code: nt_probnp
    name: NT-proBNP
    short_name: NT-proBNP
    loinc_codes: [33762-6, 33763-4, 83107-3]
    aliases:
      - NT pro BNP
      - proBNP
      - N-terminal pro B-type natriuretic peptide
      - N-terminal pro-brain natriuretic peptide
      - N-terminal proBNP
      - NTproBNP
      - Pro-BNP
      - Natriuretic peptide B prohormone N-terminal
    generic_names: [BNP]
    us: { unit: pg/mL, precision: 0 }
    si: { unit: ng/L, precision: 0 }
    conversions:
      - { unit: pmol/L, factor: 0.118 }
    ranges:
      - { max_age: 74, high: 125, is_high_inclusive: false }
      - { min_age: 75, high: 450, is_high_inclusive: false }
    explanation:
      about: >-
        Your heart releases this protein when its walls are stretched. It is used to check for heart
        failure.
      low: A low level means your heart is not under extra stretch.
      normal: This result makes heart failure unlikely.
      high: >-
        Your heart may be working under strain. Age, an uneven heartbeat and kidney disease can also
        raise the level.

  - code: bnp
    name: B-type natriuretic peptide
    short_name: BNP
    loinc_codes: [30934-4, 42637-9, 47092-2]
    aliases: [Brain natriuretic peptide, Natriuretic peptide B]
    us: { unit: pg/mL, precision: 0 }
    si: { unit: ng/L, precision: 0 }
    conversions:
      - { unit: pmol/L, factor: 0.289 }
    ranges:
      - { high: 100, is_high_inclusive: false }
    explanation:
      about: BNP is a hormone your heart makes when it has to pump against extra fluid or pressure.
      low: A low level suggests your heart is coping well with its load.
      normal: There is no sign here that your heart is overloaded.
      high: >-
        A high level can be a sign of heart failure, above all with swelling or shortness of breath.
        Kidney and lung disease can also raise it.

  - code: troponin_i
    name: Troponin I
    short_name: Troponin I
    loinc_codes: [10839-9, 89579-7, 42757-5, 49563-0, 106906-1]
    aliases:
      - cTnI
      - TnI
      - hs-cTnI
      - hs-TnI
      - Cardiac troponin I
      - High-sensitivity troponin I
      - High-sensitivity cardiac troponin I
      - hs troponin I
      - hsTnI
    us: { unit: ng/L, precision: 0 }
    si: { unit: ng/L, precision: 0 }
    other_entry_units: [ng/mL]
    critical_limits:
      - { operator: '>=', limit: 300 }
    explanation:
      about: >-
        Troponin I is a protein that leaks from heart muscle when it is injured. Each lab method has
        its own limit.
      low: Little or none in the blood is the expected result.
      normal: This test showed no sign of heart muscle injury at the time it was drawn.
      high: >-
        A high level is a sign of injury or strain in the heart muscle. With chest pain or shortness
        of breath, it is an emergency.

  - code: troponin_t
    name: Troponin T
    short_name: Troponin T
    loinc_codes: [6598-7, 67151-1, 6597-9, 48425-3]
    aliases:
      - cTnT
      - TnT
      - hs-cTnT
      - hs-TnT
      - Cardiac troponin T
      - High-sensitivity troponin T
      - High-sensitivity cardiac troponin T
      - hs troponin T
      - hsTnT
    us: { unit: ng/L, precision: 0 }
    si: { unit: ng/L, precision: 0 }
    other_entry_units: [ng/mL]
    critical_limits:
      - { operator: '>', limit: 100 }
    explanation:
      about: >-
        Troponin T helps heart muscle squeeze, and it enters the blood when that muscle is hurt.
        Each lab method has its own limit.
      low: A very low or absent level is what a healthy heart shows.
      normal: There was no sign of harm to your heart muscle when this was drawn.
      high: >-
        A high level can mean heart injury, and kidney disease can also raise it. With chest pain or
        shortness of breath, it is an emergency.

  - code: creatine_kinase
    name: Creatine kinase
    short_name: CK
    loinc_codes: [2157-6]
    aliases: [CPK, Creatine phosphokinase, Creatinine kinase]
    us: { unit: U/L, precision: 0 }
    si: { unit: U/L, precision: 0 }
    other_entry_units: [ukat/L]
    ranges:
      - { sex: female, low: 30, high: 135 }
      - { sex: male, low: 55, high: 170 }
    explanation:
      about: >-
        CK is an enzyme in your muscles, including your heart. It leaks out when muscle is worked
        hard or hurt.
      low: A low level usually reflects less muscle and is rarely a concern.
      normal: There is no sign of recent muscle damage.
      high: >-
        Hard exercise can raise CK for up to a week. It also rises with muscle injury or a slow
        thyroid, and very high levels can harm the kidneys.
