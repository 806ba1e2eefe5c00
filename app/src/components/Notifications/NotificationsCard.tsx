import {NOTIFICATION_KINDS} from '@wfs/domain';
import Bell from 'lucide-react-native/icons/bell';
import type {ReactElement} from 'react';
import {Card} from '../ui/Card';
import {KindToggle} from './KindToggle';

export function NotificationsCard(): ReactElement {
  return (
    <Card title="Notifications" icon={Bell}>
      {NOTIFICATION_KINDS.map(kind => (
        <KindToggle key={kind} kind={kind} />
      ))}
    </Card>
  );
}
