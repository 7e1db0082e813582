import type { Movement } from '@ride/core/test/simulator/movements';
import type { Phone } from './Phone';

/** A movement, or a script that fills the duration, and its duration in seconds. */
export type Stretch = [source: Movement | 'hack' | 'arena', durationSec: number];

/** From now on, only simulateStretches delivers sensor data. Repeat it after a restart of the app. */
export async function stopSensorPlayback(phone: Phone) {
  await phone.panel.getByLabel('Playback rate').selectOption('Stopped');
}

/** Presses Start on Record setup, and waits for the live view. */
export async function pressStart(phone: Phone) {
  await stopSensorPlayback(phone);
  await phone.pressControl(/^Start (ride|walk|run|bike ride|workout)$/);
  await phone.getControl('Pause').waitFor();
}

/** Starts a ride on the preselected horse, from any tab. */
export async function startRide(phone: Phone) {
  await phone.openTab('Record');
  await pressStart(phone);
}

/** Delivers the sensor data at once, and advances the phone's clock with it. */
export async function simulateStretches(phone: Phone, ...stretches: Stretch[]) {
  for (const stretch of stretches) {
    await phone.page.evaluate(([source, durationSec]) => {
      const { sensorRecorder } = window.device;
      if (source === 'hack' || source === 'arena') sensorRecorder.setScript(source, durationSec);
      else sensorRecorder.setMovement(source);
      sensorRecorder.advance(durationSec);
    }, stretch);
  }
}

export async function dragSlider(phone: Phone, name: string) {
  const slider = phone.getControl(name);
  const width = (await slider.boundingBox())?.width ?? 0;
  await slider.dragTo(slider, { sourcePosition: { x: 20, y: 30 }, targetPosition: { x: width - 10, y: 30 } });
}

const SAVE_BUTTON_NAME = /^Save (ride|walk|run|bike ride|workout)$/;

/** Leads from the live view to the Save screen. */
export async function finishRecording(phone: Phone) {
  await phone.pressControl('Finish');
  await dragSlider(phone, 'Slide to finish');
  await phone.getControl(SAVE_BUTTON_NAME).waitFor();
}

/** Leads from the Save screen to Session detail. */
export async function saveRecording(phone: Phone) {
  await phone.pressControl(SAVE_BUTTON_NAME);
  await phone.getControl(SAVE_BUTTON_NAME).waitFor({ state: 'detached' });
}

/** Records and saves a ride, and ends on its Session detail. */
export async function recordRide(phone: Phone, ...stretches: Stretch[]) {
  await startRide(phone);
  await simulateStretches(phone, ...stretches);
  await finishRecording(phone);
  await saveRecording(phone);
}
