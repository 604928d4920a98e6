import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens the profile's diet and allergy questions. */
export function useOpenFoodProfile() {
  const navigation = useNavigation();
  return () => navigation.navigate('ProfileSection', { sectionId: 'food' });
}
