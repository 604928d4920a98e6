export const REPORT_ID = '7d1f6a52-3c0e-4b8a-9f41-5a2e8c6b1d07';

export const ferritinRow = {
  result: {
    name: 'Ferritin, Serum',
    markerCode: 'ferritin',
    loincCodes: [],
    specimen: null,
    value: 12,
    comparator: null,
    textValue: null,
    rawValue: '12',
    rawUnit: 'ng/mL',
    ucumUnit: null,
    labRange: {
      low: 16,
      high: 154,
      isLowInclusive: true,
      isHighInclusive: true,
    },
    isLabCritical: false,
    status: 'final',
    identifier: null,
    collectedOn: '2025-04-23',
    collectedAt: null,
  },
  markerName: 'Ferritin',
  unitLabel: 'ng/mL',
  flag: 'low',
  isCritical: false,
  questions: [],
  valueOptions: [],
  dateOptions: [],
  markerSuggestions: [],
};

export const draft = {
  contentHash: 'a'.repeat(64),
  fileName: 'checkup.csv',
  labName: null,
  reportId: null,
  hasOtherDateOfBirth: false,
  scannedPageNumbers: [],
  rows: [ferritinRow],
};

const storedReport = {
  reportId: REPORT_ID,
  isDuplicate: false,
  resultCount: 1,
};

export const responses = {
  'POST /imports/drafts': draft,
  'POST /imports': storedReport,
  'GET /imports': {
    items: [
      {
        id: REPORT_ID,
        source: 'import',
        labName: null,
        fileName: 'checkup.csv',
        createdAt: '2026-12-12T09:30:00Z',
        resultCount: 1,
        firstCollectedOn: '2025-04-23',
        lastCollectedOn: '2025-04-23',
      },
    ],
  },
  [`GET /imports/${REPORT_ID}`]: { ...draft, reportId: REPORT_ID },
  [`PUT /imports/${REPORT_ID}`]: storedReport,
};
