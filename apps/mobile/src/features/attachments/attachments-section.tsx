import { observeAttachments } from '@tracker/client';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';

import { useLiveQuery } from '../../data/use-live-query.ts';
import { useAppNavigation } from '../../navigation/route-types.ts';
import { MenuButton } from '../../ui/icon-button.tsx';
import { PREVIEW_LIMIT, Section, SectionPreview } from '../../ui/section.tsx';
import { useServices } from '../../ui/services-context.ts';
import { AttachmentProgressRow } from './attachment-progress-row.tsx';
import { AttachmentRow } from './attachment-row.tsx';
import { useAttachmentSources } from './use-attachment-sources.ts';

export const AttachmentsSection = memo(function AttachmentsSection({ issueId }: { issueId: string }): ReactNode {
  const navigation = useAppNavigation();
  const { fileStore } = useServices();
  const attachments = useLiveQuery(observeAttachments, fileStore, issueId, PREVIEW_LIMIT);
  const { sources, progress } = useAttachmentSources(issueId);

  return (
    <Section title="Attachments" action={<MenuButton icon={Plus} label="Add attachment" items={sources} />}>
      {progress && <AttachmentProgressRow {...progress} />}
      <SectionPreview
        items={attachments}
        renderRow={(attachment) => <AttachmentRow key={attachment.id} attachment={attachment} />}
        emptyText="Add logs, screenshots or videos."
        seeAllLabel="See all attachments"
        onSeeAll={() => navigation.navigate('Attachments', { issueId })}
      />
    </Section>
  );
});
