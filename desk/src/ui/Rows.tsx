import {styled} from '@mui/material';
import {memo, type ReactElement} from 'react';
import {usePermitted, type Column} from './columns';

/** Styles plain rows and cells, which stay quick at a thousand lines. */
export const Sheet = styled('table')(({theme}) => ({
  width: '100%',
  borderCollapse: 'collapse',
  '& th, & td': {
    padding: '8px 16px',
    borderBottom: `1px solid ${theme.palette.divider}`,
  },
  '& th': {fontSize: '0.75rem', fontWeight: 500, whiteSpace: 'nowrap'},
  '& th:not([align])': {textAlign: 'left'},
  '& td:not([align])': {overflowWrap: 'anywhere'},
}));

export const RowNumber = styled('td')(({theme}) => ({
  width: 0,
  whiteSpace: 'nowrap',
  color: theme.palette.text.secondary,
}));

export function Rows<Row extends {id: string}>({
  rows,
  columns,
}: {
  rows: Row[];
  columns: Column<Row>[];
}): ReactElement {
  return (
    <Sheet>
      <thead>
        <tr>
          <th>#</th>
          {usePermitted(columns).map(({label, align}) => (
            <th key={label} align={align}>
              {label}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {rows.map((row, index) => (
          <SteadyRow key={row.id} row={row} index={index} columns={columns} />
        ))}
      </tbody>
    </Sheet>
  );
}

function OneRow<Row>({
  row,
  index,
  columns,
}: {
  row: Row;
  index: number;
  columns: Column<Row>[];
}): ReactElement {
  return (
    <tr>
      <RowNumber>{index + 1}</RowNumber>
      {usePermitted(columns).map(({label, align, render}) => (
        <td key={label} align={align}>
          {render(row)}
        </td>
      ))}
    </tr>
  );
}

const SteadyRow = memo(OneRow) as typeof OneRow;
