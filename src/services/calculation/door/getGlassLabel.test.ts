import { getGlassLabel } from '.';

it.each([
  ['Kính cường lực', 10, 'Kính cường lực 10 mm'],
  ['Kính cường lực 10 ly', 10, 'Kính cường lực 10 ly'],
  ['Kính dán 6,38mm', 6.38, 'Kính dán 6,38mm'],
  ['Kính hộp 5-9-5', 19, 'Kính hộp 5-9-5 19 mm'],
  ['Kính mờ', null, 'Kính mờ'],
])('labels %j of thickness %j as %j', (name, thicknessMm, expected) => {
  expect(getGlassLabel({ name, thicknessMm })).toBe(expected);
});
