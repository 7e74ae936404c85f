import { type ReactNode, useEffect, useState } from 'react';

import { DelayedSpinner } from '@/components/ui/DelayedSpinner';
import { openStorage } from '@/db/openStorage';
import { type AppServices, AppServicesContext } from '@/hooks/useApp';

import { device } from './device';
import { type Opener, startApp, type StartFailure } from './startApp';
import { StorageFailure } from './StorageFailure';

/** Shows its children once storage is open, or says why it is not. */
export function StorageGate({ children }: { children: ReactNode }) {
  const [outcome, setOutcome] = useState<AppServices | StartFailure | null>(
    null,
  );
  const [attempt, setAttempt] = useState<{ open: Opener }>({
    open: openStorage,
  });

  useEffect(() => {
    const starting = startApp(device, attempt.open, setOutcome);
    return () => void starting.then(storage => storage?.close());
  }, [attempt]);

  if (outcome === null) return <DelayedSpinner />;
  if (typeof outcome !== 'string') {
    return <AppServicesContext value={outcome}>{children}</AppServicesContext>;
  }
  return (
    <StorageFailure
      failure={outcome}
      onTry={open => {
        setOutcome(null);
        setAttempt({ open });
      }}
    />
  );
}
