import type { ReactNode } from 'react';

import { CrashBoundary } from '../components/CrashBoundary';
import { useServices } from '../hooks/useAppContext';
import { CrashScreen } from '../screens/CrashScreen';

type ScreenBoundaryProps = { screenName: string; children: ReactNode };

export function ScreenBoundary({ screenName, children }: ScreenBoundaryProps) {
  const { diagnostics } = useServices();
  return (
    <CrashBoundary
      onCrash={(error) => diagnostics.enqueue({ type: 'crash', detail: `${screenName}: ${error.name}` })}
      renderFallback={(retry) => <CrashScreen onRetry={retry} />}
    >
      {children}
    </CrashBoundary>
  );
}
