import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton, pressControl, typeText } from '../../../dev/testing/screenActions';
import * as projectFilter from '../../services/projects/filterProjects';

const listNames = (workshop) => workshop.list('projects').map(({ name }) => name);
const goOffline = ({ fakeApi }) => (fakeApi.switches.isOffline = true);

afterEach(() => jest.restoreAllMocks());

it('creates one project on a double tap of Save', async () => {
  const { workshop } = await renderApp({ location: '/projects/new' });
  await typeText('Project name', 'Nhà 12/3');
  const saveButton = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await screen.findByText('Add door');
  await waitFor(() => expect(listNames(workshop)).toEqual(['Test project', 'Nhà 12/3']));
});

it('asks before a back navigation drops typed text', async () => {
  await renderApp();
  await pressButton('Create');
  await typeText('Project name', 'Nhà 12/3');
  act(() => router.back());
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Project name')).toHaveDisplayValue('Nhà 12/3');
});

it('says so and keeps the form when storage is full', async () => {
  const { services } = await renderApp({ location: '/projects/new' });
  await typeText('Project name', 'Nhà 12/3');
  jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('Disk full.'));
  await pressButton('Save');
  await screen.findByText(/^Not saved/);
  expect(screen.getByLabelText('Project name')).toHaveDisplayValue('Nhà 12/3');
});

it('restores a deleted project on Undo', async () => {
  const { workshop } = await renderApp({ location: '/projects/project-1' });
  await pressButton('More actions');
  await pressButton('Delete');
  await screen.findByText('Delete “Test project”?');
  await pressButton('Delete');
  await waitFor(() => expect(listNames(workshop)).toEqual([]));
  await pressButton('Undo');
  await waitFor(() => expect(listNames(workshop)).toEqual(['Test project']));
});

it('saves a labour rate typed with a separator and a currency sign', async () => {
  const { workshop } = await renderApp({ location: '/settings/pricing' });
  await typeText('Labour per m²', '185.000đ');
  await pressButton('Save');
  await waitFor(() => expect(workshop.list('workshop')).toMatchObject([{ labourPerM2: 185_000 }]));
});

it('warns about unsent edits before signing out', async () => {
  await renderApp({ location: '/settings/cutting', prepare: goOffline });
  await typeText('Saw kerf (mm)', '4');
  await pressButton('Save');
  await pressButton('Sign out');
  expect(
    await screen.findByText('1 change has not reached the server and will be lost.'),
  ).toBeTruthy();
});

it('switches to Vietnamese in Settings', async () => {
  await renderApp({ location: '/settings' });
  await pressButton(/^Language/);
  await pressControl('radio', 'Tiếng Việt');
  expect(await screen.findByText('Ngôn ngữ')).toBeTruthy();
});

it('returns to Sign-in when the server answers 401', async () => {
  await renderApp({ prepare: ({ fakeApi }) => (fakeApi.switches.forcedStatus = 401) });
  expect(await screen.findByText(/^Please sign in again/)).toBeTruthy();
});

it('offers a restart after a render error, and keeps the queued edit', async () => {
  const { services } = await renderApp({ prepare: goOffline });
  await pressButton('Create');
  await typeText('Project name', 'Nhà 12/3');
  await pressButton('Save');
  await pressButton('Add door');
  act(() => router.dismissAll());

  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(projectFilter, 'filterProjects').mockImplementation(() => {
    throw new Error('Forced render error.');
  });
  const restartApp = jest.spyOn(services, 'restartApp');
  fireEvent.changeText(await screen.findByRole('searchbox'), 'nha');
  await pressButton('Restart');
  expect(restartApp).toHaveBeenCalledTimes(1);
  expect([...services.storage.values.values()].join()).toContain('Nhà 12/3');
});
