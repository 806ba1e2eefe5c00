import {Typography} from '@mui/material';
import type {ReactElement} from 'react';
import {Page} from '../ui/Page';

export function NoSuchPage(): ReactElement {
  return (
    <Page title="Nothing here">
      <Typography>
        This page does not exist, or your permissions do not open it. Choose one
        from the menu.
      </Typography>
    </Page>
  );
}
