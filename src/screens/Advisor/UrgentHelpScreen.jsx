import Phone from 'lucide-react-native/icons/phone';
import Siren from 'lucide-react-native/icons/siren';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import {
  Button,
  Card,
  ChipBar,
  ListCard,
  ListRow,
  Screen,
  SectionHeader,
  Text,
} from '../../components';
import { useAppTheme } from '../../context/AppThemeContext';
import { useFlashMessage } from '../../context/FlashMessageContext';
import { getDeviceTimeZone } from '../../utils/dates';
import { getDefaultRegion, NUMBERS_BY_REGION } from './emergencyNumbers';

const WARNING_SIGNS = [
  'chest',
  'stroke',
  'collapse',
  'allergy',
  'bleeding',
  'harm',
];

function WarningSigns() {
  const { t } = useTranslation('advisor');
  const { tw, colors } = useAppTheme();
  return (
    <Card style={tw`gap-3`}>
      {WARNING_SIGNS.map(sign => (
        <View key={sign} style={tw`flex-row gap-3`}>
          <TriangleAlert size={16} color={colors.danger} style={tw`mt-[3px]`} />
          <Text style={tw`flex-1`}>{t(`urgent.signs.${sign}`)}</Text>
        </View>
      ))}
    </Card>
  );
}

export function UrgentHelpScreen() {
  const { t } = useTranslation('advisor');
  const { tw, colors } = useAppTheme();
  const { showMessage } = useFlashMessage();
  const [region, setRegion] = useState(() =>
    getDefaultRegion(getDeviceTimeZone()),
  );
  const { emergency, lines } = NUMBERS_BY_REGION[region];
  const regionOptions = Object.keys(NUMBERS_BY_REGION).map(value => ({
    value,
    label: t(`urgent.regions.${value}`),
  }));

  function callNumber(number) {
    Linking.openURL(`tel:${number.replace(/\D/g, '')}`).catch(() =>
      showMessage(t('urgent.callFailed', { number }), 'danger'),
    );
  }

  return (
    <Screen title={t('urgent.title')} offlineMessage={t('urgent.offline')}>
      <ChipBar options={regionOptions} value={region} onChange={setRegion} />
      <View style={tw`gap-2 rounded-2xl bg-dangerTint p-4`}>
        <Siren size={28} color={colors.danger} />
        <Text role="heading" variant="subtitle" color="danger">
          {t('urgent.emergencyTitle')}
        </Text>
        <Text color="danger">{t('urgent.emergencyMessage')}</Text>
        <Button
          variant="danger"
          icon={Phone}
          label={t('urgent.call', { number: emergency })}
          style={tw`mt-1`}
          onPress={() => callNumber(emergency)}
        />
      </View>
      {Object.keys(lines).length > 0 && (
        <ListCard>
          {Object.entries(lines).map(([name, number]) => (
            <ListRow
              key={name}
              icon={Phone}
              title={t(`urgent.lines.${name}`)}
              subtitle={t('urgent.callAnyTime', { number })}
              onPress={() => callNumber(number)}
            />
          ))}
        </ListCard>
      )}
      <SectionHeader title={t('urgent.signsTitle')} />
      <WarningSigns />
    </Screen>
  );
}
