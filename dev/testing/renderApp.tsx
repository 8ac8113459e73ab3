import { configure, render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { ServicesProvider } from '../../src/hooks/useServices';
import {
  setUpFakeWorkshop,
  type FakeWorkshopOptions,
  type FakeWorkshopSetup,
} from './fakeWorkshop';

// The first render loads every route, which takes longer than the default of 1 s.
configure({ asyncUtilTimeout: 20_000 });

interface RenderAppOptions extends FakeWorkshopOptions {
  location?: string;
  /** Runs before the app starts, to set the fake API's switches or to replace a service. */
  prepare?: (setup: FakeWorkshopSetup) => void;
}

/** Starts the whole app in English on the fake API, with real timers. Query it with `findBy…`. */
export async function renderApp({
  location = '/',
  prepare,
  ...options
}: RenderAppOptions = {}): Promise<FakeWorkshopSetup> {
  const setup = await setUpFakeWorkshop(options);
  prepare?.(setup);
  // Sync, storage and FlashList update on real timers, which no `act` scope can enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  render(
    <ServicesProvider services={setup.services}>
      <ExpoRoot context={getMockContext('app')} location={location} />
    </ServicesProvider>,
  );
  return setup;
}
