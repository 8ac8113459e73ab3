import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  Platform,
  RefreshControl,
  StyleSheet,
  useColorScheme,
} from 'react-native';

import { buildCalculatedDoor } from '../../../dev/testing/calculatedDoors';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/screenActions';
import { darkTheme, spacing } from '../ui';

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const FRAME = { x: 0, y: 0, width: 390, height: 844 };
const KEYBOARD_TOP = 500;

const findHostViews = (type) => screen.UNSAFE_root.findAll((node) => node.type === type);

/** Returns the nearest ancestor of `element` whose style has `styleName`. */
function findAncestor(element, styleName) {
  const { parent } = element;
  const hasStyle = styleName in (StyleSheet.flatten(parent.props.style) ?? {});
  return typeof parent.type === 'string' && hasStyle ? parent : findAncestor(parent, styleName);
}

/** Presses Android's back button, or swipes back on iOS. */
function goBackNatively() {
  if (Platform.OS === 'android') {
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    return;
  }
  const topScreen = findHostViews('RNSScreen').at(-1);
  const eventName = topScreen.props.preventNativeDismiss ? 'nativeDismissCancelled' : 'dismissed';
  fireEvent(topScreen, eventName, { nativeEvent: { dismissCount: 1 } });
}

async function openProjectForm() {
  await renderApp();
  await pressButton('Create');
  const nameField = await screen.findByLabelText('Project name');
  const [provider] = findHostViews('RNCSafeAreaProvider');
  fireEvent(provider, 'insetsChange', { nativeEvent: { insets: INSETS, frame: FRAME } });
  return nameField;
}

beforeEach(() => useColorScheme.mockReturnValue('light'));

describe('native back navigation', () => {
  it('leaves an unchanged form', async () => {
    await openProjectForm();
    goBackNatively();
    await waitFor(() => expect(screen.queryByLabelText('Project name')).toBeNull());
  });

  it('asks before it drops typed text', async () => {
    fireEvent.changeText(await openProjectForm(), 'Nhà 12/3');
    goBackNatively();
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Project name')).toHaveDisplayValue('Nhà 12/3');
  });
});

it('keeps the header and the footer inside the safe area', async () => {
  await openProjectForm();
  expect(findAncestor(screen.getByRole('button', { name: 'Back' }), 'paddingTop')).toHaveStyle({
    paddingTop: INSETS.top,
  });
  expect(findAncestor(screen.getByRole('button', { name: 'Save' }), 'paddingBottom')).toHaveStyle({
    paddingBottom: INSETS.bottom + spacing.md,
  });
});

it('lifts the footer onto the keyboard, without the bottom inset', async () => {
  await openProjectForm();
  const form = findAncestor(screen.getByRole('button', { name: 'Back' }), 'paddingTop');
  const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  await act(async () => {
    fireEvent(form, 'layout', { persist: () => undefined, nativeEvent: { layout: FRAME } });
    DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY: KEYBOARD_TOP } });
  });
  expect(form).toHaveStyle({ paddingBottom: FRAME.height - KEYBOARD_TOP - INSETS.bottom });
});

it('asks the server for changes on a pull to refresh', async () => {
  const { services } = await renderApp();
  await screen.findByText('Synced');
  const fetch = jest.spyOn(services, 'fetch');
  act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await waitFor(() => expect(fetch.mock.lastCall[0].url).toContain('/sync?'));
});

it('paints the native stack in the dark background', async () => {
  useColorScheme.mockReturnValue('dark');
  await renderApp();
  await screen.findByText('Test project');
  const [stack] = screen.UNSAFE_root.findAll((node) => node.props.nativeContainerStyle);
  expect(stack.props.nativeContainerStyle.backgroundColor).toBe(darkTheme.colors.background);
});

it.each([
  ['/', 'Test project'],
  ['/projects/project-1', 'Add door'],
  ['/projects/project-1/doors/door-1/edit', 'Save'],
  ['/projects/project-1/cutting', /offcut/i],
  ['/settings', 'Sign out'],
])('names every control of %s for screen readers', async (location, text) => {
  await renderApp({ location, records: { doors: [buildCalculatedDoor()] } });
  await screen.findAllByText(text);
  const role = /^(button|checkbox|radio|switch)$/;
  expect(screen.getAllByRole(role, { name: /\S/ })).toHaveLength(screen.getAllByRole(role).length);
});
