import {Platform, Share} from 'react-native';

export const share = {
  async shareLink({title, url}) {
    // Android ignores `url`, so the link goes in the message.
    await Share.share(Platform.OS === 'ios' ? {url} : {title, message: url}, {
      subject: title,
    });
  },
};
