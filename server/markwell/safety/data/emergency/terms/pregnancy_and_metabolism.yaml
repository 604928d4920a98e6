# Word classes for infection, pregnancy and ill children.

infection_word: >-
  infection infections infected abscess abscessed abscesses abcess cellulitis cellulites boil pus
  puss mrsa staphylococcus
dental_site: tooth teeth dental gum molar wisdom root_canal jaw tonsil tonsils
infection_spread: >-
  spread spreads spreading traveling travelling moving moved creeping climbing climbs tracking
  running ran going extending racing
oral_fluid: fluid fluids liquid liquids water milk formula bottle bottles drinks feeds pedialyte juice
urine_output: urine pee wee peeing weeing urinating urination wet_diaper* wet_napp*
fetus: baby babys babies bump bub bubs fetus fetal foetal
fetal_motion: move moves moved moving movement movements kick kicks kicked kicking
