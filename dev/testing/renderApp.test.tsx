import { screen } from '@testing-library/react-native';

import { renderApp } from './renderApp';

it('starts offline on the stored project list', async () => {
  await renderApp({ prepare: ({ fakeApi }) => (fakeApi.switches.isOffline = true) });
  expect(await screen.findByText('Test project')).toBeTruthy();
});
