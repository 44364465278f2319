import { getCertificateFileName } from '../../domain/media';
import type { Certificate } from '../../domain/types';
import type { AppThunk } from '../store';

function downloadCertificate(certificate: Certificate): AppThunk {
  return (_dispatch, _getState, { downloadQueue }) =>
    downloadQueue.downloadRenderedFile(certificate.fileUrl, getCertificateFileName(certificate));
}

/** Stores the family's certificates with their images, for offline use. */
export function refreshCertificates(): AppThunk {
  return async (dispatch, _getState, { api, localData, downloadQueue }) => {
    const { certificates } = await api.request((http) => http.GET('/certificates'));
    const storedCertificates = await localData.runInTransaction(async (tables) => {
      const childIds = (await tables.children.list()).map(({ id }) => id);
      await tables.certificates.putAll(
        certificates.filter(({ childId }) => childIds.includes(childId)),
      );
      return tables.certificates.list();
    });
    if (storedCertificates.length === 0) return;
    await Promise.all(storedCertificates.map((record) => dispatch(downloadCertificate(record))));
    // The image of an earlier revision is now unreferenced.
    await downloadQueue.removeUnreferencedFiles();
  };
}

export function shareCertificate(certificate: Certificate): AppThunk {
  return async (dispatch, _getState, { services }) => {
    await dispatch(downloadCertificate(certificate));
    await services.sharing.shareImage(getCertificateFileName(certificate));
  };
}
