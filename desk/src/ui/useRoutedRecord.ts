import {
  useGetOne,
  useParams,
  useResourceContext,
  type UseGetOneHookValue,
} from 'react-admin';

/** The record that the address names, kept current. */
export function useRoutedRecord<
  Stored extends {id: string},
>(): UseGetOneHookValue<Stored> {
  const {id} = useParams<{id?: string}>();
  return useGetOne<Stored>(
    useResourceContext() ?? '',
    {id},
    {refetchOnMount: 'always'},
  );
}
