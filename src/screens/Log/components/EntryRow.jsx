import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { useAccount } from '../../../api/account';
import { getLogCategory } from '../../../api/logs';
import { Divider, ListRow } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { joinDetails } from '../../../utils/text';
import { CATEGORIES } from '../categories';
import { describeEntry, formatEntryTime } from '../entryText';
import { usePhotoUri } from '../usePhotoUri';
import { RejectionNotice, SyncBadge } from './SyncStatus';

function Thumbnail({ entry }) {
  const { t } = useTranslation('log');
  const { tw } = useAppTheme();
  const uri = usePhotoUri(entry.id, entry.photoId);
  return (
    <View style={tw`h-12 w-12 overflow-hidden rounded-xl bg-neutralTint`}>
      {uri && (
        <Image
          alt={t('photo.alt')}
          aria-label={t('photo.alt')}
          source={{ uri }}
          style={tw`flex-1`}
        />
      )}
    </View>
  );
}

function renderTrailing(entry) {
  if (entry.outboxItem) {
    return <SyncBadge item={entry.outboxItem} />;
  }
  return entry.photoId ? <Thumbnail entry={entry} /> : undefined;
}

/** One row of a section's card. `isFirst` and `isLast` close the card's border. */
export const EntryRow = memo(({ entry, isFirst, isLast, onPress }) => {
  const { tw } = useAppTheme();
  const { unitSystem } = useAccount();
  const { icon, tone } = CATEGORIES[getLogCategory(entry)];
  const { title, measure, detail } = describeEntry(entry, unitSystem);
  const facts = joinDetails(measure, detail, formatEntryTime(entry.at));

  return (
    <View
      style={tw.style(
        'border-l border-r border-border bg-card px-4',
        isFirst && 'rounded-t-2xl border-t',
        isLast && 'rounded-b-2xl border-b',
      )}
    >
      {!isFirst && <Divider />}
      <ListRow
        icon={icon}
        tone={tone}
        title={title}
        subtitle={[facts, entry.payload.note].filter(Boolean).join('\n')}
        trailing={renderTrailing(entry)}
        onPress={() => onPress(entry)}
      />
      <RejectionNotice item={entry.outboxItem} style={tw`mb-3`} />
    </View>
  );
});
