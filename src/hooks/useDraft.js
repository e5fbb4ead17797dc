import { useSelector } from 'react-redux';

import { selectDraft } from '../redux/userData';

const useDraft = (draftId) => useSelector((state) => selectDraft(state, draftId));

export default useDraft;
