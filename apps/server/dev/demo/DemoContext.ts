import type { ServerDependencies } from '../../src/ServerDependencies';
import type { HeadlessPhone } from '../createHeadlessPhone';

export const DEMO_TIME_ZONE = 'Europe/London';

export interface DemoRider extends HeadlessPhone {
  handle: string;
}

/** What a feature's seed function starts from. Seeds write through a rider's phone and call its `sync`. */
export interface DemoContext {
  dependencies: ServerDependencies;
  /** The server's date in DEMO_TIME_ZONE. */
  today: string;
  /** Maya, who owns both horses and has six months of synced history. */
  owner: DemoRider;
  /** Co-rider of Juniper. */
  coRider: DemoRider;
  /** Trainer of Juniper and of the owner's calendar. */
  trainer: DemoRider;
  horseIds: { juniper: string; atlas: string };
  /** A further account with Premium. */
  createRider: (handle: string, displayName: string) => Promise<DemoRider>;
}
