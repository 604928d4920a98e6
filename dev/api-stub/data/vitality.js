const input = {
  isExcluded: false,
  sources: [],
  dayCount: null,
  resultId: null,
  markerCode: null,
  comparator: null,
  collectedOn: null,
  displayValue: null,
  unit: null,
};

export const vitality = {
  status: 'scored',
  vitalityAge: 37.8,
  chronologicalAge: 41.04,
  sources: ['oura'],
  presentInputs: ['bmi', 'sleep', 'restingHeartRate', 'hsCrp'],
  missingInputs: ['hba1c', 'apob'],
  neededInputCount: 0,
  excludedInputs: [],
  inputs: [
    { ...input, name: 'bmi', value: 31.4, years: 0.22 },
    {
      ...input,
      name: 'sleep',
      value: 7.3,
      years: -0.27,
      sources: ['oura'],
      dayCount: 30,
    },
    {
      ...input,
      name: 'restingHeartRate',
      value: 66,
      years: -0.6,
      sources: ['oura'],
      dayCount: 30,
    },
    {
      ...input,
      name: 'hsCrp',
      value: 0.3,
      years: -2.59,
      markerCode: 'hs_crp',
      comparator: '<',
      collectedOn: '2026-12-12',
      displayValue: '0.3',
      unit: 'mg/L',
    },
  ],
  history: [
    { date: '2027-01-03', vitalityAge: 38.1, chronologicalAge: 41.02 },
    { date: '2027-01-09', vitalityAge: 37.8, chronologicalAge: 41.04 },
  ],
};

export const responses = { 'GET /vitality': vitality };
