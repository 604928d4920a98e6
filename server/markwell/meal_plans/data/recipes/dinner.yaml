# Amounts are grams for one serving. Steps name no amounts, because portions are scaled.

Red lentil dal with spinach:
  minutes: 30
  grams:
    red_lentils: 80
    rice: 50
    spinach: 80
    canned_tomatoes: 120
    onion: 55
    olive_oil: 10
    ginger: 5
    turmeric: 1.5
    cumin: 2
  steps:
    - Boil the rice for 25 minutes and drain.
    - Meanwhile soften the chopped onion and ginger in the oil with the spices.
    - Add the lentils, tomatoes and a large mug of water. Simmer for 18 minutes, wilt in the spinach
      and serve on the rice.

Chana masala with brown rice:
  minutes: 30
  grams:
    rice: 60
    chickpeas: 190
    canned_tomatoes: 200
    onion: 55
    olive_oil: 10
    curry_powder: 5
    ginger: 5
    cilantro: 4
  steps:
    - Boil the rice for 25 minutes and drain.
    - Meanwhile brown the chopped onion in the oil, then add the grated ginger and curry powder.
    - Simmer with the tomatoes and chickpeas for 15 minutes. Serve on the rice with cilantro.

Smoky sweet potato chili:
  minutes: 35
  grams:
    sweet_potato: 200
    kidney_beans: 130
    black_beans: 100
    canned_tomatoes: 200
    onion: 55
    avocado: 35
    olive_oil: 7
    paprika: 2
    cumin: 2
  steps:
    - Soften the chopped onion in the oil with the spices.
    - Add the diced sweet potato, tomatoes, beans and half a mug of water, and simmer, covered, for
      22 minutes.
    - Top with the avocado.

Peppers stuffed with quinoa and black beans:
  minutes: 40
  grams:
    bell_pepper: 240
    quinoa: 60
    black_beans: 140
    corn: 60
    canned_tomatoes: 120
    olive_oil: 9
    cumin: 2
  steps:
    - Halve the peppers, brush with the oil and roast at 400°F (200°C) for 15 minutes.
    - Simmer the quinoa for 15 minutes, drain and mix with the beans, corn, tomatoes and cumin.
    - Fill the peppers and bake for 15 minutes more.

Lentil shepherd's pie:
  minutes: 45
  grams:
    potato: 280
    lentils: 190
    mushrooms: 100
    carrot: 60
    peas: 50
    canned_tomatoes: 100
    olive_oil: 13
    thyme: 1
  steps:
    - Boil the potatoes for 15 minutes and mash with half of the oil.
    - Brown the diced mushrooms and carrot in the remaining oil, then simmer with the lentils, peas,
      tomatoes and thyme for 8 minutes.
    - Top with the mash in a baking dish and bake at 425°F (220°C) for 15 minutes.

Ratatouille with white beans and polenta:
  minutes: 35
  grams:
    polenta: 55
    eggplant: 150
    zucchini: 100
    white_beans: 140
    canned_tomatoes: 200
    olive_oil: 14
    garlic: 3
    basil: 5
  steps:
    - Brown the cubed eggplant and zucchini in the oil.
    - Add the garlic, tomatoes and beans and simmer for 18 minutes.
    - Stir the polenta into four times its volume of boiling water for 5 minutes. Top with the stew
      and basil.

Roasted cauliflower tacos:
  minutes: 30
  grams:
    corn_tortillas: 78
    cauliflower: 220
    black_beans: 120
    avocado: 60
    cabbage: 50
    olive_oil: 9
    lime: 16
    paprika: 2
  steps:
    - Toss the cauliflower florets with the oil and paprika and roast at 425°F (220°C) for 22
      minutes.
    - Warm the beans and tortillas, and mash the avocado with the lime juice.
    - Fill the tortillas and top with the shredded cabbage.

