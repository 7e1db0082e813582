import type { PickPhoto } from '../../src/platform/PickPhoto';

/** Opens the browser's file chooser. Unlike the phone, it does not resize the photo. */
export const pickBrowserPhoto: PickPhoto = () =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? { uri: URL.createObjectURL(file), byteCount: file.size } : null);
    });
    input.click();
  });
