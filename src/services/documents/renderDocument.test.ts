import * as fc from 'fast-check';

import { buildDocumentInputs } from '../../../dev/documents/buildDocumentInputs';
import { buildTransomDoorProject } from '../../../dev/documents/transomDoorProject';
import {
  buildCatalog,
  buildCutPart,
  buildDoor,
  buildGlassType,
  buildProfile,
  buildProject,
  buildSnapshot,
  buildWorkshop,
  TEST_TIME,
} from '../../../dev/testing/factories';
import { buildCutPlan } from '../../../dev/testing/outputFactories';
import { buildDoorWithCost } from '../../../dev/testing/pricedDoors';
import { DOCUMENT_KINDS, renderDocument, renderOrderText } from '.';

function buildInputs(records) {
  const defaults = { workshop: buildWorkshop(), catalog: buildCatalog(), project: buildProject() };
  return buildDocumentInputs({ ...defaults, doors: [buildDoor()], ...records }, TEST_TIME);
}

async function renderText(kind, records, language = 'vi') {
  const { html } = await renderDocument((await buildInputs(records))[kind], language);
  return html
    .replace(/<head>.*<\/head>/s, '')
    .replace(/<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ');
}

function listKeys(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, item]) => [key, ...listKeys(item)]);
}

describe('an input', () => {
  test.each([
    ['full', /cost|margin|labour|pricePer|^price/i],
    ['quote', /cost|margin|labour|pricePer|^price|lengthMm|parts|panes/i],
    ['production', /cost|margin|labour|price|amount|total/i],
    ['orders', /cost|margin|labour|price|amount|total|client|note|site/i],
  ])('of the %s document has no field that its reader must not see', async (kind, forbiddenKey) => {
    const keys = listKeys((await buildInputs(buildTransomDoorProject(2)))[kind]);
    expect(keys).toContain('projectName');
    expect(keys.filter((key) => forbiddenKey.test(key))).toEqual([]);
  });
});

describe('the quote', () => {
  test('prints the unit price and the line amount of the screen', async () => {
    const records = {
      doors: [buildDoorWithCost(1_234_569, { qty: 3 })],
      project: buildProject({ marginPct: 15 }),
    };
    expect(await renderText('quote', records)).toContain('3 7,20 1.419.754 4.259.262');
  });

  test('prints rows that add up to an agreed total', async () => {
    const project = buildProject({
      vatOn: true,
      marginPct: 0,
      extraCharges: [{ label: 'Vận chuyển', amount: 500_000 }],
      discount: { mode: 'agreedTotal', value: 20_000_000 },
    });
    expect(
      await renderText('quote', { project, doors: [buildDoorWithCost(19_000_000)] }),
    ).toContain(
      'Tạm tính 19.000.000 ₫ Vận chuyển 500.000 ₫ Chiết khấu −981.481 ₫ VAT 8% 1.481.481 ₫ Tổng cộng 20.000.000 ₫',
    );
  });

  test('calls a negative discount an adjustment', async () => {
    const project = buildProject({ discount: { mode: 'agreedTotal', value: 800_000 } });
    expect(await renderText('quote', { project })).toContain('Điều chỉnh 32.000 ₫');
  });

  test.each([
    [523_056, 'Năm trăm hai mươi ba nghìn không trăm năm mươi sáu đồng'],
    [41_040_000, 'Bốn mươi mốt triệu không trăm bốn mươi nghìn đồng'],
  ])('spells a total of %d', async (cost, expected) => {
    const records = { doors: [buildDoorWithCost(cost)], project: buildProject({ marginPct: 0 }) };
    expect(await renderText('quote', records)).toContain(`Bằng chữ: ${expected}.`);
  });

  test('embeds the logo once, however many pages it has', async () => {
    const { quote } = (await buildInputs(buildTransomDoorProject(12))).quote;
    const logoDataUri = 'data:image/png;base64,AAAA';
    const { html } = await renderDocument(
      { kind: 'quote', quote: { ...quote, logoDataUri } },
      'vi',
    );
    expect(html.match(/<section>/g)).toHaveLength(2);
    expect(html.match(/<img /g)).toHaveLength(1);
  });

  test('is available in English', async () => {
    expect(await renderText('quote', {}, 'en')).toContain('Total 768,000 ₫');
  });
});

