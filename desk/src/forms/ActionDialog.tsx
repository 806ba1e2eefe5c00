import {
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
  type ButtonProps,
  type DialogProps,
} from '@mui/material';
import {useQueryClient} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
import {useNotify, useResourceContext} from 'react-admin';
import type {FieldValues} from 'react-hook-form';
import {NotSaved, SavingForm} from './SavingForm';
import {SubmitButton} from './SubmitButton';

interface Props<Values> {
  title: string;
  /** The words on the button, and in the toast once the server has agreed. */
  action: string;
  done: string;
  color?: ButtonProps['color'];
  width?: DialogProps['maxWidth'];
  initial: Values;
  send: (values: Values) => Promise<unknown>;
  onClose: () => void;
  children: ReactNode;
}

export function ActionDialog<Values extends FieldValues>({
  title,
  action,
  done,
  color,
  width = 'sm',
  initial,
  send,
  onClose,
  children,
}: Props<Values>): ReactElement {
  const queries = useQueryClient();
  const collection = useResourceContext();
  const notify = useNotify();

  async function save(values: Values): Promise<void> {
    await send(values);
    await queries.invalidateQueries({queryKey: [collection]});
    notify(done);
    onClose();
  }

  return (
    <Dialog
      open
      fullWidth
      maxWidth={width}
      onClose={(_event, reason) => reason === 'escapeKeyDown' && onClose()}
      sx={{'& form': {display: 'contents'}}}>
      <SavingForm initial={initial} save={save}>
        <DialogTitle>{title}</DialogTitle>
        <DialogContent dividers sx={{display: 'grid', gap: 2}}>
          {children}
        </DialogContent>
        <DialogActions sx={{px: 3, py: 2}}>
          <NotSaved />
          <Button onClick={onClose}>Go back</Button>
          <SubmitButton color={color}>{action}</SubmitButton>
        </DialogActions>
      </SavingForm>
    </Dialog>
  );
}
