import { useTranslation } from 'react-i18next';
import { getQueryErrorCode, type QueryStatus } from '../../store/onlineApi';

/** Why `mutation` failed, for a sheet, which would cover a snackbar. */
export function useErrorText(mutation: QueryStatus): string | undefined {
  const { t } = useTranslation();
  const errorCode = getQueryErrorCode(mutation);
  return errorCode && t(`errors.${errorCode}`);
}
