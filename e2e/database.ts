import { execFileSync } from "node:child_process";

const adminUrl = process.env.TEST_DATABASE_URL ?? "postgres:///postgres";
const databaseName = `querent_e2e_${process.pid}`;

/** The address of this run's database, which the dev server creates and migrates. */
export function getDatabaseUrl(): string {
  const url = new URL(adminUrl);
  url.pathname = `/${databaseName}`;
  return url.toString();
}

/** Playwright's global teardown. */
export default function dropDatabase(): void {
  execFileSync("dropdb", ["--force", "--if-exists", `--maintenance-db=${adminUrl}`, databaseName]);
}
