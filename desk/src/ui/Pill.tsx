import {styled} from '@mui/material';
import {tones, type Tone} from '../theme';

export const Pill = styled('span')<{tone: Tone}>(({tone}) => ({
  ...tones[tone],
  display: 'inline-block',
  padding: '2px 10px',
  borderRadius: 999,
  fontSize: '0.75rem',
  fontWeight: 600,
  whiteSpace: 'nowrap',
}));
