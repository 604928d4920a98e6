import { screen, userEvent } from '@testing-library/react-native';
import { account } from '../../../dev/api-stub/data/account';
import {
  buildMeal,
  overview,
  plan,
  responses,
} from '../../../dev/api-stub/data/mealPlans';
import { pressButton } from '../../../test/interactions';
import {
  renderScreen,
  replyNever,
  replyWithError,
} from '../../../test/renderScreen';
import { MealPlanScreen } from './MealPlanScreen';
import { RecipeScreen } from './RecipeScreen';
import { ShoppingListScreen } from './ShoppingListScreen';

const NO_PLAN = { plan: null, latestState: null };
const OUTDATED = { plan: null, outdatedReason: 'exclusions' };
const DINNER = { params: { dayIndex: 0, mealType: 'dinner' } };

function renderWithOverview(Component, changes, { routes, ...options } = {}) {
  return renderScreen(Component, {
    responses: {
      ...responses,
      'GET /mealplans/current': { ...overview, ...changes },
      ...routes,
    },
    ...options,
  });
}

describe('MealPlanScreen', () => {
  const renderPlan = (changes, options) =>
    renderWithOverview(MealPlanScreen, changes, options);

  test('loading shows a skeleton', async () => {
    await renderPlan(
      {},
      { routes: { 'GET /mealplans/current': replyNever() } },
    );

    expect(screen.getByRole('progressbar')).toBeVisible();
  });

  test('a failed load offers a retry', async () => {
    await renderPlan(
      {},
      { routes: { 'GET /mealplans/current': replyWithError(500) } },
    );

    expect(
      await screen.findByRole('button', { name: 'Try again' }),
    ).toBeVisible();
  });

  test('the first plan shows once it is created', async () => {
    await renderPlan(NO_PLAN);

    await pressButton('Plan my week');

    expect(await screen.findByText('Lemony lentil salad')).toBeVisible();
  });

  test('selecting a day shows its meals', async () => {
    await renderPlan();

    await userEvent.press(await screen.findByLabelText('Tuesday 15 December'));

    expect(screen.getByText('Red lentil soup')).toBeVisible();
  });

  test('a swap shows the replacement', async () => {
    const days = plan.days.map(day => ({
      ...day,
      meals: day.meals.with(1, buildMeal('lunch', 'Pea soup')),
    }));
    const routes = {
      [`POST /mealplans/${plan.id}/swaps`]: {
        ...overview,
        plan: { ...plan, days },
      },
    };
    await renderPlan({}, { routes });

    await pressButton('Swap Lemony lentil salad');

    expect(await screen.findByText('Pea soup')).toBeVisible();
  });

  test('replacing a plan asks first', async () => {
    const { api } = await renderPlan();

    await pressButton('New plan');

    expect(await screen.findByText(/4 more plans today/)).toBeVisible();
    expect(api.getRequests('POST /mealplans')).toEqual([]);
  });

  test('an unanswered allergy question leads to the profile', async () => {
    const { onNavigate } = await renderPlan({
      ...NO_PLAN,
      needsAllergyAnswer: true,
    });

    await pressButton('Answer in your profile');

    expect(onNavigate).toHaveBeenCalledWith('ProfileSection', {
      sectionId: 'food',
    });
  });

  test('too few recipes is explained', async () => {
    const refusal = replyWithError(422, 'too_few_recipes', {
      mealType: 'lunch',
    });
    await renderPlan(NO_PLAN, { routes: { 'POST /mealplans': refusal } });

    await pressButton('Plan my week');

    expect(await screen.findByText(/too few lunch recipes/)).toBeVisible();
  });

  test.each([
    ['held', { plan: null, latestState: 'held' }, /with a clinician/],
    ['rejected', { plan: null, latestState: 'rejected' }, /will follow up/],
    ['withdrawn', { plan: null, latestState: 'withdrawn' }, /profile changed/],
    ['outdated', OUTDATED, /no longer fits/],
    [
      'unchecked allergy',
      { uncheckedAllergies: ['Lupin'] },
      /check for: Lupin/,
    ],
  ])('the %s state has a notice', async (_name, changes, expectedText) => {
    await renderPlan(changes);

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  test.each([
    ['at the daily limit', { remainingPlanCount: 0 }, true],
    ['offline', {}, false],
  ])('a new plan is disabled %s', async (_name, changes, isOnline) => {
    const { setOnline } = await renderPlan(changes);
    const button = await screen.findByRole('button', { name: 'New plan' });

    await setOnline(isOnline);

    expect(button).toBeDisabled();
  });

  test('a lapsed member gets a read-only plan', async () => {
    const membership = {
      ...account.membership,
      status: 'expired',
      hasAccess: false,
    };
    await renderPlan({}, { account: { ...account, membership } });

    expect(await screen.findByText('Lemony lentil salad')).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Swap|New plan/ })).toBeNull();
  });
});

describe('RecipeScreen', () => {
  test('allergens are named', async () => {
    await renderWithOverview(RecipeScreen, {}, DINNER);

    expect(await screen.findByText('Contains fish')).toBeVisible();
  });

  test("amounts use the member's units", async () => {
    await renderWithOverview(
      RecipeScreen,
      {},
      { ...DINNER, account: { ...account, unitSystem: 'us' } },
    );

    expect(await screen.findByText('5 oz')).toBeVisible();
  });

  test('an outdated plan shows a warning in place of the recipe', async () => {
    await renderWithOverview(RecipeScreen, OUTDATED, DINNER);

    expect(await screen.findByText(/now rules out/)).toBeVisible();
  });
});

describe('ShoppingListScreen', () => {
  const CHECK_ROUTE = `PUT /mealplans/${plan.id}/shopping-list/spinach`;

  async function checkSpinach(reply) {
    await renderWithOverview(
      ShoppingListScreen,
      {},
      { routes: { [CHECK_ROUTE]: reply } },
    );
    await userEvent.press(await screen.findByText('Spinach'));
  }

  test('a check mark shows before the server answers', async () => {
    await checkSpinach(replyNever());

    expect(await screen.findByText('3 of 5 checked off')).toBeVisible();
  });

  test('a failed request removes the check mark', async () => {
    await checkSpinach(replyWithError(500));

    expect(await screen.findByText(/went wrong/)).toBeVisible();
    expect(screen.getByRole('checkbox', { name: /Spinach/ })).not.toBeChecked();
  });

  test('sharing sends the unchecked items in the selected units', async () => {
    const { services } = await renderWithOverview(ShoppingListScreen);

    await userEvent.press(await screen.findByText('US'));
    await pressButton('Share the list');

    expect(services.files.sharedTexts[0].message).toBe(
      'Shopping list\n\nFruit and vegetables\n- Blueberries: ⅔ cup\n- Spinach: 3 cups\n\nMeat and fish\n- Salmon: 5 oz',
    );
  });
});
