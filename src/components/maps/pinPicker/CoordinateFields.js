import { useState } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { formatNumber } from '../../../utils/numbers';
import TextField from '../../inputs/textField';
import { applyTypedText, isSamePosition, parseCoordinate, parsePosition } from './coordinates';
import { createStyles } from './styles';

const AXES = ['lat', 'lng'];

const CoordinateFields = ({ value, onChange }) => {
  const styles = useStyles(createStyles);
  const { t, locale } = useTranslation();
  const [typedTexts, setTypedTexts] = useState(null);

  // Typed text stays as typed until the map or the GPS gives `value` another position.
  const formatAxis = (axis) => (value ? formatNumber(value[axis], locale, 6) : '');
  const isTyped = typedTexts && isSamePosition(parsePosition(typedTexts), value);
  const texts = isTyped ? typedTexts : { lat: formatAxis('lat'), lng: formatAxis('lng') };

  const handleChangeText = (axis, text) => {
    const nextTexts = applyTypedText(texts, axis, text);
    setTypedTexts(nextTexts);
    onChange(parsePosition(nextTexts));
  };

  return (
    <View style={styles.fields}>
      {AXES.map((axis) => {
        const isInvalid = texts[axis] !== '' && parseCoordinate(texts[axis], axis) === null;
        return (
          <View key={axis} style={styles.field}>
            <TextField
              label={t(`map.axes.${axis}`)}
              inputMode='decimal'
              returnKeyType='done'
              maxLength={50}
              value={texts[axis]}
              onChangeText={(text) => handleChangeText(axis, text)}
              error={isInvalid ? t(`map.axisErrors.${axis}`) : undefined}
            />
          </View>
        );
      })}
    </View>
  );
};

export default CoordinateFields;
