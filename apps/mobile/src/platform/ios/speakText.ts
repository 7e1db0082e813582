import Speech from '@mhpdev/react-native-speech';
import type { SpeakText } from '../SpeakText';

export const speakText: SpeakText = async (text) => {
  await Speech.stop();
  // `ducking` selects the playback audio category, which ignores the silent switch and the screen lock.
  await Speech.speak(text, { ducking: true });
};
