import { type MarkdownSpan, splitIntoPages } from '@tracker/domain';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../ui/app-text.tsx';
import { MarkdownSpans } from './markdown-spans.tsx';

interface PagedTextProps extends ComponentProps<typeof AppText> {
  spans: MarkdownSpan[];
}

/** One native text for each page, because iOS does not draw a text that exceeds the GPU's texture size. */
export function PagedText({ spans, ...textProps }: PagedTextProps): ReactNode {
  return (
    <View>
      {splitIntoPages(spans).map((pageSpans, index) => (
        <AppText key={index} selectable {...textProps}>
          <MarkdownSpans spans={pageSpans} />
        </AppText>
      ))}
    </View>
  );
}
