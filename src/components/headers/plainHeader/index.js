import TitleBar from '../titleBar';

/** The header of forms: a title bar with no band behind it. */
const PlainHeader = ({ title, onBack, isModal, right }) => (
  <TitleBar title={title} onBack={onBack} isModal={isModal} right={right} />
);

export default PlainHeader;
