import type { WorkshopInput } from '../../src/services/api/records';
import type { SystemFile } from '../../src/services/library/systemFile';

export const DEMO_SETTINGS: Omit<WorkshopInput, 'id'> = {
  name: 'Xưởng nhôm kính Mẫu',
  currency: 'VND',
  kerfMm: 5,
  endTrimMm: 0,
  wastePct: 0,
  defaultMarginPct: 20,
  labourPerM2: 200_000,
  vatPct: 8,
  address: '12 Đường số 1, Đà Nẵng',
  phone: '0900 000 000',
  bankDetails: 'Ngân hàng Mẫu · 0000 0000 0000\nXưởng nhôm kính Mẫu',
  quoteTerms: 'Tạm ứng 50% khi đặt hàng.\nBảo hành nhôm 5 năm, phụ kiện 2 năm.',
  quoteValidityDays: 7,
  logoUri: null,
};

// These prices only make the demo's totals plausible. They are not market figures.
const PROFILE_PRICES = { perKg: 128_000, perBar: 320_000 };
const PRICES_BY_NAME: Record<string, number> = {
  'Kính cường lực 8 mm': 225_000,
  'Kính cường lực 10 mm': 300_000,
  'Gioăng, keo, vít': 60_000,
  'Ke góc': 15_000,
  'Ke tăng cứng': 2_000,
  'Bản lề cửa đi': 80_000,
  'Bộ khóa đơn điểm, tay nắm': 470_000,
  'Bộ khóa đa điểm, tay nắm': 750_000,
  'Chốt cánh phụ cửa đi': 60_000,
  'Bản lề chữ A': 58_000,
  'Tay nắm cửa sổ': 70_000,
  'Thanh truyền động': 60_000,
  'Chốt cánh phụ cửa sổ': 30_000,
  'Bánh xe': 22_000,
  'Chốt cửa lùa': 34_000,
};

function getDemoPrice(name: string): number {
  const price = PRICES_BY_NAME[name];
  if (price === undefined) throw new Error(`PRICES_BY_NAME has no price for "${name}".`);
  return price;
}

/** Fills in every price of a library system that was expanded in Vietnamese. */
export function addDemoPrices(file: SystemFile): SystemFile {
  return {
    ...file,
    profiles: file.profiles.map((profile) => ({
      ...profile,
      price: PROFILE_PRICES[profile.priceMode],
    })),
    glassTypes: file.glassTypes.map((glass) => ({
      ...glass,
      pricePerM2: getDemoPrice(glass.name),
    })),
    accessories: file.accessories.map((item) => ({ ...item, unitPrice: getDemoPrice(item.name) })),
  };
}
