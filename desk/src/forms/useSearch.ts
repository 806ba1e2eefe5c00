import {keepPreviousData, useQuery} from '@tanstack/react-query';
import type {OfficeCollection} from '@wfs/domain';
import {useEffect, useState} from 'react';
import {readPage} from '../api/records';

const PAUSE_MS = 150;

interface Search<Item> {
  found: Item[];
  /** Whether `found` answers the text as it now stands. */
  isCurrent: boolean;
  hasMore: boolean;
  error: Error | null;
}

/** Asks the server once the typing pauses. */
export function useSearch<Item>(
  collection: OfficeCollection,
  filter: object | undefined,
  text: string,
  enabled: boolean,
): Search<Item> {
  const [q, setQ] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setQ(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  const {data, error, isFetching} = useQuery({
    queryKey: [collection, 'search', filter, q],
    queryFn: () => readPage<Item>(collection, {...filter, q}),
    placeholderData: keepPreviousData,
    // An earlier answer could hold an old price.
    gcTime: 0,
    enabled,
  });
  return {
    found: data?.items ?? [],
    isCurrent: q === text && !isFetching,
    hasMore: Boolean(data?.next),
    error,
  };
}
