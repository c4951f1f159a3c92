export { CrashScreen as ErrorBoundary } from '@/app-root/crash-screen';
export { RootLayout as default } from '@/app-root/root-layout';
