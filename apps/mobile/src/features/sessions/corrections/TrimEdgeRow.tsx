import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/ListRow';
import { formatTrimmedDuration } from './describeTrim';

const STEP_SEC = 5;

interface TrimEdgeRowProps {
  label: 'Start' | 'End';
  timeOfDay: string;
  removedSec: number;
  onMove: (changeSec: number) => void;
}

/** One edge of a trim, with buttons for steps finer than a drag can make. */
export function TrimEdgeRow({ label, timeOfDay, removedSec, onMove }: TrimEdgeRowProps) {
  return (
    <ListRow
      title={`${label} at ${timeOfDay}`}
      subtitle={
        removedSec > 0
          ? `Removes the ${label === 'Start' ? 'first' : 'last'} ${formatTrimmedDuration(removedSec)}`
          : 'Nothing removed'
      }
      trailing={
        <Row gap="sm">
          <IconButton
            icon={CaretLeftIcon}
            label={`${label} ${STEP_SEC} seconds earlier`}
            onPress={() => onMove(-STEP_SEC)}
          />
          <IconButton
            icon={CaretRightIcon}
            label={`${label} ${STEP_SEC} seconds later`}
            onPress={() => onMove(STEP_SEC)}
          />
        </Row>
      }
    />
  );
}
