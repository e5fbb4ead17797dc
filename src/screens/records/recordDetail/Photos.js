import { useNavigation } from '@react-navigation/native';

import PhotoGrid from '../../../components/forms/photoGrid';
import usePhotoSource from '../../../hooks/usePhotoSource';

const Photos = ({ photos }) => {
  const navigation = useNavigation();
  const getPhotoSource = usePhotoSource();

  const tiles = photos.map((photo) => ({
    key: photo.id ?? photo.fileName,
    source: getPhotoSource(photo, 'thumbnail'),
  }));
  const uris = photos.map((photo) => getPhotoSource(photo).uri);

  return (
    <PhotoGrid
      tiles={tiles}
      onOpen={(index) => navigation.navigate('PhotoViewer', { uris, index })}
    />
  );
};

export default Photos;
