import {Autocomplete, TextField} from '@mui/material';
import {foldText, LIMITS, type OfficeCollection} from '@wfs/domain';
import {
  use,
  useEffect,
  useState,
  type KeyboardEvent,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {useController} from 'react-hook-form';
import {Remark} from '../ui/values';
import {Locked} from './locked';
import {useSearch} from './useSearch';

export interface Choice {
  id: string;
  label: string;
}

/** Where a picker searches, and how it shows what it finds. */
export interface Source<Item> {
  collection: OfficeCollection;
  filter?: object;
  label: (item: Item) => string;
  detail: (item: Item) => ReactNode;
  /** Typing one of these in full puts the item first. */
  codes?: (item: Item) => (string | null)[];
  none: string;
}

interface Props<Item> {
  source: Source<Item>;
  label: string;
  value: Choice | null;
  onPick: (item: Item | null, typed: string) => void;
  inputRef: Ref<HTMLInputElement>;
  error?: string;
  hint?: string;
  autoFocus?: boolean;
}

export function Picker<Item extends {id: string}>({
  source,
  label,
  value,
  onPick,
  inputRef,
  error,
  hint,
  autoFocus,
}: Props<Item>): ReactElement {
  const [open, setOpen] = useState(false);
  const [typed, setTyped] = useState('');
  const [entered, setEntered] = useState(false);
  const search = useSearch<Item>(
    source.collection,
    source.filter,
    typed.slice(0, LIMITS.name),
    open,
  );

  const exact = search.found.filter(item =>
    source
      .codes?.(item)
      .some(code => code && foldText(code) === foldText(typed)),
  );
  const items = [...new Set([...exact, ...search.found])];
  const [best, rival] = exact.length > 0 ? exact : items;

  function close(): void {
    setOpen(false);
    setEntered(false);
    setTyped('');
  }

  // A scanner or a quick typist presses Enter before the answer is in. It then takes a sure match, and never a stale one.
  function holdEnter(
    event: KeyboardEvent & {defaultMuiPrevented?: boolean},
  ): void {
    if (event.key === 'Enter') {
      event.preventDefault();
      event.defaultMuiPrevented = open && !search.isCurrent;
      setEntered(event.defaultMuiPrevented);
    }
  }
  useEffect(() => {
    if (entered && search.isCurrent && best && !rival) {
      close();
      onPick(best, typed);
    }
  });

  return (
    <Autocomplete<Choice & {item?: Item}>
      fullWidth
      autoHighlight
      disabled={use(Locked)}
      open={open}
      onOpen={() => setOpen(true)}
      onClose={close}
      onKeyDown={holdEnter}
      value={value}
      inputValue={typed || (value?.label ?? '')}
      onInputChange={(_event, text, reason) => {
        if (reason === 'input') {
          setTyped(text);
          setEntered(false);
        }
      }}
      onChange={(_event, option) => onPick(option?.item ?? null, typed)}
      options={items.map(item => ({
        id: item.id,
        label: source.label(item),
        item,
      }))}
      filterOptions={options => options}
      isOptionEqualToValue={(option, chosen) => option.id === chosen.id}
      groupBy={
        search.hasMore
          ? () => 'The first matches. Type to narrow them.'
          : undefined
      }
      loading={!search.isCurrent}
      noOptionsText={search.error?.message ?? source.none}
      renderOption={(props, option) => (
        <li {...props} key={option.id}>
          <div>
            {option.label}
            <Remark>{option.item && source.detail(option.item)}</Remark>
          </div>
        </li>
      )}
      renderInput={props => (
        <TextField
          {...props}
          size="small"
          label={label}
          autoFocus={autoFocus}
          inputRef={inputRef}
          error={Boolean(error)}
          helperText={error ?? hint}
        />
      )}
    />
  );
}

/** A picker whose choice is a value of the form. With `required`, that is the message when there is none. */
export function PickerField<Item extends {id: string}>({
  name,
  required,
  ...props
}: Omit<Props<Item>, 'value' | 'onPick' | 'inputRef' | 'error'> & {
  name: string;
  required?: string;
}): ReactElement {
  const {field, fieldState} = useController({
    name,
    rules: {required: !use(Locked) && required},
  });
  return (
    <Picker
      {...props}
      value={field.value}
      onPick={item =>
        field.onChange(item && {id: item.id, label: props.source.label(item)})
      }
      inputRef={field.ref}
      error={fieldState.error?.message}
    />
  );
}
