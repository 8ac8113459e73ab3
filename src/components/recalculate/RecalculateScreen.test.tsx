import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildCalculatedDoor, buildModelWithRail } from '../../../dev/testing/calculatedDoors';
import { buildProfile } from '../../../dev/testing/factories';
import { renderApp } from '../../../dev/testing/renderApp';

/** D1 is 1200 wide and D2 is 400 wide. Both were calculated with rails of length `W`. */
async function openRecalculation(railExpr) {
  const doors = [
    buildCalculatedDoor(),
    buildCalculatedDoor({ id: 'door-2', label: 'D2', sortIndex: 1, widthMm: 400 }),
  ];
  const { workshop } = await renderApp({
    location: '/projects/project-1/recalculate',
    records: { doors, models: [buildModelWithRail(railExpr)] },
  });
  await screen.findByText('Affected doors');
  // The screen first writes back the doors' prices, which the factory leaves null.
  await waitFor(() => expect(workshop.find('doors', 'door-2').price).not.toBeNull());
  return workshop;
}

async function pressRecalculate() {
  fireEvent.press(await screen.findByRole('button', { name: 'Recalculate', busy: false }));
}

function expectRailLengths(workshop, expectedMm) {
  const getLengthsMm = () => workshop.list('doors').map(({ parts }) => parts[0].lengthMm);
  return waitFor(() => expect(getLengthsMm()).toEqual(expectedMm));
}

it('shows the old and new total and length before it stores anything', async () => {
  const workshop = await openRecalculation('W-100');
  expect(screen.getByText('1,344,000 ₫')).toBeTruthy();
  expect(screen.getByText('1,296,000 ₫')).toBeTruthy();
  expect(screen.getByLabelText('Rail: from 1200 to 1100')).toBeTruthy();
  await expectRailLengths(workshop, [1200, 400]);
});

it('changes the lengths of every door but the kept one', async () => {
  const workshop = await openRecalculation('W-100');
  fireEvent.press(screen.getByRole('switch', { name: 'Keep the old lengths of D1' }));
  await pressRecalculate();
  await expectRailLengths(workshop, [1200, 300]);
});

it('names a door that became invalid and leaves its lengths', async () => {
  const workshop = await openRecalculation('W-500');
  expect(screen.getByText('Part Rail is invalid at this size')).toBeTruthy();
  await pressRecalculate();
  await expectRailLengths(workshop, [700, 400]);
});

it('shows the lost profit when a cost rises under a fixed selling price', async () => {
  const priceOverride = { mode: 'perSet', amount: 800_000, minAreaM2: 0 } as const;
  await renderApp({
    location: '/projects/project-1/recalculate',
    records: {
      doors: [buildCalculatedDoor({ priceOverride })],
      profiles: [buildProfile({ price: 110_000 })],
    },
  });
  // The frame weighs 6.4 kg, and a kg costs 10,000 more.
  expect(await screen.findByText('Profit falls by 64,000 ₫')).toBeTruthy();
});
