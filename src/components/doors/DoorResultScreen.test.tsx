import { screen, waitFor } from '@testing-library/react-native';

import { buildCalculatedDoor } from '../../../dev/testing/calculatedDoors';
import { buildProfile } from '../../../dev/testing/factories';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/screenActions';

async function openDoor(records = {}) {
  const setup = await renderApp({
    location: '/projects/project-1/doors/door-1',
    records: { ...records, doors: [buildCalculatedDoor({}, records)] },
  });
  await screen.findByText('Cost breakdown');
  return setup;
}

const expectLabels = (workshop, expected) =>
  waitFor(() => expect(workshop.list('doors').map(({ label }) => label)).toEqual(expected));

it('shows the lengths of a door without a price, and names what is missing', async () => {
  await openDoor({ profiles: [buildProfile({ price: null })] });
  expect(screen.getByRole('listitem', { name: 'Jamb' })).toHaveTextContent(/2000×2/);
  expect(screen.getByText('F100')).toBeTruthy();
});

it('duplicates a door under the next label', async () => {
  const { workshop } = await openDoor();
  await pressButton('More actions');
  await pressButton('Duplicate');
  await expectLabels(workshop, ['D1', 'D2']);
});

it('restores a deleted door on Undo', async () => {
  const { workshop } = await openDoor();
  await pressButton('More actions');
  await pressButton('Delete');
  await screen.findByText('Delete door D1?');
  await pressButton('Delete');
  await expectLabels(workshop, []);
  await pressButton('Undo');
  await expectLabels(workshop, ['D1']);
});
