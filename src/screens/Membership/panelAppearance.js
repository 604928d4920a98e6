import Activity from 'lucide-react-native/icons/activity';
import Apple from 'lucide-react-native/icons/apple';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flame from 'lucide-react-native/icons/flame';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Heart from 'lucide-react-native/icons/heart';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Moon from 'lucide-react-native/icons/moon';
import Sprout from 'lucide-react-native/icons/sprout';
import Zap from 'lucide-react-native/icons/zap';

const DEFAULT_APPEARANCE = { icon: FlaskConical, tone: 'primary' };

const APPEARANCES = {
  heart: { icon: Heart, tone: 'danger' },
  metabolic: { icon: Flame, tone: 'warning' },
  thyroid: { icon: Zap, tone: 'clinician' },
  nutrients: { icon: Apple, tone: 'success' },
  fertility: { icon: Sprout, tone: 'success' },
  testosterone: { icon: Activity, tone: 'primary' },
  stress: { icon: Moon, tone: 'clinician' },
  recovery: { icon: Dumbbell, tone: 'warning' },
  longevity: { icon: Hourglass, tone: 'primary' },
};

/** Returns the `icon` and `tone` of a panel's row. */
export function getPanelAppearance(panelId) {
  return APPEARANCES[panelId] ?? DEFAULT_APPEARANCE;
}
