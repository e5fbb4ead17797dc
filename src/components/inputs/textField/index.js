import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { useStyles, useTheme } from '../../../themes';
import { MAX_FONT_SCALE } from '../../../themes/metrics';
import { useTranslation } from '../../../translations';
import AppText from '../../text/appText';
import FieldMessage from '../fieldMessage';
import FieldOutline from '../fieldOutline';
import { createStyles } from './styles';

const TextField = ({
  label,
  isRequired,
  unit,
  hint,
  error,
  left,
  right,
  multiline,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  // An iOS number pad has no return key, so React Native adds a button with this label above it.
  const returnKeyLabel =
    inputProps.enterKeyHint === 'next' ? t('common.actions.continue') : t('common.actions.done');

  const handleFocus = (event) => {
    setIsFocused(true);
    onFocus?.(event);
  };

  const handleBlur = (event) => {
    setIsFocused(false);
    onBlur?.(event);
  };

  return (
    <View>
      <FieldOutline
        label={label}
        isRequired={isRequired}
        isFocused={isFocused}
        hasError={Boolean(error)}
      >
        {left && <View style={styles.accessory}>{left}</View>}
        <TextInput
          aria-label={label}
          accessibilityHint={error || hint}
          multiline={multiline}
          // iOS keeps a multiline input above the keyboard only if the input does not scroll itself.
          scrollEnabled={false}
          inputAccessoryViewButtonLabel={returnKeyLabel}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.link}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, multiline && styles.multiline, style]}
          {...inputProps}
        />
        {Boolean(unit) && (
          <View style={styles.accessory}>
            <AppText variant='input' color='textSecondary'>
              {unit}
            </AppText>
          </View>
        )}
        {right && <View style={styles.accessory}>{right}</View>}
      </FieldOutline>
      <FieldMessage hint={hint} error={error} />
    </View>
  );
};

export default TextField;
