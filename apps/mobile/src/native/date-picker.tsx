import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import { getCalendarDate, parseCalendarDate } from '@tracker/domain';
import { type ReactNode, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import type { DatePickerProps } from '../services.ts';
import { Button } from '../ui/button.tsx';
import { Sheet } from '../ui/sheet.tsx';
import { useColors } from '../ui/theme.ts';

/** Android's picker is a dialog with its own buttons. The iOS one is an inline view, so it is shown in a sheet. */
export function DatePicker({ title, initialDate, onSelect, onClose }: DatePickerProps): ReactNode {
  const { accent } = useColors();
  const [date, setDate] = useState(() => parseCalendarDate(initialDate));

  function confirmDate(selectedDate: Date): void {
    onSelect(getCalendarDate(selectedDate));
    onClose();
  }

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        value={date}
        accentColor={accent}
        onValueChange={(_event, selectedDate) => confirmDate(selectedDate)}
        onDismiss={onClose}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.content}>
        <DateTimePicker
          value={date}
          display="inline"
          accentColor={accent}
          onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        />
        <Button label="Done" variant="primary" onPress={() => confirmDate(date)} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { padding: 16, gap: 16 },
});
