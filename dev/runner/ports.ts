import { z } from 'zod';

import { LOOPBACK_HOST, probePort } from '@dev/backend/ports';

export const ALL_INTERFACES = '0.0.0.0';

const PORT_SETTINGS = {
  server: { variable: 'STOWBOOK_SERVER_PORT', defaultPort: 8080 },
  metro: { variable: 'RCT_METRO_PORT', defaultPort: 8081 },
  preview: { variable: 'STOWBOOK_PREVIEW_PORT', defaultPort: 5173 },
};

type ServiceName = keyof typeof PORT_SETTINGS;

const portSchema = z.coerce.number().int().min(1).max(65_535);

export function getPort(serviceName: ServiceName): number {
  const { variable, defaultPort } = PORT_SETTINGS[serviceName];
  const value = process.env[variable] ?? defaultPort;
  const result = portSchema.safeParse(value);
  if (!result.success) {
    throw new Error(`${variable} must be a port number, but it is "${value}".`);
  }
  return result.data;
}

export async function checkPortIsFree(serviceName: ServiceName): Promise<void> {
  const port = getPort(serviceName);
  try {
    // On macOS, a listener on one of these addresses does not block the other.
    await probePort(port, LOOPBACK_HOST);
    await probePort(port, ALL_INTERFACES);
  } catch (error) {
    const { variable } = PORT_SETTINGS[serviceName];
    throw new Error(
      `Port ${port} (${serviceName}) is not available. Set ${variable} to another port.`,
      { cause: error },
    );
  }
}
