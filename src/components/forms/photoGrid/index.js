import ImageOff from 'lucide-react-native/icons/image-off';
import X from 'lucide-react-native/icons/x';
import { Image, View } from 'react-native';

import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import Touchable from '../../buttons/touchable';
import Icon from '../../icons/icon';
import AppText from '../../text/appText';
import { createStyles } from './styles';

/** `tiles` are `{ key, source, isMissing }`. The callbacks get a tile's index. */
const PhotoGrid = ({ tiles, onOpen, onRemove }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.grid}>
      {tiles.map(({ key, source, isMissing }, index) => (
        <View key={key} style={styles.cell}>
          {isMissing ? (
            <View style={[styles.tile, styles.missingTile]}>
              <Icon icon={ImageOff} color='error' />
              <AppText variant='caption' color='error' align='center'>
                {t('forms.photos.numbered', { number: index + 1 })}
              </AppText>
            </View>
          ) : (
            <Touchable
              aria-label={t('forms.photos.open', { number: index + 1 })}
              onPress={() => onOpen(index)}
            >
              <Image source={source} resizeMethod='resize' style={styles.tile} />
            </Touchable>
          )}
          {onRemove && (
            <Touchable
              aria-label={t('forms.photos.remove', { number: index + 1 })}
              onPress={() => onRemove(index)}
              style={styles.removeButton}
            >
              <View style={styles.removeIcon}>
                <Icon icon={X} size={16} color='onSelected' />
              </View>
            </Touchable>
          )}
        </View>
      ))}
    </View>
  );
};

export default PhotoGrid;
