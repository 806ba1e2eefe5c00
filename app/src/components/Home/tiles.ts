import {
  UPCOMING_DAYS,
  type DashboardRows,
  type DashboardTile,
} from '@wfs/domain';
import type {LucideIcon} from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type {ComponentType} from 'react';
import type {Tone} from '../../constants/theme';
import {DueCard, PaymentCard} from './LedgerRows';
import {LowStockCard} from './LowStockCard';
import {PendingOrderCard, ProfitCard, SaleCard} from './OrderRows';

interface TileParts<Row> {
  face: {label: string; note: string; icon: LucideIcon; tone: Tone};
  Card: ComponentType<{row: Row}>;
  empty: {title: string; hint: string};
}

const note = 'This month';
const NO_SALES = {
  title: 'No sales this month',
  hint: 'An order counts here once it is delivered.',
};

/** How each tile looks, and the list behind it. */
export const TILES: {[Tile in DashboardTile]: TileParts<DashboardRows[Tile]>} =
  {
    net_profit: {
      face: {label: 'Net profit', note, icon: TrendingUp, tone: 'green'},
      Card: ProfitCard,
      empty: NO_SALES,
    },
    sales: {
      face: {label: 'Sales', note, icon: ShoppingCart, tone: 'indigo'},
      Card: SaleCard,
      empty: NO_SALES,
    },
    collections: {
      face: {label: 'Collections', note, icon: HandCoins, tone: 'blue'},
      Card: PaymentCard,
      empty: {
        title: 'No payments this month',
        hint: 'Payments appear here once the office enters them.',
      },
    },
    pending_orders: {
      face: {
        label: 'Pending orders',
        note: 'Not delivered yet',
        icon: ClipboardList,
        tone: 'amber',
      },
      Card: PendingOrderCard,
      empty: {
        title: 'No pending orders',
        hint: 'New orders stay here until they are delivered.',
      },
    },
    low_stock: {
      face: {
        label: 'Low stock',
        note: 'Products to reorder',
        icon: PackageMinus,
        tone: 'red',
      },
      Card: LowStockCard,
      empty: {
        title: 'Nothing is low',
        hint: 'A product appears here when it falls to its minimum.',
      },
    },
    upcoming_dues: {
      face: {
        label: 'Upcoming dues',
        note: `Within ${UPCOMING_DAYS} days`,
        icon: CalendarClock,
        tone: 'orange',
      },
      Card: DueCard,
      empty: {
        title: 'Nothing is due',
        hint: 'Receivables and cheques appear here as their day nears.',
      },
    },
  };
