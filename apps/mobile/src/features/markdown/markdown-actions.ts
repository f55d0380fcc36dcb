import type { MarkdownCheckbox, MarkdownSpan } from '@tracker/domain';
import { createContext } from 'react';

export interface MarkdownActions {
  onOpenLink?(span: MarkdownSpan): void;
  onCopyCode?(visibleCode: string): void;
  onToggleCheckbox?(checkbox: MarkdownCheckbox): void;
}

/** A context, so that a block whose text is unchanged does not render again. */
export const MarkdownActionsContext = createContext<MarkdownActions>({});
