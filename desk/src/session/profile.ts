import {can, type Permission, type Profile} from '@wfs/domain';
import {createContext, use} from 'react';

export const ProfileContext = createContext<Profile | null>(null);

export function useProfile(): Profile {
  return use(ProfileContext)!;
}

export function useCan(permission: Permission): boolean {
  return can(useProfile().user, permission);
}
