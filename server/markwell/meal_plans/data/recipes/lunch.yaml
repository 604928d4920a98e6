# Amounts are grams for one serving. Steps name no amounts, because portions are scaled.

Lemony lentil and beet salad:
  minutes: 10
  grams:
    lentils: 220
    beets: 130
    arugula: 40
    pumpkin_seeds: 20
    olive_oil: 11
    lemon: 24
  steps:
    - Whisk the oil with the lemon juice and toss with the lentils.
    - Fold in the beet wedges and arugula, and scatter with the pumpkin seeds.

Quinoa tabbouleh with chickpeas:
  minutes: 22
  grams:
    quinoa: 60
    chickpeas: 130
    tomatoes: 110
    cucumber: 100
    parsley: 24
    olive_oil: 12
    lemon: 24
    mint: 4
  steps:
    - Simmer the quinoa for 15 minutes, then drain and cool under cold water.
    - Finely chop the tomatoes, cucumber and herbs.
    - Toss everything with the chickpeas, oil and lemon juice.

Black bean burrito bowl:
  minutes: 30
  grams:
    rice: 60
    black_beans: 140
    corn: 70
    tomatoes: 75
    avocado: 55
    lime: 16
    cumin: 1
  steps:
    - Boil the rice for 25 minutes and drain.
    - Heat the beans and corn with the cumin and a splash of water.
    - Arrange over the rice with the chopped tomatoes and avocado, and squeeze on the lime.

Red lentil and carrot soup:
  minutes: 28
  grams:
    red_lentils: 95
    carrot: 180
    onion: 55
    olive_oil: 10
    pumpkin_seeds: 10
    lemon: 12
    cumin: 2
  steps:
    - Soften the chopped onion and carrots in the oil with the cumin.
    - Add the lentils, cover generously with water and simmer for 18 minutes.
    - Blend with the lemon juice and top with the pumpkin seeds.

Tuscan white bean and kale soup:
  minutes: 25
  grams:
    white_beans: 240
    canned_tomatoes: 160
    kale: 60
    carrot: 60
    celery: 40
    olive_oil: 13
    garlic: 6
    thyme: 0.5
  steps:
    - Soften the diced carrot, celery and garlic in the oil.
    - Add the beans, tomatoes, thyme and a large mug of water, and simmer for 12 minutes.
    - Crush some beans to thicken it, then stir in the kale for 3 minutes.

Roasted squash and quinoa salad:
  minutes: 35
  grams:
    squash: 250
    quinoa: 65
    kale: 50
    pumpkin_seeds: 20
    olive_oil: 10
    balsamic: 10
  steps:
    - Cube the squash, toss with half of the oil and roast at 425°F (220°C) for 25 minutes.
    - Simmer the quinoa for 15 minutes and drain.
    - Rub the kale with the vinegar and remaining oil, then toss with the squash, quinoa and seeds.

Loaded sweet potato with smoky chickpeas:
  minutes: 20
  grams:
    sweet_potato: 300
    chickpeas: 140
    spinach: 60
    olive_oil: 9
    lemon: 12
    paprika: 2
  steps:
    - Prick the sweet potato and microwave for 8 to 10 minutes, until soft.
    - Crisp the chickpeas in the oil with the paprika, then wilt in the spinach.
    - Split the sweet potato, fill it and add the lemon juice.

Mango and black bean salad:
  minutes: 12
  grams:
    black_beans: 200
    mango: 120
    bell_pepper: 120
    avocado: 70
    hemp: 12
    lime: 24
    cilantro: 6
  steps:
    - Thaw the mango and dice it with the pepper and avocado.
    - Toss with the beans, lime juice and cilantro, and sprinkle with the hemp hearts.

Pea and mint soup with crisp chickpeas:
  minutes: 22
  grams:
    peas: 250
    potato: 120
    leek: 90
    chickpeas: 80
    olive_oil: 11
    mint: 6
  steps:
    - Soften the sliced leek in half of the oil. Add the diced potatoes, cover with water and simmer
      for 10 minutes.
    - Add the peas and mint for 3 minutes, then blend.
    - Crisp the chickpeas in the remaining oil and scatter on top.

Warm potato, green bean and lentil salad:
  minutes: 22
  grams:
    potato: 220
    lentils: 180
    green_beans: 120
    olive_oil: 13
    mustard: 8
    dill: 4
  steps:
    - Boil the halved potatoes for 15 minutes, adding the green beans for the last 4.
    - Whisk the oil, mustard and dill with a spoonful of the cooking water.
    - Drain and toss with the lentils and dressing while warm.

