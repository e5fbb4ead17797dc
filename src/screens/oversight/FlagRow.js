import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Scale from 'lucide-react-native/icons/scale';
import Thermometer from 'lucide-react-native/icons/thermometer';

import { TYPE_ICONS } from '../../components/icons/typeIcons';
import ListRow from '../../components/lists/listRow';
import AppText from '../../components/text/appText';
import useOpenRecord from '../../hooks/useOpenRecord';
import { useTranslation } from '../../translations';
import { formatRelativeDay } from '../../utils/dates';
import { formatNumber } from '../../utils/numbers';
import { joinDetails } from '../../utils/text';

const ICONS = {
  pond_yield: TYPE_ICONS.pond,
  processing_yield: TYPE_ICONS.plant,
  trip_temperature: Thermometer,
  shortfall: Scale,
  test_result_reversed: FlaskConical,
};

const FlagRow = ({ flag }) => {
  const { t, locale } = useTranslation();
  const openRecord = useOpenRecord();
  const { kind, label, value, threshold, facility, flaggedOn, recordId } = flag;
  const measurement = value !== null && {
    value: formatNumber(value, locale),
    threshold: formatNumber(threshold, locale),
  };
  return (
    <ListRow
      icon={ICONS[kind]}
      tone='warning'
      title={t(`reports.flags.kinds.${kind}.title`, { ...measurement })}
      hasChevron
      onPress={() => openRecord({ id: recordId })}
    >
      <AppText>{t(`reports.flags.kinds.${kind}.message`, { ...measurement, label })}</AppText>
      <AppText variant='caption' color='textSecondary'>
        {joinDetails(facility.name, formatRelativeDay(flaggedOn, locale))}
      </AppText>
    </ListRow>
  );
};

export default FlagRow;
