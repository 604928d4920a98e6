import { useTranslation } from 'react-i18next';
import { useGetProfileQuery } from '../../api/profile';
import {
  ListCard,
  ListRow,
  QueryState,
  Screen,
  SkeletonList,
} from '../../components';
import { SECTIONS } from './sections';
import { summarizeSection } from './summarizeSection';

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation('profile');
  const profileQuery = useGetProfileQuery();

  return (
    <Screen title={t('title')} onRefresh={profileQuery.refetch}>
      <QueryState
        query={profileQuery}
        skeleton={<SkeletonList rowCount={SECTIONS.length} />}
      >
        {profile => (
          <ListCard>
            {SECTIONS.map(section => (
              <ListRow
                key={section.id}
                icon={section.icon}
                tone={section.tone}
                title={t(`sections.${section.id}.name`)}
                subtitle={summarizeSection(section, profile)}
                onPress={() =>
                  navigation.navigate('ProfileSection', {
                    sectionId: section.id,
                  })
                }
              />
            ))}
          </ListCard>
        )}
      </QueryState>
    </Screen>
  );
}
