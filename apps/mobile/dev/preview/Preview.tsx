import { useState } from 'react';
import { z } from 'zod';
import { App } from '../../src/App';
import { FakeDialogHost } from '../fakes/FakeDialogHost';
import { DevicePanel } from '../panel/DevicePanel';
import { createPreviewDevice } from './createPreviewDevice';
import { PhoneFrame, type DisplaySettings } from './PhoneFrame';

const urlParametersSchema = z.object({
  server: z.url().default(`http://127.0.0.1:${String(import.meta.env.SERVER_PORT)}`),
  model: z.enum(['small', 'regular', 'large']).default('regular'),
});

const { server, model } = urlParametersSchema.parse(Object.fromEntries(new URLSearchParams(location.search)));
const device = createPreviewDevice(server);
window.device = device;

export function Preview() {
  const [display, setDisplay] = useState<DisplaySettings>({ model, fontScale: 1 });
  return (
    <>
      <PhoneFrame {...display}>
        <App dependencies={device} />
        <FakeDialogHost presenter={device.dialogs} />
      </PhoneFrame>
      <DevicePanel device={device} display={display} onDisplayChange={setDisplay} />
    </>
  );
}
