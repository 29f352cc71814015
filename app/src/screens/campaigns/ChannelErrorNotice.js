import { Notice } from '../../components/feedback/Notice';
import { describeError } from '../../utils/describeError';

/** Says why `channel` cannot be sent, and shows nothing if it can. */
export const ChannelErrorNotice = ({ channel, options }) => {
  const code = options.channel_errors[channel];
  return code ? <Notice message={describeError({ code })} /> : null;
};
