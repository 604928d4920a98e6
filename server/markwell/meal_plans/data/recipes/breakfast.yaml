# Amounts are grams for one serving. Steps name no amounts, because portions are scaled.

Blueberry overnight oats:
  minutes: 5
  grams:
    oats: 55
    oat_milk: 180
    chia: 12
    blueberries: 100
    maple_syrup: 7
  steps:
    - Stir the oats, chia, oat milk and maple syrup together in a jar.
    - Cover and chill overnight, then top with the blueberries.

Apple pie oatmeal:
  minutes: 12
  grams:
    oats: 55
    oat_milk: 200
    apple: 180
    flaxseed: 10
    cinnamon: 1.5
  steps:
    - Grate half of the apple and dice the rest.
    - Simmer the oats, oat milk, grated apple and cinnamon for 6 minutes, stirring.
    - Stir in the flaxseed and top with the diced apple.

Black Forest oats:
  minutes: 10
  grams:
    oats: 55
    oat_milk: 200
    cherries: 110
    cocoa: 7
    hemp: 15
  steps:
    - Simmer the oats, oat milk and cocoa for 5 minutes, until creamy.
    - Warm the cherries in a small pan until they turn syrupy.
    - Spoon them over the oats and scatter with the hemp hearts.

Carrot cake oats:
  minutes: 12
  grams:
    oats: 50
    milk: 220
    carrot: 60
    raisins: 18
    walnuts: 15
    cinnamon: 1.5
  steps:
    - Finely grate the carrot.
    - Simmer it with the oats, milk, raisins and cinnamon for 7 minutes.
    - Crumble the walnuts over the top.

Peanut butter banana oatmeal:
  minutes: 8
  grams:
    oats: 50
    soy_milk: 220
    banana: 120
    peanut_butter: 16
  steps:
    - Mash half of the banana and simmer it with the oats and soy milk for 5 minutes.
    - Swirl in the peanut butter and top with the remaining banana, sliced.

Pear and ginger millet porridge:
  minutes: 25
  grams:
    millet: 55
    rice_milk: 200
    pear: 180
    pumpkin_seeds: 16
    ginger: 3
  steps:
    - Simmer the millet with the rice milk, the same amount of water and the grated ginger for 20
      minutes.
    - Dice the pear and stir in half for the last 5 minutes.
    - Top with the remaining pear and the pumpkin seeds.

Peach and cinnamon quinoa bowl:
  minutes: 20
  grams:
    quinoa: 55
    rice_milk: 180
    peach: 150
    hemp: 20
    cinnamon: 1
  steps:
    - Rinse the quinoa, then simmer it, covered, with the rice milk and cinnamon for 15 minutes.
    - Slice the peach and sear it in a dry nonstick pan for 2 minutes.
    - Pile it on the quinoa with the hemp hearts.

Raspberry buckwheat porridge:
  minutes: 18
  grams:
    buckwheat: 60
    rice_milk: 200
    raspberries: 100
    sunflower_seeds: 18
    maple_syrup: 7
  steps:
    - Simmer the buckwheat in the rice milk, covered, for 12 minutes, adding water if it dries out.
    - Crush half of the raspberries with the maple syrup and ripple them through.
    - Finish with the whole raspberries and the sunflower seeds.

Mango and lime chia pudding:
  minutes: 5
  grams:
    chia: 40
    rice_milk: 220
    mango: 165
    hemp: 15
    lime: 8
  steps:
    - Whisk the chia into the rice milk, wait 5 minutes and whisk again.
    - Chill overnight, with the mango thawing beside it.
    - Top with the mango, the hemp hearts and a squeeze of lime.

Chocolate strawberry chia pot:
  minutes: 5
  grams:
    chia: 36
    soy_milk: 240
    strawberries: 150
    cocoa: 7
    almonds: 14
    maple_syrup: 14
  steps:
    - Whisk the chia, cocoa, maple syrup and soy milk until smooth.
    - Chill overnight, then layer with the sliced strawberries and chopped almonds.

