import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {useCallback, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../components/ui/Button';
import {Sheet} from '../components/ui/Sheet';
import {palette} from '../constants/theme';
import {TextScaleLimit} from '../hooks/useTextScale';
import {BarItem} from './BarItem';
import {MODULES} from './tabs';

const MOST_TABS = 5;

export function ModuleBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const [moreOpen, setMoreOpen] = useState(false);
  const current = state.routes[state.index]?.name;
  const permitted = MODULES.filter(({name}) => state.routeNames.includes(name));
  const inBar =
    permitted.length > MOST_TABS
      ? permitted.slice(0, MOST_TABS - 1)
      : permitted;
  const behindMore = permitted.slice(inBar.length);

  const openMore = useCallback(() => setMoreOpen(true), []);
  const open = useCallback(
    (name: string) => {
      setMoreOpen(false);
      navigation.navigate(name);
    },
    [navigation],
  );

  return (
    <>
      <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
        <TextScaleLimit value={1}>
          {inBar.map(({name, icon}) => (
            <BarItem
              key={name}
              label={name}
              icon={icon}
              active={name === current}
              onPress={open}
            />
          ))}
          {behindMore.length > 0 && (
            <BarItem
              label="More"
              icon={Ellipsis}
              active={behindMore.some(({name}) => name === current)}
              onPress={openMore}
            />
          )}
        </TextScaleLimit>
      </View>
      {moreOpen && (
        <Sheet
          title="More"
          closeLabel="Close"
          onClose={() => setMoreOpen(false)}>
          {behindMore.map(({name, icon}) => (
            <Button
              key={name}
              look={name === current ? 'dark' : 'soft'}
              label={name}
              icon={icon}
              onPress={() => open(name)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', backgroundColor: palette.tabBar},
});
