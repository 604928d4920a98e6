import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Download from 'lucide-react-native/icons/download';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Salad from 'lucide-react-native/icons/salad';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Watch from 'lucide-react-native/icons/watch';

/** `route` opens on a tap, with the notification's target as the param named by `param`. */
export const NOTIFICATION_KINDS = {
  results_ready: { icon: FlaskConical, tone: 'primary', route: 'Results' },
  critical_result: { icon: TriangleAlert, tone: 'danger', route: 'Results' },
  answer_ready: {
    icon: Stethoscope,
    tone: 'clinician',
    route: 'Advisor',
    param: 'conversationId',
  },
  clinician_follow_up: {
    icon: Stethoscope,
    tone: 'clinician',
    route: 'ClinicianNote',
    param: 'reviewId',
  },
  next_steps_ready: { icon: ListChecks, tone: 'success', route: 'NextSteps' },
  meal_plan_ready: { icon: Salad, tone: 'success', route: 'MealPlan' },
  order_updated: {
    icon: CalendarClock,
    tone: 'primary',
    route: 'OrderDetail',
    param: 'orderId',
  },
  wearable_disconnected: { icon: Watch, tone: 'warning', route: 'Connections' },
  export_ready: { icon: Download, tone: 'primary', route: 'ExportData' },
  urgent_alert: {
    icon: TriangleAlert,
    tone: 'danger',
    route: 'ReviewDetail',
    param: 'reviewId',
  },
};

/** A newer server can send a kind that this version of the app does not know. */
export function isKnownNotification(notification) {
  return notification?.kind in NOTIFICATION_KINDS;
}

export function getNotificationRoute({ kind, targetId }) {
  const { route, param } = NOTIFICATION_KINDS[kind];
  return { name: route, params: param && { [param]: targetId } };
}
