import { BookDrawScreen } from './BookDrawScreen';
import { OrderDetailScreen } from './OrderDetailScreen';
import { OrdersScreen } from './OrdersScreen';
import { RescheduleDrawScreen } from './RescheduleDrawScreen';

export const routes = [
  { name: 'BookDraw', component: BookDrawScreen, path: 'book' },
  { name: 'Orders', component: OrdersScreen, path: 'orders' },
  {
    name: 'OrderDetail',
    component: OrderDetailScreen,
    path: 'orders/:orderId',
  },
  { name: 'RescheduleDraw', component: RescheduleDrawScreen },
];
