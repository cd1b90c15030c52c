export const DOUBLE_TAP_INTERVAL_MS = 500;
/** In dp. Less than the 48 dp between the centres of two adjacent buttons. */
export const DOUBLE_TAP_RADIUS = 32;

export interface Tap {
  actionId: string;
  timestampMs: number;
  x: number;
  y: number;
}

export function isDoubleTapOnOtherAction(first: Tap, second: Tap): boolean {
  return (
    second.actionId !== first.actionId &&
    second.timestampMs - first.timestampMs < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(second.x - first.x, second.y - first.y) < DOUBLE_TAP_RADIUS
  );
}
