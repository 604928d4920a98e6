import { useTranslation } from 'react-i18next';
import {
  useGetProfileQuery,
  useUpdateProfileMutation,
} from '../../api/profile';
import { ChoiceField, QueryState, Screen } from '../../components';
import { useAppTheme } from '../../context/AppThemeContext';
import { useFlashMessage } from '../../context/FlashMessageContext';

/** Saves on selection, and shows the new choice while the request runs. */
function UnitChoice({ name, values, profile }) {
  const { t } = useTranslation('settings');
  const { tw } = useAppTheme();
  const { showError } = useFlashMessage();
  const [updateProfile, { isLoading, originalArgs }] =
    useUpdateProfileMutation();

  return (
    <ChoiceField
      label={t(`units.${name}.title`)}
      options={values.map(value => ({
        value,
        ...t(`units.${name}.${value}`, { returnObjects: true }),
      }))}
      value={isLoading ? originalArgs[name] : profile[name]}
      onChange={value =>
        updateProfile({ [name]: value })
          .unwrap()
          .catch(showError)
      }
      style={tw`mb-3`}
    />
  );
}

export function UnitsScreen() {
  const { t } = useTranslation('settings');
  const profileQuery = useGetProfileQuery();

  return (
    <Screen
      title={t('rows.Units.title')}
      offlineMessage={t('states.offlineSaving')}
    >
      <QueryState query={profileQuery}>
        {profile => (
          <>
            <UnitChoice
              name="unitSystem"
              values={['metric', 'us']}
              profile={profile}
            />
            <UnitChoice
              name="labUnitSystem"
              values={['us', 'si']}
              profile={profile}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
