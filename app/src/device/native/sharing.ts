import Share, {type ShareOptions} from 'react-native-share';
import type {ShareOutcome, Sharing} from '../prompts';

async function offer(content: ShareOptions): Promise<ShareOutcome> {
  try {
    const {success} = await Share.open({...content, failOnCancel: false});
    return success ? 'shared' : 'dismissed';
  } catch {
    return 'unavailable';
  }
}

export const sharing: Sharing = {
  shareText: message => offer({message}),
  shareFile: (file, type) => offer({url: file.uri, type}),
};