Squash and chickpea tagine:
  minutes: 35
  grams:
    millet: 55
    squash: 220
    chickpeas: 130
    canned_tomatoes: 120
    apricots: 24
    olive_oil: 9
    cumin: 2
    cinnamon: 1
  steps:
    - Warm the spices in the oil, then add the cubed squash, chickpeas, tomatoes, apricots and half
      a mug of water.
    - Cover and simmer for 25 minutes.
    - Meanwhile boil the millet for 18 minutes, drain and serve under the tagine.

Mujadara with cucumber salad:
  minutes: 35
  grams:
    rice: 60
    lentils: 190
    onion: 110
    cucumber: 150
    olive_oil: 15
    lemon: 12
    cumin: 2
    mint: 4
  steps:
    - Boil the rice for 25 minutes while the sliced onion turns deep brown in the oil over low heat.
    - Add the cumin, lentils and drained rice to the onion and heat through.
    - Serve with the diced cucumber, dressed with lemon juice and mint.

Mushroom and pea buckwheat risotto:
  minutes: 28
  grams:
    buckwheat: 90
    mushrooms: 180
    peas: 100
    leek: 90
    olive_oil: 13
    nutritional_yeast: 8
    thyme: 0.5
  steps:
    - Brown the sliced mushrooms and leek in the oil with the thyme.
    - Add the buckwheat, then hot water a ladle at a time, stirring for 15 minutes.
    - Stir in the peas and nutritional yeast for 3 minutes.

Spanish chickpea and spinach stew:
  minutes: 28
  grams:
    chickpeas: 200
    potato: 180
    spinach: 100
    canned_tomatoes: 160
    olive_oil: 14
    garlic: 6
    paprika: 3
  steps:
    - Sizzle the sliced garlic and paprika in the oil for a minute.
    - Add the diced potatoes, tomatoes, chickpeas and a mug of water, and simmer for 18 minutes.
    - Stir in the spinach until wilted.

Vegetable paella:
  minutes: 45
  grams:
    rice: 85
    white_beans: 110
    bell_pepper: 120
    green_beans: 80
    peas: 50
    olive_oil: 12
    lemon: 12
    paprika: 2
    turmeric: 1
  steps:
    - Soften the sliced pepper in the oil, then stir in the rice and spices.
    - Add three times the rice's volume of water, cover and simmer for 28 minutes.
    - Lay the beans and peas on top for 8 minutes more, and finish with lemon juice.

Sheet-pan sprouts, sweet potato and lentils:
  minutes: 35
  grams:
    sweet_potato: 220
    brussels: 180
    lentils: 160
    pumpkin_seeds: 14
    olive_oil: 11
    mustard: 8
    maple_syrup: 7
  steps:
    - Toss the cubed sweet potato and halved sprouts with the oil and roast at 425°F (220°C) for 22
      minutes.
    - Add the lentils and seeds for 5 minutes more.
    - Drizzle with the mustard, stirred with the maple syrup.

Socca with roasted vegetables:
  minutes: 35
  grams:
    chickpea_flour: 95
    zucchini: 150
    tomatoes: 150
    arugula: 20
    olives: 27
    olive_oil: 16
    oregano: 1
  steps:
    - Whisk the flour and oregano with an equal volume of water and rest for 10 minutes.
    - Roast the sliced zucchini and tomatoes in half of the oil at 450°F (230°C) for 15 minutes.
      Beside them, bake the batter in a hot skillet with the remaining oil until set.
    - Top with the vegetables, olives and arugula.

Lemony white beans with asparagus and quinoa:
  minutes: 22
  grams:
    quinoa: 60
    white_beans: 180
    asparagus: 160
    olive_oil: 14
    lemon: 24
    garlic: 3
    dill: 4
  steps:
    - Simmer the quinoa for 15 minutes and drain.
    - Sear the chopped asparagus in the oil for 4 minutes, then add the garlic, beans and a splash
      of water.
    - Finish with lemon juice and dill, and spoon over the quinoa.

