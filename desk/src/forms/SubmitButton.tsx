import {Button, type ButtonProps} from '@mui/material';
import type {ReactElement} from 'react';
import {useFormState} from 'react-hook-form';

export function SubmitButton(props: ButtonProps): ReactElement {
  return (
    <Button
      type="submit"
      variant="contained"
      loading={useFormState().isSubmitting}
      {...props}
    />
  );
}
