import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { LIGHT_THEME } from '../../constants/theme';
import { createI18n } from '../../locales/createI18n';
import type { DateTimeInputProps } from '../deviceInterfaces';
import { NativeDateTimeInput } from './NativeDateTimeInput';

// Only the native modules are replaced, so the picker's own JavaScript runs on both platforms.
const mockOpenDialog = jest.fn();
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({
  open: (options) => mockOpenDialog(options),
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({
  open: (options) => mockOpenDialog(options),
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}));

const onChange = jest.fn();

function renderInput(props: Partial<DateTimeInputProps>) {
  render(
    <SafeAreaProvider>
      <I18nextProvider i18n={createI18n('en')}>
        <PaperProvider theme={LIGHT_THEME}>
          <NativeDateTimeInput mode="date" label="Start" value="" onChange={onChange} {...props} />
        </PaperProvider>
      </I18nextProvider>
    </SafeAreaProvider>,
  );
}

function pressButton(name: string | RegExp) {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

async function pickInAndroidDialog(date: Date, isConfirmed = true) {
  const setAction = screen.UNSAFE_getByType(NativeDateTimeInput).props.mode + 'SetAction';
  mockOpenDialog.mockResolvedValue({ action: isConfirmed ? setAction : 'dismissedAction', timestamp: date.getTime() });
  await pressButton(/^Start/);
  return new Date(mockOpenDialog.mock.lastCall[0].value);
}

async function pickInIosSheet(date: Date, isConfirmed = true) {
  await pressButton(/^Start/);
  const { props } = screen.UNSAFE_getByType('RNDateTimePicker');
  act(() => props.onChange({ nativeEvent: { timestamp: date.getTime() } }));
  await pressButton(isConfirmed ? 'Done' : 'Close');
  return new Date(props.date);
}

/** Resolves to the date that the native picker opened with. */
const pickDate = Platform.OS === 'ios' ? pickInIosSheet : pickInAndroidDialog;

it.each([0, 23])('returns the local date of a pick at hour %i', async (hour) => {
  renderInput({ mode: 'date' });

  await pickDate(new Date(2027, 2, 1, hour, 30));

  expect(onChange.mock.calls).toEqual([['2027-03-01']]);
});

it('returns a picked time as HH:mm', async () => {
  renderInput({ mode: 'time', value: '07:00' });

  await pickDate(new Date(2020, 0, 15, 15, 5));

  expect(onChange.mock.calls).toEqual([['15:05']]);
});

it('opens a date at local noon', async () => {
  renderInput({ mode: 'date', value: '2027-03-01' });

  expect(await pickDate(new Date())).toEqual(new Date(2027, 2, 1, 12));
});

it('opens a blank time on a date without a daylight-saving change', async () => {
  renderInput({ mode: 'time' });

  expect((await pickDate(new Date())).toDateString()).toBe('Wed Jan 15 2020');
});

it('keeps the value when the picker is dismissed', async () => {
  renderInput({ mode: 'date', value: '2027-03-01' });

  await pickDate(new Date(2027, 2, 5), false);

  expect(onChange).not.toHaveBeenCalled();
});

it('clears a clearable value', async () => {
  renderInput({ mode: 'time', value: '15:05', isClearable: true });

  await pressButton('Clear: Start');

  expect(onChange.mock.calls).toEqual([['']]);
});
