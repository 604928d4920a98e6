import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppTheme } from '../context/AppThemeContext';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';

/** `action` holds the props of a `Button`. */
export function EmptyView({ icon, tone, title, message, action, children }) {
  const { tw } = useAppTheme();
  return (
    <View style={tw`grow items-center justify-center gap-2 px-6 py-10`}>
      <View style={tw`rounded-[26px] border border-border bg-card p-1.5`}>
        <IconTile icon={icon} tone={tone} size={64} />
      </View>
      <Text role="heading" variant="subtitle" style={tw`mt-2 text-center`}>
        {title}
      </Text>
      {message ? (
        <Text color="muted" style={tw`text-center`}>
          {message}
        </Text>
      ) : null}
      {action && <Button style={tw`mt-3 px-6`} {...action} />}
      {children}
    </View>
  );
}

export function LapsedState({ message }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyView
      icon={Lock}
      title={t('states.lapsedTitle')}
      message={message ?? t('states.lapsedMessage')}
      action={{
        label: t('states.lapsedAction'),
        onPress: () => navigation.navigate('Membership'),
      }}
    />
  );
}
