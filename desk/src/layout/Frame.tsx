import {Alert, Button, Typography} from '@mui/material';
import {useQuery} from '@tanstack/react-query';
import {LogOut} from 'lucide-react';
import type {ReactElement, ReactNode} from 'react';
import {AppBar, Layout, LinkBase, Menu} from 'react-admin';
import {profileQuery} from '../api/queries';
import {sectionsFor} from '../sections';
import {useProfile} from '../session/profile';

export function Frame({children}: {children: ReactNode}): ReactElement {
  const {errorUpdatedAt, dataUpdatedAt} = useQuery(profileQuery);
  return (
    <Layout appBarAlwaysOn appBar={TopBar} menu={SectionMenu}>
      {errorUpdatedAt > dataUpdatedAt && (
        <Alert severity="warning" sx={{m: 2, mb: 0}}>
          No connection. What you see may be out of date, and will catch up by
          itself.
        </Alert>
      )}
      {children}
    </Layout>
  );
}

function TopBar(): ReactElement {
  const {user, company} = useProfile();
  return (
    <AppBar alwaysOn toolbar={null} userMenu={false}>
      <Typography noWrap sx={{flex: 1, fontSize: '1rem', fontWeight: 600}}>
        {company.name}
      </Typography>
      <Typography noWrap sx={{mx: 2}}>
        {user.display_name}
      </Typography>
      <Button
        component={LinkBase}
        to="/sign-out"
        color="inherit"
        startIcon={<LogOut size={18} />}>
        Sign out
      </Button>
    </AppBar>
  );
}

function SectionMenu(): ReactElement {
  return (
    <Menu>
      {sectionsFor(useProfile().user).map(({name, label, icon: Icon}) => (
        <Menu.Item
          key={name}
          to={`/${name}`}
          primaryText={label}
          leftIcon={<Icon size={20} />}
        />
      ))}
    </Menu>
  );
}
