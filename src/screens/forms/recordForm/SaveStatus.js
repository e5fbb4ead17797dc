import useIsNarrow from '../../../components/layout/useIsNarrow';
import AppText from '../../../components/text/appText';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { createStyles } from './styles';

const SaveStatus = ({ status }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  // On a narrow screen, the status wraps instead of the title.
  const isNarrow = useIsNarrow();
  return (
    <AppText
      variant='caption'
      align='right'
      color={status === 'failed' ? 'error' : 'textSecondary'}
      style={[styles.saveStatus, isNarrow && styles.narrowSaveStatus]}
    >
      {status === 'saved' && t('forms.draft.saved')}
      {status === 'failed' && t('forms.draft.notSaved')}
    </AppText>
  );
};

export default SaveStatus;
