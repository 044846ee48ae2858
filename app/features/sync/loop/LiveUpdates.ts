import type { Credentials } from '@app/api/client';
import { parseJson } from '@app/api/parseJson';
import { serverApi } from '@app/api/serverApi';
import type { Schemas } from '@app/api/types';
import type { Socket, Unsubscribe } from '@app/services/types';

import type { SyncContext } from '../context';
import { RetryTimer } from './RetryTimer';
import type { SyncLoop } from './SyncLoop';

const MAX_WATCHED_COUNT = 20;

/** Keeps a WebSocket open in the foreground, and turns its notifications into pulls. */
export class LiveUpdates {
  private readonly context: SyncContext;
  private readonly syncLoop: SyncLoop;
  private readonly credentials: Credentials;
  private readonly retryTimer: RetryTimer;
  private subscriptions: Unsubscribe[] = [];
  private socket: Socket | undefined;
  private isReady = false;
  private isForeground = true;

  constructor(
    context: SyncContext,
    syncLoop: SyncLoop,
    credentials: Credentials,
  ) {
    this.context = context;
    this.syncLoop = syncLoop;
    this.credentials = credentials;
    this.retryTimer = new RetryTimer(context.services.clock, () =>
      this.connect(),
    );
  }

  start(): void {
    const { appState, network } = this.context.services;
    let hadNetwork = true;
    this.isForeground = true;
    this.subscriptions = [
      network.subscribe(hasNetwork => {
        if (hasNetwork && !hadNetwork) {
          this.reconnect();
        }
        hadNetwork = hasNetwork;
      }),
      appState.subscribe(isForeground => {
        this.isForeground = isForeground;
        this.reconnect();
      }),
      this.syncLoop.subscribeToWatchedIds(() => this.sendWatchedIds()),
    ];
    this.reconnect();
  }

  stop(): void {
    this.subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
    this.disconnect();
  }

  private reconnect(): void {
    this.disconnect();
    if (this.isForeground) {
      this.connect();
    }
  }

  private disconnect(): void {
    const socket = this.socket;
    this.socket = undefined;
    this.isReady = false;
    this.retryTimer.reset();
    socket?.close();
  }

  private connect(): void {
    const { transport } = this.context.services;
    const url = `${transport.serverUrl.replace(/^http/, 'ws')}/ws`;
    const socket = transport.openSocket(url, {
      onOpen: () => {
        if (socket === this.socket) {
          const token = this.credentials.token ?? '';
          this.sendMessage({ type: 'authenticate', token });
        }
      },
      onMessage: text => {
        if (socket === this.socket) {
          this.handleMessage(
            parseJson(text) as Schemas['ServerMessage'] | undefined,
          );
        }
      },
      onClose: () => {
        if (socket === this.socket) {
          this.handleClose();
        }
      },
    });
    this.socket = socket;
  }

  private handleClose(): void {
    if (this.isReady) {
      // The pass finds out whether the session or the connection has ended.
      this.syncLoop.requestFullSync();
    }
    this.socket = undefined;
    this.isReady = false;
    this.retryTimer.schedule();
  }

  private handleMessage(message: Schemas['ServerMessage'] | undefined): void {
    const { dispatch } = this.context.store;
    const { invalidateTags } = serverApi.util;
    switch (message?.type) {
      case 'ready':
        this.isReady = true;
        this.retryTimer.reset();
        this.sendWatchedIds();
        this.syncLoop.requestFullSync();
        dispatch(invalidateTags(['Collection', 'Explore', 'Invites']));
        break;
      case 'collection_changed':
        this.syncLoop.requestPull(message.collectionId);
        dispatch(
          invalidateTags([{ type: 'Collection', id: message.collectionId }]),
        );
        break;
      case 'collections_changed':
        this.syncLoop.requestFullSync();
        break;
      case 'invites_changed':
        dispatch(invalidateTags(['Invites']));
        break;
    }
  }

  private sendWatchedIds(): void {
    if (this.isReady) {
      const collectionIds = this.syncLoop
        .getWatchedIds()
        .slice(-MAX_WATCHED_COUNT);
      this.sendMessage({ type: 'watch', collectionIds });
    }
  }

  private sendMessage(message: Schemas['ClientMessage']): void {
    this.socket?.send(JSON.stringify(message));
  }
}
