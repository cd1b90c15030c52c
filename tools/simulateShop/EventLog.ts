/** A paper is named by its label. */
function abbreviateField(_key: string, field: unknown): unknown {
  if (typeof field === 'object' && field !== null && 'label' in field) return field.label;
  return field || undefined;
}

/** One line of text for a value. Fields that are null, zero, false or empty are omitted. */
export function formatValue(value: unknown): string {
  const json = JSON.stringify(value, abbreviateField);
  return json
    .replace(/,"\w+":\{\}/g, '')
    .replaceAll('"', '')
    .replace(/[,:]/g, '$& ');
}

/** What happened in one run, and how often. */
export class EventLog {
  readonly lines: string[] = [];
  readonly counts: Record<string, number> = {};

  addLine(text: string): void {
    this.lines.push(text);
  }

  incrementCount(name: string): void {
    this.counts[name] = this.getCount(name) + 1;
  }

  getCount(name: string): number {
    return this.counts[name] ?? 0;
  }
}
