import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';

import { Icon } from './icon.tsx';
import { ListRow } from './list-row.tsx';
import { Touchable } from './touchable.tsx';

export function CheckboxIcon({ isChecked }: { isChecked: boolean }): ReactNode {
  return isChecked ? <Icon source={SquareCheck} color="accent" size={24} /> : <Icon source={Square} size={24} />;
}

interface CheckboxRowProps {
  title: string;
  subtitle?: string;
  isChecked: boolean;
  onPress(): void;
}

export function CheckboxRow({ title, subtitle, isChecked, onPress }: CheckboxRowProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      label={subtitle ? `${title}, ${subtitle}` : title}
      onPress={onPress}
    >
      <ListRow title={title} subtitle={subtitle} trailing={<CheckboxIcon isChecked={isChecked} />} />
    </Touchable>
  );
}
