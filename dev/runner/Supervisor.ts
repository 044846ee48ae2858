export interface Service {
  /** Resolves when a child process has ended. */
  exited?: Promise<unknown>;
  stop(): Promise<void>;
}

/** Tracks running services, so that they can be stopped together. */
export class Supervisor {
  private readonly services: Service[] = [];
  private readonly exits: Promise<string>[] = [];

  add(name: string, service: Service): void {
    this.services.push(service);
    if (service.exited) {
      this.exits.push(service.exited.then(() => name));
    }
  }

  /** Resolves to the name of the first service that ends. */
  waitForExit(): Promise<string> {
    return Promise.race(this.exits);
  }

  /** Stops the services in the reverse of the order in which they were added. */
  async stopAll(): Promise<void> {
    for (const service of this.services.splice(0).reverse()) {
      await service.stop();
    }
  }
}
