import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { TextInput, View } from 'react-native';

import { useStyles, useTheme } from '../../../themes';
import { MAX_FONT_SCALE } from '../../../themes/metrics';
import { useTranslation } from '../../../translations';
import IconButton from '../../buttons/iconButton';
import Icon from '../../icons/icon';
import { createStyles } from './styles';

const MAX_QUERY_LENGTH = 100;

const SearchField = ({
  value,
  onChangeText,
  placeholder,
  isOutlined = false,
  style,
  ...inputProps
}) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.field, isOutlined && styles.outlined, style]}>
      <Icon icon={Search} size={20} color='textSecondary' />
      <TextInput
        role='searchbox'
        aria-label={placeholder}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.link}
        autoCapitalize='none'
        autoCorrect={false}
        enterKeyHint='search'
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        maxLength={MAX_QUERY_LENGTH}
        style={styles.input}
        {...inputProps}
      />
      {Boolean(value) && (
        <IconButton
          icon={X}
          label={t('common.actions.clear')}
          color='textSecondary'
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
};

export default SearchField;
