import { act, screen, waitFor } from '@testing-library/react-native';

import { buildDoor, buildProfile, buildWorkshop } from '../../../dev/testing/factories';
import { buildDoorWithPieces } from '../../../dev/testing/planning';
import { renderApp } from '../../../dev/testing/renderApp';
import { FakeApiError } from '../../../dev/fakeApi/http';
import { pressButton, pressControl } from '../../../dev/testing/screenActions';

const TEN_BAR_DOOR = buildDoorWithPieces('D1', [[2990, 20]]);

function renderPlan(records, prepare) {
  return renderApp({ location: '/projects/project-1/cutting', records, prepare });
}

test('lists each bar with its offcut and yield', async () => {
  await renderPlan({ doors: [buildDoor()] });

  expect(await screen.findByText('Offcut 785 mm · 86.7%')).toBeOnTheScreen();
  expect(screen.getByText('Offcut 4795 mm · 20.0%')).toBeOnTheScreen();
});

test('stores the plan on the server once', async () => {
  const { workshop } = await renderPlan({ doors: [buildDoor()] });

  await screen.findByText('Fewest bars possible');

  await waitFor(() => expect(workshop.list('cutPlans')).toMatchObject([{ sequence: 1 }]));
});

test('offers to add a door to an empty project', async () => {
  await renderPlan({ doors: [] });

  expect(await screen.findByText('Nothing to cut yet')).toBeOnTheScreen();
});

test('flags an oversize piece in an alert', async () => {
  await renderPlan({
    profiles: [buildProfile({ stockLengthMm: 5800 })],
    doors: [buildDoor({ heightMm: 5900 })],
  });

  expect(await screen.findByText('D1 · Jamb 5900 mm ×2')).toBeOnTheScreen();
});

test('points to another color that has an oversize piece', async () => {
  await renderPlan({
    doors: [
      buildDoor({ color: 'White' }),
      buildDoorWithPieces('D2', [[6001, 1]], { color: 'Brown', sortIndex: 1 }),
    ],
  });

  await pressButton('Show');

  expect(await screen.findByText('D2 · Rail 6001 mm ×1')).toBeOnTheScreen();
});

test('opens a plan from the list of all profiles', async () => {
  const doors = ['White', 'Brown', 'Grey'].map((color, sortIndex) =>
    buildDoorWithPieces(`D${sortIndex}`, [[3100, sortIndex + 1]], { color, sortIndex }),
  );
  await renderPlan({ doors });

  await pressButton('All profiles');
  await pressControl('radio', /Grey · 0 of 3 cut/);

  expect(await screen.findByText('0 of 3 cut')).toBeOnTheScreen();
});

test('marks a bar as cut with a haptic', async () => {
  const playSuccessHaptic = jest.fn();
  await renderPlan({ doors: [buildDoor()] }, ({ services }) =>
    Object.assign(services, { playSuccessHaptic }),
  );

  await pressControl('checkbox', 'Bar 1 cut');

  expect(await screen.findByText('1 of 2 cut')).toBeOnTheScreen();
  expect(playSuccessHaptic).toHaveBeenCalledTimes(1);
});

test('undoes a mark from its toast', async () => {
  await renderPlan({ doors: [buildDoor()] });
  await pressControl('checkbox', 'Bar 1 cut');

  await pressButton('Undo');

  expect(await screen.findByText('0 of 2 cut')).toBeOnTheScreen();
});

test('marks one of ten identical bars', async () => {
  await renderPlan({ doors: [TEN_BAR_DOOR] });

  await pressButton('Mark one more as cut');

  expect(await screen.findByText('1 cut · 9 to go')).toBeOnTheScreen();
});

test("lists a bar's pieces on a tap, short ones included", async () => {
  const door = buildDoorWithPieces('D1', [
    [5800, 1],
    [60, 2],
  ]);
  await renderPlan({ doors: [door] });

  await pressButton(/^Bar 1: 5800 \+ 60 \+ 60/);

  expect(await screen.findByText('60')).toBeOnTheScreen();
});

test('says so when a re-run finds no better plan', async () => {
  await renderPlan({ doors: [buildDoor()] });
  await screen.findByText('Fewest bars possible');

  await pressButton('Re-run');

  expect(
    await screen.findByText('No plan with fewer bars was found. This one stands.'),
  ).toBeOnTheScreen();
});

test("plans again when a colleague's kerf arrives", async () => {
  const { workshop, fakeApi } = await renderPlan({ doors: [buildDoor()] });
  await screen.findByText(/Offcut 785 mm/);

  workshop.save('workshop', [buildWorkshop({ kerfMm: 10 })]);
  await act(async () => fakeApi.announceRevisions());

  expect(await screen.findByText(/Offcut 770 mm/)).toBeOnTheScreen();
});

test('warns while the lengths of a door are out of date', async () => {
  await renderPlan({ doors: [TEN_BAR_DOOR] });

  expect(await screen.findByText(/the cut sizes of 1 door are out of date/)).toBeOnTheScreen();
});

test('stops after the server refuses a plan', async () => {
  const refusePlan = jest.fn(() => {
    throw new FakeApiError(422, 'validation_error');
  });
  await renderPlan({ doors: [buildDoor()] }, ({ fakeApi }) => {
    fakeApi.routes['/projects/{projectId}/cutplan'] = { post: refusePlan };
  });

  expect(await screen.findByText('Could not save the cutting plan')).toBeOnTheScreen();
  expect(refusePlan).toHaveBeenCalledTimes(1);
});
