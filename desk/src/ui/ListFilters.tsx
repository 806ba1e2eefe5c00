import {Chip, Stack} from '@mui/material';
import {LIMITS} from '@wfs/domain';
import type {ReactElement} from 'react';
import {FilterLiveForm, TextInput, useListContext} from 'react-admin';

export interface FilterProps {
  /** What the search looks at, such as "name or SKU". */
  searches: string;
  /** The label of each status that the list can be narrowed to. */
  statuses?: Record<string, string>;
}

export function ListFilters({searches, statuses}: FilterProps): ReactElement {
  const {filterValues, setFilters} = useListContext();
  const chosen = filterValues.status ?? '';
  return (
    <Stack
      direction="row"
      sx={{gap: 1, alignItems: 'center', flexWrap: 'wrap'}}>
      <FilterLiveForm debounce={200}>
        <TextInput
          source="q"
          type="search"
          label={`Search by ${searches}`}
          helperText={false}
          autoComplete="off"
          slotProps={{htmlInput: {maxLength: LIMITS.name}}}
          sx={{width: 310, m: 0, mr: 1}}
        />
      </FilterLiveForm>
      {statuses &&
        Object.entries({'': 'All', ...statuses}).map(([status, label]) => (
          <Chip
            key={status}
            label={label}
            aria-pressed={status === chosen}
            color={status === chosen ? 'primary' : 'default'}
            onClick={() => setFilters({...filterValues, status})}
          />
        ))}
    </Stack>
  );
}
