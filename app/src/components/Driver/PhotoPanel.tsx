import Camera from 'lucide-react-native/icons/camera';
import type {ReactElement} from 'react';
import {removePhoto} from '../../features/delivery/photos';
import {selectPhotoOf} from '../../features/delivery/selectors';
import {useDispatcher, useSelect} from '../../store/hooks';
import {Button} from '../ui/Button';
import {Card} from '../ui/Card';
import {Pill} from '../ui/Pill';
import {PhotoButton} from './PhotoButton';
import {PhotoPreview} from './PhotoPreview';

export function PhotoPanel({orderId}: {orderId: string}): ReactElement {
  const dispatch = useDispatcher();
  const photo = useSelect(state => selectPhotoOf(state, orderId));
  const sent = useSelect(state => state.photos.sentFor.includes(orderId));

  if (!photo) {
    return sent ? (
      <Card
        title="Photo"
        icon={Camera}
        aside={<Pill label="Photo sent" tone="green" />}
      />
    ) : (
      <PhotoButton orderId={orderId} label="Add photo" />
    );
  }
  return (
    <Card
      title="Photo"
      icon={Camera}
      aside={
        photo.held ? (
          <Button
            small
            look="link"
            label="Remove"
            onPress={() => dispatch(removePhoto(photo))}
          />
        ) : (
          <Pill label="Photo waiting" tone="amber" />
        )
      }>
      <PhotoPreview key={photo.id} id={photo.id} />
      {photo.held && <PhotoButton orderId={orderId} label="Retake" />}
    </Card>
  );
}
