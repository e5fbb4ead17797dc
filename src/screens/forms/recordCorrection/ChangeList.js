import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { View } from 'react-native';

import Card from '../../../components/cards/card';
import NoticeBanner from '../../../components/cards/noticeBanner';
import Icon from '../../../components/icons/icon';
import AppText from '../../../components/text/appText';
import { formatFieldValue, getFieldLabel } from '../../../domain/fieldFormat';
import { findField } from '../../../domain/recordKinds';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { createStyles } from './styles';

const ChangeList = ({ record, changes }) => {
  const translation = useTranslation();
  const { t } = translation;
  const styles = useStyles(createStyles);
  return (
    <>
      <Card tone='default' style={styles.changes}>
        {Object.entries(changes).map(([name, value]) => (
          <View key={name}>
            <AppText color='textSecondary'>{getFieldLabel(findField(name), t)}</AppText>
            <View style={styles.values}>
              <AppText color='textSecondary' style={[styles.value, styles.sealedValue]}>
                {formatFieldValue(name, record[name], translation)}
              </AppText>
              <Icon icon={ArrowRight} size={16} color='textSecondary' />
              <AppText variant='rowTitle' style={styles.value}>
                {formatFieldValue(name, value, translation)}
              </AppText>
            </View>
          </View>
        ))}
      </Card>
      {changes.testResult === 'fail' && (
        <NoticeBanner tone='warning' message={t('forms.correction.failedTestWarning')} />
      )}
    </>
  );
};

export default ChangeList;
