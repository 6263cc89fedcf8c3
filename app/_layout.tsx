export { AppFrame as default } from '@/components/frame/AppFrame';
export { CrashScreen as ErrorBoundary } from '@/components/frame/ProblemScreens';

// A link straight to a project still has the list to go back to.
export const unstable_settings = { anchor: 'index' };
