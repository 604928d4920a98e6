# What the gate recognizes as a subject other than treatment. One word each; a plural "s" or "es"
# is matched too. The words of the biomarker catalogue's names are added to `lab`.
food:
  general: >-
    food diet dietary eat eating eaten ate meal breakfast lunch dinner supper brunch snack snacking
    serving portion helping plate bowl cup mug glass handful slice ounce oz spoonful pinch recipe
    menu ingredient cook cooking cooked bake baking baked roast roasted fry frying fried grill
    grilled steamed boiled raw fortified intake nutrition leftover takeaway takeout restaurant
    grocery groceries kitchen fridge freezer pan oven vegan vegetarian pescatarian keto
    mediterranean organic processed tinned canned frozen wholemeal wholegrain wholewheat craving
    foodborne monounsaturated monosodium bottle hungry hunger overeat overeating
  nutrients: >-
    sodium salt salty caffeine caffeinated fibre fiber protein carb carbohydrate calorie kcal sugar
    sugary sweetener starch starchy gluten lactose saturated unsaturated fatty purine
  drinks: >-
    drink drinking water fluid hydration coffee espresso latte cappuccino decaf tea matcha cola soda
    lemonade squash juice smoothie shake kombucha alcohol alcoholic booze wine beer lager cider
    spirits whisky gin vodka cocktail pint nightcap beverage milk
  animal: >-
    dairy yogurt yoghurt kefir skyr cheese cheddar feta parmesan mozzarella butter ghee egg yolk
    omelette meat beef steak mince lamb pork ham bacon sausage salami venison offal pate chicken
    turkey poultry duck fish salmon sardine mackerel tuna trout herring anchovy anchovies cod
    haddock oyster mussel clam crab shrimp prawn shellfish seafood whey broth honey
  plant: >-
    tofu tempeh edamame soy soya miso natto bean lentil chickpea pea legume pulses hummus dal nut
    almond walnut cashew peanut pistachio pecan hazelnut seed chia flax flaxseed linseed sesame
    tahini oat oatmeal porridge granola muesli cereal bran bread toast bagel sourdough rye rice
    quinoa barley bulgur couscous pasta noodle grain wheat flour tortilla spinach kale broccoli
    cabbage cauliflower sprout greens lettuce chard vegetable veg veggie potato tomato carrot
    beetroot beet pepper onion garlic ginger mushroom avocado asparagus cucumber corn pumpkin
    seaweed kimchi sauerkraut fermented fruit apple pear banana orange citrus lemon kiwi mango melon
    grape berry berries strawberries blueberries raspberries cherries apricot prune fig raisin olive
    oil coconut spice vinegar plant
  prepared: >-
    soup stew curry curries salad sandwich wrap pizza burger fries chips crisps popcorn cracker
    biscuit cookie cake pastry pastries croissant muffin doughnut pudding dessert sweet candy
    chocolate cocoa jam sauce dressing ketchup mayonnaise margarine
  pantry: >-
    farro freekeh millet buckwheat spelt polenta cornflakes crispbread pita naan pretzel pancake
    waffle crust dough batter seitan hemp sunflower canola rapeseed lard tallow coleslaw guacamole
    salsa pickle mustard gravy marinade seasoning condiment topping crouton casserole chili sushi
    taco dumpling meatball deli jerky tilapia halibut swordfish scallop lobster ricotta zucchini
    courgette eggplant aubergine celery leek radish turnip parsnip artichoke arugula romaine
    watercress collard okra choy peach plum pineapple papaya pomegranate watermelon tangerine
    blackberries lime parsley basil cilantro coriander cumin paprika stevia sucralose aspartame
    erythritol xylitol fructose seltzer mocktail
  kitchen: >-
    pantry cupboard stove microwave blender skillet kettle fork jug tray buffet
    cafeteria canteen vending cafe saute simmer reheat chop chopped homemade unsweetened unsalted
    refined leafy crunchy savory savoury spicy tasty palate fullness satiety
    nutritious
  dishes: >-
    mujadara socca chana masala nicoise caprese shakshuka tabbouleh falafel tzatziki halloumi
    bibimbap gochujang ratatouille minestrone gazpacho frittata fajita burrito paella risotto tagine
    harissa biryani paneer dhal teriyaki soba udon ramen pesto bircher ryvita weetabix quorn
    quesadilla scallion rancheros souvlaki
  spanish: >-
    alimento alimentacion comida comer come dieta desayuno almuerzo cena cenar merienda racion
    raciones taza vaso plato punado agua cafe refresco zumo jugo bebida vino cerveza leche yogur
    queso huevo carne pollo pescado atun sardina marisco legumbre lenteja garbanzo frijol alubia
    verdura vegetal espinaca fruta platano naranja manzana aguacate nuez nueces almendra frutos
    avena arroz cereales aceite mantequilla sal azucar dulce postre bolleria fibra proteina grasa
    cafeina ensalada fritos embutido

