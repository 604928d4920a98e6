import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useSocketEvent } from '../../api/socket';

const DELTA_INTERVAL_MS = 30;

/**
 * Collects the deltas of one answer. They arrive in a burst, because the review gate reads the
 * whole answer first, so they are revealed one at a time.
 */
export function useStreamedText(socket, { clientId, status }) {
  const prefersReducedMotion = useReducedMotion();
  const [deltas, setDeltas] = useState([]);
  const [revealedCount, setRevealedCount] = useState(1);
  const isRevealing = !prefersReducedMotion && revealedCount < deltas.length;

  useSocketEvent(
    status === 'pending' ? socket : null,
    'message:delta',
    delta => {
      if (delta.clientId === clientId) {
        setDeltas(current => [...current, delta.text]);
      }
    },
  );

  useEffect(() => {
    if (!isRevealing) {
      return undefined;
    }
    const timer = setInterval(
      () => setRevealedCount(count => count + 1),
      DELTA_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isRevealing]);

  const text = (isRevealing ? deltas.slice(0, revealedCount) : deltas).join('');
  const hasOpenBoldSpan = text.split('**').length % 2 === 0;
  return { isRevealing, text: hasOpenBoldSpan ? `${text.trimEnd()}**` : text };
}