Buckwheat bowl with mushrooms and spinach:
  minutes: 20
  grams:
    buckwheat: 80
    mushrooms: 180
    spinach: 80
    sunflower_seeds: 18
    olive_oil: 11
    garlic: 3
    thyme: 0.5
  steps:
    - Simmer the buckwheat for 12 minutes and drain.
    - Brown the sliced mushrooms in the oil, then add the garlic, thyme and spinach.
    - Fold in the buckwheat and top with the sunflower seeds.

Millet salad with apricots and mint:
  minutes: 25
  grams:
    millet: 65
    chickpeas: 100
    carrot: 90
    apricots: 32
    olive_oil: 10
    lemon: 24
    mint: 6
  steps:
    - Simmer the millet for 18 minutes, drain and spread out to cool.
    - Grate the carrot and chop the apricots and mint.
    - Toss everything with the chickpeas, oil and lemon juice.

Three-bean salad with herbs:
  minutes: 12
  grams:
    kidney_beans: 140
    white_beans: 130
    green_beans: 100
    tomatoes: 100
    olive_oil: 14
    balsamic: 15
    parsley: 8
  steps:
    - Boil the green beans for 4 minutes, cool under cold water and cut into short lengths.
    - Toss with the other beans, the halved tomatoes, oil, vinegar and parsley.

Crisp tostadas with beans and lime slaw:
  minutes: 18
  grams:
    corn_tortillas: 78
    kidney_beans: 170
    cabbage: 80
    avocado: 60
    olive_oil: 5
    lime: 16
    cumin: 1
  steps:
    - Brush the tortillas with the oil and bake at 400°F (200°C) for 8 minutes.
    - Warm and mash the beans with the cumin and a splash of water.
    - Spread on the tortillas, and top with the avocado and the cabbage, shredded and tossed in lime
      juice.

Broccoli and white bean soup:
  minutes: 20
  grams:
    broccoli: 220
    white_beans: 200
    onion: 55
    olive_oil: 11
    hemp: 12
    nutritional_yeast: 8
  steps:
    - Soften the chopped onion in the oil.
    - Add the broccoli and beans, barely cover with water and simmer for 8 minutes.
    - Blend with the nutritional yeast and top with the hemp hearts.

Orange, avocado and quinoa salad:
  minutes: 22
  grams:
    quinoa: 70
    orange: 130
    avocado: 70
    spinach: 50
    sunflower_seeds: 14
    olive_oil: 5
  steps:
    - Simmer the quinoa for 15 minutes, drain and cool.
    - Peel and slice the orange, and whisk its juice with the oil.
    - Toss with the spinach, quinoa and avocado, and add the seeds.

Sesame soba with edamame:
  minutes: 15
  grams:
    soba: 80
    edamame: 120
    cucumber: 100
    carrot: 60
    sesame_oil: 9
    soy_sauce: 12
    sesame_seeds: 3
  steps:
    - Boil the noodles and edamame for 5 minutes, then rinse cold.
    - Cut the cucumber and carrot into matchsticks.
    - Toss everything with the sesame oil, soy sauce and seeds.

Peanut noodle salad with tofu:
  minutes: 20
  grams:
    rice_noodles: 55
    tofu: 120
    cabbage: 70
    carrot: 60
    peanut_butter: 24
    soy_sauce: 10
    lime: 16
  steps:
    - Cook the noodles as the package says, and brown the cubed tofu in a nonstick pan.
    - Whisk the peanut butter, soy sauce and lime juice with warm water until pourable.
    - Toss with the noodles, tofu and shredded vegetables.

Miso soup with tofu and bok choy:
  minutes: 15
  grams:
    tofu: 160
    rice_noodles: 60
    bok_choy: 140
    mushrooms: 70
    miso: 20
    scallions: 15
    ginger: 4
  steps:
    - Simmer the sliced ginger and mushrooms in a large bowlful of water for 5 minutes.
    - Add the noodles, cubed tofu and bok choy and cook until tender.
    - Off the heat, stir in the miso and scallions.

Hummus and roasted pepper wrap:
  minutes: 18
  grams:
    wrap: 60
    hummus: 75
    chickpeas: 80
    bell_pepper: 120
    zucchini: 100
    arugula: 20
    olive_oil: 5
  steps:
    - Slice the pepper and zucchini, toss with the oil and broil for 10 minutes.
    - Spread the wrap with hummus, add the vegetables, chickpeas and arugula, and roll tightly.

Herby chickpea patties in pita:
  minutes: 22
  grams:
    chickpeas: 160
    pita: 64
    tomatoes: 75
    chickpea_flour: 12
    tahini: 12
    olive_oil: 6
    parsley: 12
    cumin: 2
  steps:
    - Mash the chickpeas with the flour, chopped parsley, cumin and a spoonful of water.
    - Shape into small patties and fry in the oil for 4 minutes a side.
    - Tuck into the pita with the tomatoes and tahini.

