import { getDatabaseUrl, getRedisUrl } from './addresses';

export interface ServerResources {
  /** Names both the database and the Redis namespace. */
  name: string;
  smtpUrl: string;
  mediaDirectory: string;
  jwtSecret: string;
}

/** The settings that the server requires. */
export function createServerEnvironment(
  resources: ServerResources,
): Record<string, string> {
  return {
    DATABASE_URL: getDatabaseUrl(resources.name),
    REDIS_URL: getRedisUrl(),
    REDIS_NAMESPACE: resources.name,
    JWT_SECRET: resources.jwtSecret,
    SMTP_URL: resources.smtpUrl,
    MAIL_FROM: 'Stowbook <stowbook@example.com>',
    MEDIA_DIRECTORY: resources.mediaDirectory,
  };
}
