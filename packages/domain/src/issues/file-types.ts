const UNKNOWN_MIME_TYPE = 'application/octet-stream';

// Pickers report logs and source files as unknown or under types that no viewer accepts.
const PLAIN_TEXT_EXTENSIONS = (
  'txt log crash ips trace out md diff patch yaml yml toml ini conf env properties sql sh ' +
  'js jsx ts tsx css py rb go rs java kt swift c h cpp cs php dart gradle'
).split(' ');

/** The first extension of each type is the one that a stored file gets. */
const EXTENSIONS_BY_MIME_TYPE = new Map([
  ['text/plain', PLAIN_TEXT_EXTENSIONS],
  ['text/csv', ['csv']],
  ['text/html', ['html', 'htm']],
  ['application/json', ['json', 'har']],
  ['application/xml', ['xml']],
  ['application/pdf', ['pdf']],
  ['application/rtf', ['rtf']],
  ['application/zip', ['zip']],
  ['application/gzip', ['gz', 'tgz']],
  ['application/x-tar', ['tar']],
  ['application/x-7z-compressed', ['7z']],
  ['application/vnd.sqlite3', ['sqlite', 'sqlite3', 'db']],
  ['application/msword', ['doc']],
  ['application/vnd.ms-excel', ['xls']],
  ['application/vnd.ms-powerpoint', ['ppt']],
  ['application/vnd.openxmlformats-officedocument.wordprocessingml.document', ['docx']],
  ['application/vnd.openxmlformats-officedocument.spreadsheetml.sheet', ['xlsx']],
  ['application/vnd.openxmlformats-officedocument.presentationml.presentation', ['pptx']],
  ['application/vnd.apple.pages', ['pages']],
  ['application/vnd.apple.numbers', ['numbers']],
  ['message/rfc822', ['eml']],
  ['image/jpeg', ['jpg', 'jpeg']],
  ['image/png', ['png']],
  ['image/gif', ['gif']],
  ['image/webp', ['webp']],
  ['image/heic', ['heic']],
  ['image/heif', ['heif']],
  ['image/avif', ['avif']],
  ['image/bmp', ['bmp']],
  ['image/tiff', ['tiff', 'tif']],
  ['image/svg+xml', ['svg']],
  ['video/mp4', ['mp4', 'm4v']],
  ['video/quicktime', ['mov']],
  ['video/webm', ['webm']],
  ['video/3gpp', ['3gp']],
  ['video/x-matroska', ['mkv']],
  ['video/x-msvideo', ['avi']],
  ['audio/mpeg', ['mp3']],
  ['audio/mp4', ['m4a']],
  ['audio/aac', ['aac']],
  ['audio/wav', ['wav']],
  ['audio/ogg', ['ogg']],
]);

/** A known `reportedMimeType` wins, because a picker can convert a HEIC photo to JPEG and keep its name. */
export function resolveMimeType(fileName: string, reportedMimeType: string | null): string {
  if (reportedMimeType && EXTENSIONS_BY_MIME_TYPE.has(reportedMimeType)) return reportedMimeType;

  const extension = /\.(\w+)$/.exec(fileName)?.[1]?.toLowerCase() ?? '';
  for (const [mimeType, extensions] of EXTENSIONS_BY_MIME_TYPE) {
    if (extensions.includes(extension)) return mimeType;
  }
  return reportedMimeType || UNKNOWN_MIME_TYPE;
}

/** Returns one of a fixed set of extensions, without the dot, whatever `mimeType` contains. */
export function getFileExtension(mimeType: string): string {
  return EXTENSIONS_BY_MIME_TYPE.get(mimeType)?.[0] ?? (mimeType.startsWith('text/') ? 'txt' : 'bin');
}
