import { Image, View } from 'react-native';
import AppText from '../../../components/text/appText';
import usePhotoSource from '../../../hooks/usePhotoSource';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { describeShelfLife } from './controller';
import { createStyles } from './styles';

const ProductHeading = ({ product }) => {
  const styles = useStyles(createStyles);
  const { t, locale } = useTranslation();
  const getPhotoSource = usePhotoSource();
  const [photo] = product.photos;

  return (
    <View>
      <View style={styles.productHeading}>
        <AppText role='heading' variant='heading' style={styles.textColumn}>
          {product.productType ?? t('common.kinds.product_lot')}
        </AppText>
        {photo && (
          <Image
            alt={t('trace.product.photo', { number: 1 })}
            source={getPhotoSource(photo, 'thumbnail')}
            style={styles.thumbnail}
          />
        )}
      </View>
      <AppText>{describeShelfLife(product, { t, locale })}</AppText>
    </View>
  );
};

export default ProductHeading;
