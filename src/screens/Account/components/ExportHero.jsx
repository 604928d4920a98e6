import CircleCheck from 'lucide-react-native/icons/circle-check';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { HeroCard, IconTile, Text } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { formatDayMonthTime } from '../../../utils/dates';
import { formatNumber } from '../../../utils/numbers';

const BYTES_PER_KILOBYTE = 1000;
const BYTES_PER_MEGABYTE = 1000 * 1000;

function formatSize(sizeBytes, t) {
  return sizeBytes < BYTES_PER_MEGABYTE
    ? t('export.kilobytes', {
        size: formatNumber(sizeBytes / BYTES_PER_KILOBYTE, 0),
      })
    : t('export.megabytes', {
        size: formatNumber(sizeBytes / BYTES_PER_MEGABYTE, 1),
      });
}

function ExportFacts({ latest }) {
  const { t } = useTranslation('account');
  const { tw } = useAppTheme();
  const facts = {
    size: formatSize(latest.sizeBytes, t),
    created: formatDayMonthTime(latest.createdAt),
    expires: formatDayMonthTime(latest.expiresAt),
  };

  return (
    <View style={tw`gap-1.5 border-t border-white/20 pt-3`}>
      {Object.entries(facts).map(([name, value]) => (
        <View key={name} style={tw`flex-row flex-wrap justify-between gap-x-3`}>
          <Text color="white">{t(`export.facts.${name}`)}</Text>
          <Text variant="label" color="white">
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** `latest` is the member's latest export, or null. */
export function ExportHero({ latest }) {
  const { t } = useTranslation('account');
  const { tw, colors } = useAppTheme();
  const isReady = latest?.status === 'ready';
  const isPending = latest?.status === 'pending';
  const stage = isReady || isPending ? latest.status : 'start';

  return (
    <HeroCard style={tw`gap-3`}>
      <View style={tw`flex-row items-center justify-between`}>
        <IconTile
          icon={isReady ? CircleCheck : FolderArchive}
          tone="onHero"
          size={48}
        />
        {isPending && <ActivityIndicator aria-hidden color={colors.white} />}
      </View>
      <View aria-live="polite" style={tw`gap-1`}>
        <Text role="heading" variant="subtitle" color="white">
          {t(`export.${stage}.title`)}
        </Text>
        <Text color="white">{t(`export.${stage}.message`)}</Text>
      </View>
      {isReady && <ExportFacts latest={latest} />}
    </HeroCard>
  );
}
