import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getLibraryModel, loadLibrary } from '../../../dev/library/loadLibrary';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/screenActions';

const library = loadLibrary('en');

async function openSample(systemKey, modelKey) {
  const { system, ...records } = library[systemKey].file;
  const model = getLibraryModel(library[systemKey], modelKey);
  const { workshop } = await renderApp({
    location: `/systems/${system.id}/calibrate?modelId=${model.id}`,
    records: { ...records, systems: [system] },
  });
  const getValue = (name) =>
    workshop.find('systems', system.id).constants.find((item) => item.name === name)?.value;
  return { getValue, getModel: () => workshop.find('models', model.id) };
}

async function reviewSample(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
  await pressButton('See the cut list');
}

const SIZE = { 'Width (mm)': '1400', 'Height (mm)': '2100' };

test('saves the one deduction that a measurement changes', async () => {
  const { getValue } = await openSample('pmi-45', 'swing-door-2');

  await reviewSample({ ...SIZE, 'Door glass width': '503' });
  await pressButton('Save deductions');

  await waitFor(() => expect(getValue('doorGlassWidthDeduction')).toBe(152));
  expect(getValue('doorBeadWidthDeduction')).toBe(142);
});

test('shows the cut list and the models that become ready before saving', async () => {
  await openSample('pmi-45', 'swing-door-1');

  await reviewSample({ ...SIZE, 'Sash width, door of 1 leaf': '1318' });

  expect(await screen.findByText('1168 × 1849')).toBeOnTheScreen();
  expect(screen.getByText('Ready after saving')).toBeOnTheScreen();
});

test('refuses an impossible measurement by name', async () => {
  await openSample('pmi-45', 'swing-door-2');

  await reviewSample({ ...SIZE, 'Door glass width': '700' });

  expect(
    await screen.findByText(
      'Door glass width cannot be 700 mm. On this door it must be from 155 to 654 mm.',
    ),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Cut list of the sample')).toBeNull();
});

test('asks for the measurement of a missing deduction', async () => {
  await openSample('pmi-45', 'swing-door-1');

  await reviewSample(SIZE);

  expect(await screen.findByText('This measurement is needed')).toBeOnTheScreen();
});

test('sets the needed measurements apart from the optional ones', async () => {
  await openSample('pmi-45', 'swing-door-1');

  const texts = await screen.findAllByText(/^Measurements|^Sash width|^Door sash height/, {
    includeHiddenElements: true,
  });

  expect(texts.map(({ children }) => children[0])).toEqual([
    'Measurements needed',
    'Sash width, door of 1 leaf',
    'Measurements to check',
    'Door sash height',
  ]);
});

test('removes a part that the system does not have', async () => {
  const { getModel } = await openSample('viet-phap-4400', 'casement-1');

  await pressButton('This system has no Window horizontal bead');
  await pressButton('This system has no Window vertical bead');
  await reviewSample({ ...SIZE, 'Window glass width': '1260', 'Window glass height': '1960' });
  await pressButton('Save deductions');

  await waitFor(() => expect(JSON.stringify(getModel().rules)).not.toContain('bead'));
});
