import type { ReactElement } from 'react';

import type { RootScreenProps } from '@/navigation/routes';

import { LibraryDetail } from './LibraryDetail';

export function LibraryDetailScreen({
  navigation,
  route,
}: RootScreenProps<'LibraryDetail'>): ReactElement {
  return <LibraryDetail {...route.params} isPushed onClose={() => navigation.goBack()} />;
}
