import { createEntry, createStructureError, type ManifestEntry } from './manifest-entry.ts';

export function parseGoMod(text: string): ManifestEntry[] {
  if (!/^[ \t]*(module|require)\b/m.test(text)) throw createStructureError('go.mod', 'no module or require directive');

  const entries: ManifestEntry[] = [];
  let blockDirective: string | null = null;
  for (const [index, line] of text.split('\n').entries()) {
    const [code = '', comment = ''] = line.split('//');
    const words: string[] = code.match(/[()]|[^\s()"]+/g) ?? [];
    if (words.length === 0) continue;

    if (words.at(-1) === ')') {
      blockDirective = null;
    } else if (words[1] === '(') {
      blockDirective = words[0] ?? null;
    } else {
      const [directive, name, version] = blockDirective ? [blockDirective, ...words] : words;
      if (directive !== 'require') continue;
      if (!name || !version) throw createStructureError('go.mod', `line ${index + 1} has no version`);
      entries.push(createEntry(name, /^\s*indirect\b/.test(comment) ? 'indirect' : 'runtime', version));
    }
  }
  if (blockDirective) throw createStructureError('go.mod', `a ${blockDirective} block is not closed`);
  return entries;
}
