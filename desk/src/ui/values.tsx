import {styled} from '@mui/material';
import {
  dayText,
  formatMoney,
  localDay,
  oncePer,
  variantLabel,
  type NamedStockItem,
} from '@wfs/domain';
import type {ReactElement} from 'react';
import {useProfile} from '../session/profile';

/** A smaller second line under a value. */
export const Remark = styled('div')(({theme}) => ({
  color: theme.palette.text.secondary,
  fontSize: '0.75rem',
  fontWeight: 400,
}));

export const countText = new Intl.NumberFormat('en-GB').format;

const clockFormat = oncePer(
  timeZone => new Intl.DateTimeFormat('en-GB', {timeZone, timeStyle: 'short'}),
);

export function Money({amount}: {amount: string}): string {
  return formatMoney(amount, useProfile().company.currency);
}

/** Days and times are the company's, wherever the browser is. */
export function DayOf({at}: {at: string}): string {
  return dayText(localDay(new Date(at), useProfile().company.time_zone));
}

export function Time({at}: {at: string}): ReactElement {
  const clock = clockFormat(useProfile().company.time_zone);
  return (
    <time dateTime={at}>
      <DayOf at={at} />, {clock.format(new Date(at))}
    </time>
  );
}

export function Goods({
  item,
}: {
  item: Pick<NamedStockItem, 'name' | 'sku' | 'attributes'>;
}): ReactElement {
  return (
    <>
      {[item.name, variantLabel(item.attributes)].filter(Boolean).join(' · ')}
      <Remark>{item.sku}</Remark>
    </>
  );
}
