import Card from '../../../components/cards/card';
import RowContent from '../../../components/lists/rowContent';
import AppText from '../../../components/text/appText';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { createStyles } from './styles';
import { hasQuantities } from './controller';
import Waterfall from './Waterfall';

const APPEARANCES = {
  seed: { type: 'seed_batch', tone: 'hatchery', unit: 'seed' },
  raw_shrimp: { type: 'harvest_lot', tone: 'farm', unit: 'kg' },
  product: { type: 'product_lot', tone: 'plant', unit: 'kg' },
};

const MaterialCard = ({ balance }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { type, tone, unit } = APPEARANCES[balance.material];
  const title = t(`reports.balance.materials.${balance.material}`);
  return (
    <Card role='group' aria-label={title} style={styles.material}>
      <RowContent type={type} tone={tone} title={title} detail={t(`common.units.${unit}`)} />
      {hasQuantities(balance) ? (
        <Waterfall balance={balance} />
      ) : (
        <AppText color='textSecondary'>{t('reports.balance.empty')}</AppText>
      )}
    </Card>
  );
};

export default MaterialCard;
