/** The time at which the clock of a test server stands until a test moves it. */
export const START_TIME = '2027-01-12T00:00:00Z';
