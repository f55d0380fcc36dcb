import { type PickedFile, setFeatureEnabled } from '@tracker/client';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactNode } from 'react';

import { useStore } from '../../data/session-context.ts';
import { useFeature } from '../../data/settings-context.ts';
import { AppText } from '../../ui/app-text.tsx';
import { Button } from '../../ui/button.tsx';
import { Card, RowGroup } from '../../ui/card.tsx';
import { FieldFrame } from '../../ui/form/field-frame.tsx';
import { formatCount } from '../../ui/format.ts';
import { ListRow } from '../../ui/list-row.tsx';
import { useWriteRunner } from '../../ui/use-write-runner.ts';
import { PartialShareNotice } from './partial-share-notice.tsx';

function SharedFileList({ files }: { files: PickedFile[] }): ReactNode {
  const store = useStore();
  const runWrite = useWriteRunner();
  const hasAttachments = useFeature('attachments');

  if (!hasAttachments) {
    return (
      <Card>
        <AppText>{`Attachments are off, so ${formatCount(files.length, 'shared file')} won't be saved.`}</AppText>
        <Button
          label="Turn on attachments"
          onPress={() => runWrite(() => setFeatureEnabled(store, 'attachments', true))}
        />
      </Card>
    );
  }
  return (
    <FieldFrame label="Attachments">
      <RowGroup>
        {files.map((file) => (
          <ListRow key={file.uri} icon={Paperclip} title={file.fileName || 'Attachment'} />
        ))}
      </RowGroup>
    </FieldFrame>
  );
}

/** The files from another app that saving the new issue attaches. */
export function SharedFiles({ files }: { files: PickedFile[] }): ReactNode {
  return (
    <>
      <PartialShareNotice />
      {files.length > 0 && <SharedFileList files={files} />}
    </>
  );
}
