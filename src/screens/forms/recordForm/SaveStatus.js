import AppText from '../../../components/text/appText';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { createStyles } from './styles';

const SaveStatus = ({ status }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <AppText
      variant='caption'
      align='right'
      color={status === 'failed' ? 'error' : 'textSecondary'}
      style={styles.saveStatus}
    >
      {status === 'saved' && t('forms.draft.saved')}
      {status === 'failed' && t('forms.draft.notSaved')}
    </AppText>
  );
};

export default SaveStatus;
