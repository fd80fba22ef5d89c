/** Every required setting but DATABASE_URL. */
export const TEST_ENVIRONMENT = {
  PUBLIC_URL: "http://127.0.0.1:3000",
  AUTH_SECRET: "test-auth-secret-of-at-least-32-characters",
  SMTP_URL: "smtp://127.0.0.1:2525",
  MAIL_FROM: "Hotcue <hello@example.com>",
  VENUE_NAME: "Test Studio",
  VENUE_ADDRESS: "1 Example Street",
  VENUE_TIME_ZONE: "America/New_York",
  VENUE_CURRENCY: "USD",
};
