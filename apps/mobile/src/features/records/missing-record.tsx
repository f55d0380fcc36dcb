import type { RecordType } from '@tracker/domain';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { useAppNavigation } from '../../navigation/route-types.ts';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { EmptyState } from '../../ui/status-views.tsx';
import { RECORD_NAMES } from './record-names.ts';

export function MissingRecord({ type }: { type: RecordType }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <>
      <ScreenHeader title="" />
      <EmptyState
        icon={Trash}
        title={`This ${RECORD_NAMES[type].singular} was deleted`}
        message="It may have been deleted on another device."
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    </>
  );
}
