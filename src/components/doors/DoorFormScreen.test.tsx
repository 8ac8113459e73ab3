import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { buildCalculatedDoor, buildModelWithRail } from '../../../dev/testing/calculatedDoors';
import { buildModel, buildProject, buildRule, buildSystem } from '../../../dev/testing/factories';
import { buildPlanningSource, storePlans } from '../../../dev/testing/planning';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton, pressControl, typeText } from '../../../dev/testing/screenActions';

async function openForm(path, options) {
  const setup = await renderApp({ location: `/projects/project-1/doors/${path}`, ...options });
  await screen.findByLabelText('Width (mm)');
  return setup;
}

const openNewDoor = (options) => openForm('new?modelId=model-1', options);
const openSavedDoor = (records) =>
  openForm('door-1/edit', { records: { doors: [buildCalculatedDoor()], ...records } });
const expectDoors = (workshop, expected) =>
  waitFor(() => expect(workshop.list('doors')).toMatchObject(expected));

async function typeSize(width, height) {
  await typeText('Width (mm)', width);
  await typeText('Height (mm)', height);
}

describe('a new door', () => {
  it('shows the cut lengths and the price while it is typed', async () => {
    await openNewDoor();
    await typeSize('1200', '2000');
    expect(await screen.findByRole('listitem', { name: 'Rail' })).toHaveTextContent(/1200×2/);
    expect(screen.getByText('768,000 ₫')).toBeTruthy();
  });

  it('is saved once after a double tap, with one haptic', async () => {
    const playSuccessHaptic = jest.fn();
    const { workshop } = await openNewDoor({
      prepare: ({ services }) => Object.assign(services, { playSuccessHaptic }),
    });
    await typeSize('1200', '2000');
    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await expectDoors(workshop, [{ label: 'V1', widthMm: 1200, price: 768_000 }]);
    expect(playSuccessHaptic).toHaveBeenCalledTimes(1);
  });

  it('is followed by a blank door with the next label on "Save and add another"', async () => {
    const { workshop } = await openNewDoor();
    await typeSize('1200', '2000');
    await pressButton('Save and add another');
    await screen.findByText('V2 · Fixed frame');
    expect(screen.getByLabelText('Width (mm)')).toHaveDisplayValue('');
    await typeSize('900', '2000');
    await pressButton('Save');
    await expectDoors(workshop, [{ label: 'V1' }, { label: 'V2', widthMm: 900, sortIndex: 1 }]);
  });

  it('is confirmed with its size and quantity', async () => {
    await openNewDoor();
    await typeSize('1.200', '2000');
    await typeText('Quantity', '3');
    await pressButton('Save');
    expect(await screen.findByText('V1 saved: 1200 × 2000, 3 sets')).toBeTruthy();
  });

  it('keeps its input when the device cannot store it', async () => {
    const { services } = await openNewDoor();
    await typeSize('1200', '2000');
    services.storage.capacity = 0;
    await pressButton('Save');
    expect(await screen.findByText(/Not saved/)).toBeTruthy();
    expect(screen.getByLabelText('Width (mm)')).toHaveDisplayValue('1200');
  });

  it('is refused by name past the piece limit', async () => {
    await openNewDoor({
      records: { models: [buildModel({ rules: [buildRule({ countExpr: '201' })] })] },
    });
    await typeSize('1200', '2000');
    await typeText('Quantity', '999');
    await pressButton('Save');
    expect(await screen.findByText(/200,000/)).toBeTruthy();
  });

  it('gives the room of the options to the cut lengths while the keyboard is open', async () => {
    await openNewDoor();
    fireEvent(screen.getByLabelText('Width (mm)'), 'focus');
    const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 300 };
    await act(async () => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }));
    expect(screen.queryByLabelText('Quantity')).toBeNull();
    await act(async () => DeviceEventEmitter.emit('keyboardDidHide', { endCoordinates }));
    expect(screen.getByLabelText('Quantity')).toBeTruthy();
  });
});

