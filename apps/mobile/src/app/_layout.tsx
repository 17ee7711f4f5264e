export { ScreenCrash as ErrorBoundary } from '../shell/crash';
export { RootLayout as default } from '../shell/root-layout';
