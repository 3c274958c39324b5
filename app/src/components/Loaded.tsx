import type { Loading } from '@/api/queries';
import type { ReactNode } from 'react';
import { Notice } from './Notice';
import { Spinner } from './Spinner';

interface Props<Data> {
  query: Loading<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, saved or fresh; until there is some, a spinner or the reason with a retry. */
export function Loaded<Data>({ query, children }: Props<Data>) {
  // A screen is drawn again whenever a field that it has read changes, so `isFetching` is read last.
  const { data, error } = query;
  // Saved data stands in while the server is out of reach, but not once it has said no.
  if (data !== undefined && error?.kind !== 'refused') return children(data);
  if (!error || query.isFetching) return <Spinner />;
  return <Notice message={error.message} action={{ label: 'Retry', onPress: query.refetch }} />;
}
