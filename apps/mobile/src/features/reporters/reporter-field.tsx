import { useRoute } from '@react-navigation/native';
import { observeReporters } from '@tracker/client';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useLiveQuery } from '../../data/use-live-query.ts';
import { useAppNavigation } from '../../navigation/route-types.ts';
import type { FieldProps } from '../../ui/form/field-frame.tsx';
import { PickerField } from '../../ui/form/picker-field.tsx';
import { IconButton } from '../../ui/icon-button.tsx';

/** Picks a reporter or creates one. The id of a created one arrives in the current route's parameter `reporterId`. */
export function ReporterField<Values extends FieldValues>(fieldProps: FieldProps<Values>): ReactNode {
  const navigation = useAppNavigation();
  const { key: resultRouteKey } = useRoute();
  const reporters = useLiveQuery(observeReporters) ?? [];
  const options = reporters.map(({ id, name, email }) => ({ value: id, label: name, description: email ?? undefined }));

  return (
    <View style={styles.row}>
      <View style={styles.picker}>
        <PickerField {...fieldProps} options={options} isOptional />
      </View>
      <IconButton
        icon={UserPlus}
        label="New reporter"
        onPress={() => navigation.navigate('ReporterEdit', { resultRouteKey })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 4 },
  picker: { flex: 1 },
});
