import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import {
  useGetNextStepsQuery,
  useMarkStepsReadMutation,
} from '../../api/nextSteps';

const PREPARING_REFETCH_DELAY_MS = 3000;

/** The open steps. While the screen is in view they stay fresh and are marked read. */
export function useOpenSteps() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const query = useGetNextStepsQuery();
  const [markStepsRead] = useMarkStepsReadMutation();
  const { data, refetch, isFetching } = query;
  const isPreparing = data?.status === 'preparing';

  useEffect(
    () => navigation.addListener('focus', () => refetch()),
    [navigation, refetch],
  );

  useEffect(() => {
    if (!isFocused || !isPreparing || isFetching) {
      return undefined;
    }
    const timer = setTimeout(refetch, PREPARING_REFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isFocused, isPreparing, isFetching, refetch]);

  useEffect(() => {
    const unreadSteps = data?.items.filter(step => !step.readAt) ?? [];
    if (isFocused && unreadSteps.length > 0) {
      markStepsRead(unreadSteps.map(step => step.id));
    }
  }, [data, isFocused, markStepsRead]);

  return query;
}
