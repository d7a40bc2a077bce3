import { useState } from 'react';

import { discardDraft, useHasUnsavedChanges } from '@/stores/courseStore';
import { hideToast } from '@/stores/toastStore';

export interface DiscardPrompt {
  isVisible: boolean;
  onClose: () => void;
  onConfirm: () => void;
}

export interface LeaveGuard {
  hasUnsavedChanges: boolean;
  /** Calls `leave` at once, or after the user agrees to discard the unsaved changes. */
  requestLeave: (leave: () => void) => void;
  discardPrompt: DiscardPrompt;
}

export function useLeaveGuard(courseId: string | undefined): LeaveGuard {
  const hasUnsavedChanges = useHasUnsavedChanges(courseId);
  const [request, setRequest] = useState<{ leave: () => void } | null>(null);
  return {
    hasUnsavedChanges,
    requestLeave: (leave) => (hasUnsavedChanges ? setRequest({ leave }) : leave()),
    discardPrompt: {
      isVisible: request !== null,
      onClose: () => setRequest(null),
      onConfirm: () => {
        setRequest(null);
        request?.leave();
        if (request && courseId) {
          discardDraft(courseId);
          // A toast's Undo would otherwise start a new draft.
          hideToast();
        }
      },
    },
  };
}
