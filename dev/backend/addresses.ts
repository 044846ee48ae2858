import fs from 'node:fs';

/** Where Debian's PostgreSQL puts its socket. Homebrew's uses `/tmp`. */
const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';

/**
 * The URL of a database on the PostgreSQL server that `DATABASE_URL` names.
 * The default is the Unix socket as the current user, which needs no password.
 */
export function getDatabaseUrl(databaseName: string): string {
  const socketDirectory = fs.existsSync(DEBIAN_SOCKET_DIRECTORY)
    ? DEBIAN_SOCKET_DIRECTORY
    : '/tmp';
  const url = new URL(
    process.env.DATABASE_URL ?? `postgresql:///?host=${socketDirectory}`,
  );
  url.pathname = `/${databaseName}`;
  return url.href;
}

export function getRedisUrl(): string {
  return process.env.REDIS_URL ?? 'redis://127.0.0.1:6379';
}