Apricot and seed muesli:
  minutes: 8
  grams:
    oats: 50
    oat_milk: 180
    apricots: 32
    pumpkin_seeds: 16
    flaxseed: 7
  steps:
    - Toast the oats and pumpkin seeds in a dry pan for 4 minutes, then let them cool.
    - Mix with the chopped apricots and flaxseed, and pour on the oat milk.

Bircher muesli with apple and almonds:
  minutes: 8
  grams:
    oats: 45
    yogurt: 150
    apple: 180
    almonds: 15
    lemon: 6
  steps:
    - Stir the oats into the yogurt with a splash of water and chill overnight.
    - Grate in the apple, add the lemon juice and top with the chopped almonds.

Berry and walnut yogurt bowl:
  minutes: 5
  grams:
    yogurt: 250
    blueberries: 75
    raspberries: 60
    walnuts: 22
    honey: 10
  steps:
    - Toast the walnuts in a dry pan for 3 minutes.
    - Spoon the berries over the yogurt, then add the walnuts and honey.

Kiwi and pumpkin seed parfait:
  minutes: 7
  grams:
    yogurt: 220
    kiwi: 140
    oats: 25
    pumpkin_seeds: 16
    honey: 7
  steps:
    - Toast the oats and pumpkin seeds for 3 minutes and stir in the honey.
    - Layer in a glass with the yogurt and sliced kiwi.

Peaches with cottage cheese and almonds:
  minutes: 5
  grams:
    cottage_cheese: 225
    peach: 150
    almonds: 22
    honey: 10
    cinnamon: 0.6
  steps:
    - Slice the peach over the cottage cheese.
    - Add the chopped almonds, the honey and a dusting of cinnamon.

Green mango smoothie bowl:
  minutes: 7
  grams:
    spinach: 45
    mango: 165
    banana: 120
    rice_milk: 150
    hemp: 25
  steps:
    - Blend the spinach, frozen mango, half of the banana and the rice milk until thick.
    - Top with the remaining banana and the hemp hearts.

Cherry almond smoothie:
  minutes: 5
  grams:
    cherries: 140
    soy_milk: 280
    banana: 120
    almonds: 22
    flaxseed: 7
  steps:
    - Blend the almonds, flaxseed and soy milk until smooth.
    - Add the frozen cherries and banana and blend again.

Strawberry and orange sunrise smoothie:
  minutes: 5
  grams:
    strawberries: 150
    orange: 130
    yogurt: 200
    oats: 30
    chia: 12
  steps:
    - Peel the orange and hull the strawberries.
    - Blend everything with a splash of cold water, and let it thicken for 2 minutes.

Banana oat pancakes:
  minutes: 15
  grams:
    oats: 45
    eggs: 100
    banana: 120
    blueberries: 75
    olive_oil: 3
  steps:
    - Blend the oats, eggs and banana to a batter.
    - Cook spoonfuls in the oil over medium heat for 2 minutes a side, until set through.
    - Serve with the blueberries.

Cottage cheese pancakes with raspberries:
  minutes: 15
  grams:
    oats: 40
    cottage_cheese: 110
    eggs: 100
    raspberries: 90
    olive_oil: 3
  steps:
    - Blend the oats, cottage cheese and eggs.
    - Cook small pancakes in the oil for 2 to 3 minutes a side, until set through.
    - Crush the raspberries and spoon them over.

Cinnamon French toast with strawberries:
  minutes: 12
  grams:
    bread: 80
    eggs: 100
    milk: 60
    strawberries: 120
    olive_oil: 4
    cinnamon: 1
  steps:
    - Beat the eggs with the milk and cinnamon, and soak the bread in it.
    - Cook in the oil for 3 minutes a side, until golden and set through.
    - Top with the sliced strawberries.

