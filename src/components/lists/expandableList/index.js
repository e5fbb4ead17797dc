import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Fragment, useState } from 'react';
import { View } from 'react-native';

import { useTranslation } from '../../../translations';
import LinkButton from '../../buttons/linkButton';
import SectionHeader from '../sectionHeader';

const COUNT_INCREMENT = 25;

/** A titled list that starts with `initialCount` items. It renders nothing without items. */
const ExpandableList = ({ title, items = [], renderItem, initialCount = 3, onShowMore }) => {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(initialCount);
  if (items.length === 0) return null;

  const showMore = () => {
    setVisibleCount(visibleCount + COUNT_INCREMENT);
    onShowMore?.();
  };

  return (
    <View role='group' aria-label={title}>
      <SectionHeader variant='flush' title={title} />
      {items.slice(0, visibleCount).map((item, index, visibleItems) => (
        <Fragment key={item.id}>
          {renderItem(item, { isLast: index === visibleItems.length - 1 })}
        </Fragment>
      ))}
      {items.length > visibleCount && (
        <LinkButton icon={ChevronDown} label={t('records.detail.showMore')} onPress={showMore} />
      )}
    </View>
  );
};

export default ExpandableList;
