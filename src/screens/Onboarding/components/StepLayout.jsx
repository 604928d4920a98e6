import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  BackButton,
  Button,
  PageTitle,
  ProgressBar,
  Screen,
  SignOutButton,
} from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { STEPS } from '../steps';

export function StepLayout({
  stepIndex,
  name,
  title,
  message,
  onSkip,
  footer,
  children,
}) {
  const { t } = useTranslation('onboarding');
  const { tw } = useAppTheme();
  const stepNumber = stepIndex + 1;

  const header = (
    <View style={tw`flex-row items-center gap-3 px-4 py-2`}>
      {stepIndex === 0 ? <SignOutButton isCompact /> : <BackButton />}
      <ProgressBar
        progress={stepNumber / STEPS.length}
        label={t('progress')}
        style={tw`flex-1`}
      />
      <View style={tw`min-w-11`}>
        {onSkip && (
          <Button
            variant="link"
            size="small"
            label={t('actions.skip')}
            onPress={onSkip}
          />
        )}
      </View>
    </View>
  );

  return (
    <Screen
      header={header}
      footer={footer}
      offlineMessage={t('states.offlineSaving')}
    >
      <PageTitle
        overline={t('step', { stepNumber, stepCount: STEPS.length, name })}
        title={title}
        message={message}
      />
      {children}
    </Screen>
  );
}
