import {Button, Card, Stack, Typography} from '@mui/material';
import {Plus} from 'lucide-react';
import type {MouseEvent, ReactElement, ReactNode} from 'react';
import {
  DataTable,
  Link,
  LinkBase,
  ListBase,
  useListContext,
  useResourceDefinition,
} from 'react-admin';
import {usePermitted, type Column} from './columns';
import {ListFilters, type FilterProps} from './ListFilters';
import {Page} from './Page';
import {Waiting} from './Waiting';

interface Props<Row> extends FilterProps {
  columns: Column<Row>[];
  /** The words on the button that adds a record. */
  add?: string;
  /** Shown above the list. */
  children?: ReactNode;
}

// The list shows its own failure, in place of a toast at every poll.
const QUIET = {onError: (): void => {}};

export function RecordList<Row extends {id: string}>({
  columns,
  add,
  children,
  ...filters
}: Props<Row>): ReactElement {
  const {name, options} = useResourceDefinition();
  return (
    <ListBase perPage={25} debounce={200} queryOptions={QUIET}>
      <Page
        title={options?.label ?? ''}
        actions={
          add && (
            <Button
              component={LinkBase}
              to={`/${name}/create`}
              variant="contained"
              startIcon={<Plus size={18} />}>
              {add}
            </Button>
          )
        }>
        {children}
        <ListFilters {...filters} />
        <Card>
          <Results columns={columns} />
        </Card>
        <Paging />
      </Page>
    </ListBase>
  );
}

function Results<Row extends {id: string}>({
  columns,
}: {
  columns: Column<Row>[];
}): ReactElement {
  const {name, options, hasShow, hasEdit} = useResourceDefinition();
  const {data, error, filterValues} = useListContext<Row>();
  const shown = usePermitted(columns);
  if (!data) {
    return <Waiting error={error} />;
  }
  if (data.length === 0) {
    const isFiltered = Object.values(filterValues).some(Boolean);
    return (
      <Typography color="textSecondary" sx={{p: 6, textAlign: 'center'}}>
        No {options?.label?.toLowerCase()}{' '}
        {isFiltered ? 'match. Try a wider search.' : 'yet.'}
      </Typography>
    );
  }

  // The first cell is a link, so that a keyboard can open the row too.
  const linked = (row: Row, content: ReactNode): ReactElement => (
    <Link
      to={`/${name}/${row.id}${hasShow ? '/show' : ''}`}
      state={{_scrollToTop: true}}
      onClick={(event: MouseEvent) => event.stopPropagation()}
      underline="hover"
      sx={{fontWeight: 500}}>
      {content}
    </Link>
  );
  return (
    <DataTable bulkActionButtons={false} hover={hasEdit}>
      {shown.map(({label, align, render}, index) => (
        <DataTable.Col<Row>
          key={label}
          label={label}
          align={align}
          render={row =>
            index === 0 && hasEdit ? linked(row, render(row)) : render(row)
          }
        />
      ))}
    </DataTable>
  );
}

function Paging(): ReactNode {
  const {page, setPage, hasNextPage} = useListContext();
  const turnTo = (number: number): void => {
    setPage(number);
    window.scrollTo(0, 0);
  };
  return (
    (page > 1 || hasNextPage) && (
      <Stack
        direction="row"
        sx={{gap: 2, alignItems: 'center', justifyContent: 'flex-end'}}>
        <Button
          variant="outlined"
          disabled={page === 1}
          onClick={() => turnTo(page - 1)}>
          Previous
        </Button>
        <Typography>Page {page}</Typography>
        <Button
          variant="outlined"
          disabled={!hasNextPage}
          onClick={() => turnTo(page + 1)}>
          Next
        </Button>
      </Stack>
    )
  );
}