Black bean cakes with corn salsa:
  minutes: 25
  grams:
    black_beans: 220
    corn: 90
    tomatoes: 100
    avocado: 50
    polenta: 25
    olive_oil: 9
    lime: 16
    cumin: 2
  steps:
    - Mash the beans with the cumin, half of the polenta and a spoonful of water. Shape into cakes
      and coat in the rest.
    - Fry in the oil for 4 minutes a side.
    - Char the corn in the pan, toss with the chopped tomatoes, avocado and lime juice, and spoon
      over.

Lentil bolognese:
  minutes: 28
  grams:
    pasta: 80
    lentils: 150
    canned_tomatoes: 200
    carrot: 60
    celery: 40
    olive_oil: 11
    garlic: 3
    oregano: 1
  steps:
    - Soften the finely diced carrot, celery and garlic in the oil.
    - Add the lentils, tomatoes and oregano and simmer for 15 minutes.
    - Boil the pasta and toss it through the sauce.

Pasta with walnut and spinach pesto:
  minutes: 18
  grams:
    pasta: 90
    peas: 80
    spinach: 50
    walnuts: 22
    olive_oil: 10
    basil: 10
    lemon: 12
    nutritional_yeast: 5
  steps:
    - Boil the pasta, adding the peas for the last 3 minutes.
    - Blend the spinach, basil, walnuts, oil, lemon juice and nutritional yeast with a ladle of
      pasta water.
    - Drain the pasta and toss with the pesto.

Tofu and broccoli stir-fry:
  minutes: 30
  grams:
    rice: 65
    tofu: 170
    broccoli: 160
    sesame_oil: 8
    soy_sauce: 15
    ginger: 5
    garlic: 3
  steps:
    - Boil the rice for 25 minutes and drain.
    - Pat the tofu dry, cube it and brown it in the oil.
    - Add the broccoli, ginger, garlic and a splash of water for 4 minutes, then the soy sauce.
      Serve on the rice.

Coconut curry with tofu and green beans:
  minutes: 30
  grams:
    rice: 55
    tofu: 140
    coconut_milk: 160
    green_beans: 110
    bell_pepper: 60
    curry_powder: 5
    lime: 16
  steps:
    - Boil the rice for 25 minutes and drain.
    - Simmer the coconut milk with the curry powder, then add the cubed tofu, beans and sliced
      pepper for 10 minutes.
    - Sharpen with lime juice and serve on the rice.

Tempeh satay bowl:
  minutes: 30
  grams:
    rice: 55
    tempeh: 120
    cucumber: 100
    cabbage: 70
    peanut_butter: 20
    olive_oil: 4
    soy_sauce: 10
    lime: 16
  steps:
    - Boil the rice for 25 minutes, and brown the sliced tempeh in the oil for 4 minutes a side.
    - Whisk the peanut butter, soy sauce and lime juice with warm water.
    - Arrange with the sliced vegetables and pour on the sauce.

Miso eggplant with edamame rice:
  minutes: 35
  grams:
    rice: 70
    eggplant: 300
    edamame: 120
    miso: 20
    sesame_oil: 9
    maple_syrup: 7
    scallions: 15
  steps:
    - Halve and score the eggplant, brush with the oil and roast at 425°F (220°C) for 22 minutes.
    - Spread with the miso and maple syrup and roast for 6 minutes more.
    - Meanwhile boil the rice for 25 minutes, adding the edamame for the last 4. Serve with sliced
      scallions.

Cashew and vegetable noodles:
  minutes: 18
  grams:
    rice_noodles: 80
    bok_choy: 140
    bell_pepper: 120
    peas: 70
    cashews: 32
    olive_oil: 7
    lime: 16
    ginger: 5
  steps:
    - Cook the noodles as the package says.
    - Stir-fry the cashews, ginger, sliced pepper, peas and bok choy in the oil for 5 minutes.
    - Toss with the noodles and lime juice.

