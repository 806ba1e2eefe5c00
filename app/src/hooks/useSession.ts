import type {Permission} from '@wfs/domain';
import {useState} from 'react';
import type {Session} from '../features/auth/accountSlice';
import {selectCan} from '../features/auth/profile';
import {useSelect} from '../store/hooks';

/** For signed-in screens. On signing out they draw once more, with the session they began with. */
export function useSession(): Session {
  const session = useSelect(state => state.auth.session);
  const [first] = useState(session);
  return (session ?? first)!;
}

export function useCan(...anyOf: Permission[]): boolean {
  return useSelect(state => selectCan(state, ...anyOf));
}
