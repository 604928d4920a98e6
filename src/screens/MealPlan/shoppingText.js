export function getAmount(ingredient, unitSystem) {
  return unitSystem === 'us' ? ingredient.usAmount : ingredient.metricAmount;
}

/** Returns the unchecked items as plain text, grouped by aisle. */
export function formatShoppingList(plan, unitSystem, t) {
  const sections = plan.shoppingList.flatMap(({ aisle, items }) => {
    const lines = items
      .filter(item => !plan.checkedIngredientIds.includes(item.id))
      .map(item => `- ${item.name}: ${getAmount(item, unitSystem)}`);
    return lines.length > 0
      ? [[t(`shopping.aisles.${aisle}`), ...lines].join('\n')]
      : [];
  });
  return [t('shopping.title'), ...sections].join('\n\n');
}