describe('the cutting table', () => {
  const doors = [
    buildDoor({ qty: 10, parts: [buildCutPart({ partName: 'Jamb', lengthMm: 2990 })] }),
  ];

  test('prints identical bars once, with their count', async () => {
    expect(await renderText('production', { doors })).toContain(
      '1–10 ×10 2990 D1 2990 D1 2990 ×2 45°–45° · D1 · Jamb 10',
    );
  });

  test('sets bars that are already cut apart', async () => {
    const cutMarks = [{ planId: 'plan-1', barIndex: 0, isCut: true }];
    const text = await renderText('production', { doors, cutPlans: [buildCutPlan()], cutMarks });
    expect(text).toMatch(/ 1 Đã cắt 2990 .* 2–10 ×9 2990/);
  });

  test('names an oversize piece', async () => {
    const door = buildDoor({ parts: [buildCutPart({ lengthMm: 6001 })] });
    expect(await renderText('production', { doors: [door] })).toMatch(
      /dài hơn cây 6000 mm.* D1 Rail 6001 45°–45° 2/,
    );
  });

  test('names a cut piece that no longer fits its door', async () => {
    const records = {
      doors: [buildDoor({ parts: [buildCutPart({ partName: 'Jamb', lengthMm: 2980 })] })],
      cutPlans: [buildCutPlan()],
      cutMarks: [{ planId: 'plan-1', barIndex: 0, isCut: true }],
    };
    expect(await renderText('production', records)).toContain(
      '2990 ×2 đã cắt cho D1 · Jamb: không dùng nữa',
    );
  });

  test('says which door a piece cut for another now serves', async () => {
    const cutMarks = [{ planId: 'plan-1', barIndex: 0, isCut: true }];
    const records = {
      doors: [{ ...doors[0], id: 'door-2', label: 'D2' }],
      cutPlans: [buildCutPlan()],
      cutMarks,
    };
    expect(await renderText('production', records)).toContain(
      '2990 ×2 đã cắt cho D1 · Jamb: dùng cho D2 · Jamb',
    );
  });
});

test('a drawing sheet gives counts per set and in total', async () => {
  const accessories = [
    { accessoryId: 'accessory-1', name: 'Gasket', unit: 'm', quantity: 0.1, unitPrice: 1 },
  ];
  const text = await renderText('production', { doors: [buildDoor({ qty: 3, accessories })] });
  expect(text).toContain('Rail F100 45°–45° 1200 2 6');
  expect(text).toContain('Gasket (m) 0,1 0,3');
});

test.each(DOCUMENT_KINDS)('the %s document states the thickness of the glass', async (kind) => {
  const glassTypes = [buildGlassType({ name: 'Kính cường lực', thicknessMm: 10 })];
  const panes = [
    { glassTypeId: 'glass-1', partName: 'Pane', widthMm: 900, heightMm: 500, count: 1 },
  ];
  const text = await renderText(kind, {
    doors: [buildDoor({ panes, snapshot: buildSnapshot({ glassTypes }) })],
  });
  expect(new Set(text.match(/Kính cường lực.{6}/g))).toEqual(new Set(['Kính cường lực 10 mm']));
});

