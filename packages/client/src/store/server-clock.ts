import type { Clock } from '../client-services.ts';
import { getLocalValue, setLocalValue } from '../sqlite/local-values.ts';
import type { SqlExecutor } from '../sqlite/sqlite-connection.ts';

const OFFSET_KEY = 'serverClockOffsetMs';

// The `Date` header has a resolution of 1 s, so a smaller change is noise.
const MIN_OFFSET_CHANGE_MS = 2000;

/** The device clock, corrected by its last known offset from the server's. */
export interface ServerClock extends Clock {
  recordServerTime(serverTime: number): Promise<void>;
  /** The time of the last response, which no change of the device clock affects. Null before the first one. */
  getLastServerTime(): number | null;
}

export async function loadServerClock(executor: SqlExecutor, deviceClock: Clock): Promise<ServerClock> {
  let offsetMs = (await getLocalValue<number>(executor, OFFSET_KEY)) ?? 0;
  let lastServerTime: number | null = null;

  return {
    getTime: () => deviceClock.getTime() + offsetMs,
    getLastServerTime: () => lastServerTime,
    async recordServerTime(serverTime) {
      lastServerTime = serverTime;
      const measuredOffsetMs = serverTime - deviceClock.getTime();
      if (Math.abs(measuredOffsetMs - offsetMs) <= MIN_OFFSET_CHANGE_MS) return;
      await setLocalValue(executor, OFFSET_KEY, measuredOffsetMs);
      offsetMs = measuredOffsetMs;
    },
  };
}
