import type { PickDocuments } from '../../src/platform/PickDocuments';

export const pickBrowserDocuments: PickDocuments = () =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true });
    input.oncancel = () => resolve([]);
    input.onchange = () =>
      resolve(
        Array.from(input.files ?? [], (file) => ({
          uri: URL.createObjectURL(file),
          name: file.name,
          byteCount: file.size,
          // The browser makes no copy.
          deleteCopy: () => Promise.resolve(),
        })),
      );
    input.click();
  });
