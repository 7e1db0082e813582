import { listPendingData } from '@ride/client/recording/pendingData';
import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium';
import { useDatabaseQuery } from '../../state/queries';
import { Banner } from '../../ui/Banner';

const SOURCE_MESSAGES = {
  motion: 'Gaits from your phone’s motion sensor arrive within a few minutes.',
  watch: 'Heart rate and route from your watch arrive when it’s near your phone.',
};

export function usePendingData() {
  return useDatabaseQuery(['pendingData'], listPendingData).data;
}

/** Says that a saved session still waits for late sensor data. Renders nothing otherwise. */
export function ProcessingNotice({ sessionId }: { sessionId: string }) {
  const messages = (usePendingData() ?? [])
    .filter((row) => row.sessionId === sessionId)
    .map(({ source }) => SOURCE_MESSAGES[source]);
  if (messages.length === 0) return null;
  return (
    <Banner tone="primary" icon={HourglassMediumIcon} title="Still processing" message={messages.join(' ')} />
  );
}
