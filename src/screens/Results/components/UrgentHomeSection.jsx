import { UrgentMessage } from './UrgentMessage';

export function UrgentHomeSection({ home }) {
  return <UrgentMessage urgent={home.results?.urgent} />;
}
