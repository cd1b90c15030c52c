/** Wakes one waiting loop. A `set` that precedes `wait` is not lost. */
export class AutoResetEvent {
  private isSet = false;
  private wake: (() => void) | undefined;

  set(): void {
    this.isSet = true;
    this.wake?.();
  }

  /** Resolves when the event is set, or after `timeoutMs`. */
  async wait(timeoutMs?: number): Promise<void> {
    const timer = timeoutMs === undefined ? undefined : setTimeout(() => this.set(), timeoutMs);
    if (!this.isSet) await new Promise<void>((resolve) => (this.wake = resolve));
    clearTimeout(timer);
    this.isSet = false;
  }
}
