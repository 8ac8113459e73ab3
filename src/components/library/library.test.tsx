import { screen, waitFor } from '@testing-library/react-native';

import { createLibraryRoutes } from '../../../dev/library/createLibraryRoutes';
import { loadLibrary } from '../../../dev/library/loadLibrary';
import { buildAccessory, buildProfile, buildSystem } from '../../../dev/testing/factories';
import { renderApp } from '../../../dev/testing/renderApp';
import { FakeApiError } from '../../../dev/fakeApi/http';
import { pressButton, typeText } from '../../../dev/testing/screenActions';

const library = loadLibrary('en');
const EMPTY_RECORDS = {
  systems: [],
  profiles: [],
  glassTypes: [],
  accessories: [],
  accessorySets: [],
  models: [],
  projects: [],
};

function openLibrary(location, { records = EMPTY_RECORDS, prepare = (_setup) => {} } = {}) {
  return renderApp({
    location,
    records,
    prepare(setup) {
      Object.assign(setup.fakeApi.routes, createLibraryRoutes(setup.fakeApi.database, library));
      prepare(setup);
    },
  });
}

async function chooseFile(text, prepare = (_setup) => {}) {
  const setup = await openLibrary('/library/import', { prepare });
  setup.services.files.pickTextFile = async () => ({
    name: 'system.json',
    sizeBytes: text.length,
    readText: async () => text,
  });
  await pressButton('Choose a file');
  return setup;
}

describe('library', () => {
  test('sets templates apart from the systems that are ready', async () => {
    await openLibrary('/library');

    expect(await screen.findByText('Aluminum · 39 of 42 models ready')).toBeOnTheScreen();
    expect(screen.getByText('Need your own figures')).toBeOnTheScreen();
  });

  test('says that it needs a connection', async () => {
    await openLibrary('/library', {
      prepare: ({ fakeApi }) => (fakeApi.switches.isOffline = true),
    });

    expect(await screen.findByText('This needs a connection')).toBeOnTheScreen();
  });

  test('imports the typed prices and leaves the empty ones missing', async () => {
    const { workshop } = await openLibrary('/library/pmi-45');

    await typeText('Aluminum', '128.000');
    await pressButton('Add to workshop');

    await screen.findByText('Added PMI 45');
    expect(workshop.list('profiles').map(({ price }) => price)).toEqual(Array(6).fill(128_000));
    expect(workshop.list('glassTypes').map(({ pricePerM2 }) => pricePerM2)).toEqual([null, null]);
  });

  test('imports once when the first reply is lost', async () => {
    const { workshop, fakeApi } = await openLibrary('/library/pmi-45');
    const route = fakeApi.routes['/library/imports'];
    const importSystem = route.post;
    route.post = (request) => {
      route.post = importSystem;
      importSystem(request);
      throw new FakeApiError(502, 'server_error');
    };

    await pressButton('Add to workshop');
    await screen.findByText(/The server has a problem/);
    await pressButton('Add to workshop');

    await screen.findByText('Added PMI 45');
    expect(workshop.list('systems')).toHaveLength(1);
  });

  test('asks for another name when the workshop has the system', async () => {
    const records = { ...EMPTY_RECORDS, systems: [buildSystem({ name: 'pmi 45' })] };
    const { workshop } = await openLibrary('/library/pmi-45', { records });

    await pressButton('Add to workshop');

    expect(await screen.findByText(/has a system of this name/)).toBeOnTheScreen();
    expect(workshop.list('systems')).toHaveLength(1);
  });

  test.each(['PMI 45', 'PMA 55'])('returns to the model picker, on %s', async (name) => {
    await openLibrary('/projects/project-1/pick-model', { records: {} });

    await pressButton('Add from library');
    await pressButton(new RegExp(`^${name}`));
    await pressButton('Add to workshop');

    expect(await screen.findByRole('button', { name: `System: ${name}` })).toBeOnTheScreen();
  });

  test('leads from a template to its calibration', async () => {
    await openLibrary('/library/pma-55');

    await pressButton('Add to workshop');

    expect(await screen.findByText('Calibrate from a sample')).toBeOnTheScreen();
  });
});

describe('file import', () => {
  const { file } = library['pmi-45'];

  test('shows the import form for a valid file', async () => {
    await chooseFile(JSON.stringify(file));

    expect(await screen.findByLabelText('System name')).toHaveDisplayValue('PMI 45');
  });

  test('names the model and part of a broken formula', async () => {
    await chooseFile(JSON.stringify(file).replace('"lengthExpr":"W"', '"lengthExpr":"W - X"'));

    expect(
      await screen.findByText(/“Swing door, 1 leaf”: The formula of Frame head has an error/),
    ).toBeOnTheScreen();
  });

  test('names the field that the server refuses', async () => {
    await chooseFile(JSON.stringify(file), ({ fakeApi }) => {
      fakeApi.routes['/library/previews'].post = () => {
        throw new FakeApiError(422, 'required', 'profiles.0.code');
      };
    });

    expect(
      await screen.findByText(/“Door frame”: The entry profiles.0.code is missing/),
    ).toBeOnTheScreen();
  });
});

describe('missing prices', () => {
  test('saves the typed values and leaves the empty ones missing', async () => {
    const { workshop } = await renderApp({
      location: '/library/prices',
      records: {
        profiles: [buildProfile({ kgPerM: null })],
        accessories: [buildAccessory({ unitPrice: null })],
      },
    });

    await typeText('F100 · Frame', '1,257');
    await pressButton('Save');

    await waitFor(() => expect(workshop.find('profiles', 'profile-1').kgPerM).toBe(1.257));
    expect(workshop.find('accessories', 'accessory-1').unitPrice).toBeNull();
  });
});
