import {Box, Card, Typography} from '@mui/material';
import type {ReactElement, ReactNode} from 'react';
import {colours} from '../theme';

export function Panel({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Card component="section" aria-label={title}>
      <Typography variant="h2" sx={{px: 2, py: 1.5, bgcolor: colours.tint}}>
        {title}
      </Typography>
      {children}
    </Card>
  );
}

/** A panel's fields or facts, side by side where there is room. */
export function Columns({
  count = 3,
  children,
}: {
  count?: number;
  children: ReactNode;
}): ReactElement {
  return (
    <Box
      sx={{
        display: 'grid',
        gridTemplateColumns: {md: `repeat(${count}, minmax(0, 1fr))`},
        alignItems: 'start',
        gap: 2.5,
        px: 2,
        py: 2.5,
      }}>
      {children}
    </Box>
  );
}

export const WHOLE_ROW = {gridColumn: '1 / -1'} as const;

/** Shows nothing when it has no value. */
export function Fact({
  label,
  wide,
  children,
}: {
  label: string;
  wide?: boolean;
  children: ReactNode;
}): ReactNode {
  return (
    children && (
      <Box component="dl" sx={{m: 0, ...(wide && WHOLE_ROW)}}>
        <Typography component="dt" variant="caption" color="textSecondary">
          {label}
        </Typography>
        <Typography
          component="dd"
          sx={{whiteSpace: 'pre-wrap', overflowWrap: 'anywhere'}}>
          {children}
        </Typography>
      </Box>
    )
  );
}
