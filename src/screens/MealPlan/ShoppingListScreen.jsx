import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Share from 'lucide-react-native/icons/share';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../api/account';
import {
  useCheckShoppingItemMutation,
  useGetMealPlanQuery,
} from '../../api/mealPlans';
import {
  Card,
  ChipBar,
  IconButton,
  ListCard,
  ProgressBar,
  Screen,
  SectionHeader,
  Text,
  Touchable,
} from '../../components';
import { useAppTheme } from '../../context/AppThemeContext';
import { useFlashMessage } from '../../context/FlashMessageContext';
import { useServices } from '../../context/ServicesContext';
import { CurrentPlan } from './components/CurrentPlan';
import { formatShoppingList, getAmount } from './shoppingText';

const UNIT_SYSTEMS = ['metric', 'us'];

function ShoppingRow({ plan, item, unitSystem }) {
  const { tw, colors } = useAppTheme();
  const { showError } = useFlashMessage();
  const [checkItem] = useCheckShoppingItemMutation();
  const isChecked = plan.checkedIngredientIds.includes(item.id);
  const Icon = isChecked ? CircleCheck : Circle;

  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      style={tw`min-h-12 flex-row items-center gap-3 py-2`}
      onPress={() =>
        checkItem({
          planId: plan.id,
          ingredientId: item.id,
          isChecked: !isChecked,
        })
          .unwrap()
          .catch(showError)
      }
    >
      <Icon size={24} color={isChecked ? colors.success : colors.outline} />
      <Text
        color={isChecked ? 'muted' : 'text'}
        style={[tw`flex-1`, isChecked && tw`line-through`]}
      >
        {item.name}
      </Text>
      <Text weight="medium" color="muted">
        {getAmount(item, unitSystem)}
      </Text>
    </Touchable>
  );
}

function ShoppingProgress({ plan }) {
  const { t } = useTranslation('mealPlan');
  const { tw } = useAppTheme();
  const items = plan.shoppingList.flatMap(aisle => aisle.items);
  const checkedCount = items.filter(item =>
    plan.checkedIngredientIds.includes(item.id),
  ).length;
  const label = t('shopping.progress', {
    checkedCount,
    itemCount: items.length,
  });
  return (
    <Card style={tw`gap-3`}>
      <Text variant="heading">{label}</Text>
      <ProgressBar label={label} progress={checkedCount / items.length} />
    </Card>
  );
}

export function ShoppingListScreen() {
  const { t } = useTranslation('mealPlan');
  const { files } = useServices();
  const { showError } = useFlashMessage();
  const account = useAccount();
  const [unitSystem, setUnitSystem] = useState(account.unitSystem);
  const planQuery = useGetMealPlanQuery();
  const currentPlan = planQuery.currentData?.plan;

  function shareList() {
    const message = formatShoppingList(currentPlan, unitSystem, t);
    files.shareText({ title: t('shopping.title'), message }).catch(showError);
  }

  return (
    <Screen
      title={t('shopping.title')}
      offlineMessage={t('shopping.offline')}
      headerRight={
        currentPlan && (
          <IconButton
            icon={Share}
            label={t('shopping.share')}
            onPress={shareList}
          />
        )
      }
      onRefresh={planQuery.refetch}
    >
      <CurrentPlan query={planQuery}>
        {plan => (
          <>
            <ShoppingProgress plan={plan} />
            <ChipBar
              value={unitSystem}
              onChange={setUnitSystem}
              options={UNIT_SYSTEMS.map(value => ({
                value,
                label: t(`shopping.units.${value}`),
              }))}
            />
            {plan.shoppingList.map(({ aisle, items }) => (
              <Fragment key={aisle}>
                <SectionHeader
                  variant="overline"
                  title={t(`shopping.aisles.${aisle}`)}
                />
                <ListCard>
                  {items.map(item => (
                    <ShoppingRow
                      key={item.id}
                      plan={plan}
                      item={item}
                      unitSystem={unitSystem}
                    />
                  ))}
                </ListCard>
              </Fragment>
            ))}
          </>
        )}
      </CurrentPlan>
    </Screen>
  );
}
