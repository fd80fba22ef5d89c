import { authEndpoints } from "@hotcue/core/api/auth";
import { SECOND_MS } from "@hotcue/core/time/units";
import { screen } from "@testing-library/react-native";
import { SESSION_TOKEN_KEY } from "@/src/lib/auth/secretStore";
import { createWrongCode, parseSignInCode } from "../support/signInCode.ts";
import { advanceTime, renderApp, server } from "./support/appTest.tsx";
import { device } from "./support/device.ts";
import { enterText, pressButton } from "./support/queries.ts";

const EMAIL = "new@example.org";

async function submitEmail(email = EMAIL) {
  renderApp(null);
  await enterText("E-mail address", email);
  await pressButton("Send code");
}

async function requestCode() {
  await submitEmail();
  await screen.findByLabelText("6-digit code");
  return parseSignInCode(server.mailer.messages[0]);
}

test("acceptance check 1: a new address signs in as pending", async () => {
  await enterText("6-digit code", await requestCode());

  expect(
    await screen.findByText("No membership yet — ask staff to activate you."),
  ).toBeOnTheScreen();
  expect(screen.getByText("Pending")).toBeOnTheScreen();
  const { body } = await server.sendRequest(
    { token: device.secureStore.get(SESSION_TOKEN_KEY) },
    "GET /me",
  );
  expect(body.user).toMatchObject({ email: EMAIL, status: "pending" });
});

test("an invalid address shows its error and sends nothing", async () => {
  await submitEmail("new@");

  expect(
    await screen.findByText("Enter a valid e-mail address."),
  ).toBeOnTheScreen();
  expect(server.listRequests(authEndpoints.requestCode)).toEqual([]);
});

test("a pasted code replaces a wrong one", async () => {
  const code = await requestCode();
  await enterText("6-digit code", createWrongCode(code));
  await screen.findByText("That code is wrong or has expired.");
  await screen.findByRole("button", { name: "Sign in", busy: false });

  await enterText(
    "6-digit code",
    createWrongCode(code) + server.mailer.messages[0].subject,
  );

  expect(
    await screen.findByRole("button", { name: "Show card" }),
  ).toBeOnTheScreen();
});

test("a second code can be requested after 30 s", async () => {
  await requestCode();
  expect(screen.queryByRole("button", { name: "Resend code" })).toBeNull();

  advanceTime(30 * SECOND_MS);
  await pressButton("Resend code");

  expect(await screen.findByText(/^Resend in 0:/)).toBeOnTheScreen();
  expect(server.mailer.messages).toHaveLength(2);
});

test("a 429 for wrong codes shows its message and keeps the code", async () => {
  const code = await requestCode();
  for (let index = 0; index < 5; index += 1) {
    await server.sendRequest(null, "POST /auth/verify", {
      email: EMAIL,
      code: createWrongCode(code),
    });
  }

  await enterText("6-digit code", code);

  expect(
    await screen.findByText(/^Too many wrong codes\. Try again in/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText("6-digit code")).toHaveDisplayValue(code);
});

test("a 429 for code requests shows its message and keeps the address", async () => {
  for (let index = 0; index < 5; index += 1)
    await server.sendRequest(null, "POST /auth/code", { email: EMAIL });

  await submitEmail();

  expect(
    await screen.findByText(/^Too many codes requested\. Try again in/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText("E-mail address")).toHaveDisplayValue(EMAIL);
});
