import { useNavigation } from '@react-navigation/native';
import { VitalityCard } from './VitalityCard';

export function VitalityHomeSection({ home }) {
  const navigation = useNavigation();
  return (
    <VitalityCard
      vitality={home.vitality}
      onPress={() => navigation.navigate('VitalityDetail')}
    />
  );
}
