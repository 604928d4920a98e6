# Words of a free-text allergy that name no food.
ignored: >-
  a all allergic allergies allergy am an and any anything butter canned cooked dried family fresh
  from ground i intolerance intolerant mild of oil or powder products raw sauce sensitive
  sensitivity severe the to tree with

# A word on the right excludes the ingredient tags or groups on the left.
synonyms:
  milk: dairy lactose casein whey cream cheese yogurt yoghurt ghee cow
  eggs: albumen mayonnaise
  peanuts: nut groundnut arachis
  tree_nuts: nut almond walnut cashew pecan pistachio hazelnut macadamia brazil pine treenut
  fish: seafood salmon trout cod tuna sardine anchovy mackerel haddock halibut tilapia
  shellfish: seafood shrimp prawn crab lobster crayfish clam oyster scallop squid mussel
  soy: soya soybean tofu edamame
  gluten: celiac coeliac rye barley spelt
  wheat: spelt durum semolina
  sesame: tahini
  mammal: alpha gal alphagal lamb
  legume: pulse
  brassica: cruciferous
  allium: shallot chive

# A word on the right, in a diagnosed condition, excludes the tag on the left.
conditions:
  gluten: celiac coeliac gluten
  milk: lactose galactosemia
  mammal: alphagal gal
