import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildDoor,
  buildGlassType,
  buildProfile,
  buildSnapshot,
} from '../../../dev/testing/factories';
import { renderApp } from '../../../dev/testing/renderApp';

function renderMaterials(records) {
  return renderApp({ location: '/projects/project-1/materials', records });
}

test("shows a profile's metres, weight, bars and purchase cost", async () => {
  await renderMaterials({ doors: [buildDoor()] });

  expect(await screen.findByText(/6\.40 m · 6\.4 kg/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /F100/ })).toHaveTextContent(/2 bars1,200,000 ₫/);
});

test('lists steel under its own heading', async () => {
  await renderMaterials({ profiles: [buildProfile({ material: 'steel' })], doors: [buildDoor()] });

  expect(await screen.findByText('Steel')).toBeOnTheScreen();
  expect(screen.queryByText('Aluminum')).toBeNull();
});

test('lists each pane by its size', async () => {
  const panes = [
    { glassTypeId: 'glass-1', partName: 'Pane', widthMm: 1132, heightMm: 1932, count: 1 },
  ];
  const snapshot = buildSnapshot({ glassTypes: [buildGlassType()] });
  await renderMaterials({ doors: [buildDoor({ panes, snapshot })] });

  expect(await screen.findByText('1132 × 1932')).toBeOnTheScreen();
});

test('names a missing price instead of counting it as 0', async () => {
  await renderMaterials({ profiles: [buildProfile({ price: null })], doors: [buildDoor()] });

  expect(await screen.findByText('Prices missing')).toBeOnTheScreen();
});

test("opens a profile's cutting plan from its row", async () => {
  await renderMaterials({
    doors: [
      buildDoor({ color: 'White' }),
      buildDoor({ id: 'door-2', color: 'Brown', sortIndex: 1 }),
    ],
  });

  fireEvent.press(await screen.findByText(/^Brown/));

  expect(await screen.findByRole('radio', { name: 'F100 · Brown' })).toBeChecked();
});
