import type { DoorPlan, ProjectPlan } from './buildProject';

type Line = [
  label: string,
  modelKey: string,
  widthMm: number,
  heightMm: number,
  qty: number,
  H1?: number,
];

function toDoorPlan([label, modelKey, widthMm, heightMm, qty, H1]: Line): DoorPlan {
  return { label, modelKey, widthMm, heightMm, qty, parameters: H1 ? { H1 } : {} };
}

const TOWNHOUSE_LINES: Line[] = [
  ['D1', 'swing-door-2-transom', 1400, 2820, 1, 2470],
  ['D2', 'swing-door-1', 940, 2200, 3],
  ['S1', 'sliding-4', 1800, 1200, 2],
  ['S2', 'awning-1', 600, 600, 3],
];

const VILLA_LINES: Line[] = [
  ['D1', 'swing-door-4-divided-transom', 2800, 2820, 1, 2420],
  ['S1', 'casement-2-transom', 1600, 1800, 6, 1400],
  ['V1', 'fixed-2', 2000, 1400, 3],
  ['S2', 'sliding-2', 1400, 1200, 6],
  ['D2', 'swing-door-1-midrail', 900, 2200, 8],
];

const SCHOOL_LINES: Line[] = [
  ['S1', 'sliding-2', 1400, 1200, 36],
  ['D1', 'swing-door-1', 810, 2200, 13],
  ['S2', 'casement-2-transom', 1600, 1800, 12, 1400],
];

export const TOWNHOUSE: ProjectPlan = {
  name: 'Nhà phố Lê Lợi',
  client: 'Khách hàng Mẫu',
  note: '45 Lê Lợi, Đà Nẵng',
  vatOn: true,
  doors: TOWNHOUSE_LINES.map(toDoorPlan),
};

/** In the order of creation. Every door is Xingfa 55. */
export const DEMO_PROJECTS: ProjectPlan[] = [
  {
    name: 'Trường mầm non Sao Mai',
    client: 'Công ty Xây dựng Mẫu',
    status: 'inProduction',
    vatOn: true,
    doors: SCHOOL_LINES.map(toDoorPlan),
  },
  {
    name: 'Biệt thự Hòa Xuân',
    client: 'Chủ đầu tư Mẫu',
    status: 'quoted',
    extraCharges: [{ label: 'Vận chuyển, lắp đặt', amount: 3_000_000 }],
    doors: VILLA_LINES.map(toDoorPlan),
  },
  TOWNHOUSE,
];
