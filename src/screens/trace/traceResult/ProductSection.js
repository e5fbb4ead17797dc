import { Image, View } from 'react-native';
import KeyValueRow from '../../../components/lists/keyValueRow';
import SectionHeader from '../../../components/lists/sectionHeader';
import usePhotoSource from '../../../hooks/usePhotoSource';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { listProductFacts } from './controller';
import { createStyles } from './styles';

const ProductSection = ({ product }) => {
  const styles = useStyles(createStyles);
  const { t, locale } = useTranslation();
  const getPhotoSource = usePhotoSource();

  return (
    <View>
      <SectionHeader variant='flush' title={t('trace.product.title')} />
      {listProductFacts(product, { t, locale }).map(({ label, value }) => (
        <KeyValueRow key={label} label={label} value={value} />
      ))}
      <View style={styles.photos}>
        {product.photos.map((photo, index) => (
          <Image
            key={photo.id}
            alt={t('trace.product.photo', { number: index + 1 })}
            source={getPhotoSource(photo)}
            style={styles.photo}
          />
        ))}
      </View>
    </View>
  );
};

export default ProductSection;
