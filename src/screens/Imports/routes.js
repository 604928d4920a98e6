import { ImportedReportsScreen } from './ImportedReportsScreen';
import { ImportResultsScreen } from './ImportResultsScreen';
import { ImportReviewScreen } from './ImportReviewScreen';
import { ManualEntryScreen } from './ManualEntryScreen';

export const routes = [
  { name: 'ImportResults', component: ImportResultsScreen, path: 'import' },
  { name: 'ImportReview', component: ImportReviewScreen },
  { name: 'ManualEntry', component: ManualEntryScreen },
  { name: 'ImportedReports', component: ImportedReportsScreen },
];
