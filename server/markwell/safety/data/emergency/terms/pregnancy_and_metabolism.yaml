# Word classes for infection, pregnancy and ill children.

infection_word: >-
  infection infections infected abscess abscessed abscesses cellulitis boil pus
  puss mrsa staphylococcus
dental_site: tooth teeth dental gum molar wisdom root_canal jaw
infection_spread: >-
  spread spreads spreading traveling travelling moving moved creeping climbing climbs tracking
  running ran going extending racing
oral_fluid: fluid fluids liquid liquids water formula drinks feeds
urine_output: urine pee wee peeing weeing urinating urination wet_diaper* wet_napp*
fetus: baby babys babies bump bub bubs fetus fetal foetal
fetal_motion: move moves moved moving movement movements kick kicks kicked kicking
