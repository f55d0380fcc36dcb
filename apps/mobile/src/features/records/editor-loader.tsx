import type { RecordOf, RecordType } from '@tracker/domain';
import type { ReactNode } from 'react';

import { useInitialRecord } from '../../data/use-record.ts';
import { LoadingState } from '../../ui/status-views.tsx';
import { useEditBase } from '../sync/use-edit-base.ts';
import { MissingRecord } from './missing-record.tsx';

interface EditorLoaderProps<Type extends RecordType> {
  type: Type;
  /** Undefined when the editor creates a record. */
  id: string | undefined;
  renderForm(record: RecordOf<Type> | null): ReactNode;
}

function RecordLoader<Type extends RecordType>({
  type,
  id,
  renderForm,
}: EditorLoaderProps<Type> & { id: string }): ReactNode {
  const record = useInitialRecord(type, id);
  useEditBase(record);
  if (record === undefined) return <LoadingState />;
  return record ? renderForm(record) : <MissingRecord type={type} />;
}

/** Loads the record that an editor starts from. */
export function EditorLoader<Type extends RecordType>({ type, id, renderForm }: EditorLoaderProps<Type>): ReactNode {
  return id === undefined ? renderForm(null) : <RecordLoader type={type} id={id} renderForm={renderForm} />;
}