Spinach and feta omelet:
  minutes: 10
  grams:
    eggs: 150
    spinach: 60
    feta: 28
    bread: 40
    olive_oil: 4
  steps:
    - Wilt the spinach in the oil, then pour in the beaten eggs.
    - Crumble on the feta, cook until set and fold.
    - Serve with the bread, toasted.

Shakshuka with white beans:
  minutes: 22
  grams:
    canned_tomatoes: 200
    eggs: 100
    white_beans: 100
    bell_pepper: 120
    olive_oil: 7
    cumin: 1
    paprika: 1
  steps:
    - Soften the sliced pepper in the oil with the spices for 5 minutes.
    - Add the tomatoes and beans and simmer for 6 minutes.
    - Crack in the eggs, cover and cook for 8 minutes, until the yolks are firm.

Mushroom and thyme scramble on toast:
  minutes: 12
  grams:
    eggs: 100
    mushrooms: 140
    bread: 80
    olive_oil: 7
    thyme: 0.5
  steps:
    - Brown the sliced mushrooms in the oil with the thyme.
    - Lower the heat, add the beaten eggs and stir until set.
    - Pile onto the toasted bread.

Huevos rancheros:
  minutes: 15
  grams:
    corn_tortillas: 52
    eggs: 100
    black_beans: 100
    tomatoes: 100
    olive_oil: 5
    lime: 8
    cilantro: 4
  steps:
    - Chop the tomatoes with the cilantro and lime juice.
    - Warm the tortillas and the beans, and fry the eggs in the oil until firm.
    - Stack the beans, eggs and salsa on the tortillas.

Pea and mint frittata:
  minutes: 20
  grams:
    eggs: 150
    potato: 150
    peas: 80
    olive_oil: 6
    mint: 4
  steps:
    - Dice the potatoes small and boil for 7 minutes, adding the peas for the last 2.
    - Drain and sizzle in the oil, then pour in the eggs beaten with the mint.
    - Cover and cook gently for 8 minutes, until set.

Smoked salmon and dill toast:
  minutes: 7
  grams:
    bread: 80
    smoked_salmon: 85
    cottage_cheese: 90
    cucumber: 75
    dill: 2
    lemon: 6
  steps:
    - Toast the bread and spread it with the cottage cheese.
    - Layer on the sliced cucumber and salmon, then add the dill and lemon juice.

Sardines and tomatoes on toast:
  minutes: 8
  grams:
    bread: 80
    sardines: 85
    tomatoes: 120
    parsley: 4
    lemon: 12
  steps:
    - Blister the halved tomatoes in a hot pan, then warm the sardines beside them.
    - Crush both onto the toasted bread and finish with parsley and lemon juice.

Avocado and white bean toast:
  minutes: 7
  grams:
    bread: 80
    avocado: 70
    white_beans: 90
    lemon: 12
    chili_flakes: 0.5
  steps:
    - Mash the avocado and beans with the lemon juice.
    - Heap onto the toasted bread and sprinkle with chili flakes.

Hummus and tomato breakfast pita:
  minutes: 6
  grams:
    pita: 64
    hummus: 75
    tomatoes: 110
    cucumber: 75
    pumpkin_seeds: 10
  steps:
    - Warm the pita, split it and spread the hummus inside.
    - Fill with the chopped tomatoes and cucumber and the pumpkin seeds.

Golden tofu scramble:
  minutes: 12
  grams:
    tofu: 160
    spinach: 60
    corn_tortillas: 52
    tomatoes: 75
    olive_oil: 5
    nutritional_yeast: 5
    turmeric: 1
  steps:
    - Crumble the tofu into the hot oil with the turmeric and cook for 5 minutes.
    - Stir in the halved tomatoes, spinach and nutritional yeast until wilted.
    - Serve with the warmed tortillas.

