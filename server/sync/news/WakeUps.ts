import { EventEmitter } from 'node:events';

import { Client, type ClientConfig } from 'pg';

/** The channel on which the database's `wake_phones` triggers name users. */
const CHANNEL = 'wake_ups';
const INTERRUPTED = 'interrupted';

export interface WakeUpListener {
  /** Something of the user's may have changed, on any instance. */
  onWake: () => void;
  /** Wake-ups may be missed from now on. */
  onInterrupt: () => void;
}

/** All the requests that an instance holds share this one connection to PostgreSQL. */
export class WakeUps {
  private readonly events = new EventEmitter().setMaxListeners(0);
  private connection: Promise<Client> | null = null;
  private isClosed = false;

  constructor(private readonly config: ClientConfig) {}

  countFor = (userId: string) => this.events.listenerCount(userId);

  /** Returns the function that ends it. It hears whatever commits after `ready` has resolved. */
  subscribe(userId: string, { onWake, onInterrupt }: WakeUpListener) {
    this.events.on(userId, onWake).on(INTERRUPTED, onInterrupt);
    if (this.isClosed) onInterrupt();
    return () => void this.events.off(userId, onWake).off(INTERRUPTED, onInterrupt);
  }

  async ready() {
    if (!this.isClosed) await (this.connection ??= this.connect());
  }

  async close() {
    this.isClosed = true;
    this.events.emit(INTERRUPTED);
    await (await this.connection?.catch(() => null))?.end();
  }

  private async connect(): Promise<Client> {
    const client = new Client(this.config);
    client.on('notification', ({ payload = '' }) => this.events.emit(payload));
    // With no listener an error would crash. Any of them ends the connection.
    client.on('error', () => void client.end());
    client.on('end', () => {
      this.connection = null;
      this.events.emit(INTERRUPTED);
    });
    try {
      await client.connect();
      await client.query(`LISTEN ${CHANNEL}`);
      return client;
    } catch (error) {
      await client.end();
      throw error;
    }
  }
}
