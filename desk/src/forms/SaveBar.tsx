import {Button, Card} from '@mui/material';
import {useEffect, type ReactElement, type ReactNode} from 'react';
import {LinkBase, useRedirect, useWarnWhenUnsavedChanges} from 'react-admin';
import {useFormState} from 'react-hook-form';
import {NotSaved} from './SavingForm';
import {SubmitButton} from './SubmitButton';

interface Props {
  /** Where to go after saving, and without saving. */
  onward: string;
  back: string;
  children?: ReactNode;
}

export function SaveBar({onward, back, children}: Props): ReactElement {
  const {isSubmitSuccessful} = useFormState();
  const redirect = useRedirect();
  useWarnWhenUnsavedChanges(true);
  useEffect(() => {
    if (isSubmitSuccessful) {
      redirect(onward);
    }
  }, [isSubmitSuccessful, onward, redirect]);

  return (
    <Card
      sx={{
        position: 'sticky',
        bottom: 0,
        zIndex: 2,
        display: 'flex',
        alignItems: 'center',
        gap: 1.5,
        px: 2,
        py: 1.5,
      }}>
      <SubmitButton sx={{px: 4}}>Save</SubmitButton>
      <Button component={LinkBase} to={back}>
        Go back
      </Button>
      <NotSaved />
      {children}
    </Card>
  );
}
