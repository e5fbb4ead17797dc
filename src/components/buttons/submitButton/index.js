import NoticeBanner from '../../cards/noticeBanner';
import useAnnouncement from '../../text/useAnnouncement';
import Button from '../button';

/** A footer's primary button, below the `error` of its last attempt. */
const SubmitButton = ({ error, ...buttonProps }) => {
  useAnnouncement(error);
  return (
    <>
      {Boolean(error) && <NoticeBanner tone='error' message={error} />}
      <Button {...buttonProps} />
    </>
  );
};

export default SubmitButton;
