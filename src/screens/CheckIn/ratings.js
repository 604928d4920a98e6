import Moon from 'lucide-react-native/icons/moon';
import Smile from 'lucide-react-native/icons/smile';
import Zap from 'lucide-react-native/icons/zap';

export const RATING_VALUES = [1, 2, 3, 4, 5];

export const RATINGS = [
  { name: 'energy', icon: Zap, tone: 'warning' },
  { name: 'mood', icon: Smile, tone: 'success' },
  { name: 'sleepQuality', icon: Moon, tone: 'clinician' },
];
