/** Returns the address of the server's page for the event, which opens the app where installed. */
export function getEventLink(apiUrl: string, eventId: string): string {
  return `${apiUrl}/open/events/${eventId}`;
}
