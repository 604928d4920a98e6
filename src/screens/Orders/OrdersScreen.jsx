import Plus from 'lucide-react-native/icons/plus';
import TestTubes from 'lucide-react-native/icons/test-tubes';
import { useTranslation } from 'react-i18next';
import { useGetOrdersInfiniteQuery } from '../../api/orders';
import { EmptyState, IconButton, PagedList, Screen } from '../../components';
import { useTheme } from '../../context/ThemeContext';
import { OrderCard } from './components/OrderCard';

export function OrdersScreen({ navigation }) {
  const { t } = useTranslation('orders');
  const { tw } = useTheme();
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
          <EmptyState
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
