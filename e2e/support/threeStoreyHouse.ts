/** What the owner types and picks for a house of 14 openings, by Vietnamese field label. */

export interface Opening {
  model: string;
  fields: Record<string, string>;
  /** Later openings inherit these. */
  choices?: Record<string, string>;
  opensInward?: boolean;
}

export const UPVC_SYSTEM = 'Sunny Plast uPVC lùa';

/** Leaves out the 10 mm glass and the sliding hardware. */
export const XINGFA_PRICES = {
  Nhôm: '128.000',
  'Kính cường lực 8 mm': '250.000',
  'Gioăng, keo, vít': '50.000',
  'Ke góc': '15.000',
  'Ke tăng cứng': '2.000',
  'Bản lề cửa đi': '80.000',
  'Bộ khóa đơn điểm, tay nắm': '470.000',
  'Bộ khóa đa điểm, tay nắm': '900.000',
  'Chốt cánh phụ cửa đi': '60.000',
  'Bản lề chữ A': '58.000',
  'Tay nắm cửa sổ': '90.000',
  'Thanh truyền động': '70.000',
  'Chốt cánh phụ cửa sổ': '30.000',
};

export const UPVC_PRICES = {
  'SPQ-GL-10252 · Khung cửa lùa': '420.000',
  'SPQ-GL-20252 · Cánh cửa lùa': '380.000',
  'SPQ-1-51252 · Nẹp kính': '60.000',
  'AO44X12 · Thép gia cường khung': '130.000',
  'AU26X26 · Thép gia cường cánh': '120.000',
};

function buildFields(widthMm: number, heightMm: number, quantity = 1): Record<string, string> {
  return { 'Rộng (mm)': `${widthMm}`, 'Cao (mm)': `${heightMm}`, 'Số lượng': `${quantity}` };
}

export const GROUND_FLOOR: Opening[] = [
  {
    model: 'Cửa đi 4 cánh, ô fix',
    fields: { ...buildFields(3200, 2900), 'Cao cửa (mm)': '2400' },
    choices: { 'Loại kính': 'Kính cường lực 10 mm' },
  },
  { model: 'Vách kính 1 ô', fields: buildFields(1200, 2400) },
  {
    model: 'Cửa đi 1 cánh',
    fields: buildFields(900, 2200),
    choices: { 'Loại kính': 'Kính cường lực 8 mm' },
    opensInward: true,
  },
];

export const UPPER_FLOORS: Opening[] = [
  { model: 'Cửa sổ mở quay 2 cánh', fields: buildFields(1400, 1400) },
  { model: 'Cửa sổ mở quay 2 cánh', fields: buildFields(1200, 1400, 2) },
  { model: 'Cửa đi 2 cánh', fields: buildFields(1400, 2300) },
  { model: 'Cửa lùa 2 cánh', fields: buildFields(1600, 1200) },
  { model: 'Cửa sổ mở hất 1 cánh', fields: buildFields(600, 600, 3), choices: { Màu: 'Trắng sứ' } },
];

export const UPVC_WINDOWS: Opening[] = [
  { model: 'Cửa lùa 2 cánh', fields: buildFields(1500, 1200, 2) },
  { model: 'Cửa lùa 2 cánh', fields: buildFields(1205, 1100) },
];
