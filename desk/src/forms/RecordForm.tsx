import {useQueryClient} from '@tanstack/react-query';
import type {Profile} from '@wfs/domain';
import {
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  useDataProvider,
  useNotify,
  useParams,
  useResourceDefinition,
} from 'react-admin';
import type {FieldValues} from 'react-hook-form';
import {v4 as newId} from 'uuid';
import {useProfile} from '../session/profile';
import {Page} from '../ui/Page';
import {useRoutedRecord} from '../ui/useRoutedRecord';
import {Waiting} from '../ui/Waiting';
import {SaveBar} from './SaveBar';
import {SavingForm} from './SavingForm';

/** How a record becomes a form's text, and that text the server's input. */
export interface Draft<Stored, Values, Input = FieldValues> {
  noun: string;
  title(record: Stored): string;
  open(record: Stored | undefined, profile: Profile): Values;
  toInput(values: Values, profile: Profile): Input;
  /** May refuse the save, by throwing as the server would. */
  beforeSave?(id: string, input: Input): Promise<void>;
}

interface Props<Stored, Values> {
  draft: Draft<Stored, Values>;
  record?: Stored;
  /** Shown in the Save bar. */
  summary?: ReactNode;
  children: ReactNode;
}

export function RecordForm<
  Stored extends {id: string},
  Values extends FieldValues,
>({draft, record, summary, children}: Props<Stored, Values>): ReactElement {
  const {name, hasShow} = useResourceDefinition();
  const profile = useProfile();
  const provider = useDataProvider();
  const queries = useQueryClient();
  const notify = useNotify();
  // One id for every attempt, so that saving again after a lost reply adds no second record.
  const [id] = useState(() => record?.id ?? newId());
  const [opened] = useState(() => draft.open(record, profile));

  async function save(values: Values): Promise<void> {
    const input = draft.toInput(values, profile);
    await draft.beforeSave?.(id, input);
    const {data} = await (record
      ? provider.update(name, {
          id,
          data: input,
          previousData: draft.toInput(opened, profile),
        })
      : provider.create(name, {data: {...input, id}}));
    queries.removeQueries({queryKey: [name, 'getList']});
    queries.setQueryData([name, 'getOne', {id}], data);
    notify(`${draft.noun} saved`);
  }

  const onward = hasShow ? `/${name}/${id}/show` : `/${name}`;
  return (
    <SavingForm initial={opened} save={save}>
      <Page
        title={
          record ? draft.title(record) : `New ${draft.noun.toLowerCase()}`
        }>
        {children}
        <SaveBar onward={onward} back={record ? onward : `/${name}`}>
          {summary}
        </SaveBar>
      </Page>
    </SavingForm>
  );
}

/**
 * Makes the page that adds or edits a record. The editor starts from a fresh read, never
 * from the cache, and is then given each later state of the record.
 */
export function formPage<Stored extends {id: string}>(
  Editor: ComponentType<{record?: Stored}>,
): ComponentType {
  function Loaded(): ReactElement {
    const {data, error, isFetchedAfterMount} = useRoutedRecord<Stored>();
    return data && isFetchedAfterMount ? (
      <Editor record={data} />
    ) : (
      <Waiting error={error} />
    );
  }
  return function FormPage() {
    const {id} = useParams<{id?: string}>();
    return id ? <Loaded key={id} /> : <Editor />;
  };
}
