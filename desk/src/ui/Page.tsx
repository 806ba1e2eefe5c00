import {Stack, Typography} from '@mui/material';
import type {ReactElement, ReactNode} from 'react';

interface Props {
  title: string;
  status?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({title, status, actions, children}: Props): ReactElement {
  return (
    <Stack sx={{gap: 2, p: 2, maxWidth: 1280}}>
      <title>{`${title} · Desk`}</title>
      <Stack
        direction="row"
        sx={{gap: 1.5, alignItems: 'center', flexWrap: 'wrap', minHeight: 40}}>
        <Typography variant="h1" sx={{overflowWrap: 'anywhere'}}>
          {title}
        </Typography>
        {status}
        <Stack direction="row" sx={{gap: 1, ml: 'auto'}}>
          {actions}
        </Stack>
      </Stack>
      {children}
    </Stack>
  );
}
