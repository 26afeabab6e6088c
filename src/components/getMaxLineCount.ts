const EMAIL_PATTERN = /^\S+@\S+$/;

/** An email address gets one line, because wrapping would split it mid-word. */
export function getMaxLineCount(text: string, lineCount: number): number {
  return EMAIL_PATTERN.test(text) ? 1 : lineCount;
}
