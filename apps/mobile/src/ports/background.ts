/** `restricted` can be lifted by `requestAccess`. A browser is `impossible`. */
export type BackgroundAccess = 'allowed' | 'restricted' | 'impossible';

/** Keeps the app's timers and sensor running while the screen is locked. */
export interface Background {
  /** Resolves to whether that is now so. Android shows the notice for as long as it lasts. */
  start: (notice: { title: string; body: string }) => Promise<boolean>;
  stop: () => Promise<void>;
  getAccess: () => Promise<BackgroundAccess>;
  requestAccess: () => Promise<void>;
}
