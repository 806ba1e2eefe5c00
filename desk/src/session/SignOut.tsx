import {useEffect} from 'react';
import {useNavigate} from 'react-admin';
import {signOut} from './session';

/** Signing out is a page, so that a form with unsaved changes asks before it is left. */
export function SignOut(): null {
  const navigate = useNavigate();
  useEffect(() => {
    navigate('/', {replace: true});
    signOut();
  }, [navigate]);
  return null;
}
