import type { MutationByType, MutationType } from '@ride/core/api/mutation';
import type { Database } from '../../database/Database';

export interface MutationContext {
  transaction: Database;
  userId: string;
  /** The server's time. Device clocks order nothing. */
  now: string;
}

/** Authorizes and applies one mutation. Throwing an ApiError rolls it back and rejects it permanently. */
export type MutationHandler<Type extends MutationType> = (
  context: MutationContext,
  mutation: MutationByType[Type],
) => Promise<void>;

/** A handler for every mutation type of the named entities, such as `MutationHandlers<'horse'>`. */
export type MutationHandlers<Entity extends string> = {
  [Type in Extract<MutationType, `${Entity}.${string}`>]: MutationHandler<Type>;
};
