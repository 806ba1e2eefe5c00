import {useNavigation} from '@react-navigation/native';
import {useEffect, type ReactElement} from 'react';
import {notificationFollowed} from '../../features/notifications/bannersSlice';
import {useDispatcher, useSelect} from '../../store/hooks';
import {destinationOf} from './destination';
import {NotificationBanner} from './NotificationBanner';

/** Shows one banner at a time, and goes where an opened notification leads. */
export function Notifications(): ReactElement | undefined {
  const dispatch = useDispatcher();
  const navigation = useNavigation();
  const user = useSelect(state => state.auth.session?.user);
  const {waiting, opened} = useSelect(state => state.banners);

  useEffect(() => {
    if (opened && user) {
      dispatch(notificationFollowed());
      const destination = destinationOf(opened, user);
      if (destination) {
        navigation.dispatch(destination);
      }
    }
  }, [dispatch, navigation, opened, user]);

  const [first] = waiting;
  return first && <NotificationBanner key={first.kind} banner={first} />;
}
