export const SIGN_IN_CODE_LENGTH = 6;
export const MAX_EMAIL_LENGTH = 254;

/** An unquoted ASCII local part and a domain with a dot, so that it can name only one recipient. */
const EMAIL_PATTERN = /^[a-z0-9!#$%&'*+/=?^_`{|}~.-]+@[a-z0-9-]+(\.[a-z0-9-]+)+$/;

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

export function isValidEmail(email: string): boolean {
  const normalizedEmail = normalizeEmail(email);
  return normalizedEmail.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(normalizedEmail);
}

/** Returns the digits of a typed or pasted code. In a pasted message, that is its six-digit number. */
export function extractSignInCode(text: string): string {
  // NFKC converts the full-width digits of a Japanese keyboard.
  const normalizedText = text.normalize('NFKC');
  const completeCode = normalizedText.match(new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`))?.[0];
  return completeCode ?? normalizedText.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
