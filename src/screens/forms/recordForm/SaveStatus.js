import { useWindowDimensions } from 'react-native';

import AppText from '../../../components/text/appText';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { createStyles } from './styles';

// Below this width the status wraps instead of the title.
const NARROW_WINDOW_WIDTH = 360;

const SaveStatus = ({ status }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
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
