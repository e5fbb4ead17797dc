import { View } from 'react-native';

import RowContent from '../../../components/lists/rowContent';
import AppText from '../../../components/text/appText';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { formatDate } from '../../../utils/dates';
import { formatKg } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';
import { createStyles } from './styles';

const DispatchList = ({ dispatches }) => {
  const { t, locale } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.dispatches}>
      <AppText variant='caption' weight='semiBold' color='textSecondary'>
        {t('reports.forward.dispatchedTo')}
      </AppText>
      {dispatches.map(({ id, buyerName, dispatchedOn, documentNumber, weightKg }) => (
        <RowContent
          key={id}
          title={buyerName}
          subtitle={joinDetails(formatDate(dispatchedOn, locale), documentNumber)}
          value={formatKg(weightKg, locale)}
        />
      ))}
    </View>
  );
};

export default DispatchList;
