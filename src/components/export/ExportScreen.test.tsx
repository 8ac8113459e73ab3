import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildCalculatedDoor, buildModelWithRail } from '../../../dev/testing/calculatedDoors';
import { buildProfile, buildWorkshop } from '../../../dev/testing/factories';
import { buildDoorWithProfile } from '../../../dev/testing/pricedDoors';
import { renderApp } from '../../../dev/testing/renderApp';

const LOGO = 'data:image/png;base64,AAAA';
const WORKSHOP_WITH_LOGO = buildWorkshop({ logoUri: '/uploads/logo-1' });

/** The default door sells for 768,000. */
function openExport(document, { records = {}, prepare } = {}) {
  return renderApp({
    location: `/projects/project-1/export?document=${document}`,
    records: { doors: [buildCalculatedDoor()], ...records },
    prepare,
  });
}

function findEnabledButton(name) {
  return screen.findByRole('button', { name, disabled: false, busy: false });
}

async function pressEnabledButton(name) {
  const button = await findEnabledButton(name);
  await act(async () => fireEvent.press(button));
}

async function readCreatedFile({ fileContents }) {
  await screen.findByText('The PDF is ready');
  return [...fileContents.values()].at(-1);
}

it('saves one revision for a double tap', async () => {
  const { services, workshop } = await openExport('quote');
  const button = await findEnabledButton('Create PDF');
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await readCreatedFile(services);
  await waitFor(() =>
    expect(workshop.list('quoteRevisions')).toMatchObject([{ content: { total: 768_000 } }]),
  );
  expect(services.fileContents.size).toBe(1);
});

it('keeps the file shareable after printing fails', async () => {
  const shareFile = jest.fn().mockResolvedValue(undefined);
  const printFile = () => Promise.reject(new Error('No printer'));
  await openExport('production', {
    prepare: ({ services }) => Object.assign(services.files, { shareFile, printFile }),
  });
  await pressEnabledButton('Create PDF');
  await pressEnabledButton('Print');
  await screen.findByText('Could not print. You can still share the file.');
  await pressEnabledButton('Share');
  await waitFor(() =>
    expect(shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ mimeType: 'application/pdf' }),
    ),
  );
});

it('offers a retry, and lists no revision, when the PDF cannot be created', async () => {
  const createPdf = () => Promise.reject(new Error('No space'));
  await openExport('quote', {
    prepare: ({ services }) => Object.assign(services.files, { createPdf }),
  });
  await pressEnabledButton('Create PDF');
  await screen.findByText(/^Could not create the PDF/);
  expect(await findEnabledButton('Create PDF')).toBeTruthy();
  expect(screen.queryByText('Exported quotes')).toBeNull();
});

it('prints the cached logo while offline', async () => {
  const { services } = await openExport('full', {
    records: { workshop: WORKSHOP_WITH_LOGO },
    prepare: ({ fakeApi, services: { images } }) => {
      fakeApi.switches.isOffline = true;
      void images.writeCachedImage('logo-1', LOGO);
    },
  });
  await pressEnabledButton('Create PDF');
  expect(await readCreatedFile(services)).toContain(`src="${LOGO}"`);
});

it('says so when it is offline without the logo', async () => {
  await openExport('quote', {
    records: { workshop: WORKSHOP_WITH_LOGO },
    prepare: ({ fakeApi }) => (fakeApi.switches.isOffline = true),
  });
  await pressEnabledButton('Create PDF');
  expect(await screen.findByText(/^The file has no logo/)).toBeTruthy();
});

it('asks before it quotes stale prices', async () => {
  const { services } = await openExport('quote', {
    records: { profiles: [buildProfile({ price: 200_000 })] },
  });
  await pressEnabledButton('Create PDF');
  await findEnabledButton('Recalculate first');
  expect(services.fileContents.size).toBe(0);
  await pressEnabledButton('Export the old prices');
  expect(await readCreatedFile(services)).toContain('768.000');
});

it.each(['full', 'production', 'orders'])(
  'blocks the %s document while a length is stale',
  async (kind) => {
    await openExport(kind, { records: { models: [buildModelWithRail('W-100')] } });
    await screen.findByText(/the sizes of D1 no longer match/);
    expect(screen.getByRole('button', { name: 'Create PDF' })).toBeDisabled();
    expect(screen.queryByText('Aluminum order')).toBeNull();
  },
);

it('exports for the cutter while a price is missing', async () => {
  const { formulaDigest } = buildCalculatedDoor().snapshot;
  const doors = [buildDoorWithProfile({ price: null }, {}, { formulaDigest })];
  const { services } = await openExport('production', {
    records: { doors, profiles: [buildProfile({ price: null })] },
  });
  await pressEnabledButton('Create PDF');
  expect(await readCreatedFile(services)).toContain('BẢNG CẮT');
});

it('shares an order as text in the chosen language', async () => {
  const shareText = jest.fn().mockResolvedValue(undefined);
  await openExport('orders', {
    prepare: ({ services }) => Object.assign(services.files, { shareText }),
  });
  fireEvent.press(await screen.findByRole('radio', { name: 'English' }));
  await pressEnabledButton('Aluminum order');
  await waitFor(() =>
    expect(shareText).toHaveBeenCalledWith(
      expect.stringContaining('F100 · Frame: 2 bars of 6000 mm'),
    ),
  );
});