Kale and tahini grain bowl:
  minutes: 35
  grams:
    barley: 65
    chickpeas: 110
    kale: 60
    beets: 85
    tahini: 24
    lemon: 24
  steps:
    - Boil the barley for 28 minutes, adding the kale for the last 2, and drain.
    - Thin the tahini with the lemon juice and cold water.
    - Top the barley with the chickpeas, sliced beets and dressing.

Pear, walnut and lentil salad:
  minutes: 10
  grams:
    lentils: 200
    pear: 180
    arugula: 40
    walnuts: 24
    olive_oil: 7
    balsamic: 10
  steps:
    - Toast the walnuts in a dry pan for 3 minutes.
    - Dress the lentils with the oil and vinegar, then fold in the sliced pear, arugula and walnuts.

Greek salad with chickpeas:
  minutes: 10
  grams:
    chickpeas: 180
    tomatoes: 150
    cucumber: 150
    feta: 45
    olives: 27
    olive_oil: 11
    oregano: 1
  steps:
    - Cut the tomatoes and cucumber into chunks.
    - Toss with the chickpeas, olives, oil and oregano, and crumble the feta on top.

Beet and goat cheese bulgur:
  minutes: 18
  grams:
    bulgur: 70
    beets: 150
    goat_cheese: 40
    arugula: 30
    walnuts: 15
    balsamic: 10
  steps:
    - Cover the bulgur with boiling water, leave for 12 minutes and drain.
    - Toss with the diced beets, arugula and vinegar, then add the cheese and walnuts.

Caprese pasta salad:
  minutes: 16
  grams:
    pasta: 80
    tomatoes: 150
    mozzarella: 55
    olive_oil: 10
    basil: 8
    balsamic: 5
  steps:
    - Boil the pasta until just tender and rinse cold.
    - Toss with the halved tomatoes, torn mozzarella, basil, oil and vinegar.

Black bean and corn quesadilla:
  minutes: 12
  grams:
    wrap: 60
    black_beans: 130
    corn: 60
    cheddar: 30
    spinach: 30
    paprika: 1
  steps:
    - Warm the corn, beans, spinach and paprika in a pan, crushing the beans.
    - Spread over half of the wrap, add the grated cheddar and fold.
    - Toast for 3 minutes a side and cut into wedges.

Egg and dill salad sandwich:
  minutes: 15
  grams:
    bread: 80
    eggs: 150
    yogurt: 50
    celery: 40
    romaine: 30
    mustard: 5
    dill: 2
  steps:
    - Boil the eggs for 10 minutes, then cool, peel and chop them.
    - Mix with the yogurt, mustard, dill and diced celery.
    - Sandwich in the bread with the lettuce.

Green fried rice with egg:
  minutes: 35
  grams:
    rice: 65
    eggs: 100
    peas: 90
    broccoli: 90
    scallions: 30
    olive_oil: 8
    ginger: 4
  steps:
    - Boil the rice for 25 minutes, drain and let it steam dry.
    - Stir-fry the chopped broccoli, ginger and peas in the oil, then add the rice.
    - Push aside, scramble the eggs until set and mix in with the scallions.

Cottage cheese baked potato with crunchy salad:
  minutes: 15
  grams:
    potato: 320
    cottage_cheese: 200
    cucumber: 100
    tomatoes: 75
    scallions: 15
    sunflower_seeds: 18
  steps:
    - Prick the potato and microwave for 9 to 11 minutes, until soft.
    - Split it and fill with the cottage cheese and sliced scallions.
    - Serve with the chopped cucumber and tomatoes, tossed with the seeds.

Tuna and white bean salad:
  minutes: 8
  grams:
    white_beans: 190
    tuna: 110
    tomatoes: 110
    arugula: 30
    olive_oil: 14
    lemon: 24
    parsley: 8
  steps:
    - Whisk the oil with the lemon juice and chopped parsley.
    - Toss with the beans, halved tomatoes and arugula, then flake in the tuna.

Niçoise salad:
  minutes: 22
  grams:
    potato: 200
    tuna: 100
    eggs: 50
    green_beans: 100
    tomatoes: 75
    olives: 27
    olive_oil: 12
    mustard: 5
  steps:
    - Boil the halved potatoes for 15 minutes, adding the egg after 5 and the beans after 11.
    - Whisk the oil and mustard with a spoonful of water.
    - Arrange with the quartered egg, tuna, tomatoes and olives, and dress.

Salmon and edamame rice bowl:
  minutes: 30
  grams:
    rice: 55
    salmon: 110
    edamame: 70
    cucumber: 100
    soy_sauce: 10
    sesame_seeds: 3
  steps:
    - Boil the rice for 25 minutes, adding the edamame for the last 4.
    - Bake the salmon at 400°F (200°C) for 12 minutes, to 145°F (63°C).
    - Flake over the rice with the sliced cucumber, soy sauce and sesame seeds.