Baked eggplant with mozzarella and lentils:
  minutes: 40
  grams:
    eggplant: 280
    lentils: 170
    canned_tomatoes: 200
    mozzarella: 65
    olive_oil: 12
    basil: 5
    garlic: 3
  steps:
    - Slice the eggplant, brush with the oil and roast at 425°F (220°C) for 18 minutes.
    - Layer in a dish with the lentils, tomatoes and crushed garlic, and top with the mozzarella.
    - Bake for 15 minutes, until bubbling, and add the basil.

Spinach and potato tortilla:
  minutes: 30
  grams:
    eggs: 150
    potato: 250
    spinach: 60
    onion: 55
    tomatoes: 110
    olive_oil: 14
  steps:
    - Thinly slice the potatoes and onion and cook in the oil, covered, for 14 minutes.
    - Wilt in the spinach, pour on the beaten eggs and cook gently, covered, for 8 minutes, until
      firm.
    - Cut into wedges and serve with the tomatoes.

Baked feta with tomatoes and couscous:
  minutes: 28
  grams:
    couscous: 65
    tomatoes: 220
    chickpeas: 100
    feta: 55
    olive_oil: 9
    oregano: 1
  steps:
    - Bake the tomatoes, chickpeas and feta with the oil and oregano at 400°F (200°C) for 22
      minutes.
    - Cover the couscous with boiling water for 5 minutes, fluff it and spoon everything over.

Leek and barley risotto with cheddar:
  minutes: 40
  grams:
    barley: 85
    leek: 135
    peas: 90
    cheddar: 30
    olive_oil: 8
    thyme: 0.5
  steps:
    - Soften the sliced leek in the oil with the thyme.
    - Add the barley and four times its volume of water, and simmer for 30 minutes, stirring now and
      then.
    - Stir in the peas for 3 minutes, then the grated cheddar.

Roast salmon with lentils and spinach:
  minutes: 20
  grams:
    salmon: 140
    lentils: 190
    spinach: 90
    olive_oil: 7
    lemon: 24
    mustard: 5
  steps:
    - Roast the salmon at 400°F (200°C) for 12 minutes, to 145°F (63°C).
    - Warm the lentils in the oil, wilt in the spinach and stir in the mustard and lemon juice.
    - Serve the salmon on top.

Miso salmon with bok choy:
  minutes: 30
  grams:
    rice: 65
    salmon: 140
    bok_choy: 160
    miso: 15
    honey: 7
    sesame_seeds: 3
  steps:
    - Boil the rice for 25 minutes, steaming the bok choy above it for the last 4.
    - Spread the salmon with the miso and honey and bake at 400°F (200°C) for 12 minutes, to 145°F
      (63°C).
    - Serve together, sprinkled with sesame seeds.

Sheet-pan salmon, potatoes and asparagus:
  minutes: 35
  grams:
    potato: 260
    salmon: 140
    asparagus: 150
    olive_oil: 9
    lemon: 24
    dill: 4
  steps:
    - Roast the quartered potatoes in the oil at 425°F (220°C) for 18 minutes.
    - Add the salmon and asparagus for 12 minutes, until the fish reaches 145°F (63°C).
    - Finish with lemon juice and dill.

Trout with almonds and green beans:
  minutes: 22
  grams:
    potato: 250
    trout: 160
    green_beans: 140
    almonds: 16
    olive_oil: 8
    lemon: 24
  steps:
    - Boil the halved potatoes for 15 minutes, adding the beans for the last 4.
    - Cook the trout in the oil for 3 to 4 minutes a side, to 145°F (63°C).
    - Toast the sliced almonds in the same pan, add the lemon juice and spoon over the fish.

Cod with tomatoes, olives and white beans:
  minutes: 22
  grams:
    cod: 170
    white_beans: 200
    canned_tomatoes: 200
    olives: 27
    olive_oil: 14
    garlic: 6
    parsley: 8
  steps:
    - Sizzle the sliced garlic in the oil, then simmer with the tomatoes, beans and olives for 8
      minutes.
    - Nestle in the cod, cover and cook for 8 minutes, to 145°F (63°C).
    - Scatter with parsley.

