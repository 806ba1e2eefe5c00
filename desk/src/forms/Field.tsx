import {
  Checkbox,
  FormControlLabel,
  TextField,
  type TextFieldProps,
} from '@mui/material';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {Remark} from '../ui/values';
import {useAsMoney, useTypedText, type Reading} from './useTypedText';

type FieldProps = TextFieldProps & Reading & {name: string; label: string};

export function Field({
  name,
  check,
  tidy,
  helperText,
  ...props
}: FieldProps): ReactElement {
  const {
    input: {ref, ...input},
    error,
  } = useTypedText(name, {check, tidy});
  return (
    <TextField
      autoComplete="off"
      {...input}
      {...props}
      inputRef={ref}
      error={Boolean(error)}
      helperText={error ?? helperText}
    />
  );
}

export function MoneyField(props: FieldProps): ReactElement {
  return <Field {...useAsMoney()} {...props} />;
}

export function Tick({
  name,
  label,
  hint,
}: {
  name: string;
  label: string;
  hint?: string;
}): ReactElement {
  const {value, onChange} = useController({name}).field;
  const input = {'aria-label': label, 'aria-description': hint};
  return (
    <FormControlLabel
      control={
        <Checkbox
          checked={value}
          onChange={(_event, checked) => onChange(checked)}
          slotProps={{input}}
        />
      }
      disableTypography
      label={
        <div>
          {label}
          <Remark>{hint}</Remark>
        </div>
      }
    />
  );
}
