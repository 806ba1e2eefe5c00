import type {ReactElement} from 'react';
import {LoadFailure} from '../ui/LoadFailure';
import {Loading} from '../ui/Loading';
import type {Answer} from './useAnswer';

/** Stands in for an answer that the phone has never had. */
export function Unanswered({
  answer: {error, refreshing, onRefresh},
}: {
  answer: Pick<Answer<unknown>, 'error' | 'refreshing' | 'onRefresh'>;
}): ReactElement {
  return error && !refreshing ? (
    <LoadFailure error={error} onRetry={onRefresh} />
  ) : (
    <Loading label="Loading" />
  );
}
