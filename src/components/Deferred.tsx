import type { PropsWithChildren, ReactNode } from 'react';

import { useTrailingValue } from '@/hooks/useTrailingValue';

/** Mounts `children` one commit after its parent, so that they do not delay the parent's frame. */
export function Deferred({ children }: PropsWithChildren): ReactNode {
  return useTrailingValue(true, false) && children;
}
