import { View } from 'react-native';

import Card from '../../../../components/cards/card';
import KeyValueRow from '../../../../components/lists/keyValueRow';
import AppText from '../../../../components/text/appText';
import { formatFieldValue } from '../../../../domain/fieldFormat';
import { useStyles } from '../../../../themes';
import { useTranslation } from '../../../../translations';
import { formatShortDate } from '../../../../utils/dates';
import LineChart from './LineChart';
import { createStyles } from './styles';

const SERIES = [
  { name: 'salinityPpt', axisStep: 5, color: 'link' },
  { name: 'waterLevelCm', axisStep: 10, color: 'info' },
];

/** Charts salinity and water level over one time axis. `logs` are oldest first. */
const WaterCharts = ({ logs }) => {
  const translation = useTranslation();
  const { t, locale } = translation;
  const styles = useStyles(createStyles);

  const renderSeries = ({ name, ...chartProps }) => {
    const label = t(`fields.labels.${name}`);
    const values = logs.map((log) => log[name]);
    const [latest, min, max] = [values.at(-1), Math.min(...values), Math.max(...values)].map(
      (value) => formatFieldValue(name, value, translation),
    );
    return (
      <View key={name}>
        <KeyValueRow label={label} value={latest} />
        <LineChart
          {...chartProps}
          samples={logs.map((log) => ({ date: log.date, value: log[name] }))}
          summary={t('records.detail.chartSummary', { label, min, max })}
        />
      </View>
    );
  };

  return (
    <Card style={styles.card}>
      {SERIES.map(renderSeries)}
      <View style={styles.dateAxis}>
        {[logs[0], logs.at(-1)].map(({ id, date }) => (
          <AppText key={id} variant='caption' color='textSecondary'>
            {formatShortDate(date, locale)}
          </AppText>
        ))}
      </View>
    </Card>
  );
};

export default WaterCharts;
