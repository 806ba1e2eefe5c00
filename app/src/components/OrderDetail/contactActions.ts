import {
  callLink,
  destinationOf,
  directionsLink,
  readPhones,
  whatsAppLink,
  type Customer,
  type Phone,
} from '@wfs/domain';
import type {LucideIcon} from 'lucide-react-native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Navigation from 'lucide-react-native/icons/navigation';
import PhoneIcon from 'lucide-react-native/icons/phone';
import {deviceOs} from '../../platform/device';

export interface ContactTarget {
  label: string;
  url: string;
  /** What to copy when no app takes the link. */
  plain: string;
}

export interface ContactAction {
  label: string;
  icon: LucideIcon;
  targets: ContactTarget[];
  /** Why there is no target. */
  whyNot: string;
}

export function contactActions(
  customer: Customer,
  companyCountry: string,
): ContactAction[] {
  const phones = readPhones(customer.phone, customer.country ?? companyCountry);
  const place = destinationOf(customer);
  const whyNot = customer.phone?.trim() ? 'Invalid number' : 'No phone';
  const through =
    (link: (phone: Phone) => string) =>
    (phone: Phone): ContactTarget => ({
      label: phone.text,
      url: link(phone),
      plain: phone.dial,
    });

  return [
    {
      label: 'Call',
      icon: PhoneIcon,
      targets: phones.map(through(callLink)),
      whyNot,
    },
    {
      label: 'WhatsApp',
      icon: MessageCircle,
      targets: phones.filter(phone => phone.valid).map(through(whatsAppLink)),
      whyNot,
    },
    {
      label: 'Directions',
      icon: Navigation,
      targets: place
        ? [{label: place, url: directionsLink(place, deviceOs), plain: place}]
        : [],
      whyNot: 'No address',
    },
  ];
}
