import {Button, styled} from '@mui/material';
import {Trash2, Undo2} from 'lucide-react';
import {useCallback, useState, type ReactElement, type ReactNode} from 'react';
import {
  useFieldArray,
  useFormContext,
  type UseFieldArrayProps,
} from 'react-hook-form';

interface EditableRows<Row> {
  /** Each row as it was when the list last changed. */
  rows: Row[];
  /** `focus` names the field of the new row that takes the cursor. */
  add(row: Row, focus: string): void;
  remove(index: number): void;
  /** Brings back the row removed last, with its id and so with what the server knows of it. */
  undoButton: ReactNode;
}

export function useEditableRows<Row extends {id: string}>(
  name: string,
  rules?: UseFieldArrayProps['rules'],
): EditableRows<Row> {
  const {getValues} = useFormContext();
  const {fields, append, insert, remove} = useFieldArray({
    name,
    rules,
    keyName: 'key',
  });
  const [removed, setRemoved] = useState<{index: number; row: Row}[]>([]);
  const last = removed.at(-1);

  return {
    rows: fields as unknown as Row[],
    add: (row, focus) =>
      append(row, {focusName: `${name}.${fields.length}.${focus}`}),
    remove: useCallback(
      index => {
        const row: Row = structuredClone(getValues(`${name}.${index}`));
        setRemoved(earlier => [...earlier, {index, row}]);
        remove(index);
      },
      [getValues, name, remove],
    ),
    undoButton: last && (
      <Button
        startIcon={<Undo2 size={16} />}
        onClick={() => {
          insert(last.index, last.row);
          setRemoved(removed.slice(0, -1));
        }}>
        Undo remove
      </Button>
    ),
  };
}

export function RemoveCell({
  label,
  onClick,
}: {
  label: string;
  onClick: () => void;
}): ReactElement {
  return (
    <td width={1}>
      <BareButton
        type="button"
        aria-label={label}
        title={label}
        onClick={onClick}>
        <Trash2 size={18} />
      </BareButton>
    </td>
  );
}

const BareButton = styled('button')(({theme}) => ({
  display: 'flex',
  padding: 8,
  border: 0,
  borderRadius: 6,
  background: 'none',
  color: theme.palette.text.secondary,
  cursor: 'pointer',
  '&:hover': {
    color: theme.palette.error.main,
    background: theme.palette.action.hover,
  },
  '&:disabled': {visibility: 'hidden'},
}));
