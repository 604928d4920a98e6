import { useTranslation } from 'react-i18next';
import { Card, Text } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { joinDetails } from '../../../utils/text';

/** An alert or a follow-up may need the member reached outside the app. */
export function MemberContact({ member }) {
  const { t } = useTranslation('reviews');
  const { tw } = useAppTheme();
  return (
    <Card style={tw`gap-1.5`}>
      <Text role="heading" variant="overline" color="muted">
        {t('facts.contact')}
      </Text>
      <Text selectable>
        {joinDetails(member.profile.firstName, member.email)}
      </Text>
    </Card>
  );
}
