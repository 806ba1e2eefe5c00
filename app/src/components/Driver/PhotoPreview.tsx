import {useEffect, useState, type ReactElement} from 'react';
import {Image, StyleSheet} from 'react-native';
import {palette} from '../../constants/theme';
import {photoFiles} from '../../platform/photoFiles';

export function PhotoPreview({id}: {id: string}): ReactElement {
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => {
    photoFiles.previewUri(id).then(setUri, () => setUri(null));
  }, [id]);
  return (
    <Image
      alt="The delivery photo"
      source={uri ? {uri} : undefined}
      resizeMode="contain"
      style={styles.picture}
    />
  );
}

const styles = StyleSheet.create({
  picture: {flex: 2, minHeight: 88, backgroundColor: palette.charcoal},
});
