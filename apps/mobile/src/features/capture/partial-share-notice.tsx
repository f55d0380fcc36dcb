import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { ScreenProps } from '../../navigation/route-types.ts';
import { AppText } from '../../ui/app-text.tsx';
import { Card } from '../../ui/card.tsx';
import { useCapture } from './use-issue-prefill.ts';

/** In the issue editor, names the part of its share that may not have arrived. */
export function PartialShareNotice(): ReactNode {
  const capture = useCapture(useRoute<ScreenProps<'IssueEdit'>['route']>().params?.captureId);
  if (capture?.action !== 'share' || !capture.mayBePartial) return null;

  return (
    <Card>
      <AppText variant="caption">
        {capture.files.length === 0
          ? 'Only the text arrived. If you also shared a log or another text file, save this issue and add it under Attachments.'
          : 'Only the files arrived. If you also shared a message, paste it into the description.'}
      </AppText>
    </Card>
  );
}
