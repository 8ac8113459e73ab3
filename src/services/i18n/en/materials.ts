import type { materials as vietnamese } from '../vi/materials';

export const materials: typeof vietnamese = {
  title: 'Materials',
  order: 'Order materials',
  empty: {
    title: 'No materials yet',
    message: 'Add a door to see the bars, glass and accessories to buy.',
  },
  summary: {
    purchaseCost: "Whole bars at today's prices",
    missingPrice: 'Prices missing',
    weight: 'bar weight',
    glass: 'glass',
  },
  sections: {
    glass: 'Glass',
    accessories: 'Accessories',
  },
  barCount_one: '{{amount}} bar',
  barCount_other: '{{amount}} bars',
  cutBarCount: '{{count}} cut',
  oversize_one: '{{profile}}: {{count}} piece is longer than the bar and not in the bar count',
  oversize_other: '{{profile}}: {{count}} pieces are longer than the bar and not in the bar count',
  noGlassType: 'No glass type chosen',
  paneCount_one: '{{amount}} pane',
  paneCount_other: '{{amount}} panes',
};
