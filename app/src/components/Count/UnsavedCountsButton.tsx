import {useNavigation} from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactElement} from 'react';
import {selectUnsavedCounts} from '../../features/counts/unsaved';
import {useSelect} from '../../store/hooks';
import {countOf} from '../../utils/numbers';
import {Button} from '../ui/Button';

export function UnsavedCountsButton(): ReactElement | null {
  const {navigate} = useNavigation();
  const {length} = useSelect(selectUnsavedCounts);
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
