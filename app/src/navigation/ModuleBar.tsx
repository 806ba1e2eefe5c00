import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {LucideIcon} from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {useState, type ReactElement} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {AppText} from '../components/ui/AppText';
import {Button} from '../components/ui/Button';
import {Sheet} from '../components/ui/Sheet';
import {palette, touch} from '../constants/theme';
import {TextScaleLimit} from '../hooks/useTextScale';
import {MODULES} from './tabs';

const MOST_TABS = 5;

interface TabProps {
  label: string;
  icon: LucideIcon;
  active: boolean;
  onPress(): void;
}

function BarItem({label, icon: Icon, active, onPress}: TabProps): ReactElement {
  const color = active ? palette.brand : palette.onDark;
  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={active}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={({pressed}) => [styles.item, pressed && styles.pressed]}>
      <Icon size={24} color={color} />
      <AppText
        size="caption"
        weight={active ? 'semibold' : 'regular'}
        color={color}>
        {label}
      </AppText>
    </Pressable>
  );
}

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

  function open(name: string): void {
    setMoreOpen(false);
    navigation.navigate(name);
  }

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
              onPress={() => open(name)}
            />
          ))}
          {behindMore.length > 0 && (
            <BarItem
              label="More"
              icon={Ellipsis}
              active={behindMore.some(({name}) => name === current)}
              onPress={() => setMoreOpen(true)}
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
  item: {
    flex: 1,
    minHeight: touch.main + 6,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  pressed: {backgroundColor: palette.charcoal},
});
