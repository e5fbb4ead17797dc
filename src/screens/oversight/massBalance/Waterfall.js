import { View } from 'react-native';

import AppText from '../../../components/text/appText';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { createStyles } from './styles';
import { buildWaterfall, formatStep } from './controller';

/** One row per term. Each bar starts where the previous one ends, and a connector joins them. */
const Waterfall = ({ balance }) => {
  const { t, locale } = useTranslation();
  const styles = useStyles(createStyles);

  const renderStep = (step, index, steps) => {
    const { term, change, start, end } = step;
    const label = t(`reports.balance.terms.${term}`);
    const value = formatStep(step, locale);
    const barPosition = {
      marginLeft: `${Math.min(start, end)}%`,
      width: `${Math.abs(end - start)}%`,
    };
    return (
      <View key={term} accessible role='img' aria-label={`${label}: ${value}`} style={styles.step}>
        <View style={styles.term}>
          <AppText variant='caption' color='textSecondary'>
            {label}
          </AppText>
          <AppText variant='rowTitle' color={change === 0 ? 'textSecondary' : 'text'}>
            {term === 'closing' ? `= ${value}` : value}
          </AppText>
        </View>
        <View style={styles.plot}>
          {index > 0 && (
            <View
              style={[
                styles.connector,
                styles.incomingConnector,
                { left: `${steps[index - 1].end}%` },
              ]}
            />
          )}
          {term !== 'closing' && (
            <View style={[styles.connector, styles.outgoingConnector, { left: `${end}%` }]} />
          )}
          {change !== 0 && <View style={[styles.bar, styles[term], barPosition]} />}
        </View>
      </View>
    );
  };

  return <View>{buildWaterfall(balance).map(renderStep)}</View>;
};

export default Waterfall;
