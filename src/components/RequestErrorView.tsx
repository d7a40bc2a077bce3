import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type ApiErrorKind, getErrorKind } from '@/api/client';

import { StateView, type StateViewProps } from './StateView';

const MESSAGE_KEYS = {
  offline: 'errors.offline',
  timeout: 'errors.timeout',
  rateLimited: 'errors.rateLimited',
  notFound: 'errors.server',
  server: 'errors.server',
  malformed: 'errors.server',
} as const satisfies Record<ApiErrorKind, string>;

/** Returns the key, in the `common` namespace, of the sentence that explains `error`. */
export function getErrorMessageKey(error: unknown): (typeof MESSAGE_KEYS)[ApiErrorKind] {
  return MESSAGE_KEYS[getErrorKind(error)];
}

interface RequestErrorViewProps extends Pick<StateViewProps, 'style'> {
  error: unknown;
  onRetry: () => void;
}

export function RequestErrorView({ error, onRetry, style }: RequestErrorViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StateView
      illustration={getErrorKind(error) === 'offline' ? 'offline' : 'error'}
      message={t(getErrorMessageKey(error))}
      action={{ label: t('actions.retry'), onPress: () => onRetry() }}
      style={style}
    />
  );
}
