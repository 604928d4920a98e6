import { DeleteAccountScreen } from './DeleteAccountScreen';
import { DoctorSummaryScreen } from './DoctorSummaryScreen';
import { ExportDataScreen } from './ExportDataScreen';

export const routes = [
  { name: 'ExportData', component: ExportDataScreen },
  { name: 'DeleteAccount', component: DeleteAccountScreen },
  { name: 'DoctorSummary', component: DoctorSummaryScreen },
];
