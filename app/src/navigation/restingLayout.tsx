import {useIsFocused} from '@react-navigation/native';
import {useLayoutEffect, useState, type ReactElement} from 'react';
import {Provider} from 'react-redux';
import {useAppStore} from '../store/hooks';
import {pausable} from '../store/pausable';

interface Props {
  children: ReactElement;
}

function RestWhileCovered({children}: Props): ReactElement {
  const store = useAppStore();
  const [view] = useState(() => pausable(store));
  const covered = !useIsFocused();
  useLayoutEffect(() => view.setPaused(covered), [view, covered]);
  return <Provider store={view}>{children}</Provider>;
}

/** A covered screen costs a tap nothing. It catches up before it is seen again. */
export const restingLayout = ({children}: Props): ReactElement => (
  <RestWhileCovered>{children}</RestWhileCovered>
);
