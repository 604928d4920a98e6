import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useGetFocusAreasQuery,
  useSaveFocusAreasMutation,
} from '../../api/profile';
import {
  Button,
  DiscardGuard,
  QueryState,
  Screen,
  SkeletonList,
  Text,
} from '../../components';
import { useFlashMessage } from '../../context/FlashMessageContext';
import { FocusAreaCard } from './components/FocusAreaCard';

export function FocusAreasScreen({ route, navigation }) {
  const isOnboarding = route.params?.isOnboarding ?? false;
  const { t } = useTranslation('focusAreas');
  const { showMessage, showError } = useFlashMessage();
  const focusAreasQuery = useGetFocusAreasQuery();
  const [saveFocusAreas, { isLoading }] = useSaveFocusAreasMutation();
  const [editsByArea, setEditsByArea] = useState({});
  const [isFinished, setIsFinished] = useState(false);
  const edits = Object.values(editsByArea);

  // Leaving in an effect lets the render with `isFinished` release the guard first.
  useEffect(() => {
    if (isFinished && isOnboarding) {
      navigation.replace('Membership', { isOnboarding });
    } else if (isFinished) {
      showMessage(t('saved'));
      navigation.goBack();
    }
  }, [isFinished, isOnboarding, navigation, showMessage, t]);

  async function saveEdits() {
    const { error } = edits.length > 0 ? await saveFocusAreas(edits) : {};
    if (error) {
      showError(error);
    } else {
      setIsFinished(true);
    }
  }

  function renderCard(setting) {
    return (
      <FocusAreaCard
        key={setting.area}
        setting={editsByArea[setting.area] ?? setting}
        onChange={edit => setEditsByArea({ ...editsByArea, [edit.area]: edit })}
      />
    );
  }

  return (
    <Screen
      title={t('title')}
      headerVariant={isOnboarding ? 'plain' : 'back'}
      offlineMessage={t('states.offlineSaving')}
      footer={
        <Button
          label={t(isOnboarding ? 'actions.continue' : 'actions.save')}
          disabled={!isOnboarding && edits.length === 0}
          isLoading={isLoading}
          onPress={saveEdits}
        />
      }
    >
      <Text color="muted">{t('message')}</Text>
      <QueryState
        query={focusAreasQuery}
        skeleton={<SkeletonList rowCount={8} />}
      >
        {focusAreas => focusAreas.items.map(renderCard)}
      </QueryState>
      <DiscardGuard isActive={edits.length > 0 && !isFinished} />
    </Screen>
  );
}
