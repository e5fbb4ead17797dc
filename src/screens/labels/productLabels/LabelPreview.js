import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import AppText from '../../../components/text/appText';
import { useTheme } from '../../../themes';
import { LABEL_MM } from './controller';
import { createPreviewStyles } from './styles';

const MAX_PREVIEW_WIDTH = 400;

const PrintedText = (props) => <AppText color='black' allowFontScaling={false} {...props} />;

const LabelPreview = ({ label }) => {
  const theme = useTheme();
  const { width: windowWidth } = useWindowDimensions();
  const availableWidth = windowWidth - 2 * (theme.spacing.gutter + theme.spacing.md);
  const pointsPerMm = Math.min(availableWidth, MAX_PREVIEW_WIDTH) / LABEL_MM.width;
  const styles = createPreviewStyles(theme, label, pointsPerMm);

  return (
    <View style={styles.backdrop}>
      <View style={styles.label}>
        <View style={styles.codeColumn}>
          <View aria-hidden>
            <QRCode value={label.traceUrl} size={LABEL_MM.qrSize * pointsPerMm} />
          </View>
          <PrintedText style={styles.code}>{label.code}</PrintedText>
          <PrintedText style={styles.smallText}>{label.caption}</PrintedText>
        </View>
        <View style={styles.textColumn}>
          <PrintedText weight='bold' numberOfLines={label.product.lineCount} style={styles.product}>
            {label.product.text}
          </PrintedText>
          <PrintedText numberOfLines={label.plant.lineCount} style={styles.plant}>
            {label.plant.text}
          </PrintedText>
          {label.dates.map(({ name, value }) => (
            <View key={name} style={styles.date}>
              <PrintedText style={styles.smallText}>{name}</PrintedText>
              <PrintedText weight='bold' style={styles.smallText}>
                {value}
              </PrintedText>
            </View>
          ))}
        </View>
      </View>
    </View>
  );
};

export default LabelPreview;
