import type { settings as vietnamese } from '../vi/settings';

export const settings: typeof vietnamese = {
  cutting: {
    effect: 'Cutting plans are planned again. Bars marked as cut stay as they are.',
    title: 'Cutting',
    kerfMm: 'Saw kerf (mm)',
    kerfHint: 'Each piece uses this much more of the bar.',
    endTrimMm: 'End trim (mm)',
    endTrimHint: 'The total at both ends of a bar that cannot be used.',
    summary: 'Kerf {{kerfMm}} mm · end trim {{endTrimMm}} mm',
  },
  pricing: {
    title: 'Pricing',
    defaultMarginPct: 'Default margin on cost',
    marginHint: 'Applies to new projects.',
    labourPerM2: 'Labour per m²',
    wastePct: 'Waste',
    wasteHint: 'Added to the weight of profiles priced per kg.',
    vatPct: 'VAT',
    summary: 'Margin {{marginPct}}% · labour {{labour}}/m² · VAT\u00a0{{vatPct}}%',
  },
  staleHint: 'Saved doors keep their figures until you recalculate their project.',
  details: {
    title: 'Workshop details',
    placeholder: 'Add a logo, address and phone',
    name: 'Workshop name',
    address: 'Address',
    phone: 'Phone',
    logo: 'Logo',
    logoHint: 'Printed at the top of documents. Uploading needs a connection.',
  },
  quote: {
    title: 'Quote terms',
    quoteValidityDays: 'Valid for (days)',
    quoteTerms: 'Terms and warranty',
    bankDetails: 'Bank details',
    summary_one: 'Valid {{count}} day · warranty · bank',
    summary_other: 'Valid {{count}} days · warranty · bank',
  },
  sections: {
    workshop: 'Workshop',
    app: 'App',
    account: 'Account',
  },
  language: 'Language',
  languages: {
    vi: 'Tiếng Việt',
    en: 'English',
  },
  version: 'Cửa Chuẩn {{version}}',
};
