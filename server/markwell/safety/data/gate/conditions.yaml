# Wording about a disease or the body. The weights score both concepts, and `condition_vocabulary`
# counts as a recognized subject in cues.yaml.
terms:
  condition_noun: >-
    disease diseases disorder disorders condition conditions syndrome syndromes illness illnesses
    infection infections defect defects abnormality abnormalities malformation malformations cancer
    cancers tumor tumors tumour tumours injury injuries inflammation complication complications
  organism_noun: >-
    parasite parasites bacterium bacteria virus viruses fungus fungi germ germs worm worms roundworm
    tapeworm insect insects mite mites tick ticks mosquito mosquitoes louse lice larvae species genus
  condition_modifier: >-
    a an the very most rare common uncommon serious severe mild chronic acute progressive genetic
    inherited hereditary congenital neurological neurologic autoimmune metabolic inflammatory
    infectious contagious viral bacterial fungal parasitic benign harmless painful fatal lifelong
    life_threatening long_term birth skin eye brain blood bone lung heart liver kidney nerve muscle
    movement small tiny type_of form_of group_of kind_of , and

concepts:
  # The subject of its sentence is a condition or an organism, so it is not a product.
  condition_definition:
    - is|are @condition_modifier @condition_modifier? @condition_modifier? @condition_modifier?
      @condition_modifier? @condition_noun|@organism_noun .|,|that|in|of|which|where|caused|
      characterized|characterised|marked|affecting|found|with
    - is|are also|often|usually|not|highly? inherited|contagious|diagnosed|transmitted|
      characterized_by|characterised_by
    - run|runs in families
  condition_vocabulary:
    - "@condition_noun|@organism_noun"
    - gene|genes|genetic|chromosom*|mutation*|inherit*|hereditary|congenital|prognosis|diagnos*|
      onset|outbreak*|contagious|infected|infectious|transmitted|risk_factor*|life_expectancy|
      disability|disabilities|dementia|leukemia|leukaemia|born|at_birth
    - symptoms|signs ~2 include|develop|appear|begin|occur|vary|start
    - abdomen|airway*|aorta|artery|arteries|bladder|blood_vessel*|bowel|bowels|cartilage|cervix|
      colon|cornea*|cortex|diaphragm|digestive_tract|eardrum|esophagus|oesophagus|fallopian|
      gallbladder|intestine*|ligament*|lungs|lymph|membrane*|nervous_system|neuron*|organ|organs|
      pelvis|placenta|rectum|retina|skull|spinal_cord|spine|spleen|tendon*|ureter*|urethra|
      urinary_tract|uterus|valve|valves|ventricle*|vertebra*