habit:
  exercise: >-
    exercise exercising activity activities active movement workout train training gym cardio
    aerobic walk walking stroll run running jog jogging sprint cycling bike ride spin swim swimming
    lap row rowing hike hiking climbing dance dancing yoga pilates tai lift lifting weights dumbbell
    kettlebell barbell squat deadlift lunge plank press pushup rep set hiit circuit tempo pace mile
    mileage km kg distance race marathon sport tennis football golf gardening stretch stretching
    warm warmup cooldown mobility steps stair stairs escalator elevator treadmill intensity effort
    zone deload load volume sitting standing posture fitness class shoe trainers ball dog play
    playing heavy strain soreness caminando couch legs
    glute hamstring quad calves crawl breaststroke backstroke lengths pedal saddle burpee
    footwear bpm pool bodyweight rope crunches pullup situp hinge jumping
    elliptical rower cadence uphill downhill hill trail sneakers mat racket
    pickleball badminton basketball soccer skiing skating boxing aerobics calisthenics endurance
    stamina flexibility athlete runner cyclist swimmer lifter brisk briskly vigorous strenuous
    exertion warmups drills playlist coach teammate
  sleep: >-
    bed bedtime bedroom nap napping alarm snooze lie pillow mattress duvet curtain blind lamp light
    daylight sunlight sunshine sun outdoors outside screen phone laptop tv television scrolling
    email notification earplug thermostat clock media wake waking snoring darkness dark
    sheets blanket bedding pajamas pyjamas blackout nightlight fan noise podcast audiobook novel
    chronotype sunrise sunset sunglasses display brightness
  daily_life: >-
    habit routine lifestyle smoke smoking cigarette tobacco vape vaping breath breathing meditate
    meditation mindfulness journal journaling diary hobby book music shower bath sauna massage floss
    flossing brushing sunscreen commute car bus desk chair friend fast fasting log logging tracker
    tracking wearable watch app goal streak reminder quitting fitbit garmin oura whoop strava
    peloton parkrun zumba scale breathe inbox office parking lessons timer roller repellent
    calculator membership alert alerts notification summaries incline stride hills trails midpoint
    pdf latte picoteo behavior behaviour sedentary commitments ritual willpower
    motivation perfection guilt criticism notebook notepad chore errand housework laundry task
    deadline meeting colleague coworker workday workload manager boundaries buddy neighbor
    neighbour volunteer puzzle garden park nature keyboard headphones checklist
  spanish: >-
    ejercicio caminar caminata paseo pasear correr nadar bicicleta pesas entrenamiento entrenar
    gimnasio acuestate fuerza acostarte intensidad cansado distancia corres deporte pasos escaleras
    estirar actividad siesta pantalla movil rutina habito fumar tabaco sol respirar descanso

lab:
  tests: >-
    test tested testing retest recheck lab laboratory draw sample specimen panel result level value
    reading number range marker biomarker measure measured measuring measurement trend baseline
    screening scan ultrasound mri xray ecg exam examination checkup appointment visit report chart
    score count serum plasma urine stool swab dl ng pg nmol pmol mmol umol uiu miu elevated
    deficiency deficient average check urinate sputum phlegm mucus aspirate pleura porphyria croup
    oesophagus oesophageal paroxysmal transudate exudate reagin dexa fibroscan read haemoglobin
    haematocrit cholesterol lipid hba na
  spanish: >-
    analisis analitica prueba resultado nivel niveles valor rango muestra cifra glucosa colesterol
    trigliceridos ferritina hemoglobina cita sodio creatinina tiroides esperado

# Words that show a hormone or nutrient to be the body's own.
physiology:
  body: >-
    body bodys bodies natural naturally produce produced producing production secrete secreted
    release released gland pancreas ovary ovaries testes testicle thyroid pituitary adrenal brain
    liver kidney heart gut intestine cell tissue muscle bone blood bloodstream nerve immune enzyme
    hormone hormonal mineral electrolyte nutrient metabolism resistance resistant sensitivity
    sensitive rise rising rose fall falling fell peak decline dip swing fluctuate spike surge climb
    high higher low lower normal steady stable adequate ovulation menopause perimenopause puberty
    luteal follicular menstrual period pregnancy age circadian rhythm signal stores anemia anaemia
    oxygen sweat source essential healing circulation absorb absorbed absorbing carrier carries
    involved affect support enough shortage libido bind bound store stored circulating artery
    arteries plaque joint makes erythropoietin ceruloplasmin need aldosterone renin catecholamine
    porphyrin estriol estrone fibroid autoantibodies karyotype bleeding needed glucagon waste risen
    drawn cycle season seasonal lowest highest improved ovulate flow
  spanish: >-
    cuerpo hormona sangre higado rinon rinones resistencia produce libera alto alta bajo baja sube
    subido bajado normal deficit reservas hueso musculo ciclo ovulacion absorbe absorcion

# Outcomes that both a product and a habit can change.
wellbeing:
  outcomes: >-
    sleep sleeping stress weight waist fat energy mood recovery pressure pulse temperature risk
    inflammation health skin infection disease wash scratching picking cancer bacteria virus
  spanish: sueno dormir estres peso

# Objects that make a verb an idiom, as in "take care" and "start small".
neutral:
  time: >-
    time seconds minute hour year moment while turn tiempo minuto hora
  abstract: >-
    care look note notice part place account advantage stock charge control action approach small
    simple question list photo picture advice comfort pride seat chance attention eye mind track
    record history detail information precaution toll shape priority conversation guesswork worry
    nota calma cuenta cuidado asi top preparation position longer break markwell family labor news
    way route gratitude context perspective experiment expectation mindset opinion guide
    complication
  care: >-
    doctor clinician provider gp someone person child baby hand arm finger bathroom toilet ice
    compress bandage clothing clothes jewelry him link paediatrician
