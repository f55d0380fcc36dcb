import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';
import { type IssueLink, parseIssueLink } from '@tracker/domain';
import { Mutex } from 'async-mutex';
import { BehaviorSubject, type Observable, Subject, type Subscription } from 'rxjs';

import type { PickedFile } from '../attachments/file-store.ts';
import type { ClientServices } from '../client-services.ts';

/** What another app shared. Both properties are empty when it could not be read. */
export interface IncomingShare {
  text: string;
  files: PickedFile[];
  /** Set where only the text or only the files of a share arrive, and nothing tells whether it had the other. */
  mayBePartial?: true;
}

export interface CaptureSources {
  /** Emits each share once, starting with the one that launched the app. */
  incomingShares$: Observable<IncomingShare>;
  /** Emits each URL that the app is opened with, starting with the one that launched it. */
  incomingUrls$: Observable<string>;
}

export type CaptureRequest = IssueLink | ({ action: 'share' } & IncomingShare);

export type Capture = CaptureRequest & { id: string };

type QueueServices = CaptureSources & Pick<ClientServices, 'fileStore' | 'getRandomBytes'>;

/**
 * The shares and links that the user has not dealt with yet, oldest first. They are kept in a file rather than in an
 * account's database, because they can arrive while nobody is signed in.
 */
export class CaptureQueue {
  readonly captures$ = new BehaviorSubject<Capture[]>([]);
  /** Emits when a capture arrives, before it is in `captures$`. */
  readonly arrivals$ = new Subject<void>();

  private readonly services: QueueServices;
  private readonly fileUri: string;
  private readonly mutex = new Mutex();

  constructor(services: QueueServices) {
    this.services = services;
    this.fileUri = `${services.fileStore.documentDirectoryUri}/captures.json`;
  }

  /** Loads the captures of an earlier process, then adds each one that arrives. */
  startReceiving(): Subscription {
    const { incomingShares$, incomingUrls$ } = this.services;
    void this.mutex.runExclusive(async () => this.captures$.next(await this.readFile().catch(() => [])));

    const subscription = incomingShares$.subscribe((share) => void this.addCapture({ action: 'share', ...share }));
    subscription.add(
      incomingUrls$.subscribe((url) => {
        const link = parseIssueLink(url);
        if (link) void this.addCapture(link);
      }),
    );
    return subscription;
  }

  /** Also removes the shared files that were not attached. Never rejects. */
  async removeCapture(capture: Capture): Promise<void> {
    await this.updateCaptures((captures) => captures.filter(({ id }) => id !== capture.id));
    const files = capture.action === 'share' ? capture.files : [];
    await Promise.allSettled(files.map((file) => this.services.fileStore.removePath(file.uri)));
  }

  private addCapture(request: CaptureRequest): Promise<void> {
    const id = bytesToHex(this.services.getRandomBytes(8));
    this.arrivals$.next();
    return this.updateCaptures((captures) => [...captures, { ...request, id }]);
  }

  private updateCaptures(getNextCaptures: (captures: Capture[]) => Capture[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const captures = getNextCaptures(this.captures$.value);
      // On a full disk the captures still open, and only do not survive the process.
      await this.writeFile(captures).catch(() => {});
      this.captures$.next(captures);
    });
  }

  private async readFile(): Promise<Capture[]> {
    const { fileStore } = this.services;
    if ((await fileStore.getFileSize(this.fileUri)) === null) return [];

    const chunks: Uint8Array[] = [];
    for await (const chunk of fileStore.readChunks(this.fileUri)) chunks.push(chunk);
    return JSON.parse(new TextDecoder().decode(concatBytes(...chunks))) as Capture[];
  }

  private writeFile(captures: Capture[]): Promise<void> {
    const { fileStore } = this.services;
    if (captures.length === 0) return fileStore.removePath(this.fileUri);
    return fileStore.writeChunks(this.fileUri, [new TextEncoder().encode(JSON.stringify(captures))]);
  }
}
