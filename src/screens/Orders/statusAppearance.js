import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TestTubes from 'lucide-react-native/icons/test-tubes';

export const STATUS_APPEARANCES = {
  pending: { icon: CalendarPlus, tone: 'primary' },
  scheduled: { icon: CalendarCheck, tone: 'primary' },
  drawn: { icon: TestTubes, tone: 'clinician' },
  resulted: { icon: CircleCheck, tone: 'success' },
  cancelled: { icon: CalendarX, tone: 'neutral' },
};
