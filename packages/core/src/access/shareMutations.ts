import { defineMutation } from '../api/defineMutation';

/** Either side ends a horse's or a calendar's share: it cancels, declines, revokes or leaves. */
export const shareMutations = [defineMutation('share.end', {})] as const;