Fish tacos with lime slaw:
  minutes: 20
  grams:
    corn_tortillas: 104
    cod: 160
    cabbage: 90
    avocado: 70
    olive_oil: 9
    lime: 24
    paprika: 2
  steps:
    - Toss the shredded cabbage with the lime juice.
    - Dust the cod with paprika and cook in the oil for 3 to 4 minutes a side, to 145°F (63°C).
    - Flake into the warmed tortillas with the slaw and avocado.

Polenta-crusted cod with minty peas:
  minutes: 35
  grams:
    sweet_potato: 250
    cod: 160
    peas: 130
    polenta: 20
    olive_oil: 14
    mint: 4
  steps:
    - Cut the sweet potato into wedges and roast in half of the oil at 425°F (220°C) for 28 minutes.
    - Press the cod into the polenta and fry in the remaining oil for 4 minutes a side, to 145°F
      (63°C).
    - Boil the peas for 3 minutes and crush with the mint.

Sicilian sardine pasta:
  minutes: 20
  grams:
    pasta: 85
    sardines: 90
    tomatoes: 150
    raisins: 14
    olive_oil: 8
    garlic: 6
    parsley: 8
    chili_flakes: 0.5
  steps:
    - Boil the pasta until just tender.
    - Cook the garlic, chili flakes, raisins and halved tomatoes in the oil for 5 minutes, then
      break in the sardines.
    - Toss with the pasta, a little of its water and the parsley.

Seared swordfish with herb bulgur:
  minutes: 22
  grams:
    bulgur: 70
    swordfish: 160
    tomatoes: 110
    olive_oil: 13
    parsley: 16
    lemon: 24
  steps:
    - Cover the bulgur with boiling water for 12 minutes, drain and mix with the chopped tomatoes,
      parsley and lemon juice.
    - Sear the swordfish in the oil for 4 minutes a side, to 145°F (63°C), and serve on top.

Garlic shrimp with quinoa and zucchini:
  minutes: 22
  grams:
    quinoa: 80
    shrimp: 170
    zucchini: 200
    olive_oil: 14
    lemon: 24
    garlic: 6
    parsley: 8
  steps:
    - Simmer the quinoa for 15 minutes and drain.
    - Brown the sliced zucchini in the oil, then add the garlic and shrimp for 4 minutes, until
      opaque.
    - Add the lemon juice and parsley and spoon over the quinoa.

Mussels in tomato broth with toast:
  minutes: 20
  grams:
    canned_tomatoes: 240
    mussels: 130
    white_beans: 100
    bread: 40
    olive_oil: 11
    garlic: 6
    parsley: 8
  steps:
    - Sizzle the garlic in the oil, then simmer with the tomatoes, beans and half a mug of water for
      10 minutes.
    - Add the mussels for 4 minutes, until steaming hot.
    - Scatter with parsley and serve with the toasted bread.

Lemon and thyme chicken with roast vegetables:
  minutes: 40
  grams:
    potato: 260
    chicken: 170
    carrot: 120
    broccoli: 90
    olive_oil: 14
    lemon: 24
    thyme: 1
  steps:
    - Roast the chopped potatoes and carrots in half of the oil at 425°F (220°C) for 12 minutes.
    - Coat the chicken and broccoli in the remaining oil, lemon juice and thyme.
    - Add to the pan and roast for 22 minutes, to 165°F (74°C).

Chicken and spinach curry:
  minutes: 30
  grams:
    rice: 65
    chicken: 160
    canned_tomatoes: 160
    spinach: 80
    yogurt: 60
    onion: 55
    olive_oil: 9
    curry_powder: 5
  steps:
    - Boil the rice for 25 minutes and drain.
    - Brown the chopped onion and cubed chicken in the oil with the curry powder. Add the tomatoes
      and simmer for 12 minutes, to 165°F (74°C).
    - Wilt in the spinach, stir in the yogurt off the heat and serve on the rice.

