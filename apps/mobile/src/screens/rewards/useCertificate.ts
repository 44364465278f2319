import { useTranslation } from 'react-i18next';
import type { Certificate } from '../../domain/types';
import { useRunThunk } from '../../store/hooks';
import { shareCertificate } from '../../store/thunks/certificates';
import { useParentGate } from '../shared/useParentGate';

interface CertificateDetails {
  contestName: string;
  resultText: string;
  shareImage(): void;
}

export function useCertificate(certificate: Certificate): CertificateDetails {
  const { t } = useTranslation();
  const runThunk = useRunThunk();
  const runBehindGate = useParentGate();
  const { year, rank } = certificate;
  const stage = t(`common.stage.${certificate.stage}`);
  return {
    contestName: t('rewards.certificates.name', { year }),
    resultText: rank
      ? t('rewards.certificates.ranked', { rank, stage })
      : t('rewards.certificates.unranked', { stage }),
    shareImage: () => runBehindGate(() => runThunk(shareCertificate(certificate))),
  };
}
