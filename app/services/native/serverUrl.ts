import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface ServerSettings {
  serverUrl?: string;
  devServerPort?: string;
}

interface SourceCodeModule extends TurboModule {
  getConstants(): { scriptURL: string };
}

const DEFAULT_DEV_SERVER_PORT = '8080';

/**
 * Without a configured URL, a debug build uses the machine that serves its
 * bundle: a simulator, an emulator and a phone each know it by another address.
 */
export function resolveServerUrl({
  serverUrl,
  devServerPort = DEFAULT_DEV_SERVER_PORT,
}: ServerSettings): string {
  if (serverUrl) {
    return serverUrl.replace(/\/+$/, '');
  }
  const { scriptURL } =
    TurboModuleRegistry.getEnforcing<SourceCodeModule>(
      'SourceCode',
    ).getConstants();
  const metroHost = /^https?:\/\/([^/:]+)/.exec(scriptURL)?.[1] ?? 'localhost';
  return `http://${metroHost}:${devServerPort}`;
}
