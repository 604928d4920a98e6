import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '../../../api/account';
import { Text } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { formatShortDate } from '../../../utils/dates';

export function MemberSummary({ style }) {
  const { t } = useTranslation();
  const { tw } = useAppTheme();
  const { firstName, email, membership } = useAccount();
  const name = firstName ?? email;
  const [initial] = name.toUpperCase();

  return (
    <View style={[tw`flex-row items-center gap-3`, style]}>
      <View
        aria-hidden
        style={tw`h-13 w-13 items-center justify-center rounded-2xl bg-action`}
      >
        <Text variant="subtitle" color="white" maxFontSizeMultiplier={1}>
          {initial}
        </Text>
      </View>
      <View style={tw`flex-1 gap-0.5`}>
        <Text variant="heading" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" color="neutral">
          {t(`membershipStatus.${membership.status}`, {
            date: membership.periodEnd && formatShortDate(membership.periodEnd),
          })}
        </Text>
      </View>
    </View>
  );
}
