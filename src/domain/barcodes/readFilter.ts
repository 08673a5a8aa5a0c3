/** A code that has not been read for this long has left the frame. */
export const FRAME_EXIT_TIMEOUT_MS = 1500;

type Detection = { lastReadAt: number; isHandled: boolean };

export type ReadFilter = {
  /** Records one camera read of `code`, and tells whether it counts as a scan. */
  acceptRead: (code: string, now: number) => boolean;
  pauseScanning: () => void;
  /** Accepts reads again, except those of `handledCode` until it has left the frame. */
  resumeScanning: (handledCode: string, now: number) => void;
};

/** The camera reports a code on every frame and can misread one, so a scan is the second equal read, once. */
export function createReadFilter(): ReadFilter {
  const detections = new Map<string, Detection>();
  let isPaused = false;

  return {
    acceptRead(code, now) {
      const detection = detections.get(code);
      if (!detection || now - detection.lastReadAt >= FRAME_EXIT_TIMEOUT_MS) {
        detections.set(code, { lastReadAt: now, isHandled: false });
        return false;
      }

      detection.lastReadAt = now;
      if (isPaused || detection.isHandled) return false;
      detection.isHandled = true;
      return true;
    },
    pauseScanning() {
      isPaused = true;
    },
    resumeScanning(handledCode, now) {
      isPaused = false;
      detections.set(handledCode, { lastReadAt: now, isHandled: true });
    },
  };
}
