/** The source of the current time. SQL takes it as a parameter, so tests can move deadlines. */
export class Clock {
  getNow(): Date {
    return new Date();
  }
}
