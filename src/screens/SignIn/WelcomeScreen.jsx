import Droplet from 'lucide-react-native/icons/droplet';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { Gradient, Notice, Text } from '../../components';
import { useAppTheme } from '../../context/AppThemeContext';
import { selectSessionStatus } from '../../store/session';
import { EmailForm } from './components/EmailForm';
import { ProviderButtons } from './components/ProviderButtons';
import { TrendIllustration } from './components/TrendIllustration';

// Below this window height the illustration would push the sign-in buttons off screen.
const MIN_ILLUSTRATED_HEIGHT = 780;
const NOTICE_KEYS_BY_STATUS = {
  expired: 'sessionExpired',
  deleted: 'accountDeleted',
};

export function WelcomeScreen() {
  const { t } = useTranslation('signIn');
  const { tw, colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const isTall = height / fontScale >= MIN_ILLUSTRATED_HEIGHT;
  const noticeKey = NOTICE_KEYS_BY_STATUS[useSelector(selectSessionStatus)];

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[tw`flex-1 bg-brandTint`, { paddingTop: insets.top }]}
    >
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={tw`grow`}
      >
        <View style={tw`grow gap-5 px-7 pb-6 pt-4`}>
          <View style={tw`flex-row items-center gap-2.5`}>
            <Gradient
              style={tw`h-10 w-10 items-center justify-center rounded-xl`}
            >
              <Droplet size={20} color={colors.white} />
            </Gradient>
            <Text variant="subtitle">{t('appName')}</Text>
          </View>
          <Text
            role="heading"
            variant={isTall ? 'display' : 'title'}
            maxFontSizeMultiplier={1.4}
            style={tw`max-w-72`}
          >
            {t('headline')}
          </Text>
          {noticeKey && <Notice message={t(noticeKey)} />}
          {isTall && !noticeKey && <TrendIllustration />}
        </View>
        <Gradient
          style={[
            tw`gap-3 rounded-t-[45px] px-7 pt-8`,
            { paddingBottom: insets.bottom + 12 },
          ]}
        >
          <EmailForm />
          <ProviderButtons />
          <Text
            variant="small"
            weight="regular"
            color="onHeroMuted"
            style={tw`mt-1 text-center`}
          >
            {t('disclaimer')}
          </Text>
        </Gradient>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
