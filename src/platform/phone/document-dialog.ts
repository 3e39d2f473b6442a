import { errorCodes, isErrorWithCode } from '@react-native-documents/picker';

/** The document dialogs reject when the owner cancels. This gives null for that. */
export async function unlessCancelled<Result>(dialog: Promise<Result>): Promise<Result | null> {
  try {
    return await dialog;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}
