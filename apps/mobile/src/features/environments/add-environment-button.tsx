import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { useAppNavigation } from '../../navigation/route-types.ts';
import { Button } from '../../ui/button.tsx';

export function AddEnvironmentButton({ projectId }: { projectId: string }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Button
      label="Add an environment"
      icon={Plus}
      onPress={() => navigation.navigate('EnvironmentEdit', { projectId })}
    />
  );
}
