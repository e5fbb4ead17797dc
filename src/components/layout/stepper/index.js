import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import Icon from '../../icons/icon';
import AppText from '../../text/appText';
import { createStyles } from './styles';

const Step = ({ label, index, currentIndex }) => {
  const styles = useStyles(createStyles);
  const isReached = index <= currentIndex;
  const isCurrent = index === currentIndex;
  return (
    <View style={styles.step}>
      {index > 0 && (
        <View style={styles.connector}>
          <View style={[styles.line, isReached && styles.reached]} />
        </View>
      )}
      <View style={[styles.ring, isCurrent && styles.currentRing]}>
        <View style={[styles.marker, isReached && styles.reached]}>
          {index < currentIndex ? (
            <Icon icon={Check} size={16} color='onSelected' />
          ) : (
            <AppText
              variant='label'
              color={isCurrent ? 'onSelected' : 'textSecondary'}
              allowFontScaling={false}
            >
              {index + 1}
            </AppText>
          )}
        </View>
      </View>
      <AppText
        variant='caption'
        align='center'
        weight={isCurrent ? 'semiBold' : 'regular'}
        color={isReached ? 'text' : 'textSecondary'}
      >
        {label}
      </AppText>
    </View>
  );
};

const Stepper = ({ steps, currentIndex }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const progress = { current: currentIndex + 1, total: steps.length, name: steps[currentIndex] };
  return (
    <View
      accessible
      role='group'
      aria-label={t('common.stepProgress', progress)}
      style={styles.stepper}
    >
      {steps.map((label, index) => (
        <Step key={label} label={label} index={index} currentIndex={currentIndex} />
      ))}
    </View>
  );
};

export default Stepper;
