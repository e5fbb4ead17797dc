import { useState } from 'react';
import { View } from 'react-native';
import SiteMap from '../../../components/maps/siteMap';
import { useStyles } from '../../../themes';
import ExplanationSheet from './ExplanationSheet';
import MismatchSummary from './MismatchSummary';
import OriginSection from './OriginSection';
import ProductHeading from './ProductHeading';
import ProductSection from './ProductSection';
import ProductWarnings from './ProductWarnings';
import { createStyles } from './styles';
import Timeline from './Timeline';
import VerifiedSummary from './VerifiedSummary';

const TraceContent = ({ trace, onOpenStage, onOpenSite }) => {
  const styles = useStyles(createStyles);
  const [isExplanationVisible, setIsExplanationVisible] = useState(false);
  const links = trace.legs.map(({ fromSiteId, toSiteId }) => [fromSiteId, toSiteId]);
  const showExplanation = () => setIsExplanationVisible(true);
  const map = <SiteMap pins={trace.sites} links={links} onSelect={onOpenSite} />;
  const timeline = <Timeline trace={trace} onOpenStage={onOpenStage} />;

  // A mismatch leads with the changed records and omits the origin claims that rest on them.
  return (
    <>
      {trace.badge === 'verified' ? (
        <>
          <VerifiedSummary trace={trace} onExplain={showExplanation} />
          {map}
          {timeline}
          <View style={styles.sections}>
            <OriginSection trace={trace} />
            <ProductSection product={trace.product} />
          </View>
        </>
      ) : (
        <>
          <MismatchSummary trace={trace} onExplain={showExplanation} />
          {timeline}
          {map}
          <View style={[styles.sections, styles.belowMap]}>
            <ProductHeading product={trace.product} />
            <ProductWarnings trace={trace} />
            <ProductSection product={trace.product} />
          </View>
        </>
      )}
      <ExplanationSheet
        badge={trace.badge}
        isVisible={isExplanationVisible}
        onClose={() => setIsExplanationVisible(false)}
      />
    </>
  );
};

export default TraceContent;
