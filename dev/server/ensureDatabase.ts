import { ConfigError } from "@hotcue/server/config";
import { serializeError } from "@hotcue/server/logger";
import { Client, DatabaseError, escapeIdentifier } from "pg";

const SQL_STATES = {
  invalidAuthorization: "28000",
  invalidPassword: "28P01",
  missingDatabase: "3D000",
  insufficientPrivilege: "42501",
};

function createClient(databaseUrl: string): Client {
  return new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
  });
}

async function runQuery(databaseUrl: string, text: string): Promise<void> {
  const client = createClient(databaseUrl);
  try {
    await client.connect();
    await client.query(text);
  } finally {
    await client.end();
  }
}

function getSqlState(error: unknown): string | undefined {
  return error instanceof DatabaseError ? error.code : undefined;
}

function getFailureReason(error: unknown): string {
  const { code, message } = serializeError(error);
  return typeof code === "string" ? code : message;
}

/** Returns the cause of `error` and the command that fixes it, or null for an unexpected error. */
function describeFailure(
  error: unknown,
  { host, port, user, database }: Client,
): string | null {
  const server = `${host}:${port}`;
  const formatRunCommand = (
    credentials: string,
    address: string = server,
  ): string =>
    `DATABASE_URL=postgres://${credentials}@${address}/${database} npm run dev`;
  const formatSqlCommand = (statement: string): string =>
    `sudo -u postgres psql -p ${port} -c "${statement}"`;
  const newRoleCommands = `  ${formatSqlCommand("CREATE ROLE hotcue LOGIN CREATEDB PASSWORD 'hotcue'")}
  ${formatRunCommand("hotcue:hotcue")}`;
  const passwordAdvice = `Give the role's password:
  ${formatRunCommand(`${user}:PASSWORD`)}
or create a role for Hotcue:
${newRoleCommands}`;

  switch (getSqlState(error)) {
    case SQL_STATES.invalidAuthorization:
      return `PostgreSQL at ${server} has no role "${user}" that may log in. Create a role for Hotcue:\n${newRoleCommands}`;
    case SQL_STATES.invalidPassword:
      return `PostgreSQL at ${server} refused role "${user}": the password is wrong or the role does not exist. ${passwordAdvice}`;
    case SQL_STATES.insufficientPrivilege:
      return `Role "${user}" needs CREATEDB to create database "${database}". Grant it:
  ${formatSqlCommand(`ALTER ROLE \\"${user}\\" CREATEDB`)}`;
    case undefined:
      // The driver reports a missing password itself, without an error code.
      return String(error).includes("client password must be")
        ? `PostgreSQL at ${server} requires a password, and DATABASE_URL has none. ${passwordAdvice}`
        : `No PostgreSQL server answers at ${server} (${getFailureReason(error)}). Start it:
  sudo service postgresql start    # Linux
  brew services start postgresql   # macOS
or name another server:
  ${formatRunCommand("USER:PASSWORD", "HOST:PORT")}`;
    default:
      return null;
  }
}

/** Creates the database named in `databaseUrl` if it is missing. Throws a ConfigError for a set-up fault. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  if (!URL.canParse(databaseUrl))
    throw new ConfigError(
      "DATABASE_URL must be a valid URL; percent-encode special characters in its password",
    );
  const target = createClient(databaseUrl);
  const maintenanceUrl = new URL(databaseUrl);
  maintenanceUrl.pathname = "/postgres";
  try {
    await runQuery(databaseUrl, "select 1").catch((error: unknown) => {
      if (getSqlState(error) !== SQL_STATES.missingDatabase) throw error;
      return runQuery(
        maintenanceUrl.href,
        `create database ${escapeIdentifier(String(target.database))}`,
      );
    });
  } catch (error) {
    const message = describeFailure(error, target);
    throw message ? new ConfigError(message) : error;
  }
}
