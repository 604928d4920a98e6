import { useNavigation } from '@react-navigation/native';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ConfirmSheet } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { useIsOnline } from '../../../store/connection';
import { useOpenFoodProfile } from '../useOpenFoodProfile';

export function PlanActions({ overview, hasAccess, isCreating, onCreate }) {
  const { t } = useTranslation('mealPlan');
  const { tw } = useAppTheme();
  const navigation = useNavigation();
  const openFoodProfile = useOpenFoodProfile();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const count = overview.remainingPlanCount;
  const creationProps = {
    disabled: !isOnline || count === 0,
    isLoading: isCreating,
  };

  if (overview.needsAllergyAnswer) {
    return <Button label={t('allergies.answer')} onPress={openFoodProfile} />;
  }
  if (!overview.plan) {
    return (
      <Button label={t('create.first')} onPress={onCreate} {...creationProps} />
    );
  }
  return (
    <View style={tw`flex-row flex-wrap gap-2`}>
      {hasAccess && (
        <Button
          variant="secondary"
          label={t('create.again')}
          style={tw`grow`}
          onPress={() => setIsConfirming(true)}
          {...creationProps}
        />
      )}
      <Button
        icon={ShoppingBasket}
        label={t('shopping.title')}
        style={tw`grow-6`}
        onPress={() => navigation.navigate('ShoppingList')}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('create.confirmTitle')}
        message={t('create.confirmMessage', { count })}
        confirmLabel={t('create.confirm')}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => {
          setIsConfirming(false);
          onCreate();
        }}
      />
    </View>
  );
}
