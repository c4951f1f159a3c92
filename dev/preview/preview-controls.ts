/** The localStorage key that overrides the API address, so that one export serves any server. */
export const API_URL_STORAGE_KEY = 'klasno.dev.apiUrl';

/** What the dev entry exposes to Playwright as `window.klasnoPreview`. */
export interface PreviewControls {
  setLocale(locale: 'uk' | 'ru' | 'en'): Promise<void>;
  navigate(path: string): void;
}

declare global {
  interface Window {
    klasnoPreview: PreviewControls;
  }
}
