import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  ActionFooter,
  MediaImage,
  NavigationBar,
  Panel,
  ScreenLayout,
  ScrollContent,
  StatusView,
  StyledText,
} from '../../components';
import { joinKey } from '../../database/tables';
import { getCertificateFileName } from '../../domain/media';
import type { Certificate } from '../../domain/types';
import type { ScreenProps } from '../../routes';
import { useAppSelector, useDependencies } from '../../store/hooks';
import { selectChild } from '../../store/selectors/children';
import { selectHasFile } from '../../store/selectors/downloads';
import { selectRecord } from '../../store/selectors/records';
import { refreshCertificates } from '../../store/thunks/certificates';
import { ResourceLoader } from './ResourceLoader';
import { useCertificate } from './useCertificate';

function CertificateView({ certificate }: { certificate: Certificate }): ReactElement {
  const { t } = useTranslation();
  const { fileStore } = useDependencies().services;
  const { contestName, resultText, shareImage } = useCertificate(certificate);
  const fileName = getCertificateFileName(certificate);
  const isStored = useAppSelector((state) => selectHasFile(state, fileName));
  const name = useAppSelector(
    (state) => selectChild(state, certificate.childId)?.displayName ?? '',
  );

  if (!isStored) {
    return (
      <ScrollContent>
        <ResourceLoader
          fetchResource={refreshCertificates()}
          failureTitle={t('rewards.certificates.notStored')}
        />
      </ScrollContent>
    );
  }
  return (
    <>
      <ScrollContent className="justify-center">
        <Panel className="mb-5">
          <MediaImage
            uri={fileStore.getUri(fileName)}
            cacheKey={fileName}
            contentFit="contain"
            accessibilityLabel={t('rewards.certificates.image', { name, contest: contestName })}
            className="aspect-[297/210] w-full"
          />
        </Panel>
        <StyledText role="heading" aria-level={2} variant="headlineSmall" className="text-center">
          {contestName}
        </StyledText>
        <StyledText variant="labelLarge" color="rewardForeground" className="text-center">
          {resultText}
        </StyledText>
        <StyledText variant="bodySmall" color="foregroundMuted" className="pt-2 text-center">
          {t('rewards.certificates.stored')}
        </StyledText>
      </ScrollContent>
      <ActionFooter>
        <ActionButton icon={Share2} label={t('common.share')} onPress={shareImage} />
      </ActionFooter>
    </>
  );
}

export function CertificateScreen({ navigation, route }: ScreenProps<'Certificate'>): ReactElement {
  const { t } = useTranslation();
  const { childId, certificateId } = route.params;
  const certificate = useAppSelector((state) =>
    selectRecord(state, 'certificates', joinKey(childId, certificateId), childId),
  );
  const title = t('rewards.certificates.viewerTitle');
  return (
    <ScreenLayout header={<NavigationBar title={title} onBack={navigation.goBack} />}>
      {certificate ? (
        <CertificateView certificate={certificate} />
      ) : (
        <ScrollContent>
          <StatusView illustration="empty" title={t('errors.child_deleted')} />
        </ScrollContent>
      )}
    </ScreenLayout>
  );
}
