import { screen } from '@testing-library/react-native';

import { buildCalculatedDoor } from '../../../dev/testing/calculatedDoors';
import { buildProject } from '../../../dev/testing/factories';
import { renderApp } from '../../../dev/testing/renderApp';

/** The default door sells for 768,000. */
function openProject(records = {}) {
  return renderApp({
    location: '/projects/project-1',
    records: { doors: [buildCalculatedDoor()], ...records },
  });
}

it("shows the list row's total when it differs from the subtotal", async () => {
  await openProject({ projects: [buildProject({ vatOn: true })] });
  expect(await screen.findByText('Quote total 829,440 ₫')).toBeOnTheScreen();
});

it('leaves out a total that equals the subtotal', async () => {
  await openProject();
  await screen.findAllByText('768,000 ₫');
  expect(screen.queryByText(/Quote total/)).toBeNull();
});
