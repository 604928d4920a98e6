function buildIngredient(name, color, [metricAmount, usAmount]) {
  return { id: name.toLowerCase(), name, color, metricAmount, usAmount };
}

const oats = buildIngredient('Oats', 'tan', ['55 g', '¾ cup']);
const blueberries = buildIngredient('Blueberries', 'purple', [
  '100 g',
  '⅔ cup',
]);
const lentils = buildIngredient('Lentils', 'brown', ['200 g', '1 cup']);
const spinach = buildIngredient('Spinach', 'green', ['90 g', '3 cups']);
const salmon = buildIngredient('Salmon', 'coral', ['140 g', '5 oz']);

export function buildMeal(mealType, name, ingredients = [lentils, spinach]) {
  return {
    mealType,
    name,
    minutes: 20,
    reasons: [
      'A recipe rich in iron from lentils and spinach, for your low ferritin.',
    ],
    nutrition: {
      calories: 700,
      protein: 35,
      carbohydrate: 80,
      fat: 25,
      fiber: 14,
    },
    allergens: ingredients.includes(salmon) ? ['fish'] : [],
    ingredients,
    steps: ['Prepare the ingredients.', 'Cook until tender and serve.'],
  };
}

function buildDay(dayOfMonth) {
  return {
    date: `2026-12-${dayOfMonth}`,
    nutrition: {
      calories: 2100,
      protein: 105,
      carbohydrate: 240,
      fat: 75,
      fiber: 42,
    },
    meals: [
      buildMeal('breakfast', 'Blueberry overnight oats', [oats, blueberries]),
      buildMeal(
        'lunch',
        dayOfMonth % 2 ? 'Red lentil soup' : 'Lemony lentil salad',
      ),
      buildMeal('dinner', 'Roast salmon with lentils', [
        lentils,
        salmon,
        spinach,
      ]),
    ],
  };
}

export const plan = {
  id: '5f0c2b7a-91d4-4e36-8a57-c3e1d9b04f62',
  summary: 'Portions are sized to keep your weight steady.',
  calorieTarget: 2100,
  emphases: [
    {
      nutrient: 'iron',
      label: 'More iron',
      cause: 'your low ferritin',
      markerCode: 'ferritin',
    },
  ],
  isReviewed: false,
  clinicianNote: null,
  days: [14, 15, 16, 17, 18, 19, 20].map(buildDay),
  shoppingList: [
    { aisle: 'produce', items: [blueberries, spinach] },
    { aisle: 'meat_and_fish', items: [salmon] },
    { aisle: 'grains', items: [lentils, oats] },
  ],
  checkedIngredientIds: ['lentils', 'oats'],
};

export const overview = {
  plan,
  outdatedReason: null,
  latestState: 'released',
  needsAllergyAnswer: false,
  uncheckedAllergies: [],
  remainingPlanCount: 4,
};

export const responses = {
  'GET /mealplans/current': overview,
  'POST /mealplans': overview,
  'POST /mealplans/{plan_id}/swaps': overview,
  'PUT /mealplans/{plan_id}/shopping-list/{ingredient_id}': null,
};
