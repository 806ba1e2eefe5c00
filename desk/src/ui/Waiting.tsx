import {Alert, CircularProgress} from '@mui/material';
import type {ReactElement} from 'react';

/** Stands in for what has not been read yet, or could not be. */
export function Waiting({error}: {error?: Error | null}): ReactElement {
  return error ? (
    <Alert severity="error" sx={{m: 2}}>
      This could not be loaded. {error.message}
    </Alert>
  ) : (
    <CircularProgress
      aria-label="Loading"
      sx={{display: 'block', mx: 'auto', my: 6}}
    />
  );
}
