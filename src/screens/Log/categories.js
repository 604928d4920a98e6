import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Moon from 'lucide-react-native/icons/moon';
import Pill from 'lucide-react-native/icons/pill';
import Scale from 'lucide-react-native/icons/scale';
import Syringe from 'lucide-react-native/icons/syringe';
import Utensils from 'lucide-react-native/icons/utensils';

/** The Log's tabs, in order. `hasShortcuts` marks the ones whose entries often repeat exactly. */
export const CATEGORIES = {
  workout: { icon: Dumbbell, tone: 'warning', hasShortcuts: true },
  meal: { icon: Utensils, tone: 'success', hasShortcuts: true },
  weight: { icon: Scale, tone: 'primary', hasShortcuts: false },
  supplement: { icon: Pill, tone: 'clinician', hasShortcuts: true },
  sleep: { icon: Moon, tone: 'primary', hasShortcuts: false },
  peptide: { icon: Syringe, tone: 'success', hasShortcuts: true },
};
