import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Platform, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../src/App';
import { DateTimeInput } from '../../src/services/DateTimeInput';
import { createAppStore } from '../../src/store/appStore';
import { settle } from '../runStore';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

let warnings;
beforeEach(() => {
  warnings = [];
  for (const level of ['warn', 'error'])
    jest.spyOn(console, level).mockImplementation((...words) => warnings.push(words.join(' ')));
});
afterEach(() => expect(warnings).toEqual([]));

/** Lets a change run its course. React holds renders back until an `act` ends, so it takes a few. */
export async function rest(change = () => undefined) {
  await act(async () => void change());
  for (let round = 0; round < 3; round++) await act(() => settle(150));
}

export async function runApp(phone, adapters = {}) {
  AppState.addEventListener.mockClear();
  const store = createAppStore({ ...phone.launch(), DateTimeInput, ...adapters });
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <App store={store} />
    </SafeAreaProvider>,
  );
  await rest();
  return phone;
}

export async function restart(phone) {
  screen.unmount();
  await runApp(phone);
}

export const returnToApp = () =>
  rest(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

export const button = (name) => screen.getByRole('button', { name });
export const day = (date) => screen.getByTestId(`day-${date}`);
export const fillOf = (date) =>
  StyleSheet.flatten(day(date).findAllByType('View')[1].props.style).backgroundColor;
export const markedDays = () =>
  screen
    .queryAllByLabelText(/^\w+ \d+ \w+ \d+, (?!not marked)/)
    .map(({ props }) => props.accessibilityLabel);

export async function fire(element, event, ...values) {
  fireEvent(element, event, ...values);
  await rest();
}

export const press = (name) => fire(button(name), 'press');
export const tap = (testId) => fire(screen.getByTestId(testId), 'press');

/** Answers the platform's own picker. */
export async function pickMoment(label, moment) {
  if (Platform.OS === 'ios') {
    const { props } = screen
      .UNSAFE_getAllByType(DateTimePicker)
      .find((picker) => picker.props.accessibilityLabel === label);
    return rest(() => props.onValueChange({}, new Date(moment)));
  }
  DateTimePickerAndroid.open.mockImplementationOnce(({ onValueChange }) =>
    onValueChange({}, new Date(moment)),
  );
  return press(label);
}

export const type = (testId, text) => fire(screen.getByTestId(testId), 'changeText', text);
export const tick = (name) => fire(screen.getByRole('checkbox', { name }), 'press');
export const stored = (phone, key) => JSON.parse(phone.records.get(key) ?? '{}');

export async function paste(text) {
  await tap('tab-settings');
  await tap('open-import');
  await press('Paste text');
  await type('import-text', text);
  await press('Preview');
}
