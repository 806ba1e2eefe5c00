import {Alert} from '@mui/material';
import type {FormEvent, ReactElement, ReactNode} from 'react';
import {
  FormProvider,
  useForm,
  useFormState,
  type DefaultValues,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import {replyOf} from '../api/http';

interface Props<Values> {
  /** Read once, so that nothing that arrives later can replace what is being typed. */
  initial: Values;
  save: (values: Values) => Promise<unknown>;
  children: ReactNode;
}

/** A form that keeps its text when `save` fails, and shows the refusal beside the field that it names. */
export function SavingForm<Values extends FieldValues>({
  initial,
  save,
  children,
}: Props<Values>): ReactElement {
  const form = useForm<Values>({
    defaultValues: initial as DefaultValues<Values>,
  });

  function showRefusal(error: unknown, {elements}: HTMLFormElement): void {
    const {field, message} = replyOf(error);
    if (field && elements.namedItem(field)) {
      // The server starts with the field's path: "lines.2.quantity must be…".
      form.setError(
        field as Path<Values>,
        {message: message.replace(/^[a-z][\w.]* /, 'This ')},
        {shouldFocus: true},
      );
    } else {
      form.setError('root.server', {message});
    }
  }

  function submit(event: FormEvent<HTMLFormElement>): void {
    const element = event.currentTarget;
    // React passes a dialog's events on to the form behind it.
    event.stopPropagation();
    form.handleSubmit(values =>
      save(values).catch(error => showRefusal(error, element)),
    )(event);
  }

  return (
    <FormProvider {...form}>
      <form noValidate onSubmit={submit}>
        {children}
      </form>
    </FormProvider>
  );
}

export function NotSaved(): ReactNode {
  const {errors, isSubmitted} = useFormState();
  return (
    isSubmitted &&
    Object.keys(errors).length > 0 && (
      <Alert severity="error" sx={{py: 0}}>
        Not saved.{' '}
        {errors.root?.server?.message ?? 'Correct what is marked in red.'}
      </Alert>
    )
  );
}
