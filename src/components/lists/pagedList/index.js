import { ActivityIndicator, FlatList } from 'react-native';

import { useStyles, useTheme } from '../../../themes';
import { useTranslation } from '../../../translations';
import useRefreshControl from '../../layout/useRefreshControl';
import SectionHeader from '../sectionHeader';
import { createStyles } from './styles';

const getItemId = (item) => item.id;

/** A virtualised list. A band precedes each item whose `getSectionTitle` differs from the last. */
const PagedList = ({
  items,
  renderItem,
  getKey = getItemId,
  getSectionTitle,
  onEndReached,
  isLoadingMore = false,
  onRefresh,
  header,
  footer,
  empty,
  hasFloatingButton = false,
}) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const refreshControl = useRefreshControl(onRefresh);

  const renderRow = ({ item, index }) => {
    const title = getSectionTitle?.(item);
    const isSectionStart =
      Boolean(title) && (index === 0 || title !== getSectionTitle(items[index - 1]));
    return (
      <>
        {isSectionStart && <SectionHeader variant='band' title={title} />}
        {renderItem(item)}
      </>
    );
  };

  return (
    <FlatList
      tabIndex={0}
      data={items}
      renderItem={renderRow}
      keyExtractor={getKey}
      onEndReached={() => onEndReached?.()}
      onEndReachedThreshold={1}
      initialNumToRender={12}
      windowSize={7}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps='handled'
      keyboardDismissMode='on-drag'
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      ListFooterComponent={
        <>
          {isLoadingMore && (
            <ActivityIndicator
              aria-label={t('common.loading')}
              color={colors.link}
              style={styles.spinner}
            />
          )}
          {footer}
        </>
      }
      contentContainerStyle={[styles.content, hasFloatingButton && styles.floatingButtonInset]}
    />
  );
};

export default PagedList;
