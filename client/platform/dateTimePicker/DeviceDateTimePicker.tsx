import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { getDeviceRegion } from '../region/deviceRegion';
import type { DateTimePickerProps } from './types';

type Mode = DateTimePickerProps['mode'];

// Values have no time zone. In UTC, neither daylight saving nor travel can shift them.
const TIME_ZONE_NAME = 'UTC';

const CenteredPicker = styled(NativePicker)`
  align-self: center;
`;

function parseValue(mode: Mode, value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
}

function formatValue(mode: Mode, date: Date): string {
  return mode === 'date' ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16);
}

function InlinePicker({
  mode,
  accessibilityLabel,
  value,
  onChange,
}: DateTimePickerProps): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <CenteredPicker
      accessibilityLabel={accessibilityLabel}
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={parseValue(mode, value)}
      timeZoneName={TIME_ZONE_NAME}
      accentColor={colors.accent}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(_event, date) => onChange(formatValue(mode, date))}
    />
  );
}

function DialogPicker({ mode, value, onChange, onClose }: DateTimePickerProps): null {
  const handleClose = useEffectEvent(onClose);
  const handleChange = useEffectEvent(onChange);
  const getInitialDate = useEffectEvent(() => parseValue(mode, value));

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: getInitialDate(),
      timeZoneName: TIME_ZONE_NAME,
      is24Hour: getDeviceRegion().uses24HourClock,
      onValueChange: (_event, date) => {
        handleChange(formatValue(mode, date));
        handleClose();
      },
      onDismiss: () => handleClose(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export function DeviceDateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === 'android' ? <DialogPicker {...props} /> : <InlinePicker {...props} />;
}
