import { useNavigation } from '@react-navigation/native';
import GitFork from 'lucide-react-native/icons/git-fork';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { View } from 'react-native';

import LinkButton from '../../../components/buttons/linkButton';
import Card from '../../../components/cards/card';
import NoticeBanner from '../../../components/cards/noticeBanner';
import RowContent from '../../../components/lists/rowContent';
import AppText from '../../../components/text/appText';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { formatDate } from '../../../utils/dates';
import { formatTraceCode } from '../../../utils/text';
import { createStyles } from './styles';

/** `onLift` is given when the user may lift `recall`. */
const RecallCard = ({ recall, onLift }) => {
  const { t, locale } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { recordId, recordKind, recordCode, reason, recalledAt, facility, liftedAt, liftReason } =
    recall;
  const title = recordKind === 'product_lot' ? formatTraceCode(recordCode) : recordCode;

  return (
    <Card role='group' aria-label={title} style={styles.card}>
      <RowContent
        type={recordKind}
        tone={liftedAt ? 'neutral' : 'error'}
        title={title}
        subtitle={t(`common.kinds.${recordKind}`)}
        status={liftedAt ? undefined : 'recalled'}
      />
      <AppText>{reason}</AppText>
      <AppText variant='caption' color='textSecondary'>
        {t('records.notices.recalled', {
          name: facility.name,
          date: formatDate(recalledAt, locale),
        })}
      </AppText>
      {liftedAt && (
        <NoticeBanner
          tone='success'
          title={t('reports.recalls.liftedOn', { date: formatDate(liftedAt, locale) })}
          message={liftReason}
        />
      )}
      <View style={styles.links}>
        <LinkButton
          icon={GitFork}
          label={t('reports.recalls.viewAffected')}
          onPress={() => navigation.navigate('ForwardTrace', { recordId })}
        />
        {onLift && <LinkButton icon={Undo2} label={t('reports.lift.label')} onPress={onLift} />}
      </View>
    </Card>
  );
};

export default RecallCard;
