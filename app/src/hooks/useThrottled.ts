import throttle from 'lodash.throttle';
import {useEffect, useState} from 'react';

const INTERVAL_MS = 250;

/** Follows `value` a few times a second, and always ends on its last state. */
export function useThrottled<Value>(value: Value): Value {
  const [throttled, setThrottled] = useState(value);
  const [follow] = useState(() => throttle(setThrottled, INTERVAL_MS));
  useEffect(() => follow(value), [follow, value]);
  useEffect(() => follow.cancel, [follow]);
  return throttled;
}
