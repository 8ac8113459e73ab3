import { screen, waitFor } from '@testing-library/react-native';

import { buildCalculatedDoor, buildModelWithRail } from '../../../dev/testing/calculatedDoors';
import {
  buildAccessory,
  buildProfile,
  buildProject,
  buildWorkshop,
} from '../../../dev/testing/factories';
import { buildDoorWithProfile } from '../../../dev/testing/pricedDoors';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton, pressControl, typeText } from '../../../dev/testing/screenActions';

const SECOND_DOOR = { id: 'door-2', label: 'D2', sortIndex: 1 };

/** The default door costs 640,000 and sells for 768,000. */
async function openQuote(records = {}) {
  const setup = await renderApp({
    location: '/projects/project-1/quote',
    records: { doors: [buildCalculatedDoor()], ...records },
  });
  await screen.findByText('Subtotal');
  return setup;
}

function expectStored(getValue, expected) {
  return waitFor(() => expect(getValue()).toEqual(expected));
}

async function openDoorPrice(mode) {
  await pressButton(/D1 · Fixed frame/);
  await pressButton('Set the price of D1');
  await pressControl('radio', mode);
}

it('shows the profit after buying whole bars', async () => {
  await openQuote();
  // Two bars of 6 kg cost 1,200,000.
  expect(await screen.findByText('−432,000 ₫')).toBeTruthy();
});

it('writes back the shared cost of bars that two phones each counted alone', async () => {
  const perBar = { priceMode: 'perBar', price: 900_000 };
  const doors = [{}, SECOND_DOOR].map((door) =>
    buildDoorWithProfile(perBar, { ...door, cost: 1_800_000 }),
  );
  const { workshop } = await openQuote({ doors, profiles: [buildProfile(perBar)] });
  await expectStored(() => workshop.list('doors').map(({ cost }) => cost), [1_350_000, 1_350_000]);
});

it('reprices the doors when the margin changes', async () => {
  const { workshop } = await openQuote();
  await pressButton(/Change the margin/);
  await typeText('Margin on cost', '12,5');
  await pressButton('Save');
  await expectStored(() => workshop.find('doors', 'door-1').price, 720_000);
});

it('derives the discount from an agreed total', async () => {
  await openQuote({ projects: [buildProject({ vatOn: true })] });
  await pressButton('Discount or agreed total');
  await pressControl('radio', 'Agreed total');
  await typeText('Total agreed with the client', '810.000');
  await pressButton('Save');
  const row = await screen.findByRole('button', { name: 'Discount (agreed total)' });
  expect(row).toHaveTextContent(/−18,000/);
});

it('refuses a discount above the listed amount', async () => {
  await openQuote();
  await pressButton('Discount or agreed total');
  await typeText('Amount off', '800000');
  await pressButton('Save');
  expect(await screen.findByText('The discount cannot be above 768,000 ₫')).toBeTruthy();
});

it('removes one extra line and keeps the others', async () => {
  const extraCharges = [
    { label: 'Crane', amount: 100_000 },
    { label: 'Sealing', amount: 50_000 },
  ];
  const { workshop } = await openQuote({ projects: [buildProject({ extraCharges })] });
  await pressButton(/Crane/);
  await pressButton('Remove this line');
  await expectStored(() => workshop.find('projects', 'project-1').extraCharges, [extraCharges[1]]);
});

it('marks a price below cost', async () => {
  await openQuote();
  await openDoorPrice('Per set');
  await typeText('Price of one set', '600000');
  await pressButton('Save');
  const row = await screen.findByRole('button', { name: 'Below cost' });
  expect(row).toHaveTextContent(/D1.*600,000/);
});

it('keeps the stale lengths of a door whose price is set', async () => {
  const { workshop } = await openQuote({ models: [buildModelWithRail('W-100')] });
  await openDoorPrice('Per set');
  await typeText('Price of one set', '900000');
  await pressButton('Save');
  await expectStored(() => workshop.find('doors', 'door-1').price, 900_000);
  expect(workshop.find('doors', 'door-1').parts[0].lengthMm).toBe(1200);
});

it('applies a price per m² to the other lines of the model', async () => {
  const doors = [buildCalculatedDoor(), buildCalculatedDoor({ ...SECOND_DOOR, widthMm: 400 })];
  const { workshop } = await openQuote({ doors });
  await openDoorPrice('Per m²');
  await typeText('Price of one m²', '2.000.000');
  await typeText('Minimum billed area of a set', '1,8');
  await pressControl('checkbox', 'Apply to 1 other line of this model');
  await pressButton('Save');
  await expectStored(
    () => workshop.list('doors').map(({ price }) => price),
    [4_800_000, 3_600_000],
  );
});

it('names a missing price and cannot be sent', async () => {
  await openQuote({
    doors: [buildDoorWithProfile({ price: null })],
    profiles: [buildProfile({ price: null })],
  });
  expect(screen.getByText('F100')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Enter prices' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Send quote' })).toBeDisabled();
});

it('offers only to recalculate once the catalog has gained a missing price', async () => {
  await openQuote({ doors: [buildDoorWithProfile({ price: null })] });
  expect(screen.getByRole('button', { name: 'Recalculate' })).toBeEnabled();
  expect(screen.queryByText('Prices are missing')).toBeNull();
});

describe('entering missing prices', () => {
  async function openPrices() {
    await openQuote({
      doors: [buildDoorWithProfile({ price: null })],
      profiles: [buildProfile({ price: null })],
      accessories: [buildAccessory({ name: 'Unused roller', unitPrice: null })],
    });
    await pressButton('Enter prices');
    await screen.findByLabelText(/Aluminum/);
  }

  it('leaves out the records that the project does not use', async () => {
    await openPrices();
    expect(screen.queryByLabelText('Unused roller')).toBeNull();
  });

  it('leads to the new total', async () => {
    await openPrices();
    await typeText(/Aluminum/, '100.000');
    await pressButton('Save');
    expect(await screen.findByText('After recalculating')).toBeTruthy();
  });
});

it('leads to the labour rate while it is 0', async () => {
  await openQuote();
  await pressButton('Enter labour');
  expect(await screen.findByLabelText(/Labour per m²/)).toBeTruthy();
});

it('does not mention labour once it has a rate', async () => {
  await openQuote({ workshop: buildWorkshop({ labourPerM2: 150_000 }) });
  expect(screen.queryByText('The cost includes no labour')).toBeNull();
});
