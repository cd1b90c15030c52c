/** Keeps a date, a code or a signed amount in order inside Arabic text, where `-5.00` would show as `5.00-`. */
export function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}
