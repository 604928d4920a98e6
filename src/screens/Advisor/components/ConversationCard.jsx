import MessageCircle from 'lucide-react-native/icons/message-circle';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { formatRelativeDay } from '../../../utils/dates';

export function ConversationCard({ conversation, onPress }) {
  const { t } = useTranslation('advisor');
  const { tw } = useAppTheme();
  const { title, updatedAt, hasHeldAnswer } = conversation;
  const day = formatRelativeDay(updatedAt);
  return (
    <Card style={tw`py-0.5`}>
      <ListRow
        icon={hasHeldAnswer ? Stethoscope : MessageCircle}
        tone={hasHeldAnswer ? 'clinician' : 'primary'}
        title={title}
        maxTitleLines={2}
        subtitle={hasHeldAnswer ? t('conversations.held', { day }) : day}
        onPress={onPress}
      />
    </Card>
  );
}
