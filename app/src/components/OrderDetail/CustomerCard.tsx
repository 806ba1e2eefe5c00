import {destinationOf} from '@wfs/domain';
import type {LucideIcon} from 'lucide-react-native';
import MapPin from 'lucide-react-native/icons/map-pin';
import PhoneIcon from 'lucide-react-native/icons/phone';
import Store from 'lucide-react-native/icons/store';
import type {ReactElement} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import {palette} from '../../constants/theme';
import {Fact} from '../ui/Fact';
import {ContactButtons} from './ContactButtons';
import {copyAndTell} from './copyAndTell';
import {SteadyCard} from './SteadyCard';
import {useOrderFields} from './useOrderFields';

function Copyable({
  icon,
  value,
  missing,
}: {
  icon: LucideIcon;
  value?: string | null;
  missing: string;
}): ReactElement {
  if (!value) {
    return <Fact icon={icon} tone="grey" value={missing} />;
  }
  return (
    <Pressable
      accessibilityHint="Long press to copy"
      tabIndex={-1}
      onLongPress={() => copyAndTell(value)}
      style={({pressed}) => pressed && styles.pressed}>
      <Fact icon={icon} value={value} />
    </Pressable>
  );
}

export function CustomerCard({orderId}: {orderId: string}): ReactElement {
  const {customer} = useOrderFields(orderId, 'customer');
  return (
    <>
      <SteadyCard title="Customer" icon={Store}>
        <Copyable
          icon={PhoneIcon}
          value={customer.phone?.trim()}
          missing="The office has not entered a phone"
        />
        <Copyable
          icon={MapPin}
          value={destinationOf(customer)}
          missing="The office has not entered an address"
        />
      </SteadyCard>
      <ContactButtons customer={customer} />
    </>
  );
}

const styles = StyleSheet.create({
  pressed: {backgroundColor: palette.pressed},
});
