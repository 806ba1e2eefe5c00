import {useNavigation} from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactElement} from 'react';
import {selectUnsavedCounts} from '../../features/counts/unsaved';
import {useSelectWhileFocused} from '../../hooks/useSelectWhileFocused';
import {countOf} from '../../utils/numbers';
import {Button} from '../ui/Button';

export function UnsavedCountsButton(): ReactElement | null {
  const {navigate} = useNavigation();
  const {length} = useSelectWhileFocused(selectUnsavedCounts);
  return length > 0 ? (
    <Button
      small
      look="danger"
      icon={CircleAlert}
      label={`Review ${countOf(length, 'unsaved count')}`}
      onPress={() => navigate('UnsavedCounts')}
    />
  ) : null;
}
