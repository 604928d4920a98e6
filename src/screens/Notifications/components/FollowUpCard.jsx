import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, Text } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { ClinicianNote } from '../../Advisor/components/ClinicianNote';

function getTitleKey({ isFollowUpOpen, reply }) {
  if (isFollowUpOpen) {
    return 'followUp.open';
  }
  return reply ? 'followUp.replied' : 'followUp.reviewed';
}

/** What a clinician wrote about a rejected draft or an urgent alert. */
export function FollowUpCard({ note }) {
  const { t } = useTranslation('notifications');
  const { tw } = useAppTheme();
  return (
    <Card style={tw`gap-3`}>
      <ListRow
        icon={Stethoscope}
        tone="clinician"
        title={t(getTitleKey(note))}
        subtitle={t('followUp.about', { context: note.itemType })}
        style={tw`min-h-0 py-0`}
      />
      <ClinicianNote note={note.note} />
      {note.reply ? <Text selectable>{note.reply}</Text> : null}
    </Card>
  );
}
