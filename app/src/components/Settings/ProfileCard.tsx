import {PERMISSION_LABELS} from '@wfs/domain';
import Building from 'lucide-react-native/icons/building';
import IdCard from 'lucide-react-native/icons/id-card';
import KeyRound from 'lucide-react-native/icons/key-round';
import Server from 'lucide-react-native/icons/server';
import UserRound from 'lucide-react-native/icons/user-round';
import type {ReactElement} from 'react';
import {useSession} from '../../hooks/useSession';
import {Card} from '../ui/Card';
import {Fact} from '../ui/Fact';

export function ProfileCard(): ReactElement {
  const {user, company, server} = useSession();
  const access = user.permissions
    .map(permission => PERMISSION_LABELS[permission])
    .join(', ');
  return (
    <Card title="Profile" icon={IdCard}>
      <Fact
        icon={UserRound}
        label={`Signed in as ${user.username}`}
        value={user.display_name}
      />
      <Fact
        icon={Building}
        label={`Company ${company.code}`}
        value={company.name}
      />
      <Fact
        icon={KeyRound}
        label="Access, set by the office"
        value={access || 'None yet. Ask the office.'}
      />
      <Fact icon={Server} label="Server" value={server} />
    </Card>
  );
}
