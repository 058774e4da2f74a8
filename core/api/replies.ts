/** On every reply of the server's. A proxy's or a Wi-Fi sign-in page's answer lacks it. */
export const REPLY_HEADER = 'plumlet-reply';
