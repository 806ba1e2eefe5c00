import {styled} from '@mui/material';
import type {ComponentProps, ReactElement} from 'react';
import {colours} from '../theme';
import {useTypedText, type Reading} from './useTypedText';

type Props = Reading &
  Pick<ComponentProps<'input'>, 'placeholder' | 'children'> & {
    name: string;
    label: string;
    numeric?: boolean;
  };

/** A field in a table, light enough to have thousands. Given options as children, it is a select. */
export function Cell({
  name,
  label,
  check,
  tidy,
  numeric,
  ...props
}: Props): ReactElement {
  const {input, error} = useTypedText(name, {check, tidy});
  const Control = numeric ? NumberBox : TextBox;
  return (
    <>
      <Control
        as={props.children ? 'select' : 'input'}
        autoComplete="off"
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={error && `${name}-error`}
        onFocus={({target}) => numeric && target.select()}
        {...input}
        {...props}
      />
      {error && <Problem id={`${name}-error`}>{error}</Problem>}
    </>
  );
}

const TextBox = styled('input')({
  width: '100%',
  maxWidth: 240,
  height: 34,
  padding: '0 10px',
  border: `1px solid ${colours.outline}`,
  borderRadius: 6,
  background: colours.white,
  color: 'inherit',
  font: 'inherit',
  outlineColor: colours.accent,
  '&:disabled': {background: colours.tint},
  '&[aria-invalid=true]': {
    borderColor: colours.danger,
    outlineColor: colours.danger,
  },
});

const NumberBox = styled(TextBox)({width: 110, textAlign: 'right'});

const Problem = styled('div')({
  marginTop: 2,
  color: colours.danger,
  fontSize: '0.75rem',
  fontWeight: 400,
  whiteSpace: 'normal',
});
