import { extractSignInCode } from "@/src/lib/auth/signInCode";

test.each([
  ["appends a typed digit", "00", "004", "004"],
  ["removes a deleted digit", "004217", "00421", "00421"],
  ["ignores a letter", "00", "00x", "00"],
  ["ignores a seventh digit", "004217", "0042179", "004217"],
  ["joins a pasted code with a space", "", " 004 217 ", "004217"],
  [
    "finds the code in a pasted sentence",
    "",
    "Studio 54: your code is 004217, valid for 10 minutes",
    "004217",
  ],
  [
    "replaces a wrong code with a pasted one",
    "111111",
    "111111004217",
    "004217",
  ],
])("%s", (_name, previousCode, text, expectedCode) => {
  expect(extractSignInCode(text, previousCode)).toBe(expectedCode);
});
