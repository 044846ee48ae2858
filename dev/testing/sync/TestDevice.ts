import type { Schemas } from '@app/api/types';
import type { SaveOptions } from '@app/features/sync/editCommands';
import { saveEdits } from '@app/features/sync/editCommands';
import { selectCollectionContent } from '@app/features/sync/selectors';
import type { QueuedEdit } from '@app/features/sync/types';
import type { RootState } from '@app/redux/rootReducer';
import type { AppRuntime } from '@app/redux/runtime';
import { createAppRuntime } from '@app/redux/runtime';
import type { EditDraft } from '@data/edits/types';
import type { CollectionContent, Item } from '@data/model';
import { getItem } from '@data/shards';
import { createFakeServices, createManualClock } from '@dev/fakes';
import type { RecordedRequest } from '@dev/fakes/transport';
import { buildContent, buildField, buildItem } from '@dev/testing/rows';
import { TEST_TOKEN, TEST_USER } from '@dev/testing/runtime';

import { SERVER_TIME, ServerStub } from './ServerStub';

export const COLLECTION_ID = 'collection';
export const PEAS_ID = 'peas-000001';
export const SOUP_ID = 'soup-000002';
export const COUNT_FIELD_ID = 'count';

export const FREEZER = buildContent({
  fields: [buildField(COUNT_FIELD_ID, { label: 'Portions', type: 'number' })],
  items: [
    buildItem(PEAS_ID, { name: 'Peas', values: { [COUNT_FIELD_ID]: 5 } }),
    buildItem(SOUP_ID, { name: 'Soup' }),
  ],
});

/** The app's runtime on fake services and a manual clock, with a stub server that holds one collection. */
export class TestDevice {
  readonly clock = createManualClock(SERVER_TIME);
  readonly services = createFakeServices({ clock: this.clock });
  readonly server: ServerStub;
  runtime: AppRuntime = createAppRuntime(this.services);

  constructor(content: CollectionContent = FREEZER) {
    this.server = new ServerStub(this.services.transport, content);
  }

  /** Returns a device that is signed in and has pulled `content`. */
  static async start(content?: CollectionContent): Promise<TestDevice> {
    const device = new TestDevice(content);
    await device.signIn();
    return device;
  }

  get state(): RootState {
    return this.runtime.store.getState();
  }

  get content(): CollectionContent | undefined {
    return selectCollectionContent(this.state, COLLECTION_ID);
  }

  async signIn(user = TEST_USER): Promise<void> {
    await this.runtime.session.startSession({ token: TEST_TOKEN, user });
    await this.waitUntilIdle();
  }

  getItem(itemId: string): Item | undefined {
    return this.content && getItem(this.content, itemId);
  }

  listQueuedEdits(): QueuedEdit[] {
    return this.state.editQueue.chunks.flatMap(chunk => chunk.edits);
  }

  /** `route` is a method and a path, such as `POST /sync`. */
  listRequests(route: string): RecordedRequest[] {
    return this.services.transport.requests.filter(
      ({ method, path }) => `${method} ${path}` === route,
    );
  }

  /** Returns the edits of each push request. */
  listPushes(): Schemas['Edit'][][] {
    return this.listRequests('POST /sync').map(
      ({ body }) => (body as Schemas['PushRequest']).edits,
    );
  }

  listPulledCursors(): number[] {
    return this.listRequests(this.server.changesRoute).map(({ query }) =>
      Number(query.since),
    );
  }

  /** Saves, and waits for the sync attempt that follows. */
  async save(
    drafts: readonly EditDraft[],
    options?: SaveOptions,
  ): Promise<void> {
    await saveEdits(this.runtime, COLLECTION_ID, drafts, options);
    await this.waitUntilIdle();
  }

  sync(): Promise<void> {
    return this.runtime.syncLoop.refresh();
  }

  waitUntilIdle(): Promise<void> {
    return this.runtime.syncLoop.waitUntilIdle();
  }

  async setOnline(isOnline: boolean): Promise<void> {
    this.services.network.setOnline(isOnline);
    await this.waitUntilIdle();
  }

  /** Ends the app without any further write. */
  async kill(): Promise<void> {
    const { failures } = this.services.keyValueStorage;
    failures.failAlways('setMany');
    failures.failAlways('removeMany');
    await this.runtime.stop();
    failures.reset();
  }

  async launch(): Promise<void> {
    this.runtime = createAppRuntime(this.services);
    await this.runtime.start();
    await this.waitUntilIdle();
  }

  async restart(): Promise<void> {
    await this.kill();
    await this.launch();
  }
}
