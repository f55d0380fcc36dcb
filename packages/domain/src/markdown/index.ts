export { toggleCheckbox } from './checklists.ts';
export type * from './markdown-nodes.ts';
export * from './parse-markdown.ts';
export * from './text-pages.ts';
