import { getErrorCode } from '../../api/apiErrors';

/** Runs request, and calls onRefusal if the server answers with errorCode. Any other failure is rethrown. */
export async function catchRefusal(
  errorCode: string,
  request: () => Promise<unknown>,
  onRefusal: () => void,
): Promise<void> {
  try {
    await request();
  } catch (error) {
    if (getErrorCode(error) !== errorCode) {
      throw error;
    }
    onRefusal();
  }
}
