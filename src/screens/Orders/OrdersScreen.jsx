import Plus from 'lucide-react-native/icons/plus';
import TestTubes from 'lucide-react-native/icons/test-tubes';
import { useTranslation } from 'react-i18next';
import { useGetOrdersInfiniteQuery } from '../../api/orders';
import { EmptyView, IconButton, PagedList, Screen } from '../../components';
import { useAppTheme } from '../../context/AppThemeContext';
import { OrderCard } from './components/OrderCard';

export function OrdersScreen({ navigation }) {
  const { t } = useTranslation('orders');
  const { tw } = useAppTheme();
  const ordersQuery = useGetOrdersInfiniteQuery();
  const bookAction = {
    label: t('book.title'),
    onPress: () => navigation.navigate('BookDraw'),
  };

  return (
    <Screen
      title={t('list.title')}
      scrolls={false}
      headerRight={<IconButton icon={Plus} {...bookAction} />}
    >
      <PagedList
        query={ordersQuery}
        empty={
          <EmptyView
            icon={TestTubes}
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
            action={bookAction}
          />
        }
        renderItem={({ item }) => <OrderCard order={item} />}
        contentContainerStyle={tw`gap-3`}
      />
    </Screen>
  );
}
