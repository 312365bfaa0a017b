import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { AppButton } from '@/components/ui/AppButton';
import { Sheet } from '@/components/ui/Sheet';
import { useTheme } from '@/lib/theme/theme-context';
import { toIsoDate, toLocalDate } from '@/lib/utils/dates';

import type { DatePickerProps } from '../app-services';

export function DeviceDatePicker(props: DatePickerProps): ReactElement {
  return Platform.OS === 'ios' ? <IosDatePicker {...props} /> : <AndroidDatePicker {...props} />;
}

function AndroidDatePicker({
  initialDate,
  minDate,
  maxDate,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  // A change of either handler resets the open dialog to `value`, so those of the first render are kept.
  const [handlers] = useState({
    onValueChange: (_event: unknown, date: Date) => onSelect(toIsoDate(date)),
    onDismiss,
  });
  return (
    <DateTimePicker
      mode="date"
      value={toLocalDate(initialDate)}
      // Without minimumDate the Android dialog's range starts at 1970.
      minimumDate={toLocalDate(minDate)}
      maximumDate={toLocalDate(maxDate)}
      {...handlers}
    />
  );
}

/** The iOS picker is an inline view without buttons, so a sheet supplies the confirmation. */
function IosDatePicker({
  title,
  initialDate,
  minDate,
  maxDate,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  const theme = useTheme();
  const [selectedDate, setSelectedDate] = useState(initialDate);
  return (
    <Sheet title={title} onClose={onDismiss}>
      <DateTimePicker
        mode="date"
        display="inline"
        style={styles.picker}
        themeVariant={theme.colorScheme}
        accentColor={theme.tones.primary.text}
        value={toLocalDate(selectedDate)}
        minimumDate={toLocalDate(minDate)}
        maximumDate={toLocalDate(maxDate)}
        onValueChange={(_event, date) => setSelectedDate(toIsoDate(date))}
      />
      <AppButton label="Done" onPress={() => onSelect(selectedDate)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
