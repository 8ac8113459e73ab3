import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { z } from 'zod';

import { createI18n } from '../../services/i18n/i18n';
import { FormNumberField, FormTextField, OptionSheet, Sheet, UiProvider, useZodForm } from '.';

const mockSetText = jest.fn();

// The preset's TextInput lacks the code that writes a controlled value back to the native view.
jest.unmock('react-native/Libraries/Components/TextInput/TextInput');
jest.mock('react-native/Libraries/Utilities/codegenNativeCommands', () => ({
  __esModule: true,
  default: () => ({ setTextAndSelection: (_view, _eventCount, text) => mockSetText(text) }),
}));

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

function renderInVietnamese(element) {
  render(
    <I18nextProvider i18n={createI18n('vi')}>
      <SafeAreaInsetsContext value={INSETS}>
        <UiProvider getErrorMessage={String}>{element}</UiProvider>
      </SafeAreaInsetsContext>
    </I18nextProvider>,
    { createNodeMock: () => ({}) },
  );
}

function FormSheet() {
  const form = useZodForm(z.object({ name: z.string(), price: z.string() }), {
    name: '',
    price: '',
  });
  return (
    <Sheet title="Glass" onClose={() => {}}>
      <FormNumberField form={form} name="price" kind="money" label="Price" next="name" />
      <FormTextField form={form} name="name" label="Name" />
    </Sheet>
  );
}

function SearchSheet() {
  const options = [...'ABCDEFGHI'].map((label) => ({ value: label, label }));
  return <OptionSheet label="Color" options={options} onChange={() => {}} onClose={() => {}} />;
}

beforeEach(() => {
  jest.useFakeTimers();
  mockSetText.mockClear();
});

it.each([
  ['a form field', <FormSheet key="form" />, 'Name'],
  ['the option search', <SearchSheet key="search" />, 'Tìm kiếm'],
])('does not rewrite the text that is being composed in %s of a sheet', (_name, sheet, label) => {
  renderInVietnamese(sheet);
  fireEvent(screen.getByLabelText(label), 'change', { nativeEvent: { text: 'vâ', eventCount: 1 } });
  expect(screen.getByLabelText(label).props.text).toBe('vâ');
  expect(mockSetText).not.toHaveBeenCalled();
});

it('translates the Next button above an iOS number pad', () => {
  renderInVietnamese(<FormSheet />);
  expect(screen.getByLabelText('Price')).toHaveProp('inputAccessoryViewButtonLabel', 'Tiếp');
});
