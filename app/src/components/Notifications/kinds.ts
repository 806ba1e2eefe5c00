import type {NotificationKind} from '@wfs/domain';
import type {LucideIcon} from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClipboardPlus from 'lucide-react-native/icons/clipboard-plus';
import PackageMinus from 'lucide-react-native/icons/package-minus';

interface KindFace {
  label: string;
  /** Follows a number. */
  several: string;
  icon: LucideIcon;
}

export const KIND_FACES: Record<NotificationKind, KindFace> = {
  new_order: {label: 'New orders', several: 'new orders', icon: ClipboardPlus},
  low_stock: {
    label: 'Low stock',
    several: 'products low on stock',
    icon: PackageMinus,
  },
  due: {label: 'Due dates', several: 'payments due soon', icon: CalendarClock},
};
