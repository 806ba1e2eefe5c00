import {Finance} from '@wfs/domain/schemas';
import type {App} from '../http/types';
import {booksOf} from './sources';
import {readFinance} from './summary';

export function financeRoutes(app: App): void {
  app.get(
    '/finance',
    {
      config: {access: {anyOf: ['finance']}},
      schema: {
        summary: 'The financial summary and its warnings',
        response: {200: Finance},
      },
    },
    ({actor}) => readFinance(booksOf(app, actor)),
  );
}
