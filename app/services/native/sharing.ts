import Share from 'react-native-share';

import type { Sharing } from '../types';

export const sharing: Sharing = {
  async shareFile({ uri, mimeType }) {
    await Share.open({ url: uri, type: mimeType, failOnCancel: false });
  },
};
