import { useTranslation } from 'react-i18next';
import { useGetMembershipQuery } from '../../api/membership';
import {
  Button,
  Notice,
  QueryState,
  Screen,
  Skeleton,
  SkeletonList,
  Text,
} from '../../components';
import { useAppTheme } from '../../context/AppThemeContext';
import { useFlashMessage } from '../../context/FlashMessageContext';
import { AddOnCatalogue } from './components/AddOnCatalogue';
import { BillingRows } from './components/BillingRows';
import { LegalRows } from './components/LegalRows';
import { PlanBenefits } from './components/PlanBenefits';
import { PlanHero } from './components/PlanHero';
import { PurchaseButton } from './components/PurchaseButton';
import { PurchaseNotice } from './components/PurchaseNotice';
import { hasAccess } from './membershipStatus';
import { openSubscriptionSettings } from './subscriptionSettings';
import { usePurchase } from './usePurchase';
import { useStorePrices } from './useStorePrices';

function JoinFooter({ membership, prices, checkout }) {
  const { t } = useTranslation('membership');
  const { tw } = useAppTheme();
  const { showMessage } = useFlashMessage();
  return (
    <>
      <PurchaseButton
        panel={membership.baseline}
        labelKey={membership.status === 'expired' ? 'plan.renew' : 'plan.join'}
        prices={prices}
        checkout={checkout}
        onPurchased={() => showMessage(t('plan.purchased'))}
      />
      <Text variant="caption" color="muted" style={tw`text-center`}>
        {t('plan.terms')}
      </Text>
    </>
  );
}

function StatusNotice({ membership: { status, store } }) {
  const { t } = useTranslation('membership');
  if (status !== 'grace' && status !== 'cancelled') {
    return null;
  }
  return (
    <Notice
      tone={status === 'grace' ? 'warning' : 'primary'}
      message={t(`plan.${status}.notice`)}
      action={{
        label: t(`plan.${status}.action`),
        onPress: () => openSubscriptionSettings(store),
      }}
    />
  );
}

function LoadedMembership({ query, screenProps, onBook }) {
  const { t } = useTranslation('membership');
  const membership = query.data;
  const prices = useStorePrices(membership);
  const checkout = usePurchase(membership);
  const canBook =
    !membership.baselineUsedForPeriod ||
    membership.addOns.some(addOn => addOn.creditCount > 0);

  const memberFooter = (canBook || checkout.outcome) && (
    <>
      <PurchaseNotice outcome={checkout.outcome} />
      {canBook && <Button label={t('book')} onPress={onBook} />}
    </>
  );
  const footer = hasAccess(membership) ? (
    memberFooter
  ) : (
    <JoinFooter membership={membership} prices={prices} checkout={checkout} />
  );

  return (
    <Screen {...screenProps} footer={footer} onRefresh={query.refetch}>
      <QueryState query={query}>
        {() => (
          <>
            <PlanHero
              membership={membership}
              price={prices.getPrice(membership.baseline)}
            />
            <StatusNotice membership={membership} />
            <PlanBenefits membership={membership} />
            <AddOnCatalogue membership={membership} prices={prices} />
            <BillingRows store={membership.store} checkout={checkout} />
            <LegalRows />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

export function MembershipScreen({ navigation, route }) {
  const { t } = useTranslation('membership');
  const query = useGetMembershipQuery();
  const isOnboarding = route.params?.isOnboarding;
  const isMember = query.data && hasAccess(query.data);

  const screenProps = {
    title: t('title'),
    offlineMessage: t('offline'),
    headerVariant: isOnboarding ? 'plain' : 'back',
    headerRight: isOnboarding && (
      <Button
        variant="link"
        size="small"
        label={t(isMember ? 'actions.done' : 'notNow')}
        onPress={() => navigation.goBack()}
      />
    ),
  };

  if (query.data) {
    return (
      <LoadedMembership
        query={query}
        screenProps={screenProps}
        onBook={() => navigation.popTo('BookDraw')}
      />
    );
  }
  return (
    <Screen {...screenProps}>
      <QueryState
        query={query}
        skeleton={
          <>
            <Skeleton height={200} radius={20} />
            <SkeletonList />
          </>
        }
      />
    </Screen>
  );
}