Maple tempeh and sweet potato skillet:
  minutes: 20
  grams:
    sweet_potato: 200
    tempeh: 100
    kale: 50
    olive_oil: 6
    maple_syrup: 7
    paprika: 1
  steps:
    - Dice the sweet potato small and cook it in the oil, covered, for 10 minutes.
    - Add the sliced tempeh and paprika and brown for 5 minutes.
    - Toss in the kale and maple syrup until glossy.

Chickpea pancake with spinach and tomato:
  minutes: 15
  grams:
    chickpea_flour: 75
    spinach: 45
    tomatoes: 110
    olive_oil: 9
    nutritional_yeast: 5
    cumin: 1
  steps:
    - Whisk the flour, nutritional yeast and cumin with enough water to make a pourable batter.
    - Add the chopped spinach and cook in the oil for 4 minutes a side, until cooked through.
    - Top with the chopped tomatoes.

Sweet potato and black bean hash:
  minutes: 20
  grams:
    sweet_potato: 200
    black_beans: 120
    bell_pepper: 60
    avocado: 35
    olive_oil: 6
    paprika: 1
  steps:
    - Dice the sweet potato and pepper and cook in the oil, covered, for 12 minutes.
    - Add the beans and paprika and let everything crisp for 4 minutes.
    - Top with the sliced avocado.

Creamy polenta with garlic mushrooms:
  minutes: 15
  grams:
    polenta: 60
    mushrooms: 140
    white_beans: 80
    spinach: 30
    olive_oil: 8
    nutritional_yeast: 5
    garlic: 3
  steps:
    - Whisk the polenta into four times its volume of boiling water and stir for 5 minutes. Add the
      nutritional yeast.
    - Brown the sliced mushrooms and garlic in the oil, then add the beans and spinach.
    - Spoon over the polenta.

Smoky beans with crisp potatoes:
  minutes: 22
  grams:
    potato: 180
    white_beans: 130
    canned_tomatoes: 150
    olive_oil: 8
    maple_syrup: 5
    paprika: 2
  steps:
    - Dice the potatoes small and fry them in the oil for 15 minutes, turning often.
    - Meanwhile simmer the beans, tomatoes, paprika and maple syrup until thick.
    - Spoon the beans over the potatoes.

Black bean and avocado breakfast tacos:
  minutes: 10
  grams:
    corn_tortillas: 78
    black_beans: 120
    avocado: 55
    cabbage: 40
    lime: 16
    cumin: 1
  steps:
    - Warm the beans with the cumin and a splash of water, crushing them a little.
    - Toss the shredded cabbage with the lime juice.
    - Fill the warmed tortillas with the beans, cabbage and avocado.

Ginger rice bowl with peas and scallions:
  minutes: 35
  grams:
    rice: 65
    peas: 110
    mushrooms: 70
    scallions: 30
    hemp: 12
    olive_oil: 5
    ginger: 4
  steps:
    - Simmer the rice and sliced ginger in five times their volume of water for 30 minutes, until
      soft and soupy.
    - Brown the sliced mushrooms in the oil, add the peas and heat through.
    - Spoon over the rice with the scallions and hemp hearts.

Turkey and apple breakfast hash:
  minutes: 22
  grams:
    sweet_potato: 150
    turkey: 120
    apple: 90
    kale: 40
    olive_oil: 5
    thyme: 0.5
  steps:
    - Dice the sweet potato small and cook it in the oil, covered, for 8 minutes.
    - Add the turkey and thyme and brown until cooked through, 165°F (74°C).
    - Stir in the diced apple and kale for 3 minutes.

Egg and cheddar breakfast wrap:
  minutes: 10
  grams:
    wrap: 60
    eggs: 100
    cheddar: 20
    spinach: 30
    bell_pepper: 60
    olive_oil: 3
  steps:
    - Soften the diced pepper in the oil, add the spinach and beaten eggs, and stir until set.
    - Roll up in the wrap with the grated cheddar and toast, seam down, for a minute.
