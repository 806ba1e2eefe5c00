export const core = `
create extension if not exists pg_trgm;

create table companies (
  id uuid primary key,
  code text not null unique,
  name text not null,
  currency text not null,
  country text not null,
  time_zone text not null
);

create table users (
  company_id uuid not null references companies,
  id uuid not null,
  username text not null,
  login text not null,
  display_name text not null,
  password_hash text not null,
  active boolean not null,
  permissions text[] not null,
  push_prefs jsonb not null,
  search_text text not null,
  primary key (company_id, id),
  unique (login, company_id) deferrable
);

create table sessions (
  token_hash text primary key,
  company_id uuid not null,
  user_id uuid not null,
  expires_at timestamptz not null,
  foreign key (company_id, user_id) references users
);
create index on sessions (user_id);

create table sign_in_failures (
  company_id uuid not null references companies,
  login text not null,
  failures integer not null,
  expires_at timestamptz not null,
  primary key (company_id, login)
);

create table customers (
  company_id uuid not null references companies,
  id uuid not null,
  name text not null,
  phone text,
  address text,
  country text,
  lat double precision,
  lng double precision,
  search_text text not null,
  primary key (company_id, id)
);
create index on customers (company_id, left(search_text, 100), id);

create table products (
  company_id uuid not null references companies,
  id uuid not null,
  name text not null,
  sku text not null,
  barcode text,
  barcode_key text,
  sale_price numeric not null,
  purchase_price numeric not null,
  min_stock integer not null,
  has_variants boolean not null,
  search_text text not null,
  primary key (company_id, id)
);
create index on products (company_id, left(search_text, 100), id);
create index on products (barcode_key, company_id) where barcode_key is not null;
create index on products using gin (search_text gin_trgm_ops)
  with (gin_pending_list_limit = 128);

create table variants (
  company_id uuid not null,
  id uuid not null,
  product_id uuid not null,
  position integer not null,
  -- json keeps the office's order of attributes, which jsonb would not.
  attributes json not null,
  barcode text,
  barcode_key text,
  primary key (company_id, id),
  foreign key (company_id, product_id) references products
);
create index on variants (product_id, company_id);
create index on variants (barcode_key, company_id) where barcode_key is not null;

create table stock_levels (
  company_id uuid not null,
  product_id uuid not null,
  variant_id uuid,
  quantity bigint not null,
  updated_at timestamptz not null,
  unique nulls not distinct (product_id, company_id, variant_id),
  foreign key (company_id, product_id) references products,
  foreign key (company_id, variant_id) references variants on delete cascade
);
create index on stock_levels (variant_id) where variant_id is not null;

create table stock_movements (
  seq bigint generated always as identity primary key,
  company_id uuid not null,
  product_id uuid not null,
  variant_id uuid,
  change bigint not null,
  reason text not null,
  source_id uuid,
  user_id uuid not null,
  at timestamptz not null,
  foreign key (company_id, product_id) references products,
  foreign key (company_id, variant_id) references variants
);
create index on stock_movements (variant_id) where variant_id is not null;

create table orders (
  company_id uuid not null,
  id uuid not null,
  number text not null,
  customer_id uuid not null,
  status text not null,
  version integer not null,
  notes text not null,
  driver_id uuid,
  created_at timestamptz not null,
  dispatched_at timestamptz,
  delivered_at timestamptz,
  total numeric not null,
  line_count integer not null,
  ready_count integer not null check (ready_count between 0 and line_count),
  search_text text not null,
  primary key (company_id, id),
  foreign key (company_id, customer_id) references customers,
  foreign key (company_id, driver_id) references users
) with (fillfactor = 90);
create index on orders (company_id, created_at, id);
create index on orders (company_id, status, created_at, id);
create index on orders (customer_id, company_id);
create index on orders (driver_id, company_id, created_at, id) where driver_id is not null;
create index on orders using gin (search_text gin_trgm_ops)
  with (gin_pending_list_limit = 128);

create table order_lines (
  company_id uuid not null,
  id uuid not null,
  order_id uuid not null,
  position integer not null,
  product_id uuid not null,
  variant_id uuid,
  quantity integer not null,
  unit_price numeric not null,
  unit_cost numeric not null,
  rev integer not null,
  ready boolean not null,
  ready_by uuid,
  ready_by_name text,
  ready_at timestamptz,
  delivery_result text not null,
  not_taken_reason text,
  primary key (company_id, id),
  foreign key (company_id, order_id) references orders,
  foreign key (company_id, product_id) references products,
  foreign key (company_id, variant_id) references variants
) with (fillfactor = 90);
create index on order_lines (order_id, company_id);
create index on order_lines (variant_id) where variant_id is not null;

create table applied_writes (
  company_id uuid not null,
  user_id uuid not null,
  client_id uuid not null,
  fingerprint text not null,
  outcome json not null,
  at timestamptz not null,
  primary key (client_id, user_id, company_id)
);

create table changes (
  seq bigint generated always as identity primary key,
  company_id uuid not null,
  position bigint,
  stamp text,
  collection text not null,
  id uuid not null,
  action text not null,
  former_driver_id uuid,
  user_id uuid not null,
  at timestamptz not null
);
create unique index on changes (company_id, position) where position is not null;
create index on changes (company_id, seq) where position is null;
`;