Sardine and lentil salad with lemon:
  minutes: 8
  grams:
    lentils: 190
    sardines: 95
    bell_pepper: 120
    spinach: 40
    olive_oil: 8
    lemon: 24
    parsley: 8
  steps:
    - Dice the pepper and toss with the lentils, spinach, oil and lemon juice.
    - Lay the sardines on top and scatter with parsley.

Smoked salmon and new potato salad:
  minutes: 20
  grams:
    potato: 280
    smoked_salmon: 100
    cucumber: 100
    avocado: 55
    yogurt: 70
    dill: 4
  steps:
    - Boil the halved potatoes for 15 minutes and let them cool a little.
    - Fold through the yogurt, dill and sliced cucumber, and top with the salmon and avocado.

Trout with beets and buckwheat:
  minutes: 20
  grams:
    buckwheat: 60
    trout: 130
    beets: 120
    arugula: 30
    olive_oil: 9
    lemon: 12
    dill: 2
  steps:
    - Simmer the buckwheat for 12 minutes and drain.
    - Cook the trout in the oil for 3 to 4 minutes a side, to 145°F (63°C).
    - Flake over the buckwheat, beets and arugula, with the dill and lemon juice.

Shrimp and mango noodle salad:
  minutes: 16
  grams:
    rice_noodles: 70
    shrimp: 140
    mango: 100
    cucumber: 100
    olive_oil: 9
    lime: 24
    mint: 4
  steps:
    - Cook the noodles as the package says and rinse cold.
    - Sear the shrimp in the oil for 2 minutes a side, until opaque.
    - Toss with the noodles, thawed mango, sliced cucumber, lime juice and mint.

Mussel and corn chowder:
  minutes: 25
  grams:
    potato: 180
    mussels: 100
    corn: 90
    milk: 180
    leek: 90
    olive_oil: 6
    thyme: 0.5
  steps:
    - Soften the sliced leek in the oil. Add the diced potatoes and thyme, barely cover with water
      and simmer for 12 minutes.
    - Add the milk, corn and mussels and heat for 5 minutes, until steaming hot.

Lemon chicken and quinoa bowl:
  minutes: 25
  grams:
    quinoa: 60
    chicken: 140
    broccoli: 130
    olive_oil: 12
    lemon: 24
    oregano: 1
  steps:
    - Simmer the quinoa for 15 minutes, adding the broccoli for the last 4.
    - Rub the sliced chicken with oregano and cook in the oil for 8 minutes, to 165°F (74°C).
    - Add the lemon juice to the pan and pour everything over the quinoa.

Chicken, barley and vegetable soup:
  minutes: 40
  grams:
    barley: 60
    chicken: 140
    carrot: 120
    celery: 40
    leek: 90
    olive_oil: 9
    thyme: 1
  steps:
    - Soften the sliced vegetables in the oil.
    - Add the barley, thyme and plenty of water and simmer for 15 minutes.
    - Add the chicken for 18 minutes more, to 165°F (74°C), then shred it into the soup.

Chicken and avocado wrap:
  minutes: 16
  grams:
    wrap: 60
    chicken: 130
    avocado: 70
    romaine: 50
    tomatoes: 75
    olive_oil: 5
    lime: 8
  steps:
    - Cook the sliced chicken in the oil for 8 minutes, to 165°F (74°C).
    - Mash the avocado with the lime juice and spread it on the wrap.
    - Roll up with the chicken, lettuce and tomatoes.

Turkey, apple and cheddar sandwich:
  minutes: 6
  grams:
    bread: 80
    deli_turkey: 100
    apple: 180
    cheddar: 28
    arugula: 20
    mustard: 5
  steps:
    - Spread the bread with mustard and layer on the turkey, cheddar, arugula and a few apple
      slices.
    - Serve with the rest of the apple.

Ginger turkey lettuce cups:
  minutes: 18
  grams:
    turkey: 160
    rice_noodles: 45
    romaine: 90
    carrot: 60
    cashews: 14
    lime: 16
    ginger: 6
  steps:
    - Cook the noodles as the package says.
    - Brown the turkey with the grated ginger until cooked through, 165°F (74°C).
    - Spoon both into lettuce leaves with the grated carrot, cashews and lime juice.

Steak and lentil salad:
  minutes: 18
  grams:
    lentils: 180
    steak: 130
    arugula: 40
    tomatoes: 110
    olive_oil: 11
    balsamic: 10
  steps:
    - Sear the steak in half of the oil for 4 to 5 minutes a side, to 145°F (63°C), and rest it for
      3 minutes.
    - Toss the lentils, arugula and halved tomatoes with the vinegar and remaining oil.
    - Slice the steak over the top.
