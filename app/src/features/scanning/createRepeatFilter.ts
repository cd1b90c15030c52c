/** Longer than the time for which blur or refocusing can hide a barcode that is still in view. */
const VISIBILITY_TIMEOUT_MS = 1000;

/** Returns a function that is true when `text` enters the camera's view, and false while it stays there. */
export function createRepeatFilter(): (text: string, instant: number) => boolean {
  const lastSeenByText = new Map<string, number>();
  return (text, instant) => {
    for (const [seenText, lastSeenAt] of lastSeenByText) {
      if (Math.abs(instant - lastSeenAt) >= VISIBILITY_TIMEOUT_MS) lastSeenByText.delete(seenText);
    }
    const isNew = !lastSeenByText.has(text);
    lastSeenByText.set(text, instant);
    return isNew;
  };
}
