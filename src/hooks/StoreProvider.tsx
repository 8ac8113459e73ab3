import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Provider, useSelector } from 'react-redux';

import type { RootState } from '../services/store/store';
import { createRuntime, type Runtime } from '../services/sync/runtime';
import type { Workspace } from '../services/sync/workspace';
import { useServices } from './useServices';

const RuntimeContext = createContext<Runtime | null>(null);

export function StoreProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [runtime] = useState(() => createRuntime(services));
  const [startError, setStartError] = useState<unknown>(null);

  useEffect(() => {
    runtime.start().catch(setStartError);
    return () => void runtime.stop();
  }, [runtime]);

  // The error boundary offers a restart.
  if (startError) throw startError;

  return (
    <RuntimeContext value={runtime}>
      <Provider store={runtime.store}>{children}</Provider>
    </RuntimeContext>
  );
}

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside StoreProvider.');
  return runtime;
}

export const useAppSelector = useSelector.withTypes<RootState>();

/** Returns the last non-null value, because a screen can render once more after a sign-out. */
export function useRequiredSelector<T>(select: (state: RootState) => T | null): T {
  const value = useAppSelector(select, (previous, next) => next === null || previous === next);
  if (value === null) throw new Error('A workshop screen was rendered without a workshop.');
  return value;
}

export function useWorkspace(): Workspace {
  const { getWorkspace } = useRuntime();
  return useRequiredSelector(getWorkspace);
}
