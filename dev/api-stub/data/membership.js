const baseline = {
  id: 'baseline',
  name: 'Baseline panel',
  summary: 'Heart, blood sugar, thyroid, iron, liver, kidneys and more.',
  productId: 'markwell.membership.annual',
  markerCodes: ['apolipoprotein_b', 'hba1c', 'ferritin'],
  markerNames: ['ApoB', 'HbA1c', 'Ferritin'],
  fastingHours: 10,
};

export const heartAddOn = {
  id: 'heart',
  name: 'Heart add-on',
  summary: 'Risk that a standard cholesterol test misses.',
  productId: 'markwell.addon.heart',
  markerCodes: ['lipoprotein_a', 'homocysteine'],
  markerNames: ['Lp(a)', 'Homocysteine'],
  fastingHours: 10,
  focusArea: 'heart',
  suggestedFor: 'longevity',
  creditCount: 0,
};

const stressAddOn = {
  id: 'stress',
  name: 'Stress add-on',
  summary: 'Hormones that respond to stress and poor sleep.',
  productId: 'markwell.addon.stress',
  markerCodes: ['cortisol'],
  markerNames: ['Cortisol'],
  fastingHours: 0,
  focusArea: 'sleep',
  suggestedFor: null,
  creditCount: 0,
};

export const membership = {
  status: 'active',
  periodEnd: '2027-11-04',
  store: 'apple',
  baselineUsedForPeriod: false,
  baseline,
  addOns: [heartAddOn, stressAddOn],
};

export const responses = {
  'GET /membership': membership,
  'POST /membership/purchases': membership,
};
