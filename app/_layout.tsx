export { AppShell as default } from '@/components/root/AppShell';
export { FatalErrorScreen as ErrorBoundary } from '@/components/root/FatalErrorScreen';
