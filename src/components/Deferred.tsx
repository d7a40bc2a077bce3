import type { PropsWithChildren, ReactNode } from 'react';

import { useTrailingValue } from '@/hooks/useTrailingValue';

interface DeferredProps extends PropsWithChildren {
  /** When false, `children` mount with the parent. */
  isEnabled?: boolean;
}

/** Mounts `children` one commit after its parent, so that they do not delay the parent's frame. */
export function Deferred({ isEnabled = true, children }: DeferredProps): ReactNode {
  return useTrailingValue(true, !isEnabled) && children;
}
