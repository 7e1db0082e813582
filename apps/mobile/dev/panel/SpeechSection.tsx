import { observer } from 'mobx-react-lite';
import { PanelSection, type PanelProps } from './controls';

const VISIBLE_UTTERANCE_COUNT = 3;

export const SpeechSection = observer(function SpeechSection({ device }: PanelProps) {
  return (
    <PanelSection title="Spoken cues">
      <ul>
        {device.speech.utterances.slice(-VISIBLE_UTTERANCE_COUNT).map((text, index) => (
          <li key={index}>{text}</li>
        ))}
      </ul>
    </PanelSection>
  );
});
