import { useStyles } from '../../../themes';
import AppText from '../../text/appText';
import { createStyles } from './styles';

/** The label above a control that has no outline to hold one. */
const FieldLabel = ({ label, isRequired, hasError }) => {
  const styles = useStyles(createStyles);
  return (
    <AppText color={hasError ? 'error' : 'textSecondary'} style={styles.label}>
      {isRequired ? `${label} *` : label}
    </AppText>
  );
};

export default FieldLabel;
