import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildGlassType, buildModel, buildRule, buildSystem } from '../../../dev/testing/factories';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton, pressControl, typeText } from '../../../dev/testing/screenActions';

describe('Catalog', () => {
  it('restores a deleted glass type on Undo', async () => {
    await renderApp({
      location: '/catalog?tab=glassTypes',
      records: { glassTypes: [buildGlassType()] },
    });
    await pressButton('Actions for Tempered 8');
    await pressButton('Delete');
    await pressButton('Delete');
    await screen.findByText('No glass types yet');
    await pressButton('Undo');
    expect(await screen.findByText('Tempered 8')).toBeOnTheScreen();
  });

  it('keeps the typed price when the device cannot store it', async () => {
    const { services } = await renderApp({ location: '/systems/system-1' });
    await pressButton(/F100/);
    await typeText('Price per kg', '150.000');
    jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('Storage is full.'));
    await pressButton('Save');
    await screen.findByText(/^Not saved/);
    expect(screen.getByLabelText('Price per kg')).toHaveDisplayValue('150.000');
  });

  it('raises every price of a system', async () => {
    const { workshop } = await renderApp({ location: '/systems/system-1' });
    await pressButton('Prices');
    await pressControl('radio', 'Raise %');
    await typeText('Percentage', '7,5');
    await pressButton('Change prices');
    await waitFor(() => expect(workshop.find('profiles', 'profile-1').price).toBe(107_500));
  });

  it('keeps a colleague’s deduction when a color is added', async () => {
    const { workshop, fakeApi } = await renderApp({ location: '/systems/system-1' });
    await pressControl('radio', 'Colors');
    await pressButton('Add color');
    await typeText('Color name', 'White');
    const constants = [{ name: 'gap', label: 'Gap', value: 8, calibration: null }];
    workshop.save('systems', [buildSystem({ name: 'Renamed', constants })]);
    act(() => fakeApi.announceRevisions());
    await screen.findAllByText('Renamed', { includeHiddenElements: true });
    await pressButton('Save');
    await waitFor(() =>
      expect(workshop.find('systems', 'system-1')).toMatchObject({
        constants,
        colors: [{ name: 'White' }],
      }),
    );
  });
});

describe('Model editor', () => {
  async function openRail() {
    const setup = await renderApp({ location: '/models/model-1' });
    await pressButton(/F100 · W/);
    return setup;
  }

  it('shows a formula’s result at the test size', async () => {
    await renderApp({ location: '/models/model-1' });
    await typeText('Test W', '1203');
    await pressButton(/F100 · W/);
    await typeText('Cut length', '(W-60)/2+15');
    expect(screen.getByText('= 587')).toBeOnTheScreen();
  });

  it('inserts a key’s text at the cursor', async () => {
    await openRail();
    await typeText('Cut length', 'W/2');
    const field = screen.getByLabelText('Cut length');
    fireEvent(field, 'selectionChange', { nativeEvent: { selection: { start: 1, end: 1 } } });
    await pressButton('-');
    await pressButton('H');
    expect(field).toHaveDisplayValue('W-H/2');
  });

  it('refuses to save a formula with an unknown name, and gives its position', async () => {
    await openRail();
    await typeText('Cut length', 'W-X');
    await pressButton('Done');
    await pressButton('Save');
    await screen.findByText('Fix the marked items, then save again.');
    expect(screen.getByText('Unknown name “X” (character 3)')).toBeOnTheScreen();
  });

  it('saves a model without the part that was deleted', async () => {
    const { workshop } = await renderApp({ location: '/models/model-1' });
    await pressButton('Actions for Rail');
    await pressButton('Delete');
    await pressButton('Delete');
    await pressButton('Save');
    await waitFor(() =>
      expect(workshop.find('models', 'model-1').rules).toMatchObject([{ partName: 'Jamb' }]),
    );
  });

  it('refuses a 201st part, and names the limit', async () => {
    const rules = Array.from({ length: 200 }, (_, index) => buildRule({ id: `rule-${index}` }));
    await renderApp({ location: '/models/model-1', records: { models: [buildModel({ rules })] } });
    fireEvent.press(await screen.findByText('Add pane'));
    expect(await screen.findByText('A model can have at most 200 parts.')).toBeOnTheScreen();
  });

  describe('a parameter', () => {
    async function openParameter(location) {
      const parameters = [
        { name: 'H1', label: 'Split', defaultExpr: 'H-400', minMm: 200, maxMm: 3000 },
      ];
      await renderApp({ location, records: { models: [buildModel({ parameters })] } });
      await pressControl('radio', 'Variables');
      await pressButton(/H1 = H-400/);
    }

    it('cannot be renamed in a saved model', async () => {
      await openParameter('/models/model-1');
      expect(await screen.findByLabelText('Name in formulas')).toBeDisabled();
    });

    it('can be renamed in an unsaved copy', async () => {
      await openParameter('/models/new?copyOf=model-1');
      expect(await screen.findByLabelText('Name in formulas')).toBeEnabled();
    });
  });

  it('drops the mullions with the transom', async () => {
    const layout = {
      ...buildModel().layout,
      transomSplitExpr: 'H-400',
      transomMullionExprs: ['W/2'],
    };
    const { workshop } = await renderApp({
      location: '/models/model-1',
      records: { models: [buildModel({ layout })] },
    });
    await pressControl('radio', 'Drawing');
    await pressControl('switch', 'Transom');
    await pressButton('Save');
    await waitFor(() =>
      expect(workshop.find('models', 'model-1').layout).toMatchObject({
        transomSplitExpr: null,
        transomMullionExprs: [],
      }),
    );
  });

  it('asks before Back drops a changed part', async () => {
    await renderApp({ location: '/models' });
    await pressButton(/Fixed frame/);
    await pressButton(/F100 · W/);
    await typeText('Cut length', 'W-10');
    await pressButton('Done');
    await pressButton('Back');
    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});
