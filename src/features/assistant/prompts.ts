import BeachIcon from '@hugeicons/core-free-icons/BeachIcon';
import Clock01Icon from '@hugeicons/core-free-icons/Clock01Icon';
import KidIcon from '@hugeicons/core-free-icons/KidIcon';
import Moon02Icon from '@hugeicons/core-free-icons/Moon02Icon';

/** The server's tests check that the catalog query understands every translation of these. */
export const PROMPTS = [
  { key: 'prompts.openToday', icon: Clock01Icon },
  { key: 'prompts.seaside', icon: BeachIcon },
  { key: 'prompts.children', icon: KidIcon },
  { key: 'prompts.late', icon: Moon02Icon },
] as const;

export const FOLLOW_UP_KEYS = [
  'followUps.parking',
  'followUps.children',
  'followUps.weekend',
] as const;
