import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {gutter, palette, radii} from '../../constants/theme';
import {useSession} from '../../hooks/useSession';
import {formatDay} from '../../utils/dates';
import {AppText} from '../ui/AppText';

export function Greeting(): ReactElement {
  const {user, company} = useSession();
  const [day, month] = formatDay(Date.now()).split(' ');
  return (
    <View style={styles.backdrop}>
      <View style={styles.box}>
        <View style={styles.greeting}>
          <AppText>Welcome,</AppText>
          <AppText size="title" weight="semibold">
            {user.display_name}
          </AppText>
        </View>
        <View accessible style={styles.leaf}>
          <AppText size="lead" weight="semibold">
            {day}
          </AppText>
          <AppText size="caption" weight="medium" style={styles.month}>
            {month}
          </AppText>
        </View>
      </View>
      <AppText
        centered
        size="caption"
        color={palette.inkMuted}
        style={styles.company}>
        {company.name}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    paddingTop: 12,
    paddingHorizontal: gutter,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
    backgroundColor: palette.surface,
  },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: gutter,
    borderRadius: radii.card,
    backgroundColor: palette.brand,
  },
  greeting: {flex: 1},
  leaf: {
    minWidth: 54,
    alignItems: 'center',
    padding: 6,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: palette.ink,
  },
  month: {marginTop: -4, textTransform: 'uppercase'},
  company: {padding: 10},
});
