import axios from 'axios';

import { openSocket } from '@app/services/native/socket';
import type { Transport } from '@app/services/types';

import type { FakeNetwork } from './network';
import { createNetworkError } from './transport';

/** Reaches a real server, except while `network` is offline. */
export function createServerTransport(
  serverUrl: string,
  network: FakeNetwork,
): Transport {
  const sendRequest = axios.getAdapter(axios.defaults.adapter);
  return {
    serverUrl,
    async httpAdapter(config) {
      if (!network.isOnline()) {
        throw createNetworkError(config);
      }
      return sendRequest(config);
    },
    openSocket(url, handlers) {
      const socket = openSocket(url, {
        ...handlers,
        onClose() {
          unsubscribe();
          handlers.onClose();
        },
      });
      const unsubscribe = network.subscribe(isOnline => {
        if (!isOnline) {
          socket.close();
        }
      });
      return socket;
    },
  };
}
