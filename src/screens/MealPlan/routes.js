import { MealPlanScreen } from './MealPlanScreen';
import { RecipeScreen } from './RecipeScreen';
import { ShoppingListScreen } from './ShoppingListScreen';

export const routes = [
  { name: 'MealPlan', component: MealPlanScreen, path: 'meal-plan' },
  { name: 'Recipe', component: RecipeScreen },
  { name: 'ShoppingList', component: ShoppingListScreen },
];
