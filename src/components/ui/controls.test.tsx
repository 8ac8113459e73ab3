import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { createI18n } from '../../services/i18n/i18n';
import { Button, LoadingState, NumberField, Select, Sheet, Text, UiProvider } from '.';

const i18n = createI18n('en');
const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

function renderControl(element) {
  render(
    <I18nextProvider i18n={i18n}>
      <SafeAreaInsetsContext value={INSETS}>
        <UiProvider getErrorMessage={(error) => error.message}>{element}</UiProvider>
      </SafeAreaInsetsContext>
    </I18nextProvider>,
  );
}

function pressButton(name) {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

describe('Button', () => {
  it('ignores a second press while the first is running', async () => {
    const onPress = jest.fn(() => new Promise(() => {}));
    renderControl(<Button label="Save" onPress={onPress} />);
    await pressButton('Save');
    await pressButton('Save');
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('shows a failure in a toast above an open sheet', async () => {
    renderControl(
      <Sheet title="Profile" onClose={() => {}}>
        <Button label="Save" onPress={() => Promise.reject(new Error('Storage is full'))} />
      </Sheet>,
    );
    await pressButton('Save');
    expect(screen.getByText('Storage is full')).toBeOnTheScreen();
  });

  it('can be pressed again after a failure', async () => {
    const onPress = jest.fn(() => Promise.reject(new Error('Storage is full')));
    renderControl(<Button label="Save" onPress={onPress} />);
    await pressButton('Save');
    await pressButton('Save');
    expect(onPress).toHaveBeenCalledTimes(2);
  });
});

describe('Sheet', () => {
  function renderSheet({ isDirty = false } = {}) {
    const onClose = jest.fn();
    renderControl(
      <>
        <Text>Catalog</Text>
        <Sheet title="Profile" isDirty={isDirty} onClose={onClose}>
          <Text>Fields</Text>
        </Sheet>
      </>,
    );
    return onClose;
  }

  it('hides the screen behind it from screen readers', () => {
    renderSheet();
    expect(screen.queryByText('Catalog')).toBeNull();
  });

  it('stays open when the user keeps editing', async () => {
    const onClose = renderSheet({ isDirty: true });
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(onClose).not.toHaveBeenCalled();
  });

  it('closes when the user discards the changes', async () => {
    const onClose = renderSheet({ isDirty: true });
    await pressButton('Close');
    await pressButton('Discard');
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('closes on the Android back button', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const onClose = renderSheet();
    const [, handleBackPress] = addListener.mock.lastCall;
    await act(async () => handleBackPress());
    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

it('finds an option of a long Select without diacritics', async () => {
  const options = [...'ABCDEFGH', 'Vân gỗ'].map((label) => ({ value: label, label }));
  renderControl(<Select label="Color" options={options} value="A" onChange={() => {}} />);
  await pressButton('Color: A');
  fireEvent.changeText(screen.getByLabelText('Search'), 'van go');
  expect(screen.getByRole('radio')).toHaveTextContent('Vân gỗ');
});

it('shows a typed amount as it was understood', () => {
  function PriceField() {
    const [text, setText] = useState('85.000đ');
    return <NumberField kind="money" label="Price" value={text} onChangeText={setText} />;
  }
  renderControl(<PriceField />);
  fireEvent(screen.getByLabelText('Price'), 'blur');
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('85,000');
});

it('shows the loading indicator only after one second', () => {
  renderControl(<LoadingState />);
  act(() => jest.advanceTimersByTime(999));
  expect(screen.queryByText('Loading…')).toBeNull();
  act(() => jest.advanceTimersByTime(1));
  expect(screen.getByText('Loading…')).toBeOnTheScreen();
});
