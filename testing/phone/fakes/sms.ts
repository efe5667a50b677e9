import { nativeCall, phone } from '../phone';

/** Under the library's own JavaScript. Android never learns what the user did in the composer. */
const sendSMSAsync = nativeCall((addresses, text) => {
  if (!phone.hasSmsApp) throw new Error('No messaging application available');
  phone.composed.push([addresses, text]);
  return { result: 'unknown' };
});

export default { sendSMSAsync };
