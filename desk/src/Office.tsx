import type {Profile} from '@wfs/domain';
import {useEffect, useState, type ReactElement} from 'react';
import {Admin, memoryStore, Resource} from 'react-admin';
import {dataProvider} from './api/dataProvider';
import {followServer} from './api/live';
import {createQueryClient} from './api/queries';
import {Frame} from './layout/Frame';
import {NoSuchPage} from './layout/NoSuchPage';
import {sectionsFor} from './sections';
import {ProfileContext} from './session/profile';
import {SignOut} from './session/SignOut';
import {theme} from './theme';

/** One user's pages. Their cache and list filters end with this component. */
export function Office({
  profile,
  token,
}: {
  profile: Profile;
  token?: string;
}): ReactElement {
  const [queries] = useState(createQueryClient);
  const [store] = useState(() => memoryStore());
  useEffect(
    () => (token ? followServer(token, queries) : undefined),
    [token, queries],
  );

  return (
    <ProfileContext value={profile}>
      <Admin
        disableTelemetry
        dataProvider={dataProvider}
        queryClient={queries}
        store={store}
        theme={theme}
        layout={Frame}
        loginPage={false}
        authCallbackPage={false}
        catchAll={NoSuchPage}>
        {sectionsFor(profile.user).map(({name, label, list, show, form}) => (
          <Resource
            key={name}
            name={name}
            options={{label}}
            list={list}
            show={show}
            create={form}
            edit={form}
          />
        ))}
        <Resource name="sign-out" list={SignOut} />
      </Admin>
    </ProfileContext>
  );
}
