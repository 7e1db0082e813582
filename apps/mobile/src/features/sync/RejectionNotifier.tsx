import {
  dismissRejectedMutations,
  listRejectedMutations,
  type RejectedMutation,
} from '@ride/client/sync/syncQueries';
import { useEffect } from 'react';
import { useDependencies } from '../../platform/AppDependencies';
import { useAccountServices } from '../../state/AccountServices';
import { useAction, useDatabaseQuery } from '../../state/queries';

const ENTITY_LABELS: Record<string, string> = {
  horse: 'a horse',
  session: 'a session',
  careEvent: 'a care entry',
  plan: 'a plan',
  planTemplate: 'a plan template',
  challenge: 'a challenge',
  challengeEntry: 'a challenge',
};

const REASONS: Record<string, string> = {
  not_found: 'it was deleted or is no longer shared with you',
  invalid_photo: 'its photo couldn’t be read',
  challenge_not_open: 'it isn’t open to join',
  forbidden: 'you don’t have access to it any more',
};

function describeRejection({ type, code }: RejectedMutation): string {
  if (type === 'session.create') return 'A session couldn’t be uploaded. It is safe on this phone.';
  const entityLabel = ENTITY_LABELS[type.slice(0, type.indexOf('.'))] ?? 'an item';
  return `Your change to ${entityLabel} was undone, because ${REASONS[code] ?? 'the server didn’t accept it'}.`;
}

/** Tells the rider, once, about each edit that the server refused. */
export function RejectionNotifier() {
  const { dialogs } = useDependencies();
  const { database } = useAccountServices();
  const { data: rejections, isFetching } = useDatabaseQuery(['rejectedMutations'], listRejectedMutations);
  const {
    mutate: reportRejections,
    isPending,
    isError,
  } = useAction({
    errorTitle: 'Couldn’t update this phone',
    async run() {
      const currentRejections = await listRejectedMutations(database);
      if (currentRejections.length === 0) return;
      await dialogs.showAlert({
        title: 'Not everything synced',
        message: [...new Set(currentRejections.map(describeRejection))].join('\n\n'),
      });
      await dismissRejectedMutations(
        database,
        currentRejections.map(({ id }) => id),
      );
    },
  });

  const shouldReport = Boolean(rejections?.length) && !isFetching && !isPending && !isError;
  useEffect(() => {
    if (shouldReport) reportRejections();
  }, [shouldReport, reportRejections]);
  return null;
}
