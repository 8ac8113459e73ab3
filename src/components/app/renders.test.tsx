import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildCalculatedDoor } from '../../../dev/testing/calculatedDoors';
import { renderApp } from '../../../dev/testing/renderApp';

const QUIET_PERIOD_MS = 500;

/** The name of a screen for each commit that rendered any of its components. */
const mockRenderedNames = [];

function mockProfileScreen(name) {
  const { Profiler } = jest.requireActual('react');
  const Screen = jest.requireActual(`../projects/${name}`)[name];
  return {
    [name]: () => (
      <Profiler id={name} onRender={() => mockRenderedNames.push(name)}>
        <Screen />
      </Profiler>
    ),
  };
}

jest.mock('../projects/ProjectsScreen', () => mockProfileScreen('ProjectsScreen'));
jest.mock('../projects/ProjectScreen', () => mockProfileScreen('ProjectScreen'));

/** Waits until the screens have stopped rendering, and returns the renders since the last call. */
async function collectRenders() {
  let renderCount;
  do {
    renderCount = mockRenderedNames.length;
    await new Promise((resolve) => setTimeout(resolve, QUIET_PERIOD_MS));
  } while (mockRenderedNames.length > renderCount);
  return mockRenderedNames.splice(0);
}

async function openProject(prepare) {
  const setup = await renderApp({ records: { doors: [buildCalculatedDoor()] }, prepare });
  fireEvent.press(await screen.findByRole('button', { name: /Test project/ }));
  await screen.findByRole('button', { name: 'Add door' });
  expect(new Set(await collectRenders())).toEqual(new Set(['ProjectsScreen', 'ProjectScreen']));
  return setup;
}

it('renders no other screen on a keystroke in the Door form', async () => {
  await openProject();
  fireEvent.press(screen.getByRole('button', { name: 'Add door' }));
  fireEvent.press(await screen.findByRole('button', { name: /^Fixed frame/ }));
  const widthField = await screen.findByLabelText('Width (mm)');
  await collectRenders();

  fireEvent.changeText(widthField, '1200');
  fireEvent.changeText(screen.getByLabelText('Height (mm)'), '2000');

  await screen.findByText('768,000 ₫');
  expect(await collectRenders()).toEqual([]);
});

it('renders no screen on a sync that brings no change', async () => {
  const { services } = await openProject((setup) => jest.spyOn(setup.services, 'fetch'));
  services.fetch.mockClear();

  services.emitForeground();

  await waitFor(() => expect(services.fetch).toHaveBeenCalled());
  expect(await collectRenders()).toEqual([]);
});
