import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DarkThemeWrapper } from '@dev/testing/native/DarkThemeWrapper';
import { DeviceDateTimePicker } from './DeviceDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.requireActual('react-native').View,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const SELECTED_DATE = new Date('2026-03-29T02:30:00Z');
const SELECTION_EVENT = { nativeEvent: { timestamp: SELECTED_DATE.getTime(), utcOffset: 0 } };

function renderPicker(platform, overrides = {}) {
  jest.replaceProperty(Platform, 'OS', platform);
  const props = {
    mode: 'time',
    value: '18:05',
    accessibilityLabel: 'Start',
    onChange: jest.fn(),
    onClose: jest.fn(),
    ...overrides,
  };
  render(<DeviceDateTimePicker {...props} />, { wrapper: DarkThemeWrapper });
  return props;
}

function getDialogOptions() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

it.each([
  ['date', '2026-01-31', '2026-03-29'],
  ['time', '18:05', '02:30'],
])('reports the %s that is selected inline on iOS', (mode, value, expectedValue) => {
  const { onChange } = renderPicker('ios', { mode, value });

  fireEvent(screen.getByLabelText('Start'), 'valueChange', SELECTION_EVENT, SELECTED_DATE);

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});

describe('the Android dialog', () => {
  it('opens at the value, in UTC', () => {
    renderPicker('android');

    expect(getDialogOptions()).toMatchObject({
      value: new Date('2000-01-01T18:05:00Z'),
      timeZoneName: 'UTC',
    });
  });

  it('does not reopen when its props change', () => {
    const props = renderPicker('android');

    screen.rerender(<DeviceDateTimePicker {...props} value="19:00" onClose={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('reports the selection and closes', () => {
    const { onChange, onClose } = renderPicker('android');

    getDialogOptions().onValueChange(SELECTION_EVENT, SELECTED_DATE);

    expect(onChange).toHaveBeenCalledWith('02:30');
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('calls onClose when the user cancels', () => {
    const { onClose } = renderPicker('android');

    getDialogOptions().onDismiss();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('is dismissed on unmount', () => {
    renderPicker('android');

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});
