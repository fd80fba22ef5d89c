/** Returns the code in the subject of a sign-in e-mail. */
export function parseSignInCode({ subject }: { subject: string }) {
  return /\d{6}/.exec(subject)[0];
}

export function createWrongCode(correctCode: string) {
  return correctCode === "111111" ? "222222" : "111111";
}
