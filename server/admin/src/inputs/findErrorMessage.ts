/** Returns the first message of a form error, which the server may have put on a part of the value. */
export function findErrorMessage(error: object | undefined): string | undefined {
  if (!error) {
    return undefined;
  }
  return 'message' in error
    ? String(error.message)
    : Object.values(error).map(findErrorMessage).find(Boolean);
}
