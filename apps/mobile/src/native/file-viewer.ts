import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { getFilePath } from './file-store.ts';

const NO_VIEWER_ERROR_CODE = Platform.OS === 'ios' ? 'EINVAL' : 'ENOAPP';

export async function viewFile(uri: string, mimeType: string): Promise<boolean> {
  try {
    if (Platform.OS === 'ios') await BlobUtil.ios.openDocument(getFilePath(uri));
    else await BlobUtil.android.actionViewIntent(getFilePath(uri), mimeType);
    return true;
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === NO_VIEWER_ERROR_CODE) return false;
    throw error;
  }
}
