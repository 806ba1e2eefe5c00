import {ThemeProvider} from '@mui/material';
import {useSyncExternalStore, type ReactElement} from 'react';
import {Office} from './Office';
import {currentSession, watchSession} from './session/session';
import {SignIn} from './session/SignIn';
import {theme} from './theme';

export function Desk(): ReactElement {
  const {token, profile, notice} = useSyncExternalStore(
    watchSession,
    currentSession,
  );
  return (
    <ThemeProvider theme={theme}>
      {profile && (
        <Office key={profile.user.id} profile={profile} token={token} />
      )}
      {!token && <SignIn username={profile?.user.username} notice={notice} />}
    </ThemeProvider>
  );
}
