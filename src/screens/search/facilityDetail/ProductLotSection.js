import { View } from 'react-native';
import ListRow from '../../../components/lists/listRow';
import SectionHeader from '../../../components/lists/sectionHeader';
import AppText from '../../../components/text/appText';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { formatDate, getToday } from '../../../utils/dates';
import { formatTraceCode, joinDetails } from '../../../utils/text';
import { getProductStatus } from './controller';
import { createStyles } from './styles';

const ProductLotSection = ({ products, onOpen }) => {
  const styles = useStyles(createStyles);
  const { t, locale } = useTranslation();
  return (
    <View>
      <SectionHeader title={t('search.detail.products')} />
      {products.length === 0 && (
        <AppText color='textSecondary' style={styles.inset}>
          {t('search.detail.noProducts')}
        </AppText>
      )}
      {products.map((product) => (
        <ListRow
          key={product.traceCode}
          type='product_lot'
          title={product.productType}
          subtitle={joinDetails(
            formatTraceCode(product.traceCode),
            formatDate(product.packedOn, locale),
          )}
          status={getProductStatus(product, getToday())}
          hasChevron
          onPress={() => onOpen(product.traceCode)}
        />
      ))}
    </View>
  );
};

export default ProductLotSection;
