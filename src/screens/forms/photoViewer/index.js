import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import IconButton from '../../../components/buttons/iconButton';
import TitleBar from '../../../components/headers/titleBar';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { createStyles } from './styles';
import ZoomablePhoto from './ZoomablePhoto';

const PhotoViewer = ({ navigation, route }) => {
  const { uris } = route.params;
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(route.params.index);

  const moveIndex = (offset) => {
    if (uris[index + offset]) setIndex(index + offset);
  };

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <StatusBar barStyle='light-content' />
      <TitleBar
        isModal
        color='white'
        title={t('forms.photos.position', { current: index + 1, total: uris.length })}
        onBack={navigation.goBack}
      />
      <ZoomablePhoto
        key={uris[index]}
        uri={uris[index]}
        label={t('forms.photos.numbered', { number: index + 1 })}
        onSwipe={moveIndex}
      />
      {uris.length > 1 && (
        <View style={styles.controls}>
          <IconButton
            icon={ChevronLeft}
            color='white'
            label={t('forms.photos.previous')}
            isDisabled={index === 0}
            onPress={() => moveIndex(-1)}
          />
          <IconButton
            icon={ChevronRight}
            color='white'
            label={t('forms.photos.next')}
            isDisabled={index === uris.length - 1}
            onPress={() => moveIndex(1)}
          />
        </View>
      )}
    </View>
  );
};

export default PhotoViewer;
