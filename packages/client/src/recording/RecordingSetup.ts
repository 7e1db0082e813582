import type { PlanGuide } from '@ride/core/plans/planGuide';
import type { SessionDetails, SessionKind } from '@ride/core/sessions/session';

/** What the rider can change until the session is saved. */
export type RecordingDetails = Omit<SessionDetails, 'energyKcal'>;

/** Everything about a recording that no sensor measures. */
export interface RecordingSetup extends RecordingDetails {
  /** Also the id of the saved session. */
  id: string;
  kind: SessionKind;
  startedAt: string;
  timeZone: string;
  planGuide: PlanGuide | null;
}
