export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';
export { RootStack as default } from '@/components/navigation/RootStack';
