import { formatUnambiguously } from '../../../domain/fieldFormat';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import Button from '../../buttons/button';
import ButtonRow from '../../buttons/buttonRow';
import Card from '../../cards/card';
import AppText from '../../text/appText';
import { createStyles } from './styles';

const AmbiguityPrompt = ({ field, candidates, onSelect }) => {
  const translation = useTranslation();
  const { t } = translation;
  const styles = useStyles(createStyles);
  return (
    <Card tone='warning' aria-live='polite' style={styles.prompt}>
      <AppText variant='label' color='warning'>
        {t('fields.ambiguityQuestion')}
      </AppText>
      <ButtonRow>
        {candidates.map((candidate) => (
          <Button
            key={candidate}
            variant='secondary'
            label={formatUnambiguously(field, candidate, translation)}
            onPress={() => onSelect(candidate)}
          />
        ))}
      </ButtonRow>
    </Card>
  );
};

export default AmbiguityPrompt;
