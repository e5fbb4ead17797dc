import { useStyles } from '../../../themes';
import AppText from '../../text/appText';
import { createStyles } from './styles';

/** The text under a field. `error` replaces `hint`. */
const FieldMessage = ({ hint, error }) => {
  const styles = useStyles(createStyles);
  if (error) {
    return (
      <AppText
        role='alert'
        aria-live='polite'
        variant='caption'
        color='error'
        style={styles.message}
      >
        {error}
      </AppText>
    );
  }
  return hint ? (
    <AppText variant='caption' color='textSecondary' style={styles.message}>
      {hint}
    </AppText>
  ) : null;
};

export default FieldMessage;
