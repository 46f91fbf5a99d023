export interface CalendarEntry {
  title: string;
  notes: string;
  /** A link within `notes`, which identifies the entry as this event's. */
  url: string;
  startMs: number;
  endMs: number;
}

export interface Calendar {
  /** Updates the entry `existingId`, or creates one if it is gone. Returns the id, or rejects. */
  saveEntry(entry: CalendarEntry, existingId: string | undefined): Promise<string>;
}
