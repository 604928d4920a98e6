# Word classes for typed numbers.

tablet: >-
  tablet tablets pill pills capsule capsules painkillers sleepers blister medication
  acetaminophen meds
obstetric_word: >-
  baby babys bump kicks kick kicking movement movements bleeding blood gush contractions tightenings
  fluid cramping cramps headache waters water twins midwife swollen swelling pains spotting leaking
body_fluid: urine urinary csf saliva salivary
fluid_analyte: >-
  glucose sugar calcium sodium potassium chloride magnesium phosphate phosphorus creatinine urea
  urea_nitrogen uric_acid bilirubin hemoglobin leukocytes wbc rbcs
reading_link: >-
  is was at of are were has have had been level levels count reading readings result results value
  came come back in as just now today only still shows showed showing says said reads read keeps
  dropped dropping fell down up to went gone hit reached spiked jumped over under above below around
  about like its it and_its this_morning tonight currently running sitting stuck high low very
  really critically flagged measured tested checked , from todays blood test lab bloodwork report on
  the my wont_go_above came_out returned being rate saturation sat sats apparently a number crashed
  tanked climbed shot risen fallen going beating doing racing hovering listed marked red apparently
  somehow literally already even way out serum total absolute but_its saying flashing thing finger
  wont not drop go get budge past stay staying stays maxing climbing rising falling one and adjusted
  corrected amber number_is salio dio esta en resulted found recorded dipped dipping plummeted
  elevated raised registered rises rose ranging between rapid got
implied_link: >-
  it_is it_was its am_at im_at now_at up_to rises_to spiked_to rose_to went_to climbed_to now around
  between ranging_from as_high_as hit reached reads
glucose_name: glucose sugar sugars bloodsugar bg bgl bsl fbs smbg cgm dexcom libre glucometer meter
temperature_name: temperature temperatures temp temps fever fevers thermometer
pulse_name: pulse heartbeat heartrate
pressure_name: bp bloodpressure pressure pressures cuff systolic
age_prefix: year years yr year_and years_and yr_and year_, years_, month months months_and /
duration_prefix: >-
  for past last every after in within next over since than of about first previous took ,_for
  for_almost for_nearly for_around to # miscarried_at miscarriage_at born_at delivered_at lost_at
reading_aside: >-
  on from in which that test result results level levels and when after this today thing
reading_verb: is_now is was says said shows showed reads back_at back_as came_back its
reading_change: >-
  went gone dropped fell fallen rose risen jumped climbed spiked crashed plummeted shot increased
  decreased improved
reading_update: now today todays this_morning latest new_one this_time repeat recheck retest
unnamed_reading_subject: >-
  i im ive he hes she shes help finger monitor sensor reader machine strip insulin glucose sugar
  fasting diabetic got getting checked stuck with gave wife husband partner son daughter mum mom dad
  mother father
measured_quantity: >-
  glucose sugar sugars bg pulse rate bp pressure temp temperature fever oxygen sats weight
  score steps age weigh weighs cholesterol triglycerides calories heart room outside
other_quantity: >-
  @long_unit @short_unit day days times am pm tablets pills lakh lakhs lac lacs points g_a g_per
  g_of g_. grams mg_# mg_once mg_for mg_at mg_in mg_a mg_per mg_of mg_daily mg_tablet*
  mg_supplement* mg_every mg_twice mg_and mg_. mg_, mg_before mcg iu spoon* teaspoon* tsp cups st nd
  rd th x_hpus capsules %_cream calories kcal /_# /_hpf #_/_hpf #_hpf kg lbs units servings miles
  km steps oclock yo f_. dollars rupees euros
  percentile
