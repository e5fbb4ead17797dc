import Share2 from 'lucide-react-native/icons/share-2';

import { STATUS_APPEARANCES } from '../../components/badges/statusBadge/appearances';
import LinkButton from '../../components/buttons/linkButton';
import Card from '../../components/cards/card';
import EmptyState from '../../components/states/emptyState';
import AppText from '../../components/text/appText';
import useSharing from '../../hooks/useSharing';
import { useStyles } from '../../themes';
import { useTranslation } from '../../translations';
import { createStyles } from './styles';

/** Explains why a pending or suspended agency has no powers, with the code that the operator needs. */
const AgencyStatus = ({ agency }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { shareText } = useSharing();
  const { name, code, status, statusReason } = agency;

  return (
    <EmptyState
      {...STATUS_APPEARANCES[status]}
      title={t(`inspection.agency.${status}.title`)}
      message={t(`inspection.agency.${status}.message`)}
    >
      {Boolean(statusReason) && (
        <AppText color='error' align='center'>
          {t('home.reason', { reason: statusReason })}
        </AppText>
      )}
      <Card tone='default' style={styles.codeCard}>
        <AppText color='textSecondary'>{t('inspection.agency.code')}</AppText>
        <AppText selectable variant='heading'>
          {code}
        </AppText>
        <LinkButton
          icon={Share2}
          label={t('inspection.agency.share')}
          onPress={() =>
            shareText({ title: name, message: t('inspection.agency.shareMessage', { name, code }) })
          }
        />
      </Card>
    </EmptyState>
  );
};

export default AgencyStatus;
