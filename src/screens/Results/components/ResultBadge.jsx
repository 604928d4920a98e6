import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Badge, StatusBadge } from '../../../components';
import { formatStatus } from '../resultText';

/** The result's flag, or the warning that its unit is unknown. */
export function ResultBadge({ result }) {
  if (result.hasUnknownUnit && !result.isCritical) {
    return <Badge icon={CircleAlert} label={formatStatus(result)} />;
  }
  return <StatusBadge flag={result.flag} isCritical={result.isCritical} />;
}
