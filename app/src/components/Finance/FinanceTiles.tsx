import {formatMoney, type Finance} from '@wfs/domain';
import Banknote from 'lucide-react-native/icons/banknote';
import Percent from 'lucide-react-native/icons/percent';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Warehouse from 'lucide-react-native/icons/warehouse';
import {memo, type ReactElement} from 'react';
import {useSession} from '../../hooks/useSession';
import {countOf} from '../../utils/numbers';
import {StatGrid, StatTile} from '../ui/StatTile';

export const FinanceTiles = memo(
  ({finance}: {finance: Finance}): ReactElement => {
    const {currency} = useSession().company;
    const {margin, receivables, pending_cheques, stock_value} = finance;
    return (
      <StatGrid>
        <StatTile
          icon={Percent}
          tone="green"
          label="Margin"
          value={margin === null ? '—' : `${margin}%`}
          note="This month"
        />
        <StatTile
          icon={ReceiptText}
          tone="orange"
          label="Receivables"
          value={formatMoney(receivables, currency)}
          note="All unpaid"
        />
        <StatTile
          icon={Banknote}
          tone="blue"
          label="Pending cheques"
          value={formatMoney(pending_cheques.sum, currency)}
          note={countOf(pending_cheques.count, 'cheque')}
        />
        <StatTile
          icon={Warehouse}
          tone="indigo"
          label="Stock value"
          value={formatMoney(stock_value, currency)}
          note="At purchase prices"
        />
      </StatGrid>
    );
  },
);
