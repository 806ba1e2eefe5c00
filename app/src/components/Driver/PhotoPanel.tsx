import Camera from 'lucide-react-native/icons/camera';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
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
        <Pill
          label={photo.held ? 'Goes with Finish' : 'Photo waiting'}
          tone="amber"
        />
      }>
      <View style={styles.photo}>
        <PhotoPreview key={photo.id} id={photo.id} />
        {photo.held && (
          <View style={styles.choices}>
            <PhotoButton orderId={orderId} label="Retake" />
            <Button
              small
              look="link"
              label="Remove"
              onPress={() => dispatch(removePhoto(photo))}
            />
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: {flexDirection: 'row'},
  choices: {flex: 3},
});
