import type { CutAngle, Door } from '../../src/services/api/records';
import {
  buildCatalog,
  buildDoor,
  buildElevation,
  buildGlassType,
  buildProfile,
  buildProject,
  buildSnapshot,
  buildWorkshop,
} from '../testing/factories';
import type { ProjectRecords } from './buildDocumentInputs';

/** A two-leaf door with a transom, 1400 × 2820: name, profile code, length, count, end angles. */
const PARTS: [string, string, number, number, CutAngle, CutAngle][] = [
  ['Khung đứng', 'C3328', 2469, 2, 45, 90],
  ['Khung ngang', 'C3328', 1400, 1, 45, 45],
  ['Cánh đứng', 'C3303', 2420, 4, 45, 45],
  ['Cánh ngang', 'C3303', 655, 4, 45, 45],
  ['Đố động', 'C22903', 2387, 1, 90, 90],
  ['Ốp chân cánh', 'C22900', 594, 2, 90, 90],
  ['Nẹp cánh đứng', 'C3295', 2284, 4, 90, 90],
  ['Nẹp cánh ngang', 'C3295', 481, 4, 90, 90],
  ['Nối khung', 'C3300', 1400, 1, 90, 90],
  ['Khung ô fix ngang', 'C3209', 1400, 2, 45, 45],
  ['Khung ô fix đứng', 'C3209', 349, 2, 45, 45],
  ['Nẹp ô fix ngang', 'C3295', 1300, 2, 90, 90],
  ['Nẹp ô fix đứng', 'C3295', 287, 2, 90, 90],
];
const ACCESSORY_NAMES = [
  'Bản lề',
  'Tay nắm',
  'Khóa đa điểm',
  'Lõi khóa',
  'Chốt cánh phụ',
  'Ke góc',
];
const DISTINCT_SIZE_COUNT = 40;

const profiles = [...new Set(PARTS.map(([, code]) => code))].map((code) =>
  buildProfile({ id: code, code, name: 'Thanh nhôm' }),
);
const glassType = buildGlassType({ name: 'Kính cường lực 8 mm' });

/** Every length grows by the same offset, which varies the bars but follows no formula. */
function buildTransomDoor(index: number): Door {
  const offsetMm = (index % DISTINCT_SIZE_COUNT) * 3;
  const size = { widthMm: 1400 + offsetMm, heightMm: 2820 + offsetMm };
  const pane = { glassTypeId: glassType.id };
  return buildDoor({
    ...size,
    id: `door-${index + 1}`,
    label: `D${index + 1}`,
    color: 'Xám ghi',
    parts: PARTS.map(([partName, profileId, lengthMm, count, startAngle, endAngle]) => ({
      partName,
      profileId,
      lengthMm: lengthMm + offsetMm,
      count,
      startAngle,
      endAngle,
    })),
    panes: [
      { ...pane, partName: 'Kính cánh', widthMm: 513, heightMm: 2278 + offsetMm, count: 2 },
      { ...pane, partName: 'Kính ô fix', widthMm: 1332 + offsetMm, heightMm: 281, count: 1 },
    ],
    accessories: ACCESSORY_NAMES.map((name) => ({
      accessoryId: name,
      name,
      unit: 'cái',
      quantity: 2,
      unitPrice: 83_000,
    })),
    elevation: buildElevation({ ...size, opening: 'swing', leafCount: 2, transomSplitMm: 2470 }),
    snapshot: buildSnapshot({
      modelName: 'Cửa đi 2 cánh, ô fix',
      systemName: 'Xingfa 55',
      accessorySetName: 'Phụ kiện cửa đi 2 cánh',
      profiles,
      glassTypes: [glassType],
    }),
  });
}

/** A project of `lineCount` doors with 13 parts each, for the document tests and benchmark. */
export function buildTransomDoorProject(lineCount: number): ProjectRecords {
  return {
    workshop: buildWorkshop({
      name: 'Xưởng nhôm kính Mẫu',
      address: '12 Đường số 1, Đà Nẵng',
      phone: '0900 000 000',
      quoteTerms: 'Tạm ứng 50% khi đặt hàng.\nBảo hành nhôm 5 năm.',
      bankDetails: 'Ngân hàng Mẫu, số 0000 0000',
    }),
    catalog: buildCatalog({ profiles }),
    project: buildProject({
      name: 'Nhà phố Lê Lợi',
      client: 'Nguyễn Hữu Thọ',
      clientPhone: '0900 111 222',
      vatOn: true,
    }),
    doors: Array.from({ length: lineCount }, (_, index) => buildTransomDoor(index)),
  };
}
