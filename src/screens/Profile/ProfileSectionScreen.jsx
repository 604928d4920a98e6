import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetProfileQuery } from '../../api/profile';
import {
  Button,
  DiscardGuard,
  QueryState,
  Screen,
  Text,
} from '../../components';
import { useFlashMessage } from '../../context/FlashMessageContext';
import { SectionQuestions } from './components/SectionQuestions';
import { SECTIONS } from './sections';
import { useSectionForm } from './useSectionForm';

function SectionEditor({ title, section, profile, navigation }) {
  const { t } = useTranslation('profile');
  const { showMessage } = useFlashMessage();
  const { form, submitSection, isSaving, isSaved } = useSectionForm({
    section,
    profile,
  });
  const { isDirty } = form.formState;

  // Leaving in an effect lets the render with `isSaved` release the guard first.
  useEffect(() => {
    if (isSaved) {
      showMessage(t('saved'));
      navigation.goBack();
    }
  }, [isSaved, navigation, showMessage, t]);

  return (
    <Screen
      title={title}
      offlineMessage={t('states.offlineSaving')}
      footer={
        <Button
          label={t('actions.save')}
          isLoading={isSaving}
          onPress={submitSection}
        />
      }
    >
      <Text color="muted">{t(`sections.${section.id}.message`)}</Text>
      <SectionQuestions section={section} profile={profile} form={form} />
      <DiscardGuard isActive={isDirty && !isSaved} />
    </Screen>
  );
}

export function ProfileSectionScreen({ route, navigation }) {
  const { t } = useTranslation('profile');
  const profileQuery = useGetProfileQuery();
  const section = SECTIONS.find(({ id }) => id === route.params.sectionId);
  const title = t(`sections.${section.id}.name`);

  if (!profileQuery.data) {
    return (
      <Screen title={title}>
        <QueryState query={profileQuery} />
      </Screen>
    );
  }
  return (
    <SectionEditor
      title={title}
      section={section}
      profile={profileQuery.data}
      navigation={navigation}
    />
  );
}
