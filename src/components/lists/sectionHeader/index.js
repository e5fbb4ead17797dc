import { memo } from 'react';
import { View } from 'react-native';

import { useStyles } from '../../../themes';
import LinkButton from '../../buttons/linkButton';
import AppText from '../../text/appText';
import { createStyles } from './styles';

/** `variant` is 'row' (full width), 'flush' (inside a padded parent) or 'band' (tinted). */
const SectionHeader = ({ title, actionLabel, onAction, variant = 'row' }) => {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.header, styles[variant]]}>
      <AppText
        role='heading'
        variant={variant === 'band' ? 'label' : 'rowTitle'}
        style={styles.title}
      >
        {title}
      </AppText>
      {Boolean(actionLabel) && (
        <LinkButton label={actionLabel} onPress={onAction} style={styles.action} />
      )}
    </View>
  );
};

export default memo(SectionHeader);