describe('a saved door', () => {
  it("keeps what is typed when a colleague's change arrives", async () => {
    const { workshop, fakeApi } = await openSavedDoor();
    await typeText('Height (mm)', '2100');
    workshop.save('doors', [buildCalculatedDoor({ widthMm: 1300 })]);
    fakeApi.announceRevisions();
    await screen.findByText('This door was just changed on another phone.');
    expect(screen.getByLabelText('Width (mm)')).toHaveDisplayValue('1200');
    expect(screen.getByLabelText('Height (mm)')).toHaveDisplayValue('2100');
  });

  it('saves a typed parameter and leaves a blank one to its default', async () => {
    const parameters = ['H1', 'B1'].map((name) => ({
      name,
      label: name,
      defaultExpr: 'W/2',
      minMm: 100,
      maxMm: 3000,
    }));
    const models = [{ ...buildModelWithRail('H1+B1'), parameters }];
    const { workshop } = await openSavedDoor({
      models,
      doors: [buildCalculatedDoor({}, { models })],
    });
    await typeText('H1 (mm)', '1.000');
    await pressButton('Save');
    await expectDoors(workshop, [{ parts: [{ lengthMm: 1600 }, { lengthMm: 2000 }] }]);
    expect(workshop.find('doors', 'door-1').parameters).toEqual({ H1: 1000 });
  });

  it('takes the lengths of another model chosen in the form', async () => {
    const otherModel = { ...buildModelWithRail('W-50'), id: 'model-2', name: 'Narrow frame' };
    const { workshop } = await openSavedDoor({ models: [buildModel(), otherModel] });
    await pressButton('Label and model');
    await pressButton('Model: Fixed frame');
    await pressControl('radio', 'Narrow frame');
    await pressButton('Done');
    await pressButton('Save');
    await expectDoors(workshop, [
      { label: 'D1', modelId: 'model-2', parts: [{ lengthMm: 1150 }, {}] },
    ]);
  });

  it('shows the old and new length before it changes in production', async () => {
    const { workshop } = await openSavedDoor({
      projects: [buildProject({ status: 'inProduction' })],
    });
    await typeText('Width (mm)', '1190');
    await pressButton('Save');
    expect(await screen.findByLabelText('Rail: from 1200 to 1190')).toBeTruthy();
    expect(workshop.list('doors')).toMatchObject([{ widthMm: 1200 }]);
    await pressButton('Save new sizes');
    await expectDoors(workshop, [{ widthMm: 1190 }]);
  });

  it('asks before its color changes in production', async () => {
    const { workshop } = await openSavedDoor({
      projects: [buildProject({ status: 'inProduction' })],
      systems: [buildSystem({ colors: [{ name: 'Brown', surchargePct: 0, active: true }] })],
    });
    await pressButton(/^Options:/);
    await pressButton(/^Color/);
    fireEvent.press(await screen.findByText('Brown'));
    await pressButton('Done');
    await pressButton('Save');
    expect(await screen.findByText('Change the color during production?')).toBeTruthy();
    expect(workshop.list('doors')).toMatchObject([{ color: '' }]);
    await pressButton('Change color');
    await expectDoors(workshop, [{ color: 'Brown' }]);
  });

  it('asks before a length changes once a bar is cut, whatever the status', async () => {
    const { cutPlans } = await storePlans(buildPlanningSource());
    const planId = cutPlans[0].id;
    const mark = { id: `${planId}:0`, projectId: 'project-1', planId, barIndex: 0, isCut: true };
    await openSavedDoor({ cutPlans, cutMarks: [mark] });
    await typeText('Width (mm)', '1190');
    await pressButton('Save');
    expect(await screen.findByLabelText('Rail: from 1200 to 1190')).toBeTruthy();
  });

  it('can keep its lengths when only the quantity is edited under new formulas', async () => {
    const { workshop } = await openSavedDoor({ models: [buildModelWithRail('W-10')] });
    await typeText('Quantity', '2');
    await pressButton('Save');
    await pressButton('Save and keep old sizes');
    await expectDoors(workshop, [{ qty: 2, parts: [{ lengthMm: 1200 }, { lengthMm: 2000 }] }]);
  });
});
