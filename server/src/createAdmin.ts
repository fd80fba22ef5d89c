import { emailSchema } from "@hotcue/core/api/fields";
import { runCommand } from "./command.ts";
import { ConfigError } from "./config.ts";
import { connectDatabase } from "./db/database.ts";
import { migrateDatabase } from "./db/migrate.ts";
import { systemClock } from "./gateways/clock.ts";
import { createLogger } from "./logger.ts";
import { promoteToAdmin } from "./modules/users/promoteToAdmin.ts";

await runCommand(async () => {
  const emailArgument = process.argv[2] ?? "";
  const { data: email } = emailSchema.safeParse(emailArgument);
  if (!email)
    throw new ConfigError(
      `Usage: npm run create-admin -- <email>, received ${JSON.stringify(emailArgument)}`,
    );
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl)
    throw new ConfigError(
      "DATABASE_URL must be set, in the environment or in .env",
    );

  await migrateDatabase(databaseUrl);
  const database = connectDatabase(databaseUrl, createLogger("warn"));
  await promoteToAdmin(database, email, systemClock.getCurrentTime());
  await database.$client.end();
  process.stdout.write(
    `${email} is an admin and can sign in with an e-mail code.\n`,
  );
});