describe('an order as text', () => {
  test('lists bars by code, color and length', async () => {
    const { orders } = (await buildInputs({ doors: [buildDoor({ color: 'Nâu' })] })).orders;
    expect(renderOrderText(orders, 'aluminum', 'vi')).toContain(
      '- F100 · Frame · Nâu: 2 cây 6000 mm\nTổng 2 cây · 12,0 kg',
    );
  });

  test('lists bars under the name of their system', async () => {
    const { orders } = (await buildInputs({ doors: [buildDoor()] })).orders;
    expect(renderOrderText(orders, 'aluminum', 'vi')).toContain('Test system\n- F100 · Frame');
  });

  test('keeps the length of bars that were cut before the stock length changed', async () => {
    const { orders } = await buildInputs({
      doors: [buildDoor({ qty: 2, parts: [buildCutPart({ partName: 'Jamb', lengthMm: 2990 })] })],
      catalog: buildCatalog({ profiles: [buildProfile({ stockLengthMm: 5800 })] }),
      cutPlans: [buildCutPlan()],
      cutMarks: [{ planId: 'plan-1', barIndex: 0, isCut: true }],
    });
    expect(renderOrderText(orders.orders, 'aluminum', 'vi')).toContain(
      '1 cây 6000 mm\n- F100 · Frame: 2 cây 5800 mm\nTổng 3 cây · 17,6 kg',
    );
  });

  test('lists panes under their glass type', async () => {
    const { orders } = (await buildInputs(buildTransomDoorProject(1))).orders;
    expect(renderOrderText(orders, 'glass', 'vi')).toContain(
      'Kính cường lực 8 mm (3 tấm · 2,71 m²)\n- 513 × 2278 mm: 2 tấm (D1)\n- 1332 × 281 mm: 1 tấm (D1)',
    );
  });
});

describe('user text', () => {
  function buildRecordsWithText(text) {
    const records = buildTransomDoorProject(1);
    const [door] = records.doors;
    const withName = (record) => ({
      ...record,
      name: text,
      code: text,
      partName: text,
      unit: text,
    });
    const { profiles, glassTypes } = door.snapshot;
    return {
      catalog: buildCatalog({ profiles: profiles.map(withName) }),
      workshop: buildWorkshop({
        name: text,
        address: text,
        phone: text,
        quoteTerms: text,
        bankDetails: text,
      }),
      project: buildProject({
        name: text,
        client: text,
        note: text,
        extraCharges: [{ label: text, amount: 1 }],
      }),
      doors: [
        {
          ...door,
          label: text,
          color: text,
          note: text,
          parts: door.parts.map(withName),
          panes: door.panes.map(withName),
          accessories: door.accessories.map(withName),
          snapshot: {
            ...door.snapshot,
            modelName: text,
            systemName: text,
            accessorySetName: text,
            profiles: profiles.map(withName),
            glassTypes: glassTypes.map(withName),
          },
        },
      ],
    };
  }

  test.each(DOCUMENT_KINDS)('never becomes markup in the %s document', async (kind) => {
    const { html } = await renderDocument(
      (await buildInputs(buildRecordsWithText('<q>&"')))[kind],
      'vi',
    );
    expect(html).toContain('&lt;q&gt;&amp;&quot;');
    expect(html).not.toMatch(/<q/i);
  });

  test('is not read as a placeholder of the translation', async () => {
    const note = '{{note}} $t(common.save) $&';
    expect(await renderText('production', { doors: [buildDoor({ note })] })).toContain(
      '{{note}} $t(common.save) $&amp;',
    );
  });
});

describe('the file name', () => {
  test('is readable and has no path separator', async () => {
    const { quote } = await buildInputs({ project: buildProject({ name: 'Nhà 12/3' }) });
    expect((await renderDocument(quote, 'vi')).name).toMatch(
      /^bao-gia-nha-12-3-2601\d\d-a1b2\.pdf$/,
    );
  });

  test('is valid for any project name', async () => {
    const { orders } = (await buildInputs({})).orders;
    await fc.assert(
      fc.asyncProperty(
        fc.string({ unit: 'binary', maxLength: 200, size: 'max' }),
        async (projectName) => {
          const input = {
            kind: 'orders',
            orders: { ...orders, heading: { ...orders.heading, projectName } },
          };
          expect((await renderDocument(input, 'vi')).name).toMatch(/^[a-z0-9-]{1,120}\.pdf$/);
        },
      ),
      { seed: 5, numRuns: 50 },
    );
  });
});
