import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { useStyles } from '../../../themes';
import AppText from '../../text/appText';
import useAnnouncement from '../../text/useAnnouncement';
import { createStyles } from './styles';

/** Shows a code one character per cell. One invisible input covers the cells, so paste works. */
const CodeField = ({ label, length, value, error, ...inputProps }) => {
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                index === length / 2 && styles.secondGroupStart,
                isFocused && index === value.length && styles.activeCell,
                Boolean(error) && styles.invalidCell,
              ]}
            >
              <AppText variant='title' maxFontSizeMultiplier={1.3}>
                {value[index]}
              </AppText>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          value={value}
          autoCorrect={false}
          caretHidden
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
          {...inputProps}
        />
      </View>
      {Boolean(error) && (
        <AppText role='alert' color='error'>
          {error}
        </AppText>
      )}
    </View>
  );
};

export default CodeField;
