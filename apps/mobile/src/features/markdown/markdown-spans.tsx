import type { MarkdownSpan } from '@tracker/domain';
import { type ReactNode, use } from 'react';
import { type StyleProp, StyleSheet, Text, type TextStyle } from 'react-native';

import { MONOSPACE_FONT, useColors } from '../../ui/theme.ts';
import { MarkdownActionsContext } from './markdown-actions.ts';

function LinkSpan({ span, style }: { span: MarkdownSpan; style: StyleProp<TextStyle> }): ReactNode {
  const colors = useColors();
  const { onOpenLink } = use(MarkdownActionsContext);
  return (
    <Text role="link" onPress={() => onOpenLink?.(span)} style={[styles.link, style, { color: colors.accent }]}>
      {span.text}
    </Text>
  );
}

/** The children of an `AppText`, whose style they inherit. */
export function MarkdownSpans({ spans }: { spans: MarkdownSpan[] }): ReactNode {
  const colors = useColors();
  return spans.map((span, index) => {
    const style = [
      span.isBold && styles.bold,
      span.isItalic && styles.italic,
      span.isStrikethrough && styles.strikethrough,
      span.isCode && [styles.code, { backgroundColor: colors.fill }],
    ];
    if (span.url || span.issueNumber) return <LinkSpan key={index} span={span} style={style} />;
    if (!style.some(Boolean)) return span.text;
    return (
      <Text key={index} style={style}>
        {span.text}
      </Text>
    );
  });
}

const styles = StyleSheet.create({
  bold: { fontWeight: '700' },
  italic: { fontStyle: 'italic' },
  strikethrough: { textDecorationLine: 'line-through' },
  code: { fontFamily: MONOSPACE_FONT, fontSize: 14 },
  link: { textDecorationLine: 'underline' },
});
