import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, SectionHeader } from '../../../components';
import { openRoute } from '../../../navigation/openRoute';
import { CATEGORY_APPEARANCES } from '../categories';

const MAX_ROW_COUNT = 3;

function openNextSteps() {
  openRoute('NextSteps');
}

export function NextStepsHomeSection({ home }) {
  const { t } = useTranslation('nextSteps');
  if (!home.nextSteps?.unread.length) {
    return null;
  }
  const { unread, openCount } = home.nextSteps;
  return (
    <>
      <SectionHeader
        title={t('home.title')}
        action={{
          label: t('home.all', { count: openCount }),
          onPress: openNextSteps,
        }}
      />
      <ListCard>
        {unread
          .slice(0, MAX_ROW_COUNT)
          .map(({ id, category, title, citation }) => (
            <ListRow
              key={id}
              title={title}
              subtitle={t('home.citation', { ...citation })}
              onPress={openNextSteps}
              {...CATEGORY_APPEARANCES[category]}
            />
          ))}
      </ListCard>
    </>
  );
}
