import { BiomarkerDetailScreen } from './BiomarkerDetailScreen';
import { CompareDrawsScreen } from './CompareDrawsScreen';
import { DrawDetailScreen } from './DrawDetailScreen';
import { PdfViewerScreen } from './PdfViewerScreen';
import { ResultsScreen } from './ResultsScreen';

export const routes = [
  { name: 'Results', component: ResultsScreen, isTab: true, path: 'results' },
  {
    name: 'BiomarkerDetail',
    component: BiomarkerDetailScreen,
    path: 'markers/:markerCode',
  },
  { name: 'DrawDetail', component: DrawDetailScreen },
  { name: 'CompareDraws', component: CompareDrawsScreen },
  // No link: its path parameter is requested with the member's token.
  { name: 'PdfViewer', component: PdfViewerScreen },
];
