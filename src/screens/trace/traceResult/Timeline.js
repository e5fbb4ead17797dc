import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { Pressable, View } from 'react-native';

import LinkButton from '../../../components/buttons/linkButton';
import FailureCard from '../../../components/cards/failureCard';
import Icon from '../../../components/icons/icon';
import IconAvatar from '../../../components/icons/iconAvatar';
import AppText from '../../../components/text/appText';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { joinDetails } from '../../../utils/text';
import { getStagePeriod, getStageSummary, getStageTitle, listStageFailures } from '../stages';
import { createStyles, STAGE_AVATAR_SIZE } from './styles';

const MAX_FAILURES_PER_STAGE = 2;

const StageStatus = ({ stage: { badge, eventCount, correctionCount } }) => {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const isVerified = badge === 'verified';
  const color = isVerified ? 'success' : 'error';
  return (
    <View style={styles.stageStatus}>
      <Icon icon={isVerified ? CircleCheck : CircleX} size={15} color={color} />
      <AppText variant='caption' color={color} style={styles.textColumn}>
        {joinDetails(
          isVerified
            ? t('trace.timeline.intactCount', { count: eventCount })
            : t('trace.timeline.changed'),
          correctionCount > 0 && t('trace.timeline.correctionCount', { count: correctionCount }),
        )}
      </AppText>
    </View>
  );
};

const TimelineStage = ({ stage, failures, isLast, onOpen }) => {
  const styles = useStyles(createStyles);
  const { t, locale } = useTranslation();
  const hasDetail = stage.eventCount > 0 || failures.length > 0;

  return (
    <View style={styles.stage}>
      {!isLast && <View style={styles.stageConnector} />}
      <Pressable
        role='button'
        disabled={!hasDetail}
        onPress={onOpen}
        style={({ pressed }) => [styles.stageRow, pressed && styles.pressed]}
      >
        <IconAvatar
          type={stage.stage}
          tone={hasDetail ? stage.stage : 'neutral'}
          size={STAGE_AVATAR_SIZE}
        />
        <View style={styles.textColumn}>
          <View style={styles.stageHeading}>
            <AppText variant='rowTitle'>{getStageTitle(stage, { t, locale })}</AppText>
            <AppText variant='caption' color='textSecondary'>
              {getStagePeriod(stage, locale)}
            </AppText>
          </View>
          <AppText color='textSecondary'>{getStageSummary(stage, { t, locale })}</AppText>
          {hasDetail && <StageStatus stage={stage} />}
        </View>
        {hasDetail && (
          <View style={styles.stageChevron}>
            <Icon icon={ChevronRight} size={18} color='textSecondary' />
          </View>
        )}
      </Pressable>
      {failures.length > 0 && (
        <View style={styles.stageFailures}>
          {failures.slice(0, MAX_FAILURES_PER_STAGE).map((failure) => (
            <FailureCard key={failure.id} failure={failure} />
          ))}
          {failures.length > MAX_FAILURES_PER_STAGE && (
            <LinkButton label={t('trace.timeline.moreFailures')} onPress={onOpen} />
          )}
        </View>
      )}
    </View>
  );
};

const Timeline = ({ trace, onOpenStage }) => {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.timeline}>
      {trace.stages.map((stage, index) => (
        <TimelineStage
          key={stage.stage}
          stage={stage}
          failures={listStageFailures(trace, stage.stage)}
          isLast={index === trace.stages.length - 1}
          onOpen={() => onOpenStage(stage.stage)}
        />
      ))}
      {listStageFailures(trace, null).map((failure) => (
        <View key={failure.id} style={styles.stage}>
          <FailureCard failure={failure} />
        </View>
      ))}
    </View>
  );
};

export default Timeline;
