import {
  Alert,
  Box,
  Button,
  Card,
  Dialog,
  Stack,
  Typography,
} from '@mui/material';
import {
  COMPANY_CODE_PATTERN,
  SIGN_IN_HINTS,
  type Credentials,
} from '@wfs/domain';
import {useState, type ReactElement} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {replyOf} from '../api/http';
import {filledIn} from '../forms/checks';
import {Field} from '../forms/Field';
import {colours} from '../theme';
import {lastCompanyCode, signIn} from './session';

function checkCompanyCode(typed: string): string | undefined {
  return (
    filledIn(SIGN_IN_HINTS.noCode)(typed) ??
    (COMPANY_CODE_PATTERN.test(typed.trim())
      ? undefined
      : SIGN_IN_HINTS.badCode)
  );
}

/** Covers the whole window, and with it the pages of a session that has expired. */
export function SignIn({
  username = '',
  notice,
}: {
  username?: string;
  notice?: string;
}): ReactElement {
  const [problem, setProblem] = useState(notice);
  const [company_code] = useState(lastCompanyCode);
  const form = useForm<Credentials>({
    defaultValues: {company_code, username, password: ''},
  });
  const submit = form.handleSubmit(credentials => {
    setProblem(undefined);
    return signIn(credentials).catch(error =>
      setProblem(replyOf(error).message),
    );
  });

  return (
    <Dialog
      open
      fullScreen
      transitionDuration={0}
      aria-labelledby="sign-in-title"
      slotProps={{paper: {sx: {bgcolor: 'background.default', p: 2}}}}>
      <Card
        component="form"
        noValidate
        onSubmit={submit}
        sx={{
          m: 'auto',
          width: 1,
          maxWidth: 420,
          flexShrink: 0,
          borderRadius: '30px',
        }}>
        <Box sx={{p: 3, bgcolor: 'secondary.main', textAlign: 'center'}}>
          <Typography variant="h1" id="sign-in-title">
            Warehouse Field Sales
          </Typography>
          <Typography sx={{mt: 0.5, fontWeight: 500}}>
            The office desk
          </Typography>
        </Box>
        <Stack sx={{p: 3, pt: 4, gap: 2.5}}>
          <FormProvider {...form}>
            <Field
              name="company_code"
              label="Company code"
              check={checkCompanyCode}
              autoFocus={!company_code}
            />
            <Field
              name="username"
              label="Username"
              check={filledIn(SIGN_IN_HINTS.noUsername)}
              autoComplete="username"
              autoFocus={Boolean(company_code)}
            />
            <Field
              name="password"
              label="Password"
              check={typed => (typed ? undefined : SIGN_IN_HINTS.noPassword)}
              type="password"
              autoComplete="current-password"
            />
          </FormProvider>
          {problem && <Alert severity="error">{problem}</Alert>}
          <Button
            type="submit"
            variant="contained"
            size="large"
            loading={form.formState.isSubmitting}
            sx={{bgcolor: colours.charcoal}}>
            Sign in
          </Button>
        </Stack>
      </Card>
    </Dialog>
  );
}
