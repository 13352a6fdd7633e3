import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatDate } from '@runclub/domain/date-format';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import type { DateTimeInputProps } from '../../src/device/device';
import { Text } from '../../src/ui/text';
import { MIN_TOUCH_SIZE, space } from '../../src/ui/theme';
import { Touchable } from '../../src/ui/touchable';

type Mode = DateTimeInputProps['mode'];

/** The pickers work in the device's zone. Noon and mid-January avoid its daylight saving gaps. */
function parseValue(mode: Mode, value: string): Date {
  if (!value) return new Date();
  return parseISO(mode === 'date' ? `${value}T12:00` : `2001-01-15T${value}`);
}

function serializeValue(mode: Mode, date: Date): string {
  return lightFormat(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');
}

function formatValue(mode: Mode, value: string): string {
  if (!value) return `Choose a ${mode}`;
  return mode === 'date' ? formatDate(value) : value;
}

export function DateTimeInput({ mode, label, value, onChange }: DateTimeInputProps): ReactNode {
  const [isWheelShown, setWheelShown] = useState(false);
  const pickerProps = {
    mode,
    value: parseValue(mode, value),
    onValueChange: (_event: unknown, date: Date) => onChange(serializeValue(mode, date)),
  };

  function openPicker(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true });
    else setWheelShown(!isWheelShown);
  }

  return (
    <View>
      <Touchable
        aria-label={label}
        aria-valuetext={formatValue(mode, value)}
        onPress={openPicker}
        style={styles.value}
      >
        <Text color={value ? 'text' : 'muted'}>{formatValue(mode, value)}</Text>
      </Touchable>
      {isWheelShown && <DateTimePicker {...pickerProps} display="spinner" />}
    </View>
  );
}

const styles = StyleSheet.create({
  value: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: space.md },
});
