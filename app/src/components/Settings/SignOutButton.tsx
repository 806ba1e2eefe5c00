import LogOut from 'lucide-react-native/icons/log-out';
import {useState, type ReactElement} from 'react';
import {signOut} from '../../features/auth/signOut';
import {selectUnsentCount} from '../../features/outbox/selectors';
import {useDispatcher, useSelect} from '../../store/hooks';
import {countOf} from '../../utils/numbers';
import {Button} from '../ui/Button';
import {Sheet} from '../ui/Sheet';

export function SignOutButton(): ReactElement {
  const dispatch = useDispatcher();
  const unsent = useSelect(selectUnsentCount);
  const saved = useSelect(state => state.outbox.saved);
  const [asking, setAsking] = useState(false);
  const fate = saved
    ? 'Your work stays on this phone until you sign in here again.'
    : 'This phone could not save your work, so signing out loses it.';

  return (
    <>
      <Button
        look="danger"
        label="Sign out"
        icon={LogOut}
        onPress={() => (unsent > 0 ? setAsking(true) : dispatch(signOut()))}
      />
      {asking && (
        <Sheet
          title={`${countOf(unsent, 'change')} not sent yet`}
          message={fate}
          closeLabel="Stay signed in"
          onClose={() => setAsking(false)}>
          <Button
            look="danger"
            label="Sign out anyway"
            onPress={() => dispatch(signOut())}
          />
        </Sheet>
      )}
    </>
  );
}
