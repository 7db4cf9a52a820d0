export { RootLayout as default, ErrorScreen as ErrorBoundary } from '@/startup/RootLayout';
