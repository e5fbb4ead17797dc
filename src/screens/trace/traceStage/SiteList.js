import ScrollText from 'lucide-react-native/icons/scroll-text';
import { View } from 'react-native';
import IconButton from '../../../components/buttons/iconButton';
import FacilityRow from '../../../components/lists/facilityRow';
import PagedList from '../../../components/lists/pagedList';
import EmptyState from '../../../components/states/emptyState';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { createStyles } from './styles';

const SiteList = ({ sites, onOpenSite, onOpenEvents }) => {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();

  const renderSite = (site) => (
    <View style={styles.site}>
      <View style={styles.siteRow}>
        <FacilityRow
          facility={site}
          status={site.badge === 'mismatch' ? site.badge : undefined}
          hasChevron={false}
          onPress={() => onOpenSite(site)}
        />
      </View>
      <View style={styles.siteAction}>
        <IconButton
          icon={ScrollText}
          color='link'
          label={t('trace.stage.siteEvents', { name: site.name })}
          onPress={() => onOpenEvents(site)}
        />
      </View>
    </View>
  );

  return (
    <PagedList
      items={sites}
      renderItem={renderSite}
      empty={<EmptyState title={t('trace.stage.noFacilities')} />}
    />
  );
};

export default SiteList;
