import { observeAttachments } from '@tracker/client';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { usePagedQuery } from '../../data/use-live-query.ts';
import type { ScreenProps } from '../../navigation/route-types.ts';
import { RowCell } from '../../ui/card.tsx';
import { MenuButton } from '../../ui/icon-button.tsx';
import { ListScreen } from '../../ui/list-screen.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { useServices } from '../../ui/services-context.ts';
import { EmptyState } from '../../ui/status-views.tsx';
import { AttachmentProgressRow } from './attachment-progress-row.tsx';
import { AttachmentRow } from './attachment-row.tsx';
import { useAttachmentSources } from './use-attachment-sources.ts';

export function AttachmentsScreen({ route }: ScreenProps<'Attachments'>): ReactNode {
  const { issueId } = route.params;
  const { fileStore } = useServices();
  const attachments = usePagedQuery(observeAttachments, fileStore, issueId);
  const { sources, progress } = useAttachmentSources(issueId);

  return (
    <>
      <ScreenHeader title="Attachments">
        <MenuButton icon={Plus} label="Add attachment" items={sources} />
      </ScreenHeader>
      <ListScreen
        {...attachments}
        getKey={(attachment) => attachment.id}
        renderItem={(attachment, position) => (
          <RowCell {...position}>
            <AttachmentRow attachment={attachment} />
          </RowCell>
        )}
        header={progress ? <AttachmentProgressRow {...progress} /> : undefined}
        emptyState={
          <EmptyState icon={Paperclip} title="No attachments" message="Tap + to add logs, screenshots or videos." />
        }
      />
    </>
  );
}
