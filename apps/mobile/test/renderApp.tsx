import { fireEventAsync, render, screen } from '@testing-library/react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { FakeDialogHost } from '../dev/fakes/FakeDialogHost';
import { App } from '../src/App';
import type { TestDevice } from './createTestDevice';

const FRAME = { x: 0, y: 0, width: 390, height: 844 };
const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

/** Renders the whole app, with its navigation, on the device's fakes. */
export function renderApp(device: TestDevice) {
  return render(
    <SafeAreaFrameContext value={FRAME}>
      <SafeAreaInsetsContext value={INSETS}>
        <App dependencies={device} />
        <FakeDialogHost presenter={device.dialogs} />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>,
  );
}

export async function pressControl(name: string | RegExp, role = 'button') {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

export async function fillField(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
