import { use, useId, useRef, type ReactElement } from 'react';
import { Pressable, type GestureResponderEvent, type PressableProps } from 'react-native';
import { LockContext } from '../hooks/useSession';
import { isDoubleTapOnOtherAction, type Tap } from './doubleTap';

// Shared by all buttons, because the button of the first tap has often unmounted before the second.
let lastTap: Tap | null = null;

export interface GuardedPressableProps extends Omit<PressableProps, 'onPress' | 'onPressIn'> {
  onPress: () => void;
  /** Taps with the same `actionId` can follow each other at any speed. By default each instance has its own. */
  actionId?: string;
}

/**
 * A `Pressable` that ignores the second half of a double tap on another button: one that it replaced, that covered it,
 * or that opened its screen or sheet.
 */
export function GuardedPressable({ onPress, actionId, ...props }: GuardedPressableProps): ReactElement {
  const instanceId = useId();
  // A hardware keyboard can move the focus to a button behind the lock screen.
  const isBehindLock = use(LockContext)?.isLocked;
  const currentTap = useRef<Tap | null>(null);

  // The touch's own `timestamp`, not the clock: the first tap can keep the JavaScript thread busy.
  function recordTouch({ nativeEvent: { timestamp, pageX, pageY } }: GestureResponderEvent): void {
    currentTap.current = { actionId: actionId ?? instanceId, timestampMs: timestamp, x: pageX, y: pageY };
  }

  function handlePress(): void {
    // Null after an activation without a touch, as by a screen reader.
    const tap = currentTap.current;
    currentTap.current = null;
    if (lastTap && tap && isDoubleTapOnOtherAction(lastTap, tap)) return;
    lastTap = tap;
    onPress();
  }

  return (
    <Pressable {...props} disabled={props.disabled || isBehindLock} onPressIn={recordTouch} onPress={handlePress} />
  );
}
