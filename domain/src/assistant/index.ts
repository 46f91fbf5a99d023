/** In UTF-16 code units, as a text input counts them. */
export const MAX_QUESTION_LENGTH = 500;
