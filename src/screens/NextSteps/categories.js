import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Footprints from 'lucide-react-native/icons/footprints';
import Pill from 'lucide-react-native/icons/pill';
import Salad from 'lucide-react-native/icons/salad';

export const CATEGORY_APPEARANCES = {
  lifestyle: { icon: Footprints, tone: 'success' },
  nutrition: { icon: Salad, tone: 'success' },
  test: { icon: FlaskConical, tone: 'primary' },
  medication: { icon: Pill, tone: 'clinician' },
  careplan: { icon: ClipboardList, tone: 'clinician' },
};
