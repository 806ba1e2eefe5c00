import type {ReactElement} from 'react';
import {CountPage} from '../../components/Count/CountPage';
import {UnsavedCountList} from '../../components/Count/UnsavedCountList';

export function UnsavedCountsScreen(): ReactElement {
  return (
    <CountPage title="Unsaved counts">
      <UnsavedCountList />
    </CountPage>
  );
}
