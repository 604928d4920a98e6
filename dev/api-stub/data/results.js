/** A lab's final, in-range result. `fields` override any part of it. */
export function buildResult(fields) {
  return {
    id: '5e5017a0-0000-4000-8000-000000000001',
    markerCode: 'ferritin',
    name: 'Ferritin',
    collectedOn: '2026-12-12',
    value: 41,
    comparator: null,
    valueText: '41',
    unit: 'ng/mL',
    refLow: 16,
    refHigh: 154,
    precision: 0,
    rangeText: '16–154',
    isCatalogueRange: false,
    flag: 'normal',
    isCritical: false,
    isUrgent: false,
    hasUnknownUnit: false,
    source: 'lab',
    status: 'final',
    change: null,
    ...fields,
  };
}

export const earlierFerritin = buildResult({ collectedOn: '2026-06-13' });

export const lowFerritin = buildResult({
  id: '5e5017a0-0000-4000-8000-000000000002',
  value: 12,
  valueText: '12',
  flag: 'low',
  change: {
    direction: 'down',
    amountText: '29',
    previousValueText: '41',
    previousCollectedOn: '2026-06-13',
    significance: 'largeDrop',
    isImproved: false,
  },
});

const normalHdl = buildResult({
  id: '5e5017a0-0000-4000-8000-000000000003',
  markerCode: 'hdl_cholesterol',
  name: 'HDL',
  value: 56,
  valueText: '56',
  unit: 'mg/dL',
  refLow: 50,
  refHigh: null,
  rangeText: '≥ 50',
});

function buildDrawSummary(collectedOn, counts) {
  const path = `/results/draws/${collectedOn}/pdf`;
  return {
    collectedOn,
    title: 'Baseline panel',
    isImported: false,
    criticalCount: 0,
    improvedCount: 0,
    documents: [{ kind: 'rendered', name: null, path }],
    ...counts,
  };
}

const latestSummary = buildDrawSummary('2026-12-12', {
  resultCount: 2,
  inRangeCount: 1,
  outOfRangeCount: 1,
});

const earlierSummary = buildDrawSummary('2026-06-13', {
  resultCount: 1,
  inRangeCount: 1,
  outOfRangeCount: 0,
});

export const latestDraw = {
  ...latestSummary,
  sections: [
    { code: 'heart', name: 'Heart', results: [normalHdl] },
    { code: 'iron', name: 'Iron', results: [lowFerritin] },
  ],
};

export const ferritinHistory = {
  markerCode: 'ferritin',
  name: 'Ferritin',
  fullName: 'Ferritin',
  unit: 'ng/mL',
  about: 'Ferritin is the protein that stores iron.',
  meaning: 'Low stores can leave you tired or cold.',
  reportedText: null,
  personalRange: null,
  results: [earlierFerritin, lowFerritin],
};

const hdlHistory = {
  ...ferritinHistory,
  markerCode: 'hdl_cholesterol',
  name: 'HDL',
  fullName: 'HDL cholesterol',
  unit: 'mg/dL',
  about: 'HDL carries cholesterol back to the liver.',
  meaning: 'This level is linked to a lower risk of heart disease.',
  results: [normalHdl],
};

export const noUrgentResults = {
  message: 'A result at this level can be dangerous, even if you feel well.',
  items: [],
};

export const responses = {
  'GET /results': { items: [latestSummary, earlierSummary], nextCursor: null },
  'GET /results/draws/2026-12-12': latestDraw,
  'GET /results/draws/2026-06-13': {
    ...earlierSummary,
    sections: [{ code: 'iron', name: 'Iron', results: [earlierFerritin] }],
  },
  'GET /results/comparison': {
    earlierOn: '2026-06-13',
    laterOn: '2026-12-12',
    sections: [
      {
        code: 'heart',
        name: 'Heart',
        rows: [{ earlier: null, later: normalHdl }],
      },
      {
        code: 'iron',
        name: 'Iron',
        rows: [{ earlier: earlierFerritin, later: lowFerritin }],
      },
    ],
  },
  'GET /results/markers': { items: [hdlHistory, ferritinHistory] },
  'GET /results/markers/ferritin': ferritinHistory,
  'GET /results/markers/hdl_cholesterol': hdlHistory,
  'GET /results/urgent': noUrgentResults,
  'GET /results/biomarkers': {
    items: [
      {
        code: 'hdl_cholesterol',
        name: 'HDL',
        fullName: 'HDL cholesterol',
        systemName: 'Heart',
        searchTerms: ['good cholesterol'],
        units: [
          { code: 'mg/dL', label: 'mg/dL' },
          { code: 'mmol/L', label: 'mmol/L' },
        ],
      },
      {
        code: 'ferritin',
        name: 'Ferritin',
        fullName: 'Ferritin',
        systemName: 'Iron',
        searchTerms: ['iron stores'],
        units: [{ code: 'ng/mL', label: 'ng/mL' }],
      },
    ],
  },
};
