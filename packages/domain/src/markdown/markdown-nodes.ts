/** A run of text in one style. */
export interface MarkdownSpan {
  text: string;
  isBold?: boolean;
  isItalic?: boolean;
  isStrikethrough?: boolean;
  isCode?: boolean;
  /** Always `http`, `https` or `mailto`. */
  url?: string;
  issueNumber?: number;
}

export interface MarkdownCheckbox {
  /** The index in the source of the character between the brackets. */
  offset: number;
  isChecked: boolean;
}

export interface MarkdownListItem {
  checkbox: MarkdownCheckbox | null;
  blocks: MarkdownBlock[];
}

export type MarkdownBlock =
  | { type: 'paragraph'; spans: MarkdownSpan[] }
  | { type: 'heading'; level: number; spans: MarkdownSpan[] }
  | { type: 'code'; text: string }
  | { type: 'quote'; blocks: MarkdownBlock[] }
  | { type: 'list'; startNumber: number | null; items: MarkdownListItem[] }
  | { type: 'table'; rows: MarkdownSpan[][][] }
  | { type: 'rule' };
