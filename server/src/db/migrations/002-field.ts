// As in the core tables, who did something is no foreign key: checking it would lock
// the user after the order, and the office locks the two the other way round.
export const field = `
create index on orders (company_id, delivered_at, id) where status in ('delivered', 'partial');
create index on changes (former_driver_id, id) where former_driver_id is not null;

create table refused_deliveries (
  company_id uuid not null,
  id uuid not null,
  order_id uuid not null,
  user_id uuid not null,
  reason text not null,
  finished_at timestamptz not null,
  lines json not null,
  primary key (company_id, id),
  foreign key (company_id, order_id) references orders
);
create index on refused_deliveries (order_id);

create table photos (
  company_id uuid not null,
  id uuid not null,
  order_id uuid not null,
  taken_by uuid not null,
  taken_at timestamptz not null,
  jpeg bytea not null,
  primary key (company_id, id),
  foreign key (company_id, order_id) references orders
);
-- A JPEG does not compress any further.
alter table photos alter jpeg set storage external;
create index on photos (order_id);
create index on photos (company_id, taken_at, id);

create table purchase_orders (
  company_id uuid not null references companies,
  id uuid not null,
  supplier text not null,
  expected_date date not null,
  status text not null,
  version integer not null,
  received_at timestamptz,
  received_by uuid,
  search_text text not null,
  primary key (company_id, id)
);
create index on purchase_orders (company_id, expected_date, id);
create index on purchase_orders (company_id, status, expected_date, id);

create table purchase_lines (
  company_id uuid not null,
  id uuid not null,
  purchase_order_id uuid not null,
  position integer not null,
  product_id uuid not null,
  variant_id uuid,
  ordered integer not null,
  received integer not null check (received between 0 and ordered),
  primary key (company_id, id),
  foreign key (company_id, purchase_order_id) references purchase_orders,
  foreign key (company_id, product_id) references products,
  foreign key (company_id, variant_id) references variants
);
create index on purchase_lines (purchase_order_id, company_id);
create index on purchase_lines (variant_id) where variant_id is not null;

create table counts (
  company_id uuid not null,
  id uuid not null,
  product_id uuid not null,
  variant_id uuid,
  counted integer not null,
  previous bigint not null,
  user_id uuid not null,
  created_at timestamptz not null,
  client_id uuid not null,
  primary key (company_id, id),
  foreign key (company_id, product_id) references products,
  foreign key (company_id, variant_id) references variants
);
create index on counts (company_id, created_at, id);
create index on counts (variant_id) where variant_id is not null;

create table receivables (
  company_id uuid not null,
  id uuid not null,
  customer_id uuid not null,
  amount numeric not null,
  due_date date not null,
  paid boolean not null,
  primary key (company_id, id),
  foreign key (company_id, customer_id) references customers
);
create index on receivables (company_id, due_date, id);
create index on receivables (company_id, due_date, id) where not paid;

create table cheques (
  company_id uuid not null,
  id uuid not null,
  customer_id uuid not null,
  amount numeric not null,
  due_date date not null,
  status text not null,
  primary key (company_id, id),
  foreign key (company_id, customer_id) references customers
);
create index on cheques (company_id, due_date, id);
create index on cheques (company_id, status, due_date, id);

create table payments (
  company_id uuid not null,
  id uuid not null,
  customer_id uuid not null,
  amount numeric not null,
  paid_at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, customer_id) references customers
);
create index on payments (company_id, paid_at, id);

create view dues as
  select company_id, id, 'receivable' as kind, customer_id, amount, due_date
  from receivables where not paid
  union all
  select company_id, id, 'cheque', customer_id, amount, due_date
  from cheques where status = 'pending';

create table announced_dues (
  company_id uuid not null references companies,
  id uuid not null,
  kind text not null,
  due_date date not null,
  primary key (company_id, id, kind, due_date)
);

create table notifications (
  seq bigint generated always as identity,
  company_id uuid not null,
  user_id uuid not null,
  id uuid not null,
  kind text not null,
  target_id uuid not null,
  title text not null,
  body text not null,
  amount text,
  created_at timestamptz not null,
  primary key (company_id, user_id, id)
);

create table device_tokens (
  company_id uuid not null,
  user_id uuid not null,
  token text not null,
  platform text not null,
  updated_at timestamptz not null,
  foreign key (company_id, user_id) references users
);
-- A token can be longer than an index entry.
create unique index on device_tokens (company_id, hashtextextended(token, 0));
`;
