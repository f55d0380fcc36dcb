const FRAME_PATTERNS = [
  // JavaScript, Java, Kotlin, C#, Rust
  /^\s+at \S.*(?:\)|:\d+|:line \d+)$/,
  // Python
  /^\s*File ".*", line \d+/,
  // GDB, Android tombstones, Dart, PHP
  /^\s*#0+ +\S/,
  // Apple crash reports
  /^\d+ +\S+\s+0x[\da-f]{8}/,
];

/** Splits a paragraph before the line that precedes its first stack frame, which holds the error message. */
export function splitStackTrace(paragraph: string): { introduction: string; stackTrace: string } | null {
  const lines = paragraph.trimEnd().split('\n');
  const frameIndex = lines.findIndex((line) => FRAME_PATTERNS.some((pattern) => pattern.test(line)));
  if (frameIndex === -1) return null;

  const startIndex = Math.max(0, frameIndex - 1);
  return { introduction: lines.slice(0, startIndex).join('\n'), stackTrace: lines.slice(startIndex).join('\n') };
}
