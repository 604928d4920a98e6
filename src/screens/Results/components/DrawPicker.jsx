import { useTranslation } from 'react-i18next';
import { getPageItems, loadNextPage } from '../../../api/pagination';
import { Button, ListCard, ListRow } from '../../../components';
import { formatShortDate } from '../../../utils/dates';
import { DrawBadge } from './DrawBadge';

/** The member's draws as rows, for a sheet. `onSelect` gets the collection date. */
export function DrawPicker({ drawsQuery, excludedDate, onSelect }) {
  const { t } = useTranslation('results');
  const draws = getPageItems(drawsQuery.currentData).filter(
    draw => draw.collectedOn !== excludedDate,
  );

  return (
    <>
      <ListCard>
        {draws.map(draw => (
          <ListRow
            key={draw.collectedOn}
            title={formatShortDate(draw.collectedOn)}
            subtitle={draw.isImported ? t('draw.imported') : draw.title}
            trailing={<DrawBadge draw={draw} />}
            onPress={() => onSelect(draw.collectedOn)}
          />
        ))}
      </ListCard>
      {drawsQuery.hasNextPage && (
        <Button
          variant="link"
          label={t('menu.loadMore')}
          isLoading={drawsQuery.isFetchingNextPage}
          onPress={() => loadNextPage(drawsQuery)}
        />
      )}
    </>
  );
}
