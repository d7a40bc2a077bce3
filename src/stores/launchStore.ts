import { create } from 'zustand';

/**
 * `AppProviders` resets this store when it mounts: Android can start a new activity, with a new
 * launch URL, in a JavaScript runtime that is still running.
 */
export const useLaunchStore = create(() => ({ hasHandledLaunchUrl: false }));
