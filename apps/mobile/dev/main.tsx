import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitWasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { createRoot } from 'react-dom/client';
import './preview/preview.css';

// Skia's modules read the CanvasKit global when they are imported, so the app is imported after it has loaded.
await LoadSkiaWeb({ locateFile: () => canvasKitWasmUrl });
const { Preview } = await import('./preview/Preview');

const rootElement = document.getElementById('root');
if (!rootElement) throw new Error('index.html has no element with id "root"');
createRoot(rootElement).render(<Preview />);
