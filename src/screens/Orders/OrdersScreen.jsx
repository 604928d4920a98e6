import Plus from 'lucide-react-native/icons/plus';
import TestTubes from 'lucide-react-native/icons/test-tubes';
import { useTranslation } from 'react-i18next';
import { useGetOrdersInfiniteQuery } from '../../api/orders';
import { getPageItems, loadNextPage } from '../../api/pagination';
import {
  EmptyState,
  IconButton,
  QueryState,
  Screen,
  ScreenList,
} from '../../components';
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
      <QueryState
        query={ordersQuery}
        isEmpty={data => getPageItems(data).length === 0}
        empty={
          <EmptyState
            icon={TestTubes}
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
            action={bookAction}
          />
        }
      >
        {data => (
          <ScreenList
            data={getPageItems(data)}
            renderItem={({ item }) => <OrderCard order={item} />}
            onEndReached={() => loadNextPage(ordersQuery)}
            onRefresh={ordersQuery.refetch}
            contentContainerStyle={tw`gap-3`}
          />
        )}
      </QueryState>
    </Screen>
  );
}
