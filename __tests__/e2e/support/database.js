import { execFileSync } from 'node:child_process';
import { DATABASE_NAME } from './settings';

const databaseUrl = new URL(
  process.env.DATABASE_URL ?? 'postgresql://postgres@127.0.0.1:5432/postgres',
);
databaseUrl.pathname = DATABASE_NAME;

/** Runs `statement` with psql as the database owner and returns its unaligned output. */
export const runSql = (statement) =>
  execFileSync('psql', ['--no-psqlrc', '-At', '--command', statement, databaseUrl.href], {
    encoding: 'utf8',
  }).trim();

/** A test run signs in more often than the server allows one client address. */
export const resetRateLimits = () => runSql('DELETE FROM rate_limit_counter');
