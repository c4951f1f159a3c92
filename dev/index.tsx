import './preview/polyfill-text-input-state';
import './preview/preview.css';

import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';

import { loadCanvasKit } from './preview/load-canvas-kit';

// Skia reads CanvasKit when it is imported, so the app is imported only after CanvasKit has loaded.
const PreviewApp = lazy(async () => {
  await loadCanvasKit();
  return import('./preview/preview-app');
});

registerRootComponent(() => (
  <Suspense>
    <PreviewApp />
  </Suspense>
));