Chicken fajitas:
  minutes: 22
  grams:
    corn_tortillas: 104
    chicken: 160
    bell_pepper: 120
    onion: 55
    avocado: 50
    olive_oil: 8
    lime: 16
    paprika: 2
  steps:
    - Slice the chicken, pepper and onion and toss with the oil and paprika.
    - Sear in a very hot pan for 9 minutes, until the chicken reaches 165°F (74°C).
    - Serve in the warmed tortillas with the avocado and lime juice.

Chicken souvlaki with tzatziki:
  minutes: 25
  grams:
    pita: 64
    chicken: 180
    yogurt: 110
    cucumber: 100
    tomatoes: 110
    olive_oil: 12
    lemon: 24
    oregano: 1
  steps:
    - Toss the cubed chicken with the oil, lemon juice and oregano, and broil for 12 minutes,
      turning, to 165°F (74°C).
    - Grate the cucumber, squeeze it dry and stir it into the yogurt.
    - Serve in the warm pita with the tomatoes.

Turkey meatballs with tomato pasta:
  minutes: 30
  grams:
    pasta: 70
    turkey: 150
    canned_tomatoes: 200
    spinach: 50
    olive_oil: 7
    garlic: 3
    oregano: 1
  steps:
    - Mix the turkey with the oregano and grated garlic, roll into small balls and brown in the oil.
    - Add the tomatoes and simmer for 12 minutes, to 165°F (74°C), then wilt in the spinach.
    - Boil the pasta and serve underneath.

Beef and bean chili:
  minutes: 35
  grams:
    beef: 130
    kidney_beans: 170
    canned_tomatoes: 200
    bell_pepper: 120
    corn: 70
    olive_oil: 7
    cumin: 2
    chili_flakes: 0.5
  steps:
    - Brown the beef and diced pepper in the oil with the spices.
    - Add the tomatoes, beans, corn and half a mug of water, and simmer for 25 minutes.

Ginger beef and broccoli:
  minutes: 30
  grams:
    rice: 70
    steak: 150
    broccoli: 170
    olive_oil: 9
    soy_sauce: 15
    ginger: 6
  steps:
    - Boil the rice for 25 minutes and drain.
    - Stir-fry the thinly sliced steak in the oil until cooked through, and set it aside.
    - Cook the broccoli and ginger with a splash of water for 4 minutes, return the steak with the
      soy sauce and serve on the rice.

Steak with herb sauce and sweet potato:
  minutes: 35
  grams:
    sweet_potato: 280
    steak: 160
    green_beans: 110
    olive_oil: 15
    parsley: 12
    lemon: 12
    garlic: 3
  steps:
    - Roast the sweet potato wedges in a third of the oil at 425°F (220°C) for 28 minutes, adding
      the beans for the last 10.
    - Sear the steak for 4 to 5 minutes a side, to 145°F (63°C), and rest it for 3 minutes.
    - Chop the parsley and garlic into the lemon juice and remaining oil, and spoon over.

Mustard pork with apple and cabbage:
  minutes: 30
  grams:
    potato: 240
    pork: 170
    cabbage: 140
    apple: 90
    olive_oil: 12
    mustard: 10
  steps:
    - Boil the potatoes for 15 minutes.
    - Slice the pork thickly and cook in the oil for 4 minutes a side, to 145°F (63°C), then rest
      it.
    - Soften the shredded cabbage and apple in the pan with the mustard and a splash of water, and
      serve together.

Balsamic chicken livers on polenta:
  minutes: 25
  grams:
    polenta: 70
    chicken_livers: 150
    onion: 110
    spinach: 60
    olive_oil: 12
    balsamic: 15
  steps:
    - Brown the sliced onion in the oil, add the trimmed livers and cook for 8 minutes, to 165°F
      (74°C).
    - Add the vinegar and spinach and toss until glossy.
    - Stir the polenta into four times its volume of boiling water for 5 minutes, and serve
      underneath.
