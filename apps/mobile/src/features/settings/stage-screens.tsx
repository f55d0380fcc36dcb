import { updateStageSettings } from '@tracker/client';
import { isHideableStage, isStageHidden, settingsFieldsSchema, STAGES } from '@tracker/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import * as z from 'zod';

import { useStore } from '../../data/session-context.ts';
import { useSettings } from '../../data/settings-context.ts';
import type { ScreenProps } from '../../navigation/route-types.ts';
import { AppText } from '../../ui/app-text.tsx';
import { RowGroup } from '../../ui/card.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { SwitchField } from '../../ui/form/switch-field.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useEditorForm } from '../../ui/form/use-editor-form.ts';
import { ListRow } from '../../ui/list-row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { STAGE_STYLES, useStageNames } from '../stages/stage-styles.ts';

const stageFormSchema = z.object({
  name: settingsFieldsSchema.shape.stageNames.unwrap().valueType,
  isHidden: z.boolean(),
});

export function StagesScreen({ navigation }: ScreenProps<'Stages'>): ReactNode {
  const settings = useSettings();
  const getStageName = useStageNames();
  return (
    <Screen>
      <ScreenHeader title="Stages" />
      <RowGroup>
        {STAGES.map((stage) => {
          const { icon, defaultName } = STAGE_STYLES[stage];
          return (
            <ListRow
              key={stage}
              icon={icon}
              title={getStageName(stage)}
              subtitle={getStageName(stage) === defaultName ? undefined : `Originally ${defaultName}`}
              detail={isStageHidden(settings, stage) ? 'Hidden' : undefined}
              onPress={() => navigation.navigate('StageEdit', { stage })}
            />
          );
        })}
      </RowGroup>
      <AppText variant="caption" color="textSecondary" style={styles.note}>
        Rename any stage, or hide the middle ones that you don’t use. This applies to all projects and devices.
      </AppText>
    </Screen>
  );
}

export function StageEditScreen({ route }: ScreenProps<'StageEdit'>): ReactNode {
  const { stage } = route.params;
  const { defaultName } = STAGE_STYLES[stage];
  const store = useStore();
  const settings = useSettings();
  const getStageName = useStageNames();
  const form = useEditorForm(stageFormSchema, { name: getStageName(stage), isHidden: isStageHidden(settings, stage) });

  return (
    <FormScreen
      title="Edit stage"
      form={form}
      onSave={(_values, changes) => updateStageSettings(store, stage, changes)}
    >
      <TextField control={form.control} name="name" label="Name" placeholder={defaultName} autoFocus />
      {isHideableStage(stage) && (
        <SwitchField
          control={form.control}
          name="isHidden"
          label="Hide this stage"
          description="Issues pass over it. Those already in it stay there until you move them."
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: 4 },
});
