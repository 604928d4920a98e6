import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Salad from 'lucide-react-native/icons/salad';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { Card, IconTile } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { HoldReasons } from './HoldReasons';
import { ReviewHeading } from './ReviewHeading';

const URGENT_TILE = { icon: TriangleAlert, tone: 'danger' };
const TILES_BY_ITEM_TYPE = {
  message: { icon: MessageCircle, tone: 'primary' },
  nextstep: { icon: ListChecks, tone: 'clinician' },
  mealplan: { icon: Salad, tone: 'success' },
};

export function QueueCard({ item }) {
  const { tw } = useAppTheme();
  const navigation = useNavigation();
  const isUrgent = item.section === 'urgent';
  return (
    <Card
      style={tw.style('gap-3', isUrgent && 'border-danger')}
      onPress={() => navigation.navigate('ReviewDetail', { reviewId: item.id })}
    >
      <View style={tw`flex-row items-center gap-3`}>
        <IconTile
          {...(isUrgent ? URGENT_TILE : TILES_BY_ITEM_TYPE[item.itemType])}
        />
        <ReviewHeading item={item} style={tw`flex-1`} />
      </View>
      <HoldReasons reasons={item.holdReasons} />
    </Card>
  );
}
