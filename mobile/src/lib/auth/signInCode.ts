import { SIGN_IN_CODE_LENGTH } from "@hotcue/core/api/auth";

const WHOLE_CODE_PATTERN = new RegExp(`\\d{${SIGN_IN_CODE_LENGTH}}`);

/** Returns the code after the input changed from `previousCode` to `text`. A whole pasted code replaces earlier digits. */
export function extractSignInCode(text: string, previousCode: string): string {
  const insertedText = text.startsWith(previousCode)
    ? text.slice(previousCode.length)
    : text;
  const pastedCode = WHOLE_CODE_PATTERN.exec(
    insertedText.replace(/[\s-]/g, ""),
  )?.[0];
  return pastedCode ?? text.replace(/\D/g, "").slice(0, SIGN_IN_CODE_LENGTH);
}
