import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import PlainHeader from '../../../components/headers/plainHeader';
import { RECORD_KINDS } from '../../../domain/recordKinds';
import SaveStatus from './SaveStatus';
import SinglePageForm from './SinglePageForm';
import SteppedForm from './SteppedForm';
import useRecordEditor from './useRecordEditor';

const RecordEditor = ({ title, draft, stock }) => {
  const navigation = useNavigation();
  const editor = useRecordEditor(draft, stock);
  const Form = RECORD_KINDS[draft.kind].isSinglePage ? SinglePageForm : SteppedForm;
  const header = (
    <PlainHeader
      title={title}
      right={<SaveStatus status={editor.saveStatus} />}
      onBack={navigation.goBack}
    />
  );
  return <Form header={header} draft={draft} stock={stock} editor={editor} />;
};

// Every autosave re-renders the parent, because it selects the drafts.
export default memo(RecordEditor);
