import {
  can,
  type OfficeCollection,
  type Permission,
  type User,
} from '@wfs/domain';
import {
  Banknote,
  Camera,
  ClipboardList,
  ClockAlert,
  HandCoins,
  ListChecks,
  Package,
  PackagePlus,
  ReceiptText,
  Store,
  UsersRound,
  type LucideIcon,
} from 'lucide-react';
import type {ComponentType} from 'react';
import {CustomerForm} from './customers/CustomerForm';
import {CustomerList} from './customers/CustomerList';
import {ChequeForm, ChequeList} from './ledger/cheques';
import {PaymentForm, PaymentList} from './ledger/payments';
import {ReceivableForm, ReceivableList} from './ledger/receivables';
import {OrderForm} from './orders/OrderForm';
import {OrderList} from './orders/OrderList';
import {OrderPage} from './orders/OrderPage';
import {ProductForm} from './products/ProductForm';
import {ProductList} from './products/ProductList';
import {PurchaseForm} from './purchases/PurchaseForm';
import {PurchaseList} from './purchases/PurchaseList';
import {PurchasePage} from './purchases/PurchasePage';
import {CountList} from './reports/CountList';
import {LateResultList} from './reports/lateResults';
import {PhotoList} from './reports/photos';
import {UserForm} from './users/UserForm';
import {UserList} from './users/UserList';

interface Section {
  name: OfficeCollection;
  label: string;
  icon: LucideIcon;
  needs?: Permission;
  list: ComponentType;
  show?: ComponentType;
  form?: ComponentType;
}

const SECTIONS: Section[] = [
  {
    name: 'orders',
    label: 'Orders',
    icon: ClipboardList,
    list: OrderList,
    show: OrderPage,
    form: OrderForm,
  },
  {
    name: 'customers',
    label: 'Customers',
    icon: Store,
    list: CustomerList,
    form: CustomerForm,
  },
  {
    name: 'products',
    label: 'Products',
    icon: Package,
    list: ProductList,
    form: ProductForm,
  },
  {
    name: 'purchase-orders',
    label: 'Purchase orders',
    icon: PackagePlus,
    list: PurchaseList,
    show: PurchasePage,
    form: PurchaseForm,
  },
  {
    name: 'receivables',
    label: 'Receivables',
    icon: ReceiptText,
    needs: 'finance',
    list: ReceivableList,
    form: ReceivableForm,
  },
  {
    name: 'cheques',
    label: 'Cheques',
    icon: Banknote,
    needs: 'finance',
    list: ChequeList,
    form: ChequeForm,
  },
  {
    name: 'payments',
    label: 'Payments',
    icon: HandCoins,
    needs: 'finance',
    list: PaymentList,
    form: PaymentForm,
  },
  {name: 'counts', label: 'Counts', icon: ListChecks, list: CountList},
  {name: 'photos', label: 'Photos', icon: Camera, list: PhotoList},
  {
    name: 'refused-deliveries',
    label: 'Late results',
    icon: ClockAlert,
    list: LateResultList,
  },
  {
    name: 'users',
    label: 'Users',
    icon: UsersRound,
    needs: 'manage_users',
    list: UserList,
    form: UserForm,
  },
];

/** What the user may open, in the menu's order. */
export function sectionsFor(user: User): Section[] {
  return SECTIONS.filter(({needs}) => !needs || can(user, needs));
}
