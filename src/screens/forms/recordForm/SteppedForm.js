import { useNavigation, usePreventRemove } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';

import Button from '../../../components/buttons/button';
import ButtonRow from '../../../components/buttons/buttonRow';
import SubmitButton from '../../../components/buttons/submitButton';
import FormScreen from '../../../components/forms/formScreen';
import Stepper from '../../../components/layout/stepper';
import DiscardGuard from '../../../components/modals/discardGuard';
import { hasInputs } from '../../../domain/recordValues';
import { useTranslation } from '../../../translations';
import { STEPS } from './controller';
import FormNotices from './FormNotices';
import InputTotals from './InputTotals';
import PhotoField from './photos/PhotoField';
import RecordFields from './RecordFields';
import Review from './Review';

/** Details → Photos → Review. */
const SteppedForm = ({ header, draft, stock, editor }) => {
  const { t } = useTranslation();
  const { kind } = draft;
  const { form, commit } = editor;
  const navigation = useNavigation();
  const [step, setStep] = useState('details');
  const [isImporting, setIsImporting] = useState(false);
  const previousStep = STEPS[STEPS.indexOf(step) - 1];

  const showStep = (nextStep) => {
    commit.clearError();
    setStep(nextStep);
  };
  const showDetails = () => showStep('details');

  // The back buttons dispatch GO_BACK, and the iOS swipe POP.
  usePreventRemove(Boolean(previousStep) && !editor.isClosing, ({ data: { action } }) => {
    if (['GO_BACK', 'POP'].includes(action.type)) showStep(previousStep);
    else navigation.dispatch(action);
  });

  const keepDraft = async () => {
    const isKept = await editor.keepDraft();
    if (!isKept) showDetails();
  };
  const keepButton = (
    <Button
      variant='secondary'
      label={t('forms.draft.keep')}
      isDisabled={commit.isBusy}
      onPress={keepDraft}
    />
  );

  const bodies = {
    details: (
      <>
        <FormNotices draft={draft} editor={editor} />
        <RecordFields kind={kind} stock={stock} />
      </>
    ),
    photos: (
      <PhotoField
        isImporting={isImporting}
        onImportingChange={setIsImporting}
        suggestion={t(`forms.photos.suggestions.${kind}`)}
      />
    ),
    review: <Review kind={kind} stock={stock} onEdit={showDetails} />,
  };

  const footers = {
    details: (
      <>
        {hasInputs(kind) && <InputTotals kind={kind} stock={stock} />}
        <ButtonRow>
          {keepButton}
          <Button
            label={t('common.actions.continue')}
            onPress={form.handleSubmit(() => showStep('photos'))}
          />
        </ButtonRow>
      </>
    ),
    photos: (
      <Button
        label={t('common.actions.continue')}
        isDisabled={isImporting}
        onPress={form.handleSubmit(() => showStep('review'), showDetails)}
      />
    ),
    review: (
      <>
        <SubmitButton
          icon={Lock}
          label={t('forms.commit')}
          isBusy={commit.isBusy}
          error={commit.errorText}
          onPress={form.handleSubmit(commit.runAction, showDetails)}
        />
        {keepButton}
      </>
    ),
  };

  return (
    <FormScreen key={step} form={form} header={header} footer={footers[step]}>
      <Stepper
        steps={STEPS.map((name) => t(`forms.steps.${name}`))}
        currentIndex={STEPS.indexOf(step)}
      />
      {bodies[step]}
      <DiscardGuard isActive={editor.hasUnsavedInput && !previousStep} />
    </FormScreen>
  );
};

export default SteppedForm;
