import { type ReactNode, useState } from 'react';

import { AppText } from '../../ui/app-text.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { formatCount } from '../../ui/format.ts';
import { Section } from '../../ui/section.tsx';

const PREVIEW_LENGTH = 600;

interface ConflictingTextProps {
  title: string;
  text: string;
  keepLabel: string;
  onKeep(): void;
}

/** One side of a text conflict. A long text starts collapsed, so that the other side stays within reach. */
export function ConflictingText({ title, text, keepLabel, onKeep }: ConflictingTextProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && text.length > PREVIEW_LENGTH;
  const lengthCaption = (
    <AppText variant="caption" color="textSecondary">
      {formatCount(text.length, 'character')}
    </AppText>
  );

  return (
    <Section title={title} action={lengthCaption}>
      <Card>
        {text === '' ? (
          <AppText color="textSecondary">No text</AppText>
        ) : (
          <AppText selectable>{isCollapsed ? `${text.slice(0, PREVIEW_LENGTH)}…` : text}</AppText>
        )}
        {isCollapsed && (
          <Button
            label="Show all"
            accessibilityLabel={`Show all, ${title}`}
            variant="plain"
            onPress={() => setIsExpanded(true)}
          />
        )}
        <Button label={keepLabel} onPress={onKeep} />
      </Card>
    </Section>
  );
}
