import { fireEvent, screen } from '@testing-library/react-native';

import { buildModelWithRail } from '../../../dev/testing/calculatedDoors';
import { buildModel, buildSystem } from '../../../dev/testing/factories';
import { renderApp } from '../../../dev/testing/renderApp';
import { ModelGrid } from '../models/ModelGrid';

jest.mock('../models/ModelGrid', () => ({
  ModelGrid: jest.fn(jest.requireActual('../models/ModelGrid').ModelGrid),
}));

async function openPicker(records) {
  await renderApp({ location: '/projects/project-1/pick-model', records });
  await screen.findByText('Choose a model');
}

it('leads to the library and the Catalog when no model is active', async () => {
  await openPicker({ models: [buildModel({ active: false })] });
  expect(await screen.findByRole('button', { name: 'Add from library' })).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Open Catalog' })).toBeTruthy();
});

it('offers calibration for a model with a missing constant', async () => {
  const constants = [{ name: 'gapMm', label: 'Gap', value: null, calibration: null }];
  await openPicker({
    systems: [buildSystem({ constants })],
    models: [buildModelWithRail('W-gapMm')],
  });
  fireEvent.press(await screen.findByText('Fixed frame'));
  expect(await screen.findByRole('button', { name: 'Measure a sample door' })).toBeTruthy();
});

it('does not render again while the Door form above it is typed in', async () => {
  await openPicker();
  fireEvent.press(await screen.findByText('Fixed frame'));
  fireEvent.changeText(await screen.findByLabelText('Height (mm)'), '2000');
  ModelGrid.mockClear();
  for (const text of ['1', '12', '120', '1200']) {
    fireEvent.changeText(screen.getByLabelText('Width (mm)'), text);
  }
  await screen.findByText('768,000 ₫');
  expect(ModelGrid).not.toHaveBeenCalled();
});
