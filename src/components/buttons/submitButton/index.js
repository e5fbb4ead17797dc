import NoticeBanner from '../../cards/noticeBanner';
import Button from '../button';

/** A footer's primary button, below the `error` of its last attempt. */
const SubmitButton = ({ error, ...buttonProps }) => (
  <>
    {Boolean(error) && <NoticeBanner tone='error' message={error} />}
    <Button {...buttonProps} />
  </>
);

export default SubmitButton;
