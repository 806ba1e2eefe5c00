import type {ReactElement} from 'react';
import {NotificationsCard} from '../../components/Notifications/NotificationsCard';
import {ProfileCard} from '../../components/Settings/ProfileCard';
import {SignOutButton} from '../../components/Settings/SignOutButton';
import {UnsentWorkCard} from '../../components/Settings/UnsentWorkCard';
import {Screen, ScreenBody} from '../../components/ui/Screen';
import {TopBar} from '../../components/ui/TopBar';

export function SettingsScreen(): ReactElement {
  return (
    <Screen>
      <TopBar title="Settings" />
      <ScreenBody>
        <ProfileCard />
        <NotificationsCard />
        <UnsentWorkCard />
        <SignOutButton />
      </ScreenBody>
    </Screen>
  );
}
